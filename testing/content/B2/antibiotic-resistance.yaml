id: antibiotic-resistance
level: B2
position: 1
title: The medicine that weakens with use
summary: Antibiyotikler neden gücünü yitiriyor ve şirketler neden yenilerini geliştirmiyor?
topic: health
exams: [YDS, YÖKDİL, YDT]
topicTerms: [antibiotic, bacteria, penicillin, microbes]
paragraphs:
  - s1:
      en: "{1 When Alexander Fleming accepted the Nobel Prize} {2 in 1945}, {3sv he ended} {5 his lecture} {4 with a warning}."
      tr: "{1 Alexander Fleming} {2 1945’te} {1 Nobel Ödülü’nü alırken} {5 konuşmasını} {4 bir uyarıyla} {3 bitirdi}."
    s2:
      en: "{1s Anyone who took too little penicillin}, {2 he said}, {3v might teach} {4 the microbes in his body} {5 to survive it}."
      tr: "{2 Ona göre}, {1 gereğinden az penisilin alan biri}, {4 vücudundaki mikroplara} {5 bu ilaca rağmen hayatta kalmayı} {3 öğretebilirdi}."
    s3:
      en: "{1 Eight decades later}, {2s infections} {3 that no longer respond to standard drugs} {4v are estimated to kill} {5 over a million people} {6 a year}."
      tr: "{1 Seksen yıl sonra}, {3 standart ilaçlara artık yanıt vermeyen} {2 enfeksiyonların} {6 yılda} {5 bir milyondan fazla insanı} {4 öldürdüğü tahmin ediliyor}."
      structure: passive
      note: "“are estimated to kill” kalıbını “öldürdüğü tahmin ediliyor” diye okuyun. İngilizcedeki özne (“infections”) Türkçede tamlayan eki alır: “enfeksiyonların”."
  - s4:
      en: "{1 Strictly speaking}, {2s bacteria} {3v learn nothing}."
      tr: "{1 Aslına bakılırsa} {2 bakteriler} {3 hiçbir şey öğrenmez}."
    s5:
      en: "{1 In any large population}, {2s a few cells} {3v may carry} {4 a chance genetic change} {5 that allows them to withstand a particular drug}."
      tr: "{1 Her büyük toplulukta} {2 birkaç hücre}, {5 belirli bir ilaca dayanmalarını sağlayan} {4 rastlantısal bir genetik değişiklik} {3 taşıyabilir}."
    s6:
      en: "{1s Treatment} {2v wipes out} {3 their vulnerable neighbours}, {4 leaving the survivors free to multiply} {5 without competition}."
      tr: "{1 Tedavi} {3 bunların savunmasız komşularını} {2 yok eder}, {4 böylece sağ kalanlar} {5 rakipsiz bir ortamda} {4 serbestçe çoğalabilir}."
      structure: reduced-clause
      note: "Virgülden sonraki “leaving”, ana cümledeki olayın sonucunu verir. Başına “böylece” ekleyerek okuyun."
    s7:
      en: "{1 Moreover}, {2s bacteria} {3v can exchange genes} {4 directly}, {5 so} {6s a defence that evolves in one species} {7v may soon appear} {8 in another}."
      tr: "{1 Üstelik} {2 bakteriler} {4 doğrudan} {3 gen alışverişi yapabilir}; {5 bu yüzden} {6 bir türde gelişen savunma} {7 kısa sürede} {8 bir başkasında} {7 ortaya çıkabilir}."
  - s8:
      en: "{1s The process} {2v is natural}, {3 but} {4s human habits} {5v have accelerated} {6 it} {7 enormously}."
      tr: "{1 Bu süreç} {2 doğaldır}, {3 ancak} {4 insanların alışkanlıkları} {6 onu} {7 muazzam ölçüde} {5 hızlandırmıştır}."
    s9:
      en: "{1s Antibiotics} {2v are routinely prescribed} {3 for colds}, {4 even though they have no effect} {5 on the viruses responsible}."
      tr: "{1 Antibiyotikler}, {5 hastalığa yol açan virüsler üzerinde} {4 hiçbir etkileri olmadığı hâlde} {3 soğuk algınlığı için} {2 rutin olarak reçete ediliyor}."
    s10:
      en: "{1s Vast quantities} {2v are also given} {3 to healthy farm animals}, {4 either to prevent disease in crowded conditions} {5 or to make them grow faster}."
      tr: "{4 Ya kalabalık ortamlarda hastalığı önlemek} {5 ya da daha hızlı büyümelerini sağlamak için} {3 sağlıklı çiftlik hayvanlarına} {2 da} {1 çok büyük miktarlarda ilaç} {2 veriliyor}."
  - s11:
      en: "{1s The obvious answer} {2v would be} {3 to develop new drugs}, {4 yet} {5s many large companies} {6v have abandoned} {7 the search}."
      tr: "{1 Akla ilk gelen çözüm} {3 yeni ilaçlar geliştirmek} {2 olurdu}, {4 ne var ki} {5 birçok büyük şirket} {7 bu arayıştan} {6 vazgeçti}."
    s12:
      en: "{1s A heart medicine} {2v may be taken} {3 daily for decades}, {4 whereas a course of antibiotics} {5 lasts about a week}."
      tr: "{1 Bir kalp ilacı} {3 onlarca yıl boyunca her gün} {2 alınabilir}, {4 oysa bir antibiyotik tedavisi} {5 yaklaşık bir hafta sürer}."
      structure: contrast
      note: "“whereas” iki durumu karşı karşıya koyar. İki yanda neyin kıyaslandığını arayın: burada “decades” ile “a week”."
    s13:
      en: "{1 Worse still for the manufacturer}, {2s doctors} {3v deliberately keep} {4 any powerful new antibiotic} {3 in reserve} {5 for the most severe cases}."
      tr: "{1 Üretici açısından daha da kötüsü}, {2 doktorlar} {4 her yeni ve güçlü antibiyotiği} {5 en ağır vakalar için} {3 bilerek yedekte tutar}."
    s14:
      en: "{1 The more responsibly it is used}, {2 the less money} {3sv it earns}."
      tr: "{1 İlaç ne kadar sorumlu biçimde kullanılırsa} {2 o kadar az para} {3 kazandırır}."
      structure: comparison
      note: "“The more …, the less …” kalıbı “ne kadar … o kadar az …” demektir. İlk yarı koşulu, ikinci yarı sonucu bildirir."
  - s15:
      en: "{1 To give companies an incentive}, {2s England’s health service} {3v has begun paying} {4 a fixed annual fee} {5 for certain antibiotics}, {6 however few doses it needs}."
      tr: "{2 İngiltere’nin sağlık hizmetleri kurumu}, {1 şirketlere bir teşvik sunmak amacıyla}, {6 ne kadar az doza ihtiyaç duyarsa duysun} {5 bazı antibiyotikler için} {4 sabit bir yıllık ücret} {3 ödemeye başladı}."
      structure: concession
      note: "“however” sıfat ya da miktar sözcüğünden önce gelince “ancak” değil, “ne kadar … olursa olsun” anlamındadır."
    s16:
      en: "{1s The arrangement} {2v resembles} {3 the way a city funds its firefighters}, {4 who are paid} {5 even in a week without fires}."
      tr: "{1 Bu düzenleme}, {3 bir şehrin}, {5 yangınsız geçen bir haftada bile} {4 maaş alan} {3 itfaiyecilerini finanse etme biçimine} {2 benziyor}."
keyWords:
  - { lemma: withstand, in: s5 }
  - { lemma: wipe out, in: s6 }
  - { lemma: vulnerable, in: s6 }
  - { lemma: moreover, in: s7 }
  - { lemma: accelerate, in: s8 }
  - { lemma: prescribe, in: s9 }
  - { lemma: whereas, in: s12 }
  - { lemma: deliberately, in: s13 }
  - { lemma: severe, in: s13 }
  - { lemma: incentive, in: s15 }
questions:
  q1:
    ask: Why does the writer say that bacteria “learn nothing”?
    options:
      - They lose their defences once a treatment ends.
      - They are unable to pass useful changes to other species.
      - The drug favours cells that were already protected.
      - The drug kills them before they can react.
    answer: C
    evidence: s5
    why: Bazı hücreler koruyucu değişikliği rastlantıyla önceden taşır; ilaç yalnızca ötekileri eler. Türler arasında aktarım yapamadıkları doğru değildir, metin doğrudan gen alışverişinden söz eder.
  q2:
    ask: Which reason for giving antibiotics to farm animals is mentioned in the text?
    options:
      - To speed up their growth
      - To protect the people who look after them
      - To keep their meat fresh for longer
      - To cure infections caused by viruses
    answer: A
    evidence: s10
    why: Metin iki amaç sayar; biri hastalığı önlemek, öteki daha hızlı büyütmektir. İlaç verilen hayvanlar sağlıklıdır ve antibiyotik virüse etki etmez, yani amaç enfeksiyon tedavisi olamaz.
  q3:
    ask: What can be inferred about a company that develops a powerful new antibiotic?
    options:
      - It will soon face cheaper copies from its rivals.
      - It will be asked to shorten the course of treatment.
      - It will earn most of its income from farmers.
      - It will sell little if doctors act sensibly.
    answer: D
    evidence: s13
    why: Doktorlar yeni ilacı en ağır vakalara sakladığı için sorumlu kullanım düşük satış demektir. Çiftliklerde çok ilaç kullanıldığı söylenir ama yeni ilacın gelirinin oradan geleceğine dair bir bilgi yoktur.
  q4:
    ask: The writer mentions firefighters in order to
    options:
      - stress how quickly an infection can spread
      - explain the idea of paying for something to be available
      - suggest that cities should fund their own hospitals
      - show that public money is sometimes wasted
    answer: B
    evidence: s16
    why: İtfaiyeci yangın çıkmasa da hazır beklediği için maaş alır; sabit ücret de ilacın hazır bulunması için ödenir. Yazar bunu israf olarak değil, şirketleri özendirmenin bir yolu olarak sunar.
  g1:
    gap: The new bridge has been built to ____ winds of up to 200 kilometres an hour without any damage.
    options: [prescribe, withstand, exchange, abandon]
    answer: B
    why: Köprü rüzgâra hasar görmeden “dayanacak” biçimde yapılır. “abandon” terk etmek demektir; rüzgârdan etkilenmemeyi anlatmaz.
  g2:
    gap: Some infections clear up in a few days, ____ others need months of treatment.
    options: [because, unless, despite, whereas]
    answer: D
    why: “Some … others …” iki grubu karşılaştırır, bu yüzden “whereas” gerekir. “despite” da karşıtlık bildirir ama ardından tam cümle alamaz.
  g3:
    gap: If everyone receives the same pay whatever they do, there is little ____ to work harder.
    options: [incentive, permission, warning, resistance]
    answer: A
    why: Ücret değişmiyorsa daha çok çalışmak için “teşvik” yoktur. “permission” da mastar alır ama eşit ücretin izinle bir ilgisi yoktur.
allowedSpellings: [Alexander, hâlde, rüzgâra, rüzgârdan]
