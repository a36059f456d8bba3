id: public-library-card
level: A1
position: 16
title: One card, thousands of books
summary: Halk kütüphanesinde kitap okumaktan başka neler yapılır? Sıradan bir güne bakalım.
topic: education
exams: []
paragraphs:
  - s1:
      en: "{1 The public library} {2 opens} {3 at nine}, and {4 Selin} {5 is} {6 already} {5 at the door}."
      tr: "{1 Halk kütüphanesi} {3 dokuzda} {2 açılıyor}, {4 Selin} ise {6 çoktan} {5 kapıda}."
    s2:
      en: "{1 She has} {2 an exam} {3 in June}."
      tr: "{3 Haziranda} {2 sınavı} {1 var}."
    s3:
      en: "{1 Her three brothers} {2 play} {3 music} {4 at home} {5 all day}."
      tr: "{1 Üç erkek kardeşi} {4 evde} {5 bütün gün} {3 müzik} {2 çalıyor}."
    s3b:
      en: "{1 Here}, {2 the rooms} {3 are quiet}."
      tr: "{1 Burada} ise {2 salonlar} {3 sessiz}."
  - s4:
      en: "{1 At the next table}, {2 an old man} {3 is reading} {4 the newspapers}."
      tr: "{1 Yan masada} {2 yaşlı bir adam} {4 gazeteleri} {3 okuyor}."
    s5:
      en: "{1 A woman} {2 is using} {3 a computer} {4 to find a job}."
      tr: "{1 Bir kadın} {4 iş bulmak için} {3 bilgisayar} {2 kullanıyor}."
      structure: purpose
      note: "“Bilgisayarı ne için kullanıyor?” sorusunun yanıtı “to” ile başlar. İngilizcede sona gelen bu amaç, Türkçede fiilden önce söylenir."
    s6:
      en: "{1 Downstairs}, {2 children} {3 are listening} {4 to a story}."
      tr: "{1 Alt katta} {2 çocuklar} {4 bir hikâye} {3 dinliyor}."
    s7:
      en: "{1 Nobody pays}: {2 all of this} {3 is free}."
      tr: "{1 Kimse para ödemiyor}: {2 bunların hepsi} {3 ücretsiz}."
      structure: quantifier
      note: "“Nobody” “hiç kimse” demektir ve fiile ayrıca “not” gerekmez. Çevirirken olumsuzluk ekini siz eklersiniz: “ödemiyor”."
  - s8:
      en: "{1 Everyone} {2 can read} {3 here}, {4 but} {5 only members} {6 can borrow} {7 books}."
      tr: "{3 Burada} {1 herkes} {2 okuyabilir} {4 ama} {5 yalnızca üyeler} {7 kitap} {6 ödünç alabilir}."
    s9:
      en: "{1 In the evening}, {2 Selin} {3 takes} {4 a love story} {5 from the shelf} and {6 shows} {7 her card}."
      tr: "{1 Akşam} {2 Selin} {5 raftan} {4 bir aşk romanı} {3 alıyor} ve {7 kartını} {6 gösteriyor}."
    s10:
      en: "{1 She must return it} {2 in fifteen days}."
      tr: "{1 Onu} {2 on beş gün içinde} {1 geri vermesi gerekiyor}."
    s11:
      en: "{1 It is not} {2 for the exam}."
      tr: "{1 Bu kitap} {2 sınav için} {1 değil}."
    s12:
      en: "{1 It is for the long bus ride} {2 home}."
      tr: "{2 Eve dönüşteki} {1 uzun otobüs yolculuğu için}."
keyWords:
  - { lemma: quiet, in: s3b }
  - { lemma: free, in: s7 }
  - { lemma: member, in: s8 }
  - { lemma: borrow, in: s8 }
  - { lemma: shelf, in: s9 }
  - { lemma: return, in: s10 }
questions:
  q1:
    ask: Why does Selin study at the library?
    options:
      - She has no computer.
      - It is near her home.
      - There is too much noise at home.
      - Her brothers study there too.
    answer: C
    evidence: s3
    why: Kardeşleri bütün gün müzik çaldığı için Selin sessiz bir yer arıyor. Kütüphane evine yakın değil; dönüşte uzun bir otobüs yolculuğu var.
  q2:
    ask: What do you need a card for at this library?
    options:
      - Reading the newspapers
      - Sitting at a table
      - Listening to stories
      - Taking a book home
    answer: D
    evidence: s8
    why: Yalnızca üyeler ödünç kitap alabiliyor, Selin de kartını bunun için gösteriyor. Gazeteleri içeride okumak ise herkese açık.
  q3:
    ask: Why does Selin take the love story?
    options:
      - She must read it before June.
      - She wants to enjoy it on the way.
      - She wants to read it to the children.
      - It is for one of her brothers.
    answer: B
    evidence: s12
    why: Selin kitabı eve dönerken otobüste okumak için alıyor. Haziranda sınavı var ama kitabın sınavla ilgisi olmadığı açıkça söyleniyor.
  g1:
    gap: I don’t have a pen. Can I ____ yours for a minute?
    options: [return, pay, borrow, listen]
    answer: C
    why: Kalemi olmayan kişi başkasınınkini kısa süre için ödünç alır. “return” alınmış bir şeyi geri vermektir; oysa ortada henüz alınmış bir kalem yok.
  g2:
    gap: You don’t need any money. The concert is ____.
    options: [quiet, long, expensive, free]
    answer: D
    why: Para gerekmiyorsa konser ücretsizdir. “expensive” da fiyat bildirir ama pahalı bir konser için para gerekirdi.
allowedSpellings: [hikâye]
