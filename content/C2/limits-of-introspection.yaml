id: limits-of-introspection
level: C2
position: 7
title: Reasons made to order
summary: Seçimlerimizin nedenini gerçekten biliyor muyuz, yoksa sonradan mı uyduruyoruz?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [confabulation, introspection]
paragraphs:
  - s1:
      en: "{1 However ready we may be} {2 to impute self-deception to others}, {3s each of us} {4v claims} {5 unimpeded access} {6 to the workings of his or her own mind}."
      tr: "{2 Başkalarına kendini kandırma huyu yakıştırmaya} {1 ne kadar hazır olursak olalım}, {3 her birimiz} {6 kendi zihnimizin işleyişine} {5 engelsiz erişebildiğimizi} {4 ileri süreriz}."
      structure: concession
      note: "Hemen ardından sıfat gelen “However” “ancak” demek değildir: “ne kadar … olursa olsun”. Ana cümle virgülden sonra başlar."
    s2:
      en: "{1s That claim} {2v was dented} {3 in the 1970s}, {4 when} {5 Richard Nisbett and Timothy Wilson} {4 asked shoppers to appraise} {6 four pairs of stockings} {7 that were}, {8 unbeknown to them}, {7 identical}."
      tr: "{1 Bu iddia}, {3 1970’lerde} {5 Richard Nisbett ile Timothy Wilson} {4 müşterilerden}, {8 onlar bilmese de} {7 birbirinin aynısı olan} {6 dört çift çorabı} {4 değerlendirmelerini isteyince} {2 yara aldı}."
      senses: [unbeknown_to.prep]
    s3:
      en: "{1s The shoppers} {2v showed a pronounced preference} {3 for the pair on the far right}, {4v yet cited its superior texture} {5v and almost unanimously repudiated} {6 the suggestion that position had swayed them}."
      tr: "{1 Müşteriler} {3 en sağdaki çifti} {2 belirgin biçimde yeğledi}; {4 ama gerekçe olarak dokusunun üstünlüğünü gösterdi} {5 ve} {6 konumun kendilerini etkilediği fikrini} {5 neredeyse oy birliğiyle reddetti}."
    s4:
      en: "{1 In a later Swedish experiment}, {2s volunteers} {3 who had chosen the more attractive of two faces} {4v were surreptitiously handed} {5 the other photograph}; {6s most substitutions} {7v went unnoticed}, and {8s people} {9v fluently justified} {10 choices they had never made}."
      tr: "{1 Daha sonra İsveç’te yapılan bir deneyde}, {3 iki yüzden daha çekici olanı seçen} {2 gönüllülere} {4 gizlice} {5 öteki fotoğraf} {4 verildi}; {6 değişikliklerin çoğu} {7 fark edilmedi} ve {8 insanlar} {10 hiç yapmadıkları seçimleri} {9 duraksamadan gerekçelendirdi}."
  - s5:
      en: "{1s Such confabulation} {2v is distinct from lying}, {3 for the speaker is the first} {4 to be taken in by it}."
      tr: "{1 Bu tür masallama} {2 yalan söylemekten farklıdır}; {3 çünkü} {4 ona kanan} {3 ilk kişi konuşanın kendisidir}."
      senses: [take_in.pv]
    s6:
      en: "{1sv It appears that} {2 we concoct our motives} {3 from the same stock of plausible explanations} {4 that an onlooker would use}, {5 and then mistake the inference for a perception}."
      tr: "{1 Öyle görünüyor ki} {2 güdülerimizi}, {4 dışarıdan bakan birinin de kullanacağı} {3 aynı akla yatkın açıklamalar dağarcığından} {2 uyduruyoruz}, {5 sonra da bu çıkarımı bir algı sanıyoruz}."
      structure: hedging
      note: "“It appears that” ardından gelen iki yargıyı da (“concoct” ve “mistake”) kesin bilgi olmaktan çıkarır. “mistake A for B”, “A’yı B sanmak” demektir."
    s7:
      en: "{1s This} {2v need not mean} {3 that our accounts are usually spurious}, {4 since plausible explanations are often correct}."
      tr: "{1 Bu}, {3 anlattıklarımızın genellikle asılsız olduğu} {2 anlamına gelmek zorunda değildir}; {4 çünkü akla yatkın açıklamalar çoğu kez doğrudur}."
    s8:
      en: "{1s What is disconcerting} {2v is that} {3 the true ones and the false} {4 arrive} {5 with an equal sense of certainty}, {6 leaving} {7 introspection} {6 no means} {8 of auditing itself}."
      tr: "{1 Tedirgin edici olan} {2 şudur}: {3 Doğru olanlar da yanlış olanlar da} {5 aynı kesinlik duygusuyla} {4 gelir}, {6 bu da} {7 içe bakışa} {8 kendini denetleyecek} {6 hiçbir yol bırakmaz}."
      structure: ellipsis
      note: "“ones” önceki cümledeki açıklamaların yerini tutar; “the false” sözünden sonra o da düşmüştür: “the false ones”."
keyWords:
  - { lemma: impute, in: s1 }
  - { lemma: unimpeded, in: s1 }
  - { lemma: appraise, in: s2 }
  - { lemma: unbeknown to, in: s2 }
  - { lemma: pronounced, in: s3 }
  - { lemma: repudiate, in: s3 }
  - { lemma: surreptitiously, in: s4 }
  - { lemma: take in, in: s5 }
  - { lemma: concoct, in: s6 }
  - { lemma: onlooker, in: s6 }
  - { lemma: spurious, in: s7 }
  - { lemma: disconcerting, in: s8 }
questions:
  q1:
    ask: What was revealing about the shoppers’ behaviour?
    options:
      - They could detect differences that the researchers had missed.
      - They often changed their minds when asked to give a reason.
      - They denied the influence that had actually been at work.
      - They chose at random but were embarrassed to say so.
    answer: C
    evidence: s3
    why: Seçimi konum etkilemişti, ama müşteriler bunu reddedip dokuyu gerekçe gösterdi. Seçim rastgele değildi; sağdaki çifte belirgin bir yönelim vardı.
  q2:
    ask: The Swedish experiment adds to the earlier one by showing that
    options:
      - faces may be harder to remember than objects.
      - people tend to agree with whatever a scientist tells them.
      - attractiveness is judged by the position of a photograph.
      - reasons can be supplied even for a decision that was not one’s own.
    answer: D
    evidence: s4
    why: Gönüllüler hiç yapmadıkları bir seçimi gerekçelendirdi. Değişikliği çoğunlukla fark etmediler, ancak metin yüzlerle nesnelerin hatırlanmasını karşılaştırmıyor.
  q3:
    ask: According to the passage, we arrive at our own motives by
    options:
      - recalling what we felt at the moment of choice.
      - reasoning much as an outsider would.
      - selecting the ones that are likely to flatter us.
      - asking how other people have perceived us.
    answer: B
    evidence: s6
    why: Dışarıdan bakan birinin kullanacağı açıklamalardan çıkarım yapıyor, bunu doğrudan algı sanıyoruz. Ölçüt akla yatkınlık; gururumuzu okşayan açıklamayı seçtiğimiz söylenmiyor.
  q4:
    ask: What does the writer find most troubling about the findings?
    options:
      - Feeling sure of an explanation is no guide to its accuracy.
      - Most of the explanations we give are probably false.
      - Deliberate lies cannot be told apart from honest mistakes by listeners.
      - Plausible explanations are rejected too readily.
    answer: A
    evidence: s8
    why: Doğru ve yanlış açıklamalar aynı kesinlik duygusuyla geliyor. Yazar, açıklamaların çoğunun yanlış olduğu sonucuna ise varmıyor; akla yatkın olanlar çoğu kez doğru.
  g1:
    gap: Cameras were forbidden, so he filmed the meeting ____, with a phone hidden in his sleeve.
    options: [unanimously, surreptitiously, conspicuously, fluently]
    answer: B
    why: Kola saklanmış telefonla çekim gizlice (“surreptitiously”) yapılır. “conspicuously” “göze batacak biçimde” demektir ve saklamayla çelişir.
  g2:
    gap: The two boys ____ a story about a burglar to explain the window they had broken themselves.
    options: [concocted, repudiated, appraised, imputed]
    answer: A
    why: Camı kendileri kırdığına göre hırsız öyküsünü uydurmuşlardır (“concoct”). “repudiate” öyküyü reddetmek olurdu; bu da kırık camı açıklamaz.
  g3:
    gap: The link between the two trends proved ____, a mere accident of the way the data had been collected.
    options: [pronounced, unimpeded, spurious, enduring]
    answer: C
    why: Yalnızca veri toplama biçiminden doğan bir bağlantı gerçek değildir (“spurious”). “pronounced” bağlantının belirgin olduğunu söyler ve ardından gelen açıklamaya uymaz.
allowedSpellings: [erişebildiğimizi]
