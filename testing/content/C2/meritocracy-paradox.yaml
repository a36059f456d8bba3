id: meritocracy-paradox
level: C2
position: 1
title: The trouble with deserving success
summary: Liyakat düzeni, yıkmayı vadettiği ayrıcalıkları nasıl yeniden üretiyor?
topic: society
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [meritocracy, merit]
paragraphs:
  - s1:
      en: "{1s Few writers} {2v can have been misread} {3 as thoroughly as the sociologist Michael Young}, {4 who popularised the word “meritocracy”} {5 in 1958} {6 and lived to hear} {7 politicians adopt it as a slogan}."
      tr: "{4 “Meritokrasi” sözcüğünü} {5 1958’de} {4 yaygınlaştıran} {6 ve} {7 siyasetçilerin onu slogan olarak benimsediğini} {6 duyacak kadar yaşayan} {3 sosyolog Michael Young kadar baştan sona} {2 yanlış anlaşılmış} {1 pek az yazar} {2 olsa gerek}."
      structure: modal-perfect
      note: "“Few … can have been …” geçmişe dönük güçlü bir tahmindir: “… olmuş pek az kişi olsa gerek”. Buradaki “can” yetenek bildirmez."
    s2:
      en: "{1s His book} {2v was a satire}, {3 set in a future Britain} {4 where} {5 intelligence and effort} {4 have supplanted birth} {6 as the route to power}, {7sv and it ends} {8 with} {9 its complacent narrator} {8 killed in an uprising}."
      tr: "{1 Kitabı}, {6 iktidara giden yol olarak} {5 zekâ ile çabanın} {4 soyun yerini aldığı} {3 geleceğin Britanya’sında geçen} {2 bir hicivdi} {7 ve} {9 hâlinden fazlasıyla memnun anlatıcısının} {8 bir ayaklanmada öldürülmesiyle} {7 sona erer}."
    s3:
      en: "{1s That the joke was lost on so many} {2v is understandable}, {3 since} {4 the principle he mocked} {5 seems beyond reproach} {6 when the alternative is} {7 handing out jobs to the minister’s nephews}."
      tr: "{1 Şakayı bunca kişinin anlamamış olması} {2 anlaşılır bir şeydir}; {3 çünkü} {6 öteki seçenek} {7 işleri bakanın yeğenlerine dağıtmak} {6 olunca}, {4 alaya aldığı ilke} {5 kusursuz görünür}."
      structure: noun-clause
      note: "Baştaki “That” “şu” demek değildir; “is” fiiline kadar uzanan özneyi başlatır. “be lost on someone” ise “birince anlaşılmamak” demektir."
  - s4:
      en: "{1s The first difficulty} {2v is that} {3 a fair contest} {4 tends to erode} {5 the conditions of its own fairness} {6 as soon as the winners have children}."
      tr: "{1 İlk güçlük} {2 şudur}: {3 Adil bir yarış}, {6 kazananlar çocuk sahibi olur olmaz}, {5 kendisini adil kılan koşulları} {4 aşındırma eğilimi gösterir}."
    s5:
      en: "{1s Parents} {2 who have risen} {3 by virtue of their own ability} {4v cannot bequeath} {5 their posts}, {6sv but they can buy} {7 tutors, quiet bedrooms} {8 and houses near the most sought-after schools}."
      tr: "{3 Kendi yetenekleri sayesinde} {2 yükselmiş} {1 anne babalar} {5 makamlarını} {4 miras bırakamaz}; {6 ama} {7 özel öğretmenlerin, sessiz odaların} {8 ve en gözde okullara yakın evlerin} {6 parasını ödeyebilirler}."
    s6:
      en: "{1s Their offspring} {2 then} {3v outperform} {4 poorer rivals} {5 in examinations that are scrupulously marked}, {6 so that} {7 privilege is entrenched} {8 without anyone having to cheat}."
      tr: "{2 Ardından} {1 çocukları}, {5 titizlikle değerlendirilen sınavlarda} {4 daha yoksul rakiplerini} {3 geride bırakır}; {6 böylece} {8 kimsenin hile yapmasına gerek kalmadan} {7 ayrıcalık kökleşir}."
      structure: cause-result
      note: "Virgülden sonra gelen “so that” burada amaç değil sonuç bildirir: “böylece”. “anyone”, “having to cheat” eyleminin öznesidir."
      senses: [entrench.v]
    s7:
      en: "{1s What goes into the system} {2 as money} {3v comes out} {4 as merit}, {5 bearing a certificate} {6 that makes its origins} {7 awkward to mention} {8 and easy to forget}."
      tr: "{1 Sisteme} {2 para olarak} {1 giren şey}, {6 kökenini} {7 anmayı yakışıksız}, {8 unutmayı ise kolay} {6 kılan} {5 bir belge taşıyarak} {4 liyakat olarak} {3 çıkar}."
  - s8:
      en: "{1 Even if} {2 every such advantage} {1 were abolished}, {3s a deeper objection} {4v would remain}, {5 namely that nobody earns} {6 the talents with which he or she is born}."
      tr: "{2 Bu türden her avantaj} {1 ortadan kaldırılsaydı bile} {3 daha derin bir itiraz} {4 geçerliliğini korurdu}: {5 Hiç kimse} {6 doğuştan getirdiği yetenekleri} {5 emeğiyle kazanmaz}."
    s9:
      en: "{1v Nor is it to our credit} {2s that society happens to prize them}: {3 a gifted programmer} {4 would have been of little use} {5 to a medieval village} {6 with a harvest to bring in}."
      tr: "{2 Toplumun tesadüfen bu yeteneklere değer vermesi} {1 de bizim marifetimiz değildir}: {3 Yetenekli bir yazılımcı}, {6 kaldırılacak hasadı olan} {5 bir Orta Çağ köyünün} {4 pek işine yaramazdı}."
      structure: inversion
      note: "“Nor” başa gelince fiil öznenin önüne geçer ve cümle olumsuz okunur: “… de değildir”. “it” yer tutar; asıl özne “that” ile başlayan bölümdür."
    s10:
      en: "{1s Defenders of the ideal} {2v tend to gloss over this} {3 by appealing to hard work}, {4 yet} {5s even diligence}, {6 as the philosopher John Rawls observed}, {7v owes much} {8 to a fortunate upbringing}."
      tr: "{1 Bu ideali savunanlar} {3 sıkı çalışmayı öne sürerek} {2 bunu geçiştirme eğilimindedir}; {4 oysa} {6 filozof John Rawls’un belirttiği gibi}, {5 çalışkanlık bile} {8 elverişli koşullarda yetişmiş olmaya} {7 çok şey borçludur}."
  - s11:
      en: "{1s Young’s gravest worry}, {2 however}, {3v concerned} {4 what people would come to believe} {5 about themselves} {6 once they were persuaded} {7 that the ranking was just}."
      tr: "{2 Ne var ki} {1 Young’ın en ciddi kaygısı}, {4 insanların} {7 sıralamanın adil olduğuna} {6 bir kez ikna olduktan sonra} {5 kendileri hakkında} {4 neye inanmaya başlayacaklarıyla} {3 ilgiliydi}."
    s12:
      en: "{1s An aristocrat} {2v might at least suspect} {3 that his estate was an accident}, {4 while the labourer who worked it} {5 could find solace} {6 in knowing himself the cleverer man}."
      tr: "{1 Bir aristokrat}, {3 mülkünün bir rastlantı eseri olduğundan} {2 hiç değilse kuşkulanabilirdi}; {4 o toprağı işleyen ırgat ise} {6 kendisinin daha akıllı olduğunu bilerek} {5 teselli bulabilirdi}."
    s13:
      en: "{1 Remove} {2 the element of acknowledged luck}, {1 and} {3s the successful} {4v succumb to hubris}, {5 while the rest are invited} {6 to read their disappointments} {7 as an accurate verdict on their worth}."
      tr: "{2 Şansın da bir payı olduğu kabulünü} {1 ortadan kaldırırsanız} {3 başarılı olanlar} {4 kibre yenik düşer}; {5 geri kalanlardan ise} {6 hayal kırıklıklarını} {7 kendi değerleri hakkında verilmiş isabetli bir hüküm olarak} {6 yorumlamaları} {5 beklenir}."
      structure: conditional
      note: "“Emir + and + cümle” kalıbı gizli bir koşuldur: “Remove …, and …” = “If you remove …, …”. “the successful” çoğul bir addır: “başarılı olanlar”."
    s14:
      en: "{1 The more nearly} {2 a society} {1 approaches} {3 equality of opportunity}, {4 therefore}, {5 the less} {6s its elite} {7v feels it owes} {8 to those left behind}, and {9 the more bitterly} {10sv they resent it}."
      tr: "{4 Dolayısıyla} {2 bir toplum} {3 fırsat eşitliğine} {1 ne kadar yaklaşırsa}, {6 o toplumun seçkinleri} {7 kendilerini} {8 geride kalanlara} {5 o kadar az} {7 borçlu hisseder}, {10 onlar da seçkinlere} {9 o kadar derinden} {10 içerler}."
      structure: correlative
      note: "“The more …, the less …, and the more …”: ilk bölüm koşuldur (“ne kadar”), sonraki iki bölüm onun sonuçlarıdır (“o kadar”). Sondaki “it”, “its elite” yerine geçer."
  - s15:
      en: "{1sv None of this is an argument} {2 for choosing surgeons by lottery}, and {3s even the sternest critics} {4v would presumably prefer} {5 their own operations to be performed} {6 by whoever came top of the class}."
      tr: "{1 Bunların hiçbiri} {2 cerrahları kurayla seçmenin} {1 gerekçesi değildir}; {3 en sert eleştirmenler bile} {4 herhâlde} {5 kendi ameliyatlarını} {6 sınıfını birincilikle bitirmiş kişinin} {5 yapmasını} {4 yeğlerdi}."
    s16:
      en: "{1s Their complaint} {2v is that} {3 we conflate} {4 two questions}: {5 who should be given a job}, {6 and how much wealth, security and esteem} {7 ought to come with it}."
      tr: "{1 Onların şikâyeti} {2 şudur}: {4 İki soruyu}, yani {5 bir işin kime verilmesi gerektiği} {6 ile} {7 bu işin beraberinde} {6 ne kadar servet, güvence ve saygınlık} {7 getirmesi gerektiğini} {3 birbirine karıştırıyoruz}."
    s17:
      en: "{1s Competence} {2v settles} {3 the first} {4 tolerably well}, {5v but has nothing to say} {6 about whether the surgeon should earn} {7 three or thirty times as much} {8 as the person who disinfects the operating theatre}."
      tr: "{1 Yetkinlik} {3 ilk soruyu} {4 yeterince iyi} {2 çözer}; {5 ama} {6 cerrahın} {8 ameliyathaneyi dezenfekte eden kişinin} {7 üç katını mı yoksa otuz katını mı} {6 kazanması gerektiği konusunda} {5 söyleyecek sözü yoktur}."
    s18:
      en: "{1 It is} {2 on that second question} {1 that} {3s the winners}, {4 so eloquent about the rules of the race}, {5v have been} {6 conspicuously} {5 reticent}."
      tr: "{4 Yarışın kuralları konusunda onca güzel konuşan} {3 kazananlar}, {1 işte} {2 bu ikinci soruda} {6 göze batacak ölçüde} {5 ketum kalmıştır}."
      structure: cleft
      note: "“It is … that” çerçevesi “on that second question” öbeğini vurgular. İlk “that” “o” anlamındadır; çerçeveyi kapatan ikincisidir."
keyWords:
  - { lemma: supplant, in: s2 }
  - { lemma: complacent, in: s2 }
  - { lemma: beyond reproach, in: s3 }
  - { lemma: by virtue of, in: s5 }
  - { lemma: bequeath, in: s5 }
  - { lemma: scrupulously, in: s6 }
  - { lemma: entrench, in: s6 }
  - { lemma: gloss over, in: s10 }
  - { lemma: solace, in: s12 }
  - { lemma: hubris, in: s13 }
  - { lemma: conflate, in: s16 }
  - { lemma: reticent, in: s18 }
questions:
  q1:
    ask: Why, in the writer’s view, was Young’s book so widely misunderstood?
    options:
      - Its narrator argued more persuasively than the author had intended.
      - Politicians quoted it before most readers had had a chance to see it.
      - Its target looks admirable when set beside favouritism.
      - Its picture of the future was too remote to be taken as a warning.
    answer: C
    evidence: s3
    why: Yazara göre öteki seçenek işleri bakanın yeğenlerine dağıtmak, yani kayırmacılık olunca liyakat ilkesi kusursuz görünüyor. Siyasetçilerin sözcüğü benimsemesi yanlış anlamanın nedeni değil, sonucudur.
  q2:
    ask: What does the writer mean by saying that money “comes out as merit”?
    options:
      - Advantages that were paid for end up looking like personal achievement.
      - Examiners are inclined to be lenient with wealthy candidates.
      - Able people are generally rewarded with the highest salaries.
      - Public spending on schools can uncover talent among the poor.
    answer: A
    evidence: s7
    why: Ailenin parasıyla sağlanan üstünlük sınav başarısına dönüşüyor ve kökeni unutuluyor. Değerlendirenlerin zenginleri kayırdığı söylenemez; sınavlar titizlikle değerlendiriliyor, kimse hile yapmıyor.
  q3:
    ask: The aristocrat and the labourer are mentioned in order to show that
    options:
      - landowners used to feel a legal duty towards those who served them.
      - intelligence was once valued more highly in the countryside.
      - resentment of the rich was sharper when rank was inherited.
      - an openly unfair order left room for humility and self-respect.
    answer: D
    evidence: s12
    why: Eski düzende aristokrat şanslı olduğunu sezebiliyor, ırgat da yoksulluğunu kendi değerinin ölçüsü saymıyordu. Öfkenin o dönemde daha keskin olduğu savı metnin tersidir; içerleme fırsat eşitliğine yaklaştıkça artıyor.
  q4:
    ask: Which position is closest to that of the critics described in the last paragraph?
    options:
      - Chance should decide between candidates for the most desirable posts.
      - Ability may decide appointments without justifying the size of the rewards.
      - Everyone who works in the same institution should be paid the same.
      - Examination results are a poor guide to who will be competent in a profession.
    answer: B
    evidence: s16
    why: Eleştirmenler işin kime verileceği ile o işin ne kadar kazandıracağını ayrı sorular sayıyor. Herkese eşit ücret istedikleri söylenmiyor; sorgulanan, farkın üç kat mı otuz kat mı olacağıdır.
  g1:
    gap: The brochure praises the hotel’s sea views but ____ the fact that it stands beside a motorway, mentioning it only in tiny print.
    options: [dwells on, hinges on, stems from, glosses over]
    answer: D
    why: Olumsuz bir ayrıntıyı yalnızca küçük puntoyla anmak onu geçiştirmektir (“gloss over”). “dwell on” tam tersine bir konunun üzerinde uzun uzun durmak demektir.
  g2:
    gap: He is entitled to Irish citizenship ____ having an Irish-born mother.
    options: [in defiance of, by virtue of, on behalf of, for fear of]
    answer: B
    why: Vatandaşlık hakkının dayanağı annenin doğum yeridir; “by virtue of” “sayesinde” demektir. “on behalf of” “adına” anlamına gelir ve gerekçe bildirmez.
  g3:
    gap: Though happy to chat about her novels, she is notoriously ____ about her private life and refuses all questions on it.
    options: [reticent, eloquent, candid, complacent]
    answer: A
    why: Soruları yanıtlamayan kişi ketumdur (“reticent”). “candid” de “about” ile kullanılır ama “açık sözlü” demektir ve soruları reddetmekle çelişir.
allowedSpellings: [herhâlde, Meritokrasi, zekâ, hâlinden, başlayacaklarıyla, şikâyeti, geçiştirmektir]
