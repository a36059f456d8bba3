id: donkey-librarian
level: A2
position: 16
title: The library with four legs
summary: Ürgüp’te kimse kütüphaneye gelmeyince kütüphaneci kitapları eşeğe yükledi.
topic: education
exams: [YDT]
topicTerms: [donkey, donkeys, librarian, sewing]
paragraphs:
  - s1:
      en: "{1 In 1944}, {2 a young man called Mustafa Güzelgöz} {3 became a librarian} {4 in Ürgüp}."
      tr: "{1 1944’te} {2 Mustafa Güzelgöz adında bir genç} {4 Ürgüp’te} {3 kütüphaneci oldu}."
    s2:
      en: "{1 He opened the doors} {2 every morning}, {3 but} {4 the reading room} {5 stayed empty}."
      tr: "{2 Her sabah} {1 kapıları açıyordu} {3 ama} {4 okuma salonu} {5 boş kalıyordu}."
    s3:
      en: "{1 Most people} {2 lived in villages} {3 and} {4 worked in the fields} {5 all day}."
      tr: "{1 İnsanların çoğu} {2 köylerde yaşıyor} {3 ve} {5 bütün gün} {4 tarlada çalışıyordu}."
    s4:
      en: "{1 They had no time} {2 to walk to town} {3 for a book}."
      tr: "{3 Bir kitap için} {2 kasabaya yürüyecek} {1 vakitleri yoktu}."
      structure: gerund-infinitive
      note: "“to walk to town”, önündeki “time” sözcüğünü açıklar. Türkçede bu açıklama ismin önüne geçer: “kasabaya yürüyecek vakit”."
  - s5:
      en: "{1 Güzelgöz} {2 found} {3 an unusual solution}."
      tr: "{1 Güzelgöz} {3 alışılmadık bir çözüm} {2 buldu}."
    s6:
      en: "{1 He filled} {2 two wooden boxes} {3 with books} {4 and} {5 tied them} {6 to a donkey}."
      tr: "{2 İki tahta sandığı} {3 kitapla} {1 doldurdu} {4 ve} {5 bunları} {6 bir eşeğe} {5 bağladı}."
    s7:
      en: "{1 The animal} {2 could climb} {3 the bad roads} {4 easily}, {5 even in snow}."
      tr: "{1 Hayvan}, {3 bozuk yolları} {5 karda bile} {4 kolayca} {2 tırmanabiliyordu}."
    s8:
      en: "{1 People} {2 borrowed books} {3 in their own village} {4 and} {5 returned them} {6 on his next visit}."
      tr: "{1 İnsanlar} {3 kendi köylerinde} {2 kitap ödünç alıyor} {4 ve} {6 onun bir sonraki gelişinde} {5 bunları geri veriyordu}."
    s9:
      en: "{1 In time}, {2 several donkeys} {3 were carrying books} {4 to more than thirty villages}."
      tr: "{1 Zamanla} {2 birkaç eşek} {4 otuzdan fazla köye} {3 kitap taşır oldu}."
  - s10:
      en: "{1 Women} {2 still} {3 did not come} {4 to the library}, {5 so} {6 he tried something else}."
      tr: "{1 Kadınlar} {2 hâlâ} {4 kütüphaneye} {3 gelmiyordu}, {5 bu yüzden} {6 Güzelgöz başka bir şey denedi}."
    s11:
      en: "{1 He put} {2 some sewing machines} {3 near the bookshelves}."
      tr: "{3 Kitap raflarının yakınına} {2 birkaç dikiş makinesi} {1 koydu}."
    s12:
      en: "{1 There were not enough machines} {2 for everyone}, {3 and} {4 the women} {5 read} {6 while they were waiting}."
      tr: "{2 Herkese} {1 yetecek kadar makine yoktu} {3 ve} {4 kadınlar} {6 beklerken} {5 kitap okuyordu}."
      structure: continuous
      note: "“were waiting” geçmişte süren bir işi anlatır. Özne aynı olduğu için “while they were waiting” tek sözcüğe iner: “beklerken”."
  - s13:
      en: "{1 In 1963}, {2 his work} {3 won} {4 an international prize}."
      tr: "{1 1963’te} {2 çalışmaları} {4 uluslararası bir ödül} {3 kazandı}."
    s14:
      en: "{1 He retired} {2 nine years later}, {3 but} {4 the town} {5 did not forget him}."
      tr: "{2 Dokuz yıl sonra} {1 emekli oldu} {3 ama} {4 kasaba} {5 onu unutmadı}."
    s15:
      en: "{1 Today} {2 Ürgüp has} {3 a statue of him}, {4 and} {5 the donkey} {6 is there too}."
      tr: "{1 Bugün} {2 Ürgüp’te} {3 onun bir heykeli} {2 var} {4 ve} {5 eşek} {6 de orada}."
keyWords:
  - { lemma: unusual, in: s5 }
  - { lemma: solution, in: s5 }
  - { lemma: wooden, in: s6 }
  - { lemma: easily, in: s7 }
  - { lemma: borrow, in: s8 }
  - { lemma: tie, in: s6 }
  - { lemma: retire, in: s14 }
  - { lemma: statue, in: s15 }
questions:
  q1:
    ask: Why did so few people use the library at first?
    options:
      - It was closed in the mornings.
      - It was a long way from their homes and work.
      - It had very few books about farming.
      - They had to pay for every book.
    answer: B
    evidence: s4
    why: İnsanlar köyde yaşayıp tarlada çalışıyordu ve kasabaya yürüyecek vakitleri yoktu. Kütüphane sabahları kapalı değildi; Güzelgöz kapıları her sabah açıyordu.
  q2:
    ask: Why did Güzelgöz get the sewing machines?
    options:
      - To make bags for the books
      - To earn money for more donkeys
      - To sell them in the villages
      - To bring women into the library
    answer: D
    evidence: s10
    why: Kadınlar kütüphaneye gelmediği için yeni bir yol denedi ve makineleri rafların yakınına koydu. Makinelerden para kazandığı metinde geçmiyor.
  q3:
    ask: Which sentence describes Güzelgöz best?
    options:
      - He thought about people’s needs and tried new ideas.
      - He wanted to be famous in other countries.
      - He liked working with animals more than reading.
      - He waited for other people to find an answer.
    answer: A
    evidence: s5
    why: Köylüler için eşeği, kadınlar için dikiş makinelerini düşündü; ikisi de bir ihtiyaçtan doğan yeni fikirlerdi. Uluslararası ödül kazandı ama ün peşinde olduğu söylenmiyor.
  g1:
    gap: I left my pen at home. Can I ____ yours for a minute?
    options: [retire, return, climb, borrow]
    answer: D
    why: Başkasının kalemini kısa süreliğine almak “borrow” ile anlatılır. “return” geri vermektir; henüz alınmamış bir kalem geri verilemez.
  g2:
    gap: We talked about the problem for hours and finally found a ____ to it.
    options: [statue, field, solution, visit]
    answer: C
    why: Bir soruna çözüm bulunur ve “solution” “to” edatını alır. “visit” de “to” ile kullanılır ama bir sorun ziyaret edilmez.
allowedSpellings: [Güzelgöz, tırmanabiliyordu]
