id: waiting-in-queues
level: A2
position: 6
title: Five minutes in a queue
summary: Aynı beş dakika kafede uçup giderken kuyrukta neden bitmek bilmiyor?
topic: psychology
exams: []
topicTerms: [psychologists]
paragraphs:
  - s1:
      en: "{1 Five minutes with a friend} {2 pass quickly}, {3 but} {4 five minutes in a queue} {5 can seem like twenty}."
      tr: "{1 Bir arkadaşla beş dakika} {2 çabucak geçer}, {3 ama} {4 kuyrukta beş dakika} {5 yirmi dakika gibi gelebilir}."
    s2:
      en: "{1 Psychologists} {2 give} {3 several reasons} {4 for this}."
      tr: "{1 Psikologlar} {4 bunun için} {3 birkaç neden} {2 öne sürüyor}."
  - s3:
      en: "{1 First}, {2 when we have nothing to do}, {3 we pay attention} {4 to the time}."
      tr: "{1 Birincisi}, {2 yapacak bir şeyimiz olmadığında} {4 zamana} {3 dikkat ederiz}."
      structure: time-clause
      note: "“when” ile başlayan bölüm virgülde biter ve Türkçeye “-dığında” ekiyle çevrilir. Asıl yargı virgülden sonradır."
    s4:
      en: "{1 We count} {2 every minute} {3 and} {4 get bored}."
      tr: "{2 Her dakikayı} {1 sayar} {3 ve} {4 sıkılırız}."
    s5:
      en: "{1 This is why} {2 some restaurants} {3 give you the menu} {4 before your table is ready}."
      tr: "{2 Bazı lokantalar} {1 bu yüzden} {3 menüyü size} {4 masanız hazır olmadan önce} {3 verir}."
  - s6:
      en: "{1 Second}, {2 waiting} {3 is harder} {4 when we have no information}."
      tr: "{1 İkincisi}, {4 elimizde bilgi olmadığında} {2 beklemek} {3 daha zordur}."
      structure: gerund-infinitive
      note: "Buradaki “waiting”, “bekliyor” demek değildir. Cümlenin öznesidir ve “beklemek” diye çevrilir."
    s7:
      en: "{1 Will the bus come} {2 in two minutes} {3 or} {4 in half an hour}?"
      tr: "{1 Otobüs} {2 iki dakika sonra mı} {1 gelecek}, {3 yoksa} {4 yarım saat sonra mı}?"
    s8:
      en: "{1 If a screen shows the answer}, {2 passengers} {3 feel calmer} {4 and} {5 complain less}."
      tr: "{1 Bir ekran cevabı gösterirse} {2 yolcular} {3 kendilerini daha sakin hisseder} {4 ve} {5 daha az şikâyet eder}."
  - s9:
      en: "{1 Third}, {2 we want} {3 the queue to be fair}."
      tr: "{1 Üçüncüsü}, {3 kuyruğun adil olmasını} {2 isteriz}."
    s10:
      en: "{1 In a supermarket}, {2 someone} {3 may arrive} {4 after you} {3 and} {5 still} {3 pay} {6 before you}."
      tr: "{1 Süpermarkette} {2 biri} {4 sizden sonra} {3 gelebilir ve} {5 yine de} {6 sizden önce} {3 ödeme yapabilir}."
    s11:
      en: "{1 For this reason}, {2 many banks and airports} {3 use} {4 a single line} {5 for all their desks}."
      tr: "{1 Bu nedenle} {2 birçok banka ve havaalanı} {5 bütün gişeleri için} {4 tek bir kuyruk} {3 kullanır}."
    s12:
      en: "{1 It looks longer}, {2 but} {3 nobody loses their turn}."
      tr: "{1 Bu kuyruk daha uzun görünür}, {2 ama} {3 kimse sırasını kaybetmez}."
  - s13:
      en: "{1 Some theme parks} {2 have} {3 one more trick}."
      tr: "{1 Bazı eğlence parklarının} {3 bir numarası daha} {2 vardır}."
    s14:
      en: "{1 The sign} {2 says} {3 forty minutes}, {4 but} {5 you reach the front} {6 in thirty}."
      tr: "{1 Tabelada} {3 kırk dakika} {2 yazar}, {4 ama} {5 siz} {6 otuz dakikada} {5 en öne ulaşırsınız}."
    s15:
      en: "{1 You stood there} {2 for half an hour}, {3 and} {4 you feel lucky}."
      tr: "{1 Orada} {2 yarım saat} {1 ayakta beklediniz} {3 ve} {4 kendinizi şanslı hissediyorsunuz}."
keyWords:
  - { lemma: queue, in: s1 }
  - { lemma: several, in: s2 }
  - { lemma: pay attention, in: s3 }
  - { lemma: passenger, in: s8 }
  - { lemma: complain, in: s8 }
  - { lemma: fair, in: s9 }
  - { lemma: single, in: s11 }
  - { lemma: trick, in: s13 }
questions:
  q1:
    ask: Why do some restaurants give people the menu early?
    options:
      - To sell more food
      - To keep them busy
      - To help the cooks work faster
      - To show them the prices
    answer: B
    evidence: s5
    why: Yapacak işi olmayan insan dakikaları sayıyor; menü onu oyalıyor. Erken sipariş mutfağın işine yarayabilir ama metin böyle bir neden vermiyor.
  q2:
    ask: According to the text, what is good about a single line?
    options:
      - It looks shorter than several lines.
      - It needs fewer workers at the desks.
      - It gives people more time to get ready.
      - Nobody passes the people who came earlier.
    answer: D
    evidence: s12
    why: Tek sırada herkes geliş sırasına göre işini görüyor. Bu sıra daha kısa değil, tam tersine daha uzun görünüyor.
  q3:
    ask: Why do the visitors in the last paragraph feel lucky?
    options:
      - They expected a longer wait.
      - They found a faster queue than the others.
      - They had something fun to do in the queue.
      - They paid less than the sign said.
    answer: A
    evidence: s14
    why: Tabelada kırk dakika yazarken otuz dakika bekliyorlar. Daha hızlı bir kuyruk bulmuş değiller; yalnızca bekleme süresi sandıklarından kısa çıkıyor.
  g1:
    gap: The soup was cold, so we decided to ____ to the waiter.
    options: [count, arrive, reach, complain]
    answer: D
    why: “complain to someone” birine şikâyette bulunmaktır. “reach” ulaşmak demektir; soğuk çorbanın sonucu olarak anlam vermez.
  g2:
    gap: We do the same job, but he gets more money. That is not ____.
    options: [fair, single, ready, bored]
    answer: A
    why: Aynı işe farklı ücret ödenmesi adil değildir; “fair” adil demektir. “ready” (hazır) bir haksızlığı anlatmaz.
allowedSpellings: [şikâyet, şikâyette]
