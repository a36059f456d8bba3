id: microwave-accident
level: A2
position: 4
title: A sweet accident in a radar factory
summary: Mikrodalga fırının hikâyesi, bir mühendisin cebinde eriyen çikolatayla başlıyor.
topic: technology
exams: [YDT]
topicTerms: [radar, microwave, microwaves, popcorn]
paragraphs:
  - s1:
      en: "{1 Percy Spencer} {2 was not thinking about} {3 cooking}."
      tr: "{1 Percy Spencer’ın} {2 aklında} {3 yemek pişirmek} {2 yoktu}."
    s2:
      en: "{1 He was an American engineer}, {2 and} {3 in 1945} {4 his company} {5 was making parts for radar}."
      tr: "{1 Amerikalı bir mühendisti} {2 ve} {4 çalıştığı şirket} {3 1945’te} {5 radar parçaları yapıyordu}."
    s3:
      en: "{1 These parts} {2 produced} {3 microwaves}, {4 a kind of radio wave}."
      tr: "{1 Bu parçalar}, {4 bir tür radyo dalgası olan} {3 mikrodalgaları} {2 üretiyordu}."
      structure: apposition
      note: "Virgülden sonraki bölüm, “microwaves” sözcüğünün ne olduğunu açıklar. Türkçede bu açıklama “olan” ile adın önüne gelir."
  - s4:
      en: "{1 One day}, {2 the story goes}, {3 he was standing} {4 next to one of the machines}."
      tr: "{2 Anlatılana göre} {1 bir gün} {4 makinelerden birinin yanında} {3 duruyordu}."
    s5:
      en: "{1 He noticed} {2 that a chocolate bar} {3 in his pocket} {2 was melting}."
      tr: "{3 Cebindeki} {2 çikolatanın eridiğini} {1 fark etti}."
    s6:
      en: "{1 Spencer} {2 was a curious person} {3 and} {4 wanted to find out} {5 why}."
      tr: "{1 Spencer} {2 meraklı biriydi} {3 ve} {5 bunun nedenini} {4 öğrenmek istedi}."
    s7:
      en: "{1 He put} {2 some corn} {3 near the machine}, {4 and} {5 soon} {6 he had popcorn}."
      tr: "{3 Makinenin yakınına} {2 biraz mısır} {1 koydu} {4 ve} {5 çok geçmeden} {6 patlamış mısır elde etti}."
    s8:
      en: "{1 Next} {2 he tried an egg}, {3 and} {4 it exploded}."
      tr: "{1 Ardından} {2 bir yumurtayla deneme yaptı} {3 ve} {4 yumurta patladı}."
  - s9:
      en: "{1 The reason} {2 is the water} {3 in food}."
      tr: "{1 Bunun nedeni} {3 yiyeceklerdeki} {2 sudur}."
    s10:
      en: "{1 Microwaves} {2 heat this water} {3 very quickly}, {4 but} {5 they cannot pass} {6 through metal}."
      tr: "{1 Mikrodalgalar} {2 bu suyu} {3 çok çabuk} {2 ısıtır}, {4 ama} {6 metalden} {5 geçemez}."
    s11:
      en: "{1 So} {2 Spencer} {3 built a metal box} {4 to keep the waves inside}."
      tr: "{1 Bu yüzden} {2 Spencer}, {4 dalgaları içeride tutmak için} {3 metal bir kutu yaptı}."
  - s12:
      en: "{1 His company} {2 began to sell} {3 microwave ovens} {4 in 1947}."
      tr: "{1 Çalıştığı şirket} {4 1947’de} {3 mikrodalga fırın} {2 satmaya başladı}."
    s13:
      en: "{1 The first model} {2 was} {3 about} {2 as tall as a man} {4 and} {5 weighed over 300 kilos}."
      tr: "{1 İlk model} {3 aşağı yukarı} {2 bir insan kadar uzundu} {4 ve} {5 ağırlığı 300 kilodan fazlaydı}."
      structure: comparison
      note: "“as tall as” eşitlik bildirir: “… kadar uzun”. Önündeki “about” burada “hakkında” değil, “aşağı yukarı” demektir."
      senses: [weigh.v]
    s14:
      en: "{1 It cost more} {2 than a new car}, {3 so} {4 the buyers} {5 were mostly restaurants and other businesses}."
      tr: "{2 Yeni bir arabadan} {1 daha pahalıydı}; {3 bu yüzden} {4 alıcılar} {5 çoğunlukla lokantalar ve başka işletmelerdi}."
    s15:
      en: "{1 Most families} {2 had to wait} {3 thirty years or more} {4 for a small, cheap one}."
      tr: "{1 Çoğu aile}, {4 küçük ve ucuz bir fırın için} {3 otuz yıl ya da daha fazla} {2 beklemek zorunda kaldı}."
keyWords:
  - { lemma: engineer, in: s2 }
  - { lemma: pocket, in: s5 }
  - { lemma: melt, in: s5 }
  - { lemma: curious, in: s6 }
  - { lemma: find out, in: s6 }
  - { lemma: explode, in: s8 }
  - { lemma: weigh, in: s13 }
  - { lemma: mostly, in: s14 }
questions:
  q1:
    ask: Why did Spencer put corn near the machine?
    options:
      - His company wanted a new snack to sell.
      - He needed something to eat at work.
      - He wanted to understand a strange event.
      - He was trying to build a better radar system.
    answer: C
    evidence: s6
    why: Cebindeki çikolatanın neden eridiğini öğrenmek istiyordu. İşi radarla ilgiliydi ama mısırı radarı geliştirmek için denemedi.
  q2:
    ask: Why did Spencer choose metal for his box?
    options:
      - It gets hot very quickly.
      - It stops microwaves.
      - It keeps the water inside.
      - It was cheap at that time.
    answer: B
    evidence: s10
    why: Mikrodalgalar metalden geçemediği için kutunun içinde kalıyor. Kutunun içeride tuttuğu şey su değil, dalgalardır.
  q3:
    ask: Why did few families have a microwave oven in the 1950s?
    options:
      - They were afraid of radio waves.
      - The ovens often exploded.
      - The company was busy making radar.
      - The price was too high for them.
    answer: D
    evidence: s14
    why: İlk fırın yeni bir arabadan pahalıydı; aileler ucuz modelleri bekledi. Metinde patlayan şey fırın değil, bir yumurtadır.
  g1:
    gap: Eat your ice cream quickly, or it will ____ in this hot weather.
    options: [melt, weigh, produce, notice]
    answer: A
    why: Dondurma sıcakta erir; “melt” erimek demektir. “weigh” ağırlık bildirir ve ardından bir miktar ister.
  g2:
    gap: I do not know the price, but I can ask the seller and ____.
    options: [grow up, get up, fall down, find out]
    answer: D
    why: Bilinmeyen bir şeyi sorarak öğrenmek “find out” ile anlatılır. “get up” kalkmak demektir; fiyatı bilmemekle ilgisi yoktur.
allowedSpellings: [hikâyesi, Percy, Spencer]
