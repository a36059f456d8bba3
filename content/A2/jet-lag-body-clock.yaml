id: jet-lag-body-clock
level: A2
position: 14
title: Your body is still in Istanbul
summary: Uçak Tokyo’ya on bir saatte varır ama vücut saatinizin yetişmesi günler sürer.
topic: health
exams: [YDT]
topicTerms: [jet, lag]
paragraphs:
  - s1:
      en: "{1 Your plane} {2 takes off} {3 from Istanbul} {4 and} {5 lands in Tokyo} {6 about eleven hours later}."
      tr: "{1 Uçağınız} {3 İstanbul’dan} {2 havalanıyor} {4 ve} {6 yaklaşık on bir saat sonra} {5 Tokyo’ya iniyor}."
    s2:
      en: "{1 At midnight}, {2 you are lying} {3 in your hotel bed}, {4 but} {5 you cannot fall asleep}."
      tr: "{1 Gece yarısı} {3 oteldeki yatağınızda} {2 yatıyorsunuz} {4 ama} {5 uykuya dalamıyorsunuz}."
    s3:
      en: "{1 For your body}, {2 it is only six in the evening}."
      tr: "{1 Vücudunuz için} {2 saat daha akşamın altısı}."
    s4:
      en: "{1 This common problem} {2 is called} {3 jet lag}."
      tr: "{1 Bu yaygın soruna} {3 jet lag} {2 denir}."
  - s5:
      en: "{1 A tiny part of the brain} {2 works} {3 like a clock}."
      tr: "{1 Beynin küçücük bir bölümü} {3 saat gibi} {2 çalışır}."
    s6:
      en: "{1 It tells you} {2 when to sleep}, {3 and} {4 it} {5 also} {4 affects} {6 your stomach and your body temperature}."
      tr: "{2 Ne zaman uyuyacağınızı} {1 size söyler} {3 ve} {6 midenizle vücut sıcaklığınızı} {5 da} {4 etkiler}."
      structure: noun-clause
      note: "“when to sleep” bir soru değildir; “tells” fiilinin nesnesidir: “ne zaman uyuyacağınızı”."
    s7:
      en: "{1 You can change} {2 the time on your watch} {3 in seconds}."
      tr: "{2 Kol saatinizin ayarını} {3 saniyeler içinde} {1 değiştirebilirsiniz}."
    s8:
      en: "{1 The clock in your head} {2 moves} {3 only about one hour} {4 each day}."
      tr: "{1 Kafanızdaki saat} ise {4 her gün} {3 yalnızca bir saat kadar} {2 kayar}."
    s9:
      en: "{1 For most people}, {2 flying west} {3 is easier} {4 than flying east}."
      tr: "{1 Çoğu insan için} {2 batıya uçmak} {4 doğuya uçmaktan} {3 daha kolaydır}."
      structure: gerund-infinitive
      note: "“flying” burada “uçuyor” demek değildir. “-ing” eki fiili ada çevirir ve “flying west” cümlenin öznesi olur: “batıya uçmak”."
    s10:
      en: "{1 The day} {2 becomes longer}, {3 and} {4 the body} {5 prefers a late night} {6 to an early one}."
      tr: "{1 Gün} {2 uzar} {3 ve} {4 vücut} {5 geç yatmayı} {6 erken yatmaya} {5 tercih eder}."
  - s11:
      en: "{1 The body clock} {2 follows light}, {3 so} {4 time outside} {5 helps you} {6 get used to the new hours}."
      tr: "{1 Vücut saati} {2 ışığa göre işler}, {3 bu yüzden} {4 dışarıda geçirilen zaman} {6 yeni saatlere alışmanıza} {5 yardım eder}."
    s12:
      en: "{1 Eat your meals} {2 at the local time}, {3 and} {4 avoid} {5 coffee} {6 in the evening}."
      tr: "{1 Yemeklerinizi} {2 yerel saate göre} {1 yiyin} {3 ve} {6 akşamları} {5 kahveden} {4 kaçının}."
  - s13:
      en: "{2 Not} {1 every long flight} {2 causes jet lag}."
      tr: "{1 Her uzun uçuş} {2 jet lag sorununa yol açmaz}."
      structure: quantifier
      note: "“Not every”, “hiçbir” demek değildir: bazı uzun uçuşlar bu soruna yol açar, bazıları açmaz. Baştaki “not” Türkçede fiile geçer."
    s14:
      en: "{1 The trip from Istanbul to Cape Town} {2 also takes} {3 about eleven hours}."
      tr: "{1 İstanbul’dan Cape Town’a yolculuk} {2 da} {3 yaklaşık on bir saat} {2 sürer}."
    s15:
      en: "{1 But} {2 you fly south}, {3 and} {4 the clocks there} {5 are just one hour behind}."
      tr: "{1 Ama} {2 güneye uçarsınız} {3 ve} {4 oradaki saatler} {5 yalnızca bir saat geridedir}."
keyWords:
  - { lemma: take off, in: s1 }
  - { lemma: fall asleep, in: s2 }
  - { lemma: common, in: s4 }
  - { lemma: tiny, in: s5 }
  - { lemma: affect, in: s6 }
  - { lemma: get used to, in: s11 }
  - { lemma: avoid, in: s12 }
  - { lemma: flight, in: s13 }
questions:
  q1:
    ask: About how long will your body clock need to reach Tokyo time?
    options: [One night, Eleven days, Six days, Three weeks]
    answer: C
    evidence: s8
    why: Tokyo’da gece yarısıyken vücut için saat akşamın altısı; fark altı saat ve vücut saati günde bir saat kadar kayıyor. On bir ise saat farkı değil, uçuşun süresi.
  q2:
    ask: Why is a journey to the west easier for most people?
    options:
      - Staying up late is not so hard.
      - The plane gets there in fewer hours.
      - There is more sunlight in the west.
      - The body prefers a shorter day.
    answer: A
    evidence: s10
    why: Batıya gidince gün uzar ve vücut geç yatmaya daha kolay uyar. Vücudun kısa günü yeğlediği düşüncesi metnin tam tersidir.
  q3:
    ask: What does the example of Cape Town show?
    options:
      - Warm weather is good for the body clock.
      - Jet lag comes from the time difference.
      - Flying south takes longer than flying east.
      - Long flights make jet lag worse.
    answer: B
    evidence: s15
    why: İki uçuş aynı uzunlukta ama Cape Town’da saat farkı çok az olduğundan sorun çıkmıyor. Demek ki belirleyici olan uçuşun uzunluğu değil, saat farkı.
  g1:
    gap: Please stay in your seat. The plane will ____ in five minutes.
    options: [pick up, get up, put on, take off]
    answer: D
    why: Uçağın havalanması “take off” ile anlatılır. “pick up” bir şeyi yerden almaktır ve burada bir nesne isterdi.
  g2:
    gap: I hate busy roads, so I leave home very early to ____ the morning traffic.
    options: [affect, cause, avoid, follow]
    answer: C
    why: Erken çıkmanın amacı trafiğe yakalanmamaktır; “avoid” kaçınmak demektir. “affect” etkilemek demektir ama kalabalık yolları sevmeyen biri trafiği etkilemek için değil, ondan kaçmak için erken çıkar.
allowedSpellings: [lag, alışmanıza]
