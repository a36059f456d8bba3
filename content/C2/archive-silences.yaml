id: archive-silences
level: C2
position: 8
title: What the archive leaves unsaid
summary: Belgelerin sustuğu yerde tarihçi neyi, nereye kadar söyleyebilir?
topic: history
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [archive]
paragraphs:
  - s1:
      en: "{1s An archive} {2v is apt to be mistaken for} {3 the impartial residue of the past}, {4 as though documents settled there} {5 like silt}, {6 without anyone’s having willed it}."
      tr: "{1 Arşiv} {2 kolayca} {3 geçmişin tarafsız tortusu} {2 sanılır}; {4 sanki belgeler orada} {6 kimsenin iradesi olmadan}, {5 alüvyon misali} {4 birikmiştir}."
      structure: subjunctive
      note: "“as though + geçmiş zaman” gerçek olmayan bir benzetme kurar. Yazar, belgelerin kendiliğinden birikmediğini daha ilk cümlede sezdiriyor."
      senses: [apt.adj]
    s2:
      en: "{1 In reality} {2s most records} {3v were compiled} {4 at the behest of authorities} {5 intent on taxing, conscripting or punishing}, {6 to whom the humble were of interest} {7 only when they owed something or transgressed}."
      tr: "{1 Gerçekte} {2 kayıtların çoğu}, {5 vergi almayı, askere yazmayı ya da cezalandırmayı kafasına koymuş} {4 yetkililerin buyruğuyla} {3 derlenmiştir}; {6 sıradan insanlar onları} {7 ancak bir borçları olduğunda ya da kuralları çiğnediklerinde} {6 ilgilendirirdi}."
    s3:
      en: "{1s A plantation ledger} {2v will} {3 thus} {2 preserve} {4 an enslaved woman’s price} {5 for posterity} {6 while consigning to oblivion} {7 the name her mother gave her}."
      tr: "{3 Nitekim} {1 bir plantasyon defteri}, {4 köleleştirilmiş bir kadının fiyatını} {5 gelecek kuşaklar için} {2 saklar}; {7 annesinin ona verdiği adı} {6 ise unutuluşa terk eder}."
      structure: modal
      note: "Buradaki “will” gelecek zaman değildir; tipik, beklenen bir durumu anlatır ve geniş zamanla çevrilir."
    s4:
      en: "{1s Other silences} {2v are engineered} {3 after the event}, {4 as when} {5 British officials}, {6 on the eve of colonial independence}, {7 burnt or spirited away} {8 files that might incriminate them}."
      tr: "{1 Başka sessizlikler ise} {3 olaydan sonra} {2 kasten yaratılır}; {6 sömürgelerin bağımsızlığının arifesinde} {5 Britanyalı görevlilerin} {8 kendilerini suçlu gösterebilecek dosyaları} {7 yakması ya da gizlice kaçırması} {4 buna örnektir}."
  - s5:
      en: "{1s Historians} {2v have responded} {3 by reading against the grain}, {4 gleaning from trial records} {5 the beliefs of peasants} {6 whom the court had meant only to condemn}."
      tr: "{1 Tarihçiler} {2 buna} {3 belgeleri yazılış amaçlarının tersine okuyarak} {2 karşılık vermiş}, {6 mahkemenin yalnızca mahkûm etmek istediği} {5 köylülerin inançlarını} {4 dava kayıtlarından parça parça toplamıştır}."
      structure: idiom
      note: "“against the grain” tahtayı damarının tersine işlemekten gelir; burada bir belgeye, yazanın amaçlamadığı soruları sormak demektir."
    s6:
      en: "{1 Yet} {2s testimony extracted under duress} {3 and translated into a clerk’s formulas} {4v scarcely amounts to} {5 a voice}."
      tr: "{1 Ne var ki} {2 baskı altında alınmış} {3 ve bir kâtibin kalıp sözlerine çevrilmiş} {2 bir ifade}, {4 pek de} {5 bir ses} {4 sayılmaz}."
      senses: [duress.n]
    s7:
      en: "{1s Some scholars} {2 therefore} {3v fill the gaps} {4 with disciplined imagination}, {5 at the risk of making the dead say} {6 whatever the present would like to hear}."
      tr: "{2 Bu yüzden} {1 bazı araştırmacılar}, {5 ölülere} {6 bugünün duymak istediği ne varsa onu} {5 söyletme tehlikesini göze alarak} {3 boşlukları} {4 disiplinli bir hayal gücüyle} {3 doldurur}."
    s8:
      en: "{1s Those who refuse to speculate} {2v are no more neutral}, {3 however}, {4 since confining oneself to what was written down} {5 allows yesterday’s officials} {6 to go on deciding who mattered}."
      tr: "{3 Bununla birlikte} {1 tahmin yürütmeyi reddedenler de} {2 daha tarafsız değildir}; {4 çünkü yazıya geçmiş olanla yetinmek}, {5 dünün görevlilerinin} {6 kimin önemli olduğuna karar vermeyi sürdürmesine} {5 olanak tanır}."
keyWords:
  - { lemma: apt, in: s1 }
  - { lemma: residue, in: s1 }
  - { lemma: at the behest of, in: s2 }
  - { lemma: intent on, in: s2 }
  - { lemma: transgress, in: s2 }
  - { lemma: posterity, in: s3 }
  - { lemma: oblivion, in: s3 }
  - { lemma: on the eve of, in: s4 }
  - { lemma: incriminate, in: s4 }
  - { lemma: glean, in: s5 }
  - { lemma: duress, in: s6 }
  - { lemma: amount to, in: s6 }
questions:
  q1:
    ask: What does the plantation ledger illustrate?
    options:
      - Records keep what was useful to their makers.
      - Financial documents tend to outlast personal ones.
      - Owners destroyed papers that could be used against them.
      - Clerks were often careless in spelling foreign names.
    answer: A
    evidence: s3
    why: Defter, sahibinin işine yarayan fiyatı saklıyor; kadının asıl adını ise hiç yazmıyor. Belgelerin sonradan yok edilmesi, Britanyalı görevlilerle örneklenen başka bir sessizlik türüdür.
  q2:
    ask: How does the case of the British officials differ from that of the ledger?
    options:
      - The people concerned were able to write for themselves.
      - Information that had once been recorded was deliberately removed.
      - The loss was an accident of a hurried departure.
      - The gaps have since been largely filled from other sources.
    answer: B
    evidence: s4
    why: Defterde bilgi hiç yazılmamış; sömürge dosyaları ise yazıldıktan sonra kasten yakılmış ya da kaçırılmış. “engineered” sözcüğü kaybın kaza olmadığını gösteriyor.
  q3:
    ask: What reservation does the writer have about trial records?
    options:
      - Too few of them survive to permit general conclusions.
      - They reveal what peasants did but seldom mention what they believed.
      - Some of them may have been forged at a later date.
      - The words in them were shaped by fear and by officials.
    answer: D
    evidence: s6
    why: İfadeler baskı altında alınmış ve kâtibin kalıplarına dökülmüş. İnançlardan söz etmedikleri doğru değil; tarihçiler köylülerin inançlarını tam da bu kayıtlardan çıkarıyor.
  q4:
    ask: Which statement best reflects the writer’s conclusion?
    options:
      - Imagination is a safer guide to the past than documents are.
      - Caution, like speculation, carries a bias of its own.
      - Historians should write only about those who left records.
      - The present usually understands the dead better than officials did.
    answer: B
    evidence: s8
    why: Hayal gücü bugünün isteklerini geçmişe taşıyabilir; belgeyle yetinmek de eski görevlilerin seçimini sürdürür. Yazar hayal gücünü daha güvenli saymıyor, onun tehlikesini de belirtiyor.
  g1:
    gap: The confession was thrown out because it had been obtained under ____, after two days of threats.
    options: [oblivion, posterity, residue, duress]
    answer: D
    why: Tehditle alınan itiraf baskı altında (“under duress”) alınmıştır. “oblivion” “unutuluş” demektir ve itirafın nasıl alındığını anlatmaz.
  g2:
    gap: By listening at doors, the children managed to ____ a few details about the surprise from their parents’ whispers.
    options: [transgress, incriminate, glean, consign]
    answer: C
    why: Fısıltılardan azar azar bilgi toplamak “glean something from” ile anlatılır. “incriminate” birini suçlu göstermektir ve nesnesi ayrıntılar olamaz.
  g3:
    gap: Copying whole pages without naming the author ____ theft, and the university treats it as such.
    options: [amounts to, objects to, dispenses with, hinges on]
    answer: A
    why: Kaynak göstermeden kopyalamak hırsızlık sayılıyor (“amount to”). “hinge on” “bağlı olmak” demektir; “as such” ile kurulan özdeşliği vermez.
allowedSpellings: [mahkûm, kâtibin]
