id: glass-bottle-recycling
level: A1
position: 17
title: The second life of a bottle
summary: Cam kumbarasına attığınız boş şişe, yeniden rafa çıkana kadar nelerden geçiyor?
topic: environment
exams: []
topicTerms: [recycling]
paragraphs:
  - s1:
      en: "{1 Your bottle of juice} {2 is empty}."
      tr: "{1 Meyve suyu şişeniz} {2 boş}."
    s2:
      en: "{1 In the ground}, {2 it can stay} {3 for thousands of years}."
      tr: "{1 Toprakta} {3 binlerce yıl} {2 kalabilir}."
    s3:
      en: "{1 But} {2 you put it} {3 in a recycling box}."
      tr: "{1 Ama} {2 siz onu} {3 bir geri dönüşüm kutusuna} {2 atarsınız}."
    s3b:
      en: "{1 A lorry} {2 takes it} {3 to a factory}."
      tr: "{1 Bir kamyon} {2 onu} {3 bir fabrikaya} {2 götürür}."
  - s4:
      en: "{1 There}, {2 machines} {3 break} {4 the bottles} {5 into small pieces}."
      tr: "{1 Orada} {2 makineler} {4 şişeleri} {3 kırıp} {5 küçük parçalara} {3 ayırır}."
    s5:
      en: "{1 Green, brown and clear glass} {2 go} {3 to different places}."
      tr: "{1 Yeşil, kahverengi ve renksiz camlar} {3 farklı yerlere} {2 gider}."
    s6:
      en: "{1 Next}, {2 a very hot oven} {3 makes} {4 the glass} {3 soft}, {5 like honey}."
      tr: "{1 Ardından} {2 çok sıcak bir fırın}, {4 camı} {5 bal gibi} {3 yumuşak hâle getirir}."
    s7:
      en: "{1 A machine} {2 blows} {3 air} {4 into it}, and {5 it is a bottle} {6 again}."
      tr: "{1 Bir makine} {4 bunun içine} {3 hava} {2 üfler} ve {5 cam} {6 yeniden} {5 şişe olur}."
  - s8:
      en: "{1 Factories} {2 can} {3 also} {2 make} {4 glass} {5 from sand}."
      tr: "{1 Fabrikalar} {5 kumdan} {3 da} {4 cam} {2 yapabilir}."
    s9:
      en: "{1 But} {2 sand} {3 needs} {4 more heat}, {5 so} {6 old bottles} {7 save} {8 energy}."
      tr: "{1 Ama} {2 kum} {4 daha fazla ısı} {3 gerektirir}, {5 bu yüzden} {6 eski şişeler} {8 enerji} {7 tasarrufu sağlar}."
      structure: comparison
      note: "“more” “daha fazla” demektir. Neyle karşılaştırıldığını cümlenin devamından anlarız: kum, eski şişelerden daha fazla ısı ister."
  - s10:
      en: "{1 Please} {2 do not put} {3 coffee cups or plates} {4 in the box}."
      tr: "{1 Lütfen} {4 kutuya} {3 kahve fincanı ya da tabak} {2 atmayın}."
      structure: imperative
      note: "Önünde özne olmayan “do not”, bir şeyin yapılmamasını ister. Fiile “-mayın” ekleyerek çevirin: “atmayın”."
    s11:
      en: "{1 They stay} {2 hard} {3 in the oven}."
      tr: "{1 Bunlar} {3 fırında} {2 sert} {1 kalır}."
    s12:
      en: "{1 One little piece} {2 can make} {3 a new bottle} {2 weak}."
      tr: "{1 Küçücük bir parça}, {3 yeni bir şişeyi} {2 dayanıksız hâle getirebilir}."
keyWords:
  - { lemma: empty, in: s1 }
  - { lemma: ground, in: s2 }
  - { lemma: break, in: s4 }
  - { lemma: soft, in: s6 }
  - { lemma: again, in: s7 }
  - { lemma: save, in: s9 }
questions:
  q1:
    ask: What happens to the old bottles first at the factory?
    options:
      - They become little pieces.
      - They go into a very hot oven.
      - Machines blow air into them.
      - Workers fill them with sand.
    answer: A
    evidence: s4
    why: Fabrikada makineler önce şişeleri kırıyor. Cam, fırına ancak kırıldıktan sonra giriyor.
  q2:
    ask: Why is old glass better than sand for a factory?
    options:
      - It makes stronger bottles.
      - It has three different colours.
      - It is easy to put on a lorry.
      - It does not need as much heat.
    answer: D
    evidence: s9
    why: Kum daha fazla ısı ister, yani eski cam daha az enerjiyle erir. Eski camdan yapılan şişenin daha sağlam olduğu söylenmiyor.
  q3:
    ask: What is the problem with coffee cups?
    options:
      - They make the glass brown.
      - They do not get soft.
      - They break the machines.
      - They are often too thin and weak.
    answer: B
    evidence: s11
    why: Fincan parçaları fırında yumuşamaz, sert kalır. Dayanıksız olan fincan değil, içine fincan parçası karışan yeni şişedir.
  g1:
    gap: There is nothing in this bottle. It is ____.
    options: [empty, soft, full, hard]
    answer: A
    why: İçinde hiçbir şey olmayan şişe boştur. “full” bunun karşıtıdır, “dolu” demektir.
  g2:
    gap: Turn off the lights when you go out. This helps to ____ electricity.
    options: [break, blow, save, need]
    answer: C
    why: Işıkları kapatmak elektrikten tasarruf sağlar; “save” bu anlamdadır. “need” “ihtiyaç duymak” demektir, ışığı kapatmanın amacı olamaz.
allowedSpellings: [hâle]
