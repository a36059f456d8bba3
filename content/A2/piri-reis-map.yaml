id: piri-reis-map
level: A2
position: 8
title: Piri Reis draws a world he never saw
summary: Atlas Okyanusu’nu hiç geçmeyen bir kaptan, Amerika kıyılarını nasıl çizdi?
topic: history
exams: [YDT]
topicTerms: [Ottoman, parrots]
paragraphs:
  - s1:
      en: "{1 In 1929}, {2 experts} {3 were studying old papers} {4 in Topkapı Palace}."
      tr: "{1 1929’da} {2 uzmanlar} {4 Topkapı Sarayı’nda} {3 eski belgeleri inceliyordu}."
    s2:
      en: "{1 Among them}, {2 they discovered} {3 part of a colourful map} {4 on animal skin}."
      tr: "{1 Bunların arasında}, {4 hayvan derisine çizilmiş} {3 renkli bir haritanın bir parçasını} {2 keşfettiler}."
    s3:
      en: "{1 It showed} {2 the Atlantic Ocean} {3 and} {4 the coast of South America}, {5 with pictures of ships and parrots}."
      tr: "{1 Bu parça}, {2 Atlas Okyanusu’nu} {3 ve} {4 Güney Amerika kıyısını}, {5 gemi ve papağan resimleriyle birlikte} {1 gösteriyordu}."
  - s4:
      en: "{1 The map} {2 was the work} {3 of Piri Reis}, {4 an Ottoman sea captain}."
      tr: "{1 Harita}, {4 Osmanlı kaptanı} {3 Piri Reis’in} {2 eseriydi}."
    s5:
      en: "{1 He completed it} {2 in Gelibolu} {3 in 1513}, {4 only twenty-one years} {5 after Columbus first reached America}."
      tr: "{1 Haritayı} {3 1513’te}, {5 Kolomb’un Amerika’ya ilk kez ulaşmasından} {4 yalnızca yirmi bir yıl} {5 sonra} {2 Gelibolu’da} {1 tamamladı}."
      structure: time-clause
      note: "“after” sözcüğünün önündeki süre, iki olay arasında ne kadar zaman geçtiğini söyler: “ulaşmasından yirmi bir yıl sonra”."
    s6:
      en: "{1 Piri Reis} {2 knew the Mediterranean very well}, {3 but} {4 he never crossed} {5 the Atlantic}."
      tr: "{1 Piri Reis} {2 Akdeniz’i çok iyi biliyordu}, {3 ama} {5 Atlas Okyanusu’nu} {4 hiç geçmedi}."
    s7:
      en: "{1 So} {2 how} {3 could he draw} {4 those distant places}?"
      tr: "{1 Öyleyse} {4 o uzak yerleri} {2 nasıl} {3 çizebildi}?"
      structure: question
      note: "Soruda “could” öznenin önüne geçer. “could” ile “draw” sözcüklerini birlikte okuyun: “çizebildi”."
  - s8:
      en: "{1 He explained his method} {2 in a note on the map}."
      tr: "{1 Yöntemini} {2 haritadaki bir notta} {1 açıkladı}."
    s9:
      en: "{1 He collected} {2 about twenty other maps}, {3 compared them} {4 and} {5 made one picture from them all}."
      tr: "{2 Yirmi kadar başka harita} {1 topladı}, {3 bunları karşılaştırdı} {4 ve} {5 hepsinden tek bir resim oluşturdu}."
    s10:
      en: "{1 Some} {2 were very old}, {3 and} {4 others} {5 were new maps from Portugal}."
      tr: "{1 Bazıları} {2 çok eskiydi}, {4 bazıları} {3 ise} {5 Portekiz’den gelen yeni haritalardı}."
    s11:
      en: "{1 One}, {2 he wrote}, {3 was by Columbus himself}."
      tr: "{2 Yazdığına göre} {1 bunlardan biri} {3 bizzat Kolomb’un elinden çıkmıştı}."
    s12:
      en: "{1 That map} {2 is now lost}, {3 so} {4 the work of Piri Reis} {5 is especially important} {6 for history}."
      tr: "{1 O harita} {2 bugün kayıp}; {3 bu yüzden} {4 Piri Reis’in eseri} {6 tarih açısından} {5 özellikle önemli}."
  - s13:
      en: "{1 We have} {2 only about a third of his map}."
      tr: "{1 Elimizde} {2 onun haritasının yalnızca üçte bir kadarı} {1 var}."
    s14:
      en: "{1 The missing part} {2 probably} {3 showed} {4 Asia} {5 and} {6 the rest of Africa and Europe}."
      tr: "{1 Eksik parça} {2 muhtemelen} {4 Asya’yı} {5 ve} {6 Afrika ile Avrupa’nın geri kalanını} {3 gösteriyordu}."
keyWords:
  - { lemma: among, in: s2 }
  - { lemma: coast, in: s3 }
  - { lemma: complete, in: s5 }
  - { lemma: distant, in: s7 }
  - { lemma: method, in: s8 }
  - { lemma: compare, in: s9 }
  - { lemma: missing, in: s14 }
  - { lemma: probably, in: s14 }
questions:
  q1:
    ask: How did Piri Reis learn about the coast of South America?
    options:
      - He sailed there as a young captain.
      - He talked to Columbus about it.
      - He studied other people’s work.
      - He read old papers in Topkapı Palace.
    answer: C
    evidence: s9
    why: Yirmi kadar haritayı toplayıp karşılaştırdı. Kolomb’un bir haritasını kullandığını yazıyor ama onunla konuştuğu söylenmiyor.
  q2:
    ask: Why does the writer call the map especially important?
    options:
      - It has information from a map that we no longer have.
      - It is the oldest map on animal skin.
      - It shows the whole of Asia and Africa.
      - It has the first pictures of South American birds.
    answer: A
    evidence: s12
    why: Piri Reis, Kolomb’un bugün kayıp olan haritasından yararlanmıştı. Harita deri üzerindedir ama türünün en eskisi olduğu söylenmiyor.
  q3:
    ask: What do we learn about the map today?
    options:
      - Its colours are hard to see.
      - Most of it is lost.
      - It is in a museum in Gelibolu.
      - Nobody can read its notes.
    answer: B
    evidence: s13
    why: Elimizde haritanın yalnızca üçte bir kadarı var; demek ki çoğu kayıp. Gelibolu haritanın bugün bulunduğu değil, çizildiği yerdir.
  g1:
    gap: If you ____ the two photos, you will see five differences.
    options: [cross, reach, arrive, compare]
    answer: D
    why: Farkları görmek için iki fotoğrafı karşılaştırmak gerekir; “compare” bu anlamdadır. “reach” (ulaşmak) farkları göstermez.
  g2:
    gap: There were six cups in the box, but now there are five. One is ____.
    options: [distant, colourful, missing, important]
    answer: C
    why: Altı fincandan beşi kaldıysa biri eksiktir, yani “missing”. “distant” uzaktaki yerleri anlatır, kaybolan eşyayı değil.
allowedSpellings: [Piri, haritalardı, Sinop]
