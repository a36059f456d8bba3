id: stage-fright
level: A2
position: 11
title: Two minutes before you speak
summary: Sahneye çıkarken elleriniz neden titrer ve izleyenler bunun ne kadarını görür?
topic: psychology
exams: [YDT]
topicTerms: [fright]
paragraphs:
  - s1:
      en: "{1 In two minutes}, {2 you will give a talk} {3 to fifty people}."
      tr: "{1 İki dakika sonra} {3 elli kişiye} {2 konuşma yapacaksınız}."
    s2:
      en: "{1 Your mouth is dry}, {2 your hands are shaking} {3 and} {4 you cannot remember} {5 your first sentence}."
      tr: "{1 Ağzınız kuru}, {2 elleriniz titriyor} {3 ve} {5 ilk cümlenizi} {4 hatırlayamıyorsunuz}."
    s3:
      en: "{1 This is stage fright}, {2 and} {3 even famous artists} {4 know it well}."
      tr: "{1 Bu, sahne korkusudur} {2 ve} {3 ünlü sanatçılar bile} {4 bu korkuyu iyi bilir}."
    s4:
      en: "{1 For example}, {2 the singer Barbra Streisand} {3 once} {4 forgot} {5 the words of her songs} {6 at a concert}."
      tr: "{1 Örneğin} {2 şarkıcı Barbra Streisand} {3 bir keresinde} {6 bir konserde} {5 şarkılarının sözlerini} {4 unuttu}."
    s5:
      en: "{1 After that night}, {2 she rarely sang} {3 on stage} {4 for twenty-seven years}."
      tr: "{1 O geceden sonra} {4 yirmi yedi yıl boyunca} {3 sahnede} {2 nadiren şarkı söyledi}."
  - s6:
      en: "{1 Why} {3 does} {2 the body} {3 behave} {4 like this}?"
      tr: "{2 Vücut} {1 neden} {4 böyle} {3 davranır}?"
    s7:
      en: "{1 Your brain} {2 sees} {3 a room full of strangers} {4 as a danger}."
      tr: "{1 Beyniniz} {3 yabancılarla dolu bir odayı} {4 tehlike olarak} {2 görür}."
    s8:
      en: "{1 It makes} {2 your heart} {1 work} {3 faster} {4 because it wants you to run away}."
      tr: "{4 Kaçmanızı istediği için} {2 kalbinizi} {3 daha hızlı} {1 çalıştırır}."
      structure: causative
      note: "Buradaki “make” yapmak değil, yaptırmak anlamındadır. “make + nesne + work” tek bir fiille çevrilir: “çalıştırmak”."
    s9:
      en: "{1 That is useful} {2 when you meet a bear}, {3 but} {4 it does not help} {5 at a business meeting}."
      tr: "{1 Bu}, {2 bir ayıyla karşılaştığınızda} {1 yararlıdır} {3 ama} {5 bir iş toplantısında} {4 işe yaramaz}."
  - s10:
      en: "{1 Luckily}, {2 the audience} {3 notices} {4 much less} {5 than you think}."
      tr: "{1 Neyse ki} {2 dinleyiciler} {5 sandığınızdan} {4 çok daha azını} {3 fark eder}."
      structure: comparison
      note: "“than you think” Türkçede tek sözcük olur: “sandığınızdan”. “less” önündeki “much” aradaki farkı büyütür: “çok daha az”."
    s11:
      en: "{1 They cannot hear} {2 your heart} {1 or feel} {3 your cold hands}."
      tr: "{2 Kalbinizin sesini} {1 duyamazlar}, {3 soğuk ellerinizi} {1 de hissedemezler}."
    s12:
      en: "{1 A nervous speaker} {2 often} {3 looks quite calm} {4 from their seats}."
      tr: "{1 Gergin bir konuşmacı}, {4 onların oturduğu yerden} {2 çoğu zaman} {3 oldukça sakin görünür}."
  - s13:
      en: "{1 For most people}, {2 the first minute is} {3 the worst}."
      tr: "{1 Çoğu insan için} {3 en kötüsü} {2 ilk dakikadır}."
    s14:
      en: "{1 So} {2 learn} {3 your opening sentences} {4 very well}, {5 and} {6 breathe slowly} {7 before you begin}."
      tr: "{1 Bu yüzden} {3 giriş cümlelerinizi} {4 çok iyi} {2 öğrenin} {5 ve} {7 başlamadan önce} {6 yavaşça nefes alın}."
    s15:
      en: "{1 Also}, {2 put your notes} {3 on the table}, {4 because} {5 paper} {6 shows} {7 every small movement of your hand}."
      tr: "{1 Ayrıca} {2 notlarınızı} {3 masaya} {2 koyun}, {4 çünkü} {5 kâğıt} {7 elinizin her küçük hareketini} {6 belli eder}."
keyWords:
  - { lemma: shake, in: s2 }
  - { lemma: for example, in: s4 }
  - { lemma: rarely, in: s5 }
  - { lemma: behave, in: s6 }
  - { lemma: audience, in: s10 }
  - { lemma: notice, in: s10 }
  - { lemma: nervous, in: s12 }
  - { lemma: breathe, in: s14 }
questions:
  q1:
    ask: Why does the writer tell us about Barbra Streisand?
    options:
      - To show that singing is harder than speaking
      - To explain how she learned her songs
      - To show that famous people have this fear too
      - To give an example of a calm speaker
    answer: C
    evidence: s3
    why: Streisand, ünlü sanatçıların bile sahne korkusu yaşadığına örnek veriliyor. Metin şarkı söylemekle konuşmayı karşılaştırmıyor.
  q2:
    ask: According to the text, what is true about the people who listen to a talk?
    options:
      - They miss most signs of fear.
      - They watch the speaker’s hands closely.
      - They only remember the first minute.
      - They feel nervous with the speaker.
    answer: A
    evidence: s10
    why: Dinleyiciler konuşmacının sandığından çok daha azını fark ediyor. İlk dakika konuşmacı için en zor andır; dinleyicilerin neyi hatırladığı söylenmiyor.
  q3:
    ask: Why is the table a good place for your notes?
    options:
      - You can read them more easily there.
      - You will not lose any of the pages.
      - You can move around the room more freely.
      - People will not see the pages move.
    answer: D
    evidence: s15
    why: Elde tutulan kâğıt titremeyi belli eder; masada duran kâğıt ise kıpırdamaz. Notları daha rahat okumak akla yatkın olsa da metnin verdiği neden bu değil.
  g1:
    gap: Fish can ____ under water, but people need to come up for air.
    options: [shake, breathe, notice, behave]
    answer: B
    why: İnsanlar hava almak için yüzeye çıktığına göre söz konusu olan nefes almaktır. “behave” davranmak demektir ve havayla ilgisi yoktur.
  g2:
    gap: My brother lives in Canada, so I ____ see him. His last visit was six years ago.
    options: [rarely, usually, often, always]
    answer: A
    why: Son ziyaret altı yıl önceyse çok seyrek görüşüyorlar; “rarely” nadiren demektir. “often” sık sık demektir ve bu bilgiyle çelişir.
allowedSpellings: [Kaçmanızı, kâğıt]
