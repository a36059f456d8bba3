id: pompeii-last-day
level: A2
position: 15
title: The last day of Pompeii
summary: Vezüv patladığında kaçmak için hâlâ vakit vardı; bazıları beklemeyi seçti.
topic: history
exams: [YDT]
topicTerms: [volcano, ash]
paragraphs:
  - s1:
      en: "{1 One day in the year 79}, {2 a baker in Pompeii} {3 put} {4 his bread} {3 in the oven}."
      tr: "{1 79 yılında bir gün} {2 Pompeii’de bir fırıncı} {4 ekmeklerini} {3 fırına verdi}."
    s2:
      en: "{1 His busy Roman town} {2 stood} {3 near a green mountain called Vesuvius}."
      tr: "{1 Yaşadığı hareketli Roma kenti}, {3 Vezüv adlı yeşil bir dağın yakınında} {2 bulunuyordu}."
    s3:
      en: "{1 Few people} {2 knew} {3 that the mountain was a volcano}."
      tr: "{3 Dağın bir yanardağ olduğunu} {1 çok az kişi} {2 biliyordu}."
    s4:
      en: "{1 There were small earthquakes} {2 that week}, {3 but} {4 people} {5 ignored them} {6 because they happened so often}."
      tr: "{2 O hafta} {1 küçük depremler olmuştu} {3 ama} {6 bunlar çok sık yaşandığı için} {4 insanlar} {5 önemsemedi}."
  - s5:
      en: "{1 Around midday}, {2 a huge cloud} {3 rose} {4 from the top of Vesuvius}."
      tr: "{1 Öğle sularında} {4 Vezüv’ün tepesinden} {2 dev bir bulut} {3 yükseldi}."
    s6:
      en: "{1 A young man named Pliny} {2 watched it} {3 from far away} {4 and} {5 later} {6 compared it to a tree}."
      tr: "{1 Plinius adında bir genç} {2 onu} {3 uzaktan} {2 izledi} {4 ve} {5 sonradan} {6 bir ağaca benzetti}."
    s7:
      en: "{1 Soon}, {2 ash and light stones} {3 began} {4 to cover the streets}."
      tr: "{1 Çok geçmeden} {2 kül ve hafif taşlar} {4 sokakları kaplamaya} {3 başladı}."
    s8:
      en: "{1 Most people} {2 left} {3 while the roads were still open}."
      tr: "{1 Çoğu insan}, {3 yollar hâlâ açıkken} {2 kentten ayrıldı}."
      structure: time-clause
      note: "“while” aynı anda süren bir durumu verir ve çoğu zaman “-ken” ekiyle çevrilir: “yollar açıkken”. Türkçede bu bölüm fiilden önce gelir."
      senses: [while.link]
    s9:
      en: "{1 Others} {2 felt safer} {3 at home} {4 and} {5 decided to wait}."
      tr: "{1 Diğerleri} {3 evde} {2 kendini daha güvende hissetti} {4 ve} {5 beklemeye karar verdi}."
  - s10:
      en: "{1 The stones} {2 fell} {3 all night}, {4 and} {5 many roofs} {6 broke} {7 under their weight}."
      tr: "{1 Taşlar} {3 bütün gece} {2 yağdı} {4 ve} {5 birçok çatı} {7 bunların ağırlığı altında} {6 çöktü}."
    s11:
      en: "{1 Early the next morning}, {2 very hot gas} {3 came down the mountain}."
      tr: "{1 Ertesi sabah erkenden} {2 çok sıcak bir gaz} {3 dağdan aşağı indi}."
    s12:
      en: "{1 It moved} {2 faster than a horse}, {3 and} {4 nobody} {5 in the town} {4 survived}."
      tr: "{2 Bir attan daha hızlı} {1 ilerliyordu} {3 ve} {5 kentteki} {4 hiç kimse hayatta kalmadı}."
      structure: quantifier
      note: "İngilizcede olumsuzluğu tek başına “nobody” taşır, fiil olumlu görünür. Türkçede fiil de olumsuz olur: “hiç kimse hayatta kalmadı”."
  - s13:
      en: "{1 The volcano} {2 buried Pompeii}, {3 but} {4 the ash} {5 also protected} {6 its houses and paintings} {7 for centuries}."
      tr: "{1 Yanardağ} {2 Pompeii’yi gömdü} {3 ama} {4 kül} {5 aynı zamanda} {6 kentin evlerini ve resimlerini} {7 yüzyıllarca} {5 korudu}."
    s14:
      en: "{1 In 1862}, {2 workers} {3 discovered} {4 an oven} {5 with its door still closed}."
      tr: "{1 1862’de} {2 işçiler}, {5 kapağı hâlâ kapalı olan} {4 bir fırın} {3 keşfetti}."
    s15:
      en: "{1 Inside}, {2 there were} {3 about eighty round, black loaves}."
      tr: "{1 İçinde} {3 seksen kadar yuvarlak, kara somun} {2 vardı}."
keyWords:
  - { lemma: earthquake, in: s4 }
  - { lemma: ignore, in: s4 }
  - { lemma: huge, in: s5 }
  - { lemma: while, in: s8 }
  - { lemma: weight, in: s10 }
  - { lemma: survive, in: s12 }
  - { lemma: bury, in: s13 }
  - { lemma: discover, in: s14 }
questions:
  q1:
    ask: Why were people not worried about the earthquakes?
    options:
      - Their houses had very strong roofs.
      - The mountain was far from the town.
      - Pliny told them there was no danger.
      - They were a normal part of life.
    answer: D
    evidence: s4
    why: Küçük depremler çok sık yaşandığı için insanlar bunları önemsemedi. Çatıların sağlam olduğu söylenmiyor; tersine, birçoğu çöktü.
  q2:
    ask: What can we understand about the first afternoon?
    options:
      - There was still time to get away.
      - Hot gas filled the streets.
      - Most families hid in their homes.
      - Pliny went to Pompeii to look at the cloud.
    answer: A
    evidence: s8
    why: Yollar hâlâ açıktı ve çoğu insan kentten ayrılabildi. Evde bekleyenler azınlıktaydı; sıcak gaz ise ertesi sabah geldi.
  q3:
    ask: What do the loaves in the oven suggest?
    options:
      - People came back to live in the town.
      - Romans liked very dark bread.
      - The day’s work stopped suddenly.
      - There was not enough food that year.
    answer: C
    evidence: s15
    why: Ekmekler fırına verilmiş ama kimse onları çıkarmamış; demek ki iş yarıda kalmış. Somunların kara olması Romalıların damak zevkini değil, fırında kaldıklarını gösterir.
  g1:
    gap: My phone rang ____ I was cooking dinner.
    options: [during, while, unless, so that]
    answer: B
    why: Boşluktan sonra özne ve fiil geldiği için “while” gerekir. “during” anlamca yakındır ama ardından yalnızca isim alır.
  g2:
    gap: People cannot ____ for long without water.
    options: [survive, ignore, bury, discover]
    answer: A
    why: Susuz uzun süre hayatta kalınamaz; “survive” bunu anlatır. “discover” keşfetmek demektir ve bir nesne ister.
allowedSpellings: [Vezüv, Plinius]
