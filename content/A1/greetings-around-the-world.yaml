id: greetings-around-the-world
level: A1
position: 30
title: A hand, a kiss or a nose?
summary: Japonya’dan Yeni Zelanda’ya, insanlar birbirini nasıl selamlıyor?
topic: society
exams: []
topicTerms: [bow, cheek, chin, forehead]
paragraphs:
  - s1:
      en: "{1 “Hello”} {2 is an easy word}, but {3 what} {4 do you do} {5 with your body}?"
      tr: "{1 “Merhaba”} {2 kolay bir sözcüktür} ama {5 bedeninizle} {3 ne} {4 yaparsınız}?"
      structure: question
      note: "İki “do” aynı işi görmez: ilki yalnızca soruyu kurar ve çevrilmez, ikincisi “yapmak” anlamındaki asıl fiildir."
    s2:
      en: "{1 In Japan}, {2 people} {3 greet} {4 each other} {5 with a bow}."
      tr: "{1 Japonya’da} {2 insanlar} {4 birbirini} {5 eğilerek} {3 selamlar}."
      structure: reference
      note: "“each other” sözcük sözcük çevrilmez. İkisi birlikte “birbirini” demektir ve işin karşılıklı yapıldığını gösterir."
    s3:
      en: "{1 The bow} {2 is small} {3 for a friend} and {4 deep} {5 for a boss}."
      tr: "{1 Bu eğilme} {3 arkadaş karşısında} {2 hafif}, {5 patron karşısında} {4 derin} {2 olur}."
    s4:
      en: "{1 In Thailand}, {2 you put} {3 both hands} {2 together} {4 under your chin}."
      tr: "{1 Tayland’da} {3 her iki elinizi} {4 çenenizin altında} {2 birleştirirsiniz}."
    s5:
      en: "{1 The younger person} {2 does} {3 this} {4 first}."
      tr: "{3 Bunu} {4 önce} {1 yaşı küçük olan} {2 yapar}."
  - s6:
      en: "{1 In other places}, {2 people} {3 come very close}."
      tr: "{1 Başka yerlerde} {2 insanlar} {3 birbirine iyice yaklaşır}."
    s7:
      en: "{1 French friends} {2 kiss} {3 on the cheek}."
      tr: "{1 Fransız arkadaşlar} {3 yanaktan} {2 öpüşür}."
    s8:
      en: "{1 In Paris} {2 they kiss} {3 twice}, but {4 in some towns} {5 they kiss} {6 four times}."
      tr: "{1 Paris’te} {3 iki kez} {2 öpüşürler} ama {4 bazı kentlerde} {6 dört kez} {5 öpüşürler}."
    s9:
      en: "{1 Even French people} {2 sometimes} {3 get the number wrong}."
      tr: "{1 Fransızlar bile} {2 bazen} {3 sayıyı şaşırır}."
    s10:
      en: "{1 In New Zealand}, {2 Maori people} {3 touch noses} {4 with their guests}."
      tr: "{1 Yeni Zelanda’da} {2 Maoriler} {3 burunlarını} {4 konuklarının burnuna} {3 değdirir}."
  - s11:
      en: "{1 Visitors to Türkiye} {2 get a surprise} {3 too}."
      tr: "{1 Türkiye’ye gelen ziyaretçiler} {3 de} {2 bir sürprizle karşılaşır}."
    s12:
      en: "{1 A boy} {2 kisses} {3 his grandmother’s hand}."
      tr: "{1 Bir erkek çocuk} {3 büyükannesinin elini} {2 öper}."
    s13:
      en: "{1 Then} {2 he puts} {3 it} {4 on his forehead}."
      tr: "{1 Sonra} {3 o eli} {4 alnına} {2 koyar}."
    s14:
      en: "{1 This} {2 shows} {3 respect}, and {4 on holidays} {5 it brings} {6 pocket money}."
      tr: "{1 Bu hareket} {3 saygı} {2 ifade eder}, {4 bayramlarda} da {6 harçlık} {5 kazandırır}."
keyWords:
  - { lemma: greet, in: s2 }
  - { lemma: both, in: s4 }
  - { lemma: kiss, in: s7 }
  - { lemma: sometimes, in: s9 }
  - { lemma: surprise, in: s11 }
  - { lemma: respect, in: s14 }
questions:
  q1:
    ask: In Japan, what makes a bow small or deep?
    options:
      - The time of day
      - The town you are in
      - Who the other person is
      - Who says hello first
    answer: C
    evidence: s3
    why: Arkadaş karşısında az, patron karşısında çok eğilirler; belirleyici olan karşıdaki kişidir. Kentten kente değişen şey ise Fransa’daki öpücük sayısıdır.
  q2:
    ask: A young student meets an old teacher in Thailand. What happens?
    options:
      - The teacher starts the greeting.
      - The student starts the greeting.
      - They put their noses together.
      - The student kisses the teacher’s hand.
    answer: B
    evidence: s5
    why: Tayland’da ellerini önce yaşı küçük olan birleştirir; burada bu kişi öğrencidir. El öpmek metinde Türkiye için anlatılıyor.
  q3:
    ask: Why do French people sometimes make mistakes?
    options:
      - They don’t know which cheek is first.
      - They have many visitors from other countries.
      - They kiss friends but not family.
      - The rule changes from place to place.
    answer: D
    evidence: s8
    why: Öpücük sayısı Paris’te iki, bazı kentlerde dörttür; karışıklık buradan doğar. Hangi yanaktan başlandığı metinde hiç geçmiyor.
  g1:
    gap: I have two brothers, and ____ of them are doctors.
    options: [both, every, much, another]
    answer: A
    why: İki kişinin ikisi için de “both of them” denir. “every” anlamca yakın görünür ama ardından “of them” gelemez.
  g2:
    gap: We ____ our guests with a smile and say “Welcome!”
    options: [put, get, greet, say]
    answer: C
    why: Konuklar gülümsenerek selamlanır; “greet” doğrudan kişiyi nesne alır. “say” ise kişiyi değil, söylenen sözü nesne alır.
allowedSpellings: [büyükannesinin]
