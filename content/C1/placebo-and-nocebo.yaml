id: placebo-and-nocebo
level: C1
position: 14
title: The side effects of expectation
summary: İçinde ilaç olmayan bir hap ağrıyı nasıl dindirir, nasıl yan etki yapar?
topic: health
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [placebo, nocebo]
paragraphs:
  - s1:
      en: "{1s Patients} {2 who are given a placebo}, {3 a pill or injection with no active ingredient}, {4v frequently report} {5 that their symptoms have subsided}."
      tr: "{2 Plasebo}, {3 yani etken madde içermeyen bir hap ya da iğne} {2 verilen} {1 hastalar}, {5 belirtilerinin yatıştığını} {4 sık sık bildirir}."
      structure: apposition
      note: "İki virgül arasındaki öbek yeni bir öge değil, “placebo” sözcüğünün tanımıdır. Başına “yani” ekleyerek okuyun."
    s2:
      en: "{1s Much of this improvement} {2v would have occurred anyway}, {3 since people tend to seek help} {4 when an ailment is at its worst} {5 and spontaneous recovery is common}."
      tr: "{3 İnsanlar genellikle} {4 rahatsızlık en ağır hâlindeyken} {3 yardım aradığı} {5 ve kendiliğinden iyileşme yaygın olduğu} {3 için} {1 bu düzelmenin büyük kısmı} {2 zaten gerçekleşirdi}."
      structure: modal-perfect
      note: "“would have occurred anyway” söylenmemiş bir koşul taşır: Hap verilmeseydi de “zaten gerçekleşirdi”."
    s3:
      en: "{1 Only by comparing such patients} {2 with an untreated group} {3v can} {4s researchers} {3v isolate} {5 the contribution of the placebo itself}."
      tr: "{4 Araştırmacılar} {5 plasebonun kendi katkısını} {1 ancak bu hastaları} {2 tedavi görmeyen bir grupla} {1 karşılaştırarak} {3 ayırt edebilir}."
      structure: inversion
      note: "“can researchers isolate” dizilişi, başa alınan “Only by …” yüzündendir. Düz hâli “researchers can isolate … only by …” olur."
  - s4:
      en: "{1s Such comparisons} {2v suggest} {3 that the effect is genuine} {4 but largely confined} {5 to subjective complaints} {6 such as pain and nausea}."
      tr: "{1 Bu tür karşılaştırmalar}, {3 etkinin gerçek olduğunu} {4 ama büyük ölçüde} {6 ağrı ve bulantı gibi} {5 öznel yakınmalarla} {4 sınırlı kaldığını} {2 düşündürmektedir}."
    s5:
      en: "{1 In one study of asthma}, {2s participants} {3v felt} {5 almost as much} {3 relief} {4 from a dummy inhaler} {5 as from a real one}, {7 although} {6 only the drug} {7 substantially improved} {8 their lung function}."
      tr: "{1 Astım üzerine bir çalışmada}, {8 akciğer işlevlerini} {6 yalnızca ilaç} {7 önemli ölçüde iyileştirdiği hâlde} {2 katılımcılar} {4 sahte bir spreyle de} {5 neredeyse gerçek spreydeki kadar} {3 rahatlama hissetti}."
    s6:
      en: "{1s This} {2v does not make} {3 the relief} {2v imaginary}, {4 for the anticipation of treatment} {5 can prompt the brain} {6 to release its own painkillers}."
      tr: "{1 Bu}, {3 rahatlamanın} {2 hayal ürünü olduğu anlamına gelmez}; {4 çünkü tedavi beklentisi} {5 beyni} {6 kendi ağrı kesicilerini salgılamaya} {5 yöneltebilir}."
    s7:
      en: "{1 When volunteers are secretly given} {2 a drug that blocks these chemicals}, {3s the placebo} {4v often loses} {5 much of its power} {6 to alleviate pain}."
      tr: "{1 Gönüllülere} {2 bu kimyasalları engelleyen bir ilaç} {1 gizlice verildiğinde} {3 plasebo}, {6 ağrıyı hafifletme} {5 gücünün büyük bölümünü} {4 çoğu kez yitirir}."
  - s8:
      en: "{1s Expectation} {2v can also bring on} {3 the very symptoms} {4 that a patient dreads}, {5 a phenomenon known as the nocebo effect}."
      tr: "{1 Beklenti}, {3 tam da} {4 hastanın çok korktuğu} {3 belirtilere} {2 de yol açabilir}; {5 bu olgu nosebo etkisi olarak bilinir}."
    s9:
      en: "{1 In clinical trials}, {2s people receiving an inert tablet} {3v regularly complain} {4 of the adverse reactions} {5 they have been warned about}, and {6s some} {8v withdraw} {9 from the trial} {7 as a result}."
      tr: "{1 Klinik deneylerde} {2 etkisiz bir tablet alan kişiler}, {5 hakkında uyarıldıkları} {4 istenmeyen etkilerden} {3 sık sık yakınır} ve {6 bazıları} {7 bu yüzden} {9 deneyden} {8 çekilir}."
      structure: relative-clause
      note: "“reactions” ile “they” arasında “that” düşmüştür. Sonda kalan “about” geriye, “reactions” sözcüğüne bağlanır."
    s10:
      en: "{1s A small British study} {2v examined} {3 patients who had abandoned cholesterol medication} {4 because of side effects}, {5 alternating months on the drug, a placebo and nothing}."
      tr: "{1 Britanya’da yapılan küçük bir çalışma}, {4 yan etkiler yüzünden} {3 kolesterol ilacını bırakmış hastaları}, {5 ilaçlı, plasebolu ve hapsız ayları dönüşümlü uygulayarak} {2 inceledi}."
    s11:
      en: "{1s Their discomfort} {2v was} {4 nearly as} {2 severe} {3 on the placebo} {4 as on the drug}, {5 and markedly milder} {6 when they swallowed nothing at all}."
      tr: "{1 Rahatsızlıkları} {3 plasebo alırken} {4 neredeyse ilaç alırkenki kadar} {2 şiddetliydi}, {6 hiçbir şey yutmadıklarında} {5 ise belirgin biçimde daha hafifti}."
  - s12:
      en: "{1s These findings} {2v confront} {3 doctors} {4 with a dilemma}, {6 insofar as} {5 the duty to disclose risks} {6 conflicts} {7 with the duty to do no harm}."
      tr: "{5 Riskleri açıklama yükümlülüğü} {7 zarar vermeme yükümlülüğüyle} {6 çatıştığı ölçüde}, {1 bu bulgular} {3 hekimleri} {4 bir ikilemle} {2 karşı karşıya bırakır}."
      structure: hedging
      note: "“insofar as” bir yargının ne kadar geçerli olduğunu sınırlar. İkilem, iki yükümlülük “çatıştığı ölçüde” vardır."
      senses: [insofar_as.link]
    s13:
      en: "{1s Withholding the information} {2v would violate} {3 the principle of informed consent}, {6 yet} {4s reciting every conceivable side effect} {5v may help to produce it}."
      tr: "{1 Bilgiyi saklamak} {3 aydınlatılmış onam ilkesini} {2 çiğnemek olur}; {6 öte yandan} {4 akla gelebilecek her yan etkiyi sıralamak} {5 o etkinin doğmasına katkıda bulunabilir}."
    s14:
      en: "{1s One proposed compromise} {2v is to give} {3 the same facts} {4 a different emphasis}, {5 telling patients} {7 that} {6 nine people in ten} {7 tolerate a medicine well} {8 rather than that one in ten does not}."
      tr: "{1 Önerilen bir orta yol}, {5 hastalara} {8 on kişiden birinin ilacı iyi tolere etmediğini değil}, {6 on kişiden dokuzunun} {7 ilacı iyi tolere ettiğini} {5 söyleyerek} {3 aynı gerçekleri} {4 farklı bir vurguyla} {2 sunmaktır}."
    s15:
      en: "{1s Early experiments with such wording} {2v are encouraging}, {3 though it remains unclear} {4 how long the benefit lasts} {6 once} {5 the patient gets home} {6 and reads the leaflet}."
      tr: "{1 Bu tür ifadelerle yapılan ilk deneyler} {2 umut vericidir}; {3 ancak} {5 hasta eve varıp} {6 kullanma talimatını okuduktan sonra} {4 yararın ne kadar sürdüğü} {3 henüz belli değildir}."
keyWords:
  - { lemma: subjective, in: s4 }
  - { lemma: dread, in: s8 }
  - { lemma: spontaneous, in: s2 }
  - { lemma: nausea, in: s4 }
  - { lemma: anticipation, in: s6 }
  - { lemma: alleviate, in: s7 }
  - { lemma: bring on, in: s8 }
  - { lemma: inert, in: s9 }
  - { lemma: adverse, in: s9 }
  - { lemma: markedly, in: s11 }
  - { lemma: insofar as, in: s12 }
  - { lemma: withhold, in: s13 }
questions:
  q1:
    ask: Why do researchers need an untreated group?
    options:
      - Some patients refuse to take a placebo.
      - Dummy pills often contain traces of an active drug.
      - Many patients would recover without help.
      - Symptoms worsen once treatment ends.
    answer: C
    evidence: s2
    why: Düzelmenin çoğu zaten gerçekleşeceği için plasebonun payı ancak tedavisiz bir grupla karşılaştırınca görülür. Tedavi bitince belirtilerin ağırlaştığı söylenmiyor; belirtiler yardım aranırken en ağır hâldedir.
  q2:
    ask: What does the asthma study illustrate?
    options:
      - Real drugs work better in patients who trust them.
      - Patients can feel relief while their lung function barely changes.
      - Placebos act on the lungs more slowly than drugs do.
      - Participants can tell a dummy treatment from a real one.
    answer: B
    evidence: s5
    why: Sahte sprey rahatlama hissi verdi ama akciğer işlevini önemli ölçüde yalnızca ilaç düzeltti. Metin bir hız farkından değil, his ile ölçüm arasındaki farktan söz ediyor.
  q3:
    ask: What can be inferred about the patients in the British study?
    options:
      - They had been given too high a dose.
      - They had invented their complaints to avoid treatment.
      - They felt worst in the months when they went without tablets.
      - The act of taking a tablet caused much of their trouble.
    answer: D
    evidence: s11
    why: Yakınmalar plaseboyla da neredeyse aynıydı, hapsız aylarda ise azaldı; demek ki asıl etken hap almaktı. Bu, yakınmaların uydurma olduğunu göstermez; rahatsızlık gerçekten hissediliyordu.
  q4:
    ask: What is the writer’s view of the proposed compromise?
    options:
      - It is promising, but its benefit may not last.
      - It is effective, but it violates informed consent.
      - It is honest, but it confuses patients.
      - It is popular, but experiments do not support it.
    answer: A
    evidence: s15
    why: Yazar ilk deneyleri umut verici buluyor ama yararın ne kadar süreceğini belirsiz görüyor. Onam ilkesini çiğneyen, aynı gerçekleri farklı vurgulamak değil, bilgiyi saklamaktır.
  g1:
    gap: The nurse gave him something to ____ the pain, and within minutes he felt much better.
    options: [subside, bring on, withhold, alleviate]
    answer: D
    why: Ağrıyı hafifletmek için nesne alan “alleviate” gerekir. “subside” anlamca yakındır ama nesne almaz; ağrı kendisi diner.
  g2:
    gap: The drug was taken off the market after reports of serious ____ effects on the liver.
    options: [inert, adverse, favourable, imaginary]
    answer: B
    why: İlacı piyasadan kaldırtan etkiler olumsuzdur (“adverse”). “inert” hiçbir etki göstermeyen maddeyi niteler; ciddi bir etkiyi niteleyemez.
  g3:
    gap: Statistics are helpful only ____ they reflect what is really happening in hospitals.
    options: [even though, so that, insofar as, as if]
    answer: C
    why: İstatistikler gerçeği yansıttıkları ölçüde (“insofar as”) yararlıdır. “so that” amaç bildirir; oysa cümle yararın sınırını çiziyor.
allowedSpellings: [Plasebo, öge, hâlindeyken, plasebonun, hâli, hâlde, plasebo, nocebo, nosebo, plasebolu, alırkenki, yutmadıklarında, onam, hâldedir, plaseboyla, tolere]
