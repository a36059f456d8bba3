id: ironies-of-automation
level: C2
position: 5
title: The ironies of automation
summary: Makineler güvenilir oldukça, arıza anında devreye girecek insan neden zayıflıyor?
topic: technology
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [automation, autopilot]
paragraphs:
  - s1:
      en: "{1s Engineers who automate a process} {2v commonly do so} {3 on the premise that} {4 the human operator is its most fallible component} {5 and one they would gladly do without}."
      tr: "{1 Bir süreci otomatikleştiren mühendisler} {2 bunu genellikle}, {4 insan operatörün, sürecin hataya en açık parçası} {5 ve seve seve vazgeçecekleri bir parça} {4 olduğu} {3 varsayımıyla} {2 yapar}."
      senses: [premise.n, do_without.pv]
    s2:
      en: "{1 Yet}, {2 as the psychologist Lisanne Bainbridge noted in 1983}, {3s that same operator} {4v is retained} {5 to handle whatever contingencies} {6 the designers were unable to foresee}."
      tr: "{1 Oysa} {2 psikolog Lisanne Bainbridge’in 1983’te belirttiği gibi}, {3 aynı operatör}, {6 tasarımcıların öngöremediği} {5 her türlü beklenmedik durumla baş etmesi için} {4 görevde tutulur}."
    s3:
      en: "{1 Relieved of the mundane work} {2 through which expertise is maintained}, {3sv he is relegated} {4 to watching a machine that seldom errs}, {5 a task at which} {6 even the most conscientious person’s vigilance} {7 soon wanes}."
      tr: "{2 Uzmanlığı diri tutan} {1 sıradan işler kendisinden alınınca} {3 operatör}, {4 nadiren hata yapan bir makineyi izleme konumuna} {3 indirilir}; {5 bu işte} {6 en özenli kişinin dikkati bile} {7 çok geçmeden azalır}."
      structure: reduced-clause
      note: "“Relieved of …” burada “rahatlamış” değil, “üzerindeki iş kendisinden alınmış” demektir. Öbek, virgülden sonraki “he” öznesini niteler."
    s4:
      en: "{1s His skills} {2 thus} {3v atrophy} {4 in proportion to the system’s reliability}, {5 only to be summoned}, {6 abruptly}, {7 in the very circumstances that tax them most}."
      tr: "{2 Böylece} {1 becerileri} {4 sistemin güvenilirliğiyle orantılı olarak} {3 körelir}; {5 sonra da} {7 tam onları en çok zorlayan koşullarda} {6 ansızın} {5 göreve çağrılır}."
      structure: gerund-infinitive
      note: "“only to + fiil” amaç değil, ters ve tatsız bir sonuç bildirir. “tax” burada fiildir: “zorlamak”."
  - s5:
      en: "{1 When ice blocked the speed sensors} {2 of an Air France jet in 2009}, {3s the autopilot} {4v duly relinquished control} {5 to a bewildered crew}, {6 who stalled an otherwise sound aircraft}."
      tr: "{2 2009’da bir Air France uçağının} {1 hız algılayıcılarını buz tıkayınca} {3 otomatik pilot} {4 kumandayı, gerektiği gibi}, {5 şaşkına dönmüş mürettebata} {4 bıraktı}; {6 mürettebat da başka kusuru olmayan uçağın taşıma kuvvetini yitirmesine yol açtı}."
    s6:
      en: "{1s To ascribe such disasters to human error} {2v is accurate enough}, {3 but} {4s it} {5v conveniently exonerates} {6 the arrangement that made the error likely}."
      tr: "{1 Bu tür felaketleri insan hatasına bağlamak} {2 yeterince doğrudur}; {3 ama} {4 bu}, {6 hatayı olası kılan düzeni} {5 işe gelir bir biçimde aklar}."
    s7:
      en: "{1s Simulators} {2v offer} {3 only a partial remedy}, {4 since nobody can rehearse} {5 a failure that has yet to be imagined}."
      tr: "{1 Simülatörler} {3 ancak kısmi bir çare} {2 sunar}; {4 çünkü kimse} {5 henüz akla gelmemiş bir arızanın} {4 provasını yapamaz}."
      structure: idiom
      note: "“have yet to + fiil” biçimce olumlu, anlamca olumsuzdur: “henüz … olmamış”."
    s8:
      en: "{1 It is}, {2 Bainbridge concluded}, {3s the most successful systems}, {4 those that hardly ever require intervention}, {1 that} {5v may need} {6 the heaviest investment in human training}."
      tr: "{2 Bainbridge’in vardığı sonuca göre}, {6 insan eğitimine en büyük yatırımı} {5 gerektirebilecek olanlar}, {1 tam da} {3 en başarılı sistemlerdir}; yani {4 neredeyse hiç müdahale istemeyenler}."
      structure: cleft
      note: "“It is … that” çerçevesinin içine iki ara söz girmiş. Onları atınca “It is the most successful systems that may need …” kalır."
keyWords:
  - { lemma: premise, in: s1 }
  - { lemma: fallible, in: s1 }
  - { lemma: do without, in: s1 }
  - { lemma: contingency, in: s2 }
  - { lemma: mundane, in: s3 }
  - { lemma: relegate, in: s3 }
  - { lemma: vigilance, in: s3 }
  - { lemma: atrophy, in: s4 }
  - { lemma: duly, in: s5 }
  - { lemma: relinquish, in: s5 }
  - { lemma: bewildered, in: s5 }
  - { lemma: exonerate, in: s6 }
questions:
  q1:
    ask: What inconsistency does the passage find in the thinking of engineers?
    options:
      - They praise human judgement while working to replace it.
      - They leave the hardest problems to the element they trust least.
      - They demand expertise but are unwilling to pay for it.
      - They foresee many kinds of failure yet automate the response to few.
    answer: B
    evidence: s2
    why: Mühendisler insanı en güvenilmez parça sayıyor, ama öngöremedikleri durumları yine ona bırakıyor. İnsan muhakemesini övdükleri söylenmiyor; tersine, onsuz idare etmek istiyorlar.
  q2:
    ask: According to the passage, operators lose their competence because
    options:
      - they no longer perform the routine tasks that kept them in practice.
      - frequent false alarms teach them to disregard the machine.
      - less conscientious people are recruited for the job.
      - the systems are redesigned faster than they can be learnt.
    answer: A
    evidence: s3
    why: Uzmanlığı diri tutan sıradan işleri makine üstlenince beceriler köreliyor. Sık yanlış alarmdan söz edilmiyor; sorun, makinenin nadiren hata yapması.
  q3:
    ask: The writer considers “human error” as an explanation of such disasters to be
    options:
      - contradicted by the evidence.
      - unfair to the designers.
      - true but incomplete.
      - useful for planning training.
    answer: C
    evidence: s6
    why: Yazar açıklamayı yanlış bulmuyor, ama hatayı olası kılan düzeni gözden kaçırdığını söylüyor. Kanıtlarla çeliştiği söylenemez; “accurate enough” hatanın gerçekten yapıldığını kabul ediyor.
  q4:
    ask: Why are simulators said to be of limited help?
    options:
      - Crews know that the danger in them is not real.
      - They are too costly to be used as often as needed.
      - They may encourage excessive faith in the autopilot.
      - They can reproduce only anticipated faults.
    answer: D
    evidence: s7
    why: Akla gelmemiş bir arızanın provası yapılamaz; simülatör ancak öngörüleni canlandırır. Eğitime yatırımdan söz ediliyor, ancak simülatörlerin pahalılığı bir gerekçe olarak sunulmuyor.
  g1:
    gap: New DNA evidence ____ the prisoner, who was released with a formal apology.
    options: [exonerated, relegated, relinquished, incriminated]
    answer: A
    why: Özür dilenerek salıverilen kişi aklanmıştır (“exonerate”). “incriminate” de kanıtlarla kullanılır ama “suçlu göstermek” demektir.
  g2:
    gap: The village shop had run out of sugar, so we had to ____ it until the next delivery.
    options: [draw on, fall back on, live on, do without]
    answer: D
    why: Şeker kalmadığına göre onsuz idare etmek gerekir (“do without”). “fall back on” elde bulunan bir yedeğe başvurmaktır; oysa şeker elde yok.
  g3:
    gap: Memory is ____, and even honest witnesses frequently get the details wrong.
    options: [mundane, fallible, conscientious, impeccable]
    answer: B
    why: Dürüst tanıkların bile yanılması belleğin hataya açık (“fallible”) olduğunu gösterir. “impeccable” “kusursuz” demektir ve cümlenin devamıyla çelişir.
allowedSpellings: [Simülatörler, simülatör, simülatörlerin]
