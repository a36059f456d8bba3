id: two-language-childhood
level: B2
position: 16
title: One child, two languages
summary: İki dille büyümek çocuğun kafasını karıştırır mı, yoksa onu daha mı zeki yapar?
topic: education
exams: [YDS, YÖKDİL, YDT]
topicTerms: [bilingual, monolingual]
paragraphs:
  - s1:
      en: "{1s A three-year-old in Berlin} {2v begins} {3 a sentence} {4 in Turkish} and {5v finishes it} {6 in German}."
      tr: "{1 Berlin’de üç yaşında bir çocuk} {3 bir cümleye} {4 Türkçe} {2 başlıyor} ve {5 onu} {6 Almanca} {5 bitiriyor}."
    s2:
      en: "{1 Fifty years ago}, {2s her teacher} {3v might have taken} {4 this} {5 as a sign of confusion} and {3v urged} {6 the parents} {7 to speak only German at home}."
      tr: "{1 Elli yıl önce olsa} {2 öğretmeni} {4 bunu} {5 kafa karışıklığının belirtisi} {3 sayabilir} ve {6 anne babasına} {7 evde yalnızca Almanca konuşmalarını} {3 ısrarla öğütleyebilirdi}."
      structure: modal-perfect
      note: "“might have + V3” burada yaşanmış bir olayı değil, geçmişte olabilecek bir durumu anlatır: “sayabilirdi”. “urged” de aynı kalıba bağlıdır."
    s3:
      en: "{1s Such advice} {2v was based} {3 on flawed studies}, {4 many of which had compared} {5 poor immigrant children} {6 with wealthier local ones}, {7 using tests in a language} {8 the newcomers barely knew}."
      tr: "{1 Bu tür öğütler} {3 kusurlu araştırmalara} {2 dayanıyordu}; {4 bunların birçoğu}, {8 yeni gelenlerin pek az bildiği} {7 bir dildeki testleri kullanarak} {5 yoksul göçmen çocuklarını} {6 daha varlıklı yerli çocuklarla} {4 karşılaştırmıştı}."
      structure: relative-clause
      note: "“many of which” önceki ada, araştırmalara döner. Burada cümleyi kesip “bunların birçoğu” diye sürdürmek okumayı kolaylaştırır."
  - s4:
      en: "{1 In fact}, {2s infants} {3v can distinguish} {4 between two languages} {5 by their rhythm} {6 long before they speak}."
      tr: "{1 Aslında} {2 bebekler}, {6 konuşmaya başlamadan çok önce} {4 iki dili} {5 ritimlerinden} {3 ayırt edebilir}."
    s5:
      en: "{1 When older children mix them}, {2sv they are usually borrowing} {3 a word} {4 to fill a gap}, {5 and} {6sv they do it} {7 far less} {8 with a grandmother who understands only one}."
      tr: "{1 Daha büyük çocuklar dilleri karıştırdığında} {2 genellikle} {4 bir boşluğu doldurmak için} {3 bir sözcük} {2 ödünç almaktadır}; {5 üstelik} {8 dillerden yalnızca birini anlayan bir büyükanneyle konuşurken} {6 bunu} {7 çok daha az} {6 yaparlar}."
    s6:
      en: "{1 Admittedly}, {2s a bilingual child} {3v often knows} {4 fewer words in each language} {5 than a monolingual classmate does}."
      tr: "{1 Kabul etmek gerekir ki} {2 iki dilli bir çocuk} {3 çoğu zaman}, {5 tek dilli bir sınıf arkadaşına kıyasla} {4 her bir dilde daha az sözcük} {3 bilir}."
    s7:
      en: "{1 Once the two vocabularies are added together}, {2 though}, {3s the totals} {4v are comparable}."
      tr: "{2 Ancak} {1 iki söz dağarcığı bir araya getirildiğinde} {3 toplamlar} {4 birbirine yakındır}."
      structure: time-clause
      note: "Ardından özne ve yüklem gelen “once”, “bir kez” anlamında zarf değil, bağlaçtır: “-diğinde, -ince”."
    s7b:
      en: "{1s A boy} {2 who can name kitchen utensils only in Turkish} {3 and geometric shapes only in German} {4v has no disorder}; {5s his knowledge} {6v merely reflects} {7 where he encountered each word}."
      tr: "{2 Mutfak gereçlerinin adını yalnızca Türkçe}, {3 geometrik şekillerinkini yalnızca Almanca} {2 söyleyebilen} {1 bir erkek çocukta} {4 herhangi bir bozukluk yoktur}; {5 bildikleri} {6 sadece} {7 her sözcükle nerede karşılaştığını} {6 yansıtır}."
  - s8:
      en: "{1 More recently}, {2s opinion} {3v has swung} {4 to the opposite extreme}."
      tr: "{1 Son dönemde} {2 genel kanı} {4 öbür uca} {3 savruldu}."
    s9:
      en: "{1s Constant switching}, {2 it is claimed}, {3v trains} {4 the brain} {5 and enhances concentration}."
      tr: "{2 İddiaya göre} {1 diller arasında sürekli geçiş yapmak} {4 beyni} {3 çalıştırıyor} {5 ve dikkati toplama gücünü artırıyor}."
    s10:
      en: "{1 While some small experiments support this idea}, {2s larger ones} {3v have repeatedly failed to find} {4 the effect}, and {5s the matter} {6v remains controversial}."
      tr: "{1 Bazı küçük deneyler bu görüşü desteklese de} {2 daha büyük deneyler} {4 söz konusu etkiyi} {3 bulmakta defalarca başarısız oldu} ve {5 konu} {6 hâlâ tartışmalı}."
      structure: concession
      note: "Cümle başındaki “While” burada zaman değil, “although” gibi karşıtlık bildirir. Yazarın ağırlık verdiği bilgi virgülden sonradır."
  - s11:
      en: "{1s The real risk} {2v is that} {3 one of the languages} {2 will be lost}."
      tr: "{1 Asıl tehlike}, {3 dillerden birinin} {2 yitirilmesidir}."
    s12:
      en: "{1s Children} {2v acquire} {3 the language of school and street} {4 with little effort}, {5 but} {6s the home language} {7v survives} {8 only with regular exposure} {9 and a reason to use it}."
      tr: "{1 Çocuklar} {3 okulun ve sokağın dilini} {4 pek çaba harcamadan} {2 edinir}; {6 ev dili} {5 ise} {8 ancak ona düzenli olarak maruz kalınırsa} {9 ve onu kullanmak için bir neden varsa} {7 ayakta kalır}."
      senses: [exposure.n]
    s13:
      en: "{1s Cartoons} {2v are a poor substitute} {3 for conversation}, {4 since a screen never waits for an answer}."
      tr: "{1 Çizgi filmler} {3 karşılıklı konuşmanın} {2 yerini pek tutmaz}; {4 çünkü ekran hiçbir zaman yanıt beklemez}."
      senses: [substitute.n]
    s14:
      en: "{1 Without such practice}, {2s the girl in Berlin} {3v may grow} {4 into a teenager} {5 who understands everything her grandmother says} {6 and replies in German}."
      tr: "{1 Böyle bir alıştırma olmazsa} {2 Berlin’deki kız}, {3 büyüyünce} {5 büyükannesinin her söylediğini anlayan} {6 ve Almanca yanıt veren} {4 bir genç} {3 olabilir}."
keyWords:
  - { lemma: urge, in: s2 }
  - { lemma: flawed, in: s3 }
  - { lemma: distinguish, in: s4 }
  - { lemma: admittedly, in: s6 }
  - { lemma: comparable, in: s7 }
  - { lemma: enhance, in: s9 }
  - { lemma: controversial, in: s10 }
  - { lemma: acquire, in: s12 }
  - { lemma: exposure, in: s12 }
  - { lemma: substitute, in: s13 }
questions:
  q1:
    ask: What was wrong with many of the early studies?
    options:
      - They looked only at very young infants.
      - They relied on what teachers remembered.
      - The groups differed in more than the number of languages spoken.
      - The children were tested in the language of their parents.
    answer: C
    evidence: s3
    why: Gruplar gelir düzeyi ve test dilini bilme bakımından da farklıydı. Testler ev dilinde değil, çocukların pek az bildiği dilde yapılmıştı.
  q2:
    ask: The fact that children mix less with certain relatives suggests that they
    options:
      - adapt their speech to the listener
      - feel shy with older people
      - know more words than their classmates
      - learn mainly from their grandparents
    answer: A
    evidence: s5
    why: Tek dil anlayan biriyle daha az karıştırmaları, karşılarındakine göre konuştuklarını gösterir. Belirleyici olan büyükannenin yaşı değil, tek dil bilmesidir.
  q3:
    ask: How does the writer treat the claim that two languages improve concentration?
    options:
      - As proved by large experiments
      - As true only of teenagers
      - As harmful to immigrant families
      - As still open to serious doubt
    answer: D
    evidence: s10
    why: Küçük deneylerin bulduğu etkiyi büyükler bulamamıştır; yazar konuyu tartışmalı sayar. İddiayı destekleyenler büyük değil, küçük deneylerdir.
  q4:
    ask: Which situation would most worry the writer?
    options:
      - A child uses both languages in one sentence.
      - A child hears the home language but never needs to speak it.
      - A child knows fewer German words than her friends do.
      - A child speaks only Turkish with both of her parents at home.
    answer: B
    evidence: s12
    why: Yazara göre asıl tehlike, kullanmak için neden kalmayınca ev dilinin yitirilmesidir. Bir dilde daha az sözcük bilmeyi ise olağan karşılar.
  g1:
    gap: The twins are so alike that even their teachers cannot ____ between them.
    options: [acquire, enhance, urge, distinguish]
    answer: D
    why: Çok benzeyen iki kişiyi ayırt etmek “distinguish between” ile anlatılır. “acquire” edinmek demektir ve “between” almaz.
  g2:
    gap: Too much ____ to the sun can damage the skin.
    options: [substitute, confusion, exposure, concentration]
    answer: C
    why: “exposure to” bir şeye maruz kalmaktır. “concentration” yoğunluğu çağrıştırır ama “to the sun” ile kullanılmaz.
  g3:
    gap: The decision was so ____ that half the committee praised it and the other half resigned.
    options: [controversial, comparable, regular, constant]
    answer: A
    why: Kurulu ikiye bölen karar tartışmalıdır. “comparable” iki şeyin benzerliğini anlatır; görüş ayrılığını açıklamaz.
allowedSpellings: [büyükanneyle, büyükannesinin, büyükannenin, şekillerinkini]
