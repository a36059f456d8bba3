id: rosetta-stone-reading
level: B1
position: 15
title: Twenty-three years to read a stone
summary: Üç yazılı Rosetta Taşı, Mısır hiyerogliflerinin sırrını nasıl ele verdi?
topic: history
exams: [YDT, YÖKDİL]
topicTerms: [hieroglyph]
paragraphs:
  - s1:
      en: "{1 In July 1799}, {2s French soldiers} {3v were repairing} {4 a fort near Rosetta in Egypt} {3 when} {5 they uncovered a broken stone}."
      tr: "{1 Temmuz 1799’da} {2 Fransız askerleri}, {4 Mısır’da Rosetta yakınlarındaki bir kaleyi} {3 onarırken} {5 kırık bir taşı gün yüzüne çıkardı}."
      structure: time-clause
      note: "“were repairing … when” süren bir işin ortasında olan olayı anlatır. Türkçede “-ken” eki süren işe gelir: “onarırken”."
    s2:
      en: "{1s Its surface} {2v was covered} {3 with three scripts}: {4 hieroglyphs}, {5 everyday Egyptian writing} and {6 ancient Greek}."
      tr: "{1 Yüzeyi} {3 üç ayrı yazıyla} {2 kaplıydı}: {4 hiyeroglifler}, {5 gündelik Mısır yazısı} ve {6 Eski Yunanca}."
    s3:
      en: "{1sv Nobody had been able to read} {2 hieroglyphs} {3 for about fourteen centuries}, {4 but} {5s Greek} {6v was familiar} {7 to educated Europeans}."
      tr: "{3 Yaklaşık on dört yüzyıldır} {1 kimse} {2 hiyeroglifleri} {1 okuyamıyordu}, {4 ama} {5 Yunanca}, {7 eğitimli Avrupalılar için} {6 tanıdıktı}."
    s4:
      en: "{1s The Greek section} {2v praised} {3 a young king, Ptolemy}, and {4v stated} {5 that} {6 all three versions} {5 carried} {7 the same message}."
      tr: "{1 Yunanca bölüm}, {3 genç kral Ptolemaios’u} {2 övüyordu} ve {6 üç metnin de} {7 aynı mesajı} {5 taşıdığını} {4 belirtiyordu}."
  - s5:
      en: "{1 After the French army was defeated}, {2s the stone} {3v was shipped} {4 to London}, {5 but} {6s copies} {7v circulated} {8 throughout Europe}."
      tr: "{1 Fransız ordusu yenildikten sonra} {2 taş} {4 Londra’ya} {3 gönderildi}, {5 ama} {6 kopyaları} {8 bütün Avrupa’da} {7 elden ele dolaştı}."
    s6:
      en: "{1s Scholars} {2v expected} {3 rapid progress}, {4 yet} {5s a false belief} {6v stood in their way}."
      tr: "{1 Bilginler} {3 hızlı bir ilerleme} {2 bekliyordu}, {4 ne var ki} {5 yanlış bir inanç} {6 önlerini kesiyordu}."
    s7:
      en: "{1s Most of them} {2v thought} {3 that} {4 each little bird, snake or eye} {3 represented a whole idea} {5 and had no connection with speech}."
      tr: "{1 Çoğu}, {4 her küçük kuşun, yılanın ya da gözün} {3 başlı başına bir kavramı temsil ettiğini} {5 ve konuşmayla hiçbir bağlantısı olmadığını} {2 düşünüyordu}."
  - s8:
      en: "{1s Thomas Young, an English physician}, {2v examined} {3 some groups of signs} {4 that were drawn inside oval frames}."
      tr: "{1 İngiliz hekim Thomas Young}, {4 oval çerçeveler içine çizilmiş} {3 bazı işaret gruplarını} {2 inceledi}."
      structure: apposition
      note: "İki virgül arasındaki “an English physician” ikinci bir kişi değil, Young’ın tanıtımıdır. Türkçede adın önüne geçer."
    s9:
      en: "{1sv He showed} {2 that they spelled the name Ptolemy} {3 sound by sound}."
      tr: "{2 Bu işaretlerle Ptolemaios adının} {3 ses ses} {2 yazıldığını} {1 gösterdi}."
    s10:
      en: "{1 However}, {2sv he concluded} {3 that the Egyptians had used this method} {4 only for foreign names}, {5 since Ptolemy’s family was Greek}."
      tr: "{1 Ancak} {5 Ptolemaios’un ailesi Yunan olduğundan}, {3 Mısırlıların bu yöntemi} {4 yalnızca yabancı adlar için} {3 kullandığı} {2 sonucuna vardı}."
  - s11:
      en: "{1s His French rival, Jean-François Champollion}, {2v had} {3 an important advantage}."
      tr: "{1 Fransız rakibi Jean-François Champollion’un} {3 önemli bir üstünlüğü} {2 vardı}."
    s12:
      en: "{1sv He was fluent} {2 in Coptic}, {3 a late form of Egyptian} {4 that had survived in church services}."
      tr: "{3 Mısır dilinin} {4 kilise ayinlerinde varlığını sürdürmüş} {3 geç bir biçimi olan} {2 Kıpticeyi} {1 akıcı biçimde konuşuyordu}."
    s13:
      en: "{1 In 1822}, {2 while studying drawings from a temple}, {3sv he noticed} {4 a name} {5 that began with a picture of the sun}."
      tr: "{1 1822’de}, {2 bir tapınaktan gelen çizimleri incelerken} {5 güneş resmiyle başlayan} {4 bir ad} {3 fark etti}."
      structure: reduced-clause
      note: "“while studying” içinde “he was” düşmüştür. İnceleyenin kim olduğunu virgülden sonraki özne söyler."
    s14:
      en: "{1s The Coptic word for sun} {2v was “ra”}, and {3 with that clue} {4sv he read} {5 “Ramesses”}, {6 a native ruler} {7 who lived long before the Greeks arrived}."
      tr: "{1 Güneşin Kıpticedeki karşılığı} {2 “ra” idi} ve {4 Champollion} {3 bu ipucuyla}, {7 Yunanlar gelmeden çok önce yaşamış} {6 yerli bir hükümdar olan} {5 Ramses’in adını} {4 okudu}."
    s15:
      en: "{1s This breakthrough} {2v proved} {3 that hieroglyphs had recorded sounds} {4 as well as ideas} {5 for many centuries}."
      tr: "{1 Bu çığır açan buluş}, {3 hiyerogliflerin} {5 yüzyıllar boyunca} {4 kavramların yanı sıra} {3 sesleri de kaydetmiş olduğunu} {2 kanıtladı}."
      structure: noun-clause
      note: "“proved that” sonrasındaki her şey, kanıtlanan şeydir. Bu bölümü “-diğini” ekiyle toplayın ve “kanıtladı” fiilini sona bırakın."
    s16:
      en: "{1 According to his family}, {2sv he rushed} {3 into his brother’s office}, {4v shouted} {5 “I’ve got it!”} and {6v fainted}."
      tr: "{1 Ailesinin anlattığına göre} {3 ağabeyinin çalışma odasına} {2 daldı}, {5 “Buldum!”} {4 diye bağırdı} ve {6 bayıldı}."
keyWords:
  - { lemma: ancient, in: s2 }
  - { lemma: praise, in: s4 }
  - { lemma: defeat, in: s5 }
  - { lemma: scholar, in: s6 }
  - { lemma: progress, in: s6 }
  - { lemma: represent, in: s7 }
  - { lemma: examine, in: s8 }
  - { lemma: conclude, in: s10 }
  - { lemma: fluent, in: s12 }
  - { lemma: native, in: s14 }
questions:
  q1:
    ask: Why did early attempts to read the hieroglyphs go slowly?
    options:
      - Only people in London could see the text.
      - Scholars had a false idea of how the signs worked.
      - The three parts of the stone told different stories.
      - Few Europeans knew enough Greek.
    answer: B
    evidence: s7
    why: Bilginler her işaretin sesle ilgisi olmadan bir kavramı gösterdiğini sanıyordu; onları durduran bu yanlış inançtı. Taş Londra’daydı ama kopyaları bütün Avrupa’da dolaşıyordu.
  q2:
    ask: Which statement best describes Young’s work?
    options:
      - He used Coptic to correct the Greek translation.
      - He was the first to see the stone in Egypt.
      - He mistook a king’s name for an ordinary word.
      - He found a rule but took it for an exception.
    answer: D
    evidence: s10
    why: Young işaretlerin ses gösterdiğini buldu ama bunun yalnızca yabancı adlara özgü olduğunu sandı. Kralın adında yanılmadı; Ptolemaios’u doğru okudu.
  q3:
    ask: Why was the name Ramesses such important evidence?
    options:
      - It appeared in all three scripts on the stone.
      - It was the first name found inside a frame.
      - Its owner was not a foreign ruler.
      - It was still used in church services.
    answer: C
    evidence: s14
    why: Ramses Yunanlardan çok önce yaşamış yerli bir hükümdardı; demek ki sesle yazım yabancı adlarla sınırlı değildi. Bu ad taşın üzerinde değil, bir tapınaktan gelen çizimlerde geçiyordu.
  g1:
    gap: In this chart, the red circles ____ cities with over a million people.
    options: [praise, defeat, conclude, represent]
    answer: D
    why: Bir çizelgedeki işaretler bir şeyi temsil eder. “conclude” sonuca varmak demektir; bunu daireler değil, çizelgeyi okuyan kişi yapar.
  g2:
    gap: The company needs someone who is ____ in German to talk to its customers in Berlin.
    options: [fluent, ancient, rapid, familiar]
    answer: A
    why: Bir dili rahatça konuşmak “fluent in” ile anlatılır. “familiar” anlamca yakın görünür ama “in” değil, “with” alır.
allowedSpellings: [ra]
