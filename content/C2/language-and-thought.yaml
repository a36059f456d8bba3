id: language-and-thought
level: C2
position: 11
title: Does language shape thought?
summary: Ana dilimiz düşüncemize sınır mı çiziyor, yoksa yalnızca dikkatimizi mi yönlendiriyor?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1s Few ideas} {2v have proved as seductive}, {3 or as awkward to test}, {4 as the notion} {5 that} {6 our mother tongue} {5 determines} {7 what we are capable of thinking}."
      tr: "{1 Çok az fikir}, {7 neleri düşünebileceğimizi} {6 ana dilimizin} {5 belirlediği} {4 görüşü kadar} {2 cezbedici} {3 ya da sınanması güç} {2 olmuştur}."
      structure: comparison
      note: "“Few … as … as X” dolaylı bir üstünlük bildirir: X kadar çekici olan neredeyse yoktur. İki sıfat da sondaki tek “as”e bağlanır."
    s2:
      en: "{1s Its best-known proponent}, {2 Benjamin Lee Whorf}, {3v maintained} {4 that} {5 the Hopi of Arizona}, {6 whose language supposedly lacked any reference to time}, {4 inhabited a universe} {7 profoundly unlike ours}."
      tr: "{1 Bu görüşün en tanınmış savunucusu} {2 Benjamin Lee Whorf}, {6 dillerinde sözde zamana hiçbir gönderme bulunmayan} {5 Arizonalı Hopilerin} {7 bizimkinden çok farklı} {4 bir evrende yaşadığını} {3 ileri sürüyordu}."
    s3:
      en: "{1 For all its eloquence}, {2s the argument} {3v was circular}, {4 since the chief evidence} {5 that the Hopi thought differently} {6 was that they spoke differently}."
      tr: "{1 Anlatımının bütün etkileyiciliğine rağmen} {2 bu sav} {3 döngüseldi}; {4 çünkü} {5 Hopilerin farklı düşündüğünün} {4 başlıca kanıtı} {6 farklı konuşmalarıydı}."
      structure: concession
      note: "Buradaki “for all”, “hepsi için” değil “despite” demektir. Bir üstünlük kabul edilir, asıl yargı virgülden sonra gelir."
    s4:
      en: "{1 When} {2 subsequent fieldwork} {1 documented} {3 an abundance of Hopi expressions for time}, {4s the whole enterprise} {5v fell into disrepute}, {6 and} {7s cautious scholars} {8v learnt to avoid it}."
      tr: "{2 Sonraki saha çalışmaları} {3 Hopi dilinde zamanla ilgili çok sayıda ifade} {1 belgeleyince} {4 bu girişim bütünüyle} {5 itibarını yitirdi} {6 ve} {7 temkinli araştırmacılar} {8 ondan uzak durmayı öğrendi}."
  - s5:
      en: "{1s The strong version of the thesis} {2v is indeed untenable}: {3 were we unable to entertain concepts} {4 for which we had no words}, {5 nobody could ever learn} {6 a new term}."
      tr: "{1 Tezin katı biçimi} {2 gerçekten de savunulamaz}: {4 Sözcük karşılığını bilmediğimiz} {3 kavramları aklımızdan geçiremeseydik} {5 hiç kimse hiçbir zaman} {6 yeni bir terim} {5 öğrenemezdi}."
      structure: inversion
      note: "“were we unable” soru değildir; “if we were unable” koşulunun devrik biçimidir. Sonucu “nobody could” ile başlar."
    s6:
      en: "{1s A subtler possibility} {2v was raised} {3 by the linguist Roman Jakobson}, {4 who observed} {5 that languages differ} {6 less in what they may convey} {7 than in what they must}."
      tr: "{1 Daha incelikli bir olasılık}, {5 dillerin} {6 neyi aktarabildiklerinden çok} {7 neyi aktarmak zorunda oldukları bakımından} {5 ayrıştığını} {4 belirten} {3 dil bilimci Roman Jakobson tarafından} {2 gündeme getirildi}."
      structure: ellipsis
      note: "Sondaki “must”tan sonra “convey” düşmüştür. “less in A than in B” kalıbında ağırlık B’dedir: “A’dan çok B bakımından”."
    s7:
      en: "{1s Turkish speakers recounting a past event} {2v are obliged to signal} {3 whether they witnessed it} {4 or know of it only indirectly}, {5 a matter on which} {6 English speakers} {7 can remain conveniently vague}."
      tr: "{1 Geçmişteki bir olayı anlatan Türkçe konuşurları}, {3 olaya tanık mı olduklarını} {4 yoksa onu yalnızca dolaylı yoldan mı bildiklerini} {2 belirtmek zorundadır}; {6 İngilizce konuşurları} ise {5 bu konuyu} {7 işlerine geldiği gibi muğlak bırakabilir}."
    s8:
      en: "{1 Repeated over a lifetime}, {2s such obligations} {3v might plausibly instil} {4 habits of attention} {5 that persist} {6 even when nothing is being said}."
      tr: "{2 Bu tür zorunlulukların}, {1 bir ömür boyu yinelendiğinde}, {6 hiçbir şey söylenmezken bile} {5 süren} {4 dikkat alışkanlıkları} {3 aşılayabileceği akla yatkındır}."
  - s9:
      en: "{1s The most compelling evidence} {2v comes} {3 from Guugu Yimithirr}, {4 an Aboriginal language of northern Australia} {5 that uses compass directions} {6 where English would use left and right}."
      tr: "{1 En ikna edici kanıt}, {6 İngilizcenin sağ ve sol diyeceği yerde} {5 pusula yönlerini kullanan} {4 bir Kuzey Avustralya Aborjin dili olan} {3 Guugu Yimithirr dilinden} {2 gelir}."
    s10:
      en: "{1 Unable to locate so much as a cup} {2 without knowing where north lies}, {3s its traditional speakers} {4v keep track of their bearings} {5 with uncanny accuracy}, {6 even in unfamiliar terrain}."
      tr: "{3 Bu dilin}, {2 kuzeyin nerede olduğunu bilmeden} {1 bir fincanın yerini bile tarif edemeyen} {3 geleneksel konuşurları}, {6 tanımadıkları arazide dahi} {4 yön duygularını} {5 akıl almaz bir isabetle} {4 korur}."
      structure: idiom
      note: "Olumsuz bağlamda “so much as” miktar karşılaştırmaz, “bile” anlamı verir: “bir fincanı bile”."
    s11:
      en: "{1 In the laboratory}, {2 meanwhile}, {3s Russians}, {4 who have separate basic words} {5 for light and dark blue}, {6v have been found to discriminate} {7 marginally faster} {8 between shades} {9 that straddle this boundary}."
      tr: "{2 Öte yandan} {1 laboratuvarda}, {5 açık ve koyu mavi için} {4 ayrı temel sözcükleri olan} {3 Rusların}, {9 bu sınırın iki yanına düşen} {8 tonları} {7 az da olsa daha hızlı} {6 ayırt ettiği bulunmuştur}."
    s12:
      en: "{1 Tellingly}, {2s the advantage} {3v vanished} {4 when} {5 participants} {4 had to rehearse a string of digits silently}, {6 which suggests} {7 that language was intervening in the task} {8 without having permanently altered perception}."
      tr: "{1 Manidar biçimde}, {5 katılımcılar} {4 bir rakam dizisini içlerinden yinelemek zorunda kalınca} {2 bu üstünlük} {3 ortadan kalkmıştır}; {6 bu da} {7 dilin}, {8 algıyı kalıcı olarak değiştirmiş olmaksızın} {7 göreve müdahale ettiğini} {6 düşündürmektedir}."
      structure: relative-clause
      note: "Virgülden sonraki “which” rakamları değil, önceki yargının tamamını gösterir. Türkçede “bu da” diye sürdürün."
  - s13:
      en: "{1s Sceptics} {2v retort} {3 that} {4 a fraction of a second} {3 hardly constitutes a worldview}, {5 and that} {6 several celebrated findings} {5 have failed to recur} {7 when the experiments were repeated}."
      tr: "{1 Kuşkucular}, {4 saniyenin küçük bir bölümünün} {3 pek de dünya görüşü sayılamayacağını} {5 ve} {6 ses getirmiş birkaç bulgunun} {7 deneyler tekrarlandığında} {5 yeniden elde edilemediğini} {2 söyleyerek karşı çıkıyor}."
    s14:
      en: "{1sv Nor is it easy} {2 to disentangle a language} {3 from the way of life that sustains it}, {4 for people who range across open country} {5 have ample reason} {6 to know where north is}, {7 whatever their grammar}."
      tr: "{2 Bir dili} {3 onu ayakta tutan yaşam biçiminden} {2 ayrıştırmak} {1 da kolay değildir}; {4 çünkü açık arazide dolaşan insanların}, {7 dil bilgileri ne olursa olsun}, {6 kuzeyin nerede olduğunu bilmek için} {5 bolca nedeni vardır}."
      structure: inversion
      note: "“Nor” yeni bir olumsuz yargı ekler ve “is it” sırasını getirir. Ortadaki “for” ise edat değil, “çünkü” anlamında bağlaçtır."
    s15:
      en: "{1s Much of the remaining quarrel} {2v boils down to} {3 how large an effect must be} {4 before it deserves to be called profound}, {5 a question} {6 that no experiment can settle}."
      tr: "{1 Geriye kalan tartışmanın büyük kısmı}, {3 bir etkinin} {4 derin diye nitelenmeyi hak etmesi için} {3 ne kadar büyük olması gerektiğinden} {2 ibarettir}; {5 bu da} {6 hiçbir deneyin çözemeyeceği} {5 bir sorudur}."
      senses: [boil_down_to.pv]
    s16:
      en: "{1s Whorf}, {2 who earned his living} {3 inspecting factories for fire hazards}, {4v would presumably be gratified} {5 by the revival of his hypothesis}, {6 if somewhat dismayed} {7 to find it measured in milliseconds}."
      tr: "{2 Geçimini} {3 fabrikaları yangın tehlikesine karşı denetleyerek} {2 sağlayan} {1 Whorf}, {7 milisaniyelerle ölçüldüğünü görünce} {6 biraz hayal kırıklığına uğrasa da} {5 hipotezinin yeniden canlanmasından} {4 herhâlde memnun olurdu}."
      structure: concession
      note: "“if + sıfat” burada koşul bildirmez; “though” gibi okunur: “biraz hayal kırıklığına uğrasa da”."
keyWords:
  - { lemma: seductive, in: s1 }
  - { lemma: for all, in: s3 }
  - { lemma: disrepute, in: s4 }
  - { lemma: untenable, in: s5 }
  - { lemma: recount, in: s7 }
  - { lemma: instil, in: s8 }
  - { lemma: uncanny, in: s10 }
  - { lemma: straddle, in: s11 }
  - { lemma: tellingly, in: s12 }
  - { lemma: retort, in: s13 }
  - { lemma: disentangle, in: s14 }
  - { lemma: boil down to, in: s15 }
questions:
  q1:
    ask: What flaw does the writer find in the logic of Whorf’s case?
    options:
      - It treated one small community as typical of humanity.
      - It used the thing to be explained as its own proof.
      - It assumed that the Hopi spoke much as Europeans did.
      - It confused ideas about time with ideas about space.
    answer: B
    evidence: s3
    why: Yazar savı döngüsel buluyor; Hopilerin farklı konuşması hem farklı düşünmeleriyle açıklanıyor hem de bunun kanıtı sayılıyor. Küçük bir topluluktan genelleme yapmak akla yatkın bir eleştiri olsa da metinde yok.
  q2:
    ask: Turkish is mentioned in order to show that
    options:
      - certain distinctions cannot be put into English at all
      - witnesses remember events better than those who hear of them
      - new terms are learnt more readily in some languages
      - one grammar forces a choice that another leaves optional
    answer: D
    evidence: s7
    why: Türkçe, olaya tanık olunup olunmadığını belirtmeyi zorunlu kılıyor; İngilizcede bu isteğe bağlı. İngilizcenin bu ayrımı hiç aktaramadığı söylenmiyor, yalnızca belirsiz bırakabildiği söyleniyor.
  q3:
    ask: What can be inferred from the effect of rehearsing digits?
    options:
      - The Russians’ edge depended on words being available at that moment.
      - Early vocabulary had made a lasting change to the Russians’ vision.
      - Numbers and colours are stored together in a Russian speaker’s memory.
      - The participants had been guessing in the earlier part of the task.
    answer: A
    evidence: s12
    why: Dil başka bir işle meşgul edilince üstünlük kayboluyor; demek ki sözcükler tam o anda devrede. Görme kalıcı olarak değişmiş olsaydı fark rakamlar yinelenirken de sürerdi.
  q4:
    ask: In the writer’s view, why is the dispute likely to continue?
    options:
      - The languages that matter most to it are dying out.
      - Sceptics have refused to repeat the celebrated experiments.
      - It turns on a judgement about what counts as important.
      - Existing instruments cannot time such brief reactions.
    answer: C
    evidence: s15
    why: Tartışma, bir etkinin ne zaman “derin” sayılacağında düğümleniyor ve bunu deney çözemez. Sorun ölçüm araçlarında değildir; etkiler milisaniyelerle zaten ölçülebiliyor.
  g1:
    gap: "____ its technical brilliance, the film left most of its audience bored."
    options: [By virtue of, In lieu of, For all, For want of]
    answer: C
    why: Teknik ustalık ile sıkılan seyirci arasında karşıtlık var; “for all” “rağmen” demektir. “by virtue of” (sayesinde) ustalığı sıkıntının nedeni yapardı.
  g2:
    gap: Once the letters were shown to be forgeries, the theory built on them became ____ and was abandoned.
    options: [untenable, seductive, uncanny, compelling]
    answer: A
    why: Dayanağı sahte çıkan kuram “untenable” (savunulamaz) olur. “compelling” (ikna edici) olsaydı terk edilmezdi.
  g3:
    gap: Good coaches try to ____ a sense of discipline in their youngest players.
    options: [recount, straddle, retort, instil]
    answer: D
    why: “instil something in someone” birine bir duygu ya da alışkanlık aşılamaktır. “recount” yaşanmış olayları anlatmaktır; birine bir özellik kazandırmayı karşılamaz.
allowedSpellings: [aktarabildiklerinden, konuşurları, Whorf, milisaniyelerle, herhâlde]
