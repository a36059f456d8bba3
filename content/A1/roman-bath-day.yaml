id: roman-bath-day
level: A1
position: 15
title: An afternoon at a Roman bath
summary: Romalılar hamama yıkanmaktan çok daha fazlası için giderdi. Marcus’la içeri girin.
topic: history
exams: []
paragraphs:
  - s1:
      en: "{1 It is the year 120}, and {2 Marcus} {3 has no} {4 bathroom} {5 at home}."
      tr: "{1 Yıl 120} ve {2 Marcus’un} {5 evinde} {4 banyo} {3 yok}."
    s2:
      en: "{1 Like many people in Rome}, {2 he goes} {3 to the baths} {4 after work}."
      tr: "{1 Roma’daki birçok kişi gibi} {2 o} da {4 işten sonra} {3 hamama} {2 gidiyor}."
      structure: comparison
      note: "Cümle başındaki “Like” “sevmek” fiili değildir, “gibi” demektir. Asıl cümle virgülden sonra “he goes” ile başlar."
    s3:
      en: "{1 He pays} {2 one small coin} and {3 enters}."
      tr: "{2 Tek bir küçük sikke} {1 ödeyip} {3 içeri giriyor}."
    s4:
      en: "{1 Rich and poor people} {2 use} {3 the same rooms}."
      tr: "{1 Zengin ve yoksul insanlar} {3 aynı odaları} {2 kullanıyor}."
  - s5:
      en: "{1 First}, {2 he plays ball} {3 with his friends}."
      tr: "{1 Önce} {3 arkadaşlarıyla} {2 top oynuyor}."
    s6:
      en: "{1 Then} {2 he sits} {3 in the hot room}."
      tr: "{1 Sonra} {3 sıcak odada} {2 oturuyor}."
    s7:
      en: "{1 Hot air from a fire} {2 moves} {3 under the floor}, {4 so} {5 he wears} {6 wooden shoes}."
      tr: "{1 Ateşten gelen sıcak hava} {3 zeminin altında} {2 dolaşıyor}, {4 bu yüzden} {5 Marcus} {6 tahta ayakkabı} {5 giyiyor}."
    s8:
      en: "{1 He cleans} {2 his body} {3 with olive oil} and {4 jumps} {5 into a cold pool}."
      tr: "{2 Vücudunu} {3 zeytinyağıyla} {1 temizliyor} ve {5 soğuk bir havuza} {4 atlıyor}."
  - s9:
      en: "{1 The building} {2 is very noisy}."
      tr: "{1 Bina} {2 çok gürültülü}."
    s10:
      en: "{1 People} {2 sing}, {3 sell cakes} and {4 talk} {5 about business}."
      tr: "{1 İnsanlar} {2 şarkı söylüyor}, {3 çörek satıyor} ve {5 iş} {4 konuşuyor}."
    s11:
      en: "{1 Marcus} {2 spends} {3 three hours} {4 here}."
      tr: "{1 Marcus} {4 burada} {3 üç saat} {2 geçiriyor}."
    s12:
      en: "{1 Finally}, {2 he puts on} {3 his clothes}."
      tr: "{1 Son olarak} {3 giysilerini} {2 giyiyor}."
      structure: idiom
      note: "“put” tek başına “koymak” olsa da “put on” bir giysiyle kullanılınca “giymek” anlamına gelir."
    s13:
      en: "{1 He is lucky}: {2 people} {3 often} {4 steal} {5 clothes} {6 from the changing room}."
      tr: "{1 Marcus şanslı}: {2 insanlar} {6 soyunma odasından} {3 sık sık} {5 giysi} {4 çalıyor}."
keyWords:
  - { lemma: enter, in: s3 }
  - { lemma: poor, in: s4 }
  - { lemma: under, in: s7 }
  - { lemma: noisy, in: s9 }
  - { lemma: spend, in: s11 }
  - { lemma: put on, in: s12 }
questions:
  q1:
    ask: Why does Marcus wear wooden shoes?
    options:
      - He needs them for a game.
      - The floor is wet and dirty.
      - He is too poor to buy other shoes.
      - The floor is hot from the fire.
    answer: D
    evidence: s7
    why: Zeminin altından sıcak hava geçtiği için yer ayak yakar. Hamamda yerin ıslak olması akla yatkın ama metnin verdiği neden sıcaklıktır.
  q2:
    ask: What does Marcus do before he goes into the hot room?
    options:
      - He swims in cold water.
      - He has a game with his friends.
      - He puts some oil on his skin.
      - He buys a cake for one coin.
    answer: B
    evidence: s5
    why: Marcus’un içerideki ilk işi arkadaşlarıyla top oynamaktır. Yağla temizlenme ve soğuk havuz, sıcak odaya girdikten sonra geliyor.
  q3:
    ask: Why is Marcus lucky?
    options:
      - His things are still there.
      - He finds some new clothes.
      - The changing room is quiet.
      - He meets a rich man there.
    answer: A
    evidence: s13
    why: Soyunma odasından sık sık giysi çalınıyor ama Marcus’unkiler yerinde duruyor. Giydikleri yeni değil, kendi giysileridir.
  g1:
    gap: I can’t hear you. This restaurant is too ____.
    options: [poor, lucky, noisy, quiet]
    answer: C
    why: Karşımızdakini duyamıyorsak ortam gürültülüdür. “quiet” de sesle ilgilidir ama “sessiz” demektir.
  g2:
    gap: Your head is cold. Why don’t you ____ a hat?
    options: [put on, come back, get up, sit down]
    answer: A
    why: Başı üşüyen kişi şapka takar; giysiler için “put on” kullanılır. “get up” “kalkmak” demektir ve şapkayla kullanılmaz.
allowedSpellings: [Marcus, duyamıyorsak]
