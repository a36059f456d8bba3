id: inside-a-washing-machine
level: A1
position: 22
title: Behind the round door
summary: Düğmeye bastıktan sonra çamaşır makinesinin içinde neler oluyor?
topic: technology
exams: []
topicTerms: [soap, drum]
paragraphs:
  - s1:
      en: "{1 You close} {2 the door}, {3 turn on} {4 the washing machine} and {5 walk away}."
      tr: "{2 Kapağı} {1 kapatır}, {4 çamaşır makinesini} {3 çalıştırır} ve {5 uzaklaşırsınız}."
    s2:
      en: "{1 What} {2 happens} {3 next}?"
      tr: "{3 Sonra} {1 ne} {2 olur}?"
    s3:
      en: "{1 Your clothes} {2 are in a drum} {3 with hundreds of small holes}."
      tr: "{1 Giysileriniz}, {3 yüzlerce küçük deliği olan} {2 bir tamburun içindedir}."
      structure: preposition
      note: "Buradaki “with”, “ile” değil, “…-i olan” demektir ve önündeki “drum” sözcüğünü anlatır. Türkçede bu bölüm ismin önüne geçer."
    s4:
      en: "{1 Water and soap} {2 come in}, and {3 the machine} {4 heats} {5 the water}."
      tr: "{1 Su ve sabun} {2 içeri girer}, {3 makine} de {5 suyu} {4 ısıtır}."
  - s5:
      en: "{1 At first}, {2 the drum} {3 turns} {4 slowly}."
      tr: "{1 Başta} {2 tambur} {4 yavaşça} {3 döner}."
    s6:
      en: "{1 It takes} {2 the clothes} {3 up}, and {4 they} {5 fall} {6 into the water}."
      tr: "{2 Giysileri} {3 yukarı} {1 taşır}, {4 onlar} da {6 suya} {5 düşer}."
    s7:
      en: "{1 This} {2 happens again and again}, and {3 it cleans} {4 them}."
      tr: "{1 Bu hareket} {2 defalarca tekrarlanır} ve {4 giysileri} {3 temizler}."
    s8:
      en: "{1 Then} {2 clean water} {3 takes away} {4 the soap}."
      tr: "{1 Ardından} {2 temiz su} {4 sabunu} {3 alıp götürür}."
  - s9:
      en: "{1 Now} {2 everything} {3 is very wet}."
      tr: "{1 Şimdi} {2 her şey} {3 çok ıslaktır}."
    s10:
      en: "{1 The drum} {2 turns} {3 fast}, {4 about a thousand times} {5 a minute}."
      tr: "{1 Tambur} {3 hızla}, {5 dakikada} {4 yaklaşık bin kez} {2 döner}."
      structure: quantifier
      note: "“times” sayıdan sonra “kez” demektir. Ardından gelen “a minute” ise “bir dakika” diye değil, “dakikada” diye okunur."
    s11:
      en: "{1 The water} {2 flies out} {3 through the holes}."
      tr: "{1 Su} {3 deliklerden} {2 dışarı fırlar}."
    s12:
      en: "{1 Why} {2 doesn’t} {3 the machine} {2 dance} {4 around the room}?"
      tr: "Peki {3 makine} {1 neden} {4 odanın içinde} {2 dans etmez}?"
    s13:
      en: "{1 Most machines} {2 have} {3 a big, heavy block} {4 inside}."
      tr: "{1 Çoğu makinenin} {4 içinde} {3 büyük, ağır bir blok} {2 vardır}."
      senses: [inside.adv]
    s14:
      en: "{1 You understand} {2 this} {3 when you move house}."
      tr: "{2 Bunu} {3 taşınırken} {1 anlarsınız}."
keyWords:
  - { lemma: turn on, in: s1 }
  - { lemma: happen, in: s2 }
  - { lemma: hole, in: s3 }
  - { lemma: heat, in: s4 }
  - { lemma: wet, in: s9 }
  - { lemma: inside, in: s13 }
questions:
  q1:
    ask: What happens when the drum turns slowly?
    options:
      - The water flies out of the drum.
      - The clothes go up and down.
      - The machine moves across the floor.
      - The clothes get dry.
    answer: B
    evidence: s6
    why: Tambur giysileri yukarı taşır, giysiler de suya düşer. Suyun giysilerden çıkması ise yavaş değil, hızlı dönüş sırasında olur.
  q2:
    ask: Why does the drum turn fast at the end?
    options:
      - To make the water hot
      - To mix the soap and water
      - To stop the machine from moving
      - To get water out of the clothes
    answer: D
    evidence: s11
    why: Hızlı dönüşte ıslak giysilerdeki su deliklerden dışarı fırlar. Sabun bu aşamadan önce temiz suyla gitmiştir; karıştırılacak sabun kalmamıştır.
  q3:
    ask: What does the writer mean in the last sentence?
    options:
      - The machine is hard to carry.
      - A new house needs a new machine.
      - The machine often breaks on the road.
      - The block is easy to see.
    answer: A
    evidence: s14
    why: İçindeki ağır blok yüzünden makineyi kaldırmak zordur; insan bunu taşınırken fark eder. Blok içeridedir, yani görülmez, yalnızca ağırlığı hissedilir.
  g1:
    gap: It is raining and I have no umbrella, so my coat is ____.
    options: [dry, fast, wet, round]
    answer: C
    why: Yağmurda şemsiyesiz kalan kişinin paltosu ıslanır. “dry” “kuru” demektir ve bunun tam tersini söyler.
  g2:
    gap: I want to watch the news. Can you ____ the television?
    options: [turn on, get up, walk away, go out]
    answer: A
    why: Haberleri izlemek için televizyonu açmak gerekir; aygıtlar için “turn on” denir. “get up” “kalkmak” demektir ve aygıt çalıştırmayı anlatmaz.
