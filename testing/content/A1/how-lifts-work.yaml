id: how-lifts-work
level: A1
position: 4
title: What holds a lift in the air?
summary: Asansör duvarının arkasında halatlar, bir ağırlık ve özel frenler çalışır.
topic: technology
exams: []
topicTerms: [rope, motor, brake]
paragraphs:
  - s1:
      en: "{1 You press} {2 a button}, {3 and} {4 the doors} {5 close}."
      tr: "{2 Bir düğmeye} {1 basarsınız} {3 ve} {4 kapılar} {5 kapanır}."
    s2:
      en: "{1 Soon} {2 you are on the tenth floor}."
      tr: "{1 Az sonra} {2 onuncu katta olursunuz}."
    s3:
      en: "{1 What} {2 happens} {3 behind the walls}?"
      tr: "{3 Duvarların arkasında} {1 neler} {2 olur}?"
  - s4:
      en: "{1 A lift} {2 is} {3 usually} {2 a box} {4 on strong ropes}."
      tr: "{1 Asansör}, {3 genellikle} {4 sağlam halatlara asılı} {2 bir kutudur}."
    s5:
      en: "{1 The ropes} {2 go} {3 over a wheel} {4 at the top of the building}."
      tr: "{1 Halatlar}, {4 binanın tepesindeki} {3 bir çarkın üzerinden} {2 geçer}."
    s6:
      en: "{1 A motor} {2 turns} {3 this wheel}."
      tr: "{3 Bu çarkı} {1 bir motor} {2 döndürür}."
    s7:
      en: "{1 At the other end of the ropes}, {2 there is} {3 a heavy block}."
      tr: "{1 Halatların öbür ucunda} {3 ağır bir blok} {2 vardır}."
    s8:
      en: "{1 When the box goes up}, {2 this weight} {3 goes down}."
      tr: "{1 Kutu yukarı çıktığında} {2 bu ağırlık} {3 aşağı iner}."
      structure: time-clause
      note: "Buradaki “When” soru sormaz. Virgüle kadar olan bölümü “-dığında” ekiyle okuyun: “kutu yukarı çıktığında”."
    s9:
      en: "{1 This} {2 makes} {3 the motor’s job} {2 easy}."
      tr: "{1 Bu}, {3 motorun işini} {2 kolaylaştırır}."
  - s10:
      en: "{1 Some people} {2 are afraid} {3 of lifts}, {4 but} {5 lifts} {6 are very safe}."
      tr: "{1 Bazı insanlar} {3 asansörden} {2 korkar} {4 ama} {5 asansörler} {6 çok güvenlidir}."
    s11:
      en: "{1 Many} {2 have} {3 four or more ropes}."
      tr: "{1 Birçoğunun} {3 dört ya da daha fazla halatı} {2 vardır}."
    s12:
      en: "{1 Just one of them} {2 can carry} {3 the box}."
      tr: "{1 Bunlardan yalnızca biri bile} {3 kutuyu} {2 taşıyabilir}."
      structure: modal
      note: "“can” fiilden önce gelir, Türkçede ise fiile “-ebilir” eki olarak katılır: “can carry”, “taşıyabilir”."
    s13:
      en: "{1 There are} {2 also} {3 special brakes}."
      tr: "{2 Ayrıca} {3 özel frenler} {1 vardır}."
    s14:
      en: "{1 They} {2 stop} {3 the box} {4 when it goes down too fast}."
      tr: "{1 Bu frenler}, {4 fazla hızlı indiğinde} {3 kutuyu} {2 durdurur}."
    s15:
      en: "{1 They} {2 even} {3 work} {4 without electricity}."
      tr: "{1 Bunlar} {4 elektrik olmadan} {2 bile} {3 çalışır}."
keyWords:
  - { lemma: press, in: s1 }
  - { lemma: floor, in: s2 }
  - { lemma: heavy, in: s7 }
  - { lemma: safe, in: s10 }
  - { lemma: carry, in: s12 }
  - { lemma: without, in: s15 }
questions:
  q1:
    ask: Why does a lift have a heavy block?
    options:
      - To help the motor
      - To close the doors
      - To stop the box fast
      - To make the ropes strong
    answer: A
    evidence: s9
    why: Kutu çıkarken inen ağırlık, motorun işini kolaylaştırır. Kutuyu durduran ise bu ağırlık değil, frenlerdir.
  q2:
    ask: What happens when one rope breaks?
    options:
      - The weight falls on the box.
      - The brakes stop working.
      - The others hold the lift.
      - The motor turns the wheel fast.
    answer: C
    evidence: s12
    why: Birkaç halat vardır ve tek bir tanesi bile kutuyu taşıyabilir. Metinde, bir halat kopunca frenlerin çalışmayacağını gösteren bir bilgi yok.
  q3:
    ask: When do the special brakes start to work?
    options:
      - When the doors open
      - When the lift moves down very quickly
      - When there are too many people in it
      - When someone presses a button
    answer: B
    evidence: s14
    why: Özel frenler, kutu fazla hızlı indiğinde devreye girer. Düğme metnin başında geçiyor ama frenlerle ilgisi yok.
  g1:
    gap: I don’t like sweet drinks, so I have my tea ____ sugar.
    options: [with, behind, over, without]
    answer: D
    why: Tatlı içecek sevmeyen kişi çayı şekersiz, yani “without sugar” içer. “with sugar” bunun tam tersini söyler.
  g2:
    gap: This box is too ____ for one person. Let’s carry it together.
    options: [safe, easy, heavy, afraid]
    answer: C
    why: Kutuyu birlikte taşımak gerekiyorsa kutu ağırdır, yani “heavy” uyar. İş kolay (“easy”) olsaydı yardım gerekmezdi.
allowedSpellings: [frenlerdir]
