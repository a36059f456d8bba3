id: confident-eyewitnesses
level: B2
position: 11
title: The witness who was certain
summary: Dürüst bir tanık, nasıl olur da yanlış kişiyi hiç kuşku duymadan teşhis eder?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [eyewitness, DNA]
paragraphs:
  - s1:
      en: "{1 In 1984}, {2s an American student named Jennifer Thompson} {3v was attacked} {4 in her own home}."
      tr: "{1 1984’te} {2 Jennifer Thompson adlı Amerikalı bir öğrenci} {4 kendi evinde} {3 saldırıya uğradı}."
    s2:
      en: "{1 Determined to help the police}, {2sv she studied} {3 the man’s face}, and {4 later} {5sv she picked out} {6 Ronald Cotton} {7 from a set of photographs}."
      tr: "{1 Polise yardım etmeye kararlı olduğu için} {3 adamın yüzünü} {2 inceledi} ve {4 daha sonra} {7 bir dizi fotoğraf arasından} {6 Ronald Cotton’ı} {5 seçti}."
      structure: reduced-clause
      note: "“Determined” burada çekimli fiil değil, öznenin durumunu anlatan sıfattır. Başına “Because she was” koyarak okuyun."
      senses: [pick_out.pv]
    s3:
      en: "{1sv He was convicted} {2 largely on her testimony} and {3v spent} {4 over ten years} {5 in prison} {6 before a DNA test proved} {7 that he was innocent}."
      tr: "{1 Cotton}, {2 büyük ölçüde Thompson’ın ifadesine dayanılarak} {1 mahkûm edildi} ve {6 bir DNA testi} {7 suçsuz olduğunu} {6 kanıtlayana kadar} {4 on yılı aşkın bir süreyi} {5 hapiste} {3 geçirdi}."
    s4:
      en: "{1s Thompson} {2v had not lied}; {3 even after learning the truth}, {4sv she still saw} {5 Cotton’s face} {6 when she recalled that night}."
      tr: "{1 Thompson} {2 yalan söylememişti}; {3 gerçeği öğrendikten sonra bile} {6 o geceyi hatırladığında} {4 hâlâ} {5 Cotton’ın yüzünü} {4 görüyordu}."
  - s5:
      en: "{1s Such errors} {2v occur} {3 because} {4 the brain stores only fragments of an event} {5 and reconstructs the rest} {6 each time we remember it}."
      tr: "{1 Bu tür hatalar}, {4 beyin bir olayın yalnızca parçalarını sakladığı} {5 ve} {6 olayı her hatırlayışımızda} {5 geri kalanını yeniden kurduğu} {3 için} {2 ortaya çıkar}."
    s6:
      en: "{1 In a classic experiment}, {2s Elizabeth Loftus and John Palmer} {3v showed} {4 students} {5 a film of a car accident}."
      tr: "{1 Klasikleşmiş bir deneyde} {2 Elizabeth Loftus ile John Palmer} {4 öğrencilere} {5 bir trafik kazasının filmini} {3 izletti}."
    s7:
      en: "{1s Some} {2v were asked} {3 how fast the cars were going} {4 when they “hit” each other}, {5 while others} {6 heard the word “smashed”}."
      tr: "{1 Bazılarına}, {3 arabaların} {4 birbirine “çarptığı” sırada} {3 ne hızla gittiği} {2 soruldu}; {5 diğerleri ise} {6 “şiddetle bindirdiği” sözünü duydu}."
    s8:
      en: "{1 A week later}, {2s the second group} {3v was about twice as likely} {4 to remember broken glass}, {5 although the film contained none}."
      tr: "{1 Bir hafta sonra} {2 ikinci grubun} {4 kırık cam hatırlama} {3 olasılığı yaklaşık iki kat yüksekti}; {5 oysa filmde hiç kırık cam yoktu}."
      structure: ellipsis
      note: "Sondaki “none”, az önce geçen adın yerini tutar: “no broken glass”. Türkçede bu adı yinelemek gerekir."
  - s9:
      en: "{1s Confidence} {2v can be altered} {3 by equally subtle influences}."
      tr: "{1 Emin olma derecesi de}, {3 aynı ölçüde zor fark edilen etkilerle} {2 değiştirilebilir}."
    s10:
      en: "{1s An officer} {2 who smiles and says “well done”} {3v may unintentionally turn} {4 a hesitant guess} {5 into a firm belief}."
      tr: "{2 Gülümseyip “aferin” diyen} {1 bir polis memuru}, {4 tereddütlü bir tahmini} {3 istemeden} {5 sağlam bir inanca} {3 dönüştürebilir}."
    s11:
      en: "{1 By the time the case reaches court}, {2s the witness} {3v may have told} {4 the story} {5 dozens of times} and {6v forgotten} {7 ever having had doubts}."
      tr: "{1 Dava mahkemeye gelene kadar} {2 tanık} {4 olayı} {5 onlarca kez} {3 anlatmış} ve {7 bir zamanlar kuşku duyduğunu} {6 unutmuş} {3 olabilir}."
      structure: modal-perfect
      note: "“may have” hem “told” hem “forgotten” için geçerlidir: “anlatmış ve unutmuş olabilir”. İkinci fiilde yinelenmemiştir."
    s12:
      en: "{1s The jury}, {2 which sees only this final version}, {3v finds} {4 it} {3 highly convincing}."
      tr: "{2 Yalnızca bu son anlatımı gören} {1 jüri} {4 onu} {3 son derece inandırıcı bulur}."
  - s13:
      en: "{1 Nevertheless}, {2sv it would be a mistake} {3 to dismiss eyewitness evidence entirely}."
      tr: "{1 Yine de} {3 görgü tanıklarının anlattıklarını tümüyle göz ardı etmek} {2 hata olur}."
    s14:
      en: "{1s Research} {2v suggests} {3 that confidence is a fairly good guide to accuracy}, {4 provided that it is recorded} {5 at the very first identification}."
      tr: "{1 Araştırmalar}, {5 daha ilk teşhiste} {4 kayda geçirilmesi koşuluyla}, {3 emin olma derecesinin doğruluk konusunda oldukça iyi bir gösterge olduğuna} {2 işaret ediyor}."
      structure: conditional
      note: "“provided that” burada “sağlamak” fiili değil, “only if” gücünde bir koşul bağlacıdır. Önceki yargı ancak bu koşulla geçerlidir."
    s15:
      en: "{1 To keep the procedure fair}, {2s many police forces} {3v now have} {4 the photographs} {3v presented} {5 by an officer} {6 who does not know who the suspect is}."
      tr: "{1 İşlemin adil kalması için} {2 birçok polis teşkilatı} {3 artık} {4 fotoğrafları}, {6 şüphelinin kim olduğunu bilmeyen} {5 bir memura} {3 göstertiyor}."
      structure: causative
      note: "“have + nesne + V3” bir işi başkasına yaptırmaktır. İşi yapan kişi “by” ile verilir."
    s16:
      en: "{1s Thompson and Cotton}, {2 who became friends} {3 after his release}, {4v have campaigned together} {5 for such reforms}."
      tr: "{3 Cotton’ın tahliyesinden sonra} {2 dost olan} {1 Thompson ile Cotton}, {5 bu tür reformlar için} {4 birlikte mücadele etti}."
keyWords:
  - { lemma: pick out, in: s2 }
  - { lemma: convict, in: s3 }
  - { lemma: testimony, in: s3 }
  - { lemma: fragment, in: s5 }
  - { lemma: reconstruct, in: s5 }
  - { lemma: subtle, in: s9 }
  - { lemma: hesitant, in: s10 }
  - { lemma: nevertheless, in: s13 }
  - { lemma: dismiss, in: s13 }
  - { lemma: provided that, in: s14 }
questions:
  q1:
    ask: What shows that Thompson’s mistake was an honest one?
    options:
      - She asked for the DNA test herself.
      - She told the court that she had doubts.
      - Knowing the facts did not change her memory.
      - She had been unable to get a proper look at her attacker.
    answer: C
    evidence: s4
    why: Gerçeği öğrendikten sonra bile o geceyi Cotton’ın yüzüyle hatırlaması, anısının gerçekten değiştiğini gösterir. Saldırganı iyi göremediği söylenmez; tersine, yüzünü incelemiştir.
  q2:
    ask: In the experiment by Loftus and Palmer, the two groups differed in
    options:
      - the amount of glass shown to them
      - the speed of the cars they watched
      - the time they had to wait
      - the wording of a question
    answer: D
    evidence: s7
    why: İki grup aynı filmi izledi; değişen yalnızca sorudaki fiildi. Arabaların hızı sorunun konusuydu, gruplar arasındaki fark değildi.
  q3:
    ask: It can be inferred that a jury may be misled because it
    options:
      - pays more attention to officers than to witnesses
      - hears the same story dozens of times
      - is shown photographs of one suspect
      - never sees how unsure the witness once was
    answer: D
    evidence: s12
    why: Jüri yalnızca kuşkuların silindiği son anlatımı görür. Olayı onlarca kez anlatan tanıktır; jüri bu anlatımları dinlemez.
  q4:
    ask: Which statement best expresses the writer’s view of a witness’s confidence?
    options:
      - It tells us almost nothing about what really happened.
      - It is worth most before others can affect it.
      - It fades as the trial comes closer.
      - It is more reliable after a week of thought.
    answer: B
    evidence: s14
    why: Yazara göre emin olma derecesi, dış etkilerle değişmeden, daha ilk teşhiste kaydedilirse iyi bir göstergedir. Hemen hiçbir şey göstermediğini söylemek, yazarın “hata” dediği toptan ret olur.
  g1:
    gap: Students may use a dictionary in the exam ____ it contains no handwritten notes.
    options: [in case, as though, so that, provided that]
    answer: D
    why: Sözlükte not bulunmaması, iznin koşuludur. “in case” bir olasılığa karşı önlem bildirir; koşul koymaz.
  g2:
    gap: The change in flavour was so ____ that only an expert could notice it.
    options: [hesitant, subtle, convincing, firm]
    answer: B
    why: Yalnızca uzmanın sezebildiği değişiklik zor fark edilen, yani “subtle” bir değişikliktir. “hesitant” kişilerin kararsızlığını anlatır; tadı nitelemez.
  g3:
    gap: There was not enough evidence to ____ her of theft, so she walked free.
    options: [convict, dismiss, reconstruct, blame]
    answer: A
    why: “convict someone of” birini bir suçtan mahkûm etmektir. “blame” anlamca yakındır ama “of” değil, “for” alır.
allowedSpellings: [Cotton, Thompson, mahkûm, hatırlayışımızda, yinelenmemiştir]
