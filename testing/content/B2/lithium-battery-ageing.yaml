id: lithium-battery-ageing
level: B2
position: 5
title: Why your phone no longer lasts until evening
summary: Lityum piller çekmecede dururken bile yaşlanır. İçeride neler oluyor?
topic: technology
exams: [YDS, YÖKDİL, YDT]
topicTerms: [lithium, ion, electrode, graphite]
paragraphs:
  - s1:
      en: "{1s A phone} {2 that once ran all day} {3v may}, {4 three years later}, {3v need charging} {5 by the middle of the afternoon}."
      tr: "{2 Bir zamanlar bütün gün çalışan} {1 bir telefon}, {4 üç yıl sonra} {5 daha ikindi vakti} {3 şarja ihtiyaç duyabilir}."
    s2:
      en: "{1s Nothing} {2v has leaked} {3 out of its battery}, {4 which contains} {5 just as much} {4 lithium} {5 as it did} {6 on leaving the factory}."
      tr: "{3 Pilinden dışarı} {1 hiçbir şey} {2 sızmamıştır}; {4 pil}, {6 fabrikadan çıkarken} {5 içerdiği kadar} {4 lityum içerir}."
      structure: ellipsis
      note: "“as it did” içindeki “did”, “contained” fiilinin yerini tutar. Yardımcı fiili tek başına görünce asıl fiili cümlenin öncesinde arayın."
      senses: [leak.v]
    s3:
      en: "{1s The underlying problem} {2v is that} {3 less and less of that lithium} {2v is free to move}."
      tr: "{1 Altta yatan sorun}, {3 bu lityumun giderek daha azının} {2 serbestçe hareket edebiliyor olmasıdır}."
  - s4:
      en: "{1s Such a battery} {2v works} {3 by sending lithium ions back and forth} {4 through a liquid} {5 between two electrodes}, {6 one of which is usually made of graphite}."
      tr: "{1 Bu tür bir pil}, {6 biri genellikle grafitten yapılan} {5 iki elektrot arasında}, {4 bir sıvının içinden} {3 lityum iyonlarını bir o yana bir bu yana göndererek} {2 çalışır}."
      structure: relative-clause
      note: "“one of which” “bunlardan biri” demektir ve hemen önceki çoğul isme, iki elektroda döner."
    s5:
      en: "{1 During the very first charge}, {2s the liquid} {3v reacts} {4 with the graphite} and {5v covers it} {6 with a microscopic film}."
      tr: "{1 Daha ilk şarj sırasında} {2 sıvı} {4 grafitle} {3 tepkimeye girer} ve {5 onu} {6 mikroskobik bir tabakayla} {5 kaplar}."
    s6:
      en: "{1s This film} {2v is beneficial}, {3 as it shields the electrode} {4 from further attack}, {5 but} {6sv it is built partly} {7 from lithium} {8 that can never be used again}."
      tr: "{1 Bu tabaka}, {3 elektrodu} {4 daha fazla aşınmaktan} {3 koruduğu için} {2 yararlıdır}, {5 ama} {6 bir bölümü}, {8 bir daha asla kullanılamayacak} {7 lityumdan} {6 oluşur}."
    s7:
      en: "{1 Unfortunately}, {2s graphite} {3v swells} {4 each time it absorbs ions}, {5 so} {6s the film} {7v cracks} and {8s more lithium} {9v is consumed} {10 in repairing it}."
      tr: "{1 Ne yazık ki} {2 grafit} {4 iyonları her içine alışında} {3 şişer}; {5 bu yüzden} {6 tabaka} {7 çatlar} ve {10 onu onarmak için} {8 daha fazla lityum} {9 harcanır}."
    s8:
      en: "{1s Hundreds of these tiny repairs} {2v result in} {3 a noticeable loss of capacity}."
      tr: "{1 Bu türden yüzlerce küçük onarım}, {3 gözle görülür bir kapasite kaybıyla} {2 sonuçlanır}."
  - s9:
      en: "{1s How fast a battery deteriorates} {2v depends largely} {3 on the conditions in which it is kept}."
      tr: "{1 Bir pilin ne kadar hızlı bozulduğu}, {2 büyük ölçüde} {3 hangi koşullarda tutulduğuna} {2 bağlıdır}."
      structure: noun-clause
      note: "“How” ile başlasa da bu bir soru değildir. “How fast … deteriorates” bütünüyle öznedir; yan yana duran iki fiilden ikincisi yüklemdir."
    s10:
      en: "{1s Heat} {2v speeds up} {3 these destructive reactions}, and {4v so does} {5s being fully charged} {6 for prolonged periods}."
      tr: "{1 Isı} {3 bu yıpratıcı tepkimeleri} {2 hızlandırır}; {6 uzun süreler boyunca} {5 tam dolu kalmak} {4 da aynı etkiyi yapar}."
      structure: inversion
      note: "“so does + özne” devrik bir yapıdır ve “o da öyle yapar” anlamına gelir. Buradaki “so” sonuç bildirmez."
      senses: [prolonged.adj]
    s11:
      en: "{1s A full phone} {2 left in a hot car} {3v is} {4 therefore} {3v ageing rapidly}, {5 even if it is switched off}."
      tr: "{4 Dolayısıyla} {2 sıcak bir arabada bırakılan} {1 şarjı dolu bir telefon}, {5 kapalı olsa bile} {3 hızla yaşlanmaktadır}."
    s12:
      en: "{1s Charging in freezing weather} {2v poses} {3 a different risk}, {4 because the ions enter the graphite too slowly} {5 and accumulate on its surface} {6 as metal}."
      tr: "{1 Dondurucu havada şarj etmek} ise {3 farklı bir risk} {2 oluşturur}, {4 çünkü iyonlar grafite fazla yavaş girer} {5 ve} {6 metal olarak} {5 yüzeyinde birikir}."
  - s13:
      en: "{1 In terms of basic chemistry}, {2s many electric car batteries} {3v differ little} {4 from those in phones}, {5 yet} {6sv they commonly last} {7 for a decade or more}."
      tr: "{1 Temel kimya bakımından} {2 birçok elektrikli otomobil pili} {4 telefonlardakilerden} {3 pek farklı değildir}, {5 yine de} {6 çoğu zaman} {7 on yıl ya da daha uzun süre} {6 dayanır}."
    s14:
      en: "{1s Their temperature} {2v is} {3 carefully} {2v regulated}, and {4s their software} {5v usually prevents} {6 them from being completely filled or emptied}."
      tr: "{1 Bu pillerin sıcaklığı} {3 özenle} {2 düzenlenir} ve {4 yazılımları} {5 genellikle} {6 tamamen dolmalarını ya da boşalmalarını} {5 önler}."
    s15:
      en: "{1s Phone makers} {2v have traditionally sacrificed} {3 this protection} {4 for a compact design} {5 and a few extra hours of use}."
      tr: "{1 Telefon üreticileri} {3 bu korumayı} {4 az yer kaplayan bir tasarım} {5 ve fazladan birkaç saatlik kullanım} {4 uğruna} {2 öteden beri feda etmiştir}."
    s16:
      en: "{1s Many recent models}, {2 however}, {3v let} {4 the owner} {5 stop the charge at eighty per cent}, {6 giving up part of today’s battery} {7 to keep more of next year’s}."
      tr: "{2 Ancak} {1 birçok yeni model}, {4 kullanıcının} {5 şarjı yüzde seksende durdurmasına}, {6 böylece} {7 gelecek yıla daha fazla pil kapasitesi saklamak için} {6 bugünkünün bir kısmından vazgeçmesine} {3 olanak tanıyor}."
keyWords:
  - { lemma: leak, in: s2 }
  - { lemma: beneficial, in: s6 }
  - { lemma: swell, in: s7 }
  - { lemma: result in, in: s8 }
  - { lemma: noticeable, in: s8 }
  - { lemma: deteriorate, in: s9 }
  - { lemma: prolonged, in: s10 }
  - { lemma: pose, in: s12 }
  - { lemma: in terms of, in: s13 }
  - { lemma: sacrifice, in: s15 }
questions:
  q1:
    ask: According to the text, an old battery holds less energy mainly because
    options:
      - its lithium has slowly leaked away
      - its liquid has dried up in the heat
      - some of its lithium has become trapped
      - its graphite has become too thin to absorb any ions
    answer: C
    evidence: s3
    why: Lityumun miktarı aynıdır ama bir bölümü tabakaya bağlandığı için artık hareket edemez. Metin, pilden hiçbir şeyin sızmadığını açıkça söyler.
  q2:
    ask: Which statement about the film on the graphite is supported by the text?
    options:
      - It protects the electrode but uses up lithium.
      - It first appears after about three years of use.
      - It is added by workers at the factory.
      - It stops the graphite from swelling.
    answer: A
    evidence: s6
    why: Tabaka elektrodu korur ama karşılığında lityum harcar. Grafitin şişmesini önlemez; tersine, grafit şiştikçe tabaka çatlar.
  q3:
    ask: Judging from the text, which unused phone would age most slowly?
    options:
      - A full one switched off in a hot car
      - A full one kept in a cool drawer
      - A half-full one on a sunny shelf
      - A half-full one kept in a cool cupboard
    answer: D
    evidence: s10
    why: Yaşlanmayı hem ısı hem de uzun süre tam dolu kalmak hızlandırır; en iyisi ikisinden de kaçınmaktır. Serin yerdeki dolu telefon bu iki etkenden yalnızca birinden korunur.
  q4:
    ask: Why does the writer compare phones with electric cars?
    options:
      - To argue that phones need a different chemistry
      - To show that careful treatment extends a battery’s life
      - To explain why cars perform badly in freezing weather
      - To prove that large batteries charge more slowly
    answer: B
    evidence: s14
    why: Otomobil pilleri, sıcaklıkları ve dolulukları denetlendiği için uzun ömürlüdür. Fark kimyadan gelmez; yazar ikisinin kimyasının benzer olduğunu belirtir.
  g1:
    gap: Driving while tired can ____ serious accidents.
    options: [result in, result from, rely on, consist of]
    answer: A
    why: Yorgun araç kullanmak neden, kaza sonuçtur; “result in” sonucun önüne gelir. “result from” ise nedenin önüne gelir ve ilişkiyi tersine çevirir.
  g2:
    gap: The two laptops are very similar ____ speed, but one is much lighter.
    options: [on behalf of, in return for, in terms of, in case of]
    answer: C
    why: İki bilgisayar hız “bakımından” karşılaştırılıyor. “in case of” bir olasılığa karşı “durumunda” demektir ve karşılaştırma ölçütü bildirmez.
  g3:
    gap: If the patient’s condition continues to ____, she will have to be moved to intensive care.
    options: [improve, deteriorate, leak, accumulate]
    answer: B
    why: Yoğun bakım, durumun “kötüleşmesi” üzerine gerekir. “improve” da “condition” ile sık kullanılır ama iyileşen hasta yoğun bakıma alınmaz.
allowedSpellings: [elektrodu, yüklemdir, telefonlardakilerden]
