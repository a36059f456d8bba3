id: broad-street-pump
level: B1
position: 6
title: John Snow and the Broad Street pump
summary: Londralı bir doktor, koleranın izini kapı kapı dolaşarak nasıl sürdü?
topic: health
exams: [YDT, YÖKDİL]
topicTerms: [cholera, pump]
paragraphs:
  - s1:
      en: "{1 In the late summer of 1854}, {2s cholera} {3v struck} {4 Soho, a crowded district of London}."
      tr: "{1 1854 yazının sonunda} {2 kolera}, {4 Londra’nın kalabalık bir semti olan Soho’yu} {3 vurdu}."
    s2:
      en: "{1 Within ten days}, {2s the epidemic} {3v had killed} {4 about five hundred} {5 residents of a few narrow streets}."
      tr: "{2 Salgın} {1 on gün içinde} {5 birkaç dar sokağın sakinlerinden} {4 yaklaşık beş yüzünü} {3 öldürmüştü}."
    s3:
      en: "{1s Most experts} {2v were convinced} {3 that} {4 the disease} {3 was due to} {5 the city’s foul air}."
      tr: "{1 Uzmanların çoğu}, {4 hastalığın} {5 kentin pis havasından} {3 kaynaklandığından} {2 emindi}."
      senses: [due_to.prep]
    s4:
      en: "{1s A doctor named John Snow}, {2 however}, {3v had suspected} {4 for years} {5 that it spread through contaminated water}."
      tr: "{1 John Snow adlı bir doktor} {2 ise} {4 yıllardır} {5 hastalığın kirlenmiş suyla yayıldığından} {3 şüpheleniyordu}."
      structure: noun-clause
      note: "“suspect that …” bir şeyin doğru olduğunu sezmek demektir. “doubt that …” ile karıştırmayın: Snow suyun suçlu olduğunu düşünüyordu."
  - s5:
      en: "{1 To investigate the deaths}, {2sv he obtained} {3 the addresses of the victims} and {4v interviewed their families}."
      tr: "{1 Ölümleri araştırmak için} {3 hayatını kaybedenlerin adreslerini} {2 edindi} ve {4 aileleriyle görüştü}."
    s6:
      en: "{1s The majority} {2v had drunk} {3 from the same public pump}, {4 which stood in Broad Street}."
      tr: "{1 Çoğu}, {4 Broad Sokağı’nda bulunan} {3 halka açık aynı tulumbadan} {2 su içmişti}."
    s7:
      en: "{1s The exceptions} {2v were} {3 just as} {2 useful} {4 to him} {3 as the typical cases}."
      tr: "{1 İstisnalar} da {4 onun için} {3 tipik vakalar kadar} {2 yararlıydı}."
    s8:
      en: "{1s The workers} {2 at a nearby brewery}, {3 which had its own well}, {4v stayed healthy}."
      tr: "{2 Yakınlardaki}, {3 kendi kuyusu olan} {2 bir bira fabrikasının} {1 işçileri} {4 sağlıklı kaldı}."
      structure: relative-clause
      note: "“which” işçileri değil, hemen önündeki “brewery” sözcüğünü niteler. Buradaki “well” de “iyi” değil, “kuyu” anlamında bir isimdir."
    s9:
      en: "{1 Meanwhile}, {2s a widow} {3 who lived several kilometres away} {4v died of cholera}, {5 although she had not visited Soho}."
      tr: "{1 Öte yandan} {3 birkaç kilometre uzakta yaşayan} {2 dul bir kadın}, {5 Soho’ya uğramamış olmasına rağmen} {4 koleradan öldü}."
    s10:
      en: "{1sv It turned out} {2 that she liked the taste} {3 of Broad Street water} and {4 had it delivered} {5 to her home}."
      tr: "{2 Kadının} {3 Broad Sokağı suyunun} {2 tadını sevdiği} ve {5 evine} {4 bu sudan getirttiği} {1 ortaya çıktı}."
      structure: causative
      note: "“had it delivered” işi başkasına yaptırmayı anlatır: “getirtti”. Sıra “had delivered it” olsaydı suyu kendisi götürmüş olurdu."
  - s11:
      en: "{1s Snow} {2v persuaded} {3 the local authorities} {4 to remove the handle of the pump}."
      tr: "{1 Snow}, {3 yerel yetkilileri} {4 tulumbanın kolunu sökmeye} {2 ikna etti}."
    s12:
      en: "{1sv It is often said} {2 that this ended the outbreak}, {3 but} {4s the number of cases} {5v was already falling}."
      tr: "{2 Bunun salgını bitirdiği} {1 sıkça söylenir}, {3 ama} {4 vaka sayısı} {5 zaten düşüyordu}."
      structure: dummy-it
      note: "“It is said that …” yaygın bir görüşü aktarır: “… olduğu söylenir”. Yazarın kendi görüşü çoğu kez ardından gelen “but” ile başlar."
    s13:
      en: "{1s Many inhabitants} {2v had fled}, {3 as Snow himself admitted}."
      tr: "{3 Snow’un kendisinin de kabul ettiği gibi}, {1 semt sakinlerinin birçoğu} {2 kaçmıştı}."
    s14:
      en: "{1s Later inquiries} {2v showed} {3 that} {4 sewage from a nearby house} {3 had leaked} {5 into the pump’s well}."
      tr: "{1 Sonraki incelemeler}, {4 yakındaki bir evin lağım suyunun} {5 tulumbanın kuyusuna} {3 sızmış olduğunu} {2 gösterdi}."
    s15:
      en: "{1 Even then}, {2s government officials} {3v rejected} {4 Snow’s theory}, and {5sv he died} {6 before it was widely accepted}."
      tr: "{1 O zaman bile} {2 devlet görevlileri} {4 Snow’un kuramını} {3 reddetti} ve {5 Snow}, {6 kuramı yaygın olarak kabul görmeden} {5 öldü}."
    s16:
      en: "{1s His map of Soho}, {2 with a black bar for each death}, {3v is still shown} {4 to medical students}."
      tr: "{1 Snow’un}, {2 her ölüm için siyah bir çizgi içeren} {1 Soho haritası}, {4 tıp öğrencilerine} {3 bugün de gösteriliyor}."
keyWords:
  - { lemma: resident, in: s2 }
  - { lemma: convinced, in: s3 }
  - { lemma: due to, in: s3 }
  - { lemma: suspect, in: s4 }
  - { lemma: investigate, in: s5 }
  - { lemma: majority, in: s6 }
  - { lemma: exception, in: s7 }
  - { lemma: turn out, in: s10 }
  - { lemma: persuade, in: s11 }
  - { lemma: widely, in: s15 }
questions:
  q1:
    ask: Why was the widow’s death important for Snow’s theory?
    options:
      - It showed that the disease had reached other wells.
      - It proved that older people were in greater danger.
      - She had drunk Soho’s water without breathing its air.
      - She had caught the disease from a visitor to her home.
    answer: C
    evidence: s10
    why: Kadın Soho’ya gitmemiş, yalnızca oranın suyunu içmişti; bu da havayı değil suyu işaret ediyordu. Hastalık başka bir kuyuya yayılmamış, su kadının evine götürülmüştü.
  q2:
    ask: What does the writer say about the removal of the handle?
    options:
      - It made many families leave the area.
      - It was done without official permission.
      - It changed the minds of the government.
      - It happened after the worst was over.
    answer: D
    evidence: s12
    why: Kol söküldüğünde vaka sayısı zaten düşüyordu. İnsanların kaçtığı doğru, ama kol söküldüğü için değil; bundan önce kaçmışlardı.
  q3:
    ask: What can be understood about Snow from the text?
    options:
      - He had formed his idea before the deaths in Soho.
      - He paid little attention to unusual cases.
      - He believed at first that bad air was to blame.
      - He claimed that he alone had stopped the epidemic.
    answer: A
    evidence: s4
    why: Snow sudan yıllardır şüpheleniyordu; demek ki bu fikir salgından eskiydi. Kötü havayı suçlayan o değil, dönemin uzmanlarının çoğuydu.
  g1:
    gap: The match was cancelled ____ heavy snow.
    options: [according to, instead of, as well as, due to]
    answer: D
    why: Yoğun kar iptalin nedenidir; neden bildiren edat “due to” olur. “according to” bir bilginin kaynağını gösterir.
  g2:
    gap: It took me an hour to ____ my brother to lend me his car.
    options: [suspect, persuade, investigate, admit]
    answer: B
    why: Birini bir şey yapmaya ikna etmek “persuade someone to do” kalıbıyla söylenir. “admit” kabul etmek demektir ama birine kabul ettirmeyi anlatmaz.
allowedSpellings: [Londralı, John, Snow]
