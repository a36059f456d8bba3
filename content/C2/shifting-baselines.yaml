id: shifting-baselines
level: C2
position: 17
title: The sea that nobody remembers
summary: Her kuşak gençliğindeki denizi “normal” sayınca büyük kayıplar nasıl gözden kaçıyor?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [fisheries, baseline]
paragraphs:
  - s1:
      en: "{1s Each generation of fisheries scientists}, {2 Daniel Pauly argued in 1995}, {3v unwittingly adopts} {4 as its benchmark} {5 the stocks it encountered} {6 when embarking on its career}."
      tr: "{2 Daniel Pauly’nin 1995’te savunduğuna göre} {1 balıkçılık bilimcilerinin her kuşağı}, {6 meslek hayatına atılırken} {5 karşılaştığı stokları} {3 farkında olmadan} {4 ölçüt olarak} {3 benimser}."
      structure: noun-clause
      note: "Virgüller arasındaki “Pauly argued” aktarma cümlesidir; başa alıp “Pauly argued that each generation…” diye okuyun. Nesne, “as” öbeğinden sonra gelir."
    s2:
      en: "{1 Since its successors do likewise} {2 with an already diminished sea}, {3s a cumulative loss} {4 that would appal any single witness} {5v registers} {6 only as a series of tolerable disappointments}."
      tr: "{1 Ardından gelenler de} {2 zaten yoksullaşmış bir deniz için} {1 aynısını yaptığından}, {4 tamamına tanık olan herkesi dehşete düşürecek} {3 birikimli bir kayıp}, {6 yalnızca bir dizi katlanılır hayal kırıklığı olarak} {5 algılanır}."
    s3:
      en: "{1s Photographs of anglers’ prize catches} {2 at Key West in Florida} {3v show} {4 the fish dwindling} {5 over half a century} {6 from giants into specimens of paltry size}, {7 while their captors} {8 look no less jubilant}."
      tr: "{2 Florida’daki Key West’te} {1 oltacıların ödüllük avlarını belgeleyen fotoğraflar}, {4 balıkların} {5 yarım yüzyılda} {6 devlerden kayda değmez boyda örneklere doğru} {4 küçüldüğünü} {3 gösterir}; {7 onları yakalayanlar ise} {8 hiç de daha az sevinçli görünmez}."
      structure: comparison
      note: "“no less + sıfat”, beklenen azalmanın olmadığını söyler: balıklar küçülmüştür ama yüzlerdeki sevinç aynıdır."
  - s4:
      en: "{1s Such amnesia} {2v is insidious} {3 because it corrupts the remedy too}: {4 a population} {5 restored to the level of forty years ago} {6 may be hailed as a triumph} {7 while remaining a remnant}."
      tr: "{1 Bu tür bir bellek yitimi} {2 sinsidir}; {3 çünkü çareyi de bozar}: {5 Kırk yıl önceki düzeyine döndürülen} {4 bir popülasyon}, {7 hâlâ bir kalıntıdan ibaretken} {6 zafer diye alkışlanabilir}."
    s5:
      en: "{1s Historical ecologists} {2v therefore scour} {3 ships’ logs, tax records and old menus} {4 for evidence of seas once teeming with life}, {5 evidence} {6 that} {7 their colleagues} {6 were trained to discount as anecdote}."
      tr: "{2 Bu yüzden} {1 tarihsel ekologlar}, {4 denizlerin bir zamanlar canlılarla dolup taştığına dair kanıt bulmak için} {3 seyir defterlerini, vergi kayıtlarını ve eski menüleri} {2 didik didik eder}; {5 bunlar}, {7 meslektaşlarının} {6 aldıkları eğitim gereği anekdot sayıp önemsemediği} {5 kanıtlardır}."
      structure: apposition
      note: "Virgülden sonra yinelenen “evidence” yeni bir özne değildir; ilkine açıklama eklemek için tekrarlanmıştır: “bunlar … kanıtlardır”."
    s6:
      en: "{1 Admittedly}, {2s fishermen} {3v embellish}, and {4sv no date has a self-evident claim} {5 to represent nature untouched}, {6 least of all} {7 in waters that are now warming}."
      tr: "{1 Kabul etmek gerekir ki} {2 balıkçılar} {3 anlattıklarını süsler} ve {4 hiçbir tarih}, {6 hele} {7 bugün ısınmakta olan sularda}, {5 el değmemiş doğayı temsil etme konusunda} {4 tartışmasız bir hakka sahip değildir}."
    s7:
      en: "{1s A baseline} {2v need not be attainable}, {3 however}, {4 to be instructive}."
      tr: "{3 Ancak} {1 bir başlangıç ölçütünün} {4 öğretici olması için} {2 ulaşılabilir olması gerekmez}."
    s8:
      en: "{1s A society} {2v may reasonably settle for} {3 a poorer ocean}, {4 provided it does not mistake it} {5 for the only one there has ever been}."
      tr: "{1 Bir toplumun} {3 daha yoksul bir okyanusla} {2 yetinmesi makul olabilir}; {4 yeter ki onu} {5 gelmiş geçmiş tek okyanus} {4 sanmasın}."
      structure: conditional
      note: "“provided” burada “sağladı” değil, “-mek koşuluyla” anlamında bağlaçtır. İlk “it” toplumu, ikincisi okyanusu gösterir."
keyWords:
  - { lemma: unwittingly, in: s1 }
  - { lemma: benchmark, in: s1 }
  - { lemma: embark on, in: s1 }
  - { lemma: appal, in: s2 }
  - { lemma: paltry, in: s3 }
  - { lemma: jubilant, in: s3 }
  - { lemma: insidious, in: s4 }
  - { lemma: discount, in: s5 }
  - { lemma: scour, in: s5 }
  - { lemma: teem, in: s5 }
  - { lemma: embellish, in: s6 }
  - { lemma: settle for, in: s8 }
questions:
  q1:
    ask: According to Pauly, why does the full decline go unnoticed?
    options:
      - Catches are reported as larger than they really are.
      - The standard of comparison is repeatedly reset.
      - Stocks recover between one generation and the next.
      - Scientists leave the field too early to see any change.
    answer: B
    evidence: s2
    why: Her kuşak kendi başlangıcını ölçüt aldığı için kayıp küçük parçalara bölünüyor. Bilim insanlarının hiçbir değişim görmediği doğru değil; görüyorlar ama yalnızca kendi dönemlerine düşen kısmını.
  q2:
    ask: The expressions of the people in the photographs suggest that
    options:
      - smaller fish have become more difficult to land
      - anglers have come to care more about conservation
      - the earlier pictures were staged to impress tourists
      - expectations have shrunk along with the fish
    answer: D
    evidence: s3
    why: Balıklar küçüldüğü hâlde sevinç azalmıyor; demek ki iyi av ölçüsü de küçülmüş. Sevincin doğayı koruma bilincinden geldiğine dair bir işaret yok.
  q3:
    ask: How can a shifting baseline harm conservation work?
    options:
      - A partial recovery may be taken for a complete one.
      - Targets are set so high that governments abandon them.
      - Money may go to studying old records instead of living fish.
      - Restored populations soon attract heavier fishing.
    answer: A
    evidence: s4
    why: Kırk yıl önceki düzey zaten yoksullaşmış olabileceğinden ona dönmek yanlışlıkla zafer sayılır. Sorun hedeflerin fazla yüksek değil, fazla düşük tutulmasıdır.
  q4:
    ask: With which statement would the writer most probably agree?
    options:
      - The oceans should be returned to their earliest recorded state.
      - Warming has made the history of the oceans irrelevant.
      - It is worth knowing what was lost even if it cannot be regained.
      - Old accounts are as dependable as scientific surveys.
    answer: C
    evidence: s7
    why: Yazara göre eski durum ulaşılamaz olsa da öğreticidir. Okyanusun ille eski hâline döndürülmesini istemiyor; daha azıyla bilerek yetinmeyi makul buluyor.
  g1:
    gap: The government has just ____ an ambitious programme of reform that will take ten years to complete.
    options: [teemed with, petered out, embarked on, boiled down to]
    answer: C
    why: Uzun ve zorlu bir işe başlamak “embark on” ile anlatılır. “boil down to” bir meselenin özünü belirtir; bir işe girişmeyi anlatmaz.
  g2:
    gap: Having no idea that she was infected, the cook ____ passed the disease to dozens of customers.
    options: [unwittingly, deliberately, reluctantly, maliciously]
    answer: A
    why: Hasta olduğunu bilmeyen kişi hastalığı farkında olmadan bulaştırır. “reluctantly” (gönülsüzce) ne yaptığını bilmesini gerektirirdi.
  g3:
    gap: Unable to win the gold medal she had trained for, she had to ____ bronze.
    options: [account for, stand for, call for, settle for]
    answer: D
    why: İstediğinden azıyla yetinmek “settle for” ile söylenir. “stand for” temsil etmek ya da hoş görmek demektir ve madalyayla anlam kurmaz.
allowedSpellings: [Daniel, ekologlar, didik, hâlde, hâline]
