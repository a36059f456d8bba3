id: why-leaves-fall
level: A2
position: 17
title: Where do the autumn leaves go?
summary: Ağaç yapraklarını neden döker ve ormanda bunca yaprağı kim ortadan kaldırır?
topic: environment
exams: [YDT]
topicTerms: [worms, fungi]
paragraphs:
  - s1:
      en: "{1 A large oak tree} {2 drops} {3 thousands of leaves} {4 every autumn}."
      tr: "{1 Büyük bir meşe ağacı} {4 her sonbaharda} {3 binlerce yaprak} {2 döker}."
    s2:
      en: "{1 This} {2 looks like a waste}, {3 but} {4 it helps the tree} {5 to live through the winter}."
      tr: "{1 Bu}, {2 israf gibi görünür} {3 ama} {4 ağacın} {5 kışı atlatmasına} {4 yardım eder}."
    s3:
      en: "{1 Leaves} {2 lose} {3 a lot of water} {4 every day}."
      tr: "{1 Yapraklar} {4 her gün} {3 çok miktarda su} {2 kaybeder}."
    s4:
      en: "{1 When the ground freezes}, {2 the roots} {3 cannot get} {4 any more}."
      tr: "{1 Toprak donduğunda} {2 kökler} {4 daha fazla su} {3 alamaz}."
      structure: ellipsis
      note: "“any more” sözünden sonra “water” tekrar edilmemiş. Eksik ismi önceki cümleden alıp okuyun: “daha fazla su”."
    s5:
      en: "{1 So} {2 a tree without leaves} {3 is safer} {4 in cold weather}."
      tr: "{1 Bu yüzden} {2 yapraksız bir ağaç} {4 soğuk havada} {3 daha güvendedir}."
  - s6:
      en: "{1 The tree} {2 begins to prepare} {3 when the days get shorter}."
      tr: "{1 Ağaç}, {3 günler kısalınca} {2 hazırlanmaya başlar}."
      structure: comparison
      note: "“get” ile ardından gelen karşılaştırma sıfatı bir değişimi anlatır. Buradaki “get” almak değildir: “get shorter”, “kısalmak” demektir."
    s7:
      en: "{1 It takes} {2 useful things} {3 out of its leaves} {4 and} {5 stores them} {6 for spring}."
      tr: "{2 Yararlı maddeleri} {3 yapraklarından} {1 çeker} {4 ve} {6 ilkbahar için} {5 depolar}."
    s8:
      en: "{1 The green colour} {2 disappears}, {3 and} {4 we can see} {5 the yellow} {6 that was there all summer}."
      tr: "{1 Yeşil renk} {2 kaybolur} {3 ve} {6 bütün yaz orada olan} {5 sarıyı} {4 görebiliriz}."
  - s9:
      en: "{1 Nobody cleans} {2 a forest}, {3 but} {4 the leaves} {5 never grow into a mountain}."
      tr: "{2 Ormanı} {1 kimse temizlemez} {3 ama} {4 yapraklar} {5 hiçbir zaman dağ gibi birikmez}."
    s10:
      en: "{1 Worms, insects and fungi} {2 eat them} {3 on the damp ground}."
      tr: "{1 Solucanlar, böcekler ve mantarlar} {2 onları} {3 nemli zeminde} {2 yer}."
    s11:
      en: "{1 In a year or two}, {2 most of the leaves} {3 turn into} {4 dark, soft soil}."
      tr: "{1 Bir iki yıl içinde} {2 yaprakların çoğu} {4 koyu renkli, yumuşak bir toprağa} {3 dönüşür}."
    s12:
      en: "{1 This soil} {2 holds rain well} {3 and} {4 provides food} {5 for the same tree}."
      tr: "{1 Bu toprak} {2 yağmur suyunu iyi tutar} {3 ve} {5 aynı ağaca} {4 besin sağlar}."
  - s13:
      en: "{1 In cities}, {2 workers} {3 usually} {4 put the leaves in bags} {5 and} {6 take them away}."
      tr: "{1 Şehirlerde} {2 işçiler} {3 genellikle} {4 yaprakları torbalara doldurur} {5 ve} {6 götürür}."
    s14:
      en: "{1 The streets} {2 look tidy}, {3 but} {4 the ground under the trees} {5 slowly} {6 becomes poorer}."
      tr: "{1 Sokaklar} {2 derli toplu görünür} {3 ama} {4 ağaçların altındaki toprak} {5 yavaş yavaş} {6 fakirleşir}."
    s15:
      en: "{1 For this reason}, {2 workers in some parks} {3 now} {4 clean} {5 only the paths and the grass}."
      tr: "{1 Bu nedenle} {2 bazı parklardaki işçiler} {3 artık} {5 yalnızca yolları ve çimleri} {4 temizliyor}."
keyWords:
  - { lemma: waste, in: s2 }
  - { lemma: freeze, in: s4 }
  - { lemma: store, in: s7 }
  - { lemma: damp, in: s10 }
  - { lemma: turn into, in: s11 }
  - { lemma: soil, in: s11 }
  - { lemma: provide, in: s12 }
  - { lemma: tidy, in: s14 }
questions:
  q1:
    ask: According to the text, how does dropping its leaves help a tree?
    options:
      - Its roots stay warm under them.
      - It gets more light in the short days.
      - It keeps more of its water.
      - Insects cannot find it so easily.
    answer: C
    evidence: s3
    why: Yapraklar su kaybeder, donmuş topraktan ise su alınamaz; yapraksız ağaç suyunu korur. Yaprakların kökleri sıcak tuttuğu akla yatkın olsa da metinde yok.
  q2:
    ask: What does the text say about the yellow colour?
    options:
      - It comes up from the roots in autumn.
      - The green hides it in summer.
      - It is the first sign of a sick tree.
      - The cold nights make it.
    answer: B
    evidence: s8
    why: Sarı bütün yaz yapraktadır, ancak yeşil kaybolunca görünür. Yani soğuk gecelerin sonradan ürettiği bir renk değildir.
  q3:
    ask: Why do workers in some parks not clean under the trees?
    options:
      - They do not have enough time.
      - Visitors enjoy looking at the autumn colours.
      - The bags are bad for worms.
      - The leaves are good for the ground.
    answer: D
    evidence: s14
    why: Yapraklar götürülünce toprak fakirleşiyor; işçiler bunu önlemek için onları yerinde bırakıyor. Vakitlerinin yetmediği akla yatkın olsa da metinde söylenmiyor.
  g1:
    gap: It is very cold tonight, so the water on the roads will ____ ice.
    options: [turn into, pick up, take off, look for]
    answer: A
    why: Su soğukta buza dönüşür; “turn into” dönüşmek demektir. “pick up” bir şeyi yerden almaktır ve bu değişimi anlatmaz.
  g2:
    gap: Don’t wear that shirt yet. I washed it this morning and it is still ____.
    options: [tidy, damp, useful, safe]
    answer: B
    why: Yeni yıkanmış gömlek henüz kurumamıştır; “damp” nemli demektir. “tidy” derli toplu demektir ve gömleği giymemek için bir neden olamaz.
allowedSpellings: [derli, yapraktadır]
