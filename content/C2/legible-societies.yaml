id: legible-societies
level: C2
position: 18
title: How the state learnt to read its subjects
summary: Soyadları, haritalar ve sayımlar toplumu yalnızca kaydetmez, yeniden biçimlendirir.
topic: society
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1s The pre-modern monarch}, {2 whatever his pretensions to absolute power}, {3v had only the haziest idea} {4 of who his subjects were}, {5 what they owned} {6 or where they might be found}."
      tr: "{1 Modern çağ öncesinin hükümdarı}, {2 mutlak güç iddiaları ne olursa olsun}, {4 uyruklarının kim olduğu}, {5 neye sahip olduğu} {6 ya da nerede bulunabileceği} {4 konusunda} {3 ancak son derece bulanık bir fikre sahipti}."
      structure: ellipsis
      note: "“whatever his pretensions” öbeğinde “may have been” düşmüştür. Fiil aramadan “iddiaları ne olursa olsun” diye okuyun."
    s2:
      en: "{1s Measures} {2v varied} {3 from one valley to the next}, {4s land} {5v was held} {6 under a tangle of customary rights}, and {7s a man} {8v might answer to several names} {9 in the course of his life}."
      tr: "{1 Ölçüler} {3 vadiden vadiye} {2 değişir}, {4 toprak} {6 karmakarışık geleneksel haklara göre} {5 elde tutulur}, {7 bir adam} da {9 ömrü boyunca} {8 birkaç farklı adla anılabilirdi}."
    s3:
      en: "{1s Such arrangements}, {2 perfectly clear to the inhabitants}, {3v were inscrutable} {4 to outsiders}, {5 so that rulers} {6 were at the mercy of local notables} {7 who had every reason} {8 to understate the harvest}."
      tr: "{2 Yöre halkı için gayet açık olan} {1 bu düzenler} {4 dışarıdan gelenler için} {3 anlaşılmazdı}; {5 bu yüzden hükümdarlar}, {8 hasadı olduğundan az göstermek için} {7 her türlü nedeni olan} {6 yerel eşrafın insafına kalırdı}."
  - s4:
      en: "{1s Much of modern statecraft}, {2 in the political scientist James C. Scott’s account}, {3v has been an effort} {4 to render society “legible”}, {5 reducing its idiosyncrasies} {6 to categories} {7 that a distant clerk can tabulate}."
      tr: "{2 Siyaset bilimci James C. Scott’ın anlatımına göre} {1 modern devlet yönetiminin büyük bölümü}, {4 toplumu}, {5 kendine özgü yanlarını} {7 uzaktaki bir kâtibin tabloya dökebileceği} {6 kategorilere} {5 indirgeyerek} {4 “okunaklı” kılma} {3 çabası olmuştur}."
    s5:
      en: "{1s The inherited surname}, {2 which now feels like the most intimate of possessions}, {3v was in many places foisted on people} {4 by officials} {5 intent on taxing or conscripting them}."
      tr: "{2 Bugün sahip olduğumuz en kişisel şey gibi gelen}, {1 kuşaktan kuşağa geçen soyadı}, {3 birçok yerde insanlara}, {5 onları vergilendirmeye ya da askere almaya kararlı} {4 görevlilerce} {3 dayatılmıştır}."
      senses: [foist.v]
    s6:
      en: "{1 In the Philippines}, {2s a Spanish decree of 1849} {3v had surnames allotted} {4 from an alphabetical catalogue}, {5 with the result that} {6 in certain towns} {7 many families bear names} {8 beginning with the same letter}."
      tr: "{1 Filipinler’de} {2 1849 tarihli bir İspanyol kararnamesi}, {4 alfabetik bir katalogdan} {3 soyadı dağıttırmıştır}; {5 bunun sonucunda} {6 bazı kasabalarda} {7 birçok aile} {8 aynı harfle başlayan} {7 adlar taşır}."
      structure: causative
      note: "“had surnames allotted” past perfect değildir. Nesne araya girdiğinde “have + nesne + üçüncü hâl” yaptırma bildirir: “dağıttırdı”."
    s7:
      en: "{1s Turkey’s law of 1934} {2v let households choose}, {3v but proscribed} {4 names denoting rank, tribe or foreign nationality}, {5 thus making the register} {6 an instrument of nation-building as well}."
      tr: "{1 Türkiye’nin 1934 tarihli yasası} {2 seçimi hanelere bırakmış}, {3 ancak} {4 rütbe, aşiret ya da yabancı milliyet bildiren adları} {3 yasaklamış}, {5 böylece nüfus kütüğünü} {6 aynı zamanda bir ulus inşası aracı} {5 hâline getirmiştir}."
  - s8:
      en: "{1 Were these simplifications merely inaccurate}, {2sv they would matter little}; {3 backed by courts and soldiers}, {4 however}, {5sv they tend to remake the world} {6 in their own image}."
      tr: "{1 Bu basitleştirmeler yalnızca hatalı olsaydı} {2 pek önem taşımazdı}; {4 ne var ki} {3 arkalarına mahkemeleri ve askerleri aldıklarında} {5 dünyayı} {6 kendi suretlerinde} {5 yeniden kurma eğilimi gösterirler}."
      structure: inversion
      note: "“Were” ile başlayan cümlede soru işareti yoksa gizli bir “if” arayın: “If these simplifications were…”. Yazar durumun böyle olmadığını ima eder."
    s9:
      en: "{1 Once} {2 a survey map}, {3 in lieu of the recollections of village elders}, {1 determines who owns a field}, {4s the widow’s unrecorded right} {5 to graze a cow there} {6v is effectively extinguished}."
      tr: "{1 Bir tarlanın kime ait olduğunu} {3 köy yaşlılarının hatırladıkları yerine} {2 bir kadastro haritası} {1 belirlemeye başlayınca}, {4 dul kadının} {5 orada ineğini otlatmaya ilişkin} {4 kayda geçmemiş hakkı} {6 fiilen ortadan kalkar}."
    s10:
      en: "{1s The censuses of British India}, {2 likewise}, {3v are widely thought to have hardened} {4 the caste distinctions} {5 they purported only to describe}, {6 as communities petitioned} {7 to be assigned a higher rank}."
      tr: "{2 Aynı şekilde}, {6 topluluklar} {7 daha yüksek bir sıraya yazılmak için} {6 dilekçe verdikçe} {1 Britanya Hindistanı’ndaki nüfus sayımlarının}, {5 yalnızca betimleme iddiasında olduğu} {4 kast ayrımlarını} {3 katılaştırdığı yaygın olarak düşünülür}."
      structure: passive
      note: "“are thought to have hardened” yapısında düşünme bugüne, katılaştırma geçmişe aittir. “distinctions” ile “they” arasında “which” düşmüştür."
    s11:
      en: "{1s Those being counted} {2v adapt} {3 in less healthy ways too}."
      tr: "{1 Sayıma konu olanlar} {3 daha sağlıksız biçimlerde de} {2 uyum sağlar}."
    s11b:
      en: "{1 When France taxed doors and windows} {2 as a proxy for wealth}, {3s the poor} {4v built houses} {5 with fewer of them} {6v and breathed fouler air}."
      tr: "{1 Fransa}, {2 servetin dolaylı göstergesi olarak} {1 kapı ve pencereleri vergilendirince} {3 yoksullar} {5 kapısı penceresi daha az olan} {4 evler yapmış} {6 ve daha kirli hava solumuştur}."
  - s12:
      en: "{1sv It would be facile}, {2 all the same}, {3 to romanticise obscurity}, {4 which shielded} {5 the local tyrant} {6 at least as often as his victims}."
      tr: "{2 Bununla birlikte}, {5 yerel zorbayı} {6 en az kurbanları kadar sık} {4 korumuş olan} {3 görünmezliği romantikleştirmek} {1 kolaycılık olur}."
    s13:
      en: "{1s Vaccination campaigns, pensions and universal suffrage} {2v all depend on lists}, and {3s the hundreds of millions} {4 who today lack official proof of identity} {5v seldom experience their condition} {6 as freedom}."
      tr: "{1 Aşı kampanyalarının, emekli aylıklarının ve genel oy hakkının} {2 hepsi listelere dayanır} ve {4 bugün resmî bir kimlik belgesinden yoksun olan} {3 yüz milyonlarca insan}, {5 durumunu nadiren} {6 özgürlük olarak} {5 yaşar}."
    s14:
      en: "{1s Scott himself} {2v conceded as much}, {3 reserving his alarm} {4 for cases} {5 in which administrative ambition was joined to authoritarian power} {6 and a population too weak to resist}."
      tr: "{1 Scott’ın kendisi de} {2 bunu kabul etmiş}, {3 kaygısını ise}, {5 idari hırsın otoriter iktidarla} {6 ve direnemeyecek kadar zayıf bir halkla} {5 bir araya geldiği} {4 durumlara} {3 saklamıştır}."
      structure: reference
      note: "“as much” burada miktar bildirmez; az önce söylenenin yerini tutar: “bunu, bu kadarını kabul etti”."
    s15:
      en: "{1s The difficulty} {2v is that} {3 records outlive} {4 the governments that compile them}, {5 and that nothing in a file restricts it} {6 to the benign purpose} {7 for which it was opened}."
      tr: "{1 Güçlük} {2 şudur}: {3 Kayıtlar}, {4 onları derleyen hükûmetlerden} {3 uzun yaşar} {5 ve bir dosyadaki hiçbir şey onu}, {7 açılırken güdülen} {6 iyi niyetli amaçla} {5 sınırlı tutmaz}."
    s16:
      en: "{1s The Dutch population registers}, {2 among the finest in Europe}, {3v had been perfected} {4 by conscientious civil servants} {5 for the ordinary business of administration}; {6 after May 1940} {7sv they were at the disposal} {8 of the Nazi occupiers}."
      tr: "{2 Avrupa’nın en iyileri arasında yer alan} {1 Hollanda nüfus kayıtları}, {4 titiz memurlarca} {5 olağan yönetim işleri için} {3 kusursuzlaştırılmıştı}; {6 Mayıs 1940’tan sonra} ise {8 Nazi işgalcilerin} {7 elinin altındaydı}."
keyWords:
  - { lemma: pretension, in: s1 }
  - { lemma: inscrutable, in: s3 }
  - { lemma: understate, in: s3 }
  - { lemma: legible, in: s4 }
  - { lemma: idiosyncrasy, in: s4 }
  - { lemma: foist, in: s5 }
  - { lemma: proscribe, in: s7 }
  - { lemma: in lieu of, in: s9 }
  - { lemma: purport, in: s10 }
  - { lemma: allot, in: s6 }
  - { lemma: facile, in: s12 }
  - { lemma: all the same, in: s12 }
questions:
  q1:
    ask: What was the consequence of local variety for pre-modern rulers?
    options:
      - They had to work through people who had an interest in misleading them.
      - They were constantly asked to settle the villagers’ confusion over land.
      - They gave up claiming absolute power over the countryside.
      - They taxed each valley more heavily than it could bear.
    answer: A
    evidence: s3
    why: Hükümdarlar, hasadı az göstermekte çıkarı olan yerel eşrafa bağımlıydı. Köylülerin kafası karışık değildi; düzen onlar için gayet açıktı.
  q2:
    ask: The widow’s cow and the Indian censuses both illustrate the point that
    options:
      - officials are easily deceived by those they count
      - the poor gain most from accurate documentation
      - official descriptions alter what they describe
      - old customs survive whatever the law may say
    answer: C
    evidence: s8
    why: İki örnekte de kayıt gerçeği değiştiriyor; harita bir hakkı siliyor, sayım kast ayrımlarını katılaştırıyor. Geleneğin her şeye rağmen sürdüğü fikri, dul kadının hakkını yitirmesiyle çelişir.
  q3:
    ask: What does the writer mean by saying that Scott “conceded as much”?
    options:
      - He admitted that his examples had been exaggerated.
      - He accepted that being on record has its benefits.
      - He agreed that authoritarian states keep better lists.
      - He granted that people without papers are the freest.
    answer: B
    evidence: s13
    why: “as much” önceki cümlede söylenenin, yani aşının, emekliliğin ve oy hakkının listelere dayandığının yerini tutuyor. Scott’ın örneklerini abartılı bulduğuna dair bir şey söylenmiyor.
  q4:
    ask: Why does the writer end with the Dutch registers?
    options:
      - To show that even the finest records contain errors
      - To accuse civil servants of having planned for an occupation
      - To suggest that small countries are the easiest to administer
      - To warn that harmless data can pass into dangerous hands
    answer: D
    evidence: s16
    why: Olağan yönetim için tutulan kayıtlar işgalcilerin eline geçmiştir; kayıtlar amaçlarından uzun yaşar. Memurların işgali öngördüğü söylenmiyor, tehlike de kayıtların hatalı değil, kusursuz olmasından doğuyor.
  g1:
    gap: Having no money at all, the painter gave his landlord two canvases ____ rent.
    options: [in spite of, in lieu of, in the wake of, by virtue of]
    answer: B
    why: Tablolar kiranın yerine veriliyor; “in lieu of” bu anlamdadır. “by virtue of” (sayesinde) bir dayanak bildirir, değiş tokuşu anlatmaz.
  g2:
    gap: The device ____ to measure intelligence, although no study has ever shown that it does.
    options: [proscribes, understates, foists, purports]
    answer: D
    why: Kanıtlanmamış bir iddia “purport to do” ile verilir. “understate” bir şeyi az göstermektir ve ardından mastar almaz.
  g3:
    gap: Each new settler was ____ a plot of land, which he was expected to farm himself.
    options: [allotted, conscripted, understated, extinguished]
    answer: A
    why: Birine pay olarak bir şey vermek “allot” ile anlatılır. “conscript” de devletin yaptığı bir iştir ama askere almak demektir.
allowedSpellings: [pre, kâtibin, hâl, hâline, vergilendirince, resmî, hükûmetlerden, kusursuzlaştırılmıştı]
