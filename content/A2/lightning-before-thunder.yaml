id: lightning-before-thunder
level: A2
position: 13
title: Why thunder is always late
summary: Şimşekle gök gürültüsü arasındaki saniyeler, fırtınanın ne kadar uzakta olduğunu söyler.
topic: science
exams: [YDT]
topicTerms: [lightning, thunder]
paragraphs:
  - s1:
      en: "{1 On a stormy night}, {2 the sky} {3 turns white} {4 for a moment}."
      tr: "{1 Fırtınalı bir gecede} {2 gökyüzü} {4 bir anlığına} {3 beyaza bürünür}."
    s2:
      en: "{1 Everything is quiet}, {2 and then} {3 a loud noise} {4 shakes the windows}."
      tr: "{1 Her yer sessizdir}, {2 derken} {3 şiddetli bir gürültü} {4 pencereleri sarsar}."
      senses: [loud.adj]
    s3:
      en: "{1 Lightning and thunder} {2 seem to be two different events}, {3 but} {4 they actually begin} {5 together}."
      tr: "{1 Şimşek ve gök gürültüsü} {2 iki farklı olay gibi görünür} {3 ama} {4 aslında} {5 birlikte} {4 başlar}."
    s4:
      en: "{1 Lightning} {2 makes the air around it} {3 hotter} {4 than the surface of the Sun}."
      tr: "{1 Şimşek}, {2 çevresindeki havayı} {4 Güneş’in yüzeyinden} {3 daha sıcak} {2 hâle getirir}."
      structure: comparison
      note: "“make + nesne + sıfat” bir şeyi o hâle getirmektir. “than” sonrasını önce çevirin: “Güneş’in yüzeyinden daha sıcak”."
    s5:
      en: "{1 This hot air} {2 suddenly} {3 pushes out in all directions}, {4 and} {5 we hear it} {6 as thunder}."
      tr: "{1 Bu sıcak hava} {2 birden} {3 her yöne yayılır} {4 ve} {5 biz bunu} {6 gök gürültüsü olarak} {5 duyarız}."
  - s6:
      en: "{1 The light and the sound} {2 then} {3 travel towards you} {4 at very different speeds}."
      tr: "{2 Sonra} {1 ışık ve ses} {4 çok farklı hızlarla} {3 size doğru yol alır}."
    s7:
      en: "{1 Light} {2 is nearly a million times faster}, {3 so} {4 it reaches you} {5 almost immediately}."
      tr: "{1 Işık} {2 neredeyse bir milyon kat daha hızlıdır}, {3 bu yüzden} {4 size} {5 hemen hemen anında} {4 ulaşır}."
    s8:
      en: "{1 Sound} {2 needs} {3 about three seconds} {4 for each kilometre}."
      tr: "{1 Ses} ise {4 her kilometre için} {3 yaklaşık üç saniyeye} {2 ihtiyaç duyar}."
  - s9:
      en: "{1 You can use} {2 this difference} {3 to measure the distance}."
      tr: "{3 Uzaklığı ölçmek için} {2 bu farkı} {1 kullanabilirsiniz}."
    s10:
      en: "{1 When you see the lightning}, {2 count the seconds} {3 until you hear the thunder}."
      tr: "{1 Şimşeği gördüğünüzde}, {3 gök gürültüsünü duyana kadar} {2 saniyeleri sayın}."
      structure: time-clause
      note: "Burada iki zaman bölümü var: “when” saymanın başladığı anı, “until” bittiği anı verir. Asıl fiil ortadaki “count”tur."
    s11:
      en: "{1 Nine seconds}, {2 for example}, {3 means} {4 that the lightning was three kilometres away}."
      tr: "{2 Örneğin} {1 dokuz saniye}, {4 şimşeğin üç kilometre uzakta olduğu} {3 anlamına gelir}."
    s12:
      en: "{1 If the number is smaller} {2 next time}, {3 the storm} {4 is probably coming closer}."
      tr: "{2 Bir sonraki sefer} {1 sayı daha küçükse} {3 fırtına} {4 muhtemelen yaklaşıyordur}."
  - s13:
      en: "{1 Do your counting} {2 indoors}, {3 because} {4 lightning} {5 can hit the ground} {6 far from the rain}."
      tr: "{1 Sayma işini} {2 içeride} {1 yapın}, {3 çünkü} {4 yıldırım} {6 yağmurun çok uzağında} {5 yere düşebilir}."
      structure: modal
      note: "“can” burada beceri değil, olasılık bildirir: “düşebilir”. “lightning” gökte çakınca “şimşek”, yere düşünce “yıldırım” diye çevrilir."
    s14:
      en: "{1 A building or a closed car} {2 will protect you}, {3 but} {4 a tree} {5 will not}."
      tr: "{1 Bir bina ya da kapalı bir araba} {2 sizi korur} {3 ama} {4 bir ağaç} {5 korumaz}."
    s15:
      en: "{1 After the last thunder}, {2 wait} {3 half an hour} {4 before you go out}."
      tr: "{1 Son gök gürültüsünün ardından}, {4 dışarı çıkmadan önce} {3 yarım saat} {2 bekleyin}."
keyWords:
  - { lemma: loud, in: s2 }
  - { lemma: actually, in: s3 }
  - { lemma: surface, in: s4 }
  - { lemma: reach, in: s7 }
  - { lemma: measure, in: s9 }
  - { lemma: distance, in: s9 }
  - { lemma: until, in: s10 }
  - { lemma: indoors, in: s13 }
questions:
  q1:
    ask: You see lightning and hear the thunder six seconds later. How far away was the lightning?
    options:
      - About six kilometres
      - About two kilometres
      - About eighteen kilometres
      - About three kilometres
    answer: B
    evidence: s8
    why: Ses bir kilometreyi yaklaşık üç saniyede alır; altı saniye iki kilometre eder. On sekiz, saniyeleri üçe bölmek yerine üçle çarpınca çıkar.
  q2:
    ask: What makes the sound of thunder?
    options:
      - Two heavy clouds hit each other.
      - Lightning breaks the ground.
      - Air gets hot and moves fast.
      - Cold rain falls through the hot air.
    answer: C
    evidence: s5
    why: Şimşeğin ısıttığı hava birden her yöne yayılıyor ve biz bunu duyuyoruz. Yıldırımın yere düşmesi metinde geçiyor ama sesin nedeni olarak değil.
  q3:
    ask: What does the last paragraph tell us?
    options:
      - A car is more dangerous than a tree.
      - Most storms end after half an hour.
      - Lightning follows the heaviest rain.
      - You can be in danger even in a dry place.
    answer: D
    evidence: s13
    why: Yıldırım yağmurdan uzağa da düşebildiği için yağmur almayan yer de tehlikeli olabilir. Yarım saat, fırtınanın süresi değil, son gök gürültüsünden sonra beklenecek süredir.
  g1:
    gap: The bus is not here yet, so we must wait ____ it comes.
    options: [until, because, but, than]
    answer: A
    why: Bekleme otobüs gelince bitecek; “until” bu bitiş anını gösterir. “because” neden bildirir, oysa beklemenin nedeni otobüsün gelmesi değil, gelmemiş olmasıdır.
  g2:
    gap: Nurses use a thermometer to ____ your temperature.
    options: [reach, push, travel, measure]
    answer: D
    why: Termometreyle ateş ölçülür; “measure” ölçmek demektir. “reach” ulaşmak demektir ve termometrenin yaptığı işi anlatmaz.
allowedSpellings: [hâle]
