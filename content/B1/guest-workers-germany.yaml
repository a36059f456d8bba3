id: guest-workers-germany
level: B1
position: 30
title: The guests who stayed
summary: İki yıllığına Almanya’ya giden Türk işçiler nasıl kalıcı oldu?
topic: society
exams: [YDT, YÖKDİL]
paragraphs:
  - s1:
      en: "{1s The train from Istanbul to Munich} {2v took} {3 about three days}, and {4s few of its passengers} {5v intended to stay long}."
      tr: "{1 İstanbul’dan Münih’e tren yolculuğu} {3 yaklaşık üç gün} {2 sürüyordu} ve {4 yolcuların pek azı} {5 uzun süre kalmaya niyetliydi}."
      structure: quantifier
      note: "Önünde “a” olmayan “few”, “pek azı” demektir. Fiil olumlu olsa da cümle, çoğunun kalmayı düşünmediğini söyler."
    s2:
      en: "{1s West German industry} {2v was short of labour}, {3 so} {4 in 1961} {5s the country} {6v signed a deal} {7 to recruit workers from Turkey}."
      tr: "{1 Batı Alman sanayisi} {2 iş gücü sıkıntısı çekiyordu}; {3 bu yüzden} {5 ülke} {4 1961’de} {7 Türkiye’den işçi almak için} {6 bir anlaşma imzaladı}."
      senses: [recruit.v]
    s3:
      en: "{1s Applicants} {2v had to pass} {3 a strict medical examination}, {4 in which even their teeth were checked}."
      tr: "{1 Başvuranların}, {4 dişlerine bile bakılan} {3 sıkı bir sağlık muayenesinden} {2 geçmesi gerekiyordu}."
      structure: relative-clause
      note: "“in which”, “bu muayenede” demektir ve önceki ismi açıklar. Türkçede bu bölüm ismin önüne geçer: “dişlerine bile bakılan muayene”."
    s4:
      en: "{1sv They were called} {2 “guest workers”} {3 because they were supposed to return} {4 after two years}."
      tr: "{4 İki yıl sonra} {3 dönmeleri beklendiği için} {1 onlara} {2 “misafir işçi”} {1 deniyordu}."
      structure: modal
      note: "“be supposed to” kuralın ya da planın gerektirdiğini anlatır. Geçmiş zamanda çoğu kez planın tutmadığını da sezdirir."
  - s5:
      en: "{1s Most} {2v lived} {3 in crowded accommodation} {4 near the mines and factories} and {5v sent their wages home}."
      tr: "{1 Çoğu}, {4 madenlerin ve fabrikaların yakınındaki} {3 kalabalık barınma yerlerinde} {2 yaşıyordu} ve {5 ücretini memlekete gönderiyordu}."
    s6:
      en: "{1 Since their stay seemed temporary}, {2sv hardly anyone bothered} {3 to teach them German}."
      tr: "{1 Kalışları geçici göründüğü için} {2 neredeyse hiç kimse} {3 onlara Almanca öğretme} {2 zahmetine girmedi}."
    s7:
      en: "{1s Employers}, {2 however}, {3v were reluctant} {4 to lose experienced staff} {5 and train beginners again}."
      tr: "{2 Ne var ki} {1 işverenler}, {4 deneyimli çalışanları kaybetme} {5 ve yeniden acemileri eğitme konusunda} {3 isteksizdi}."
    s8:
      en: "{1 Under pressure from these companies}, {2s the government} {3v removed} {4 the time limit} {5 in 1964}."
      tr: "{2 Hükûmet}, {1 bu şirketlerin baskısıyla} {5 1964’te} {4 süre sınırını} {3 kaldırdı}."
  - s9:
      en: "{1 In 1973}, {2 when the oil crisis threatened the economy}, {3s West Germany} {4v stopped accepting} {5 new guest workers}."
      tr: "{1 1973’te} {2 petrol krizi ekonomiyi tehdit edince} {3 Batı Almanya} {5 yeni misafir işçi} {4 almayı bıraktı}."
    s10:
      en: "{1s Politicians} {2v expected} {3 the Turkish population} {4 to fall}, {5 but} {6s the policy} {7v had the opposite effect}."
      tr: "{1 Siyasetçiler} {3 Türk nüfusunun} {4 azalmasını} {2 bekliyordu}, {5 ama} {6 bu politika} {7 tam tersi bir etki yarattı}."
    s11:
      en: "{1s Workers} {2v knew} {3 that} {4 if they left}, {3 they would not be allowed back}."
      tr: "{1 İşçiler}, {4 giderlerse} {3 geri dönmelerine izin verilmeyeceğini} {2 biliyordu}."
    s12:
      en: "{1s Many} {2 therefore} {3v sent for} {4 their families} and {5v ended up staying} {6 permanently}."
      tr: "{2 Bu nedenle} {1 birçoğu} {4 ailesini} {3 yanına aldırdı} ve {5 sonunda} {6 temelli} {5 kaldı}."
  - s13:
      en: "{1 In spite of} {2 their long years of work}, {3sv they often faced} {4 discrimination} {5 when they looked for flats}."
      tr: "{2 Uzun yıllar çalışmış olmalarına} {1 rağmen} {5 ev ararken} {3 sık sık} {4 ayrımcılıkla} {3 karşılaştılar}."
      structure: concession
      note: "“in spite of” ardından cümle değil, isim öbeği alır. Öbek virgülde biter; beklenmeyen sonuç virgülden sonra başlar."
    s14:
      en: "{1 Until 2000}, {2s even a baby born in Berlin} {3v did not become a citizen} {4 at birth} {5 if its parents were foreigners}."
      tr: "{1 2000 yılına kadar}, {5 anne babası yabancıysa} {2 Berlin’de doğan bir bebek bile} {4 doğumla} {3 vatandaş olmuyordu}."
    s15:
      en: "{1 Today} {2s around three million people in Germany} {3v have Turkish roots}, and {4s they} {5v contribute} {6 to every profession}."
      tr: "{1 Bugün} {2 Almanya’da yaklaşık üç milyon kişi} {3 Türkiye kökenli} ve {4 bu insanlar} {6 her meslek dalına} {5 katkıda bulunuyor}."
      senses: [contribute.v]
    s16:
      en: "{1s One of them, Uğur Şahin}, {2v helped to develop} {3 a leading Covid vaccine}."
      tr: "{1 Bunlardan biri olan Uğur Şahin}, {3 önde gelen bir Covid aşısının} {2 geliştirilmesinde rol aldı}."
    s17:
      en: "{1sv He had arrived} {2 at the age of four} {3 to join his father}, {4 who built cars in Cologne}."
      tr: "{4 Köln’de otomobil üretiminde çalışan} {3 babasının yanına} {2 dört yaşındayken} {1 gelmişti}."
keyWords:
  - { lemma: intend, in: s1 }
  - { lemma: recruit, in: s2 }
  - { lemma: applicant, in: s3 }
  - { lemma: strict, in: s3 }
  - { lemma: accommodation, in: s5 }
  - { lemma: reluctant, in: s7 }
  - { lemma: end up, in: s12 }
  - { lemma: in spite of, in: s13 }
  - { lemma: discrimination, in: s13 }
  - { lemma: contribute, in: s15 }
questions:
  q1:
    ask: Why was the two-year rule ended?
    options:
      - Firms wanted to keep people who knew the job.
      - Too few workers passed the medical examination.
      - Workers protested about their crowded rooms.
      - The oil crisis had left factories short of staff.
    answer: A
    evidence: s7
    why: İşverenler deneyimli çalışanı kaybedip acemi yetiştirmek istemedi ve hükûmete baskı yaptı. Petrol krizi ise dokuz yıl sonra yaşandı ve işçi alımını durdurdu.
  q2:
    ask: What was the result of the decision taken in 1973?
    options:
      - Most workers went back to their families.
      - Children born in Germany became citizens.
      - The Turkish community became larger.
      - Companies began to teach German.
    answer: C
    evidence: s10
    why: Gidenin dönemeyeceğini bilen işçiler ailelerini getirtti ve nüfus arttı. İşçilerin ülkelerine dönmesi yalnızca siyasetçilerin beklentisiydi.
  q3:
    ask: What is the text mainly about?
    options:
      - Why German industry grew so fast after the war
      - How a short-term plan led to a lasting change in society
      - How money from abroad changed life in Turkish villages
      - Why the children of workers chose careers in science
    answer: B
    evidence: s12
    why: Metin, iki yıllık diye düşünülen işçi alımının kalıcı bir topluluğa dönüşmesini anlatıyor. Bilim insanı Uğur Şahin bunun yalnızca bir örneği.
  g1:
    gap: "____ his broken arm, he managed to swim to the shore."
    options: [Instead of, Even though, In spite of, According to]
    answer: C
    why: Kırık kol bir engel ve boşluktan sonra isim öbeği geliyor; bu yüzden “in spite of” gerekir. “even though” anlamca yakındır ama ardından tam cümle ister.
  g2:
    gap: She loved her village and was ____ to leave it, but she needed a job.
    options: [reluctant, strict, temporary, eager]
    answer: A
    why: Köyünü seven biri ayrılmaya isteksizdir (“reluctant to”). “eager” hevesli demektir ve hem sevgisiyle hem de “but” ile çelişir.
allowedSpellings: [Hükûmet, hükûmete]
