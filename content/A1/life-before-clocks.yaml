id: life-before-clocks
level: A1
position: 27
title: A day with no clock
summary: Bin yıl önce bir köyde insanlar saatin kaç olduğunu nasıl anlıyordu?
topic: history
exams: []
topicTerms: [candle, shadow, bell]
paragraphs:
  - s1:
      en: "{1 Imagine} {2 a village in England}, {3 a thousand years ago}."
      tr: "{3 Bin yıl önce} {2 İngiltere’de bulunan bir köyü} {1 hayal edin}."
    s2:
      en: "{1 Nobody} {2 here} {1 has} {3 a clock}."
      tr: "{2 Burada} {1 kimsenin} {3 saati} {1 yoktur}."
      structure: have
      note: "“nobody” olumsuzluğu kendi içinde taşır, bu yüzden “has” olumlu görünür. Türkçede ise yüklem olumsuz olur: “kimsenin … yok”."
    s3:
      en: "{1 You wake up} {2 with the birds} and {3 go} {4 to the fields}."
      tr: "{2 Kuşlarla birlikte} {1 uyanır} ve {4 tarlalara} {3 gidersiniz}."
    s4:
      en: "{1 In the morning}, {2 your shadow} {3 is long}."
      tr: "{1 Sabahleyin} {2 gölgeniz} {3 uzundur}."
    s5:
      en: "{1 When it is short}, {2 it is time to eat}."
      tr: "{1 Gölgeniz kısaldığında} {2 yemek vakti gelmiştir}."
      structure: dummy-it
      note: "İlk “it” gölgeyi gösterir. İkinci “it” ise hiçbir şeyin yerini tutmaz; “it is time to …” “… vakti geldi” demektir."
    s6:
      en: "{1 On cloudy days}, {2 you listen} {3 to your stomach}."
      tr: "{1 Bulutlu günlerde} {3 midenizi} {2 dinlersiniz}."
  - s7:
      en: "{1 People in the church} {2 need to know} {3 the time} {4 at night} {5 too}."
      tr: "{1 Kilisedekilerin} {4 gece} {5 de} {3 vakti} {2 bilmesi gerekir}."
    s8:
      en: "{1 They watch} {2 the stars}, or {3 they use} {4 a candle} {5 with lines}."
      tr: "{2 Yıldızları} {1 izlerler} ya da {5 üzerinde çizgiler olan} {4 bir mum} {3 kullanırlar}."
    s9:
      en: "{1 It} {2 burns} {3 slowly}, {4 from line to line}."
      tr: "{1 Mum}, {4 bir çizgiden ötekine} {3 yavaş yavaş} {2 yanar}."
    s10:
      en: "{1 At the right line}, {2 someone} {3 rings} {4 a bell}."
      tr: "{1 Belirlenen çizgiye gelindiğinde} {2 birisi} {4 çan} {3 çalar}."
  - s11:
      en: "{1 For them}, {2 every day} {3 has} {4 twelve hours of light}, {5 in summer and in winter}."
      tr: "{1 Onlara göre} {5 yazın da kışın da} {2 her gün} {4 on iki saat gün ışığı} {3 vardır}."
    s12:
      en: "{1 How} {2 is that possible}?"
      tr: "{2 Bu} {1 nasıl} {2 mümkün olur}?"
    s13:
      en: "{1 The hours} {2 change} {3 with the sun}."
      tr: "{1 Saatler} {3 güneşle birlikte} {2 değişir}."
    s14:
      en: "{1 An hour in June} {2 is long}, and {3 an hour in December} {4 is short}."
      tr: "{1 Haziranda bir saat} {2 uzundur}, {3 aralıkta bir saat} ise {4 kısadır}."
keyWords:
  - { lemma: imagine, in: s1 }
  - { lemma: wake up, in: s3 }
  - { lemma: field, in: s3 }
  - { lemma: cloudy, in: s6 }
  - { lemma: burn, in: s9 }
  - { lemma: possible, in: s12 }
questions:
  q1:
    ask: On a sunny day, what tells people in the fields to eat?
    options:
      - The songs of the birds
      - Their shadows
      - The church bell
      - A candle with lines
    answer: B
    evidence: s5
    why: Gölge kısalınca yemek vaktinin geldiği anlaşılır. Kuşlar metinde geçiyor ama yemek vaktini değil, uyanma vaktini haber veriyor.
  q2:
    ask: Why do people in the church use a candle with lines?
    options:
      - To see the stars well
      - To find the fields
      - To tell the time in the dark
      - To read their books at night
    answer: C
    evidence: s7
    why: Gece de vakti bilmeleri gerekir; mumdaki çizgiler ne kadar zaman geçtiğini gösterir. Mum ışığında kitap okunabilir ama metinde böyle bir amaç yok.
  q3:
    ask: For these people, what is true about a summer day?
    options:
      - Its hours are longer than in winter.
      - It has more hours than a winter day.
      - It starts with the church bell.
      - Its hours are shorter than in December.
    answer: A
    evidence: s14
    why: Haziranda bir saat, aralıktakinden uzundur. Saatlerin sayısı ise artmaz; gündüz yazın da kışın da on iki saat sayılır.
  g1:
    gap: The sky is grey and ____, and we can’t see the sun.
    options: [possible, sunny, cloudy, short]
    answer: C
    why: Gökyüzü griyse ve güneş görünmüyorsa hava bulutludur. “sunny” de havayı anlatır ama “güneşli” demektir.
  g2:
    gap: The baby is sleeping. When she ____, give her some milk.
    options: [turns on, puts on, looks for, wakes up]
    answer: D
    why: Uyuyan bebeğe ancak uyanınca süt verilir. “turns on” bir aygıtı açmayı anlatır ve ardından neyin açıldığı söylenmelidir.
allowedSpellings: [mumdaki]
