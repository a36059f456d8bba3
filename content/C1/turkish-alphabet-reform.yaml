id: turkish-alphabet-reform
level: C1
position: 16
title: Did new letters teach Turkey to read?
summary: Okuryazarlıktaki artışın ne kadarı 1928 Harf Devrimi’nin, ne kadarı okulların eseri?
topic: education
exams: [YDS, YÖKDİL]
topicTerms: [literacy, script, vowel]
paragraphs:
  - s1:
      en: "{2v Seldom has} {1s a state} {2v altered} {3 the daily habits of its educated citizens} {4 as abruptly as Turkey did} {5 in November 1928}, {6 when parliament adopted} {7 an alphabet based on Latin letters}."
      tr: "{1 Bir devletin}, {3 eğitimli yurttaşlarının günlük alışkanlıklarını}, {6 meclisin} {7 Latin harflerine dayalı bir alfabeyi} {6 kabul ettiği} {5 Kasım 1928’de} {4 Türkiye’nin yaptığı kadar ani biçimde} {2 değiştirdiği nadiren görülmüştür}."
      structure: inversion
      note: "“Seldom” başa gelince “has” öznenin önüne geçer. Cümle soru sormaz; böyle bir şeyin “nadiren görüldüğünü” söyler."
    s2:
      en: "{1s Advisers} {2v had envisaged} {3 a transition lasting five years or more}, {4 but} {7s Mustafa Kemal} {8v insisted on months}, and {5s newspapers} {9v were obliged to comply} {6 by December}."
      tr: "{1 Danışmanlar} {3 beş yıl ya da daha uzun sürecek bir geçiş} {2 öngörmüştü}; {4 ancak} {7 Mustafa Kemal} {8 bunun aylarla sınırlı kalmasında ısrar etti} ve {5 gazeteler} {6 aralık ayına kadar} {9 karara uymak zorunda bırakıldı}."
  - s3:
      en: "{1s The linguistic case for reform}, {2 which Ottoman intellectuals had debated} {3 since the nineteenth century}, {4v was a formidable one}."
      tr: "{2 Osmanlı aydınlarının} {3 on dokuzuncu yüzyıldan beri} {2 tartıştığı} {1 reformun dil bilimsel gerekçesi} {4 çok güçlüydü}."
    s4:
      en: "{1s The Arabic script} {2v is rich in consonants} {3v but poorly equipped} {4 to represent the eight vowels of Turkish}, {5 so that a single spelling} {6 might stand for several unrelated words}."
      tr: "{1 Arap yazısı} {2 ünsüzler bakımından zengindir} {3 ama} {4 Türkçenin sekiz ünlüsünü göstermeye} {3 pek elverişli değildir}; {5 bu yüzden tek bir yazılış} {6 birbiriyle ilgisiz birkaç sözcüğü karşılayabiliyordu}."
    s5:
      en: "{1s Experienced readers} {2v resolved} {3 such ambiguity} {4 from context}, {5 but} {8s beginners} {9v were held back} {6 by having to know a word} {7 before they could decipher it}."
      tr: "{1 Deneyimli okurlar} {3 bu tür belirsizliği} {4 bağlam yardımıyla} {2 gideriyordu}; {5 ancak} {8 yeni başlayanlar}, {6 bir sözcüğü} {7 sökebilmek için önce onu} {6 bilmek zorunda olduklarından} {9 ilerlemekte zorlanıyordu}."
      structure: passive
      note: "“by” ardından kişi değil, bir durum geliyor: “having to know”, yani “bilmek zorunda olmak”. Bu öbeği neden bildiren bir yan cümleyle çevirebilirsiniz: “… zorunda olduklarından”."
      senses: [hold_back.pv]
    s6:
      en: "{1s The new alphabet}, {2 in which each letter corresponds} {3 almost invariably} {4 to one sound}, {5v could be mastered} {6 in a fraction of the time}."
      tr: "{2 Her harfin} {3 hemen hemen her zaman} {4 tek bir sese} {2 karşılık geldiği} {1 yeni alfabe}, {6 eskisinden çok daha kısa sürede} {5 öğrenilebiliyordu}."
  - s7:
      en: "{1 To spread it}, {2s the government} {3v mobilised} {4 teachers} {5 for a nationwide campaign of adult classes}, {6 from which over a million people} {7 eventually obtained certificates}."
      tr: "{2 Hükûmet}, {1 alfabeyi yaymak amacıyla} {4 öğretmenleri} {5 yetişkin kurslarından oluşan ülke çapında bir kampanya için} {3 seferber etti}; {6 bir milyonu aşkın kişi bu kurslardan} {7 zamanla belge aldı}."
    s8:
      en: "{1s Literacy}, {2 recorded at roughly one in ten} {3 in the census of 1927}, {4v had almost doubled} {5 by 1935}."
      tr: "{3 1927 nüfus sayımında} {2 kabaca onda bir olarak kaydedilen} {1 okuryazarlık oranı}, {5 1935’e gelindiğinde} {4 neredeyse iki katına çıkmıştı}."
    s9:
      en: "{1 Impressive as this was}, {3s four fifths of the population} {2v remained illiterate}, and {4s readers} {6v did not become a majority} {5 for another three decades or so}."
      tr: "{1 Bu artış etkileyici olsa da} {3 nüfusun beşte dördü} {2 hâlâ okuma yazma bilmiyordu} ve {4 okuyabilenler} {5 yaklaşık otuz yıl daha} {6 çoğunluğa ulaşamadı}."
      structure: concession
      note: "“Sıfat + as + özne + fiil” kalıbı benzetme değil, karşıtlık kurar: “Impressive as this was”, “etkileyici olsa da” demektir."
  - s10:
      en: "{1s The principal impediment} {2v was a scarcity} {3 of schools and teachers} {4 in the countryside}, {5 where three people in four lived}."
      tr: "{1 Başlıca engel}, {5 her dört kişiden üçünün yaşadığı} {4 kırsal kesimdeki} {3 okul ve öğretmen} {2 kıtlığıydı}."
    s11:
      en: "{1 Although everyone used the same letters}, {2s women} {3v lagged far behind} {4 men}, {5 and villages} {3 behind} {7 cities}, {6 for decades afterwards}."
      tr: "{1 Herkes aynı harfleri kullandığı hâlde} {6 sonraki onlarca yıl boyunca} {2 kadınlar} {4 erkeklerin}, {5 köyler de} {7 kentlerin} {3 çok gerisinde kaldı}."
      structure: ellipsis
      note: "“and villages behind cities” bölümünde “lagged” yinelenmemiştir. Aynı yüklem iki özneye birden hizmet eder."
    s12:
      en: "{1s Japan}, {2 meanwhile}, {3v had achieved} {4 mass literacy} {5 with a far more cumbersome writing system}, {6 chiefly by making primary education universal}."
      tr: "{1 Japonya} {2 ise} {6 esas olarak ilköğretimi herkese ulaştırarak}, {5 çok daha külfetli bir yazı sistemiyle} {4 kitlesel okuryazarlığa} {3 erişmişti}."
    s13:
      en: "{1sv It seems reasonable to conclude} {2 that the alphabet lowered} {3 the cost of learning to read}, {4 while schooling determined} {5 who had the opportunity}."
      tr: "{2 Alfabenin} {3 okumayı öğrenmenin maliyetini} {2 düşürdüğü}, {5 bu fırsatı kimin bulacağını} {4 ise okullaşmanın belirlediği} {1 sonucuna varmak makul görünüyor}."
  - s14:
      en: "{1v Nor was} {2s literacy} {1 the sole objective}, {4 since the reformers also intended} {5 to turn the country towards Europe} {6 and loosen its ties to the Ottoman past}."
      tr: "{1 Üstelik} {2 okuryazarlık} {1 tek amaç da değildi}; {4 çünkü reformcular aynı zamanda} {5 ülkenin yönünü Avrupa’ya çevirmeyi} {6 ve Osmanlı geçmişiyle bağlarını gevşetmeyi} {4 hedefliyordu}."
    s15:
      en: "{1 Today}, {2 when nearly every adult in Turkey can read}, {3s a family} {4 that inherits a bundle of letters from 1920} {5v usually needs} {6 a specialist} {7 to find out what they say}."
      tr: "{2 Türkiye’de hemen her yetişkinin okuyabildiği} {1 günümüzde}, {4 kendisine 1920’den bir deste mektup miras kalan} {3 bir aile}, {7 bunlarda ne yazdığını öğrenmek için} {5 genellikle} {6 bir uzmana} {5 ihtiyaç duyuyor}."
keyWords:
  - { lemma: illiterate, in: s9 }
  - { lemma: envisage, in: s2 }
  - { lemma: comply, in: s2 }
  - { lemma: formidable, in: s3 }
  - { lemma: hold back, in: s5 }
  - { lemma: decipher, in: s5 }
  - { lemma: invariably, in: s6 }
  - { lemma: mobilise, in: s7 }
  - { lemma: census, in: s8 }
  - { lemma: impediment, in: s10 }
  - { lemma: lag behind, in: s11 }
  - { lemma: cumbersome, in: s12 }
questions:
  q1:
    ask: Why was the old script particularly hard for beginners?
    options:
      - It had too few letters for Turkish consonants.
      - It was taught only to those who knew Arabic.
      - Its rules had changed repeatedly since the nineteenth century.
      - One spelling could be read as several words.
    answer: D
    evidence: s4
    why: Ünlüler yeterince gösterilemediği için tek yazılış birkaç sözcüğü karşılayabiliyordu. Yetersizlik ünsüzlerde değildi; yazı ünsüzler bakımından zengindi.
  q2:
    ask: What does the passage say about the timetable for the reform?
    options:
      - It was extended at the request of newspapers.
      - It depended on the results of a census.
      - It was much shorter than the one advisers had expected.
      - It gave villages longer to adapt than cities.
    answer: C
    evidence: s2
    why: Danışmanlar en az beş yıl öngörmüşken geçiş aylara sığdırıldı. Gazetelere ek süre verildiği söylenmiyor; aralık ayına kadar uymaları istendi.
  q3:
    ask: Why does the writer refer to Japan?
    options:
      - To suggest that schooling may matter more than script
      - To name the model that Turkish reformers set out to follow
      - To show that adult classes work better than primary schools
      - To show how a difficult script can delay mass literacy
    answer: A
    evidence: s12
    why: Japonya daha külfetli bir yazıyla, ilköğretimi yaygınlaştırarak başarıya ulaşmış. Örnek, zor yazının okuryazarlığı geciktirdiğini değil, okulla aşılabildiğini gösteriyor.
  q4:
    ask: What does the example of the inherited letters illustrate?
    options:
      - How few families could write in 1920
      - A break with the written past
      - How poorly old documents have been preserved
      - A recent fall in reading standards
    answer: B
    evidence: s15
    why: Okuma bilen bir ailenin eski mektuplar için uzmana ihtiyaç duyması, yazılı geçmişle bağın koptuğunu gösterir. Sorun okuma düzeyinin düşmesi değildir; hemen her yetişkin okuyabiliyor.
  g1:
    gap: All new buildings must ____ with strict earthquake regulations.
    options: [envisage, obey, comply, mobilise]
    answer: C
    why: Kurala uymak “comply with” ile söylenir. “obey” aynı anlama gelir ama nesnesini “with” olmadan alır.
  g2:
    gap: Lack of childcare remains a major ____ to women’s employment, keeping many mothers at home.
    options: [impediment, census, incentive, transition]
    answer: A
    why: Anneleri evde tutan şey çalışmanın önünde bir engeldir (“impediment to”). “incentive” de “to” alır ama teşvik demektir.
  g3:
    gap: The ink had faded so badly that scholars needed months to ____ the message and learn what it said.
    options: [hold back, mobilise, loosen, decipher]
    answer: D
    why: Solmuş bir yazının ne dediğini öğrenmek için onu sökmek (“decipher”) gerekir. “hold back” engellemek ya da saklamak demektir; içeriği öğrenmeyi sağlamaz.
allowedSpellings: [Hükûmet, hâlde, yinelenmemiştir, ünsüzlerde]
