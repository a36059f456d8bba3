id: dutch-cyclists
level: A2
position: 7
title: How the Dutch got their streets back
summary: Öfkeli anne babalar ve bir petrol krizi, Hollanda’yı yeniden bisiklet ülkesi yaptı.
topic: society
exams: [YDT]
paragraphs:
  - s1:
      en: "{1 The Netherlands} {2 has} {3 more bicycles than people}."
      tr: "{1 Hollanda’da} {3 insandan çok bisiklet} {2 var}."
    s2:
      en: "{1 The land} {2 is flat}, {3 and} {4 that} {5 certainly helps}."
      tr: "{1 Arazi} {2 düz} {3 ve} {4 bu}, {5 işi kesinlikle kolaylaştırıyor}."
    s3:
      en: "{1 But} {2 in the last century}, {3 the country} {4 nearly lost} {5 its love of cycling}."
      tr: "{1 Ama} {2 geçen yüzyılda} {3 ülke} {5 bisiklet sevgisini} {4 az kalsın yitiriyordu}."
  - s4:
      en: "{1 In the 1950s and 1960s}, {2 Dutch families} {3 got richer} {4 and} {5 bought cars}."
      tr: "{1 1950’lerde ve 1960’larda} {2 Hollandalı aileler} {3 zenginleşti} {4 ve} {5 araba aldı}."
      structure: comparison
      note: "“get” fiilinden sonra “-er” ekli bir sıfat gelirse anlam “almak” değil, “daha … olmak”tır. “got richer”: “daha zengin oldu”, yani “zenginleşti”."
    s5:
      en: "{1 Cities} {2 destroyed old houses} {3 to build wider roads}."
      tr: "{1 Şehir yönetimleri}, {3 daha geniş yollar yapmak için} {2 eski evleri yıktı}."
    s5b:
      en: "{1 Beautiful old squares} {2 became car parks}, {3 and} {4 many people} {5 left their bikes at home}."
      tr: "{1 Güzelim eski meydanlar} {2 otoparka dönüştü} {3 ve} {4 birçok kişi} {5 bisikletini evde bıraktı}."
    s6:
      en: "{1 Traffic} {2 increased}, {3 and} {4 there were} {5 more and more accidents}."
      tr: "{1 Trafik} {2 arttı} {3 ve} {5 gitgide daha çok kaza} {4 oldu}."
    s7:
      en: "{1 In 1971}, {2 over three thousand people} {3 died} {4 on the roads}, {5 including hundreds of children}."
      tr: "{1 1971’de} {4 yollarda}, {5 yüzlerce çocuk da dâhil olmak üzere} {2 üç binden fazla insan} {3 öldü}."
  - s8:
      en: "{1 Angry parents} {2 blocked the streets} {3 and} {4 asked for safer towns}."
      tr: "{1 Öfkeli anne babalar} {2 sokakları kapattı} {3 ve} {4 daha güvenli kentler istedi}."
    s9:
      en: "{1 Then}, {2 in 1973}, {3 oil} {4 became hard to get}."
      tr: "{1 Ardından} {2 1973’te} {3 petrol} {4 zor bulunur oldu}."
    s10:
      en: "{1 To save petrol}, {2 the government} {3 kept most cars off the roads} {4 on several Sundays}."
      tr: "{2 Hükûmet}, {1 benzinden tasarruf etmek için} {4 birkaç pazar günü} {3 arabaların çoğunu trafiğe çıkarmadı}."
      structure: purpose
      note: "Cümle “To + fiil” ile başlayıp virgülle sürüyorsa bu bölüm amaç bildirir: “tasarruf etmek için”. Özneyi virgülden sonra arayın."
    s11:
      en: "{1 People} {2 rode their bikes} {3 on empty motorways} {4 and} {5 remembered life without traffic}."
      tr: "{1 İnsanlar} {3 boş otoyollarda} {2 bisiklete bindi} {4 ve} {5 trafiksiz hayatı hatırladı}."
  - s12:
      en: "{1 In the following years}, {2 towns} {3 built} {4 separate paths for bicycles}."
      tr: "{1 Sonraki yıllarda} {2 kent yönetimleri} {4 bisikletler için ayrı yollar} {3 yaptı}."
    s13:
      en: "{1 Today}, {2 Dutch children} {3 grow up} {4 on two wheels}, {5 and} {6 many} {7 ride to school alone}."
      tr: "{1 Bugün} {2 Hollandalı çocuklar} {4 iki tekerlek üstünde} {3 büyüyor} {5 ve} {6 birçoğu} {7 okula bisikletle tek başına gidiyor}."
    s14:
      en: "{1 On some streets}, {2 a sign} {3 tells drivers} {4 that cars are only guests there}."
      tr: "{1 Bazı sokaklarda} {2 bir tabela}, {4 arabaların orada yalnızca misafir olduğunu} {3 sürücülere bildiriyor}."
keyWords:
  - { lemma: flat, in: s2 }
  - { lemma: nearly, in: s3 }
  - { lemma: destroy, in: s5 }
  - { lemma: accident, in: s6 }
  - { lemma: including, in: s7 }
  - { lemma: petrol, in: s10 }
  - { lemma: separate, in: s12 }
  - { lemma: grow up, in: s13 }
questions:
  q1:
    ask: What is the main idea of the text?
    options:
      - Flat land is the best place to build roads.
      - Dutch families stopped buying cars in the 1970s.
      - People’s choices saved cycling in the Netherlands.
      - Bicycles cause fewer accidents than cars.
    answer: C
    evidence: s12
    why: Ülke bisikleti bırakmak üzereyken anne babaların tepkisi ve yapılan yollar gidişi değiştirdi. Ailelerin araba almayı bıraktığı ise söylenmiyor.
  q2:
    ask: Why were the motorways empty on some Sundays?
    options:
      - Angry parents closed them.
      - The country needed to use less oil.
      - Workers were making them wider.
      - The government was building bicycle paths.
    answer: B
    evidence: s10
    why: Hükûmet benzinden tasarruf etmek için arabaların çoğunu trafiğe çıkarmadı. Anne babalar da yol kapattı ama bu, pazar yasaklarından ayrı bir olaydı.
  q3:
    ask: What does the sign in the last sentence mean?
    options:
      - Visitors can park their cars there.
      - Cars cannot enter the street.
      - Children must not ride there alone.
      - Bicycles come first there.
    answer: D
    evidence: s14
    why: Arabalar misafirse sokağın asıl sahibi bisikletlerdir. Misafir içeri girebildiğine göre tabela arabaların girişini yasaklamıyor.
  g1:
    gap: Children ____ so fast; my youngest daughter is already eighteen.
    options: [grow up, find out, look like, ask for]
    answer: A
    why: En küçük kızın on sekiz yaşına gelmesi büyümeyi anlatır; “grow up” büyümek demektir. “find out” bir bilgiyi öğrenmektir, yaşla ilgisi yoktur.
  g2:
    gap: Do not mix the meat and the salad. Put them on ____ plates.
    options: [same, separate, alone, following]
    answer: B
    why: Karışmamaları için ayrı tabaklara konmaları gerekir; “separate” ayrı demektir. “alone” (yalnız) yakın görünür ama adın önünde kullanılmaz.
allowedSpellings: [dâhil, Hükûmet, bisikletlerdir]
