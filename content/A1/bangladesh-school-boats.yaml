id: bangladesh-school-boats
level: A1
position: 28
title: Here comes the school
summary: Bangladeş’te yollar su altında kalınca okul, çocukların kapısına geliyor.
topic: education
exams: []
topicTerms: [flood, architect]
paragraphs:
  - s1:
      en: "{1 Bangladesh} {2 is a low country} {3 with hundreds of rivers}."
      tr: "{1 Bangladeş}, {3 yüzlerce nehri olan} {2 alçak rakımlı bir ülkedir}."
    s2:
      en: "{1 In the rainy season}, {2 the rivers} {3 rise}."
      tr: "{1 Yağmur mevsiminde} {2 nehirler} {3 yükselir}."
    s3:
      en: "{1 Many roads} {2 are under water} {3 for months}."
      tr: "{1 Birçok yol} {3 aylarca} {2 su altında kalır}."
    s4:
      en: "{1 Children} {2 can’t walk} {3 to school}, and {4 some} {5 never go back}."
      tr: "{1 Çocuklar} {3 okula} {2 yürüyerek gidemez}, {4 bazıları} da {5 okula bir daha hiç dönmez}."
      structure: reference
      note: "Ardında isim olmayan “some”, az önce geçen ismin yerini tutar: “some children”, yani “çocukların bazıları”."
  - s5:
      en: "{1 Mohammed Rezwan}, {2 an architect}, {3 knows} {4 these floods} {5 well}."
      tr: "{2 Mimar} {1 Mohammed Rezwan} {4 bu selleri} {5 iyi} {3 bilir}."
    s6:
      en: "{1 He builds} {2 schools} {3 on boats}."
      tr: "{3 Teknelerin üzerine} {2 okullar} {1 inşa eder}."
    s7:
      en: "{1 In the morning}, {2 a boat} {3 goes} {4 from village to village}."
      tr: "{1 Sabahleyin} {2 bir tekne} {4 köy köy} {3 dolaşır}."
    s8:
      en: "{1 About thirty children} {2 get on}."
      tr: "{1 Otuz kadar çocuk} {2 tekneye biner}."
      structure: quantifier
      note: "Sayının önündeki “about”, “hakkında” demek değildir; sayının yaklaşık olduğunu gösterir: “otuz kadar”."
    s9:
      en: "{1 Then} {2 the boat} {3 stops}, and {4 the lesson} {5 begins}."
      tr: "{1 Sonra} {2 tekne} {3 durur} ve {4 ders} {5 başlar}."
    s10:
      en: "{1 Inside}, {2 there are} {3 desks, books and a computer}."
      tr: "{1 İçeride} {3 sıralar, kitaplar ve bir bilgisayar} {2 vardır}."
    s11:
      en: "{1 The electricity} {2 comes} {3 from the sun}."
      tr: "{1 Elektrik} {3 güneşten} {2 gelir}."
  - s12:
      en: "{1 Later}, {2 the boat} {3 takes} {4 the children} {5 home} and {6 gets} {7 another class}."
      tr: "{1 Daha sonra} {2 tekne} {4 çocukları} {5 evlerine} {3 götürür} ve {7 başka bir sınıfı} {6 alır}."
    s13:
      en: "{1 The school} {2 is free}, and {3 girls} {4 can study} {5 near their families}."
      tr: "{1 Okul} {2 ücretsizdir} ve {3 kızlar} {5 ailelerinin yakınında} {4 okuyabilir}."
    s14:
      en: "{1 Some boats} {2 have} {3 classes} {4 for parents} {5 too}."
      tr: "{1 Bazı teknelerde} {4 anne babalar için} {5 de} {3 dersler} {2 vardır}."
    s15:
      en: "{1 They learn} {2 how to grow food} {3 on the water}."
      tr: "{3 Suyun üzerinde} {2 yiyecek yetiştirmeyi} {1 öğrenirler}."
keyWords:
  - { lemma: low, in: s1 }
  - { lemma: season, in: s2 }
  - { lemma: rise, in: s2 }
  - { lemma: build, in: s6 }
  - { lemma: village, in: s7 }
  - { lemma: later, in: s12 }
questions:
  q1:
    ask: Why do some children stop going to school?
    options:
      - They have to work on boats.
      - The schools cost a lot of money.
      - The teachers leave the villages.
      - They can’t get there.
    answer: D
    evidence: s4
    why: Yollar su altında kalınca çocuklar okula ulaşamıyor. Teknedeki okulun ücretsiz olduğu yazıyor ama öteki okulların pahalı olduğu söylenmiyor.
  q2:
    ask: Which two jobs does one boat do?
    options:
      - It is a home and a school.
      - It is a school bus and a classroom.
      - It is a farm and a library.
      - It is a classroom and a shop.
    answer: B
    evidence: s9
    why: Tekne önce servis gibi çocukları toplar, sonra durup sınıf olur. Ev değildir; dersten sonra çocukları evlerine götürür.
  q3:
    ask: What is true about the lessons?
    options:
      - Only girls can come to them.
      - Parents pay a little for them.
      - More than one group has them each day.
      - They start when the boat is moving.
    answer: C
    evidence: s12
    why: Tekne bir grubu eve bırakıp başka bir sınıfı alıyor. Ders tekne giderken değil, durduktan sonra başlıyor.
  g1:
    gap: Winter is the coldest ____ of the year.
    options: [season, village, river, lesson]
    answer: A
    why: Kış, yılın dört mevsiminden biridir. “lesson” görünüşte “season” sözcüğüne benzer ama “ders” demektir.
  g2:
    gap: There is no bridge here now, but they want to ____ one next year.
    options: [rise, learn, build, walk]
    answer: C
    why: Olmayan bir köprü inşa edilir. “rise” kendiliğinden yükselmeyi anlatır ve nesne almaz.
allowedSpellings: [Mohammed]
