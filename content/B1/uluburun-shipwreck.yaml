id: uluburun-shipwreck
level: B1
position: 27
title: Metal biscuits at the bottom of the sea
summary: Kaş açıklarında batan 3.300 yıllık bir gemi, Tunç Çağı ticaretini anlatıyor.
topic: history
exams: [YDT, YÖKDİL]
topicTerms: [copper, tin, bronze]
paragraphs:
  - s1:
      en: "{1 In 1982}, {2s a young sponge diver} {3v told} {4 his captain} {5 that he had seen} {6 “metal biscuits with ears”} {7 on the seabed}."
      tr: "{1 1982’de} {2 genç bir sünger dalgıcı} {4 kaptanına}, {7 deniz dibinde} {6 “kulaklı metal bisküviler”} {5 gördüğünü} {3 söyledi}."
      structure: noun-clause
      note: "Aktarılan sözde “had seen”, görmenin söylemekten önce olduğunu gösterir. Türkçede ayrı bir zaman gerekmez: “gördüğünü söyledi”."
    s2:
      en: "{1s The captain} {2v informed} {3 the museum in Bodrum}, {4 whose experts soon examined the spot}."
      tr: "{1 Kaptan} {3 Bodrum’daki müzeye} {2 haber verdi}; {4 müzenin uzmanları da çok geçmeden o noktayı inceledi}."
    s3:
      en: "{1s The biscuits} {2v were blocks of copper} {3 from a ship} {4 that had sunk off Uluburun, near Kaş}, {5 about 3,300 years earlier}."
      tr: "{1 Bisküviler}, {5 yaklaşık 3.300 yıl önce} {4 Kaş yakınlarındaki Uluburun açıklarında batmış} {3 bir gemiye ait} {2 bakır külçeleriydi}."
  - s4:
      en: "{1s The wreck} {2v lay} {3 more than forty metres} {4 beneath the surface}."
      tr: "{1 Batık}, {4 yüzeyin} {3 kırk metreden fazla} {4 altında} {2 yatıyordu}."
    s5:
      en: "{1 At that depth}, {2s archaeologists} {3v could work safely} {4 for only about twenty minutes} {5 at a time}."
      tr: "{1 O derinlikte} {2 arkeologlar} {5 her seferinde} {4 ancak yirmi dakika kadar} {3 güvenle çalışabiliyordu}."
    s6:
      en: "{1sv It took} {2 eleven summers} {3 and over 22,000 dives} {4 to record and raise everything}."
      tr: "{4 Her şeyi kaydedip çıkarmak için} {2 on bir yaz} {3 ve 22.000’den fazla dalış} {1 gerekti}."
      structure: dummy-it
      note: "“It took … to …” bir işin ne kadar süre ya da emek istediğini söyler. “It” çevrilmez; okumaya “to record” bölümünden başlayın."
  - s7:
      en: "{1s The main cargo} {2v was} {3 ten tonnes of copper} {4 from Cyprus} and {2 one tonne of tin}."
      tr: "{1 Asıl yük}, {4 Kıbrıs’tan gelen} {3 on ton bakır} ile {2 bir ton kalaydı}."
    s8:
      en: "{1s Historians} {2v point out} {3 that this is just the right proportion} {4 for manufacturing bronze}."
      tr: "{1 Tarihçiler}, {3 bunun} {4 tunç üretmek için} {3 tam gereken oran olduğuna} {2 dikkat çekiyor}."
    s9:
      en: "{1 If the ship had arrived}, {2s its metal} {3v could have equipped} {4 a small army} {5 with weapons}."
      tr: "{1 Gemi gideceği yere ulaşmış olsaydı} {2 taşıdığı metal}, {4 küçük bir orduyu} {5 silahla} {3 donatabilirdi}."
      structure: conditional
      note: "“If … had arrived, … could have …” geçmişte gerçekleşmemiş bir olasılığı anlatır: gemi varmadı, ordu da donatılmadı."
    s10:
      en: "{1 Besides these raw materials}, {2sv there were} {3 luxuries} {4 such as ivory, African wood and Baltic amber}."
      tr: "{1 Bu ham maddelerin yanı sıra} {4 fil dişi, Afrika ahşabı ve Baltık kehribarı gibi} {3 lüks mallar} da {2 vardı}."
      senses: [raw.adj]
    s11:
      en: "{1s One tiny gold object} {2v carried} {3 the name of Nefertiti}, {4 the Egyptian queen}."
      tr: "{1 Küçücük bir altın nesne}, {4 Mısır kraliçesi} {3 Nefertiti’nin adını} {2 taşıyordu}."
    s12:
      en: "{1 Altogether}, {2s the goods} {3v came} {4 from at least seven cultures}, {5 which were linked by a complex trade network}."
      tr: "{2 Mallar} {1 toplamda}, {5 karmaşık bir ticaret ağıyla birbirine bağlı} {4 en az yedi kültürden} {3 geliyordu}."
  - s13:
      en: "{1s This variety} {2v makes it hard} {3 to determine} {4 where the ship itself came from}."
      tr: "{1 Bu çeşitlilik}, {4 geminin kendisinin nereden geldiğini} {3 belirlemeyi} {2 zorlaştırıyor}."
    s14:
      en: "{1s Treasure} {2v passes through many hands}, {3 so} {4s researchers} {5v looked} {6 at the crew’s everyday belongings} {7 instead}."
      tr: "{1 Değerli eşyalar} {2 pek çok kez el değiştirir}; {3 bu yüzden} {4 araştırmacılar} {7 bunların yerine} {6 mürettebatın gündelik eşyalarına} {5 baktı}."
    s15:
      en: "{1s The oil lamps} {2 that the sailors had actually used} {3v suggest} {4 a home port on the eastern Mediterranean coast}."
      tr: "{2 Denizcilerin fiilen kullanmış olduğu} {1 kandiller}, {4 geminin bağlı olduğu limanın Doğu Akdeniz kıyısında bulunduğuna} {3 işaret ediyor}."
      structure: relative-clause
      note: "Yan yana gelen iki fiilden “had used” yan cümleyi bitirir, “suggest” ise “lamps” öznesinin fiilidir. Cümleyi ikisinin arasından bölün."
    s16:
      en: "{1sv They were probably sailing} {2 towards Greece}, {3 where somebody was waiting} {4 for a delivery that never came}."
      tr: "{1 Büyük olasılıkla} {2 Yunanistan’a doğru} {1 yol alıyorlardı}; {3 orada birileri}, {4 hiç gelmeyecek bir teslimatı} {3 bekliyordu}."
keyWords:
  - { lemma: inform, in: s2 }
  - { lemma: beneath, in: s4 }
  - { lemma: cargo, in: s7 }
  - { lemma: point out, in: s8 }
  - { lemma: equip, in: s9 }
  - { lemma: besides, in: s10 }
  - { lemma: raw, in: s10 }
  - { lemma: complex, in: s12 }
  - { lemma: determine, in: s13 }
  - { lemma: belongings, in: s14 }
questions:
  q1:
    ask: Why did the work on the wreck last so many years?
    options:
      - Each visit to the bottom had to be short.
      - The museum was slow to believe the diver’s story.
      - The copper was too heavy to lift.
      - Nobody could find the spot again.
    answer: A
    evidence: s5
    why: Derinlik yüzünden her dalışta ancak yirmi dakika kadar çalışılabiliyordu. Bakır on ton olsa da ağırlığının işi geciktirdiği söylenmiyor.
  q2:
    ask: What do the amounts of copper and tin suggest?
    options:
      - Cyprus produced more tin than any other place.
      - Part of the tin was lost in the accident.
      - The two were meant to be used together.
      - The ship belonged to an army.
    answer: C
    evidence: s8
    why: Miktarlar tunç yapmak için gereken orana uyuyor; demek ki birlikte kullanılacaklardı. Ordu yalnızca metalin çokluğunu anlatan bir varsayımda geçiyor.
  q3:
    ask: What gave researchers the best clue to the ship’s home?
    options:
      - The royal name on a piece of gold
      - The unusual shape of the metal blocks
      - The wood that it was carrying
      - The ordinary things that its sailors needed
    answer: D
    evidence: s15
    why: Geminin bağlı olduğu limana, denizcilerin kullandığı kandiller işaret ediyor. Nefertiti’nin adını taşıyan altın gibi değerli eşyalar çok el değiştirdiği için yol göstermiyor.
  g1:
    gap: I would like to ____ that these figures are ten years old.
    options: [give off, point out, come across, take after]
    answer: B
    why: “point out that …” bir gerçeğe dikkat çekmektir. “come across” rastlamak demektir ve ardından “that” ile kurulan bir cümle almaz.
  g2:
    gap: The city will ____ all its buses with cameras next year.
    options: [inform, determine, equip, arrive]
    answer: C
    why: “equip A with B” bir şeyi araç gereçle donatmaktır. “inform” kişilere bilgi vermektir; otobüslere kamera takmayı anlatmaz.
allowedSpellings: [külçeleriydi, donatabilirdi]
