id: arrow-of-time
level: C2
position: 13
title: Why time runs one way
summary: Hareket yasaları geçmişle geleceği ayırmazken kırılan vazo neden yeniden birleşmez?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [entropy]
paragraphs:
  - s1:
      en: "{1s The laws governing colliding molecules} {2v are indifferent} {3 to the direction of time}, {4 inasmuch as} {5 any motion they permit} {6 would be equally legitimate} {7 in reverse}."
      tr: "{1 Çarpışan molekülleri yöneten yasalar}, {5 izin verdikleri her hareket} {7 ters yönde de} {6 aynı ölçüde geçerli olacağı} {4 için} {3 zamanın yönüne karşı} {2 kayıtsızdır}."
    s2:
      en: "{1 Yet} {2s everyday experience} {3v is replete with} {4 irreversible events}: {5 heat dissipates}, {6 smoke disperses}, {7 and the shards of a vase} {8 never spontaneously reassemble}."
      tr: "{1 Oysa} {2 gündelik yaşam} {4 geri döndürülemez olaylarla} {3 doludur}: {5 Isı dağılıp gider}, {6 duman yayılır} {7 ve bir vazonun kırık parçaları} {8 asla kendiliğinden yeniden birleşmez}."
    s3:
      en: "{1s Ludwig Boltzmann} {2v reconciled the two} {3 by construing entropy} {4 as a measure of} {5 how many microscopic arrangements} {6 are compatible with a system’s outward appearance}."
      tr: "{1 Ludwig Boltzmann}, {3 entropiyi} {6 bir sistemin dış görünümüyle} {5 kaç mikroskobik dizilimin} {6 bağdaştığının} {4 ölçüsü biçiminde} {3 yorumlayarak} {2 bu ikisini uzlaştırdı}."
      structure: reference
      note: "“the two” önceki iki cümleye gönderme yapar: zamanın yönünü ayırmayan yasalar ve tek yönlü gündelik olaylar."
    s4:
      en: "{1 So vastly} {2v do} {3s disordered arrangements} {2 outnumber orderly ones} {1 that} {4 an isolated system} {5 drifts inexorably towards equilibrium}, {6 the reverse} {7 being permissible but absurdly improbable}."
      tr: "{3 Düzensiz dizilimler} {2 düzenli olanlardan sayıca} {1 öylesine} {2 fazladır} {1 ki} {4 yalıtılmış bir sistem} {5 önlenemez biçimde dengeye doğru sürüklenir}; {6 bunun tersi ise} {7 mümkün ama akıl almaz ölçüde düşük olasılıklıdır}."
      structure: inversion
      note: "“So + zarf” başa gelince özneden önce “do” kullanılır. Düz sırası: “arrangements outnumber orderly ones so vastly that…”."
  - s5:
      en: "{1s The explanation}, {2 however}, {3v harbours a conundrum}, {4 for the same statistical reasoning}, {5 applied backwards}, {6 implies} {7 that yesterday too was more disordered than today}."
      tr: "{2 Ne var ki} {1 bu açıklama} {3 bir muamma barındırır}; {4 çünkü aynı istatistiksel akıl yürütme}, {5 geriye doğru uygulandığında}, {7 dünün de bugünden daha düzensiz olduğu} {6 sonucunu verir}."
    s6:
      en: "{1 To escape a conclusion} {2 that every memory and fossil contradicts}, {3s physicists} {4v postulate} {5 that the universe began} {6 in a state of extraordinarily low entropy}."
      tr: "{3 Fizikçiler}, {2 her hatıranın ve her fosilin yalanladığı} {1 bir sonuçtan kaçınmak için} {5 evrenin} {6 olağanüstü düşük entropili bir durumda} {5 başladığını} {4 varsayar}."
    s7:
      en: "{1 On this view}, {2s the arrow of time} {3v is a legacy} {4 of that primordial order}, {5 which stars, storms and living organisms} {6 have been depleting} {7 ever since}."
      tr: "{1 Bu görüşe göre} {2 zamanın oku}, {5 yıldızların, fırtınaların ve canlıların} {7 o zamandan beri} {6 tüketmekte olduğu} {4 o ilk düzenin} {3 mirasıdır}."
    s8:
      en: "{1s Why the cosmos should have started so improbably} {2v remains a matter of conjecture}, {3 and} {4s some} {5v suspect} {6 that} {7 the mystery}, {8 far from being solved}, {6 has merely been relocated}."
      tr: "{1 Evrenin neden bu kadar olasılık dışı biçimde başladığı} {2 hâlâ tahmin konusudur} {3 ve} {4 kimileri}, {7 gizemin} {8 çözülmek şöyle dursun} {6 yalnızca başka yere taşınmış} {5 olabileceğini düşünmektedir}."
      structure: noun-clause
      note: "“Why” ile açılan bölüm soru değil, “remains” fiilinin öznesidir. İçindeki “should have” gereklilik bildirmez, şaşkınlık katar."
keyWords:
  - lemma: inasmuch as
    pos: linker
    in: s1
    tr: -dığı için, -mesi bakımından
    example: The trial was unusual inasmuch as no witnesses were called.
    synonymsEn: [in that, insofar as, since, because, given that]
    synonymsTr: [çünkü, -dığından, -dığına göre, -dığı ölçüde]
    otherSensesTr: [ölçüde, olduğu ölçüde, olduğu kadarıyla, göz önüne alındığında, mademki]
  - lemma: replete
    pos: adjective
    in: s2
    tr: dopdolu
    example: The report is replete with errors of fact.
    pattern: be replete with
    synonymsEn: [full, filled, teeming, rife, abounding]
    synonymsTr: [dopdolu, yüklü, zengin]
    otherSensesTr: [tok, doymuş, donatılmış, bol, dolu]
  - lemma: dissipate
    pos: verb
    in: s2
    form: dissipates
    tr: dağılıp gitmek
    example: The morning fog had dissipated by the time the ferry sailed.
    synonymsEn: [disperse, scatter, vanish, fade]
    synonymsTr: [dağılmak, kaybolmak, yayılmak, yok olmak]
    otherSensesTr: [çarçur etmek, dağıtmak, ortadan kaybolmak, yavaşça kaybolmak, gidermek, ortadan kaldırmak, tüketmek, yaymak, buharlaşmak, azalmak, giderek azalmak, zayıflamak]
  - lemma: shard
    pos: noun
    in: s2
    form: shards
    tr: kırık parça
    example: Shards of glass covered the pavement after the storm.
    synonymsEn: [fragment, splinter, piece, sliver]
    synonymsTr: [kırık, parça, kıymık]
    otherSensesTr: [kırıntı]
  - lemma: construe
    pos: verb
    in: s3
    form: construing
    tr: yorumlamak
    example: Her silence was construed as agreement.
    pattern: construe A as B
    synonymsEn: [interpret, understand, regard, read]
    synonymsTr: [anlamak, anlam vermek, değerlendirmek, -e yormak]
    otherSensesTr: [olarak görmek, saymak, sonucunu çıkarmak, çevirmek]
  - lemma: outnumber
    pos: verb
    in: s4
    tr: sayıca fazla olmak
    example: In summer, visitors outnumber the islanders by ten to one.
    synonymsEn: [exceed, surpass, be more numerous than]
    synonymsTr: [sayıca üstün olmak, sayıca geçmek, aşmak]
    otherSensesTr: [geride bırakmak]
  - lemma: inexorably
    pos: adverb
    in: s4
    tr: önlenemez biçimde
    example: The cost of caring for an ageing population is rising inexorably.
    synonymsEn: [relentlessly, inevitably, unstoppably, inescapably]
    synonymsTr: [kaçınılmaz olarak, durdurulamaz biçimde, amansızca]
  - lemma: equilibrium
    pos: noun
    in: s4
    tr: denge
    example: Heat flows between the two bodies until they reach equilibrium.
    synonymsEn: [balance, stability, steady state]
    synonymsTr: [denge durumu, kararlılık, istikrar]
    otherSensesTr: [soğukkanlılık, iç huzur]
  - lemma: conundrum
    pos: noun
    in: s5
    tr: muamma
    example: How to cut emissions without raising prices is a conundrum for every government.
    synonymsEn: [puzzle, riddle, enigma, dilemma]
    synonymsTr: [bilmece, açmaz, çetin sorun, gizem]
    otherSensesTr: [zor durum, çıkmaz]
  - lemma: postulate
    pos: verb
    in: s6
    tr: varsaymak
    example: Astronomers postulated that an unseen planet was disturbing the orbit.
    pattern: postulate that …
    synonymsEn: [posit, assume, hypothesise, suppose]
    synonymsTr: [farz etmek, öne sürmek, doğru kabul etmek]
    otherSensesTr: [ön kabul, varsayım, ileri sürmek, baştan varsaymak, tahmin etmek, öngörmek, önermek]
  - lemma: primordial
    pos: adjective
    in: s7
    tr: ilk, başlangıçtan kalma
    example: Comets preserve some of the primordial material of the solar system.
    synonymsEn: [primeval, original, earliest, primal]
    synonymsTr: [ilksel, ezelî, en eski, kadim]
    otherSensesTr: [ilkel, temel, eski]
  - lemma: conjecture
    pos: noun
    in: s8
    tr: tahmin, varsayım
    example: With no written records, any account of their beliefs is pure conjecture.
    pattern: a matter of conjecture
    synonymsEn: [speculation, guesswork, supposition, surmise]
    synonymsTr: [varsayım, sanı, spekülasyon, kestirim]
questions:
  q1:
    ask: On Boltzmann’s account, a broken vase fails to mend itself because
    options:
      - very few of the possible arrangements form a whole vase
      - the motion required is ruled out by the laws of collision
      - the heat released in the fall has been destroyed
      - its pieces no longer make up an isolated system
    answer: A
    evidence: s4
    why: Düzenli dizilimler sayıca çok az olduğundan geri dönüş son derece düşük olasılıklıdır. Yasalar bu hareketi yasaklamaz; metin tersinin de mümkün olduğunu söylüyor.
  q2:
    ask: What difficulty arises from the statistical reasoning when it is taken alone?
    options:
      - It predicts that tomorrow will be more orderly than today.
      - It holds for molecules and fails for larger objects.
      - It leaves no room for a system to reach equilibrium.
      - It gives a false picture of the past.
    answer: D
    evidence: s5
    why: Geriye uygulanınca dünün daha düzensiz olduğu sonucu çıkıyor; anılar ve fosiller bunu yalanlıyor. Gelecek için ise düzenin değil, düzensizliğin artacağı öngörülüyor ve bunda bir sorun yok.
  q3:
    ask: Stars, storms and living organisms are presented as
    options:
      - exceptions to the general drift towards disorder
      - consumers of a stock inherited from the beginning
      - sources of the low entropy that the universe has today
      - evidence that the laws of motion have changed
    answer: B
    evidence: s7
    why: Üçü de evrenin başlangıcından kalan düzeni tüketiyor. Düzenli yapılar oldukları için istisna gibi görünebilirler ama metin onları genel gidişin parçası sayıyor.
  q4:
    ask: Those who suspect that the mystery has been “relocated” believe that
    options:
      - the universe began in a highly disordered state
      - time flows differently in distant parts of the cosmos
      - the accepted answer rests on something itself unexplained
      - the puzzle has been handed over to a different discipline
    answer: C
    evidence: s8
    why: Zamanın yönü başlangıçtaki düzenle açıklanıyor ama o düzenin nedeni bilinmiyor. “relocated” mecazdır; uzayda başka bir bölgeyi değil, sorunun başlangıca kaydırılmasını anlatır.
  g1:
    gap: The survey is misleading ____ it counts only those who chose to reply.
    options: [even though, so that, inasmuch as, whereupon]
    answer: C
    why: İkinci bölüm anketin hangi bakımdan yanıltıcı olduğunu açıklıyor; “inasmuch as” bunu verir. “even though” karşıtlık ister, oysa yalnızca gönüllüleri saymak yanılgının nedenidir.
  g2:
    gap: He feared that his early departure would be ____ as an insult to the host.
    options: [dissipated, construed, outnumbered, depleted]
    answer: B
    why: “be construed as” bir davranışın belli biçimde yorumlanmasıdır. “dissipated” dağılıp gitmeyi anlatır ve “as an insult” ile anlam kurmaz.
  g3:
    gap: Her diaries are ____ with vivid detail, which makes them invaluable to historians.
    options: [devoid, primordial, indifferent, replete]
    answer: D
    why: “replete with” bir şeyle dolu demektir. “devoid” hem “of” alır hem de yoksunluk bildirir.
allowedSpellings: [Ludwig, entropiyi, entropili, varsayar]
