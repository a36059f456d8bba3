id: teeth-and-sugar
level: A1
position: 26
title: Ten sweets, two sisters
summary: İki kardeş aynı miktarda şeker yiyor. Peki neden yalnızca birinin dişi ağrıyor?
topic: health
exams: []
topicTerms: [bacteria, acid, dentist]
paragraphs:
  - s1:
      en: "{1 Two sisters} {2 work} {3 in the same office}."
      tr: "{1 İki kız kardeş} {3 aynı ofiste} {2 çalışıyor}."
    s2:
      en: "{1 Each of them} {2 eats} {3 ten sweets} {4 a day}."
      tr: "{1 Her biri} {4 günde} {3 on şeker} {2 yiyor}."
    s3:
      en: "{1 Anna} {2 eats} {3 all ten} {4 with her lunch}."
      tr: "{1 Anna} {3 on şekerin hepsini} {4 öğle yemeğiyle birlikte} {2 yiyor}."
    s4:
      en: "{1 Maria} {2 eats} {3 one} {4 every hour}, and {5 now} {6 her tooth} {7 hurts}."
      tr: "{1 Maria} ise {4 her saat} {3 bir tane} {2 yiyor} ve {5 şimdi} {6 dişi} {7 ağrıyor}."
  - s5:
      en: "{1 Her dentist} {2 explains} {3 the problem}."
      tr: "{1 Diş hekimi} {3 sorunu} {2 açıklıyor}."
    s6:
      en: "{1 Bacteria in the mouth} {2 make} {3 acid} {4 from sugar}."
      tr: "{1 Ağızdaki bakteriler} {4 şekerden} {3 asit} {2 üretir}."
      structure: preposition
      note: "“in the mouth”, hemen önündeki ismi anlatır ve Türkçede “-ki” ekiyle başa geçer: “ağızdaki bakteriler”. Fiil bu öbekten sonra gelir."
    s7:
      en: "{1 The acid} {2 attacks} {3 the teeth} {4 for about half an hour}."
      tr: "{1 Asit} {4 yaklaşık yarım saat boyunca} {3 dişlere} {2 saldırır}."
      senses: [attack.v]
    s8:
      en: "{1 Teeth} {2 can get strong} {3 again} {4 between meals}, but {5 they need time}."
      tr: "{1 Dişler} {4 öğünler arasında} {3 yeniden} {2 güçlenebilir} ama {5 zamana ihtiyaçları vardır}."
      structure: modal
      note: "“can” fiile “-ebilir” anlamı katar. “get” ise sıfatın önünde “almak” demek değildir, değişim bildirir: “can get strong”, “güçlenebilir”."
    s9:
      en: "{1 Anna’s teeth} {2 have} {3 this time}, and {4 Maria’s} {5 don’t}."
      tr: "{1 Anna’nın dişlerinin} {3 bu kadar zamanı} {2 var}, {4 Maria’nınkilerin} ise {5 yok}."
      structure: ellipsis
      note: "“Maria’s don’t”, “Maria’s teeth don’t have this time” cümlesinin kısasıdır. “this time” burada “bu kez” değil, dişlere gereken süredir."
  - s10:
      en: "{1 The dentist} {2 gives} {3 her} {4 some advice}."
      tr: "{1 Diş hekimi} {3 ona} {4 birkaç tavsiye} {2 veriyor}."
    s11:
      en: "“{1 Brush} {2 your teeth} {3 for two minutes}, {4 morning and night}.”"
      tr: "“{2 Dişlerinizi} {4 sabah akşam} {3 ikişer dakika} {1 fırçalayın}.”"
    s12:
      en: "“{1 At your desk}, {2 drink} {3 only water}.”"
      tr: "“{1 Masanızda} {3 yalnızca su} {2 için}.”"
    s13:
      en: "“{1 And} {2 tell} {3 your sister}: {4 ten sweets} {5 is too many} {6 for her too}.”"
      tr: "“{1 Bir de} {3 kız kardeşinize} {2 söyleyin}: {4 On şeker} {6 onun için de} {5 çok fazla}.”"
keyWords:
  - { lemma: hurt, in: s4 }
  - { lemma: explain, in: s5 }
  - { lemma: attack, in: s7 }
  - { lemma: between, in: s8 }
  - { lemma: meal, in: s8 }
  - { lemma: advice, in: s10 }
questions:
  q1:
    ask: How is Maria different from Anna?
    options:
      - She eats more sweets.
      - She never has lunch.
      - She has sweets more often.
      - She drinks more water at her desk.
    answer: C
    evidence: s4
    why: Maria şekerleri gün boyuna yayıp her saat bir tane yiyor. Daha çok yemiyor; ikisi de günde on şeker yiyor.
  q2:
    ask: What do Anna’s teeth have?
    options:
      - Long breaks from acid
      - A better dentist
      - No bacteria on them
      - Sugar every half hour
    answer: A
    evidence: s9
    why: Anna şekerleri tek seferde yediği için dişleri öğün aralarında asitten uzak kalıp güçlenebiliyor. Bakterilerin onda bulunmadığı söylenmiyor; fark zamandadır.
  q3:
    ask: What does the dentist think about Anna?
    options:
      - She needs to brush for longer.
      - She needs a bigger lunch.
      - She is doing everything right.
      - She needs less sugar.
    answer: D
    evidence: s13
    why: Diş hekimine göre on şeker Anna için de çok fazla. Dişlerinin daha iyi durumda olması her şeyi doğru yaptığı anlamına gelmiyor.
  g1:
    gap: The bank is ____ the school and the post office.
    options: [during, between, into, until]
    answer: B
    why: “between A and B” iki şeyin arasındaki yeri gösterir. “into” bir yerin içine doğru hareketi anlatır; banka ise yerinde duruyor.
  g2:
    gap: I don’t understand this question. Please ____ it to me.
    options: [explain, hurt, attack, brush]
    answer: A
    why: Anlaşılmayan bir sorunun açıklanması istenir; kalıp “explain it to me” biçimindedir. “brush” “fırçalamak” demektir ve soru için kullanılmaz.
allowedSpellings: [Anna, Maria]
