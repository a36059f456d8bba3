id: storks-over-istanbul
level: A1
position: 5
title: Storks over Istanbul
summary: Leylekler Afrika’ya giderken neden yolu uzatıp İstanbul’dan geçer?
topic: environment
exams: []
topicTerms: [stork]
paragraphs:
  - s1:
      en: "{1 Look at the sky} {2 in Istanbul} {3 at the end of August}."
      tr: "{3 Ağustos sonunda} {2 İstanbul’da} {1 gökyüzüne bakın}."
    s2:
      en: "{1 You can see} {2 thousands of big black and white birds}."
      tr: "{2 Binlerce iri, siyah beyaz kuş} {1 görebilirsiniz}."
    s3:
      en: "{1 They} {2 are storks}."
      tr: "{1 Bunlar} {2 leylektir}."
    s4:
      en: "{1 They leave} {2 Europe} {3 before winter} {4 and} {5 fly} {6 to Africa}."
      tr: "{3 Kıştan önce} {2 Avrupa’dan} {1 ayrılır} {4 ve} {6 Afrika’ya} {5 uçarlar}."
  - s5:
      en: "{1 The short way} {2 is over the Mediterranean}."
      tr: "{1 Kısa yol} {2 Akdeniz’in üzerinden geçer}."
    s6:
      en: "{1 But} {2 storks} {3 do not take} {4 it}, {5 because} {6 they need} {7 warm air}."
      tr: "{1 Ama} {2 leylekler} {4 bu yolu} {3 kullanmaz}, {5 çünkü} {7 sıcak havaya} {6 ihtiyaçları vardır}."
      structure: cause-result
      note: "“because” gördüğünüzde “Neden?” diye sorun. Yanıt hemen ardından gelir: leyleklere sıcak hava gerekiyor."
    s7:
      en: "{1 On sunny days}, {2 warm air} {3 rises} {4 from the land}."
      tr: "{1 Güneşli günlerde} {4 karadan} {2 sıcak hava} {3 yükselir}."
    s8:
      en: "{1 The birds} {2 open} {3 their wings} {4 and} {5 go up} {6 with it}."
      tr: "{1 Kuşlar} {3 kanatlarını} {2 açar} {4 ve} {6 onunla birlikte} {5 yukarı çıkar}."
    s9:
      en: "{1 There is} {2 very little of this air} {3 over the sea}."
      tr: "{3 Denizin üzerinde} {2 bu havadan çok az} {1 bulunur}."
      structure: quantifier
      note: "“little” burada “küçük” değil, “az” demektir. Hava, su gibi sayılamayan şeylerin miktarını anlatır."
    s10:
      en: "{1 There}, {2 storks} {3 get tired} {4 quickly}."
      tr: "{2 Leylekler} {1 orada} {4 çabuk} {3 yorulur}."
  - s11:
      en: "{1 In Istanbul}, {2 the sea} {3 is narrow}, {4 like a river}."
      tr: "{1 İstanbul’da} {2 deniz} {4 bir nehir gibi} {3 dardır}."
    s12:
      en: "{1 The storks} {2 cross} {3 it} {4 in a few minutes}."
      tr: "{1 Leylekler} {3 onu} {4 birkaç dakikada} {2 geçer}."
    s13:
      en: "{1 In the evening}, {2 they come down} {3 to fields} {4 and} {5 rest}."
      tr: "{1 Akşam} {3 tarlalara} {2 iner} {4 ve} {5 dinlenirler}."
    s14:
      en: "{1 In spring}, {2 many of them} {3 fly back} {4 to their old nests}."
      tr: "{1 İlkbaharda} {2 birçoğu} {4 eski yuvalarına} {3 uçarak geri döner}."
keyWords:
  - { lemma: leave, in: s4 }
  - { lemma: because, in: s6 }
  - { lemma: land, in: s7 }
  - { lemma: wing, in: s8 }
  - { lemma: quickly, in: s10 }
  - { lemma: cross, in: s12 }
questions:
  q1:
    ask: Why do storks not take the short way?
    options:
      - The weather there is too hot for them.
      - They cannot find food there.
      - They like to fly over big cities.
      - Flying over water is hard work for them.
    answer: D
    evidence: s10
    why: Denizin üzerinde yükselen sıcak hava az olduğundan leylekler çabuk yorulur. Sıcak onlar için sorun değildir; tersine, sıcak havaya ihtiyaç duyarlar.
  q2:
    ask: Why is Istanbul a good place for the storks?
    options:
      - It has a long river.
      - They are not over water for long.
      - Its winters are warm and sunny.
      - They can find a lot of fish in its sea.
    answer: B
    evidence: s12
    why: İstanbul’da deniz dardır, leylekler de onu birkaç dakikada geçer. Metin bir nehirden söz etmiyor, yalnızca denizi nehre benzetiyor.
  q3:
    ask: What do the storks do at the end of the day?
    options:
      - They stop flying.
      - They go up very high.
      - They go back to their nests.
      - They cross the sea.
    answer: A
    evidence: s13
    why: Akşam tarlalara inip dinlenirler, yani uçmayı bırakırlar. Eski yuvalara dönüş her akşam değil, ilkbaharda olur.
  g1:
    gap: Selin is in bed today ____ she is ill.
    options: [but, or, because, before]
    answer: C
    why: Hastalık, Selin’in yatmasının nedenidir; nedeni “because” bildirir. “but” karşıtlık ister, oysa burada karşıtlık yok.
  g2:
    gap: Look left and right before you ____ the road.
    options: [rise, rest, need, cross]
    answer: D
    why: Yolun karşısına geçmek “cross the road” diye söylenir. “rise” da hareket bildirir ama “yükselmek” demektir ve nesne almaz.
allowedSpellings: [Selin]
