id: weight-of-losses
level: C1
position: 1
title: Why losing weighs more than winning
summary: Aynı sonuç kazanç yerine kayıp olarak anlatılınca kararımız neden değişiyor?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1 Offered a bet} {2 in which a coin toss decides} {3 whether they win £120 or lose £100}, {4s most people} {5 politely} {6v decline}."
      tr: "{3 120 sterlin mi kazanacaklarını yoksa 100 sterlin mi kaybedeceklerini} {2 yazı turanın belirleyeceği} {1 bir bahis önerildiğinde} {4 çoğu insan} bunu {5 kibarca} {6 reddeder}."
      structure: reduced-clause
      note: "Baştaki “Offered”, “When they are offered” yapısının kısalmış hâlidir. İnsanlar bahsi öneren değil, kendisine bahis önerilen taraftır."
    s2:
      en: "{1s The terms} {2v are clearly in their favour}, {3 yet} {4s the prospect of losing} {5v outweighs} {6 the appeal of a somewhat larger gain}."
      tr: "{1 Koşullar} {2 açıkça onların lehinedir}, {3 ancak} {4 kaybetme ihtimali} {6 biraz daha büyük bir kazancın cazibesine} {5 ağır basar}."
    s3:
      en: "{1s The psychologists Daniel Kahneman and Amos Tversky} {2v called} {3 this tendency} {4 loss aversion}, and {5s their experiments} {9v indicated} {6 that a loss is felt} {7 roughly twice as intensely as} {8 an equivalent gain}."
      tr: "{1 Psikolog Daniel Kahneman ve Amos Tversky} {3 bu eğilime} {4 kayıptan kaçınma} {2 adını vermiş}, {5 deneyleri de} {6 bir kaybın} {8 eş değer bir kazancın} {7 kabaca iki katı şiddetle} {6 hissedildiğini} {9 göstermiştir}."
  - s4:
      en: "{1s What makes the finding so unsettling} {4v is that} {3 the same outcome} {4 can be portrayed} {5 as either a gain or a loss}, {6 depending on the starting point}."
      tr: "{1 Bu bulguyu böylesine tedirgin edici kılan}, {3 aynı sonucun} {6 başlangıç noktasına bağlı olarak} {5 kazanç olarak da kayıp olarak da} {4 gösterilebilmesidir}."
      structure: cleft
      note: "“What makes …” bölümü soru değil, öznedir: “… kılan (şey)”. Asıl bilgi “is that” sözünden sonra gelir."
    s5:
      en: "{1 In a celebrated study}, {2s participants} {3v were asked} {4 to choose between two programmes} {5 for combating an imaginary disease} {6 that was expected to kill 600 people}."
      tr: "{1 Ünlü bir çalışmada} {2 katılımcılardan}, {6 600 kişiyi öldürmesi beklenen} {5 hayalî bir hastalıkla mücadeleye yönelik} {4 iki program arasında seçim yapmaları} {3 istendi}."
    s6:
      en: "{1 When told} {2 that the first would save 200 lives}, {3s a clear majority} {4v preferred it} {5 to a gamble} {6 offering a one-in-three chance of saving everyone} and {7 otherwise saving nobody}."
      tr: "{2 İlk programın 200 hayat kurtaracağı} {1 söylendiğinde} {3 belirgin bir çoğunluk} {4 bu programı}, {6 üçte bir olasılıkla herkesi kurtaracak}, {7 aksi hâlde kimseyi kurtarmayacak} {5 bir kumara} {4 tercih etti}."
    s7:
      en: "{1s A second group}, {2 for whom the same options were expressed} {3 in terms of deaths}, {4 overwhelmingly} {5v rejected} {6 the certain loss of 400 lives} and {7v opted for} {8 the gamble}."
      tr: "{2 Aynı seçeneklerin kendilerine} {3 ölümler üzerinden} {2 anlatıldığı} {1 ikinci bir grup} ise {6 400 hayatın kesin olarak yitirilmesini} {4 ezici bir çoğunlukla} {5 reddedip} {8 kumarı} {7 seçti}."
      structure: relative-clause
      note: "İki virgül arasındaki “for whom …” bölümünü atlayınca iskelet görünür: “A second group rejected … and opted for …”. “were expressed” ana fiil değildir."
    s8:
      en: "{1sv Nothing but the wording had changed}, {3 and yet} {2s it} {4v was enough} {5 to turn cautious decision-makers into gamblers}."
      tr: "{1 İfade biçiminden başka hiçbir şey değişmemişti}, {3 yine de} {2 bu kadarı} {5 temkinli karar vericileri kumarbaza çevirmeye} {4 yetti}."
      structure: preposition
      note: "“nothing but” içindeki “but” “ama” değil, “-den başka” demektir. Yani değişen tek şey ifade biçimidir."
  - s9:
      en: "{1s Expertise} {2v appears to offer} {3 little protection} {4 against such framing effects}, {5 as they are known}."
      tr: "{1 Uzmanlık}, {4 çerçeveleme etkisi} {5 diye bilinen} {4 bu tür etkilere karşı} {3 pek az koruma} {2 sağlıyor gibi görünmektedir}."
    s10:
      en: "{1s Physicians} {2v have proved susceptible} {3 too}, {4 favouring surgery more often} {5 when its results are reported} {6 as survival rates} {7 than when they are given} {8 as mortality rates}."
      tr: "{1 Hekimlerin} {3 de} {2 bu etkiye açık olduğu görülmüştür}: {5 Ameliyatın sonuçları} {6 sağ kalım oranı olarak} {5 bildirildiğinde}, {8 ölüm oranı olarak} {7 verildiği duruma kıyasla} {4 ameliyatı daha sık yeğlemektedirler}."
    s11:
      en: "{1s Retailers} {2v have long exploited} {3 the principle} {4 by advertising a discount for cash} {5 instead of a charge for cards}, {6 thereby disguising a penalty} {7 as a missed reward}."
      tr: "{1 Perakendeciler}, {5 kart için ek ücret yerine} {4 nakit için indirim duyurarak} {3 bu ilkeden} {2 öteden beri yararlanmakta}, {6 böylece bir cezayı} {7 kaçırılmış bir ödül gibi} {6 göstermektedir}."
    s12:
      en: "{1s The reluctance of investors} {2 to sell shares} {3 that have fallen in value} {4v may stem from} {5 the same source}, {6 since selling would make the loss final}."
      tr: "{1 Yatırımcıların} {3 değer kaybetmiş} {2 hisseleri satma konusundaki} {1 isteksizliği} de {5 aynı nedenden} {4 kaynaklanıyor olabilir}, {6 çünkü satmak, kaybı kesinleştirecektir}."
      structure: nominalisation
      note: "“The reluctance of investors to sell” öbeğini “Investors are reluctant to sell” cümlesi gibi çözün. Bu uzun özne “may stem” fiiline kadar sürer."
  - s13:
      en: "{1s The theory} {2v has its critics}, {3 who contend} {4 that the effect weakens or vanishes} {5 when the sums involved are trivial}, and {6 that mere habit explains some of the evidence}."
      tr: "{1 Kuramı} {2 eleştirenler de vardır}; {3 bu kişiler}, {5 söz konusu tutarlar önemsiz olduğunda} {4 etkinin zayıfladığını ya da kaybolduğunu} ve {6 kanıtların bir kısmını salt alışkanlığın açıkladığını} {3 ileri sürmektedir}."
    s14:
      en: "{1v Nor is} {2s a dread of losses} {1 necessarily irrational}: {4 for a family on the edge of hunger}, {5 half a harvest lost} {6 matters far more} {7 than half a harvest gained}."
      tr: "{2 Kayıp korkusu} {1 mutlaka akıl dışı da değildir}: {4 Açlığın eşiğindeki bir aile için} {5 yitirilen yarım hasat}, {7 kazanılan yarım hasattan} {6 çok daha önemlidir}."
      structure: inversion
      note: "“Nor” ile başlayan cümlede fiil öznenin önüne geçer, ama bu bir soru değildir. “not” görmeseniz de yargıyı olumsuz çevirin."
    s15:
      en: "{1v Much harder to defend is} {3s a preference} {4 that reverses itself} {5 whenever somebody describes the same harvest} {6 in different words}."
      tr: "{5 Biri aynı hasadı} {6 farklı sözcüklerle} {5 her anlattığında} {4 tersine dönen} {3 bir tercihin} ise {1 savunulması çok daha güçtür}."
      structure: inversion
      note: "Sıfat öbeği vurgu için başa alınmıştır. Özne “is” fiilinden sonra gelen “a preference that …” bölümüdür."
keyWords:
  - { lemma: prospect, in: s2 }
  - { lemma: outweigh, in: s2 }
  - { lemma: aversion, in: s3 }
  - { lemma: unsettling, in: s4 }
  - { lemma: portray, in: s4 }
  - { lemma: overwhelmingly, in: s7 }
  - { lemma: opt for, in: s7 }
  - { lemma: susceptible, in: s10 }
  - { lemma: thereby, in: s11 }
  - { lemma: stem from, in: s12 }
  - { lemma: contend, in: s13 }
  - { lemma: trivial, in: s13 }
questions:
  q1:
    ask: How did the two groups in the disease study differ?
    options:
      - One was promised better odds of saving everyone
      - One faced a disease that threatened more people
      - One saw identical results stated as lives lost
      - One was made up of people with medical training
    answer: C
    evidence: s7
    why: İkinci gruba aynı seçenekler ölümler üzerinden anlatılmıştır. Kumarı seçmeleri olasılıkların iyileştiğini düşündürebilir, oysa değişen yalnızca ifade biçimidir.
  q2:
    ask: It can be inferred that retailers expect their customers to
    options:
      - mind an extra fee more than a price cut that they fail to get
      - spend more in total when they pay by card
      - distrust a discount that is advertised too openly
      - work out the true cost of each way of paying
    answer: A
    evidence: s11
    why: Satıcılar cezayı kaçırılmış ödül gibi gösterdiğine göre müşterinin ek ücrete daha çok tepki vermesini bekliyor. Müşteri gerçek maliyeti hesaplasaydı bu sunum farkı işe yaramazdı.
  q3:
    ask: What objection do critics of the theory raise?
    options:
      - The experiments relied on imaginary situations
      - Experts may be less affected than the public
      - The effect disappears once large sums are at stake
      - The effect may not hold for very small amounts
    answer: D
    evidence: s13
    why: Eleştirmenlere göre etki önemsiz tutarlarda zayıflıyor ya da kayboluyor. Büyük tutarlarda kaybolduğunu söyleyen seçenek bu ilişkiyi tersine çevirir.
  q4:
    ask: Which statement best reflects the writer’s own position?
    options:
      - A dread of losses does most harm to families close to hunger
      - Fearing losses can be sensible, but being swayed by phrasing is not
      - Both the fear of losses and the effect of wording are errors of reasoning
      - A preference that changes with the wording shows a flexible mind
    answer: B
    evidence: s15
    why: Yazar kayıp korkusunu bazı koşullarda makul buluyor, sözcüklerle tersine dönen tercihi ise savunulması güç görüyor. İkisini birden hata saymak, aile örneğindeki ayrımı yok sayar.
  g1:
    gap: The new bridge was approved because its advantages were judged to ____ its considerable cost.
    options: [portray, contend, outweigh, disguise]
    answer: C
    why: Köprü onaylandığına göre yararları maliyetine ağır basmıştır (“outweigh”). “disguise” gizlemek demektir; maliyetin gizlendiği kanısı bir onay gerekçesi olamaz.
  g2:
    gap: People who sleep badly are more ____ to colds and other infections.
    options: [susceptible, equivalent, trivial, reluctant]
    answer: A
    why: “susceptible to” bir şeyden kolay etkilenmeyi anlatır. “reluctant” da “to” alır, ama ardından fiil gelir ve isteksizlik bildirir.
  g3:
    gap: The council planted trees along the road, ____ reducing both noise and summer heat.
    options: [whereas, unless, otherwise, thereby]
    answer: D
    why: Gürültü ile sıcağın azalması ağaç dikmenin sonucudur; “thereby” ve -ing bu sonucu verir. “otherwise” ise ağaç dikilmeseydi olacakları anlatırdı.
allowedSpellings: [hâlidir, hayalî, hâlde, hesaplasaydı]
