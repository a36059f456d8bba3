id: prion-heresy
level: C2
position: 14
title: An infection without genes
summary: Yanlış katlanmış bir protein, biyolojinin temel kabullerinden birini nasıl sarstı?
topic: health
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [prion, scrapie, nucleic, protein]
paragraphs:
  - s1:
      en: "{1sv It was long a tenet of biology} {2 that} {3 any infectious agent}, {4 be it a bacterium or a virus}, {2 must carry nucleic acid} {5 in order to multiply}."
      tr: "{4 İster bakteri ister virüs olsun}, {3 her bulaşıcı etkenin} {5 çoğalabilmek için} {2 nükleik asit taşıması gerektiği}, {1 uzun süre biyolojinin temel ilkelerinden biriydi}."
      structure: subjunctive
      note: "“be it A or B” kalıbı “ister A ister B olsun” demektir. Bu öbeği atlarsanız “any infectious agent must carry” iskeleti ortaya çıkar."
    s2:
      en: "{1s Scrapie}, {2 a fatal brain disease of sheep}, {3v was an anomaly}: {4 whatever transmitted it} {5 seemed impervious} {6 to doses of radiation} {7 that should have destroyed its genes}."
      tr: "{2 Koyunlarda görülen ölümcül bir beyin hastalığı olan} {1 scrapie} {3 aykırı bir durumdu}: {4 Onu bulaştıran her ne ise}, {7 genlerini yok etmiş olması gereken} {6 radyasyon dozlarından} {5 etkilenmiyor gibiydi}."
      senses: [impervious.adj]
    s3:
      en: "{1 When} {2 Stanley Prusiner}, {3 building on earlier speculation}, {4 singled out a protein} {5 as the sole culprit} {6 in 1982} {1 and named it a prion}, {7s many colleagues} {8v dismissed the claim} {9 as heresy}."
      tr: "{2 Stanley Prusiner} {6 1982’de}, {3 daha önceki tahminlerden yola çıkarak} {5 tek sorumlu olarak} {4 bir proteine işaret edip} {1 ona prion adını verdiğinde} {7 birçok meslektaşı} {8 bu iddiayı} {9 sapkınlık sayarak} {8 reddetti}."
      senses: [single_out.pv]
  - s4:
      en: "{1s The protein}, {2 it transpired}, {3v is made} {4 by healthy brains too}, {5v and becomes lethal} {6 only on adopting an aberrant shape}, {7 which then induces} {8 normal molecules} {7 to misfold likewise}."
      tr: "{2 Sonradan anlaşıldı ki} {1 bu protein} {4 sağlıklı beyinlerde de} {3 üretilir} {5 ve} {6 ancak anormal bir biçim aldığında} {5 öldürücü olur}; {7 bu biçim de ardından} {8 normal molekülleri} {7 aynı şekilde yanlış katlanmaya sevk eder}."
      structure: dummy-it
      note: "“it transpired” özne ile fiil arasına sokulmuş bir yorumdur; “it” proteini göstermez. “It transpired that the protein…” diye okuyun."
    s5:
      en: "{1s This mechanism} {2v explained} {3 how one kind of disease} {4 could be infectious in some patients}, {5 hereditary in others} {6 and, in most, apparently sporadic}."
      tr: "{1 Bu mekanizma}, {3 aynı tür hastalığın nasıl olup da} {4 kimi hastalarda bulaşıcı}, {5 kimilerinde kalıtsal}, {6 çoğunda ise görünüşte münferit} {4 olabildiğini} {2 açıklıyordu}."
      structure: ellipsis
      note: "“could be” bir kez söylenir ama üç sıfatı da taşır. “others” ve “most” sözcükleri de “patients” yerine geçer."
    s6:
      en: "{1s Mice engineered to lack the protein} {2v proved resistant to infection}, {3 although diehards} {4 could still argue} {5 that it merely served as the receptor} {6 for an undetected virus}."
      tr: "{1 Genetik müdahaleyle bu proteinden yoksun bırakılan fareler} {2 enfeksiyona dirençli çıktı}; {3 gerçi görüşünden dönmeyenler}, {5 proteinin yalnızca} {6 saptanamamış bir virüs için} {5 reseptör işlevi gördüğünü} {4 hâlâ savunabiliyordu}."
    s7:
      en: "{1 Not until} {2 infectious prions} {1 were generated from synthetic protein}, {3 years after Prusiner’s Nobel Prize}, {4v was} {5s he} {4 conclusively vindicated}."
      tr: "{3 Prusiner’in Nobel Ödülü’nü almasından yıllar sonra}, {1 ancak} {2 bulaşıcı prionlar} {1 sentetik proteinden üretilince} {5 kendisi} {4 kesin olarak haklı çıktı}."
      structure: inversion
      note: "“Not until…” ile açılan cümlede devrik olan kısım sondaki ana cümledir: “was he vindicated”. Türkçeye “ancak … -ince” ile olumlu çevrilir."
    s8:
      en: "{1 Even so}, {2s the old orthodoxy} {3v was only partly overturned}, {4 since genes} {5 still dictate the protein’s sequence}; {6s what the prion propagates} {7v is its shape}."
      tr: "{1 Yine de} {2 eski yerleşik görüş} {3 yalnızca kısmen yıkıldı}; {4 çünkü} {5 proteinin dizisini hâlâ} {4 genler} {5 belirler}, {6 prionun çoğaltıp yaydığı şey} ise {7 kendi biçimidir}."
keyWords:
  - { lemma: tenet, in: s1 }
  - { lemma: impervious, in: s2 }
  - { lemma: single out, in: s3 }
  - { lemma: heresy, in: s3 }
  - { lemma: transpire, in: s4 }
  - { lemma: aberrant, in: s4 }
  - { lemma: hereditary, in: s5 }
  - { lemma: sporadic, in: s5 }
  - { lemma: conclusively, in: s7 }
  - { lemma: vindicate, in: s7 }
  - { lemma: orthodoxy, in: s8 }
  - { lemma: propagate, in: s8 }
questions:
  q1:
    ask: Why did scrapie puzzle biologists?
    options:
      - It attacked the brain while sparing the other organs.
      - Its agent survived treatment that is fatal to genes.
      - It broke out in flocks exposed to heavy radiation.
      - Its agent had features of both bacteria and viruses.
    answer: B
    evidence: s2
    why: Etken, genleri yok etmesi gereken radyasyona dayanıyordu. Radyasyon hastalığın nedeni olarak değil, etkeni etkisiz kılamayan bir işlem olarak geçiyor.
  q2:
    ask: According to the passage, how do prions increase in number?
    options:
      - By inserting new instructions into the genes of the brain
      - By dividing in two, as bacteria do
      - By converting the host’s own supply of the protein
      - By entering cells with the help of a virus
    answer: C
    evidence: s4
    why: Anormal biçim, beynin zaten ürettiği normal molekülleri de yanlış katlanmaya itiyor. Genlere yeni bir talimat eklenmiyor; yayılan yalnızca biçimdir.
  q3:
    ask: Why did the experiment on mice fail to end the controversy?
    options:
      - Some of the animals fell ill despite lacking the protein.
      - Traces of a virus were detected in the animals’ brains.
      - The protein used in it had been produced synthetically.
      - Its result could also be fitted to the rival theory.
    answer: D
    evidence: s6
    why: Protein bir virüsün reseptörü olsaydı da fareler dirençli çıkardı; sonuç iki açıklamaya da uyuyordu. Virüs bulunmuş değildi, yalnızca varsayılıyordu.
  q4:
    ask: What does the passage imply about Prusiner’s Nobel Prize?
    options:
      - It was awarded before the decisive evidence for the claim was in.
      - It rewarded his success in making synthetic prions.
      - It overlooked the colleagues who had named the agent.
      - It persuaded the last of his opponents to give way.
    answer: A
    evidence: s7
    why: Kesin kanıt ödülden yıllar sonra geldi. Sentetik prionlar da o sonraki gelişme olduğundan ödülün gerekçesi olamaz.
  g1:
    gap: Ridiculed for years, she was finally ____ when new data confirmed every one of her predictions.
    options: [vindicated, propagated, dismissed, induced]
    answer: A
    why: Öngörüleri doğrulanan kişi haklı çıkar, yani “vindicated” olur. “dismissed” (reddedildi) verilerin onu doğrulamasıyla çelişir.
  g2:
    gap: These bacteria are ____ to most antibiotics, so the usual treatments have no effect on them.
    options: [susceptible, hereditary, impervious, sporadic]
    answer: C
    why: İlaçlar işe yaramıyorsa bakteriler onlardan etkilenmiyordur; “impervious to” bunu söyler. “susceptible to” ilaca duyarlı olmak demektir.
  g3:
    gap: All the nurses had worked well, but the director ____ one of them for special praise.
    options: [petered out, singled out, wore out, broke out]
    answer: B
    why: “single someone out for praise” birini ötekilerden ayırıp övmektir. “wore out” (yordu) nesne alır ama “for special praise” ile anlam kurmaz.
allowedSpellings: [scrapie, Stanley, prion, misfold, tük, diehards, prionlar, prionun]
