id: homer-and-minstrels
level: C1
position: 21
title: What Homer shares with the minstrels of Kars
summary: Binlerce dizelik bir destan, yazıya dökülmeden ve ezberlenmeden nasıl söylenir?
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [minstrel, epic]
paragraphs:
  - s1:
      en: "{1 In Homer’s Iliad}, {2s Achilles} {3v is called “swift-footed”} {4 even when he is sitting down}, and {5s such labels} {6v recur so persistently} {7 that a modern editor} {8 would strike most of them out}."
      tr: "{1 Homeros’un İlyada’sında} {2 Akhilleus}, {4 otururken bile} {3 “ayağı tez” diye anılır} ve {5 bu tür nitelemeler} {6 öyle ısrarla yinelenir} {7 ki günümüzün bir editörü} {8 çoğunun üstünü çizerdi}."
    s2:
      en: "{1v It was} {2s a young American scholar, Milman Parry}, {1 who showed} {3 in the 1920s} {4 that they were chosen} {5 less for their meaning} {6 than for their rhythm}."
      tr: "{4 Bunların} {5 anlamlarından çok} {6 ritimleri için} {4 seçildiğini} {3 1920’lerde} {1 gösteren kişi}, {2 genç Amerikalı araştırmacı Milman Parry} {1 oldu}."
      structure: comparison
      note: "“less for A than for B” kalıbında ağırlık ikinci kısımdadır: “A’dan çok B için”. Seçimi belirleyen anlam değil, ritimdir."
    s3:
      en: "{1s Each hero} {2v came with a stock} {3 of ready-made phrases} {4 of different lengths}, {5 so that whatever gap remained in a line} {6 could be filled instantly}."
      tr: "{1 Her kahramanın} {4 farklı uzunluklarda} {3 hazır sözlerden oluşan} {2 bir dağarcığı vardı}; {5 böylece dizede kalan boşluk ne olursa olsun} {6 anında doldurulabiliyordu}."
    s4:
      en: "{1s So elaborate a system}, {2 Parry reasoned}, {3v must have evolved} {4 over generations} {5 among poets who had to improvise} {6 before an audience}."
      tr: "{2 Parry’nin akıl yürütmesine göre} {1 bu denli incelikli bir sistem}, {6 dinleyici karşısında} {5 doğaçlama yapmak zorunda olan ozanlar arasında} {4 kuşaklar boyunca} {3 gelişmiş olmalıydı}."
      structure: modal-perfect
      note: "“must have evolved” zorunluluk değil, geçmişe dönük güçlü bir çıkarım bildirir. Baştaki “So elaborate a system” ise “such an elaborate system” demektir."
  - s5:
      en: "{1 To test the idea}, {2s he and his assistant Albert Lord} {3v travelled} {4 to Yugoslavia}, {5 where} {6 illiterate singers} {5 still performed epics} {7 thousands of lines long}."
      tr: "{2 Parry ile yardımcısı Albert Lord}, {1 bu fikri sınamak için}, {6 okuma yazma bilmeyen ozanların} {7 binlerce dizelik} {5 destanları hâlâ söylediği} {4 Yugoslavya’ya} {3 gitti}."
    s6:
      en: "{1s These men} {2v insisted} {3 that they could repeat a song verbatim}, {4 yet} {5s the recordings} {6v revealed} {7 that no two renditions were alike}."
      tr: "{1 Bu adamlar}, {3 bir destanı kelimesi kelimesine tekrarlayabildiklerini} {2 ısrarla söylüyordu}; {4 oysa} {5 kayıtlar}, {7 hiçbir icranın bir diğeriyle aynı olmadığını} {6 ortaya koydu}."
    s7:
      en: "{1s What they had retained} {2v was a plot and a technique}, {3 from which the poem was rebuilt} {4 on each occasion}, {5 and to them} {6s that} {7v counted as the same song}."
      tr: "{1 Akıllarında tuttukları şey} {2 bir olay örgüsü ile bir teknikti}; {3 şiir} {4 her seferinde} {3 bunlardan yeniden kuruluyor}, {5 onların gözünde de} {6 bu}, {7 aynı destan sayılıyordu}."
      structure: cleft
      note: "Baştaki “What” soru sormaz; “What they had retained” bütünüyle öznedir: “akıllarında tuttukları şey”. Vurgulanan bilgi “was” sözcüğünden sonra gelir."
  - s8:
      en: "{1s Something akin to this method} {2v survived} {3 well into the twentieth century} {4 in the coffee houses of Kars and Erzurum}, {5 where minstrels told long romances} {6 in a mixture of prose and song}."
      tr: "{1 Bu yönteme benzer bir şey}, {5 âşıkların} {6 düzyazıyla türküyü harmanlayarak} {5 uzun halk hikâyeleri anlattığı} {4 Kars ve Erzurum kahvehanelerinde} {3 yirminci yüzyılın hayli ileri bir dönemine dek} {2 varlığını sürdürdü}."
    s9:
      en: "{1s An apprentice} {2v would accompany} {3 his master} {4 for years}, {5 absorbing a repertoire of tales, tunes and rhymes} {6 until he could handle them alone}."
      tr: "{1 Bir çırak} {3 ustasına} {4 yıllarca} {2 eşlik eder}, {5 hikâye, ezgi ve uyaklardan oluşan bir dağarcığı}, {6 bunları tek başına kullanabilene dek} {5 özümserdi}."
      structure: modal
      note: "Buradaki “would” koşul bildirmez; geçmişte âdet olan bir davranışı anlatır: “eşlik ederdi”."
    s10:
      en: "{1s An accomplished performer} {2v could stretch} {3 a story} {4 over several evenings} {5v or compress it into one}, {6 in accordance with his listeners’ wishes}."
      tr: "{1 Usta bir anlatıcı}, {6 dinleyicilerinin isteklerine uygun olarak} {3 bir hikâyeyi} {4 birkaç akşama} {2 yayabilir} {5 ya da tek akşama sığdırabilirdi}."
    s11:
      en: "{1 When} {2 the folklorist İlhan Başgöz} {1 had one minstrel tell the same tale} {3 to ordinary coffee-house customers and to teachers}, {4s the two versions} {5v differed} {6 strikingly}."
      tr: "{2 Halk bilimci İlhan Başgöz}, {1 bir âşığa aynı hikâyeyi} {3 hem sıradan kahvehane müşterilerine hem de öğretmenlere} {1 anlattırdığında} {4 iki anlatım} {6 çarpıcı biçimde} {5 farklı çıktı}."
      structure: causative
      note: "“have someone do something” işi başkasına yaptırmaktır. “had … tell” bir past perfect değildir: “anlattırdı”."
  - s12:
      en: "{1s The parallel} {2v should not be pressed too far}, {3 since the minstrels lived alongside books} {4 and generally memorised the songs} {5 that punctuated their flexible prose}."
      tr: "{1 Bu benzerlik} {2 fazla zorlanmamalıdır}; {3 çünkü âşıklar kitapların da bulunduğu bir ortamda yaşıyor} {4 ve} {5 esnek düzyazı anlatımlarının arasına giren} {4 türküleri genellikle ezberliyordu}."
    s13:
      en: "{1v Nor does} {2s any living tradition} {1 explain} {3 how} {4 a poem of over fifteen thousand lines} {3 came to be written down}."
      tr: "{1 Üstelik} {2 yaşayan hiçbir gelenek}, {4 on beş binden fazla dizeden oluşan bir şiirin} {3 nasıl olup da yazıya geçirildiğini} {1 açıklamaz}."
      structure: inversion
      note: "“Nor” ile başlayan cümle soru gibi dizilir ama olumsuz bir yargıdır. Önceki çekinceye bir yenisini ekler."
    s14:
      en: "{1s Lord} {2v believed} {3 that Homer dictated it to a scribe}, {4 while others argue} {5 that the text hardened gradually} {6 through centuries of festival performances}."
      tr: "{1 Lord}, {3 Homeros’un şiiri bir kâtibe söyleyip yazdırdığına} {2 inanıyordu}; {4 başkaları ise} {5 metnin} {6 yüzyıllar süren şenlik icralarıyla} {5 yavaş yavaş kalıplaştığını} {4 savunur}."
    s15:
      en: "{1 In either case}, {2s its earliest listeners} {3v would presumably have been baffled} {4 by a question that has long occupied scholars}, {5 namely which version was the original}."
      tr: "{1 Her iki durumda da} {2 şiirin ilk dinleyicileri}, {4 araştırmacıları uzun süredir meşgul eden bir soru}, {5 yani hangi anlatımın asıl olduğu sorusu} {4 karşısında} {3 herhâlde şaşırıp kalırdı}."
      structure: hedging
      note: "“would have been” gerçekleşmemiş bir durumu düşündürür; “presumably” de bunun kanıt değil, akla yatkın bir tahmin olduğunu gösterir."
keyWords:
  - { lemma: recur, in: s1 }
  - { lemma: elaborate, in: s4 }
  - { lemma: improvise, in: s4 }
  - { lemma: verbatim, in: s6 }
  - { lemma: rendition, in: s6 }
  - { lemma: akin to, in: s8 }
  - { lemma: apprentice, in: s9 }
  - { lemma: accomplished, in: s10 }
  - { lemma: compress, in: s10 }
  - { lemma: in accordance with, in: s10 }
  - { lemma: presumably, in: s15 }
  - { lemma: baffle, in: s15 }
questions:
  q1:
    ask: According to Parry, what mainly decided which label a hero received in a given line?
    options:
      - The action that he was performing
      - His rank among the other heroes
      - The space that had to be filled
      - The reaction of the audience
    answer: C
    evidence: s3
    why: Ozan, farklı uzunluktaki hazır sözlerden dizedeki boşluğa uyanı seçiyordu. Kahramanın o an yaptığı iş belirleyici değildir; Akhilleus otururken de “ayağı tez” diye anılır.
  q2:
    ask: It can be inferred that the singers in Yugoslavia
    options:
      - understood exact repetition differently from the researchers
      - altered their songs on purpose whenever they were recorded
      - had learnt their longest songs from printed collections
      - were ashamed of how often their memories failed them
    answer: A
    evidence: s7
    why: Sözler değişse de olay örgüsü aynı kaldığında bunu “aynı destan” sayıyorlardı. İcralar farklıydı, ama bunu kayıt yüzünden bilerek yaptıklarına dair bir bilgi yoktur.
  q3:
    ask: Why does the writer mention İlhan Başgöz?
    options:
      - To suggest that teachers helped to keep the tradition alive
      - To explain how apprentices were tested by their masters
      - To cast doubt on the recordings made by Parry and Lord
      - To show that listeners shaped the telling
    answer: D
    evidence: s11
    why: Aynı âşık aynı hikâyeyi iki ayrı topluluğa çok farklı anlatmıştır; demek ki dinleyici anlatımı etkiler. Öğretmenler geleneği yaşatanlar olarak değil, yalnızca dinleyici olarak geçer.
  q4:
    ask: Which of the following is given as a limit to the comparison with Homer?
    options:
      - The minstrels’ tales were too short to last a whole evening
      - The sung parts of the minstrels’ tales were largely fixed
      - The minstrels did not acquire their craft from older performers
      - The minstrels performed at festivals as well as in coffee houses
    answer: B
    evidence: s12
    why: Âşıklar türküleri genellikle ezberliyordu; esnek olan düzyazı bölümleriydi. Şenlik icraları ise âşıklarla değil, İlyada metninin kalıplaşmasıyla ilgili olarak geçer.
  g1:
    gap: Her estate was divided ____ her will, so each child received exactly what she had intended.
    options: [in defiance of, in accordance with, in exchange for, in spite of]
    answer: B
    why: Herkes tam istenen payı aldığına göre miras vasiyete uygun olarak (“in accordance with”) bölünmüştür. “in defiance of” vasiyete karşı gelmek olurdu.
  g2:
    gap: The student had copied the paragraph ____, without changing so much as a comma.
    options: [loosely, presumably, approximately, verbatim]
    answer: D
    why: Bir virgül bile değişmediyse paragraf kelimesi kelimesine (“verbatim”) kopyalanmıştır. “loosely” aslına pek bağlı kalmamayı anlatır.
  g3:
    gap: Having lost her notes on the way, the speaker was forced to ____, inventing the talk as she went along.
    options: [improvise, recur, memorise, withdraw]
    answer: A
    why: Konuşmayı o anda kurmak doğaçlama yapmaktır (“improvise”). “memorise” önceden hazırlanmış bir metin gerektirir.
allowedSpellings: [ezberlenmeden, Parry, tekrarlayabildiklerini, âşıkların, düzyazıyla, hikâyeleri, hikâye, özümserdi, âdet, hikâyeyi, âşığa, anlattırdığında, âşıklar, düzyazı, Lord, kâtibe, herhâlde, âşık, âşıklarla, Âşıklar]
