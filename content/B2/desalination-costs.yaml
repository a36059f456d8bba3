id: desalination-costs
level: B2
position: 22
title: The price of drinking the sea
summary: Deniz suyunu içme suyuna çevirmek mümkün; peki faturası kime, nasıl çıkıyor?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [desalination, seawater, membrane, brine]
paragraphs:
  - s1:
      en: "{1s Desalination}, {2 the removal of salt from seawater}, {3v provides} {4 most of the drinking water} {5 in countries such as Kuwait and Qatar}."
      tr: "{1 Tuzdan arındırma}, yani {2 deniz suyundaki tuzun giderilmesi}, {5 Kuveyt ve Katar gibi ülkelerde} {4 içme suyunun çoğunu} {3 sağlar}."
    s2:
      en: "{1 Whereas early plants obtained fresh water} {2 by boiling}, {3s most new facilities} {4v force} {5 seawater} {6 through a membrane that holds the salt back}."
      tr: "{1 İlk tesisler tatlı suyu} {2 kaynatma yoluyla} {1 elde ederken} {3 yeni tesislerin çoğu} {5 deniz suyunu}, {6 tuzu tutan bir zardan} {4 basınçla geçirir}."
      structure: contrast
      note: "“Whereas” eski ve yeni yöntemi karşı karşıya koyar. “plants” burada “bitkiler” değil, “tesisler” demektir; “force” ise fiildir."
      senses: [facility.n]
    s3:
      en: "{1s This method} {2v has cut} {3 energy use} {4 dramatically}, {5 but} {6s further savings} {7v will be limited}, {8 since the best plants are approaching} {9 the minimum that physics allows}."
      tr: "{1 Bu yöntem} {3 enerji kullanımını} {4 çarpıcı biçimde} {2 azaltmıştır}; {5 ancak} {6 bundan sonraki tasarruf} {7 sınırlı kalacaktır}, {8 çünkü en iyi tesisler} {9 fiziğin izin verdiği alt sınıra} {8 yaklaşmaktadır}."
    s4:
      en: "{1 As long as the electricity comes from fossil fuels}, {2s every litre} {3v will also add} {4 to carbon emissions}."
      tr: "{1 Elektrik fosil yakıtlardan elde edildiği sürece} {2 her litre}, {4 karbon salımını} {3 da artıracaktır}."
      structure: conditional
      note: "“As long as” burada uzunluk karşılaştırmaz, koşul koyar: “-dığı sürece”. Ana cümle virgülden sonra başlar."
  - s5:
      en: "{1s A less obvious cost} {2v lies} {3 in what is left behind}."
      tr: "{1 Daha az göze çarpan bir bedel ise} {3 geriye kalanlarda} {2 saklıdır}."
    s6:
      en: "{1 For each litre of fresh water}, {2s a typical plant} {3v discharges} {4 at least a litre of brine}, {5 a concentrated salt solution}, {6 into the sea}."
      tr: "{2 Tipik bir tesis}, {1 her bir litre tatlı su için} {6 denize} {4 en az bir litre salamura}, yani {5 yoğun bir tuz çözeltisi} {3 boşaltır}."
    s7:
      en: "{1 Being heavier than ordinary seawater}, {2s brine} {3v sinks} and {4v can harm} {5 life on the bottom}, {6 particularly} {7 where currents are} {8 too} {7 weak} {8 to disperse it}."
      tr: "{1 Normal deniz suyundan ağır olduğu için} {2 salamura} {3 dibe çöker} ve {6 özellikle} {7 akıntıların} {8 onu dağıtamayacak kadar} {7 zayıf olduğu yerlerde} {5 dipteki canlılara} {4 zarar verebilir}."
      structure: reduced-clause
      note: "“Being heavier”, “Because it is heavier” cümlesinin kısaltılmışıdır. Ağır olanın ne olduğunu virgülden sonraki özne söyler."
  - s8:
      en: "{1 Even so}, {2s a wealthy coastal city} {3v may consider} {4 the expense} {3 worthwhile}, {5 because the supply continues} {6 regardless of rainfall}."
      tr: "{1 Yine de} {2 varlıklı bir kıyı kenti} {4 bu masrafı} {3 yapmaya değer bulabilir}; {5 çünkü su}, {6 yağıştan bağımsız olarak} {5 gelmeye devam eder}."
    s9:
      en: "{1s Farmers}, {2 who need vast quantities at a low price}, {3v can rarely afford} {4 it}, and {5s pumping it uphill to distant inland regions} {6v can cost} {7 as much as producing it}."
      tr: "{2 Düşük fiyata çok büyük miktarda suya ihtiyaç duyan} {1 çiftçiler} {4 bunun} {3 bedelini nadiren karşılayabilir}; {5 suyu yokuş yukarı, uzak iç bölgelere pompalamak da} {7 onu üretmek kadar pahalıya} {6 mal olabilir}."
    s10:
      en: "{1 In many places}, {2s repairing old pipes and recycling waste water} {3v would deliver} {4 the same amount} {5 for considerably less money}."
      tr: "{1 Pek çok yerde} {2 eski boruları onarmak ve atık suyu geri kazanmak}, {4 aynı miktarı} {5 çok daha az parayla} {3 sağlardı}."
keyWords:
  - { lemma: obtain, in: s2 }
  - { lemma: facility, in: s2 }
  - { lemma: as long as, in: s4 }
  - { lemma: emission, in: s4 }
  - { lemma: discharge, in: s6 }
  - { lemma: concentrated, in: s6 }
  - { lemma: disperse, in: s7 }
  - { lemma: worthwhile, in: s8 }
  - { lemma: regardless of, in: s8 }
  - { lemma: vast, in: s9 }
questions:
  q1:
    ask: What does the passage say about the energy used in desalination?
    options:
      - It has risen since membranes replaced boiling.
      - It is unlikely to fall a great deal further.
      - It is mostly spent on getting rid of the waste.
      - It now comes mainly from clean sources.
    answer: B
    evidence: s3
    why: En iyi tesisler fiziksel alt sınıra yaklaştığı için bundan sonraki tasarruf sınırlı olacak. Zar yöntemi enerji kullanımını artırmadı, çok azalttı.
  q2:
    ask: It can be inferred that a plant would do the least harm to sea life
    options:
      - in a calm, sheltered bay
      - by releasing its waste at the bottom
      - by making its waste heavier
      - where the water moves fast
    answer: D
    evidence: s7
    why: Zarar, akıntının salamurayı dağıtamadığı yerlerde artıyor; öyleyse güçlü akıntı zararı azaltır. Sakin bir koy, tam da salamuranın birikeceği yerdir.
  q3:
    ask: According to the passage, rich coastal cities value desalinated water for its
    options:
      - reliability
      - exceptional purity
      - low running costs
      - usefulness to nearby farms
    answer: A
    evidence: s8
    why: Yağmur yağsa da yağmasa da su gelmeye devam ediyor; çekici olan bu güvence. Maliyet düşük değildir, kentler masrafa bu güvence için katlanır.
  q4:
    ask: Which of the following best describes the writer’s view of desalination?
    options:
      - It should be stopped until it can be made cleaner.
      - It will soon solve the problems of dry inland areas.
      - It suits some places but is often not the cheapest answer.
      - It has been unfairly blamed for damage to the sea.
    answer: C
    evidence: s10
    why: Yazar yöntemi varlıklı kıyı kentleri için makul buluyor ama pek çok yerde daha ucuz yollar olduğunu söylüyor. Çevreye zararını anlatsa da durdurulmasını istemiyor.
  g1:
    gap: Short trips cost the same as long ones, because the fare is fixed ____ distance.
    options: [owing to, regardless of, in addition to, by means of]
    answer: B
    why: Kısa ve uzun yolculukların ücreti aynıysa mesafe dikkate alınmıyor demektir. “owing to” mesafeyi ücretin nedeni yapar; o zaman ücretler farklı olurdu.
  g2:
    gap: You are welcome to borrow my car ____ you bring it back by six.
    options: [whereas, even though, as long as, as if]
    answer: C
    why: Arabayı altıya kadar getirmek, iznin koşuludur. “even though” karşıtlık ister; oysa zamanında getirmek izne engel bir durum değildir.
  g3:
    gap: Ships are not allowed to ____ dirty water into the harbour.
    options: [discharge, obtain, afford, approach]
    answer: A
    why: “discharge A into B” bir sıvıyı bir yere boşaltmaktır. “obtain” suyu nesne alabilir ama elde etmeyi anlatır ve “into” ile değil, “from” ile kullanılır.
