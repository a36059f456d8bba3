id: eating-with-eyes
level: A2
position: 23
title: What does red taste like?
summary: Bir içeceğin rengi ya da tabağın boyu, yediğimiz şeyi bize farklı gösterebiliyor.
topic: psychology
exams: [YDT]
topicTerms: [strawberry, cherry]
paragraphs:
  - s1:
      en: "{1 Add} {2 a little red food colouring} {3 to a lemon drink} {4 and} {5 give it to a friend}."
      tr: "{3 Limonlu bir içeceğe} {2 biraz kırmızı gıda boyası} {1 katın} {4 ve} {5 bunu bir arkadaşınıza verin}."
    s2:
      en: "{1 Then} {2 ask} {3 about its flavour}."
      tr: "{1 Sonra} {3 içeceğin tadını} {2 sorun}."
    s3:
      en: "{1 Your friend} {2 may say} {3 “strawberry” or “cherry”}, {4 because} {5 people in similar tests} {6 often} {7 make this mistake}."
      tr: "{1 Arkadaşınız} {3 “çilek” ya da “kiraz”} {2 diyebilir}, {4 çünkü} {5 benzer deneylere katılanlar} {7 bu hatayı} {6 sık sık} {7 yapar}."
      structure: modal
      note: "“may” burada izin değil, olasılık bildirir: arkadaşınız böyle “diyebilir” ama bu kesin değildir."
  - s4:
      en: "{1 We see our food} {2 before we taste it}."
      tr: "{1 Yiyeceğimizi}, {2 tatmadan önce} {1 görürüz}."
    s5:
      en: "{1 The brain} {2 remembers} {3 hundreds of red fruits and sweets}, {4 so} {5 it expects} {6 the same thing} {7 again}."
      tr: "{1 Beyin} {3 yüzlerce kırmızı meyveyi ve şekeri} {2 hatırlar}, {4 bu yüzden} {7 yine} {6 aynı şeyi} {5 bekler}."
    s6:
      en: "{1 Colour} {2 is especially important} {3 when the taste is not very strong}."
      tr: "{3 Tat çok güçlü olmadığında} {1 renk} {2 özellikle önemlidir}."
    s7:
      en: "{1 Food companies} {2 know this well}, {3 and} {4 some of them} {5 make their butter more yellow}."
      tr: "{1 Gıda şirketleri} {2 bunu iyi bilir} {3 ve} {4 bazıları} {5 ürettikleri tereyağını daha sarı hâle getirir}."
  - s8:
      en: "{1 Plates} {3 can} {2 also} {3 play tricks} {4 on our eyes}."
      tr: "{1 Tabaklar} {2 da} {4 gözümüze} {3 oyun oynayabilir}."
    s9:
      en: "{1 Serve} {2 the same amount of rice} {3 on a large plate} {4 and} {5 on a small one}."
      tr: "{2 Aynı miktarda pilavı} {3 bir büyük tabakta}, {4 bir de} {5 küçük tabakta} {1 sunun}."
      structure: reference
      note: "Sondaki “one” sayı değildir; “plate” sözcüğünü tekrarlamamak için kullanılır: “küçük bir tabak”."
    s10:
      en: "{1 The meal on the large plate} {2 will seem smaller}, {3 because} {4 there is more empty space} {5 around it}."
      tr: "{1 Büyük tabaktaki yemek} {2 daha az görünecektir}, {3 çünkü} {5 çevresinde} {4 daha fazla boş yer vardır}."
  - s11:
      en: "{1 So} {3 will} {2 small plates} {3 help} {4 you to eat less}?"
      tr: "{1 Peki}, {2 küçük tabaklar} {4 daha az yemenize} {3 yardımcı olur mu}?"
    s12:
      en: "{1 Many diet books} {2 say yes}, {3 but} {4 scientists} {5 are not sure}."
      tr: "{1 Birçok diyet kitabı} {2 evet diyor} {3 ama} {4 bilim insanları} {5 emin değil}."
    s13:
      en: "{1 In fact}, {2 several careful studies} {3 found almost no difference}."
      tr: "{1 Hatta} {2 özenle yapılmış birkaç araştırma} {3 neredeyse hiçbir fark bulamadı}."
    s14:
      en: "{1 A hungry person} {3 can} {2 always} {3 fill} {5 a small plate} {4 twice}."
      tr: "{1 Aç bir insan} {5 küçük bir tabağı} {2 her zaman} {4 iki kez} {3 doldurabilir}."
keyWords:
  - { lemma: flavour, in: s2 }
  - { lemma: brain, in: s5 }
  - { lemma: expect, in: s5 }
  - { lemma: especially, in: s6 }
  - { lemma: serve, in: s9 }
  - { lemma: amount, in: s9 }
  - { lemma: seem, in: s10 }
  - { lemma: in fact, in: s13 }
questions:
  q1:
    ask: When does colour have the biggest effect on us?
    options:
      - When we are feeling very hungry
      - When the food is very sweet
      - When we eat with a friend
      - When the flavour is weak
    answer: D
    evidence: s6
    why: Renk, tat güçlü olmadığında özellikle önem kazanıyor. Açlık metinde geçiyor ama renkle değil, tabağı iki kez doldurmakla ilgili.
  q2:
    ask: Why does the rice look different on the two plates?
    options:
      - The plates are different colours.
      - It covers less of one plate.
      - One plate holds more rice.
      - One plate is deeper than the other.
    answer: B
    evidence: s10
    why: Büyük tabakta pilavın çevresinde daha çok boş yer kalıyor. Tabaklardan birinde daha fazla pilav yok; miktar ikisinde de aynı.
  q3:
    ask: What does the writer think about using small plates to eat less?
    options:
      - It works best for very hungry people.
      - It may not make much difference.
      - It may be better than changing colours.
      - It makes meals less tasty.
    answer: B
    evidence: s13
    why: Diyet kitapları bunu öneriyor ama birkaç araştırma neredeyse hiç fark bulamamış. Aç insanlarda daha iyi işlediği söylenmiyor; tersine, onlar tabağı yeniden doldurabilir.
  g1:
    gap: You ____ tired today. Did you sleep badly?
    options: [serve, expect, seem, add]
    answer: C
    why: “seem + sıfat” birinin nasıl göründüğünü anlatır. “expect” beklemek demektir ve ardından tek başına sıfat almaz.
  g2:
    gap: They spent a large ____ of money on their new kitchen.
    options: [amount, flavour, number, brain]
    answer: A
    why: Para gibi sayılamayan adlarla “amount of” kullanılır. “number of” ise yalnızca çoğul, sayılabilen adlarla gelir.
allowedSpellings: [hâle]
