id: marmaray-under-the-sea
level: A2
position: 20
title: Four minutes under the Bosphorus
summary: Marmaray tüneli denizin dibine nasıl yerleştirildi ve açılışı neden yıllarca gecikti?
topic: technology
exams: [YDT]
topicTerms: [tunnel, tube, harbour]
paragraphs:
  - s1:
      en: "{1 You get on a train} {2 in Asia}, {3 and} {4 four minutes later} {5 you are in Europe}."
      tr: "{2 Asya’da} {1 bir trene biniyorsunuz} {3 ve} {4 dört dakika sonra} {5 Avrupa’dasınız}."
    s2:
      en: "{1 There is nothing to see} {2 from the window}, {3 because} {4 you are under the sea}."
      tr: "{2 Pencereden} {1 görülecek hiçbir şey yok}, {3 çünkü} {4 denizin altındasınız}."
      structure: there-is
      note: "“there is” var demektir ama “nothing” ile “yok”a döner. “to see”, “nothing”i niteler: “görülecek hiçbir şey”."
    s3:
      en: "{1 This is Marmaray}, {2 and} {3 it connects} {4 the two sides of Istanbul}."
      tr: "{1 Bu, Marmaray’dır} {2 ve} {4 İstanbul’un iki yakasını} {3 birbirine bağlar}."
    s4:
      en: "{1 People} {2 dreamed of} {3 such a tunnel} {4 in Ottoman times}, {5 but} {6 work} {7 only began in 2004}."
      tr: "{1 İnsanlar} {4 Osmanlı döneminde} {3 böyle bir tünelin} {2 hayalini kurdu} {5 ama} {6 çalışmalar} {7 ancak 2004’te başladı}."
  - s5:
      en: "{1 Engineers} {2 built} {3 the middle part} {4 near the shore}, {5 in eleven huge pieces}."
      tr: "{1 Mühendisler} {3 orta bölümü} {4 kıyıya yakın bir yerde}, {5 on bir dev parça hâlinde} {2 inşa etti}."
    s6:
      en: "{1 Boats} {2 pulled} {3 each piece} {4 to the right place}, {5 and} {6 workers} {7 slowly let it sink}."
      tr: "{1 Tekneler} {3 her parçayı} {4 doğru yere} {2 çekti} {5 ve} {6 işçiler} {7 parçanın yavaşça batmasını sağladı}."
    s7:
      en: "{1 At the bottom}, {2 they joined the pieces} {3 to make one long tube}."
      tr: "{1 Dipte}, {3 tek bir uzun tüp oluşturmak için} {2 parçaları birleştirdiler}."
    s8:
      en: "{1 Its deepest point} {3 is} {2 about sixty metres} {3 below the waves}."
      tr: "{1 Tüpün en derin noktası}, {3 dalgaların} {2 yaklaşık altmış metre} {3 altındadır}."
    s9:
      en: "{1 Earthquakes} {2 are a real danger} {3 here}, {4 so} {5 parts of the tunnel} {6 can bend a little} {7 without breaking}."
      tr: "{1 Depremler} {3 burada} {2 gerçek bir tehlikedir}, {4 bu yüzden} {5 tünelin bazı bölümleri} {7 kırılmadan} {6 biraz bükülebilir}."
      structure: preposition
      note: "“without + -ing” Türkçedeki “-meden” ekinin karşılığıdır: “without breaking”, “kırılmadan” demektir."
  - s10:
      en: "{1 The biggest surprise}, {2 however}, {3 was waiting} {4 on land}."
      tr: "{2 Ancak} {1 en büyük sürpriz} {4 karada} {3 bekliyordu}."
    s11:
      en: "{1 Under the future station at Yenikapı}, {2 there was} {3 an ancient harbour} {4 with thirty-seven wooden ships}."
      tr: "{1 Yenikapı’da yapılacak istasyonun altında}, {4 içinde otuz yedi ahşap gemi bulunan} {3 antik bir liman} {2 vardı}."
    s12:
      en: "{1 Scientists} {2 had to clean them} {3 gently}, {4 by hand}."
      tr: "{1 Bilim insanları} {2 bunları} {3 nazikçe}, {4 elle} {2 temizlemek zorunda kaldı}."
    s13:
      en: "{1 Even deeper}, {2 they found} {3 people’s footprints} {4 from about eight thousand years ago}."
      tr: "{1 Daha da derinde}, {4 yaklaşık sekiz bin yıl öncesinden kalma} {3 insan ayak izleri} {2 buldular}."
    s14:
      en: "{1 All this} {2 caused a long delay}, {3 and} {4 the line} {5 opened} {6 in 2013}, {7 four years late}."
      tr: "{1 Bütün bunlar} {2 uzun bir gecikmeye yol açtı} {3 ve} {4 hat} {6 2013’te}, {7 dört yıl geç} {5 açıldı}."
keyWords:
  - { lemma: get on, in: s1 }
  - { lemma: connect, in: s3 }
  - { lemma: shore, in: s5 }
  - { lemma: sink, in: s6 }
  - { lemma: below, in: s8 }
  - { lemma: bend, in: s9 }
  - { lemma: gently, in: s12 }
  - { lemma: delay, in: s14 }
questions:
  q1:
    ask: How did engineers make the middle part of the tunnel?
    options:
      - They made pieces and then put them under the water.
      - They dug from the two sides of the city and met in the centre.
      - They repaired an old tunnel from Ottoman times.
      - They pulled one long tube out to sea.
    answer: A
    evidence: s6
    why: Parçalar kıyıya yakın bir yerde yapıldı, yerine çekilip batırıldı. Denize tek bir tüp çekilmedi; tüp, parçalar dipte birleşince oluştu.
  q2:
    ask: Why did the line open late?
    options:
      - An earthquake broke part of the tunnel.
      - Some of the workers’ boats sank.
      - The sea was deeper than people thought.
      - People discovered very old things.
    answer: D
    evidence: s14
    why: Yenikapı’da çıkan antik liman, gemiler ve ayak izleri işi geciktirdi. Deprem bir tehlike olarak anılıyor ama tünele zarar verdiği söylenmiyor.
  q3:
    ask: What can we understand about the footprints?
    options:
      - Sailors from the wooden ships left them.
      - They were at the bottom of the Bosphorus.
      - They are older than the ships.
      - Scientists found them before work began.
    answer: C
    evidence: s13
    why: Ayak izleri gemilerden daha derinde bulundu ve sekiz bin yıllık; yani daha eskiler. Boğaz’ın dibinde değil, karada, Yenikapı’da ortaya çıktılar.
  g1:
    gap: There is a big hole in the boat, so it is going to ____.
    options: [connect, sink, dream, build]
    answer: B
    why: Delik tekne su alır ve batar; “sink” batmak demektir. “connect” bağlamak demektir ve deliğin sonucu olamaz.
  g2:
    gap: You must buy a ticket before you ____ the train.
    options: [take off, put on, get up, get on]
    answer: D
    why: Trene binmek “get on” ile söylenir. “take off” yolculukla ilgilidir ama uçağın havalanmasını anlatır.
allowedSpellings: [Marmaray, hâlinde]
