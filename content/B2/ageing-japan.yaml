id: ageing-japan
level: B2
position: 18
title: Japan grows old first
summary: Nüfusu hem yaşlanan hem azalan Japonya, eksilen çalışanların yerini nasıl dolduruyor?
topic: society
exams: [YDS, YÖKDİL, TOEFL]
length: exam
paragraphs:
  - s1:
      en: "{1s Nearly three in ten people in Japan} {2v are sixty-five or older}, {3 a higher proportion} {4 than in any other large country}."
      tr: "{1 Japonya’da neredeyse her on kişiden üçü} {2 altmış beş yaşında ya da daha yaşlıdır}; {3 bu oran}, {4 diğer bütün büyük ülkelerdekinden} {3 yüksektir}."
      structure: apposition
      note: "Virgülden sonraki “a higher proportion” yeni bir özne değildir; önceki bilginin tamamını özetler. “bu oran …” diye bağlayın."
    s2:
      en: "{1s High life expectancy} {2v is only part} {3 of the explanation}, {4 for the birth rate} {5 has been} {6 too} {5 low} {6 to sustain the population} {7 since the mid-1970s}."
      tr: "{1 Beklenen yaşam süresinin uzunluğu}, {3 açıklamanın} {2 yalnızca bir parçasıdır}; {4 çünkü doğum oranı} {7 1970’lerin ortasından beri} {6 nüfusu aynı düzeyde tutmaya yetmeyecek kadar} {5 düşüktür}."
      structure: comparison
      note: "“too + sıfat + to” içinde “not” olmasa da anlam olumsuzdur: “aynı düzeyde tutmaya yetmeyecek kadar düşük”."
      senses: [sustain.v]
    s3:
      en: "{1 As the workforce contracts}, {2s the burden of pensions and medical care} {3v falls} {4 on ever fewer shoulders}, {5 while in the countryside} {6 schools close and houses stand empty}."
      tr: "{1 İş gücü daraldıkça} {2 emekli aylıklarının ve sağlık hizmetlerinin yükü} {4 gitgide daha az kişinin omzuna} {3 biniyor}; {5 kırsalda ise} {6 okullar kapanıyor, evler boş duruyor}."
  - s4:
      en: "{1 Long reluctant to accept immigrants}, {2s Japan} {3v turned first} {4 to its own citizens}."
      tr: "{1 Göçmen kabul etmekte uzun süre isteksiz davranan} {2 Japonya}, {3 önce} {4 kendi yurttaşlarına} {3 yöneldi}."
    s5:
      en: "{1s Female employment} {2v has risen substantially}, and {3s about half of those in their late sixties} {4v still work}."
      tr: "{1 Kadın istihdamı} {2 önemli ölçüde arttı}; {3 altmışlı yaşlarının sonlarında olanların da yaklaşık yarısı} {4 hâlâ çalışıyor}."
    s6:
      en: "{1 Since these reserves can be used only once}, {2 however}, {3s employers} {4v have called for} {5 looser immigration rules}, and {6s the number of foreign workers} {7v has quietly passed two million}."
      tr: "{2 Ancak} {1 bu yedek kaynaklar yalnızca bir kez kullanılabildiğinden} {3 işverenler} {5 daha gevşek göç kuralları} {4 talep etti} ve {6 yabancı işçilerin sayısı} {7 sessiz sedasız iki milyonu aştı}."
  - s7:
      en: "{1s Subsidies} {3 designed to encourage larger families} {2v have so far achieved little}."
      tr: "{3 Daha kalabalık aileler kurmayı özendirmek için tasarlanan} {1 devlet destekleri} {2 şimdiye dek pek az sonuç verdi}."
    s8:
      en: "{1 Even if births doubled tomorrow}, {2sv it would take twenty years} {3 for those babies to start paying taxes}, and {4 until then} {5s they too} {6v would need support}."
      tr: "{1 Doğumlar yarın iki katına çıksa bile} {3 o bebeklerin vergi ödemeye başlaması} {2 yirmi yıl alırdı} ve {4 o zamana kadar} {5 onların da} {6 desteğe ihtiyacı olurdu}."
      structure: conditional
      note: "“doubled” geçmişi anlatmaz; “tomorrow” ve “would” bunun bir varsayım olduğunu gösterir. “Even if” ise sonucun yine de değişmeyeceğini söyler."
    s9:
      en: "{1s South Korea and China}, {2 which are now ageing even more rapidly}, {3v will have} {4 less time} {5 to adapt to the same pressures}."
      tr: "{2 Bugün daha da hızlı yaşlanan} {1 Güney Kore ile Çin’in} {5 aynı baskılara uyum sağlamak için} {4 daha az zamanı} {3 olacak}."
keyWords:
  - { lemma: proportion, in: s1 }
  - { lemma: life expectancy, in: s2 }
  - { lemma: sustain, in: s2 }
  - { lemma: contract, in: s3 }
  - { lemma: burden, in: s3 }
  - { lemma: reluctant, in: s4 }
  - { lemma: substantially, in: s5 }
  - { lemma: call for, in: s6 }
  - { lemma: subsidy, in: s7 }
  - { lemma: adapt, in: s9 }
questions:
  q1:
    ask: According to the passage, Japan’s earliest response to the lack of workers was to
    options:
      - bring more women and older people into jobs
      - invite workers from neighbouring countries
      - move families from the countryside to cities
      - reduce spending on pensions
    answer: A
    evidence: s5
    why: Japonya önce kendi yurttaşlarına yöneldi; kadınlar ve yaşlılar daha çok çalışmaya başladı. Yabancı işçiler sonraki adımdır.
  q2:
    ask: By saying that the reserves “can be used only once”, the writer means that
    options:
      - foreign workers may stay for only one contract
      - the country’s savings will soon be spent
      - people who retire are not allowed to return
      - the supply of extra workers at home is limited
    answer: D
    evidence: s6
    why: “reserves” henüz çalışmayan kadınlar ve yaşlılardır; işe girdiklerinde bu kaynak tükenir. Sözcük burada para birikimini anlatmaz.
  q3:
    ask: It can be inferred that a sudden rise in births would at first
    options:
      - keep older people out of work
      - add to the costs that workers carry
      - remove the need for immigration
      - increase the state’s income from taxes
    answer: B
    evidence: s8
    why: Bebekler yirmi yıl boyunca desteğe muhtaç olacağından yük önce artar. Vergi geliri ancak bu sürenin sonunda yükselir.
  q4:
    ask: The passage is mainly concerned with
    options:
      - the limits of Japan’s responses to ageing
      - what Japan could learn from its neighbours
      - why Japanese people live so long
      - how immigration has changed Japanese villages
    answer: A
    evidence: s6
    why: Metin Japonya’nın başvurduğu çareleri ve bunların sınırlarını anlatır. Komşu ülkeler örnek alınacak ülkeler olarak değil, aynı sorunla karşılaşacakları için anılır.
  g1:
    gap: Fearing punishment, the witnesses were ____ to speak, and it took hours to persuade them.
    options: [rapid, loose, reluctant, eager]
    answer: C
    why: Korkan ve saatlerce ikna edilmesi gereken kişi isteksizdir. “eager” aynı kalıbı alır ama hevesli demektir.
  g2:
    gap: After the accident, angry parents wrote to the mayor to ____ a lower speed limit outside the school.
    options: [call for, turn to, fall on, make up for]
    answer: A
    why: Veliler mektupla daha düşük bir hız sınırı talep ediyor. “make up for” kazayı çağrıştırır ama hız sınırı telafi edilecek bir kayıp değildir.
  g3:
    gap: Bus tickets are cheap because the company receives a generous ____ from the government.
    options: [burden, subsidy, proportion, pension]
    answer: B
    why: Fiyatı düşük tutmak için devletin şirkete verdiği paraya “subsidy” denir. “pension” da devletten alınır ama şirketlere değil, emeklilere ödenir.
