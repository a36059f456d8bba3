id: ethics-of-restoration
level: C2
position: 19
title: Which past should a restorer save?
summary: Bir eseri onarmak, geçmişlerinden birini seçip ötekileri silmek anlamına gelebilir.
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [restorer, fresco]
paragraphs:
  - s1:
      en: "{1s To restore a building}, {2 declared the French architect Viollet-le-Duc}, {3v is to bring it} {4 to a state of completeness} {5 that may never have existed at any given moment}."
      tr: "{2 Fransız mimar Viollet-le-Duc’ün ifadesiyle} {1 bir yapıyı restore etmek}, {3 onu} {5 belki de hiçbir dönemde var olmamış} {4 bir bütünlük durumuna} {3 kavuşturmaktır}."
    s2:
      en: "{1sv He was as good as his word}, {2 adorning Notre-Dame} {3 with monsters of his own devising} {4 and giving the towers of Carcassonne} {5 slate roofs} {6 that critics thought incongruous} {7 in the south}."
      tr: "{1 Dediğini de yaptı}: {2 Notre-Dame’ı} {3 kendi tasarladığı canavarlarla} {2 bezedi} {4 ve Carcassonne’un kulelerine}, {6 eleştirmenlerin} {7 güneyde} {6 aykırı bulduğu} {5 arduvaz çatılar} {4 ekledi}."
      structure: idiom
      note: "“be as good as one’s word” bir karşılaştırma değil, “dediğini yapmak” anlamında bir deyimdir. Ardından gelen -ing öbekleri bunu nasıl yaptığını anlatır."
    s3:
      en: "{1 To his contemporary John Ruskin}, {2s restoration of any kind} {3v was tantamount to destruction}, {4 since a weathered stone} {5 can no more be renewed} {6 than the dead can be raised}."
      tr: "{1 Çağdaşı John Ruskin’e göre} ise {2 her türlü restorasyon} {3 yıkımla eş değerdi}; {4 çünkü} {6 ölüler nasıl diriltilemezse} {4 zamanın aşındırdığı bir taş da} {5 öyle yenilenemezdi}."
      structure: comparison
      note: "“no more A than B” iki şeyi birlikte reddeder: B ne kadar olanaksızsa A da o kadar olanaksızdır. “than” sonrası olumlu görünse de olumsuz çevrilir."
      senses: [tantamount.adj]
    s4:
      en: "{1s Monuments}, {2 he insisted}, {3v should be tended diligently}, {4v propped up} {5 when they falter} {6v and finally allowed to die}, {7 the living being merely their custodians}."
      tr: "{2 Israrla savunduğuna göre} {1 anıtlara} {3 özenle bakılmalı}, {5 sendelediklerinde} {4 destek verilmeli} {6 ve sonunda ölmelerine izin verilmeliydi}; {7 çünkü yaşayanlar onların yalnızca emanetçisiydi}."
      structure: reduced-clause
      note: "“the living being…” öbeğini “canlı varlık” diye okumayın. “the living” (yaşayanlar) özne, “being” ise neden bildiren ortaçtır."
  - s5:
      en: "{1s Professional opinion} {2v has largely sided with Ruskin}, {3 yet} {4s even cleaning}, {5 the least intrusive of treatments}, {6v involves a verdict} {7 on where the work ends} {8 and the dirt begins}."
      tr: "{1 Meslek çevreleri} {2 büyük ölçüde Ruskin’in yanında yer almıştır}; {3 ancak} {5 en az müdahaleci işlem olan} {4 temizlik bile}, {7 eserin nerede bitip} {8 kirin nerede başladığı} {7 konusunda} {6 bir hüküm içerir}."
    s6:
      en: "{1 When} {2 centuries of grime} {1 were removed from the Sistine Chapel ceiling} {3 in the 1980s}, {4s a painter long revered for his sombre tones} {5v emerged} {6 as a dazzling colourist}."
      tr: "{3 1980’lerde} {2 yüzyılların kiri} {1 Sistina Şapeli’nin tavanından temizlenince}, {4 uzun süre kasvetli tonlarıyla yüceltilmiş bir ressam} {6 göz kamaştırıcı bir renk ustası olarak} {5 ortaya çıktı}."
    s7:
      en: "{1s Detractors} {2v alleged} {3 that} {4 shadows Michelangelo had added to the dry fresco} {3 had been wiped away with the soot}, {5 a charge} {6 the Vatican denied} {7 and which is hard to test}, {8 the evidence, if any, having been dissolved}."
      tr: "{1 Karşı çıkanlar}, {4 Michelangelo’nun kuru freske eklediği gölgelerin} {3 isle birlikte silindiğini} {2 öne sürdü}; {5 bu}, {6 Vatikan’ın reddettiği} {7 ve} {8 kanıtı, varsa bile, eritilmiş olduğundan} {7 sınanması güç} {5 bir suçlamadır}."
      structure: ellipsis
      note: "“if any”, “if there was any” yerine kullanılır: “varsa bile”. Yazar böylece suçlamanın doğru olup olmadığı konusunda taraf tutmaz."
    s8:
      en: "{1s Ruins} {2v pose the problem} {3 in a still more acute form}, {4 for their later accretions} {5 are themselves history}, {6 and to expose one period} {7 is to obliterate another}."
      tr: "{1 Harabeler} {2 sorunu} {3 daha da keskin bir biçimde} {2 ortaya koyar}; {4 çünkü sonradan aldıkları eklentiler} {5 de başlı başına tarihtir} {6 ve bir dönemi açığa çıkarmak} {7 bir başkasını silip yok etmektir}."
    s9:
      en: "{1s The Acropolis that visitors admire} {2v owes its classical purity} {3 to nineteenth-century archaeologists}, {4 who purged it} {5 of a Frankish tower and an Ottoman mosque} {6 in the service of a young nation’s self-image}."
      tr: "{1 Ziyaretçilerin hayran kaldığı Akropolis}, {2 klasik saflığını}, {6 genç bir ulusun öz imgesi uğruna} {4 onu} {5 bir Frank kulesinden ve bir Osmanlı camisinden} {4 arındıran} {3 on dokuzuncu yüzyıl arkeologlarına} {2 borçludur}."
  - s10:
      en: "{1 Chastened by such episodes}, {2s conservators} {3v now require} {4 that any addition be distinguishable from the original} {5 and, where possible, reversible}, {6 so that} {7 posterity} {6 may undo their mistakes}."
      tr: "{1 Bu tür olaylardan ders alan} {2 koruma uzmanları}, {6 yaptıkları hataları} {7 gelecek kuşaklar} {6 geri alabilsin diye} {3 artık} {4 her eklemenin özgün kısımdan ayırt edilebilir} {5 ve mümkünse geri döndürülebilir} {4 olmasını} {3 şart koşuyor}."
      structure: subjunctive
      note: "“require that” sonrasında fiil yalın kalır; bu yüzden “is” yerine “be” görürsünüz. Türkçesi “olmasını şart koşmak” biçimindedir."
    s11:
      en: "{1s Italian restorers}, {2 for instance}, {3v fill gaps in a painting} {4 with fine parallel strokes} {5 that blend at a distance} {6 but confess their modernity} {7 on close inspection}."
      tr: "{2 Örneğin} {1 İtalyan restoratörler}, {3 bir resimdeki boşlukları}, {5 uzaktan bakınca kaynaşan} {6 ama} {7 yakından incelenince} {6 yeni olduğunu itiraf eden} {4 ince paralel çizgilerle} {3 doldurur}."
    s12:
      en: "{1 Admirable though such scruples are}, {2sv they assume} {3 that authenticity resides in the material}, {4 an assumption} {5 by no means universally shared}."
      tr: "{1 Bu tür titizlikler takdire değer olsa da} {3 özgünlüğün malzemede bulunduğunu} {2 varsayar}; {4 bu ise} {5 hiç de herkesçe paylaşılmayan} {4 bir varsayımdır}."
      structure: concession
      note: "“Sıfat + though + özne + fiil” dizilişi “although such scruples are admirable” ile aynı anlamdadır; övgünün ardından itiraz gelir."
      senses: [by_no_means.adv]
  - s13:
      en: "{1s Japan’s Ise Shrine} {2v has been rebuilt from fresh timber} {3 at twenty-year intervals}, {4 with some interruptions}, {5 for thirteen centuries}, {6 and} {7s what is held to endure there} {8v is the form and the rite}."
      tr: "{1 Japonya’daki Ise Tapınağı}, {4 bazı kesintilerle} {5 on üç yüzyıldır} {3 yirmi yılda bir} {2 yeni keresteyle baştan yapılmaktadır} {6 ve} {7 orada kalıcı sayılan şey} {8 biçim ile törendir}."
    s14:
      en: "{1sv Nor would many begrudge} {2 the people of Warsaw} {3 their Old Town}, {4 razed in 1944} {5 and painstakingly recreated}, {6 partly from eighteenth-century paintings}, {7 in defiance of those who had destroyed it}."
      tr: "{4 1944’te yerle bir edilen} {5 ve} {7 onu yıkanlara meydan okurcasına}, {6 kısmen on sekizinci yüzyıl tablolarına bakılarak} {5 büyük emekle yeniden yapılan} {3 Eski Kent’i} {2 Varşova halkına} {1 çok görecek pek kimse de yoktur}."
      senses: [in_defiance_of.prep]
    s15:
      en: "{1 By Ruskin’s standard} {2s it} {3v is a counterfeit}, {4 although to have left the rubble untouched} {5 would have been} {6 to let the occupier have the last word}."
      tr: "{1 Ruskin’in ölçüsüne göre} {2 burası} {3 bir taklittir}; {4 gerçi enkaza hiç dokunmamak}, {6 son sözü işgalciye bırakmak} {5 olurdu}."
    s16:
      en: "{1 As for the spire} {2 that Viollet-le-Duc added to Notre-Dame}, {3s it} {4v had become so venerable} {5 by the time it burnt down in 2019} {6 that France resolved} {7 to reproduce it exactly}."
      tr: "{2 Viollet-le-Duc’ün Notre-Dame’a eklediği} {1 sivri kuleye gelince}, {3 bu kule} {5 2019’da yandığında} {4 öylesine saygın bir eser olmuştu} {6 ki Fransa} {7 onu tıpatıp yeniden yapmaya} {6 karar verdi}."
keyWords:
  - { lemma: adorn, in: s2 }
  - { lemma: incongruous, in: s2 }
  - { lemma: tantamount, in: s3 }
  - { lemma: custodian, in: s4 }
  - { lemma: revere, in: s6 }
  - { lemma: detractor, in: s7 }
  - { lemma: obliterate, in: s8 }
  - { lemma: accretion, in: s8 }
  - { lemma: by no means, in: s12 }
  - { lemma: begrudge, in: s14 }
  - { lemma: raze, in: s14 }
  - { lemma: in defiance of, in: s14 }
questions:
  q1:
    ask: Which course of action would Ruskin have approved for a leaning medieval wall?
    options:
      - Replacing its worn stones with exact copies
      - Leaving it without any kind of attention
      - Completing it as its builders had intended
      - Supporting it without making it look new again
    answer: D
    evidence: s4
    why: Ruskin anıtlara bakılmasını ve destek verilmesini istiyor, yenilenmelerine karşı çıkıyor. Sonunda ölmelerine razı olması, onları bakımsız bırakmayı savunduğu anlamına gelmez.
  q2:
    ask: Why is the dispute over the Sistine ceiling difficult to resolve?
    options:
      - The treatment would have removed the very proof required.
      - The Vatican has refused to let critics examine the paintings.
      - A new layer of soot has already dulled the colours.
      - Michelangelo changed his technique during the work.
    answer: A
    evidence: s7
    why: Söz konusu gölgeler var idiyse temizlikle birlikte yok olmuştur. Vatikan suçlamayı reddetmiştir ama incelemeyi engellediği söylenmiyor.
  q3:
    ask: The Ise Shrine is introduced in order to
    options:
      - show why timber monuments are harder to conserve than stone ones
      - give an early example of a repair that can be undone
      - question the idea that being genuine depends on the original material
      - suggest that religious buildings need rules of their own
    answer: C
    evidence: s12
    why: Tapınak, özgünlüğü malzemede görmeyen bir anlayışın örneğidir; kalıcı olan biçim ve törendir. Ahşabın dayanıksızlığı doğru olabilir ama yazarın konusu bu değildir.
  q4:
    ask: What irony does the writer see in the fate of Notre-Dame’s spire?
    options:
      - It was destroyed by the measures taken to protect it.
      - A restorer’s invention came to be treated as an original.
      - Its replacement was closer to the medieval design.
      - Ruskin’s followers were the ones who paid to rebuild it.
    answer: B
    evidence: s16
    why: Bir restoratörün eklediği kule, zamanla tıpatıp kopyalanacak kadar saygın bir esere dönüşmüştür. Yeniden yapılan, Orta Çağ’daki tasarım değil, Viollet-le-Duc’ün kulesidir.
  g1:
    gap: Cutting the museum’s budget by nine tenths would be ____ to closing it altogether.
    options: [incongruous, tantamount, impervious, loath]
    answer: B
    why: “tantamount to” sonuç bakımından aynı kapıya çıkmayı anlatır. “impervious to” aynı edatı alır ama etkilenmemek demektir.
  g2:
    gap: The invaders ____ the fortress, leaving not one stone standing on another.
    options: [adorned, revered, razed, begrudged]
    answer: C
    why: Taş üstünde taş bırakmamak “raze” ile anlatılır. “adorn” da yapılar için kullanılır ama süslemek demektir.
  g3:
    gap: The editor was arrested for printing the story ____ a court order that expressly forbade it.
    options: [in defiance of, in accordance with, in lieu of, on behalf of]
    answer: A
    why: Yasağa karşın yayımlamak karara meydan okumaktır. “in accordance with” karara uymak olurdu; o durumda tutuklanmazdı.
allowedSpellings: [diriltilemezse, yenilenemezdi, sendelediklerinde, restoratörler, varsayar, restoratörün]
