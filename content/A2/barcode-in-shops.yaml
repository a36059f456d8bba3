id: barcode-in-shops
level: A2
position: 22
title: Lines in the sand, lines in the shop
summary: Barkod bir kumsalda doğdu ama kasaya ulaşması yirmi beş yıl sürdü.
topic: technology
exams: [YDT]
topicTerms: [barcode, laser, lasers, gum]
paragraphs:
  - s1:
      en: "{1 Supermarket workers} {2 once} {3 had to put} {4 a price label} {5 on every product} {6 by hand}."
      tr: "{1 Süpermarket çalışanları} {2 bir zamanlar} {5 her ürünün üzerine} {6 elle} {4 fiyat etiketi} {3 koymak zorundaydı}."
      structure: modal
      note: "“had to” sahip olmayı anlatmaz; geçmişteki bir zorunluluğu bildirir: “koymak zorundaydı”."
    s2:
      en: "{1 Near the exit}, {2 another worker} {3 typed} {4 each price} {5 into a machine}."
      tr: "{1 Çıkışın yanında} {2 başka bir çalışan} {4 her fiyatı} {5 bir makineye} {3 girerdi}."
    s3:
      en: "{1 Sometimes} {2 the whole shop} {3 closed} {4 for a day}, {5 just to count the things on its shelves}."
      tr: "{1 Bazen} {5 sırf raflardaki malları saymak için} {2 bütün mağaza} {4 bir günlüğüne} {3 kapanırdı}."
      senses: [count.v]
  - s4:
      en: "{1 In 1949}, {2 a young American}, {3 Joseph Woodland}, {4 was thinking about this problem} {5 on a beach}."
      tr: "{1 1949’da} {3 Joseph Woodland} adlı {2 genç bir Amerikalı}, {5 bir kumsalda} {4 bu sorunu düşünüyordu}."
    s5:
      en: "{1 He pulled his fingers} {2 through the sand} {3 and} {4 looked at the lines}."
      tr: "{1 Parmaklarını} {2 kumda} {1 gezdirdi} {3 ve} {4 çizgilere baktı}."
    s6:
      en: "{1 Perhaps} {2 thick and thin stripes} {3 could carry} {4 information}!"
      tr: "{1 Belki de} {2 kalın ve ince çizgiler} {4 bilgi} {3 taşıyabilirdi}!"
    s7:
      en: "{1 He} {2 and a friend} {1 invented} {3 the barcode}."
      tr: "{2 Bir arkadaşıyla birlikte} {3 barkodu} {1 icat etti}."
    s7b:
      en: "{1 But} {2 the idea} {3 was not very useful} {4 without lasers and cheap computers}."
      tr: "{1 Ama} {4 lazerler ve ucuz bilgisayarlar olmadan} {2 bu fikir} {3 pek kullanışlı değildi}."
    s7c:
      en: "{1 Shops} {2 had to wait} {3 for twenty-five years}."
      tr: "{1 Mağazalar} {3 yirmi beş yıl} {2 beklemek zorunda kaldı}."
    s8:
      en: "{1 In 1974}, {2 a supermarket in Ohio} {3 finally} {4 sold} {5 its first product with a barcode}: {6 a packet of gum}."
      tr: "{1 1974’te} {2 Ohio’daki bir süpermarket} {3 nihayet} {5 ilk barkodlu ürününü} {4 sattı}: {6 bir paket sakız}."
  - s9:
      en: "{1 The stripes} {2 usually} {3 do not show the price}; {4 they are only a number}."
      tr: "{1 Çizgiler} {2 genellikle} {3 fiyatı göstermez}; {4 yalnızca bir numaradır}."
    s10:
      en: "{1 The shop’s computer} {2 checks} {3 this number} {4 and} {5 finds today’s price}."
      tr: "{1 Mağazanın bilgisayarı} {3 bu numarayı} {2 kontrol eder} {4 ve} {5 o günkü fiyatı bulur}."
    s11:
      en: "{1 It also remembers} {2 every sale}, {3 so} {4 the manager} {5 knows exactly} {6 what people are buying}."
      tr: "{1 Ayrıca} {2 her satışı} {1 hafızasında tutar}, {3 böylece} {4 müdür} {6 insanların ne satın aldığını} {5 tam olarak bilir}."
      structure: noun-clause
      note: "“what people are buying” bir soru değil, müdürün bildiği şeydir. Önce bu bölümü çevirin: “insanların ne satın aldığını bilir”."
    s12:
      en: "{1 When you buy the last bottle of milk}, {2 the computer} {3 can ask for more} {4 before you get home}."
      tr: "{1 Siz son süt şişesini aldığınızda} {2 bilgisayar}, {4 siz daha eve varmadan} {3 yenisini isteyebilir}."
keyWords:
  - { lemma: product, in: s1 }
  - { lemma: count, in: s3 }
  - { lemma: stripe, in: s6 }
  - { lemma: invent, in: s7 }
  - { lemma: useful, in: s7b }
  - { lemma: finally, in: s8 }
  - { lemma: check, in: s10 }
  - { lemma: exactly, in: s11 }
questions:
  q1:
    ask: Why did shops wait so long to use Woodland’s idea?
    options:
      - He kept it secret from his friend.
      - It needed technology that came later.
      - Workers were afraid of losing their jobs.
      - Most packets were too small for the stripes.
    answer: B
    evidence: s7b
    why: Barkod, lazerler ve ucuz bilgisayarlar olmadan işe yaramıyordu. Çalışanların işini kaybetme korkusu akla yatkın gelse de metinde yok.
  q2:
    ask: A shop wants to make its milk cheaper. What must it change?
    options:
      - The information in its own computer
      - The stripes on every bottle
      - The number of the product
      - The laser in the shop’s machine
    answer: A
    evidence: s10
    why: Fiyat mağazanın bilgisayarında durur. Çizgiler yalnızca ürünün numarasını taşıdığı için onları değiştirmek gerekmez.
  q3:
    ask: How do barcodes help a manager, according to the text?
    options:
      - They can stop some people from stealing.
      - They tell the manager where customers live.
      - They show which things sell well.
      - They say when food is too old.
    answer: C
    evidence: s11
    why: Bilgisayar her satışı kaydettiği için müdür neyin satıldığını biliyor. Süt örneği ürünün bayatlamasıyla değil, rafta bitmesiyle ilgili.
  g1:
    gap: After three years of hard work, she ____ finished her book last night.
    options: [finally, usually, exactly, sometimes]
    answer: A
    why: Uzun bir bekleyişin ardından olan şey “finally” ile anlatılır. “usually” alışkanlık bildirir; dün gece bir kez olan bir işe uymaz.
  g2:
    gap: My little son can already ____ from one to twenty.
    options: [invent, check, count, carry]
    answer: C
    why: Birden yirmiye kadar yapılan iş saymaktır, yani “count”. “check” bir şeyin doğru olup olmadığına bakmaktır.
allowedSpellings: [barcode, barcodes, bayatlamasıyla]
