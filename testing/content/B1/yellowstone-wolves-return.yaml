id: yellowstone-wolves-return
level: B1
position: 5
title: Did wolves really save Yellowstone?
summary: Kurtlar geri döndü, söğütler uzadı. Peki bunun ne kadarı kurtların eseri?
topic: environment
exams: [YDT, YÖKDİL]
topicTerms: [elk, wolves, wolf, willows, beavers]
paragraphs:
  - s1:
      en: "{1 By the end of the 1920s}, {2s government hunters} {3v had destroyed} {4 the last wolf packs} {5 in Yellowstone National Park}."
      tr: "{1 1920’lerin sonuna gelindiğinde} {2 devletin avcıları}, {5 Yellowstone Millî Parkı’ndaki} {4 son kurt sürülerini} {3 yok etmişti}."
      structure: perfect
      note: "“By + zaman” ile “had + fiilin üçüncü hâli” birlikte, işin o tarihe kadar bitmiş olduğunu gösterir: “gelindiğinde yok etmişti”."
    s2:
      en: "{1 At the time}, {2s these predators} {3v were regarded} {4 as a threat} {5 to both cattle and wildlife}."
      tr: "{1 O dönemde} {2 bu yırtıcılar}, {5 hem sığırlar hem de yaban hayvanları için} {4 bir tehdit olarak} {3 görülüyordu}."
    s3:
      en: "{1 In their absence}, {2s large deer called elk} {3v multiplied} and {4v ate} {5 the young willows} {6 along the streams}."
      tr: "{1 Onların yokluğunda} {2 Kanada geyiği denen iri geyikler} {3 çoğaldı} ve {6 dere boylarındaki} {5 genç söğütleri} {4 yedi}."
      senses: [absence.n]
    s4:
      en: "{1 As a result}, {2s beavers}, {3 which need willows for food and for their dams}, {4v became scarce}."
      tr: "{1 Sonuç olarak}, {3 beslenmek ve bent kurmak için söğüde ihtiyaç duyan} {2 kunduzlar} {4 az bulunur hâle geldi}."
  - s5:
      en: "{1 In 1995 and 1996}, {2s thirty-one wolves} {3v were captured} {4 in Canada} and {5v released} {6 in the park}."
      tr: "{1 1995 ve 1996’da} {2 otuz bir kurt} {4 Kanada’da} {3 yakalandı} ve {6 parka} {5 salındı}."
      structure: passive
      note: "“were” hem “captured” hem de “released” için geçerlidir. İkinci fiili “saldılar” diye değil, “salındı” diye okuyun."
    s6:
      en: "{1 Over the next fifteen years}, {2s the main elk herd} {3v declined} {4 by more than half}."
      tr: "{1 Sonraki on beş yıl içinde} {2 ana geyik sürüsü} {4 yarıdan fazla} {3 azaldı}."
    s7:
      en: "{1 In some valleys}, {2s the willows} {3 gradually} {4v grew tall again}, and {5s beaver colonies} {6v reappeared}."
      tr: "{1 Bazı vadilerde} {2 söğütler} {3 yavaş yavaş} {4 yeniden boy attı} ve {5 kunduz kolonileri} {6 tekrar ortaya çıktı}."
    s8:
      en: "{1s A video} {2 watched by millions} {3 even} {4v claimed} {5 that the wolves had transformed the rivers}."
      tr: "{2 Milyonlarca kişinin izlediği} {1 bir video}, {5 kurtların ırmakları dönüştürdüğünü} {3 bile} {4 öne sürdü}."
      structure: reduced-clause
      note: "“watched” ana fiil değildir; “which was watched” sözünün kısalmış biçimidir ve videoyu niteler. Ana fiil “claimed” sözcüğüdür."
  - s9:
      en: "{1s Many ecologists} {2v think} {3 that} {4 this attractive story} {3 leaves out} {5 too much}."
      tr: "{1 Birçok çevre bilimci}, {4 bu çekici öykünün} {5 çok fazla şeyi} {3 atladığını} {2 düşünüyor}."
    s10:
      en: "{1s Bears and mountain lions} {2v were also increasing} {3 in those years}, and {4s people} {5v shot} {6 many elk} {7 outside the park}."
      tr: "{3 O yıllarda} {1 ayılar ve dağ aslanları} {2 da çoğalıyordu}; ayrıca {4 insanlar} {7 parkın dışında} {6 çok sayıda geyik} {5 vuruyordu}."
    s11:
      en: "{1sv It is hard} {2 to say} {3 how much of the change} {4 was caused by wolves alone}."
      tr: "{3 Değişimin ne kadarına} {4 tek başına kurtların yol açtığını} {2 söylemek} {1 zordur}."
    s12:
      en: "{1 Furthermore}, {2s the recovery} {3v has been uneven}, and {4 in many places} {5s the willows} {6v are still short}."
      tr: "{1 Üstelik} {2 toparlanma} {3 her yerde aynı olmadı} ve {4 birçok yerde} {5 söğütler} {6 hâlâ kısa}."
    s13:
      en: "{1 During the decades without beaver dams}, {2s some streams} {3v cut deep channels}, {4 leaving their banks dry}."
      tr: "{1 Kunduz bentlerinin olmadığı onlarca yıl boyunca} {2 bazı dereler} {3 derin yataklar açtı} ve {4 kıyılarını kuru bıraktı}."
    s14:
      en: "{1 In one long experiment}, {2s willows} {3v grew best} {4 where researchers had built} {5 both fences and artificial dams}."
      tr: "{1 Uzun süreli bir deneyde} {2 söğütler} {3 en iyi}, {4 araştırmacıların} {5 hem çit hem de yapay bent} {4 kurduğu yerlerde} {3 büyüdü}."
  - s15:
      en: "{1sv Hardly any scientists deny} {2 that the wolves have had an impact}."
      tr: "{1 Neredeyse hiçbir bilim insanı}, {2 kurtların bir etkisi olduğunu} {1 yadsımıyor}."
      structure: quantifier
      note: "“Hardly any”, “neredeyse hiç” demektir ve Türkçede fiili olumsuz yapar. “deny” ile birleşince anlam “hemen herkes kabul ediyor” olur."
    s16:
      en: "{1s Their disagreement} {2v is about} {3 how large it is} and {4 whether} {5 the old landscape} {4 can ever be restored}."
      tr: "{1 Aralarındaki anlaşmazlık}, {3 bu etkinin ne kadar büyük olduğu} ve {5 eski doğal yapının} {4 bir gün geri getirilip getirilemeyeceği} {2 üzerinedir}."
keyWords:
  - { lemma: regard, in: s2 }
  - { lemma: threat, in: s2 }
  - { lemma: absence, in: s3 }
  - { lemma: as a result, in: s4 }
  - { lemma: scarce, in: s4 }
  - { lemma: release, in: s5 }
  - { lemma: decline, in: s6 }
  - { lemma: gradually, in: s7 }
  - { lemma: artificial, in: s14 }
  - { lemma: deny, in: s15 }
questions:
  q1:
    ask: Why does the writer mention bears and mountain lions?
    options:
      - To show what stopped the wolves from spreading
      - To explain why the beavers left the streams
      - To name other animals that were brought from Canada
      - To give another reason for the fall in elk numbers
    answer: D
    evidence: s10
    why: Geyikleri başka yırtıcılar ve insanlar da avladığı için azalma yalnızca kurtlara bağlanamıyor. Kanada’dan getirildiği söylenen tek hayvan kurttur.
  q2:
    ask: What does the long experiment suggest about willows?
    options:
      - They grow faster when elk eat their tops.
      - They need the water from dams as well as protection.
      - They do best beside streams with deep channels.
      - They suffer when beavers build near them.
    answer: B
    evidence: s14
    why: Çit hayvanları uzak tutar, bent ise kıyıyı nemli tutar; söğütler en iyi ikisi bir aradayken büyüdü. Derin yataklar ise kıyıları kuruttuğu için zararlıdır.
  q3:
    ask: What is the writer’s view of the popular story about the wolves?
    options:
      - It is partly true but too simple.
      - It was invented to attract visitors.
      - It is surprising but has been proved.
      - It is unfair to the cattle farmers.
    answer: A
    evidence: s9
    why: Yazar kurtların etkisini kabul ediyor ama öykünün başka nedenleri atladığını gösteriyor. Sonraki araştırmalar öyküyü kanıtlamıyor, sınırlarını ortaya koyuyor.
  g1:
    gap: Water is so ____ in the region that families walk for hours to find it.
    options: [artificial, attractive, scarce, plentiful]
    answer: C
    why: Su bulmak için saatlerce yürünüyorsa su kıttır, yani “scarce”. “plentiful” su için sık kullanılır ama “bol” demektir; bol olan suyu saatlerce aramak gerekmez.
  g2:
    gap: The factory closed last spring. ____, two hundred people lost their jobs.
    options: [As a result, On the contrary, Otherwise, In contrast]
    answer: A
    why: İşlerin kaybedilmesi fabrikanın kapanmasının sonucudur. “Otherwise” “aksi hâlde” demektir ve gerçekleşmemiş bir olasılığı anlatır.
allowedSpellings: [hâle, hâli, inkâr, yürünüyorsa, hâlde]
