id: caffeine-and-tiredness
level: B1
position: 14
title: Where does the tiredness go?
summary: Kafein enerji vermez, yorgunluğun sinyalini keser. Peki etkisi geçince ne olur?
topic: health
exams: [YDT, YÖKDİL]
topicTerms: [caffeine, adenosine, receptor]
paragraphs:
  - s1:
      en: "{1s A cup of black coffee} {2v contains almost no calories}, {3 so} {4s the energy} {5 that it seems to provide} {6v must have} {7 another source}."
      tr: "{1 Bir fincan sade kahve} {2 neredeyse hiç kalori içermez}; {3 öyleyse} {5 veriyor gibi göründüğü} {4 enerjinin} {7 başka bir kaynağı} {6 olmalıdır}."
      structure: modal
      note: "Buradaki “must” zorunluluk değil, kanıta dayanan bir çıkarım bildirir: kalori yoksa kaynak başka bir şey “olsa gerek”."
    s2:
      en: "{1s The explanation} {2v involves} {3 a chemical called adenosine}, {4 which accumulates in the brain} {5 while you are awake}."
      tr: "{1 Bunun açıklaması}, {5 siz uyanıkken} {4 beyinde biriken} {3 adenozin adlı bir kimyasalla} {2 ilgilidir}."
    s3:
      en: "{1sv It binds} {2 to special points on nerve cells}, {3 known as receptors}, and {4v slows down} {5 their activity}."
      tr: "{1 Bu madde}, {2 sinir hücrelerindeki} {3 reseptör denen} {2 özel noktalara} {1 bağlanır} ve {5 hücrelerin etkinliğini} {4 yavaşlatır}."
    s4:
      en: "{1 By late evening}, {2s so much of it} {3v has built up} {4 that you can hardly keep your eyes open}."
      tr: "{1 Akşamın geç saatlerine gelindiğinde} {2 o kadar çok adenozin} {3 birikmiştir} {4 ki gözlerinizi güçlükle açık tutabilirsiniz}."
  - s5:
      en: "{1s Caffeine} {2v is absorbed} {3 into the blood} {4 within an hour}, and {5sv it passes easily} {6 into the brain}."
      tr: "{1 Kafein} {4 bir saat içinde} {2 emilerek} {3 kana} {2 karışır} ve {6 beyne} {5 kolayca geçer}."
    s6:
      en: "{1 Because its structure resembles} {2 that of adenosine}, {3sv it can occupy} {4 the same receptors} and {5v block them}."
      tr: "{1 Yapısı} {2 adenozininkine} {1 benzediği için} {4 aynı reseptörlere} {3 yerleşebilir} ve {5 onları tıkayabilir}."
      structure: reference
      note: "“that of” içindeki “that”, “structure” sözcüğünün yerini tutar. Türkçede bu işi “-inki” eki görür: “adenozininki”."
    s7:
      en: "{1sv You feel} {2 more alert}, {3 simply because} {4 the signal to rest} {3 is no longer getting through}."
      tr: "{3 Sırf} {4 dinlenme sinyali} {3 artık yerine ulaşmadığı için} {1 kendinizi} {2 daha dinç} {1 hissedersiniz}."
    s8:
      en: "{1 Meanwhile}, {2s the brain} {3v goes on producing} {4 adenosine} {5 as usual}."
      tr: "{1 Bu sırada} {2 beyin} {5 her zamanki gibi} {4 adenozin} {3 üretmeyi sürdürür}."
    s9:
      en: "{1 When the drug wears off}, {2s the receptors} {3v become available} {4 again}, and {5sv you may suddenly feel} {6 exhausted}."
      tr: "{1 Madde etkisini yitirince} {2 reseptörler} {4 yeniden} {3 serbest kalır} ve {5 kendinizi birden} {6 bitkin} {5 hissedebilirsiniz}."
  - s10:
      en: "{1s The liver} {2v breaks down} {3 caffeine} {4 quite slowly}, {5 needing about five hours} {6 to eliminate half of it}."
      tr: "{1 Karaciğer} {3 kafeini} {4 oldukça yavaş} {2 parçalar}; {6 yarısını temizlemek için} {5 yaklaşık beş saate gerek duyar}."
    s11:
      en: "{1 If you drink two cups} {2 at six in the evening}, {3s about one cup’s worth of caffeine} {4v will still be} {5 in your body} {6 at eleven}."
      tr: "{2 Akşam altıda} {1 iki fincan içerseniz} {3 yaklaşık bir fincanlık kafein} {6 saat on birde} {4 hâlâ} {5 vücudunuzda} {4 olacaktır}."
    s12:
      en: "{1s That amount} {2v can disturb} {3 deep sleep}, {4 even in people} {5 who have no trouble falling asleep}."
      tr: "{1 Bu miktar}, {5 uykuya dalmakta hiç zorlanmayan} {4 kişilerde bile} {3 derin uykuyu} {2 bozabilir}."
      structure: gerund-infinitive
      note: "“have trouble + -ing” bir işi yapmakta zorlanmak demektir. Araya giren “no” anlamı tersine çevirir: “hiç zorlanmamak”."
    s13:
      en: "{1s The precise rate} {2v depends on} {3 your genes and lifestyle}; {4s smokers}, {5 for instance}, {6v process} {7 the drug} {8 much faster}."
      tr: "{1 Bunun tam olarak ne hızda gerçekleştiği} {3 genlerinize ve yaşam tarzınıza} {2 bağlıdır}; {5 örneğin} {4 sigara içenler} {7 bu maddeyi} {8 çok daha hızlı} {6 işler}."
  - s14:
      en: "{1 If you consume caffeine daily}, {2s your brain} {3v adapts} and {4v becomes} {5 more sensitive to adenosine}."
      tr: "{1 Her gün kafein tüketirseniz} {2 beyniniz} {3 uyum sağlar} ve {5 adenozine daha duyarlı} {4 hâle gelir}."
    s15:
      en: "{1sv That is why} {2 heavy tea or coffee drinkers} {3 often suffer from headaches} {4 for several days} {5 after they quit}."
      tr: "{2 Çok çay ya da kahve içenlerin}, {5 bunları bıraktıktan sonra} {4 birkaç gün boyunca} {3 sıklıkla baş ağrısı çekmesi} {1 bu yüzdendir}."
      structure: cause-result
      note: "“That is why” sonrasında neden değil, sonuç gelir. Neden önceki cümlededir: beynin kafeine uyum sağlaması."
    s16:
      en: "{1 For them}, {2s the first cup of the morning} {3v may do little more than} {4 bring the brain back to normal}."
      tr: "{1 Onlar için} {2 sabahın ilk fincanı}, {4 beyni normale döndürmekten} {3 öte pek bir şey yapmıyor olabilir}."
keyWords:
  - { lemma: source, in: s1 }
  - { lemma: occupy, in: s6 }
  - { lemma: alert, in: s7 }
  - { lemma: meanwhile, in: s8 }
  - { lemma: wear off, in: s9 }
  - { lemma: exhausted, in: s9 }
  - { lemma: break down, in: s10 }
  - { lemma: disturb, in: s12 }
  - { lemma: consume, in: s14 }
  - { lemma: sensitive, in: s14 }
questions:
  q1:
    ask: According to the text, how does caffeine keep us awake?
    options:
      - It stops the brain from making adenosine.
      - It helps the liver to release stored energy.
      - It keeps a chemical signal away from nerve cells.
      - It carries adenosine out of the brain.
    answer: C
    evidence: s7
    why: Kafein reseptörleri tıkadığı için dinlenme sinyali hücrelere ulaşamıyor. Adenozin üretimini durdurmuyor; beyin onu her zamanki gibi üretmeyi sürdürüyor.
  q2:
    ask: What does the text suggest about someone who falls asleep easily after evening coffee?
    options:
      - They may still rest less well.
      - Their liver has already removed the drug.
      - They are most probably a smoker.
      - They will wake up with a headache.
    answer: A
    evidence: s12
    why: Vücutta kalan kafein, kolayca uykuya dalanlarda bile derin uykuyu bozabiliyor. Çabuk uyumak kafeinin temizlendiğini göstermez; yalnızca yarısının atılması bile yaklaşık beş saat sürer.
  q3:
    ask: What point does the writer make about people who have caffeine every day?
    options:
      - They process it more slowly as the years pass.
      - They get more from tea than from coffee.
      - They react less strongly to adenosine.
      - They may need it just to feel as others do.
    answer: D
    evidence: s16
    why: Beyinleri kafeine uyum sağladığından ilk fincan onları belki yalnızca normale döndürüyor. Adenozine tepkileri azalmaz; tersine, ona daha duyarlı olurlar.
  g1:
    gap: The pain slowly returned as the effect of the tablet began to ____.
    options: [go on, wear off, set up, take over]
    answer: B
    why: Bir ilacın etkisinin geçmesi “wear off” ile anlatılır; ağrının geri dönmesi de bunu gösteriyor. “go on” etkinin sürmesi demektir, o durumda ağrı dönmezdi.
  g2:
    gap: Babies’ skin is very ____ to the sun and burns in minutes.
    options: [sensitive, exhausted, similar, available]
    answer: A
    why: Dakikalar içinde yanan cilt güneşe karşı hassastır; kalıp “sensitive to” biçimindedir. “similar” da “to” alır ama cilt güneşe benzemez.
allowedSpellings: [adenosine, adenozin, adenozine, adenozininki, adenozininkine, hâle]
