id: smell-and-memory
level: A1
position: 11
title: Thirty years in one orange
summary: Bir portakal kokusu, insanı bir anda çocukluğuna nasıl götürür?
topic: psychology
exams: []
paragraphs:
  - s1:
      en: "{1 A man} {2 on the bus} {3 is eating} {4 an orange}."
      tr: "{2 Otobüsteki} {1 bir adam} {4 portakal} {3 yiyor}."
    s2:
      en: "{1 Derya} {2 smells it}, and {3 an old memory} {4 comes back}."
      tr: "{1 Derya} {2 portakalın kokusunu alıyor} ve {3 eski bir anı} {4 geri geliyor}."
    s3:
      en: "{1 She is six}, and {2 it is winter}."
      tr: "{1 Altı yaşında} ve {2 mevsim kış}."
    s4:
      en: "{1 Her grandfather} {2 is cutting} {3 fruit} {4 by the fire}."
      tr: "{1 Dedesi} {4 ateşin başında} {3 meyve} {2 kesiyor}."
      structure: continuous
      note: "“is” ile “-ing” birlikte, o anda süren işi anlatır. “is cutting” tek bir fiil gibi okunur: “kesiyor”."
  - s5:
      en: "{1 How} {2 can a smell do this}?"
      tr: "{2 Bir koku bunu} {1 nasıl} {2 yapabilir}?"
    s6:
      en: "{1 The nose} {2 sends} {3 a message} {4 to a small part of the brain}."
      tr: "{1 Burun}, {4 beynin küçük bir bölümüne} {3 bir mesaj} {2 gönderir}."
    s7:
      en: "{1 This part} {2 is next to} {3 the parts for feelings and memories}."
      tr: "{1 Bu bölüm}, {3 duygu ve anılarla ilgili bölümlerin} {2 yanındadır}."
      structure: preposition
      note: "“next” burada “sonraki” demek değildir. “next to” bir bütündür ve yer bildirir: “yanında”."
    s8:
      en: "{1 Messages from the eyes and ears} {2 take} {3 a longer path}."
      tr: "{1 Gözlerden ve kulaklardan gelen mesajlar} {3 daha uzun bir yol} {2 izler}."
  - s9:
      en: "{1 Smells} {2 often} {3 help us remember} {4 our first ten years}."
      tr: "{1 Kokular} {2 çoğu zaman} {4 hayatımızın ilk on yılını} {3 hatırlamamıza yardım eder}."
    s10:
      en: "{1 In those years}, {2 many smells} {3 are new} {4 to us}."
      tr: "{1 O yıllarda} {2 birçok koku} {4 bizim için} {3 yenidir}."
    s11:
      en: "{1 The brain} {2 keeps} {3 each one} {4 with a place or a face}."
      tr: "{1 Beyin} {3 her birini} {4 bir yerle ya da bir yüzle birlikte} {2 saklar}."
  - s12:
      en: "{1 Derya} {2 is thirty-six} {3 now}."
      tr: "{1 Derya} {3 şimdi} {2 otuz altı yaşında}."
    s13:
      en: "{1 She gets off} {2 the bus} and {3 calls} {4 her grandfather}."
      tr: "{2 Otobüsten} {1 iniyor} ve {4 dedesini} {3 arıyor}."
keyWords:
  - { lemma: memory, in: s2 }
  - { lemma: come back, in: s2 }
  - { lemma: send, in: s6 }
  - { lemma: next to, in: s7 }
  - { lemma: feeling, in: s7 }
  - { lemma: remember, in: s9 }
questions:
  q1:
    ask: Where is Derya when she smells the orange?
    options:
      - In her grandfather’s home
      - By a warm fire
      - On a bus
      - At a fruit market
    answer: C
    evidence: s1
    why: Portakalı otobüsteki bir adam yiyor, Derya da o otobüste. Ateşin başı, yalnızca hatırladığı çocukluk sahnesinde geçiyor.
  q2:
    ask: How are messages from the nose different from other messages?
    options:
      - They have a shorter way to go.
      - They go to a bigger part of the brain.
      - They are stronger in winter.
      - They stay longer in the brain.
    answer: A
    evidence: s8
    why: Gözden ve kulaktan gelen mesajların yolu daha uzunsa burundan gelenlerinki daha kısadır. Metindeki “longer” beyinde kalma süresini değil, yolu anlatıyor.
  q3:
    ask: Why do smells often take us back to our early years?
    options:
      - Children have very good noses.
      - We are very happy in those years.
      - Children eat a lot of fruit.
      - We learn many smells at that age.
    answer: D
    evidence: s10
    why: Birçok kokuyla ilk kez çocukken karşılaşırız, beyin de onları o günlerle birlikte saklar. Çocukların daha iyi koku aldığı metinde söylenmiyor.
  g1:
    gap: I know her face, but I can’t ____ her name.
    options: [send, remember, cut, help]
    answer: B
    why: Yüzü tanıdık gelen birinin adı hatırlanamaz; “remember” bu anlamı verir. “send” “göndermek” demektir ve yüzü tanımakla bir karşıtlık kurmaz.
  g2:
    gap: There is an empty chair ____ me. Please sit here.
    options: [next to, out of, between, during]
    answer: A
    why: Boş sandalye konuşanın yanındadır; bunu “next to” anlatır. “between” de yer bildirir ama iki kişi ya da iki şey ister.
allowedSpellings: [Derya]
