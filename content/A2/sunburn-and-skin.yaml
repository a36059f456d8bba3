id: sunburn-and-skin
level: A2
position: 26
title: The burn that comes in the evening
summary: Güneş yanığı neden saatler sonra ortaya çıkar ve o sırada deride neler olur?
topic: health
exams: [YDT]
topicTerms: [sunburn, ultraviolet, cells, cancer]
paragraphs:
  - s1:
      en: "{1 You leave the beach} {2 at four o’clock}, {3 and} {4 your back} {5 looks fine}."
      tr: "{2 Saat dörtte} {1 plajdan ayrılırsınız} {3 ve} {4 sırtınız} {5 gayet iyi görünür}."
    s2:
      en: "{1 By dinner time}, {2 it is red, hot and painful}."
      tr: "{1 Akşam yemeği vakti geldiğinde ise} {2 sırtınız kırmızı, sıcak ve ağrılıdır}."
    s3:
      en: "{1 Why} {3 does} {2 sunburn} {3 come so late}?"
      tr: "{2 Güneş yanığı} {1 neden} {3 bu kadar geç ortaya çıkar}?"
  - s4:
      en: "{1 The sun’s heat} {2 does not cause} {3 the burn}."
      tr: "{3 Yanığa} {2 neden olan}, {1 güneşin sıcaklığı} {2 değildir}."
    s5:
      en: "{1 The problem} {2 is ultraviolet light}, {3 and} {4 we cannot see or feel it}."
      tr: "{1 Sorun} {2 morötesi ışıktır} {3 ve} {4 biz onu ne görebilir ne de hissedebiliriz}."
      structure: modal
      note: "“cannot” hem “see” hem de “feel” fiilini olumsuz yapar. Bu yüzden “or” burada “ne … ne de” diye okunur."
    s6:
      en: "{1 This light} {2 enters the skin} {3 and} {4 harms} {5 the cells there}."
      tr: "{1 Bu ışık} {2 deriye girer} {3 ve} {5 oradaki hücrelere} {4 zarar verir}."
    s7:
      en: "{1 Over the next few hours}, {2 the body} {3 sends extra blood} {4 to repair the area}."
      tr: "{1 Sonraki birkaç saat içinde} {2 vücut}, {4 bölgeyi onarmak için} {3 fazladan kan gönderir}."
      structure: purpose
      note: "“to repair” kanın neden gönderildiğini açıklar. Amaç bildiren bu “to”, Türkçede “-mek için” olur."
      senses: [repair.v]
    s8:
      en: "{1 That blood} {2 makes} {3 your back} {2 red and warm}."
      tr: "{1 Bu kan} {3 sırtınızın} {2 kızarıp ısınmasına yol açar}."
    s9:
      en: "{1 Some cells} {2 die}, {3 and} {4 a few days later} {5 they come off} {6 like thin paper}."
      tr: "{1 Bazı hücreler} {2 ölür} {3 ve} {4 birkaç gün sonra} {6 ince bir kâğıt gibi} {5 soyulur}."
  - s10:
      en: "{1 The pain} {2 soon stops}, {3 but} {4 some of the damage} {5 stays}."
      tr: "{1 Ağrı} {2 kısa sürede geçer} {3 ama} {4 hasarın bir kısmı} {5 kalır}."
    s11:
      en: "{1 Every bad burn} {2 increases} {3 the risk of skin cancer} {4 later in life}."
      tr: "{1 Her ciddi yanık}, {4 ilerleyen yaşlarda} {3 cilt kanseri riskini} {2 artırır}."
    s12:
      en: "{1 Sun cream}, {2 a hat} {3 and a shirt with long sleeves} {4 help to prevent} {5 sunburn}."
      tr: "{1 Güneş kremi}, {2 şapka} {3 ve uzun kollu bir gömlek} {5 güneş yanığını} {4 önlemeye yardımcı olur}."
    s13:
      en: "{1 It is also a good idea} {2 to sit in the shade} {3 in the middle of the day}."
      tr: "{3 Gün ortasında} {2 gölgede oturmak} {1 da iyi bir fikirdir}."
    s14:
      en: "{1 Be careful} {2 in cool or cloudy weather too}, {3 because} {4 a lot of ultraviolet light} {5 passes through thin clouds}."
      tr: "{2 Serin ya da bulutlu havada da} {1 dikkatli olun}, {3 çünkü} {5 ince bulutlardan} {4 bol miktarda morötesi ışık} {5 geçer}."
    s15:
      en: "{1 Snow} {2 sends it back up} {3 like a mirror}, {4 so} {5 people on skiing holidays} {6 sometimes} {7 get burnt} {8 under their noses}."
      tr: "{1 Kar} {2 bu ışığı} {3 ayna gibi} {2 yukarı doğru geri yansıtır}, {4 bu yüzden} {5 kayak tatiline çıkanların} {6 bazen} {8 burunlarının altı} {7 yanar}."
keyWords:
  - { lemma: painful, in: s2 }
  - { lemma: cause, in: s4 }
  - { lemma: harm, in: s6 }
  - { lemma: repair, in: s7 }
  - { lemma: increase, in: s11 }
  - { lemma: prevent, in: s12 }
  - { lemma: shade, in: s13 }
  - { lemma: cloudy, in: s14 }
questions:
  q1:
    ask: Why does burnt skin turn red?
    options:
      - It holds the heat of the sun.
      - Its dead cells change colour.
      - More blood arrives there.
      - It loses a lot of its water.
    answer: C
    evidence: s8
    why: Vücut bölgeyi onarmak için fazladan kan gönderiyor; kızarıklık bundan geliyor. Metne göre yanığın nedeni güneşin sıcaklığı değil.
  q2:
    ask: What does the writer say about a burn that has stopped hurting?
    options:
      - It can bring health problems years later.
      - It can protect you from the next burn.
      - It needs sun cream for a few more days.
      - It leaves the skin thinner.
    answer: A
    evidence: s11
    why: Ağrı geçse de hasarın bir kısmı kalıyor ve kanser riski artıyor. İnce kâğıda benzetilen şey soyulan ölü hücrelerdir; derinin inceldiği söylenmiyor.
  q3:
    ask: Why do some people get burnt under their noses?
    options:
      - They forget to put any cream there.
      - The cold wind dries the skin there.
      - Their hats are too small.
      - The light reaches them from below.
    answer: D
    evidence: s15
    why: Kar, ışığı ayna gibi yukarı yansıtıyor; yani ışık yüze aşağıdan geliyor. Kremi unutmak akla yatkın olsa da metnin verdiği neden bu değil.
  g1:
    gap: My watch is broken. Can you ____ it?
    options: [cause, repair, prevent, increase]
    answer: B
    why: Bozuk bir saat onarılır, yani “repair”. “prevent” bir şeyi olmadan önce önlemektir; saat ise zaten bozulmuş.
  g2:
    gap: It is too hot in the sun. Let’s sit in the ____ of that wall.
    options: [shade, heat, risk, pain]
    answer: A
    why: Güneşten kaçan kişi duvarın gölgesine oturur, yani “shade”. “heat” sıcaklık demektir ve kaçılan şeyin ta kendisidir.
allowedSpellings: [kâğıt, kâğıda, hâldedir]
