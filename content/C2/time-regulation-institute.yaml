id: time-regulation-institute
level: C2
position: 21
title: Tanpınar and the bureaucracy of time
summary: Saatleri Ayarlama Enstitüsü aslında kiminle alay ediyor?
topic: arts
exams: [YDS, YÖKDİL]
topicTerms: [satire, institute]
paragraphs:
  - s1:
      en: "{1s A state} {2 that has replaced its calendar}, {3 its alphabet and its headgear} {4 within a few years} {5v might be forgiven for supposing} {6 that} {7 the inner lives of its citizens} {6 can likewise be adjusted by decree}."
      tr: "{4 Birkaç yıl içinde} {2 takvimini}, {3 alfabesini ve şapkasını} {2 değiştirmiş} {1 bir devletin}, {7 yurttaşlarının iç dünyasının da} {6 aynı şekilde kararnameyle ayarlanabileceğini} {5 sanması hoş görülebilir}."
      structure: idiom
      note: "“might be forgiven for supposing” gerçek bir aftan söz etmez; sanının anlaşılır ama yanlış olduğunu sezdirir."
    s2:
      en: "{1s Ahmet Hamdi Tanpınar}, {2 who witnessed these reforms} {3 and briefly sat in parliament}, {4v lampooned} {5 that supposition} {6 in} {7 The Time Regulation Institute}, {6 a novel first serialised in 1954}."
      tr: "{2 Bu devrimlere tanık olan} {3 ve kısa bir süre milletvekilliği yapan} {1 Ahmet Hamdi Tanpınar}, {5 bu sanıyı}, {6 ilk kez 1954’te tefrika edilen} {7 Saatleri Ayarlama Enstitüsü} {6 romanında} {4 hicvetti}."
    s3:
      en: "{1s Its narrator, the hapless Hayri İrdal}, {2v drifts} {3 from one humiliation to another} {4 until he is rescued} {5 by Halit Ayarcı}, {6 an exuberant entrepreneur} {7 who regards facts} {8 as a failure of imagination}."
      tr: "{1 Romanın anlatıcısı bahtsız Hayri İrdal}, {7 gerçekleri} {8 bir hayal gücü eksikliği} {7 sayan} {6 coşkulu girişimci} {5 Halit Ayarcı tarafından} {4 kurtarılana dek} {3 bir aşağılanmadan ötekine} {2 sürüklenir}."
  - s4:
      en: "{1 Together} {2sv they found} {3 an agency} {4 whose ostensible purpose} {5 is to synchronise the nation’s clocks}, {6 and so to reclaim} {7 the countless hours} {8 forfeited through inaccurate watches}."
      tr: "{1 İkisi birlikte}, {4 görünürdeki amacı} {5 ülkenin saatlerini birbirine uydurmak}, {6 böylece} {8 ayarsız saatler yüzünden yitirilen} {7 sayısız saati} {6 geri kazanmak} {5 olan} {3 bir kurum} {2 kurarlar}."
    s5:
      en: "{1 Having no discernible function}, {2s the institute} {3v flourishes}: {4 departments proliferate}, {5 relatives are installed in sinecures}, {6 and the public cheerfully submits} {7 to a preposterous system of fines} {8 that offers discounts to repeat offenders}."
      tr: "{1 Gözle görülür hiçbir işlevi olmadığından} {2 enstitü} {3 gelişip serpilir}: {4 Şubeler hızla çoğalır}, {5 akrabalar arpalıklara yerleştirilir}, {6 halk da} {8 suçu yineleyenlere indirim sunan} {7 akıl almaz bir para cezası sistemine} {6 seve seve boyun eğer}."
      structure: reduced-clause
      note: "Baştaki “Having …” neden bildirir: “… olmadığından”. İroni de buradadır; işlevsizlik, başarının nedeni gibi sunulur."
    s6:
      en: "{1 Since} {2 even the most modern enterprise} {3 requires a pedigree}, {4s Hayri} {5v is instructed} {6 to write the biography} {7 of a seventeenth-century master of timekeeping} {8 who labours under the disadvantage} {9 of never having existed}."
      tr: "{2 En modern girişime bile} {3 bir soy kütüğü gerektiği} {1 için} {4 Hayri’ye}, {9 hiç yaşamamış olmak gibi} {8 bir talihsizliği bulunan} {7 bir on yedinci yüzyıl saat üstadının} {6 yaşam öyküsünü yazması} {5 emredilir}."
    s7:
      en: "{1 So warmly} {2v is} {3s the book} {2 received} {4 by credulous readers} {5 that its author}, {6 who dreads exposure}, {7 begins to look like} {8 the only obstacle to his hero’s existence}."
      tr: "{3 Kitap} {4 safdil okurlarca} {1 öyle sıcak} {2 karşılanır} {5 ki} {6 foyasının meydana çıkmasından ödü kopan} {5 yazarı}, {8 kahramanının varlığının önündeki tek engel} {7 gibi görünmeye başlar}."
      structure: inversion
      note: "“So + zarf” başa alınınca “is” öznenin önüne geçer. Düz sırası: “The book is received so warmly that …”."
  - s8:
      en: "{1sv It is tempting} {2 to enlist the novel} {3 on the side of nostalgia}, {4 as a lament for an authentic Ottoman world} {5 dismantled by officials} {6 in thrall to the West}."
      tr: "{2 Romanı}, {6 Batı’nın büyüsüne kapılmış} {5 memurların yıktığı} {4 sahici bir Osmanlı dünyasına ağıt sayarak} {3 nostaljinin safına} {2 katmak} {1 insana cazip gelir}."
    s9:
      en: "{1v There is}, {2 admittedly}, {3s a wistful tenderness} {4 in the portrait of Nuri Efendi}, {5 the old timekeeper} {6 to whom Hayri was apprenticed} {7 and who treated broken watches} {8 as if they were ailing souls}."
      tr: "{2 Gerçi} {6 Hayri’nin yanında çıraklık ettiği} {7 ve bozuk saatlere} {8 hasta ruhlarmış gibi} {7 davranan} {5 yaşlı muvakkit} {4 Nuri Efendi’nin portresinde} {3 özlem dolu bir şefkat} {1 vardır}."
    s10:
      en: "{1 Yet} {2 much as Tanpınar cherished the old culture}, {3sv he populates} {4 his narrator’s childhood} {5 with alchemists, treasure hunters and parasites} {6 who are} {7 every bit as} {6 deluded} {7 as the bureaucrats who succeed them}."
      tr: "{1 Ne var ki} {2 Tanpınar eski kültürü her ne kadar el üstünde tutsa da} {4 anlatıcısının çocukluğunu}, {7 sonradan yerlerini alan bürokratlarla aynı ölçüde} {6 hayale kapılmış} {5 simyacılar, define avcıları ve asalaklarla} {3 doldurur}."
      structure: concession
      note: "Cümleciğin başındaki “much as” miktar karşılaştırmaz; “although … very much” demektir: “her ne kadar çok … -sa da”."
      senses: [much_as.link]
    s11:
      en: "{1s The psychoanalyst} {2 who reproaches Hayri} {3 for having the wrong dreams}, {4 and supplies him with a list of suitable ones}, {5v differs} {6 from these charlatans} {7 chiefly in having studied in Vienna}."
      tr: "{3 Yanlış rüyalar gördüğü için} {2 Hayri’yi azarlayan} {4 ve eline uygun rüyaların listesini veren} {1 psikanalist}, {6 bu şarlatanlardan} {7 esas olarak Viyana’da okumuş olmasıyla} {5 ayrılır}."
  - s12:
      en: "{1s What the satire exposes}, {2 then}, {3v is} {4 less modernity itself than} {3 the habit} {5 of acquiring its trappings} {6 in the hope that} {7 the substance will turn up afterwards}."
      tr: "{2 Demek ki} {1 hicvin açığa vurduğu şey}, {4 modernliğin kendisinden çok}, {7 özü arkadan gelir} {6 umuduyla} {5 onun dış göstergelerini edinme} {3 alışkanlığıdır}."
      structure: comparison
      note: "“less A than B” yapısında ağırlık B’dedir: “A’dan çok B”. “less” sözcüğünü “daha az modernlik” diye çevirmeyin."
    s13:
      en: "{1v Nor is} {2s anyone} {1 simply a victim}, {3 for the pretence survives} {4 only because} {5 clerks, journalists and dignitaries} {6 all find it profitable} {7 to connive at it}."
      tr: "{1 Üstelik} {2 kimse} {1 salt kurban da değildir}; {3 çünkü bu aldatmaca}, {4 ancak} {5 memurların, gazetecilerin ve ileri gelenlerin} {6 hepsi} {7 ona göz yummayı} {6 kârlı bulduğu} {4 için} {3 ayakta kalır}."
      senses: [connive.v]
    s14:
      en: "{1s Hayri himself}, {2 who protests his scepticism} {3 while pocketing his salary}, {4v is} {5 so plausible and so self-pitying} {4 a witness} {6 that the reader ends up} {7 making excuses for him}."
      tr: "{3 Bir yandan maaşını cebe indirirken} {2 bir yandan da bu işe inanmadığını ısrarla söyleyen} {1 Hayri’nin kendisi}, {5 öyle inandırıcı ve kendine öyle acıyan} {4 bir tanıktır} {6 ki okur sonunda kendini} {7 ona mazeret ararken} {6 bulur}."
  - s15:
      en: "{1s The limits of this collective enthusiasm} {2v emerge} {3 when} {4 the staff}, {5 having applauded an outlandish design for their headquarters}, {3 indignantly refuse} {6 to have} {7 anything of the sort} {6 inflicted on their own homes}."
      tr: "{1 Bu ortak coşkunun sınırları}, {5 merkez binaları için çizilen tuhaf tasarımı alkışlamış olan} {4 çalışanlar}, {7 benzer bir şeyin} {6 kendi evlerine dayatılmasını} {3 öfkeyle reddedince} {2 ortaya çıkar}."
    s16:
      en: "{1s Innovation}, {2 it appears}, {3v commands} {4 their wholehearted devotion} {5 for precisely as long as} {6 it is conducted at public expense} {7 and at a safe distance from the kitchen}."
      tr: "{2 Anlaşılan} {1 yenilik}, {5 ancak ve ancak} {6 kamu parasıyla} {7 ve mutfaktan güvenli bir uzaklıkta} {6 yürütüldüğü} {5 sürece} {4 onların yürekten bağlılığını} {3 kazanmaktadır}."
    s17:
      en: "{1 When the authorities finally order} {2 that the institute be dissolved}, {3s Ayarcı} {4v secures} {5 one last concession} {6 that any seasoned civil servant would appreciate}."
      tr: "{1 Yetkililer sonunda} {2 enstitünün kapatılmasını} {1 emredince} {3 Ayarcı}, {6 her deneyimli memurun değerini bileceği} {5 son bir ödün} {4 koparır}."
      structure: subjunctive
      note: "“order that” ardından fiil yalın kalır (“be dissolved”). Olup bitmiş bir işi değil, yapılması isteneni anlatır: “kapatılmasını”."
    s18:
      en: "{1s The task of winding it up} {2v is entrusted} {3 to a permanent liquidation committee}, {4 on which} {5 places are found} {6 for the existing employees}."
      tr: "{1 Kurumu tasfiye etme görevi}, {4 içinde} {6 mevcut çalışanlara} {5 yer bulunan} {3 daimî bir tasfiye komisyonuna} {2 emanet edilir}."
keyWords:
  - { lemma: lampoon, in: s2 }
  - { lemma: hapless, in: s3 }
  - { lemma: forfeit, in: s4 }
  - { lemma: proliferate, in: s5 }
  - { lemma: sinecure, in: s5 }
  - { lemma: preposterous, in: s5 }
  - { lemma: credulous, in: s7 }
  - { lemma: wistful, in: s9 }
  - { lemma: much as, in: s10 }
  - { lemma: trappings, in: s12 }
  - { lemma: connive, in: s13 }
  - { lemma: indignantly, in: s15 }
questions:
  q1:
    ask: Why does Hayri write the life of the seventeenth-century master?
    options:
      - He hopes to repay a debt to the man who trained him.
      - Readers have begun to complain about the fines.
      - The new organisation needs to appear rooted in the past.
      - A forgotten scholar’s papers have just come into Ayarcı’s hands.
    answer: C
    evidence: s6
    why: En modern girişime bile bir soy kütüğü gerektiği için kitap Hayri’ye ısmarlanıyor. Unutulmuş bir bilginin belgeleri söz konusu olamaz; bu kişi hiç yaşamamıştır.
  q2:
    ask: On what grounds does the writer resist a nostalgic reading of the novel?
    options:
      - The old order has its own share of fantasists.
      - Tanpınar felt little affection for Ottoman culture.
      - Nuri Efendi turns out to have deceived his apprentice.
      - The reformers are shown to achieve most of their aims.
    answer: A
    evidence: s10
    why: Hayri’nin çocukluğundaki insanlar da bürokratlar kadar hayale kapılmıştır. Tanpınar’ın eski kültürü sevmediği doğru değil; metin onu el üstünde tuttuğunu söylüyor.
  q3:
    ask: What does the remark about Vienna imply about the psychoanalyst?
    options:
      - His years abroad have left him unable to follow his patient’s speech.
      - His training lets him see through the alchemists.
      - His ideas are too advanced for his colleagues.
      - Little but his credentials sets him apart from a fraud.
    answer: D
    evidence: s11
    why: Psikanalisti şarlatanlardan ayıran başlıca şey Viyana’da okumuş olmasıdır; yaptığı iş onlarınkinden farksızdır. Eğitiminin ona üstün bir kavrayış kazandırdığını düşünmek ironiyi kaçırmak olur.
  q4:
    ask: The episode of the employees’ homes suggests that they
    options:
      - resent the money spent on the headquarters.
      - welcome change provided that it does not touch their private lives.
      - have secretly been working to get the institute closed down.
      - believe in the project more sincerely than its founder does.
    answer: B
    evidence: s16
    why: Çalışanlar yeniliği ancak kamu parasıyla ve kendi evlerinden uzakta yapıldığında destekliyor. Merkez binasına harcanan paraya kızmıyorlar; o tasarımı alkışlamışlardı.
  g1:
    gap: "____ I would like to attend the wedding, I simply cannot afford the flight."
    options: [Inasmuch as, Much as, As soon as, Provided that]
    answer: B
    why: İstek ile imkânsızlık arasında karşıtlık var; “much as” bunu verir. “inasmuch as” gerekçe bildirir, oysa gitmek istemek parasızlığın nedeni değildir.
  g2:
    gap: Only the most ____ customer would believe that a bracelet can cure diabetes.
    options: [discerning, wistful, sceptical, credulous]
    answer: D
    why: Böyle bir iddiaya ancak kolay inanan (“credulous”) biri kanar. “sceptical” kuşkucu demektir; öyle biri buna en son inanır.
  g3:
    gap: Once the licence fee was scrapped, street stalls began to ____, and within a year their number had tripled.
    options: [proliferate, connive, dwindle, stagnate]
    answer: A
    why: Sayının üçe katlanması hızla çoğalmayı (“proliferate”) gösterir. “dwindle” de sayı için kullanılır ama azalmak demektir.
allowedSpellings: [Tanpınar, Ahmet, yineleyenlere, ruhlarmış, psikanalist, kârlı, Hayri, daimî, Nuri, Psikanalisti, imkânsızlık]
