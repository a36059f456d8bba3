id: ottoman-coffeehouses
level: B2
position: 30
title: What the sultan feared in a cup of coffee
summary: Osmanlı kahvehaneleri önce yasaklandı, sonra devletin kulağı oldu.
topic: society
exams: [YDS, YÖKDİL, YDT]
topicTerms: [coffeehouse]
paragraphs:
  - s1:
      en: "{1 According to the Ottoman historian Peçevi}, {2s Istanbul’s first coffeehouses} {3v were opened} {4 in the 1550s} {5 by two men from Syria}."
      tr: "{1 Osmanlı tarihçisi Peçevi’ye göre} {2 İstanbul’un ilk kahvehaneleri} {4 1550’lerde} {5 Suriye’den gelen iki kişi tarafından} {3 açıldı}."
    s2:
      en: "{1 Within a few decades}, {2s hundreds more} {3v had sprung up}, {4 for they offered something} {5 that the city had lacked}."
      tr: "{1 Birkaç on yıl içinde} {2 yüzlercesi daha} {3 türemişti}; {4 çünkü} {5 kentte o güne dek bulunmayan} {4 bir şey sunuyorlardı}."
    s3:
      en: "{1s The mosque} {2v was meant for worship}, {3s the wine shop} {4v was not respectable}, and {5s entertaining at home} {6v required} {7 servants and a generous table}."
      tr: "{1 Cami} {2 ibadet içindi}, {3 meyhane} {4 saygın bir yer değildi}, {5 evde konuk ağırlamak ise} {7 hizmetkâr ve zengin bir sofra} {6 gerektiriyordu}."
    s4:
      en: "{1 Now} {2s a man of modest means} {3v could treat} {4 his friends} {5 for a couple of small coins}."
      tr: "{1 Artık} {2 dar gelirli bir adam}, {5 birkaç ufak sikkeyle} {4 dostlarını} {3 ağırlayabiliyordu}."
  - s5:
      en: "{1s Judges, soldiers and unemployed officials} {2v shared} {3 the same benches}, {4 paying less attention to rank} {5 than they would have done elsewhere}."
      tr: "{1 Kadılar, askerler ve işsiz memurlar} {3 aynı sedirleri} {2 paylaşıyor}, {4 mevkiye} {5 başka yerde vereceklerinden} {4 daha az önem veriyordu}."
      structure: ellipsis
      note: "“would have done” içindeki “done”, “paid attention” sözünü yinelememek için kullanılmıştır. Çevirirken asıl fiili yerine koyun."
    s6:
      en: "{1s Poets} {2v recited} {3 new verses}, {4s storytellers} {5v performed}, and {6s those who could read} {7v read aloud} {8 to those who could not}."
      tr: "{1 Şairler} {3 yeni dizeler} {2 okuyor}, {4 meddahlar} {5 gösteri yapıyor}, {6 okuma bilenler de} {8 bilmeyenlere} {7 yüksek sesle okuyordu}."
      structure: relative-clause
      note: "Yan yana iki “read” hata değildir: ilki özneye aittir (“okuma bilenler”), ikincisi bu öznenin geçmiş zamanlı fiilidir."
      senses: [recite.v]
    s7:
      en: "{1s The gathering} {2v was never open} {3 to everyone}, {4 however}, {5 since women were excluded}."
      tr: "{4 Bununla birlikte} {1 bu meclis} {2 hiçbir zaman} {3 herkese} {2 açık olmadı}; {5 çünkü kadınlar içeri alınmıyordu}."
  - s8:
      en: "{1s Some religious scholars} {2v condemned} {3 the beverage itself}, {4 but} {5v it was} {6s the conversation} {5v that} {7 worried the authorities}."
      tr: "{1 Bazı din bilginleri} {3 içeceğin kendisini} {2 kınadı}; {4 ama} {7 yetkilileri kaygılandıran} {5 asıl şey} {6 sohbetti}."
      structure: cleft
      note: "“it was … that” kalıbı aradaki sözü vurgular. Sondan başlayın: “yetkilileri kaygılandıran asıl şey sohbetti”."
    s9:
      en: "{1s Rumours about wars and ministers} {2v circulated} {3 freely}, and {4 among armed soldiers} {5s a complaint} {6v could grow into a rebellion}."
      tr: "{1 Savaşlar ve vezirler hakkındaki söylentiler} {3 serbestçe} {2 dolaşıyordu} ve {4 silahlı askerler arasında} {5 bir yakınma} {6 büyüyüp isyana dönüşebiliyordu}."
    s10:
      en: "{1 In 1633}, {2 using a great fire as his excuse}, {3s Murad IV} {4v resolved to do away with} {5 the capital’s coffeehouses}, and {6s some who disobeyed him} {7v were executed}."
      tr: "{1 1633’te} {3 IV. Murad}, {2 büyük bir yangını bahane ederek} {5 başkentin kahvehanelerini} {4 ortadan kaldırmaya karar verdi} ve {6 ona karşı gelenlerin bazıları} {7 idam edildi}."
    s11:
      en: "{1 Like earlier bans}, {2s his} {3v was ultimately in vain}: {4 customers were loyal}, {5 and the trade brought in taxes}."
      tr: "{1 Önceki yasaklar gibi} {2 onunki de} {3 sonuçta boşunaydı}: {4 müşteriler sadıktı}, {5 bu ticaret de vergi getiriyordu}."
      structure: reference
      note: "“his” ardında isim yoksa “onunki” demektir ve tek başına özne olur. Burada “his ban” yerine geçiyor."
  - s12:
      en: "{1s Later governments} {2v found} {3 a better use} {4 for all that talk}."
      tr: "{1 Sonraki yönetimler}, {4 bütün bu konuşmalardan} {3 yararlanmanın daha iyi bir yolunu} {2 buldu}."
    s13:
      en: "{1 In the 1840s}, {2s paid informers} {3v sat} {4 among the customers} and {5v wrote down} {6 what they overheard}, {7 from gossip about officials to complaints about prices}."
      tr: "{1 1840’larda} {2 ücretli muhbirler} {4 müşterilerin arasında} {3 oturuyor} ve {7 memurlarla ilgili dedikodulardan fiyat şikâyetlerine kadar} {6 kulak misafiri oldukları şeyleri} {5 yazıyordu}."
    s14:
      en: "{1s The aim} {2v seems to have been} {3 less to punish individuals than} {2v to discover} {4 what the public thought}."
      tr: "{2 Öyle görünüyor ki} {1 amaç}, {3 kişileri cezalandırmaktan çok} {4 halkın ne düşündüğünü} {2 öğrenmekti}."
      structure: comparison
      note: "“less A than B”, “A’dan çok B” demektir. Ağır basan, “than” sözcüğünden sonra gelendir."
    s15:
      en: "{1s Their reports} {2v survive} {3 in the archives}, {4 preserving the opinions of barbers and boatmen} {5 who never wrote a line themselves}."
      tr: "{1 Muhbirlerin raporları} {3 arşivlerde} {2 hâlâ duruyor} {4 ve} {5 kendileri tek satır yazmamış} {4 berberlerle kayıkçıların görüşlerini koruyor}."
keyWords:
  - { lemma: spring up, in: s2 }
  - { lemma: respectable, in: s3 }
  - { lemma: rank, in: s5 }
  - { lemma: recite, in: s6 }
  - { lemma: beverage, in: s8 }
  - { lemma: rumour, in: s9 }
  - { lemma: circulate, in: s9 }
  - { lemma: do away with, in: s10 }
  - { lemma: in vain, in: s11 }
  - { lemma: overhear, in: s13 }
questions:
  q1:
    ask: According to the article, coffeehouses spread quickly because they
    options:
      - were supported by religious scholars
      - sold wine as well as coffee
      - made socialising cheap and acceptable
      - gave work to officials who had lost their posts
    answer: C
    evidence: s4
    why: Meyhane saygın değildi, evde ağırlamak pahalıydı; kahvehane iki sorunu da çözdü. İşsiz memurlar orada çalışmıyor, müşteri olarak oturuyordu.
  q2:
    ask: What does the writer imply about the fire of 1633?
    options:
      - It was not the real reason for the ban.
      - It was started by rebel soldiers.
      - It destroyed most of the city’s coffeehouses.
      - It made Murad regret his decision.
    answer: A
    evidence: s10
    why: Yangın bir bahaneydi; asıl kaygı isyana dönüşebilecek sohbetlerdi. İsyancı askerlerden söz ediliyor ama yangını onların çıkardığı söylenmiyor.
  q3:
    ask: How had official policy changed by the 1840s?
    options:
      - From taxing coffee to controlling its price
      - From closing the shops to opening them to women
      - From ignoring gossip to punishing it
      - From silencing people to listening to them
    answer: D
    evidence: s14
    why: Devlet kahvehaneleri kapatmak yerine orada konuşulanlardan halkın düşüncesini öğrenmeye başladı. Muhbirler cezayı çağrıştırsa da asıl amaç cezalandırmak değildi.
  q4:
    ask: The last sentence suggests that the reports are valuable because they
    options:
      - were written by the customers themselves
      - record voices that would otherwise have been lost
      - prove that the rumours were mostly true
      - list the prices charged by barbers and boatmen
    answer: B
    evidence: s15
    why: Hiç yazı bırakmamış sıradan insanların görüşleri bu raporlar sayesinde biliniyor. Raporları müşteriler değil, onları dinleyen muhbirler yazdı.
  g1:
    gap: The school has decided to ____ uniforms, so pupils may now wear what they like.
    options: [come up with, bring in, do away with, rely on]
    answer: C
    why: Öğrenciler istediğini giyebiliyorsa forma kaldırılmış demektir. “bring in” yeni bir kural getirmektir ve tam tersi sonucu doğurur.
  g2:
    gap: The firefighters tried ____ to save the building, which burnt to the ground.
    options: [in vain, in charge, in common, in return]
    answer: A
    why: Bina tamamen yandığına göre çaba boşa gitmiştir. “in return” bir şeyin karşılığı olarak demektir; cümlede böyle bir alışveriş yok.
  g3:
    gap: The minister denied the ____ that she was planning to resign.
    options: [rank, rumour, beverage, archive]
    answer: B
    why: Yalanlanan ve “that” ile içeriği verilen şey söylentidir. “rank” bakanlıkla ilgili görünür ama mevki, içeriği olan bir iddia değildir.
allowedSpellings: [hizmetkâr, ağırlayabiliyordu, şikâyetlerine]
