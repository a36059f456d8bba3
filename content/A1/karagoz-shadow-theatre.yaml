id: karagoz-shadow-theatre
level: A1
position: 19
title: The man behind Karagöz
summary: Beyaz bir perde, bir lamba ve bütün bir mahalleyi tek başına konuşturan bir usta.
topic: arts
exams: []
topicTerms: [puppet]
paragraphs:
  - s1:
      en: "{1 The room} {2 is dark}, and {3 a lamp} {4 shines} {5 behind a white curtain}."
      tr: "{1 Oda} {2 karanlıktır} ve {5 beyaz bir perdenin arkasında} {3 bir lamba} {4 yanar}."
    s2:
      en: "{1 Two shadows} {2 start} {3 to talk}."
      tr: "{1 İki gölge} {3 konuşmaya} {2 başlar}."
      structure: gerund-infinitive
      note: "“start” fiilinden sonraki “to talk”, neye başlandığını söyler. Türkçede sıra tersine döner: “konuşmaya başlar”."
    s3:
      en: "{1 Hacivat} {2 is polite} and {3 loves} {4 long, difficult words}."
      tr: "{1 Hacivat} {2 kibardır} ve {4 uzun, zor sözcükleri} {3 çok sever}."
    s4:
      en: "{1 His friend Karagöz} {2 speaks} {3 the language of the street}."
      tr: "{1 Arkadaşı Karagöz} ise {3 sokağın dilini} {2 konuşur}."
    s5:
      en: "{1 He gets} {2 Hacivat’s words} {1 wrong}, and {3 everyone} {4 laughs}."
      tr: "{2 Hacivat’ın sözlerini} {1 yanlış anlar} ve {3 herkes} {4 güler}."
  - s6:
      en: "{1 These shadows} {2 are not black}."
      tr: "{1 Bu gölgeler} {2 siyah değildir}."
    s7:
      en: "{1 The puppets} {2 are made} {3 of very thin, painted animal skin}."
      tr: "{1 Kuklalar} {3 çok ince, boyalı hayvan derisinden} {2 yapılır}."
      structure: passive
      note: "“are made of” kalıbı bir şeyin malzemesini bildirir: “-den yapılır”. Kuklaları kimin yaptığı söylenmez."
    s8:
      en: "{1 Light} {2 goes} {3 through them}, {4 so} {5 we see} {6 red, green and yellow}."
      tr: "{1 Işık} {3 içlerinden} {2 geçer}, {4 böylece} {6 kırmızıyı, yeşili ve sarıyı} {5 görürüz}."
  - s9:
      en: "{1 There are} {2 many people} {3 in the story}, {4 but} {5 one artist} {6 plays} {7 them all}."
      tr: "{3 Hikâyede} {2 birçok kişi} {1 vardır} {4 ama} {7 hepsini} {5 tek bir sanatçı} {6 canlandırır}."
    s10:
      en: "{1 He moves} {2 the puppets} {3 with long sticks}."
      tr: "{2 Kuklaları} {3 uzun çubuklarla} {1 hareket ettirir}."
    s11:
      en: "{1 A helper} {2 passes} {3 him} {4 the next puppet}."
      tr: "{1 Bir yardımcı} {3 ona} {4 sıradaki kuklayı} {2 uzatır}."
    s10b:
      en: "{1 The artist} {2 gives} {3 each one} {4 a different voice}."
      tr: "{1 Sanatçı} {3 her birine} {4 farklı bir ses} {2 verir}."
    s12:
      en: "{1 So} {2 when Karagöz and Hacivat fight}, {3 one man} {4 is shouting} {5 at himself}."
      tr: "{1 Yani} {2 Karagöz ile Hacivat kavga ederken} {3 tek bir adam} {5 kendine} {4 bağırıyordur}."
keyWords:
  - { lemma: curtain, in: s1 }
  - { lemma: shadow, in: s2 }
  - { lemma: polite, in: s3 }
  - { lemma: laugh, in: s5 }
  - { lemma: voice, in: s10b }
  - { lemma: shout, in: s12 }
questions:
  q1:
    ask: What makes people laugh in the show?
    options:
      - Hacivat forgets his long words.
      - Karagöz does not understand his friend.
      - Hacivat talks like people in the street.
      - Karagöz is afraid of the dark.
    answer: B
    evidence: s5
    why: Seyirci, Karagöz arkadaşının sözlerini yanlış anladığı için güler. Sokağın dilini konuşan Hacivat değil, Karagöz’dür.
  q2:
    ask: Why do the shadows have colours?
    options:
      - The artist uses three lamps.
      - There is paint on the white curtain.
      - The puppets let the light pass.
      - The lamp has red and green glass.
    answer: C
    evidence: s8
    why: Işık ince ve boyalı deriden geçerek renkleri perdeye taşır. Boyalı olan kuklalardır; perde beyazdır.
  q3:
    ask: Who speaks for Hacivat?
    options:
      - The man who speaks for Karagöz
      - The helper behind the curtain
      - A different artist in each story
      - A man who reads by the lamp
    answer: A
    evidence: s9
    why: Bütün kişileri tek bir sanatçı oynatır ve seslendirir. Metinde yardımcının işi konuşmak değil, kuklaları uzatmaktır.
  g1:
    gap: Emre always says “please” and “thank you”. He is very ____.
    options: [late, thin, wrong, polite]
    answer: D
    why: Hep “lütfen” ve “teşekkür ederim” diyen kişi kibardır. “thin” “ince” diye çevrilse de nezaketi değil, zayıflığı anlatır.
  g2:
    gap: She sings very well. She has a beautiful ____.
    options: [shadow, curtain, voice, stick]
    answer: C
    why: İyi şarkı söyleyen kişinin sesi güzeldir; insan sesine “voice” denir. “shadow” “gölge” demektir, şarkı söylemekle ilgisi yoktur.
allowedSpellings: [Hacivat, Karagöz, Emre, Hikâyede]
