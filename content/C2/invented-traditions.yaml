id: invented-traditions
level: C2
position: 30
title: Ancient customs of recent manufacture
summary: Çok eski sandığımız gelenekler neden çoğu kez hızlı değişim dönemlerinde doğar?
topic: society
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [tartan, clan]
paragraphs:
  - s1:
      en: "{1s Customs} {2 that seem to have existed from time immemorial} {3v often prove}, {4 as Eric Hobsbawm and his colleagues showed in 1983}, {5 to be scarcely older than the railways}."
      tr: "{4 Eric Hobsbawm ile meslektaşlarının 1983’te gösterdiği gibi}, {2 ezelden beri varmış gibi görünen} {1 âdetlerin} {5 demir yollarından pek de eski olmadığı} {3 sık sık ortaya çıkar}."
    s2:
      en: "{1s The notion} {2 that each Scottish clan possessed its own venerable tartan} {3v owes much} {4 to enterprising weavers} {5 and to two brothers who fabricated a manuscript} {6 attesting to its antiquity}."
      tr: "{2 Her İskoç klanının kendine ait köklü bir ekose deseni olduğu} {1 düşüncesi}, {4 girişimci dokumacılara} {5 ve} {6 bunun eskiliğine tanıklık eden} {5 bir el yazması uyduran iki kardeşe} {3 çok şey borçludur}."
    s3:
      en: "{1s British royal pageantry}, {2 once notoriously inept}, {3v attained} {4 its present polish} {5 only as the monarch’s actual power was ebbing away}."
      tr: "{2 Bir zamanlar beceriksizliğiyle ün salmış olan} {1 Britanya kraliyet törenleri}, {4 bugünkü inceliğine} {5 ancak hükümdarın gerçek gücü eriyip giderken} {3 ulaştı}."
    s4:
      en: "{1 It is precisely} {2 when industry and migration have dissolved older loyalties} {1 that} {3s rulers} {4v hark back to} {5 an imagined past}, {6 hoping to allay the unease} {7 that change provokes}."
      tr: "{3 Yöneticiler}, {1 tam da} {2 sanayi ile göç eski bağlılıkları çözdüğünde}, {7 değişimin uyandırdığı} {6 tedirginliği yatıştırma umuduyla} {5 hayalî bir geçmişi} {4 anmaya yönelir}."
      structure: cleft
      note: "“It is … that” çerçevesi burada bir zaman cümleciğini vurgular. Çerçeveyi atınca asıl cümle kalır: “rulers hark back … when …”."
      senses: [hark_back_to.pv]
  - s5:
      en: "{1 Entertaining though such revelations are}, {2sv they risk implying} {3 that the public will swallow} {4 whatever its superiors see fit to concoct}."
      tr: "{1 Bu tür ifşalar eğlenceli olsa da} {3 halkın}, {4 tepedekilerin uydurmayı uygun gördüğü her şeyi} {3 yutacağını} {2 ima etme tehlikesi taşır}."
      structure: concession
      note: "“Sıfat + though + özne + be” dizilişinde sıfat vurgu için öne çekilmiştir: “Though such revelations are entertaining”."
    s6:
      en: "{1s Many official inventions} {2 in fact} {3v fail to catch on}, {4 the French revolutionary calendar being a conspicuous casualty}, {5 and} {6s those that endure} {7v generally resonate} {8 with memories already in circulation}."
      tr: "{2 Aslında} {1 birçok resmî icat} {3 tutmaz} ({4 Fransız devrim takvimi göze çarpan kurbanlardan biridir}); {6 kalıcı olanlar} {5 ise} {7 genellikle} {8 zaten dolaşımda olan anılarda} {7 yankı bulur}."
    s7:
      en: "{1v Nor is it obvious} {2s what a genuine tradition would be}, {3 since every custom was once an innovation} {4 and the older ones} {5 have merely had time to mislay their provenance}."
      tr: "{2 Sahici bir geleneğin nasıl bir şey olacağı} {1 da belli değildir}; {3 çünkü her âdet bir zamanlar yenilikti}, {4 daha eski olanlar ise} {5 yalnızca kökenlerini kaybedecek zamanı bulmuştur}."
      structure: dummy-it
      note: "“it” boş öznedir; belli olmayan şey “what” ile başlayan bölümdür. “Nor”, önceki eleştiriye ikinci bir olumsuz yargı ekler."
    s8:
      en: "{1s A Scot} {2 who marries in the tartan his grandfather wore} {3v is honouring} {4 a real inheritance}, {5 however bogus the pedigree} {6 with which it was originally sold}."
      tr: "{2 Dedesinin giydiği ekoseyi kuşanarak evlenen} {1 bir İskoç}, {6 o desen ilk satılırken öne sürülen} {5 soy kütüğü ne denli düzmece olursa olsun}, {4 gerçek bir mirasa} {3 saygı göstermektedir}."
keyWords:
  - { lemma: from time immemorial, in: s1 }
  - { lemma: venerable, in: s2 }
  - { lemma: fabricate, in: s2 }
  - { lemma: antiquity, in: s2 }
  - { lemma: pageantry, in: s3 }
  - { lemma: inept, in: s3 }
  - { lemma: hark back to, in: s4 }
  - { lemma: allay, in: s4 }
  - { lemma: catch on, in: s6 }
  - { lemma: conspicuous, in: s6 }
  - { lemma: resonate, in: s6 }
  - { lemma: bogus, in: s8 }
questions:
  q1:
    ask: What does the passage indicate about British royal ceremonies?
    options:
      - They were modelled on the gatherings of Scottish clans.
      - They were more splendid before the age of the railways.
      - They helped the crown to win back control of the government.
      - They improved as the crown’s authority declined.
    answer: D
    evidence: s3
    why: Törenler, hükümdarın gerçek gücü azalırken incelik kazandı. Eskiden daha görkemli oldukları doğru değil; o zamanlar beceriksizlikleriyle tanınıyorlardı.
  q2:
    ask: Traditions are said to be invented above all when
    options:
      - manufacturers need new markets for their goods.
      - familiar social bonds are breaking down.
      - historians uncover forgotten documents.
      - a nation is preparing for war.
    answer: B
    evidence: s4
    why: Yöneticiler, sanayi ve göç eski bağlılıkları çözdüğünde geçmişe sığınır. Dokumacıların payı tek bir örnekte geçer; genel koşul olarak sunulmaz.
  q3:
    ask: The French calendar is mentioned to show that
    options:
      - revolutions depend on ritual more than monarchies do.
      - older customs are better documented than new ones.
      - people do not accept everything that their rulers devise.
      - an invention succeeds once its origins are forgotten.
    answer: C
    evidence: s6
    why: Takvim, tutmayan resmî icatlara örnektir ve halkın her şeyi yutmadığını gösterir. Kökenin unutulması sonraki cümlenin konusudur, takvimle ilgisi yoktur.
  q4:
    ask: With which statement would the writer most probably agree?
    options:
      - A custom with false origins acquires real meaning through use.
      - Clan tartans should be abandoned now that the fraud is known.
      - Hobsbawm was mistaken about the dates of the customs that he studied.
      - Only practices of unknown origin deserve to be called traditions.
    answer: A
    evidence: s8
    why: Dedesinin ekosesini giyen kişi, desenin geçmişi düzmece olsa da gerçek bir mirası yaşatır. Yazar Hobsbawm’ın tarihlerine değil, bunlardan çıkarılabilecek sonuçlara itiraz ediyor.
  g1:
    gap: The mayor held a public meeting to ____ residents’ fears, and most went home reassured.
    options: [fabricate, arouse, allay, aggravate]
    answer: C
    why: İnsanlar içi rahatlamış döndüğüne göre korkular yatıştırılmıştır (“allay”). “arouse” da “fears” ile kullanılır ama korku uyandırmak demektir.
  g2:
    gap: The fashion was slow to ____, but within five years almost every teenager was following it.
    options: [hark back, die out, wear off, catch on]
    answer: D
    why: Sonunda herkes uyduğuna göre moda geç de olsa tutmuştur (“catch on”). “die out” yok olmak demektir ve “but” ile kurulan karşıtlığı vermez.
  g3:
    gap: Police are warning of ____ inspectors who show forged cards in order to get into people’s homes.
    options: [venerable, bogus, impartial, certified]
    answer: B
    why: Sahte kart gösteren denetçiler düzmecedir (“bogus”). “certified” belgeli demektir; gerçekten belgeli olanın sahte karta ihtiyacı olmaz.
allowedSpellings: [Eric, âdetlerin, hayalî, resmî, âdet, Hobsbawm]
