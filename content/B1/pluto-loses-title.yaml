id: pluto-loses-title
level: B1
position: 13
title: How Pluto lost its title
summary: Plüton değişmedi; peki 2006’da neden gezegen olmaktan çıktı?
topic: science
exams: [YDT, YÖKDİL]
topicTerms: [astronomer, dwarf]
paragraphs:
  - s1:
      en: "{1 In 1930}, {2s a young American named Clyde Tombaugh} {3v noticed} {4 a faint dot} {5 that had shifted} {6 between two photographs of the night sky}."
      tr: "{1 1930’da} {2 Clyde Tombaugh adında genç bir Amerikalı}, {6 gece gökyüzünün iki fotoğrafı arasında} {5 yer değiştirmiş} {4 soluk bir nokta} {3 fark etti}."
    s2:
      en: "{1s The object} {2v was named Pluto}, and {3 for seventy-six years} {4s children} {5v learned} {6 that it was the ninth planet}."
      tr: "{1 Bu cisme} {2 Plüton adı verildi} ve {4 çocuklar} {3 yetmiş altı yıl boyunca} {6 onun dokuzuncu gezegen olduğunu} {5 öğrendi}."
    s3:
      en: "{1s Astronomers} {2 initially} {3v estimated} {4 that it might be} {5 as large as the Earth}."
      tr: "{1 Gök bilimciler} {2 başlangıçta} {4 onun} {5 Dünya kadar büyük} {4 olabileceğini} {3 tahmin etti}."
    s4:
      en: "{1 But} {2 the more accurately they measured it}, {3 the smaller} {4sv it turned out} {3 to be}."
      tr: "{1 Ancak} {2 Plüton’u ne kadar hassas ölçtülerse} {3 o kadar küçük olduğu} {4 ortaya çıktı}."
      structure: comparison
      note: "“the more …, the smaller …” birlikte değişen iki şeyi anlatır. İlk yarıyı “ne kadar”, ikinci yarıyı “o kadar” ile kurun."
    s5:
      en: "{1sv We now know} {2 that Pluto is not even} {3 as wide as our Moon}."
      tr: "{2 Plüton’un} {3 Ay’ımız kadar} {2 bile} {3 geniş} {2 olmadığını} {1 artık biliyoruz}."
  - s6:
      en: "{1 From 1992}, {2s powerful telescopes} {3v began to detect} {4 many other icy bodies} {5 in the region beyond Neptune}."
      tr: "{1 1992’den itibaren} {2 güçlü teleskoplar}, {5 Neptün’ün ötesindeki bölgede} {4 başka birçok buzlu cisim} {3 saptamaya başladı}."
    s7:
      en: "{1s One of them}, {2 which was identified in 2005} {3 and later called Eris}, {4v was similar} {5 to Pluto} {6 in size}."
      tr: "{2 2005’te tespit edilen} {3 ve sonradan Eris adı verilen} {1 bir tanesi}, {6 büyüklük bakımından} {5 Plüton’a} {4 benziyordu}."
      structure: relative-clause
      note: "İki virgül arasındaki “which” bölümünü önce atlayın: “One of them … was similar to Pluto”. Sonra atladığınız bilgiyi öznenin önüne ekleyin."
    s8:
      en: "{1 If Pluto was a planet}, {2s Eris} {3v deserved} {4 the same status}, and {5s dozens more} {6v might follow}."
      tr: "{1 Plüton bir gezegense} {2 Eris de} {4 aynı statüyü} {3 hak ediyordu} ve {5 daha onlarcası} {6 onu izleyebilirdi}."
    s9:
      en: "{1 Surprisingly}, {2s scientists} {3v had never officially defined} {4 the word “planet”}."
      tr: "{1 Şaşırtıcı biçimde}, {2 bilim insanları} {4 “gezegen” sözcüğünü} {3 o güne dek resmen hiç tanımlamamıştı}."
      structure: perfect
      note: "“had + üçüncü hâl” anlatılan geçmiş andan daha öncesine bakar. “had never defined”: Eris bulunana dek hiç tanımlamamışlardı."
  - s10:
      en: "{1 In August 2006}, {2s members of the International Astronomical Union} {3v met} {4 in Prague} and {5v voted for} {6 three conditions}."
      tr: "{1 Ağustos 2006’da} {2 Uluslararası Astronomi Birliği üyeleri} {4 Prag’da} {3 toplandı} ve {6 üç koşulu} {5 oylayarak kabul etti}."
    s11:
      en: "{1s A planet} {2v must travel} {3 around the Sun}, and {4sv it must have} {5 enough gravity} {6 to pull itself into a ball}."
      tr: "{1 Bir gezegen} {3 Güneş’in çevresinde} {2 dolanmalı} ve {6 kendini küre biçimine sokmaya} {5 yetecek kütle çekimine} {4 sahip olmalıdır}."
    s12:
      en: "{1sv It must also have cleared} {2 most other objects} {3 from the area around its orbit}."
      tr: "{1 Ayrıca} {2 öteki cisimlerin çoğunu} {3 yörüngesinin çevresindeki alandan} {1 temizlemiş olmalıdır}."
      structure: modal-perfect
      note: "“must have + üçüncü hâl” burada geçmişe dönük bir tahmin değildir; önceden yerine gelmiş olması gereken bir koşulu bildirir."
    s13:
      en: "{1s Pluto} {2v meets} {3 the first two criteria}, {4 but} {5sv it shares} {6 its zone} {7 with thousands of neighbours}."
      tr: "{1 Plüton} {3 ilk iki ölçütü} {2 karşılıyor}, {4 ama} {6 bölgesini} {7 binlerce komşuyla} {5 paylaşıyor}."
    s14:
      en: "{1sv It was} {2 therefore} {1 assigned} {3 to a new category}, {4 the dwarf planets}, {5 together with Eris}."
      tr: "{2 Bu nedenle} {5 Eris ile birlikte} {3 yeni bir sınıfa}, {4 cüce gezegenler arasına} {1 yerleştirildi}."
      structure: cause-result
      note: "“therefore” İngilizcede yardımcı fiille asıl fiilin arasına girebilir. Türkçede başa alın; nedeni bir önceki cümlede arayın."
  - s15:
      en: "{1s The decision} {2v disappointed} {3 many people}, and {4s some researchers} {5v still reject} {6 it}."
      tr: "{1 Karar} {3 birçok kişiyi} {2 hayal kırıklığına uğrattı}; {4 bazı araştırmacılar} {6 bunu} {5 hâlâ reddediyor}."
    s16:
      en: "{1sv They argue} {2 that a world should be judged} {3 by its own characteristics}, {4 whatever its location}."
      tr: "{2 Bir gök cisminin}, {4 konumu ne olursa olsun}, {3 kendi özelliklerine göre} {2 değerlendirilmesi gerektiğini} {1 savunuyorlar}."
    s17:
      en: "{1 When a spacecraft finally flew past} {2 in 2015}, {3sv it photographed} {4 mountains of ice}, {5 a thin blue atmosphere} and {6 a vast plain shaped like a heart}."
      tr: "{1 Bir uzay aracı nihayet} {2 2015’te} {1 Plüton’un yakınından geçtiğinde} {4 buzdan dağları}, {5 ince ve mavi bir atmosferi} ve {6 kalp biçiminde uçsuz bucaksız bir ovayı} {3 görüntüledi}."
keyWords:
  - { lemma: faint, in: s1 }
  - { lemma: initially, in: s3 }
  - { lemma: estimate, in: s3 }
  - { lemma: beyond, in: s6 }
  - { lemma: similar, in: s7 }
  - { lemma: deserve, in: s8 }
  - { lemma: define, in: s9 }
  - { lemma: orbit, in: s12 }
  - { lemma: therefore, in: s14 }
  - { lemma: reject, in: s15 }
questions:
  q1:
    ask: Why was the discovery of Eris a problem for astronomers?
    options:
      - It showed that their measurements of Pluto were wrong.
      - Its path was likely to cross that of Neptune.
      - It broke a rule that they had agreed in 1930.
      - The list of planets might keep growing.
    answer: D
    evidence: s8
    why: Plüton gezegen sayılırsa Eris’in ve belki onlarca cismin de sayılması gerekecekti. Çiğnenen bir kural yoktu, çünkü “gezegen” o güne dek resmen tanımlanmamıştı.
  q2:
    ask: Under the rules of 2006, why is Pluto not a planet?
    options:
      - It is smaller across than the Earth’s Moon.
      - Its zone has too many other objects.
      - It is not round enough.
      - It is made mainly of ice.
    answer: B
    evidence: s13
    why: Plüton bölgesini binlerce cisimle paylaştığı için üçüncü koşulu sağlamıyor. Ay’dan küçük olduğu doğru, ancak bu üç koşuldan biri değil.
  q3:
    ask: Which kind of rule would the researchers in the last paragraph be most likely to oppose?
    options:
      - A rule about nearby objects
      - A rule about a body’s shape
      - A rule about having an atmosphere
      - A rule about a minimum width
    answer: A
    evidence: s16
    why: Bu araştırmacılar bir cismin konumuna değil, kendi özelliklerine bakılmasını istiyor; komşularla ilgili koşul ise konuma bağlı. Biçim cismin kendi özelliği olduğundan ona itiraz etmeleri beklenmez.
  g1:
    gap: The road was blocked by snow; ____, the school bus could not reach the village.
    options: [however, therefore, otherwise, instead]
    answer: B
    why: Otobüsün köye ulaşamaması yolun kapanmasının sonucudur; sonucu “therefore” bağlar. “however” karşıtlık ister, oysa burada beklenmedik bir şey yok.
  g2:
    gap: Nobody has counted the birds, but experts ____ that there are about two thousand.
    options: [deserve, define, estimate, describe]
    answer: C
    why: Sayım yapılmadığına göre “about two thousand” bir tahmindir. “define” sayı kestirmek için değil, bir kavramın anlamını belirlemek için kullanılır.
allowedSpellings: [Plüton, hâl, tanımlamamışlardı]
