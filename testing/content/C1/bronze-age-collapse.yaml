id: bronze-age-collapse
level: C1
position: 3
title: What brought down the Bronze Age world?
summary: Hititlerden Miken saraylarına, birbirine bağlı bir dünya nasıl çöktü?
topic: history
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1 Around 1300 BC}, {2s a merchant ship} {3v sank} {4 off Uluburun, near modern Kaş}, {5 carrying copper from Cyprus}, {6 African timber}, {7 Baltic amber} and {8 about a tonne of tin}."
      tr: "{1 MÖ 1300 dolaylarında} {5 Kıbrıs bakırı}, {6 Afrika kerestesi}, {7 Baltık kehribarı} ve {8 yaklaşık bir ton kalay} {5 taşıyan} {2 bir ticaret gemisi}, {4 bugünkü Kaş yakınlarında, Uluburun açıklarında} {3 battı}."
    s2:
      en: "{1s Its cargo} {2v testifies to} {3 a prosperous world} {4 in which} {5 Egyptian, Hittite and Mycenaean rulers} {4 were bound together} {6 by an intricate web of commerce and diplomacy}."
      tr: "{1 Geminin yükü}, {5 Mısır, Hitit ve Miken hükümdarlarının} {6 karmaşık bir ticaret ve diplomasi ağıyla} {4 birbirine bağlandığı} {3 müreffeh bir dünyaya} {2 tanıklık eder}."
      senses: [testify.v]
    s3:
      en: "{1 Yet} {2 by the middle of the twelfth century BC}, {3s the Hittite empire} {4v had disintegrated}, {5s the palaces of Greece} {6v lay in ruins} and {7s even Egypt} {8v was in retreat}."
      tr: "{1 Oysa} {2 MÖ on ikinci yüzyılın ortalarına gelindiğinde} {3 Hitit İmparatorluğu} {4 dağılmış}, {5 Yunanistan’ın sarayları} {6 harabeye dönmüş}, {7 Mısır bile} {8 gerilemeye başlamıştı}."
    s4:
      en: "{1v So complete was} {2s the upheaval in Greece} {3 that writing itself was forgotten there}, {4 not to return} {5 for some four centuries}."
      tr: "{2 Yunanistan’daki altüst oluş} {1 öylesine kapsamlıydı} {3 ki orada yazı bile}, {5 yaklaşık dört yüzyıl boyunca} {4 geri gelmemek üzere} {3 unutuldu}."
      structure: inversion
      note: "Düz sırası “The upheaval was so complete that …” olur. “So” ve sıfat başa geçince “was” öznenin önüne gelir; anlam değişmez: “öylesine … ki”."
  - s5:
      en: "{1 For generations}, {2s scholars} {3v blamed} {4 the so-called Sea Peoples}, {5 raiders of obscure origin} {6 whom Ramesses III claimed to have defeated}."
      tr: "{2 Bilim insanları} {1 kuşaklar boyunca}, {6 III. Ramses’in yendiğini öne sürdüğü} {5 kökeni belirsiz akıncıları}, yani {4 Deniz Kavimleri denen toplulukları} {3 sorumlu tuttu}."
      structure: apposition
      note: "Virgülden sonraki “raiders …” yeni bir nesne değil, “Sea Peoples” adının açıklamasıdır. İkisini “yani” ile bağlayabilirsiniz."
    s6:
      en: "{1s That there was violence} {2v is beyond dispute}: {3 in a desperate letter}, {4s the last king of Ugarit}, {5 on the Syrian coast}, {6v reports} {7 that enemy ships have arrived} {8 while his own fleet is away}."
      tr: "{1 Şiddet yaşandığı} {2 tartışma götürmez}: {5 Suriye kıyısındaki} {4 Ugarit’in son kralı}, {3 çaresizlik içinde yazdığı bir mektupta}, {8 kendi donanması uzaktayken} {7 düşman gemilerinin geldiğini} {6 bildirir}."
      structure: noun-clause
      note: "Baştaki “That” “şu” demek değildir; “there was violence” cümlesini özne yapar: “şiddet yaşandığı”. Ana fiil ardından gelen “is” sözcüğüdür."
    s7:
      en: "{1s Royal inscriptions}, {2 however}, {3v were designed} {4 to glorify the ruler}, and {5s those of Ramesses} {6v can hardly be treated} {7 as impartial testimony}."
      tr: "{2 Ancak} {1 kraliyet yazıtları} {4 hükümdarı yüceltmek için} {3 tasarlanırdı} ve {5 Ramses’inkiler} {7 tarafsız bir tanıklık olarak} {6 pek kabul edilemez}."
    s8:
      en: "{1s The accompanying carvings} {2v show} {3 women and children travelling in carts}, {4 which suggests} {5 that} {6 some of the invaders} {5 may have been refugees} {7 displaced by the very crisis} {8 they are accused of causing}."
      tr: "{1 Yazıtlara eşlik eden kabartmalar}, {3 arabalarla yol alan kadın ve çocukları} {2 gösterir}; {4 bu da} {6 istilacılardan bazılarının}, {8 yol açmakla suçlandıkları} {7 krizin ta kendisi yüzünden yerinden olmuş} {5 mülteciler olabileceğini} {4 düşündürür}."
      structure: hedging
      note: "“suggests” ve “may have been” geçmişe ilişkin temkinli bir tahmin kurar. İsimden önceki “the very” ise “çok” değil, “ta kendisi” demektir."
  - s9:
      en: "{1s Attention} {2v has therefore shifted} {3 to the climate}, {4 since ancient pollen} {5 from several sites in the region} {6 points to a prolonged drought}."
      tr: "{2 Bu nedenle} {1 dikkatler} {3 iklime} {2 yönelmiştir}; {4 çünkü} {5 bölgedeki birkaç alandan elde edilen} {4 eski polenler} {6 uzun süreli bir kuraklığa işaret etmektedir}."
    s10:
      en: "{1s Hittite correspondence} {2v bears this out}, {3 with one message describing} {4 a shipment of grain} {5 as a matter of life or death}."
      tr: "{1 Hitit yazışmaları} {2 bunu doğrulamakta}, {3 mesajlardan biri} {4 bir tahıl sevkiyatını} {5 ölüm kalım meselesi olarak} {3 nitelemektedir}."
    s11:
      en: "{1 Even so}, {2s these kingdoms} {3v had withstood} {4 famines, rebellions and earthquakes} {5 before}, {6 so} {7sv no single disaster seems sufficient} {8 to explain their downfall}."
      tr: "{1 Yine de} {2 bu krallıklar} {5 daha önce} {4 kıtlıklara, isyanlara ve depremlere} {3 dayanmıştı}; {6 dolayısıyla} {7 hiçbir felaket tek başına} {8 çöküşlerini açıklamaya} {7 yeterli görünmemektedir}."
  - s12:
      en: "{1s Many historians} {2v now suspect} {3 that several shocks arrived in rapid succession} and {4 that} {5 the system’s own sophistication} {4 made them fatal}."
      tr: "{1 Pek çok tarihçi} {2 artık}, {3 birkaç sarsıntının kısa aralıklarla art arda geldiğini} ve {5 bizzat sistemin gelişmişliğinin} {4 bunları ölümcül kıldığını} {2 tahmin etmektedir}."
    s13:
      en: "{1 Because bronze required tin from distant mines}, and {2 kings needed bronze} {3 to equip their armies}, {4s the disruption of one route} {5v could set off} {6 a chain of failures} {7 far beyond it}."
      tr: "{1 Tunç için uzak madenlerden gelen kalay gerektiğinden} ve {2 krallar} {3 ordularını donatmak için} {2 tunca ihtiyaç duyduğundan}, {4 tek bir güzergâhın aksaması} {7 o güzergâhın çok ötesinde} {6 bir çöküşler zincirini} {5 başlatabilirdi}."
      structure: cause-result
      note: "“Because”, “and” ile bağlanan iki nedeni birden kapsar. Ana cümle ancak “the disruption” ile başlar."
    s14:
      en: "{1 For some}, {2s the demise of the great powers} {3v proved to be an opportunity}, and {4s Phoenician ports} {5 that had once paid them tribute} {6v began to trade} {7 on their own account}."
      tr: "{2 Büyük güçlerin yok oluşu} {1 kimileri için} {3 bir fırsat oldu} ve {5 bir zamanlar onlara haraç ödeyen} {4 Fenike limanları} {7 kendi hesaplarına} {6 ticaret yapmaya başladı}."
    s15:
      en: "{1v It was} {2s their alphabet} {1 that} {3 eventually} {1 taught} {4 the Greeks} {5 to write for a second time}."
      tr: "{3 Sonunda} {4 Yunanlara} {5 yazı yazmayı ikinci kez} {1 öğreten de} {2 onların alfabesi} {1 oldu}."
      structure: cleft
      note: "“It was … that” çerçevesini kaldırınca düz cümle kalır: “Their alphabet taught …”. Vurgulanan öge Türkçede yüklemin hemen önüne gelir."
keyWords:
  - { lemma: testify, in: s2 }
  - { lemma: intricate, in: s2 }
  - { lemma: disintegrate, in: s3 }
  - { lemma: upheaval, in: s4 }
  - { lemma: obscure, in: s5 }
  - { lemma: impartial, in: s7 }
  - { lemma: correspondence, in: s10 }
  - { lemma: bear out, in: s10 }
  - { lemma: withstand, in: s11 }
  - { lemma: in succession, in: s12 }
  - { lemma: set off, in: s13 }
  - { lemma: demise, in: s14 }
questions:
  q1:
    ask: The writer mentions the Uluburun ship in order to
    options:
      - show that raiders were already active at sea
      - explain why tin became scarce in the region
      - identify the first sign of the coming crisis
      - illustrate how far trade links extended
    answer: D
    evidence: s2
    why: Çok farklı yerlerden gelen yük, ticaretle birbirine bağlanmış bir dünyaya tanıklık eder. Geminin batması krizin işareti olarak sunulmaz; o dönem müreffeh diye anlatılır.
  q2:
    ask: What does the writer infer from the Egyptian carvings?
    options:
      - Ramesses took large numbers of women and children captive
      - Some of the attackers were possibly victims of the turmoil themselves
      - The invaders may have reached Egypt before they attacked Ugarit
      - The battles that Ramesses described probably never took place
    answer: B
    evidence: s8
    why: Arabalardaki kadın ve çocuklar, gelenlerin bir kısmının krizden kaçan mülteciler olabileceğini düşündürür. Yazar yazıtları taraflı bulur, ama savaşların hiç yaşanmadığını söylemez.
  q3:
    ask: Why is drought not accepted as a complete explanation?
    options:
      - The pollen comes from too few sites in the region
      - Written sources make no mention of food shortages
      - The same states had come through earlier shortages
      - Grain could still be shipped in from other kingdoms
    answer: C
    evidence: s11
    why: Bu krallıklar daha önce kıtlıkları atlatmıştı; bu yüzden tek bir felaket yeterli görülmüyor. Yazılı kaynaklar ise kıtlık konusunda susmaz, tersine kuraklığı doğrular.
  q4:
    ask: According to the view that many historians now favour, the kingdoms were vulnerable because
    options:
      - their dependence on one another let trouble spread
      - their armies were equipped with outdated weapons
      - the distant mines that supplied their tin had run out
      - the Phoenician ports had stopped paying them tribute
    answer: A
    evidence: s13
    why: Tek bir güzergâhın aksaması çok uzaklara yayılan bir çöküş zinciri başlatabiliyordu. Fenike limanlarının bağımsızlaşması çöküşün nedeni değil, sonucudur.
  g1:
    gap: The theory sounded convincing, but later experiments failed to ____, and it was abandoned.
    options: [set it off, bear it out, put it off, give it up]
    answer: B
    why: Kuram terk edildiğine göre deneyler onu doğrulamamıştır (“bear out”). “set off” bir olayı başlatmak demektir; deneyler bir kuramı tetiklemez.
  g2:
    gap: As a close friend of one candidate, she could not be an ____ member of the jury.
    options: [obscure, intricate, impartial, eventual]
    answer: C
    why: Adaylardan birinin yakın arkadaşı tarafsız (“impartial”) olamaz. “obscure” az bilinen demektir ve arkadaşlıkla ilgisi yoktur.
  g3:
    gap: Few crops can ____ such long periods of frost without damage.
    options: [testify, disintegrate, glorify, withstand]
    answer: D
    why: Dondan zarar görmeden çıkmak ona dayanmaktır (“withstand”). “disintegrate” dağılmak demektir ve “without damage” ile çelişir.
allowedSpellings: [Hititlerden, güzergâhın, Ramesses, başlatabiliyordu]
