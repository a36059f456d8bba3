id: sleep-and-memory
level: C1
position: 11
title: What the sleeping brain rehearses
summary: Gündüz öğrendiklerimiz, biz uyurken nasıl kalıcı anılara dönüşüyor?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [hippocampus, cortex]
paragraphs:
  - s1:
      en: "{1s A newly formed memory} {2v is fragile}, and {3s whether it endures} {4v depends partly} {5 on what happens} {6 after its owner has fallen asleep}."
      tr: "{1 Yeni oluşmuş bir anı} {2 kırılgandır} ve {3 kalıcı olup olmayacağı} {4 kısmen}, {6 sahibi uykuya daldıktan sonra} {5 olanlara} {4 bağlıdır}."
      structure: noun-clause
      note: "“whether it endures” ikinci cümlenin öznesidir: “kalıcı olup olmayacağı”. Bu öznenin yüklemi hemen ardından gelen “depends” fiilidir."
    s2:
      en: "{1s Experiments in the 1920s} {2v showed} {3 that people retained} {4 more meaningless syllables} {5 after sleeping} {6 than after an equivalent interval spent awake}."
      tr: "{1 1920’lerde yapılan deneyler}, {3 insanların} {5 uyuduktan sonra}, {6 aynı süreyi uyanık geçirdikleri duruma kıyasla} {4 daha fazla anlamsız heceyi} {3 akılda tuttuğunu} {2 gösterdi}."
    s3:
      en: "{1 For decades}, {2s this advantage} {3v was attributed} {4 to the mere absence of interference}, {5 since a sleeper encounters nothing new} {6 that might displace} {7 earlier learning}."
      tr: "{5 Uyuyan kişi}, {7 önceden öğrenilenlerin} {6 yerini alabilecek} {5 yeni hiçbir şeyle karşılaşmadığından} {2 bu üstünlük} {1 onlarca yıl boyunca} {4 yalnızca bozucu etkinin yokluğuna} {3 bağlandı}."
      senses: [attribute.v]
  - s4:
      en: "{1 Only when researchers began recording} {2 individual brain cells} {3v did} {4s firm evidence of a more active role} {3v emerge}."
      tr: "{4 Daha etkin bir role ilişkin sağlam kanıtlar}, {1 ancak araştırmacılar} {2 tek tek beyin hücrelerini} {1 kaydetmeye başlayınca} {3 ortaya çıktı}."
      structure: inversion
      note: "“Only when” ile açılan cümlede devrilen kısım ana cümledir. “did … emerge” soru değildir; “ancak … olunca ortaya çıktı” diye okuyun."
    s5:
      en: "{1 In rats that have just explored a maze}, {2s cells in the hippocampus} {3v fire again} {4 during deep sleep}, {5 in the same sequence} {6 but at far greater speed}."
      tr: "{1 Kısa süre önce bir labirentte dolaşmış sıçanlarda} {2 hipokampustaki hücreler} {4 derin uyku sırasında} {5 aynı sırayla} {6 ama çok daha hızlı biçimde} {3 yeniden ateşlenir}."
    s6:
      en: "{1s This rehearsal} {2v is thought} {3 to consolidate memories} {4 by gradually strengthening} {5 their connections in the cortex}, {6 where they are stored for the long term}."
      tr: "{1 Bu tekrarın}, {3 anıları}, {6 uzun süreli olarak saklandıkları} {5 korteksteki bağlantılarını} {4 yavaş yavaş güçlendirerek} {3 pekiştirdiği} {2 düşünülmektedir}."
      structure: hedging
      note: "“is thought to” kesin bilgi değil, yaygın bir görüş bildirir. Türkçede özne tamlayan eki alır: “tekrarın … pekiştirdiği düşünülmektedir”."
    s7:
      en: "{1s Disrupting it} {2v impairs} {3 the animals’ subsequent performance}, {4 which suggests} {5 that it is no accidental echo of the day}."
      tr: "{1 Bu tekrarın sekteye uğratılması} {3 hayvanların sonraki performansını} {2 zayıflatır}; {4 bu da} {5 tekrarın, günün rastlantısal bir yankısı olmadığını} {4 düşündürür}."
  - s8:
      en: "{1 In humans}, {2s the process} {3v can even be steered}: {4 an odour present during study}, {5 if released again in deep sleep}, {6 acts as a cue} {7 and improves later recall}."
      tr: "{3 Hatta} {1 insanlarda} {2 bu süreç} {3 yönlendirilebilir}: {4 Ders çalışırken ortamda bulunan bir koku}, {5 derin uykuda yeniden verilirse} {6 ipucu işlevi görür} {7 ve daha sonra hatırlamayı kolaylaştırır}."
      structure: reduced-clause
      note: "“if released”, “if it is released” yapısının kısasıdır. Virgüller arasını atlarsanız “an odour” öznesi “acts” yüklemiyle buluşur."
    s9:
      en: "{1s The gains} {2v are modest}, {3 however}, and {4s the technique} {5v reinforces} {6 only what has already been learnt}."
      tr: "{3 Ne var ki} {1 kazanımlar} {2 sınırlıdır} ve {4 bu teknik} {6 yalnızca önceden öğrenilmiş olanı} {5 güçlendirir}."
    s10:
      en: "{1s Those who play unfamiliar lectures} {2 beside the pillow} {3v are}, {4 in all probability}, {3v simply disturbing} {5 their own rest}."
      tr: "{2 Yastıklarının yanında} {1 daha önce dinlemedikleri ders kayıtlarını çalanlar}, {4 büyük olasılıkla} {5 kendi uykularını} {3 bölmekle kalıyor}."
keyWords:
  - { lemma: endure, in: s1 }
  - { lemma: interval, in: s2 }
  - { lemma: attribute, in: s3 }
  - { lemma: interference, in: s3 }
  - { lemma: rehearsal, in: s6 }
  - { lemma: consolidate, in: s6 }
  - { lemma: impair, in: s7 }
  - { lemma: accidental, in: s7 }
  - { lemma: steer, in: s8 }
  - { lemma: cue, in: s8 }
  - { lemma: modest, in: s9 }
  - { lemma: in all probability, in: s10 }
questions:
  q1:
    ask: How was the result of the 1920s experiments long explained?
    options:
      - Rested people concentrate better when they are tested.
      - The brain goes over new material during the night.
      - Sleep shields memories from competing information.
      - Meaningless syllables are easier to learn in the evening.
    answer: C
    evidence: s3
    why: Üstünlük uzun süre, uyuyan kişinin öğrendiklerini bozacak yeni bir şeyle karşılaşmamasına bağlandı. Beynin gece tekrar yaptığı görüşü ise sonradan, hücre kayıtlarıyla güç kazandı.
  q2:
    ask: Which finding is offered as a sign that the replay in rats serves a purpose?
    options:
      - The rats do worse later on if the activity is interrupted.
      - The cells fire much faster than they did in the maze.
      - The rats sleep more deeply after exploring.
      - The cortex falls silent while it takes place.
    answer: A
    evidence: s7
    why: Tekrar engellenince performans düşüyor; yazar bunu tekrarın rastlantı olmadığına kanıt sayıyor. Hücrelerin daha hızlı ateşlendiği doğru, ama bu yalnızca bir betimleme olarak veriliyor.
  q3:
    ask: It can be inferred that an odour released during deep sleep aids recall because it
    options:
      - keeps the sleeper from waking too early
      - slows the firing of brain cells
      - blocks memories of the day’s other events
      - is linked to the earlier period of study
    answer: D
    evidence: s8
    why: Koku çalışma sırasında da ortamda olduğu için öğrenilenleri çağrıştıran bir ipucuna dönüşüyor. Uykuyu uzattığı ya da başka anıları engellediği söylenmiyor.
  q4:
    ask: How does the writer regard attempts to absorb new lectures while asleep?
    options:
      - As promising but little tested
      - As counterproductive
      - As useful for simple material
      - As a source of modest gains
    answer: B
    evidence: s10
    why: Yazara göre bunu deneyenler yalnızca uykularını bölüyor, yani çaba ters tepiyor. Sınırlı kazanımlar yeni dersler için değil, önceden öğrenilmiş bilgi için geçerli.
  g1:
    gap: Years of working beside loud machinery can permanently ____ a person’s hearing, making conversation difficult.
    options: [steer, impair, consolidate, attribute]
    answer: B
    why: Sohbet etmek zorlaştığına göre gürültü işitmeyi zayıflatıyor (“impair”). “consolidate” pekiştirmek demektir ve bu sonuçla çelişir.
  g2:
    gap: Historians ____ the town’s sudden decline to the closure of its harbour.
    options: [endure, accuse, explain, attribute]
    answer: D
    why: Bir sonucu nedenine bağlarken “attribute A to B” kalıbı kullanılır. “explain” anlamca yakındır ama nedeni “by” ile verir; “to” ile açıklamanın kime yapıldığını söyler.
  g3:
    gap: We had hoped for a dramatic improvement, but the rise in scores was a ____ one of just two per cent.
    options: [modest, drastic, frequent, massive]
    answer: A
    why: “just two per cent” artışın küçük kaldığını gösterir; karşılığı “modest” olur. “drastic” büyük ve sert bir değişimi anlatır, “but” ile kurulan karşıtlığı bozar.
allowedSpellings: [hipokampustaki, yüklemiyle]
