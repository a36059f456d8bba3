id: demographic-transition
level: C1
position: 30
title: Fewer funerals, then fewer cradles
summary: Önce ölümler, sonra doğumlar azalır; aradaki gecikme bir ülkeyi nasıl değiştirir?
topic: society
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [demographer, demographic]
paragraphs:
  - s1:
      en: "{1 In the 1950s} {2s a woman in Türkiye} {3v could expect to bear} {4 about six children}, {5 whereas her great-granddaughter} {6 is likely to have one or two}."
      tr: "{1 1950’lerde} {2 Türkiye’de bir kadının} {4 yaklaşık altı çocuk} {3 doğurması beklenebilirdi}; {5 torununun kızı ise} {6 büyük olasılıkla bir ya da iki çocuk sahibi olacak}."
    s2:
      en: "{1s Much the same trajectory}, {2 known as the demographic transition}, {3v has been followed by countries} {4 that have almost nothing else in common}."
      tr: "{4 Başka hemen hiçbir ortak yanı olmayan} {3 ülkeler de} {2 demografik geçiş diye bilinen}, {1 aşağı yukarı aynı seyri} {3 izlemiştir}."
    s3:
      en: "{1 For most of history}, {2s high birth rates} {3v were cancelled out} {4 by appalling mortality}, {5 with roughly a quarter of all children} {6 dying in infancy}."
      tr: "{1 Tarihin büyük bölümünde} {2 yüksek doğum oranları} {4 korkunç bir ölüm oranıyla} {3 dengeleniyor}, {5 bütün çocukların kabaca dörtte biri} {6 daha bebekken ölüyordu}."
      structure: reduced-clause
      note: "“with + isim + -ing” yapısı “ile” diye çevrilmez. Ana yargıyı somutlaştıran ayrı bir cümle gibi okuyun: “çocukların dörtte biri ölüyordu”."
  - s4:
      en: "{1s The transition} {2v begins} {3 when} {4 better nutrition, sanitation and vaccination} {3 allow more of those children to survive}."
      tr: "{1 Geçiş}, {4 daha iyi beslenme, temizlik altyapısı ve aşılama} {3 bu çocuklardan daha fazlasının yaşamasını sağladığında} {2 başlar}."
    s5:
      en: "{1 Because customs change more slowly than death rates}, {2s the fall in mortality} {3v usually precedes} {4 the fall in births} {5 by a generation or more}."
      tr: "{1 Gelenekler ölüm oranlarından daha yavaş değiştiği için} {2 ölümlerdeki düşüş} {3 genellikle} {4 doğumlardaki düşüşten} {5 en az bir kuşak} {3 önce gelir}."
      structure: preposition
      note: "Sondaki “by” eylemi yapanı değil, aradaki farkın miktarını gösterir: “bir kuşak önce”. “A precedes B” dizilişinde önce olan, öznedir."
    s6:
      en: "{1 It is} {2s this delay}, {3 rather than any new enthusiasm for large families}, {1 that} {6v explains} {4 the unprecedented growth of the twentieth century}, {5 during which humanity almost quadrupled}."
      tr: "{5 İnsan nüfusunun neredeyse dörde katlandığı} {4 yirminci yüzyıldaki benzeri görülmemiş artışı}, {3 kalabalık ailelere yönelik yeni bir heves değil}, {1 işte} {2 bu gecikme} {6 açıklar}."
      structure: cleft
      note: "“It is” ile “that” arasına giren “rather than …” öbeği reddedilen açıklamadır. “that explains” ailelere değil, “this delay” sözüne bağlanır."
  - s7:
      en: "{1s Why parents eventually choose to have fewer offspring} {2v is more disputed}."
      tr: "{1 Anne babaların sonunda neden daha az çocuk yapmayı seçtiği} ise {2 daha tartışmalıdır}."
      structure: noun-clause
      note: "Cümle “Why” ile başlasa da soru değildir. “offspring” sözcüğüne kadar olan bölümün tamamı öznedir."
    s8:
      en: "{1s Economists} {2v stress} {3 that} {4 a child} {5 who was an asset on a farm} {3 becomes a financial liability in a city}, {6 where} {7 rearing one} {6 entails years of schooling}."
      tr: "{1 İktisatçılar}, {5 çiftlikte bir kazanç olan} {4 çocuğun}, {7 çocuk büyütmenin} {6 yıllarca eğitim gerektirdiği} {3 kentte mali bir yüke dönüştüğünü} {2 vurgular}."
    s9:
      en: "{1 Were income the whole explanation}, {2 though}, {3s rural France} {4v would hardly have started limiting its families} {5 a century before industrial Britain did}."
      tr: "{2 Ne var ki} {1 her şeyi gelir açıklasaydı}, {3 kırsal Fransa} {5 sanayileşmiş Britanya’dan bir yüzyıl önce} {4 çocuk sayısını sınırlamaya herhâlde başlamazdı}."
      structure: conditional
      note: "“Were income …”, “If income were …” koşulunun devrik biçimidir. Cümleden çıkan sonuç şudur: Fransa gerçekten daha erken başladı, demek ki gelir tek etken değil."
    s10:
      en: "{1s Demographers} {2v therefore give weight} {3 to the spread of ideas as well}, {4 and above all to the education of girls}, {5 which is among the best predictors of lower fertility}."
      tr: "{2 Bu yüzden} {1 nüfus bilimciler} {3 fikirlerin yayılmasına da}, {4 özellikle de} {5 düşük doğurganlığın en iyi habercilerinden biri olan} {4 kız çocuklarının eğitimine} {2 ağırlık verir}."
  - s11:
      en: "{1 As families shrink}, {2s a country} {3v passes through} {4 a few decades} {5 in which workers are plentiful} {6 and dependants comparatively few}."
      tr: "{1 Aileler küçüldükçe} {2 ülke}, {5 çalışanların bol}, {6 bakmakla yükümlü olunanların görece az} {5 olduğu} {4 birkaç on yıllık bir dönemden} {3 geçer}."
      structure: ellipsis
      note: "“dependants” sözcüğünden sonra “are” yinelenmemiştir: “and dependants are comparatively few”."
    s12:
      en: "{1s South Korea} {2v exploited} {3 this transient advantage} {4 to spectacular effect}, {5sv but it pays off} {6 only if there are jobs} {7 for the young to fill}."
      tr: "{1 Güney Kore} {3 bu gelip geçici üstünlükten} {4 göz kamaştırıcı bir başarıyla} {2 yararlandı}; {5 ama bu üstünlük} {6 ancak} {7 gençlerin girebileceği} {6 işler varsa} {5 karşılığını verir}."
      senses: [pay_off.pv]
    s13:
      en: "{1s The same large generation} {2v later retires}, {3 putting pensions and hospitals under strain} {4 just as the number of taxpayers begins to fall}."
      tr: "{1 Aynı kalabalık kuşak} {2 daha sonra emekli olur} ve {4 tam da vergi ödeyenlerin sayısı düşmeye başlarken} {3 emeklilik sistemini ve hastaneleri baskı altına sokar}."
    s14:
      en: "{1s The theory’s founders} {2v assumed} {3 that fertility would level off} {4 at about two children per woman}, {5 just enough to keep numbers stable}."
      tr: "{1 Kuramın kurucuları}, {3 doğurganlığın}, {5 nüfusun aynı kalmasına ancak yetecek düzeyde}, {4 kadın başına yaklaşık iki çocukta} {3 sabitleneceğini} {2 varsaymıştı}."
    s15:
      en: "{1 In South Korea} {2sv it has sunk} {3 below one}, {4 despite generous subsidies for parents}, and {5sv nobody can yet say} {6 what the final stage of the transition looks like}."
      tr: "{1 Güney Kore’de} {2 bu oran}, {4 anne babalara verilen cömert devlet desteklerine karşın} {3 birin altına} {2 inmiştir} ve {5 henüz kimse} {6 geçişin son evresinin nasıl olduğunu} {5 söyleyememektedir}."
keyWords:
  - { lemma: trajectory, in: s2 }
  - { lemma: mortality, in: s3 }
  - { lemma: precede, in: s5 }
  - { lemma: unprecedented, in: s6 }
  - { lemma: liability, in: s8 }
  - { lemma: rear, in: s8 }
  - { lemma: entail, in: s8 }
  - { lemma: dependant, in: s11 }
  - { lemma: transient, in: s12 }
  - { lemma: pay off, in: s12 }
  - { lemma: level off, in: s14 }
  - { lemma: subsidy, in: s15 }
questions:
  q1:
    ask: According to the text, world population rose so fast in the twentieth century because
    options:
      - large families came back into fashion
      - farms needed more labour than before
      - governments began to pay parents for having more children
      - births stayed high for a time after deaths had fallen
    answer: D
    evidence: s6
    why: Artışı, ölümlerdeki düşüşle doğumlardaki düşüş arasındaki gecikme açıklıyor. Kalabalık ailelere yönelik yeni bir heves, metnin açıkça reddettiği açıklamadır.
  q2:
    ask: Why does the writer compare France with Britain?
    options:
      - To show that wealth alone cannot account for smaller families
      - To illustrate the cost of schooling in industrial cities
      - To argue that French girls were better educated
      - To explain why Britain was the first to industrialise
    answer: A
    evidence: s9
    why: Kırsal Fransa’nın sanayileşmiş Britanya’dan önce davranması, gelirin tek etken olmadığını gösterir. Kızların eğitimi genel bir etken olarak geçer; iki ülke bu açıdan karşılaştırılmaz.
  q3:
    ask: It can be inferred that the generation which gives a country its economic advantage
    options:
      - tends to have more children than its parents did
      - creates enough jobs by its size alone
      - eventually becomes a heavy expense for it
      - retires earlier than those that follow
    answer: C
    evidence: s13
    why: Aynı kalabalık kuşak emekli olunca emeklilik sistemini ve hastaneleri zorlar. Kalabalık olması kendiliğinden iş yaratmaz; üstünlük ancak iş varsa karşılığını verir.
  q4:
    ask: What does the final mention of South Korea suggest about the original theory?
    options:
      - It overrated the effect of subsidies on parents
      - It was mistaken about where the decline would stop
      - It applies to European countries only
      - It correctly predicted that the population would stabilise
    answer: B
    evidence: s15
    why: Kuram doğurganlığın iki çocukta sabitlenmesini bekliyordu, oysa oran birin altına indi. Devlet destekleri kuramın bir öngörüsü olarak değil, düşüşü durduramayan bir önlem olarak geçer.
  g1:
    gap: Nothing like it had ever happened before; the scale of the protest was entirely ____.
    options: [transient, plentiful, stable, unprecedented]
    answer: D
    why: Daha önce hiç yaşanmamış bir şey “unprecedented” ile nitelenir. “transient” kısa sürmeyi anlatır, ilk kez olmayı değil.
  g2:
    gap: After climbing steeply for months, unemployment has begun to ____ and is now neither rising nor falling.
    options: [pay off, take off, level off, show off]
    answer: C
    why: Ne artan ne azalan bir oran sabitlenmiştir (“level off”). “take off” hızla yükselmeye başlamaktır.
  g3:
    gap: Restoring the palace will ____ closing it to visitors for at least two years.
    options: [entail, rear, exploit, bear]
    answer: A
    why: Onarım, sarayın kapatılmasını gerektirecektir; “entail” ardından “-ing” alır. “exploit” bir fırsattan ya da kaynaktan yararlanmaktır.
allowedSpellings: [yinelenmemiştir, herhâlde]
