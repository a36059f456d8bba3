id: earthquake-resistant-buildings
level: B2
position: 20
title: Built to bend
summary: Mühendisler bir binanın depremde nereden hasar alacağını neden önceden seçer?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [earthquake, beam, column]
paragraphs:
  - s1:
      en: "{1s Every building} {2v is designed} {3 to carry its own weight}, {4 which presses straight down}."
      tr: "{1 Her bina}, {4 dosdoğru aşağı bastıran} {3 kendi ağırlığını taşıyacak biçimde} {2 tasarlanır}."
    s2:
      en: "{1s An earthquake} {2v adds} {3 a horizontal force}, {4 as the ground drags the foundations} {5 from side to side} {6 while the upper floors try to stay still}."
      tr: "{1 Deprem} buna {3 yatay bir kuvvet} {2 ekler}; {4 çünkü} {6 üst katlar yerinde kalmaya çalışırken} {4 zemin, temelleri} {5 bir o yana bir bu yana} {4 sürükler}."
    s3:
      en: "{1 The heavier the structure is}, {2v the greater} {3s this force} {2v becomes}, {4 so} {5s simply making the walls thicker} {6v is seldom the answer}."
      tr: "{1 Yapı ne kadar ağırsa} {3 bu kuvvet} {2 o kadar büyür}; {4 bu yüzden} {5 yalnızca duvarları kalınlaştırmak} {6 nadiren çözüm olur}."
      structure: comparison
      note: "“The + -er …, the + -er …” birlikte değişen iki şeyi bağlar: “ne kadar …, o kadar …”. Koşul ilk yarıda, sonuç ikincidedir."
  - s4:
      en: "{1s Engineers} {2v aim instead} {3 for a frame} {4 that can bend without breaking}."
      tr: "{1 Mühendisler} {2 bunun yerine} {4 kırılmadan eğilebilen} {3 bir taşıyıcı iskelet} {2 hedefler}."
    s5:
      en: "{1s Concrete} {2v cracks easily} {3 when stretched}, {4 but} {5 if it is reinforced with steel bars}, {6sv it can sway repeatedly} and {7v absorb} {8 a great deal of energy}."
      tr: "{1 Beton} {3 gerildiğinde} {2 kolayca çatlar}; {4 ama} {5 çelik çubuklarla güçlendirilirse} {6 defalarca sallanabilir} ve {8 büyük miktarda enerjiyi} {7 soğurabilir}."
      structure: reduced-clause
      note: "“when stretched” içinde özne ve “be” düşmüştür: “when it is stretched”. Anlam edilgendir: “gerildiğinde”."
    s6:
      en: "{1s Designers} {2v even choose} {3 in advance} {4 where the damage will occur}."
      tr: "{1 Tasarımcılar} {4 hasarın nerede oluşacağını} {2 bile} {3 önceden} {2 seçer}."
    s7:
      en: "{1s The beams} {2v are made} {3 weaker than the columns} {4 so that they give way first}, {5 since a damaged beam affects one floor}, {6 whereas a failed column} {7 can bring down everything above it}."
      tr: "{1 Kirişler}, {4 önce onlar dayanımını yitirsin diye} {3 kolonlardan daha zayıf} {2 yapılır}; {5 çünkü hasarlı bir kiriş tek katı etkiler}, {6 oysa çöken bir kolon} {7 üstündeki her şeyi yıkabilir}."
      senses: [give_way.pv]
    s8:
      en: "{1s A building} {2 that has to be demolished afterwards} {3v may} {4 therefore} {3v have performed} {5 exactly as intended}, {6 provided everyone got out alive}."
      tr: "{4 Dolayısıyla} {2 sonradan yıkılması gereken} {1 bir bina}, {6 herkes sağ çıkmışsa}, {5 tam da amaçlandığı gibi} {3 davranmış olabilir}."
      structure: modal-perfect
      note: "“may have performed” geçmişe dönük bir olasılıktır: “davranmış olabilir”. Araya giren “therefore” kalıbı bozmaz; onu cümlenin başına alın."
  - s9:
      en: "{1 For a hospital}, {2 which must function immediately after a disaster}, {3s this} {4v is not good enough}."
      tr: "{2 Afetin hemen ardından çalışması gereken} {1 bir hastane için} {3 bu} {4 yeterli değildir}."
    s10:
      en: "{1s Such buildings} {2v are increasingly placed} {3 on flexible or sliding supports}, {4 which let the ground move beneath them} {5 and transmit only part of the shaking}."
      tr: "{1 Bu tür binalar} {2 giderek daha sık}, {4 altlarındaki zeminin hareket etmesine izin veren} {5 ve sarsıntının yalnızca bir bölümünü ileten} {3 esnek ya da kayar mesnetlerin üzerine} {2 oturtuluyor}."
    s11:
      en: "{1 When two powerful earthquakes struck southern Türkiye} {2 in February 2023}, {3s several hospitals built in this way} {4v remained intact} and {5v continued to treat} {6 patients}."
      tr: "{2 Şubat 2023’te} {1 iki şiddetli deprem Türkiye’nin güneyini vurduğunda} {3 bu yöntemle yapılmış birkaç hastane} {4 sapasağlam kaldı} ve {6 hastaları} {5 tedavi etmeyi sürdürdü}."
  - s12:
      en: "{1s Many of the blocks that collapsed} {2v had} {3 defects} {4 that engineers have understood for decades}."
      tr: "{1 Çöken apartmanların birçoğunda}, {4 mühendislerin onlarca yıldır bildiği} {3 kusurlar} {2 vardı}."
    s13:
      en: "{1s Some} {2v were built} {3 with poor concrete or too little steel}; {4 in others}, {5s open shop fronts} {6v had left} {7 the ground floor} {8 far weaker than the flats above}."
      tr: "{1 Bazıları} {3 kalitesiz betonla ya da gereğinden az çelikle} {2 yapılmıştı}; {4 diğerlerinde} {5 açık dükkân cepheleri} {7 zemin katı} {8 üstteki dairelerden çok daha zayıf} {6 duruma getirmişti}."
    s14:
      en: "{1s The country’s current regulations} {2v are strict} {3 by international standards}."
      tr: "{1 Ülkenin yürürlükteki yönetmelikleri} {3 uluslararası ölçütlere göre} {2 sıkıdır}."
    s14b:
      en: "{1 Yet} {2sv they do nothing} {3 for older buildings} {4 unless someone pays to strengthen them}, {5 and little for new ones} {6 without thorough inspection}."
      tr: "{1 Ne var ki} {4 birileri güçlendirme masrafını ödemedikçe} {3 eski binalara} {2 hiçbir yarar sağlamazlar}; {6 titiz bir denetim olmadan} {5 yenilerine de pek az yarar sağlarlar}."
      structure: ellipsis
      note: "“and little for new ones” öbeğinde “they do” yinelenmemiştir. “ones” ise “buildings” yerine geçer."
    s15:
      en: "{1 Once the concrete has been poured}, {2s a missing steel bar} {3v is invisible to} {4 the family buying the flat}."
      tr: "{1 Beton döküldükten sonra}, {4 daireyi satın alan aile} {2 bir çelik çubuğun eksik olduğunu} {3 göremez}."
keyWords:
  - { lemma: horizontal, in: s2 }
  - { lemma: reinforce, in: s5 }
  - { lemma: absorb, in: s5 }
  - { lemma: in advance, in: s6 }
  - { lemma: give way, in: s7 }
  - { lemma: demolish, in: s8 }
  - { lemma: intact, in: s11 }
  - { lemma: defect, in: s12 }
  - { lemma: thorough, in: s14b }
  - { lemma: inspection, in: s14b }
questions:
  q1:
    ask: Why are thicker walls rarely a solution in themselves?
    options:
      - They leave too little room for steel bars.
      - They stop the foundations from sliding.
      - Extra weight increases the sideways push.
      - Thick concrete takes longer to harden.
    answer: C
    evidence: s3
    why: Yapı ağırlaştıkça depremin yatay kuvveti de büyür. Kayar mesnetler metinde geçer ama duvar kalınlığıyla ilişkilendirilmez.
  q2:
    ask: It can be inferred that an ordinary building is considered a success if it
    options:
      - can be used again the next day
      - keeps its beams free of any damage
      - stands long enough for people to escape
      - stays still while the ground is shaking
    answer: C
    evidence: s8
    why: Herkes sağ çıkmışsa, sonradan yıkılması gereken bina bile görevini yapmıştır. Hemen yeniden kullanılabilmek hastanelerden beklenen ölçüttür.
  q3:
    ask: According to the article, shops made some blocks dangerous because they
    options:
      - stored heavy goods on the upper floors
      - were added after the inspection
      - were built with cheaper steel
      - created one especially weak level
    answer: D
    evidence: s13
    why: Açık dükkân cepheleri zemin katı üst katlardan çok daha zayıf duruma getirmişti. Çelik eksikliği ayrı bir kusur olarak sayılır; dükkânlara bağlanmaz.
  q4:
    ask: The writer would most probably agree that the greatest need is to
    options:
      - apply what engineers already know
      - write far stricter building regulations
      - find out why blocks collapse
      - teach buyers to spot missing steel
    answer: A
    evidence: s14b
    why: Kusurlar biliniyor, kurallar da sıkı; eksik olan güçlendirme ve denetimdir. Yazar yönetmelikleri zaten yeterince sıkı bulur.
  g1:
    gap: Although the ship sank two thousand years ago, many of its jars are still ____, without a single crack.
    options: [thorough, intact, horizontal, flexible]
    answer: B
    why: Tek çatlağı olmayan küpler sapasağlamdır. “thorough” Türkçeye “eksiksiz” diye çevrilebilir ama nesneleri değil, yapılan işi niteler.
  g2:
    gap: Running shoes have soft soles that ____ the shock of each step and so protect the knees.
    options: [demolish, reinforce, transmit, absorb]
    answer: D
    why: Yumuşak taban darbeyi emerek dizleri korur. “transmit” darbeyle kullanılabilir ama onu dizlere iletmek korumak olmaz.
  g3:
    gap: Every lift must pass a safety ____ once a year.
    options: [inspection, defect, foundation, disaster]
    answer: A
    why: Her yıl geçilmesi gereken şey güvenlik denetimidir. “defect” de “safety” ile kullanılır ama kusur, geçilecek bir sınama değildir.
allowedSpellings: [soğurabilir, dükkân, dükkânlara, yinelenmemiştir]
