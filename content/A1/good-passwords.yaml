id: good-passwords
level: A1
position: 20
title: Lemon, train, sock, mountain
summary: Birbiriyle ilgisiz dört sözcük, kedinizin adından neden daha iyi bir paroladır?
topic: technology
exams: []
topicTerms: [password]
paragraphs:
  - s1:
      en: "{2 Is} {1 your password} {2 your cat’s name}?"
      tr: "{1 Parolanız} {2 kedinizin adı mı}?"
    s2:
      en: "{1 Other people} {2 can find} {3 that name} {4 under your photos on the internet}."
      tr: "{1 Başkaları} {3 o adı} {4 internetteki fotoğraflarınızın altında} {2 bulabilir}."
    s3:
      en: "{1 And} {2 a computer} {3 can guess} {4 a short password} {5 in seconds}."
      tr: "{1 Üstelik} {2 bir bilgisayar}, {4 kısa bir parolayı} {5 saniyeler içinde} {3 tahmin edebilir}."
    s4:
      en: "{1 It tries} {2 common ones} {3 first}, {4 like 123456}."
      tr: "{3 Önce} {4 123456 gibi} {2 yaygın olanları} {1 dener}."
  - s5:
      en: "{1 A strong password} {2 is long}."
      tr: "{1 Güçlü bir parola} {2 uzundur}."
    s6:
      en: "{1 Open} {2 a dictionary} and {3 choose} {4 four words} {5 with your eyes closed}."
      tr: "{2 Bir sözlük} {1 açın} ve {5 gözleriniz kapalıyken} {4 dört sözcük} {3 seçin}."
    s7:
      en: "{1 Maybe} {2 you get} {3 lemon, train, sock and mountain}."
      tr: "{1 Belki} {2 karşınıza} {3 limon, tren, çorap ve dağ} {2 çıkar}."
    s8:
      en: "{1 Put them} {2 in a funny story}, {3 and} {4 they are easy} {5 to remember}."
      tr: "{1 Bunları} {2 komik bir hikâyeye} {1 yerleştirin}; {3 böylece} {5 hatırlaması} {4 kolay olur}."
      structure: gerund-infinitive
      note: "“easy” sıfatından sonra gelen “to” ve fiil, neyin kolay olduğunu söyler: “easy to remember”, “hatırlaması kolay”."
  - s9:
      en: "{1 Use} {2 a different password} {3 for each account}."
      tr: "{3 Her hesap için} {2 farklı bir parola} {1 kullanın}."
    s10:
      en: "{1 If someone steals one}, {2 the others} {3 are still safe}."
      tr: "{1 Birisi bunlardan birini çalarsa} {2 ötekiler} {3 yine de güvende olur}."
      structure: conditional
      note: "Baştaki “If” Türkçede fiilin sonuna “-sa” eki olarak gelir: “çalarsa”. Virgülden sonrası, o durumda ne olacağını anlatır."
    s11:
      en: "{1 Do not share} {2 your passwords}, {3 even with your bank}."
      tr: "{2 Parolalarınızı} {3 bankanızla bile} {1 paylaşmayın}."
    s12:
      en: "{1 And} {2 please} {3 do not use} {4 the four words in this text}."
      tr: "{1 Bir de} {2 lütfen} {4 bu metindeki dört sözcüğü} {3 kullanmayın}."
    s13:
      en: "{1 They are not secret} {2 now}."
      tr: "{1 Onlar} {2 artık} {1 gizli değil}."
keyWords:
  - { lemma: guess, in: s3 }
  - { lemma: common, in: s4 }
  - { lemma: choose, in: s6 }
  - { lemma: account, in: s9 }
  - { lemma: share, in: s11 }
  - { lemma: secret, in: s13 }
questions:
  q1:
    ask: What problem does the writer see with your cat’s name as a password?
    options:
      - It is hard to remember.
      - It has no numbers in it.
      - Many cats have the same name.
      - People can learn it from your pictures.
    answer: D
    evidence: s2
    why: Kedinizin adı internetteki fotoğraflarınızın altında görülebilir. İçinde rakam olmaması metinde bir sorun olarak geçmiyor.
  q2:
    ask: What is the funny story for?
    options:
      - It keeps the words in your head.
      - It makes the password longer.
      - It helps you find words in a dictionary.
      - It is a new password for your bank.
    answer: A
    evidence: s8
    why: Hikâye, dört sözcüğü akılda tutmayı kolaylaştırır. Parolayı uzatmaz, çünkü parola yine o dört sözcükten oluşur.
  q3:
    ask: Why is “lemon train sock mountain” a bad password for you?
    options:
      - The words are too short.
      - A computer tries food words first.
      - Other readers know it.
      - It is difficult to write.
    answer: C
    evidence: s13
    why: Bu dört sözcüğü metni okuyan herkes gördü, yani artık gizli değiller. Sözcükler kısa olsa da dördü bir araya gelince uzun bir parola olur.
  g1:
    gap: There are three cakes, but you can have only one. Please ____ your favourite.
    options: [choose, forget, lose, wear]
    answer: A
    why: Üç pastadan yalnızca birini alacak kişi seçim yapar. “lose” yazılışıyla “choose” fiilini andırır ama “kaybetmek” demektir.
  g2:
    gap: Snow is very ____ here. We see it almost every day in winter.
    options: [secret, common, short, funny]
    answer: B
    why: Neredeyse her gün görülen bir şey yaygındır. “secret” “gizli” demektir, herkesin gördüğü kar için söylenemez.
allowedSpellings: [internetteki, Hikâye, hikâyeye, Mehmet]
