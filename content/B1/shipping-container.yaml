id: shipping-container
level: B1
position: 20
title: The box that moved the factories
summary: Basit bir çelik kutu limanları, işçileri ve dünya ticaretini nasıl değiştirdi?
topic: technology
exams: [YDT, YÖKDİL]
topicTerms: [container, crane, cargo]
paragraphs:
  - s1:
      en: "{1 Until the 1950s}, {2s a cargo ship} {3v could spend} {4 as much time} {5 in port} {4 as it did at sea}."
      tr: "{1 1950’lere kadar} {2 bir yük gemisi}, {4 denizde geçirdiği kadar zamanı} {5 limanda} {3 geçirebiliyordu}."
      structure: comparison
      note: "“as much … as” iki miktarı eşitler. Sondaki “did”, “spent” fiilinin yerini tutar: “denizde geçirdiği kadar”."
    s2:
      en: "{1s Teams of dock workers} {2v had to deal with} {3 every sack, barrel and case} {4 individually}."
      tr: "{1 Liman işçisi ekipleri} {3 her çuval, fıçı ve sandıkla} {4 tek tek} {2 uğraşmak zorundaydı}."
    s3:
      en: "{1s Goods} {2v were often damaged or stolen}, and {3s the expense} {4v discouraged} {5 many firms} {6 from selling abroad}."
      tr: "{1 Mallar} {2 sık sık zarar görüyor ya da çalınıyordu}; {3 bu işin masrafı} da {5 birçok firmayı} {6 yurt dışına satış yapmaktan} {4 caydırıyordu}."
  - s4:
      en: "{1s Malcom McLean}, {2 who owned an American lorry company}, {3v had no experience} {4 of ships}."
      tr: "{2 Amerika’da bir kamyon şirketinin sahibi olan} {1 Malcom McLean’in} {4 gemiler konusunda} {3 hiç deneyimi yoktu}."
    s5:
      en: "{1sv He wondered} {2 why the entire back of a lorry} {3 could not be lifted on board} {4 with its contents still inside}."
      tr: "{2 Bir kamyonun bütün kasasının}, {4 içindekilerle birlikte} {2 neden} {3 kaldırılıp gemiye konamayacağını} {1 merak ediyordu}."
      structure: noun-clause
      note: "“wondered why” dolaylı bir soru başlatır; söz dizimi düz cümledeki gibidir. Türkçede “neden … -acağını” ile kurulur."
    s6:
      en: "{1 In April 1956}, {2s his converted oil tanker} {3v sailed} {4 from Newark to Houston} {5 carrying fifty-eight metal boxes}."
      tr: "{1 Nisan 1956’da} {2 onun dönüştürülmüş petrol tankeri}, {5 elli sekiz metal kutu taşıyarak} {4 Newark’tan Houston’a} {3 gitti}."
    s7:
      en: "{1s A crane} {2v had loaded them} {3 in less than a day}, {4 at a tiny fraction of the usual cost}."
      tr: "{1 Bir vinç} {2 bunları} {3 bir günden kısa sürede}, {4 olağan maliyetin çok küçük bir bölümü karşılığında} {2 yüklemişti}."
  - s8:
      en: "{1s Competitors} {2v soon copied} {3 the idea}, {4 but} {5s each} {6v chose} {7 its own dimensions}."
      tr: "{1 Rakipler} {3 fikri} {2 kısa sürede kopyaladı}, {4 ama} {5 her biri} {7 kendi ölçülerini} {6 seçti}."
    s9:
      en: "{1s A box that fitted one company’s ships} {2v was useless} {3 on another’s}."
      tr: "{1 Bir şirketin gemilerine uyan kutu}, {3 başka bir şirketin gemilerinde} {2 işe yaramıyordu}."
      structure: ellipsis
      note: "“another’s” sonrasında “ships” sözcüğü düşmüştür. Eksik adı cümlenin ilk yarısından tamamlayın: “başka bir şirketin gemileri”."
    s10:
      en: "{1s The system} {2v became truly efficient} {3 only after international sizes were agreed} {4 in the late 1960s}."
      tr: "{1 Sistem}, {3 ancak} {4 1960’ların sonunda} {3 uluslararası ölçüler üzerinde anlaşmaya varıldıktan sonra} {2 gerçekten verimli oldu}."
      structure: time-clause
      note: "“only after”, “ancak … -dikten sonra” demektir. Sistemin o tarihten önce tam verimli olmadığını da söylemiş olur."
    s11:
      en: "{1 From then on}, {2s a sealed container} {3v could pass} {4 from lorry to train to ship} {5 without being opened}."
      tr: "{1 O tarihten sonra} {2 mühürlü bir konteyner}, {5 açılmadan} {4 kamyondan trene, trenden gemiye} {3 geçebiliyordu}."
  - s12:
      en: "{1s The consequences} {2v were painful} {3 for traditional ports} {4 in the middle of cities}."
      tr: "{1 Sonuçlar}, {4 kentlerin ortasındaki} {3 geleneksel limanlar için} {2 acı oldu}."
    s13:
      en: "{1sv They ran out of space} {2 for storage}, and {3s their water} {4v was too shallow} {5 for the new vessels}."
      tr: "{2 Depolama için} {1 yerleri kalmadı}; {3 suları} da {5 yeni gemiler için} {4 fazla sığ kalıyordu}."
      structure: comparison
      note: "“too + sıfat + for” yalnızca “çok” demek değildir; işe engel olan bir fazlalık bildirir. Yeni gemiler bu sulara giremiyordu."
      senses: [run_out_of.pv]
    s14:
      en: "{1s London’s old docks} {2v had} {1 all} {2 closed} {3 by 1981}, and {4s thousands of men} {5v were left unemployed}."
      tr: "{3 1981’e gelindiğinde} {1 Londra’nın eski rıhtımlarının hepsi} {2 kapanmıştı} ve {4 binlerce erkek} {5 işsiz kalmıştı}."
    s15:
      en: "{1s Cheap transport} {2v also transformed} {3 industry}, {4 because factories no longer needed} {5 to be near their customers}."
      tr: "{1 Ucuz taşımacılık} {3 sanayiyi} {2 de dönüştürdü}, {4 çünkü fabrikaların artık} {5 müşterilerine yakın olması} {4 gerekmiyordu}."
    s16:
      en: "{1 Today} {2s the largest ships} {3v hold} {4 over twenty thousand containers}, {5 yet} {6sv they are operated} {7 by a crew of about twenty-five}."
      tr: "{1 Bugün} {2 en büyük gemiler} {4 yirmi binden fazla konteyner} {3 alıyor}, {5 buna karşın} {7 yaklaşık yirmi beş kişilik bir mürettebatla} {6 işletiliyor}."
    s17:
      en: "{1s Those sailors} {2v rarely know} {3 what most of the boxes contain}."
      tr: "{1 Bu denizciler}, {3 kutuların çoğunda ne olduğunu} {2 nadiren biliyor}."
keyWords:
  - { lemma: deal with, in: s2 }
  - { lemma: goods, in: s3 }
  - { lemma: individually, in: s2 }
  - { lemma: entire, in: s5 }
  - { lemma: load, in: s7 }
  - { lemma: efficient, in: s10 }
  - { lemma: consequence, in: s12 }
  - { lemma: run out of, in: s13 }
  - { lemma: shallow, in: s13 }
  - { lemma: transform, in: s15 }
questions:
  q1:
    ask: What problem was McLean’s idea meant to solve?
    options:
      - Handling cargo piece by piece was slow and costly.
      - Ships were not fast enough on the open sea.
      - Ports could not find enough dock workers.
      - Oil tankers often had to return empty.
    answer: A
    evidence: s2
    why: Her çuval ve sandıkla tek tek uğraşmak hem zaman alıyor hem de pahalıya geliyordu. Kaybedilen zaman denizde değil, limanda geçiyordu; gemilerin hızından yakınılmıyor.
  q2:
    ask: What limited the success of containers in their first ten years?
    options:
      - Other firms were slow to try them.
      - Thieves found them easy to open.
      - Companies used different box sizes.
      - Cranes were too weak to lift them when full.
    answer: C
    evidence: s9
    why: Her şirket kendi ölçüsünü seçtiği için kutular başkalarının gemilerine uymuyordu. Öteki firmalar ağır davranmadı; fikri kısa sürede kopyaladılar.
  q3:
    ask: What can be inferred about the ports that did well after the change?
    options:
      - They employed more men than the old docks.
      - They had deep water and plenty of storage space.
      - They stood in the centre of large cities.
      - They built factories of their own.
    answer: B
    evidence: s13
    why: Eski limanlar yer darlığı ve sığ su yüzünden geride kaldığına göre başarılı olanlarda ikisi de sorun değildi. Kent merkezindekiler kazanan değil, kaybeden limanlardı.
  g1:
    gap: I couldn’t print the last page because the printer had ____ paper.
    options: [dealt with, got on with, run out of, taken part in]
    answer: C
    why: Sayfa basılamadığına göre kâğıt bitmiştir; bunu “run out of” anlatır. “dealt with” bir işle ilgilenmek demektir ve yazıcının neden durduğunu açıklamaz.
  g2:
    gap: This end of the pool is so ____ that even small children can stand up in it.
    options: [efficient, entire, deep, shallow]
    answer: D
    why: Küçük çocuklar bile ayakta durabiliyorsa su sığdır. “deep” de havuz için kullanılır ama tam tersini söyler.
allowedSpellings: [caydırıyordu, Malcom, another’s, basılamadığına, kâğıt]
