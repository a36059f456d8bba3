id: ozone-layer-healing
level: B1
position: 17
title: The slow repair of the ozone layer
summary: Zararsız sanılan gazlar ozonu inceltti; onarımı dünya çapında bir anlaşma başlattı.
topic: environment
exams: [YDT, YÖKDİL]
topicTerms: [ozone, chlorine, ultraviolet]
paragraphs:
  - s1:
      en: "{1 When chemists developed CFCs} {2 around 1930}, {3s these gases} {4v seemed} {5 ideal} {6 for use in fridges}."
      tr: "{1 Kimyacılar} {2 1930 dolaylarında} {1 CFC’leri geliştirdiğinde} {3 bu gazlar} {6 buzdolaplarında kullanılmak için} {5 ideal} {4 görünüyordu}."
    s2:
      en: "{1sv They were neither poisonous} {2 nor explosive}, and {3sv they were later used} {4 in millions of spray cans}."
      tr: "{1 Ne zehirliydiler} {2 ne de patlayıcı}; {3 sonraları} {4 milyonlarca sprey kutusunda} {3 kullanıldılar}."
      structure: correlative
      note: "“neither … nor” iki özelliği birden reddeder: “ne … ne de”. Olumsuzluk kalıbın içindedir; fiile ayrıca “not” eklenmez."
    s3:
      en: "{1s Their greatest advantage} {2v was that} {3 they were extremely stable} {4 and hardly reacted with anything}."
      tr: "{1 En büyük üstünlükleri} {2 şuydu}: {3 Son derece kararlıydılar} {4 ve neredeyse hiçbir şeyle tepkimeye girmiyorlardı}."
  - s4:
      en: "{1 In 1974}, {2s Mario Molina and Sherwood Rowland} {3v warned} {4 that} {5 this quality} {4 was also a danger}."
      tr: "{1 1974’te} {2 Mario Molina ile Sherwood Rowland}, {5 bu özelliğin} {4 aynı zamanda bir tehlike olduğu konusunda} {3 uyardı}."
    s5:
      en: "{1s CFCs} {2v last} {3 long enough to reach} {4 the upper atmosphere}, {5 where strong sunlight splits them} {6 and releases chlorine}."
      tr: "{1 CFC’ler} {4 atmosferin üst katmanlarına} {3 ulaşacak kadar uzun süre} {2 dayanır}; {5 orada güçlü güneş ışığı onları parçalar} {6 ve kloru açığa çıkarır}."
    s6:
      en: "{1s A single chlorine atom} {2v can destroy} {3 thousands of molecules of ozone}, {4 the gas that shields us} {5 from harmful ultraviolet rays}."
      tr: "{1 Tek bir klor atomu}, {4 bizi} {5 zararlı morötesi ışınlardan} {4 koruyan gaz olan} {3 ozonun binlerce molekülünü} {2 yok edebilir}."
      structure: apposition
      note: "Virgülden sonraki “the gas that …” yeni bir şeyden söz etmez, ozonu tanımlar. Türkçede “olan” ile ozonun önüne alınır."
    s7:
      en: "{1s A thinner ozone layer} {2v would lead to} {3 more skin cancer} and {4 poorer harvests}."
      tr: "{1 Daha ince bir ozon tabakası}, {3 daha çok cilt kanserine} ve {4 daha verimsiz hasatlara} {2 yol açacaktı}."
    s8:
      en: "{1s Manufacturers} {2v replied} {3 that this was only a theory} {4 and that there was no direct evidence}."
      tr: "{1 Üreticiler}, {3 bunun yalnızca bir kuram olduğu} {4 ve ortada doğrudan bir kanıt bulunmadığı} {2 yanıtını verdi}."
  - s9:
      en: "{1 Then, in 1985}, {2s British scientists} {3v reported} {4 that} {5 about a third of the ozone} {6 above Antarctica} {4 was vanishing} {7 every spring}."
      tr: "{1 Derken 1985’te} {2 Britanyalı bilim insanları}, {6 Antarktika üzerindeki} {5 ozonun yaklaşık üçte birinin} {7 her ilkbaharda} {4 kaybolduğunu} {3 bildirdi}."
    s10:
      en: "{1s Satellite images of the “hole”} {2v alarmed} {3 the public} and {4v made} {5 the problem} {4 urgent}."
      tr: "{1 “Deliğin” uydu görüntüleri} {3 kamuoyunu} {2 telaşlandırdı} ve {5 sorunu} {4 acil bir duruma getirdi}."
    s11:
      en: "{1 In 1987}, {2s governments} {3v signed} {4 an agreement} {5 in Montreal} {6 to cut CFC production by half}."
      tr: "{1 1987’de} {2 hükûmetler}, {6 CFC üretimini yarıya indirmek için} {5 Montreal’de} {4 bir anlaşma} {3 imzaladı}."
    s12:
      en: "{1 As companies found substitutes}, {2s the rules} {3v were tightened} {4 until the gases were banned completely}."
      tr: "{1 Şirketler bunların yerini tutacak maddeler buldukça} {2 kurallar}, {4 gazlar tümüyle yasaklanana dek} {3 sıkılaştırıldı}."
      structure: time-clause
      note: "Baştaki “As” burada “olarak” demek değildir; yan yana ilerleyen iki süreci bağlar: “buldukça”."
    s13:
      en: "{1s Developing countries} {2v were given} {3 extra time and financial help}, and {4s every member of the United Nations} {5v has now joined}."
      tr: "{1 Gelişmekte olan ülkelere} {3 ek süre ve mali yardım} {2 verildi}; {4 Birleşmiş Milletler’in bütün üyeleri} {5 artık anlaşmaya katılmış durumda}."
  - s14:
      en: "{1s The level of chlorine in the atmosphere} {2v has been falling} {3 steadily} {4 since the 1990s}."
      tr: "{1 Atmosferdeki klor düzeyi} {4 1990’lardan beri} {3 istikrarlı biçimde} {2 düşüyor}."
      structure: perfect
      note: "“has been falling” ile “since” birlikte, düşüşün o yıllarda başladığını ve henüz bitmediğini söyler."
    s15:
      en: "{1s The hole} {2v still opens} {3 each year}, {4 because gases from old fridges and sprays} {5 remain in the air} {6 for decades}."
      tr: "{1 Delik} {2 hâlâ} {3 her yıl} {2 açılıyor}, {4 çünkü eski buzdolaplarından ve spreylerden çıkan gazlar} {6 onlarca yıl} {5 havada kalıyor}."
    s16:
      en: "{1s Experts} {2v predict} {3 that} {4 the layer over Antarctica} {3 will heal} {5 by about 2066}, {6 if countries keep their promises}."
      tr: "{1 Uzmanlar}, {6 ülkeler sözlerini tutarsa} {4 Antarktika üzerindeki tabakanın} {5 yaklaşık 2066’ya kadar} {3 iyileşeceğini} {2 öngörüyor}."
keyWords:
  - { lemma: stable, in: s3 }
  - { lemma: warn, in: s4 }
  - { lemma: harmful, in: s6 }
  - { lemma: lead to, in: s7 }
  - { lemma: evidence, in: s8 }
  - { lemma: urgent, in: s10 }
  - { lemma: agreement, in: s11 }
  - { lemma: ban, in: s12 }
  - { lemma: steadily, in: s14 }
  - { lemma: predict, in: s16 }
questions:
  q1:
    ask: Why did the stability of CFCs turn out to be a problem?
    options:
      - It made old fridges difficult to repair.
      - It stopped sunlight from reaching crops.
      - It kept them close to the ground in cities.
      - It gave them time to rise very high.
    answer: D
    evidence: s5
    why: Kolay bozulmadıkları için atmosferin üst katmanlarına ulaşacak kadar dayanıyorlar. Hasatları tehdit eden şey güneş ışığının kesilmesi değil, incelen ozondan geçen morötesi ışınlardır.
  q2:
    ask: What does the text say about the agreement made in Montreal?
    options:
      - It became stricter over time.
      - It ended CFC production at once.
      - It set the same dates for rich and poor countries.
      - It was signed before the hole was found.
    answer: A
    evidence: s12
    why: Başta üretimi yarıya indirmeyi amaçlayan kurallar zamanla sıkılaştırıldı. Üretim bir anda durdurulmadı; tam yasak, yeni maddeler bulunduktan sonra geldi.
  q3:
    ask: How does the writer explain the fact that the hole has not yet closed?
    options:
      - Several countries have refused to join.
      - Modern fridges give off just as much chlorine.
      - Gases released in the past take decades to disappear.
      - Spring in Antarctica is becoming warmer.
    answer: C
    evidence: s15
    why: Eski buzdolaplarından ve spreylerden çıkan gazlar onlarca yıl havada kalıyor. Yeni buzdolapları aynı ölçüde klor salsaydı atmosferdeki klor düzeyi düşmezdi.
  g1:
    gap: Driving when you are tired can ____ serious accidents.
    options: [come from, lead to, depend on, take part in]
    answer: B
    why: Yorgun araç kullanmak neden, kaza ise sonuçtur; nedenden sonuca “lead to” götürür. “come from” bu ilişkiyi tersine çevirir.
  g2:
    gap: The police had to let the man go because they had no ____ that he had taken the money.
    options: [evidence, substitute, advantage, production]
    answer: A
    why: Birini tutabilmek için suçu gösteren kanıt gerekir; “evidence that …” bunu anlatır. “advantage” da “that” alabilir ama paranın alınması polis için bir üstünlük değildir.
allowedSpellings: [girmemeleriydi, CFCs, hükûmetler]
