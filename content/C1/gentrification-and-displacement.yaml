id: gentrification-and-displacement
level: C1
position: 18
title: Who loses when a neighbourhood improves?
summary: Soylulaştırma yoksulları mahalleden çıkarıyor mu, yoksa kapıyı yenilerine mi kapatıyor?
topic: society
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [gentrification]
paragraphs:
  - s1:
      en: "{1s The sociologist Ruth Glass} {2v coined} {3 the term gentrification} {4 in 1964} {5 to describe} {6 how affluent newcomers were transforming} {7 the shabby working-class districts of London}."
      tr: "{1 Sosyolog Ruth Glass}, {6 yeni gelen varlıklı kişilerin} {7 Londra’nın bakımsız işçi semtlerini} {6 nasıl dönüştürdüğünü} {5 anlatmak için} {4 1964’te} {3 soylulaştırma terimini} {2 türetti}."
    s2:
      en: "{1s Its defenders} {2v welcome} {3 the renovation of derelict buildings}, {4 while its critics reply} {5 that soaring rents oust the very people} {6 who lived through the years of neglect}."
      tr: "{1 Süreci savunanlar} {3 metruk binaların yenilenmesini} {2 memnuniyetle karşılar}; {4 eleştirenler ise} {5 fırlayan kiraların tam da} {6 ihmal yıllarını yaşamış} {5 insanları yerinden ettiği} {4 yanıtını verir}."
  - s3:
      en: "{1 Plausible though this accusation is}, {2sv it has proved surprisingly difficult} {3 to substantiate} {4 with statistics}."
      tr: "{1 Bu suçlama akla yatkın olsa da} {4 istatistiklerle} {3 kanıtlanmasının} {2 şaşırtıcı derecede zor olduğu görülmüştür}."
      structure: concession
      note: "Sıfat “though” bağlacının önüne alınmıştır. “Though this accusation is plausible” sırasına çevirip okuyun."
    s4:
      en: "{1s Several American studies} {2v have found} {3 that} {4 poor tenants in gentrifying areas} {3 are only marginally more likely to move}, {5 if at all}, {6 than their counterparts in districts that stay poor}."
      tr: "{1 ABD’de yapılan birkaç çalışma}, {4 soylulaşan bölgelerdeki yoksul kiracıların} {3 taşınma olasılığının}, {6 yoksul kalan semtlerdeki benzerlerine göre}, {5 arada bir fark varsa bile}, {3 ancak çok az daha yüksek olduğunu} {2 bulmuştur}."
      structure: ellipsis
      note: "“if at all”, zaten küçük olan farkın hiç olmayabileceğini ekler. Açık hâli “if they are more likely to move at all” olur."
    s5:
      en: "{1s The finding} {2v is less reassuring than it sounds}, {3 because low-income households everywhere move frequently}, {4 often under threat of eviction}."
      tr: "{1 Bu bulgu} {2 kulağa geldiği kadar iç rahatlatıcı değildir}; {3 çünkü düşük gelirli haneler her yerde}, {4 çoğu kez tahliye tehdidi altında}, {3 sık sık taşınır}."
    s6:
      en: "{1s What distinguishes a gentrifying street} {2v is who arrives} {3 next}: {4s a flat vacated by one poor family} {5v is no longer affordable} {6 to another}."
      tr: "{1 Soylulaşan bir sokağı farklı kılan}, {3 gidenin ardından} {2 kimin geldiğidir}: {4 Yoksul bir ailenin boşalttığı daireye} {6 başka bir yoksul ailenin} {5 artık gücü yetmez}."
  - s7:
      en: "{1s Those who do remain} {2v may enjoy} {3 safer streets and better amenities}, {4v yet feel alienated} {5 as familiar shops and neighbours disappear}."
      tr: "{1 Kalanlar ise} {3 daha güvenli sokaklardan ve daha iyi olanaklardan} {2 yararlanabilir}; {4 ama} {5 tanıdık dükkânlar ve komşular kayboldukça} {4 kendilerini yabancılaşmış hissedebilir}."
    s8:
      en: "{1s Whether they gain financially} {2v comes down to} {3 ownership}, {4 since the rising prices that enrich a homeowner} {5 merely add to a tenant’s bills}."
      tr: "{1 Maddi açıdan kazançlı çıkıp çıkmayacakları} {3 mülk sahipliğine} {2 bağlıdır}; {4 çünkü ev sahibini zenginleştiren fiyat artışı}, {5 kiracının yalnızca giderlerini artırır}."
      structure: noun-clause
      note: "Baştaki “Whether” burada “ister … ister” demek değildir. “comes” fiiline kadar olan bölüm öznedir: “çıkıp çıkmayacakları”."
      senses: [come_down_to.pv]
    s9:
      en: "{1s Researchers} {2 who count only departures} {3v are thus liable to miss} {4 both the people who stay at a cost} {5 and those who can never move in}."
      tr: "{2 Yalnızca ayrılanları sayan} {1 araştırmacılar} {3 bu yüzden} {4 hem bir bedel ödeyerek kalanları} {5 hem de mahalleye hiç taşınamayanları} {3 gözden kaçırmaya yatkındır}."
      senses: [liable.adj]
keyWords:
  - { lemma: affluent, in: s1 }
  - { lemma: renovation, in: s2 }
  - { lemma: derelict, in: s2 }
  - { lemma: oust, in: s2 }
  - { lemma: substantiate, in: s3 }
  - { lemma: marginally, in: s4 }
  - { lemma: eviction, in: s5 }
  - { lemma: vacate, in: s6 }
  - { lemma: amenity, in: s7 }
  - { lemma: alienated, in: s7 }
  - { lemma: come down to, in: s8 }
  - { lemma: liable, in: s9 }
questions:
  q1:
    ask: What have several American studies found about poor tenants in gentrifying areas?
    options:
      - They usually leave as soon as rents begin to rise.
      - They are more likely to buy their own homes.
      - They move hardly more often than poor tenants elsewhere.
      - They face eviction less than they used to.
    answer: C
    evidence: s4
    why: Taşınma olasılıkları, yoksul kalan semtlerdeki kiracılarınkinden olsa olsa biraz yüksek çıkmış. Kiraların insanları yerinden ettiği ise eleştirenlerin savıdır, bu çalışmaların bulgusu değil.
  q2:
    ask: According to the writer, how does a gentrifying street mainly change?
    options:
      - Departing poor families are replaced by richer ones.
      - Its flats tend to be left empty for long periods.
      - Its homeowners are forced to become tenants.
      - Its original residents are evicted within a few years.
    answer: A
    evidence: s6
    why: Boşalan daireyi başka bir yoksul aile tutamadığı için gelenler daha varlıklı oluyor. Yazar değişimi toplu tahliyeyle değil, gidenin yerine kimin geldiğiyle açıklıyor.
  q3:
    ask: Which long-standing residents are most likely to benefit financially?
    options:
      - Those who run the familiar shops
      - Those who move most frequently
      - Those who rent newly renovated flats
      - Those who own property
    answer: D
    evidence: s8
    why: Fiyat artışı ev sahibini zenginleştiriyor. Kiracı daha iyi bir çevrede yaşasa da onun için aynı artış daha fazla gider demek.
  q4:
    ask: What is the main point of the passage?
    options:
      - The harm done by gentrification may be largely imaginary.
      - Counting those who leave gives an incomplete picture.
      - Gentrification works differently in Britain and America.
      - Renovation is the best cure for urban neglect.
    answer: B
    evidence: s9
    why: Yalnızca gidenleri saymak, kalanların ödediği bedeli ve hiç gelemeyenleri dışarıda bırakıyor. Yazar zararı yok saymıyor; istatistiklerin sanıldığı kadar iç rahatlatıcı olmadığını söylüyor.
  g1:
    gap: The factory has stood ____ for twenty years, its windows broken and its roof falling in.
    options: [derelict, affluent, liable, plausible]
    answer: A
    why: Camları kırık, çatısı çöken bir bina metruktur (“derelict”). “affluent” varlıklı demektir ve bu görüntünün tersini çağrıştırır.
  g2:
    gap: Both teams are equally skilful, so the result will probably ____ luck.
    options: [look down on, get away from, come down to, put up with]
    answer: C
    why: Beceriler eşitse sonuç şansa bağlı kalır (“come down to”). “put up with” katlanmak demektir; öznesi bir maçın sonucu olamaz.
  g3:
    gap: The tenants were given a month to ____ the building and find somewhere else to live.
    options: [oust, vacate, substantiate, coin]
    answer: B
    why: Kiracılar binayı boşaltır (“vacate”). “oust” birini yerinden etmek demektir; nesnesi bina değil, oradan çıkarılan kişi olur.
allowedSpellings: [hâli, dükkânlar, taşınamayanları, metruktur, kiracılarınkinden]
