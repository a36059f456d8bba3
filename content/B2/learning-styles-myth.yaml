id: learning-styles-myth
level: B2
position: 10
title: Are you really a visual learner?
summary: Öğretmenlerin çoğu öğrenme stillerine inanıyor. Deneyler ise başka bir şey söylüyor.
topic: education
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [visual, verbal]
paragraphs:
  - s1:
      en: "{1s Few ideas in education} {2v are as widespread as} {3 the theory of learning styles}."
      tr: "{1 Eğitimde pek az fikir}, {3 öğrenme stilleri kuramı} {2 kadar yaygındır}."
    s2:
      en: "{1sv It holds} {2 that some people learn best by seeing}, {3 others by listening} {4 and others by doing}, {5 and that lessons should be tailored} {6 to each type}."
      tr: "{1 Bu kuram}, {2 bazı insanların görerek}, {3 bazılarının dinleyerek}, {4 bazılarının da yaparak} {2 en iyi biçimde öğrendiğini} {5 ve derslerin} {6 her tipe göre} {5 uyarlanması gerektiğini} {1 savunur}."
      structure: noun-clause
      note: "“hold that” burada “tutmak” değil, “savunmak” demektir. “and that” ile başlayan ikinci yan cümle de aynı fiile bağlanır."
    s3:
      en: "{1 In surveys conducted in numerous countries}, {2 including Türkiye}, {3s roughly nine out of ten teachers} {4v have agreed} {5 with this notion}."
      tr: "{2 Türkiye’nin de aralarında bulunduğu} {1 çok sayıda ülkede yapılan anketlerde} {3 her on öğretmenden yaklaşık dokuzu} {5 bu düşünceye} {4 katılmıştır}."
  - s4:
      en: "{1s Nobody} {2v denies} {3 that learners have preferences}; {4s the question} {5v is whether} {6 following them} {5v improves} {7 results}."
      tr: "{3 Öğrenenlerin tercihleri olduğunu} {1 kimse} {2 inkâr etmiyor}; {4 asıl soru}, {6 bu tercihlere uymanın} {7 sonuçları} {5 iyileştirip iyileştirmediğidir}."
    s5:
      en: "{1s Testing the claim} {2v is fairly straightforward}."
      tr: "{1 Bu iddiayı sınamak} {2 oldukça basittir}."
    s6:
      en: "{1s Researchers} {2v classify} {3 volunteers} {4 as visual or verbal learners}, {5v randomly assign} {6 them} {7 to a lesson based on either pictures or words}, and {8 then} {9v give} {8 everyone the same examination}."
      tr: "{1 Araştırmacılar} {3 gönüllüleri} {4 görsel ya da sözel öğrenenler olarak} {2 sınıflandırır}, {6 onları} {7 ya resimlere ya da sözcüklere dayalı bir derse} {5 rastgele atar} ve {8 ardından herkese aynı sınavı} {9 uygular}."
    s7:
      en: "{1 If the theory were valid}, {2s each group} {3v would score higher} {4 when taught in its own style}."
      tr: "{1 Kuram geçerli olsaydı} {2 her grup} {4 kendi stilinde ders aldığında} {3 daha yüksek puan alırdı}."
      structure: conditional
      note: "“If … were, … would” gerçeğe aykırı bir varsayım kurar. Sonucu okumadan da yazarın kuramı geçerli bulmadığını anlayabilirsiniz."
    s8:
      en: "{1 When four psychologists reviewed the literature} {2 in 2008}, {3sv they found} {4 that very few studies had used this design}, {5 and} {6 that} {5 several of those which had done so} {6 flatly contradicted the prediction}."
      tr: "{1 Dört psikolog} {2 2008’de} {1 literatürü incelediğinde}, {4 pek az çalışmanın bu deseni kullandığını}, {5 kullananlardan birkaçının da} {6 öngörüyle açıkça çeliştiğini} {3 gördü}."
      structure: reference
      note: "“those” “studies” yerine, “done so” ise “used this design” yerine geçer: “bu deseni kullanmış olanlar”. Bu öznenin yüklemi “contradicted” fiilidir."
    s9:
      en: "{1s Later experiments} {2v have yielded} {3 similarly disappointing results}."
      tr: "{1 Sonraki deneyler de} {3 benzer biçimde hayal kırıklığı yaratan sonuçlar} {2 vermiştir}."
  - s10:
      en: "{1 Why, then}, {2v does} {3s the belief} {2 persist}?"
      tr: "{1 Öyleyse} {3 bu inanç} {1 neden} {2 sürüyor}?"
    s11:
      en: "{1s It} {2v flatters} {3 our sense of being unique}, and {4sv it offers} {5 a comforting explanation for failure}: {6 we must have been taught} {7 in the wrong way}."
      tr: "{1 Bu inanç} {3 benzersiz olduğumuz duygusunu} {2 okşuyor} ve {5 başarısızlığa rahatlatıcı bir açıklama} {4 sunuyor}: {6 Bize} {7 yanlış yöntemle} {6 öğretmiş olmalılar}."
    s12:
      en: "{1 Besides}, {2s a teacher who adds a diagram} {3 for her “visual” pupils} {4v may well see} {5 them improve}, {6 overlooking the fact} {7 that it helped the rest of the class too}."
      tr: "{1 Ayrıca}, {3 “görsel” öğrencileri için} {2 derse bir şema ekleyen öğretmen}, {7 şemanın sınıfın geri kalanına da yaradığı} {6 gerçeğini gözden kaçırarak} {5 bu öğrencilerin ilerlediğini} {4 pekâlâ görebilir}."
      structure: hedging
      note: "“may well” içindeki “well” “iyi” demek değildir; olasılığı güçlendirir: “pekâlâ … -ebilir”."
  - s13:
      en: "{1 Harmless as it may seem}, {2s the label} {3v can discourage} {4 children} {5 from practising the very skills they lack}."
      tr: "{1 Her ne kadar zararsız görünse de} {2 bu etiket}, {4 çocukları} {5 tam da yoksun oldukları beceriler üzerinde çalışmaktan} {3 caydırabilir}."
      structure: concession
      note: "“Sıfat + as + özne + fiil” dizilişi “although” anlamı taşır: “Although it may seem harmless”. Buradaki “as” “gibi” ya da “çünkü” değildir."
    s14:
      en: "{1sv It also diverts} {2 time and money} {3 from techniques that benefit virtually everyone}, {4 such as testing oneself} {5 and spreading revision over several days}."
      tr: "{1 Ayrıca} {2 zamanı ve parayı}, {4 kendini sınamak} {5 ve tekrarı birkaç güne yaymak} {4 gibi} {3 hemen herkese yarayan tekniklerden} {1 uzaklaştırır}."
    s15:
      en: "{1 As for choosing} {2 between pictures and sounds}, {3s the subject} {4v is usually a better guide} {5 than the student}."
      tr: "{2 Resimlerle sesler arasında} {1 seçim yapmaya gelince}, {3 konu} {5 öğrenciye kıyasla} {4 genellikle daha iyi bir kılavuzdur}."
    s16:
      en: "{1s Even the keenest listener} {2v needs} {3 a map} {4 to learn the shape of Africa}, and {5s no diagram} {6v can teach} {7 what a French vowel sounds like}."
      tr: "{1 En hevesli dinleyici bile} {4 Afrika’nın biçimini öğrenmek için} {3 haritaya} {2 ihtiyaç duyar} ve {5 hiçbir şema} {7 Fransızcadaki bir ünlü sesin kulağa nasıl geldiğini} {6 öğretemez}."
keyWords:
  - { lemma: widespread, in: s1 }
  - { lemma: tailor, in: s2 }
  - { lemma: notion, in: s3 }
  - { lemma: straightforward, in: s5 }
  - { lemma: randomly, in: s6 }
  - { lemma: valid, in: s7 }
  - { lemma: contradict, in: s8 }
  - { lemma: overlook, in: s12 }
  - { lemma: discourage, in: s13 }
  - { lemma: as for, in: s15 }
questions:
  q1:
    ask: Which result would support the theory of learning styles?
    options:
      - Both groups do much better with pictures than with words.
      - Visual learners say that they enjoy pictures more.
      - Verbal learners score higher in both lessons.
      - Each group does best when the lesson matches its type.
    answer: D
    evidence: s7
    why: Kuram, her grubun kendi stiline uyan derste daha başarılı olmasını öngörür. Resimleri daha çok sevmek yalnızca bir tercihtir; daha iyi öğrenildiğini göstermez.
  q2:
    ask: What did the 2008 review find?
    options:
      - Learners have no real preferences.
      - The theory had rarely been tested properly.
      - Most teachers had already abandoned the theory.
      - Pictures work better than words for most pupils.
    answer: B
    evidence: s8
    why: Gerekli deney desenini pek az çalışma kullanmıştı. İnsanların tercihleri olduğunu ise kimse inkâr etmez; tartışılan, bu tercihlerin sonuca etkisidir.
  q3:
    ask: The example of the teacher and her diagram shows how
    options:
      - a general benefit can be mistaken for proof of the theory
      - visual pupils receive more than their share of attention
      - diagrams can confuse part of a class
      - teachers discover the style of each pupil
    answer: A
    evidence: s12
    why: Şema herkese yaramıştır ama öğretmen yalnızca “görsel” öğrencilerdeki ilerlemeyi görüp kuramı doğrulanmış sanır. Örnek, ilginin haksız dağıtılmasını değil, yanlış bir çıkarımı anlatır.
  q4:
    ask: The writer would advise teachers to choose between pictures and sounds according to
    options:
      - the age of their pupils
      - the results of a class survey
      - the material being taught
      - the time left for revision
    answer: C
    evidence: s15
    why: Yazara göre seçimi konu belirlemelidir; kıtanın biçimi haritayla, bir ses ise dinleyerek öğrenilir. Sınıfa anket yapmak, yazarın yararsız bulduğu tercihlere göre davranmak olurdu.
  g1:
    gap: The two witnesses ____ each other, so at least one of them must be wrong.
    options: [support, tailor, resemble, contradict]
    answer: D
    why: En az biri yanılıyorsa ifadeler “çelişiyor” demektir. “support” birbirini doğrulamayı anlatır; bundan birinin yanıldığı sonucu çıkmaz.
  g2:
    gap: The tax is meant to ____ people from driving into the city centre.
    options: [discourage, overlook, classify, persuade]
    answer: A
    why: “discourage someone from doing” birini bir işten caydırmaktır. “persuade” da insanı yönlendirmeyi anlatır ama “to” ile mastar alır.
  g3:
    gap: Once limited to a few villages, the disease is now ____ across the whole continent.
    options: [valid, straightforward, widespread, unique]
    answer: C
    why: Birkaç köyden bütün kıtaya geçen hastalık artık yaygındır. “valid” bir kural ya da belge için “geçerli” demektir; hastalığı nitelemez.
allowedSpellings: [inkâr, iyileştirmediğidir, okşuyor, pekâlâ]
