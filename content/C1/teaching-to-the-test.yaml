id: teaching-to-the-test
level: C1
position: 10
title: When the score becomes the goal
summary: Sınav puanları yükselirken öğrenme neden yerinde sayabiliyor?
topic: education
exams: [YDS, YÖKDİL, TOEFL]
length: exam
paragraphs:
  - s1:
      en: "{1 In 1975}, {2s the economist Charles Goodhart} {3v remarked} {4 that a statistical relationship tends to break down} {5 once the authorities exert pressure on it}."
      tr: "{2 İktisatçı Charles Goodhart} {1 1975’te}, {4 istatistiksel bir ilişkinin}, {5 yetkililer onun üzerinde baskı uygulayınca} {4 bozulma eğilimi gösterdiğini} {3 belirtti}."
    s2:
      en: "{1sv He had monetary policy in mind}, {4 but} {2v nowhere is} {5s his law} {2 more pertinent than} {3 in schools}."
      tr: "{1 Aklında para politikası vardı}; {4 ancak} {5 yasası} {2 hiçbir yerde} {3 okullarda} {2 olduğu kadar geçerli değildir}."
      structure: inversion
      note: "“nowhere is … more … than in X” olumsuz ve devrik kurulur, ama üstünlük bildirir: yasa en çok okullarda geçerlidir."
    s3:
      en: "{1s An examination} {2v samples} {3 only a small part of a subject}, {4 so} {7s marks} {8v are a proxy} {9 for wider knowledge} {5 only as long as} {6 that part receives no special attention}."
      tr: "{1 Bir sınav}, {3 bir dersin yalnızca küçük bir bölümünü} {2 yoklar}; {4 dolayısıyla} {7 notlar}, {5 ancak} {6 o bölüme özel bir ilgi gösterilmediği} {5 sürece} {9 daha kapsamlı bilginin} {8 dolaylı göstergesidir}."
  - s4:
      en: "{1 When salaries and reputations are at stake}, {2s teachers} {3v understandably drill} {4 pupils} {5 in predictable questions}, {6 to the detriment of whatever goes untested}."
      tr: "{1 Maaşlar ve itibar tehlikede olduğunda} {2 öğretmenler}, {3 anlaşılır nedenlerle}, {4 öğrencilere} {5 tahmin edilebilir sorular üzerinde} {3 alıştırma yaptırır}; {6 bu da sınavda sorulmayan her şeyin zararına olur}."
    s5:
      en: "{1s Some} {2v concentrate} {3 on children just below the pass mark}, {4 neglecting both the ablest} {5 and those deemed unlikely to succeed}."
      tr: "{1 Bazıları} {3 geçme notunun hemen altındaki çocuklara} {2 yoğunlaşır}; {4 hem en yeteneklileri} {5 hem de başarma ihtimali düşük görülenleri} {4 ihmal eder}."
      structure: reduced-clause
      note: "“those deemed …”, “those who are deemed …” yapısının kısa biçimidir. “deemed” geçmiş zaman değil, edilgen bir ortaçtır: “… görülenler”."
    s6:
      en: "{1s American researchers} {2v have repeatedly found} {3 that scores soar on a familiar test} {4 while remaining almost stagnant} {5 on independent assessments of the same skills}."
      tr: "{1 Amerikalı araştırmacılar}, {3 puanların alışılmış bir sınavda hızla yükseldiğini}, {5 aynı becerileri ölçen bağımsız değerlendirmelerde} {4 ise neredeyse durağan kaldığını} {2 defalarca saptamıştır}."
  - s7:
      en: "{1sv It would be rash} {2 to conclude that testing should be abolished}, {3 since without it} {4 failing schools could go unnoticed for years}."
      tr: "{2 Sınavların kaldırılması gerektiği sonucuna varmak} {1 acelecilik olur}; {3 çünkü sınavlar olmasa} {4 başarısız okullar yıllarca fark edilmeden kalabilir}."
      structure: hedging
      note: "“It would be rash to conclude …” kalıbıyla yazar, ardından gelen görüşü savunmaz; onu nazikçe reddeder."
    s8:
      en: "{1s Varying the questions from year to year} {2v mitigates} {3 the distortion}, {4 as does relying on several measures at once}."
      tr: "{1 Soruları yıldan yıla çeşitlendirmek} {3 çarpıklığı} {2 hafifletir}; {4 aynı anda birkaç ölçüte dayanmak da aynı etkiyi yapar}."
      structure: ellipsis
      note: "“as does X”, “X de aynı şeyi yapar” demektir; “does”, “mitigates the distortion” sözünün yerini tutar."
    s9:
      en: "{1s The most trustworthy figures}, {2 ironically}, {3v may come} {4 from tests on which nobody’s career depends}."
      tr: "{2 İşin ironik yanı}, {1 en güvenilir rakamlar} {4 kimsenin kariyerinin bağlı olmadığı sınavlardan} {3 geliyor olabilir}."
keyWords:
  - { lemma: exert, in: s1 }
  - { lemma: pertinent, in: s2 }
  - { lemma: proxy, in: s3 }
  - { lemma: at stake, in: s4 }
  - { lemma: to the detriment of, in: s4 }
  - { lemma: deem, in: s5 }
  - { lemma: soar, in: s6 }
  - { lemma: stagnant, in: s6 }
  - { lemma: rash, in: s7 }
  - { lemma: abolish, in: s7 }
  - { lemma: mitigate, in: s8 }
  - { lemma: distortion, in: s8 }
questions:
  q1:
    ask: According to the passage, marks reflect wider knowledge only if
    options:
      - the questions stay the same from year to year
      - the tested part of a subject is not singled out in lessons
      - the authorities reward the schools that perform best of all
      - pupils have practised the format in advance
    answer: B
    evidence: s3
    why: Sınav dersin küçük bir örneğidir; o bölüme özel çalışılırsa not bütünü yansıtmaz. Soruların aynı kalması onları tahmin edilebilir kılar ve sorunu büyütür.
  q2:
    ask: Which pupils are likely to get extra attention when schools are under pressure?
    options:
      - Those who could earn the highest scores
      - Those who have fallen furthest behind
      - Those who are new to the examination
      - Those who are just short of a pass
    answer: D
    evidence: s5
    why: Bazı öğretmenler geçme notunun hemen altındakilere yoğunlaşır. En geride kalanlar ise başarma ihtimali düşük görüldüğü için ihmal edilir.
  q3:
    ask: The American findings suggest that
    options:
      - rising scores may overstate the improvement in skills
      - independent assessments are set at too high a level
      - pupils grow bored when a test becomes familiar
      - higher salaries can lead to better teaching in schools
    answer: A
    evidence: s6
    why: Artış yalnızca alışılmış sınavda görülüyorsa beceriler o ölçüde gelişmemiştir. Bağımsız değerlendirmeler aynı becerileri ölçer; fazla zor oldukları söylenmez.
  q4:
    ask: What is the writer’s attitude to testing?
    options:
      - It should give way to the judgement of teachers
      - It works best when careers depend on the results
      - It is worth keeping if used with care
      - It has done little to expose failing schools
    answer: C
    evidence: s7
    why: Yazar sınavları kaldırmayı acelecilik sayıyor ve çarpıklığı azaltacak yollar öneriyor. Kariyerlerin sonuca bağlanmasını ise güvenilirliği bozan etken olarak görüyor.
  g1:
    gap: Nothing can prevent earthquakes, but strict building rules can ____ their effects.
    options: [exert, deem, soar, mitigate]
    answer: D
    why: Yapı kuralları depremin etkilerini hafifletir (“mitigate”). “exert” etki ya da baskı uygulamak demektir; azaltma anlamı taşımaz.
  g2:
    gap: The region expanded its mines ____ its rivers, which are now badly polluted.
    options: [to the detriment of, in the light of, on behalf of, for the sake of]
    answer: A
    why: Nehirler kirlendiğine göre madenler onların zararına (“to the detriment of”) büyümüştür. “for the sake of” nehirlerin iyiliği için demek olurdu.
  g3:
    gap: Sales have been ____ for three years, neither rising nor falling.
    options: [rash, stagnant, pertinent, trustworthy]
    answer: B
    why: Ne artan ne azalan satışlar durağandır (“stagnant”). “trustworthy” güvenilir demektir ve değişimin yokluğunu anlatmaz.
