id: fire-suppression-megafires
level: C1
position: 17
title: How a century of firefighting fed the flames
summary: Her yangını hemen söndürmek, ormanları neden daha büyük yangınlara hazırladı?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [pine]
paragraphs:
  - s1:
      en: "{1 In the summer of 1910}, {2s fires} {3v ravaged} {4 over a million hectares of the American Northwest}, {5 killing more than eighty people} {6 and leaving the young Forest Service determined} {7 to prevent any recurrence}."
      tr: "{1 1910 yazında} {2 yangınlar}, {4 Amerika’nın kuzeybatısında bir milyon hektardan fazla alanı} {3 kasıp kavurdu}, {5 sekseni aşkın insanın ölümüne yol açtı} {6 ve yeni kurulmuş Orman İdaresini} {7 felaketin yinelenmesini önlemeye} {6 kararlı hâle getirdi}."
    s2:
      en: "{1 From 1935}, {2s its official policy} {3v required} {4 that every blaze be brought under control} {5 by ten o’clock} {6 on the morning after it was reported}."
      tr: "{1 1935’ten itibaren} {2 kurumun resmî politikası}, {4 her yangının} {6 ihbar edildiği günün ertesi sabahı} {5 saat ona kadar} {4 denetim altına alınmasını} {3 şart koşuyordu}."
      structure: subjunctive
      note: "“require that” ardından fiil yalın kalır; “be brought” bu yüzden çekimsizdir. Olmuş bir şeyi değil, isteneni anlatır: “alınmasını”."
    s3:
      en: "{1v So effective was} {2s the campaign} {3 that} {4 the area burnt each year} {3 dwindled} {5 to a fraction of its former size}."
      tr: "{2 Bu mücadele} {1 o kadar etkili oldu} {3 ki} {4 her yıl yanan alan}, {5 eski büyüklüğünün küçük bir bölümüne} {3 geriledi}."
      structure: inversion
      note: "Düz sıra “The campaign was so effective that …” olurdu. Sıfat vurgu için başa çekilince “was” da öznenin önüne geçer."
  - s4:
      en: "{1s What the foresters had overlooked} {2v was that} {3 many dry western forests} {4 had evolved with fire} {5 and depended on its regular return}."
      tr: "{1 Ormancıların gözden kaçırdığı şey} {2 şuydu}: {3 Batıdaki birçok kuru orman} {4 yangınla birlikte evrimleşmişti} {5 ve yangının düzenli olarak yinelenmesine bağımlıydı}."
    s5:
      en: "{1s Scars preserved in tree rings} {2v reveal} {3 that low flames once crept} {4 through these pine woods} {5 every decade or so}, {6 ignited by lightning or by Indigenous peoples}."
      tr: "{1 Ağaç halkalarında korunmuş yanık izleri}, {6 yıldırımın ya da yerli halkların tutuşturduğu} {3 alçak alevlerin bir zamanlar} {5 aşağı yukarı on yılda bir} {4 bu çam ormanlarının içinde} {3 ağır ağır ilerlediğini} {2 ortaya koyuyor}."
    s6:
      en: "{1s Such fires} {2v consumed} {3 fallen branches and seedlings} {4 while leaving mature trees}, {5 insulated by their thick bark}, {4 largely unscathed}."
      tr: "{1 Bu tür yangınlar} {3 dökülmüş dalları ve fideleri} {2 yakıp tüketiyor}, {5 kalın kabukları sayesinde ısıdan korunan} {4 yetişkin ağaçları ise büyük ölçüde hasarsız bırakıyordu}."
    s7:
      en: "{1 Once those fires were suppressed}, {2s debris} {3v accumulated} {4 on the ground} and {5s dense young growth} {6v formed} {7 a ladder} {8 by which flames could climb} {9 into the canopy}."
      tr: "{1 Bu yangınlar bastırılınca} {4 yerde} {2 döküntü} {3 birikti} ve {5 sık genç bitki örtüsü}, {8 alevlerin} {9 ağaçların tepe örtüsüne} {8 tırmanabileceği} {7 bir merdiven} {6 oluşturdu}."
      structure: relative-clause
      note: "“by which”, “ladder” sözcüğüne döner ve aracı bildirir: Alevler o merdivenle tırmanır. Türkçede “tırmanabileceği bir merdiven” demek yeter."
  - s8:
      en: "{1 Because crews extinguish the mild fires so reliably}, {2s those that escape} {3v tend to do so} {4 in the hottest, windiest weather}, {5 when decades of fuel burn} {6 with uncontrollable intensity}."
      tr: "{1 Ekipler hafif yangınları böylesine şaşmaz biçimde söndürdüğü için} {2 önü alınamayanlar}, {3 genellikle} {5 onlarca yıllık yakıtın} {6 önlenemez bir şiddetle} {5 yandığı} {4 en sıcak, en rüzgârlı havalarda} {3 denetimden çıkar}."
      structure: reference
      note: "“those”, “fires” yerine; “do so” ise “escape” yerine kullanılmıştır. İkisini de açarak okuyun."
    s9:
      en: "{1s A warming climate} {2v has aggravated} {3 the problem} {4 by lengthening the fire season} {5 and making vegetation more flammable}."
      tr: "{1 Isınan iklim}, {4 yangın mevsimini uzatarak} {5 ve bitki örtüsünü daha kolay tutuşur hâle getirerek} {3 sorunu} {2 ağırlaştırmıştır}."
    s10:
      en: "{1sv It would be misleading}, {2 though}, {3 to blame suppression for every catastrophe}, {4 since many high mountain forests} {5 have always burnt rarely but fiercely}, {6 whatever people did}."
      tr: "{2 Yine de} {3 her felaketten söndürme politikasını sorumlu tutmak} {1 yanıltıcı olur}; {4 çünkü birçok yüksek dağ ormanı}, {6 insanlar ne yaparsa yapsın}, {5 öteden beri seyrek ama şiddetli yanmıştır}."
  - s11:
      en: "{1s The ten o’clock rule} {2v was abandoned} {3 in the 1970s}, and {4s managers} {5v now resort to} {6 burning forests deliberately} {7 in cool, damp conditions}, {8 often after thinning them}."
      tr: "{1 Saat on kuralı} {3 1970’lerde} {2 terk edildi}; {4 yöneticiler} {5 artık} {6 ormanları}, {8 çoğu kez seyrelttikten sonra}, {7 serin ve nemli koşullarda} {6 bilerek yakma} {5 yoluna başvuruyor}."
      senses: [resort_to.pv]
    s12:
      en: "{1s Areas treated in this way} {2v generally suffer} {3 less severe damage} {4 when a wildfire arrives}, {5 yet} {6s the work} {7v proceeds} {8 far more slowly than ecologists recommend}."
      tr: "{1 Bu şekilde işlem görmüş alanlar}, {4 orman yangını geldiğinde} {2 genellikle} {3 daha hafif zarar} {2 görüyor}; {5 ancak} {6 çalışmalar} {8 ekologların önerdiğinden çok daha yavaş} {7 ilerliyor}."
    s13:
      en: "{1s Residents} {2v object to the smoke}, {3s suitable days} {4v are few}, and {5s houses} {6v have proliferated} {7 along the forest edge}, {8 where a single mistake could be ruinous}."
      tr: "{1 Bölge sakinleri} {2 dumana itiraz ediyor}, {3 uygun günler} {4 az} ve {8 tek bir hatanın yıkıcı olabileceği} {7 orman kıyısı boyunca} {5 evler} {6 hızla çoğalmış durumda}."
    s14:
      en: "{1s An official} {2 whose planned fire gets out of control} {3v will be held personally responsible}, {4 whereas one who lets the fuel pile up} {5 will probably have retired} {6 before it burns}."
      tr: "{2 Planladığı yangın denetimden çıkan} {1 bir yetkili} {3 bizzat sorumlu tutulacaktır}; {4 oysa yakıtın birikmesine göz yuman bir yetkili}, {6 o yakıt yanmadan önce} {5 muhtemelen emekli olmuş olacaktır}."
keyWords:
  - { lemma: ravage, in: s1 }
  - { lemma: recurrence, in: s1 }
  - { lemma: blaze, in: s2 }
  - { lemma: ignite, in: s5 }
  - { lemma: unscathed, in: s6 }
  - { lemma: suppress, in: s7 }
  - { lemma: debris, in: s7 }
  - { lemma: aggravate, in: s9 }
  - { lemma: flammable, in: s9 }
  - { lemma: fiercely, in: s10 }
  - { lemma: resort to, in: s11 }
  - { lemma: ruinous, in: s13 }
questions:
  q1:
    ask: What was the effect of the frequent fires of the past on dry pine forests?
    options:
      - They often killed the oldest trees.
      - They cleared away dead wood but did little harm to older pines.
      - They encouraged a dense growth of young trees.
      - They drove Indigenous peoples to move elsewhere.
    answer: B
    evidence: s6
    why: Alçak alevler dalları ve fideleri yakıyor, yetişkin ağaçlara pek dokunmuyordu. Sık genç bitki örtüsü bu yangınların değil, onların bastırılmasının sonucudur.
  q2:
    ask: Why does the writer mention high mountain forests?
    options:
      - To show where deliberate burning may work best
      - To give an example of the damage done in 1910
      - To show that the fire season has grown longer
      - To show that some severe fires have other causes
    answer: D
    evidence: s10
    why: Bu ormanlar zaten hep şiddetli yandığı için her felaket söndürme politikasına bağlanamaz; yazar savını sınırlıyor. Yangın mevsiminin uzaması ise iklimle ilgili ayrı bir noktadır.
  q3:
    ask: Which of the following is given as an obstacle to deliberate burning?
    options:
      - The spread of houses close to the forest
      - The ten o’clock rule, which still applies
      - Doubts among ecologists about its value
      - A shortage of trained crews
    answer: A
    evidence: s13
    why: Orman kıyısında çoğalan evler, küçük bir hatayı bile çok tehlikeli kılıyor. Ekologlar yönteme kuşkuyla bakmıyor; tersine daha hızlı uygulanmasını öneriyor.
  q4:
    ask: What does the final sentence imply about officials?
    options:
      - They usually retire early because of the strain.
      - They know too little about how fuel builds up.
      - They risk less by leaving the forest alone.
      - They are rewarded for taking bold action.
    answer: C
    evidence: s14
    why: Planladığı yangın denetimden çıkan yetkili suçlanıyor, hiçbir şey yapmayan ise bedel ödemiyor. Emeklilik, işin yıpratıcılığını değil, sonucun ne kadar geç ortaya çıktığını anlatmak için anılıyor.
  g1:
    gap: With no medicine left, the doctors had to ____ traditional herbal remedies to treat the wounded.
    options: [object to, resort to, amount to, belong to]
    answer: B
    why: Başka çare kalmayınca bir yola başvurmak “resort to” ile anlatılır. “object to” karşı çıkmak demektir; yaralıları tedavi etme amacıyla bağdaşmaz.
  g2:
    gap: While both passengers suffered serious injuries, the driver escaped ____, without so much as a bruise.
    options: [unabated, unfounded, unwarranted, unscathed]
    answer: D
    why: Ağır yaralanan yolcuların tersine en ufak bir yara bile almayan sürücü, zarar görmeden (“unscathed”) kurtulmuştur. “unabated” (şiddeti azalmamış), “unfounded” (asılsız) ve “unwarranted” (yersiz) bir kişinin durumunu anlatmaz.
  g3:
    gap: Building more roads may actually ____ traffic problems, making the queues longer than before.
    options: [suppress, insulate, aggravate, extinguish]
    answer: C
    why: Kuyruklar uzadığına göre sorun ağırlaşıyor (“aggravate”). “suppress” bastırmak demektir; o durumda kuyrukların kısalması beklenirdi.
allowedSpellings: [evrimleşmişti, hâle, resmî, çekimsizdir, rüzgârlı, ekologların]
