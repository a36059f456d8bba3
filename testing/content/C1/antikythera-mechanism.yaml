id: antikythera-mechanism
level: C1
position: 4
title: The sky in a box of gears
summary: Bir batıktan çıkan paslı tunç kütlesi, antik teknoloji hakkında ne söylüyor?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [gear, eclipse]
paragraphs:
  - s1:
      en: "{1 Among the statues} {2 that sponge divers retrieved in 1901} {3 from a wreck off the Greek island of Antikythera} {4v lay} {5s an unpromising lump of corroded bronze}."
      tr: "{2 Sünger dalgıçlarının 1901’de} {3 Yunan adası Antikitera açıklarındaki bir batıktan} {2 çıkardığı} {1 heykellerin arasında} {5 pek bir şey vaat etmeyen, paslanmış bir tunç kütlesi} {4 duruyordu}."
      structure: inversion
      note: "Cümle, yer bildiren uzun bir öbekle açıldığı için özne en sona kalmıştır. Ana fiil “lie” fiilinin geçmiş biçimi olan “lay”, özne ise “lump” sözcüğüdür."
      senses: [retrieve.v]
    s2:
      en: "{1 Only months later} {2v did} {3s anyone} {2 notice} {4 that a gear wheel was embedded in it}."
      tr: "{3 Birileri}, {4 kütlenin içinde bir dişli çarkın gömülü olduğunu} {1 ancak aylar sonra} {2 fark etti}."
      structure: inversion
      note: "“Only” ile başlayan zaman ifadesinden sonra soru dizilişi gelir (“did anyone notice”). Anlam olumludur: “ancak aylar sonra fark etti”."
    s2b:
      en: "{1 Until then}, {2s precision machinery of this kind} {3v had been thought} {4 to be an invention of the Middle Ages}."
      tr: "{1 O zamana dek} {2 bu tür hassas düzeneklerin} {4 bir Orta Çağ icadı olduğu} {3 sanılıyordu}."
    s3:
      en: "{1 Since the ship had sunk} {2 in the first century BC}, {3s the object} {4v seemed such an anomaly} {5 that some wondered} {6 whether it had fallen onto the wreck} {7 at a later date}."
      tr: "{1 Gemi} {2 MÖ birinci yüzyılda} {1 batmış olduğundan} {3 nesne} {4 öyle büyük bir aykırılık gibi görünüyordu} {5 ki kimileri} {6 onun batığın üzerine} {7 daha sonraki bir tarihte} {6 düşüp düşmediğini} {5 merak etti}."
  - s4:
      en: "{1s Decades of painstaking research} {2v have ruled out} {3 that possibility}, {4 even though only about a third survives}, {5 in 82 brittle fragments}."
      tr: "{4 Aygıtın yalnızca üçte bir kadarı} {5 82 kırılgan parça hâlinde} {4 günümüze ulaşmış olsa da} {1 onlarca yıllık titiz araştırmalar} {3 bu olasılığı} {2 elemiştir}."
    s5:
      en: "{1s X-ray scans} {2 made in 2005} {3v enabled} {4 specialists} {5 to examine its thirty remaining gears} and {6 to decipher tiny Greek inscriptions} {7 that had been concealed for two millennia}."
      tr: "{2 2005’te yapılan} {1 röntgen taramaları}, {4 uzmanların} {5 aygıtın kalan otuz dişlisini incelemesine} ve {7 iki bin yıldır gizli kalmış} {6 minicik Yunanca yazıları çözmesine} {3 olanak verdi}."
    s6:
      en: "{1s The machine}, {2 as they confirmed}, {3v was essentially an astronomical calculator}, {4 housed in a wooden case} {5 about the size of a shoebox}."
      tr: "{2 Uzmanların da doğruladığı gibi} {1 makine}, {3 özünde}, {5 aşağı yukarı ayakkabı kutusu büyüklüğünde} {4 ahşap bir mahfazaya yerleştirilmiş} {3 bir astronomi hesap aletiydi}."
    s7:
      en: "{1 By turning a handle}, {2s the user} {3v could ascertain} {4 the positions of the Sun and Moon} {5 on a chosen date}, {6v predict eclipses} and {7v even see} {8 when the next Olympic Games were due}."
      tr: "{2 Kullanıcı} {1 bir kolu çevirerek} {4 Güneş ile Ay’ın} {5 seçilen bir tarihteki} {4 konumlarını} {3 saptayabiliyor}, {6 tutulmaları öngörebiliyor}, {7 hatta} {8 bir sonraki Olimpiyat Oyunları’nın ne zaman yapılacağını} {7 görebiliyordu}."
  - s8:
      en: "{1s Its most ingenious feature} {2v concerns} {3 the Moon}, {4 whose} {5 pace across the sky} {4 varies slightly} {6 in the course of each month}."
      tr: "{1 Aygıtın en dâhiyane özelliği}, {5 gökyüzündeki hızı} {6 her ay içinde} {4 hafifçe değişen} {3 Ay} {2 ile ilgilidir}."
    s9:
      en: "{1 To mimic this irregularity}, {2s the maker} {3v mounted} {4 two wheels} {5 on slightly different centres} and {6v connected them} {7 with a sliding pin}, {8 so that one alternately sped up and slowed} {9 while the other turned steadily}."
      tr: "{2 Usta}, {1 bu düzensizliği taklit etmek için} {4 iki çarkı} {5 birbirinden biraz farklı merkezlere} {3 oturtmuş} ve {6 onları} {7 kayan bir pimle} {6 bağlamıştı}; {8 böylece} {9 öteki sabit hızla dönerken} {8 biri dönüşümlü olarak hızlanıp yavaşlıyordu}."
    s10:
      en: "{1sv He was drawing on} {2 both Babylonian observation and Greek geometry}, {3 unaware} {4 that the true cause lay} {5 in the oval shape of the Moon’s orbit}."
      tr: "{4 Asıl nedenin}, {5 Ay’ın yörüngesinin oval oluşunda} {4 yattığından} {3 habersiz}, {2 hem Babil gözlemlerinden hem Yunan geometrisinden} {1 yararlanıyordu}."
    s11:
      en: "{1s The inscriptions} {2v indicate} {3 that the five known planets were also displayed}, {4 but with the relevant parts missing}, {5s every reconstruction of that display} {6v remains partly a guess}."
      tr: "{1 Yazılar}, {3 bilinen beş gezegenin de gösterildiğine} {2 işaret etmektedir}; {4 ancak ilgili parçalar kayıp olduğundan} {5 bu göstergeyi yeniden kurmaya yönelik her deneme} {6 kısmen tahmin olarak kalmaktadır}."
      structure: reduced-clause
      note: "“with + isim + sıfat” burada birliktelik değil, neden bildirir: “ilgili parçalar kayıp olduğundan”."
  - s12:
      en: "{1s So accomplished an instrument} {2v can scarcely have been} {3 a first attempt}, and {4s the Roman writer Cicero} {5v does mention} {6 comparable devices}, {7 one of them built by Archimedes}."
      tr: "{1 Böylesine ustaca yapılmış bir aletin} {3 ilk deneme} {2 olması pek mümkün değildir}; nitekim {4 Romalı yazar Cicero}, {7 biri Arşimet tarafından yapılmış} {6 benzer aygıtlardan} {5 gerçekten de söz eder}."
      structure: modal-perfect
      note: "“can scarcely have been”, “can’t have been” gibi geçmişe dönük olumsuz bir çıkarımdır. “does mention” içindeki “does” ise vurgu katar."
    s13:
      en: "{1s The disappearance of its predecessors} {2v is easily explained}, {3 for bronze was too valuable to discard} and {4 was usually melted down} {5 once an object had ceased to work}."
      tr: "{1 Öncellerinin ortadan kaybolması} {2 kolayca açıklanabilir}; {3 çünkü tunç atılamayacak kadar değerliydi} ve {5 bir eşya çalışmaz olunca} {4 genellikle eritilirdi}."
    s14:
      en: "{1 Had the ship reached port safely}, {2s this one} {3v would presumably have ended up} {4 as coins or cooking pots}."
      tr: "{1 Gemi limana sağ salim ulaşsaydı} {2 bu aygıt} da {3 herhâlde sonunda} {4 sikkeye ya da tencereye} {3 dönüşmüş olurdu}."
      structure: conditional
      note: "“Had the ship reached”, “If the ship had reached” demektir. “if” düşünce “had” başa geçer; anlatılan, gerçekleşmemiş bir geçmiştir."
keyWords:
  - { lemma: retrieve, in: s1 }
  - { lemma: embedded, in: s2 }
  - { lemma: anomaly, in: s3 }
  - { lemma: painstaking, in: s4 }
  - { lemma: rule out, in: s4 }
  - { lemma: brittle, in: s4 }
  - { lemma: decipher, in: s5 }
  - { lemma: discard, in: s13 }
  - { lemma: ingenious, in: s8 }
  - { lemma: alternately, in: s9 }
  - { lemma: draw on, in: s10 }
  - { lemma: predecessor, in: s13 }
questions:
  q1:
    ask: Why did some people doubt that the object belonged to the ship?
    options:
      - It seemed too advanced for the first century BC
      - It was found some way from the statues
      - It bore writing in a later form of Greek
      - It was less corroded than the other bronzes
    answer: A
    evidence: s3
    why: Hassas dişliler Orta Çağ icadı sayılıyordu, gemi ise çok daha eskiydi. Yazılar ancak sonraki araştırmalarla çözüldü; metin onları kuşkunun nedeni olarak göstermez.
  q2:
    ask: What was the purpose of the two wheels joined by a pin?
    options:
      - To keep the handle turning at a steady pace
      - To prove that the orbit of the Moon is oval
      - To reproduce changes in the speed of the Moon
      - To link the movements of the Sun and the planets
    answer: C
    evidence: s9
    why: Düzenek, Ay’ın hızındaki düzensizliği taklit eder. Usta yörüngenin oval olduğunu bilmediği için bunu kanıtlamayı amaçlamış olamaz.
  q3:
    ask: What can be concluded about the display of the planets?
    options:
      - It may have been added after the rest was finished
      - Its existence is more certain than its design
      - It was driven by most of the thirty remaining gears
      - It is known to us mainly through a description by Cicero
    answer: B
    evidence: s11
    why: Yazılar böyle bir göstergenin bulunduğuna işaret ediyor, ama parçaları kayıp olduğundan işleyişi kısmen varsayıma dayanıyor. Bilginin kaynağı Cicero değil, aygıtın üzerindeki yazılardır.
  q4:
    ask: In the final paragraph, the writer implies that
    options:
      - Archimedes was probably the maker of the device
      - earlier devices were too crude to be worth keeping
      - the ship was carrying the bronze to be melted down
      - we owe the survival of the device to the shipwreck
    answer: D
    evidence: s14
    why: Gemi batmasaydı aygıt da büyük olasılıkla eritilecekti; onu koruyan kazadır. Arşimet yalnızca benzer bir aygıtın yapımcısı olarak anılır.
  g1:
    gap: Until the cause of the crash is known, investigators cannot ____ the possibility of human error.
    options: [rule out, draw on, set off, stem from]
    answer: A
    why: Neden bilinmedikçe insan hatası olasılığı elenemez (“rule out”). “draw on” bir kaynaktan yararlanmak demektir ve buraya uymaz.
  g2:
    gap: His handwriting was so poor that the pharmacist could not ____ a single word of it.
    options: [discard, conceal, decipher, mount]
    answer: C
    why: Kötü el yazısı okunup çözülemez (“decipher”). “conceal” gizlemek demektir; yazının kötü olması gizlemeye engel değildir.
  g3:
    gap: In extreme cold, some plastics become ____ and break at the slightest blow.
    options: [ingenious, brittle, painstaking, embedded]
    answer: B
    why: En küçük darbede kırılan madde kırılgandır (“brittle”). “embedded” da maddeler için kullanılır, ama bir şeyin içine gömülü olmayı anlatır.
allowedSpellings: [hâlinde, shoebox, dâhiyane, eritilirdi, herhâlde, eritilecekti]
