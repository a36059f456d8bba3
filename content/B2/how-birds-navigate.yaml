id: how-birds-navigate
level: B2
position: 13
title: Three compasses and a map
summary: Göçmen kuşlar yönlerini doğuştan bilir; nerede olduklarını ise öğrenmeleri gerekir.
topic: science
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [compass, starlings, magnetic]
paragraphs:
  - s1:
      en: "{1s Many birds} {2v migrate} {3 thousands of kilometres} and {4v return} {5 to precisely the same nest}, {6 guided by at least three natural compasses}."
      tr: "{1 Birçok kuş}, {6 en az üç doğal pusulanın kılavuzluğunda} {3 binlerce kilometre} {2 göç eder} ve {5 tam olarak aynı yuvaya} {4 döner}."
    s2:
      en: "{1 By day} {2sv they steer} {3 by the sun}, {4 using an internal clock} {5 to allow for its movement across the sky}."
      tr: "{1 Gündüzleri} {3 güneşe göre} {2 yön bulurlar}; {5 güneşin gökyüzündeki hareketini hesaba katmak için} {4 de bir iç saatten yararlanırlar}."
    s3:
      en: "{1s Those that travel at night} {2v locate} {3 north} {4 by finding the point} {5 around which the stars appear to rotate}."
      tr: "{1 Gece yol alanlar}, {5 çevresinde yıldızların dönüyormuş gibi göründüğü} {4 noktayı bularak} {3 kuzeyin} {2 yerini belirler}."
      structure: relative-clause
      note: "“around which” içindeki “which”, “the point” demektir. Önce “yıldızlar bu noktanın çevresinde döner” diye kurun, sonra adın önüne taşıyın."
    s4:
      en: "{1 When clouds hide both sun and stars}, {2s birds} {3v can make up for} {4 the loss} {5 by detecting the Earth’s magnetic field}, {6 probably with special molecules in their eyes}."
      tr: "{1 Bulutlar hem güneşi hem yıldızları gizlediğinde} {2 kuşlar}, {6 muhtemelen gözlerindeki özel moleküllerle} {5 Dünya’nın manyetik alanını algılayarak} {4 bu kaybı} {3 telafi edebilir}."
  - s5:
      en: "{1s A compass}, {2 though}, {3v cannot tell} {4 travellers} {5 where they are}, {6 as a famous experiment made clear}."
      tr: "{2 Ne var ki}, {6 ünlü bir deneyin açıkça gösterdiği gibi}, {1 pusula} {4 yolculara} {5 nerede olduklarını} {3 söyleyemez}."
    s6:
      en: "{1 In the mid-twentieth century}, {2s about 11,000 starlings} {3 heading for Britain and northern France} {4v were captured} {5 in the Netherlands}, {6v transported} {7 by plane} and {8v released} {9 in Switzerland}."
      tr: "{1 Yirminci yüzyılın ortalarında}, {3 Britanya’ya ve Kuzey Fransa’ya gitmekte olan} {2 yaklaşık 11.000 sığırcık} {5 Hollanda’da} {4 yakalandı}, {7 uçakla} {6 taşındı} ve {9 İsviçre’de} {8 salıverildi}."
      structure: reduced-clause
      note: "“heading for …” yüklem değildir; “which were heading” yerine geçer ve sığırcıkları niteler. Asıl yüklem “were captured” ile başlar."
    s7:
      en: "{1s The young birds}, {2 which had never made the journey}, {3v kept to} {4 their original direction} and {5v ended up} {6 as far south as Spain}."
      tr: "{2 Bu yolculuğu daha önce hiç yapmamış olan} {1 genç kuşlar} {4 başlangıçtaki yönlerini} {3 korudu} ve {5 sonunda} {6 güneye, ta İspanya’ya kadar} {5 indi}."
    s8:
      en: "{1s The adults}, {2 in contrast}, {3v changed course} and {4v flew} {5 north-west} {6 towards their usual winter destination}."
      tr: "{2 Buna karşılık} {1 yetişkinler} {3 rota değiştirdi} ve {6 kışın her zaman gittikleri yere doğru}, {5 kuzeybatıya} {4 uçtu}."
    s9:
      en: "{1sv It seems that} {2 the direction is innate}, {3 whereas the map has to be learnt}, {4 perhaps from landmarks, smells and magnetic patterns} {5 noticed along the way}."
      tr: "{1 Görünüşe göre} {2 yön doğuştan geliyor}; {3 haritanın ise}, {4 belki} {5 yol boyunca fark edilen} {4 belirgin yer işaretlerinden, kokulardan ve manyetik örüntülerden} {3 öğrenilmesi gerekiyor}."
      structure: hedging
      note: "“It seems” ve “perhaps” iki ayrı yerde ihtiyat payı bırakır. Bu cümleyi kesin bir bulgu gibi veren çeviri yanlış olur."
keyWords:
  - lemma: migrate
    pos: verb
    in: s1
    tr: göç etmek
    example: These whales migrate to warmer waters every winter.
    pattern: migrate from A to B
    synonymsEn: [move, travel, relocate, emigrate]
    synonymsTr: [göçmek, yer değiştirmek, taşınmak]
    otherSensesTr: [aktarmak, taşımak]
  - lemma: precisely
    pos: adverb
    in: s1
    tr: tam olarak
    example: Nobody knows precisely how old the tree is.
    synonymsEn: [exactly, accurately, just]
    synonymsTr: [tam, tamı tamına, kesin olarak, aynen]
    otherSensesTr: [titizlikle, kesinlikle, kelimesi kelimesine, dikkatle, özellikle]
  - lemma: allow for
    pos: phrasal verb
    in: s2
    tr: hesaba katmak
    example: Leave early to allow for delays on the motorway.
    synonymsEn: [take into account, consider, adjust for, compensate for, make up for]
    synonymsTr: [göz önünde bulundurmak, dikkate almak, pay bırakmak]
    otherSensesTr: [olanak tanımak, imkân vermek, izin vermek]
  - lemma: rotate
    pos: verb
    in: s3
    tr: ekseni çevresinde dönmek
    example: The hands of a clock rotate around a small metal pin.
    synonymsEn: [turn, spin, revolve, circle]
    synonymsTr: [dönmek, ekseni çevresinde dönmek, deveran etmek, devir yapmak]
    otherSensesTr: [döndürmek, dönüşümlü yapmak, nöbetleşmek, çevirmek, bir merkez çevresinde dönmek]
  - lemma: make up for
    pos: phrasal verb
    in: s4
    tr: telafi etmek
    example: She worked all weekend to make up for the days she had missed.
    synonymsEn: [compensate, compensate for, offset, balance, allow for]
    synonymsTr: [karşılamak, gidermek, dengelemek, açığını kapatmak]
    otherSensesTr: [kapatmak]
  - lemma: detect
    pos: verb
    in: s4
    form: detecting
    tr: algılamak, saptamak
    example: Sharks can detect tiny amounts of blood in the water.
    synonymsEn: [sense, notice, perceive, identify, discover]
    synonymsTr: [tespit etmek, sezmek, fark etmek, bulmak]
    otherSensesTr: [ortaya çıkarmak, keşfetmek, belirlemek, ayırt etmek, anlamak]
  - lemma: in contrast
    pos: linker
    in: s8
    tr: buna karşılık
    example: The coast is mild in winter; the mountains, in contrast, are bitterly cold.
    synonymsEn: [by contrast, on the other hand, conversely, however, whereas]
    synonymsTr: [aksine, tersine, öte yandan, oysa]
  - lemma: destination
    pos: noun
    in: s8
    tr: varış yeri, gidilen yer
    example: We reached our destination shortly before midnight.
    synonymsEn: [goal, end point, target]
    synonymsTr: [gidilecek yer, hedef, varış noktası, menzil]
  - lemma: innate
    pos: adjective
    in: s9
    tr: doğuştan gelen
    example: Babies have an innate ability to suck and swallow.
    synonymsEn: [inborn, instinctive, natural, inherited, hereditary]
    synonymsTr: [doğuştan, içgüdüsel, kalıtsal, doğal]
    otherSensesTr: [özünde olan]
  - lemma: landmark
    pos: noun
    in: s9
    form: landmarks
    tr: nirengi noktası, simge yapı
    example: The clock tower is a useful landmark if you get lost.
    synonymsEn: [marker, feature, reference point]
    synonymsTr: [nirengi noktası, işaret noktası, yer işareti]
    otherSensesTr: [dönüm noktası, simge yapı, anıt, işaret, yön bulduran belirgin yer]
questions:
  q1:
    ask: According to the passage, birds need a sense of time because
    options:
      - they must reach the nest before others do
      - the magnetic field is weaker at night
      - they must set off before the stars come out
      - the sun changes its place in the sky
    answer: D
    evidence: s2
    why: İç saat, güneşin gökyüzünde yer değiştirmesini hesaba katmaya yarar. Yıldızlar metinde geçer ama yola çıkış saatiyle ilişkilendirilmez.
  q2:
    ask: The writer is least certain about
    options:
      - how birds sense the magnetic field
      - whether birds make use of the stars
      - whether birds can travel in cloudy weather
      - where older starlings spend the winter
    answer: A
    evidence: s4
    why: Gözdeki moleküller “probably” kaydıyla anılır; algılamanın yolu kesin değildir. Kuşların bulutlu havada yön bulabildiği ise çekincesiz söylenir.
  q3:
    ask: It can be inferred that some of the young starlings reached Spain because they
    options:
      - followed the older birds in the group
      - had lost the use of their compasses
      - failed to correct for their new starting point
      - remembered the route from an earlier year
    answer: C
    evidence: s7
    why: Gençler İsviçre’ye taşındıkları hâlde eski yönlerinde uçtu. Yönü koruyabilmeleri pusulalarının çalıştığını gösterir; eksik olan haritaydı.
  q4:
    ask: The experiment is described mainly to show that
    options:
      - knowing one’s position takes experience
      - one compass is more accurate than the others
      - birds depend on smell more than on sight
      - being captured disturbs a bird’s inner clock
    answer: A
    evidence: s9
    why: Rotayı yalnızca yolculuğu daha önce yapmış kuşlar düzeltebildi; demek ki harita öğreniliyor. Deney pusulaları birbiriyle karşılaştırmaz.
  g1:
    gap: The hotel gave us a free dinner to ____ the noise that had kept us awake.
    options: [head for, make up for, keep to, look for]
    answer: B
    why: Ücretsiz yemek, verilen rahatsızlığı telafi etmek içindir. “head for” da “for” ile biter ama bir yere yönelmek demektir.
  g2:
    gap: A spider’s skill at building webs is ____; it needs no teaching or practice.
    options: [magnetic, original, innate, usual]
    answer: C
    why: Öğretim ve alıştırma gerektirmeyen beceri doğuştan gelir. “original” özgün ya da ilk demektir; öğrenilmemiş olmayı anlatmaz.
  g3:
    gap: The alarm can ____ smoke long before a person would smell it.
    options: [detect, rotate, migrate, steer]
    answer: A
    why: Alarm dumanı insandan önce algılar. “steer” yönlendirmek demektir; alarm dumana yön vermez.
allowedSpellings: [hâlde]
