id: village-institutes
level: B1
position: 16
title: The students who built their own schools
summary: Köy Enstitülerinde öğrenciler duvar ördü, ekin ekti, klasikleri okudu.
topic: education
exams: [YDT, YÖKDİL]
topicTerms: [institute]
paragraphs:
  - s1:
      en: "{1 In the 1930s}, {2s about three quarters of Turkey’s population} {3v lived} {4 in villages}, {5 most of which had no school}."
      tr: "{1 1930’larda} {2 Türkiye nüfusunun yaklaşık dörtte üçü}, {5 çoğunda okul bulunmayan} {4 köylerde} {3 yaşıyordu}."
      structure: relative-clause
      note: "“most of which” hemen önceki adın bir bölümünden söz eder: “köylerin çoğu”. Okulu olmayan, nüfus değil köylerdir."
    s2:
      en: "{1sv There was} {2 a serious shortage of teachers}, and {3s those from the cities} {4v were often unwilling} {5 to stay in the countryside}."
      tr: "{2 Ciddi bir öğretmen açığı} {1 vardı} ve {3 kentlerden gelenler} {5 kırsalda kalmaya} {4 çoğu zaman isteksizdi}."
    s3:
      en: "{1s The educator İsmail Hakkı Tonguç} {2v proposed} {3 training village children} {4 for the profession}, {5 as they were already used to rural life}."
      tr: "{1 Eğitimci İsmail Hakkı Tonguç}, {5 kırsal yaşama zaten alışkın oldukları için} {3 köy çocuklarını} {4 bu meslek için} {3 yetiştirmeyi} {2 önerdi}."
      structure: idiom
      note: "“be used to + ad” alışkın olmak demektir. Önünde “be” bulunmayan ve geçmişteki alışkanlığı anlatan “used to + fiil” ile karıştırmayın."
    s4:
      en: "{1 With the support of Hasan Âli Yücel}, {2 the Minister of Education}, {3s the Village Institutes} {4v were established} {5 in 1940}."
      tr: "{2 Eğitim Bakanı} {1 Hasan Âli Yücel’in desteğiyle} {5 1940’ta} {3 Köy Enstitüleri} {4 kuruldu}."
  - s5:
      en: "{1 Eventually} {2sv there were twenty-one of them}, {3 usually located} {4 on farmland near a railway}."
      tr: "{3 Genellikle} {4 demir yoluna yakın tarım arazilerinde} {3 yer alan} {2 bu enstitülerin sayısı} {1 sonunda} {2 yirmi bir oldu}."
    s6:
      en: "{1 Because the budget was tiny}, {2s the first students} {3v had to construct} {4 their own classrooms and dormitories}."
      tr: "{1 Bütçe çok küçük olduğundan} {2 ilk öğrenciler} {4 kendi dersliklerini ve yatakhanelerini} {3 inşa etmek zorunda kaldı}."
    s7:
      en: "{1s Half of the five-year course} {2v was spent} {3 on academic subjects}, and {4s the remainder} {5v went to} {6 agriculture and practical skills}."
      tr: "{1 Beş yıllık öğrenimin yarısı} {3 akademik derslerle} {2 geçiyordu}; {4 geri kalanı} {6 tarıma ve uygulamalı becerilere} {5 ayrılıyordu}."
    s8:
      en: "{1 In addition}, {2s the students} {3v read} {4 world classics in translation}, {3 performed plays and learned to play} {5 an instrument}."
      tr: "{1 Ayrıca} {2 öğrenciler} {4 dünya klasiklerinin çevirilerini} {3 okuyor, oyunlar sahneliyor ve} {5 bir çalgı} {3 çalmayı öğreniyordu}."
    s9:
      en: "{1 At weekly meetings}, {2sv they were even encouraged} {3 to criticise} {4 the way the school was managed}."
      tr: "{1 Haftalık toplantılarda} {4 okulun yönetiliş biçimini} {3 eleştirmeye} {2 bile teşvik ediliyorlardı}."
    s10:
      en: "{1s Graduates} {2v were expected} {3 to teach in villages} {4 for twenty years} {5 and to demonstrate modern farming methods}."
      tr: "{1 Mezunların} {4 yirmi yıl boyunca} {3 köylerde öğretmenlik yapması} {5 ve modern tarım yöntemlerini göstermesi} {2 bekleniyordu}."
      structure: passive
      note: "“were expected to” kalıbında mezunlar bir şey beklemiyor; onlardan bir şey bekleniyor. İki “to” da bu fiile bağlıdır."
  - s11:
      en: "{1sv Not everyone approved of} {2 the experiment}."
      tr: "{2 Bu denemeyi} {1 herkes onaylamıyordu}."
      structure: quantifier
      note: "“Not everyone”, “hiç kimse” demek değildir. Onaylayanlar da vardır, onaylamayanlar da."
    s12:
      en: "{1s Some landowners} {2v feared} {3 losing their influence}, {4 while conservative families objected} {5 to boys and girls studying together}."
      tr: "{1 Bazı toprak sahipleri} {3 nüfuzlarını yitirmekten} {2 korkuyordu}; {4 muhafazakâr aileler ise} {5 kızlarla erkeklerin birlikte okumasına} {4 karşı çıkıyordu}."
    s13:
      en: "{1s Villagers} {2v complained} {3 about being forced to build local schools}, and {4s politicians} {5v accused} {6 the institutes} {7 of spreading communism}."
      tr: "{1 Köylüler} {3 köy okullarını yapmaya zorlanmaktan} {2 yakınıyordu}; {4 siyasetçiler} de {6 enstitüleri} {7 komünizmi yaymakla} {5 suçluyordu}."
    s14:
      en: "{1s Yücel and Tonguç} {2v left} {3 their posts} {4 in 1946}, and {5s the programme} {6v was weakened} {7 step by step} {8 until it was abolished in 1954}."
      tr: "{1 Yücel ile Tonguç} {4 1946’da} {3 görevlerinden} {2 ayrıldı}; {5 program} da {8 1954’te kaldırılana dek} {7 adım adım} {6 zayıflatıldı}."
  - s15:
      en: "{1 By then}, {2s the institutes} {3v had produced} {4 around seventeen thousand teachers}."
      tr: "{1 O tarihe kadar} {2 enstitüler} {4 yaklaşık on yedi bin öğretmen} {3 yetiştirmişti}."
    s16:
      en: "{1s Several}, {2 including Fakir Baykurt and Mahmut Makal}, {3v became} {4 well-known authors} and {5v described} {6 village poverty} {7 from the inside}."
      tr: "{2 Aralarında Fakir Baykurt ile Mahmut Makal’ın da bulunduğu} {1 birkaçı} {4 tanınmış yazarlar} {3 oldu} ve {6 köy yoksulluğunu} {7 içeriden} {5 anlattı}."
keyWords:
  - { lemma: shortage, in: s2 }
  - { lemma: unwilling, in: s2 }
  - { lemma: propose, in: s3 }
  - { lemma: establish, in: s4 }
  - { lemma: eventually, in: s5 }
  - { lemma: practical, in: s7 }
  - { lemma: in addition, in: s8 }
  - { lemma: approve, in: s11 }
  - { lemma: influence, in: s12 }
  - { lemma: accuse, in: s13 }
questions:
  q1:
    ask: Why did Tonguç want the new teachers to come from villages?
    options:
      - They were more likely to remain where they were needed.
      - They would accept lower pay than city teachers.
      - They already knew how to put up buildings.
      - They had done better at primary school.
    answer: A
    evidence: s3
    why: Kentli öğretmenler kırsalda kalmak istemiyordu; köy çocukları ise o yaşama alışkındı. Öğrenciler binaları kendileri yaptı ama bunun nedeni bütçenin azlığıydı, seçilme gerekçeleri bu değildi.
  q2:
    ask: What does the text say about life at the institutes?
    options:
      - Farm work took up most of the timetable.
      - Books were read in their original languages.
      - Students could question how the school was run.
      - Boys and girls followed their lessons separately.
    answer: C
    evidence: s9
    why: Haftalık toplantılarda öğrenciler okulun yönetimini eleştirebiliyordu. Tarım programın çoğunu kaplamıyordu; sürenin yarısını uygulamalı becerilerle paylaşıyordu.
  q3:
    ask: What can be understood about the institutes from the text?
    options:
      - They were shut as soon as Yücel left office.
      - They had opponents with different motives.
      - They were closed for lack of students.
      - They lost support because of Baykurt’s novels.
    answer: B
    evidence: s13
    why: Toprak sahipleri, aileler, köylüler ve siyasetçiler ayrı ayrı gerekçelerle karşı çıkıyordu. Yücel 1946’da ayrıldı ama enstitüler hemen değil, 1954’te kapatıldı.
  g1:
    gap: The hospital had to close two floors because of a ____ of nurses.
    options: [profession, budget, support, shortage]
    answer: D
    why: Katların kapanmasına hemşire eksikliği yol açar; bu “a shortage of” ile söylenir. “budget” hastaneyle ilgili görünür ama insanların değil, paranın miktarını anlatır.
  g2:
    gap: The shop owner ____ the boy of stealing a packet of biscuits.
    options: [approved, blamed, accused, proposed]
    answer: C
    why: Birini bir şeyle suçlamak “accuse someone of” kalıbıyla kurulur. “blamed” anlamca yakındır ama “of” değil, “for” alır.
allowedSpellings: [muhafazakâr, Yücel]
