id: silent-film-stories
level: A2
position: 21
title: When films had no voice
summary: Sessiz filmler, tek kelime duyulmadan koca bir salonu nasıl güldürüp ağlatıyordu?
topic: arts
exams: [YDT]
paragraphs:
  - s1:
      en: "{1 For about thirty years}, {2 almost all films} {3 were silent}."
      tr: "{1 Yaklaşık otuz yıl boyunca} {2 neredeyse bütün filmler} {3 sessizdi}."
    s2:
      en: "{1 An actor} {2 could say “I love you”}, {3 but} {4 nobody} {5 in the cinema} {4 could hear it}."
      tr: "{1 Bir oyuncu} {2 “Seni seviyorum” diyebilirdi} {3 ama} {5 sinemadaki} {4 hiç kimse bunu duyamazdı}."
      structure: quantifier
      note: "Olumsuzluğu “nobody” taşır, bu yüzden fiilde “not” yoktur. Türkçede fiili de olumsuz yaparız: “hiç kimse duyamazdı”."
    s3:
      en: "{1 Instead}, {2 actors} {3 expressed} {4 their feelings} {5 with their faces and bodies}."
      tr: "{1 Bunun yerine} {2 oyuncular} {4 duygularını} {5 yüzleriyle ve bedenleriyle} {3 ifade ederdi}."
    s4:
      en: "{1 In one film}, {2 Charlie Chaplin} {3 cooks his shoe} {4 and} {5 eats it} {6 like a fine dinner}."
      tr: "{1 Bir filmde} {2 Charlie Chaplin} {3 ayakkabısını pişirir} {4 ve} {5 onu} {6 güzel bir akşam yemeğiymiş gibi} {5 yer}."
    s5:
      en: "{1 He does not need to tell us} {2 that he is hungry}."
      tr: "{2 Aç olduğunu} {1 bize söylemesine gerek yoktur}."
  - s6:
      en: "{1 When pictures were not enough}, {2 a few words} {3 appeared} {4 on the screen}."
      tr: "{1 Görüntüler yeterli olmadığında} {4 perdede} {2 birkaç kelime} {3 belirirdi}."
      structure: time-clause
      note: "Baştaki “When” soru sormaz; virgüle kadar olan bölüme “-dığında” anlamı katar. Asıl olay virgülden sonra gelir."
    s7:
      en: "{1 Colour} {2 helped too}: {3 a blue picture} {4 usually meant night}."
      tr: "{1 Renk} {2 de işe yarardı}: {3 Mavi bir görüntü} {4 genellikle gece demekti}."
    s8:
      en: "{1 And the cinema itself} {2 was not quiet}, {3 because} {4 musicians} {5 performed} {6 during the film}."
      tr: "{1 Üstelik sinema salonunun kendisi} {2 sessiz değildi}, {3 çünkü} {6 film boyunca} {4 müzisyenler} {5 çalardı}."
      senses: [perform.v]
    s9:
      en: "{1 They played} {2 fast} {3 for danger} {4 and} {5 slowly} {6 for a sad goodbye}."
      tr: "{3 Tehlike anında} {2 hızlı}, {6 hüzünlü bir vedada} {4 ise} {5 yavaş} {1 çalarlardı}."
  - s10:
      en: "{1 It was easy} {2 to sell these films} {3 to foreign countries}."
      tr: "{2 Bu filmleri} {3 yabancı ülkelere} {2 satmak} {1 kolaydı}."
      structure: dummy-it
      note: "Buradaki “It” çevrilmez. Neyin kolay olduğunu “to sell” ile başlayan bölüm söyler: “satmak kolaydı”."
    s11:
      en: "{1 Companies} {2 only had to translate} {3 a few written lines}."
      tr: "{1 Şirketlerin} {3 birkaç satırlık yazıyı} {2 çevirmesi yeterliydi}."
    s12:
      en: "{1 Then}, {2 in the late 1920s}, {3 talking films} {4 arrived}."
      tr: "{1 Derken} {2 1920’lerin sonlarında} {3 sesli filmler} {4 geldi}."
    s13:
      en: "{1 Some European stars} {2 left Hollywood} {3 because their English was not good enough}."
      tr: "{1 Bazı Avrupalı yıldızlar}, {3 İngilizceleri yeterince iyi olmadığı için} {2 Hollywood’dan ayrıldı}."
    s14:
      en: "{1 Chaplin} {2 was from London}, {3 but} {4 he did not make} {5 a real talking film} {6 until 1940}."
      tr: "{1 Chaplin} {2 Londralıydı} {3 ama} {6 1940’a kadar} {5 gerçek anlamda sesli bir film} {4 çekmedi}."
keyWords:
  - { lemma: silent, in: s1 }
  - { lemma: actor, in: s2 }
  - { lemma: instead, in: s3 }
  - { lemma: express, in: s3 }
  - { lemma: screen, in: s6 }
  - { lemma: perform, in: s8 }
  - { lemma: foreign, in: s10 }
  - { lemma: translate, in: s11 }
questions:
  q1:
    ask: Why does the writer talk about Chaplin’s shoe?
    options:
      - To show that early actors earned very little
      - To explain why films needed written words
      - To show how actions told a story without speech
      - To describe an accident in a film
    answer: C
    evidence: s5
    why: Chaplin aç olduğunu söylemeden, ayakkabısını yiyerek anlatıyor. Yoksul ve aç olan filmdeki karakterdir; oyuncuların kazancından söz edilmiyor.
  q2:
    ask: What did a blue picture usually tell people?
    options:
      - The time of day
      - The place of the story
      - The feelings of an actor
      - The start of some danger
    answer: A
    evidence: s7
    why: Mavi görüntü gece demekti, yani günün hangi vakti olduğunu gösteriyordu. Tehlikeyi haber veren renk değil, hızlı müzikti.
  q3:
    ask: What problem did talking films bring for some stars?
    options:
      - They had to learn to sing.
      - They had to move to London.
      - Their films became too expensive.
      - Their language skills were too weak.
    answer: D
    evidence: s13
    why: Bazı Avrupalı yıldızların İngilizcesi sesli film için yeterli değildi. Londra yalnızca Chaplin’in memleketi olarak geçiyor; oraya taşınmak zorunda kalan biri anlatılmıyor.
  g1:
    gap: We did not go to the beach. We stayed at home ____.
    options: [either, instead, ago, enough]
    answer: B
    why: Plaja gitmenin yerini evde kalmak almış; “instead” bunun yerine demektir. “either” cümle sonunda yalnızca olumsuz cümlelerde kullanılır.
  g2:
    gap: I cannot read German. Could you ____ this email into English for me?
    options: [perform, arrive, hear, translate]
    answer: D
    why: “translate A into B” bir metni başka bir dile çevirmektir. “perform” müzik ya da oyun sergilemek demektir, e-posta için kullanılmaz.
allowedSpellings: [Chaplin]
