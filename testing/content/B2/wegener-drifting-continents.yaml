id: wegener-drifting-continents
level: B2
position: 4
title: The weatherman who moved the continents
summary: Wegener’in elinde kanıt vardı. Jeologlar ona neden onlarca yıl inanmadı?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [geologist, fossil, crust]
paragraphs:
  - s1:
      en: "{1 On a map of the world}, {2s the coasts of Africa and South America} {3v look like} {4 two halves of a torn page}."
      tr: "{1 Dünya haritasında} {2 Afrika ile Güney Amerika’nın kıyıları} {4 yırtılmış bir sayfanın iki yarısına} {3 benzer}."
    s2:
      en: "{1s Many people} {2v had noticed} {3 the resemblance}, {4 but} {5s Alfred Wegener}, {6 a German expert on weather}, {7v refused to treat it} {8 as a coincidence}."
      tr: "{3 Bu benzerliği} {1 pek çok kişi} {2 fark etmişti}, {4 ama} {6 Alman meteoroloji uzmanı} {5 Alfred Wegener} {7 bunu} {8 bir rastlantı} {7 saymayı reddetti}."
    s3:
      en: "{1 In 1912} {2sv he proposed} {3 that all the continents} {4 had once formed a single mass} {5 and had since drifted apart}."
      tr: "{1 1912’de}, {3 bütün kıtaların} {4 bir zamanlar tek bir kütle oluşturduğunu} {5 ve o zamandan beri sürüklenerek birbirinden ayrıldığını} {2 öne sürdü}."
  - s4:
      en: "{1 Over the following years} {2sv he assembled} {3 evidence} {4 from several branches of science}."
      tr: "{1 Sonraki yıllarda} {4 çeşitli bilim dallarından} {3 kanıt} {2 topladı}."
    s5:
      en: "{1s Identical fossils} {2v had been found} {3 on both sides of the Atlantic}, {4 including those of a small reptile} {5 that could not have swum across an ocean}."
      tr: "{3 Atlas Okyanusu’nun iki yakasında da} {1 birbirinin aynısı olan fosiller} {2 bulunmuştu}; {5 bir okyanusu yüzerek geçmiş olması imkânsız} {4 küçük bir sürüngenin fosilleri de bunlar arasındaydı}."
      structure: modal-perfect
      note: "“could not have + V3”, geçmişte bir şeyin olmuş olmasını imkânsız görür: “geçmiş olamaz”. Yalnızca “geçemedi” demekten farklıdır; bir çıkarımdır."
    s6:
      en: "{1s Rocks in tropical India} {2v bore} {3 the scratches of ancient glaciers}, {4 while Arctic islands} {5 contained coal} {6 formed from the plants of warm forests}."
      tr: "{1 Tropikal Hindistan’daki kayalar} {3 eski buzulların çiziklerini} {2 taşıyordu}, {4 Kuzey Kutup bölgesindeki adalarda ise} {6 sıcak ormanların bitkilerinden oluşmuş} {5 kömür vardı}."
  - s7:
      en: "{1s Most geologists} {2v remained sceptical}, and {3s some} {4v were openly hostile} {5 to the outsider}."
      tr: "{1 Jeologların çoğu} {2 kuşkucu tutumunu sürdürdü}, {3 bazıları ise} {5 alanın dışından gelen bu adama} {4 açıkça düşmanca davrandı}."
    s8:
      en: "{1sv They preferred to explain} {2 the fossils} {3 by means of land bridges}, {4 which had supposedly sunk} {5 without a trace}."
      tr: "{2 Fosilleri}, {4 sözde} {5 iz bırakmadan} {4 batmış olan} {3 kara köprüleriyle} {1 açıklamayı yeğliyorlardı}."
    s9:
      en: "{1sv It would be unfair}, {2 though}, {3 to blame their opposition} {4 entirely on prejudice}."
      tr: "{2 Yine de} {3 karşı çıkışlarını} {4 tümüyle ön yargıya} {3 bağlamak} {1 haksızlık olur}."
      structure: dummy-it
      note: "Baştaki “It” çevrilmez; haksızlık olan şey “to blame …” ile sonradan söylenir. Türkçede bu bölüm özne olur."
    s10:
      en: "{1s Wegener} {2v imagined} {3 continents pushing through the solid ocean floor} {4 like ships through ice}, and {5s physicists} {6v showed} {7 that the forces he suggested} {8 were far too weak}."
      tr: "{1 Wegener}, {3 kıtaların katı okyanus tabanını}, {4 buzu yaran gemiler gibi} {3 yararak ilerlediğini} {2 düşünüyordu}; {5 fizikçiler ise} {7 onun önerdiği kuvvetlerin} {8 fazlasıyla zayıf olduğunu} {6 gösterdi}."
    s11:
      en: "{1 When he died} {2 on an expedition to Greenland} {3 in 1930}, {4sv he still lacked} {5 a plausible mechanism}."
      tr: "{3 1930’da} {2 Grönland’a yapılan bir keşif gezisinde} {1 öldüğünde} {4 elinde hâlâ} {5 akla yatkın bir mekanizma} {4 yoktu}."
  - s12:
      en: "{1s The missing explanation} {2v lay} {3 under the sea}, {4 where hardly anyone had been able to look}."
      tr: "{1 Eksik olan açıklama}, {4 o güne dek neredeyse hiç kimsenin bakamadığı} {3 deniz dibinde} {2 yatıyordu}."
      structure: quantifier
      note: "“hardly anyone” “neredeyse hiç kimse” demektir. İngilizcede “not” görünmese de Türkçede fiil olumsuz olur."
    s13:
      en: "{1s Surveys in the 1950s and 1960s} {2v revealed} {3 that hot rock rises} {4 along underwater mountain chains}, {5 creating new crust} {6 that spreads slowly to either side}."
      tr: "{1 1950’li ve 1960’lı yıllardaki araştırmalar}, {3 sıcak kayaların} {4 su altı sıradağları boyunca} {3 yükseldiğini} {5 ve} {6 yavaşça iki yana yayılan} {5 yeni bir kabuk oluşturduğunu} {2 ortaya koydu}."
    s14:
      en: "{1s The continents} {2v have no need to force a path} {3 through the ocean floor}, {4 because they travel with it} {5 as parts of enormous plates}."
      tr: "{1 Kıtaların} {3 okyanus tabanını yarıp} {2 kendilerine yol açması gerekmez}, {4 çünkü} {5 dev levhaların parçaları olarak} {4 onunla birlikte hareket ederler}."
    s15:
      en: "{1 Within about a decade}, {2s these findings} {3v had brought about} {4 a revolution in geology}."
      tr: "{2 Bu bulgular} {1 yaklaşık on yıl içinde} {4 jeolojide bir devrime} {3 yol açmıştı}."
    s16:
      en: "{1s Satellites} {2v now confirm} {3 that the Atlantic is widening} {4 by two or three centimetres a year}, {5 approximately the rate at which fingernails grow}."
      tr: "{1 Uydular} {2 bugün}, {3 Atlas Okyanusu’nun} {4 yılda iki üç santimetre}, {5 yani yaklaşık olarak tırnakların uzadığı hızda} {3 genişlediğini} {2 doğruluyor}."
      structure: relative-clause
      note: "“the rate at which …” kalıbında edat “which”in önüne geçmiştir. Sondan başa okuyun: “tırnakların uzadığı hız”."
keyWords:
  - { lemma: coincidence, in: s2 }
  - { lemma: drift, in: s3 }
  - { lemma: assemble, in: s4 }
  - { lemma: identical, in: s5 }
  - { lemma: hostile, in: s7 }
  - { lemma: supposedly, in: s8 }
  - { lemma: prejudice, in: s9 }
  - { lemma: expedition, in: s11 }
  - { lemma: bring about, in: s15 }
  - { lemma: approximately, in: s16 }
questions:
  q1:
    ask: Why was the small reptile important to Wegener’s argument?
    options:
      - It lived on lands now divided by a sea it could not cross.
      - It had lived among the glaciers of ancient India.
      - It was older than any other animal known to science at the time.
      - It had survived unchanged in Africa.
    answer: A
    evidence: s5
    why: Fosilleri okyanusun iki yakasında bulunan hayvan bu mesafeyi yüzemeyeceğine göre karalar bir zamanlar bitişik olmalıydı. Hindistan’daki buzul izleri ayrı bir kanıttır, sürüngenle ilgisi yoktur.
  q2:
    ask: What is the writer’s view of the geologists who rejected the theory?
    options:
      - They were jealous of a far more famous colleague.
      - They had not bothered to study the fossils.
      - They had at least one sound reason for doubt.
      - They were right about the land bridges.
    answer: C
    evidence: s9
    why: Yazar itirazı tümüyle ön yargıya bağlamayı haksız bulur, çünkü Wegener’in önerdiği kuvvetler gerçekten yetersizdi. Kara köprülerini ise “supposedly” diyerek anar, yani onlara inanmaz.
  q3:
    ask: In what respect was Wegener mistaken?
    options:
      - He believed that the Atlantic was getting narrower.
      - He thought that land cut its way through the seabed.
      - He claimed that coal could form in a cold climate.
      - He assumed that new crust rose along underwater mountains.
    answer: B
    evidence: s10
    why: Wegener kıtaların tabanı yararak ilerlediğini sanıyordu; oysa kıtalar tabanla birlikte hareket eder. Su altı dağlarında yeni kabuk oluşması onun varsayımı değil, ölümünden sonra elde edilen doğru bir bulgudur.
  q4:
    ask: What finally changed scientific opinion?
    options:
      - Measurements taken by satellites
      - Notes from the journey to Greenland
      - More accurate maps of the African coast
      - Studies of the bottom of the sea
    answer: D
    evidence: s13
    why: Jeolojideki devrimi deniz tabanı araştırmalarının bulguları başlattı. Uydular, çoktan kabul edilmiş olan hareketi bugün yalnızca doğruluyor.
  g1:
    gap: The invention of the steam engine ____ a complete change in the way goods were made.
    options: [relied on, coped with, looked after, brought about]
    answer: D
    why: Buhar makinesi değişimin nedenidir, bu yüzden “brought about” uyar. “relied on” ilişkiyi tersine çevirir ve icadı değişime bağımlı kılar.
  g2:
    gap: The copy is almost ____ to the original, so even experts cannot tell them apart.
    options: [hostile, identical, opposite, relevant]
    answer: B
    why: Uzmanların ayıramadığı iki şey neredeyse özdeştir. “opposite” de “to” alır ama zıt olan şeyler kolayca ayırt edilirdi.
  g3:
    gap: Neither sister knew of the other’s plans, so it was a ____ that they arrived on the same train.
    options: [prejudice, mechanism, coincidence, revolution]
    answer: C
    why: Planlanmadan denk gelen olay rastlantıdır. “mechanism” bir işleyiş düzenini anlatır; oysa kardeşler birbirinden habersizdi.
allowedSpellings: [imkânsız, Wegener, yüzemeyeceğine]
