id: marmara-sea-snot
level: B1
position: 29
title: The spring when slime covered the Marmara
summary: 2021’de Marmara’yı kaplayan deniz salyası nereden geldi, gerçekten gitti mi?
topic: environment
exams: [YDT, YÖKDİL]
topicTerms: [slime, snot, mucilage, algae, oxygen]
paragraphs:
  - s1:
      en: "{1 In the spring of 2021}, {2s fishermen on the Sea of Marmara} {3v could hardly lift} {4 their nets}."
      tr: "{1 2021 ilkbaharında} {2 Marmara Denizi’ndeki balıkçılar} {4 ağlarını} {3 güçlükle kaldırabiliyordu}."
      structure: quantifier
      note: "“hardly”, “hard” sözcüğünün zarfı değildir; “neredeyse hiç, güçlükle” demektir ve cümleye olumsuza yakın bir anlam katar."
    s2:
      en: "{1s The nets} {2v were full of} {3 a sticky grey slime}, {4 which soon stretched} {5 for kilometres} {6 along the shore}."
      tr: "{1 Ağlar} {3 yapışkan, gri bir salyayla} {2 doluydu}; {4 bu salya çok geçmeden} {6 kıyı boyunca} {5 kilometrelerce} {4 uzandı}."
    s3:
      en: "{1s Scientists} {2v call} {3 the substance} {4 mucilage}, {5 but} {6s foreign newspapers} {7v preferred} {8 the name “sea snot”}."
      tr: "{1 Bilim insanları} {3 bu maddeye} {4 müsilaj} {2 diyor}, {5 ama} {6 yabancı gazeteler} {8 “deniz sümüğü” adını} {7 tercih etti}."
  - s4:
      en: "{1s It} {2v is produced} {3 by tiny algae} {4 that are normally a useful part} {5 of the food chain}."
      tr: "{1 Bu madde}, {4 normalde} {5 besin zincirinin} {4 yararlı bir parçası olan} {3 minik algler tarafından} {2 üretilir}."
    s5:
      en: "{1 When the water is warm, calm} {2 and rich in nutrients}, {3sv they multiply} {4 rapidly} and {5v release slime}."
      tr: "{1 Su ılık, durgun} {2 ve besin maddeleri bakımından zengin} {1 olduğunda} {4 hızla} {3 çoğalırlar} ve {5 salya salgılarlar}."
    s6:
      en: "{1s The Marmara}, {2 which is almost entirely enclosed by land}, {3v provides} {4 all three conditions}."
      tr: "{2 Neredeyse tamamen karayla çevrili olan} {1 Marmara}, {4 bu üç koşulun hepsini} {3 sağlıyor}."
    s7:
      en: "{1s Its temperature} {2v has risen} {3 in recent decades}, and {4s its upper and lower layers} {5v barely mix}."
      tr: "{1 Sıcaklığı} {3 son on yıllarda} {2 yükseldi}; {4 üst ve alt tabakaları} da {5 neredeyse hiç karışmıyor}."
    s8:
      en: "{1s The nutrients} {2v come} {3 largely} {4 from farms, factories} {5 and the homes of about twenty-five million people}."
      tr: "{1 Besin maddeleri} {3 büyük ölçüde} {4 çiftliklerden, fabrikalardan} {5 ve yaklaşık yirmi beş milyon insanın evlerinden} {2 geliyor}."
    s9:
      en: "{1 For years}, {2s much of their sewage} {3v has been pumped} {4 into the sea} {5 without being properly treated}."
      tr: "{1 Yıllardır} {2 bunların atık suyunun büyük bölümü} {5 gereği gibi arıtılmadan} {4 denize} {3 pompalanıyor}."
      structure: gerund-infinitive
      note: "“without being + üçüncü hâl” edilgen bir “-meden” yapısıdır: “arıtılmadan”. “treat” burada tedavi etmek değil, suyu arıtmaktır."
  - s10:
      en: "{1s The slime on the surface} {2v looked disgusting}, {3 yet} {4s the worst damage} {5v occurred} {6 out of sight}."
      tr: "{1 Yüzeydeki salya} {2 iğrenç görünüyordu}, {3 ama} {4 en ağır hasar} {6 gözden uzakta} {5 meydana geldi}."
      structure: contrast
      note: "İki cümlenin arasında duran “yet”, “henüz” değil “ama, yine de” demektir. Yazarın asıl vurgusu ondan sonra gelir."
    s11:
      en: "{1 As it sank}, {2sv it buried} {3 corals, sponges and other creatures} {4 that could not swim away}."
      tr: "{1 Salya dibe çökerken} {3 mercanları, süngerleri ve} {4 yüzerek kaçamayan} {3 başka canlıları} {2 gömdü}."
    s12:
      en: "{1s Bacteria} {2v then fed on it} and {3v used up} {4 the oxygen} {5 that these animals needed}."
      tr: "{2 Ardından} {1 bakteriler} {2 onunla beslendi} ve {5 bu hayvanların ihtiyaç duyduğu} {4 oksijeni} {3 tüketti}."
  - s13:
      en: "{1 In June}, {2s the government} {3v launched} {4 a huge cleaning operation}, and {5 within weeks} {6s the surface} {7v was blue again}."
      tr: "{1 Haziranda} {2 hükûmet} {4 çok büyük bir temizlik çalışması} {3 başlattı} ve {5 haftalar içinde} {6 yüzey} {7 yeniden maviye döndü}."
    s14:
      en: "{1 However}, {2sv this was like} {3 wiping a patient’s nose} {4 without curing the cold}."
      tr: "{1 Ancak} {2 bu}, {4 nezleyi iyileştirmeden} {3 hastanın burnunu silmeye} {2 benziyordu}."
    s15:
      en: "{1s The towns around the Marmara} {2v cannot cool} {3 the sea} {2 or make the wind blow}."
      tr: "{1 Marmara çevresindeki kentler} {2 ne} {3 denizi} {2 soğutabilir ne de rüzgâr estirebilir}."
    s16:
      en: "{1s What they can control} {2v is the water} {3 that leaves their pipes}."
      tr: "{1 Kontrol edebilecekleri şey}, {3 borularından çıkan} {2 sudur}."
      structure: cleft
      note: "Baştaki “What” soru sormaz; “-dikleri şey” anlamıyla özneyi kurar. Vurgulanan bilgi “is” fiilinden sonra gelir."
keyWords:
  - { lemma: hardly, in: s1 }
  - { lemma: sticky, in: s2 }
  - { lemma: substance, in: s3 }
  - { lemma: nutrient, in: s5 }
  - { lemma: multiply, in: s5 }
  - { lemma: largely, in: s8 }
  - { lemma: disgusting, in: s10 }
  - { lemma: occur, in: s10 }
  - { lemma: use up, in: s12 }
  - { lemma: launch, in: s13 }
questions:
  q1:
    ask: What does the text say about the algae?
    options:
      - They reached the Marmara from factories.
      - They grow best when layers of water mix.
      - They have a helpful role in the sea.
      - They feed on corals and sponges.
    answer: C
    evidence: s4
    why: Algler normalde besin zincirinin yararlı bir parçası. Fabrikalardan gelen, alglerin kendisi değil onları besleyen maddeler.
  q2:
    ask: Where did the slime do the most harm?
    options: [In the fishing nets, On the sea floor, Along the beaches, At the surface]
    answer: B
    evidence: s11
    why: En ağır hasar, salyanın çöküp canlıları gömdüğü dipte yaşandı. Yüzeydeki görüntü iğrençti ama asıl zarar gözden uzaktaydı.
  q3:
    ask: What does the writer think of the cleaning operation?
    options:
      - It began too late to save the fishing season.
      - It could make the workers ill.
      - It pushed the slime into deeper water.
      - It left the cause of the problem untouched.
    answer: D
    evidence: s14
    why: Nezleyi iyileştirmeden burun silmek, belirtiyi giderip nedeni bırakmaktır. Hastalık yalnızca bir benzetme; işçilerin sağlığından söz edilmiyor.
  g1:
    gap: I was so tired that I could ____ keep my eyes open, and I went straight to bed.
    options: [largely, hardly, rapidly, properly]
    answer: B
    why: Çok yorgun biri gözlerini güçlükle açık tutar (“hardly”). “largely” büyük ölçüde demektir ve yorgunluğun sonucunu anlatmaz.
  g2:
    gap: If we ____ all the wood tonight, there will be none left for tomorrow.
    options: [point out, look for, come across, use up]
    answer: D
    why: Yarına hiç kalmaması için odunun tükenmesi gerekir (“use up”). “look for” aramak demektir; aramak odunu bitirmez.
allowedSpellings: [müsilaj, Algler, algler, alglerin, hâl, hükûmet, rüzgâr]
