id: dark-matter-evidence
level: C1
position: 13
title: Weighing what no one can see
summary: Gök bilimciler, hiç görmedikleri karanlık maddenin varlığından neden bu kadar emin?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [galaxy, cluster, gravity, astronomer]
paragraphs:
  - s1:
      en: "{1 In 1933}, {2s the Swiss astronomer Fritz Zwicky} {3v noticed} {4 that} {5 the galaxies in a distant cluster} {4 were moving} {6 far too fast to be held together} {7 by their visible mass}."
      tr: "{2 İsviçreli gök bilimci Fritz Zwicky}, {1 1933’te}, {5 uzak bir kümedeki gök adaların}, {7 görünür kütleleriyle} {6 bir arada tutulamayacak kadar hızlı} {4 hareket ettiğini} {3 fark etti}."
      structure: cause-result
      note: "“too fast to be held together” içinde “not” yoktur ama anlam olumsuzdur: “bir arada tutulamayacak kadar hızlı”."
    s2:
      en: "{1 Since the cluster had evidently not flown apart}, {2sv he inferred} {3 that} {4 some unseen substance} {3 must be supplying} {5 the additional gravity}."
      tr: "{1 Küme belli ki dağılmamış olduğundan}, {5 ek kütle çekimini} {4 görünmeyen bir maddenin} {3 sağlıyor olması gerektiği} {2 sonucunu çıkardı}."
    s3:
      en: "{1 For nearly four decades}, {2s most of his colleagues} {3v treated} {4 the discrepancy} {5 as a curiosity} {6 that better measurements would eventually remove}."
      tr: "{2 Meslektaşlarının çoğu} {1 kırk yıla yakın bir süre} {4 bu tutarsızlığı}, {6 daha iyi ölçümlerin er geç ortadan kaldıracağı} {5 bir tuhaflık olarak} {3 gördü}."
  - s4:
      en: "{1s What changed their minds} {2v was the meticulous work} {3 of Vera Rubin and others}, {4 who in the 1970s measured} {5 how quickly spiral galaxies rotate}."
      tr: "{1 Fikirlerini değiştiren şey}, {4 1970’lerde} {5 sarmal gök adaların ne kadar hızlı döndüğünü} {4 ölçen} {3 Vera Rubin ile başkalarının} {2 titiz çalışmaları oldu}."
      structure: cleft
      note: "“What changed their minds” bütünüyle öznedir: “fikirlerini değiştiren şey”. Asıl haber “was” fiilinden sonra gelir."
    s5:
      en: "{1 Were a galaxy’s mass concentrated} {2 in its luminous centre}, {3s stars on the periphery} {4v would orbit more slowly} {5 than those further in}, {6 just as Neptune travels more slowly than Mercury}."
      tr: "{1 Bir gök adanın kütlesi} {2 ışık saçan merkezinde} {1 toplanmış olsaydı}, {6 tıpkı Neptün’ün Merkür’den yavaş ilerlemesi gibi}, {3 dış kenardaki yıldızlar} {5 daha içeridekilere göre} {4 yörüngede daha yavaş dolanırdı}."
      structure: inversion
      note: "“Were … concentrated”, “If … were concentrated” demektir. Koşul gerçek dışıdır; kütlenin aslında merkezde toplanmadığını anlarız."
    s6:
      en: "{1 Instead}, {2s the speeds} {3v remained roughly constant} {4 out to the visible edge}, {5 as though each galaxy were embedded} {6 in a vast, invisible sphere of matter}."
      tr: "{1 Oysa} {2 hızlar}, {5 sanki her gök ada} {6 uçsuz bucaksız, görünmez bir madde küresinin içine} {5 gömülüymüş gibi}, {4 görünür kenara kadar} {3 aşağı yukarı sabit kalıyordu}."
  - s7:
      en: "{1s This conclusion} {2v has since been corroborated} {3 by methods} {4 that owe nothing to the motion of stars}."
      tr: "{1 Bu sonuç}, {4 yıldızların hareketine hiçbir biçimde dayanmayan} {3 yöntemlerle} {2 sonradan doğrulanmıştır}."
    s8:
      en: "{1 Because mass deflects light}, {2s a cluster} {3v distorts} {4 the images of galaxies behind it}, and {5s the degree of distortion} {6v reveals} {7 where that mass lies}."
      tr: "{1 Kütle ışığı saptırdığı için} {2 bir küme}, {4 arkasındaki gök adaların görüntülerini} {3 çarpıtır} ve {5 çarpılmanın derecesi} {7 o kütlenin nerede bulunduğunu} {6 ortaya koyar}."
    s9:
      en: "{1 In the Bullet Cluster}, {2 formed when two clusters collided}, {3s the hot gas} {4 that makes up most of the ordinary matter} {5v was slowed} {6 by the impact}."
      tr: "{2 İki kümenin çarpışmasıyla oluşan} {1 Mermi Kümesi’nde}, {4 sıradan maddenin çoğunu oluşturan} {3 sıcak gaz}, {6 çarpmanın etkisiyle} {5 yavaşlamıştır}."
    s10:
      en: "{1s The bulk of the mass}, {2 however}, {3v appears to have passed straight through}, {4sv and it now lies} {5 on either side of the gas}."
      tr: "{1 Kütlenin büyük bölümü} {2 ise} {3 dosdoğru geçip gitmiş görünmekte} {4 ve bugün} {5 gazın iki yanında} {4 bulunmaktadır}."
      structure: hedging
      note: "“appears to have passed” geçmişteki bir olay hakkında bugünkü izlenimi verir: “geçmiş görünüyor”. Olay gözlenmemiş, izlerinden çıkarılmıştır."
    s11:
      en: "{1s Faint patterns} {2 in the radiation left by the early universe} {3v likewise indicate} {4 that} {5 dark matter} {4 outweighs} {6 the ordinary kind} {4 by about five to one}."
      tr: "{2 Erken evrenden kalan ışınımdaki} {1 belli belirsiz örüntüler} {3 de aynı şekilde}, {5 karanlık maddenin} {4 kütlece} {6 sıradan maddenin} {4 yaklaşık beş katı olduğunu} {3 göstermektedir}."
  - s12:
      en: "{1s The substance itself} {2 nonetheless} {3v remains elusive}, {4 for decades of searching} {5 with detectors buried deep underground} {6 have produced no confirmed particle}."
      tr: "{1 Maddenin kendisi} {2 yine de} {3 bir türlü ele geçmemektedir}; {4 çünkü} {5 yerin derinliklerine gömülü algılayıcılarla} {4 onlarca yıldır süren aramalar} {6 doğrulanmış tek bir parçacık bile ortaya çıkarmamıştır}."
      structure: cause-result
      note: "Buradaki “for”, “decades” ile birleşip “onlarca yıldır” olmaz; “çünkü” anlamında bağlaçtır. “decades of searching” yeni cümlenin öznesidir."
    s13:
      en: "{1s A minority of physicists} {2 therefore} {3v prefer to modify} {4 the law of gravity}, {5 an approach that describes individual galaxies} {6 with remarkable accuracy}."
      tr: "{2 Bu yüzden} {1 azınlıktaki bir grup fizikçi} {4 kütle çekimi yasasını} {3 değiştirmeyi yeğler}; {5 bu yaklaşım tek tek gök adaları} {6 dikkate değer bir doğrulukla} {5 betimler}."
    s14:
      en: "{1 Applied to clusters}, {2 though}, {3s their equations} {4v still require} {5 some unseen mass}, {6 which is precisely what they were devised to avoid}."
      tr: "{2 Ancak} {3 bu fizikçilerin denklemleri}, {1 kümelere uygulandığında} {5 bir miktar görünmeyen kütleyi} {4 yine gerektirir}; {6 oysa bu denklemler tam da bundan kaçınmak için tasarlanmıştır}."
    s15:
      en: "{1 For the present}, {2s astronomers} {3v can map} {4 dark matter} {5 across billions of light years} {6 without being able to say} {7 what it is made of}."
      tr: "{2 Gök bilimciler} {1 şimdilik}, {7 nelerden oluştuğunu} {6 söyleyemeseler de} {4 karanlık maddenin} {5 milyarlarca ışık yılı boyunca} {3 haritasını çıkarabilmektedir}."
keyWords:
  - { lemma: infer, in: s2 }
  - { lemma: discrepancy, in: s3 }
  - { lemma: meticulous, in: s4 }
  - { lemma: luminous, in: s5 }
  - { lemma: periphery, in: s5 }
  - { lemma: corroborate, in: s7 }
  - { lemma: deflect, in: s8 }
  - { lemma: collide, in: s9 }
  - { lemma: bulk, in: s10 }
  - { lemma: nonetheless, in: s12 }
  - { lemma: elusive, in: s12 }
  - { lemma: for the present, in: s15 }
questions:
  q1:
    ask: How did most astronomers at first respond to Zwicky’s finding?
    options:
      - They expected improved data to make the puzzle disappear.
      - They assumed that the cluster was flying apart.
      - They took it as a flaw in the law of gravity.
      - They began measuring how spiral galaxies rotate.
    answer: A
    evidence: s3
    why: Meslektaşları tutarsızlığın daha iyi ölçümlerle ortadan kalkacağını düşündü. Dönüş hızı ölçümleri ilk tepki değildi; onlarca yıl sonra fikirleri değiştiren gelişmeydi.
  q2:
    ask: Why does the writer mention Neptune and Mercury?
    options:
      - To show that unseen matter also affects planets
      - To explain how Rubin calculated the distance to each galaxy
      - To illustrate the pattern that Rubin actually found
      - To illustrate what a mainly central mass would lead to
    answer: D
    evidence: s5
    why: Gezegenler, kütle merkezde toplandığında dıştaki cisimlerin daha yavaş dolandığına örnek veriliyor. Rubin’in bulduğu ise bu değil, hızların sabit kalmasıydı.
  q3:
    ask: What makes the Bullet Cluster important evidence?
    options:
      - Its gas gained speed during the collision.
      - Its mass lies mostly apart from its gas.
      - Its stars orbit at a roughly constant speed.
      - Its radiation dates from the early universe.
    answer: B
    evidence: s10
    why: Sıradan maddenin çoğu olan gaz ortada kalırken kütlenin büyük bölümü iki yana geçmiş. Çarpışma gazı hızlandırmadı, yavaşlattı.
  q4:
    ask: What weakness does the writer see in theories that modify gravity?
    options:
      - They describe individual galaxies rather poorly.
      - They rely on particles that detectors have failed to find.
      - They cannot do without hidden matter altogether.
      - They have yet to be applied to clusters.
    answer: C
    evidence: s14
    why: Bu denklemler kümelerde yine görünmeyen kütleye ihtiyaç duyuyor. Bulunamayan parçacıklar ise bu kuramların değil, karanlık madde görüşünün sorunu olarak anılıyor.
  g1:
    gap: The police became suspicious because of a ____ between the two witnesses’ statements, which gave different times for the robbery.
    options: [periphery, discrepancy, bulk, consensus]
    answer: B
    why: Farklı saatler veren ifadeler arasında tutarsızlık (“discrepancy”) vardır. “consensus” da “between” alabilir ama görüş birliği demektir.
  g2:
    gap: The telescope was small and badly made; it ____ allowed its owner to make several major discoveries.
    options: [therefore, likewise, nonetheless, moreover]
    answer: C
    why: Kötü bir araçla büyük keşif yapmak beklentiye aykırıdır; “nonetheless” bu karşıtlığı kurar. “therefore” kusuru keşiflerin nedeni yapardı.
  g3:
    gap: Her story was doubted until newly found letters ____ it in every detail and proved her right.
    options: [corroborated, deflected, inferred, distorted]
    answer: A
    why: Mektuplar onu haklı çıkardığına göre anlattıklarını doğrulamış (“corroborated”). “inferred” sonuç çıkarmak demektir; bunu mektuplar değil, insanlar yapar.
