id: forgetting-names
level: A1
position: 7
title: Sorry, what is your name again?
summary: Yeni tanıştığımız birinin mesleği aklımızda kalır da adı neden uçup gider?
topic: psychology
exams: []
paragraphs:
  - s1:
      en: "{1 You meet} {2 a woman} {3 at a party}."
      tr: "{3 Bir partide} {2 bir kadınla} {1 tanışıyorsunuz}."
    s2:
      en: "{1 She says}, “{2 Hello}, {3 I’m Laura}, and {4 I’m a farmer}.”"
      tr: "{1 Kadın}, “{2 Merhaba}, {3 ben Laura}, {4 çiftçiyim}” {1 diyor}."
    s3:
      en: "{1 Ten minutes later}, {2 you remember} {3 only her job}."
      tr: "{1 On dakika sonra} {3 yalnızca mesleğini} {2 hatırlıyorsunuz}."
    s4:
      en: "{1 Why} {2 do we forget} {3 names} {4 so easily}?"
      tr: "{3 Adları} {1 neden} {4 bu kadar kolay} {2 unutuyoruz}?"
      structure: question
      note: "Sorudaki “do” “yapmak” anlamına gelmez, yalnızca soruyu kurar. Anlamı taşıyan fiil “forget” sözcüğüdür."
  - s5:
      en: "{1 One reason} {2 is simple}: {3 we do not listen} {4 well}."
      tr: "{1 Nedenlerden biri} {2 basit}: {4 iyi} {3 dinlemiyoruz}."
    s6:
      en: "{1 We are busy} {2 with our own next words}."
      tr: "{1 Aklımız}, {2 birazdan kendi söyleyeceğimiz sözlerle} {1 meşgul}."
    s7:
      en: "{1 There is} {2 another reason}, {3 too}."
      tr: "{2 Başka bir neden} {3 daha} {1 var}."
    s8:
      en: "{1 The word “farmer”} {2 puts} {3 a picture} {4 in your head}."
      tr: "{1 “Çiftçi” sözcüğü} {4 zihninizde} {3 bir resim} {2 canlandırır}."
    s9:
      en: "{1 You think} {2 of cows, trees and early mornings}."
      tr: "{2 İnekleri, ağaçları ve sabahın erken saatlerini} {1 düşünürsünüz}."
    s10:
      en: "{1 But} {2 a name} {3 says almost nothing} {4 about a person}."
      tr: "{1 Ama} {2 bir ad}, {4 kişi hakkında} {3 neredeyse hiçbir şey söylemez}."
      structure: quantifier
      note: "Olumsuzluk “nothing” sözcüğünün içindedir. “says” olumlu görünse de Türkçeye “söylemez” diye çevrilir."
  - s11:
      en: "{1 Next time}, {2 repeat} {3 the name}: “{4 Nice to meet you}, {5 Laura}.”"
      tr: "{1 Bir dahaki sefere} {3 adı} {2 tekrarlayın}: “{4 Tanıştığımıza memnun oldum}, {5 Laura}.”"
    s12:
      en: "{1 Then} {2 make} {3 a picture} {4 for it}."
      tr: "{1 Sonra} {4 bu ad için} {3 bir resim} {2 oluşturun}."
    s13:
      en: "{1 Do you know} {2 another Laura}?"
      tr: "{2 Başka bir Laura} {1 tanıyor musunuz}?"
    s14:
      en: "{1 Imagine} {2 the two women} {3 on one horse}."
      tr: "{2 İki kadını} {3 aynı atın üstünde} {1 hayal edin}."
    s15:
      en: "{1 And} {2 if that does not work}, {3 ask} {4 again}."
      tr: "{2 Bu} {1 da} {2 işe yaramazsa} {4 yeniden} {3 sorun}."
    s16:
      en: "{1 Maybe} {2 she} {3 cannot remember} {4 your name}, {5 either}."
      tr: "{1 Belki} {2 o} {5 da} {4 sizin adınızı} {3 hatırlayamıyordur}."
keyWords:
  - { lemma: meet, in: s1 }
  - { lemma: forget, in: s4 }
  - { lemma: reason, in: s5 }
  - { lemma: busy, in: s6 }
  - { lemma: almost, in: s10 }
  - { lemma: repeat, in: s11 }
questions:
  q1:
    ask: Why do we often not listen well to a new name?
    options:
      - The party is too noisy for us.
      - We are looking at the person’s face.
      - The other person speaks fast.
      - We are thinking about what to say.
    answer: D
    evidence: s6
    why: O sırada ne söyleyeceğimizi düşünürüz. Metinde bir parti geçiyor ama gürültüden söz edilmiyor.
  q2:
    ask: Why is a job easy to remember?
    options:
      - We hear it after the name.
      - People say it many times.
      - We can see it in our minds.
      - It is usually a short, simple word.
    answer: C
    evidence: s8
    why: “Çiftçi” gibi bir sözcük zihinde resim uyandırır. Laura mesleğini adından sonra söylüyor ama metin bunu neden olarak göstermiyor.
  q3:
    ask: What does the writer tell you to do first with a new name?
    options:
      - Say it back to the person
      - Draw a picture of it
      - Write it on your phone
      - Ask a friend about it
    answer: A
    evidence: s11
    why: İlk öneri, adı karşınızdakine tekrar etmektir. Resim ikinci adımdır; üstelik çizilmez, hayal edilir.
  g1:
    gap: Sorry, I can’t hear you. Can you ____ the question?
    options: [meet, forget, know, repeat]
    answer: D
    why: Duyamayan kişi sorunun tekrarlanmasını ister; “repeat” bu anlama gelir. “forget” “unutmak” demektir ve duymaya yardım etmez.
  g2:
    gap: I can’t talk now. I am ____ with a customer.
    options: [simple, early, busy, easy]
    answer: C
    why: “busy with” biriyle ya da bir işle meşgul olmayı anlatır. “early” “erken” demektir ve neden konuşamadığımı açıklamaz.
allowedSpellings: [dahaki, hatırlayamıyordur]
