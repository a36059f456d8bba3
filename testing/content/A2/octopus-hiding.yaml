id: octopus-hiding
level: A2
position: 1
title: How an octopus hides
summary: Kemiği de kabuğu da olmayan ahtapot, düşmanlarının gözü önünde nasıl kayboluyor?
topic: science
exams: [YDT]
topicTerms: [octopus, ink, coconut]
paragraphs:
  - s1:
      en: "{1 You can swim past} {2 an octopus} {3 and never see} {4 it}."
      tr: "{2 Bir ahtapotun} {1 yanından}, {4 onu} {3 hiç görmeden} {1 yüzüp geçebilirsiniz}."
    s2:
      en: "{1 This animal} {2 has to hide well} {3 because} {4 it has} {5 many hungry enemies}."
      tr: "{1 Bu hayvan} {2 iyi saklanmak zorundadır}, {3 çünkü} {5 pek çok aç düşmanı} {4 vardır}."
      structure: modal
      note: "“has to” sahiplik değil, zorunluluk bildirir: “saklanmak zorundadır”. Cümledeki ikinci “has” ise “vardır” demektir."
    s3:
      en: "{1 Its body} {2 is soft}, {3 with no bones and no shell}."
      tr: "{1 Vücudu} {2 yumuşaktır}; {3 ne kemiği ne de kabuğu vardır}."
  - s4:
      en: "{1 Its skin}, {2 however}, {3 is full of} {4 very small bags of colour}."
      tr: "{2 Ancak} {1 derisi} {4 çok küçük renk keseleriyle} {3 doludur}."
      structure: contrast
      note: "“however” iki virgül arasında cümlenin ortasına girebilir. Onu başa alarak okuyun: “Ancak derisi…”"
    s5:
      en: "{1 When the bags get wider}, {2 their colour} {3 shows}."
      tr: "{1 Keseler genişleyince} {2 renkleri} {3 ortaya çıkar}."
    s6:
      en: "{1 In this way}, {2 a white octopus} {3 can turn brown} {4 in less than a second}."
      tr: "{1 Böylece} {2 beyaz bir ahtapot} {4 bir saniyeden kısa sürede} {3 kahverengiye dönebilir}."
    s7:
      en: "{1 It can also make} {2 its skin} {1 rough}, {3 so} {4 it looks like} {5 a rock or a plant}."
      tr: "{2 Derisini} {1 pürüzlü hâle de getirebilir}; {3 bu sayede} {5 bir kayaya ya da bitkiye} {4 benzer}."
  - s8:
      en: "{1 Sometimes} {2 a big fish} {3 still} {4 finds it}."
      tr: "{1 Bazen} {2 büyük bir balık} {3 yine de} {4 onu bulur}."
    s9:
      en: "{1 Then} {2 the octopus} {3 sends} {4 a cloud of dark ink} {5 into the water}."
      tr: "{1 O zaman} {2 ahtapot} {5 suya} {4 koyu renkli bir mürekkep bulutu} {3 salar}."
    s10:
      en: "{1 For a moment} {2 the fish} {3 cannot see well}, {4 and} {5 the octopus} {6 escapes}."
      tr: "{2 Balık} {1 bir an} {3 iyi göremez} {4 ve} {5 ahtapot} {6 kaçar}."
    s11:
      en: "{1 Its soft body} {2 can pass} {3 through a narrow hole}, {4 but} {5 the fish} {6 cannot follow}."
      tr: "{1 Yumuşak vücudu} {3 dar bir delikten} {2 geçebilir}, {4 ama} {5 balık} {6 peşinden gelemez}."
  - s12:
      en: "{1 On open sand}, {2 there are} {3 few rocks or holes}."
      tr: "{1 Açık kumluklarda} {3 pek az kaya ya da delik} {2 bulunur}."
      structure: quantifier
      note: "Tek başına “few” azlığı vurgular: “pek az”. “a few” olsaydı “birkaç” derdik."
    s13:
      en: "{1 In Indonesia}, {2 some octopuses} {3 have} {4 a clever answer} {5 to this problem}."
      tr: "{1 Endonezya’da} {2 bazı ahtapotların} {5 bu soruna} {4 akıllıca bir çözümü} {3 vardır}."
    s14:
      en: "{1 They find} {2 the two halves of a coconut shell} {3 and} {4 carry them} {5 across the sea floor}."
      tr: "{2 Bir Hindistan cevizi kabuğunun iki yarısını} {1 bulur} {3 ve} {4 bunları} {5 deniz tabanı boyunca} {4 taşırlar}."
    s15:
      en: "{1 When danger comes}, {2 they climb inside} {3 and} {4 close the door}."
      tr: "{1 Tehlike belirince} {2 içeri girer} {3 ve} {4 kapıyı kapatırlar}."
keyWords:
  - { lemma: bone, in: s3 }
  - { lemma: skin, in: s4 }
  - { lemma: however, in: s4 }
  - { lemma: rough, in: s7 }
  - { lemma: look like, in: s7 }
  - { lemma: escape, in: s10 }
  - { lemma: narrow, in: s11 }
  - { lemma: follow, in: s11 }
questions:
  q1:
    ask: What happens when an octopus changes colour?
    options:
      - Dark ink moves over its body.
      - It takes colour from the plants near it.
      - Small parts of its skin grow in size.
      - Sand covers its back.
    answer: C
    evidence: s5
    why: Derideki küçük keseler genişleyince renkleri ortaya çıkıyor. Mürekkep de metinde geçiyor ama ahtapot onu renk değiştirmek için değil, kaçmak için kullanıyor.
  q2:
    ask: According to the text, how does a soft body help an octopus?
    options:
      - It can go where a big fish cannot.
      - It can swim faster than a big fish.
      - It can lie flat under the sand.
      - It can move through water without a sound.
    answer: A
    evidence: s11
    why: Ahtapot dar bir delikten geçebiliyor, balık ise peşinden gelemiyor. Balıktan kaçtığı doğru ama ondan hızlı yüzdüğü söylenmiyor.
  q3:
    ask: Why do some octopuses in Indonesia carry coconut shells?
    options:
      - They keep their food inside them.
      - They use them to make holes in the sand.
      - They need a safe place for their eggs.
      - They have few other places to hide.
    answer: D
    evidence: s12
    why: Açık kumlukta pek az kaya ya da delik var; ahtapot tehlike anında kabuğun içine giriyor. Kabuk güvenli bir yer ama metinde yumurtalardan söz edilmiyor.
  g1:
    gap: The bridge is very ____, so only one car can cross at a time.
    options: [wide, narrow, soft, clever]
    answer: B
    why: Aynı anda tek araba geçebiliyorsa köprü dardır, yani “narrow”. “wide” (geniş) bunun tersini anlatır.
  g2:
    gap: Ali and his brother ____ their father; all three have the same eyes and nose.
    options: [hide from, wait for, escape from, look like]
    answer: D
    why: Cümle dış görünüşü anlatıyor; “look like” benzemek demektir. “hide from” (birinden saklanmak) aynı gözlere ve burna sahip olmakla ilgili değildir.
allowedSpellings: [hâle]
