id: konya-sinkholes
level: B2
position: 29
title: The fields that fall away
summary: Konya Ovası’nda obruklar neden çoğalıyor ve bunun mısır tarlalarıyla ilgisi ne?
topic: environment
exams: [YDS, YÖKDİL, YDT]
topicTerms: [sinkhole, limestone, groundwater, maize, beet]
paragraphs:
  - s1:
      en: "{1s Farmers near Karapınar}, {2 on the Konya plain}, {3v sometimes wake to find} {4 that part of a field has vanished} {5 during the night}."
      tr: "{2 Konya Ovası’nda}, {1 Karapınar yakınlarındaki çiftçiler} {3 bazen uyandıklarında} {4 tarlanın bir bölümünün} {5 geceleyin} {4 yok olduğunu} {3 görüyor}."
      structure: gerund-infinitive
      note: "“wake to find” amaç bildirmez; “bulmak için uyanmak” değil, “uyanınca beklenmedik bir şeyle karşılaşmak” demektir."
    s2:
      en: "{1 In its place} {2v is} {3s a round pit with vertical sides}, {4 occasionally deep} {5 enough to swallow a block of flats}."
      tr: "{1 Onun yerinde}, {4 kimi zaman} {5 bir apartmanı yutacak kadar} {4 derin}, {3 dik kenarlı, yuvarlak bir çukur} {2 duruyor}."
      structure: inversion
      note: "Yer bildiren öbek başa alınınca özne fiilden sonra gelir. “Orada ne var?” diye sorun: yanıt, özne olan “a round pit” öbeğidir."
    s3:
      en: "{1s Hundreds of these sinkholes} {2v have been recorded}, and {3s a worryingly large share of them} {4v have opened} {5 since 2000}."
      tr: "{1 Bu obruklardan yüzlercesi} {2 kayda geçti} ve {3 bunların kaygı verecek kadar büyük bir bölümü} {5 2000’den bu yana} {4 açıldı}."
  - s4:
      en: "{1s The process itself} {2v is natural}."
      tr: "{1 Sürecin kendisi} {2 doğaldır}."
    s5:
      en: "{1s The plain} {2v rests} {3 on limestone}, {4 a soluble rock} {5 in which slightly acidic groundwater has carved cavities} {6 over thousands of years}."
      tr: "{1 Ova}, {3 kireç taşının}, yani {5 hafif asitli yer altı suyunun} {6 binlerce yılda} {5 içinde boşluklar oyduğu} {4 çözünebilir bir kayacın} {3 üzerinde} {2 yer alır}."
    s6:
      en: "{1 While a cavity is full}, {2s the water} {3v helps to support} {4 its roof}; {5 once the level drops}, {6s the ground above} {7v may abruptly cave in}."
      tr: "{1 Boşluk doluyken} {2 su}, {4 tavanın} {3 desteklenmesine yardımcı olur}; {5 su düzeyi düşünce} {6 üstteki zemin} {7 aniden çökebilir}."
    s7:
      en: "{1s Some of the holes} {2v are so old} {3 that medieval travellers drew water from them}."
      tr: "{1 Çukurların bazıları} {2 o kadar eskidir} {3 ki Orta Çağ yolcuları bunlardan su çekerdi}."
  - s8:
      en: "{1s What has changed} {2v is their frequency}."
      tr: "{1 Değişen şey}, {2 ortaya çıkma sıklıklarıdır}."
    s9:
      en: "{1s The district}, {2 one of the driest in Turkey}, {3v traditionally cultivated} {4 wheat}, {5 which can manage on little rain}."
      tr: "{2 Türkiye’nin en kurak yerlerinden biri olan} {1 ilçe}, {3 geleneksel olarak}, {5 az yağmurla yetinebilen} {4 buğdayı} {3 yetiştirirdi}."
    s10:
      en: "{1 Encouraged by good prices and state support}, {2s many growers} {3v have switched} {4 to maize and sugar beet}, {5 which are more profitable but far thirstier}."
      tr: "{1 İyi fiyatlardan ve devlet desteğinden cesaret alan} {2 pek çok üretici}, {5 daha kârlı olan ama çok daha fazla su isteyen} {4 mısıra ve şeker pancarına} {3 geçti}."
      structure: reduced-clause
      note: "Baştaki “Encouraged” ana fiil değildir; “by” onun edilgen olduğunu gösterir. Öbek, virgülden sonraki “many growers”ı niteler."
    s11:
      en: "{1s Tens of thousands of wells across the plain}, {2 many of them unlicensed}, {3v now pump} {4 water} {5 faster than rain can replace it}, and {6 in places} {7s the level} {8v has fallen} {9 by tens of metres}."
      tr: "{1 Ova genelindeki}, {2 birçoğu ruhsatsız} {1 on binlerce kuyu} {3 artık} {4 suyu}, {5 yağmurun yenileyebileceğinden daha hızlı} {3 çekiyor} ve {7 su düzeyi} {6 yer yer} {9 onlarca metre} {8 düşmüş durumda}."
    s12:
      en: "{1s Dry years} {2v do} {3 double damage}, {4 since less water enters the ground} {5 just when consumption is highest}."
      tr: "{1 Kurak yıllar} {3 çifte zarar} {2 veriyor}; {4 çünkü} {5 tam da tüketimin en yüksek olduğu sırada} {4 yer altına daha az su giriyor}."
  - s13:
      en: "{1s Geologists} {2v are mapping} {3 the hazard} {4 so that builders can avoid the worst areas}, {5 but} {6sv they cannot say} {7 when a particular roof will fail}."
      tr: "{1 Jeologlar}, {4 inşaatçılar en riskli alanlardan kaçınabilsin diye} {3 tehlikenin} {2 haritasını çıkarıyor}; {5 ancak} {7 belirli bir tavanın ne zaman çökeceğini} {6 söyleyemiyorlar}."
    s14:
      en: "{1s Slowing the collapses} {2v would mean} {3 regulating the wells strictly} {4 and returning to less demanding crops}."
      tr: "{1 Çökmeleri yavaşlatmak}, {3 kuyuları sıkı biçimde denetlemek} {4 ve daha az su isteyen ürünlere dönmek} {2 anlamına gelir}."
    s15:
      en: "{1 Yet} {2s a farmer who pumps less} {3v loses} {4 income} {5 at once}, {6 while the water he saves} {7 may simply flow to his neighbour’s well}."
      tr: "{1 Gelgelelim} {2 daha az su çeken bir çiftçi} {5 hemen} {4 gelir} {3 kaybediyor}; {6 tasarruf ettiği su ise} {7 pekâlâ komşusunun kuyusuna akabiliyor}."
      structure: relative-clause
      note: "“the water he saves” arasında “that” düşmüştür: “tasarruf ettiği su”. Bu öznenin fiili “saves” değil, “may flow”dur."
keyWords:
  - { lemma: swallow, in: s2 }
  - { lemma: soluble, in: s5 }
  - { lemma: cavity, in: s5 }
  - { lemma: abruptly, in: s6 }
  - { lemma: cave in, in: s6 }
  - { lemma: cultivate, in: s9 }
  - { lemma: profitable, in: s10 }
  - { lemma: consumption, in: s12 }
  - { lemma: hazard, in: s13 }
  - { lemma: regulate, in: s14 }
questions:
  q1:
    ask: According to the article, groundwater
    options:
      - both creates the cavities and helps keep them stable
      - has become more acidic because of modern farming
      - presses on the rock until it breaks
      - rises to the surface before a collapse
    answer: A
    evidence: s6
    why: Boşlukları oyan da dolu oldukları sürece tavanı destekleyen de yer altı suyudur. Suyun hafif asitli olduğu söyleniyor ama bu, tarıma bağlanmıyor.
  q2:
    ask: Why does the writer mention medieval travellers?
    options:
      - To suggest that the plain was once wetter
      - To show that sinkholes are not new
      - To explain how the first wells were dug
      - To blame early overuse of the water
    answer: B
    evidence: s7
    why: Orta Çağ’da kullanılan çukurlar, sürecin doğal ve eski olduğunu gösteriyor. Yolcuların su çekmesi aşırı kullanım örneği değildir; yazar sorunu günümüzün kuyularına bağlıyor.
  q3:
    ask: What can be inferred about the role of the state?
    options:
      - It has closed most of the unlicensed wells.
      - Its policies have added to the problem.
      - It has paid farmers to return to wheat.
      - Its maps have led to a fall in land prices.
    answer: B
    evidence: s10
    why: Devlet desteği, çok su isteyen ürünlere geçişi özendirmiş. Buğday gibi ürünlere dönmek, yapılmış bir uygulama olarak değil, gereken bir adım olarak geçiyor.
  q4:
    ask: The last sentence suggests that
    options:
      - farmers do not believe the geologists
      - neighbours often steal pumps from each other
      - saving water would soon raise incomes
      - acting alone brings a farmer little benefit
    answer: D
    evidence: s15
    why: Tek başına tasarruf eden çiftçi bedeli öder, suyu ise komşusu kullanabilir. Sorun bilime inanmamak değil, fedakârlığın karşılıksız kalmasıdır.
  g1:
    gap: The miners escaped just before the tunnel ____ and buried their equipment.
    options: [stayed up, dated back, fell behind, caved in]
    answer: D
    why: Aletleri toprak altında bırakan, tünelin çökmesidir. “fell behind” içinde “fall” geçse de yıkılmayı değil, geri kalmayı anlatır.
  g2:
    gap: Loose wires are a fire ____ and should be repaired at once.
    options: [hazard, cavity, consumption, frequency]
    answer: A
    why: “fire hazard” yangın tehlikesi yaratan şeydir. “consumption” elektriği çağrıştırır ama gevşek kablo bir tüketim değil, tehlike kaynağıdır.
  g3:
    gap: The shop lost money for two years but finally became ____ in the third.
    options: [soluble, profitable, vertical, medieval]
    answer: B
    why: Zarar etmenin karşıtı kâra geçmektir. “soluble”, borcunu ödeyebilen anlamındaki “solvent” ile karıştırılır ama “çözünebilir” demektir.
allowedSpellings: [sıklıklarıdır, kârlı, pekâlâ, fedakârlığın, kâra]
