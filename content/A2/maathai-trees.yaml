id: maathai-trees
level: A2
position: 29
title: It began with seven trees
summary: Wangari Maathai, Kenyalı kadınlarla birlikte milyonlarca ağacı nasıl dikti?
topic: environment
exams: [YDT]
paragraphs:
  - s1:
      en: "{1 As a child in Kenya}, {2 Wangari Maathai} {3 played} {4 beside a clear stream} {5 near her home}."
      tr: "{2 Wangari Maathai}, {1 Kenya’daki çocukluğunda} {5 evinin yakınındaki} {4 berrak bir derenin kıyısında} {3 oynardı}."
      structure: preposition
      note: "“As a child” sözündeki “as”, “gibi” anlamına gelmez; hayatın bir dönemini gösterir: “çocukken, çocukluğunda”."
    s2:
      en: "{1 When she returned} {2 years later}, {3 it was dry}."
      tr: "{2 Yıllar sonra} {1 döndüğünde} {3 dere kurumuştu}."
    s3:
      en: "{1 Farmers} {2 were cutting down} {3 the trees} {4 to grow tea and coffee}."
      tr: "{1 Çiftçiler} {4 çay ve kahve yetiştirmek için} {3 ağaçları} {2 kesiyordu}."
    s4:
      en: "{1 Rain} {2 washed the soil away}, {3 and} {4 women} {5 walked for hours} {6 to find wood for cooking}."
      tr: "{1 Yağmur} {2 toprağı alıp götürüyordu}, {4 kadınlar} {3 da} {6 yemek pişirecek odun bulmak için} {5 saatlerce yürüyordu}."
  - s5:
      en: "{1 Maathai}, {2 now a university teacher}, {3 suggested} {4 a simple answer}."
      tr: "{2 Artık üniversitede hoca olan} {1 Maathai} {4 basit bir çözüm} {3 önerdi}."
    s6:
      en: "{1 In 1977}, {2 she} {3 and a small group} {2 planted} {4 seven trees} {5 in Nairobi}."
      tr: "{1 1977’de} {3 küçük bir grupla birlikte} {5 Nairobi’de} {4 yedi ağaç} {2 dikti}."
    s7:
      en: "{1 Then} {2 she asked village women} {3 to collect seeds} {4 from local forests} {5 and grow them in old cans}."
      tr: "{1 Ardından} {2 köylü kadınlardan}, {4 yerel ormanlardan} {3 tohum toplamalarını} {5 ve bunları eski tenekelerde yetiştirmelerini} {2 istedi}."
      structure: gerund-infinitive
      note: "“ask someone to do” soru sormak değil, birinden bir şey yapmasını istemektir. Tohumları toplayacak olanlar kadınlardır."
    s8:
      en: "{1 The women} {2 got a little money} {3 for each tree}, {4 but} {5 only if it lived}."
      tr: "{1 Kadınlar} {3 her ağaç için} {2 biraz para alıyordu} {4 ama} {5 bunun için ağacın yaşaması şarttı}."
    s9:
      en: "{1 So} {2 they looked after} {3 the young plants} {4 very carefully}."
      tr: "{1 Bu yüzden} {3 fidanlara} {4 büyük bir özenle} {2 bakıyorlardı}."
  - s10:
      en: "{1 Later}, {2 the government} {3 wanted to put} {4 a huge building} {5 in a city park}, {6 and} {7 Maathai} {8 fought against the plan}."
      tr: "{1 Daha sonra} {2 hükûmet} {5 bir şehir parkına} {4 dev bir bina} {3 yapmak istedi} {6 ve} {7 Maathai} {8 bu plana karşı mücadele etti}."
    s11:
      en: "{1 In those years} {2 the police} {3 beat her} {4 and} {5 locked her up}, {6 but} {7 she did not give up}."
      tr: "{1 O yıllarda} {2 polis} {3 onu dövdü} {4 ve} {5 hapse attı} {6 ama} {7 o vazgeçmedi}."
    s12:
      en: "{1 The park} {2 is still there}."
      tr: "{1 Park} {2 hâlâ yerinde duruyor}."
    s13:
      en: "{1 In 2004}, {2 she became} {3 the first African woman} {4 to win the Nobel Peace Prize}."
      tr: "{1 2004’te} {4 Nobel Barış Ödülü’nü kazanan} {3 ilk Afrikalı kadın} {2 oldu}."
    s14:
      en: "{1 By then}, {2 the women of Kenya} {3 had about thirty million new trees}."
      tr: "{1 O tarihe gelindiğinde} {2 Kenyalı kadınların} {3 yaklaşık otuz milyon yeni ağacı vardı}."
keyWords:
  - { lemma: stream, in: s1 }
  - { lemma: cut down, in: s3 }
  - { lemma: suggest, in: s5 }
  - { lemma: seed, in: s7 }
  - { lemma: local, in: s7 }
  - { lemma: look after, in: s9 }
  - { lemma: government, in: s10 }
  - { lemma: give up, in: s11 }
questions:
  q1:
    ask: Why were the trees disappearing?
    options:
      - People wanted the land for farming.
      - There was not enough rain for them.
      - Women burnt too much wood.
      - Builders needed them for city houses.
    answer: A
    evidence: s3
    why: Çiftçiler ağaçları çay ve kahve yetiştirmek için kesiyordu. Kadınların odun bulamaması bunun nedeni değil, sonucuydu.
  q2:
    ask: What did a woman have to do to earn money?
    options:
      - Find seven kinds of seed
      - Take her plants to Nairobi
      - Keep her trees alive
      - Sell wood in the village
    answer: C
    evidence: s8
    why: Para yalnızca ağaç yaşarsa ödeniyordu. Tohum toplamak işin ilk adımıydı; yedi ise Nairobi’de dikilen ilk ağaçların sayısı.
  q3:
    ask: What can we understand about the plan for the park?
    options:
      - Maathai liked it at first.
      - It was stopped in the end.
      - It was for a new university.
      - The police were against it.
    answer: B
    evidence: s12
    why: Park hâlâ yerinde durduğuna göre bina yapılmamış. Polis plana karşı çıkmadı; tersine, Maathai’yi dövdü ve hapse attı.
  g1:
    gap: Can you ____ the baby for an hour while I go shopping?
    options: [look like, cut down, find out, look after]
    answer: D
    why: Bebeğe bakmak, göz kulak olmak “look after” ile anlatılır. “look like” birine benzemek demektir.
  g2:
    gap: English is difficult at first, but do not ____. Keep trying!
    options: [grow up, get up, give up, pick up]
    answer: C
    why: “Denemeye devam et” öğüdü vazgeçmemeyi ister, yani “do not give up”. “get up” yataktan ya da oturduğu yerden kalkmaktır.
allowedSpellings: [Wangari, Maathai, hükûmet]
