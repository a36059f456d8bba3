id: renaissance-perspective
level: B2
position: 19
title: Brunelleschi’s mirror and the invention of depth
summary: Floransalı ressamlar düz bir yüzeyde derinlik yaratmanın kuralını nasıl buldu?
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [perspective]
paragraphs:
  - s1:
      en: "{1 Early in the fifteenth century}, {2s the architect Filippo Brunelleschi} {3v devised} {4 a curious demonstration} {5 for the people of Florence}."
      tr: "{1 On beşinci yüzyılın başlarında} {2 mimar Filippo Brunelleschi}, {5 Floransalılar için} {4 ilginç bir gösteri} {3 tasarladı}."
    s2:
      en: "{1 Having painted the building opposite the cathedral} {2 on a small panel}, {3sv he drilled} {4 a hole} {5 through the picture}."
      tr: "{1 Katedralin karşısındaki yapıyı} {2 küçük bir levhaya} {1 resmettikten sonra} {5 resimde} {4 bir delik} {3 açtı}."
      structure: reduced-clause
      note: "“Having + V3”, ana fiilden önce bitmiş işi gösterir: “-dikten sonra”. İki işi de yapan, virgülün ardındaki öznedir."
    s3:
      en: "{1s The spectator} {2v looked} {3 through it from behind} and {4v saw} {5 the painting} {6 reflected in a mirror}."
      tr: "{1 İzleyici} {3 arka taraftan, bu deliğin içinden} {2 bakıyor} ve {5 resmi} {6 bir aynaya yansımış olarak} {4 görüyordu}."
    s4:
      en: "{1s The image} {2v is said to have resembled} {3 the real building} {4 so closely} {5 that the two could hardly be told apart}."
      tr: "{2 Söylendiğine göre} {1 görüntü} {3 gerçek yapıya} {4 öylesine} {2 benziyordu} {5 ki ikisi birbirinden neredeyse ayırt edilemiyordu}."
      structure: passive
      note: "“is said to have + V3” geçmişe ait bir rivayeti aktarır. Görüntü bir şey söylemez; “söylendiğine göre … benziyordu” diye okuyun."
  - s5:
      en: "{1s Medieval painters} {2v knew} {3 that objects seem to diminish with distance}, {4 but} {5sv they had no consistent rule} {6 for deciding by how much}."
      tr: "{1 Orta Çağ ressamları} {3 nesnelerin uzaklaştıkça küçülüyormuş gibi göründüğünü} {2 biliyordu}; {4 ama} {6 ne kadar küçüleceklerini belirlemek için} {5 tutarlı bir kuralları yoktu}."
    s6:
      en: "{1 Furthermore}, {2sv they often used} {3 size} {4 to convey importance}, {5 so} {6s a saint} {7v might be twice as tall} {8 as the merchant kneeling beside him}."
      tr: "{1 Üstelik} {3 büyüklüğü} {2 çoğu zaman} {4 önemi aktarmak için} {2 kullanıyorlardı}; {5 bu yüzden} {6 bir aziz}, {8 yanında diz çöken tüccarın} {7 iki katı boyunda olabiliyordu}."
    s7:
      en: "{1 In the new system}, {2s size} {3v was determined} {4 by geometry alone}."
      tr: "{1 Yeni sistemde} {2 büyüklük} {4 yalnızca geometriyle} {3 belirleniyordu}."
    s8:
      en: "{1s Parallel lines} {2 running away from the viewer} {3v converge} {4 at a single point on the horizon}, and {5s every figure} {6v is scaled} {7 to fit them}."
      tr: "{2 Bakan kişiden uzaklaşan} {1 paralel çizgiler} {4 ufuktaki tek bir noktada} {3 birleşir} ve {5 her figür} {7 bu çizgilere uyacak biçimde} {6 ölçeklenir}."
  - s9:
      en: "{1s The technique} {2v might have remained} {3 a local secret} {4 had Leon Battista Alberti not explained it} {5 step by step} {6 in a book of 1435}."
      tr: "{4 Leon Battista Alberti} {6 1435 tarihli bir kitapta} {5 adım adım} {4 açıklamamış olsaydı} {1 bu teknik} {3 yerel bir sır olarak} {2 kalabilirdi}."
      structure: inversion
      note: "“had Alberti not explained”, “if Alberti had not explained” demektir. “if” düşmüş, “had” öznenin önüne geçmiştir."
    s10:
      en: "{1sv He advised} {2 artists} {3 to think of a picture as an open window}, and {4s the idea} {5v soon caught on}."
      tr: "{2 Sanatçılara} {3 resmi açık bir pencere gibi düşünmelerini} {1 öğütledi} ve {4 bu fikir} {5 kısa sürede tuttu}."
    s11:
      en: "{1 Because it involved mathematics}, {2s perspective} {3v also raised} {4 the status of painters}, {5 who had traditionally been ranked with craftsmen}."
      tr: "{2 Perspektif}, {1 matematik gerektirdiği için}, {5 öteden beri zanaatkârlarla bir tutulan} {4 ressamların konumunu} {3 da yükseltti}."
  - s12:
      en: "{1 Yet} {2s the method} {3v has} {4 a limitation} {5 that the hole in Brunelleschi’s panel had neatly concealed}."
      tr: "{1 Ne var ki} {2 yöntemin}, {5 Brunelleschi’nin levhasındaki deliğin ustaca gizlediği} {4 bir sınırlılığı} {3 vardır}."
    s13:
      en: "{1sv It is strictly accurate} {2 only for one motionless eye} {3 in one particular spot}, {4 whereas real people} {5 have two eyes and wander about}."
      tr: "{1 Yöntem}, {2 yalnızca} {3 belirli bir noktadaki} {2 tek ve hareketsiz bir göz için} {1 tam anlamıyla doğrudur}; {4 oysa gerçek insanlar} {5 iki göze sahiptir ve etrafta dolaşır}."
    s14:
      en: "{1s Ottoman miniature painters}, {2 who could show} {3 a city’s streets from above} {4 and its buildings from the side} {5 on the same page}, {6v followed} {7 a different convention}."
      tr: "{5 Aynı sayfada} {3 bir kentin sokaklarını yukarıdan}, {4 yapılarını ise yandan} {2 gösterebilen} {1 Osmanlı nakkaşları} {7 farklı bir geleneği} {6 izliyordu}."
    s15:
      en: "{1s Their pictures} {2v contain} {3 information} {4 that no single window could offer}."
      tr: "{1 Onların resimleri}, {4 hiçbir pencerenin tek başına sunamayacağı} {3 bilgiler} {2 içerir}."
keyWords:
  - { lemma: devise, in: s1 }
  - { lemma: tell apart, in: s4 }
  - { lemma: diminish, in: s5 }
  - { lemma: consistent, in: s5 }
  - { lemma: furthermore, in: s6 }
  - { lemma: converge, in: s8 }
  - { lemma: catch on, in: s10 }
  - { lemma: conceal, in: s12 }
  - { lemma: motionless, in: s13 }
  - { lemma: convention, in: s14 }
questions:
  q1:
    ask: In a medieval painting, an unusually large figure was often
    options:
      - the result of a mistake in geometry
      - the person closest to the viewer
      - the merchant who had paid for it
      - someone who mattered more than others
    answer: D
    evidence: s6
    why: Orta Çağ ressamları büyüklükle önemi anlatırdı. Büyüklüğün bakana yakınlıkla belirlenmesi yeni sistemin kuralıdır.
  q2:
    ask: According to the article, what was Alberti’s contribution?
    options:
      - He corrected Brunelleschi’s errors.
      - He replaced the mirror with a real window.
      - He made the method available to a wider circle.
      - He taught mathematics to craftsmen.
    answer: C
    evidence: s9
    why: Alberti yöntemi kitabında açıklayarak yerel bir sır olmaktan çıkardı. Pencere onun kullandığı bir araç değil, bir benzetmedir.
  q3:
    ask: It can be inferred that the hole in the panel served to
    options:
      - keep the eye exactly where the illusion worked
      - let more daylight fall on the surface of the mirror
      - show how thick the wood was
      - hide the picture from rival painters
    answer: A
    evidence: s13
    why: Perspektif yalnızca belirli bir noktadaki tek göz için tam doğrudur; delik gözü orada tutuyordu. Deliğin gizlediği şey resim değil, yöntemin bu sınırlılığıdır.
  q4:
    ask: How does the writer view Ottoman miniatures?
    options:
      - As an early attempt at the Italian method
      - As beautiful but of little practical use
      - As an approach with strengths of its own
      - As closer to what one eye sees
    answer: C
    evidence: s15
    why: Yazar minyatürlerin tek bir bakış noktasının veremeyeceği bilgileri içerdiğini söyler. Onları İtalyan yöntemine giden bir deneme değil, ayrı bir gelenek sayar.
  g1:
    gap: The spy wore a large hat and dark glasses to ____ his identity.
    options: [convey, resemble, devise, conceal]
    answer: D
    why: Şapka ve koyu gözlük kimliği gizlemeye yarar. “convey” biçimce benzer ama iletmek demektir; casusun amacının tersidir.
  g2:
    gap: Nobody expected the fashion to ____, but within a year half the country was wearing it.
    options: [catch on, die out, back out, wander about]
    answer: A
    why: Ülkenin yarısı giyiyorsa moda tutmuştur. “die out” da modalar için kullanılır ama yok olup gitmeyi anlatır.
  g3:
    gap: A referee must be ____, punishing the same offence in the same way every time.
    options: [motionless, parallel, consistent, curious]
    answer: C
    why: Aynı kural ihlaline hep aynı cezayı veren hakem tutarlıdır. “parallel” benzerliği çağrıştırır ama bir kişinin davranışını nitelemez.
allowedSpellings: [Floransalı, ölçeklenir, Leon, Alberti, zanaatkârlarla]
