id: mary-anning-fossils
level: A2
position: 25
title: Mary Anning’s sea monsters
summary: Yoksul bir marangozun kızı, İngiltere kıyısında bilim dünyasını şaşırtan kemikler buldu.
topic: science
exams: [YDT]
topicTerms: [fossils, fossil]
paragraphs:
  - s1:
      en: "{1 Mary Anning} {2 was born} {3 in 1799} {4 in a small town} {5 on the south coast of England}."
      tr: "{1 Mary Anning} {3 1799’da}, {5 İngiltere’nin güney kıyısındaki} {4 küçük bir kasabada} {2 doğdu}."
    s2:
      en: "{1 The cliffs there} {2 are full of fossils}, {3 the stone bones and shells of very old animals}."
      tr: "{1 Oradaki sarp kayalıklar} {2 fosillerle}, yani {3 çok eski hayvanların taşlaşmış kemik ve kabuklarıyla} {2 doludur}."
      structure: apposition
      note: "Virgülden sonraki bölüm yeni bir şey saymaz, “fossils” sözcüğünü açıklar. Araya “yani” koyarak okuyun."
    s3:
      en: "{1 Her father} {2 died} {3 when she was eleven}."
      tr: "{1 Babası}, {3 o on bir yaşındayken} {2 öldü}."
    s3b:
      en: "{1 The family} {2 sold fossils to visitors} {3 to buy food}."
      tr: "{1 Aile}, {3 yiyecek alabilmek için} {2 ziyaretçilere fosil satıyordu}."
  - s4:
      en: "{1 Mary} {2 searched the beach} {3 after winter storms}, {4 because} {5 the rain and waves} {6 brought down} {7 new rocks}."
      tr: "{1 Mary} {3 kış fırtınalarından sonra} {2 kumsalı tarardı}, {4 çünkü} {5 yağmur ve dalgalar} {7 yeni kayaları} {6 aşağı indirirdi}."
    s5:
      en: "{1 Once}, {2 falling rocks} {3 killed her dog} {4 just in front of her}."
      tr: "{1 Bir keresinde}, {2 düşen kayalar} {4 tam gözünün önünde} {3 köpeğinin ölümüne yol açtı}."
    s6:
      en: "{1 In 1823}, {2 she found} {3 the skeleton of a strange sea animal} {4 with a very long neck}."
      tr: "{1 1823’te} {4 çok uzun boyunlu}, {3 tuhaf bir deniz hayvanının iskeletini} {2 buldu}."
    s7:
      en: "{1 A famous French scientist} {2 thought} {3 that such a neck was impossible}."
      tr: "{1 Ünlü bir Fransız bilim insanı} {3 böyle bir boynun imkânsız olduğunu} {2 düşündü}."
    s7b:
      en: "{1 Later} {2 he accepted} {3 that he was wrong}."
      tr: "{1 Daha sonra} {3 yanıldığını} {2 kabul etti}."
  - s8:
      en: "{1 Mary} {2 had very little education}, {3 so} {4 she taught herself} {5 from books}."
      tr: "{1 Mary} {2 çok az eğitim görmüştü}, {3 bu yüzden} {4 kendini} {5 kitaplarla} {4 yetiştirdi}."
    s9:
      en: "{1 She became an expert}, {2 and} {3 professors} {4 travelled a long way} {5 to ask her questions}."
      tr: "{1 Uzman oldu} {2 ve} {3 profesörler} {5 ona soru sormak için} {4 çok uzaklardan geldi}."
      senses: [expert.n]
    s10:
      en: "{1 However}, {2 their society in London} {3 did not allow} {4 women} {5 to join}."
      tr: "{1 Ancak} {2 onların Londra’daki derneği} {4 kadınların} {5 katılmasına} {3 izin vermiyordu}."
      structure: gerund-infinitive
      note: "“allow + kişi + to + fiil” dizilişinde işi yapacak olan, ortadaki kişidir: “kadınların katılmasına izin vermek”."
    s11:
      en: "{1 The men} {2 wrote about her fossils} {3 and} {4 often} {5 did not give her name}."
      tr: "{1 Bu adamlar} {2 onun fosilleri hakkında yazdı} {3 ve} {4 çoğu zaman} {5 adını anmadı}."
    s12:
      en: "{1 Today} {2 you can see} {3 her sea animals} {4 in London’s Natural History Museum}, {5 with her name beside them}."
      tr: "{1 Bugün} {3 onun deniz hayvanlarını} {4 Londra’daki Doğa Tarihi Müzesi’nde}, {5 yanlarında adı yazılı olarak} {2 görebilirsiniz}."
keyWords:
  - { lemma: cliff, in: s2 }
  - { lemma: search, in: s4 }
  - { lemma: storm, in: s4 }
  - { lemma: strange, in: s6 }
  - { lemma: impossible, in: s7 }
  - { lemma: expert, in: s9 }
  - { lemma: allow, in: s10 }
  - { lemma: join, in: s10 }
questions:
  q1:
    ask: Why was bad weather good for Mary’s work?
    options:
      - It kept other people off the beach.
      - It brought more visitors to her shop.
      - It made the rocks softer to cut.
      - It uncovered more fossils.
    answer: D
    evidence: s4
    why: Yağmur ve dalgalar, fosil dolu kayalıklardan yeni parçalar indiriyordu. Fırtınanın başkalarını kumsaldan uzak tuttuğu metinde söylenmiyor.
  q2:
    ask: What did the French scientist think about the skeleton at first?
    options:
      - It was not real.
      - It could be a land animal.
      - It belonged in a French museum.
      - It was not very old.
    answer: A
    evidence: s7
    why: Böyle bir boynun imkânsız olduğunu düşündü, yani iskeletin gerçek olduğuna inanmadı. Kuşkusu hayvanın yaşadığı yerle değil, boynuyla ilgiliydi.
  q3:
    ask: How did the professors behave towards Mary?
    options:
      - They paid for her education in London.
      - They learnt from her but kept her out of their group.
      - They did not believe her answers.
      - They asked her to write a book about fossils with them.
    answer: B
    evidence: s10
    why: Ona soru sormaya geliyorlardı ama dernekleri kadınları kabul etmiyordu. Yanıtlarına güvenmeselerdi onca yolu gelmezlerdi.
  g1:
    gap: Our manager does not ____ us to use our phones at work.
    options: [join, search, let, allow]
    answer: D
    why: “allow someone to do” birinin bir şey yapmasına izin vermektir. “let” aynı anlama gelir ama ardından “to” almaz.
  g2:
    gap: Ask Selin about your computer. She is a real ____ and can fix anything.
    options: [beginner, visitor, expert, customer]
    answer: C
    why: Her şeyi onarabilen kişi o işin uzmanıdır, yani “expert”. “beginner” acemi demektir; acemi biri her şeyi onaramaz.
allowedSpellings: [Mary, imkânsız]
