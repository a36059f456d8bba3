id: asik-veysel-saz
level: A2
position: 19
title: Âşık Veysel’s long road
summary: Gözlerini yedi yaşında kaybeden bir çocuğa babası, oyalansın diye bir saz verdi.
topic: arts
exams: [YDT]
topicTerms: [saz]
paragraphs:
  - s1:
      en: "{1 Veysel} {2 was born} {3 in 1894} {4 in a small village in Sivas}."
      tr: "{1 Veysel}, {3 1894’te} {4 Sivas’ın küçük bir köyünde} {2 doğdu}."
    s2:
      en: "{1 When he was seven}, {2 a serious illness} {3 damaged his eyes}, {4 and} {5 he became blind}."
      tr: "{1 Yedi yaşındayken} {2 ağır bir hastalık} {3 gözlerine zarar verdi} {4 ve} {5 Veysel görme yetisini kaybetti}."
    s3:
      en: "{1 The other children} {2 played and worked} {3 outside}, {4 and} {5 he was often lonely}."
      tr: "{1 Öteki çocuklar} {3 dışarıda} {2 oynayıp çalışıyor}, {5 o} {4 ise} {5 çoğu zaman yalnızlık çekiyordu}."
    s4:
      en: "{1 His father} {2 wanted him to have something to do}, {3 so} {4 he gave him} {5 a saz}."
      tr: "{1 Babası} {2 onun bir uğraşı olsun istedi}, {3 bu yüzden} {4 ona} {5 bir saz} {4 verdi}."
      structure: gerund-infinitive
      note: "“want + kişi + to + fiil” kalıbında işi yapacak olan, ortadaki kişidir. İsteyen babadır, uğraşı olacak olan ise Veysel."
    s5:
      en: "{1 On this instrument}, {2 the boy} {3 learned} {4 many old village songs} {5 by heart}."
      tr: "{2 Çocuk} {1 bu çalgıyla} {4 birçok eski köy türküsünü} {5 ezbere} {3 öğrendi}."
  - s6:
      en: "{1 For many years}, {2 only people in nearby villages} {3 heard him play}."
      tr: "{1 Uzun yıllar} {3 onun çalışını} {2 yalnızca yakın köylerdeki insanlar} {3 duydu}."
    s7:
      en: "{1 Then}, {2 in 1931}, {3 a teacher named Ahmet Kutsi Tecer} {4 organised} {5 a festival for poets} {6 in Sivas}."
      tr: "{1 Derken} {2 1931’de} {3 Ahmet Kutsi Tecer adında bir öğretmen} {6 Sivas’ta} {5 bir şairler bayramı} {4 düzenledi}."
    s8:
      en: "{1 He admired} {2 Veysel’s music} {3 and} {4 encouraged him} {5 to continue}."
      tr: "{2 Veysel’in müziğine} {1 hayran kaldı} {3 ve} {5 devam etmesi için} {4 onu yüreklendirdi}."
    s9:
      en: "{1 Veysel} {2 did not become known for his own poems} {3 until he was about forty}."
      tr: "{1 Veysel}, {3 yaklaşık kırk yaşına gelene kadar} {2 kendi şiirleriyle tanınmadı}."
      structure: time-clause
      note: "“not … until” bir şeyin geç gerçekleştiğini anlatır: Veysel tanındı, ama ancak kırk yaşlarında."
    s10:
      en: "{1 After that}, {2 he travelled} {3 around the country} {4 and} {5 taught the saz} {6 to future village teachers}."
      tr: "{1 Bundan sonra} {3 ülkeyi} {2 dolaştı} {4 ve} {6 geleceğin köy öğretmenlerine} {5 saz öğretti}."
  - s11:
      en: "{1 His songs} {2 describe} {3 big ideas} {4 in the simple words of a farmer}."
      tr: "{1 Türküleri}, {3 büyük düşünceleri} {4 bir çiftçinin yalın sözleriyle} {2 anlatır}."
    s12:
      en: "{1 In one of them}, {2 life} {3 is a long, narrow road}."
      tr: "{1 Bunlardan birinde} {2 hayat}, {3 uzun ince bir yoldur}."
    s13:
      en: "{1 In another}, {2 people} {3 leave him}, {4 but} {5 the black earth} {6 stays loyal}."
      tr: "{1 Bir başkasında} {2 insanlar} {3 onu terk eder} {4 ama} {5 kara toprak} {6 sadık kalır}."
    s14:
      en: "{1 He loved} {2 that earth} {3 and} {4 planted apple trees} {5 in his village}."
      tr: "{2 O toprağı} {1 seviyordu} {3 ve} {5 köyüne} {4 elma ağaçları dikti}."
    s15:
      en: "{1 He died there} {2 in 1973}, {3 and} {4 his house} {5 is now a museum}."
      tr: "{2 1973’te} {1 orada öldü} {3 ve} {4 evi} {5 bugün bir müze}."
keyWords:
  - { lemma: illness, in: s2 }
  - { lemma: lonely, in: s3 }
  - { lemma: instrument, in: s5 }
  - { lemma: by heart, in: s5 }
  - { lemma: admire, in: s8 }
  - { lemma: encourage, in: s8 }
  - { lemma: describe, in: s11 }
  - { lemma: loyal, in: s13 }
questions:
  q1:
    ask: Why did Veysel’s father give him a saz?
    options:
      - To help him earn money in the city
      - To prepare him for a festival
      - To teach him the family’s job
      - To keep him busy
    answer: D
    evidence: s4
    why: Babası yalnız kalan oğlunun bir uğraşı olsun istedi. Şairler bayramı ise çok yıllar sonra yapıldı; sazın verilme nedeni olamaz.
  q2:
    ask: What can we understand about Veysel’s success?
    options:
      - It began when he was a child.
      - It came only after many years.
      - It started outside his own country.
      - It made him leave his village for ever.
    answer: B
    evidence: s9
    why: Uzun yıllar onu yalnızca yakın köyler tanıdı; şiirleriyle ancak kırk yaşlarında ün kazandı. Çocukken başlayan şey başarısı değil, saz çalmasıydı.
  q3:
    ask: What does the writer say about Veysel’s songs?
    options:
      - They are mostly about his illness.
      - They came from Tecer’s poems.
      - They say deep things in easy language.
      - They teach farmers how to plant trees.
    answer: C
    evidence: s11
    why: Türküleri büyük düşünceleri yalın sözlerle anlatıyor. Metinde “çiftçi” onun dilini anlatmak için geçiyor; türküler çiftçilere iş öğretmiyor.
  g1:
    gap: The singer does not need to read the words any more. She knows the whole song ____.
    options: [by heart, in return, at first, by hand]
    answer: A
    why: Sözleri okumasına gerek kalmadığına göre şarkıyı ezbere biliyor. “by hand” biçimce benzer ama “elle” demektir.
  g2:
    gap: Good parents ____ their children to ask questions.
    options: [describe, encourage, admire, continue]
    answer: B
    why: “encourage someone to do something” birini bir şey yapmaya teşvik etmektir. “admire” hayran olmak demektir ve bu kalıpla kullanılmaz.
allowedSpellings: [Âşık, Veysel, saz]
