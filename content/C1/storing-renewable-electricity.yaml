id: storing-renewable-electricity
level: C1
position: 20
title: Saving sunshine for a windless week
summary: Elektriği birkaç saat saklamak kolaylaştı; peki haftalarca saklamak neden hâlâ zor?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [lithium, hydrogen, grid]
paragraphs:
  - s1:
      en: "{1 As countries phase out coal}, {2sv they lose} {3 a fuel that could be stockpiled for months} and {4v come to depend} {5 on sources that are inherently intermittent}."
      tr: "{1 Ülkeler kömürü aşamalı olarak bıraktıkça} {3 aylarca stoklanabilen bir yakıtı} {2 yitiriyor} ve {5 doğası gereği kesintili olan kaynaklara} {4 bağımlı hâle geliyor}."
      senses: [phase_out.pv]
    s2:
      en: "{1 Since a grid must match supply to demand} {2 at every instant}, {3s any surplus from wind or sunshine} {4v has to be exported, stored or wasted}."
      tr: "{1 Bir şebeke} {2 her an} {1 arzı taleple denkleştirmek zorunda olduğundan} {3 rüzgârdan ya da güneşten gelen her fazlalığın} {4 ihraç edilmesi, depolanması ya da boşa harcanması gerekir}."
  - s3:
      en: "{1s Lithium batteries}, {2 whose price has plummeted since 2010}, {3v are well suited} {4 to shifting midday solar power} {5 into the evening}."
      tr: "{2 Fiyatı 2010’dan beri hızla düşen} {1 lityum bataryalar}, {4 öğle saatlerinin güneş enerjisini} {5 akşama} {4 kaydırmaya} {3 çok uygundur}."
    s4:
      en: "{1s They} {2v are viable} {3 because they are charged and emptied daily}, {4 earning a small sum} {5 on each of thousands of cycles}."
      tr: "{1 Bunlar}, {3 her gün doldurulup boşaltıldıkları} ve {5 binlerce döngünün her birinde} {4 küçük bir tutar kazandırdıkları} {3 için} {2 ekonomik açıdan uygulanabilirdir}."
    s5:
      en: "{1 Were the same equipment reserved} {2 for a rare spell of dark, windless weather}, {3sv it would stand idle} {4 most of the year}, and {5s each unit delivered} {6v would be prohibitively expensive}."
      tr: "{1 Aynı donanım}, {2 ender görülen karanlık ve rüzgârsız bir dönem için} {1 ayrılsaydı} {4 yılın büyük bölümünde} {3 atıl kalırdı} ve {5 sağlanan her birim} {6 karşılanamayacak kadar pahalı olurdu}."
      structure: conditional
      note: "“if” atılmış, “Were” başa geçmiştir: “ayrılsaydı”. Ardından gelen iki “would” bu varsayımın iki sonucunu verir."
      senses: [spell.n.period]
    s6:
      en: "{1s Pumping water uphill} {2s and releasing it through turbines} {3v is a proven alternative}, {4 but one constrained by geography}."
      tr: "{1 Suyu yukarıya pompalayıp} {2 türbinlerden geçirerek salmak} {3 kendini kanıtlamış bir seçenektir} {4 ama coğrafyayla kısıtlıdır}."
      structure: reference
      note: "“one” sayı değildir, “an alternative” yerine geçer. “constrained” da yüklem değil, onu niteleyen ortaçtır."
      senses: [constrain.v]
  - s7:
      en: "{1s Hydrogen}, {2 made by splitting water with electricity}, {3v looks unpromising at first}, {4 as well over half the energy} {5 is typically lost} {6 in conversion and reconversion}."
      tr: "{2 Suyun elektrikle ayrıştırılmasıyla elde edilen} {1 hidrojen} {3 ilk bakışta umut vermez}; {4 çünkü enerjinin yarısından epey fazlası} {6 dönüştürme ve yeniden elektriğe çevirme sırasında} {5 genellikle kaybolur}."
      structure: cause-result
      note: "Buradaki “as well”, “de, da” anlamındaki kalıp değildir. “as” çünkü demektir; “well over half” ise “yarısından epey fazlası”."
    s8:
      en: "{1s It} {2v can}, {3 however}, {2v be kept} {4 in underground salt caverns} {5 in vast quantities} {6 at comparatively little cost}."
      tr: "{3 Bununla birlikte} {1 hidrojen}, {4 yer altındaki tuz mağaralarında} {5 çok büyük miktarlarda} {6 görece düşük bir maliyetle} {2 saklanabilir}."
    s9:
      en: "{1 The more rarely a reserve is used}, {3v the less} {2s its efficiency} {3v matters} {4 relative to the cost of holding it}, {7 so} {8s future grids} {5v may well combine} {6 efficient batteries with this wasteful gas}."
      tr: "{1 Bir rezerv ne kadar seyrek kullanılırsa} {2 verimliliği}, {4 onu elde tutmanın maliyetine kıyasla} {3 o kadar az önem taşır}; {7 dolayısıyla} {8 geleceğin şebekeleri} {6 verimli bataryalarla bu yüksek kayıplı gazı} {5 pekâlâ bir arada kullanabilir}."
keyWords:
  - { lemma: phase out, in: s1 }
  - { lemma: stockpile, in: s1 }
  - { lemma: intermittent, in: s1 }
  - { lemma: surplus, in: s2 }
  - { lemma: plummet, in: s3 }
  - { lemma: viable, in: s4 }
  - { lemma: spell, in: s5 }
  - { lemma: idle, in: s5 }
  - { lemma: prohibitively, in: s5 }
  - { lemma: constrain, in: s6 }
  - { lemma: conversion, in: s7 }
  - { lemma: relative to, in: s9 }
questions:
  q1:
    ask: Which advantage of coal does the passage mention?
    options:
      - It can be burnt with little waste.
      - It is an easy fuel to export.
      - A supply of it keeps for months.
      - Its price has stayed low since 2010.
    answer: C
    evidence: s1
    why: Kömür aylarca stoklanabilen bir yakıt olarak anılıyor. 2010’dan beri fiyatı düşen ise kömür değil, lityum bataryalar.
  q2:
    ask: Why are batteries a poor answer to rare periods without wind or sun?
    options:
      - They would be used too seldom to pay for themselves.
      - They tend to lose their charge in cold weather.
      - They waste over half the energy put into them.
      - They wear out after a few cycles.
    answer: A
    evidence: s5
    why: Bataryalar sık kullanıldıkça kazandırır; yılın çoğunda atıl kalırlarsa her birim çok pahalıya gelir. Enerjinin yarısından fazlasını yitiren ise hidrojendir.
  q3:
    ask: What is said to limit storage by pumping water?
    options:
      - Its untested technology
      - The need for suitable land
      - The cost of turbines
      - Competition for drinking water
    answer: B
    evidence: s6
    why: Yöntem coğrafyayla kısıtlı, yani uygun arazi gerektiriyor. Teknolojisi denenmemiş değil; metin onu kendini kanıtlamış bir seçenek sayıyor.
  q4:
    ask: Which statement would the writer most probably agree with?
    options:
      - Hydrogen is likely to replace batteries for daily use.
      - Efficiency should be the main test for long-term storage.
      - Countries should keep coal until storage improves.
      - An inefficient reserve is sensible if rarely used.
    answer: D
    evidence: s9
    why: Seyrek kullanılan rezervde saklama maliyeti verimlilikten daha önemli. Yazar hidrojenin bataryaların yerini almasını değil, ikisinin birlikte kullanılmasını bekliyor.
  g1:
    gap: The government plans to ____ plastic bags, reducing their use each year until none are sold.
    options: [stock up on, phase out, bring in, hand out]
    answer: B
    why: Kullanımı her yıl azaltıp sıfırlamak aşamalı olarak kaldırmaktır (“phase out”). “bring in” tersine, bir şeyi uygulamaya sokmak demektir.
  g2:
    gap: The rain was ____, stopping and starting throughout the afternoon.
    options: [intermittent, viable, idle, continuous]
    answer: A
    why: Durup yeniden başlayan yağmur kesintilidir (“intermittent”). “continuous” hiç durmadan yağdığını söylerdi.
  g3:
    gap: This year’s huge harvest has left the country with a ____ of wheat, far more than it can consume.
    options: [spell, shortage, conversion, surplus]
    answer: D
    why: Tüketilebilecek miktarı aşan ürün fazlalıktır (“surplus”). “shortage” da “of” alır ama kıtlık demektir.
allowedSpellings: [hâle, rüzgârdan, rüzgârsız, reconversion, pekâlâ, hidrojendir]
