id: mona-lisa-theft
level: A2
position: 3
title: The theft that made the Mona Lisa famous
summary: 1911’de Paris’te insanlar boş bir duvarı görmek için neden sıraya girdi?
topic: arts
exams: [YDT]
paragraphs:
  - s1:
      en: "{1 In 1911}, {2 art lovers} {3 knew the Mona Lisa well}, {4 but} {5 most other people} {6 did not}."
      tr: "{1 1911’de} {2 sanatseverler} {3 Mona Lisa’yı iyi biliyordu}, {4 ama} {5 diğer insanların çoğu} {6 bilmiyordu}."
      structure: ellipsis
      note: "Sondaki “did not” fiili tekrar etmez. Eksik kısmı cümlenin başından tamamlayın: “did not know the Mona Lisa well”."
    s2:
      en: "{1 Then}, {2 one Monday in August}, {3 an Italian worker} {4 stole it} {5 from the Louvre in Paris}."
      tr: "{1 Derken} {2 ağustosta bir pazartesi günü} {3 İtalyan bir işçi} {4 onu} {5 Paris’teki Louvre’dan} {4 çaldı}."
    s3:
      en: "{1 His name} {2 was Vincenzo Peruggia}, {3 and} {4 he knew the building} {5 from an earlier job}."
      tr: "{1 Adı} {2 Vincenzo Peruggia’ydı} {3 ve} {4 binayı} {5 önceki bir işinden} {4 tanıyordu}."
  - s4:
      en: "{1 At first}, {2 nobody was worried}."
      tr: "{1 Başlangıçta} {2 kimse endişelenmedi}."
    s5:
      en: "{1 The guards} {2 thought} {3 that the museum’s photographers had the painting}."
      tr: "{1 Bekçiler}, {3 tablonun müze fotoğrafçılarında olduğunu} {2 sandı}."
      structure: noun-clause
      note: "“thought that” sözünden sonra bekçilerin ne sandığı gelir. Bu bölüm Türkçede “-duğunu” ekiyle fiilden önce söylenir."
    s6:
      en: "{1 They} {2 only} {1 realised} {3 their mistake} {4 the next day}."
      tr: "{3 Hatalarını} {2 ancak} {4 ertesi gün} {1 fark ettiler}."
  - s7:
      en: "{1 Suddenly}, {2 the woman’s face} {3 was in newspapers} {4 all over the world}."
      tr: "{2 Kadının yüzü} {1 birdenbire} {4 dünyanın dört bir yanındaki} {3 gazetelerde yer aldı}."
    s8:
      en: "{1 Her smile} {2 appeared} {3 on postcards and in advertisements}."
      tr: "{1 Gülümsemesi} {3 kartpostallarda ve reklamlarda} {2 boy gösterdi}."
      senses: [appear.v]
    s9:
      en: "{1 Crowds} {2 came to the museum} {3 just to look at} {4 the empty space on the wall}."
      tr: "{1 Kalabalıklar} {3 sırf} {4 duvardaki boş yere} {3 bakmak için} {2 müzeye geldi}."
    s10:
      en: "{1 The police} {2 searched everywhere} {3 and} {4 even questioned the young Picasso}."
      tr: "{1 Polis} {2 her yeri aradı} {3 ve} {4 genç Picasso’yu bile sorguladı}."
  - s11:
      en: "{1 For two years}, {2 the thief} {3 kept the painting} {4 in his room in Paris}."
      tr: "{2 Hırsız} {1 iki yıl boyunca} {3 tabloyu} {4 Paris’teki odasında} {3 sakladı}."
    s12:
      en: "{1 In December 1913}, {2 he tried to sell it} {3 to a man in Florence}."
      tr: "{1 Aralık 1913’te} {2 onu} {3 Floransa’da bir adama} {2 satmaya çalıştı}."
    s13:
      en: "{1 The man} {2 checked the picture} {3 with a museum director}, {4 and} {5 they called the police}."
      tr: "{1 Adam} {3 bir müze müdürüyle birlikte} {2 tabloyu inceledi} {4 ve} {5 ikisi polise haber verdi}."
    s14:
      en: "{1 Peruggia} {2 spent} {3 about seven months} {4 in prison}."
      tr: "{1 Peruggia} {4 hapiste} {3 yaklaşık yedi ay} {2 geçirdi}."
    s15:
      en: "{1 The Mona Lisa} {2 went home} {3 as a star}, {4 and} {5 today} {6 she smiles} {7 from behind thick glass}."
      tr: "{1 Mona Lisa} {3 bir yıldız olarak} {2 evine döndü} {4 ve} {5 bugün} {7 kalın bir camın ardından} {6 gülümsüyor}."
keyWords:
  - { lemma: steal, in: s2 }
  - { lemma: at first, in: s4 }
  - { lemma: realise, in: s6 }
  - { lemma: suddenly, in: s7 }
  - { lemma: appear, in: s8 }
  - { lemma: crowd, in: s9 }
  - { lemma: thief, in: s11 }
  - { lemma: thick, in: s15 }
questions:
  q1:
    ask: Why were the guards not worried at first?
    options:
      - They thought the picture was worth very little.
      - They knew Peruggia from his earlier job.
      - They thought the police had the picture.
      - They thought other workers had the picture.
    answer: D
    evidence: s5
    why: Bekçiler tabloyu müzenin fotoğrafçılarının aldığını sandı. Peruggia’nın binayı önceki işinden tanıdığı doğru ama bekçilerin rahatlığı buna bağlanmıyor.
  q2:
    ask: Where was the painting in 1912?
    options:
      - In the thief’s home
      - In a museum in Florence
      - In Picasso’s room in Paris
      - In another part of the Louvre
    answer: A
    evidence: s11
    why: Hırsız 1911’de çaldığı tabloyu iki yıl Paris’teki odasında tuttu. Tablo Floransa’ya ancak 1913’ün sonunda gitti.
  q3:
    ask: How did the police find Peruggia?
    options:
      - A guard saw his face in a newspaper.
      - A possible buyer told them about him.
      - They searched his room in Paris.
      - They got his name from a young artist.
    answer: B
    evidence: s13
    why: Tabloyu satmak istediği adam polise haber verdi. Polis her yeri aramıştı ama hırsızı bu aramalarla bulmadı.
  g1:
    gap: "____ the job was hard, but after a few weeks it became easy."
    options: [Next year, At once, At first, From now on]
    answer: C
    why: “At first” sonradan değişen bir durumun başlangıcını anlatır. “At once” ona benzer ama “hemen” demektir.
  g2:
    gap: Lock your bike, or somebody may ____ it.
    options: [appear, steal, realise, spend]
    answer: B
    why: Kilitlenmeyen bisikleti biri çalabilir; “steal” çalmak demektir. “spend” para ya da zaman için kullanılır, bisiklet için değil.
allowedSpellings: [Peruggia, Mona]
