id: bees-making-honey
level: A1
position: 13
title: From flower to honey
summary: Arılar, çiçekten aldıkları sulu nektarı kışlık bala nasıl dönüştürüyor?
topic: science
exams: []
topicTerms: [bee, honey, nectar, wax]
paragraphs:
  - s1:
      en: "{1 There is no} {2 honey} {3 in a flower}."
      tr: "{3 Çiçekte} {2 bal} {1 yoktur}."
      structure: there-is
      note: "“There is no” üçlüsünün Türkçesi tek sözcüktür: “yok”. Neyin olmadığı hemen ardından söylenir."
    s2:
      en: "{1 There is} {2 only} {3 nectar}, {4 a thin, sweet juice}."
      tr: "{2 Yalnızca} {3 nektar}, yani {4 sulu, tatlı bir öz} {1 vardır}."
      structure: apposition
      note: "Virgülden sonraki bölüm yeni bir şey saymaz, “nectar” sözcüğünü açıklar. Araya bir “yani” koyarak okuyun."
      senses: [sweet.adj]
    s3:
      en: "{1 A bee} {2 collects} {3 it} {4 with her long tongue}."
      tr: "{1 Arı} {3 bunu} {4 uzun diliyle} {2 toplar}."
      structure: reference
      note: "İşçi arılar dişi olduğu için metinde arıdan “she” ve “her” diye söz edilir. Buradaki “it” ise nektardır."
    s4:
      en: "{1 She carries it} {2 in a special stomach}."
      tr: "{1 Onu} {2 özel bir midede} {1 taşır}."
    s5:
      en: "{1 When this stomach is full}, {2 she flies} {3 home}."
      tr: "{1 Bu mide dolu olduğunda} {3 yuvasına} {2 uçar}."
  - s6:
      en: "{1 There}, {2 young bees} {3 take} {4 the nectar} {5 from her}."
      tr: "{1 Orada} {2 genç arılar} {4 nektarı} {5 ondan} {3 alır}."
    s7:
      en: "{1 They pass it} {2 from mouth to mouth}, and {3 its sugar} {4 changes}."
      tr: "{1 Onu} {2 ağızdan ağza} {1 geçirirler} ve {3 içindeki şeker} {4 değişir}."
    s8:
      en: "{1 Then} {2 they put it} {3 in little wax rooms}."
      tr: "{1 Sonra} {2 onu} {3 bal mumundan küçük odalara} {2 koyarlar}."
    s9:
      en: "{1 But} {2 it} {3 still} {2 has} {4 too much water}."
      tr: "{1 Ama} {2 içinde} {3 hâlâ} {4 gereğinden fazla su} {2 vardır}."
    s10:
      en: "{1 So} {2 the bees} {3 move} {4 their wings} {5 together}."
      tr: "{1 Bu yüzden} {2 arılar} {4 kanatlarını} {5 birlikte} {3 çırpar}."
    s11:
      en: "{1 The moving air} {2 dries} {3 the nectar}, and {4 it becomes} {5 honey}."
      tr: "{1 Hareket eden hava} {3 nektarı} {2 kurutur} ve {4 nektar} {5 bala} {4 dönüşür}."
  - s12:
      en: "{1 The honey} {2 is their food} {3 for the winter}."
      tr: "{1 Bal}, {2 onların} {3 kışlık} {2 yiyeceğidir}."
    s13:
      en: "{1 A summer bee} {2 lives} {3 for about six weeks}."
      tr: "{1 Bir yaz arısı} {3 yaklaşık altı hafta} {2 yaşar}."
    s14:
      en: "{1 She works} {2 for a winter} {3 she never sees}."
      tr: "{3 Hiç görmeyeceği} {2 bir kış için} {1 çalışır}."
keyWords:
  - { lemma: sweet, in: s2 }
  - { lemma: collect, in: s3 }
  - { lemma: full, in: s5 }
  - { lemma: then, in: s8 }
  - { lemma: together, in: s10 }
  - { lemma: dry, in: s11 }
questions:
  q1:
    ask: What is the job of the young bees?
    options:
      - They look for new flowers.
      - They carry water home.
      - They work on the nectar at home.
      - They bring honey from the flowers.
    answer: C
    evidence: s7
    why: Genç arılar yuvaya gelen nektarı alıp ağızdan ağza geçiriyor. Çiçekten bal alamazlar, çünkü çiçekte bal bulunmaz.
  q2:
    ask: Why do the bees move their wings together?
    options:
      - To keep their little rooms clean
      - To take water out of the nectar
      - To dry their wet wings
      - To move the nectar to other bees
    answer: B
    evidence: s11
    why: Nektarda fazla su vardır ve hava akımı bu suyu uçurur. Kuruyan şey kanatlar değildir; kanatlar yalnızca havayı hareket ettirir.
  q3:
    ask: Why does a summer bee never see the winter?
    options:
      - She sleeps in the cold months.
      - She flies to a warm country.
      - She stays inside a wax room.
      - Her life is too short.
    answer: D
    evidence: s13
    why: Yaz arısı yaklaşık altı hafta yaşar, yani ömrü kışa yetmez. Kışı uyuyarak geçirdiğine dair bir bilgi yok.
  g1:
    gap: My bag is ____. I can’t put any more books in it.
    options: [full, sweet, young, special]
    answer: A
    why: İçine başka kitap sığmayan çanta doludur. “special” “özel” demektir, çantada yer kalmadığını anlatmaz.
  g2:
    gap: My sister and I live ____, in the same small flat.
    options: [early, outside, together, soon]
    answer: C
    why: Aynı dairede oturan iki kişi birlikte yaşar. “outside” “dışarıda” demektir ve bir dairede oturmakla çelişir.
allowedSpellings: [ağza]
