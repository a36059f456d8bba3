id: jazari-water-machines
level: B1
position: 22
title: Al-Jazari and the clock inside an elephant
summary: Sekiz yüzyıl önce Diyarbakır’da suyla çalışan makineler nasıl işliyordu?
topic: technology
exams: [YDT, YÖKDİL]
paragraphs:
  - s1:
      en: "{1 Eight hundred years ago}, {2s guests at the palace in Diyarbakır} {3v could be served by a machine}."
      tr: "{1 Sekiz yüz yıl önce} {2 Diyarbakır’daki sarayın konuklarına} {3 bir makine hizmet edebiliyordu}."
      structure: passive
      note: "Edilgen cümlede işi yapan, “by” ile verilir. Türkçede “makine tarafından” demek yerine makineyi özne yapmak daha doğaldır."
    s2:
      en: "{1s A mechanical servant} {2v poured water} {3 over their hands} {4 and then} {5v held out a towel}."
      tr: "{1 Mekanik bir uşak} {3 ellerine} {2 su döküyordu}, {4 ardından} {5 bir havlu uzatıyordu}."
    s3:
      en: "{1s Its inventor, al-Jazari}, {2v worked} {3 as chief engineer} {4 for the Artuqid rulers} {5 for about twenty-five years}."
      tr: "{1 Makinenin mucidi Cezerî}, {5 yaklaşık yirmi beş yıl} {4 Artuklu hükümdarlarının yanında} {3 başmühendis olarak} {2 çalıştı}."
  - s4:
      en: "{1s His most remarkable design} {2v was a clock} {3 in the shape of an elephant} {4 with a tower on its back}."
      tr: "{1 En dikkat çekici tasarımı}, {4 sırtında kule taşıyan} {3 bir fil biçiminde yapılmış} {2 bir saatti}."
    s5:
      en: "{1s A tank of water} {2v was concealed} {3 inside the animal}, and {4s a bowl} {5v floated} {6 on the surface}."
      tr: "{3 Hayvanın içine} {1 bir su deposu} {2 gizlenmişti} ve {6 suyun yüzeyinde} {4 bir kâse} {5 yüzüyordu}."
    s6:
      en: "{1s The bowl}, {2 which had a tiny hole in the bottom}, {3v filled} {4 steadily} and {5v sank} {6 after half an hour}."
      tr: "{2 Dibinde küçücük bir delik bulunan} {1 kâse} {4 sabit bir hızla} {3 doluyordu} ve {6 yarım saat sonra} {5 batıyordu}."
      structure: relative-clause
      note: "İki virgül arasındaki “which …” bölümünü atlayınca ana cümle ortaya çıkar: “The bowl filled and sank”. “had” ana fiil değildir."
    s7:
      en: "{1 As it went down}, {2sv it pulled a string} {3 that released a metal ball} {4 at the top of the tower}."
      tr: "{1 Kâse dibe inerken}, {4 kulenin tepesindeki} {3 metal bir bilyeyi serbest bırakan} {2 bir ipi çekiyordu}."
    s8:
      en: "{1s The ball} {2v fell} {3 into the mouth of a model snake}, {4 which bent forward} {5 and lifted the bowl out again}."
      tr: "{1 Bilye}, {3 maket bir yılanın ağzına} {2 düşüyordu}; {4 yılan da öne eğilip} {5 kâseyi yeniden sudan çıkarıyordu}."
    s9:
      en: "{1 Thanks to} {2 this clever mechanism}, {3sv nobody had to empty} {4 the bowl} {5 by hand}."
      tr: "{2 Bu akıllıca düzenek} {1 sayesinde} {3 kimsenin} {4 kâseyi} {5 elle} {3 boşaltması gerekmiyordu}."
  - s10:
      en: "{1sv Not all of his machines were built} {2 in order to entertain} {3 the rich}."
      tr: "{1 Makinelerinin hepsi} {3 zenginleri} {2 eğlendirmek için} {1 yapılmış değildi}."
      structure: quantifier
      note: "“Not all” “hiçbiri” demek değildir: “hepsi değil, bir kısmı”. Yani bazı makineler gerçekten eğlence içindi."
    s11:
      en: "{1sv He also designed} {2 pumps} {3 that could raise water} {4 from a river} {5 to fields and houses}."
      tr: "{4 Nehirden} {5 tarlalara ve evlere} {3 su çıkarabilen} {2 pompalar} {1 da tasarladı}."
    s12:
      en: "{1s One of them} {2v converted} {3 the turning of a wheel} {4 into a backward and forward motion}."
      tr: "{1 Bunlardan biri}, {3 bir çarkın dönüşünü} {4 ileri geri harekete} {2 çeviriyordu}."
  - s13:
      en: "{1sv None of the original machines has survived}, {2 but} {3 by 1206} {4s he} {5v had described} {6 fifty of them} {7 in a book}."
      tr: "{1 Özgün makinelerin hiçbiri günümüze ulaşmadı}, {2 ama} {3 1206’ya gelindiğinde} {4 Cezerî} {6 bunların ellisini} {7 bir kitapta} {5 anlatmıştı}."
    s14:
      en: "{1s Craftsmen of that period} {2v rarely wrote down} {3 the secrets of their trade}."
      tr: "{1 O dönemin zanaatkârları} {3 meslek sırlarını} {2 nadiren yazıya dökerdi}."
    s15:
      en: "{1s Al-Jazari} {2v explained} {3 in detail} {4 how each part should be made}, and {5sv he added} {6 colourful illustrations}."
      tr: "{1 Cezerî} ise {4 her parçanın nasıl yapılması gerektiğini} {3 ayrıntılı olarak} {2 açıkladı} ve {6 renkli çizimler} {5 ekledi}."
      structure: noun-clause
      note: "“how …” ile başlayan bölüm soru değil, “explained” fiilinin nesnesidir. Araya “in detail” girdiği için fiilinden biraz uzak düşmüştür."
    s16:
      en: "{1s His instructions} {2v are so accurate} {3 that modern engineers have built} {4 working copies}, {5 including a huge elephant clock} {6 in a Dubai shopping centre}."
      tr: "{1 Verdiği talimatlar} {2 o kadar doğrudur} {3 ki günümüz mühendisleri}, {6 Dubai’deki bir alışveriş merkezinde duran} {5 dev bir fil saati de dâhil olmak üzere} {4 çalışan kopyalar} {3 yapmıştır}."
keyWords:
  - { lemma: remarkable, in: s4 }
  - { lemma: float, in: s5 }
  - { lemma: in detail, in: s15 }
  - { lemma: thanks to, in: s9 }
  - { lemma: mechanism, in: s9 }
  - { lemma: in order to, in: s10 }
  - { lemma: entertain, in: s10 }
  - { lemma: convert, in: s12 }
  - { lemma: illustration, in: s15 }
  - { lemma: accurate, in: s16 }
questions:
  q1:
    ask: What measured the time in the elephant clock?
    options:
      - A ball that rolled slowly down the tower
      - A container that gradually took in water
      - A wheel that was turned by a nearby river
      - A tank that slowly became empty
    answer: B
    evidence: s6
    why: Süreyi, dibindeki delikten su alıp yarım saatte batan kâse ölçüyor. Depo boşalmıyor; bilye de ancak kâse battıktan sonra harekete geçiyor.
  q2:
    ask: Why does the writer mention the pumps?
    options:
      - To explain how the elephant’s tank was filled
      - To show what the rulers enjoyed most
      - To name the only machines that still exist
      - To show that some of his work met everyday needs
    answer: D
    evidence: s11
    why: Pompalar, makinelerin yalnızca eğlence için olmadığına örnek; tarlalara ve evlere su çıkarıyorlar. Filin deposunun pompayla doldurulduğu metinde yok.
  q3:
    ask: How was al-Jazari different from most craftsmen of his time?
    options:
      - He put his methods on paper.
      - He worked for more than one ruler.
      - He made every part with his own hands.
      - He kept the secrets of his trade.
    answer: A
    evidence: s15
    why: Öteki zanaatkârlar bildiklerini nadiren yazarken Cezerî her parçanın yapımını kitabında açıkladı. Sırlarını saklamak onun yaptığının tam tersi.
  g1:
    gap: ____ her teacher’s help, she passed an exam that she could never have passed alone.
    options: [Instead of, According to, Apart from, Thanks to]
    answer: D
    why: Yardım, başarının olumlu nedeni; bunu “thanks to” (sayesinde) anlatır. “according to” bilginin kaynağını gösterir, neden bildirmez.
  g2:
    gap: The owners plan to ____ the old factory into a museum.
    options: [convert, conceal, entertain, float]
    answer: A
    why: “convert A into B” bir şeyi başka bir şeye dönüştürmektir. “conceal” gizlemek demektir; fabrika saklanmıyor, müze oluyor.
allowedSpellings: [al, Jazari, Cezerî, Kâse, kâse, kâseyi, zanaatkârlar, zanaatkârları, dâhil]
