id: ebru-water-painting
level: A1
position: 9
title: Painting on water
summary: Ebru ustası resmini önce suya yapar, kâğıt en son gelir.
topic: arts
exams: []
topicTerms: [ebru, tray]
paragraphs:
  - s1:
      en: "{1 Ebru} {2 is an old Turkish art}."
      tr: "{1 Ebru} {2 eski bir Türk sanatıdır}."
    s2:
      en: "{1 The artist} {2 starts} {3 with a tray of water}."
      tr: "{1 Sanatçı} {3 su dolu bir tekneyle} {2 işe başlar}."
    s3:
      en: "{1 She mixes} {2 the water} {3 with something from a plant}."
      tr: "{2 Suyu}, {3 bitkiden elde edilen bir maddeyle} {1 karıştırır}."
    s4:
      en: "{1 This} {2 makes} {3 the water} {2 thick}, {4 so} {5 paint} {6 can stay} {7 on top}."
      tr: "{1 Bu}, {3 suyu} {2 koyulaştırır}; {4 böylece} {5 boya} {7 üstte} {6 kalabilir}."
      structure: causative
      note: "“make”, bir nesne ve bir sıfatla gelince “o hâle getirmek” demektir: “makes the water thick”, “suyu koyulaştırır”."
  - s5:
      en: "{1 Her brush} {2 is made} {3 of horse hair}."
      tr: "{1 Fırçası} {3 at kılından} {2 yapılmıştır}."
    s6:
      en: "{1 It} {2 does not touch} {3 the water}."
      tr: "{1 Fırça} {3 suya} {2 değmez}."
      structure: reference
      note: "“It” önceki cümledeki fırçanın yerini tutar. Böyle bir sözcük görünce bir cümle geriye bakın."
    s7:
      en: "{1 She hits} {2 the brush} {3 softly}, {4 and} {5 small drops of paint} {6 fall}."
      tr: "{1 Sanatçı} {2 fırçaya} {3 hafifçe} {1 vurur} {4 ve} {5 küçük boya damlaları} {6 düşer}."
    s8:
      en: "{1 Each drop} {2 opens} {3 into a circle}."
      tr: "{1 Her damla} {3 daire biçiminde} {2 açılır}."
    s9:
      en: "{1 Then} {2 she moves} {3 the colours} {4 with a thin stick}."
      tr: "{1 Sonra} {2 sanatçı} {4 ince bir çubukla} {3 renkleri} {2 hareket ettirir}."
    s10:
      en: "{1 A green circle} {2 becomes} {3 a leaf}."
      tr: "{1 Yeşil bir daire} {3 yaprak} {2 olur}."
    s11:
      en: "{1 A red one} {2 becomes} {3 a flower}."
      tr: "{1 Kırmızı bir daire} ise {3 çiçeğe} {2 dönüşür}."
  - s12:
      en: "{1 At the end}, {2 she} {3 carefully} {2 puts} {4 paper} {5 on the water}."
      tr: "{1 En sonunda} {5 suyun üzerine} {3 dikkatle} {4 kâğıt} {2 koyar}."
    s13:
      en: "{1 She waits} {2 a few seconds} {3 and} {4 pulls it out}."
      tr: "{2 Birkaç saniye} {1 bekler} {3 ve} {4 kâğıdı çekip çıkarır}."
    s14:
      en: "{1 Now} {2 the picture} {3 is on the paper}, and {4 the water} {5 is clean}."
      tr: "{1 Artık} {2 resim} {3 kâğıttadır}, {4 su} ise {5 temizdir}."
    s15:
      en: "{1 She can make} {2 another flower}, {3 but} {4 never the same one}."
      tr: "{2 Başka bir çiçek} {1 yapabilir} {3 ama} {4 aynısını asla yapamaz}."
keyWords:
  - { lemma: mix, in: s3 }
  - { lemma: brush, in: s5 }
  - { lemma: touch, in: s6 }
  - { lemma: drop, in: s7 }
  - { lemma: become, in: s10 }
  - { lemma: carefully, in: s12 }
questions:
  q1:
    ask: Why does the artist put something from a plant in the water?
    options:
      - To keep the colours at the top
      - To give the water a green colour
      - To clean the tray
      - To make the paper strong
    answer: A
    evidence: s4
    why: Bu madde suyu koyulaştırır, boya da batmadan üstte kalır. Bitki yeşili çağrıştırsa da metin suyun renk aldığını söylemiyor.
  q2:
    ask: What does the artist use to change a circle into a leaf?
    options: [A brush, Her finger, Some paper, A stick]
    answer: D
    evidence: s9
    why: Sanatçı renkleri ince bir çubukla hareket ettirir. Fırça yalnızca boyayı damlatır, suya hiç değmez.
  q3:
    ask: Why is the water clean at the end?
    options:
      - The artist changes the water.
      - The paper takes the colours.
      - The paint goes under the water.
      - The artist washes the tray.
    answer: B
    evidence: s14
    why: Resim kâğıda geçtiği için suyun üstünde boya kalmaz. Sanatçının suyu değiştirdiği metinde geçmiyor.
  g1:
    gap: To make green, ____ blue with yellow.
    options: [become, pull, mix, wait]
    answer: C
    why: Yeşil elde etmek için mavi ile sarı karıştırılır; bunu “mix” anlatır. “become” “dönüşmek” demektir, karıştırma işini anlatmaz.
  g2:
    gap: The plate is very hot, so don’t ____ it with your fingers.
    options: [start, fall, stay, touch]
    answer: D
    why: Sıcak tabağa parmakla dokunulmaz; “touch” “dokunmak” demektir. “fall” “düşürmek” değil, “düşmek” anlamına gelir ve nesne almaz.
allowedSpellings: [Ebru, kâğıt, kâğıdı, kâğıda, kâğıttadır, hâle]
