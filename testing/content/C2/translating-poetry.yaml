id: translating-poetry
level: C2
position: 3
title: What survives when a poem changes language?
summary: Şiir çevirisinde neler yitiyor, karşılığında neler kazanılıyor?
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [rhyme, sonnet]
paragraphs:
  - s1:
      en: "{1s Robert Frost’s remark} {2 that poetry is what gets lost in translation} {3v has been quoted so often that} {4 it has acquired the authority of a proverb}, {5 not least among} {6 people who know Homer only in English}."
      tr: "{1 Robert Frost’un}, {2 şiirin çeviride yitip giden şey olduğu yolundaki} {1 sözü} {3 öyle sık alıntılanmıştır ki}, {5 özellikle de} {6 Homeros’u yalnızca İngilizcesinden tanıyanlar} {5 arasında} {4 bir atasözünün ağırlığını kazanmıştır}."
      structure: idiom
      note: "“not least” olumsuz değildir; “özellikle de” demektir. Yazar, sözü yineleyenlerin şiiri çeviriden okuduğunu belirterek onları iğneliyor."
    s2:
      en: "{1s The case for despair} {2v is admittedly strong}, {3 since in a poem} {4 sound and sense are so inextricably entwined that} {5 even a paraphrase in the same language} {6 leaves little standing}."
      tr: "{1 Umutsuzluğun gerekçeleri}, {2 kabul etmek gerekir ki, güçlüdür}; {3 çünkü şiirde} {4 ses ile anlam öyle ayrılmaz biçimde iç içe geçmiştir ki} {5 aynı dilde başka sözcüklerle anlatmak bile} {6 geriye pek az şey bırakır}."
    s3:
      en: "{1sv No two languages distribute} {2 their rhymes} {1 alike}, {3 let alone} {4 their puns and connotations}, and {5s a pattern} {6 that comes effortlessly in Italian} {7v may sound contrived in English}."
      tr: "{3 Bırakın} {4 söz oyunlarıyla çağrışımları}, {2 uyakları bile} {1 aynı biçimde dağılmış iki dil yoktur}; {6 İtalyancada zahmetsizce kurulan} {5 bir örüntü} {7 İngilizcede kulağa zorlama gelebilir}."
      structure: idiom
      note: "“let alone” olumsuz bir yargının ardından daha da olanaksız olanı ekler. Türkçede sıra tersine döner: “Bırakın B’yi, A bile …”."
      senses: [let_alone.link]
    s4:
      en: "{1s Grammar}, {2 too}, {3v exacts a price}: {4 a Turkish love lyric} {5 need never divulge} {6 whether the beloved is a man or a woman}, {7 whereas an English pronoun} {8 gives the game away} {9 at once}."
      tr: "{1 Dil bilgisi} {2 de} {3 bir bedel ödetir}: {4 Türkçe bir aşk şiiri}, {6 sevgilinin erkek mi kadın mı olduğunu} {5 hiçbir zaman açığa vurmak zorunda değildir}; {7 oysa İngilizce bir zamir} {8 sırrı} {9 anında} {8 ele verir}."
  - s5:
      en: "{1 Faced with} {2 this predicament}, {3s Vladimir Nabokov} {4v resolved} {5 to salvage the literal meaning} {6 of Pushkin’s Eugene Onegin} {7 and to throw almost everything else overboard}, {8 rhyme and elegance included}."
      tr: "{2 Bu açmazla} {1 karşı karşıya kalan} {3 Vladimir Nabokov}, {6 Puşkin’in Yevgeni Onegin’inin} {5 düz anlamını kurtarmaya}, {8 uyak ve zarafet dâhil} {7 geri kalan hemen her şeyi ise gözden çıkarmaya} {4 karar verdi}."
      structure: reduced-clause
      note: "“Faced with …” öbeğinin öznesi ana cümlenin öznesidir (Nabokov). Sondaki “rhyme and elegance included” ise “… dâhil” diye okunur."
    s6:
      en: "{1s The result}, {2 published in 1964} {3 with a commentary many times the poem’s length}, {4v is indispensable to scholars} {5 and so ungainly that} {6 few others get to the end of it}."
      tr: "{1 Ortaya çıkan} {2 ve 1964’te} {3 şiirden kat kat uzun bir şerhle} {2 yayımlanan} {1 çeviri}, {4 araştırmacılar için vazgeçilmezdir}; {5 ama öyle hantaldır ki} {6 onlar dışında pek az kişi sonunu getirir}."
    s7:
      en: "{1s A reader} {2v learns from it} {3 precisely what Pushkin said} {4 while remaining at a loss to explain} {5 why generations of Russians} {6 should have wanted to learn it by heart}."
      tr: "{1 Okur}, {3 Puşkin’in tam olarak ne söylediğini} {2 ondan öğrenir}; {4 ama} {5 Rusların kuşaklar boyunca neden} {6 bu şiiri ezberlemek istediğini} {4 bir türlü açıklayamaz}."
  - s8:
      en: "{1 At the opposite extreme} {2v stands} {3s Edward FitzGerald}, {4 who took such liberties} {5 with the Persian verses attributed to Omar Khayyam} {4 that} {6 some of his stanzas} {7 have no identifiable source}."
      tr: "{1 Karşı uçta}, {5 Ömer Hayyam’a atfedilen Farsça şiirleri}, {6 bazı dörtlüklerinin} {7 belirlenebilir bir kaynağı olmayacak} {4 kadar serbestçe ele alan} {3 Edward FitzGerald} {2 yer alır}."
      structure: inversion
      note: "Yer bildiren öbek başa gelince fiil (“stands”) öznenin önüne geçmiştir. Özneyi fiilden sonra arayın: “Edward FitzGerald”."
    s9:
      en: "{1s Purists} {2v may deplore} {3 his presumption}, {4 yet} {5s his version} {6v became} {7 one of the best-loved poems of the Victorian age} {8v and made Khayyam a household name} {9 across the English-speaking world}."
      tr: "{1 Aslına bağlılıktan ödün vermeyenler} {3 onun cüretini} {2 kınayabilir}; {4 yine de} {5 çevirisi} {7 Viktorya çağının en sevilen şiirlerinden biri} {6 olmuş} {8 ve Hayyam’ı} {9 İngilizce konuşulan dünyanın her yerinde} {8 herkesin bildiği bir ad yapmıştır}."
    s10:
      en: "{1s Turkish readers} {2v have their own example} {3 in Can Yücel}, {4 who rendered Shakespeare} {5 in an idiom so pungently local that} {6 he preferred to be credited} {7 with “saying it in Turkish”}."
      tr: "{1 Türk okurların} da {2 kendi örneği var}: {3 Can Yücel}, {4 Shakespeare’i} {5 öyle buram buram yerli bir söyleyişle} {4 çevirmiştir} {5 ki} {7 “Türkçe söyleyen” diye} {6 anılmayı yeğlemiştir}."
    s11:
      en: "{1 In both cases} {2s the poem} {3v is unmistakably alive}, {4 though} {5 one cannot always be sure} {6 whose pulse it is} {7 that one is feeling}."
      tr: "{1 Her iki durumda da} {2 şiir} {3 kuşkuya yer bırakmayacak kadar canlıdır}; {4 gerçi} {5 insan}, {7 hissettiği} {6 nabzın kime ait olduğundan} {5 her zaman emin olamaz}."
  - s12:
      en: "{1s The quarrel between these camps} {2v presupposes} {3 that fidelity is a single quantity}, {4 when in truth} {5 to be faithful to a poem’s music} {6 is frequently to betray its imagery}, {7 and vice versa}."
      tr: "{1 Bu iki kamp arasındaki kavga}, {3 sadakatin tek bir nicelik olduğunu} {2 baştan varsayar}; {4 oysa gerçekte} {5 bir şiirin müziğine sadık kalmak} {6 çoğu kez imgelerine ihanet etmektir} {7 ve bunun tersi de geçerlidir}."
      structure: contrast
      note: "“when in truth” zaman bildirmez; “oysa gerçekte” anlamıyla önceki varsayımı çürütür."
    s13:
      en: "{1s A translator} {2v is better compared} {3 to a pianist interpreting a score}, {4 whose performance brings out certain features}, {5 mutes others} {6 and does nothing to prevent} {7 the next player from choosing differently}."
      tr: "{1 Çevirmeni} {3 bir partisyonu yorumlayan piyaniste} {2 benzetmek daha doğrudur}; {4 onun icrası kimi özellikleri öne çıkarır}, {5 kimilerini bastırır} {6 ve} {7 bir sonraki icracının farklı seçimler yapmasına} {6 hiç engel olmaz}."
    s14:
      en: "{1 Seen in this light}, {2s the foreigner with five versions on the shelf} {3v enjoys} {4 a curious advantage} {5 over the native}, {6 who must make do with one text} {7 growing steadily more archaic}."
      tr: "{1 Bu açıdan bakıldığında} {2 rafında beş çeviri bulunan yabancı}, {7 gitgide eskiyen} {6 tek bir metinle yetinmek zorunda olan} {5 yerli okura karşı} {4 tuhaf bir üstünlüğe} {3 sahiptir}."
    s14b:
      en: "{1s Originals} {2v age}, {3 but} {4s translations} {5v can be replaced}."
      tr: "{1 Özgün metinler} {2 yaşlanır}, {3 oysa} {4 çeviriler} {5 yenilenebilir}."
  - s15:
      en: "{1s The receiving language} {2v stands to gain} {3 even more}, {4 because the strain of accommodating an alien form} {5 forces it to discover} {6 resources it did not know it possessed}."
      tr: "{1 Alıcı dilin} {2 kazancı} {3 daha da büyük} {2 olabilir}; {4 çünkü yabancı bir biçime yer açmanın zorluğu} {5 onu}, {6 sahip olduğunu bilmediği olanakları} {5 keşfetmeye iter}."
    s16:
      en: "{1s The sonnet} {2v entered English} {3 through Thomas Wyatt’s adaptations of Petrarch}, and {4s unrhymed blank verse} {5v was devised} {6 by the Earl of Surrey} {7 as an expedient for translating Virgil}."
      tr: "{1 Sone}, {3 Thomas Wyatt’ın Petrarca uyarlamalarıyla} {2 İngilizceye girdi}; {4 uyaksız ölçülü dize} ise {7 Vergilius’u çevirmek için pratik bir çare olarak} {6 Surrey Kontu tarafından} {5 geliştirildi}."
    s17:
      en: "{1 Had those two courtiers been deterred} {2 by the impossibility of their task}, {3s Shakespeare} {4v might have lacked} {5 both of the forms} {6 in which he is now said to be untranslatable}."
      tr: "{1 Bu iki saray adamı}, {2 giriştikleri işin olanaksızlığı karşısında} {1 yılmış olsaydı} {3 Shakespeare}, {6 bugün çevrilemez olduğu söylenen yapıtlarını yazdığı} {5 iki biçimden de} {4 yoksun kalabilirdi}."
      structure: conditional
      note: "“Had … been deterred”, “If … had been deterred” yerine kullanılan devrik koşuldur. Gerçekte yılmadılar; cümle olmamış bir geçmişi kurguluyor."
keyWords:
  - { lemma: inextricably, in: s2 }
  - { lemma: let alone, in: s3 }
  - { lemma: connotation, in: s3 }
  - { lemma: contrived, in: s3 }
  - { lemma: divulge, in: s4 }
  - { lemma: predicament, in: s5 }
  - { lemma: salvage, in: s5 }
  - { lemma: ungainly, in: s6 }
  - { lemma: deplore, in: s9 }
  - { lemma: presuppose, in: s12 }
  - { lemma: fidelity, in: s12 }
  - { lemma: make do with, in: s14 }
questions:
  q1:
    ask: Why does the writer refer to a Turkish love lyric?
    options:
      - To show that some languages are richer in rhyme than others
      - To suggest that love poetry travels better than other kinds of verse do
      - To explain why Turkish translators have felt free to invent
      - To show that a language can force a translator to settle an ambiguity
    answer: D
    evidence: s4
    why: Türkçe sevgilinin cinsiyetini belirsiz bırakabiliyor; İngilizce zamir ise çevirmeni seçim yapmaya zorluyor. Dillerin uyak bakımından farkı bir önceki cümlenin konusu; bu örnek dil bilgisiyle ilgili.
  q2:
    ask: What is the writer’s judgement of Nabokov’s translation?
    options:
      - Its notes are more reliable than the text they accompany.
      - It conveys the content but not the appeal.
      - It is too free to be of much use to serious students.
      - Its merits are apparent only to those raised on Russian verse.
    answer: B
    evidence: s7
    why: Okur Puşkin’in ne dediğini öğreniyor ama şiirin neden bu kadar sevildiğini anlayamıyor. Şerhin uzunluğundan söz ediliyor, ancak çeviriden daha güvenilir olduğu söylenmiyor.
  q3:
    ask: In saying that one cannot be sure “whose pulse it is”, the writer implies that
    options:
      - the authorship of the Persian verses is still disputed by scholars.
      - the vitality of a free version may come from the translator rather than the poet.
      - readers tend to project their own feelings on to foreign poems.
      - FitzGerald and Yücel wrote in styles that are hard to tell apart.
    answer: B
    evidence: s11
    why: Serbest çeviriler canlı, ama bu canlılık şairden de çevirmenden de geliyor olabilir. Şiirlerin Hayyam’a “atfedildiği” metinde geçiyor; ancak nabız benzetmesi Yücel’in çevirilerini de kapsıyor ve bu sorunla ilgili değil.
  q4:
    ask: What “curious advantage” do foreign readers have?
    options:
      - For them the poem can be renewed again and again.
      - They come to the poem unburdened by its reputation.
      - They can check each line against a scholarly commentary.
      - For them the poem’s archaic words sound exotic.
    answer: A
    evidence: s14
    why: Yerli okur eskiyen tek metinle yetinirken yabancı okur aynı şiirin birçok yorumuna ulaşabiliyor. Eskiyen dil yerli okurun sorunu olarak anılıyor; yabancıya çekici geldiği söylenmiyor.
  g1:
    gap: After the operation she could barely stand, ____ climb three flights of stairs.
    options: [so as to, as well as, let alone, in case]
    answer: C
    why: Ayakta bile zor duran biri için merdiven çıkmak daha da olanaksızdır; bu derecelenmeyi “let alone” kurar. “as well as” yalnızca ekleme yapar ve “barely” ile kurulan olumsuzluğa uymaz.
  g2:
    gap: Banks must keep account details secret and may not ____ them to anyone without a court order.
    options: [divulge, deplore, salvage, presuppose]
    answer: A
    why: Gizli bilgiyi birine açıklamak “divulge something to someone” ile anlatılır. “salvage” “kurtarmak” demektir; gizlilikle de “to anyone” ile de uyuşmaz.
  g3:
    gap: Although “thrifty” and “stingy” both describe someone who spends little, only the second has a negative ____.
    options: [predicament, connotation, fidelity, expedient]
    answer: B
    why: Aynı şeyi anlatan iki sözcüğü ayıran, taşıdıkları çağrışımdır (“connotation”). “predicament” da olumsuz bir şeydir ama sözcüklerin değil, insanların düştüğü zor durumu anlatır.
allowedSpellings: [Robert, FitzGerald, unrhymed, dâhil, varsayar]
