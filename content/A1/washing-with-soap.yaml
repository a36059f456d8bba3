id: washing-with-soap
level: A1
position: 14
title: Twenty seconds with soap
summary: Su tek başına elleri neden temizleyemez, sabun neyi değiştirir?
topic: health
exams: []
topicTerms: [germ]
paragraphs:
  - s1:
      en: "{1 Put} {2 a little olive oil} {3 on your hands} and {4 wash them} {5 with water}."
      tr: "{3 Ellerinize} {2 biraz zeytinyağı} {1 sürün} ve {4 onları} {5 suyla} {4 yıkayın}."
    s2:
      en: "{1 The oil} {2 stays} {3 there}."
      tr: "{1 Yağ} {3 orada} {2 kalır}."
    s3:
      en: "{1 Your skin} {2 makes} {3 its own oil}, and {4 germs} {5 stay} {6 in it}."
      tr: "{1 Cildiniz} {3 kendi yağını} {2 üretir}, {4 mikroplar} da {6 bu yağın içinde} {5 kalır}."
    s4:
      en: "{1 They come} {2 from phones, doors and other dirty things}."
      tr: "{2 Telefonlardan, kapılardan ve başka kirli şeylerden} {1 gelirler}."
    s5:
      en: "{1 Some of them} {2 can make you ill}."
      tr: "{1 Bazıları} {2 sizi hasta edebilir}."
  - s6:
      en: "{1 Soap} {2 is made} {3 of very small pieces with two ends}."
      tr: "{1 Sabun}, {3 iki ucu olan çok küçük parçalardan} {2 oluşur}."
    s7:
      en: "{1 One end} {2 holds} {3 oil}, and {4 the other} {5 holds} {6 water}."
      tr: "{1 Bir uç} {3 yağı} {2 tutar}, {4 öteki} de {6 suyu} {5 tutar}."
      structure: reference
      note: "“one … the other” iki şeyi sırayla anlatır: “biri … öteki”. Buradaki “the other”, sabun parçasının öteki ucudur."
    s8:
      en: "{1 Now} {2 the water} {3 can pull} {4 the oil and the germs} {5 off your hands}."
      tr: "{1 Artık} {2 su}, {4 yağı ve mikropları} {5 ellerinizden} {3 çekip alabilir}."
  - s9:
      en: "{1 This} {2 takes time}, and {3 five seconds} {4 is not enough}."
      tr: "{1 Bu iş} {2 zaman alır} ve {3 beş saniye} {4 yeterli değildir}."
    s10:
      en: "{1 Rub} {2 your hands} {3 for twenty seconds}."
      tr: "{2 Ellerinizi} {3 yirmi saniye boyunca} {1 ovun}."
      structure: preposition
      note: "“for” bir sürenin önüne gelince “için” değil, “boyunca” anlamındadır; işin ne kadar sürdüğünü gösterir."
    s11:
      en: "{1 Warm or cold water} {2 is fine}."
      tr: "{1 Ilık su da soğuk su da} {2 olur}."
    s12:
      en: "{1 And} {2 wash} {3 your thumbs}: {4 many people} {5 forget} {6 them}."
      tr: "{1 Bir de} {3 başparmaklarınızı} {2 yıkayın}: {4 birçok kişi} {6 onları} {5 unutur}."
keyWords:
  - { lemma: stay, in: s2 }
  - { lemma: dirty, in: s4 }
  - { lemma: ill, in: s5 }
  - { lemma: pull, in: s8 }
  - { lemma: enough, in: s9 }
  - { lemma: rub, in: s10 }
questions:
  q1:
    ask: Why does the writer tell you to put oil on your hands?
    options:
      - To show that water needs some help
      - To make your skin soft
      - To keep germs off your hands
      - To show how people make soap
    answer: A
    evidence: s2
    why: Yağ suyla çıkmaz; bu deneme suyun tek başına yetmediğini gösterir. Yağ mikropları uzak tutmaz, tersine mikroplar yağın içinde kalır.
  q2:
    ask: How does soap help?
    options:
      - It puts new oil on the skin.
      - It cuts oil into two pieces.
      - It joins oil to water.
      - It closes the skin to germs.
    answer: C
    evidence: s7
    why: Sabunun bir ucu yağa, öteki ucu suya tutunur ve ikisini birbirine bağlar. Metindeki “iki” yağ parçalarının değil, uçların sayısıdır.
  q3:
    ask: For the writer, what is important when you wash your hands?
    options:
      - How warm the water is
      - How long you do it
      - Which soap you buy
      - Which hand is first
    answer: B
    evidence: s10
    why: Beş saniye yetmiyor, yirmi saniye gerekiyor; demek ki önemli olan süredir. Suyun ılık ya da soğuk olması fark etmiyor.
  g1:
    gap: These plates are ____. There is old food on them.
    options: [ill, new, clean, dirty]
    answer: D
    why: Üzerinde yemek artığı kalan tabaklar kirlidir. “clean” de tabak için kullanılır ama “temiz” demektir.
  g2:
    gap: It is raining, so let’s ____ at home and watch a film.
    options: [pull, stay, rub, put]
    answer: B
    why: “stay at home” “evde kalmak” demektir. “put” “koymak” anlamındadır ve ardından neyin konduğu söylenmelidir.
allowedSpellings: [başparmaklarınızı]
