id: aral-sea-retreat
level: B2
position: 17
title: How cotton drank the Aral Sea
summary: Dünyanın dördüncü büyük gölü nasıl çöle döndü, küçük bir parçası nasıl kurtarıldı?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [cotton, dam]
paragraphs:
  - s1:
      en: "{1 At Moynaq, in Uzbekistan}, {2s a row of rusting fishing boats} {3v lies stranded} {4 in the desert}, {5 more than a hundred kilometres from the shore}."
      tr: "{1 Özbekistan’ın Moynak kentinde} {2 paslanmakta olan bir dizi balıkçı teknesi}, {5 kıyıdan yüz kilometreyi aşkın uzaklıkta}, {4 çölde} {3 karaya oturmuş hâlde yatıyor}."
    s2:
      en: "{1 In 1960} {2s this} {3v was a thriving port} {4 on the Aral Sea}, {5 then the fourth largest lake in the world}."
      tr: "{1 1960’ta} {2 burası}, {5 o zamanlar dünyanın dördüncü büyük gölü olan} {4 Aral Gölü’nün kıyısında} {3 canlı bir limandı}."
      structure: apposition
      note: "Virgülden sonraki öbek Aral’ı tanıtır. Buradaki “then”, “sonra” değil, “o zamanlar” demektir."
  - s3:
      en: "{1 Having no outlet}, {2s the lake} {3v depended} {4 on a delicate balance}: {5 two great rivers} {6 replaced} {7 the water that evaporated each summer}."
      tr: "{1 Dışarıya akışı olmadığından} {2 göl} {4 hassas bir dengeye} {3 bağlıydı}: {7 her yaz buharlaşan suyun} {6 yerini} {5 iki büyük nehir} {6 dolduruyordu}."
    s4:
      en: "{1s Soviet planners} {2v diverted} {3 these rivers} {4 to grow cotton on the arid plains}, {5 digging canals that leaked so badly} {6 that much of the water} {7 never reached a field}."
      tr: "{1 Sovyet planlamacıları}, {4 kurak ovalarda pamuk yetiştirmek için} {3 bu nehirlerin} {2 yönünü değiştirdi}; {5 kazdıkları kanallar öyle çok sızdırıyordu} {6 ki suyun büyük bölümü} {7 tarlalara hiç ulaşmıyordu}."
      structure: cause-result
      note: "İlk “that” kanalları niteler; ikincisi “so badly” ile birlikte sonuç bildirir: “öyle çok … ki”."
    s5:
      en: "{1sv They can hardly have been surprised} {2 when the lake began to retreat}, {3 for their own experts had predicted it}."
      tr: "{2 Göl çekilmeye başladığında} {1 şaşırmış olmaları pek mümkün değil}; {3 çünkü bunu kendi uzmanları öngörmüştü}."
      structure: modal-perfect
      note: "“can hardly have + V3”, geçmişte bir şeyin olmadığına neredeyse emin olmaktır. Virgülden sonraki “for” ise “çünkü” anlamındadır."
    s6:
      en: "{1s Cotton} {2v was simply judged} {3 to be worth more than fish}."
      tr: "{1 Pamuğun} {3 balıktan daha değerli olduğuna} {2 hükmedilmişti, o kadar}."
  - s7:
      en: "{1s What they underestimated} {2v was the damage} {3 beyond the shore}."
      tr: "{1 Hafife aldıkları şey}, {3 kıyının ötesindeki} {2 zarardı}."
    s8:
      en: "{1 As the remaining water grew saltier}, {2s the native fish} {3v disappeared}, {4 and with them} {5s the livelihoods of tens of thousands of people}."
      tr: "{1 Kalan su tuzlandıkça} {2 yerli balıklar} {3 yok oldu}; {4 onlarla birlikte} {5 on binlerce insanın geçim kaynağı} {3 da yitip gitti}."
      structure: ellipsis
      note: "“and with them” sonrasında fiil yoktur; “disappeared” ikinci özne için de geçerlidir."
    s9:
      en: "{1s Storms} {2v lifted} {3 salt} {4 from the dry bed}, {5 together with dust contaminated by farm chemicals}, and {6v scattered it} {7 over fields and villages}."
      tr: "{1 Fırtınalar}, {3 tuzu}, {5 tarım kimyasallarıyla kirlenmiş tozla birlikte} {4 kuru göl yatağından} {2 kaldırdı} ve {7 tarlaların, köylerin üzerine} {6 saçtı}."
    s10:
      en: "{1s Lung diseases} {2v became common}, {3 and without a large body of water} {4 to moderate the climate}, {5s summers} {6v turned hotter and} {5s winters} {6v colder}."
      tr: "{1 Akciğer hastalıkları} {2 yaygınlaştı}; {4 iklimi yumuşatacak} {3 büyük bir su kütlesi kalmayınca da} {5 yazlar} {6 daha sıcak}, {5 kışlar} {6 daha soğuk oldu}."
    s11:
      en: "{1 By 2007}, {2s the lake} {3v had shrunk} {4 to a tenth of its former area}."
      tr: "{1 2007’ye gelindiğinde} {2 göl}, {4 eski alanının onda birine} {3 inmişti}."
  - s12:
      en: "{1s One part} {2v has been rescued}."
      tr: "{1 Gölün bir bölümü} {2 kurtarıldı}."
    s13:
      en: "{1 In 2005}, {2s Kazakhstan} {3v completed} {4 a dam} {5 that stops the small northern section from draining southwards}."
      tr: "{1 2005’te} {2 Kazakistan}, {5 kuzeydeki küçük kesimin güneye boşalmasını önleyen} {4 bir barajı} {3 tamamladı}."
    s14:
      en: "{1s The level there} {2v rose} {3 much faster than anticipated}, and {4s commercial fishing} {5v resumed}."
      tr: "{1 Oradaki su düzeyi} {3 beklenenden çok daha hızlı} {2 yükseldi} ve {4 ticari balıkçılık} {5 yeniden başladı}."
    s15:
      en: "{1s Refilling the south}, {2 however}, {3v would require} {4 several countries} {5 to cut down on irrigation} {6 for decades}, {7 and} {8s millions of farmers} {9v depend on it}."
      tr: "{1 Güneyi yeniden doldurmak} {2 ise} {4 birkaç ülkenin} {6 onlarca yıl boyunca} {5 sulamayı azaltmasını} {3 gerektirir}; {7 oysa} {8 milyonlarca çiftçi} {9 sulamaya bağımlı}."
    s16:
      en: "{1s Uzbekistan} {2v is now planting} {3 desert bushes} {4 on the old lake bed} {5 to hold the dust in place}."
      tr: "{1 Özbekistan} {2 şimdi}, {5 tozu yerinde tutmak için} {4 eski göl yatağına} {3 çöl çalıları} {2 dikiyor}."
keyWords:
  - { lemma: thriving, in: s2 }
  - { lemma: evaporate, in: s3 }
  - { lemma: divert, in: s4 }
  - { lemma: arid, in: s4 }
  - { lemma: underestimate, in: s7 }
  - { lemma: livelihood, in: s8 }
  - { lemma: contaminate, in: s9 }
  - { lemma: resume, in: s14 }
  - { lemma: cut down on, in: s15 }
  - { lemma: irrigation, in: s15 }
questions:
  q1:
    ask: What does the writer suggest about the Soviet planners?
    options:
      - They were misled by their own experts.
      - They knowingly gave up the lake for cotton.
      - They expected the canals to feed the lake.
      - They thought that the fish would adapt to salt.
    answer: B
    evidence: s5
    why: Uzmanları çekilmeyi öngörmüştü; yine de pamuk balığa yeğlendi. Uzmanlar onları yanıltmamış, olacakları doğru tahmin etmişti.
  q2:
    ask: According to the article, farm chemicals reached the villages
    options:
      - through leaking canals
      - on the wind
      - in locally caught fish
      - with the cotton harvest
    answer: B
    evidence: s9
    why: Kirlenmiş tozu göl yatağından kaldırıp köylere saçan fırtınalardı. Kanalların sızdırması su kaybını açıklar; kimyasalların yayılmasıyla ilişkilendirilmez.
  q3:
    ask: The word “moderate” in the third paragraph is closest in meaning to
    options:
      - make less extreme
      - keep a record of
      - gradually warm up
      - make more difficult
    answer: A
    evidence: s10
    why: Göl gidince yazlar ısınıp kışlar soğuduğuna göre göl iki ucu da yumuşatıyordu. Yalnızca ısıtıyor olsaydı, yokluğunda yazlar daha sıcak olmazdı.
  q4:
    ask: The planting of bushes in Uzbekistan suggests that the country
    options:
      - has found a more profitable crop than cotton
      - is copying a method first used in Kazakhstan
      - hopes to reopen the port of Moynaq
      - does not expect the water to return there soon
    answer: D
    evidence: s16
    why: Göl yatağına çalı dikmek, orasının kuru kalacağını kabul edip zararı azaltmaya çalışmaktır. Çalılar gelir için değil, tozu tutmak için dikiliyor.
  g1:
    gap: To save money, we are trying to ____ meals in restaurants and cook at home more.
    options: [come up with, cut down on, depend on, look forward to]
    answer: B
    why: Para biriktirmek için dışarıda yemek azaltılır. “depend on” dil bilgisi bakımından uyar ama evde daha çok pişirmekle çelişir.
  g2:
    gap: Play was stopped because of rain and will ____ as soon as the pitch is dry.
    options: [evaporate, retreat, divert, resume]
    answer: D
    why: Durdurulan oyun saha kuruyunca yeniden başlar. “evaporate” kurumayı çağrıştırır ama cümlenin öznesi su değil, oyundur.
  g3:
    gap: The region is so ____ that several years may pass without any rain.
    options: [thriving, native, arid, commercial]
    answer: C
    why: Yıllarca yağmur almayan bölge kuraktır. “thriving” bir bölgeyi niteleyebilir ama yağışı değil, gelişmeyi anlatır.
allowedSpellings: [hâlde]
