id: kuhn-and-paradigms
level: C2
position: 25
title: Thomas Kuhn, reluctant revolutionary
summary: Bilim insanları bir kuramı bırakıp ötekine geçerken akılla mı hareket eder?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [paradigm, orbit]
paragraphs:
  - s1:
      en: "{1 Asked in 1947 to prepare lectures} {2 on the history of mechanics}, {3s the young physicist Thomas Kuhn} {4v was baffled} {5 that} {6 so acute an observer as Aristotle} {5 could have written such nonsense about motion}."
      tr: "{1 1947’de kendisinden} {2 mekanik tarihi üzerine} {1 ders hazırlaması istenen} {3 genç fizikçi Thomas Kuhn}, {6 Aristoteles kadar keskin bir gözlemcinin} {5 hareket konusunda böyle saçmalıklar yazabilmiş olmasına} {4 şaşıp kaldı}."
      structure: reduced-clause
      note: "Baştaki “Asked” edilgendir: İsteyen Kuhn değildir, ders hazırlaması ondan istenmiştir. Özne virgülden sonra gelir."
    s2:
      en: "{1 Then} {2v it dawned on him} {3s that Aristotle meant by “motion” change in general}, {4 including growth and ripening}, {5 and} {6s the apparent blunders} {7v arranged themselves} {8 into a coherent system}."
      tr: "{1 Derken} {3 Aristoteles’in “hareket” sözüyle}, {4 büyüme ve olgunlaşma da içinde olmak üzere} {3 genel olarak değişimi kastettiği} {2 kafasına dank etti} {5 ve} {6 büyük birer yanlış gibi görünen şeyler} {8 tutarlı bir sistem içinde} {7 yerli yerine oturdu}."
    s3:
      en: "{1 From that experience} {2v grew} {3s The Structure of Scientific Revolutions}, {4 the seminal book of 1962} {5 which denied that science advances} {6 by steadily adding one truth to another}."
      tr: "{5 Bilimin} {6 doğruları durmadan üst üste koyarak} {5 ilerlediğini yadsıyan} {4 1962 tarihli çığır açıcı kitap} {3 Bilimsel Devrimlerin Yapısı} {1 bu deneyimden} {2 doğdu}."
  - s4:
      en: "{1s Most research}, {2 Kuhn maintained}, {3v is conducted} {4 within a paradigm}, {5 an admired achievement} {6 that shows a community} {7 which puzzles are worth solving} {8 and what a solution should look like}."
      tr: "{2 Kuhn’a göre} {1 araştırmaların çoğu} {4 bir paradigmanın}, yani {6 bir topluluğa} {7 hangi bulmacaların çözülmeye değer olduğunu} {8 ve çözümün neye benzemesi gerektiğini} {6 gösteren} {5 hayranlık uyandırmış bir başarının} {4 içinde} {3 yürütülür}."
    s5:
      en: "{1 Far from testing this framework}, {2s its adherents} {3v take it for granted}, {4 playing down recalcitrant results} {5 or blaming them} {6 on the incompetence of the experimenter}."
      tr: "{2 Yandaşları}, {1 bu çerçeveyi sınamak şöyle dursun}, {4 kalıba uymayan sonuçları önemsiz göstererek} {5 ya da bunları} {6 deneyi yapanın beceriksizliğine} {5 yükleyerek} {3 onu sorgusuz kabul eder}."
      structure: contrast
      note: "“Far from + -ing” uzaklık bildirmez; beklenenin tam tersinin yapıldığını söyler: “… şöyle dursun”."
    s6:
      en: "{1s Such obstinacy} {2v is frequently rewarded}: {3 when Uranus strayed from its predicted orbit}, {4 astronomers kept faith with Newton}, {5 assumed that an unseen planet was responsible} {6 and promptly discovered Neptune}."
      tr: "{1 Bu tür bir inat} {2 sık sık ödüllendirilir}: {3 Uranüs öngörülen yörüngesinden sapınca} {4 gök bilimciler Newton’a bağlı kaldı}, {5 buna görünmeyen bir gezegenin yol açtığını varsaydı} {6 ve çok geçmeden Neptün’ü keşfetti}."
    s7:
      en: "{1s The same manoeuvre} {2v failed} {3 with Mercury}, {4 whose irregularities were explained} {5 only when Einstein recast gravity itself}, {6 yet} {7sv nothing} {6 at the time} {7 marked} {8 one puzzle as routine} {9 and the other as fatal}."
      tr: "{1 Aynı manevra}, {4 düzensizlikleri} {5 ancak Einstein kütle çekiminin kendisini yeniden biçimlendirince} {4 açıklanabilen} {3 Merkür’de} {2 sonuç vermedi}; {6 oysa o sırada} {7 hiçbir şey} {8 bulmacalardan birinin sıradan}, {9 ötekinin ölümcül} {7 olduğunu göstermiyordu}."
  - s8:
      en: "{1s A paradigm} {2v is discarded}, {3 on this account}, {4 only when confidence has ebbed} {5 and a rival is at hand}, {6 and even then} {7sv no neutral procedure can compel} {8 the doubters to capitulate}."
      tr: "{3 Bu anlayışa göre} {1 bir paradigma}, {4 ancak güven azaldığında} {5 ve elde bir rakip bulunduğunda} {2 bir kenara atılır}; {6 o zaman bile} {7 hiçbir tarafsız yöntem} {8 kuşkucuları teslim olmaya} {7 zorlayamaz}."
    s9:
      en: "{1s The two sides} {2v attach} {3 different meanings} {4 to the same terms} {5v and disagree} {6 about which problems matter}, {7 so that they talk past each other} {8 just as Kuhn had initially misread Aristotle}."
      tr: "{1 İki taraf} {4 aynı terimlere} {3 farklı anlamlar} {2 yükler} {5 ve} {6 hangi sorunların önemli olduğu konusunda} {5 anlaşamaz}; {7 bu yüzden}, {8 Kuhn başlangıçta Aristoteles’i nasıl yanlış anladıysa} {7 onlar da konuşurken birbirlerini öyle yanlış anlar}."
    s10:
      en: "{1 Provocatively}, {2sv he likened} {3 the transfer of allegiance} {4 to a religious conversion}, {5v and remarked} {6 that} {7 scientists after a revolution} {6 work in a different world}."
      tr: "{1 Kışkırtıcı bir tavırla}, {3 bağlılığın bir taraftan ötekine geçmesini} {4 din değiştirmeye} {2 benzetti} {5 ve} {7 bilim insanlarının bir devrimden sonra} {6 başka bir dünyada çalıştığını} {5 söyledi}."
  - s11:
      en: "{1 To Karl Popper}, {2 for whom relentless criticism was the hallmark of science}, {3s the docile specialist Kuhn described} {4v was a victim} {5 of bad teaching} {6 who deserved to be pitied}."
      tr: "{2 Amansız eleştiriyi bilimin ayırt edici özelliği sayan} {1 Karl Popper’a göre}, {3 Kuhn’un betimlediği uysal uzman}, {5 kötü eğitimin} {6 acınmayı hak eden} {4 bir kurbanıydı}."
      structure: relative-clause
      note: "“specialist” ile “Kuhn” arasında “whom” düşmüştür. “Kuhn described” uzmanı niteler; ana fiil hemen ardındaki “was” sözcüğüdür."
    s12:
      en: "{1s Imre Lakatos} {2v complained} {3 that} {4 the choice between theories} {3 had been reduced to mob psychology}, {5 while a sympathetic reader counted} {6 twenty-one distinct senses} {7 in which the nebulous word “paradigm” was used}."
      tr: "{1 Imre Lakatos}, {4 kuramlar arasındaki seçimin} {3 güruh psikolojisine indirgendiğinden} {2 yakındı}; {5 kitaba yakınlık duyan bir okur ise} {7 muğlak “paradigma” sözcüğünün kullanıldığı} {6 yirmi bir ayrı anlam} {5 saydı}."
    s13:
      en: "{1v More damaging}, {2 perhaps}, {1 is} {3s the objection} {4 that} {5 a historian who explains Aristotle} {6 to modern readers} {4 has thereby shown} {7 that the gulf between paradigms can be bridged}."
      tr: "{6 Günümüz okurlarına} {5 Aristoteles’i açıklayan bir tarihçinin} {7 paradigmalar arasındaki uçurumun aşılabileceğini} {4 böylece göstermiş olduğu yolundaki} {3 itiraz} ise {2 belki} {1 daha da yıkıcıdır}."
      structure: inversion
      note: "Sıfat öbeği başa alınmış, uzun özne sona bırakılmıştır. Düz sırası: “The objection that … is perhaps more damaging”."
  - s14:
      en: "{1s Kuhn} {2v was dismayed} {3 less by these opponents} {4 than by admirers} {5 who took him to have proved} {6 that science is merely politics conducted in laboratories}."
      tr: "{1 Kuhn}, {3 bu karşıtlarından çok}, {5 onun} {6 bilimin laboratuvarlarda yürütülen siyasetten ibaret olduğunu} {5 kanıtladığını sanan} {4 hayranları yüzünden} {2 üzüldü}."
      structure: gerund-infinitive
      note: "“take someone to have + V3” “birinin … yapmış olduğunu sanmak” demektir. Buradaki “take” fiilinin götürmekle ilgisi yoktur."
    s15:
      en: "{1sv He spent} {2 much of his later career} {3 disowning that conclusion}, {4 insisting} {5 that} {6 accuracy, simplicity and scope} {5 are good reasons for preferring a theory}, {7 even though reasonable people may weigh them differently}."
      tr: "{2 Meslek yaşamının sonraki bölümünün çoğunu} {3 bu sonucu sahiplenmeyi reddetmekle} {1 geçirdi}; {6 doğruluğun, yalınlığın ve kapsamın}, {7 makul insanlar bunları farklı tartabilse de}, {5 bir kuramı yeğlemek için iyi gerekçeler olduğunda} {4 ısrar etti}."
    s16:
      en: "{1 Indeed}, {2sv he regarded} {3 such disagreement} {4 as a form of insurance}, {5 since a community in which everyone judged alike} {6 would either chase every novelty} {7 or give none a hearing}."
      tr: "{1 Hatta} {3 bu tür görüş ayrılığını} {4 bir çeşit sigorta olarak} {2 görüyordu}; {5 çünkü herkesin aynı yargıya vardığı bir topluluk} {6 ya her yeniliğin peşinden koşar} {7 ya da hiçbirine kulak vermezdi}."
    s17:
      en: "{1s What he never conceded} {2v was that} {3 successive theories converge} {4 on a final description of nature}, {5 progress} {6 being} {5 for him, as for Darwin}, {6 a movement away from primitive beginnings} {7 with no appointed destination}."
      tr: "{1 Hiçbir zaman kabul etmediği şey}, {3 birbirini izleyen kuramların} {4 doğanın nihai bir betimine} {3 yaklaşmakta} {2 olduğuydu}; {5 çünkü ilerleme, Darwin için olduğu gibi onun için de}, {7 önceden belirlenmiş bir varış yeri olmayan}, {6 ilkel başlangıçlardan uzaklaşma hareketiydi}."
    s18:
      en: "{1s His most famous phrase}, {2 meanwhile}, {3v has escaped} {4 into the business world}, {5 where a paradigm shift may now denote} {6 a new way of selling mattresses}."
      tr: "{2 Bu arada} {1 en ünlü sözü} {4 iş dünyasına} {3 sıçramıştır}; {5 orada paradigma değişimi artık} {6 yatak satmanın yeni bir yolu} {5 anlamına gelebilmektedir}."
keyWords:
  - { lemma: dawn on, in: s2 }
  - { lemma: seminal, in: s3 }
  - { lemma: adherent, in: s5 }
  - { lemma: play down, in: s5 }
  - { lemma: recalcitrant, in: s5 }
  - { lemma: obstinacy, in: s6 }
  - { lemma: capitulate, in: s8 }
  - { lemma: allegiance, in: s10 }
  - { lemma: hallmark, in: s11 }
  - { lemma: docile, in: s11 }
  - { lemma: nebulous, in: s12 }
  - { lemma: disown, in: s15 }
questions:
  q1:
    ask: What resolved Kuhn’s puzzlement about Aristotle?
    options:
      - Finding that the worst errors were added by later copyists
      - Repeating the ancient observations for himself
      - Seeing that a key term had a wider sense
      - Learning that Aristotle cared little for physics
    answer: C
    evidence: s2
    why: Kuhn, “hareket” sözcüğünün her türlü değişimi kapsadığını fark edince metin tutarlı hâle geldi. Hatalar başkalarına yüklenmiyor; zaten hata olmadıkları anlaşılıyor.
  q2:
    ask: The cases of Uranus and Mercury together suggest that
    options:
      - there is no telling in advance which anomalies will overturn a theory.
      - loyalty to an established theory generally holds back discovery.
      - astronomers were careless in measuring the inner planets.
      - a single failed prediction is enough to bring down a paradigm.
    answer: A
    evidence: s7
    why: O dönemde hangi sapmanın sıradan, hangisinin ölümcül olduğunu gösteren bir işaret yoktu. Kurama bağlılığın keşfi engellediği söylenemez; Neptün bu bağlılık sayesinde bulunmuştur.
  q3:
    ask: Which criticism does the writer treat as turning Kuhn’s own work against him?
    options:
      - He praised a kind of researcher who had been badly taught.
      - He understood and conveyed an outlook foreign to his own.
      - He compared a change of theory to a change of faith.
      - He allowed his ideas to be taken up by commercial advertisers.
    answer: B
    evidence: s13
    why: Kuhn Aristoteles’i bugünün okuruna anlatabildiğine göre paradigmalar arasındaki uçurum aşılabilir. Kötü eğitim eleştirisi Popper’ındır ve Kuhn’un kendi başarısına dayanmaz.
  q4:
    ask: Why did Kuhn value differences of judgement among scientists?
    options:
      - They reveal the political interests behind research.
      - They guarantee that theories approach the final truth.
      - They prevent simplicity from counting for more than accuracy.
      - They spread the risk of backing or ignoring new ideas.
    answer: D
    evidence: s16
    why: Herkes aynı yargıya varsaydı topluluk ya her yeniliğe kapılır ya da hepsini dışlardı; ayrılık bir sigortadır. Kuramların nihai doğruya yaklaştığını ise Kuhn hiç kabul etmemiştir.
  g1:
    gap: Anxious to avoid a panic, officials ____ the leak, calling it a minor technical matter.
    options: [dawned on, blew up, seized on, played down]
    answer: D
    why: Sızıntıya küçük bir teknik mesele demek onu önemsiz göstermektir (“play down”). “seize on” bir şeyi fırsat bilip öne çıkarmaktır; paniği önleme amacıyla çelişir.
  g2:
    gap: The proposal is so ____ that no two members of the committee agree on what it means.
    options: [nebulous, docile, explicit, lucid]
    answer: A
    why: Anlamı üzerinde uzlaşılamayan öneri muğlaktır (“nebulous”). “explicit” açık seçik demektir; öyle olsa herkes aynı şeyi anlardı.
  g3:
    gap: With no food left and no hope of relief, the defenders were forced to ____ and open the gates.
    options: [disown, prevail, capitulate, persevere]
    answer: C
    why: Kapıları açan savunucular teslim olmuştur (“capitulate”). “persevere” direnmeyi sürdürmek demektir ve kapıları açmakla bağdaşmaz.
allowedSpellings: [biçimlendirince, Imre, Kuhn, tartabilse, hâle, dışlardı]
