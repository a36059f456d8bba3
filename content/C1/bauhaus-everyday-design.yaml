id: bauhaus-everyday-design
level: C1
position: 19
title: The Bauhaus in your kitchen
summary: Yalnızca on dört yıl açık kalan bir okul, gündelik eşyalarımızı nasıl biçimlendirdi?
topic: arts
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1s The flat cupboard doors and plain metal lamps} {2 of an ordinary modern home} {3v are so unobtrusive} {4 that they} {5 scarcely} {4 seem} {5 to have been designed at all}."
      tr: "{2 Sıradan bir modern evin} {1 düz dolap kapakları ve sade metal lambaları} {3 o kadar az göze çarpar} {4 ki} {5 neredeyse hiç tasarlanmamış} {4 gibi görünür}."
    s2:
      en: "{1 Yet} {2sv they owe much} {3 to the Bauhaus}, {4 a German art school} {5 that lasted only fourteen years} {6 and was denounced as subversive} {7 for most of them}."
      tr: "{1 Oysa} {2 bunlar}, {5 yalnızca on dört yıl ayakta kalan} {6 ve} {7 bu yılların çoğunda} {6 bozguncu olmakla suçlanan} {4 Alman sanat okulu} {3 Bauhaus’a} {2 çok şey borçludur}."
      structure: reference
      note: "Sondaki “them”, baştaki “they” ile aynı şeyi göstermez. “they” eşyalara, “them” ise “fourteen years” öbeğine döner."
  - s3:
      en: "{1 When the architect Walter Gropius founded it} {2 in Weimar in 1919}, {3s his ambition} {4v was to abolish} {5 the distinction between artist and artisan}."
      tr: "{1 Mimar Walter Gropius, okulu} {2 1919’da Weimar’da} {1 kurduğunda} {3 amacı}, {5 sanatçı ile zanaatkâr arasındaki ayrımı} {4 ortadan kaldırmaktı}."
    s4:
      en: "{1s Students} {2v spent} {3 a preliminary course} {4 experimenting with colour, form and materials} {5 before entering workshops} {6 in which} {7 painters such as Paul Klee} {6 taught alongside master craftsmen}."
      tr: "{1 Öğrenciler}, {7 Paul Klee gibi ressamların} {6 usta zanaatkârlarla yan yana ders verdiği} {5 atölyelere girmeden önce} {3 hazırlık kursunu} {4 renk, biçim ve malzemeyle denemeler yaparak} {2 geçirirdi}."
    s5:
      en: "{1 Initially nostalgic about medieval craft}, {2s the school} {3v had embraced} {4 industry} {5 by 1923}, and {6s its workshops} {7v began producing} {8 prototypes for mass manufacture}."
      tr: "{1 Başlangıçta Orta Çağ zanaatına özlem duyan} {2 okul}, {5 1923’e gelindiğinde} {4 sanayiyi} {3 benimsemişti} ve {6 atölyeleri} {8 seri üretim için ilk örnekler} {7 hazırlamaya başladı}."
      structure: reduced-clause
      note: "Cümle özneyle değil, onu niteleyen bir sıfat öbeğiyle açılıyor. “Although it was initially nostalgic …” diye düşünün; özne virgülden sonradır."
    s6:
      en: "{1s Ornament} {2v was discarded} {3 in the conviction} {4 that an object’s shape should follow from its purpose} {5 and that simplicity would put good design} {6 within reach of working families}."
      tr: "{4 Bir nesnenin biçiminin, kullanım amacından doğması gerektiği} {5 ve yalınlığın iyi tasarımı} {6 emekçi aileler için erişilebilir} {5 kılacağı} {3 inancıyla} {1 süsleme} {2 bir yana bırakıldı}."
      structure: noun-clause
      note: "İki “that” cümlesi de “conviction” sözcüğünün içeriğini verir. Türkçede ikisi de “inancıyla” sözcüğünden önce gelir."
    s7:
      en: "{1s Marcel Breuer}, {2 reportedly inspired by his bicycle}, {3v bent} {4 steel tubing} {5 to make chairs} {6 that were light, sturdy and easy to clean}."
      tr: "{2 Söylendiğine göre bisikletinden esinlenen} {1 Marcel Breuer}, {6 hafif, sağlam ve temizlemesi kolay} {5 sandalyeler yapmak için} {4 çelik boruları} {3 büktü}."
  - s8:
      en: "{1s The reality}, {2 admittedly}, {3v often fell short of} {4 the rhetoric}, {5 since many objects that looked machine-made} {6 were in fact laboriously assembled by hand}."
      tr: "{2 Kabul etmek gerekir ki} {1 gerçekler} {3 çoğu kez} {4 söylemin} {3 gerisinde kaldı}; {5 çünkü makine yapımı gibi görünen birçok nesne} {6 aslında büyük zahmetle, elle birleştiriliyordu}."
      senses: [fall_short_of.pv]
    s9:
      en: "{1s The celebrated table lamp of 1924} {2v cost} {3 far more than a labourer could afford}, and {4s the school’s most profitable product} {5v turned out to be} {6 a range of wallpaper}."
      tr: "{1 1924 tarihli ünlü masa lambası}, {3 bir işçinin karşılayabileceğinden çok daha pahalıya} {2 mal oluyordu}; {4 okulun en kârlı ürünü} ise {6 bir duvar kâğıdı serisi} {5 oldu}."
    s10:
      en: "{1v Nor did} {2s the institution} {1v practise} {3 the equality it proclaimed}, {4 for women were regularly directed} {5 towards the weaving workshop}, {6 whatever their talents}."
      tr: "{2 Kurum}, {3 ilan ettiği eşitliği} {1 de uygulamıyordu}; {4 çünkü kadınlar}, {6 yetenekleri ne olursa olsun}, {4 sıklıkla} {5 dokuma atölyesine} {4 yönlendiriliyordu}."
      structure: inversion
      note: "“Nor did …” önceki eleştirilere bir olumsuz yargı daha ekler. Ayrı bir “not” aramayın: “eşitliği de uygulamıyordu”."
  - s11:
      en: "{1 Driven by hostile politicians} {2 from Weimar to Dessau and then to Berlin}, {3s the Bauhaus} {4v finally closed} {5 under Nazi pressure} {6 in 1933}."
      tr: "{1 Düşmanca davranan siyasetçilerce} {2 Weimar’dan Dessau’ya, oradan da Berlin’e} {1 sürülen} {3 Bauhaus}, {4 sonunda} {6 1933’te} {5 Nazi baskısı altında} {4 kapandı}."
    s12:
      en: "{1 Ironically}, {2v it was} {3s this persecution} {2 that secured} {4 its influence}, {5 as teachers and students moved abroad} {6 and spread its methods} {7 from Chicago to Tel Aviv}."
      tr: "{1 Ne gariptir ki} {4 okulun etkisini} {2 güvence altına alan şey}, {3 bu zulüm} {2 oldu}; {5 çünkü öğretmenler ve öğrenciler yurt dışına gidip} {6 onun yöntemlerini} {7 Chicago’dan Tel Aviv’e kadar} {6 yaydılar}."
    s13:
      en: "{1s Versions of the preliminary course} {2v are still taught} {3 in art schools worldwide}, and {4s cheap, simple furniture} {5v became normal} {6 once manufacturing caught up with the idea}."
      tr: "{1 Hazırlık kursunun çeşitli biçimleri} {3 dünyanın dört bir yanındaki sanat okullarında} {2 hâlâ okutuluyor}; {4 ucuz ve yalın mobilyalar} da {6 imalat bu fikri uygulayacak düzeye gelince} {5 olağanlaştı}."
    s14:
      en: "{1s The original pieces}, {2 meanwhile}, {3v have become} {4 coveted antiques}, and {5s collectors} {6v pay a fortune} {7 for a teapot} {8 from a school that hoped to supply everyone}."
      tr: "{1 Özgün parçalar} {2 ise} {4 çok arzulanan antikalara} {3 dönüştü}; {5 koleksiyoncular}, {8 herkese ürün sunmayı uman bir okulun elinden çıkmış} {7 bir demlik için} {6 servet ödüyor}."
keyWords:
  - { lemma: unobtrusive, in: s1 }
  - { lemma: denounce, in: s2 }
  - { lemma: artisan, in: s3 }
  - { lemma: preliminary, in: s4 }
  - { lemma: ornament, in: s6 }
  - { lemma: sturdy, in: s7 }
  - { lemma: reportedly, in: s7 }
  - { lemma: fall short of, in: s8 }
  - { lemma: laboriously, in: s8 }
  - { lemma: proclaim, in: s10 }
  - { lemma: persecution, in: s12 }
  - { lemma: coveted, in: s14 }
questions:
  q1:
    ask: How had the school’s outlook changed by 1923?
    options:
      - It had begun to value painting above craft.
      - It had dropped its preliminary course.
      - It had come to see some ornament as necessary after all.
      - It had come to favour designing for factories.
    answer: D
    evidence: s5
    why: Başta Orta Çağ zanaatına özlem duyan okul sanayiyi benimsedi. Ressamlar ders veriyordu, ama amaç resmi üstün tutmak değil, sanatçı ile zanaatkârı eşitlemekti.
  q2:
    ask: What does the table lamp of 1924 illustrate?
    options:
      - The school’s skill at making a profit
      - The gap between the school’s aims and what it achieved
      - The speed with which factories adopted new designs
      - The influence of the bicycle on furniture
    answer: B
    evidence: s9
    why: Okul emekçi ailelere ulaşmak istiyordu, oysa lambaya bir işçinin gücü yetmiyordu. En çok kâr getiren ürün lamba değil, duvar kâğıdıydı.
  q3:
    ask: According to the writer, what unintended effect did Nazi pressure have?
    options:
      - It carried the ideas overseas.
      - It opened the workshops to women.
      - It made Bauhaus objects cheaper.
      - It forced the school to return to Weimar.
    answer: A
    evidence: s12
    why: Göç eden öğretmen ve öğrenciler yöntemleri başka ülkelere taşıdı. Ucuz mobilyayı mümkün kılan ise baskı değil, imalatın sonradan gelişmesiydi.
  q4:
    ask: Which best describes the writer’s assessment of the Bauhaus?
    options:
      - Its fame rests mostly on a misunderstanding.
      - It met its goals but was soon forgotten.
      - It was inconsistent yet of lasting importance.
      - Its teaching mattered far less than its products did.
    answer: C
    evidence: s13
    why: Yazar okulun çelişkilerini sayıyor ama etkisinin bugün de sürdüğünü gösteriyor. Öğretimi önemsiz bulmuyor; hazırlık kursu hâlâ okutuluyor.
  g1:
    gap: The appeal raised a good deal of money but still ____ its target, so the project was cancelled.
    options: [lived up to, caught up with, went beyond, fell short of]
    answer: D
    why: Proje iptal edildiğine göre toplanan para hedefin gerisinde kalmış (“fell short of”). “lived up to” beklentiyi karşılamak demektir ve “but still” ile çelişir.
  g2:
    gap: These are only ____ results; the final figures will not be ready until June.
    options: [preliminary, sturdy, coveted, unobtrusive]
    answer: A
    why: Kesin rakamlardan önce açıklanan sonuçlar ön sonuçlardır (“preliminary”). “sturdy” sağlam demektir; “only” ile verilen geçicilik anlamına uymaz.
  g3:
    gap: Furious human rights groups ____ the new law as an attack on free speech.
    options: [embraced, secured, denounced, assembled]
    answer: C
    why: Öfkeli gruplar yasayı kınar; kalıp “denounce A as B” biçimindedir. “embraced” da “as” alabilir ama benimsemek demektir.
allowedSpellings: [zanaatkâr, zanaatkârlarla, kârlı, kâğıdı, zanaatkârı, eşitlemekti, kâğıdıydı]
