id: turkish-tea-day
level: A1
position: 18
title: Just one more glass
summary: Kahvaltıdan gece misafirliğine, Türkiye’de bir gün çayla nasıl geçer?
topic: society
exams: []
topicTerms: [teapot]
paragraphs:
  - s1:
      en: "{1 In Türkiye}, {2 the day} {3 usually} {4 begins} {5 with a double teapot}."
      tr: "{1 Türkiye’de} {2 gün} {3 genellikle} {5 iki katlı bir çaydanlıkla} {4 başlar}."
    s2:
      en: "{1 Water} {2 boils} {3 in the big pot}, and {4 the tea} {5 waits} {6 in the small one}."
      tr: "{3 Büyük kapta} {1 su} {2 kaynar}, {6 küçük olanda} da {4 çay} {5 bekler}."
      structure: reference
      note: "“one” burada sayı değildir, “pot” sözcüğünü tekrar etmemek için kullanılır. “the small one” “küçük olan” demektir."
    s3:
      en: "{1 You pour} {2 from both}, {3 so} {4 everyone} {5 gets} {6 the colour they want}."
      tr: "{2 İkisinden de} {1 dökersiniz}; {3 böylece} {4 herkes} çayını {6 istediği renkte} {5 alır}."
    s4:
      en: "{1 Grandmother} {2 likes} {3 her tea} {4 weak}; {5 Father} {6 likes it} {7 strong}."
      tr: "{1 Büyükanne} {3 çayını} {4 açık} {2 sever}; {5 baba} ise {7 koyu} {6 sever}."
      structure: idiom
      note: "Çay için “weak” “zayıf” değil “açık”, “strong” da “güçlü” değil “koyu, demli” demektir."
  - s5:
      en: "{1 At work}, {2 tea} {3 comes} {4 to your desk}."
      tr: "{1 İş yerinde} {2 çay} {4 masanıza} {3 gelir}."
    s6:
      en: "{1 In a small shop}, {2 the owner} {3 may give you} {4 some tea}."
      tr: "{1 Küçük bir dükkânda} {2 dükkân sahibi} {3 size} {4 çay} {3 ikram edebilir}."
    s7:
      en: "{1 You do not have to buy} {2 anything}."
      tr: "{2 Bir şey} {1 satın almak zorunda değilsiniz}."
      structure: modal
      note: "“do not have to” yasak bildirmez, “zorunda değilsiniz” demektir. İsterseniz alırsınız, istemezseniz almazsınız."
    s8:
      en: "{1 The tea} {3 just means}, “{2 Let’s talk}.”"
      tr: "{1 Bu çay} {3 yalnızca} “{2 Haydi konuşalım}” {3 anlamına gelir}."
  - s9:
      en: "{1 After dinner}, {2 guests} {3 arrive}."
      tr: "{1 Akşam yemeğinden sonra} {2 misafirler} {3 gelir}."
    s10:
      en: "{1 Their glasses} {2 are never empty} {3 for long}."
      tr: "{1 Bardakları} {2 hiçbir zaman} {3 uzun süre} {2 boş kalmaz}."
    s11:
      en: "{1 When they want no more}, {2 some people} {3 put} {4 their spoon} {5 on top of the glass}."
      tr: "{2 Bazıları}, {1 daha fazla istemediklerinde} {4 kaşıklarını} {5 bardağın üstüne} {3 koyar}."
    s12:
      en: "{1 It} {2 does not} {3 always} {2 work}."
      tr: "{1 Bu} {3 her zaman} {2 işe yaramaz}."
      structure: quantifier
      note: "“not always” “hiçbir zaman” demek değildir: kaşık bazen işe yarar, bazen yaramaz."
keyWords:
  - { lemma: usually, in: s1 }
  - { lemma: boil, in: s2 }
  - { lemma: pour, in: s3 }
  - { lemma: mean, in: s8 }
  - { lemma: guest, in: s9 }
  - { lemma: arrive, in: s9 }
questions:
  q1:
    ask: What is good about using two pots?
    options:
      - The water boils fast.
      - There is tea for the whole day.
      - You can make weak or strong tea.
      - Grandmother has her own teapot.
    answer: C
    evidence: s3
    why: Su ile dem ayrı durduğu için herkes çayını açık ya da koyu içebilir. Büyükanne açık çay seviyor ama ona ait ayrı bir demlik yok.
  q2:
    ask: What does the tea in a small shop tell you?
    options:
      - The owner has time for you.
      - You must buy something now.
      - The shop is closing soon.
      - The owner wants to sell you tea.
    answer: A
    evidence: s8
    why: Dükkânda ikram edilen çay bir sohbet davetidir. Metin, bir şey satın almak zorunda olmadığınızı özellikle belirtiyor.
  q3:
    ask: What does the writer mean by “It does not always work”?
    options:
      - The spoon sometimes falls off.
      - Some guests do not like the tea.
      - People do not work after dinner.
      - You may still get more tea.
    answer: D
    evidence: s12
    why: Kaşık “Artık içmeyeceğim” demektir ama bardak yine de doldurulabilir. Buradaki “work” bir işte çalışmayı değil, işe yaramayı anlatır.
  g1:
    gap: I don’t know this word. What does it ____?
    options: [pour, mean, arrive, boil]
    answer: B
    why: Bilmediğimiz bir sözcüğün anlamını “What does it mean?” diye sorarız. “arrive” “varmak” demektir; Türkçedeki “anlamına gelmek” onunla kurulmaz.
  g2:
    gap: When friends come to your home for dinner, they are your ____.
    options: [owners, guests, waiters, workers]
    answer: B
    why: Evinize yemeğe gelen arkadaşlarınız sizin misafiriniz olur. “waiters” da yemekle ilgilidir ama “garsonlar” demektir.
allowedSpellings: [Büyükanne, dükkân, dükkânda, Dükkânda]
