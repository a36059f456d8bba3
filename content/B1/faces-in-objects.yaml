id: faces-in-objects
level: B1
position: 23
title: Why is that house looking at me?
summary: Beynimiz prizlerde, bulutlarda, hatta Mars’ta neden yüz görüyor?
topic: psychology
exams: [YDT, YÖKDİL]
topicTerms: [pareidolia]
paragraphs:
  - s1:
      en: "{1 In 1976}, {2s scientists} {3 who were studying new photographs of Mars} {4v came across} {5 a giant face}."
      tr: "{1 1976’da} {3 Mars’ın yeni fotoğraflarını inceleyen} {2 bilim insanları} {5 dev bir yüze} {4 rastladı}."
    s2:
      en: "{1sv They explained} {2 that it was only a hill with shadows}, {3 but} {4s some people} {5v insisted} {6 that aliens had built it}."
      tr: "{2 Bunun yalnızca üzerine gölgeler düşmüş bir tepe olduğunu} {1 açıkladılar}, {3 ama} {4 bazı insanlar} {6 onu uzaylıların yaptığı konusunda} {5 ısrar etti}."
    s3:
      en: "{1 When sharper pictures were taken} {2 more than twenty years later}, {3s the eyes and mouth} {4v vanished}."
      tr: "{2 Yirmi yılı aşkın bir süre sonra} {1 daha net fotoğraflar çekilince} {3 gözler ve ağız} {4 ortadan kayboldu}."
  - s4:
      en: "{1s Psychologists} {2v call} {3 this phenomenon} {4 pareidolia}, and {5sv you do not need} {6 a spacecraft} {7 to experience it}."
      tr: "{1 Psikologlar} {3 bu olguya} {4 pareidolia} {2 diyor} ve {7 bunu yaşamak için} {6 bir uzay aracına} {5 ihtiyacınız yok}."
    s5:
      en: "{1s A house with two windows and a door} {2v seems} {3 to stare at us} {4 from across the street}."
      tr: "{1 İki penceresi ve bir kapısı olan bir ev}, {4 sokağın karşısından} {3 gözlerini bize dikmiş} {2 gibi görünür}."
    s6:
      en: "{1s Anything} {2 that resembles two eyes above a mouth} {3v can produce} {4 the same effect}."
      tr: "{2 Bir ağzın üstündeki iki göze benzeyen} {1 her şey} {4 aynı etkiyi} {3 yaratabilir}."
      structure: quantifier
      note: "Olumlu cümlede “anything”, “hiçbir şey” değil “her şey, herhangi bir şey” demektir. Sınırını ardından gelen “that …” bölümü çizer."
    s7:
      en: "{1s Even newborn babies} {2v prefer} {3 this layout} {4 to the same shapes upside down}."
      tr: "{1 Yeni doğmuş bebekler bile} {3 bu dizilişi}, {4 aynı şekillerin baş aşağı hâline} {2 tercih eder}."
      structure: preposition
      note: "“prefer A to B” kalıbında sevilen şey önce gelir. “to” burada yön bildirmez; daha az ilgi gören seçeneği gösterir."
  - s8:
      en: "{1s Experiments} {2v have shown} {3 that the brain reacts to such objects} {4 in less than a fifth of a second}."
      tr: "{1 Deneyler}, {3 beynin bu tür nesnelere} {4 saniyenin beşte birinden kısa bir sürede} {3 tepki verdiğini} {2 göstermiştir}."
    s9:
      en: "{1 For a moment}, {2s it} {3v treats them} {4 as real faces}, and {5 only afterwards} {6sv does it correct} {7 the mistake}."
      tr: "{2 Beyin} {1 bir an için} {3 onları} {4 gerçek birer yüz olarak} {3 değerlendirir} ve {7 hatayı} {5 ancak sonradan} {6 düzeltir}."
      structure: inversion
      note: "“does it correct” soru değildir. “only afterwards” başa gelince yardımcı fiil öznenin önüne geçer; anlam “ancak sonradan düzeltir” olur."
    s10:
      en: "{1s The most likely explanation} {2v is that} {3 speed} {4 mattered more} {5 than precision} {6 to our ancestors}."
      tr: "{1 En olası açıklama} {2 şudur}: {6 Atalarımız için} {3 hız}, {5 kesinlikten} {4 daha önemliydi}."
    s11:
      en: "{1 If a hunter mistook a rock for a stranger}, {2s the error} {3v was harmless}."
      tr: "{1 Bir avcı bir kayayı yabancı biri sandığında} {2 bu hata} {3 zararsızdı}."
    s12:
      en: "{1 If he failed to notice} {2 a real enemy among the trees}, {3s the consequences} {4v could be deadly}."
      tr: "{2 Ağaçların arasındaki gerçek bir düşmanı} {1 fark edemediğinde ise} {3 sonuçlar} {4 ölümcül olabilirdi}."
      structure: gerund-infinitive
      note: "“fail to + fiil” çoğu zaman yalnızca olumsuzluk katar: “failed to notice”, “fark edemedi” demektir. Cümlede “not” aramayın."
    s13:
      en: "{1s Monkeys} {2 also} {3v seem to see} {4 these false faces}, {5 which suggests} {6 that the tendency is older than our species}."
      tr: "{1 Maymunlar} {2 da} {4 bu sahte yüzleri} {3 görüyor gibidir}; {5 bu da} {6 eğilimin türümüzden daha eski olduğunu} {5 düşündürür}."
  - s14:
      en: "{1 Once we have found a face}, {2sv we automatically read} {3 its expression} {4 as well}."
      tr: "{1 Bir yüz bulduktan sonra} {3 onun ifadesini} {4 de} {2 kendiliğinden okuruz}."
    s15:
      en: "{1s Car designers} {2v take advantage of} {3 this} {4 when they choose} {5 the shape of the front lights}."
      tr: "{1 Otomobil tasarımcıları} {5 farların biçimini} {4 seçerken} {3 bundan} {2 yararlanır}."
    s16:
      en: "{1s Round ones} {2v make} {3 a small car} {2 look} {4 friendly}, {5 while narrow ones} {6 make} {7 a sports car} {6 look} {8 aggressive}."
      tr: "{1 Yuvarlak olanlar} {3 küçük bir arabayı} {4 cana yakın} {2 gösterir}, {5 dar olanlar ise} {7 spor bir arabayı} {8 saldırgan} {6 gösterir}."
keyWords:
  - { lemma: come across, in: s1 }
  - { lemma: insist, in: s2 }
  - { lemma: stare, in: s5 }
  - { lemma: phenomenon, in: s4 }
  - { lemma: resemble, in: s6 }
  - { lemma: newborn, in: s7 }
  - { lemma: harmless, in: s11 }
  - { lemma: tendency, in: s13 }
  - { lemma: automatically, in: s14 }
  - { lemma: take advantage of, in: s15 }
questions:
  q1:
    ask: What happened to the “face” on Mars in the end?
    options:
      - It was slowly worn away by the wind.
      - It was hidden by the shadow of a hill.
      - It could not be seen in clearer images.
      - It was found to be a fault in the camera itself.
    answer: C
    evidence: s3
    why: Daha net fotoğraflarda gözler ve ağız kayboldu. Gölgeler yüzü gizlemedi; tersine, ilk fotoğrafta yüz görüntüsünü onlar yaratmıştı.
  q2:
    ask: What does the example of the hunter show?
    options:
      - Missing a face was riskier than imagining one.
      - Our ancestors had sharper eyes than we do.
      - Fear made people slower to notice enemies.
      - Quick decisions were usually correct.
    answer: A
    evidence: s12
    why: Kayayı insan sanmak zararsız, gerçek düşmanı görmemek ölümcüldü. Metin hızlı kararların doğru çıktığını değil, hızın kesinlikten önemli olduğunu söylüyor.
  q3:
    ask: What does the word “ones” in the last sentence refer to?
    options: [Designers, Lights, Expressions, Cars]
    answer: B
    evidence: s15
    why: Yuvarlak ya da dar olan, bir önceki cümlede biçimi seçilen farlar. Arabalar ise bu farların cana yakın ya da saldırgan gösterdiği şey.
  g1:
    gap: The two sisters ____ each other so closely that even their teachers confuse them.
    options: [insist, vanish, notice, resemble]
    answer: D
    why: Öğretmenler onları karıştırdığına göre kardeşler birbirine benziyor (“resemble”). “notice” fark etmek demektir ve karıştırılmalarını açıklamaz.
  g2:
    gap: Don’t be afraid of that snake; it looks dangerous, but it is ____.
    options: [aggressive, harmless, deadly, giant]
    answer: B
    why: “but”, tehlikeli görünüşün tersini ister; bu da “harmless” (zararsız) olur. “deadly” ölümcül demektir ve korkmamak için bir neden olamaz.
allowedSpellings: [pareidolia, hâline, karıştırılmalarını]
