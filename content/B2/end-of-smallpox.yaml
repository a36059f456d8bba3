id: end-of-smallpox
level: B2
position: 14
title: Drawing a ring around smallpox
summary: Çiçek hastalığını yeryüzünden silmek için herkesi aşılamak neden gerekmedi?
topic: health
exams: [YDS, YÖKDİL, YDT]
length: exam
topicTerms: [smallpox, vaccine, vaccinate, vaccination, virus]
paragraphs:
  - s1:
      en: "{1 Although a vaccine had existed since 1796}, {2s smallpox} {3v was still killing} {4 around two million people a year} {5 in 1967}, {6 when} {7 the World Health Organization} {6 launched an intensive campaign against it}."
      tr: "{1 1796’dan beri bir aşısı bulunmasına karşın} {2 çiçek hastalığı}, {7 Dünya Sağlık Örgütünün} {6 ona karşı yoğun bir kampanya başlattığı} {5 1967’de} {3 hâlâ} {4 yılda yaklaşık iki milyon insanı} {3 öldürüyordu}."
      structure: relative-clause
      note: "Bir tarihten sonra virgülle gelen “when”, “-diği zaman” demek değildir; o yılı niteler: “… başlattığı 1967’de”."
    s2:
      en: "{1s The original plan} {2v was to vaccinate} {3 at least eighty per cent} {4 of each country’s population}, {5 but} {6 in densely populated regions} {7s even this} {8v proved inadequate}."
      tr: "{1 İlk plan}, {4 her ülkenin nüfusunun} {3 en az yüzde seksenini} {2 aşılamaktı}; {5 ancak} {6 yoğun nüfuslu bölgelerde} {7 bunun bile} {8 yetersiz olduğu görüldü}."
  - s3:
      en: "{1 Short of vaccine}, {2s a team in eastern Nigeria} {3v had come up with} {4 an alternative}."
      tr: "{2 Nijerya’nın doğusundaki bir ekip}, {1 elinde yeterli aşı olmadığından} {4 başka bir yol} {3 bulmuştu}."
      senses: [come_up_with.pv]
    s4:
      en: "{1s Its members} {2v tracked down} {3 every outbreak}, {4v isolated} {5 the sick} and {6v vaccinated} {7 those around them}, {8 forming a ring} {9 that the infection could not cross}."
      tr: "{1 Ekip üyeleri} {3 her salgının} {2 izini sürüp yerini buluyor}, {5 hastaları} {4 tecrit ediyor} ve {7 çevrelerindekileri} {6 aşılıyor}, {8 böylece} {9 enfeksiyonun aşamayacağı} {8 bir halka oluşturuyordu}."
      structure: reduced-clause
      note: "Virgülden sonraki “forming” dördüncü bir iş değil, sayılan üç işin sonucudur. “böylece” ekleyerek okuyun."
    s5:
      en: "{1s The method} {2v succeeded} {3 largely owing to the nature of the disease}."
      tr: "{1 Yöntem}, {3 büyük ölçüde hastalığın doğası nedeniyle} {2 başarılı oldu}."
    s6:
      en: "{1s Its distinctive spots} {2v could be recognised} {3 by any villager}, {4s people without symptoms} {5v hardly ever spread it}, and {6s survivors} {7v had lifelong immunity}."
      tr: "{1 Hastalığın kendine özgü döküntüleri} {3 her köylü tarafından} {2 ayırt edilebiliyordu}, {4 belirti göstermeyenler} {5 onu neredeyse hiç yaymıyordu} ve {6 hayatta kalanlar} {7 ömür boyu bağışıklık kazanıyordu}."
    s7:
      en: "{1 Above all}, {2s the virus} {3v had no animal host}, {4 so} {5sv it died out} {6 wherever it failed to find} {7 a new human victim}."
      tr: "{1 En önemlisi}, {2 virüsün} {3 hayvan konağı yoktu}; {4 bu yüzden} {7 insanlar arasında yeni bir kurban} {6 bulamadığı her yerde} {5 yok olup gidiyordu}."
  - s8:
      en: "{1s The last natural case} {2v was recorded} {3 in Somalia in 1977}, and {4 three years later} {5s smallpox} {6v was officially declared} {7 to have been eradicated}."
      tr: "{1 Son doğal vaka} {3 1977’de Somali’de} {2 kaydedildi} ve {4 üç yıl sonra} {5 çiçek hastalığının} {7 kökünün kazındığı} {6 resmen ilan edildi}."
    s9:
      en: "{1s Polio}, {2 which passes unnoticed} {3 through most of the people it infects}, {4v has resisted} {5 a similar effort} {6 for decades}."
      tr: "{3 Bulaştığı insanların çoğunda} {2 fark edilmeden geçen} {1 çocuk felci} ise {5 benzer bir çabaya} {6 onlarca yıldır} {4 direniyor}."
      structure: relative-clause
      note: "“the people it infects” öbeğinde “that” (ya da “whom”) düşmüştür: “bulaştığı insanlar”. Ana yüklemi bulmak için iki virgülün arasını atlayın."
keyWords:
  - { lemma: launch, in: s1 }
  - { lemma: densely, in: s2 }
  - { lemma: inadequate, in: s2 }
  - { lemma: come up with, in: s3 }
  - { lemma: outbreak, in: s4 }
  - { lemma: owing to, in: s5 }
  - { lemma: distinctive, in: s6 }
  - { lemma: immunity, in: s6 }
  - { lemma: die out, in: s7 }
  - { lemma: eradicate, in: s8 }
questions:
  q1:
    ask: The team in Nigeria developed its method because
    options:
      - local people had refused to be vaccinated
      - the old vaccine had stopped working
      - it had too little vaccine to protect everyone
      - eighty per cent of villagers were already immune
    answer: C
    evidence: s3
    why: “Short of vaccine” ekibin elinde yeterli aşı olmadığını söyler. Aşı etkisini yitirmiş değildi; yeni yöntemde de aynı aşı kullanıldı.
  q2:
    ask: Which feature of smallpox does the writer consider the most important for the campaign?
    options:
      - It could survive only in people.
      - It was easy for anyone to identify.
      - It was rarely caught twice.
      - It was seldom spread by healthy-looking people.
    answer: A
    evidence: s7
    why: “Above all” sözü en önemli etkeni, virüsün hayvan konağının olmamasını gösterir. Kolay tanınması da sayılır ama ilk sıraya konmaz.
  q3:
    ask: The passage suggests that polio has been harder to defeat because
    options:
      - it is carried by several animals
      - it attracts far less money and effort
      - its survivors can be infected again
      - its cases are difficult to spot
    answer: D
    evidence: s9
    why: Çocuk felci çoğu kişide fark edilmeden geçer; görünmeyen vakanın çevresine halka çizilemez. Daha az çaba harcandığı söylenmez, çaba “benzer” diye nitelenir.
  q4:
    ask: What is the main idea of the passage?
    options:
      - A newly invented vaccine ended an ancient disease.
      - A targeted strategy suited a particular disease.
      - Mass vaccination works best in crowded regions.
      - One method can defeat most infections.
    answer: B
    evidence: s5
    why: Halka yöntemi, çiçek hastalığının özelliklerine uyduğu için işe yaradı. Aşı yeni değildi; 1796’dan beri vardı.
  g1:
    gap: The ferry could not leave the port ____ strong winds.
    options: [instead of, according to, apart from, owing to]
    answer: D
    why: Şiddetli rüzgâr, vapurun kalkamamasının nedenidir. “according to” da “to” ile biter ama neden değil, bilginin kaynağını bildirir.
  g2:
    gap: Unless young people learn the language, it will ____ when its last elderly speakers are gone.
    options: [come up, track down, die out, set off]
    answer: C
    why: Son konuşanlarını yitiren dil yok olup gider. “come up” gündeme gelmek demektir; konuşanı kalmayan bir dilin sonunu anlatmaz.
  g3:
    gap: The heating was so ____ that pupils had to keep their coats on in class.
    options: [distinctive, inadequate, intensive, lifelong]
    answer: B
    why: Öğrenciler sınıfta paltoyla oturuyorsa ısıtma yetersizdir. “intensive” olsaydı sınıf soğuk değil, sıcak olurdu.
allowedSpellings: [yaymıyordu, rüzgâr]
