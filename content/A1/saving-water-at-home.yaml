id: saving-water-at-home
level: A1
position: 29
title: The bucket in my shower
summary: Küçük bir dairede su nereye gidiyor? Bir kova ve biraz boya yanıtı veriyor.
topic: environment
exams: []
topicTerms: [bucket, tank, litre]
paragraphs:
  - s1:
      en: "{1 I live} {2 in a small flat} {3 in İzmir}."
      tr: "{3 İzmir’de} {2 küçük bir dairede} {1 yaşıyorum}."
    s2:
      en: "{1 Our summers} {2 are long and dry}, so {3 I am careful} {4 with water}."
      tr: "{1 Yazlarımız} {2 uzun ve kurak}, bu yüzden {4 su konusunda} {3 dikkatliyim}."
    s3:
      en: "{1 My shower} {2 is cold} {3 for the first minute}."
      tr: "{1 Duşum} {3 ilk bir dakika} {2 soğuk akıyor}."
    s4:
      en: "{1 I keep} {2 a bucket} {3 there} and {4 fill it} {5 with this water}."
      tr: "{3 Orada} {2 bir kova} {1 bulunduruyorum} ve {4 onu} {5 bu suyla} {4 dolduruyorum}."
    s5:
      en: "{1 That} {2 gives} {3 me} {4 eight litres} {5 for my plants}."
      tr: "{1 Bu}, {3 bana} {5 bitkilerim için} {4 sekiz litre} {2 sağlıyor}."
  - s6:
      en: "{1 In the kitchen}, {2 I wash} {3 vegetables} {4 in a bowl}."
      tr: "{1 Mutfakta} {3 sebzeleri} {4 bir kapta} {2 yıkıyorum}."
    s7:
      en: "{1 I turn} {2 the tap} {1 off} {3 when the bowl is full}."
      tr: "{3 Kap dolunca} {2 musluğu} {1 kapatıyorum}."
      structure: idiom
      note: "“turn off” tek bir fiildir ama nesne iki parçanın arasına girebilir. “turn” sözcüğünü görünce ilerideki “off” sözcüğünü arayın."
  - s8:
      en: "{1 The toilet} {2 is the big problem}."
      tr: "{2 Büyük sorun} ise {1 tuvalet}."
    s9:
      en: "{1 An old toilet} {2 can lose} {3 hundreds of litres} {4 a day}."
      tr: "{1 Eski bir tuvalet} {4 günde} {3 yüzlerce litre su} {2 kaybedebilir}."
      structure: modal
      note: "Buradaki “can” bir beceriyi değil, olasılığı anlatır: her eski tuvalet su kaçırmaz ama bazıları kaçırabilir."
    s10:
      en: "{1 Often} {2 you can’t hear} {3 anything}."
      tr: "{1 Çoğu zaman} {3 hiçbir şey} {2 duyamazsınız}."
    s11:
      en: "{1 So} {2 I check} {3 it} {4 with a little blue food colouring}."
      tr: "{1 Bu yüzden} {3 tuvaleti} {4 biraz mavi gıda boyasıyla} {2 kontrol ediyorum}."
    s12:
      en: "{1 I put} {2 some} {3 in the tank} and {4 wait} {5 twenty minutes}."
      tr: "{3 Rezervuara} {2 biraz boya} {1 koyuyorum} ve {5 yirmi dakika} {4 bekliyorum}."
    s13:
      en: "{1 Today} {2 the water in the toilet} {3 is blue}."
      tr: "{1 Bugün} {2 klozetteki su} {3 mavi}."
    s14:
      en: "{1 I can’t repair} {2 the toilet}, but {3 my neighbour} {4 can}."
      tr: "{2 Tuvaleti} {1 ben tamir edemem} ama {3 komşum} {4 edebilir}."
keyWords:
  - { lemma: fill, in: s4 }
  - { lemma: turn off, in: s7 }
  - { lemma: tap, in: s7 }
  - { lemma: lose, in: s9 }
  - { lemma: check, in: s11 }
  - { lemma: repair, in: s14 }
questions:
  q1:
    ask: Where does the water for the plants come from?
    options:
      - The shower, before it gets warm
      - The bowl in the kitchen
      - The shower, after the writer washes
      - The tank of the old toilet
    answer: A
    evidence: s4
    why: Kovaya, duşun ilk dakikada akan soğuk suyu doluyor. Bu, yıkandıktan sonra kalan su değil, daha ısınmamış temiz sudur.
  q2:
    ask: Why does the writer use food colouring?
    options:
      - To clean the tank
      - To make the bathroom look nice
      - To wash the vegetables
      - To look for a problem
    answer: D
    evidence: s11
    why: Tuvaletin su kaçırdığı çoğu zaman duyulmaz; boya bu sessiz sorunu görünür kılar. Boya rezervuara konuyor ama amaç onu temizlemek değil.
  q3:
    ask: What does the blue water mean?
    options:
      - The tank is empty.
      - Water is getting out of the tank.
      - The toilet is working well.
      - The water from the tap is not clean.
    answer: B
    evidence: s13
    why: Rezervuara konan boya klozette görünüyorsa rezervuar su kaçırıyordur. Tuvalet iyi çalışsaydı yazar tamirden söz etmezdi.
  g1:
    gap: Our clock doesn’t work, but my father knows how to ____ it.
    options: [fill, repair, lose, hear]
    answer: B
    why: Bozuk bir saatin tamir edilmesi istenir. “fill” “doldurmak” demektir ve bardak, kova gibi kaplar için kullanılır.
  g2:
    gap: The children are sleeping, so please ____ that loud music.
    options: [turn on, wake up, sit down, turn off]
    answer: D
    why: Çocuklar uyurken yüksek sesli müzik kapatılır. “turn on” çok benzer ama tam tersini, açmayı anlatır.
