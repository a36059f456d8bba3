id: later-school-starts
level: B2
position: 28
title: Should the first bell ring later?
summary: Ergenler sabah neden uyanamıyor ve dersler geç başlayınca ne değişiyor?
topic: education
exams: [YDS, YÖKDİL, YDT]
length: exam
paragraphs:
  - s1:
      en: "{1s Teenagers who struggle to get up} {2v are often accused} {3 of laziness}, {4 yet} {5s the cause} {6v is largely biological}."
      tr: "{1 Yataktan kalkmakta zorlanan gençler} {2 sık sık} {3 tembellikle} {2 suçlanır}; {4 oysa} {5 bunun nedeni} {6 büyük ölçüde biyolojiktir}."
    s2:
      en: "{1 During adolescence}, {2s the body clock} {3v shifts} {4 by up to two hours}, {5 making it difficult} {6 to fall asleep before eleven}."
      tr: "{1 Ergenlik döneminde} {2 vücut saati} {4 iki saate kadar} {3 kayar}; {5 bu da} {6 on birden önce uykuya dalmayı} {5 zorlaştırır}."
      structure: dummy-it
      note: "“making it difficult” içindeki “it” çevrilmez; zorlaşan şey ardından gelen “to fall asleep” öbeğidir."
    s3:
      en: "{1 As the need for sleep remains high}, {2s an early start} {3v produces} {4 chronic tiredness}, {5 which disrupts both memory and mood}."
      tr: "{1 Uyku ihtiyacı yüksek kaldığından}, {2 güne erken başlamak}, {5 hem belleği hem de ruh hâlini bozan} {4 sürekli bir yorgunluk} {3 doğurur}."
    s4:
      en: "{1s Children’s doctors in America} {2v have} {3 therefore} {2v recommended} {4 that no secondary school begin} {5 before half past eight}."
      tr: "{1 Amerika’daki çocuk doktorları} {3 bu nedenle} {4 hiçbir ortaokul ya da lisenin} {5 sekiz buçuktan önce} {4 derse başlamamasını} {2 tavsiye etmiştir}."
      structure: subjunctive
      note: "“recommend that” sonrasında fiil yalın kalır; “begins” yerine “begin” denmesi hata değildir. Türkçede “-masını” ekiyle karşılanır."
  - s5:
      en: "{1s The usual objection} {2v is that} {3 pupils} {2v would simply stay up later}."
      tr: "{1 Alışılmış itiraz}, {3 öğrencilerin} {2 sadece daha geç yatacağı yönündedir}."
      senses: [stay_up.pv]
    s6:
      en: "{1 However}, {2 when Seattle postponed the first lesson} {3 by nearly an hour} {4 in 2016}, {5s wrist monitors} {6v showed} {7 that bedtimes hardly changed} {8 and sleep increased by over thirty minutes}."
      tr: "{1 Ancak} {2 Seattle} {4 2016’da} {2 ilk dersi} {3 bir saate yakın} {2 ertelediğinde}, {5 bileğe takılan ölçüm cihazları}, {7 yatma saatlerinin pek değişmediğini} {8 ve uykunun otuz dakikadan fazla arttığını} {6 gösterdi}."
    s7:
      en: "{1s Attendance} {2v improved} {3 too}, {4 though only at the more disadvantaged} {5 of the two schools studied}."
      tr: "{1 Derslere devam} {3 da} {2 arttı}; {4 ancak bu}, {5 incelenen iki okuldan} {4 yalnızca daha dezavantajlı olanında görüldü}."
  - s8:
      en: "{1s The real obstacles} {2v lie} {3 outside the classroom}, {4 since a school’s timetable shapes the routine} {5 of an entire community}."
      tr: "{1 Asıl engeller} {3 sınıfın dışında} {2 yer alır}; {4 çünkü bir okulun ders saatleri} {5 bütün bir topluluğun} {4 günlük düzenini biçimlendirir}."
    s9:
      en: "{1s Buses} {2v often serve} {3 several schools in turn}, {4s sports practice} {5v requires daylight}, and {6s many working parents} {7v need} {8 an older child} {9 at home in the afternoon}."
      tr: "{1 Servisler} {2 çoğu zaman} {3 sırayla birkaç okula} {2 hizmet verir}, {4 spor antrenmanları} {5 gün ışığı gerektirir} ve {6 çalışan pek çok anne baba} {9 öğleden sonra evde} {8 büyük çocuğuna} {7 ihtiyaç duyar}."
    s10:
      en: "{1s Some districts that accepted the science} {2v have} {3 nevertheless} {2v restored} {4 their old hours} {5 after persistent complaints from families}."
      tr: "{1 Bilimsel bulguları kabul eden bazı okul bölgeleri} {3 yine de}, {5 ailelerden gelen ısrarlı şikâyetlerin ardından} {4 eski saatlerini} {2 geri getirmiştir}."
      structure: relative-clause
      note: "İlk gördüğünüz fiil olan “accepted”, özneyi niteleyen “that” bölümüne aittir. Ana fiil “have restored”dur."
keyWords:
  - { lemma: struggle, in: s1 }
  - { lemma: adolescence, in: s2 }
  - { lemma: shift, in: s2 }
  - { lemma: chronic, in: s3 }
  - { lemma: disrupt, in: s3 }
  - { lemma: objection, in: s5 }
  - { lemma: stay up, in: s5 }
  - { lemma: postpone, in: s6 }
  - { lemma: attendance, in: s7 }
  - { lemma: obstacle, in: s8 }
questions:
  q1:
    ask: According to the passage, teenagers are tired at school mainly because they
    options:
      - naturally feel sleepy late but must rise early
      - spend their afternoons on sport and family duties
      - have poor habits that adults fail to correct
      - need far more sleep than younger children
    answer: A
    evidence: s2
    why: Vücut saati ileri kaydığı için geç uyuyorlar ama okul erken başlıyor. Uyku ihtiyacının yüksek kaldığı söyleniyor; küçük çocuklarınkini aştığı söylenmiyor.
  q2:
    ask: The writer refers to Seattle in order to
    options:
      - answer a common argument against the change
      - show how quickly exam marks can improve
      - question the advice given by doctors
      - describe the difficulty of measuring sleep
    answer: A
    evidence: s6
    why: Seattle örneği, öğrencilerin daha geç yatacağı itirazını çürütüyor. Metin uykudan ve derse devamdan söz ediyor, sınav notlarına değinmiyor.
  q3:
    ask: What can be inferred from the attendance figures?
    options:
      - Pupils moved from one school to the other.
      - The monitors kept some pupils at home.
      - Poorer pupils gained more in this respect.
      - The improvement lasted for just one school year.
    answer: C
    evidence: s7
    why: Devam yalnızca daha dezavantajlı okulda arttı; yani bu bakımdan kazanç yoksul öğrencilerde daha büyüktü. İki okul karşılaştırılıyor ama aralarında öğrenci geçişinden söz edilmiyor.
  q4:
    ask: Why have some districts gone back to an early start?
    options:
      - They came to doubt the research.
      - Daily life was hard to rearrange.
      - Pupils began to miss the last lesson.
      - Teachers refused to work in the evening.
    answer: B
    evidence: s10
    why: Servis, antrenman ve çocuk bakımı düzeni bozulunca aileler şikâyet etti. Bu bölgeler araştırmadan kuşku duymuyordu; bulguları kabul ettikleri hâlde geri döndüler.
  g1:
    gap: As the speaker was ill, the organisers decided to ____ the lecture until the following week.
    options: [struggle, postpone, accuse, restore]
    answer: B
    why: “postpone A until B” bir işi sonraki bir tarihe bırakmaktır. “restore” eski hâline getirmek demektir; henüz yapılmamış bir konuşma için kullanılmaz.
  g2:
    gap: If nobody has any ____ to the proposal, we will consider it accepted.
    options: [attendance, adolescence, routine, objection]
    answer: D
    why: Kimsenin itirazı yoksa öneri kabul edilmiş sayılır; “objection” da “to” alır. “attendance” toplantıyı çağrıştırır ama bir öneriye karşı tutum bildirmez.
  g3:
    gap: His back pain is ____; he has had it every day for over ten years.
    options: [disadvantaged, entire, chronic, early]
    answer: C
    why: On yıldır her gün süren ağrı müzmindir. “early” bir hastalığın ilk evresini niteleyebilir; on yıllık bir ağrıya uymaz.
allowedSpellings: [hâlini, şikâyetlerin, şikâyet, hâlde, hâline]
