id: railway-time-zones
level: B2
position: 27
title: When noon stopped following the Sun
summary: Her kentin kendi saati vardı; saat dilimlerini hükûmetlerden önce demir yolları getirdi.
topic: history
exams: [YDS, YÖKDİL, TOEFL]
length: exam
paragraphs:
  - s1:
      en: "{1 Until the nineteenth century}, {2s every town} {3v set} {4 its clocks} {5 by the Sun}, {6 so} {7s Bristol} {8v was ten minutes behind London}."
      tr: "{1 On dokuzuncu yüzyıla kadar} {2 her kent} {4 saatlerini} {5 Güneş’e göre} {3 ayarlıyordu}; {6 bu yüzden} {7 Bristol}, {8 Londra’dan on dakika gerideydi}."
    s2:
      en: "{1s Such differences} {2v were readily tolerated} {3 while journeys took days}, {4 but} {5 on the railways} {6sv they caused} {7 confusion} and {8v increased} {9 the risk of collisions}."
      tr: "{3 Yolculukların günlerce sürdüğü dönemde} {1 bu tür farklar} {2 kolayca hoş görülüyordu}; {4 ancak} {5 demir yollarında} {7 karışıklığa} {6 yol açtı} ve {9 çarpışma riskini} {8 artırdı}."
    s3:
      en: "{1 In the 1840s}, {2s most British railway companies} {3 therefore} {4v adopted} {5 London time} {6 at all their stations}."
      tr: "{3 Bu nedenle} {1 1840’larda} {2 Britanya’daki demir yolu şirketlerinin çoğu}, {6 bütün istasyonlarında} {5 Londra saatini} {4 benimsedi}."
    s4:
      en: "{1s The change} {2v met} {3 resistance}, and {4s one prominent public clock in Bristol} {5v still displays} {6 the compromise of the period}: {7 two minute hands}."
      tr: "{1 Değişiklik} {3 dirençle} {2 karşılaştı}; {4 Bristol’ün göze çarpan meydan saatlerinden biri}, {6 o dönemde varılan uzlaşmayı} {5 hâlâ sergiliyor}: {7 iki yelkovan}."
  - s5:
      en: "{1s A uniform time} {2v would have been impractical} {3 in the United States}, {4 where the Sun rises on one coast} {5 roughly three hours earlier than on the other}."
      tr: "{4 Güneş’in bir kıyıda} {5 ötekinden yaklaşık üç saat önce} {4 doğduğu} {3 Amerika Birleşik Devletleri’nde} {1 tek tip bir saat} {2 kullanışsız olurdu}."
      structure: modal-perfect
      note: "“would have been”, denenmemiş bir seçeneği tartar: “uygulansaydı kullanışsız olurdu”. Koşul ayrı bir cümlede değil, öznenin içinde saklıdır."
    s6:
      en: "{1 Instead}, {2s each company} {3v kept} {4 its own}, {5 leaving passengers to coordinate their journeys} {6 across some fifty different standards}."
      tr: "{1 Bunun yerine} {2 her şirket} {4 kendi saatini} {3 kullanıyor}, {5 yolcuları} {6 elli kadar farklı standarda göre} {5 yolculuklarını ayarlamak zorunda bırakıyordu}."
      structure: quantifier
      note: "Sayıdan önce gelen “some”, “bazı” değil, “yaklaşık” demektir: “some fifty”, “elli kadar”."
    s7:
      en: "{1 Fearing that the government might intervene}, {2s the companies} {3v voluntarily divided} {4 the country} {5 into four zones} {6 in November 1883}."
      tr: "{1 Hükûmetin müdahale edebileceğinden korkan} {2 şirketler}, {6 Kasım 1883’te} {4 ülkeyi} {3 kendi istekleriyle} {5 dört dilime} {3 ayırdı}."
    s8:
      en: "{1s Most large cities} {2v followed} {3 almost immediately}, {4 since it was more convenient} {5 to agree with the station clock} {6 than with the sky}."
      tr: "{1 Büyük kentlerin çoğu} {3 neredeyse hemen} {2 buna uydu}; {4 çünkü} {6 gökyüzü yerine} {5 istasyon saatini izlemek} {4 daha pratikti}."
    s9:
      en: "{1 Not until 1918} {2v did} {3s Congress} {2v make} {4 the zones} {2v official}, {5 by which time} {6 a whole generation had grown up} {7 with hours invented by private businesses}."
      tr: "{3 Kongre}, {4 saat dilimlerini} {1 ancak 1918’de} {2 resmîleştirdi}; {5 o tarihe gelindiğinde} {6 koca bir kuşak}, {7 özel şirketlerin icat ettiği saat düzeniyle} {6 büyümüştü}."
      structure: inversion
      note: "“Not until 1918” başa gelince “did” öznenin önüne geçer. Cümleyi olumlu çevirin ve tarihin önüne “ancak” koyun."
keyWords:
  - { lemma: tolerate, in: s2 }
  - { lemma: confusion, in: s2 }
  - { lemma: adopt, in: s3 }
  - { lemma: resistance, in: s4 }
  - { lemma: compromise, in: s4 }
  - { lemma: uniform, in: s5 }
  - { lemma: impractical, in: s5 }
  - { lemma: intervene, in: s7 }
  - { lemma: voluntarily, in: s7 }
  - { lemma: convenient, in: s8 }
questions:
  q1:
    ask: Local times had caused little trouble before the railways because
    options:
      - few towns had public clocks
      - London time was already widely known
      - travel was slow
      - neighbouring towns shared one standard
    answer: C
    evidence: s2
    why: Günlerce süren bir yolculukta on dakikalık farkın önemi yoktu. Londra saati demir yollarından önce değil, onlarla birlikte yayıldı.
  q2:
    ask: The clock in Bristol suggests that the city
    options:
      - used two systems side by side for a while
      - was the first to accept London time
      - refused to allow a station to be built
      - could not measure its own time accurately
    answer: A
    evidence: s4
    why: İki yelkovan, yerel saatle Londra saatinin birlikte gösterildiği bir uzlaşmadır. Saat, kentin değişikliği ilk kabul eden olduğuna değil, ona direndiğine örnek veriliyor.
  q3:
    ask: According to the passage, why did the American companies act in 1883?
    options:
      - A serious collision had just taken place.
      - The large cities had demanded a change.
      - Congress had passed a law on the subject.
      - They wanted to keep the government out.
    answer: D
    evidence: s7
    why: Şirketler hükûmetin müdahalesinden çekindiği için kendileri harekete geçti. Kongre’nin yasası bu kararın nedeni olamaz; otuz beş yıl sonra çıktı.
  q4:
    ask: Which conclusion does the American case best support?
    options:
      - A large country works best with a single time.
      - Everyday practice can run far ahead of the law.
      - Competition between firms makes travel simpler.
      - People ignore changes that are not official.
    answer: B
    evidence: s9
    why: Dilimler 1883’te kullanılmaya başladı ama 1918’de resmîleşti. İnsanlar resmî olmayan değişikliği yok saymadı; büyük kentler ona hemen uydu.
  g1:
    gap: She wanted the coast and he wanted the mountains, so a lakeside hotel was a sensible ____.
    options: [collision, confusion, compromise, resistance]
    answer: C
    why: İki farklı isteğin ortasında bulunan çözüm uzlaşmadır. “collision” isteklerin çatışmasını çağrıştırır ama otel çatışmanın kendisi değil, çözümüdür.
  g2:
    gap: The referee had to ____ when two players began to fight.
    options: [adopt, tolerate, display, intervene]
    answer: D
    why: Hakem kavgaya müdahale eder; “intervene” nesne de istemez. “tolerate” hem nesne gerektirir hem de hakemin kavgaya göz yumması anlamına gelir.
  g3:
    gap: The method proved so successful that hospitals around the world soon ____ it.
    options: [adopted, divided, intervened, feared]
    answer: A
    why: Başarılı bir yöntemi başka hastaneler de benimser. “feared” dil bilgisi bakımından uyar ama başarı, hastanelerin yöntemden korkmasına neden olmaz.
allowedSpellings: [hükûmetlerden, Hükûmetin, hükûmetin, resmîleştirdi, resmîleşti, resmî]
