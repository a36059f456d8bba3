id: kultepe-merchant-letters
level: B2
position: 2
title: Business mail, four thousand years old
summary: Kültepe tabletlerinde borçlar, kaçakçılık ve kocasına sitem eden bir kadın.
topic: history
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [clay, tablet, merchant, tin]
paragraphs:
  - s1:
      en: "{1s Many ancient records} {2v were written} {3 to praise kings} {4 or to count their property}."
      tr: "{1 Eski çağ kayıtlarının birçoğu} {3 kralları övmek} {4 ya da onların mallarını saymak için} {2 yazılmıştır}."
    s2:
      en: "{1s The clay tablets} {2 found at Kültepe, near Kayseri}, {3v are exceptional} {4 because the vast majority} {5 come from private homes}."
      tr: "{2 Kayseri yakınlarındaki Kültepe’de bulunan} {1 kil tabletler} ise {3 sıra dışıdır}, {4 çünkü büyük çoğunluğu} {5 özel konutlardan çıkmıştır}."
      structure: reduced-clause
      note: "“found” yüklem değildir; “which were found” yapısının kısalmış hâlidir ve tabletleri niteler. Asıl yüklem daha sonra gelir: “are exceptional”."
    s3:
      en: "{1 Numbering about 23,000}, {2sv they preserve} {3 the letters, contracts and legal disputes} {4 of merchants} {5 who settled there nearly four thousand years ago}."
      tr: "{1 Sayıları 23.000 dolayında olan} {2 bu tabletler}, {5 yaklaşık dört bin yıl önce buraya yerleşen} {4 tüccarların} {3 mektuplarını, sözleşmelerini ve hukuki anlaşmazlıklarını} {2 günümüze taşıyor}."
  - s4:
      en: "{1s These traders} {2v came} {3 from Assur}, {4 a city on the Tigris} {5 roughly a thousand kilometres away}."
      tr: "{1 Bu tüccarlar}, {5 aşağı yukarı bin kilometre uzakta}, {4 Dicle kıyısında bir kent olan} {3 Asur’dan} {2 geliyordu}."
    s5:
      en: "{1s Their donkeys} {2v spent} {3 about six weeks} {4 on the road}, {5 loaded with fine textiles and with tin}, {6 which was indispensable for making bronze}."
      tr: "{1 Eşekleri}, {5 kaliteli kumaşlarla ve} {6 tunç yapımı için vazgeçilmez olan} {5 kalayla yüklü olarak} {4 yolda} {3 altı hafta kadar} {2 geçiriyordu}."
    s6:
      en: "{1 Despite the expense of the journey}, {2s the trade} {3v was highly lucrative}, {4 since tin could be sold in Anatolia} {5 for double its original price}."
      tr: "{1 Yolculuğun masrafına rağmen} {2 bu ticaret} {3 son derece kazançlıydı}, {4 çünkü kalay Anadolu’da} {5 alış fiyatının iki katına} {4 satılabiliyordu}."
      structure: cause-result
      note: "“since” burada “-den beri” değil, “çünkü” demektir. Ardından bir başlangıç zamanı değil, kazancın nedeni geliyor."
  - s7:
      en: "{1s Local rulers} {2v guaranteed} {3 the safety of the roads} {4 and, in return}, {5v imposed taxes} {6 on the goods} {7 that passed along them}."
      tr: "{1 Yerel hükümdarlar} {3 yolların güvenliğini} {2 garanti ediyor}, {4 karşılığında da} {7 bu yollardan geçen} {6 mallara} {5 vergi koyuyordu}."
    s8:
      en: "{1s Some merchants} {2v evaded} {3 these charges} {4 by taking a risky route} {5 known as “the narrow track”}."
      tr: "{1 Bazı tüccarlar} {5 “dar yol” diye bilinen} {4 riskli bir güzergâhı kullanarak} {3 bu vergilerden} {2 kaçıyordu}."
    s9:
      en: "{1sv They must have trusted} {2 their messengers}, {3 for they discussed such illegal plans} {4 quite openly} {5 in writing}."
      tr: "{2 Ulaklarına} {1 güvenmiş olmalılar}, {3 zira bu tür yasa dışı planları} {5 yazılı olarak} {4 gayet açıkça} {3 tartışıyorlardı}."
      structure: modal-perfect
      note: "“must have + V3” zorunluluk değil, geçmişe dair güçlü bir çıkarım bildirir. Çıkarımın dayanağı, “zira” anlamındaki “for” ile verilmiş."
  - s10:
      en: "{1s The business} {2v also relied on} {3 the women who remained in Assur}, {4 where they produced much of the cloth} {5 and negotiated with lenders} {6 on behalf of their absent husbands}."
      tr: "{1 Bu ticaret}, {3 Asur’da kalan kadınlara} {2 da dayanıyordu}; {4 bu kadınlar orada kumaşın önemli bir bölümünü üretiyor} {5 ve} {6 uzaktaki kocaları adına} {5 alacaklılarla pazarlık ediyordu}."
    s11:
      en: "{1s Their letters} {2v can be remarkably frank}."
      tr: "{1 Bu kadınların mektupları} {2 şaşılacak kadar açık sözlü olabiliyor}."
    s12:
      en: "{1s One wife} {2v observes} {3 that a neighbour has built two houses} {4 since her husband left}, and {5v demands to know} {6 when they will do the same}."
      tr: "{1 Bir kadın}, {4 kocası gittiğinden beri} {3 bir komşunun iki ev yaptırdığını} {2 belirtiyor} ve {6 kendilerinin aynısını ne zaman yapacağını} {5 ısrarla soruyor}."
  - s13:
      en: "{1 Around 1835 BC}, {2s a fire} {3v swept through} {4 the merchants’ district}, {5 forcing the inhabitants to flee} {6 without their documents}."
      tr: "{1 MÖ 1835 dolaylarında} {2 bir yangın} {4 tüccar mahallesini} {3 sardı} {5 ve mahalle sakinlerini} {6 belgelerini alamadan} {5 kaçmak zorunda bıraktı}."
    s14:
      en: "{1 If they had written on paper}, {2s nothing} {3v would have survived}."
      tr: "{1 Kâğıda yazmış olsalardı} {2 hiçbir şey} {3 günümüze ulaşmazdı}."
      structure: conditional
      note: "“If + had V3, would have V3” geçmişte gerçekleşmemiş bir durumu anlatır. Gerçek bunun tersidir: kâğıda yazmadılar ve belgeler kaldı."
    s15:
      en: "{1 Instead}, {2s the flames} {3v baked} {4 the clay} {3v hard}, and {5s some letters} {6v were still sealed} {7 in their clay envelopes} {8 when archaeologists lifted them from the ruins}."
      tr: "{1 Oysa} {2 alevler} {4 kili} {3 pişirip sertleştirdi} ve {5 bazı mektuplar}, {8 arkeologlar onları yıkıntılardan çıkardığında} {6 hâlâ} {7 kil zarflarının içinde} {6 mühürlü duruyordu}."
keyWords:
  - { lemma: dispute, in: s3 }
  - { lemma: indispensable, in: s5 }
  - { lemma: despite, in: s6 }
  - { lemma: lucrative, in: s6 }
  - { lemma: impose, in: s7 }
  - { lemma: evade, in: s8 }
  - { lemma: rely on, in: s10 }
  - { lemma: on behalf of, in: s10 }
  - { lemma: frank, in: s11 }
  - { lemma: inhabitant, in: s13 }
questions:
  q1:
    ask: According to the writer, what makes the Kültepe tablets unusual?
    options:
      - They list the property of several kings.
      - They record private affairs.
      - They are the earliest writing found anywhere.
      - They were written in more than one local language.
    answer: B
    evidence: s2
    why: Tabletlerin çoğu özel konutlardan çıkmıştır ve tüccar ailelerinin işlerini anlatır. Kralların mallarını saymak, yazarın bu tabletlerden ayırdığı öteki eski kayıtların özelliğidir.
  q2:
    ask: It can be inferred that a merchant who took “the narrow track”
    options:
      - reached Anatolia in under six weeks
      - had to carry cloth instead of tin
      - was careful never to mention it in his letters
      - accepted more danger for lower costs
    answer: D
    evidence: s8
    why: Bu yol riskliydi ama vergiden kurtarıyordu; yani tüccar masrafını azaltmak için tehlikeyi göze alıyordu. Mektuplarda gizlendiği doğru değildir, bu planlar açıkça yazılıyordu.
  q3:
    ask: What does the text say about the merchants’ wives?
    options:
      - They made goods and handled money matters at home.
      - They followed their husbands to Anatolia.
      - They earned money by building houses for others.
      - They paid the taxes that local rulers demanded.
    answer: A
    evidence: s10
    why: Kadınlar Asur’da kumaş üretiyor ve alacaklılarla pazarlık ediyordu. Ev yaptıran kişi mektupta sözü edilen komşudur; kadınların bu yolla para kazandığı söylenmez.
  q4:
    ask: What point does the writer make about the fire?
    options:
      - It was started by people who owed money.
      - It destroyed the records that were kept on paper.
      - It helped to save what the merchants left.
      - It ended all trade with Assur.
    answer: C
    evidence: s15
    why: Alevler kili pişirip sertleştirdiği için geride bırakılan tabletler korunmuştur. Kâğıt yalnızca bir varsayım olarak anılır; tüccarlar kâğıt kullanmıyordu.
  g1:
    gap: ____ the high cost of transport, the firm still managed to make a profit.
    options: [Although, Because of, Despite, Whereas]
    answer: C
    why: Boşluktan sonra isim öbeği var ve “still managed” karşıtlık kuruyor, bu yüzden “Despite” gerekir. “Although” anlamca yakındır ama özne ve yüklem ister.
  g2:
    gap: The city council plans to ____ heavy fines on factories that pollute the river.
    options: [impose, evade, preserve, settle]
    answer: A
    why: “impose a fine on” birine ceza kesmek demektir. “evade” cezadan kaçmayı anlatır; bunu belediye değil, fabrikalar yapmak ister.
  g3:
    gap: The spice trade was so ____ that a single voyage could make a captain rich for life.
    options: [frank, absent, narrow, lucrative]
    answer: D
    why: Tek seferde zengin eden bir ticaret kazançlıdır. “narrow” dar, sınırlı demektir ve zenginleşmeyi açıklamaz.
allowedSpellings: [Kâğıda, Kültepe, hâlidir, güzergâhı, kâğıda, kâğıt]
