id: van-meegeren-forgeries
level: C1
position: 9
title: The man who had to prove he was a forger
summary: Bir tablo sahte çıkınca tek bir fırça izi bile değişmez; peki değeri neden yok olur?
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [forger]
paragraphs:
  - s1:
      en: "{1 In May 1945}, {2s the Dutch painter Han van Meegeren} {3v was arrested} {4 for his part in selling a Vermeer} {5 to the Nazi leader Hermann Göring}."
      tr: "{1 Mayıs 1945’te} {2 Hollandalı ressam Han van Meegeren}, {4 bir Vermeer tablosunun} {5 Nazi lideri Hermann Göring’e} {4 satılmasındaki payı nedeniyle} {3 tutuklandı}."
    s2:
      en: "{1 Facing a charge of collaboration} {2 that could have cost him his life}, {3sv he confessed} {4 to a lesser crime}: {5 he had painted the picture himself}."
      tr: "{1 Düşmanla iş birliği gibi}, {2 hayatına mal olabilecek} {1 bir suçlamayla karşı karşıya kalınca} {4 daha hafif bir suçu} {3 itiraf etti}: {5 Tabloyu kendisi yapmıştı}."
      structure: modal-perfect
      note: "“could have cost” geçmişte mümkün olan ama gerçekleşmeyen bir sonucu anlatır: suçlama ölümle bitebilirdi, bitmedi."
    s3:
      en: "{1s His claim} {2v met with such disbelief} {3 that he produced another forgery in custody}, {4 working under the scrutiny of official witnesses}."
      tr: "{1 İddiası} {2 öyle bir kuşkuyla karşılandı} {3 ki gözaltındayken}, {4 resmî tanıkların yakın denetimi altında çalışarak} {3 bir sahte tablo daha yaptı}."
  - s4:
      en: "{1 By his own account}, {2sv he had turned to fraud} {3 out of resentment} {4 towards critics} {5 who had dismissed his work as mediocre}."
      tr: "{1 Kendi anlatımına göre}, {5 eserlerini vasat bulup önemsemeyen} {4 eleştirmenlere} {3 duyduğu hınç yüzünden} {2 sahtekârlığa yönelmişti}."
    s5:
      en: "{1sv He bought} {2 genuine seventeenth-century canvases}, {3v mixed} {6 his colours with a synthetic resin} and {4v baked} {7 the results} {5 until they were as hard as old paint}."
      tr: "{2 On yedinci yüzyıldan kalma gerçek tuvaller} {1 satın aldı}, {6 boyalarını yapay bir reçineyle} {3 karıştırdı} ve {7 ortaya çıkan resimleri} {5 eski boya kadar sertleşene dek} {4 fırınladı}."
    s6:
      en: "{1s His shrewdest move}, {2 however}, {3v was to supply} {4 what scholars already hoped to find}, {5 namely a large religious scene} {6 linking Vermeer to Italian art}."
      tr: "{2 Ancak} {1 en kurnazca hamlesi}, {4 uzmanların zaten bulmayı umduğu şeyi}, {5 yani} {6 Vermeer’i İtalyan sanatına bağlayan} {5 büyük bir dinî sahneyi} {3 sunmak oldu}."
    s7:
      en: "{2 No sooner had} {1 the eminent art historian Abraham Bredius} {2 examined it}, {3 in 1937}, {2 than} {4sv he hailed it} {5 as the finest thing Vermeer had ever done}."
      tr: "{1 Seçkin sanat tarihçisi Abraham Bredius}, {3 1937’de} {2 tabloyu inceler incelemez} {4 onu} {5 Vermeer’in yaptığı en güzel eser diye} {4 göklere çıkardı}."
      structure: inversion
      note: "“No sooner had … than …” olumsuzluk da karşılaştırma da bildirmez; iki olayın hemen art arda geldiğini söyler: “inceler incelemez”."
    s8:
      en: "{1 Once accepted}, {2s the picture} {3v became the yardstick} {4 against which his later, cruder efforts were judged}, {5 so} {6s each fake} {7v vouched} {8 for the next}."
      tr: "{2 Tablo} {1 bir kez kabul görünce}, {4 ressamın daha kaba olan sonraki denemelerinin değerlendirilmesinde kullanılan} {3 ölçüt hâline geldi}; {5 böylece} {6 her sahte eser} {8 bir sonrakine} {7 kefil oldu}."
      structure: reduced-clause
      note: "“Once accepted”, “Once it had been accepted” yerine geçer. Buradaki “once” “bir zamanlar” değil, “bir kez … -ince” anlamındadır."
  - s9:
      en: "{1s The affair} {2v raises} {3 an awkward question}, {4 since not one stroke of the brush changed} {5 when the truth came to light}."
      tr: "{1 Bu olay} {3 rahatsız edici bir soruyu} {2 gündeme getirir}; {4 çünkü} {5 gerçek ortaya çıktığında} {4 tek bir fırça darbesi bile değişmemiştir}."
    s10:
      en: "{1 If the painting had moved crowds} {2 the day before}, {3 why} {4sv should it be banished} {5 from its place of honour} {6 the day after}?"
      tr: "{1 Tablo} {2 bir gün önce} {1 kalabalıkları duygulandırdıysa} {6 ertesi gün} {5 başköşeden} {3 neden} {4 sürülsün}?"
    s11:
      en: "{1s Some} {2v put the reversal down to} {3 sheer snobbery}, {4 maintaining that the public had been admiring a signature} {5 all along}."
      tr: "{1 Kimileri}, {4 halkın} {5 başından beri} {4 bir imzaya hayranlık duyduğunu savunarak} {2 bu tutum değişikliğini} {3 düpedüz züppeliğe} {2 bağlar}."
    s12:
      en: "{1s Others} {2v reply} {3 that a work of art is an achievement} {4 as well as an object}, and {6 that} {5 borrowing a vision} {6 is a smaller feat than creating one}."
      tr: "{1 Başkaları} ise {3 bir sanat eserinin} {4 bir nesne olduğu kadar} {3 bir başarı da olduğu} ve {5 bir sanat anlayışını ödünç almanın} {6 yenisini yaratmaktan daha küçük bir hüner olduğu} {2 yanıtını verir}."
      structure: noun-clause
      note: "İkinci “that” de “reply” fiiline bağlıdır; yani her iki yargı da yazara değil, “Others” öznesine aittir."
  - s13:
      en: "{1s What neither side fully explains} {2v is how ugly} {3 the pictures} {2 now look}, {4 even to visitors} {5 who know nothing of their history}."
      tr: "{1 İki tarafın da tam olarak açıklamadığı şey}, {3 tabloların}, {5 onların geçmişini hiç bilmeyen} {4 ziyaretçilere bile} {2 bugün ne kadar çirkin göründüğüdür}."
    s14:
      en: "{1 With hindsight}, {2s the hollow cheeks and heavy eyelids} {3v are plainly reminiscent} {4 of the film stars of the 1930s}."
      tr: "{1 Geriye dönüp bakıldığında} {2 çökük yanaklar ve ağır göz kapakları} {4 1930’ların film yıldızlarını} {3 açıkça andırmaktadır}."
    s15:
      en: "{1s A forger} {2v unwittingly paints} {3 the taste of his own age} {4 into the past}, {5 where his contemporaries}, {6 who share that taste}, {7 are the people least equipped to see it}."
      tr: "{1 Bir sahteci}, {3 kendi çağının beğenisini} {2 farkında olmadan fırçasıyla} {4 geçmişe} {2 taşır}; {6 aynı beğeniyi paylaşan} {5 çağdaşları ise} {7 bunu görebilecek en son kişilerdir}."
keyWords:
  - { lemma: scrutiny, in: s3 }
  - { lemma: resentment, in: s4 }
  - { lemma: mediocre, in: s4 }
  - { lemma: shrewd, in: s6 }
  - { lemma: eminent, in: s7 }
  - { lemma: hail, in: s7 }
  - { lemma: vouch for, in: s8 }
  - { lemma: banish, in: s10 }
  - { lemma: feat, in: s12 }
  - { lemma: with hindsight, in: s14 }
  - { lemma: reminiscent, in: s14 }
  - { lemma: unwittingly, in: s15 }
questions:
  q1:
    ask: Why did van Meegeren admit to forgery?
    options:
      - Witnesses had watched him working on the picture
      - He wanted to embarrass the critics who had praised it
      - Tests had revealed a modern resin in the paint
      - It was a way to escape a far more dangerous charge
    answer: D
    evidence: s2
    why: Düşmanla iş birliği suçlaması hayatına mal olabilirdi; sahtecilik daha hafif bir suçtu. Eleştirmenlere duyduğu hınç itirafının değil, sahteciliğe başlamasının nedenidir.
  q2:
    ask: Why were his later forgeries accepted despite their poorer quality?
    options:
      - They were measured against an earlier fake of his own
      - They were sold abroad, where no expert could inspect them
      - They were baked for longer than his first attempts
      - They were copied from genuine Italian religious scenes
    answer: A
    evidence: s8
    why: İlk sahte tablo ölçüt olunca sonrakiler ona göre değerlendirildi. İtalyan sanatıyla bağ ilk tablonun kabulünü kolaylaştırdı, ama resimlerin kopya olduğu söylenmez.
  q3:
    ask: Those who reject the charge of snobbery would agree that
    options:
      - a picture should be judged on its appearance alone
      - how a work came to be made is part of its value
      - the public can usually sense when something is false
      - a signature is the safest guide to the quality of a painting
    answer: B
    evidence: s12
    why: Bu kişilere göre eser aynı zamanda bir başarıdır; yaratmak ödünç almaktan değerlidir. Yalnızca görünüşe bakmak ise züppelik suçlamasını yöneltenlerin tutumuna uyar.
  q4:
    ask: The final paragraph implies that forgeries
    options:
      - look ugly only to visitors who have been told the truth
      - succeed best when famous faces are used as models
      - grow easier to detect as fashions change
      - can reveal what an old master intended to paint
    answer: C
    evidence: s15
    why: Sahteci kendi çağının beğenisini resme katar; o beğeni geçince bu iz göze batar. Tablolar geçmişlerini bilmeyenlere de çirkin göründüğünden neden, gerçeği öğrenmek olamaz.
  g1:
    gap: Having no idea that he was ill, the cook ____ infected dozens of guests.
    options: [deliberately, predominantly, alternately, unwittingly]
    answer: D
    why: Hasta olduğunu bilmeyen aşçı, hastalığı farkında olmadan (“unwittingly”) bulaştırmıştır. “deliberately” ne yaptığını bildiğini gösterirdi.
  g2:
    gap: The reviewers were delighted with the novel and ____ it as a masterpiece.
    options: [banished, hailed, dismissed, confessed]
    answer: B
    why: Çok beğenilen bir eser başyapıt diye övülür (“hail A as B”). “dismiss” de “as” alır, ama değersiz bulup geçiştirmek demektir.
  g3:
    gap: The smell of the kitchen was ____ of the summers he had spent on his grandmother’s farm.
    options: [eminent, mediocre, reminiscent, shrewd]
    answer: C
    why: Koku eski yazları anımsatmaktadır (“reminiscent of”). Sesçe ona benzeyen “eminent” seçkin demektir ve “of” almaz.
allowedSpellings: [van, resmî, sahtekârlığa, fırınladı, dinî, hâline, duygulandırdıysa, başköşeden]
