id: coral-bleaching
level: B2
position: 3
title: When a reef turns white
summary: Beyazlamış bir mercan henüz ölü değildir; yaşayıp yaşamayacağını zaman belirler.
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
length: exam
topicTerms: [coral, reef, algae, bleaching, bleached]
paragraphs:
  - s1:
      en: "{1 Although they cover less than one per cent} {2 of the ocean floor}, {3s coral reefs} {4v support} {5 about a quarter of all marine species}."
      tr: "{3 Mercan resifleri}, {2 okyanus tabanının} {1 yüzde birinden azını kaplasa da} {5 tüm deniz canlısı türlerinin yaklaşık dörtte birini} {4 barındırır}."
    s2:
      en: "{1s This abundance} {2v rests on} {3 a partnership} {4 between} {5 the coral, which is an animal}, {6 and the tiny algae} {7 living inside it}."
      tr: "{1 Bu bolluk}, {5 bir hayvan olan mercan} {6 ile} {7 onun içinde yaşayan} {6 minicik algler} {4 arasındaki} {3 ortaklığa} {2 dayanır}."
    s3:
      en: "{1 In exchange for shelter}, {2s the algae} {3v supply} {4 sugars} {5 that account for up to ninety per cent} {6 of their host’s energy}."
      tr: "{2 Algler}, {1 barınak karşılığında}, {6 konaklarının enerjisinin} {5 yüzde doksana varan bölümünü oluşturan} {4 şekerleri} {3 sağlar}."
  - s4:
      en: "{1 If the sea remains} {2 just a degree or two} {8 above its usual summer maximum} {3 for several weeks}, {4 however}, {5s the algae} {6v begin to release} {7 toxic substances}."
      tr: "{4 Ancak} {1 deniz} {3 birkaç hafta boyunca} {8 olağan en yüksek yaz sıcaklığının} {2 yalnızca bir iki derece} {8 üzerinde} {1 kalırsa} {5 algler} {7 zehirli maddeler} {6 salmaya başlar}."
      structure: contrast
      note: "İki virgül arasındaki “however”, cümlenin iki yarısını değil, bu cümleyle öncekini karşılaştırır. Çevirirken en başa alın."
    s5:
      en: "{1s The coral} {2v responds} {3 by expelling them}, and {4s its white skeleton} {5v becomes visible} {6 through its transparent flesh}."
      tr: "{1 Mercan} {3 onları dışarı atarak} {2 karşılık verir} ve {4 beyaz iskeleti} {6 saydam dokusunun altından} {5 görünür hâle gelir}."
    s6:
      en: "{1 Contrary to popular belief}, {2s a bleached coral} {3v is still alive}."
      tr: "{1 Yaygın inanışın aksine}, {2 beyazlamış bir mercan} {3 hâlâ canlıdır}."
    s7:
      en: "{1 Deprived of its main source of food}, {2sv it slowly starves}, {3 but} {4sv it can regain} {5 its partners} {6 if the water cools in time}."
      tr: "{1 Başlıca besin kaynağından yoksun kaldığı için} {2 yavaş yavaş açlıktan erir}, {3 ama} {6 su zamanında soğursa} {5 ortaklarını} {4 yeniden kazanabilir}."
      structure: reduced-clause
      note: "V3 ile başlayan öbek edilgendir ve burada neden bildirir: “Because it is deprived of …”. Yoksun kalan, virgülden sonraki özne, yani mercandır."
  - s8:
      en: "{1s What alarms scientists most} {2v is the shrinking interval} {3 between one episode and the next}."
      tr: "{1 Bilim insanlarını en çok kaygılandıran şey}, {3 bir beyazlama olayıyla bir sonraki arasındaki} {2 sürenin giderek kısalmasıdır}."
      structure: cleft
      note: "Baştaki “What” soru sormaz; “is” fiiline kadar olan bölümün tamamı öznedir. Vurgulanan bilgi bu fiilden sonra gelir."
    s9:
      en: "{1 Even with fast-growing species}, {2s a badly damaged reef} {3v needs} {4 a decade or more} {5 to recover}, {6 yet} {7s the Great Barrier Reef} {8v suffered mass bleaching} {9 five times between 2016 and 2024}."
      tr: "{2 Ağır hasar görmüş bir resif}, {1 hızlı büyüyen türler barındırsa bile}, {5 toparlanmak için} {4 on yıl ya da daha uzun bir süreye} {3 ihtiyaç duyar}; {6 oysa} {7 Büyük Set Resifi} {9 2016 ile 2024 arasında beş kez} {8 kitlesel beyazlamaya uğramıştır}."
    s10:
      en: "{1s Limiting pollution and fishing} {2v makes} {3 reefs} {2 more resilient}, {4 though such local measures} {5 merely buy time} {6 while the oceans continue to warm}."
      tr: "{1 Kirliliği ve balıkçılığı sınırlamak} {3 resifleri} {2 daha dirençli kılar}, {4 ancak bu tür yerel önlemler}, {6 okyanuslar ısınmaya devam ettiği sürece} {5 yalnızca zaman kazandırır}."
keyWords:
  - { lemma: marine, in: s1 }
  - { lemma: abundance, in: s2 }
  - { lemma: account for, in: s3 }
  - { lemma: expel, in: s5 }
  - { lemma: transparent, in: s5 }
  - { lemma: contrary to, in: s6 }
  - { lemma: deprive, in: s7 }
  - { lemma: interval, in: s8 }
  - { lemma: resilient, in: s10 }
  - { lemma: merely, in: s10 }
questions:
  q1:
    ask: According to the passage, a coral looks white because
    options:
      - its algae have lost their colour in the heat
      - toxic substances have formed a layer on its surface
      - its flesh has died and fallen away
      - its skeleton shows once the algae are gone
    answer: D
    evidence: s5
    why: Mercan algleri dışarı atınca beyaz iskelet saydam dokunun altından görünür. Algler renk değiştirmez, mercanın içinden atılır.
  q2:
    ask: It is clear from the passage that the survival of a bleached coral depends on
    options:
      - how long the heat lasts
      - how much sugar it can produce alone
      - how many fish shelter in it
      - how thick its skeleton has grown
    answer: A
    evidence: s7
    why: Su zamanında soğursa mercan alglerine yeniden kavuşur; belirleyici olan sıcağın süresidir. Şekeri mercan değil, algler üretir.
  q3:
    ask: The writer mentions the Great Barrier Reef to show that
    options:
      - large reefs suffer more than small ones
      - fast-growing species are the first to die
      - damage now returns before it can be repaired
      - a reef can fully recover five times in a single decade
    answer: C
    evidence: s9
    why: Toparlanma en az on yıl isterken resif bundan kısa sürede beş kez beyazlamıştır. “Beş kez” toparlanmanın değil, beyazlamanın sayısıdır.
  q4:
    ask: How does the writer regard limits on pollution and fishing?
    options:
      - As too expensive for local people
      - As helpful, but unable to remove the threat
      - As promising, but not yet tested
      - As the best way to keep the sea cool
    answer: B
    evidence: s10
    why: Bu önlemler resifi dirençli kılar ama ısınma sürdükçe yalnızca zaman kazandırır. Yazar işe yaradıklarını kesin bir dille söyler; denenmemiş olduklarından söz etmez.
  g1:
    gap: Wind and solar power now ____ about a third of the electricity that the country produces.
    options: [cope with, account for, wipe out, look after]
    answer: B
    why: Bir bütünün içindeki pay “account for” ile verilir. “cope with” bir zorlukla başa çıkmaktır; üretimdeki payı anlatmaz.
  g2:
    gap: Long shifts ____ many nurses of the sleep that they need.
    options: [expel, supply, deprive, prevent]
    answer: C
    why: “deprive someone of something” birini bir şeyden yoksun bırakmaktır. “prevent” anlamca yakın görünür ama “of” ile değil, “from” ile kullanılır.
  g3:
    gap: The box is completely ____, so you can see what is inside without opening it.
    options: [transparent, resilient, marine, toxic]
    answer: A
    why: Açmadan içi görülen kutu saydamdır. “resilient” bir malzemeyi niteleyebilir ama dayanıklılığı anlatır, içinin görünmesini değil.
allowedSpellings: [Algler, algler, algleri, alglerine, hâle, mercandır, beyazlamıştır, beyazlamanın]
