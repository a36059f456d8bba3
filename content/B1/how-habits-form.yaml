id: how-habits-form
level: B1
position: 11
title: Stale popcorn and the power of habit
summary: İnsan bayat patlamış mısırı neden yer? Bir alışkanlık nasıl doğar, nasıl kırılır?
topic: psychology
exams: [YDT, YÖKDİL]
topicTerms: [popcorn]
paragraphs:
  - s1:
      en: "{1s American psychologists} {2 once} {3v handed} {4 free popcorn} {5 to people} {6 entering a cinema}."
      tr: "{1 Amerikalı psikologlar} {2 bir keresinde} {6 sinemaya giren} {5 insanlara} {4 bedava patlamış mısır} {3 dağıttı}."
    s2:
      en: "{1s Some of it} {2v was fresh}, {3 while the rest} {4 had been made} {5 a week earlier} {6 and was stale}."
      tr: "{1 Mısırın bir kısmı} {2 tazeydi}; {3 geri kalanı ise} {5 bir hafta önce} {4 yapılmıştı} {6 ve bayattı}."
    s3:
      en: "{1s Those who rarely bought popcorn} {2v ate less} {3 when it was old}, {4 but} {5s regular buyers} {6v ate} {7 roughly the same quantity} {8 either way}."
      tr: "{1 Nadiren mısır alanlar}, {3 mısır bayat olduğunda} {2 daha az yedi}; {4 ama} {5 düzenli olarak alanlar} {8 her iki durumda da} {7 aşağı yukarı aynı miktarda} {6 yedi}."
    s4:
      en: "{1 When the experiment was repeated} {2 in a meeting room}, {3s even regular buyers} {4v ate} {5 less of the stale food}."
      tr: "{1 Deney} {2 bir toplantı odasında} {1 yinelendiğinde} {3 düzenli olarak mısır alanlar bile} {5 bayat yiyecekten daha az} {4 yedi}."
  - s5:
      en: "{1s A habit} {2v forms} {3 when we repeat} {4 an action} {5 in the same surroundings} {3 and receive} {6 a reward}."
      tr: "{1 Alışkanlık}, {4 bir eylemi} {5 aynı ortamda} {3 yineleyip} {6 bir ödül} {3 aldığımızda} {2 oluşur}."
    s6:
      en: "{1 At first}, {2s the action} {3v needs} {4 a conscious decision}, {5 but} {6s the brain} {7 gradually} {8v links it} {9 to the situation}."
      tr: "{1 Başlangıçta} {2 eylem} {4 bilinçli bir karar} {3 gerektirir}, {5 ama} {6 beyin} {7 yavaş yavaş} {8 onu} {9 içinde bulunulan durumla} {8 ilişkilendirir}."
    s7:
      en: "{1 Ultimately}, {2s a dark room and a big screen} {3v are enough} {4 to trigger} {5 the urge to snack}, {6 whether or not we are hungry}."
      tr: "{1 Sonunda}, {6 aç olsak da olmasak da}, {2 karanlık bir salon ve büyük bir perde} {5 atıştırma dürtüsünü} {4 tetiklemeye} {3 yeter}."
      structure: conditional
      note: "“whether or not” sonucun koşula bağlı olmadığını söyler. Türkçede fiili bir olumlu, bir olumsuz yineleriz: “olsak da olmasak da”."
  - s8:
      en: "{1sv It is often claimed} {2 that} {3 this process} {2 takes} {4 twenty-one days}."
      tr: "{3 Bu sürecin} {4 yirmi bir gün} {2 sürdüğü} {1 sık sık ileri sürülür}."
      structure: passive
      note: "“It is claimed that” iddianın sahibini söylemez. Önce “that” sonrasını çevirin, cümleyi “ileri sürülür” diye bitirin."
    s9:
      en: "{1s Ninety-six volunteers} {2v took part in} {3 a London study} {4 that measured how long it really takes}."
      tr: "{3 Londra’da yapılan} ve {4 bunun gerçekte ne kadar sürdüğünü ölçen} {3 bir araştırmaya} {1 doksan altı gönüllü} {2 katıldı}."
    s10:
      en: "{1s Each participant} {2v chose} {3 one daily activity}, {4 such as drinking water with lunch} {5 or running before dinner}."
      tr: "{1 Her katılımcı}, {4 öğle yemeğinde su içmek} {5 ya da akşam yemeğinden önce koşmak} {4 gibi} {3 günlük bir etkinlik} {2 seçti}."
    s11:
      en: "{1s The new routine} {2 typically} {3v became automatic} {4 after about sixty-six days}, {5 although the time varied} {6 enormously} {7 from person to person}."
      tr: "{5 Süre} {7 kişiden kişiye} {6 çok büyük ölçüde} {5 değişse de} {1 yeni rutin} {2 genellikle} {4 yaklaşık altmış altı gün sonra} {3 otomatikleşti}."
    s12:
      en: "{1s Missing a single day} {2v made almost no difference} {3 to the outcome}."
      tr: "{1 Tek bir günü kaçırmak} {3 sonuç açısından} {2 neredeyse hiç fark yaratmadı}."
      structure: gerund-infinitive
      note: "Cümle başındaki “Missing” burada “-mek” anlamı verir ve özneyi kurar: “kaçırmak”. Ana fiil “made”."
  - s13:
      en: "{1sv It is hard} {2 to get rid of} {3 an unwanted habit} {4 by willpower alone}, {5 because it starts} {6 before we even think}."
      tr: "{3 İstenmeyen bir alışkanlıktan} {4 yalnızca iradeyle} {2 kurtulmak} {1 zordur}, {5 çünkü alışkanlık} {6 biz daha düşünmeden} {5 başlar}."
    s14:
      en: "{1s A more promising strategy} {2v is to change} {3 the situation} {4 so that} {5 the action} {4 takes} {6 more effort}."
      tr: "{1 Daha umut verici bir strateji}, {5 eylem} {6 daha çok çaba} {4 gerektirsin diye} {3 koşulları} {2 değiştirmektir}."
    s15:
      en: "{1 In a second cinema experiment}, {2s some people} {3v were instructed} {4 to eat with their weaker hand} {5 instead of their usual one}."
      tr: "{1 İkinci bir sinema deneyinde} {2 bazı kişilere}, {5 her zaman kullandıkları el yerine} {4 daha zayıf olan elleriyle yemeleri} {3 söylendi}."
      structure: passive
      note: "“were instructed” yapısında özne söyleyen değil, kendisine söylenendir. Bu yüzden “some people” Türkçede “bazı kişilere” olur."
    s16:
      en: "{1s The clumsy movement} {2v disrupted} {3 the habit}, and {4s more of the week-old popcorn} {5v stayed} {6 in the box}."
      tr: "{1 Bu acemice hareket} {3 alışkanlığı} {2 kesintiye uğrattı} ve {4 bir haftalık mısırın daha büyük bölümü} {6 kutuda} {5 kaldı}."
keyWords:
  - { lemma: roughly, in: s3 }
  - { lemma: surroundings, in: s5 }
  - { lemma: reward, in: s5 }
  - { lemma: trigger, in: s7 }
  - { lemma: take part in, in: s9 }
  - { lemma: vary, in: s11 }
  - { lemma: get rid of, in: s13 }
  - { lemma: promising, in: s14 }
  - { lemma: effort, in: s14 }
  - { lemma: instead of, in: s15 }
questions:
  q1:
    ask: What does the result in the meeting room suggest?
    options:
      - People eat less when others can see them.
      - Regular buyers cannot tell fresh food from old.
      - The habit depended on the place.
      - Popcorn loses its taste faster in a bright room.
    answer: C
    evidence: s4
    why: Sinemada bayat mısırı yiyenler toplantı odasında daha az yedi; demek ki davranışı başlatan mekândı. Bayatı tazeden ayıramasalardı toplantı odasında da aynı miktarı yerlerdi.
  q2:
    ask: What did the London study find?
    options:
      - Missing one day did little harm to the process.
      - Most people needed about three weeks to form a habit.
      - Evening habits formed sooner than lunchtime ones.
      - The volunteers all progressed at a similar speed.
    answer: A
    evidence: s12
    why: Tek bir günü kaçırmak sonucu neredeyse hiç etkilemedi. Üç hafta, yani yirmi bir gün, araştırmanın bulgusu değil, yaygın bir iddiadır; bulunan süre yaklaşık altmış altı gündür.
  q3:
    ask: What would the writer probably advise someone who checks their phone too often?
    options:
      - Promise yourself each morning to be stronger.
      - Give yourself a prize after twenty-one days.
      - Check it in the same place every time.
      - Keep it somewhere that is difficult for you to reach.
    answer: D
    evidence: s14
    why: Yazar, eylemi zahmetli kılacak biçimde koşulları değiştirmeyi öneriyor; telefonu uzağa koymak bunun bir örneği. Kendine söz vermek ise yalnızca iradeye dayanır ve metin bunu yetersiz buluyor.
  g1:
    gap: Ticket prices ____ from city to city, so check them before you travel.
    options: [trigger, vary, receive, repeat]
    answer: B
    why: “vary from city to city” şehirden şehre farklılık göstermek demektir. “repeat” fiyatların aynı kaldığını düşündürür; o zaman önceden bakmaya gerek olmazdı.
  g2:
    gap: There was no sugar in the house, so I used honey ____ it.
    options: [as well as, according to, in front of, instead of]
    answer: D
    why: Şeker olmadığı için bal onun yerine kullanılmış. “as well as” ikisinin birlikte kullanıldığını söylerdi, oysa evde şeker yok.
allowedSpellings: [mekândı, ayıramasalardı]
