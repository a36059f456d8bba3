id: mangrove-coastal-defence
level: C1
position: 29
title: A sea wall that grows
summary: Mangrovlar kıyıyı dalgalardan nasıl korur, dikim projeleri neden sık sık tutmaz?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [mangrove, tide, shrimp]
paragraphs:
  - s1:
      en: "{1 Long dismissed as worthless swamp} {2 and cleared for shrimp ponds}, {3s mangrove forests} {4v are increasingly valued} {5 as a buffer} {6 between tropical villages and the sea}."
      tr: "{1 Uzun süre değersiz bataklık diye küçümsenen} {2 ve karides havuzları için kesilen} {3 mangrov ormanları}, {6 tropikal köylerle deniz arasında} {5 bir tampon olarak} {4 giderek daha çok değer görmektedir}."
      structure: reduced-clause
      note: "“dismissed” ve “cleared” yüklem değildir; ormanların geçmişte başına gelenleri anlatır. Ana cümle “mangrove forests” ile başlar."
    s2:
      en: "{1s Their tangled roots} {2v can halve} {3 the height of ordinary waves} {4 within a few hundred metres}, {5 while also trapping sediment} {6 that the tide would otherwise carry away}."
      tr: "{1 Birbirine dolaşmış kökleri}, {3 olağan dalgaların yüksekliğini} {4 birkaç yüz metre içinde} {2 yarıya indirebilir}, {5 bir yandan da} {6 aksi hâlde gelgitin alıp götüreceği} {5 tortuyu tutar}."
      structure: conditional
      note: "“otherwise” söylenmeyen bir koşulun yerini tutar: “kökler olmasaydı”. “would” bu yüzden gerçekleşmeyen bir sonucu gösterir."
    s3:
      en: "{1 Unlike a concrete wall}, {2 which gradually crumbles once it is erected}, {3s a forest well supplied with mud} {4v can thus keep pace with} {5 a slowly rising sea}."
      tr: "{4 Böylece} {3 yeterince çamurla beslenen bir orman}, {2 dikildikten sonra zamanla ufalanan} {1 beton bir duvarın aksine}, {5 yavaşça yükselen denize} {4 ayak uydurabilir}."
  - s4:
      en: "{1s The protection} {2v is easily exaggerated}, {3 however}, {4 since a storm surge raises the water for hours} {5 and simply flows through a narrow fringe of trees}."
      tr: "{3 Ancak} {1 bu korumayı} {2 abartmak kolaydır}; {4 çünkü fırtına kabarması suyu saatlerce yükseltir} {5 ve dar bir ağaç şeridinin içinden öylece akıp gider}."
    s5:
      en: "{1 Only where the forest is kilometres deep} {2v is} {3s such flooding} {2 appreciably reduced}, {6 so} {4sv no official should call off} {7 an evacuation} {5 on the strength of a few trees}."
      tr: "{3 Bu tür taşkınlar} {1 ancak ormanın kilometrelerce içeri uzandığı yerlerde} {2 hissedilir ölçüde azalır}; {6 dolayısıyla} {4 hiçbir yetkili} {5 birkaç ağaca güvenerek} {7 bir tahliyeyi} {4 iptal etmemelidir}."
      structure: inversion
      note: "Cümledeki iki “is” sözcüğünden ilki “where” cümleciğine aittir; ikincisi, “Only” yüzünden öznenin önüne geçen ana fiildir."
  - s6:
      en: "{1s Restoration} {2v has a similarly mixed record}, {3 largely because projects are often rewarded} {4 for the number of seedlings planted} {5 instead of the number that survive}."
      tr: "{1 Ormanları geri kazanma çabalarının} {2 karnesi de benzer biçimde inişli çıkışlıdır}; {3 bunun başlıca nedeni, projelerin çoğu zaman} {5 hayatta kalan fide sayısı yerine} {4 dikilen fide sayısına göre} {3 ödüllendirilmesidir}."
    s7:
      en: "{1s Millions} {2v have been put} {3 into open mudflats}, {4 where land is unclaimed} {5 but the young trees are submerged} {6 too long to live}."
      tr: "{1 Milyonlarca fide}, {4 arazinin sahipsiz olduğu} {5 ama genç ağaçların} {6 yaşayamayacak kadar uzun süre} {5 su altında kaldığı} {3 açık çamur düzlüklerine} {2 dikilmiştir}."
    s8:
      en: "{1s Ecologists} {2v often obtain} {3 better results} {4 by breaching the banks of abandoned ponds} {5 and letting the tide deliver the seeds}."
      tr: "{1 Ekologlar}, {4 terk edilmiş havuzların setlerinde gedik açarak} {5 ve tohumları getirmeyi gelgite bırakarak} {2 çoğu zaman} {3 daha iyi sonuç} {2 almaktadır}."
keyWords:
  - { lemma: buffer, in: s1 }
  - { lemma: tangled, in: s2 }
  - { lemma: sediment, in: s2 }
  - { lemma: crumble, in: s3 }
  - { lemma: erect, in: s3 }
  - { lemma: keep pace with, in: s3 }
  - { lemma: fringe, in: s4 }
  - { lemma: appreciably, in: s5 }
  - { lemma: call off, in: s5 }
  - { lemma: on the strength of, in: s5 }
  - { lemma: submerge, in: s7 }
  - { lemma: breach, in: s8 }
questions:
  q1:
    ask: What advantage over concrete walls does the passage claim for mangroves?
    options:
      - They usually cost less to establish
      - Their ground rises along with the sea
      - They need no supply of mud
      - They stop the largest storms more reliably
    answer: B
    evidence: s3
    why: Tortu tutan orman, yavaş yükselen denize ayak uydurabilir. Daha ucuz olmaları akla yatkın gelse de metinde maliyetten söz edilmez.
  q2:
    ask: It can be inferred that a thin belt of mangroves
    options:
      - makes flooding worse by holding the water in place
      - grows more slowly than a deep forest
      - gives villagers several more hours to escape
      - is of more use against waves than against a surge
    answer: D
    evidence: s4
    why: Olağan dalgalar birkaç yüz metrede zayıflıyor, kabarma ise dar şeridin içinden geçiyor. “Saatler” kaçış süresini değil, suyun yüksek kaldığı süreyi anlatır.
  q3:
    ask: The passage suggests that open mudflats are chosen for planting because
    options:
      - the tide brings plenty of seeds to them
      - they were once covered by forest
      - no owner stands in the way of using them
      - young trees there are safe from shrimp farming
    answer: C
    evidence: s7
    why: Bu alanların metinde geçen tek üstünlüğü sahipsiz olmalarıdır. Gelgitin tohum getirmesi çamur düzlükleri için değil, terk edilmiş havuzlar için söylenir.
  q4:
    ask: Which statement best expresses the main idea of the passage?
    options:
      - Mangroves protect coasts, but only under the right conditions
      - Planting campaigns have made up for the forests that were cleared
      - Coastal villages should be moved further inland
      - Natural defences have made sea walls unnecessary
    answer: A
    evidence: s5
    why: Metin korumayı kabul ediyor, ama bunu ormanın derinliğine ve doğru yere bağlıyor. Duvarların gereksizleştiği savı, yazarın uyardığı türden bir abartıdır.
  g1:
    gap: The union agreed to ____ the strike after the company met all of its demands.
    options: [call off, carry on, set up, bring about]
    answer: A
    why: Talepler karşılanınca grev iptal edilir (“call off”). “carry on” sürdürmek demektir ve bunun için bir neden kalmamıştır.
  g2:
    gap: The city is growing so fast that its schools cannot ____ the demand for places, and classes get larger every year.
    options: [give rise to, take part in, keep pace with, find fault with]
    answer: C
    why: Okullar hızla artan talebe ayak uyduramıyor (“keep pace with”). “give rise to” yol açmak demektir; oysa talebi doğuran okullar değil, kentin büyümesidir.
  g3:
    gap: At high tide the rocks are completely ____, so passing sailors cannot see them.
    options: [erected, submerged, breached, tangled]
    answer: B
    why: Deniz yükselince görünmeyen kayalar su altında kalmıştır (“submerged”). “breached” bir duvarda ya da sette gedik açılmasını anlatır.
allowedSpellings: [Mangrovlar, mangrov, hâlde, Ekologlar]
