id: idea-of-wilderness
level: C2
position: 29
title: How the wilderness was emptied
summary: El değmemiş doğa ülküsü neyi korudu, kimleri yerinden etti?
topic: environment
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [wilderness, meadow]
paragraphs:
  - s1:
      en: "{1 Until well into the eighteenth century}, {2s educated Europeans} {3v tended to shun} {4 mountains} {5 as deformities on the face of the earth}, {6 fit only for wolves and outlaws}."
      tr: "{1 On sekizinci yüzyılın epey ilerleyen yıllarına dek} {2 eğitimli Avrupalılar}, {5 yeryüzünü çirkinleştiren}, {6 yalnızca kurtlara ve kanun kaçaklarına yaraşır} {5 kusurlar saydıkları} {4 dağlardan} {3 uzak durma eğilimindeydi}."
    s2:
      en: "{1 Not until roads and cities had made nature optional} {2v did} {3s poets} {2 begin to extol} {4 the very desolation} {5 that had appalled their grandparents}."
      tr: "{3 Şairler}, {5 dedelerini ve ninelerini dehşete düşürmüş olan} {4 o ıssızlığın ta kendisini} {1 ancak yollar ve kentler doğayı bir zorunluluk olmaktan çıkardıktan sonra} {2 göklere çıkarmaya başladı}."
      structure: inversion
      note: "“Not until X did Y …” kalıbını olumlu çevirmek en kolayıdır: “Y ancak X’ten sonra … başladı”."
    s3:
      en: "{1 In the United States}, {2 which had no cathedrals to rival Europe’s}, {3s canyons and giant trees} {4v became} {5 hallowed national monuments}, {6 and} {7s their champions} {8v spoke of them} {9 in the language of worship}."
      tr: "{2 Avrupa’dakilerle boy ölçüşecek katedralleri olmayan} {1 Amerika Birleşik Devletleri’nde} {3 kanyonlar ve dev ağaçlar} {5 kutsal sayılan ulusal anıtlara} {4 dönüştü}; {7 savunucuları} {6 da} {8 onlardan} {9 ibadet diliyle} {8 söz etti}."
    s4:
      en: "{1s The Wilderness Act of 1964} {2v enshrined} {3 the sentiment} {4 in law}, {5 defining its subject as an area} {6 “where man himself is a visitor} {7 who does not remain”}."
      tr: "{1 1964 tarihli Yaban Alanları Yasası}, {5 konusunu} {6 “insanın kendisinin}, {7 kalıcı olmayan} {6 bir ziyaretçi olduğu”} {5 bir alan diye tanımlayarak} {3 bu anlayışı} {4 yasal} {2 güvence altına aldı}."
  - s5:
      en: "{1s The awkward fact} {2v was that} {3 people had remained} {4 in many such places} {5 for thousands of years}, {6 and had to be removed} {7 before the scenery could be certified as pristine}."
      tr: "{1 İşin tatsız yanı} {2 şuydu}: {3 İnsanlar} {4 bu tür yerlerin birçoğunda} {5 binlerce yıl boyunca} {3 kalmıştı} {6 ve} {7 manzaranın el değmemiş diye tescil edilebilmesi için önce} {6 oradan çıkarılmaları gerekiyordu}."
    s6:
      en: "{1s The militia} {2 that entered Yosemite Valley in 1851} {3v had come} {4 to burn the villages there}, {5 and} {6s the open meadows} {7 that later enchanted tourists} {8v were partly the handiwork of the dispossessed}."
      tr: "{2 1851’de Yosemite Vadisi’ne giren} {1 milis birliği} {4 oradaki köyleri yakmaya} {3 gelmişti}; {7 sonradan turistleri büyüleyen} {6 açık çayırlar} {5 da} {8 kısmen, toprağından edilenlerin eseriydi}."
    s7:
      en: "{1 Once their regular burning had ceased}, {2s conifers} {3v encroached on} {4 the grassland}, {5 leaving the authorities to restore by chainsaw} {6 a view they had attributed to God}."
      tr: "{1 Onların düzenli yakma uygulaması sona erince} {2 iğne yapraklı ağaçlar} {4 otlakları} {3 yavaş yavaş istila etti}; {6 Tanrı’ya mal ettikleri bir manzarayı} {5 motorlu testereyle geri getirmek de yetkililere kaldı}."
      structure: reduced-clause
      note: "Virgülden sonraki “leaving” sonuç bildirir. “restore” fiilinin nesnesi, araya giren “by chainsaw” öbeğinden sonra gelir: “a view …”."
    s8:
      en: "{1 Exported to colonial Africa}, {2s the same ideal} {3v turned} {4 hunters into poachers} {5 and herders into intruders}, {6 among them the Maasai} {7 who were moved out of the Serengeti in 1959}."
      tr: "{1 Sömürge Afrika’sına ihraç edilen} {2 aynı ülkü}, {4 avcıları kaçak avcıya}, {5 çobanları da davetsiz misafire} {3 çevirdi}; {7 1959’da Serengeti’den çıkarılan} {6 Masailer de bunların arasındaydı}."
  - s9:
      en: "{1 In a much resented essay of 1995}, {2s the historian William Cronon} {3v argued} {4 that the harm extends} {5 beyond expunging former inhabitants from the record}."
      tr: "{2 Tarihçi William Cronon}, {1 çok tepki çeken 1995 tarihli bir denemesinde}, {4 zararın} {5 eski sakinleri kayıtlardan silmenin ötesine} {4 uzandığını} {3 savundu}."
    s10:
      en: "{1 If nature is authentic only where we are absent}, {2s any use of it} {3v counts as} {4 abuse}, {5 and} {6sv we are left with no standard} {7 for distinguishing a careful farm from a ruinous one}."
      tr: "{1 Doğa yalnızca bizim olmadığımız yerde sahiciyse} {2 onun her kullanımı} {4 kötüye kullanım} {3 sayılır} {5 ve} {7 özenli bir çiftliği yıkıcı olandan ayırmak için} {6 elimizde hiçbir ölçüt kalmaz}."
    s11:
      en: "{1s The city dweller} {2 whose heart is in the mountains} {3v feels absolved of responsibility} {4 for the polluted creek behind his house}, {5 which he disparages} {6 as not being nature at all}."
      tr: "{2 Gönlü dağlarda olan} {1 kentli}, {4 evinin arkasındaki kirli dereye ilişkin} {3 sorumluluktan kurtulduğunu hisseder}; {5 o dereyi} {6 doğadan bile saymayıp} {5 küçümser}."
    s12:
      en: "{1s A taste for the sublime} {2v has} {3 also} {2 skewed} {4 the map of protection} {5 towards rock and ice}, {6 which nobody wanted to plough}, {7 and away from marshes and prairies} {8 far richer in species}."
      tr: "{1 Yüce olana düşkünlük} {3 ayrıca} {4 koruma haritasını}, {8 tür bakımından çok daha zengin} {7 bataklıklardan ve bozkırlardan uzaklaştırıp}, {6 kimsenin sürmek istemediği} {5 kaya ve buza doğru} {2 kaydırmıştır}."
  - s13:
      en: "{1s Conservationists} {2v replied} {3 that}, {4 whatever the history of the word}, {3 the thing itself is no figment}: {5 large carnivores need vast tracts without roads}, {6 and are indifferent to how professors describe such places}."
      tr: "{1 Doğa korumacılar}, {4 sözcüğün tarihi ne olursa olsun} {3 şeyin kendisinin bir hayal ürünü olmadığı} {2 yanıtını verdi}: {5 Büyük etçiller yol geçmeyen, uçsuz bucaksız arazilere gereksinim duyar} {6 ve profesörlerin buraları nasıl betimlediğini umursamaz}."
    s14:
      en: "{1sv They feared}, {2 with some justice}, {3 that} {4 the news that no forest is untouched} {3 would be gleefully received} {5 by companies proposing to touch one with bulldozers}."
      tr: "{4 El değmemiş orman bulunmadığı haberinin}, {5 bir ormana buldozerlerle el atmayı tasarlayan şirketlerce} {3 sevinçle karşılanacağından} {1 korkuyorlardı}; {2 bunda bir ölçüde haklıydılar}."
      structure: noun-clause
      note: "İlk “that” “feared” fiilinin nesnesini başlatır; ikincisi “the news” adının içeriğini verir. “would be received” fiilinin öznesi “the news” olur."
    s15:
      en: "{1s To say that every landscape bears some human imprint} {2v is}, {3 after all}, {2 no more a reason} {4 to stop making distinctions} {5 than} {6 the absence of perfect health} {5 is a reason to close hospitals}."
      tr: "{3 Ne de olsa} {6 kusursuz sağlığın bulunmayışı} {5 nasıl hastaneleri kapatma gerekçesi değilse}, {1 her coğrafyanın bir insan izi taşıdığını söylemek de} {4 ayrım yapmayı bırakma} {2 gerekçesi değildir}."
      structure: comparison
      note: "Yazar açıkça saçma bir örneği (“than” sonrası) ölçü alıp ilk savı da reddeder. “no more … than” gördüğünüzde iki yarıyı da olumsuz okuyun."
  - s16:
      en: "{1s Practice} {2v has since begun to separate} {3 two things that the old ideal had fused}, {4 namely freedom from industry} {5 and freedom from people}."
      tr: "{1 Uygulama}, {3 eski ülkünün kaynaştırdığı iki şeyi}, {4 yani sanayiden arınmışlık} {5 ile insandan arınmışlığı} {2 o zamandan beri birbirinden ayırmaya başlamıştır}."
    s17:
      en: "{1s Satellite images of the Amazon} {2v show} {3 that indigenous territories often resist clearance} {4 at least as well as uninhabited reserves}, {5 their residents having every reason to report trespassers}."
      tr: "{1 Amazon’un uydu görüntüleri}, {3 yerli topraklarının ormansızlaştırmaya çoğu kez} {4 en az yerleşimsiz koruma alanları kadar iyi} {3 direndiğini} {2 gösteriyor}; {5 çünkü sakinlerinin izinsiz girenleri bildirmek için fazlasıyla nedeni var}."
    s18:
      en: "{1 In northern Australia}, {2 meanwhile}, {3s Aboriginal rangers} {4v are now paid} {5 to light the small seasonal fires} {6 that officials once did their utmost to prevent}."
      tr: "{2 Bu arada} {1 Avustralya’nın kuzeyinde} {3 Aborjin koruculara}, {6 yetkililerin bir zamanlar önlemek için ellerinden geleni yaptığı} {5 küçük mevsimlik ateşleri yakmaları için} {4 artık para ödeniyor}."
keyWords:
  - { lemma: shun, in: s1 }
  - { lemma: extol, in: s2 }
  - { lemma: hallowed, in: s3 }
  - { lemma: enshrine, in: s4 }
  - { lemma: pristine, in: s5 }
  - { lemma: encroach, in: s7 }
  - { lemma: expunge, in: s9 }
  - { lemma: absolve, in: s11 }
  - { lemma: disparage, in: s11 }
  - { lemma: figment, in: s13 }
  - { lemma: gleefully, in: s14 }
  - { lemma: imprint, in: s15 }
questions:
  q1:
    ask: What does the writer suggest lay behind the new admiration for wild country?
    options:
      - The disappearance of wolves from most of Europe
      - The discovery that mountains are rich in species
      - Freedom from having to struggle with it
      - A decline in the building of great cathedrals
    answer: C
    evidence: s2
    why: Issızlık, ancak yollar ve kentler doğayla uğraşmayı zorunlu olmaktan çıkarınca övülmeye başlandı. Katedraller, yapımları azaldığı için değil, Amerika’da bulunmadıkları için anılıyor.
  q2:
    ask: What is ironic about the later history of Yosemite?
    options:
      - Tourists did more damage than the soldiers had done.
      - Scenery prized as natural changed when human management stopped.
      - The trees that visitors came to see were destroyed by fire.
      - The villagers were invited back to act as guides.
    answer: B
    evidence: s7
    why: Doğal sanılan çayırlar, yerlilerin yakma uygulaması bitince ağaçlarla kaplandı. Ağaçları yangın yok etmedi; tersine, ateş olmayınca çoğaldılar.
  q3:
    ask: According to Cronon, devotion to wilderness can lead people to
    options:
      - neglect the surroundings in which they actually live.
      - overestimate the damage done by mining companies.
      - romanticise the farmers who work the prairies.
      - abandon the cities for settlements in the mountains.
    answer: A
    evidence: s11
    why: Gönlü dağlarda olan kentli, evinin arkasındaki dereden kendini sorumlu saymıyor. Kenti terk etmiyor; orada yaşamayı sürdürürken çevresini umursamıyor.
  q4:
    ask: The remark about hospitals indicates that the writer
    options:
      - values wild places mainly for their benefits to health.
      - considers the conservationists’ fears to be groundless.
      - doubts that damaged land can ever be brought back to its original state.
      - thinks that degrees of human disturbance still matter.
    answer: D
    evidence: s15
    why: Hiçbir yerin tümüyle el değmemiş olmaması, az ve çok bozulmuş yerleri bir tutmayı gerektirmez. Yazar korumacıların korkusunu yersiz bulmuyor; onlara kısmen hak veriyor.
  g1:
    gap: Year by year the desert ____ on the fields, swallowing a few more metres of soil.
    options: [extols, encroaches, enshrines, embarks]
    answer: B
    why: Çöl tarlaları yavaş yavaş istila ediyor (“encroach on”). “embark on” da aynı edatı alır ama bir işe girişmek demektir.
  g2:
    gap: Ignorance of the rules does not ____ you of the duty to obey them.
    options: [shun, disparage, accuse, absolve]
    answer: D
    why: Kuralları bilmemek kişiyi yükümlülükten kurtarmaz (“absolve of”). “accuse” da “of” alır ama kişi bir görevle değil, bir suçla itham edilir.
  g3:
    gap: No one had ever logged or farmed the valley, and its forest remained ____.
    options: [pristine, derelict, cultivated, depleted]
    answer: A
    why: Hiç kesim ve tarım yapılmamış orman el değmemiştir (“pristine”). “derelict” bir zamanlar kullanılıp sonra terk edilmiş yerler için söylenir.
allowedSpellings: [ormansızlaştırmaya, prized]
