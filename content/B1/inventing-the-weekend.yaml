id: inventing-the-weekend
level: B1
position: 18
title: Who invented the weekend?
summary: İki günlük hafta sonu tatilini işçiler, din adamları ve patronlar birlikte yarattı.
topic: society
exams: [YDT, YÖKDİL]
paragraphs:
  - s1:
      en: "{1s Days and years} {2v come from} {3 the movements of the Earth}, {4 but} {5sv nothing in nature tells} {6 us} {7 to stop work on Friday}."
      tr: "{1 Günler ve yıllar} {3 Dünya’nın hareketlerinden} {2 doğar}, {4 ama} {5 doğadaki hiçbir şey} {6 bize} {7 cuma günü işi bırakmamızı} {5 söylemez}."
    s2:
      en: "{1s The two-day break} {2 that many employees take for granted} {3v is} {4 barely} {3 a century old}."
      tr: "{2 Birçok çalışanın doğal karşıladığı} {1 iki günlük tatil} {4 ancak} {3 bir asırlıktır}."
      senses: [take_for_granted.v]
  - s3:
      en: "{1 In early industrial Britain}, {2s the only official day of rest in the week} {3v was Sunday}."
      tr: "{1 Britanya’da sanayileşmenin ilk döneminde} {2 haftanın tek resmî dinlenme günü} {3 pazardı}."
    s4:
      en: "{1s Skilled craftsmen}, {2 who received their wages on Saturday}, {3 often} {4v spent} {5 Sunday} {6 drinking} and {7v were absent} {8 the following day}."
      tr: "{2 Ücretlerini cumartesi alan} {1 usta zanaatkârlar} {3 çoğu zaman} {5 pazar gününü} {6 içki içerek} {4 geçirirdi}, {8 ertesi gün de} {7 işe gelmezdi}."
    s5:
      en: "{1s The custom} {2v was so common} {3 that people jokingly called it} {4 “Saint Monday”}, {5 as if it were a religious holiday}."
      tr: "{1 Bu âdet} {2 o kadar yaygındı} {3 ki insanlar ona}, {5 sanki dinî bir bayrammış gibi}, {3 şaka yollu} {4 “Aziz Pazartesi”} {3 diyordu}."
      structure: subjunctive
      note: "“as if it were” gerçek olmayan bir benzetme kurar: “sanki öyleymiş gibi”. Pazartesi aslında bayram değildir."
    s6:
      en: "{1s Factory owners} {2v could not tolerate} {3 this}, {4 because their costly machinery} {5 needed a reliable workforce}."
      tr: "{1 Fabrika sahipleri} {3 buna} {2 göz yumamazdı}, {4 çünkü pahalı makineleri} {5 güvenilir bir iş gücü gerektiriyordu}."
    s7:
      en: "{1 From the 1840s}, {2s a growing number of them} {3v offered} {4 a free Saturday afternoon} {5 in return for} {6 regular attendance on Monday}."
      tr: "{1 1840’lardan itibaren} {2 bunların giderek artan bir bölümü}, {6 pazartesi günleri düzenli olarak işe gelinmesi} {5 karşılığında} {4 cumartesi öğleden sonra için izin} {3 teklif etti}."
    s8:
      en: "{1s Church leaders} {2v welcomed} {3 the compromise}, {4 hoping} {5 that} {6 people who had enjoyed Saturday} {5 would pray} {7 on Sunday}."
      tr: "{1 Kilise önderleri}, {6 cumartesinin tadını çıkaranların} {7 pazar günü} {5 ibadet edeceğini} {4 umarak} {3 bu uzlaşmayı} {2 memnuniyetle karşıladı}."
      structure: reduced-clause
      note: "Virgülden sonraki “hoping” yeni bir ana fiil değildir; öznenin niyetini ekler. “-erek” ekiyle çevirin: “umarak”."
  - s9:
      en: "{1s The full weekend} {2v arrived} {3 first} {4 in the United States}."
      tr: "{1 Tam hafta sonu tatili} {3 ilk olarak} {4 Amerika Birleşik Devletleri’nde} {2 ortaya çıktı}."
    s10:
      en: "{1 In 1908}, {2s a New England mill} {3v closed} {4 for both days} {5 so that its Jewish workers could keep} {6 their holy day, Saturday}."
      tr: "{1 1908’de} {2 New England’daki bir dokuma fabrikası}, {5 Yahudi işçileri} {6 kutsal günleri olan cumartesinin} {5 gereklerini yerine getirebilsin diye} {4 her iki gün de} {3 kapalı kaldı}."
      structure: purpose
      note: "“so that … could” amaç bildirir ve “-ebilsin diye” ile karşılanır. Sonuç bildiren “so common that” yapısından farklıdır."
    s11:
      en: "{1s Trade unions} {2v had been demanding} {3 shorter hours} {4 for decades} {5 when Henry Ford adopted} {6 the five-day week} {7 in 1926}."
      tr: "{5 Henry Ford} {7 1926’da} {6 beş günlük çalışma haftasını} {5 benimsediğinde} {1 sendikalar} {4 onlarca yıldır} {3 daha kısa çalışma süreleri} {2 talep ediyordu}."
      structure: perfect
      note: "“had been demanding”, talebin Ford’un kararından çok önce başlayıp o güne dek sürdüğünü gösterir. Olayların sırası için zamana bakın."
    s12:
      en: "{1s His motive} {2v was partly commercial}: {3s families with more leisure}, {4 he reasoned}, {5v would have more use} {6 for a car}."
      tr: "{1 Gerekçesi} {2 kısmen ticariydi}: {4 Onun düşüncesine göre} {3 daha çok boş zamanı olan aileler} {6 otomobile} {5 daha çok ihtiyaç duyacaktı}."
    s13:
      en: "{1 During the Great Depression}, {2s shorter weeks} {3v also became} {4 a way of sharing} {5 the few jobs available}."
      tr: "{1 Büyük Buhran sırasında} {2 kısa çalışma haftası}, {5 eldeki az sayıda işi} {4 paylaştırmanın bir yolu} {3 da oldu}."
    s14:
      en: "{1 By 1940}, {2s American law} {3v had made} {4 forty hours} {5 the standard}, and {6s the idea} {7 later} {8v spread} {9 worldwide}."
      tr: "{1 1940’a gelindiğinde} {2 Amerikan yasaları} {4 kırk saati} {5 standart} {3 hâline getirmişti}; {6 bu fikir} {7 sonradan} {9 bütün dünyaya} {8 yayıldı}."
  - s15:
      en: "{1s The old British arrangement} {2v has not entirely disappeared}, {3 though}."
      tr: "{3 Yine de} {1 Britanya’daki eski düzen} {2 tümüyle ortadan kalkmış değil}."
    s16:
      en: "{1s Many English football matches} {2v still begin} {3 at three on Saturday}, {4 a time that once suited} {5 men leaving the factories at lunchtime}."
      tr: "{1 İngiltere’de birçok futbol maçı} {2 hâlâ} {3 cumartesi saat üçte} {2 başlıyor}; {4 bu saat bir zamanlar}, {5 öğle vakti fabrikadan çıkan erkeklere} {4 uygun düşüyordu}."
keyWords:
  - { lemma: take for granted, in: s2 }
  - { lemma: barely, in: s2 }
  - { lemma: wage, in: s4 }
  - { lemma: absent, in: s4 }
  - { lemma: custom, in: s5 }
  - { lemma: reliable, in: s6 }
  - { lemma: in return for, in: s7 }
  - { lemma: demand, in: s11 }
  - { lemma: leisure, in: s12 }
  - { lemma: spread, in: s14 }
questions:
  q1:
    ask: Why did British factory owners offer time off on Saturday?
    options:
      - Their machines had to be cleaned every week.
      - They wanted to end an unofficial Monday holiday.
      - Their workers needed time to collect their pay.
      - They hoped workers would buy more.
    answer: B
    evidence: s7
    why: Yarım günlük izin, işçiler pazartesi işe gelsin, yani “Aziz Pazartesi” bitsin diye verildi. Çalışanların daha çok alışveriş yapacağı umudu Britanyalı fabrikatörlerin değil, Ford’un gerekçesiydi.
  q2:
    ask: What does the text suggest about Henry Ford?
    options:
      - He was the first employer to close for two days.
      - He shortened the week to obey a new law.
      - He was trying to create jobs in a time of crisis.
      - He saw working people as possible customers.
    answer: D
    evidence: s12
    why: Ford, boş zamanı artan ailelerin otomobil isteyeceğini düşünüyordu. İki gün tatil veren ilk işveren o değildi; bir dokuma fabrikası bunu 1908’de yapmıştı.
  q3:
    ask: What is the main idea of the text?
    options:
      - Several groups with different aims shaped the weekend.
      - Workers won the weekend against the wishes of churches.
      - The weekend was an American idea that Britain resisted.
      - Sport was the main force behind the weekend.
    answer: A
    evidence: s8
    why: İşverenler, kiliseler ve sendikalar ayrı amaçlarla aynı sonuca katkıda bulundu. Kiliseler buna karşı çıkmadı; tersine, cumartesi iznini memnuniyetle karşıladı.
  g1:
    gap: Deniz was ____ from class on Tuesday, so she borrowed my notes.
    options: [reliable, common, absent, regular]
    answer: C
    why: Not ödünç aldığına göre derse gelmemiş; kalıp “absent from” biçimindedir. “regular” derse düzenli gelmeyi çağrıştırır ve “from” ile kullanılmaz.
  g2:
    gap: Strong winds helped the fire to ____ from one house to the next.
    options: [demand, spread, adopt, suit]
    answer: B
    why: Yangın bir evden ötekine yayılır; “spread from … to …” bunu anlatır. “adopt” bir fikri benimsemek demektir ve nesne ister.
allowedSpellings: [hâline, resmî, zanaatkârlar, âdet, dinî, Henry, Deniz]
