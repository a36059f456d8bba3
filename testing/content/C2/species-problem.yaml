id: species-problem
level: C2
position: 4
title: Where does one species end?
summary: Biyolojinin en temel kavramı neden bir türlü tanıma sığmıyor?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [species, interbreed]
paragraphs:
  - s1:
      en: "{1sv It is a mild embarrassment to biology} {2 that} {3 its practitioners}, {4 having named some two million species}, {2 cannot agree on} {5 what it is they have been naming}."
      tr: "{4 İki milyon kadar türe ad vermiş olan} {3 biyologların}, {5 ad verdikleri şeyin ne olduğu} {2 konusunda anlaşamaması} {1 biyoloji için hafif bir mahcubiyet kaynağıdır}."
      structure: dummy-it
      note: "Baştaki “It” yer tutar; mahcubiyete yol açan şey “that” ile başlayan bölümdür. Virgüller arasındaki “having named …” öbeğini atlayınca iskelet ortaya çıkar."
    s2:
      en: "{1s More than twenty definitions} {2v vie for acceptance}, {3 each of them serviceable} {4 within the speciality that produced it} {5 and each confounded by some organism or other} {6 outside it}."
      tr: "{1 Yirmiden fazla tanım} {2 kabul görmek için yarışır}; {3 her biri} {4 kendisini doğuran uzmanlık alanında} {3 iş görür}, {6 o alanın dışında ise} {5 her birini şu ya da bu canlı boşa çıkarır}."
      senses: [vie.v]
  - s3:
      en: "{1s The best known}, {2 formulated by Ernst Mayr in 1942}, {3v stipulates} {4 that a species consists of populations} {5 which can interbreed} {6 and are reproductively isolated} {7 from all others}."
      tr: "{2 Ernst Mayr’ın 1942’de ortaya koyduğu} {1 en bilinen tanım}, {4 bir türün} {5 kendi aralarında üreyebilen} {6 ve} {7 diğerlerinin hepsinden} {6 üreme bakımından yalıtılmış} {4 popülasyonlardan oluşmasını} {3 şart koşar}."
    s4:
      en: "{1s Its charm} {2v lies} {3 in letting the animals adjudicate}: {4 horses and donkeys are distinct}, {5 whatever any museum curator may think}, {6 because mules are almost invariably sterile}."
      tr: "{1 Tanımın çekiciliği}, {3 hakemliği hayvanlara bırakmasında} {2 yatar}: {5 Herhangi bir müze küratörü ne düşünürse düşünsün}, {4 atlarla eşekler ayrı türlerdir}; {6 çünkü katırlar hemen her zaman kısırdır}."
    s5:
      en: "{1 Its elegance notwithstanding}, {2s the test} {3v is silent} {4 about bacteria}, {5 which multiply by dividing} {6 and swap genes with remote relatives}, {7 and about fossils}, {8 whose mating preferences are a matter of conjecture}."
      tr: "{1 Zarafetine rağmen} {2 bu ölçüt}, {5 bölünerek çoğalan} {6 ve uzak akrabalarıyla gen alışverişi yapan} {4 bakteriler hakkında da}, {8 eş tercihleri ancak tahmin konusu olan} {7 fosiller hakkında da} {3 bir şey söylemez}."
      structure: concession
      note: "“notwithstanding” nitelediği öbekten sonra da gelebilir: “Its elegance notwithstanding” = “Despite its elegance”."
    s6:
      en: "{1 Even among sexual organisms} {2s the barriers} {3v turn out to be porous}, {4 with oaks hybridising freely} {5 and polar bears producing fertile cubs with grizzlies}."
      tr: "{1 Eşeyli üreyen canlılarda bile} {2 engellerin} {3 geçirgen olduğu anlaşılmaktadır}: {4 Meşeler serbestçe melezlenir}, {5 kutup ayıları boz ayılarla çiftleşip doğurgan yavrular verir}."
    s7:
      en: "{1s Most people alive today} {2v carry} {3 vestiges of Neanderthal ancestry}, {4 which means that} {5 a strict application of the rule} {6 would call into question} {7 the boundaries of our own kind}."
      tr: "{1 Bugün yaşayan insanların çoğu} {3 Neandertal soyundan izler} {2 taşır}; {4 bu da demektir ki} {5 kuralın katı biçimde uygulanması} {7 kendi türümüzün sınırlarını} {6 tartışmalı kılardı}."
  - s8:
      en: "{1s A rival school} {2v dispenses with} {3 the breeding test} {2 altogether}, {4 recognising as a species} {5 any lineage} {6 that can be consistently told apart from its neighbours} {7 by some inherited trait}."
      tr: "{1 Rakip bir ekol} {3 üreme ölçütünü} {2 tümüyle bir kenara bırakır} ve {7 kalıtsal bir özelliğiyle} {6 komşularından tutarlı biçimde ayırt edilebilen} {5 her soyu} {4 tür olarak tanır}."
      structure: reduced-clause
      note: "“recognising …” kısaltılmış bir cümleciktir: “and recognises …”. Olağan sıra “recognise A as B” olsa da uzun nesne (“any lineage that …”) sona atılmıştır."
    s9:
      en: "{1 Since} {2 DNA sequencing} {3 can detect minute differences almost anywhere}, {4s this approach} {5v causes species to proliferate}, and {6sv it has helped} {7 to swell} {8 the number of recognised lemurs} {9 to around a hundred}."
      tr: "{2 DNA dizileme} {3 hemen her yerde çok küçük farkları saptayabildiği} {1 için} {4 bu yaklaşım} {5 tür sayısının hızla artmasına yol açar}; {8 tanınan lemur türlerinin sayısının} {9 yüz dolayına} {7 çıkmasında} da {6 payı olmuştur}."
    s10:
      en: "{1s The dispute} {2v might be dismissed as pedantry} {3 were it not that} {4 conservation law allocates protection and money} {5 largely by species}."
      tr: "{4 Doğa koruma mevzuatı, korumayı ve parayı} {5 büyük ölçüde tür esasına göre} {4 dağıtıyor} {3 olmasaydı} {1 bu tartışma} {2 ukalaca bir ayrıntıcılık diye geçiştirilebilirdi}."
      structure: conditional
      note: "“were it not that …” “… olmasaydı” demektir. Ardından gelen yargı gerçektir; dolayısıyla yazar tartışmanın önemsiz olmadığını söylüyor."
    s11:
      en: "{1 Split one widespread animal into four, and} {3s each fragment}, {4 being rarer than the whole}, {5v may qualify as endangered} {6 overnight}, {7 although nothing whatever has changed in the forest}."
      tr: "{1 Yaygın bir hayvanı dört türe ayırdığınızda}, {7 ormanda hiçbir şey değişmediği hâlde} {3 her parça}, {4 bütünden daha nadir olduğu için} {6 bir gecede} {5 nesli tehlikede sayılabilir}."
  - s12:
      en: "{1s Darwin}, {2 who had spent eight years classifying barnacles} {3 and knew the exasperation at first hand}, {4v would hardly have been surprised} {5 by the stalemate}."
      tr: "{2 Sekiz yılını sülükayaklıları sınıflandırmaya vermiş} {3 ve bu bezginliği bizzat yaşamış olan} {1 Darwin}, {5 bu tıkanıklığa} {4 pek şaşırmazdı}."
    s13:
      en: "{1 If species arise} {2 through the gradual divergence of populations}, {3 then} {4 at any given moment} {5s some} {6v must be caught halfway}, {7 neither plainly one thing nor plainly two}."
      tr: "{1 Türler} {2 popülasyonların yavaş yavaş ayrışmasıyla} {1 ortaya çıkıyorsa}, {3 o zaman} {4 herhangi bir anda} {5 bazılarının}, {7 ne açıkça tek ne de açıkça iki tür olarak}, {6 yarı yolda bulunuyor olması gerekir}."
    s14:
      en: "{1s Separating lineages} {2v acquire} {3 different genes, different looks and mutual infertility} {4 at different times} {5 and in no fixed order}, {6 so that each definition merely selects} {7 its own milestone along the same road}."
      tr: "{1 Ayrılmakta olan soylar} {3 farklı genleri, farklı görünüşleri ve karşılıklı kısırlığı} {4 farklı zamanlarda} {5 ve belli bir sıra izlemeden} {2 edinir}; {6 dolayısıyla her tanım yalnızca} {7 aynı yol üzerinde kendi kilometre taşını} {6 seçer}."
    s15:
      en: "{1sv It does not follow} {2 that species are fictions}, {3 any more than} {4 the existence of dusk} {3 abolishes} {5 the difference between day and night}."
      tr: "{4 Alaca karanlığın varlığı} {5 gece ile gündüz arasındaki farkı} {3 nasıl} {3 ortadan kaldırmıyorsa}, {1 bundan da} {2 türlerin birer kurmaca olduğu} {1 sonucu çıkmaz}."
      structure: comparison
      note: "“not … any more than …” iki yargıyı birlikte reddeder. İkinci bölüm olumlu görünse de olumsuz okunur: “nasıl kaldırmıyorsa”."
    s16:
      en: "{1s What would really demand an explanation} {2v is a definition} {3 that sorted every living thing} {4 without remainder}, {5 for that is what one would expect to find} {6 had evolution never taken place}."
      tr: "{1 Asıl açıklama gerektirecek olan}, {3 bütün canlıları} {4 hiçbirini dışarıda bırakmadan} {3 sınıflandıran} {2 bir tanımdır}; {5 çünkü} {6 evrim hiç gerçekleşmemiş olsaydı} {5 bulmayı bekleyeceğimiz şey budur}."
      structure: inversion
      note: "Sondaki “had evolution never taken place”, “if” kullanılmadan kurulmuş koşuldur. Cümle sonunda ve virgülsüz geldiği için gözden kaçması kolaydır."
keyWords:
  - { lemma: vie, in: s2 }
  - { lemma: stipulate, in: s3 }
  - { lemma: adjudicate, in: s4 }
  - { lemma: notwithstanding, in: s5 }
  - { lemma: conjecture, in: s5 }
  - { lemma: porous, in: s6 }
  - { lemma: vestige, in: s7 }
  - { lemma: dispense with, in: s8 }
  - { lemma: lineage, in: s8 }
  - { lemma: minute, in: s9 }
  - { lemma: pedantry, in: s10 }
  - { lemma: stalemate, in: s12 }
questions:
  q1:
    ask: What does the writer find attractive about Mayr’s definition?
    options:
      - It does not rest on an observer’s opinion.
      - It applies equally well to living and extinct forms.
      - It explains why most hybrids are unable to breed.
      - It keeps the total number of species manageable.
    answer: A
    evidence: s4
    why: Bu tanımda kararı uzmanın kanaati değil, hayvanların birbiriyle üreyip üreyememesi veriyor. Katırın kısırlığı ölçüte örnek olarak anılıyor; tanım bu kısırlığın nedenini açıklamıyor.
  q2:
    ask: Why is the choice of definition more than an academic matter?
    options:
      - Sequencing diverts money that would otherwise be spent on forests.
      - Hybrids can spread quickly and drive rare animals to extinction.
      - Reclassification alone can alter an animal’s claim to protection.
      - Museums are obliged to rearrange their collections after each revision.
    answer: C
    evidence: s11
    why: Koruma türlere göre dağıtıldığından, bir hayvan yalnızca birkaç türe ayrılmakla tehlike altında sayılabiliyor. Melezlerden söz ediliyor ama nadir türleri yok ettikleri ileri sürülmüyor.
  q3:
    ask: The comparison with dusk is meant to show that
    options:
      - the origins of most species are hidden from view.
      - one species turns into another at a predictable rate.
      - the term “species” is nearing the end of its useful life.
      - a distinction can be genuine even though some cases fall in between.
    answer: D
    evidence: s15
    why: Arada alaca karanlık olması gece ile gündüzü aynı şey yapmaz; ara durumlar da türleri kurmaca yapmaz. Benzetme değişimin hızıyla ilgili değil; metne göre ayrışma belli bir sıra da izlemiyor.
  q4:
    ask: How does the writer finally regard the lack of an agreed definition?
    options:
      - As a gap that better genetic data will probably close
      - As a sign that Darwin’s account needs to be revised
      - As a natural consequence of the way species come into being
      - As the product of professional jealousy between rival schools of thought
    answer: C
    evidence: s16
    why: Türler yavaş yavaş ayrıştığı için ara durumlar kaçınılmaz; kusursuz bir tanım ancak evrim olmasaydı beklenirdi. Genetik veri sorunu çözmüyor, tersine tür sayısını artırıyor.
  g1:
    gap: "____ the heavy snow, which closed most roads, every guest arrived on time."
    options: [Owing to, Notwithstanding, In lieu of, By means of]
    answer: B
    why: Yollar kapandığı hâlde herkes vaktinde gelmiş; “notwithstanding” “rağmen” demektir. “owing to” karı, vaktinde gelmenin nedeni yapardı.
  g2:
    gap: Electronic tickets allow airlines to ____ paper altogether, so nothing needs to be printed.
    options: [vie with, comply with, persist with, dispense with]
    answer: D
    why: Hiçbir şey basılmıyorsa kâğıda gerek kalmamıştır (“dispense with”). “persist with” bir şeyi kullanmayı sürdürmek demektir ve sonuçla çelişir.
  g3:
    gap: Neither army could advance and neither would retreat, and the ____ lasted all winter.
    options: [vestige, conjecture, stalemate, lineage]
    answer: C
    why: İki tarafın da üstünlük kuramadığı durum “stalemate” ile anlatılır. “vestige” geçmişten kalan izdir; süren bir yenişememeyi anlatmaz.
allowedSpellings: [cümleciktir, reproductively, Ernst, melezlenir, lemur, hâlde, sülükayaklıları, üreyememesi, kâğıda]
