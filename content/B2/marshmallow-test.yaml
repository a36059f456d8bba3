id: marshmallow-test
level: B2
position: 23
title: One sweet now, or two later?
summary: Ünlü şekerleme deneyi iradeyi mi ölçüyordu, yoksa çocuğun yetiştiği ortamı mı?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [marshmallow]
paragraphs:
  - s1:
      en: "{1s A four-year-old} {2v is left alone} {3 with a marshmallow and a promise}: {4 if she can resist the temptation} {5 until the adult returns}, {6 she will get two}."
      tr: "{1 Dört yaşında bir çocuk}, {3 bir şekerleme ve bir vaatle} {2 baş başa bırakılır}: {5 yetişkin dönene kadar} {4 yeme isteğine karşı koyabilirse} {6 iki tane alacaktır}."
    s2:
      en: "{1s Walter Mischel} {2v began conducting} {3 such experiments} {4 at Stanford University} {5 in the late 1960s}."
      tr: "{1 Walter Mischel}, {5 1960’ların sonlarında} {4 Stanford Üniversitesinde} {3 bu tür deneyler} {2 yürütmeye başladı}."
    s3:
      en: "{1 Years later}, {2s his team} {3v reported} {4 that the children who had waited longest} {5 had grown into adolescents with superior exam scores}."
      tr: "{1 Yıllar sonra} {2 ekibi}, {4 en uzun süre beklemiş olan çocukların} {5 büyüyüp sınav puanları daha yüksek ergenler olduğunu} {3 bildirdi}."
      structure: noun-clause
      note: "“that” sonrasındaki özne “the children”, fiili “had grown”dur. Aradaki “who had waited longest” yalnızca çocukları niteler."
    s4:
      en: "{1s The finding} {2v was widely interpreted} {3 as proof that willpower determines a child’s destiny}, and {4s some schools} {5v added} {6 self-control to the curriculum}."
      tr: "{1 Bu bulgu} {2 yaygın biçimde}, {3 çocuğun yazgısını iradenin belirlediğinin kanıtı olarak} {2 yorumlandı} ve {4 bazı okullar} {6 öz denetimi müfredata} {5 ekledi}."
  - s5:
      en: "{1 Yet} {2s the famous result} {3v rested} {4 on a sample of under a hundred children}, {5 all recruited from the university’s own nursery}."
      tr: "{1 Oysa} {2 bu ünlü sonuç}, {5 hepsi üniversitenin kendi anaokulundan seçilmiş}, {4 yüzden az çocuktan oluşan bir örnekleme} {3 dayanıyordu}."
    s6:
      en: "{1 In 2018}, {2s sceptical psychologists} {3v looked into} {4 the question} {5 using data on about nine hundred children} {6 from far more diverse households}."
      tr: "{1 2018’de} {2 kuşkucu psikologlar}, {6 çok daha çeşitli hanelerden gelen} {5 yaklaşık dokuz yüz çocuğa ait verileri kullanarak} {4 konuyu} {3 araştırdı}."
    s7:
      en: "{1s Waiting} {2v was still associated} {3 with subsequent academic achievement}, {4 although the link was only about half as strong}."
      tr: "{1 Beklemek} {3 sonraki akademik başarıyla} {2 yine ilişkiliydi}; {4 ancak bağlantı öncekinin yalnızca yaklaşık yarısı kadar güçlüydü}."
    s8:
      en: "{1 Once} {2 family background and early mental ability} {1 were taken into account}, {3s little of it} {4v remained}."
      tr: "{2 Aile ortamı ve erken yaştaki zihinsel yetenek} {1 hesaba katılınca} {3 bu bağlantıdan} {4 geriye} {3 pek az şey} {4 kaldı}."
      structure: quantifier
      note: "Önünde “a” olmayan “little”, “neredeyse hiç” demeye yakındır. “it” önceki cümledeki “the link” yerine geçer."
    s9:
      en: "{1 In other words}, {2s a privileged upbringing} {3v may have produced} {4 both the patience and the good marks}."
      tr: "{1 Başka bir deyişle} {2 ayrıcalıklı koşullarda yetişme}, {4 hem sabrı hem de iyi notları} {3 sağlamış olabilir}."
      structure: modal-perfect
      note: "“may have + V3” geçmişe ilişkin bir olasılıktır: “-miş olabilir”. Yazar bunu kesin sonuç diye değil, olası açıklama diye sunuyor."
  - s10:
      en: "{1s A smaller experiment} {2v suggests} {3 one reason why homes matter}."
      tr: "{1 Daha küçük bir deney}, {3 ev ortamını önemli kılan nedenlerden birine} {2 işaret ediyor}."
    s11:
      en: "{1 Before the test}, {2s a researcher} {3v promised} {4 each child} {5 better art materials}, {6 then} {7v either brought them} {8 or} {9v came back} {10 with an apology}."
      tr: "{1 Testten önce} {2 bir araştırmacı} {4 her çocuğa} {5 daha iyi resim malzemeleri} {3 vadetti}, {6 sonra} {7 ya bunları getirdi} {8 ya da} {10 özür dileyerek} {9 geri döndü}."
    s12:
      en: "{1s Those who had been let down} {2v gave in} {3 after about three minutes on average}, {4 while the others lasted twelve}."
      tr: "{1 Hayal kırıklığına uğratılanlar} {3 ortalama üç dakika kadar sonra} {2 pes etti}; {4 diğerleri ise on iki dakika dayandı}."
      structure: reference
      note: "“Those who”, “-anlar” demektir ve çocukları gösterir. Sondaki “twelve” sayısının ardında söylenmemiş bir “minutes” vardır."
    s13:
      en: "{1 For a child who has learnt from experience} {2 that treats vanish and adults forget}, {3s eating immediately} {4v is a perfectly rational decision}."
      tr: "{2 Şekerlerin ortadan kaybolduğunu, yetişkinlerin de unuttuğunu} {1 yaşayarak öğrenmiş bir çocuk için} {3 hemen yemek} {4 son derece akılcı bir karardır}."
  - s14:
      en: "{1s Mischel himself} {2v had never regarded} {3 self-control} {4 as fixed}."
      tr: "{1 Mischel’in kendisi} {3 öz denetimi} {2 hiçbir zaman} {4 değişmez bir şey olarak} {2 görmemişti}."
    s15:
      en: "{1s What interested him most} {2v was how the successful children managed it}: {3 they distracted themselves by singing} {4 or pretended that the sweet was only a picture}."
      tr: "{1 Onu en çok ilgilendiren}, {2 başarılı çocukların bunu nasıl becerdiğiydi}: {3 şarkı söyleyerek kendilerini oyalıyor} {4 ya da şeker yalnızca bir resimmiş gibi yapıyorlardı}."
    s16:
      en: "{1 When he suggested such tricks to other children}, {2s they} {3v waited} {4 considerably longer} {5 too}."
      tr: "{1 Bu tür taktikleri başka çocuklara önerdiğinde} {2 onlar} {5 da} {4 epeyce daha uzun süre} {3 bekledi}."
keyWords:
  - { lemma: resist, in: s1 }
  - { lemma: conduct, in: s2 }
  - { lemma: interpret, in: s4 }
  - { lemma: willpower, in: s4 }
  - { lemma: look into, in: s6 }
  - { lemma: diverse, in: s6 }
  - { lemma: associate, in: s7 }
  - { lemma: upbringing, in: s9 }
  - { lemma: give in, in: s12 }
  - { lemma: rational, in: s13 }
questions:
  q1:
    ask: What weakness of the original research does the writer point out?
    options:
      - The children were too young to follow the rules.
      - The adults did not keep their promises.
      - The exam scores were recorded too early.
      - The group studied was small and narrow.
    answer: D
    evidence: s5
    why: Çocukların sayısı yüzü bulmuyordu ve hepsi aynı anaokulundan geliyordu. Sözün tutulmaması ilk araştırmanın kusuru değil, başka bir deneyin bilerek kurulmuş parçasıdır.
  q2:
    ask: The 2018 study implies that two equally able children from similar homes
    options:
      - would wait for exactly the same length of time
      - would do about as well at school, however long each waited
      - would both gain from lessons in self-control
      - would get very different marks if only one waited
    answer: B
    evidence: s8
    why: Aile ortamı ve yetenek eşitlenince beklemekle başarı arasındaki bağ neredeyse kayboluyor. Bekleyenin çok daha iyi not alacağı düşüncesi, bu çalışmanın zayıflattığı eski yorumdur.
  q3:
    ask: The experiment with art materials suggests that waiting partly depends on a child’s
    options:
      - trust in the adult
      - interest in drawing
      - ability to judge time
      - liking for sweet food
    answer: A
    evidence: s12
    why: İki grup arasındaki tek fark, önceki sözün tutulup tutulmamasıydı. Resim malzemeleri çizime ilgiyi ölçmek için değil, güveni kurmak ya da sarsmak için kullanıldı.
  q4:
    ask: Which statement would Mischel most probably have agreed with?
    options:
      - A child’s future is decided by the age of four.
      - Thinking about a sweet’s taste makes waiting easier.
      - Patience involves techniques that can be learnt.
      - Rewards have little effect on young children.
    answer: C
    evidence: s16
    why: Mischel öz denetimi değişmez saymıyordu; önerdiği taktikler çocukların daha uzun beklemesini sağladı. Geleceğin dört yaşında belirlendiği düşüncesi onun bu görüşüyle çelişir.
  g1:
    gap: A committee has been formed to ____ the causes of the accident and publish a report.
    options: [give in, look into, let down, grow into]
    answer: B
    why: Komite kazanın nedenlerini araştırıp rapor yayımlayacak. “grow into” aynı edatı taşır ama “büyüyüp bir şeye dönüşmek” demektir.
  g2:
    gap: The government refused to ____ to the strikers’ demands, and the dispute went on for months.
    options: [keep up, look into, take over, give in]
    answer: D
    why: “give in to” taleplere boyun eğmektir; hükûmet bunu reddedince anlaşmazlık sürmüş. “look into” talepleri incelemek olurdu ama ardından “to” almaz.
  g3:
    gap: The city’s population is so ____ that over a hundred languages are spoken in its schools.
    options: [rational, patient, diverse, fixed]
    answer: C
    why: Yüzden fazla dil, nüfusun çeşitliliğini gösterir. “rational” insanları niteleyebilir ama konuşulan dillerin sayısını açıklamaz.
allowedSpellings: [Walter, Mischel, becerdiğiydi, hükûmet]
