id: nicaraguan-sign-language
level: C1
position: 28
title: The language that no teacher taught
summary: Nikaragua’da sağır öğrenciler okul bahçesinde yepyeni bir dili nasıl yarattı?
topic: education
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [gesture, linguist]
paragraphs:
  - s1:
      en: "{1 Until the late 1970s}, {2s most deaf children in Nicaragua} {3v grew up} {4 isolated from one another}, {5 getting by at home} {6 with makeshift gestures} {7 that only their relatives understood}."
      tr: "{1 1970’lerin sonuna dek} {2 Nikaragua’daki sağır çocukların çoğu} {4 birbirinden yalıtılmış olarak} {3 büyüyor}, {5 evde} {7 yalnızca yakınlarının anladığı} {6 derme çatma el hareketleriyle} {5 idare ediyordu}."
    s2:
      en: "{1s A special school} {2v opened} {3 in Managua in 1977}, {4 and after the revolution two years later} {5s several hundred pupils} {7v were enrolled} {6 there and at a vocational centre}."
      tr: "{3 1977’de Managua’da} {1 bir özel eğitim okulu} {2 açıldı}; {4 iki yıl sonraki devrimin ardından da} {6 buraya ve bir meslek merkezine} {5 birkaç yüz öğrenci} {7 kaydedildi}."
    s3:
      en: "{1 Judged by its own objectives}, {2 which were lip-reading and spoken Spanish}, {3s the programme} {4v achieved} {5 very little}."
      tr: "{3 Program}, {1 kendi hedefleri}, {2 yani dudak okuma ve İspanyolca konuşma} {1 açısından değerlendirildiğinde} {5 pek az şey} {4 başardı}."
      structure: reduced-clause
      note: "“Judged by …”, “If it is judged by …” yapısının kısa biçimidir ve edilgendir. Program değerlendiren değil, değerlendirilendir."
  - s4:
      en: "{1 On the buses and in the playground}, {2 meanwhile}, {3s the children} {4v were pooling} {5 their private signs}, {6 which gradually converged on a common vocabulary}."
      tr: "{2 Bu arada} {3 çocuklar} {1 otobüslerde ve okul bahçesinde} {5 kendilerine özgü işaretleri} {4 bir araya getiriyordu}; {6 bunlar zamanla ortak bir söz varlığında buluştu}."
    s5:
      en: "{1 So little} {3v could} {2s the staff} {3 make of it} {4 that in 1986 the education ministry} {5 called in an American linguist, Judy Kegl}."
      tr: "{2 Okul çalışanları} {3 bundan} {1 o kadar az şey} {3 anlayabiliyordu} {4 ki eğitim bakanlığı 1986’da} {5 Amerikalı dil bilimci Judy Kegl’ı yardıma çağırdı}."
      structure: inversion
      note: "“So little” başa alınınca “could” öznenin önüne geçer. Düz biçimi: “The staff could make so little of it that …”. “make of” burada “anlam çıkarmak” demektir."
    s6:
      en: "{1sv She found} {3 that} {2 the signing of the teenagers} {3 was comparatively rudimentary}, {4 whereas the younger pupils}, {5 who had learnt from them}, {6 signed faster and followed consistent grammatical rules}."
      tr: "{1 Kegl}, {2 ergenlerin işaretleşmesinin} {3 görece ilkel olduğunu}, {5 onlardan öğrenmiş olan} {4 küçük öğrencilerin ise} {6 daha hızlı işaretleştiğini ve tutarlı dil bilgisi kurallarına uyduğunu} {1 gördü}."
    s7:
      en: "{1 In a reversal of the usual order}, {2s the learners} {3v had surpassed} {4 their models}."
      tr: "{1 Alışılmış düzenin tersine}, {2 öğrenenler} {4 örnek aldıkları kişileri} {3 geride bırakmıştı}."
  - s8:
      en: "{1 Because adults tend to keep} {2 the form of signing they acquired as children}, {3s researchers} {4v can compare} {5 successive cohorts} {6 much as geologists read layers of rock}."
      tr: "{1 Yetişkinler} {2 çocukken edindikleri işaretleşme biçimini} {1 genellikle koruduğu için} {3 araştırmacılar}, {6 tıpkı jeologların kaya katmanlarını okuması gibi}, {5 birbirini izleyen yaş gruplarını} {4 karşılaştırabilmektedir}."
      structure: comparison
      note: "Buradaki “much as” benzetme kurar: “tıpkı … gibi”. Cümle başında görülen ve “her ne kadar” anlamına gelen kullanımıyla karıştırmayın."
    s9:
      en: "{1 Asked to describe a cartoon cat} {2 rolling down a hill}, {3s the earliest signers} {4v typically conveyed} {5 the rolling and the descent} {6 in a single movement}, {7 just as hearing people do when they gesture}."
      tr: "{2 Yokuş aşağı yuvarlanan} {1 bir çizgi film kedisini anlatmaları istendiğinde} {3 dilin ilk kullanıcıları}, {7 tıpkı işiten insanların el hareketlerinde olduğu gibi}, {5 yuvarlanmayı ve inişi} {4 genellikle} {6 tek bir hareketle} {4 aktarıyordu}."
      structure: reduced-clause
      note: "Baştaki “Asked” geçmiş zaman değil, edilgen ortaçtır: “When they were asked”. Özne soruyu soran değil, kendisine sorulandır."
    s10:
      en: "{1s Later arrivals} {2v split} {3 the event} {4 into two components}, {5 signing first “roll” and then “down”}."
      tr: "{1 Sonradan gelenler} {3 olayı} {4 iki bileşene} {2 ayırıyor}, {5 önce “yuvarlanmak”, sonra “aşağı” işaretini yapıyordu}."
    s11:
      en: "{1 Less vivid though the result may be}, {2sv it is far more productive}, {3 since discrete elements can be recombined} {4 to express things} {5 that nobody has ever witnessed}."
      tr: "{1 Sonuç daha az canlı olsa da} {2 çok daha üretkendir}; {3 çünkü ayrık birimler}, {5 hiç kimsenin tanık olmadığı} {4 şeyleri anlatmak üzere} {3 yeniden birleştirilebilir}."
      structure: concession
      note: "Sıfat “though” bağlacının önüne çekilmiştir. “Though the result may be less vivid” diye okuyun; yazarın ağırlık verdiği yargı virgülden sonradır."
  - s12:
      en: "{1s Some scholars} {2v regard} {3 the case} {2 as} {4 compelling evidence} {5 that the foundations of grammar are inborn}."
      tr: "{1 Bazı araştırmacılar} {3 bu örneği}, {5 dil bilgisinin temellerinin doğuştan geldiğine dair} {4 ikna edici bir kanıt} {2 sayar}."
    s13:
      en: "{1s Others} {2v point out} {3 that no child managed the feat unaided}, {4 and} {5 that} {4 deaf Nicaraguans who never met their peers} {5 did not develop a full language} {6 even in a lifetime}."
      tr: "{1 Başkaları ise} {3 hiçbir çocuğun bu işi yardımsız başaramadığına} {4 ve akranlarıyla hiç karşılaşmayan sağır Nikaragualıların} {6 bir ömür boyunca bile} {5 eksiksiz bir dil geliştirmediğine} {2 dikkat çeker}."
    s14:
      en: "{1s What seems to have been required} {2v was} {3 both a community and} {2 a steady supply of young minds}, {4 each group refining} {5 what the previous one had left}."
      tr: "{1 Görünüşe göre gereken şey}, {3 hem bir topluluğun bulunması hem de} {2 genç zihinlerin ardı arkası kesilmeden gelmesiydi}; {4 her grup} {5 bir öncekinin bıraktığını} {4 geliştiriyordu}."
    s15:
      en: "{1s The school} {2v supplied} {3 both} {4 without intending to}, {5 simply by admitting a new class every year}."
      tr: "{1 Okul}, {4 böyle bir niyeti olmadan}, {5 sırf her yıl yeni bir sınıf alarak} {3 ikisini de} {2 sağladı}."
      structure: ellipsis
      note: "“intending to” sözünden sonra “supply them” düşmüştür. Tek başına kalan “to”, az önce geçen fiili hatırlatır."
keyWords:
  - { lemma: get by, in: s1 }
  - { lemma: makeshift, in: s1 }
  - { lemma: enrol, in: s2 }
  - { lemma: pool, in: s4 }
  - { lemma: rudimentary, in: s6 }
  - { lemma: surpass, in: s7 }
  - { lemma: cohort, in: s8 }
  - { lemma: convey, in: s9 }
  - { lemma: discrete, in: s11 }
  - { lemma: compelling, in: s12 }
  - { lemma: unaided, in: s13 }
  - { lemma: refine, in: s14 }
questions:
  q1:
    ask: What was unusual about Kegl’s findings?
    options:
      - The pupils had borrowed their grammar from Spanish
      - The pupils who came later were the more advanced signers
      - The teenagers refused to sign with the small children
      - The staff signed more consistently than the pupils
    answer: B
    evidence: s6
    why: Küçükler, dili öğrendikleri ergenlerden daha hızlı ve daha kurallı işaretleşiyordu. Ergenler onlardan uzak durmamıştır; küçükler işaretleri tam da onlardan öğrenmiştir.
  q2:
    ask: The reference to geologists suggests that
    options:
      - the language has changed too slowly to observe
      - the first signs are now lost
      - researchers rely chiefly on old films of the pupils
      - earlier stages survive in older signers
    answer: D
    evidence: s8
    why: Yetişkinler çocukluktaki biçimi koruduğundan her yaş grubu dilin bir evresini saklar. Bu yüzden ilk biçimler kaybolmuş değildir; katmanlar gibi yerinde durur.
  q3:
    ask: Why does the writer consider two signs an advance on one in the example of the cat?
    options:
      - Each of them is available for new combinations
      - They give a livelier picture of the event
      - They are closer to the gestures that hearing people make
      - They may take less time for beginners to learn
    answer: A
    evidence: s11
    why: Ayrık birimler yeniden birleştirilerek yeni anlamlar kurulabilir. Daha canlı olan ve işitenlerin hareketlerine benzeyen ise eski, tek parçalı anlatımdır.
  q4:
    ask: In the writer’s view, the school’s real contribution was to
    options:
      - replace lip-reading with a better method
      - invite a foreign specialist to design a set of signs
      - bring deaf children together year after year
      - prove that grammar is inborn
    answer: C
    evidence: s15
    why: Okul, istemeden de olsa bir topluluk kurdu ve ona her yıl yeni çocuklar kattı. Yabancı uzman işaretleri tasarlamak için değil, var olanı anlamak için çağrılmıştı.
  g1:
    gap: With no proper bandages available, the nurse tore up a shirt to make a ____ one.
    options: [compelling, discrete, makeshift, vocational]
    answer: C
    why: Yokluktan gömlekle yapılan sargı derme çatmadır (“makeshift”). “discrete” birbirinden ayrı parçaları niteler.
  g2:
    gap: This year’s sales ____ all our expectations, so every employee will receive a bonus.
    options: [conveyed, surpassed, enrolled, converged]
    answer: B
    why: İkramiye verildiğine göre satışlar beklentileri aşmıştır (“surpassed”). “conveyed” bir düşünceyi ya da duyguyu aktarmaktır.
  g3:
    gap: The family had very little money, but they managed to ____ by growing their own vegetables.
    options: [give in, break down, drop out, get by]
    answer: D
    why: Az parayla yaşamı sürdürmek “get by” ile anlatılır. “give in” pes etmektir ve “but they managed to” ile çelişir.
allowedSpellings: [değerlendirilendir, Kegl, işaretleşmesinin, karşılaştırabilmektedir, işaretleşiyordu]
