id: hydrothermal-vent-life
level: C1
position: 2
title: An oasis without sunlight
summary: Okyanusun karanlık dibinde, ağzı bile olmayan dev solucanlar neyle besleniyor?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [vent, sulphide, microbe, bacteria, worm]
paragraphs:
  - s1:
      en: "{1 Until 1977}, {2sv it was widely presumed} {3 that} {4 life on the deep ocean floor} {3 must be sparse}, {5 sustained only by scraps} {6 sinking from the sunlit surface}."
      tr: "{1 1977’ye kadar}, {4 derin okyanus tabanındaki yaşamın} {3 seyrek olması} ve {5 yalnızca} {6 güneş alan yüzeyden çöken} {5 kırıntılarla ayakta kalması} {3 gerektiği} {2 yaygın olarak varsayılıyordu}."
      structure: dummy-it
      note: "“it” hiçbir şeyin yerini tutmaz; varsayılan şey “that” ile başlayan bölümdür. Çeviride önce o bölümü, en sonda “varsayılıyordu” fiilini söyleyin."
    s2:
      en: "{1 That year}, {2s geologists} {3 investigating hot springs} {4 near the Galápagos Islands} {5v stumbled upon} {6 dense colonies of shellfish and giant worms} {7 some 2,500 metres down}."
      tr: "{1 O yıl} {4 Galápagos Adaları yakınlarında} {3 sıcak su kaynaklarını inceleyen} {2 jeologlar}, {7 yaklaşık 2.500 metre derinlikte} {6 kabuklu hayvanlarla dev solucanlardan oluşan yoğun kolonilere} {5 rastladı}."
    s3:
      en: "{1s These springs, or vents}, {2v form} {3 where seawater seeps into the crust}, {4 is heated by volcanic rock} and {5 emerges} {6 laden with dissolved chemicals}."
      tr: "{1 Baca da denen bu kaynaklar}, {3 deniz suyunun yer kabuğuna sızdığı}, {4 volkanik kayaçlarca ısıtıldığı} ve {6 çözünmüş kimyasallarla yüklü olarak} {5 dışarı çıktığı} {3 yerlerde} {2 oluşur}."
  - s4:
      en: "{1v It is} {2s one of these, hydrogen sulphide}, {1 that fuels} {3 the community}, {4 for microbes harness its energy} {5 to make food} {6 much as plants use light}."
      tr: "{3 Canlı topluluğuna} {1 enerji sağlayan şey}, {2 bunlardan biri olan hidrojen sülfürdür}; {4 çünkü mikroplar}, {6 tıpkı bitkilerin ışığı kullanması gibi}, {5 besin üretmek için} {4 onun enerjisinden yararlanır}."
      structure: cleft
      note: "“It is X that …” kalıbı X’i vurgular: “… sağlayan şey X’tir”. Virgülden sonraki “for” burada “için” değil, “çünkü” demektir."
      senses: [harness.v]
    s5:
      en: "{1 Devoid of both mouth and gut}, {2s the adult tube worm} {3v houses} {4 billions of such bacteria}, {5 supplying them with raw materials} {6 in return for nourishment}."
      tr: "{1 Hem ağızdan hem bağırsaktan yoksun olan} {2 yetişkin tüp solucanı}, {4 bu tür milyarlarca bakteriyi} {3 barındırır} ve {6 besin karşılığında} {5 onlara ham madde sağlar}."
    s6:
      en: "{1s The arrangement} {2v is highly productive}, {3 albeit precarious}, {4 since} {5 an eruption} {4 can} {5 seal a vent and} {4 leave its inhabitants to starve}."
      tr: "{1 Bu düzen}, {5 bir püskürme bacayı tıkayıp} {4 sakinlerini açlığa terk edebileceği için} {3 güvencesiz olsa da} {2 son derece verimlidir}."
      structure: concession
      note: "“albeit”, ardından çoğunlukla yalnızca bir sıfat ya da öbek alır: “… olsa da”. “since” ile gelen gerekçe verimliliği değil, “precarious” sözünü açıklar."
  - s7:
      en: "{1s The discovery} {2v gave rise to} {3 speculation} {4 that life itself originated in similar settings} and {5 might exist} {6 beneath the ice of distant moons}."
      tr: "{1 Bu keşif}, {4 yaşamın kendisinin de benzer ortamlarda doğduğu} ve {6 uzak uyduların buzları altında} {5 var olabileceği} {4 yönünde} {3 tahminlere} {2 yol açtı}."
    s8:
      en: "{1s The vent animals}, {2 however}, {3v are less independent of the Sun} {4 than popular accounts imply}."
      tr: "{2 Ne var ki} {1 baca hayvanları}, {4 popüler anlatıların ima ettiği kadar} {3 Güneş’ten bağımsız değildir}."
    s9:
      en: "{1 Were it not for the oxygen} {2 released by plants and algae far above}, {3s they} {4v would perish}, {5 leaving the vents} {6 to those microbes that can manage without it}."
      tr: "{2 Çok yukarılardaki bitki ve alglerin saldığı} {1 oksijen olmasaydı} {3 bu hayvanlar} {4 yok olur}, {5 bacaları da} {6 oksijensiz yaşayabilen mikroplara} {5 bırakırdı}."
      structure: conditional
      note: "“Were it not for X”, “If it were not for X” yapısının devrik biçimidir ve “X olmasaydı” diye çevrilir."
keyWords:
  - { lemma: presume, in: s1 }
  - { lemma: sparse, in: s1 }
  - { lemma: stumble upon, in: s2 }
  - { lemma: seep, in: s3 }
  - { lemma: harness, in: s4 }
  - { lemma: devoid, in: s5 }
  - { lemma: nourishment, in: s5 }
  - { lemma: albeit, in: s6 }
  - { lemma: precarious, in: s6 }
  - { lemma: give rise to, in: s7 }
  - { lemma: speculation, in: s7 }
  - { lemma: perish, in: s9 }
questions:
  q1:
    ask: Why was the 1977 discovery unexpected?
    options:
      - Hot springs were thought to occur only on land
      - Food was thought to be too scarce at such depths
      - Animals were thought unable to bear volcanic heat
      - The waters near the islands had already been searched
    answer: B
    evidence: s1
    why: Derindeki yaşamın yalnızca yüzeyden çöken kırıntılarla beslendiği, bu yüzden seyrek olduğu sanılıyordu. Volkanik ısı metinde geçer, ama eski görüşün gerekçesi olarak değil.
  q2:
    ask: According to the passage, the adult tube worm
    options:
      - swallows bacteria that drift out of the vent
      - makes food from hydrogen sulphide without help
      - moves to another spring when its own is sealed
      - is fed by organisms living inside it
    answer: D
    evidence: s5
    why: Solucan bakterileri içinde barındırır ve onlardan besin alır. Ağzı olmadığı için bakterileri yutması mümkün değildir.
  q3:
    ask: The writer calls the arrangement “precarious” because
    options:
      - the supply of chemicals can be cut off by volcanic activity
      - the bacteria can take more from the worms than they give back
      - the colonies grow too dense for the available food
      - an eruption can poison the surrounding seawater
    answer: A
    evidence: s6
    why: Püskürme bacayı tıkayınca enerji kaynağı kesilir ve canlılar aç kalır. Metindeki tehlike suyun zehirlenmesi değil, açlıktır.
  q4:
    ask: What does the writer suggest about popular accounts of the vents?
    options:
      - They exaggerate the amount of oxygen that microbes need
      - They dismiss the chance of finding life on distant moons
      - They overlook the animals’ indirect reliance on sunlight
      - They understate how far the animals are independent of plants
    answer: C
    evidence: s8
    why: Hayvanlar bitki ve alglerin ürettiği oksijene, dolayısıyla Güneş’e muhtaçtır. Popüler anlatılar hayvanların bağımsızlığını olduğundan az göstermez, tersine abartır.
  g1:
    gap: The patient is recovering, ____ more slowly than her doctors had hoped.
    options: [despite, albeit, thereby, unless]
    answer: B
    why: “albeit” bir zarf öbeğiyle “daha yavaş olsa da” anlamını verir. “despite” de karşıtlık bildirir, ama ardından isim ya da -ing ister.
  g2:
    gap: The report was ____ of evidence, consisting of nothing but rumour and opinion.
    options: [sparse, laden, precarious, devoid]
    answer: D
    why: Raporda söylentiden başka bir şey yoksa kanıttan yoksundur (“devoid of”). “sparse” ise az da olsa kanıt bulunduğu anlamına gelir; oysa raporda hiç kanıt yoktur.
  g3:
    gap: Engineers hope to ____ the tides, turning their natural rise and fall into electricity for the island.
    options: [harness, generate, withstand, restrain]
    answer: A
    why: Elektrik üretmek için gelgitin gücünden yararlanılır (“harness”). “generate” üretmek demektir; üretilen şey gelgit değil, elektriktir.
allowedSpellings: [kayaçlarca, sülfürdür, alglerin]
