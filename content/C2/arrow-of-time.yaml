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
  - { lemma: inasmuch as, in: s1 }
  - { lemma: replete, in: s2 }
  - { lemma: dissipate, in: s2 }
  - { lemma: shard, in: s2 }
  - { lemma: construe, in: s3 }
  - { lemma: outnumber, in: s4 }
  - { lemma: inexorably, in: s4 }
  - { lemma: equilibrium, in: s4 }
  - { lemma: conundrum, in: s5 }
  - { lemma: postulate, in: s6 }
  - { lemma: primordial, in: s7 }
  - { lemma: conjecture, in: s8 }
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
