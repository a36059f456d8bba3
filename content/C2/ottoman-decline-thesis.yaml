id: ottoman-decline-thesis
level: C2
position: 15
title: The empire that took three centuries to fall
summary: Tarihçiler Osmanlı’nın “gerileme” anlatısını neden terk etti, yerine ne koyabildi?
topic: history
exams: [YDS, YÖKDİL]
topicTerms: [Ottoman, sultan, Janissaries]
paragraphs:
  - s1:
      en: "{1 For generations}, {2s textbooks} {3v taught} {4 that} {5 the Ottoman Empire} {4 reached its zenith} {6 under Süleyman the Magnificent} {7 and that} {8 his death in 1566} {7 ushered in} {9 an almost uninterrupted decay}."
      tr: "{2 Ders kitapları} {1 kuşaklar boyunca}, {5 Osmanlı İmparatorluğu’nun} {6 Kanuni Sultan Süleyman döneminde} {4 doruğuna ulaştığını} {7 ve} {8 onun 1566’daki ölümünün} {9 neredeyse kesintisiz bir çürümeyi} {7 başlattığını} {3 öğretti}."
    s2:
      en: "{1s Incompetent sultans}, {2 so the story ran}, {3v retreated into the palace}, {4s venal officials} {5v plundered the provinces}, and {6s the once formidable Janissaries} {7v degenerated into mutinous shopkeepers}."
      tr: "{2 Anlatıya göre} {1 beceriksiz padişahlar} {3 saraya kapanmış}, {4 rüşvetçi görevliler} {5 eyaletleri yağmalamış}, {6 bir zamanların heybetli yeniçerileri} de {7 yozlaşıp isyankâr esnafa dönüşmüştü}."
      structure: hedging
      note: "Araya giren “so the story ran” (anlatıya göre), yazarın bu yargıları aktardığını ama sahiplenmediğini gösterir. “so” burada sonuç bildirmez."
    s3:
      en: "{1s That a state so afflicted should have survived} {2 for another three and a half centuries} {3v was treated} {4 as a curiosity}, {5 seldom as an objection}."
      tr: "{1 Bunca derde tutulmuş bir devletin} {2 üç buçuk yüzyıl daha} {1 ayakta kalmış olması} {4 bir tuhaflık olarak} {3 görüldü}, {5 bir itiraz olarak ise nadiren} {3 ele alındı}."
      structure: noun-clause
      note: "Baştaki “That” “şu” demek değildir; “centuries”e kadar süren özne cümleciğini açar: “… ayakta kalmış olması”."
  - s4:
      en: "{1s The thesis} {2v seemed unassailable} {3 because it rested} {4 on the testimony of the Ottomans themselves}, {5 among whom} {6 writers such as Mustafa Âli and Koçi Bey} {7 had lamented} {8 the corruption of the ancient order}."
      tr: "{1 Tez} {2 sarsılmaz görünüyordu}; {3 çünkü} {4 bizzat Osmanlıların tanıklığına} {3 dayanıyordu}: {5 Aralarından} {6 Mustafa Âli ve Koçi Bey gibi yazarlar} {8 kadim düzenin bozulmasından} {7 yakınmıştı}."
    s5:
      en: "{1 Only in the late twentieth century} {2v did} {3s historians} {2 begin to ask systematically} {4 who these witnesses were} {5 and what they stood to gain} {6 by complaining}."
      tr: "{3 Tarihçiler}, {4 bu tanıkların kim olduğunu} {5 ve} {6 yakınmakla} {5 ne kazanabileceklerini} {1 ancak yirminci yüzyılın sonlarında} {2 sistemli biçimde sormaya başladı}."
      structure: inversion
      note: "“Only + zaman ifadesi” öne alındığı için “did historians begin” sırası gelir. Vurgu, sorunun ne kadar geç sorulduğundadır."
    s6:
      en: "{1s Many} {2v were disgruntled insiders}, {3 passed over for promotion} {4 or alarmed by the rise of newcomers}, {5sv and they wrote} {6 within a genre of advice to princes} {7 that virtually required} {8 a vanished golden age}."
      tr: "{1 Birçoğu}, {3 terfilerde göz ardı edilmiş} {4 ya da yeni gelenlerin yükselişinden telaşa kapılmış}, {2 devletin içinden küskün kişilerdi} {5 ve} {8 yitip gitmiş bir altın çağı} {7 neredeyse zorunlu kılan} {6 “hükümdarlara öğüt” türünde} {5 yazıyorlardı}."
    s7:
      en: "{1s To take their grievances at face value} {2v is rather like} {3 reconstructing a modern country’s history} {4 from the speeches of its opposition}."
      tr: "{1 Şikâyetlerini olduğu gibi doğru kabul etmek}, {2 bir bakıma} {3 modern bir ülkenin tarihini} {4 muhalefetinin konuşmalarından} {3 yeniden kurmaya} {2 benzer}."
      structure: idiom
      note: "“take something at face value”, bir sözü ardındaki niyeti sorgulamadan kabul etmektir. Öznenin tamamı “To take…” mastar öbeğidir."
  - s8:
      en: "{1 Read alongside tax registers and court records}, {2s the supposed symptoms} {3v began to look} {4 like pragmatic responses} {5 to pressures} {6 that were convulsing much of Eurasia} {7 at the time}."
      tr: "{1 Vergi defterleri ve mahkeme kayıtlarıyla birlikte okununca} {2 sözde hastalık belirtileri}, {7 o sıralar} {6 Avrasya’nın büyük bölümünü sarsan} {5 baskılara verilmiş} {4 pragmatik karşılıklar gibi} {3 görünmeye başladı}."
      structure: reduced-clause
      note: "Baştaki “Read” emir değil, fiilin üçüncü hâlidir: “when they were read”. Okunan şey, virgülden sonraki öznedir."
    s9:
      en: "{1 As} {2 firearms} {1 eclipsed the provincial cavalry}, {3 who were paid with rights over land}, {4s the treasury} {5v needed cash} {6 for infantry}, and {7s auctioning the right to collect taxes} {8v was an expedient} {9 to which France also turned}."
      tr: "{2 Ateşli silahlar}, {3 hizmetinin karşılığını toprak üzerindeki haklarla alan} {1 taşra süvarisini gölgede bıraktıkça} {4 hazine} {6 piyade için} {5 nakde ihtiyaç duydu}; {7 vergi toplama hakkını açık artırmayla satmak} ise {9 Fransa’nın da başvurduğu} {8 pratik bir çareydi}."
    s10:
      en: "{1s The sultan’s seclusion}, {2 similarly}, {3v may attest to} {4 the maturity of a bureaucracy} {5 that could govern} {6 whether or not the throne had a capable occupant}."
      tr: "{2 Benzer biçimde} {1 padişahın inzivası da}, {6 tahtta yetenekli biri otursun ya da oturmasın} {5 ülkeyi yönetebilen} {4 bir bürokrasinin olgunluğuna} {3 kanıt olabilir}."
    s11:
      en: "{1 Even militarily} {2s the empire} {3v was far from moribund}: {4 it completed the conquest of Crete in 1669}, {5 forced Peter the Great to terms in 1711} {6 and recovered Belgrade in 1739}."
      tr: "{2 İmparatorluk} {1 askerî bakımdan bile} {3 can çekişmekten çok uzaktı}: {4 1669’da Girit’in fethini tamamladı}, {5 1711’de Büyük Petro’yu anlaşmaya zorladı} {6 ve 1739’da Belgrad’ı geri aldı}."
  - s12:
      en: "{1 If the old narrative proved so tenacious}, {2sv it was partly because} {3 it suited} {4 both Europeans seeking a pretext for intervention} {5 and republican reformers} {6 eager to repudiate the past}."
      tr: "{1 Eski anlatının bu kadar dirençli çıkması}, {2 kısmen}, {4 hem müdahale için bahane arayan Avrupalıların} {5 hem de} {6 geçmişi reddetmeye hevesli} {5 cumhuriyetçi reformcuların} {3 işine gelmesinden} {2 kaynaklanıyordu}."
      structure: cleft
      note: "“If …, it was because …” gerçek bir koşul kurmaz. İlk bölüm olgudur; kalıp onun nedenini öne çıkarır."
    s13:
      en: "{1s Specialists} {2v now prefer} {3 to speak of crisis and adaptation}, {4 though this vocabulary} {5 is in some danger} {6 of becoming as automatic} {7 as the one it replaced}."
      tr: "{1 Uzmanlar} {2 artık} {3 bunalım ve uyumdan söz etmeyi} {2 yeğliyor}; {4 gerçi bu söylem de} {7 yerini aldığı söylem kadar} {6 ezbere kullanılır olma} {5 tehlikesini bir ölçüde taşıyor}."
    s14:
      en: "{1s The empire} {2v did}, {3 after all}, {2 suffer} {4 calamitous defeats by Russia}, {5v fall behind north-western Europe in revenue per head} {6v and default on its debts in 1875}."
      tr: "{3 Ne de olsa} {1 imparatorluk} {2 gerçekten de} {4 Rusya karşısında felaket boyutunda yenilgilere} {2 uğradı}, {5 kişi başına devlet gelirinde Kuzeybatı Avrupa’nın gerisinde kaldı} {6 ve 1875’te borçlarını ödeyemedi}."
    s15:
      en: "{1s A state} {2v can grow more capable} {3 than it has ever been} {4v and still lose ground} {5 to rivals improving faster}, {6 which is arguably what happened} {7 in the nineteenth century}."
      tr: "{1 Bir devlet} {3 hiç olmadığı kadar} {2 yetkinleşebilir} {4 ve yine de} {5 daha hızlı gelişen rakipleri karşısında} {4 mevzi kaybedebilir}; {7 on dokuzuncu yüzyılda} {6 olanın da bu olduğu söylenebilir}."
    s16:
      en: "{1s What the revisionists have demolished} {2v is the assumption} {3 that} {4 this outcome} {3 was already ordained} {5 on the night Süleyman died in his tent} {6 outside a Hungarian fortress}."
      tr: "{1 Eski tezi sorgulayanların yıktığı şey}, {4 bu sonucun} {5 Süleyman’ın} {6 bir Macar kalesinin önünde} {5 çadırında öldüğü gece} {3 çoktan kadere yazılmış olduğu} {2 varsayımıdır}."
keyWords:
  - { lemma: zenith, in: s1 }
  - { lemma: usher in, in: s1 }
  - { lemma: venal, in: s2 }
  - { lemma: unassailable, in: s4 }
  - { lemma: disgruntled, in: s6 }
  - { lemma: at face value, in: s7 }
  - { lemma: eclipse, in: s9 }
  - { lemma: expedient, in: s9 }
  - { lemma: attest, in: s10 }
  - { lemma: moribund, in: s11 }
  - { lemma: pretext, in: s12 }
  - { lemma: calamitous, in: s14 }
questions:
  q1:
    ask: Why does the writer compare the Ottoman advice writers to a modern opposition?
    options:
      - They were working in secret to remove the ruling house.
      - They spoke for the ordinary taxpayers of the provinces.
      - They knew little of how the state was actually run.
      - They had motives for painting a dark picture.
    answer: D
    evidence: s7
    why: Benzetme, bu yazarların taraf olduğunu ve durumu kötü göstermekte çıkarları bulunduğunu anlatıyor. Bilgisiz değillerdi; metin onları devletin içinden kişiler olarak tanıtıyor.
  q2:
    ask: France is mentioned in order to suggest that
    options:
      - the Ottoman treasury was following the advice of foreigners
      - selling the right to tax was not a peculiarly Ottoman failing
      - European powers were already looking for a chance to intervene
      - cavalry kept its importance for longer in western Europe
    answer: B
    evidence: s9
    why: Aynı yola Fransa da başvurduğuna göre bu, Osmanlı’ya özgü bir çürüme belirtisi sayılamaz. Uygulamanın yabancılardan öğrenildiği söylenmiyor.
  q3:
    ask: What is the writer’s attitude to the language of “crisis and adaptation”?
    options:
      - Wary, since it could be used to soften real failures
      - Hostile, since it was devised to serve republican politics
      - Approving, since it accounts for every later defeat
      - Indifferent, since it merely restates the older view
    answer: A
    evidence: s13
    why: Yazar yeni dilin de ezbere dönüşebileceğini söylüyor ve hemen ardından gerçek başarısızlıkları sıralıyor. Cumhuriyetçi reformcuların işine gelen ise yeni değil, eski anlatıydı.
  q4:
    ask: Which statement best reflects the writer’s conclusion?
    options:
      - The empire’s decay was real but began a century later than was thought.
      - The empire kept pace with its rivals until the moment it collapsed.
      - The empire fell behind in relative terms, but was not doomed to do so.
      - The empire’s fate depended on the personal ability of its sultans.
    answer: C
    evidence: s16
    why: Yazar rakipler karşısındaki göreli gerilemeyi kabul ediyor, bunun baştan yazılı olduğunu reddediyor. Çürümenin tarihini ileri almıyor; devletin bu sırada yetkinleşmiş olabileceğini söylüyor.
  g1:
    gap: The invention of the transistor ____ an age of cheap electronics that shows no sign of ending.
    options: [petered out, fell back on, did away with, ushered in]
    answer: D
    why: Buluş yeni bir çağı başlatmıştır; “usher in” bu anlamdadır. “did away with” (ortadan kaldırdı) çağın hâlâ sürmesiyle çelişir.
  g2:
    gap: The safety inspection was only a ____ for searching the office; the real aim was to seize the files.
    options: [pretext, zenith, grievance, testimony]
    answer: A
    why: Asıl amacı gizleyen sözde gerekçeye “pretext” denir. “grievance” bir şikâyettir, amacı örten bir kılıf değildir.
  g3:
    gap: The worn steps of the temple ____ to the huge number of pilgrims who once climbed them.
    options: [resort, succumb, attest, aspire]
    answer: C
    why: Aşınmış basamaklar geçmişteki kalabalığın kanıtıdır; “attest to” bunu anlatır. “resort to” da aynı edatı alır ama bir çareye başvurmak demektir.
allowedSpellings: [isyankâr, sorulduğundadır, Şikâyetlerini, hâlidir, askerî, yetkinleşebilir, şikâyettir]
