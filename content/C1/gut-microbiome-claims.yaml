id: gut-microbiome-claims
level: C1
position: 6
title: How much can we blame on gut bacteria?
summary: Bağırsak bakterileri hakkındaki iddiaların hangileri gerçekten kanıtlandı?
topic: health
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [gut, microbe, bacteria]
paragraphs:
  - s1:
      en: "{1s The trillions of microbes} {2 inhabiting the human gut} {3v have been implicated} {4 in ailments} {5 as diverse as obesity, asthma and depression}."
      tr: "{2 İnsan bağırsağında yaşayan} {1 trilyonlarca mikrobun}, {5 obezite, astım ve depresyon kadar birbirinden farklı} {4 rahatsızlıklarda} {3 payı olduğu öne sürülmüştür}."
    s2:
      en: "{1s That they digest fibre} and {2s help to ward off infection} {3v is well established}, {4 but} {5s the bolder claims} {6v rest on} {7 flimsier foundations}."
      tr: "{1 Lifleri sindirdikleri} ve {2 enfeksiyonu savuşturmaya yardım ettikleri} {3 kesin olarak bilinmektedir}; {4 ancak} {5 daha cesur iddialar} {7 daha çürük temellere} {6 dayanır}."
      structure: noun-clause
      note: "Özne, “That” ile başlayıp “infection” ile biten bölümün tamamıdır; tek bir olgu sayıldığı için fiil tekildir (“is”)."
  - s3:
      en: "{1s Most human studies} {2v show only} {3 that patients harbour different bacteria} {4 from healthy people}, {5 a correlation} {6 that could equally reflect} {7 their medication or an altered diet}."
      tr: "{1 İnsanlar üzerindeki çalışmaların çoğu} {2 yalnızca}, {3 hastaların} {4 sağlıklı kişilerinkinden} {3 farklı bakteriler barındırdığını} {2 gösterir}; {5 bu ilişki} {6 pekâlâ} {7 kullandıkları ilaçları ya da değişen beslenmelerini} {6 de yansıtıyor olabilir}."
      structure: apposition
      note: "“a correlation” önceki yargının tümünü tek sözcükle özetler. Çeviride orada durup “bu ilişki …” diye devam etmek en rahat yoldur."
    s4:
      en: "{1s Experiments on mice} {2v are more suggestive}, {3 since germ-free animals gain extra fat} {4 when given microbes from obese donors}."
      tr: "{1 Fareler üzerindeki deneyler} {2 daha fazla ipucu verir}; {3 çünkü mikropsuz hayvanlar}, {4 kendilerine obez vericilerden alınan mikroplar verildiğinde} {3 fazladan yağ depolar}."
    s5:
      en: "{1 Striking as such results are}, {2sv it is hazardous} {3 to extrapolate} {4 from creatures reared in sterile cages}, and {5s transfers from lean people to obese ones} {6v have produced} {7 negligible weight loss}."
      tr: "{1 Bu tür sonuçlar ne kadar çarpıcı olursa olsun}, {4 steril kafeslerde yetiştirilmiş canlılardan yola çıkarak} {3 genelleme yapmak} {2 risklidir}; {5 zayıf insanlardan obez olanlara yapılan aktarımlar} da {7 yok denecek kadar az kilo kaybı} {6 sağlamıştır}."
      structure: concession
      note: "“Sıfat + as + özne + fiil” dizilişi benzetme değil, karşıtlık kurar: “Although such results are striking”."
  - s6:
      en: "{1s The clearest success} {2v concerns} {3 a recurrent bowel infection} {4 that takes hold} {5 after antibiotics have depleted the resident bacteria}."
      tr: "{1 En belirgin başarı}, {5 antibiyotikler yerleşik bakterileri tükettikten sonra} {4 baş gösteren}, {3 yineleyen bir bağırsak enfeksiyonuyla} {2 ilgilidir}."
    s7:
      en: "{1s Transferring microbes from a healthy donor} {2v cures} {3 the great majority of these patients}, {4 including many whom drugs have repeatedly failed}."
      tr: "{1 Sağlıklı bir vericiden mikrop aktarmak}, {4 ilaçların defalarca çare olamadığı pek çok kişi dâhil}, {3 bu hastaların büyük çoğunluğunu} {2 iyileştirir}."
    s8:
      en: "{1s Such a result} {2v hardly warrants} {3 the promises} {4 made for commercial supplements}, {5 which can often be sold} {6 without proof of efficacy}."
      tr: "{1 Böyle bir sonuç}, {5 çoğu zaman} {6 etkililiği kanıtlanmadan} {5 satılabilen} {4 ticari takviyeler için verilen} {3 vaatleri} {2 pek de haklı çıkarmaz}."
      structure: hedging
      note: "“hardly” cümleyi olumsuz yapar ve yazarın kuşkusunu ölçülü biçimde iletir. “zorlukla” diye çevirmeyin."
    s9:
      en: "{1s Home testing kits} {2v are more dubious still}, {3 as researchers have yet to agree} {4 on what a healthy gut community looks like}."
      tr: "{1 Evde kullanılan test kitleri} {2 daha da şüphelidir}; {3 çünkü araştırmacılar} {4 sağlıklı bir bağırsak topluluğunun neye benzediği konusunda} {3 henüz uzlaşmış değildir}."
      structure: idiom
      note: "“have yet to + fiil” zorunluluk bildirmez; işin henüz yapılmadığını söyler."
keyWords:
  - { lemma: implicate, in: s1 }
  - { lemma: ailment, in: s1 }
  - { lemma: ward off, in: s2 }
  - { lemma: flimsy, in: s2 }
  - { lemma: harbour, in: s3 }
  - { lemma: correlation, in: s3 }
  - { lemma: extrapolate, in: s5 }
  - { lemma: negligible, in: s5 }
  - { lemma: recurrent, in: s6 }
  - { lemma: warrant, in: s8 }
  - { lemma: efficacy, in: s8 }
  - { lemma: dubious, in: s9 }
questions:
  q1:
    ask: What weakness does the writer find in most human studies?
    options:
      - They involve too few patients to be trusted
      - They leave out healthy people as a comparison
      - They cannot show that the bacteria cause the illness
      - They examine only those who are taking medication
    answer: C
    evidence: s3
    why: Bakterilerdeki fark hastalığın nedeni olabileceği gibi ilaçların ya da beslenmenin sonucu da olabilir. Sağlıklı kişilerle karşılaştırma ise zaten yapılmaktadır.
  q2:
    ask: What does the passage say about the findings in mice?
    options:
      - They have not been matched by results in people
      - They show that a sterile cage leads to obesity
      - They may be explained by a change in diet
      - They are less suggestive than studies of patients
    answer: A
    evidence: s5
    why: İnsanlar arasındaki aktarımlarda kilo üzerindeki etki yok denecek kadar azdır. Fareleri yağlandıran steril kafes değil, obez vericilerden alınan mikroplardır.
  q3:
    ask: It can be inferred that the transfer of microbes cures the bowel infection by
    options:
      - making antibiotics act more powerfully
      - helping the patient to digest more fibre
      - removing the resident bacteria from the gut
      - restoring what earlier treatment destroyed
    answer: D
    evidence: s6
    why: Enfeksiyon, antibiyotikler yerleşik bakterileri tüketince başlar; aktarım bu eksiği giderir. Yerleşik bakterilerin yok edilmesi çare değil, sorunun kaynağıdır.
  q4:
    ask: Why is the writer particularly doubtful about home testing kits?
    options:
      - They are sold by the makers of commercial supplements
      - There is no accepted standard for judging their results
      - They can detect only some of the microbes in a sample
      - Researchers have found that they often miss infections
    answer: B
    evidence: s9
    why: Sağlıklı bir bağırsak topluluğunun tanımında uzlaşılmadığı için sonuçları kıyaslayacak bir ölçüt yoktur. Kitlerin mikropları eksik saptadığı metinde söylenmez.
  g1:
    gap: The side effects were so ____ that most patients did not even notice them.
    options: [recurrent, negligible, hazardous, striking]
    answer: B
    why: Fark edilmeyen yan etkiler yok denecek kadar azdır (“negligible”). “recurrent” yineleyen demektir; öyle olsalar daha kolay fark edilirlerdi.
  g2:
    gap: A mild cough is not serious enough to ____ a visit to hospital.
    options: [warrant, harbour, implicate, extrapolate]
    answer: A
    why: “warrant” bir adımı haklı ya da gerekli kılmaktır. “implicate” birinin ya da bir şeyin kötü bir sonuçta payı olduğunu göstermektir.
  g3:
    gap: The drug is known to be safe, but its ____ is in doubt, since few patients got better.
    options: [ailment, donor, correlation, efficacy]
    answer: D
    why: Az hasta iyileştiyse kuşkulu olan ilacın etkililiğidir (“efficacy”). “correlation” için aralarında ilişki kurulan iki şey gerekir.
allowedSpellings: [pekâlâ, dâhil, yağlandıran]
