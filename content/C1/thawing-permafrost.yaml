id: thawing-permafrost
level: C1
position: 5
title: When frozen ground begins to breathe
summary: Kuzeyin donmuş toprakları çözüldükçe ısınma kendi kendini nasıl besliyor?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [permafrost, methane, carbon, dioxide, microbe]
paragraphs:
  - s1:
      en: "{1 In parts of Siberia and Alaska}, {2s whole forests} {3v lean} {4 at drunken angles} {5 because the ground beneath them}, {6 solid for thousands of years}, {7 has begun to give way}."
      tr: "{1 Sibirya ile Alaska’nın bazı kesimlerinde} {2 koca ormanlar} {4 sarhoş gibi sağa sola} {3 yatmaktadır}; {5 çünkü altlarındaki}, {6 binlerce yıldır kaskatı duran} {5 zemin} {7 çökmeye başlamıştır}."
    s2:
      en: "{1s This ground} {2v is permafrost}, {3 defined as soil or rock} {4 that stays frozen} {5 for at least two consecutive years}."
      tr: "{1 Bu zemin}, {5 art arda en az iki yıl} {4 donmuş kalan} {3 toprak ya da kaya olarak tanımlanan} {2 permafrosttur}."
    s3:
      en: "{1 Because cold inhibits decay}, {2s the remains of plants and animals} {3v have accumulated} {4 in it} {5 since the ice ages}, {6 largely intact}."
      tr: "{1 Soğuk, çürümeyi engellediği için} {2 bitki ve hayvan kalıntıları} {5 buzul çağlarından bu yana} {6 büyük ölçüde bozulmadan} {4 bu zeminde} {3 birikmiştir}."
    s4:
      en: "{1s The soils of the frozen north} {2v are consequently estimated to contain} {3 nearly twice as much carbon} {4 as does the entire atmosphere}."
      tr: "{2 Bunun sonucunda} {1 donmuş kuzeyin topraklarının}, {4 bütün atmosferdekinin} {3 neredeyse iki katı karbon} {2 içerdiği tahmin edilmektedir}."
      structure: comparison
      note: "“as does the entire atmosphere” içindeki “does”, “contains” fiilinin yerini tutar ve öznenin önüne geçmiştir. Daha çok karbon içeren taraf topraklardır."
  - s5:
      en: "{1 As the Arctic warms}, {2 which it is doing} {3 far faster than the planet as a whole}, {4s microbes} {5 that have long been dormant} {6v resume} {7 their interrupted meal}."
      tr: "{1 Kuzey Kutbu bölgesi ısındıkça} ({2 ki} {3 gezegenin genelinden çok daha hızlı} {2 ısınmaktadır}) {5 uzun süredir uyku hâlinde olan} {4 mikroplar} {7 yarım kalmış yemeklerine} {6 yeniden başlar}."
      structure: reference
      note: "“which it is doing” bir isme değil, “warms” eylemine döner: “ki bunu … yapıyor”. Ara sözü çıkarınca ana cümle kalır: “microbes resume …”."
    s6:
      en: "{1 In well-drained soil} {2sv they emit} {3 mainly carbon dioxide}, {4 whereas in flooded ground} {5 they also produce methane}, {6 a shorter-lived but far more potent greenhouse gas}."
      tr: "{1 Suyu iyi süzülen toprakta} {3 çoğunlukla karbondioksit} {2 salarlar}; {4 su basmış zeminde ise} {6 daha kısa ömürlü ama çok daha güçlü bir sera gazı olan} {5 metanı da üretirler}."
    s7:
      en: "{1s Both gases} {2v trap} {3 heat}, {4 which thaws more ground}, {5 which in turn releases more gas}, {6 so that the original warming is amplified} {7 by its own consequences}."
      tr: "{1 Her iki gaz da} {3 ısıyı} {2 hapseder}, {4 bu ısı daha fazla zemini çözer}, {5 bu da daha fazla gaz açığa çıkarır}; {6 böylece başlangıçtaki ısınma} {7 kendi sonuçlarıyla} {6 güçlenir}."
      structure: relative-clause
      note: "İlk “which” ısıyı, ikincisi zeminin çözülmesi olayının bütününü karşılar. Sondan başa dönmeden, “bu ısı …, bu da …” diye sırayla çevirin."
  - s8:
      en: "{1s How strong this feedback will prove} {2v is difficult to gauge}, {3 not least because the ground does not thaw uniformly}."
      tr: "{1 Bu geri beslemenin ne kadar güçlü olacağını} {2 kestirmek}, {3 özellikle de zemin her yerde aynı biçimde çözülmediği için} {2 zordur}."
      structure: idiom
      note: "“not least because” olumsuz görünse de nedeni öne çıkarır: “özellikle de … olduğu için”."
    s9:
      en: "{1s Most climate models} {2 that include the process} {3v assume} {4 a gradual softening} {5 from the surface downwards}."
      tr: "{2 Bu süreci kapsayan} {1 iklim modellerinin çoğu}, {5 yüzeyden aşağıya doğru} {4 kademeli bir yumuşama} {3 varsayar}."
    s10:
      en: "{1 Where the soil is rich in ice}, {2 however}, {3sv it can subside} {4 abruptly}, {5 creating lakes and landslides} {6 that expose deep layers} {7 within a few summers}."
      tr: "{2 Oysa} {1 toprak, buz bakımından zengin olduğu yerlerde} {4 aniden} {3 çökebilir} ve {7 birkaç yaz içinde} {6 derin katmanları açığa çıkaran} {5 göller ve heyelanlar oluşturabilir}."
    s11:
      en: "{1s A longer growing season} {2v will admittedly allow} {3 shrubs} {4 to absorb extra carbon}, {5 but} {8s few researchers} {9v expect} {6 this to offset the losses} {7 in the long run}."
      tr: "{1 Daha uzun bir büyüme mevsiminin}, {3 çalıların} {4 fazladan karbon emmesine} {2 olanak vereceği doğrudur}; {5 ancak} {8 pek az araştırmacı} {6 bunun} {7 uzun vadede} {6 kayıpları dengelemesini} {9 beklemektedir}."
      structure: concession
      note: "“admittedly” karşı görüşe hak verildiğini haber verir: “… olduğu doğrudur”. Yazarın asıl savını “but” sözcüğünden sonra arayın."
  - s12:
      en: "{1s Headlines} {2v often describe} {3 the region} {4 as a time bomb}, {5 a comparison that many specialists consider misleading}."
      tr: "{1 Manşetler} {3 bölgeyi} {2 sık sık} {4 bir saatli bomba olarak} {2 niteler}; {5 bu, pek çok uzmanın yanıltıcı bulduğu bir benzetmedir}."
    s13:
      en: "{1 In the light of current evidence}, {2sv they anticipate} {3 a persistent leak} {4 lasting for centuries}, {5 comparable to the emissions} {6 of a large industrial nation}."
      tr: "{2 Uzmanlar}, {1 mevcut kanıtlar ışığında}, {6 büyük bir sanayi ülkesinin} {5 salımlarıyla kıyaslanabilecek}, {4 yüzyıllar sürecek} {3 kesintisiz bir sızıntı} {2 öngörmektedir}."
    s14:
      en: "{1 Unlike a nation}, {2s frozen soil} {3v cannot be persuaded} {4 to sign a treaty}, and {5s the loss of its carbon} {6v is effectively irreversible}."
      tr: "{1 Bir ülkenin aksine} {2 donmuş toprak} {4 antlaşma imzalamaya} {3 ikna edilemez} ve {5 içindeki karbonun kaybı} {6 fiilen geri döndürülemez}."
    s15:
      en: "{1s The size of the leak} {2v nevertheless depends on} {3 how high temperatures are allowed to rise}, {6 so} {4s each tonne of coal left unburnt} {5v also keeps} {7 some Siberian carbon} {8 underground}."
      tr: "{2 Yine de} {1 sızıntının büyüklüğü}, {3 sıcaklıkların ne kadar yükselmesine izin verileceğine} {2 bağlıdır}; {6 dolayısıyla} {4 yakılmadan bırakılan her ton kömür}, {7 Sibirya’daki karbonun bir kısmını} {5 da} {8 yer altında} {5 tutar}."
keyWords:
  - { lemma: consecutive, in: s2 }
  - { lemma: inhibit, in: s3 }
  - { lemma: decay, in: s3 }
  - { lemma: dormant, in: s5 }
  - { lemma: potent, in: s6 }
  - { lemma: amplify, in: s7 }
  - { lemma: gauge, in: s8 }
  - { lemma: thaw, in: s8 }
  - { lemma: uniformly, in: s8 }
  - { lemma: offset, in: s11 }
  - { lemma: in the light of, in: s13 }
  - { lemma: irreversible, in: s14 }
questions:
  q1:
    ask: According to the text, what determines whether thawed soil gives off methane?
    options:
      - The age of the remains that it holds
      - The length of the growing season
      - The number of shrubs growing in it
      - How wet the ground is
    answer: D
    evidence: s6
    why: Mikroplar metanı su basmış zeminde üretir; suyu süzülen toprakta çoğunlukla karbondioksit çıkar. Büyüme mevsimi metanla değil, çalıların emdiği karbonla ilgili olarak geçer.
  q2:
    ask: It can be inferred that most climate models
    options:
      - overstate the amount of ice in the soil
      - may underestimate how soon deep layers thaw
      - treat lakes and landslides as the main source of gas
      - expect the deepest layers of soil to soften first
    answer: B
    evidence: s10
    why: Modeller kademeli bir çözülme varsayıyor, oysa ani çökmeler derin katmanları birkaç yazda açığa çıkarabiliyor. Göller ve heyelanlar modellerin öne çıkardığı değil, atladığı olaylardır.
  q3:
    ask: Why do many specialists object to the image of a time bomb?
    options:
      - They believe that new plants will make up for the losses
      - They think that the quantities are too small to matter
      - They expect the release to be slow and drawn out
      - They suspect that the worst has already happened
    answer: C
    evidence: s13
    why: Uzmanlar tek bir patlama değil, yüzyıllar sürecek bir sızıntı bekliyor. Miktarı önemsiz görmüyorlar; onu büyük bir sanayi ülkesinin salımlarıyla kıyaslıyorlar.
  q4:
    ask: What point does the writer make at the end of the text?
    options:
      - Human choices still affect how much carbon the soil loses
      - Carbon that has escaped will return to the soil once it cools
      - Treaties are of little use now that the feedback has begun
      - The coal beneath Siberia is a greater threat than its soil
    answer: A
    evidence: s15
    why: Sızıntının büyüklüğü sıcaklık artışına, o da yakılan yakıta bağlıdır. Toprağın antlaşma imzalayamaması, ülkelerin yaptığı antlaşmaların yararsız olduğu anlamına gelmez.
  g1:
    gap: The volcano had been ____ for six centuries, so the eruption took everyone by surprise.
    options: [potent, consecutive, irreversible, dormant]
    answer: D
    why: Püskürmenin şaşırtması için yanardağın uykuda (“dormant”) olması gerekir. “potent” güçlü demektir ve şaşkınlığı açıklamaz.
  g2:
    gap: Savings on fuel fully ____ the higher price of the car, so in the end we lost nothing.
    options: [offset, amplified, gauged, resumed]
    answer: A
    why: Hiç kayıp olmadığına göre tasarruf fiyat farkını dengelemiştir (“offset”). “amplified” farkı büyütmek olurdu.
  g3:
    gap: The court agreed to reopen the case ____ fresh evidence that pointed to another suspect.
    options: [at the expense of, on behalf of, in the light of, in place of]
    answer: C
    why: Dava yeni kanıtlar ışığında (“in the light of”) yeniden açılır. “on behalf of” bir kişi ya da kurum adına davranmayı anlatır.
allowedSpellings: [Sibirya, permafrosttur, hâlinde, varsayar, unburnt]
