id: south-pole-race
level: A2
position: 27
title: Two flags at the South Pole
summary: Güney Kutbu’na iki ekip ulaştı ama yalnızca biri geri dönebildi.
topic: history
exams: [YDT]
topicTerms: [pole, skis, ponies]
paragraphs:
  - s1:
      en: "{1 In 1911}, {2 two teams} {3 began} {4 a race to the South Pole}."
      tr: "{1 1911’de} {2 iki ekip} {4 Güney Kutbu’na doğru bir yarışa} {3 başladı}."
    s2:
      en: "{1 Roald Amundsen} {2 led} {3 the Norwegians}, {4 and} {5 Robert Scott} {2 led} {6 the British}."
      tr: "{3 Norveçlileri} {1 Roald Amundsen}, {6 İngilizleri} {4 ise} {5 Robert Scott} {2 yönetiyordu}."
  - s3:
      en: "{1 Amundsen} {2 prepared} {3 very carefully}."
      tr: "{1 Amundsen} {3 büyük bir özenle} {2 hazırlandı}."
    s4:
      en: "{1 From people in the far north of Canada}, {2 he learnt} {3 how to dress for the cold} {4 and use dogs}."
      tr: "{3 Soğuğa göre giyinmeyi} {4 ve köpek kullanmayı} {1 Kanada’nın en kuzeyindeki insanlardan} {2 öğrendi}."
      structure: gerund-infinitive
      note: "“learn how to” bir işi yapmayı öğrenmektir. “how to” hem “dress” hem de “use” fiiline bağlanır."
    s5:
      en: "{1 His men} {2 were} {3 also} {2 very good on skis}."
      tr: "{3 Ayrıca} {1 adamları} {2 kayakta çok iyiydi}."
    s6:
      en: "{1 Scott} {2 took} {3 ponies and machines} {4 as well as dogs}."
      tr: "{1 Scott}, {4 köpeklerin yanı sıra} {3 midilliler ve makineler de} {2 götürdü}."
    s7:
      en: "{1 The machines} {2 broke down}, {3 and} {4 the ponies} {5 were slow} {6 in deep snow}."
      tr: "{1 Makineler} {2 bozuldu}, {4 midilliler} {3 ise} {6 derin karda} {5 yavaş kaldı}."
    s8:
      en: "{1 For much of the way}, {2 his men} {3 had to pull} {4 everything} {5 themselves}."
      tr: "{1 Yolun büyük bölümünde} {2 adamları} {4 her şeyi} {5 kendileri} {3 çekmek zorunda kaldı}."
  - s9:
      en: "{1 When Scott reached the Pole} {2 on 17 January 1912}, {3 a Norwegian flag} {4 was already there}."
      tr: "{1 Scott} {2 17 Ocak 1912’de} {1 kutba vardığında} {4 orada çoktan} {3 bir Norveç bayrağı} {4 vardı}."
    s10:
      en: "{1 Amundsen} {2 was almost five weeks ahead of him}."
      tr: "{1 Amundsen} {2 onun neredeyse beş hafta önündeydi}."
    s11:
      en: "{1 The five British men} {2 were tired and disappointed}, {3 and} {4 now} {5 they had to go back} {6 across 1,300 kilometres of ice}."
      tr: "{1 Beş İngiliz} {2 yorgundu ve hayal kırıklığına uğramıştı}, {3 üstelik} {4 şimdi} {6 1.300 kilometrelik buzu aşarak} {5 geri dönmeleri gerekiyordu}."
  - s12:
      en: "{1 The Norwegians} {2 got home} {3 safely}, {4 but} {5 none} {6 of those five men} {5 did}."
      tr: "{1 Norveçliler} {3 sağ salim} {2 eve döndü} {4 ama} {6 o beş adamın} {5 hiçbiri dönemedi}."
      structure: ellipsis
      note: "Sondaki “did”, “got home safely” sözünün yerini tutar. “none” ile birlikte anlamı “hiçbiri dönemedi” olur."
    s13:
      en: "{1 Scott and his last two friends} {2 died} {3 in their tent}, {4 about twenty kilometres from a store of food}."
      tr: "{1 Scott ile kalan son iki arkadaşı}, {4 bir yiyecek deposuna yaklaşık yirmi kilometre uzaklıkta}, {3 çadırlarında} {2 öldü}."
    s14:
      en: "{1 The science station at the Pole} {2 now} {3 has} {4 the names of both leaders}."
      tr: "{1 Kutuptaki bilim istasyonu} {2 bugün} {4 her iki liderin adını} {3 taşıyor}."
keyWords:
  - { lemma: race, in: s1 }
  - { lemma: lead, in: s2 }
  - { lemma: prepare, in: s3 }
  - { lemma: already, in: s9 }
  - { lemma: ahead of, in: s10 }
  - { lemma: disappointed, in: s11 }
  - { lemma: go back, in: s11 }
  - { lemma: safely, in: s12 }
questions:
  q1:
    ask: Where did Amundsen get some of his most useful knowledge?
    options:
      - From the reports of Scott’s earlier journeys
      - From people who lived in another cold place
      - From a skiing school in Norway
      - From scientists working at the Pole
    answer: B
    evidence: s4
    why: Giyinmeyi ve köpek kullanmayı Kanada’nın kuzeyinde yaşayanlardan öğrendi. Adamları iyi kayakçıydı ama bir kayak okulundan söz edilmiyor.
  q2:
    ask: Why was the journey so tiring for Scott’s men?
    options:
      - They lost their way in deep snow.
      - They had to carry the broken machines.
      - They did the work of the animals and machines.
      - They brought no dogs with them.
    answer: C
    evidence: s8
    why: Makineler bozulmuş, midilliler yavaş kalmıştı; yükü adamlar kendileri çekti. Makinelerin bozulduğu doğru ama onları taşıdıkları söylenmiyor.
  q3:
    ask: What do we learn about Scott’s death?
    options:
      - He was alone at the end.
      - It happened before he saw the Pole.
      - The Norwegians found his tent.
      - There was food not very far away.
    answer: D
    evidence: s13
    why: Çadırı bir yiyecek deposuna yaklaşık yirmi kilometre uzaklıktaydı. Çadırda tek başına değildi; iki arkadaşı da oradaydı.
  g1:
    gap: She loved İzmir, and she wants to ____ there next summer.
    options: [go back, find out, look like, pick up]
    answer: A
    why: Daha önce gidilen bir yere yeniden gitmek “go back” ile anlatılır. “find out” bir bilgiyi öğrenmektir, bir yere gitmeyi anlatmaz.
  g2:
    gap: The children were ____ because the zoo was closed and they saw no animals.
    options: [excited, disappointed, prepared, proud]
    answer: B
    why: Umduğunu bulamayan kişi hayal kırıklığına uğrar, yani “disappointed”. “excited” sevinçli bir heyecanı anlatır; hiç hayvan göremeyen çocuklara uymaz.
allowedSpellings: [Roald, Amundsen, Scott]
