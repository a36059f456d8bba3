id: haber-bosch-legacy
level: C1
position: 22
title: Bread and explosives from the air
summary: Havadaki azotu gübreye çeviren buluş dünyayı doyurdu; peki bedeli ne oldu?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [nitrogen, ammonia, fertiliser, hydrogen, nitrate]
paragraphs:
  - s1:
      en: "{1 Although nitrogen makes up nearly four fifths} {2 of the air}, {3s its atoms} {4v are bound together so tightly} {5 that crops can starve} {6 while surrounded by it}."
      tr: "{1 Azot} {2 havanın} {1 neredeyse beşte dördünü oluştursa da} {3 atomları} {4 birbirine öyle sıkı bağlıdır} {5 ki ekinler} {6 onunla çevriliyken} {5 besinsiz kalabilir}."
    s2:
      en: "{1s Every harvest} {2v depletes} {3 the soil’s small store of usable nitrogen}, {4 which farmers traditionally replenished} {5 with manure} {6 or by planting beans and clover}."
      tr: "{1 Her hasat}, {3 toprağın az miktardaki kullanılabilir azot stokunu} {2 tüketir}; {4 çiftçiler bu stoku geleneksel olarak} {5 hayvan gübresiyle} {6 ya da fasulye ve yonca ekerek} {4 yenilerdi}."
    s3:
      en: "{1 By 1900} {2s Europe} {3v had come to depend on} {4 nitrate shipped from the Chilean desert}, and {5s leading chemists} {6v were warning} {7 that a shortage of wheat was imminent}."
      tr: "{1 1900’e gelindiğinde} {2 Avrupa}, {4 Şili çölünden gemilerle getirilen nitrata} {3 bağımlı hâle gelmişti} ve {5 önde gelen kimyacılar} {7 buğday kıtlığının kapıda olduğu} {6 uyarısında bulunuyordu}."
  - s4:
      en: "{1 In 1909} {2s Fritz Haber} {3v demonstrated} {4 that nitrogen could be combined with hydrogen} {5 to form ammonia} {6 by means of heat, immense pressure and a catalyst}."
      tr: "{2 Fritz Haber} {1 1909’da}, {6 ısı, muazzam bir basınç ve bir katalizör aracılığıyla} {4 azotun} {5 amonyak oluşturacak biçimde} {4 hidrojenle birleştirilebileceğini} {3 gösterdi}."
    s5:
      en: "{1s His apparatus}, {2 however}, {3v delivered} {4 the liquid} {5 drop by drop}, and {6s many engineers} {7v doubted} {8 whether} {9 any industrial vessel} {8 could survive such conditions}."
      tr: "{2 Ne var ki} {1 onun düzeneği} {4 sıvıyı} {5 damla damla} {3 veriyor}, {6 birçok mühendis} de {9 herhangi bir sanayi kazanının} {8 böyle koşullara dayanabileceğinden} {7 kuşku duyuyordu}."
    s6:
      en: "{1 Only after Carl Bosch had redesigned the steel reactors}, {2 which the hot hydrogen kept cracking}, {3v did} {4s mass production} {3 become feasible}."
      tr: "{4 Seri üretim}, {1 ancak Carl Bosch}, {2 sıcak hidrojenin sürekli çatlattığı} {1 çelik reaktörleri yeniden tasarladıktan sonra} {3 mümkün hâle geldi}."
      structure: inversion
      note: "“Only after” yan cümleyi değil, ana cümleyi devrik yapar. Özneyi bulmak için “did” sözcüğüne kadar ilerleyin: “mass production became feasible”."
    s7:
      en: "{1s The first factory} {2v had been running} {3 for under a year} {4 when} {5 war broke out in 1914 and} {6 a British blockade} {4 severed Germany’s link with Chile}."
      tr: "{5 1914’te savaş patlak verip} {6 İngiliz ablukası} {4 Almanya’nın Şili’yle bağlantısını kopardığında} {1 ilk fabrika} {3 bir yıldan kısa bir süredir} {2 çalışıyordu}."
    s8:
      en: "{1 Had ammonia not been diverted} {2 from fertiliser to explosives}, {3s the army} {4v might soon have run short of ammunition}."
      tr: "{1 Amonyak} {2 gübreden patlayıcıya} {1 kaydırılmasaydı} {3 ordu} {4 kısa sürede cephane sıkıntısına düşebilirdi}."
      structure: conditional
      note: "“Had ammonia not been …” aslında “If ammonia had not been …” demektir. Gerçekte amonyak patlayıcıya ayrılmış, cephane de tükenmemiştir."
    s8b:
      en: "{1 For this reason} {2s the invention} {3v is often said} {4 to have prolonged the slaughter}."
      tr: "{1 Bu yüzden} {2 buluşun} {4 kıyımı uzattığı} {3 sık sık söylenir}."
  - s9:
      en: "{1s The full effect on farming} {2v was felt} {3 only after 1950}, {4 with the spread of new cereal varieties} {5 whose yields soared} {6 when they were heavily fertilised}."
      tr: "{1 Buluşun tarım üzerindeki tam etkisi} {3 ancak 1950’den sonra}, {6 bolca gübrelendiğinde} {5 verimi hızla yükselen} {4 yeni tahıl çeşitlerinin yayılmasıyla} {2 hissedildi}."
    s10:
      en: "{1s Close to half of humanity} {2v is now thought to be sustained} {3 by food grown with synthetic nitrogen}, and {4s much of the nitrogen in our own muscles} {5v has passed through a factory}."
      tr: "{2 Bugün} {1 insanlığın yarıya yakınının} {3 yapay azotla yetiştirilen gıdalarla} {2 yaşamını sürdürdüğü düşünülmektedir}; {4 kendi kaslarımızdaki azotun önemli bir bölümü} de {5 bir fabrikadan geçmiştir}."
      structure: passive
      note: "“is thought to be …” kalıbında düşünen, cümlenin öznesi değildir. Özneye “-in” ekleyip “… olduğu düşünülmektedir” diye çevirin."
  - s11:
      en: "{1s The process} {2v has nevertheless left} {3 a troubling legacy}, {4 chiefly because crops absorb} {5 only about half of what is applied}."
      tr: "{2 Yine de} {1 bu yöntem} {3 kaygı verici bir miras} {2 bırakmıştır}; {4 bunun başlıca nedeni, ekinlerin} {5 verilen gübrenin yalnızca yarısı kadarını} {4 emmesidir}."
    s12:
      en: "{1s Much of the remainder} {2v builds up} {3 in lakes and coastal waters}, {4 feeding algae} {5 whose decay strips the water of oxygen}, {6 while some escapes as a powerful greenhouse gas}."
      tr: "{1 Geri kalanın önemli bir bölümü} {3 göllerde ve kıyı sularında} {2 birikir} ve {5 çürüdüğünde suyu oksijensiz bırakan} {4 algleri besler}; {6 bir kısmı ise güçlü bir sera gazı olarak havaya karışır}."
      structure: reduced-clause
      note: "Virgülden sonraki “feeding” birikmenin sonucunu verir. “whose decay” alglere bağlanır: oksijeni tüketen, alglerin çürümesidir."
    s13:
      en: "{1s The hydrogen}, {2 moreover}, {3v is still derived} {4 mostly from natural gas}, {5 which ties the price of bread} {6 to the price of fuel}."
      tr: "{2 Üstelik} {1 hidrojen} {3 hâlâ} {4 çoğunlukla doğal gazdan} {3 elde edilmektedir}; {5 bu da ekmeğin fiyatını} {6 yakıtın fiyatına} {5 bağlar}."
    s14:
      en: "{1s Obtaining it from water} {2 with renewable electricity} {3v would cut} {4 the factories’ emissions}, {5 though it would do nothing for the rivers}, {6 since ammonia behaves identically} {7 however it is made}."
      tr: "{1 Hidrojeni} {2 yenilenebilir elektrikle} {1 sudan elde etmek} {4 fabrikaların salımlarını} {3 azaltırdı} {5 ama ırmaklara hiçbir yarar sağlamazdı}; {6 çünkü amonyak} {7 nasıl üretilirse üretilsin} {6 aynı biçimde davranır}."
      structure: concession
      note: "Sondaki “however” “ancak” anlamında değildir; ardından özne ve fiil geldiğinde “nasıl … olursa olsun” demektir."
    s15:
      en: "{1 Meanwhile}, {2 in much of Africa}, {3s farmers} {4v still harvest} {5 a fraction of what their land could produce} {6 because they cannot afford a sack of fertiliser}."
      tr: "{1 Bu arada} {2 Afrika’nın büyük bölümünde} {3 çiftçiler}, {6 bir çuval gübreye güçleri yetmediği için} {4 hâlâ} {5 topraklarının verebileceği ürünün ancak küçük bir kısmını} {4 hasat etmektedir}."
keyWords:
  - { lemma: deplete, in: s2 }
  - { lemma: replenish, in: s2 }
  - { lemma: imminent, in: s3 }
  - { lemma: by means of, in: s4 }
  - { lemma: immense, in: s4 }
  - { lemma: feasible, in: s6 }
  - { lemma: break out, in: s7 }
  - { lemma: sever, in: s7 }
  - { lemma: slaughter, in: s8b }
  - { lemma: legacy, in: s11 }
  - { lemma: remainder, in: s12 }
  - { lemma: build up, in: s12 }
questions:
  q1:
    ask: What was Bosch’s contribution, according to the text?
    options:
      - He found a way of making ammonia without high pressure
      - He made equipment that could endure the process
      - He replaced hydrogen with a safer gas
      - He turned Chilean nitrate into a liquid
    answer: B
    evidence: s6
    why: Bosch, sıcak hidrojenin çatlattığı reaktörleri yeniden tasarlayarak seri üretimin önünü açtı. Hidrojen sorun çıkarıyordu, ama değiştirilen gaz değil, reaktördü.
  q2:
    ask: It can be inferred that before 1914 Germany
    options:
      - sold most of its ammonia to British farmers
      - had stored enough ammunition for a long war
      - expected the Chilean deposits to last for ever
      - needed imported nitrate in order to make explosives
    answer: D
    evidence: s8
    why: Şili’yle bağlantı kopunca cephane tehlikeye girdiğine göre patlayıcılar ithal nitrata dayanıyordu. Uzun bir savaşa yetecek stok olsaydı ordu kısa sürede cephane sıkıntısına düşme tehlikesi yaşamazdı.
  q3:
    ask: Why did the invention transform agriculture only after several decades?
    options:
      - It took new kinds of crops to make the most of it
      - Natural gas had previously been too expensive to use
      - Farmers had been warned that it would damage the soil
      - The blockade had destroyed the earliest factories
    answer: A
    evidence: s9
    why: Asıl etki, bol gübreyle verimi yükselen yeni tahıl çeşitleri yayılınca görüldü. Doğal gazın fiyatı gecikmenin nedeni olarak değil, bugünkü ekmek fiyatıyla ilgili olarak geçer.
  q4:
    ask: How does the writer regard ammonia made with renewable electricity?
    options:
      - As the best hope for polluted coastal waters
      - As a weaker product than the conventional kind
      - As a partial solution
      - As a threat to African farmers
    answer: C
    evidence: s14
    why: Bu yol fabrika salımlarını azaltır ama su kirliliğini gidermez; yani sorunun yalnızca bir bölümünü çözer. Amonyak nasıl üretilirse üretilsin aynı davrandığından sular için bir umut değildir.
  g1:
    gap: An epidemic of cholera ____ in the camp within days of the flood.
    options: [broke in, ran out, broke out, gave up]
    answer: C
    why: Savaş, yangın ve salgın için “break out” (patlak vermek) kullanılır. “break in” bir yere zorla girmek demektir.
  g2:
    gap: The ship stopped at the island to ____ its supplies of fresh water, which had almost run out.
    options: [replenish, deplete, sever, divert]
    answer: A
    why: Bitmek üzere olan su yeniden doldurulur (“replenish”). “deplete” tam tersini, tüketmeyi anlatır.
  g3:
    gap: Believing that an eruption was ____, the authorities gave villagers just one hour to leave.
    options: [feasible, remote, gradual, imminent]
    answer: D
    why: Yalnızca bir saat verilmesi püskürmenin çok yakın (“imminent”) görüldüğünü gösterir. “feasible” doğa olayları için değil, yapılabilecek işler için kullanılır.
allowedSpellings: [hâle, Fritz, gübrelendiğinde, algleri, alglere, alglerin, overfishing]
