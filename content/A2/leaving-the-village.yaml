id: leaving-the-village
level: A2
position: 30
title: A village that is only full in August
summary: Gençler köyden neden ayrılıyor ve her gidiş bir sonrakini nasıl hızlandırıyor?
topic: society
exams: [YDT]
topicTerms: [tractors]
paragraphs:
  - s1:
      en: "{1 In August}, {2 many Turkish villages} {3 are full of cars, children and wedding music}."
      tr: "{1 Ağustosta} {2 Türkiye’deki birçok köy} {3 arabalarla, çocuklarla ve düğün müziğiyle doludur}."
    s2:
      en: "{1 In January}, {2 smoke} {3 rises} {4 from only a few houses}."
      tr: "{1 Ocak ayında ise} {4 yalnızca birkaç evden} {2 duman} {3 yükselir}."
    s3:
      en: "{1 In 1950}, {2 three out of four people in the country} {3 lived in villages}."
      tr: "{1 1950’de} {2 ülkedeki her dört kişiden üçü} {3 köylerde yaşıyordu}."
      structure: quantifier
      note: "“three out of four” oran bildirir. Türkçede sayıların sırası değişir: “dört kişiden üçü”."
    s3b:
      en: "{1 Today} {2 most people} {3 live in cities}, {4 and} {5 young people} {6 are still leaving the villages}."
      tr: "{1 Bugün} {2 çoğu insan} {3 şehirlerde yaşıyor} {4 ve} {5 gençler} {6 hâlâ köylerden ayrılıyor}."
  - s4:
      en: "{1 Because of tractors and other machines}, {2 farms} {3 need fewer workers} {4 than before}."
      tr: "{1 Traktörler ve başka makineler nedeniyle} {2 çiftlikler} {4 eskisinden} {3 daha az işçiye ihtiyaç duyuyor}."
    s5:
      en: "{1 Fields} {2 also get smaller} {3 when brothers and sisters share their parents’ land}."
      tr: "{3 Kardeşler anne babalarının toprağını paylaşınca} {1 tarlalar} {2 da küçülüyor}."
    s6:
      en: "{1 A farmer} {2 can lose a year’s income} {3 in one cold night}, {4 but} {5 a salary} {6 comes every month}."
      tr: "{1 Bir çiftçi} {3 tek bir soğuk gecede} {2 bir yıllık kazancını kaybedebilir}, {4 oysa} {5 maaş} {6 her ay gelir}."
    s7:
      en: "{1 Cities} {2 offer} {3 more opportunities to study}, {4 too}, {5 and} {6 many students} {7 decide to stay there}."
      tr: "{4 Ayrıca} {1 şehirler} {3 okumak için daha çok fırsat} {2 sunuyor} {5 ve} {6 birçok öğrenci} {7 orada kalmaya karar veriyor}."
  - s8:
      en: "{1 When a few young families move to the city}, {2 the village school} {3 may close}."
      tr: "{1 Birkaç genç aile şehre taşınınca} {2 köy okulu} {3 kapanabiliyor}."
    s9:
      en: "{1 Without a school nearby}, {2 other parents} {3 start to think about leaving}."
      tr: "{1 Yakınlarda okul olmayınca} {2 öteki anne babalar da} {3 gitmeyi düşünmeye başlıyor}."
      structure: preposition
      note: "“Without + ad” çoğu zaman “-sız” diye çevrilir. Cümle başında ise bir koşul gibi okunabilir: “okul olmayınca”."
    s10:
      en: "{1 Then} {2 the shop} {3 loses its customers}, {4 and} {5 the bus} {6 comes less often}."
      tr: "{1 Sonra} {2 bakkal} {3 müşterilerini kaybediyor}, {5 otobüs} {4 de} {6 daha seyrek geliyor}."
  - s11:
      en: "{1 Life in a crowded city} {2 is expensive}, {3 and} {4 some people} {5 do return}."
      tr: "{1 Kalabalık bir şehirde hayat} {2 pahalı} {3 ve} {4 bazı insanlar} {5 gerçekten de geri dönüyor}."
    s12:
      en: "{1 But} {2 they are usually over sixty}, {3 and} {4 their grandchildren} {5 will only come} {6 in August}."
      tr: "{1 Ama} {2 bu kişiler genellikle altmış yaşın üzerinde} {3 ve} {4 torunları} {5 yalnızca} {6 ağustosta} {5 gelecek}."
keyWords:
  - { lemma: because of, in: s4 }
  - { lemma: field, in: s5 }
  - { lemma: salary, in: s6 }
  - { lemma: opportunity, in: s7 }
  - { lemma: decide, in: s7 }
  - { lemma: move, in: s8 }
  - { lemma: nearby, in: s9 }
  - { lemma: crowded, in: s11 }
questions:
  q1:
    ask: Why does the writer talk about “one cold night”?
    options:
      - To show that village houses are hard to heat
      - To explain why visitors come in summer
      - To describe the long hours of farm work
      - To show that farming is a risky business
    answer: D
    evidence: s6
    why: Tek bir soğuk gece çiftçinin bir yıllık kazancını yok edebilir; maaş ise her ay gelir. Konu evlerin ısınması değil, gelirin belirsizliğidir.
  q2:
    ask: What is the main idea of the third paragraph?
    options:
      - When some people go, more people follow.
      - Village schools are worse than city schools.
      - Better buses could save a village.
      - Village shops are too expensive.
    answer: A
    evidence: s9
    why: Birkaç aile gidince okul kapanabiliyor, okul kapanınca başkaları da gitmeyi düşünüyor. Köy okullarının niteliği şehirdekilerle karşılaştırılmıyor.
  q3:
    ask: Who usually comes back to live in the village?
    options:
      - Students after university
      - Older people
      - Families with small children
      - Shop owners
    answer: B
    evidence: s12
    why: Dönenler genellikle altmış yaşın üzerinde. Öğrencilerin birçoğu ise şehirde kalmaya karar veriyor.
  g1:
    gap: All the roads were closed ____ the heavy snow.
    options: [because of, far from, instead of, such as]
    answer: A
    why: Kar, yolların kapanma nedenidir; addan önce “because of” gelir. “instead of” yerine demektir ve neden bildirmez.
  g2:
    gap: The beach was so ____ that we could not find a place to sit.
    options: [empty, local, silent, crowded]
    answer: D
    why: Oturacak yer kalmadığına göre plaj kalabalıktır, yani “crowded”. “empty” boş demektir; o zaman yer bulmak kolay olurdu.
