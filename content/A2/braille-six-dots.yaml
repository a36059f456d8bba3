id: braille-six-dots
level: A2
position: 10
title: Six dots under one finger
summary: On beş yaşındaki bir öğrenci, görmeyenlerin okuyup yazabileceği bir alfabe geliştirdi.
topic: education
exams: [YDT]
topicTerms: [dots]
paragraphs:
  - s1:
      en: "{1 When Louis Braille was three}, {2 he injured his eye} {3 with one of his father’s tools}."
      tr: "{1 Louis Braille üç yaşındayken} {3 babasının aletlerinden biriyle} {2 gözünü yaraladı}."
    s2:
      en: "{1 By the age of five}, {2 he was completely blind}."
      tr: "{1 Beş yaşına geldiğinde} {2 tamamen kör olmuştu}."
      structure: preposition
      note: "Zaman bildiren “by”, “tarafından” demek değildir. Bir şeyin o zamana kadar gerçekleşmiş olduğunu anlatır: “beş yaşına geldiğinde”."
    s3:
      en: "{1 In 1819}, {2 he entered} {3 a school for blind children} {4 in Paris}."
      tr: "{1 1819’da} {4 Paris’te}, {3 görmeyen çocuklara yönelik bir okula} {2 girdi}."
  - s4:
      en: "{1 The school’s books} {2 had} {3 big, raised letters}, {4 and} {5 students} {6 felt their shapes} {7 with their fingers}."
      tr: "{1 Okulun kitaplarında} {3 iri, kabartma harfler} {2 vardı} {4 ve} {5 öğrenciler} {6 bunların biçimlerini} {7 parmaklarıyla} {6 yokluyordu}."
    s5:
      en: "{1 Reading} {2 was very slow}, {3 and} {4 the children} {5 could not write such letters themselves}."
      tr: "{1 Okuma} {2 çok yavaş ilerliyordu} {3 ve} {4 çocuklar} {5 böyle harfleri kendileri yazamıyordu}."
  - s6:
      en: "{1 Then} {2 Louis} {3 heard about} {4 a different idea}."
      tr: "{1 Sonra} {2 Louis} {4 farklı bir fikirden} {3 haberdar oldu}."
    s7:
      en: "{1 Charles Barbier}, {2 once a soldier}, {3 wrote} {4 by pressing dots into paper}."
      tr: "{2 Eski bir asker olan} {1 Charles Barbier}, {4 kâğıda noktalar bastırarak} {3 yazı yazıyordu}."
      structure: gerund-infinitive
      note: "“by + -ing” bir işin nasıl yapıldığını gösterir ve Türkçedeki “-arak” ekine denk gelir: “bastırarak”."
    s8:
      en: "{1 But} {2 his signs} {3 had up to twelve dots}, {4 too many for one finger}."
      tr: "{1 Ama} {2 onun işaretlerinde} {3 nokta sayısı on ikiye kadar çıkıyordu}; {4 bu, tek parmak için çok fazlaydı}."
    s9:
      en: "{1 Louis} {2 worked} {3 in his spare time} {4 to improve the system}."
      tr: "{1 Louis}, {4 sistemi geliştirmek için} {3 boş zamanlarında} {2 çalıştı}."
    s10:
      en: "{1 At fifteen}, {2 he had} {3 an alphabet} {4 with no more than six dots in each letter}."
      tr: "{1 On beş yaşındayken} {2 elinde}, {4 her harfinde en çok altı nokta bulunan} {3 bir alfabe} {2 vardı}."
    s11:
      en: "{1 Now} {2 a reader} {3 could recognise} {4 a whole letter} {5 with one touch}."
      tr: "{1 Artık} {2 bir okur}, {5 tek dokunuşla} {4 bir harfin tamamını} {3 tanıyabiliyordu}."
  - s12:
      en: "{1 The students} {2 loved it} {3 immediately}, {4 but} {5 some teachers} {6 preferred ordinary letters}."
      tr: "{1 Öğrenciler} {2 bu alfabeyi} {3 hemen} {2 sevdi}, {4 ama} {5 bazı öğretmenler} {6 sıradan harfleri tercih ediyordu}."
    s13:
      en: "{1 France} {2 did not accept the system} {3 until 1854}, {4 two years after his death}."
      tr: "{1 Fransa}, {3 1854’e}, yani {4 Louis’nin ölümünden iki yıl sonrasına} {3 kadar} {2 sistemi kabul etmedi}."
    s14:
      en: "{1 Today} {2 you can probably find} {3 his dots} {4 on a box of medicine} {5 in your home}."
      tr: "{1 Bugün} {3 onun noktalarını} {2 büyük olasılıkla} {5 evinizdeki} {4 bir ilaç kutusunda} {2 bulabilirsiniz}."
keyWords:
  - { lemma: injure, in: s1 }
  - { lemma: tool, in: s1 }
  - { lemma: blind, in: s2 }
  - { lemma: spare time, in: s9 }
  - { lemma: improve, in: s9 }
  - { lemma: recognise, in: s11 }
  - { lemma: immediately, in: s12 }
  - { lemma: ordinary, in: s12 }
questions:
  q1:
    ask: What was one problem with the books at Louis’s school?
    options:
      - The letters were too small to feel.
      - They took a long time to read.
      - The teachers kept them for older students.
      - They had too many dots on each page.
    answer: B
    evidence: s5
    why: İri harfleri parmakla yoklayarak okumak çok yavaştı. Fazla nokta, okul kitaplarının değil, Barbier’nin işaretlerinin sorunuydu.
  q2:
    ask: How did Louis change Barbier’s idea?
    options:
      - He added more dots to it.
      - He used thicker paper.
      - He gave the dots the shapes of ordinary letters.
      - He made each sign smaller.
    answer: D
    evidence: s10
    why: Nokta sayısını en çok altıya indirdi; böylece her işaret tek parmağın altına sığdı. Sıradan harfleri isteyen Louis değil, bazı öğretmenlerdi.
  q3:
    ask: What happened while Louis was still alive?
    options:
      - His country accepted his alphabet.
      - His dots appeared on medicine boxes.
      - Some teachers did not like his system.
      - Barbier became a teacher at his school.
    answer: C
    evidence: s12
    why: Öğrenciler sistemi hemen sevdi, bazı öğretmenler ise eski harflerden yanaydı. Fransa sistemi ancak onun ölümünden iki yıl sonra kabul etti.
  g1:
    gap: With your new hair and glasses, I did not ____ you!
    options: [improve, recognise, enter, press]
    answer: B
    why: Görünüşü değişen birini tanımak zordur; “recognise” tanımak demektir. “improve” geliştirmek anlamındadır ve bu şaşkınlığı açıklamaz.
  g2:
    gap: This man is very ill and cannot wait. Call a doctor ____!
    options: [completely, slowly, probably, immediately]
    answer: D
    why: Hasta bekleyemediğine göre doktor hemen çağrılmalıdır; “immediately” hemen demektir. “completely” (tamamen) zaman bildirmez.
allowedSpellings: [Louis, kâğıda, Barbier, bekleyemediğine]
