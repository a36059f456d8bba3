id: derinkuyu-underground-city
level: A1
position: 3
title: A city under your feet
summary: Derinkuyu’nun dar tünelleri ve taş kapıları ne işe yarıyor?
topic: history
exams: []
topicTerms: [tunnel, underground]
paragraphs:
  - s1:
      en: "{1 Derinkuyu} {2 is a quiet town} {3 in Cappadocia}."
      tr: "{1 Derinkuyu}, {3 Kapadokya’da} {2 sakin bir kasabadır}."
    s2:
      en: "{1 Under its streets}, {2 there is} {3 a very old city}."
      tr: "{1 Sokaklarının altında} {3 çok eski bir şehir} {2 vardır}."
    s3:
      en: "{1 It} {3 is} {2 about eighty-five metres} {3 deep}."
      tr: "{1 Bu şehir} {2 yaklaşık seksen beş metre} {3 derinliğindedir}."
    s4:
      en: "{1 The rock here} {2 is soft}, {3 so} {4 people} {5 can cut} {6 it} {7 by hand}."
      tr: "{1 Buradaki kaya} {2 yumuşaktır}, {3 bu yüzden} {4 insanlar} {6 onu} {7 elle} {5 oyabilir}."
      structure: cause-result
      note: "“so” sözcüğünden önce neden, sonra sonuç gelir: kaya yumuşak, “bu yüzden” oyulabiliyor."
  - s5:
      en: "{1 Imagine} {2 a day here} {3 twelve hundred years ago}."
      tr: "{3 Bin iki yüz yıl önce} {2 burada geçen bir günü} {1 hayal edin}."
    s6:
      en: "{1 Enemy soldiers} {2 are near}, and {3 families} {4 hide} {5 underground}."
      tr: "{1 Düşman askerleri} {2 yakınlarda}; {3 aileler} {5 yer altında} {4 saklanıyor}."
    s7:
      en: "{1 They bring} {2 their food} {3 and} {4 their animals}."
      tr: "{2 Yiyeceklerini} {3 ve} {4 hayvanlarını} {1 getiriyorlar}."
    s8:
      en: "{1 They close} {2 the tunnels} {3 with big, round stones}."
      tr: "{2 Tünelleri} {3 büyük, yuvarlak taşlarla} {1 kapatıyorlar}."
    s9:
      en: "{1 These heavy doors} {2 open} {3 only from the inside}."
      tr: "{1 Bu ağır kapılar} {3 yalnızca içeriden} {2 açılıyor}."
    s10:
      en: "{1 The tunnels} {2 are narrow}, {3 so} {4 soldiers} {5 must walk} {6 one by one}."
      tr: "{1 Tüneller} {2 dar}, {3 bu yüzden} {4 askerler} {6 teker teker} {5 yürümek zorunda}."
      structure: modal
      note: "“must” ardından gelen fiile zorunluluk katar. “must walk” ikilisini birlikte okuyun: “yürümek zorunda”."
    s11:
      en: "{1 Air} {2 comes in} {3 through long holes in the rock}."
      tr: "{1 Hava}, {3 kayadaki uzun deliklerden} {2 içeri giriyor}."
    s12:
      en: "{1 The families} {2 cook}, {3 go to church} {4 and} {5 wait}."
      tr: "{1 Aileler} {2 yemek pişiriyor}, {3 kiliseye gidiyor} {4 ve} {5 bekliyor}."
  - s13:
      en: "{1 Today}, {2 the city} {3 is a museum}."
      tr: "{2 Şehir} {1 bugün} {3 bir müzedir}."
    s14:
      en: "{1 You can see} {2 only a small part of it}."
      tr: "{2 Yalnızca küçük bir bölümünü} {1 görebilirsiniz}."
    s15:
      en: "{1 Take} {2 a jacket}: {3 the rooms} {4 are cool}, {5 even in August}."
      tr: "{1 Yanınıza} {2 bir ceket} {1 alın}: {3 odalar} {5 ağustosta bile} {4 serindir}."
keyWords:
  - { lemma: deep, in: s3 }
  - { lemma: enemy, in: s6 }
  - { lemma: hide, in: s6 }
  - { lemma: bring, in: s7 }
  - { lemma: narrow, in: s10 }
  - { lemma: through, in: s11 }
questions:
  q1:
    ask: Why do the families go under the ground?
    options:
      - The summer is too hot for them.
      - They want to find water.
      - They are in danger.
      - Their animals need food.
    answer: C
    evidence: s6
    why: Düşman askerleri yakında olduğu için aileler saklanıyor, yani tehlikedeler. Odaların yazın serin olduğu doğru ama aşağı inme nedenleri bu değil.
  q2:
    ask: What does the text say about the stone doors?
    options:
      - They have long holes for air.
      - People outside cannot open them.
      - Animals help to move them.
      - They are in a different museum today.
    answer: B
    evidence: s9
    why: Kapılar yalnızca içeriden açılıyor; demek ki dışarıdakiler onları açamaz. Havanın girdiği uzun delikler kapılarda değil, kayadadır.
  q3:
    ask: What is true for visitors to the old city today?
    options:
      - They can eat in the old kitchens.
      - They get a jacket at the door.
      - They can come only in summer.
      - Most of it is closed to them.
    answer: D
    evidence: s14
    why: Şehrin yalnızca küçük bir bölümü görülebiliyor, yani büyük bölümü ziyarete kapalı. Ceket kapıda verilmiyor; yazar yanınıza almanızı öneriyor.
  g1:
    gap: Our cat is afraid of visitors. It likes to ____ under the bed.
    options: [bring, hide, cut, close]
    answer: B
    why: Korkan kedi yatağın altına saklanır; “hide” “saklanmak” demektir. “close” bir şeyi kapatmayı anlatır, bir yere kapanmayı değil.
  g2:
    gap: The door is very ____, so the big table can’t go through it.
    options: [narrow, quiet, soft, cool]
    answer: A
    why: Masa geçemiyorsa kapı dardır, yani “narrow” olmalıdır. “soft” “yumuşak” demektir ve masanın neden geçemediğini açıklamaz.
allowedSpellings: [Derinkuyu, oyulabiliyor, kayadadır]
