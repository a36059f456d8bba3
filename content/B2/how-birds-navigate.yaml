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
      senses: [rotate.v]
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
      senses: [landmark.n]
keyWords:
  - { lemma: migrate, in: s1 }
  - { lemma: precisely, in: s1 }
  - { lemma: allow for, in: s2 }
  - { lemma: rotate, in: s3 }
  - { lemma: make up for, in: s4 }
  - { lemma: detect, in: s4 }
  - { lemma: in contrast, in: s8 }
  - { lemma: destination, in: s8 }
  - { lemma: innate, in: s9 }
  - { lemma: landmark, in: s9 }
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
