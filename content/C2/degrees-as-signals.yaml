id: degrees-as-signals
level: C2
position: 10
title: What is an employer buying with a degree?
summary: Üniversite insanı gerçekten geliştiriyor mu, yoksa yalnızca etiketliyor mu?
topic: education
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [signalling]
paragraphs:
  - s1:
      en: "{1s Anyone sufficiently brazen} {2v could sit at the back of lectures} {3 at a great university} {4 for four years} {5v and acquire much of its education for nothing}, {6 yet} {7sv hardly anybody troubles to do so}."
      tr: "{1 Yeterince yüzsüz olan herkes} {3 seçkin bir üniversitede} {4 dört yıl boyunca} {2 dersleri arka sıradan dinleyebilir} {5 ve oradaki eğitimin büyük bölümünü bedavaya edinebilir}; {6 oysa} {7 neredeyse kimse bu zahmete girmez}."
    s2:
      en: "{1s Those who have paid}, {2 meanwhile}, {3v rejoice} {4 when a class is cancelled}, {5 which is peculiar behaviour} {6 in customers} {7 who are purportedly there to buy knowledge}."
      tr: "{1 Parasını ödemiş olanlar} {2 ise} {4 bir ders iptal edilince} {3 bayram eder}; {5 bu}, {7 sözde bilgi satın almak için orada bulunan} {6 müşteriler için} {5 tuhaf bir davranıştır}."
      structure: relative-clause
      note: "Virgülden sonraki “which” “class” sözcüğünü değil, önceki yargının tamamını, yani öğrencilerin sevinmesini karşılar."
  - s3:
      en: "{1s The orthodox explanation} {2 of why graduates command higher salaries} {3v is that} {4 study hones their abilities}, {5 making them more productive} {6 in much the way that investment improves a farm}."
      tr: "{2 Mezunların neden daha yüksek maaş aldığına ilişkin} {1 yerleşik açıklama}, {4 öğrenimin onların yeteneklerini bilediği} {5 ve} {6 yatırımın bir çiftliği geliştirmesine çok benzer biçimde} {5 onları daha üretken kıldığı} {3 yönündedir}."
    s4:
      en: "{1 In 1973} {2s the economist Michael Spence} {3v demonstrated} {4 that the same premium could arise} {5 even if universities imparted nothing of value whatsoever}."
      tr: "{1 1973’te} {2 iktisatçı Michael Spence}, {5 üniversiteler değerli hiçbir şey kazandırmasa bile} {4 aynı ücret farkının doğabileceğini} {3 gösterdi}."
    s5:
      en: "{1s All that is required} {2v is that} {3 employers be unable to gauge aptitude directly}, {4 and that able people find} {6 the ordeal} {5 less arduous than others do}."
      tr: "{1 Gereken tek şey}, {3 işverenlerin yeteneği doğrudan ölçemiyor} {4 ve yetenekli kişilerin} {6 bu çileyi} {5 başkalarına kıyasla daha az çetin} {4 buluyor} {2 olmasıdır}."
      structure: subjunctive
      note: "Gereklilik bildiren “required” yüzünden “that” cümleciğinde “are” yerine yalın “be” kullanılmıştır. “All that …” burada “tek şey” demektir."
    s6:
      en: "{1s A diploma} {2 then} {3v attests to} {4 intelligence, tenacity and a tolerance for tedium} {5 that its holder possessed on arrival}, {6 rather as} {7 a jeweller’s certificate} {8 raises the price of a stone} {9 without improving it}."
      tr: "{2 Bu durumda} {1 diploma}, {6 bir bakıma} {7 kuyumcu sertifikasının} {8 bir taşın fiyatını}, {9 onu iyileştirmeden} {8 artırması} {6 gibi}, {5 sahibinin daha okula başlarken taşıdığı} {4 zekâya, azme ve sıkıcılığa katlanma gücüne} {3 tanıklık eder}."
      senses: [attest.v]
  - s7:
      en: "{1s Proponents of this signalling theory} {2v make much of the finding} {3 that the final year of a course} {4 appears to pay far better} {5 than any of the preceding ones}."
      tr: "{1 Bu sinyal kuramını savunanlar}, {3 bir programın son yılının} {5 önceki yılların herhangi birinden} {4 çok daha fazla kazandırıyor gibi göründüğü} {2 bulgusuna büyük önem verir}."
    s8:
      en: "{1 Unless professors withhold everything useful} {2 until the last term}, {3s a student who drops out just before graduation} {4v ought to be} {5 nearly as valuable as one who stays}, {6 and} {7s the market} {8v emphatically disagrees}."
      tr: "{1 Hocalar işe yarar ne varsa} {2 son döneme} {1 saklamıyorsa}, {3 mezuniyetten hemen önce okulu bırakan bir öğrencinin} {5 neredeyse devam eden kadar değerli} {4 olması gerekir}; {7 piyasa} {6 ise} {8 kesinlikle aynı fikirde değildir}."
      structure: conditional
      note: "“Unless …” bilerek saçma bir olasılık sunar. Yazar bunun doğru olmadığını varsayıyor; sondaki “and” da karşıtlık taşır."
    s9:
      en: "{1s Their opponents} {2v counter} {3 that} {4 those who quit} {3 may differ in ways no survey captures}, {5 and that} {6 a false signal} {5 would soon be found out} {7 once a recruit’s shortcomings became apparent at work}."
      tr: "{1 Karşıtları} ise {4 okulu bırakanların} {3 hiçbir anketin yakalayamadığı yönlerden farklı olabileceğini} {5 ve} {7 işe alınan kişinin eksikleri iş başında belli olunca} {6 yanlış bir sinyalin} {5 çabucak açığa çıkacağını} {2 öne sürerek karşılık verir}."
    s10:
      en: "{1sv They can also point to} {2 a leading Colombian university} {3 that curtailed its economics and business courses} {4 while admitting students of the same calibre}, {5 whereupon its graduates’ earnings fell}."
      tr: "{1 Ayrıca} {2 Kolombiya’nın önde gelen bir üniversitesini} {1 örnek gösterebilirler}: {3 Bu üniversite}, {4 aynı nitelikte öğrenciler almayı sürdürürken} {3 iktisat ve işletme programlarını kısaltmış}, {5 bunun üzerine mezunlarının kazancı düşmüştür}."
    s11:
      en: "{1s Few on either side} {2v deny} {3 that both forces operate}, {4 presumably in different proportions} {5 for the dentist} {6 and for the classicist who goes into banking}."
      tr: "{1 Her iki tarafta da pek az kişi}, {3 iki etkenin birden rol oynadığını} {2 yadsır}; {4 bunların oranları ise} {5 diş hekimi için} {6 ve bankacılığa giren klasik filolog için} {4 muhtemelen farklıdır}."
      structure: quantifier
      note: "“Few … deny” iki olumsuz anlamı birleştirir ve “hemen herkes kabul eder” sonucunu verir."
  - s12:
      en: "{1 To the individual} {2s the controversy} {3v is largely immaterial}, {4 since the salary is equally welcome} {5 whichever theory accounts for it}."
      tr: "{1 Birey açısından} {2 bu tartışma} {3 büyük ölçüde önemsizdir}; {4 çünkü} {5 onu hangi kuram açıklarsa açıklasın} {4 maaş aynı ölçüde makbuldür}."
    s13:
      en: "{1 For a government deciding what to subsidise}, {2 by contrast}, {3s a great deal} {4v is at stake}, {5 because skill enlarges the national income} {6 whereas a signal mostly rearranges the queue for it}."
      tr: "{2 Buna karşılık} {1 neye mali destek vereceğine karar veren bir hükûmet için} {4 kazanılacak ya da yitirilecek} {3 çok şey} {4 vardır}; {5 çünkü beceri ulusal geliri büyütür}, {6 sinyal ise çoğunlukla o gelirden pay alma sırasını değiştirir}."
    s14:
      en: "{1s One spectator who stands up at a concert} {2v sees better}; {3 when the whole audience follows suit}, {4s the view} {5v is as it was} {6 and} {7s everyone’s legs} {8v ache}."
      tr: "{1 Konserde ayağa kalkan tek bir izleyici} {2 daha iyi görür}; {3 bütün salon aynısını yapınca} {4 görüş} {5 eski hâline döner} {6 ve} {7 herkesin bacakları} {8 ağrır}."
    s15:
      en: "{1s Something of the kind} {2v may explain} {3 why} {4 clerical posts once open to school-leavers} {3 now demand a degree}, {5 with no commensurate change in their duties}."
      tr: "{1 Buna benzer bir durum}, {4 bir zamanlar lise mezunlarına açık olan büro işlerinin}, {5 görevlerinde bununla orantılı bir değişiklik olmadığı hâlde} {3 neden artık üniversite diploması gerektirdiğini} {2 açıklayabilir}."
    s16:
      en: "{1 To the extent that it does}, {2s the heaviest losers from university expansion} {3v are the people} {4 who still cannot go}, {5 and whose lack of credentials}, {6 unremarkable a generation ago}, {7 is now held against them}."
      tr: "{1 Bu açıklama geçerli olduğu ölçüde}, {2 üniversitelerin yaygınlaşmasından en çok zarar görenler}, {4 üniversiteye hâlâ gidemeyen} {5 ve} {6 bir kuşak önce olağan sayılan} {5 diplomasızlıkları} {7 artık aleyhlerine kullanılan} {3 kişilerdir}."
      structure: reference
      note: "“it does” önceki cümledeki “explain” fiilinin yerini tutar. “To the extent that” yargıyı sınırlar: açıklama ne kadar doğruysa sonuç da o kadar geçerlidir."
keyWords:
  - { lemma: purportedly, in: s2 }
  - { lemma: hone, in: s3 }
  - { lemma: impart, in: s4 }
  - { lemma: aptitude, in: s5 }
  - { lemma: ordeal, in: s5 }
  - { lemma: attest, in: s6 }
  - { lemma: tenacity, in: s6 }
  - { lemma: curtail, in: s10 }
  - { lemma: immaterial, in: s12 }
  - { lemma: follow suit, in: s14 }
  - { lemma: commensurate, in: s15 }
  - { lemma: to the extent that, in: s16 }
questions:
  q1:
    ask: The two observations in the first paragraph are meant to suggest that
    options:
      - lectures are usually a poor way of passing on knowledge.
      - students value the qualification above the teaching.
      - universities should do more to keep out those who have not paid.
      - people appreciate only what they have had to pay for.
    answer: B
    evidence: s2
    why: Diplomasız bedava derse kimse gelmiyor, para ödeyen de ders iptaline seviniyor; demek ki aranan şey belge. İnsanların parasını ödedikleri şeye değer verdiği söylenemez, çünkü ödeyenler de dersi umursamıyor.
  q2:
    ask: In Spence’s account, a degree would cease to work as a signal if
    options:
      - its subject had no bearing on the graduate’s job.
      - students forgot most of what they had been taught.
      - employers could not test applicants for themselves.
      - it were equally easy for everyone to obtain.
    answer: D
    evidence: s5
    why: Sinyalin işlemesi için öğrenimin yetenekli kişilere daha kolay gelmesi gerekir. Öğrenilenlerin unutulması sinyali bozmaz; kurama göre üniversite hiçbir şey öğretmese de ücret farkı doğabilir.
  q3:
    ask: Why does the Colombian case count against a pure signalling theory?
    options:
      - Employers there seem to pay little attention to a university’s name.
      - The shorter courses attracted weaker applicants than before.
      - Pay dropped when the teaching was cut, though the students were no less able.
      - Those who left early earned as much as those who graduated.
    answer: C
    evidence: s10
    why: Öğrencilerin niteliği aynı kalıp yalnızca dersler azalınca kazanç düştüyse öğretilenlerin de değeri var demektir. Daha zayıf adayların geldiği doğru değil; metin niteliğin değişmediğini belirtiyor.
  q4:
    ask: What point is made by the image of the concert?
    options:
      - Those who act first tend to keep their lead permanently.
      - People copy one another without knowing the reason.
      - What benefits one person can be wasted effort when all do it.
      - The best opportunities go to those who can afford the best places.
    answer: C
    evidence: s14
    why: Tek kişi kalkınca kazanıyor, herkes kalkınca üstünlük yok oluyor ve geriye zahmet kalıyor. İlk davrananın üstünlüğü kalıcı değil; ötekiler de kalkınca görüş eski hâline dönüyor.
  g1:
    gap: She was given far heavier responsibilities but no ____ increase in pay, which she thought unjust.
    options: [immaterial, arduous, brazen, commensurate]
    answer: D
    why: Haksızlık, ücretin sorumlulukla orantılı (“commensurate”) artmamasıdır. “immaterial” “önemsiz” demektir; önemsiz bir artışın yokluğundan yakınılmaz.
  g2:
    gap: Years of daily practice ____ his technique until it was almost flawless.
    options: [honed, curtailed, attested, imparted]
    answer: A
    why: Tekniği kusursuza yaklaştıran çalışma onu bilemiştir (“hone”). “impart” bir şeyi başkasına aktarmaktır; var olan beceriyi geliştirmeyi anlatmaz.
  g3:
    gap: Rejected by thirty publishers, she kept sending out the manuscript with remarkable ____.
    options: [ordeal, tenacity, tedium, premium]
    answer: B
    why: Otuz ret yanıtına rağmen vazgeçmemek azim (“tenacity”) ister. “ordeal” yaşanan çilenin adıdır; kişinin gösterdiği bir nitelik değildir.
allowedSpellings: [cümleciğinde, zekâya, hükûmet, hâlde, diplomasızlıkları, hâline, yakınılmaz, bilemiştir]
