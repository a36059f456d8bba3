id: homesick-new-city
level: A1
position: 23
title: Sunday is the hard day
summary: Yeni bir şehirde evini özleyen Elif’e küçük bir alışkanlık iyi geliyor.
topic: psychology
exams: []
topicTerms: [homesick]
paragraphs:
  - s1:
      en: "{1 Elif} {2 is from Trabzon}, but {3 now} {4 she works} {5 in Manchester}."
      tr: "{1 Elif} {2 Trabzonlu} ama {3 artık} {5 Manchester’da} {4 çalışıyor}."
    s2:
      en: "{1 From Monday to Saturday}, {2 she is busy}."
      tr: "{1 Pazartesiden cumartesiye kadar} {2 meşgul}."
    s3:
      en: "{1 On Sundays}, {2 she has time} {3 to think}, and {4 she feels homesick}."
      tr: "{1 Pazar günleri} {3 düşünmeye} {2 vakti oluyor} ve {4 evini özlüyor}."
    s4:
      en: "{1 Here}, {2 even the bread} {3 is strange}."
      tr: "{1 Burada} {2 ekmek bile} {3 yabancı geliyor}."
    s5:
      en: "{1 She} {2 often} {1 looks} {3 at old photos} {4 for hours}, but {5 they don’t help}."
      tr: "{2 Sık sık} {3 eski fotoğraflara} {4 saatlerce} {1 bakıyor} ama {5 bunlar işe yaramıyor}."
      structure: present-simple
      note: "“often” özneyle fiilin arasına girer ve işin ne sıklıkla yapıldığını söyler. Önce “she looks” bölümünü bulun, sonra “sık sık” anlamını ekleyin."
  - s6:
      en: "{1 Many people} {2 feel} {3 like this} {4 in a new place}."
      tr: "{1 Birçok insan} {4 yeni bir yerde} {3 böyle} {2 hisseder}."
      structure: preposition
      note: "Bu cümlenin fiili “feel” sözcüğüdür; “like” ise “sevmek” değil, “gibi” demektir. “like this” kısaca “böyle” diye okunur."
    s7:
      en: "{1 Small habits} {2 can help}."
      tr: "{1 Küçük alışkanlıklar} {2 işe yarayabilir}."
    s8:
      en: "{1 Elif} {2 tries} {3 one}: {4 she goes} {5 to the same café} {6 every Sunday}."
      tr: "{1 Elif} {3 bunlardan birini} {2 deniyor}: {6 Her pazar} {5 aynı kafeye} {4 gidiyor}."
    s9:
      en: "{1 She sits down} {2 by the window} and {3 drinks} {4 tea}."
      tr: "{2 Pencerenin yanına} {1 oturuyor} ve {4 çay} {3 içiyor}."
  - s10:
      en: "{1 After a month}, {2 the waiter} {3 knows} {4 her name}."
      tr: "{1 Bir ay sonra} {2 garson} artık {4 onun adını} {3 biliyor}."
    s11:
      en: "{1 One day}, {2 a woman at the next table} {3 smiles} {4 at her}."
      tr: "{1 Bir gün} {2 yan masadaki bir kadın} {4 ona} {3 gülümsüyor}."
    s12:
      en: "{1 The woman} {2 is new} {3 in Manchester} {4 too}."
      tr: "{1 Kadın} {4 da} {3 Manchester’da} {2 yeni}."
    s13:
      en: "{1 They talk}, and {2 Elif} {3 invites} {4 her} {5 to dinner}."
      tr: "{1 Konuşuyorlar} ve {2 Elif} {4 onu} {5 akşam yemeğine} {3 davet ediyor}."
    s14:
      en: "{1 Now} {2 she has} {3 a new problem}: {4 where} {5 can she find} {6 Black Sea fish}?"
      tr: "{1 Şimdi} {3 yeni bir derdi} {2 var}: {4 Nerede} {6 Karadeniz balığı} {5 bulabilir}?"
keyWords:
  - { lemma: strange, in: s4 }
  - { lemma: often, in: s5 }
  - { lemma: habit, in: s7 }
  - { lemma: sit down, in: s9 }
  - { lemma: smile, in: s11 }
  - { lemma: invite, in: s13 }
questions:
  q1:
    ask: Why is Sunday hard for Elif at first?
    options:
      - She works for many hours.
      - She isn’t busy that day.
      - She can’t buy any bread.
      - Her family doesn’t call her.
    answer: B
    evidence: s3
    why: Pazar günleri boş kaldığı için düşünmeye vakti oluyor ve evini özlüyor. Yoğun olduğu günler pazar değil, haftanın öteki günleridir.
  q2:
    ask: What helps Elif?
    options:
      - Looking at her old photos
      - Working in a small café
      - Going to one place each week
      - Trying a new café every Sunday
    answer: C
    evidence: s8
    why: Her pazar aynı kafeye gidince orada tanınıyor ve biriyle tanışıyor. Her hafta yeni bir kafe denemiyor; işe yarayan, yerin hep aynı olmasıdır.
  q3:
    ask: What do we know about the woman at the next table?
    options:
      - She is from Trabzon too.
      - She is an old friend of the waiter.
      - She cooks fish for Elif.
      - Her home town is not Manchester.
    answer: D
    evidence: s12
    why: Kadın da şehirde yeni olduğuna göre başka bir yerden gelmiştir. Nereli olduğu söylenmiyor; Trabzonlu olan Elif’tir.
  g1:
    gap: I want to ____ all my friends to my birthday party.
    options: [smile, feel, invite, talk]
    answer: C
    why: “invite someone to a party” birini partiye davet etmektir. “talk” ise kişiyi doğrudan nesne almaz; “talk to my friends” denir.
  g2:
    gap: He drinks coffee at seven every morning. It is an old ____.
    options: [habit, photo, waiter, window]
    answer: A
    why: Her sabah aynı saatte yapılan bir iş alışkanlıktır. “old photo” doğru bir söz öbeğidir ama kahve içmeyi anlatamaz.
allowedSpellings: [Elif, café]
