id: van-gogh-sunflowers
level: A1
position: 21
title: Sunflowers for a friend
summary: Van Gogh ünlü ayçiçeklerini kimin için yaptı, neden bu kadar acele etti?
topic: arts
exams: []
topicTerms: [sunflower, painter]
paragraphs:
  - s1:
      en: "{1 It is August 1888}, {2 in the south of France}."
      tr: "{2 Fransa’nın güneyinde}, {1 1888 yılının Ağustos ayındayız}."
    s2:
      en: "{1 Vincent van Gogh} {2 is poor}, and {3 he works} {4 alone}."
      tr: "{1 Vincent van Gogh} {2 yoksul} ve {4 tek başına} {3 çalışıyor}."
    s3:
      en: "{1 He is waiting} {2 for his friend Paul Gauguin}, {3 another painter}."
      tr: "{3 Kendisi gibi ressam olan} {2 arkadaşı Paul Gauguin’i} {1 bekliyor}."
      structure: apposition
      note: "Virgülden sonraki “another painter” üçüncü bir kişi değildir; Gauguin’in kim olduğunu açıklar."
    s4:
      en: "{1 Vincent} {2 wants} {3 some pictures} {4 for his walls}, {5 so} {6 he paints sunflowers}."
      tr: "{1 Vincent} {4 duvarları için} {3 birkaç resim} {2 istiyor}, {5 bu yüzden} {6 ayçiçeği resimleri yapıyor}."
  - s5:
      en: "{1 Sunflowers} {2 die} {3 quickly} {4 in a vase}."
      tr: "{1 Ayçiçekleri} {4 vazoda} {3 çabuk} {2 ölür}."
    s6:
      en: "{1 Vincent} {2 starts} {3 early} {4 every morning}."
      tr: "{1 Vincent} {4 her sabah} {3 erkenden} {2 işe başlıyor}."
    s7:
      en: "{1 In about a week}, {2 he has four pictures}."
      tr: "{1 Yaklaşık bir hafta içinde} {2 dört resmi oluyor}."
    s8:
      en: "{1 In one of them}, {2 almost everything} {3 is yellow}."
      tr: "{1 Bunlardan birinde} {2 neredeyse her şey} {3 sarı}."
    s9:
      en: "{1 He puts} {2 two of the pictures} {3 in Gauguin’s bedroom}."
      tr: "{2 Resimlerden ikisini} {3 Gauguin’in yatak odasına} {1 koyuyor}."
  - s10:
      en: "{1 Gauguin} {2 comes} {3 in October}, and {4 he loves} {5 them}."
      tr: "{1 Gauguin} {3 ekimde} {2 geliyor} ve {5 resimlere} {4 bayılıyor}."
    s11:
      en: "{1 But} {2 the two men} {3 have} {4 different ideas about art}."
      tr: "{1 Ama} {2 iki adamın} {4 sanat konusunda farklı fikirleri} {3 var}."
      structure: have
      note: "“have” cümlesini “…-in … var” diye okuyun: “the two men have ideas”, “iki adamın fikirleri var” olur."
    s12:
      en: "{1 After nine weeks}, {2 Gauguin} {3 goes back} {4 to Paris}."
      tr: "{1 Dokuz hafta sonra} {2 Gauguin} {4 Paris’e} {3 dönüyor}."
    s13:
      en: "{1 Today} {2 the two pictures} {3 are famous}."
      tr: "{1 Bugün} {2 o iki resim} {3 ünlü}."
    s14:
      en: "{1 One} {2 is in London}, and {3 the other} {4 is in Munich}."
      tr: "{1 Biri} {2 Londra’da}, {3 diğeri} ise {4 Münih’te}."
keyWords:
  - { lemma: alone, in: s2 }
  - { lemma: wait, in: s3 }
  - { lemma: paint, in: s4 }
  - { lemma: die, in: s5 }
  - { lemma: different, in: s11 }
  - { lemma: famous, in: s13 }
questions:
  q1:
    ask: Why does Vincent make the pictures?
    options:
      - He needs money for a trip to Paris.
      - His friend asks for some flowers.
      - He is getting ready for a visitor.
      - A shop in London wants to buy them.
    answer: C
    evidence: s4
    why: Arkadaşını bekleyen Vincent resimleri evin duvarları için yapıyor. Yoksul olduğu doğru ama metinde resimleri satmak istediği söylenmiyor.
  q2:
    ask: Why does he start work early?
    options:
      - The flowers have a short life.
      - The room is hot in the afternoon.
      - Gauguin is coming in a week.
      - He has another job later.
    answer: A
    evidence: s5
    why: Ayçiçekleri vazoda çabuk öldüğü için Vincent’ın zamanı az. “Bir hafta” resimlerin yapılma süresidir; Gauguin ancak ekimde geliyor.
  q3:
    ask: What do we learn about Gauguin?
    options:
      - He thinks the pictures are bad.
      - He takes two pictures to Paris.
      - He comes to the house in the summer.
      - He stays about two months.
    answer: D
    evidence: s12
    why: Gauguin dokuz hafta, yani yaklaşık iki ay sonra ayrılıyor. Paris’e döndüğü doğru ama resimleri yanında götürdüğü yazmıyor.
  g1:
    gap: Please ____ for me at the door. I need two more minutes.
    options: [paint, wait, die, put]
    answer: B
    why: İki dakikaya daha ihtiyacı olan kişi beklenmeyi ister; “wait for me” “beni bekle” demektir. “paint” resim yapmayı anlatır ve bu duruma uymaz.
  g2:
    gap: Everyone in the country knows this singer. She is very ____.
    options: [different, early, poor, famous]
    answer: D
    why: Herkesin tanıdığı bir şarkıcı ünlüdür. “different” “farklı” demektir; farklı olmak herkesçe tanınmak anlamına gelmez.
allowedSpellings: [Vincent, van, Gauguin]
