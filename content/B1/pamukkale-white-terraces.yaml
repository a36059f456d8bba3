id: pamukkale-white-terraces
level: B1
position: 25
title: How warm water built Pamukkale
summary: Pamukkale’nin beyaz basamakları nasıl oluşuyor, neden suya muhtaç?
topic: science
exams: [YDT, YÖKDİL]
topicTerms: [limestone, travertine, dioxide, carbon, terraces]
paragraphs:
  - s1:
      en: "{1 From a distance}, {2s the white slope above the village of Pamukkale} {3v seems} {4 to be covered in snow}."
      tr: "{1 Uzaktan bakınca} {2 Pamukkale köyünün üstündeki beyaz yamaç} {4 karla kaplı} {3 gibi görünür}."
    s2:
      en: "{1 In fact}, {2s it} {3v consists of} {4 a rock called travertine}, {5 which has been forming there} {6 for thousands of years}."
      tr: "{1 Aslında} {2 yamaç}, {6 binlerce yıldır} {5 orada oluşmakta olan} {4 traverten adlı bir kayaçtan} {3 meydana gelir}."
      structure: perfect
      note: "“has been forming … for” geçmişte başlayıp hâlâ süren bir işi anlatır. Türkçede “binlerce yıldır oluşuyor” deriz; oluşum bitmiş değildir."
      senses: [consist_of.pv]
  - s3:
      en: "{1s The process} {2v begins} {3 when rain sinks deep into the ground} {4 and is heated by hot rock}."
      tr: "{1 Süreç}, {3 yağmur suyu yerin derinliklerine indiğinde} {4 ve sıcak kayalar tarafından ısıtıldığında} {2 başlar}."
    s4:
      en: "{1 Under high pressure}, {2s the water} {3v takes in} {4 carbon dioxide} and {5v becomes a weak acid}."
      tr: "{1 Yüksek basınç altında} {2 su}, {4 karbondioksiti} {3 içine alır} ve {5 zayıf bir aside dönüşür}."
    s5:
      en: "{1s This acid} {2v dissolves} {3 some of the limestone} {4 that it passes through}."
      tr: "{1 Bu asit}, {4 içinden geçtiği} {3 kireç taşının bir bölümünü} {2 çözer}."
      structure: relative-clause
      note: "Sondaki “through” boşta kalmış değildir; nesnesi önceki “limestone” sözcüğüdür: “içinden geçtiği kireç taşı”."
      senses: [dissolve.v]
    s6:
      en: "{1s The water} {2 then} {3v rises} {4 through cracks made by earthquakes} and {5v emerges} {6 at about thirty-five degrees}."
      tr: "{1 Su} {2 daha sonra} {4 depremlerin açtığı çatlaklardan} {3 yükselir} ve {6 yaklaşık otuz beş derece sıcaklıkta} {5 yüzeye çıkar}."
  - s7:
      en: "{1 In the open air}, {2sv it gives off} {3 its gas}, {4 just as mineral water does} {5 when you open the bottle}."
      tr: "{2 Su}, {1 açık havada}, {4 tıpkı} {5 şişeyi açtığınızda} {4 maden suyunun yaptığı gibi} {3 gazını} {2 salar}."
      structure: ellipsis
      note: "“does”, önceki fiili yinelememek için kullanılır ve “gives off its gas” yerine geçer: maden suyu da gazını salar."
      senses: [give_off.pv]
    s8:
      en: "{1 Without the gas}, {2sv it can no longer hold} {3 so much dissolved limestone}, {4 so} {5sv it deposits} {6 a soft white layer}."
      tr: "{1 Gaz olmayınca} {3 o kadar çok çözünmüş kireç taşını} {2 artık taşıyamaz}, {4 bu yüzden} {6 yumuşak, beyaz bir tabaka} {5 bırakır}."
    s9:
      en: "{1s This material}, {2 which is fragile at first}, {3 slowly} {4v hardens into stone}."
      tr: "{2 Başlangıçta kırılgan olan} {1 bu madde} {3 yavaş yavaş} {4 sertleşip taşa dönüşür}."
    s10:
      en: "{1s The gas} {2v escapes} {3 most rapidly} {4 where a thin stream flows over an edge}."
      tr: "{1 Gaz} {3 en hızlı}, {4 ince bir akıntının bir kenardan aktığı yerde} {2 uçup gider}."
    s11:
      en: "{1s The edges} {2 therefore} {3v grow into} {4 low walls}, and {5s shallow pools} {6v form} {7 behind them}."
      tr: "{2 Bu nedenle} {1 kenarlar} {3 büyüyerek} {4 alçak duvarlara} {3 dönüşür} ve {7 bunların arkasında} {5 sığ havuzlar} {6 oluşur}."
  - s12:
      en: "{1s The terraces} {2v retain their colour} {3 only if} {4 clean water} {3 keeps adding} {5 new stone}."
      tr: "{1 Basamaklar}, {3 ancak} {4 temiz su} {5 yeni taş} {3 eklemeyi sürdürürse} {2 renklerini korur}."
      structure: conditional
      note: "“only if” zorunlu koşulu bildirir: “ancak … -se”. Dilek anlatan “if only” (keşke) ile karıştırmayın."
    s13:
      en: "{1 From the 1960s}, {2s hotels at the top} {3v took} {4 much of that water} {5 for their swimming pools}."
      tr: "{1 1960’lardan itibaren} {2 tepedeki oteller} {4 bu suyun büyük bölümünü} {5 yüzme havuzları için} {3 aldı}."
    s14:
      en: "{1s Tourists} {2v walked} {3 everywhere} {4 in muddy shoes}, and {5s large areas} {6v turned grey}."
      tr: "{1 Turistler} {4 çamurlu ayakkabılarla} {3 her yerde} {2 dolaştı} ve {5 geniş alanlar} {6 griye döndü}."
    s15:
      en: "{1 After Pamukkale became a World Heritage Site in 1988}, {2s the hotels} {3v were gradually demolished}."
      tr: "{1 Pamukkale 1988’de Dünya Mirası Alanı olduktan sonra} {2 oteller} {3 aşama aşama yıkıldı}."
    s16:
      en: "{1s Visitors} {2v must now walk} {3 barefoot}, and {4s staff} {5v send the water} {6 to different sections in turn}."
      tr: "{1 Ziyaretçiler} {2 artık} {3 çıplak ayakla} {2 yürümek zorunda}; {4 görevliler} de {5 suyu} {6 sırayla farklı bölümlere} {5 veriyor}."
    s17:
      en: "{1s A pool} {2 that is full on your postcard} {3v may be dry} {4 on the day you arrive}."
      tr: "{2 Kartpostalınızda dolu olan} {1 bir havuz}, {4 sizin vardığınız gün} {3 kuru olabilir}."
keyWords:
  - { lemma: slope, in: s1 }
  - { lemma: consist of, in: s2 }
  - { lemma: dissolve, in: s5 }
  - { lemma: emerge, in: s6 }
  - { lemma: give off, in: s7 }
  - { lemma: fragile, in: s9 }
  - { lemma: edge, in: s10 }
  - { lemma: shallow, in: s11 }
  - { lemma: deposit, in: s8 }
  - { lemma: in turn, in: s16 }
questions:
  q1:
    ask: What makes the water leave stone behind on the slope?
    options:
      - It mixes with cold rain.
      - The sun makes it hotter.
      - It loses carbon dioxide.
      - Its pressure rises in the open air.
    answer: C
    evidence: s8
    why: Su gazını salınca çözdüğü kireç taşını taşıyamıyor ve bırakıyor. Yüksek basınç açık havada değil, yer altında söz konusu.
  q2:
    ask: Why do walls form around the pools?
    options:
      - Earthquakes push the rock upwards there.
      - More stone is left where the water runs over.
      - Acid eats away the middle of each pool.
      - Staff have built them to control the flow of water.
    answer: B
    evidence: s10
    why: Gaz en hızlı kenarlarda uçtuğu için taş en çok orada birikiyor. Asit kayayı havuzun ortasında değil, yer altında çözüyor.
  q3:
    ask: What does an empty pool at Pamukkale probably mean today?
    options:
      - Another area is getting the water for now.
      - The hotels have filled their own pools.
      - Visitors have damaged its walls.
      - Its stone has not hardened yet.
    answer: A
    evidence: s16
    why: Görevliler suyu bölümlere sırayla veriyor; kuru havuz sırasını bekliyor. Suyu alan oteller ise yıkılmış durumda.
  g1:
    gap: These flowers ____ a sweet smell that fills the whole room.
    options: [put off, take off, call off, give off]
    answer: D
    why: Koku, ısı ya da gaz yaymak “give off” ile anlatılır. “put off” ertelemek, “call off” iptal etmek demektir.
  g2:
    gap: The water here is so ____ that it only reaches my ankles.
    options: [shallow, fragile, distant, pure]
    answer: A
    why: Yalnızca ayak bileğine gelen su sığdır (“shallow”). “pure” suyun temizliğini anlatır, derinliğini değil.
allowedSpellings: [travertine, Pamukkale, karbondioksiti, Kartpostalınızda]
