id: crispr-bacterial-immunity
level: C1
position: 25
title: How bacteria remember their enemies
summary: Tuz havuzlarından yoğurt mayasına, oradan gen düzenlemeye uzanan CRISPR öyküsü.
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [CRISPR, DNA, RNA, microbe, enzyme]
paragraphs:
  - s1:
      en: "{1sv Nobody} {2 studying the salt ponds near Alicante} {3 in the early 1990s} {1 could have foreseen} {4 that} {5 their microbes} {4 would have anything to offer medicine}."
      tr: "{3 1990’ların başında} {2 Alicante yakınlarındaki tuz havuzlarını inceleyen} {1 hiç kimse}, {5 buradaki mikropların} {4 tıbba sunacak bir şeyi olacağını} {1 öngöremezdi}."
      structure: modal-perfect
      note: "Olumsuzluk öznededir: “Nobody … could have foreseen”. Türkçede fiili de olumsuz yapmak gerekir: “kimse öngöremezdi”."
    s2:
      en: "{1s Francisco Mojica}, {2 then a doctoral student}, {3v was intrigued by} {4 a peculiar stretch of their DNA}, {5 in which identical sequences were repeated} {6 with unrelated segments in between}."
      tr: "{4 Bu mikropların DNA’sında}, {5 özdeş dizilerin}, {6 aralarında ilgisiz parçalar bulunacak biçimde} {5 yinelendiği} {4 tuhaf bir bölge}, {2 o sırada doktora öğrencisi olan} {1 Francisco Mojica’nın} {3 merakını uyandırdı}."
    s3:
      en: "{1s A similar pattern} {2v had been reported} {3 in a gut bacterium} {4 by Japanese researchers}, and {5sv he reasoned} {6 that} {7 anything} {8 shared by such distant organisms} {6 must serve a vital purpose}."
      tr: "{1 Benzer bir örüntü}, {4 Japon araştırmacılar tarafından} {3 bir bağırsak bakterisinde} {2 bildirilmişti}; {5 Mojica} da {8 birbirine bu denli uzak canlılarda ortak olan} {7 her şeyin} {6 yaşamsal bir amaca hizmet ediyor olması gerektiğini} {5 düşündü}."
  - s4:
      en: "{1 Not until 2003} {2sv did he discover} {3 that} {4 some of the intervening segments} {3 matched the genes of viruses}, and {5 that} {6 microbes carrying such a segment} {5 seemed immune to the corresponding virus}."
      tr: "{4 Aradaki parçalardan bazılarının} {3 virüs genleriyle eşleştiğini} ve {6 böyle bir parça taşıyan mikropların} {5 ilgili virüse karşı bağışık göründüğünü} {1 ancak 2003’te} {2 keşfetti}."
      structure: inversion
      note: "“Not until 2003 did he discover” keşfin yapılmadığını değil, geç yapıldığını söyler. Olumlu fiille çevirin: “ancak 2003’te keşfetti”."
    s5:
      en: "{1s The structure}, {2 by then named CRISPR}, {3v was evidently an archive} {4 of past infections}."
      tr: "{2 O tarihte artık CRISPR adını almış olan} {1 yapı}, {3 belli ki} {4 geçmiş enfeksiyonların} {3 bir arşiviydi}."
    s5b:
      en: "{1 Even so}, {2s several journals} {3v rejected} {4 his paper} {5 before one agreed to print it}."
      tr: "{1 Yine de} {4 Mojica’nın makalesini}, {5 bir dergi basmayı kabul edene kadar} {2 birkaç dergi} {3 geri çevirdi}."
    s6:
      en: "{1s Experimental proof} {2v came} {3 from the dairy industry}, {4 where viruses can ruin} {5 an entire batch of yoghurt} {6 by killing the bacteria that ferment it}."
      tr: "{1 Deneysel kanıt}, {4 virüslerin} {6 mayalayıcı bakterileri öldürerek} {5 koca bir parti yoğurdu} {4 bozabildiği} {3 süt ürünleri sanayisinden} {2 geldi}."
    s7:
      en: "{1s Company scientists} {2v showed} {3 in 2007} {4 that} {5 bacteria surviving an attack} {4 had incorporated pieces of the intruder’s DNA}, and {6 that} {7 deleting those pieces} {6 left them defenceless again}."
      tr: "{1 Şirket araştırmacıları} {3 2007’de}, {5 bir saldırıdan sağ çıkan bakterilerin} {4 davetsiz misafirin DNA’sından parçaları bünyelerine kattığını} ve {7 bu parçaları silmenin} {6 onları yeniden savunmasız bıraktığını} {2 gösterdi}."
      structure: reduced-clause
      note: "İki “-ing” farklı iş görür: “surviving” bakterileri niteler (“sağ çıkan”), “deleting” ise kendi cümleciğinin öznesidir (“silmek”)."
  - s8:
      en: "{1 To fend off a returning virus}, {2s the cell} {3v copies} {4 each stored piece} {5 into a short strand of RNA}, {6 which guides a cutting enzyme} {7 to any DNA that matches it}."
      tr: "{2 Hücre}, {1 geri dönen bir virüsü savuşturmak için} {4 saklanan her parçayı} {5 kısa bir RNA ipliğine} {3 kopyalar}; {6 bu iplik de kesici bir enzimi} {7 kendisiyle eşleşen herhangi bir DNA’ya} {6 yönlendirir}."
    s9:
      en: "{1s What Emmanuelle Charpentier and Jennifer Doudna demonstrated} {2 in 2012} {3v was that} {4 the enzyme would cut} {5 almost anywhere an artificial guide directed it}, {6 whether or not a virus was involved}."
      tr: "{1 Emmanuelle Charpentier ile Jennifer Doudna’nın} {2 2012’de} {1 gösterdiği şey} {3 şuydu}: {6 Ortada bir virüs olsun olmasın}, {4 enzim} {5 yapay bir kılavuzun kendisini yönlendirdiği hemen her yeri} {4 kesiyordu}."
      structure: cleft
      note: "“What … demonstrated was that …” kalıbı bulguyu sona saklayarak vurgular. “whether or not” ise sonucu değiştirmeyen koşulu verir: “olsun olmasın”."
    s10:
      en: "{1s Editing genes} {2v had hitherto meant} {3 designing a new protein for every target}, {4 a task that could take months}; {5sv now it required only} {6 a cheap, made-to-order molecule of RNA}."
      tr: "{1 Gen düzenlemek} {2 o zamana dek} {3 her hedef için yeni bir protein tasarlamak} {2 demekti} ve {4 bu iş aylar sürebiliyordu}; {5 artık yalnızca} {6 siparişle üretilen ucuz bir RNA molekülü} {5 gerekiyordu}."
  - s11:
      en: "{1s So versatile a tool} {2v spread} {3 rapidly}, {4 paving the way for a treatment}, {5 approved in 2023}, {6 for two inherited blood disorders}."
      tr: "{1 Bu kadar çok yönlü bir araç} {3 hızla} {2 yayıldı} ve {6 iki kalıtsal kan hastalığına yönelik}, {5 2023’te onaylanan} {4 bir tedavinin önünü açtı}."
    s12:
      en: "{1s The enzyme} {2v can still cut inadvertently} {3 at sites that resemble its target}, {4 which is one reason} {5 why} {6 the editing of embryos}, {7 whose descendants would inherit any error}, {5 remains so contentious}."
      tr: "{1 Enzim} {2 hâlâ} {3 hedefine benzeyen yerlerde} {2 yanlışlıkla kesim yapabilmektedir}; {7 olası her hatayı soyuna aktaracak olan} {6 embriyoları düzenlemenin} {5 bu denli tartışmalı kalmasının} {4 bir nedeni de budur}."
      structure: relative-clause
      note: "“which” önceki yargının tümünü, “whose” yalnızca embriyoları karşılar. “remains” fiilinin öznesi, ara sözden önceki “the editing” sözüdür."
    s13:
      en: "{1s Viruses}, {2 for their part}, {3v have had} {4 far longer than we have} {5 to study the system}, and {6s some} {7v produce} {8 proteins that disable it}."
      tr: "{1 Virüslerin} {2 ise} {5 bu sistemi incelemek için} {4 bizden çok daha fazla zamanı} {3 olmuştur} ve {6 bazıları} {8 onu etkisiz kılan proteinler} {7 üretir}."
    s14:
      en: "{1s These too} {2v are now being borrowed} {3 by researchers}, {4 who hope to use them} {5 as a brake on their own invention}."
      tr: "{2 Şimdi} {1 bu proteinler de}, {4 onları} {5 kendi buluşları için bir fren olarak} {4 kullanmayı uman} {3 araştırmacılar tarafından} {2 ödünç alınmaktadır}."
keyWords:
  - { lemma: foresee, in: s1 }
  - { lemma: intrigue, in: s2 }
  - { lemma: peculiar, in: s2 }
  - { lemma: corresponding, in: s4 }
  - { lemma: incorporate, in: s7 }
  - { lemma: intruder, in: s7 }
  - { lemma: fend off, in: s8 }
  - { lemma: hitherto, in: s10 }
  - { lemma: versatile, in: s11 }
  - { lemma: pave the way for, in: s11 }
  - { lemma: inadvertently, in: s12 }
  - { lemma: contentious, in: s12 }
questions:
  q1:
    ask: What first convinced Mojica that the repeated pattern was important?
    options:
      - It occurred in very different forms of life
      - It closely resembled the genes of certain viruses
      - It helped microbes to survive in salty water
      - It had attracted the interest of doctors in Japan
    answer: A
    evidence: s3
    why: Aynı örüntünün birbirine çok uzak canlılarda bulunması, ona önemli bir işlevi olduğunu düşündürdü. Virüs genleriyle eşleşmeyi ise yıllar sonra, 2003’te keşfetti.
  q2:
    ask: What did the work of 2007 add to Mojica’s findings?
    options:
      - It identified the enzyme that turns milk into yoghurt
      - It showed that viruses delete part of a bacterium’s DNA
      - It established that the stored pieces actually cause the immunity
      - It revealed that the protection fades after one attack
    answer: C
    evidence: s7
    why: Parçalar silinince korumanın kalkması, bağışıklığı bu parçaların sağladığını kanıtladı. Silme işini virüsler değil, deneyi yürüten araştırmacılar yaptı.
  q3:
    ask: The main advantage of CRISPR over earlier methods of editing is that it
    options:
      - works without the need for any protein
      - leaves similar stretches of DNA untouched
      - produces changes that cannot be inherited
      - is easy to aim at a new target
    answer: D
    evidence: s10
    why: Yeni hedef için protein tasarlamak gerekmiyor; ucuz bir RNA kılavuzu yetiyor. Kesme işini yine bir enzim yaptığından yöntem proteinsiz çalışıyor değildir.
  q4:
    ask: It can be inferred that the viral proteins mentioned at the end
    options:
      - have made the approved treatment ineffective
      - might help to limit unwanted cuts in DNA
      - evolved in response to laboratory experiments
      - could replace RNA as a guide
    answer: B
    evidence: s14
    why: Enzim yanlış yerleri kesebiliyor ve araştırmacılar bu proteinleri fren olarak kullanmayı umuyor. Proteinler deneylere tepki olarak doğmamıştır; virüsler sistemi bizden çok önce tanıyordu.
  g1:
    gap: The invention of the transistor ____ modern computers, none of which could exist without it.
    options: [fended off, took the place of, paved the way for, put an end to]
    answer: C
    why: Bilgisayarlar onsuz var olamayacağına göre transistör onların önünü açmıştır (“paved the way for”). “took the place of” yerini almak demektir.
  g2:
    gap: While tidying the files, she ____ deleted the only copy of her thesis and was horrified when she noticed.
    options: [deliberately, inadvertently, hitherto, reluctantly]
    answer: B
    why: Sonradan fark edip dehşete düştüğüne göre dosyayı yanlışlıkla (“inadvertently”) silmiştir. “reluctantly” gönülsüzce ama bilerek yapmayı anlatır.
  g3:
    gap: The proposal was so ____ that the committee argued about it for six hours without reaching agreement.
    options: [versatile, corresponding, immune, contentious]
    answer: D
    why: Saatlerce anlaşmazlık yaratan öneri tartışmalıdır (“contentious”). “versatile” birçok işe yarayan şeyler için kullanılır.
allowedSpellings: [öznededir, arşiviydi, yoghurt, Emmanuelle]
