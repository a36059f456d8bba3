id: moon-changing-shape
level: A1
position: 2
title: Why does the Moon change shape?
summary: Hilalden dolunaya uzanan değişimi bir lamba ve bir portakalla görebilirsiniz.
topic: science
exams: []
topicTerms: [Earth]
paragraphs:
  - s1:
      en: "{1 On some nights}, {2 the Moon} {3 is round}."
      tr: "{1 Bazı geceler} {2 Ay} {3 yuvarlaktır}."
    s2:
      en: "{1 On other nights}, {2 it is a thin white line}."
      tr: "{1 Başka geceler} ise {2 ince, beyaz bir çizgidir}."
    s3:
      en: "{1 But} {2 its real shape} {3 never changes}."
      tr: "{1 Ama} {2 gerçek şekli} {3 hiç değişmez}."
      structure: present-simple
      note: "“never” cümleyi tek başına olumsuz yapar. Fiilde “not” yoktur ama Türkçede “hiç değişmez” deriz."
    s3b:
      en: "{1 So} {2 why} {3 does it look} {4 different}?"
      tr: "{1 Öyleyse} {2 neden} {4 farklı} {3 görünür}?"
  - s4:
      en: "{1 The Moon} {2 is a big ball of rock}."
      tr: "{1 Ay}, {2 kayadan oluşan büyük bir toptur}."
    s5:
      en: "{1 Its light} {2 comes} {3 from the Sun}."
      tr: "{1 Işığı} {3 Güneş’ten} {2 gelir}."
    s6:
      en: "{1 One half of the ball} {2 is bright}, and {3 the other half} {4 is dark}."
      tr: "{1 Topun bir yarısı} {2 aydınlık}, {3 öbür yarısı} {4 karanlıktır}."
    s7:
      en: "{1 The Moon} {2 goes} {3 around the Earth} {4 in about a month}."
      tr: "{1 Ay}, {3 Dünya’nın çevresini} {4 yaklaşık bir ayda} {2 dolaşır}."
    s8:
      en: "{1 Sometimes} {2 we see} {3 all of the bright half}."
      tr: "{1 Bazen} {3 aydınlık yarının tamamını} {2 görürüz}."
    s9:
      en: "{1 Sometimes} {2 we see} {3 only a small part of it}."
      tr: "{1 Bazen} de {3 onun yalnızca küçük bir bölümünü} {2 görürüz}."
  - s10:
      en: "{1 You can try} {2 this} {3 in a dark room} {4 with one lamp}."
      tr: "{2 Bunu} {3 karanlık bir odada} {4 tek bir lambayla} {1 deneyebilirsiniz}."
    s11:
      en: "{1 Hold} {2 an orange} {3 in front of you}, {4 a little above your head}."
      tr: "{2 Bir portakalı} {3 önünüzde}, {4 başınızın biraz yukarısında} {1 tutun}."
      structure: imperative
      note: "Cümle öznesiz, yalın bir fiille başlıyorsa okura ne yapacağını söylüyordur: “Hold”, “tutun” demektir."
    s12:
      en: "{1 The lamp} {2 is the Sun}, and {3 your head} {4 is the Earth}."
      tr: "{1 Lamba} {2 Güneş}, {3 başınız} da {4 Dünya’dır}."
    s13:
      en: "{1 Now} {2 turn around} {3 slowly}."
      tr: "{1 Şimdi} {3 yavaşça} {2 kendi çevrenizde dönün}."
    s13b:
      en: "{1 Watch} {2 the light on the orange}."
      tr: "{2 Portakalın üzerindeki ışığı} {1 izleyin}."
    s14:
      en: "{1 When the lamp is behind you}, {2 you have a full moon} {3 in your hand}."
      tr: "{1 Lamba arkanızdayken} {3 elinizde} {2 bir dolunay olur}."
      senses: [behind.prep]
keyWords:
  - { lemma: thin, in: s2 }
  - { lemma: but, in: s3 }
  - { lemma: shape, in: s3 }
  - { lemma: bright, in: s6 }
  - { lemma: hold, in: s11 }
  - { lemma: behind, in: s14 }
questions:
  q1:
    ask: Why does the Moon look thin on some nights?
    options:
      - The Earth stops the light from the Sun.
      - We cannot see much of its sunny side.
      - It is very far from the Earth.
      - The Sun gives less light then.
    answer: B
    evidence: s9
    why: Ay’ın bir yarısı aydınlıktır ama bazen bunun yalnızca küçük bir bölümünü görürüz. Metin, Dünya’nın Güneş ışığını kestiğini söylemiyor.
  q2:
    ask: In the dark room, what is the Earth?
    options: [The orange, The lamp, Your left hand, Your head]
    answer: D
    evidence: s12
    why: Deneyde başınız Dünya’nın yerini tutuyor. Portakal da Dünya gibi yuvarlaktır ama deneyde Ay’ı temsil ediyor.
  q3:
    ask: When does the orange look like a full moon?
    options:
      - When your back is to the light
      - When you look at the lamp
      - When it is under the lamp
      - When the light is on your left
    answer: A
    evidence: s14
    why: Dolunay, lamba arkanızdayken, yani sırtınız ışığa dönükken görünür. Lambaya bakarken lamba arkanızda değil, önünüzdedir.
  g1:
    gap: I like this phone, ____ I can’t buy it. It is too expensive.
    options: [because, or, but, when]
    answer: C
    why: Telefonu beğenmek ile alamamak arasında karşıtlık var; bunu “but” verir. “because” neden bildirir, oysa alamamak beğenmenin nedeni değildir.
  g2:
    gap: Please ____ my hand when we cross the road.
    options: [hold, turn, try, change]
    answer: A
    why: Karşıdan karşıya geçerken el tutulur; “hold” “tutmak” demektir. “turn” ise “çevirmek” anlamına gelir ve bu duruma uymaz.
