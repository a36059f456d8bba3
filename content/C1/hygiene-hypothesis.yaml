id: hygiene-hypothesis
level: C1
position: 26
title: Can a childhood be too clean?
summary: Enfeksiyonlar azalırken bağışıklık sistemi neden bedenin kendisine saldırıyor?
topic: health
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [autoimmune, microbe, diabetes, allergy]
paragraphs:
  - s1:
      en: "{1 As infectious diseases receded} {2 in wealthy countries}, {3s the incidence of allergies and autoimmune disorders}, {4 in which the body attacks its own tissues}, {5v climbed steadily} {6 for several decades}."
      tr: "{2 Zengin ülkelerde} {1 bulaşıcı hastalıklar geriledikçe} {3 alerjilerin ve} {4 bedenin kendi dokularına saldırdığı} {3 otoimmün hastalıkların görülme sıklığı} {6 onlarca yıl boyunca} {5 istikrarlı biçimde arttı}."
    s2:
      en: "{1 Given that genes change little} {2 in two or three generations}, {3s the culprit} {4v is almost certainly something} {5 in the way we live}."
      tr: "{1 Genlerin} {2 iki üç kuşakta} {1 pek değişmediği göz önüne alındığında}, {3 asıl sorumlu} {4 neredeyse kesin olarak} {5 yaşam biçimimizdeki} {4 bir şeydir}."
      structure: cause-result
      note: "“Given that” vermekle ilgili değildir; doğru kabul edilen bir gerekçeyi sunar. Çıkarılan sonuç virgülden sonra gelir."
    s3:
      en: "{1 Having found less hay fever} {2 among children with many older siblings}, {3s David Strachan} {4v proposed} {5 in 1989} {6 that} {7 infections caught at home} {6 might be protective}."
      tr: "{2 Kendinden büyük çok sayıda kardeşi olan çocuklarda} {1 daha az saman nezlesi saptayan} {3 David Strachan}, {7 evde kapılan enfeksiyonların} {6 koruyucu olabileceğini} {5 1989’da} {4 öne sürdü}."
      structure: reduced-clause
      note: "“Having found” ana fiilden önce tamamlanmış bir işi bildirir: önce gözlem, sonra öneri. Saptayan kişi, virgülden sonraki öznedir."
    s4:
      en: "{1s His “hygiene hypothesis”} {2v gained credibility} {3 when childhood diabetes proved roughly six times commoner} {4 in Finland} {5 than in the adjacent, much poorer Russian Karelia}, {6 despite a similar genetic predisposition}."
      tr: "{6 Benzer genetik yatkınlığa karşın} {3 çocukluk çağı diyabetinin} {4 Finlandiya’da}, {5 hemen bitişikteki çok daha yoksul Rus Karelyası’na göre} {3 yaklaşık altı kat daha yaygın olduğu anlaşılınca} {1 onun “hijyen hipotezi”} {2 inandırıcılık kazandı}."
  - s5:
      en: "{1s Many immunologists} {2v now consider} {3 the name} {4 a misnomer}, {5 since} {6 illnesses such as measles} {5 appear to confer no such protection}."
      tr: "{6 Kızamık gibi hastalıklar} {5 böyle bir koruma sağlıyor gibi görünmediğinden} {1 birçok bağışıklık uzmanı} {2 bugün} {3 bu adı} {4 yanlış bir adlandırma} {2 saymaktadır}."
    s6:
      en: "{1s What infants may lack} {2v is contact} {3 with the benign microbes} {4 of soil, animals and other people}, {5 which teach the immune system} {6 to discriminate between threats and harmless substances}."
      tr: "{1 Bebeklerde eksik olabilecek şey}, {5 bağışıklık sistemine} {6 tehditlerle tehlikesiz maddeleri ayırt etmeyi} {5 öğreten}, {4 toprakta, hayvanlarda ve başka insanlarda yaşayan} {3 zararsız mikroplarla} {2 temastır}."
      structure: hedging
      note: "“may” bu açıklamanın henüz bir olasılık olduğunu gösterir. Çeviri sorusunda “eksik olan” diyen seçenek kesinliği artırdığı için yanlış olur."
    s7:
      en: "{1s The evidence} {2v remains more tentative} {3 for autoimmunity} {4 than for allergy}, {5 as prosperity alters diet, medication and diagnosis} {6 all at once}."
      tr: "{5 Refah; beslenmeyi, ilaç kullanımını ve tanı koymayı} {6 aynı anda} {5 değiştirdiğinden}, {3 otoimmünite konusundaki} {1 kanıtlar}, {4 alerji konusundakilere göre} {2 hâlâ daha az kesindir}."
    s8:
      en: "{1s Parents} {2 who grew lax about washing hands} {3v would probably bring back} {4 the old infections} {5 without preventing the new diseases}."
      tr: "{2 El yıkama konusunda gevşek davranmaya başlayan} {1 anne babalar}, {3 büyük olasılıkla} {5 yeni hastalıkları önlemeksizin} {4 eski enfeksiyonları} {3 geri getirirdi}."
      structure: conditional
      note: "Koşul, “who” cümleciğinde gizlidir: “If parents grew lax …”. Bu yüzden “grew” geçmişi değil, bir varsayımı anlatır."
keyWords:
  - { lemma: recede, in: s1 }
  - { lemma: incidence, in: s1 }
  - { lemma: given that, in: s2 }
  - { lemma: culprit, in: s2 }
  - { lemma: sibling, in: s3 }
  - { lemma: adjacent, in: s4 }
  - { lemma: predisposition, in: s4 }
  - { lemma: confer, in: s5 }
  - { lemma: benign, in: s6 }
  - { lemma: discriminate, in: s6 }
  - { lemma: tentative, in: s7 }
  - { lemma: lax, in: s8 }
questions:
  q1:
    ask: The comparison between Finland and Karelia is significant because the two populations
    options:
      - suffer from the same childhood infections
      - are alike in inherited risk but not in living conditions
      - have similar incomes but families of different sizes
      - have both seen diabetes rise about six times
    answer: B
    evidence: s4
    why: Genetik yatkınlık benzer, zenginlik ise çok farklı olduğundan aradaki fark çevreye bağlanabiliyor. “Altı kat” zaman içindeki bir artışı değil, iki bölge arasındaki farkı anlatır.
  q2:
    ask: How does the newer view differ from Strachan’s?
    options:
      - It applies to adults instead of young children
      - It gives a larger role to genetic change
      - It treats contact with animals as a danger
      - It credits organisms that do not make us ill
    answer: D
    evidence: s6
    why: Strachan enfeksiyonları koruyucu sayıyordu; yeni görüş bu rolü zararsız mikroplara veriyor. Hayvanlarla temas tehlike değil, bu mikropların kaynaklarından biridir.
  q3:
    ask: Why is the hypothesis hard to confirm for autoimmune disorders?
    options:
      - Several possible causes change together
      - Their symptoms are easily confused with allergies
      - Too few cases occur in prosperous countries
      - Patients are unwilling to alter their diet
    answer: A
    evidence: s7
    why: Refah beslenmeyi, ilaç kullanımını ve tanıyı birlikte değiştirdiği için tek bir etkeni ayırmak güçtür. Alerji, belirtileri karıştığı için değil, kanıtı daha güçlü olduğu için anılır.
  q4:
    ask: The writer would most likely describe relaxing household hygiene as
    options:
      - sensible for families with several children
      - helpful against diabetes but not hay fever
      - a risk with little to be gained
      - a small price for lasting protection
    answer: C
    evidence: s8
    why: Yazara göre el yıkamayı gevşetmek eski enfeksiyonları geri getirir, yeni hastalıkları da önlemez. Ortada bedeline değecek kalıcı bir koruma yoktur.
  g1:
    gap: ____ half the staff were ill, it is hardly surprising that the work was finished late.
    options: [Given that, Even though, Unless, In case]
    answer: A
    why: Hastalık, gecikmeyi olağan kılan gerekçedir; bunu “Given that” verir. “Even though” beklenmedik bir sonuç gerektirirdi.
  g2:
    gap: The dates are still ____, so please do not book any flights until we confirm them.
    options: [adjacent, benign, tentative, definite]
    answer: C
    why: Henüz onaylanmamış tarihler kesin değildir (“tentative”). “definite” olsaydı bilet için beklemek gerekmezdi.
  g3:
    gap: Once the floodwater had ____, the villagers were able to return to their homes.
    options: [conferred, receded, discriminated, climbed]
    answer: B
    why: Köylüler ancak sular çekilince (“receded”) dönebilir. “climbed” suyun yükseldiğini anlatırdı.
allowedSpellings: [konusundakilere, önlemeksizin, otoimmün, otoimmünite, cümleciğinde, Strachan]
