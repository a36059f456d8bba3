id: why-britain-industrialised
level: C2
position: 27
title: Dear labour, cheap coal and other suspects
summary: Sanayi Devrimi neden Çin’de ya da Fransa’da değil de Britanya’da başladı?
topic: history
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [coal, cotton, industrialisation]
paragraphs:
  - s1:
      en: "{1s A traveller} {2 asked in 1700} {3 to name the future workshop of the world} {4v might sensibly have chosen} {5 Bengal, Holland or the Yangtze delta} {6 before considering a damp island} {7 notorious for its political turmoil}."
      tr: "{2 1700’de kendisinden} {3 dünyanın gelecekteki atölyesini göstermesi} {2 istenen} {1 bir gezgin}, {7 siyasal çalkantılarıyla kötü ün salmış} {6 rutubetli bir adayı düşünmeden önce} {5 Bengal’i, Hollanda’yı ya da Yangtze deltasını} {4 haklı olarak seçebilirdi}."
      structure: reduced-clause
      note: "“A traveller asked” ilk bakışta “bir gezgin sordu” gibi görünür. Oysa “asked” edilgen ortaçtır; ana fiil “might have chosen” öbeğidir."
    s2:
      en: "{1 Only with hindsight} {2v does} {3s Britain’s ascent} {2 look preordained}, and {4s the Victorian habit} {5 of ascribing it to national character} {6v has given way} {7 to a crowd of less flattering explanations}."
      tr: "{3 Britanya’nın yükselişi} {1 ancak geriye dönüp bakınca} {2 önceden belirlenmiş gibi görünür}; {5 bunu ulusal karaktere bağlama yönündeki} {4 Viktorya dönemi alışkanlığı} da {6 yerini} {7 daha az gurur okşayan bir yığın açıklamaya} {6 bırakmıştır}."
  - s3:
      en: "{1s The most economical of these}, {2 advanced by Robert Allen}, {3v starts from the observation} {4 that British labour was exceptionally dear} {5 while fuel, near the mines}, {6 was exceptionally cheap}."
      tr: "{1 Bunların en yalını olan} ve {2 Robert Allen’ın ortaya attığı} {1 açıklama}, {4 Britanya’da emeğin olağanüstü pahalı olduğu}, {5 yakıtın ise madenlerin yakınında} {6 olağanüstü ucuz olduğu} {3 gözleminden yola çıkar}."
    s4:
      en: "{1s The earliest steam engines} {2v had} {3 so voracious an appetite for coal} {4 that they were worth installing chiefly at collieries}, {5 where they could be fed} {6 on scraps that nobody would buy}."
      tr: "{1 İlk buhar makinelerinin} {3 öyle doymak bilmez bir kömür iştahı} {2 vardı} {4 ki bunları kurmak esas olarak}, {6 kimsenin satın almayacağı döküntülerle} {5 beslenebildikleri} {4 kömür ocaklarında masrafına değiyordu}."
      structure: cause-result
      note: "“so + sıfat + a/an + ad + that” dizilişi “such a voracious appetite that” ile aynı anlamdadır; sonuç “that” ile başlar."
    s5:
      en: "{1s Foreigners} {2 who declined to emulate such contraptions} {3v were therefore displaying} {4 sound arithmetic}, {5v and changed their minds} {6 once} {7 decades of tinkering} {6 had made the machines profitable anywhere}."
      tr: "{3 Dolayısıyla} {2 bu acayip düzenekleri örnek almaya yanaşmayan} {1 yabancılar} {4 sağlam bir hesap becerisi} {3 sergiliyordu}; {7 onlarca yıl süren ufak tefek iyileştirmeler} {6 makineleri her yerde kârlı kılınca} {5 da fikirlerini değiştirdiler}."
    s6:
      en: "{1s The wage figures}, {2 however}, {3v have been contested}, {4 notably by historians who point out} {5 that} {6 the women and children who spun by hand} {5 earned a pittance}."
      tr: "{2 Ne var ki} {1 ücret rakamlarına}, {4 özellikle} {6 elle iplik eğiren kadın ve çocukların} {5 üç kuruş kazandığına} {4 dikkat çeken tarihçilerce} {3 itiraz edilmiştir}."
  - s7:
      en: "{1s Joel Mokyr} {2v objects} {3 on different grounds}, {4 arguing} {5 that} {6 an incentive to invent} {5 is useless without the capacity}, {7 and that people have always wished to save labour}."
      tr: "{1 Joel Mokyr}, {6 icat etmeye yönelik bir teşvikin} {5 icat etme yetisi olmadan işe yaramadığını} {7 ve insanların emekten tasarruf etmeyi hep istediğini} {4 savunarak} {3 başka bir gerekçeyle} {2 karşı çıkar}."
    s8:
      en: "{1s What distinguished Britain}, {2 in his view}, {3v was a culture} {4 in which scholars and manufacturers dined together}, {5 and a workforce that abounded in mechanics} {6 able to turn a sketch into a working mechanism}."
      tr: "{2 Ona göre} {1 Britanya’yı farklı kılan}, {4 bilginlerle imalatçıların aynı sofraya oturduğu} {3 bir kültür} {5 ile} {6 bir taslağı çalışan bir düzeneğe dönüştürebilen} {5 ustalarla dolup taşan bir iş gücü} {3 olmuştur}."
    s9:
      en: "{1s Others} {2v credit} {3 the settlement of 1688}, {4 which curbed the monarchy} {5 and supposedly created a climate} {6 conducive to investment}, {7 although property had been fairly secure long before} {8 and taxes subsequently soared}."
      tr: "{1 Başkaları ise} {2 başarıyı}, {4 monarşiyi dizginleyen} {5 ve sözde} {6 yatırıma elverişli} {5 bir ortam yaratan} {3 1688 uzlaşmasına} {2 mal eder}; {7 oysa mülkiyet çok önceden beri hayli güvendeydi}, {8 vergiler de sonrasında fırladı}."
      structure: hedging
      note: "“supposedly” savı başkasına bırakır ve yazarın inanmadığını sezdirir. Kuşkunun gerekçesi “although” ile başlayan bölümdedir."
  - s10:
      en: "{1s Evidence from Asia} {2v bears on} {3 all these theories}, {4 for} {5 if} {6 the richest parts of China} {5 had comparable markets and living standards}, {7 as Kenneth Pomeranz has claimed}, {8 domestic virtues cannot be the whole story}."
      tr: "{1 Asya’dan gelen kanıtlar} {3 bütün bu kuramları} {2 ilgilendirir}; {4 çünkü} {7 Kenneth Pomeranz’ın öne sürdüğü gibi} {6 Çin’in en zengin yörelerinde} {5 benzer piyasalar ve yaşam standartları bulunuyorduysa} {8 Britanya’nın kendi meziyetleri her şeyi açıklayamaz}."
    s11:
      en: "{1s He} {2v stresses} {3 two strokes of luck}: {4 coal that lay conveniently close to navigable water}, {5 and American land} {6 that spared Britain} {7 the necessity of growing its own fibre}."
      tr: "{1 Pomeranz} {3 iki talihli rastlantıyı} {2 vurgular}: {4 gemilerin işleyebildiği sulara yakınlığıyla kolaylık sağlayan kömür} {5 ve} {6 Britanya’yı} {7 kendi elyafını yetiştirme zorunluluğundan} {6 kurtaran} {5 Amerika toprakları}."
    s12:
      en: "{1s “Luck”} {2v is something of a euphemism} {3 here}, {4 given that} {5 the land was seized by force}, {6 the cotton was picked by slaves} {7 and the mills grew up} {8 behind barriers erected against Indian cloth}."
      tr: "{5 Toprağın zorla ele geçirildiği}, {6 pamuğu kölelerin topladığı} {7 ve fabrikaların} {8 Hint kumaşına karşı konan engellerin ardında} {7 büyüdüğü} {4 düşünülürse} {1 “talih”} {3 burada} {2 bir tür örtmecedir}."
    s13:
      en: "{1 Yet} {2s plunder alone} {3v will not suffice} {4 either}, {5 or} {6s the silver of the Andes} {7v would have filled Spain with factories} {8 two centuries earlier}."
      tr: "{1 Ama} {2 tek başına yağma} {4 da} {3 yeterli değildir}; {5 öyle olsaydı} {6 And Dağları’nın gümüşü} {7 İspanya’yı} {8 iki yüzyıl daha erken} {7 fabrikalarla doldurmuş olurdu}."
      structure: conditional
      note: "Buradaki “or” seçenek sunmaz; “otherwise” gibi gizli bir koşul kurar: “öyle olsaydı”. Ardından gelen sonuç gerçekleşmemiştir."
  - s14:
      en: "{1s The underlying difficulty} {2v is that} {3 industrialisation began spontaneously only once}, {4 every later instance having been contaminated} {5 by the example of the first}."
      tr: "{1 Temeldeki güçlük} {2 şudur}: {3 Sanayileşme kendiliğinden yalnızca bir kez başlamıştır}; {4 çünkü sonraki her vakaya} {5 ilk örneğin etkisi} {4 bulaşmıştır}."
    s15:
      en: "{1 With a single case and a dozen peculiarities}, {2s historians} {3v can seldom establish} {4 which were prerequisites} {5 and which merely happened to be present}, {6 like the national fondness for tea}."
      tr: "{1 Elde tek bir vaka ve bir düzine özgül nitelik varken} {2 tarihçiler}, {4 bunlardan hangilerinin ön koşul olduğunu}, {5 hangilerinin ise} {6 ulusal çay düşkünlüğü gibi} {5 yalnızca rastlantıyla orada bulunduğunu} {3 nadiren saptayabilir}."
    s16:
      en: "{1s Many} {2v now settle for} {3 a confluence of causes}, {4 noting that Holland had high wages but little coal}, {5 while France had brilliant scientists} {6 but cheaper hands}."
      tr: "{1 Birçoğu}, {4 Hollanda’da ücretlerin yüksek ama kömürün az olduğunu}, {5 Fransa’da ise parlak bilim insanları bulunduğunu} {6 ama emeğin daha ucuz olduğunu} {4 belirterek} {2 artık} {3 çeşitli nedenlerin bir araya geldiği görüşüyle} {2 yetiniyor}."
    s17:
      en: "{1 As for the people who lived through it}, {2s few} {3v can have suspected} {4 that they were to be envied}, {5 since workers’ earnings largely stagnated} {6 for two generations} {7 while output climbed}."
      tr: "{1 O dönemi yaşayanlara gelince}, {4 imrenilecek durumda oldukları} {2 pek azının} {3 aklından geçmiş olsa gerek}; {5 çünkü} {7 üretim tırmanırken} {5 işçilerin kazançları} {6 iki kuşak boyunca} {5 büyük ölçüde yerinde saydı}."
keyWords:
  - { lemma: turmoil, in: s1 }
  - { lemma: preordained, in: s2 }
  - { lemma: voracious, in: s4 }
  - { lemma: emulate, in: s5 }
  - { lemma: pittance, in: s6 }
  - { lemma: abound, in: s8 }
  - { lemma: curb, in: s9 }
  - { lemma: conducive, in: s9 }
  - { lemma: bear on, in: s10 }
  - { lemma: plunder, in: s13 }
  - { lemma: confluence, in: s16 }
  - { lemma: stagnate, in: s17 }
questions:
  q1:
    ask: On Allen’s account, why were other countries slow to adopt British machinery?
    options:
      - Their craftsmen lacked the skill to copy it.
      - Britain kept the designs a closely guarded secret.
      - Their rulers feared that it would put hand spinners out of work.
      - At local prices it did not yet save money.
    answer: D
    evidence: s5
    why: Yabancılar hesabını doğru yapıyordu; makineler kârlı hâle gelince onları benimsediler. Usta becerisine dayanan açıklama Allen’ın değil, Mokyr’in görüşüne yakındır.
  q2:
    ask: Mokyr’s objection rests on the point that
    options:
      - wages in Britain were lower than has been supposed.
      - wanting a technology does not bring the ability to create it.
      - inventors will not invest unless their property is secure.
      - British scholars despised practical work.
    answer: B
    evidence: s7
    why: Mokyr’e göre emekten tasarruf etme isteği hep vardı; belirleyici olan, icadı gerçekleştirecek bilgi ve beceriydi. Ücret rakamlarına itiraz edenler ise başka tarihçilerdir.
  q3:
    ask: Spain is mentioned in order to
    options:
      - show the limits of conquest as an explanation.
      - identify the source of the capital behind British mills.
      - suggest that its colonies were governed more humanely.
      - confirm that Europe was already far richer than China.
    answer: A
    evidence: s13
    why: Yağma yetseydi And gümüşü İspanya’yı sanayileştirirdi; demek ki tek başına yetmiyor. Bu gümüşün Britanya fabrikalarına sermaye olduğu metinde söylenmiyor.
  q4:
    ask: Why does the writer think the question is so hard to settle?
    options:
      - The Asian records are too incomplete to be compared.
      - Historians remain attached to flattering national myths.
      - There is no second, independent case to test theories on.
      - People at the time left few accounts of what was happening to them.
    answer: C
    evidence: s14
    why: Sanayileşme kendiliğinden yalnızca bir kez başladı; sonraki örnekler ondan etkilendi. Ulusal karakter efsanesi ise yazara göre çoktan terk edilmiştir.
  g1:
    gap: Bright lights and constant noise are not ____ to a good night’s sleep.
    options: [voracious, detrimental, conducive, susceptible]
    answer: C
    why: Işık ve gürültü uykuya elverişli (“conducive to”) değildir. “detrimental” de “to” alır ama “not” ile birlikte gürültünün zararsız olduğunu söylemiş olur.
  g2:
    gap: The central bank raised interest rates in an effort to ____ inflation, which had reached alarming levels.
    options: [curb, emulate, plunder, fuel]
    answer: A
    why: Kaygı verici enflasyon dizginlenmek (“curb”) istenir. “fuel” de “inflation” ile sık kullanılır ama körüklemek demektir.
  g3:
    gap: She was paid such a ____ that she could not even cover her bus fare to work.
    options: [fortune, pittance, confluence, turmoil]
    answer: B
    why: Yol parasını bile karşılamayan ücret üç kuruştur (“pittance”). “fortune” servet demektir ve sonuçla çelişir.
allowedSpellings: [kârlı, Joel, Pomeranz, örtmecedir, hâle, sanayileştirirdi]
