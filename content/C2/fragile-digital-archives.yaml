id: fragile-digital-archives
level: C2
position: 20
title: Parchment outlasts the disc
summary: Kusursuzca kopyalanabilen dijital kayıtlar neden kâğıttan daha kolay yitip gidiyor?
topic: technology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [parchment, digital, software]
paragraphs:
  - s1:
      en: "{1 In 1986}, {2 to commemorate the nine hundredth anniversary} {3 of the Domesday Book}, {4s the BBC} {5v published} {6 a new survey of British life} {7 on state-of-the-art laser discs}."
      tr: "{4 BBC}, {1 1986’da}, {3 Domesday Kitabı’nın} {2 dokuz yüzüncü yıl dönümünü anmak için} {6 Britanya’daki yaşama ilişkin yeni bir dökümü} {7 son teknoloji ürünü lazer disklerde} {5 yayımladı}."
    s2:
      en: "{1v Scarcely had} {2s fifteen years} {1 elapsed} {3 when} {4 the machines needed to play them} {5 had all but disappeared}, {6 whereas the original}, {7 written on parchment for William the Conqueror}, {8 could still be consulted} {9 by anyone with the requisite Latin}."
      tr: "{1 Aradan} {2 on beş yıl} {1 ancak geçmişti} {3 ki} {4 bunları oynatmak için gereken makineler} {5 neredeyse tümüyle ortadan kalkmıştı}; {6 oysa} {7 Fatih William için parşömene yazılmış} {6 özgün kitaba}, {9 gerekli Latinceyi bilen herkes} {8 hâlâ başvurabiliyordu}."
      structure: inversion
      note: "“Scarcely had … when …” kalıbı “… ancak olmuştu ki” demektir. “all but” ise “hariç hepsi” değil, “neredeyse” anlamındadır."
    s3:
      en: "{1s The contents} {2v were eventually retrieved}, {3 with considerable ingenuity}, {4 but} {5s the episode} {6v belies the popular belief} {7 that} {8 whatever is digitised} {7 is thereby made permanent}."
      tr: "{1 İçerik} {2 sonunda} {3 hatırı sayılır bir ustalıkla} {2 kurtarıldı}; {4 ancak} {5 bu olay}, {8 dijitalleştirilen her şeyin} {7 böylece kalıcı kılındığı yolundaki} {6 yaygın inancı yalanlıyor}."
  - s4:
      en: "{1s That disks and tapes degrade} {2v is the least of the archivist’s worries}, {3 since their contents}, {4 unlike a manuscript’s}, {5 can be copied indefinitely} {6 without the slightest loss}."
      tr: "{1 Disklerin ve bantların bozulması}, {2 arşivcinin dertlerinin en küçüğüdür}; {3 çünkü bunların içeriği}, {4 bir el yazmasınınkinden farklı olarak}, {6 en ufak bir kayıp olmadan} {5 sınırsızca kopyalanabilir}."
    s5:
      en: "{1v More troublesome is} {2s the fact} {3 that} {4 a file} {3 means nothing} {5 without the software that interprets it}, {6 which is in turn contingent} {7 on an operating system} {8 designed for hardware no longer manufactured}."
      tr: "{4 Bir dosyanın} {5 onu yorumlayan yazılım olmadan} {3 hiçbir anlam taşımadığı} {2 gerçeği ise} {1 daha sıkıntılıdır}; {6 o yazılım da} {8 artık üretilmeyen bir donanım için tasarlanmış} {7 bir işletim sistemine} {6 bağlıdır}."
      structure: inversion
      note: "Sıfat başa, uzun özne sona alınmıştır. Düz sıra “The fact that… is more troublesome” olurdu; baştaki sıfat önceki cümleyle bağ kurar."
    s6:
      en: "{1s Curators} {2v may convert documents} {3 into each successive format}, {4 at the risk of incremental distortion}, {5v or else emulate the defunct machine} {6 in a program} {7 that will one day need rescuing itself}."
      tr: "{1 Arşiv sorumluları}, {4 azar azar artan bir bozulmayı göze alarak} {2 belgeleri} {3 art arda gelen her yeni biçime} {2 dönüştürebilir} {5 ya da artık kullanılmayan makineyi}, {7 günün birinde kendisinin de kurtarılması gerekecek} {6 bir programda} {5 taklit edebilir}."
    s7:
      en: "{1 Either way}, {2s preservation} {3v ceases to be a matter} {4 of locking things away} {5v and becomes a commitment}, {6 renewable in perpetuity}, {7 to pay somebody’s salary}."
      tr: "{1 Her iki durumda da} {2 koruma}, {4 bir şeyleri kilit altına alma} {3 meselesi olmaktan çıkar} {5 ve} {7 birilerinin maaşını ödemeye yönelik}, {6 sonsuza dek yenilenecek} {5 bir taahhüde dönüşür}."
      structure: gerund-infinitive
      note: "Sondaki “to pay” amaç bildirmez; araya giren öbeğin üzerinden “a commitment” ismine bağlanır: “ödeme taahhüdü”."
  - s8:
      en: "{1v Herein lies} {2s the real break with the past}, {3 for much of what we know about antiquity} {4 has reached us} {5 through sheer neglect}."
      tr: "{2 Geçmişten asıl kopuş} {1 işte burada yatar}; {3 çünkü Antik Çağ hakkında bildiklerimizin büyük bölümü} {4 bize} {5 düpedüz ihmal sayesinde} {4 ulaşmıştır}."
    s9:
      en: "{1s The receipts and private letters} {2 unearthed from the rubbish heaps of Roman Egypt} {3v were discarded as worthless}, {4v and lay undisturbed} {5 until} {6 scholars} {5 came along with questions} {7 that their authors could never have anticipated}."
      tr: "{2 Roma dönemi Mısır’ının çöp yığınlarından çıkarılan} {1 makbuzlar ve özel mektuplar} {3 değersiz diye atılmış} {4 ve} {6 araştırmacılar}, {7 bunları yazanların asla öngöremeyeceği} {5 sorularla çıkagelene dek} {4 el değmeden kalmıştı}."
    s10:
      en: "{1 Had they been stored on a server}, {2sv they would not have outlived} {3 the first unpaid bill}, {4 since digital records} {5 survive only} {6 if} {7 every intervening generation} {6 thinks them worth the upkeep}."
      tr: "{1 Bir sunucuda saklanmış olsalardı} {3 ödenmeyen ilk faturadan} {2 daha uzun ömürlü olmazlardı}; {4 çünkü dijital kayıtlar} {5 ancak} {7 aradaki her kuşak} {6 onları bakım masrafına değer bulursa} {5 varlığını sürdürür}."
      structure: conditional
      note: "“Had they been” = “If they had been”. Koşul geçmişe ilişkin ve gerçek dışıdır; “since” sonrasında ise genel bir kural bildiren geniş zamana geçilir."
    s11:
      en: "{1s Much of our own everyday record} {2v has}, {3 furthermore}, {2 been entrusted to companies} {4 that are under no obligation to keep it} {5 and may jettison it} {6 on a whim}."
      tr: "{3 Üstelik} {1 kendi gündelik kayıtlarımızın büyük bölümü}, {4 bunları saklamakla yükümlü olmayan} {5 ve} {6 aklına estiği anda} {5 gözden çıkarabilecek} {2 şirketlere emanet edilmiştir}."
    s12:
      en: "{1s The social network Myspace} {2v admitted in 2019} {3 that} {4 twelve years of its users’ music} {3 had vanished}, {5 reportedly in a botched transfer between servers}."
      tr: "{1 Sosyal ağ Myspace}, {4 kullanıcılarına ait on iki yıllık müzik birikiminin} {3 yok olduğunu} {2 2019’da kabul etti}; {5 bildirildiğine göre bu, sunucular arasında beceriksizce yapılan bir aktarım sırasında olmuştu}."
  - s13:
      en: "{1 Even so}, {2s predictions of a digital dark age} {3v are probably overblown}, {4 given that} {5 a minute fraction of today’s output} {6 would exceed} {7 everything that remains from the Middle Ages}."
      tr: "{1 Yine de} {5 bugün üretilenlerin çok küçük bir bölümünün bile} {7 Orta Çağ’dan kalan her şeyi} {6 aşacağı} {4 düşünülürse}, {2 dijital karanlık çağ öngörüleri} {3 büyük olasılıkla abartılıdır}."
    s14:
      en: "{1s What should trouble us} {2v is} {3 not so much the quantity} {4 of what survives} {3 as} {2 its selection}, {5 which will be skewed towards} {6 whatever was popular, profitable} {7 or flattering to institutions with budgets}."
      tr: "{1 Bizi kaygılandırması gereken}, {4 geriye kalanların} {3 miktarından çok} {2 nasıl seçildiğidir}; {5 bu seçim}, {6 sevilen, kâr getiren} {7 ya da bütçesi olan kurumları iyi gösteren} {6 ne varsa} {5 ondan yana kayacaktır}."
      structure: correlative
      note: "“not so much A as B” kalıbı “A’dan çok B” demektir. “as” sözcüğünü bulun; yazarın asıl kaygısı ondan sonra gelir."
    s15:
      en: "{1s Future historians} {2v may thus be inundated} {3 with what we wished them to see}, {4 while lacking the humble, ephemeral material} {5 with which} {6 their predecessors} {5 used} {7 to catch the past off its guard}."
      tr: "{2 Böylece} {1 geleceğin tarihçileri} {3 görmelerini istediğimiz şeylere} {2 boğulabilir} {4 ama} {6 kendilerinden öncekilerin} {7 geçmişi gafil avlamakta} {5 kullandığı} {4 sıradan, gelip geçici malzemeden yoksun kalabilir}."
    s16:
      en: "{1s Some keepers of the world’s software} {2v appear to have drawn their own conclusions}."
      tr: "{1 Dünyadaki yazılımları saklayanlardan bazıları} {2 kendilerince bir sonuç çıkarmış görünüyor}."
    s17:
      en: "{1 In 2020} {2s a vast collection of computer code} {3v was deposited} {4 in a disused Arctic mine}, {5 printed on reels of film}, {6 with instructions readable through a magnifying glass}."
      tr: "{1 2020’de} {2 devasa bir bilgisayar kodu koleksiyonu}, {5 film makaralarına basılmış olarak} ve {6 büyüteçle okunabilen yönergelerle birlikte} {4 Kuzey Kutup bölgesindeki artık kullanılmayan bir madene} {3 yerleştirildi}."
keyWords:
  - { lemma: elapse, in: s2 }
  - { lemma: all but, in: s2 }
  - { lemma: requisite, in: s2 }
  - { lemma: belie, in: s3 }
  - { lemma: incremental, in: s6 }
  - { lemma: defunct, in: s6 }
  - { lemma: in perpetuity, in: s7 }
  - { lemma: upkeep, in: s10 }
  - { lemma: jettison, in: s11 }
  - { lemma: whim, in: s11 }
  - { lemma: inundate, in: s15 }
  - { lemma: ephemeral, in: s15 }
questions:
  q1:
    ask: Why does the writer regard the physical decay of disks as a minor problem?
    options:
      - Modern disks last longer than most kinds of parchment.
      - Damaged disks can be repaired with enough ingenuity.
      - The data can be moved elsewhere unchanged.
      - Little of what they hold is worth the cost of keeping.
    answer: C
    evidence: s4
    why: İçerik kayıpsız kopyalanabildiği için taşıyıcının bozulması küçük bir derttir. Ustalık, disklerin onarılmasıyla değil, BBC’nin verilerinin kurtarılmasıyla ilgili olarak geçiyor.
  q2:
    ask: What do converting files and emulating old machines have in common?
    options:
      - Neither settles the matter once and for all.
      - Both gradually distort the original document.
      - Neither works without the original hardware.
      - Both remove the need for specialist staff.
    answer: A
    evidence: s7
    why: İki yöntem de sürekli yenilenen bir emek ve harcama istiyor. Azar azar bozulma riski ikisi için değil, yalnızca dönüştürme için belirtiliyor.
  q3:
    ask: The letters from Roman Egypt are mentioned to show that
    options:
      - ancient writers took greater care over their records
      - scholars have a habit of valuing trivial documents
      - a dry climate is the best protection for any archive
      - older records survived without anyone wanting them to
    answer: D
    evidence: s9
    why: Çöpe atılan mektuplar kimse ilgilenmediği hâlde kalmıştır; dijital kayıtların böyle bir şansı yoktur. Kuru iklimin payı gerçek olsa da metin bundan söz etmiyor.
  q4:
    ask: What is the writer’s main concern about the record that our age will leave?
    options:
      - It will be smaller than that of the Middle Ages.
      - It will be an unrepresentative sample of our lives.
      - It will be stored in places too remote for scholars to reach.
      - It will expose private details that we meant to hide.
    answer: B
    evidence: s14
    why: Yazarı kaygılandıran, kalanların sevilen, kârlı ya da kurumları iyi gösteren şeylerden yana kaymasıdır. Miktarın az olacağı korkusunu ise abartılı buluyor.
  g1:
    gap: His trembling hands ____ his claim that he was perfectly calm.
    options: [confirmed, inundated, jettisoned, belied]
    answer: D
    why: Titreyen eller sakinlik iddiasını yalanlar; “belie” bu anlamdadır. “confirmed” için ellerin titrememesi gerekirdi.
  g2:
    gap: Ice sculpture is an ____ art, since even the finest work is gone within days.
    options: [incremental, enduring, ephemeral, exhaustive]
    answer: C
    why: Birkaç günde yok olan sanat gelip geçicidir, yani “ephemeral”. “enduring” kalıcı demektir ve gerekçeyle çelişir.
  g3:
    gap: Entrance fees pay for the ____ of the castle, from mending the roof to cutting the grass.
    options: [whim, upkeep, posterity, zenith]
    answer: B
    why: Çatı onarımı ve çim biçme bakım işleridir; “upkeep” bunları kapsar. “posterity” korumayla birlikte anılsa da gelecek kuşaklar demektir.
allowedSpellings: [kâğıttan, yazmasınınkinden, çıkagelene, hâlde, kârlı]
