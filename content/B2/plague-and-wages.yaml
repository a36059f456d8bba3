id: plague-and-wages
level: B2
position: 15
title: The pay rise that followed the plague
summary: Kara Ölüm’den sonra İngiltere’de yasalar ücretlerin yükselmesini neden durduramadı?
topic: history
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [plague]
paragraphs:
  - s1:
      en: "{1 In the early fourteenth century}, {2s England} {3v had} {4 more people} {5 than its fields could comfortably feed}."
      tr: "{1 On dördüncü yüzyılın başlarında} {2 İngiltere’de}, {5 tarlalarının rahatça doyurabileceğinden} {4 daha çok insan} {3 vardı}."
    s2:
      en: "{1s Labour} {2v was plentiful and cheap}, and {3s many peasants} {4v were obliged to work} {5 on their lord’s estate} {6 without pay}."
      tr: "{1 İş gücü} {2 bol ve ucuzdu}; {3 birçok köylü de} {5 efendisinin topraklarında} {6 ücret almadan} {4 çalışmak zorundaydı}."
    s3:
      en: "{1 Then, in 1348}, {2s the Black Death} {3v arrived}, {4 killing between a third and a half} {5 of the population} {6 within two years}."
      tr: "{1 Derken 1348’de} {2 Kara Ölüm} {3 geldi} {4 ve} {6 iki yıl içinde} {5 nüfusun} {4 üçte biri ile yarısı arasında bir bölümünü öldürdü}."
  - s4:
      en: "{1s The plague} {2v destroyed} {3 people} {4 but} {5v left} {6 the land} {5v untouched}, and {7s the result} {8v was a severe shortage of workers}."
      tr: "{1 Veba} {3 insanları} {2 yok etti} {4 ama} {6 toprağa} {5 dokunmadı}; {7 sonuç}, {8 ciddi bir işçi kıtlığı oldu}."
    s5:
      en: "{1 With crops rotting in the fields}, {2s the survivors} {3v discovered} {4 that they could bargain}."
      tr: "{1 Ekinler tarlalarda çürürken}, {2 hayatta kalanlar} {4 pazarlık edebileceklerini} {3 keşfetti}."
      structure: reduced-clause
      note: "“With + ad + -ing” kalıbında “with”, “ile” diye çevrilmez. Olayın hangi koşullarda geçtiğini anlatır: “ekinler çürürken”."
    s6:
      en: "{1s A labourer} {2 who was refused higher wages} {3v could simply walk} {4 to the next village}, {5 where another desperate landowner} {6 would gladly hire him}."
      tr: "{2 Daha yüksek ücret isteği geri çevrilen} {1 bir ırgat}, {4 komşu köye} {3 pekâlâ yürüyüp gidebilirdi}; {5 orada çaresiz kalmış başka bir toprak sahibi} {6 onu seve seve işe alırdı}."
  - s7:
      en: "{1s The ruling class} {2v reacted} {3 swiftly}."
      tr: "{1 Yönetici sınıf} {3 hızla} {2 tepki gösterdi}."
    s8:
      en: "{1s Legislation passed in 1351} {2v fixed} {3 wages} {4 at their old level} {5 and prohibited workers} {6 from moving in search of better terms}."
      tr: "{1 1351’de çıkarılan yasalar} {3 ücretleri} {4 eski düzeyinde} {2 sabitledi} {5 ve işçilerin} {6 daha iyi koşullar aramak için yer değiştirmesini} {5 yasakladı}."
      structure: reduced-clause
      note: "“passed” ve “fixed” aynı biçimde görünür ama yalnızca ikincisi yüklemdir. İlki “which was passed” yerine geçer: “çıkarılan”."
    s9:
      en: "{1s Thousands} {2v were fined}, {3 yet} {4s the law} {5v proved hard to enforce}, {6 since it was undermined} {7 by the very employers} {8 who had demanded it}."
      tr: "{1 Binlerce kişi} {2 para cezasına çarptırıldı}, {3 ama} {4 yasayı} {5 uygulatmanın zor olduğu görüldü}; {6 çünkü yasa}, {8 onu istemiş olan} {7 işverenlerin ta kendileri tarafından} {6 baltalanıyordu}."
    s10:
      en: "{1s Many} {2v recorded} {3 the legal rate} {4 in their accounts} {5 while quietly adding food, clothing or cash}."
      tr: "{1 Birçoğu} {4 hesap defterlerine} {3 yasal ücreti} {2 yazıyor}, {5 bir yandan da el altından yiyecek, giyecek ya da para ekliyordu}."
    s11:
      en: "{1s Anger at these controls} {2v must have contributed} {3 to the great revolt of 1381}, {4 although} {5 its immediate cause} {4 was a new tax}."
      tr: "{5 Doğrudan nedeni} {4 yeni bir vergi olsa da} {3 1381’deki büyük ayaklanmada} {1 bu kısıtlamalara duyulan öfkenin} {2 payı olmuş olmalı}."
      structure: modal-perfect
      note: "“must have + V3” zorunluluk değil, geçmişe ilişkin güçlü bir çıkarım bildirir. “zorunda kaldı” diyen çeviri yanlıştır."
  - s12:
      en: "{1s The gains} {2v did not come} {3 at once}, {4 because for a generation} {5 high food prices swallowed} {6 much of the extra pay}."
      tr: "{1 Kazanımlar} {3 hemen} {2 gelmedi}; {4 çünkü bir kuşak boyunca} {5 yüksek gıda fiyatları} {6 ek ücretin büyük bölümünü} {5 yuttu}."
    s13:
      en: "{1 By the mid-fifteenth century}, {2 however}, {3s a day’s work} {4v bought} {5 roughly twice as much as before the plague}."
      tr: "{2 Ancak} {1 on beşinci yüzyılın ortalarına gelindiğinde} {3 bir günlük emek}, {5 veba öncesindekinin kabaca iki katı kadar mal} {4 almaya yetiyordu}."
    s14:
      en: "{1s Ambitious families} {2v had taken over} {3 the farms of their dead neighbours}, and {4s unpaid service} {5v had virtually disappeared}."
      tr: "{1 Hırslı aileler} {3 ölen komşularının çiftliklerini} {2 devralmış}, {4 angarya ise} {5 neredeyse tümüyle ortadan kalkmıştı}."
    s15:
      en: "{1s This outcome} {2v was not inevitable}."
      tr: "{1 Bu sonuç} {2 kaçınılmaz değildi}."
    s16:
      en: "{1 In much of eastern Europe}, {2 where workers were also scarce} {3 but landowners were more united}, {4s the following centuries} {5v saw} {6 peasants tied to the soil} {7 more tightly than ever}."
      tr: "{2 İşçinin aynı şekilde kıt olduğu} {3 ama toprak sahiplerinin daha çok birlik içinde bulunduğu} {1 Doğu Avrupa’nın büyük bölümünde}, {4 sonraki yüzyıllar} {6 köylülerin toprağa} {7 her zamankinden daha sıkı} {6 bağlanmasına} {5 sahne oldu}."
      structure: idiom
      note: "Özne bir dönem olduğunda “see”, “sahne olmak, tanık olmak” demektir. Yaşanan olay fiilin ardından gelir."
keyWords:
  - { lemma: plentiful, in: s2 }
  - { lemma: shortage, in: s4 }
  - { lemma: swiftly, in: s7 }
  - { lemma: legislation, in: s8 }
  - { lemma: prohibit, in: s8 }
  - { lemma: enforce, in: s9 }
  - { lemma: undermine, in: s9 }
  - { lemma: take over, in: s14 }
  - { lemma: virtually, in: s14 }
  - { lemma: inevitable, in: s15 }
questions:
  q1:
    ask: Why was the law of 1351 difficult to apply?
    options:
      - Nobody was ever punished for breaking it.
      - Its own supporters secretly paid more than it allowed.
      - Few employers kept any written accounts of wages.
      - It was soon replaced by a new tax.
    answer: B
    evidence: s10
    why: Yasayı isteyen işverenler deftere yasal ücreti yazıp üstüne gizlice ek ödeme yapıyordu. Cezasız kalındığı doğru değildir; binlerce kişiye para cezası verilmiştir.
  q2:
    ask: In the first decades after the plague, workers
    options:
      - could buy about twice as much as before
      - were paid less than their parents had been
      - preferred to be paid in food and clothing
      - earned more without living much better
    answer: D
    evidence: s12
    why: Ücretler arttı ama pahalı gıda bir kuşak boyunca artışın çoğunu götürdü. Alım gücünün iki katına çıkması yaklaşık yüz yıl sonrasına aittir.
  q3:
    ask: What does the writer say about the revolt of 1381?
    options:
      - It was most likely set off by the high price of food.
      - Limits on pay were very probably one of its causes.
      - It forced the lords to give up unpaid service.
      - It had little to do with taxation.
    answer: B
    evidence: s11
    why: “must have contributed” ücret kısıtlamalarının payı olduğuna dair güçlü bir çıkarımdır. Angaryanın kalktığı söylenir ama bu, ayaklanmaya bağlanmaz.
  q4:
    ask: Eastern Europe is mentioned in order to show that
    options:
      - the plague spared some parts of the continent
      - English laws were copied abroad
      - a lack of workers does not in itself bring freedom
      - peasants gained the most where the soil was richest
    answer: C
    evidence: s16
    why: Orada da işçi kıttı, ama birlik olan toprak sahipleri köylüleri daha sıkı bağladı. Vebanın o bölgeye uğrayıp uğramadığı metinde ele alınmaz.
  g1:
    gap: A smoking ban is useless unless there are inspectors to ____ it.
    options: [enforce, undermine, bargain, swallow]
    answer: A
    why: Denetçilerin işi yasağı uygulatmaktır. “undermine” de bir yasayla kullanılabilir ama onu işe yarar kılmaz, zayıflatır.
  g2:
    gap: After two dry winters, the city is facing a water ____ and may have to limit its use.
    options: [legislation, estate, shortage, revolt]
    answer: C
    why: Kurak kışların sonucu su kıtlığıdır. “legislation” kısıtlamayı çağrıştırır ama sayılamayan bir addır ve kuraklığın yol açtığı durumu anlatmaz.
  g3:
    gap: Some loss of muscle is ____ as we age; exercise can slow it, but nothing can stop it.
    options: [plentiful, inevitable, ambitious, desperate]
    answer: B
    why: Hiçbir şeyin durduramadığı kayıp kaçınılmazdır. “desperate” çaresiz kalan kişiyi ya da çok ağır bir durumu anlatır; olağan bir süreci nitelemez.
allowedSpellings: [yüklemdir, pekâlâ]
