id: why-ice-floats
level: A1
position: 25
title: Why does ice stay on top?
summary: Buz neden batmaz ve bu, göldeki balıkların ne işine yarar?
topic: science
exams: []
topicTerms: [float, freeze]
paragraphs:
  - s1:
      en: "{1 Put} {2 a stone and some ice} {3 in a glass of water}."
      tr: "{3 Bir bardak suya} {2 bir taş ve biraz buz} {1 koyun}."
    s2:
      en: "{1 The stone} {2 goes} {3 to the bottom}, but {4 the ice} {5 floats}."
      tr: "{1 Taş} {3 dibe} {2 iner} ama {4 buz} {5 yüzer}."
    s3:
      en: "{1 Ice} {2 is only water}, so {3 why} {4 does it stay} {5 on top}?"
      tr: "{1 Buz} {2 yalnızca sudur}; öyleyse {3 neden} {5 üstte} {4 kalır}?"
      structure: question
      note: "“does” burada “yapmak” anlamına gelmez, yalnızca soruyu kurar. Asıl fiil, özneden sonra gelen “stay” sözcüğüdür."
  - s4:
      en: "{1 Water} {2 is made} {3 of very small parts}."
      tr: "{1 Su}, {3 çok küçük parçalardan} {2 oluşur}."
    s5:
      en: "{1 In your glass}, {2 they} {3 are close together}."
      tr: "{1 Bardağınızda} {2 bu parçalar} {3 birbirine yakındır}."
    s6:
      en: "{1 When water freezes}, {2 the parts} {3 make} {4 rings}."
      tr: "{1 Su donduğunda} {2 parçalar} {4 halkalar} {3 oluşturur}."
      structure: time-clause
      note: "Cümle soru değilse baştaki “when”, “ne zaman” diye değil, “-dığında” diye okunur: “su donduğunda”."
    s7:
      en: "{1 There is} {2 empty space} {3 in every ring}."
      tr: "{3 Her halkanın içinde} {2 boş yer} {1 vardır}."
    s8:
      en: "{1 Ten cups of water make} {2 about eleven cups of ice}."
      tr: "{1 On fincan sudan} {2 yaklaşık on bir fincan buz} {1 çıkar}."
    s9:
      en: "{1 So} {2 a cup of ice} {3 is lighter} {4 than a cup of water}."
      tr: "{1 Bu yüzden} {2 bir fincan buz}, {4 bir fincan sudan} {3 daha hafiftir}."
  - s10:
      en: "{1 This} {2 is good news} {3 for fish}."
      tr: "{1 Bu}, {3 balıklar için} {2 iyi bir haberdir}."
    s11:
      en: "{1 In winter}, {2 ice} {3 covers} {4 Lake Çıldır}, {5 near Kars}."
      tr: "{1 Kışın} {5 Kars yakınlarındaki} {4 Çıldır Gölü’nü} {2 buz} {3 kaplar}."
    s12:
      en: "{1 It} {2 keeps} {3 the cold air} {2 away} {4 from the water below}."
      tr: "{1 Buz}, {3 soğuk havayı} {4 alttaki sudan} {2 uzak tutar}."
    s13:
      en: "{1 Horses} {2 run} {3 on the lake}."
      tr: "{3 Gölün üstünde} {1 atlar} {2 koşar}."
    s14:
      en: "{1 Under their feet}, {2 the fish} {3 stay} {4 alive} {5 all winter}."
      tr: "{1 Onların ayaklarının altında} {2 balıklar} {5 bütün kış} {4 hayatta} {3 kalır}."
keyWords:
  - { lemma: bottom, in: s2 }
  - { lemma: close, in: s5 }
  - { lemma: space, in: s7 }
  - { lemma: light, in: s9 }
  - { lemma: cover, in: s11 }
  - { lemma: alive, in: s14 }
questions:
  q1:
    ask: What happens to water when it freezes?
    options:
      - It gets heavier.
      - Its parts get smaller.
      - Its parts come closer together.
      - It needs more space.
    answer: D
    evidence: s8
    why: On fincan sudan yaklaşık on bir fincan buz çıkıyor, yani su donunca daha çok yer kaplıyor. Parçalar buzda değil, sıvı suda birbirine yakındır.
  q2:
    ask: What is in the middle of the rings?
    options: [Cold air, Nothing, Warm water, More small parts]
    answer: B
    evidence: s7
    why: Halkaların içi boştur. Soğuk hava metinde geçiyor ama halkaların içinde değil, gölün üstündedir.
  q3:
    ask: How does the ice help the fish in Lake Çıldır?
    options:
      - It works like a coat for the lake.
      - It brings them more air.
      - It takes their food to the bottom.
      - It keeps the horses away from the lake.
    answer: A
    evidence: s12
    why: Buz, tıpkı bir palto gibi soğuk havayı alttaki sudan uzak tutar. Atları uzak tutmaz; atlar buzun üstünde koşar.
  g1:
    gap: The box is empty and very ____. I can carry it with one finger.
    options: [alive, heavy, light, close]
    answer: C
    why: Tek parmakla taşınan boş bir kutu hafiftir. “heavy” de ağırlığı anlatır ama “ağır” demektir.
  g2:
    gap: My ring is in the pool. It doesn’t float, so it is at the ____.
    options: [top, space, air, bottom]
    answer: D
    why: Suda yüzmeyen yüzük havuzun dibindedir. “at the top” “üstte” demektir; orada ancak yüzen bir şey durur.
