id: multitasking-myth
level: B2
position: 6
title: Two things at once?
summary: Aynı anda iki iş yaptığımızı sanırken beynimiz aslında ne yapıyor?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [multitasking]
paragraphs:
  - s1:
      en: "{1s Job advertisements} {2v often ask for} {3 people} {4 who can cope with several tasks simultaneously}, {5 as though attention could be sliced} {6 like a cake}."
      tr: "{1 İş ilanları}, {5 sanki dikkat} {6 bir pasta misali} {5 dilimlenebilirmiş gibi}, {2 çoğu zaman} {4 birkaç işle aynı anda başa çıkabilen} {3 kişiler} {2 arar}."
      structure: subjunctive
      note: "“as though” “sanki” demektir. Ardındaki “could” geçmişi anlatmaz; yazarın bunu gerçek dışı bulduğunu gösterir."
    s2:
      en: "{1 Admittedly}, {2sv we can walk} {3 while chatting}, {4 because walking is so automatic} {5 that it needs little conscious control}."
      tr: "{1 Kabul etmek gerekir ki} {3 sohbet ederken} {2 yürüyebiliriz}, {4 çünkü yürümek o kadar otomatiktir} {5 ki pek az bilinçli denetim gerektirir}."
    s3:
      en: "{1 When two activities both require thought}, {2 however}, {3s the brain} {4v alternates} {5 between them}, {6 rapidly enough to create} {7 the illusion of doing both}."
      tr: "{2 Ancak} {1 iki etkinlik de düşünmeyi gerektirdiğinde} {3 beyin}, {7 ikisini birden yaptığı yanılsamasını} {6 yaratacak kadar hızlı biçimde} {5 bunlar arasında} {4 gidip gelir}."
  - s4:
      en: "{1s Each switch} {2v carries a cost}, {3 since one set of rules must be put aside} {4 and another recalled}."
      tr: "{1 Her geçişin} {2 bir bedeli vardır}, {3 çünkü bir dizi kuralın bir kenara bırakılması} {4 ve bir başkasının hatırlanması} {3 gerekir}."
      structure: ellipsis
      note: "“another recalled”, “another set must be recalled” ifadesinin kısaltılmışıdır. “recalled” geçmiş zaman değil, edilgen yapının parçasıdır."
    s5:
      en: "{1 In laboratory experiments}, {2s volunteers who keep changing tasks} {3v are consistently slower and more prone to error} {4 than those who repeat a single one}."
      tr: "{1 Laboratuvar deneylerinde}, {2 sürekli görev değiştiren gönüllüler} {4 tek bir görevi yineleyenlere göre} {3 tutarlı biçimde daha yavaş ve hataya daha yatkındır}."
      senses: [prone.adj]
    s6:
      en: "{1s The delay}, {2 typically a fraction of a second}, {3v seems trivial} {4 until one considers} {5 how far a car travels in that time}."
      tr: "{2 Genellikle saniyenin küçük bir bölümü kadar olan} {1 bu gecikme}, {5 bir arabanın o sürede ne kadar yol aldığı} {4 düşünülene dek} {3 önemsiz görünür}."
    s7:
      en: "{1s Hands-free phones} {2v do little to protect} {3 drivers}, {4 because the main distraction} {5 is the conversation itself}."
      tr: "{1 Elde tutulmadan kullanılan telefonlar} {3 sürücüleri} {2 pek korumaz}, {4 çünkü dikkati dağıtan asıl şey} {5 konuşmanın kendisidir}."
  - s8:
      en: "{1s One} {2v might expect} {3 those who practise most} {4 to perform best}."
      tr: "{1 İnsan}, {3 en çok pratik yapanların} {4 en iyi sonucu almasını} {2 bekleyebilir}."
      structure: reference
      note: "Buradaki “One” sayı değil, genel öznedir: “insan”. “those who” ise “-enler” diye okunur."
    s9:
      en: "{1 Yet} {2 in a study at the University of Utah}, {3s the students who reported the most multitasking} {4v tended to score worse} {5 on a test of it}, and {6s most participants} {7v rated themselves above average}."
      tr: "{1 Oysa} {2 Utah Üniversitesindeki bir çalışmada}, {3 en sık çoklu görev yaptığını bildiren öğrenciler} {5 bu beceriyi ölçen testte} {4 genellikle daha düşük puan aldı} ve {6 katılımcıların çoğu} {7 kendini ortalamanın üstünde gördü}."
    s10:
      en: "{1s The researchers} {2v suggested} {3 that the habit may reflect} {4 difficulty in ignoring distractions} {5 more than any special talent}."
      tr: "{1 Araştırmacılar}, {3 bu alışkanlığın} {5 özel bir yetenekten çok} {4 dikkat dağıtıcıları görmezden gelmekte çekilen güçlüğü} {3 yansıtıyor olabileceğini} {2 ileri sürdü}."
keyWords:
  - { lemma: cope with, in: s1 }
  - { lemma: simultaneously, in: s1 }
  - { lemma: as though, in: s1 }
  - { lemma: conscious, in: s2 }
  - { lemma: alternate, in: s3 }
  - { lemma: illusion, in: s3 }
  - { lemma: prone, in: s5 }
  - { lemma: fraction, in: s6 }
  - { lemma: trivial, in: s6 }
  - { lemma: distraction, in: s7 }
questions:
  q1:
    ask: According to the passage, people can walk and chat at the same time because
    options:
      - they have learnt to switch unusually fast
      - one of the two takes hardly any thought
      - both activities follow the same set of rules
      - movement helps the brain to think
    answer: B
    evidence: s2
    why: Yürümek otomatikleştiği için bilinçli denetime pek gerek duymaz. Hızlı geçiş, iki işin de düşünmeyi gerektirdiği durumlar için anlatılır.
  q2:
    ask: The writer refers to the distance that a car travels in order to
    options:
      - recommend the use of hands-free phones
      - question the value of laboratory experiments
      - present driving as an automatic skill
      - show that a tiny delay can matter
    answer: D
    evidence: s6
    why: Önemsiz görünen gecikme, araba o sürede yol aldığı için tehlikeli olabilir. Yazar elde tutulmayan telefonları önermez; bunların pek korumadığını söyler.
  q3:
    ask: What did the Utah study find?
    options:
      - Frequent multitaskers did relatively badly.
      - Students who rated themselves highly got the best scores.
      - Most students improved after a little practice.
      - Most students were too modest about their ability.
    answer: A
    evidence: s9
    why: En sık çoklu görev yapanlar testte genellikle daha düşük puan aldı. Katılımcıların çoğu kendini ortalamanın üstünde gördüğüne göre alçak gönüllü oldukları söylenemez.
  q4:
    ask: The writer would most probably agree that the job advertisements mentioned
    options:
      - attract the most talented candidates
      - ask too little of modern employees
      - rest on a mistaken idea of attention
      - describe a skill that takes years to learn
    answer: C
    evidence: s1
    why: İlanlar dikkatin bölünebildiğini varsayar; parça ise beynin yalnızca geçiş yaptığını gösterir. Becerinin zamanla öğrenildiği de savunulmaz, çünkü en çok pratik yapanlar daha iyi değildir.
  g1:
    gap: The old roads were not designed to ____ such heavy traffic, and they are already breaking up.
    options: [bring about, give off, look into, cope with]
    answer: D
    why: Yollar ağır trafikle “başa çıkamadığı” için bozuluyor. “bring about” yol açmak demektir; yollar trafik yaratmak için tasarlanmaz.
  g2:
    gap: Villages built close to the river are particularly ____ to flooding.
    options: [prone, conscious, trivial, capable]
    answer: A
    why: “prone to” kötü bir şeye yatkın ya da açık olmayı anlatır. “conscious” ve “capable” ise “of” ile kullanılır.
  g3:
    gap: The two runners crossed the line ____, so the judges gave them both a gold medal.
    options: [gradually, separately, simultaneously, occasionally]
    answer: C
    why: İkisine de altın madalya verilmesi çizgiyi “aynı anda” geçtiklerini gösterir. “separately” olsaydı biri önde bitirirdi.
allowedSpellings: [multitaskers, dilimlenebilirmiş, yineleyenlere, varsayar]
