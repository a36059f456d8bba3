id: languages-that-return
level: B2
position: 7
title: The last speaker, and the next one
summary: Bir dil üç kuşakta susabilir. Peki yeniden konuşulması için ne gerekir?
topic: society
exams: [YDS, YÖKDİL, YDT]
topicTerms: [linguist]
paragraphs:
  - s1:
      en: "{1 When Tevfik Esenç died} {2 in 1992}, {3s the Ubykh language} {4v lost} {5 its last fluent speaker}."
      tr: "{1 Tevfik Esenç} {2 1992’de} {1 öldüğünde} {3 Ubıh dili}, {5 son akıcı konuşurunu} {4 yitirdi}."
    s2:
      en: "{1 Having been driven from the Caucasus} {2 in the 1860s}, {3s his ancestors} {4v had settled} {5 in Anatolia}, {6 where} {7 Turkish and Circassian} {6 proved more useful in daily life}."
      tr: "{3 Ataları}, {2 1860’larda} {1 Kafkasya’dan sürüldükten sonra}, {7 Türkçe ile Çerkesçenin} {6 günlük hayatta daha çok işe yaradığı} {5 Anadolu’ya} {4 yerleşmişti}."
      structure: reduced-clause
      note: "“Having been + V3”, ana olaydan önce olmuş edilgen bir eylemi verir: “sürüldükten sonra”. Kimin sürüldüğünü virgülden sonraki özne söyler."
    s3:
      en: "{1s Linguists} {2v estimate} {3 that around forty per cent} {4 of the world’s seven thousand languages} {5 are now threatened} {6 with a similar fate}."
      tr: "{1 Dil bilimciler}, {4 dünyadaki yedi bin dilin} {3 yaklaşık yüzde kırkının} {5 bugün} {6 benzer bir akıbete uğrama} {5 tehlikesi altında olduğunu} {2 tahmin ediyor}."
  - s4:
      en: "{1s A language} {2v seldom vanishes} {3 because its people have disappeared}."
      tr: "{1 Bir dilin}, {3 halkı ortadan kalktığı için} {2 yok olduğu nadiren görülür}."
    s5:
      en: "{1 More often}, {2s parents} {3 who were punished or mocked for speaking it} {4v become reluctant} {5 to pass it on}."
      tr: "{1 Daha sık rastlanan durumda}, {3 o dili konuştuğu için cezalandırılmış ya da alaya alınmış} {2 anne babalar} {5 onu aktarma konusunda} {4 isteksiz hâle gelir}."
    s6:
      en: "{1s Their children} {2v understand it} {3 but} {4v reply} {5 in the dominant language}, and {6s their grandchildren} {7v inherit little} {8 apart from a few songs and names of dishes}."
      tr: "{1 Çocukları} {2 onu anlar} {3 ama} {5 baskın dilde} {4 yanıt verir}; {6 torunları ise} {8 birkaç şarkı ve yemek adı dışında} {7 pek bir şey devralmaz}."
    s7:
      en: "{1sv It follows that} {2 a language with a million elderly speakers} {3 may be in greater danger} {4 than one spoken by every child} {5 on a small island}."
      tr: "{1 Buradan şu sonuç çıkar}: {2 Bir milyon yaşlının konuştuğu bir dil}, {5 küçük bir adadaki} {4 her çocuğun konuştuğu bir dilden} {3 daha büyük tehlike altında olabilir}."
      structure: reference
      note: "“than one spoken …” içindeki “one”, “a language” yerine geçer. “spoken” da onu niteler: “konuşulan bir dil”."
  - s8:
      en: "{1s Governments hoping to reverse the decline} {2v usually turn to} {3 schools}, {4 with mixed results}."
      tr: "{1 Bu gerilemeyi tersine çevirmeyi uman hükümetler} {2 genellikle} {3 okullara} {2 başvurur}; {4 sonuçlar ise değişkendir}."
    s9:
      en: "{1s Irish} {2v has been a compulsory subject} {3 for about a century}, {4 yet} {5s less than two per cent of Ireland’s population} {6v use} {7 it daily} {8 outside education}."
      tr: "{1 İrlandaca} {3 yaklaşık bir yüzyıldır} {2 zorunlu derstir}, {4 yine de} {5 İrlanda nüfusunun yüzde ikisinden azı} {7 onu} {8 eğitim dışında} {7 her gün} {6 kullanır}."
    s10:
      en: "{1s Hebrew}, {2 which had survived for centuries} {3 chiefly in prayer and writing}, {4v was revived} {5 far more successfully}."
      tr: "{2 Yüzyıllarca} {3 esas olarak duada ve yazıda} {2 yaşamış olan} {1 İbranice} ise {5 çok daha başarılı biçimde} {4 canlandırıldı}."
    s11:
      en: "{1s Its new speakers}, {2 who came from many different countries}, {3v needed} {4 a common tongue} {5 for the market and the playground}, {6 while the Irish already shared English}."
      tr: "{2 Pek çok farklı ülkeden gelen} {1 yeni konuşurları}, {5 çarşı ve oyun alanı için} {4 ortak bir dile} {3 ihtiyaç duyuyordu}; {6 oysa İngilizce zaten İrlandalıların ortak diliydi}."
  - s12:
      en: "{1s Hawaii} {2v offers} {3 hope} {4 to communities that lack this advantage}."
      tr: "{1 Hawaii}, {4 bu avantajdan yoksun topluluklara} {3 umut} {2 veriyor}."
    s13:
      en: "{1 By the early 1980s}, {2s so few children} {3v spoke Hawaiian} {4 that its extinction seemed inevitable}."
      tr: "{1 1980’lerin başına gelindiğinde} {2 o kadar az çocuk} {3 Hawaii dilini konuşuyordu} {4 ki dilin yok olması kaçınılmaz görünüyordu}."
      structure: cause-result
      note: "“so few … that” derece ile sonucu bağlar: “o kadar az … ki”. “that” burada bir ismi nitelemez, sonucu başlatır."
    s14:
      en: "{1 Borrowing an idea from New Zealand’s Maori}, {2s campaigners} {3v opened} {4 “language nests”}, {5 where small children spent the whole day} {6 with older native speakers}."
      tr: "{2 Dil savunucuları}, {1 Yeni Zelanda Maorilerinin bir fikrinden yararlanarak}, {5 küçük çocukların bütün günü} {6 ana dili bu dil olan yaşlılarla} {5 geçirdiği} {4 “dil yuvaları”} {3 açtı}."
    s15:
      en: "{1s Parents} {2v were expected to} {3 learn it} {1s too}, {4 so that the conversation could continue} {5 at home}."
      tr: "{4 Konuşma} {5 evde de} {4 sürebilsin diye} {1 anne babaların da} {3 dili öğrenmesi} {2 bekleniyordu}."
      structure: purpose
      note: "“so that … could” amaç bildirir: “-ebilsin diye”. Türkçede bu bölüm çoğunlukla cümlenin başına gelir."
    s16:
      en: "{1s Some of those first pupils} {2v are now raising} {3 families of their own} {4 in Hawaiian}."
      tr: "{1 O ilk öğrencilerden bazıları} {2 şimdi} {3 kendi çocuklarını} {4 Hawaii diliyle} {2 büyütüyor}."
keyWords:
  - { lemma: ancestor, in: s2 }
  - { lemma: fate, in: s3 }
  - { lemma: seldom, in: s4 }
  - { lemma: mock, in: s5 }
  - { lemma: pass on, in: s5 }
  - { lemma: dominant, in: s6 }
  - { lemma: apart from, in: s6 }
  - { lemma: reverse, in: s8 }
  - { lemma: compulsory, in: s9 }
  - { lemma: revive, in: s10 }
questions:
  q1:
    ask: According to the text, what most often begins the loss of a language?
    options:
      - Its speakers are killed by war or disease.
      - Its children refuse to listen to their elders.
      - It borrows too many words from a dominant neighbour.
      - Adults hesitate to use it with their children.
    answer: D
    evidence: s5
    why: Süreç, kötü deneyimler yaşamış anne babaların dili aktarmak istememesiyle başlar. Halkın ortadan kalkması, yazara göre nadir görülen bir nedendir.
  q2:
    ask: Which of these would the writer consider the best sign of a language’s health?
    options:
      - The size of the area where it is spoken
      - The age of its speakers
      - The total number of its speakers
      - The length of its written history
    answer: B
    evidence: s7
    why: Çocukların konuştuğu küçük bir dil, yalnızca yaşlıların konuştuğu büyük bir dilden daha güvende olabilir. Aynı örnek, toplam konuşur sayısının yanıltıcı olduğunu gösterir.
  q3:
    ask: How does the writer explain the different results for Hebrew and Irish?
    options:
      - Only one of them had a tradition of prayer and writing.
      - Only one of them was taught in schools.
      - Only one of them met a practical need.
      - Only one of them had government support.
    answer: C
    evidence: s11
    why: Farklı ülkelerden gelenlere ortak bir dil gerekiyordu; İrlandalıların ise İngilizcesi vardı. İbranicenin duada ve yazıda yaşadığı söylenir ama fark bununla açıklanmaz.
  q4:
    ask: What does the last sentence suggest about Hawaiian?
    options:
      - It is once more being handed down within families.
      - It has replaced English in most island homes.
      - It no longer needs to be taught to children.
      - It is spoken mainly by former teachers.
    answer: A
    evidence: s16
    why: İlk öğrencilerin çocuklarını bu dille büyütmesi, kuşaklar arası aktarımın yeniden başladığını gösterir. Söz konusu olan yalnızca bazı ailelerdir; İngilizcenin yerini aldığı söylenmez.
  g1:
    gap: Attendance is ____, so students who miss the classes cannot take the final exam.
    options: [fluent, compulsory, optional, dominant]
    answer: B
    why: Derse gelmeyen sınava giremiyorsa devam zorunludur. “optional” isteğe bağlı demektir ve bu yaptırımla çelişir.
  g2:
    gap: The festival had not been held for fifty years when a group of students decided to ____ it.
    options: [attend, vanish, postpone, revive]
    answer: D
    why: Elli yıldır yapılmayan bir şenlik “yeniden canlandırılır”. “postpone” ancak tarihi belirlenmiş bir etkinlik için kullanılabilir.
  g3:
    gap: The village is empty ____ one elderly couple, who refuse to leave.
    options: [apart from, in terms of, according to, instead of]
    answer: A
    why: Yaşlı çift, boş köydeki tek istisnadır; istisna “apart from” ile verilir. “instead of” bir şeyin başkasının yerini aldığını anlatır.
allowedSpellings: [hükümetler, İrlandaca, konuşurları, konuşurunu, hâle, Hawaii]
