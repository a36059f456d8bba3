id: school-of-the-air
level: A2
position: 28
title: Good morning, class, can you hear me?
summary: Avustralya’nın uzak çiftliklerinde çocuklar yıllarca okula telsizle bağlandı.
topic: education
exams: [YDT]
paragraphs:
  - s1:
      en: "{1 In the middle of Australia}, {2 some families} {3 live} {4 very far from the nearest town}."
      tr: "{1 Avustralya’nın ortasında} {2 bazı aileler} {4 en yakın kasabadan çok uzakta} {3 yaşar}."
    s2:
      en: "{1 Their children} {2 cannot attend} {3 an ordinary school}, {4 because} {5 the drive} {6 takes many hours}."
      tr: "{1 Çocukları} {3 normal bir okula} {2 devam edemez}, {4 çünkü} {5 araba yolculuğu} {6 saatler sürer}."
    s3:
      en: "{1 In the past}, {2 they received} {3 their lessons} {4 by post} {5 and} {6 studied alone}."
      tr: "{1 Eskiden} {3 derslerini} {4 postayla} {2 alır} {5 ve} {6 tek başlarına çalışırlardı}."
      senses: [alone.adv]
    s4:
      en: "{1 They sometimes waited} {2 for weeks} {3 for a teacher’s answer}."
      tr: "{3 Öğretmenin yanıtını} {1 bazen} {2 haftalarca} {1 beklerlerdi}."
      structure: preposition
      note: "İki “for” farklı iş görür: “for weeks” süreyi (haftalarca), “for a teacher’s answer” ise beklenen şeyi gösterir."
  - s5:
      en: "{1 Many farms} {2 already} {3 used radios} {4 to communicate with doctors}."
      tr: "{1 Birçok çiftlik}, {4 doktorlarla iletişim kurmak için} {2 zaten} {3 telsiz kullanıyordu}."
    s6:
      en: "{1 A teacher}, {2 Adelaide Miethke}, {3 saw} {5 that} {4 the same radios} {5 could help children too}."
      tr: "{2 Adelaide Miethke} adlı {1 bir öğretmen}, {4 aynı telsizlerin} {5 çocuklara da yardımcı olabileceğini} {3 gördü}."
      structure: noun-clause
      note: "“saw that” sonrasında tam bir cümle gelir. Bu “that”, “şu” demek değildir; Türkçede “olabileceğini” sözündeki eke dönüşür."
    s7:
      en: "{1 In 1951}, {2 the first School of the Air} {3 opened} {4 in the town of Alice Springs}."
      tr: "{1 1951’de} {4 Alice Springs kasabasında} {2 ilk Telsiz Okulu} {3 açıldı}."
    s8:
      en: "{1 Soon} {2 pupils} {3 could ask questions, read stories and hear} {4 each other’s voices}."
      tr: "{1 Çok geçmeden} {2 öğrenciler} {3 soru sorabiliyor, öykü okuyabiliyor ve} {4 birbirlerinin sesini} {3 duyabiliyordu}."
  - s9:
      en: "{1 In the 2000s}, {2 the internet} {3 replaced} {4 the radio}."
      tr: "{1 2000’li yıllarda} {2 internet} {4 telsizin} {3 yerini aldı}."
    s9b:
      en: "{1 Now} {2 the children} {3 can see their teacher} {4 on a screen}."
      tr: "{1 Artık} {2 çocuklar} {3 öğretmenlerini} {4 ekranda} {3 görebiliyor}."
    s10:
      en: "{1 Online lessons} {2 fill} {3 only part of the day}, {4 so} {5 an adult at home} {6 helps} {7 with the other work}."
      tr: "{1 Çevrim içi dersler} {3 günün yalnızca bir bölümünü} {2 doldurur}, {4 bu yüzden} {7 öteki çalışmalarda} {5 evdeki bir yetişkin} {6 yardım eder}."
    s11:
      en: "{1 At least once a year}, {2 the families} {3 travel to town} {4 for a week of sport and lessons}."
      tr: "{2 Aileler} {1 yılda en az bir kez}, {4 spor ve derslerle geçen bir hafta için} {3 kasabaya gider}."
    s12:
      en: "{5 There}, {1 the youngest pupils} {2 may play} {3 their first football game} {4 with enough players for two teams}."
      tr: "{1 En küçük öğrenciler}, {4 iki takıma yetecek kadar oyuncunun bulunduğu} {3 ilk futbol maçlarını} {2 belki de} {5 orada} {2 oynar}."
keyWords:
  - { lemma: far from, in: s1 }
  - { lemma: attend, in: s2 }
  - { lemma: receive, in: s3 }
  - { lemma: alone, in: s3 }
  - { lemma: communicate, in: s5 }
  - { lemma: pupil, in: s8 }
  - { lemma: replace, in: s9 }
  - { lemma: at least, in: s11 }
questions:
  q1:
    ask: Why was the radio a good choice for the new school?
    options:
      - It was cheaper than sending letters.
      - Doctors had time to give lessons.
      - Lots of families had one at home.
      - It worked in any weather.
    answer: C
    evidence: s5
    why: Birçok çiftlikte doktorlarla konuşmak için zaten telsiz vardı. Doktorlar ders vermedi; yalnızca aynı cihazlardan yararlanıldı.
  q2:
    ask: What is true of the school today?
    options:
      - Children do some of their work without the teacher.
      - Children sit in online lessons from morning to evening.
      - Families drive to town every week.
      - Most lessons still use the radio.
    answer: A
    evidence: s10
    why: Çevrim içi dersler günün bir bölümünü dolduruyor; kalan çalışmaya evdeki bir yetişkin yardım ediyor. Kasabaya her hafta değil, yılda en az bir kez gidiliyor.
  q3:
    ask: What does the football game tell us about the pupils?
    options:
      - They like sport more than lessons.
      - They are too young to travel alone.
      - They do not get much exercise.
      - They have few other children near them.
    answer: D
    evidence: s12
    why: İki takım kuracak kadar çocuğu ilk kez bir arada bulmaları, çevrelerinde az çocuk olduğunu gösterir. Az hareket ettikleri sonucu çıkmaz; eksik olan oyun arkadaşıdır.
  g1:
    gap: Did you ____ my message? I sent it an hour ago.
    options: [attend, travel, receive, arrive]
    answer: C
    why: Gönderilen bir mesaj alınır, yani “receive”. “arrive” varmak demektir; öznesi mesajın kendisi olur ve nesne almaz.
  g2:
    gap: You must be ____ eighteen to drive a car; younger people cannot get a licence.
    options: [at first, at least, at most, at once]
    answer: B
    why: On sekiz alt sınır olduğu için “at least” (en az) gerekir. “at most” en çok demektir ve üst sınır bildirir.
allowedSpellings: [Adelaide, internet]
