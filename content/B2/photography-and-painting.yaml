id: photography-and-painting
level: B2
position: 9
title: What the camera did to painting
summary: Fotoğrafın resim sanatını öldüreceği sanılmıştı. Ressamlar ise ondan ders aldı.
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [gallop]
paragraphs:
  - s1:
      en: "{1 “From today, painting is dead,”} {2s the French artist Paul Delaroche} {3v is said to have declared} {4 on first seeing a photograph} {5 around 1839}."
      tr: "{2 Fransız ressam Paul Delaroche’un}, {5 1839 dolaylarında} {4 ilk kez bir fotoğraf gördüğünde} {1 “Bugünden itibaren resim ölmüştür”} {3 dediği söylenir}."
      structure: passive
      note: "“is said to have + V3” iki ayrı zaman taşır: söylenti bugüne, olay geçmişe aittir. Yazar bu kalıpla sözün doğruluğuna kefil olmaz."
    s2:
      en: "{1sv There is no reliable record} {2 of the remark}, {3 but} {4sv it has been quoted} {5 ever since} {6 because it captures a genuine fear}."
      tr: "{2 Bu sözün} {1 güvenilir bir kaydı yoktur}, {3 ama} {6 gerçek bir korkuyu yansıttığı için} {5 o günden beri} {4 aktarılır}."
    s3:
      en: "{1s A machine} {2v could now achieve} {3 in minutes} {4 an accuracy} {5 that painters spent a lifetime pursuing}."
      tr: "{1 Bir makine}, {5 ressamların ömür boyu peşinden koştuğu} {4 bir doğruluğa} {2 artık} {3 dakikalar içinde} {2 ulaşabiliyordu}."
  - s4:
      en: "{1 For one branch of the profession}, {2s the fear} {3v was justified}."
      tr: "{1 Mesleğin bir kolu için} {2 bu korku} {3 haklıydı}."
    s5:
      en: "{1s Painters of miniature portraits}, {2 whose customers simply wanted} {3 a faithful likeness of a loved one}, {4v lost} {5 most of their trade} {6 within two decades}."
      tr: "{2 Müşterileri yalnızca} {3 sevdikleri birinin aslına sadık bir suretini} {2 isteyen} {1 minyatür portre ressamları}, {6 yirmi yıl içinde} {5 işlerinin çoğunu} {4 kaybetti}."
      structure: relative-clause
      note: "“whose” iyelik bildirir: “müşterileri … isteyen ressamlar”. İki virgül arasını atlarsanız ana cümle belirir: “Painters … lost”."
    s6:
      en: "{1 Unable to compete on price}, {2s many} {3v took up} {4 photography} {5 themselves} {6 or} {7v earned a living} {8 by colouring prints by hand}."
      tr: "{1 Fiyat konusunda rekabet edemedikleri için} {2 birçoğu} {5 bizzat} {4 fotoğrafçılığa} {3 başladı} {6 ya da} {8 baskıları elle renklendirerek} {7 geçimini sağladı}."
      senses: [take_up.pv]
  - s7:
      en: "{1s Other artists} {2v treated} {3 their rival} {4 as a teacher}."
      tr: "{1 Başka sanatçılar ise} {3 bu rakibi} {4 bir öğretmen olarak} {2 gördü}."
      senses: [rival.n]
    s8:
      en: "{1s Galloping horses}, {2 for instance}, {3v had conventionally been depicted} {4 flying through the air} {5 with all four legs stretched out}."
      tr: "{2 Örneğin} {1 dörtnala giden atlar}, {3 geleneksel olarak} {5 dört bacağı da açılmış hâlde} {4 havada uçarken} {3 betimlenmişti}."
    s9:
      en: "{1 In 1878} {2s a sequence of photographs} {3 by Eadweard Muybridge} {4v demonstrated} {5 that a horse does leave the ground}, {6 but only when its legs are folded beneath it}."
      tr: "{1 1878’de} {3 Eadweard Muybridge’in çektiği} {2 bir fotoğraf dizisi}, {5 atın gerçekten de yerden kesildiğini}, {6 ama bunun yalnızca bacakları gövdesinin altında toplanmışken olduğunu} {4 gösterdi}."
    s10:
      en: "{1s Edgar Degas} {2v copied} {3 these images} {4 with care}, and {5s his own compositions} {6v often resemble} {7 snapshots}, {8 with figures cut in half} {9 by the edge of the frame}."
      tr: "{1 Edgar Degas} {3 bu görüntüleri} {4 özenle} {2 kopyaladı}; {5 kendi kompozisyonları da}, {9 çerçeve kenarının} {8 ikiye böldüğü figürlerle} {6 çoğu zaman} {7 anlık fotoğrafları} {6 andırır}."
  - s11:
      en: "{1s The most profound effect} {2v may have been} {3 an indirect one}."
      tr: "{1 En derin etki} ise {3 dolaylı bir etki} {2 olmuş olabilir}."
      structure: modal-perfect
      note: "“may have been” geçmişle ilgili bir olasılık bildirir: “olmuş olabilir”. Yazar kesin bir yargı değil, bir yorum sunuyor."
    s12:
      en: "{1 Once the camera had assumed the duty} {2 of recording appearances}, {3s painters} {4v were free to concentrate} {5 on whatever it could not do}."
      tr: "{1 Fotoğraf makinesi} {2 görünüşleri kaydetme} {1 görevini üstlenince} {3 ressamlar}, {5 onun yapamadığı ne varsa ona} {4 serbestçe yoğunlaşabildi}."
      structure: time-clause
      note: "Cümle başındaki “Once”, ardından özne ve fiil geliyorsa “bir zamanlar” değil, “-ince, -dikten sonra” anlamında bir bağlaçtır."
    s13:
      en: "{1s Early photographs} {2v were brown or grey}; {3s the Impressionists} {4v filled} {5 their canvases} {6 with vivid colour} and {7v left} {8 their brush marks plainly visible}."
      tr: "{1 İlk fotoğraflar} {2 kahverengi ya da griydi}; {3 İzlenimciler ise} {5 tuvallerini} {6 canlı renklerle} {4 doldurdu} ve {8 fırça izlerini açıkça görünür hâlde} {7 bıraktı}."
    s14:
      en: "{1s Subsequent generations} {2v distorted} {3 shapes} {4 to convey emotion}, and {5 eventually} {6s some} {7v gave up} {8 recognisable objects} {9 altogether}."
      tr: "{1 Sonraki kuşaklar} {4 duyguyu iletmek için} {3 biçimleri} {2 çarpıttı} ve {5 sonunda} {6 bazıları} {8 tanınabilir nesnelerden} {9 büsbütün} {7 vazgeçti}."
  - s15:
      en: "{1s Photography} {2v was not the sole cause} {3 of this transformation}, {4 which also owed much} {5 to Japanese prints} {6 and to portable tubes of paint}."
      tr: "{1 Fotoğraf}, {5 Japon baskılarına} {6 ve taşınabilir boya tüplerine} {4 de çok şey borçlu olan} {3 bu dönüşümün} {2 tek nedeni değildi}."
    s16:
      en: "{1sv It is fitting}, {2 all the same}, {3 that} {4 the first Impressionist exhibition}, {5 in 1874}, {3 was held in a photographer’s former studio}."
      tr: "{2 Yine de} {5 1874’teki} {4 ilk İzlenimci serginin} {3 bir fotoğrafçının eski stüdyosunda açılmış olması} {1 duruma uygun düşer}."
keyWords:
  - { lemma: genuine, in: s2 }
  - { lemma: pursue, in: s3 }
  - { lemma: take up, in: s6 }
  - { lemma: rival, in: s7 }
  - { lemma: depict, in: s8 }
  - { lemma: sequence, in: s9 }
  - { lemma: vivid, in: s13 }
  - { lemma: distort, in: s14 }
  - { lemma: altogether, in: s14 }
  - { lemma: sole, in: s15 }
questions:
  q1:
    ask: How does the writer treat the remark that painting was dead?
    options:
      - As a joke that the public misunderstood
      - As doubtful in origin but true to the mood of the time
      - As a prediction that soon came true for most French artists
      - As proof that Delaroche disliked machines
    answer: B
    evidence: s2
    why: Sözün güvenilir bir kaydı yoktur ama gerçek bir korkuyu yansıtır. Korku sanatçıların çoğu için değil, mesleğin yalnızca bir kolu için gerçekleşmiştir.
  q2:
    ask: Why were painters of miniature portraits hit especially hard?
    options:
      - They refused to learn how to use a camera.
      - Their customers began to prefer much larger pictures.
      - Their colours faded faster than prints.
      - A photograph met the same need more cheaply.
    answer: D
    evidence: s5
    why: Müşterileri yalnızca aslına benzeyen bir görüntü istiyordu ve fotoğraf bunu daha ucuza veriyordu. Fotoğraf makinesini reddettikleri doğru değildir; birçoğu fotoğrafçı oldu.
  q3:
    ask: Muybridge’s photographs showed that earlier painters had been wrong about
    options:
      - the position of the legs when a horse leaves the ground
      - the ability of a horse to lift all four feet at once
      - the speed at which a horse can gallop
      - the length of a horse’s body
    answer: A
    evidence: s9
    why: At havadayken bacakları açık değil, gövdesinin altında toplanmış durumdadır. Dört ayağın birden yerden kesildiği konusunda ise ressamlar haklıydı; “does leave” bunu vurgular.
  q4:
    ask: Why does the writer mention Japanese prints and tubes of paint?
    options:
      - To list the exhibits of 1874
      - To explain why early photographs lacked colour
      - To avoid overstating the camera’s role
      - To show what photographers borrowed from painters
    answer: C
    evidence: s15
    why: Yazar bunları, dönüşümün tek nedeninin fotoğraf olmadığını belirtmek için sayar. Bunlar ressamları etkileyen şeylerdir; fotoğrafçıların ödünç aldıkları değil.
  g1:
    gap: After his knee injury he stopped running and ____ swimming instead.
    options: [took up, gave off, wiped out, passed on]
    answer: A
    why: Koşunun yerine yeni bir uğraşa başlamak “take up” ile anlatılır. “pass on” aktarmak ya da geri çevirmek demektir; bir sporun yerine başkasını koymayı anlatmaz.
  g2:
    gap: Everyone else on the ship drowned, so the cook was the ____ survivor.
    options: [vivid, portable, sole, faithful]
    answer: C
    why: Başka herkes öldüğüne göre aşçı kurtulan “tek” kişidir. “faithful” bir insanı niteleyebilir ama sadakatin cümledeki sonuçla ilgisi yoktur.
  g3:
    gap: Flat maps ____ the shapes of countries, making Greenland look far wider than it really is.
    options: [pursue, distort, declare, preserve]
    answer: B
    why: Bir yeri olduğundan farklı göstermek biçimini “çarpıtmak” demektir. “preserve” korumak anlamındadır ve cümlenin devamıyla çelişir.
allowedSpellings: [yoğunlaşabildi, hâlde, Edgar, yegâne]
