id: adult-evening-class
level: A1
position: 10
title: Back to school at fifty-eight
summary: Gündüz çocukların oturduğu sıralarda akşamları yetişkinler İngilizce öğreniyor.
topic: education
exams: []
paragraphs:
  - s1:
      en: "{1 At five}, {2 the children} {3 go} {4 home}."
      tr: "{1 Saat beşte} {2 çocuklar} {4 eve} {3 gidiyor}."
    s2:
      en: "{1 At seven}, {2 twelve adults} {3 sit} {4 at their small desks}."
      tr: "{1 Yedide} {4 onların küçük sıralarına} {2 on iki yetişkin} {3 oturuyor}."
    s3:
      en: "{1 They come} {2 here} {3 twice a week} {4 to learn English}."
      tr: "{2 Buraya} {3 haftada iki kez}, {4 İngilizce öğrenmek için} {1 geliyorlar}."
      structure: purpose
      note: "“to learn” neden geldiklerini söyler. Fiilin önündeki bu “to”, “-mek için” diye okunur."
  - s4:
      en: "{1 Murat} {2 drives} {3 a taxi}."
      tr: "{1 Murat} {3 taksi} {2 sürüyor}."
    s5:
      en: "{1 He wants} {2 to understand} {3 the tourists in his car}."
      tr: "{3 Arabasındaki turistleri} {2 anlamak} {1 istiyor}."
    s6:
      en: "{1 Nermin} {2 is fifty-eight}, and {3 she has} {4 a different reason}."
      tr: "{1 Nermin} {2 elli sekiz yaşında}; {3 onun} {4 başka bir nedeni} {3 var}."
    s7:
      en: "{1 Her son’s little daughter} {2 lives} {3 in Canada}."
      tr: "{1 Oğlunun küçük kızı} {3 Kanada’da} {2 yaşıyor}."
      structure: have
      note: "“son’s” sözcüğündeki “’s” sahiplik ekidir, “is” değildir: “oğlunun”. Cümlenin fiili daha sonra gelen “lives” sözcüğüdür."
    s8:
      en: "{1 The girl} {2 speaks} {3 very little Turkish}."
      tr: "{1 Kız} {3 çok az Türkçe} {2 biliyor}."
      structure: quantifier
      note: "“very little” burada “çok az” demektir. Bir dil adıyla kullanılan “speak” ise çoğu zaman o dili bilmeyi anlatır."
  - s9:
      en: "{1 Nermin} {2 is shy} {3 in class}."
      tr: "{1 Nermin} {3 derste} {2 çekingen}."
    s10:
      en: "{1 She knows} {2 the answers}, {3 but} {4 she is afraid} {5 of mistakes}."
      tr: "{2 Cevapları} {1 biliyor} {3 ama} {5 hata yapmaktan} {4 korkuyor}."
    s11:
      en: "{1 Murat} {2 makes} {3 a lot of them} {4 and} {5 just laughs}."
      tr: "{1 Murat} ise {3 bol bol hata} {2 yapıyor} {4 ve} {5 gülüp geçiyor}."
    s12:
      en: "{1 So} {2 the teacher} {3 puts} {4 the two} {5 at one desk}."
      tr: "{1 Bu yüzden} {2 öğretmen} {4 ikisini} {5 aynı sıraya} {3 oturtuyor}."
    s13:
      en: "{1 They practise} {2 together} {3 in every lesson}."
      tr: "{3 Her derste} {2 birlikte} {1 alıştırma yapıyorlar}."
  - s14:
      en: "{1 On Sunday}, {2 Nermin} {3 calls} {4 Canada}."
      tr: "{1 Pazar günü} {2 Nermin} {4 Kanada’yı} {3 arıyor}."
    s15:
      en: "“{1 What is} {2 your favourite animal}?” {3 she asks} {4 slowly}."
      tr: "“{2 En sevdiğin hayvan} {1 ne}?” {3 diye} {4 ağır ağır} {3 soruyor}."
    s16:
      en: "{1 The answer} {2 takes} {3 ten minutes}."
      tr: "{1 Cevap} {3 on dakika} {2 sürüyor}."
keyWords:
  - { lemma: adult, in: s2 }
  - { lemma: twice, in: s3 }
  - { lemma: understand, in: s5 }
  - { lemma: shy, in: s9 }
  - { lemma: mistake, in: s10 }
  - { lemma: practise, in: s13 }
questions:
  q1:
    ask: Why does Nermin want to learn English?
    options:
      - To find a new job in Canada
      - To help tourists in her city
      - To talk to a child in her family
      - To teach at her son’s school
    answer: C
    evidence: s8
    why: Nermin’in torunu çok az Türkçe biliyor; Nermin de onunla konuşmak istiyor. Turistleri anlamak isteyen ise Murat.
  q2:
    ask: How is Murat different from Nermin?
    options:
      - He doesn’t worry about being wrong.
      - He knows the answers to the questions.
      - He comes to class more often.
      - He likes to work alone.
    answer: A
    evidence: s11
    why: Nermin hata yapmaktan korkuyor, Murat ise hatalarına gülüp geçiyor. Cevapları bilen kişi Murat değil, Nermin.
  q3:
    ask: What can we understand from the end of the text?
    options:
      - The girl cannot hear Nermin.
      - Nermin forgets her question.
      - The girl answers in Turkish.
      - The girl has a lot to say.
    answer: D
    evidence: s16
    why: Tek bir sorunun cevabı on dakika sürüyorsa kızın anlatacak çok şeyi var. Çok az Türkçe bildiği için bu uzun cevabı Türkçe vermiş olamaz.
  g1:
    gap: I go swimming ____ a week, on Mondays and Fridays.
    options: [once, twice, slowly, together]
    answer: B
    why: Pazartesi ve cuma, haftada iki kez eder; bu da “twice a week” diye söylenir. “once” “bir kez” demektir.
  g2:
    gap: Sorry, I often make this ____. Your name is Ann, and I write Anna.
    options: [mistake, lesson, answer, reason]
    answer: A
    why: Bir adı yanlış yazmak hatadır; “make a mistake” “hata yapmak” demektir. “answer” uymaz, çünkü ortada cevaplanan bir soru yok.
allowedSpellings: [Nermin]
