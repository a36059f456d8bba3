id: why-we-age
level: C2
position: 26
title: Why has evolution not abolished old age?
summary: Doğal seçilim, geç yaşta ortaya çıkan hasara neden kayıtsız kalır?
topic: health
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [mutation, opossum, predator]
paragraphs:
  - s1:
      en: "{1s That an organism} {2 able to build itself} {3 from a single cell} {1 should prove incapable} {4 of merely maintaining itself} {5v is}, {6 on reflection}, {5 thoroughly perplexing}."
      tr: "{3 Tek bir hücreden} {2 kendini kurabilen} {1 bir organizmanın} {4 kendini ayakta tutmaktan bile} {1 aciz kalması}, {6 şöyle bir düşününce}, {5 son derece şaşırtıcıdır}."
      structure: noun-clause
      note: "“is” fiiline kadar her şey öznedir. İçindeki “should” zorunluluk değil, şaşkınlık bildirir; “-meli” diye çevrilmez."
    s2:
      en: "{1s The old suggestion} {2 that individuals die to make room for their descendants} {3v begs the question}, {4 since it presupposes} {5 that the elderly are already decrepit}."
      tr: "{2 Bireylerin kendi soylarından gelenlere yer açmak için öldüğü yolundaki} {1 eski görüş} {3 kanıtlaması gerekeni baştan doğru sayar}; {4 çünkü} {5 yaşlıların zaten elden ayaktan düşmüş olduğunu} {4 varsayar}."
    s3:
      en: "{1s Peter Medawar} {2v saw} {3 that} {4 even animals which never aged} {3 would eventually succumb to predators or famine}, {5 so that the force of natural selection} {6 must wane with age}."
      tr: "{1 Peter Medawar}, {4 hiç yaşlanmayan hayvanların bile} {3 er geç yırtıcılara ya da kıtlığa yenik düşeceğini}, {5 dolayısıyla doğal seçilimin gücünün} {6 yaşla birlikte azalması gerektiğini} {2 gördü}."
    s4:
      en: "{1s Deleterious mutations} {2 that strike late} {3v can} {4 accordingly} {3 accumulate}, {5 few of their carriers surviving} {6 long enough to pay the penalty}."
      tr: "{4 Dolayısıyla} {2 etkisini geç gösteren} {1 zararlı mutasyonlar} {3 birikebilir}; {5 çünkü taşıyıcılarının pek azı} {6 bedelini ödeyecek kadar uzun} {5 yaşar}."
      structure: reduced-clause
      note: "Virgülden sonraki “few … surviving” bağlaçsız bir gerekçedir. Başına “because” koyup “surviving” yerine “survive” okuyun."
  - s5:
      en: "{1s George Williams} {2v added} {3 that} {4 a gene conferring youthful vigour} {3 will be positively favoured}, {5 however grievous} {6 the damage it inflicts in later life}."
      tr: "{1 George Williams} {2 buna}, {4 gençlikte dinçlik kazandıran bir genin}, {6 ileri yaşta verdiği hasar} {5 ne kadar ağır olursa olsun}, {3 düpedüz kayırılacağını} {2 ekledi}."
      structure: concession
      note: "“however + sıfat” “ancak” değil, “ne kadar … olursa olsun” demektir. Cümlenin sonundaki “may be” düşmüştür."
    s6:
      en: "{1s A third theory} {2v holds} {3 that} {4 energy spent on staving off decay} {3 is diverted from reproduction}, {5 making lavish repair a poor investment} {6 for anything likely to be eaten}."
      tr: "{1 Üçüncü bir kuram}, {4 yıpranmayı savuşturmaya harcanan enerjinin} {3 üremenin payından kesildiğini}, {5 bu yüzden} {6 yem olması muhtemel her canlı için} {5 onarıma bolca kaynak ayırmanın kötü bir yatırım olduğunu} {2 savunur}."
    s7:
      en: "{1s Longevity} {2v should therefore evolve} {3 wherever life is comparatively safe}, and {4s bats}, {5 which can fly from danger}, {6v do indeed outlive mice of similar weight} {7 several times over}."
      tr: "{2 O hâlde} {3 yaşamın görece güvenli olduğu her yerde} {1 uzun ömrün} {2 evrimleşmesi beklenir}; {5 tehlikeden uçarak kaçabilen} {4 yarasalar} {6 gerçekten de benzer ağırlıktaki farelerden} {7 kat kat} {6 uzun yaşar}."
    s8:
      en: "{1s Opossums} {2 on an island without large predators} {3v likewise deteriorate} {4 more slowly than their mainland cousins}, {5 although certain fish} {6 have failed to conform to the prediction}."
      tr: "{2 Büyük yırtıcıların bulunmadığı bir adadaki} {1 keseli sıçanlar} {3 da aynı şekilde} {4 ana karadaki akrabalarından daha yavaş} {3 yıpranır}; {5 gerçi bazı balıklar} {6 bu öngörüye uymamıştır}."
    s9:
      en: "{1 If ageing reflects} {2 a multitude of separate oversights and compromises}, {3s those seeking a single master switch} {4v may be hunting for} {5 something that evolution had no reason to install}."
      tr: "{1 Yaşlanma} {2 çok sayıda ayrı ihmalin ve ödünün} {1 yansımasıysa}, {3 tek bir ana şalter arayanlar} {5 evrimin yerleştirmesi için hiçbir neden bulunmayan bir şeyin} {4 peşinde olabilir}."
keyWords:
  - { lemma: perplexing, in: s1 }
  - { lemma: decrepit, in: s2 }
  - { lemma: succumb, in: s3 }
  - { lemma: wane, in: s3 }
  - { lemma: deleterious, in: s4 }
  - { lemma: accordingly, in: s4 }
  - { lemma: confer, in: s5 }
  - { lemma: vigour, in: s5 }
  - { lemma: stave off, in: s6 }
  - { lemma: lavish, in: s6 }
  - { lemma: longevity, in: s7 }
  - { lemma: oversight, in: s9 }
questions:
  q1:
    ask: What is wrong with the idea that the old die for the benefit of the young?
    options:
      - It assumes the decline that it sets out to explain.
      - It overstates the competition for food between the generations.
      - It applies to predators but not to their prey.
      - It ignores the care that the elderly provide.
    answer: A
    evidence: s2
    why: Bu görüş yaşlıların zaten güçten düştüğünü varsayar; oysa açıklanması gereken tam da budur. Besin rekabetinin abartıldığı akla yatkın görünse de metinde böyle bir eleştiri yok.
  q2:
    ask: How does Williams’s proposal differ from Medawar’s?
    options:
      - It locates the damage in youth instead of old age.
      - It denies that accidental deaths affect the course of evolution.
      - It has selection promoting harmful genes as well as overlooking them.
      - It blames a shortage of energy for the failure to repair cells.
    answer: C
    evidence: s5
    why: Medawar’a göre geç etkili genler seçilimin gözünden kaçar; Williams’a göre gençlikte yarar sağlıyorlarsa kayırılırlar. Enerji kısıtı ise üçüncü kuramın konusudur.
  q3:
    ask: On the reasoning of the passage, a population sheltered from its enemies for many generations should
    options:
      - start breeding at a younger age.
      - put more resources into bodily maintenance.
      - lose the ability to recover from injury.
      - acquire late-acting mutations at a faster rate.
    answer: B
    evidence: s7
    why: Yem olma olasılığı düşünce onarım iyi bir yatırıma dönüşür ve ömür uzar. Geç etkili mutasyonların daha hızlı birikmesi beklenmez; daha çok birey yaşlanacağı için seçilim onları ayıklar.
  q4:
    ask: The writer’s attitude to the search for one controlling cause of ageing is
    options: [indignant., enthusiastic., indifferent., doubtful.]
    answer: D
    evidence: s9
    why: Yazar, aranan ana şalterin hiç var olmayabileceğini söyleyerek kuşkusunu belirtiyor. Kayıtsız değildir; kuramlardan yola çıkıp bu arayış hakkında bir yargıya varıyor.
  g1:
    gap: The climbers ate their last biscuits to ____ hunger until the rescue team arrived.
    options: [bring on, stave off, succumb to, dwell on]
    answer: B
    why: Bisküviler açlığı bir süre savuşturur (“stave off”). “succumb to” açlığa yenik düşmek demektir; yemek yemenin amacı olamaz.
  g2:
    gap: The pesticide was banned because of its ____ effect on bees.
    options: [decrepit, negligible, beneficial, deleterious]
    answer: D
    why: Yasağın gerekçesi zararlı (“deleterious”) bir etkidir. “decrepit” de olumsuzdur ama etkiyi değil, yaşlanıp yıpranmış canlıyı ya da nesneyi niteler.
  g3:
    gap: As the singer’s popularity began to ____, she found herself playing to half-empty halls.
    options: [wane, soar, confer, accumulate]
    answer: A
    why: Yarı boş salonlar ilginin azaldığını (“wane”) gösterir. “soar” da “popularity” ile sık kullanılır ama hızla yükselmek demektir.
allowedSpellings: [varsayar, Peter, bağlaçsız, George, kayırılacağını, hâlde, kayırılırlar]
