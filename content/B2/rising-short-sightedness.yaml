id: rising-short-sightedness
level: B2
position: 26
title: Why so many children need glasses
summary: Miyopluk hızla yayılıyor; sorumlu genler mi, kitaplar mı, yoksa dört duvar mı?
topic: health
exams: [YDS, YÖKDİL, YDT]
length: exam
topicTerms: [myopia, eyeball]
paragraphs:
  - s1:
      en: "{1s Short-sightedness, or myopia}, {2v usually results from} {3 an eyeball that has grown slightly too long}, {4 so that distant objects appear blurred}."
      tr: "{1 Uzağı görememe, yani miyopluk}, {2 genellikle} {3 göz küresinin biraz fazla uzamasından} {2 kaynaklanır}; {4 bu yüzden uzaktaki nesneler bulanık görünür}."
      structure: cause-result
      note: "“result from” ardından neden gelir, “result in” ardından sonuç. Buradaki “so that” de amaç değil, sonuç bildirir."
    s2:
      en: "{1 In parts of East Asia}, {2s it} {3v now affects} {4 over eighty per cent of school leavers}, {5 compared with a small minority of their grandparents}."
      tr: "{1 Doğu Asya’nın bazı yerlerinde} {2 bu kusur} {3 artık} {4 okulu bitiren gençlerin yüzde sekseninden fazlasını} {3 etkiliyor}; {5 oysa büyükanne ve büyükbabalarının küçük bir azınlığında görülüyordu}."
    s3:
      en: "{1 Although the condition runs in families}, {2s genetic change} {3v is} {4 far too} {3v slow} {4 to explain such an alarming increase}."
      tr: "{1 Bu rahatsızlık ailede kuşaktan kuşağa geçse de} {2 genetik değişim}, {4 böylesine endişe verici bir artışı açıklayamayacak kadar} {3 yavaştır}."
      structure: comparison
      note: "“too slow to explain” içinde “not” yoktur ama Türkçesi olumsuzdur: “açıklayamayacak kadar yavaş”. “far” vurguyu artırır."
  - s4:
      en: "{1s Excessive reading} {2v has long been blamed}, and {3s close work} {4v probably does play a part}."
      tr: "{1 Aşırı okuma} {2 uzun zamandır sorumlu tutuluyor} ve {3 yakına bakarak çalışmanın} {4 muhtemelen gerçekten de payı var}."
    s5:
      en: "{1 However}, {2s a study of ethnic Chinese children} {3v found} {4 that those in Sydney had much less myopia} {5 than those in Singapore}, {6 despite reading more books}."
      tr: "{1 Ancak} {2 Çin kökenli çocuklar üzerinde yapılan bir çalışma}, {6 daha çok kitap okumalarına rağmen} {4 Sidney’dekilerde miyopluğun} {5 Singapur’dakilere göre} {4 çok daha az olduğunu} {3 ortaya koydu}."
    s6:
      en: "{1s The crucial difference} {2v was that} {3 the Sydney children} {2v spent} {4 about fourteen hours a week} {5 outdoors} {6 instead of three}."
      tr: "{1 Can alıcı fark}, {3 Sidney’deki çocukların} {5 açık havada} {4 haftada} {6 üç saat yerine} {4 yaklaşık on dört saat} {2 geçirmesiydi}."
    s7:
      en: "{1s Bright daylight} {2v is thought} {3 to stimulate the release of a chemical} {4 that slows the growth of the eye}."
      tr: "{1 Parlak gün ışığının}, {4 gözün büyümesini yavaşlatan} {3 bir kimyasalın salgılanmasını uyardığı} {2 düşünülüyor}."
      structure: passive
      note: "“is thought to” edilgendir: özne düşünmez, onun hakkında düşünülür. Özneyi “-in” ekiyle alıp sonu “-dığı düşünülüyor” diye bağlayın."
  - s8:
      en: "{1s Prevention} {2v matters} {3 because glasses correct vision} {4 without shortening the eyeball}, {5 and severe cases carry a risk of blindness} {6 in later life}."
      tr: "{1 Önlem almak} {2 önemlidir}; {3 çünkü gözlük}, {4 göz küresini kısaltmadan} {3 görmeyi düzeltir} {5 ve ağır vakalar} {6 ileri yaşlarda} {5 körlük riski taşır}."
    s9:
      en: "{1 Since an early onset tends to mean} {2 worse sight in adulthood}, {3s even a short delay} {4v is valuable}."
      tr: "{1 Erken başlangıç genellikle} {2 yetişkinlikte daha kötü görme} {1 anlamına geldiğinden} {3 kısa bir gecikme bile} {4 değerlidir}."
    s10:
      en: "{1 After Taiwan began urging schools} {2 to take pupils outside} {3 for two hours daily} {4 in 2010}, {5s its long rise in poor eyesight} {6v went into reverse}."
      tr: "{1 Tayvan} {4 2010’da} {1 okulları}, {2 öğrencileri} {3 her gün iki saat} {2 dışarı çıkarmaya} {1 teşvik etmeye başladıktan sonra}, {5 ülkede görme bozukluğunda uzun süredir yaşanan artış} {6 tersine döndü}."
keyWords:
  - { lemma: result from, in: s1 }
  - { lemma: blurred, in: s1 }
  - { lemma: minority, in: s2 }
  - { lemma: alarming, in: s3 }
  - { lemma: excessive, in: s4 }
  - { lemma: play a part, in: s4 }
  - { lemma: stimulate, in: s7 }
  - { lemma: prevention, in: s8 }
  - { lemma: onset, in: s9 }
  - { lemma: go into reverse, in: s10 }
questions:
  q1:
    ask: Why does the writer doubt that genes explain the rise in myopia?
    options:
      - The rise has happened too quickly.
      - The condition seldom runs in families.
      - The rise is limited to East Asia.
      - The genes involved have not been identified.
    answer: A
    evidence: s3
    why: Genler iki kuşakta bu kadar değişemez. Rahatsızlığın ailede görüldüğünü yazar kabul ediyor; itirazı artışın hızına dayanıyor.
  q2:
    ask: The comparison of Sydney and Singapore suggests that
    options:
      - reading protects children’s eyes
      - physical exercise strengthens the eye muscles
      - ethnic origin is the main risk factor
      - time outside matters more than the amount read
    answer: D
    evidence: s6
    why: Sidney’deki çocuklar daha çok okudukları hâlde daha az miyoptu; fark açık havada geçen süredeydi. Bu, okumanın gözü koruduğunu göstermez; yazar onun da payı olabileceğini söylüyor.
  q3:
    ask: What does the passage say about glasses?
    options:
      - They make the eyeball grow even faster.
      - They are of little use in severe cases.
      - They leave the physical cause unchanged.
      - They remove the risk of blindness in old age.
    answer: C
    evidence: s8
    why: Gözlük görmeyi düzeltir ama uzamış göz küresini kısaltmaz. Körlük riski tam da bu yüzden sürer; gözlük o riski ortadan kaldırmaz.
  q4:
    ask: It can be inferred that a child who becomes short-sighted at twelve rather than seven
    options:
      - will soon recover without any treatment
      - is likely to see better as an adult
      - must have had short-sighted parents
      - will probably develop a more severe form
    answer: B
    evidence: s9
    why: Erken başlangıç yetişkinlikte daha kötü görme demekse geç başlangıç daha iyidir. Daha ağır bir tablo, geç değil, erken başlayanlarda beklenir.
  g1:
    gap: Back pain can ____ sitting in the same position for hours, so stand up and move regularly.
    options: [look into, result from, put forward, do without]
    answer: B
    why: Saatlerce oturmak neden, sırt ağrısı sonuçtur; nedeni “result from” getirir. “do without” da “-ing” alabilir ama “onsuz idare etmek” demektir.
  g2:
    gap: The drug works best if it is taken at the ____ of the illness, when the first signs appear.
    options: [onset, minority, prevention, release]
    answer: A
    why: İlk belirtilerin görüldüğü an hastalığın başlangıcıdır. “prevention” hastalık sözcüğüyle sık kullanılır ama belirtiler çıktıysa önleme aşaması geçmiştir.
  g3:
    gap: A little sun is good for you, but ____ amounts can damage the skin.
    options: [blurred, distant, genetic, excessive]
    answer: D
    why: “A little” ile karşıtlık kuran, aşırı miktardır. “genetic” cilt hastalıklarını çağrıştırır ama bir miktarı niteleyemez.
allowedSpellings: [sightedness, büyükanne, büyükbabalarının, hâlde, süredeydi]
