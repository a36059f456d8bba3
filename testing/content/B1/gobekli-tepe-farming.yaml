id: gobekli-tepe-farming
level: B1
position: 1
title: How Göbekli Tepe changed the story of farming
summary: Önce tarım mı geldi, anıtlar mı? Şanlıurfa’daki bir tepe bilinen sırayı sarstı.
topic: history
exams: [YDT, YÖKDİL]
topicTerms: [pillars, archaeologists]
paragraphs:
  - s1:
      en: "{1 For most of the last century}, {2s historians} {3v told} {4 a simple story} {5 about our distant past}."
      tr: "{1 Geçen yüzyılın büyük bölümünde} {2 tarihçiler}, {5 uzak geçmişimiz hakkında} {4 basit bir hikâye} {3 anlattı}."
    s2:
      en: "{1s People} {2 first} {3v learned to farm}, {4 then} {5v settled in villages}, and {6 only much later} {7v built monuments}."
      tr: "{1 İnsanlar} {2 önce} {3 tarım yapmayı öğrenmiş}, {4 sonra} {5 köylere yerleşmiş} ve {6 ancak çok daha sonra} {7 anıtlar inşa etmişti}."
    s3:
      en: "{1s Hunters}, {2 who had to search for food} {3 every day}, {4v seemed} {5 too busy} {6 for such huge projects}."
      tr: "{3 Her gün} {2 yiyecek aramak zorunda olan} {1 avcılar}, {6 böyle dev projeler için} {5 fazla meşgul} {4 görünüyordu}."
      structure: relative-clause
      note: "İki virgül arasındaki “who” bölümünü atlayınca ana cümle ortaya çıkar: “Hunters seemed too busy”. Bu bölüm Türkçede “avcılar” sözcüğünün önüne gelir."
  - s4:
      en: "{1 Then}, {2 in 1995}, {3s archaeologists} {4v began} {5 to dig} {6 on a dry hill near Şanlıurfa}."
      tr: "{1 Derken} {2 1995’te} {3 arkeologlar}, {6 Şanlıurfa yakınlarındaki kurak bir tepede} {5 kazı yapmaya} {4 başladı}."
    s5:
      en: "{1s Their work} {2v revealed} {3 circles of stone pillars}, {4 some of which are over five metres tall}."
      tr: "{1 Çalışmaları}, {3 dikili taşlardan oluşan çemberleri} {2 ortaya çıkardı}; {4 bu taşlardan bazılarının boyu beş metreyi aşıyor}."
    s6:
      en: "{1s Foxes, snakes and birds} {2v had been carved} {3 into the stone} {4 without any metal tools}."
      tr: "{1 Tilkiler, yılanlar ve kuşlar}, {4 hiçbir metal alet kullanılmadan} {3 taşa} {2 oyulmuştu}."
      structure: passive
      note: "“had been + fiilin üçüncü hâli” edilgendir ve kazıdan önce olup bitmiş bir işi anlatır: “oyulmuştu”. Oyanların kim olduğu söylenmiyor."
    s7:
      en: "{1s The oldest circles} {2v were constructed} {3 about 11,500 years ago}, {4 long before the Egyptian pyramids}."
      tr: "{1 En eski çemberler} {3 yaklaşık 11.500 yıl önce}, {4 Mısır piramitlerinden çok önce} {2 inşa edildi}."
  - s8:
      en: "{1s The biggest surprise}, {2 however}, {3v came} {4 from the remains of ancient meals}."
      tr: "{2 Ancak} {1 en büyük sürpriz}, {4 çok eski çağlara ait yemek kalıntılarından} {3 geldi}."
    s9:
      en: "{1s The bones and seeds} {2 at the site} {3v belonged} {4 to wild species}, {5 so} {6s the builders} {7v were not yet farmers}."
      tr: "{2 Alandaki} {1 kemikler ve tohumlar} {4 yabani türlere} {3 aitti}; {5 demek ki} {6 yapıları inşa edenler} {7 henüz çiftçi değildi}."
    s10:
      en: "{1s Klaus Schmidt}, {2 who led the work} {3 until 2014}, {4v suggested} {5 turning the old story upside down}."
      tr: "{3 2014’e kadar} {2 çalışmaları yöneten} {1 Klaus Schmidt}, {5 eski hikâyeyi tersine çevirmeyi} {4 önerdi}."
    s11:
      en: "{1 According to him}, {2s groups of hunters} {3v gathered} {4 on the hill} {5 to build and to hold ceremonies}."
      tr: "{1 Ona göre} {2 avcı grupları}, {5 yapılar inşa etmek ve törenler düzenlemek için} {4 tepede} {3 toplanıyordu}."
    s12:
      en: "{1s The need} {2 to feed these crowds} {3v may have encouraged} {4 people} {5 to grow their own grain}."
      tr: "{2 Bu kalabalıkları doyurma} {1 ihtiyacı}, {4 insanları} {5 kendi tahıllarını yetiştirmeye} {3 teşvik etmiş olabilir}."
      structure: modal-perfect
      note: "“may have encouraged” geçmişle ilgili bir tahmindir: “teşvik etmiş olabilir”. Cümle bunun kanıtlandığını söylemiyor."
  - s13:
      en: "{1s Schmidt} {2 also} {3v assumed} {4 that nobody lived there}, {5 but} {6s newer discoveries} {7v have challenged} {8 this view}."
      tr: "{1 Schmidt} {2 ayrıca} {4 orada kimsenin yaşamadığını} {3 varsayıyordu}, {5 ama} {6 daha yeni keşifler} {8 bu görüşü} {7 sarstı}."
    s14:
      en: "{1s Researchers} {2v have found} {3 houses}, {4 everyday tools} and {5 a system for collecting rainwater}."
      tr: "{1 Araştırmacılar} {3 evler}, {4 günlük aletler} ve {5 yağmur suyunu toplamaya yarayan bir sistem} {2 buldu}."
    s15:
      en: "{1sv It now appears that} {2 the hill} {3 was a permanent home} {4 for at least some of its builders}."
      tr: "{1 Bugün öyle görünüyor ki} {2 tepe}, {4 yapıları inşa edenlerin en azından bir kısmı için} {3 kalıcı bir yaşam yeriydi}."
    s16:
      en: "{1 Although the debate continues}, {2s few experts} {3 still} {4v believe} {5 that only farmers could build monuments}."
      tr: "{1 Tartışma sürse de} {5 yalnızca çiftçilerin anıt inşa edebildiğine} {2 çok az uzman} {3 hâlâ} {4 inanıyor}."
      structure: quantifier
      note: "Önünde “a” olmayan “few” olumsuza yakındır. “few experts believe”, uzmanların çoğunun artık buna inanmadığını anlatır."
    s17:
      en: "{1 Meanwhile}, {2s most of the hill} {3v has never been dug}, and {4s more circles} {5v are waiting} {6 under the soil}."
      tr: "{1 Öte yandan} {2 tepenin büyük bölümü} {3 bugüne dek hiç kazılmadı} ve {6 toprağın altında} {4 başka çemberler} {5 bekliyor}."
keyWords:
  - { lemma: settle, in: s2 }
  - { lemma: monument, in: s2 }
  - { lemma: reveal, in: s5 }
  - { lemma: carve, in: s6 }
  - { lemma: remains, in: s8 }
  - { lemma: according to, in: s11 }
  - { lemma: gather, in: s11 }
  - { lemma: assume, in: s13 }
  - { lemma: permanent, in: s15 }
  - { lemma: although, in: s16 }
questions:
  q1:
    ask: What showed that the builders were not farmers?
    options:
      - The animals that they carved on the pillars
      - The dry land around the hill
      - The kinds of food that they ate
      - The simple tools that they used
    answer: C
    evidence: s9
    why: Yemeklerden kalan kemik ve tohumlar yabani türlere aitti; yani yiyeceklerini kendileri yetiştirmiyorlardı. Taşlardaki hayvan figürleri metinde geçiyor ama bu konuda kanıt olarak sunulmuyor.
  q2:
    ask: How did Schmidt explain the start of farming?
    options:
      - Feeding crowds created a demand for more grain.
      - Hunters had killed most of the wild animals.
      - Village life gave people time to try new plants.
      - Visitors from other regions brought seeds with them.
    answer: A
    evidence: s12
    why: Schmidt’e göre tepede toplanan kalabalıkları doyurma ihtiyacı insanları tahıl yetiştirmeye yöneltmiş olabilir. Köy yaşamı onun açıklaması olamaz, çünkü orada kimsenin yaşamadığını düşünüyordu.
  q3:
    ask: What do the more recent discoveries suggest?
    options:
      - The circles are younger than people thought.
      - The hill was left because it had no water.
      - Farmers built some of the largest pillars.
      - People did more on the hill than just visit it.
    answer: D
    evidence: s15
    why: Evler ve günlük aletler, bazı insanların tepede sürekli yaşadığını düşündürüyor. Su metinde geçiyor ama bulunan şey bir yağmur suyu toplama sistemi; tepenin susuzluktan terk edildiği söylenmiyor.
  g1:
    gap: ____ the museum is small, it has one of the best collections in the country.
    options: [Because, Although, Unless, Until]
    answer: B
    why: Müzenin küçüklüğü ile koleksiyonunun değeri arasında karşıtlık var; bunu “although” kurar. “because” olmaz, çünkü küçük olmak iyi bir koleksiyonun nedeni değildir.
  g2:
    gap: The job is only for the summer, but I hope it will become ____ so that I can stay for years.
    options: [distant, ancient, wild, permanent]
    answer: D
    why: Yıllarca kalabilmek için işin “permanent”, yani kalıcı olması gerekir. “ancient” da uzun zamanı çağrıştırır ama “çok eski çağlardan kalma” demektir.
allowedSpellings: [hikâye, hikâyeyi, hâli, Schmidt, yetiştirmiyorlardı]
drills:
  d1:
    kind: linker
    from: s9
    gap: so
    wrong:
      - unless | Cümlede bir koşul yok.
      - whereas | İki yargı karşıt değil.
      - although | İkinci yargı, ilkinin sonucudur.
  d2:
    kind: preposition
    en: A good harvest depends <on> the amount <of> rain in spring.
    tr: İyi bir hasat, ilkbahardaki yağış miktarına bağlıdır.
    wrong:
      - to / of | “depend” fiili “to” almaz.
      - from / for | “from” kaynak bildirir.
      - at / with | “amount” sözcüğü “of” ister.
  d3:
    kind: phrasal-verb
    en: The team <carried out> its first dig in 1995.
    tr: Ekip ilk kazısını 1995’te gerçekleştirdi.
    wrong:
      - ran into | Kazıya rastlanmaz.
      - looked up | “look up” sözlükte aramaktır.
      - put on | “put on” giymek demektir.
  d4:
    kind: verb-form
    from: s7
    gap: were constructed
    wrong:
      - have constructed | Çemberler inşa etmez, edilir.
      - are constructed | “ago” geçmiş zaman ister.
      - will be constructed | “ago” gelecekle kullanılmaz.
  d5:
    kind: completion
    from: s3
    gap: seemed too busy for such huge projects
    wrong:
      - because the animals moved with the seasons | Ana cümle yüklemsiz kalır.
      - which left them little time to rest | İkinci bir sıfat cümleciği yüklem olamaz.
      - they could not build large monuments | Cümlenin öznesi zaten var.
  d6:
    kind: to-turkish
    from: s1
    wrong:
      - Geçen yüzyılın başında tarihçiler, uzak geçmişimiz hakkında basit bir hikâye anlattı. | “most of”, “başında” demek değildir.
      - Geçen yüzyılın büyük bölümünde tarihçiler, yakın geçmişimiz hakkında basit bir hikâye anlattı. | “distant”, “uzak” demektir.
      - Geçen yüzyılın başında tarihçiler, yakın geçmişimiz hakkında basit bir hikâye anlattı. | Hem süre hem “distant” yanlış çevrilmiş.
  d7:
    kind: to-english
    from: s6
    wrong:
      - Foxes, snakes and birds had been carved into the stone with a few metal tools. | Hiç metal alet kullanılmamış.
      - Foxes, snakes and birds had been painted on the stone without any metal tools. | “oymak”, “paint” değildir.
      - Foxes, snakes and birds had been painted on the stone with a few metal tools. | Hem fiil hem alet yanlış.
