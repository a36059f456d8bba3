id: iznik-tiles
level: B2
position: 21
title: The lost red of İznik
summary: İznik çinisini zirveye taşıyan saray, çöküşünde nasıl pay sahibi oldu?
topic: arts
exams: [YDS, YÖKDİL, YDT]
topicTerms: [tile, potter, quartz, glaze, porcelain]
paragraphs:
  - s1:
      en: "{1 Run a finger} {2 across a sixteenth-century İznik tile}, {1 and} {3sv you will notice} {4 that the red parts stand slightly higher} {5 than the rest}."
      tr: "{2 On altıncı yüzyıldan kalma bir İznik çinisinin üzerinde} {1 parmağınızı gezdirirseniz} {4 kırmızı kısımların} {5 diğer yerlere göre} {4 biraz daha yüksek durduğunu} {3 fark edersiniz}."
      structure: conditional
      note: "Emir kipinden sonra “and + will” gelirse cümle buyruk değil, koşul bildirir: “gezdirirseniz fark edersiniz”."
    s2:
      en: "{1s That vibrant colour}, {2 made from a thick clay rich in iron}, {3v was the outstanding achievement} {4 of a small town near Bursa}."
      tr: "{2 Demirce zengin, koyu kıvamlı bir kilden yapılan} {1 bu canlı renk}, {4 Bursa yakınlarındaki küçük bir kasabanın} {3 olağanüstü başarısıydı}."
  - s3:
      en: "{1s İznik’s potters} {2v had begun} {3 by imitating blue and white Chinese porcelain}, {4 which the Ottoman court greatly admired}."
      tr: "{1 İznikli çömlekçiler}, {4 Osmanlı sarayının çok beğendiği} {3 mavi beyaz Çin porselenini taklit ederek} {2 işe başlamıştı}."
    s4:
      en: "{1 Unable to make true porcelain}, {2sv they developed} {3 a mixture consisting mainly of quartz}, {4 which gave a brilliant white surface} {5 under a transparent glaze}."
      tr: "{1 Gerçek porselen yapamadıkları için} {3 büyük ölçüde kuvarstan oluşan bir karışım} {2 geliştirdiler}; {4 bu karışım} {5 saydam bir sırın altında} {4 parlak beyaz bir yüzey veriyordu}."
      structure: reduced-clause
      note: "Sıfatla başlayan öbek neden bildirir; başına “Because they were” koyarak okuyun. “consisting” ise “which consisted” yerine geçer."
    s5:
      en: "{1 When the red was added in the 1550s}, {2s the empire} {3v was building} {4 on a grand scale}, and {5s tiles} {6v soon came to dominate production}."
      tr: "{1 1550’lerde kırmızı da eklendiğinde} {2 imparatorluk} {4 büyük çapta} {3 imar faaliyeti yürütüyordu} ve {5 çini}, {6 çok geçmeden üretime egemen oldu}."
    s6:
      en: "{1s Palace artists} {2v sent} {3 designs} {4 from Istanbul}, and {5s the craftsmen} {6v turned} {7 them} {8 into whole walls of tulips}."
      tr: "{1 Saray nakkaşları} {4 İstanbul’dan} {3 desenler} {2 gönderiyor}, {5 ustalar da} {7 bunları} {8 baştan başa lalelerle kaplı duvarlara} {6 dönüştürüyordu}."
  - s7:
      en: "{1 However}, {2s such a powerful customer} {3v could dictate} {4 its own terms}."
      tr: "{1 Ne var ki} {2 böylesine güçlü bir müşteri} {4 kendi koşullarını} {3 dayatabiliyordu}."
    s8:
      en: "{1s The palace} {2v paid} {3 a fixed price}, {4 which failed to keep up} {5 as inflation raised the cost of materials}."
      tr: "{1 Saray} {3 sabit bir fiyat} {2 ödüyordu}; {5 enflasyon malzeme maliyetini artırdıkça} {4 bu fiyat, artışa ayak uyduramadı}."
    s9:
      en: "{1 Consequently}, {2s the workshops} {3v preferred} {4 to make plates for merchants}, {5 until the sultan issued orders} {6 restricting such private work}."
      tr: "{1 Bu nedenle} {2 atölyeler}, {5 padişah} {6 bu tür özel işleri kısıtlayan} {5 fermanlar çıkarana kadar} {4 tüccarlara tabak yapmayı} {3 tercih etti}."
    s10:
      en: "{1s Supplying over twenty thousand tiles} {2 for the Blue Mosque} {3 in the early 1600s} {4v must have brought} {5 them} {6 more honour than profit}."
      tr: "{3 1600’lerin başında} {2 Sultanahmet Camii için} {1 yirmi binden fazla çini sağlamak}, {5 onlara} {6 kazançtan çok itibar} {4 getirmiş olmalı}."
      structure: modal-perfect
      note: "“must have brought” zorunluluk değil, geçmişe dair güçlü bir tahmindir. Özne, “Supplying” ile başlayan öbeğin tamamıdır."
    s11:
      en: "{1s The decline} {2v is visible} {3 in the building itself}: {4 on the later tiles}, {5 the outlines are coarse} {6 and the red is turning brown}."
      tr: "{1 Gerileme} {3 yapının kendisinde} {2 görülebilir}: {4 daha geç tarihli çinilerde} {5 dış çizgiler kabadır} {6 ve kırmızı, kahverengiye dönmektedir}."
  - s12:
      en: "{1 Afterwards}, {2s large orders} {3v became rare}, and {4s İznik’s increasingly inferior plates} {5v could not compete} {6 with imports from China}."
      tr: "{1 Sonrasında} {2 büyük siparişler} {3 seyrekleşti}; {4 İznik’in giderek kalitesizleşen tabakları da} {6 Çin’den ithal edilenlerle} {5 rekabet edemedi}."
    s13:
      en: "{1 By the early eighteenth century}, {2s production} {3v had practically ceased}."
      tr: "{1 On sekizinci yüzyılın başlarına gelindiğinde} {2 üretim} {3 neredeyse tamamen durmuştu}."
    s14:
      en: "{1 Since the masters had taught their methods} {2 without writing them down}, {3s the knowledge} {4v disappeared} {5 with the last of them}."
      tr: "{1 Ustalar yöntemlerini} {2 yazıya dökmeden} {1 öğrettiği için} {3 bu bilgi}, {5 son ustayla birlikte} {4 yok oldu}."
      structure: cause-result
      note: "“Since” burada “-den beri” değil, “-diği için” demektir: ardından bir başlangıç anı değil, bir gerekçe geliyor."
    s15:
      en: "{1s The potters} {2 who revived the craft} {6 in the late twentieth century} {3v had to work backwards} {4 from broken fragments}, {5 by trial and error}."
      tr: "{6 Yirminci yüzyılın sonlarında} {2 bu zanaatı yeniden canlandıran} {1 çömlekçiler}, {4 kırık parçalardan yola çıkıp} {5 deneme yanılma yoluyla} {3 geriye doğru iz sürmek zorunda kaldı}."
keyWords:
  - { lemma: vibrant, in: s2 }
  - { lemma: outstanding, in: s2 }
  - { lemma: dominate, in: s5 }
  - { lemma: craftsman, in: s6 }
  - { lemma: dictate, in: s7 }
  - { lemma: keep up, in: s8 }
  - { lemma: consequently, in: s9 }
  - { lemma: restrict, in: s9 }
  - { lemma: inferior, in: s12 }
  - { lemma: trial and error, in: s15 }
questions:
  q1:
    ask: Why did İznik’s potters use quartz?
    options:
      - It made their red stand out from the surface.
      - It was cheaper than the clay found nearby.
      - It gave a white like that of Chinese porcelain.
      - It made tiles strong enough to cover high walls.
    answer: C
    evidence: s4
    why: Gerçek porselen yapamayan çömlekçiler, onun beyazlığına kuvarsla ulaştı. Kırmızının kabarık durması kuvarstan değil, koyu kıvamlı kilden kaynaklanır.
  q2:
    ask: It can be inferred that, as inflation rose,
    options:
      - merchants paid better prices than the palace
      - the palace began to order plates instead of tiles
      - the workshops moved closer to Istanbul
      - the sultan encouraged sales to private buyers
    answer: A
    evidence: s9
    why: Sarayın fiyatı sabit kalınca atölyeler tüccarlara yöneldi; demek ki o işler daha kazançlıydı. Padişah özel satışları teşvik etmedi, kısıtladı.
  q3:
    ask: The writer mentions the Blue Mosque in order to show
    options:
      - where the famous red was first used
      - how rich one large order made the town
      - that blue had come back into fashion
      - that standards were falling even during a major project
    answer: D
    evidence: s11
    why: Aynı yapının geç tarihli çinilerinde çizgiler kabalaşıyor, kırmızı bozuluyor. Yazar bu siparişin kasabayı zenginleştirdiğini değil, kazançtan çok itibar getirdiğini düşünüyor.
  q4:
    ask: What made the modern revival of the craft difficult?
    options:
      - The local supply of quartz had run out.
      - Chinese imports were still much cheaper.
      - There were no written instructions to follow.
      - The last masters refused to take on any new pupils.
    answer: C
    evidence: s14
    why: Yöntemler yazıya dökülmediği için her şeyi kırık parçalardan çıkarmak gerekti. Çin’den ithalat, yeniden canlanışın değil, yüzyıllar önceki çöküşün anlatıldığı yerde geçiyor.
  g1:
    gap: Very little snow fell last winter; ____, the rivers are unusually low this spring.
    options: [nevertheless, otherwise, in contrast, consequently]
    answer: D
    why: Nehirlerin alçalması, az kar yağmasının sonucudur. “nevertheless” beklenmedik bir durum gerektirir; burada ise beklenen oluyor.
  g2:
    gap: To protect the cave paintings, officials plan to ____ the number of visitors to fifty a day.
    options: [restrict, dominate, imitate, revive]
    answer: A
    why: “restrict A to B” bir şeyi belli bir miktarla sınırlamaktır. “dominate” denetimi çağrıştırır ama bir sayıya üst sınır koymayı anlatmaz.
  g3:
    gap: These cheap boots are ____ to my old pair, and they let in water within a week.
    options: [vibrant, outstanding, inferior, visible]
    answer: C
    why: Bir haftada su alan botlar eskilerden daha kötüdür ve “inferior”, “to” ile karşılaştırma kurar. “outstanding” övgü bildirir, cümlenin devamıyla çelişir.
allowedSpellings: [dayatabiliyordu, zanaatkâr]
