id: baghdad-translation-movement
level: C1
position: 27
title: Why Baghdad wanted Greek books
summary: Abbasiler iki yüzyıl boyunca Yunan bilimini Arapçaya neden ve nasıl çevirtti?
topic: history
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [caliph, manuscript]
paragraphs:
  - s1:
      en: "{1 Between the eighth and tenth centuries}, {2s most of the Greek science and philosophy} {3 still obtainable in the Near East} {4v was rendered into Arabic}, {5 along with Persian and Indian works}."
      tr: "{1 Sekizinci ve onuncu yüzyıllar arasında}, {3 Yakın Doğu’da hâlâ bulunabilen} {2 Yunan bilim ve felsefesinin büyük bölümü}, {5 İran ve Hint eserleriyle birlikte} {4 Arapçaya çevrildi}."
      senses: [render.v.translate]
    s2:
      en: "{1 According to a famous story}, {2s the enterprise} {3v began} {4 when Aristotle appeared in a dream} {5 to the Abbasid caliph al-Mamun}."
      tr: "{1 Ünlü bir anlatıya göre} {2 bu girişim}, {4 Aristoteles’in} {5 Abbasi halifesi Memun’un} {4 rüyasına girmesiyle} {3 başlamıştır}."
    s3:
      en: "{1 In reality} {2sv it was already under way} {3 in the reign of his great-grandfather}, {4 the founder of Baghdad}, and {5s its motives} {6v were largely pragmatic}."
      tr: "{1 Gerçekte ise} {2 girişim}, {3 halifenin} {4 Bağdat’ı kuran} {3 büyük dedesinin saltanatında} {2 çoktan başlamıştı} ve {5 ardındaki nedenler} {6 büyük ölçüde uygulamaya dönüktü}."
  - s4:
      en: "{1s An empire stretching from North Africa to Central Asia} {2v needed} {3 geometry for surveying land}, {4 arithmetic for calculating revenue} {5 and logic for refuting religious opponents}."
      tr: "{1 Kuzey Afrika’dan Orta Asya’ya uzanan bir imparatorluk}, {3 arazi ölçmek için geometriye}, {4 devlet gelirlerini hesaplamak için aritmetiğe} {5 ve din konusundaki hasımlarının savlarını çürütmek için mantığa} {2 ihtiyaç duyuyordu}."
    s5:
      en: "{1 Having seized power by force}, {2s the dynasty} {3v may also have sought} {4 legitimacy} {5 by posing as heir to the Persian kings}, {6 who were remembered as collectors of learning}."
      tr: "{1 İktidarı zorla ele geçirmiş olan} {2 hanedan}, {6 bilgi derleyicileri olarak anılan} {5 Pers krallarının vârisi gibi görünerek} {4 meşruiyet} {3 de aramış olabilir}."
      structure: modal-perfect
      note: "“may have sought” geçmişe dair bir olasılıktır: “aramış olabilir”. “sought”, “seek” fiilinin üçüncü biçimidir."
    s6:
      en: "{1s Paper}, {2 a Chinese invention then spreading westwards}, {3v made} {4 books} {3 cheap enough} {5 for bookshops to flourish}."
      tr: "{2 O sıralar batıya yayılmakta olan Çin icadı} {1 kâğıt}, {4 kitapları} {5 kitapçıların gelişip çoğalmasına} {3 yetecek kadar ucuzlattı}."
      structure: apposition
      note: "İki virgül arasındaki öbek “Paper” sözcüğünü tanımlar. “spreading” ana fiil değildir; yüklem ikinci virgülden sonraki “made” sözcüğüdür."
  - s7:
      en: "{1s Popular accounts} {2v locate the work} {3 in a grand academy, the House of Wisdom}, {4 although the sources suggest little more} {5 than a palace library}."
      tr: "{4 Kaynaklar} {5 bir saray kütüphanesinden} {4 pek fazlasına işaret etmese de} {1 popüler anlatılar} {2 bu çalışmaların} {3 görkemli bir akademide, Bilgelik Evi’nde} {2 yapıldığını söyler}."
    s8:
      en: "{1v It was} {2s a wide circle of private patrons}, {3 including officials, physicians and merchants}, {1 that kept} {4 the translators} {1 in business} {5 for two hundred years}."
      tr: "{4 Çevirmenlerin} {5 iki yüz yıl boyunca} {1 iş bulmasını sağlayan şey}, {3 aralarında memurların, hekimlerin ve tüccarların da bulunduğu} {2 geniş bir özel hami çevresi} {1 oldu}."
      structure: cleft
      note: "“It was … that” çerçevesindeki “It” hiçbir şeyi karşılamaz. Yapı, önceki cümledeki akademinin yerine asıl etkeni, hamileri koyar."
    s9:
      en: "{1s The best-known translator}, {2 the Christian doctor Hunayn ibn Ishaq}, {3v searched} {4 Syria, Palestine and Egypt} {5 for a single treatise by Galen} and {6v managed to procure} {7 only half of it}."
      tr: "{1 Çevirmenlerin en tanınmışı olan} {2 Hristiyan hekim Huneyn bin İshak}, {5 Galen’in tek bir risalesini bulmak için} {4 Suriye’yi, Filistin’i ve Mısır’ı} {3 taradı} ve {7 ancak yarısını} {6 temin edebildi}."
    s10:
      en: "{1 Wherever he could}, {2sv he collated} {3 several manuscripts} {4 to remove copying mistakes}, {5v and then translated} {6 the sense of each sentence} {7 instead of producing a literal version}."
      tr: "{1 Olanak buldukça}, {4 kopyalama hatalarını ayıklamak için} {3 birkaç el yazmasını} {2 karşılaştırır}, {5 ardından} {7 sözcüğü sözcüğüne bir çeviri yapmak yerine} {6 her cümlenin anlamını} {5 aktarırdı}."
  - s11:
      en: "{1s Western histories} {2v have tended to cast} {3 these scholars} {4 as intermediaries} {5 who merely stored Greek thought} {6 until Europe was ready to take it back}."
      tr: "{1 Batılı tarih kitapları} {3 bu bilginleri}, {5 Yunan düşüncesini} {6 Avrupa onu geri almaya hazır olana dek} {5 saklamakla yetinen} {4 aracılar olarak} {2 gösterme eğiliminde olmuştur}."
    s12:
      en: "{1 Far from being passive recipients}, {2 however}, {3s those who commissioned translations} {4v were often researchers} {5 who needed a particular book} {6 to solve a problem of their own}."
      tr: "{2 Oysa} {3 çeviri ısmarlayanlar}, {1 edilgen alıcılar olmak şöyle dursun}, {4 çoğu zaman} {6 kendi uğraştıkları bir problemi çözmek için} {5 belirli bir kitaba ihtiyaç duyan} {4 araştırmacılardı}."
      structure: contrast
      note: "“Far from + -ing” uzaklık anlatmaz; ardından geleni reddeder: “… olmak şöyle dursun”. Doğru olan, ana cümlede söylenir."
    s13:
      en: "{1s Astronomers in Baghdad} {2v checked} {3 Ptolemy’s figures} {4 against fresh observations} {5v and corrected them}, {6 while physicians recorded cases} {7 in which Galen appeared to be wrong}."
      tr: "{1 Bağdat’taki gök bilimciler} {3 Batlamyus’un rakamlarını} {4 yeni gözlemlerle} {2 sınayıp} {5 düzeltti}; {6 hekimler ise} {7 Galen’in yanılmış göründüğü} {6 vakaları kaydetti}."
    s14:
      en: "{1 If demand for translations dwindled} {2 around the year 1000}, {3sv it was probably because} {4 the books most worth reading} {5 were by then being written in Arabic}."
      tr: "{2 1000 yılı dolaylarında} {1 çeviri talebi giderek azaldıysa}, {3 bunun nedeni büyük olasılıkla} {4 okunmaya en değer kitapların} {5 artık Arapça yazılıyor} {3 olmasıydı}."
      structure: conditional
      note: "Buradaki “If” bir varsayım kurmaz; talep gerçekten azalmıştır. “If …, it was because …” bilinen bir olgunun nedenini açıklar."
keyWords:
  - { lemma: render, in: s1 }
  - { lemma: pragmatic, in: s3 }
  - { lemma: revenue, in: s4 }
  - { lemma: refute, in: s4 }
  - { lemma: legitimacy, in: s5 }
  - { lemma: flourish, in: s6 }
  - { lemma: patron, in: s8 }
  - { lemma: procure, in: s9 }
  - { lemma: literal, in: s10 }
  - { lemma: intermediary, in: s11 }
  - { lemma: commission, in: s12 }
  - { lemma: dwindle, in: s14 }
questions:
  q1:
    ask: What does the writer indicate about the story of the caliph’s dream?
    options:
      - It was invented by religious opponents
      - It confuses Aristotle with Galen
      - It dates the beginning of the movement too late
      - It exaggerates the practical aims of the Abbasid rulers
    answer: C
    evidence: s3
    why: Çeviriler Memun’dan kuşaklar önce, büyük dedesinin zamanında başlamıştı. Faydacı amaçları öne çıkaran rüya anlatısı değil, yazarın kendisidir.
  q2:
    ask: According to the text, the movement lasted so long because
    options:
      - many individuals were prepared to pay for it
      - a state academy trained each new generation of translators
      - Persian kings continued to send books
      - manuscripts were easy to find in Syria
    answer: A
    evidence: s8
    why: Çevirmenlere iki yüz yıl iş sağlayan, geniş bir özel hami çevresiydi. Büyük akademi imgesini yazar, kaynakların desteklemediği bir anlatı olarak sunar.
  q3:
    ask: It can be inferred that Hunayn ibn Ishaq
    options:
      - shortened books that he found too long
      - thought Galen’s theories out of date
      - valued speed above accuracy
      - did not trust any one copy of a text to be correct
    answer: D
    evidence: s10
    why: Kopyalama hatalarını ayıklamak için birkaç nüshayı karşılaştırması, tek nüshaya güvenmediğini gösterir. Risalenin yarım kalması onu kısaltmasından değil, tamamını bulamamasındandır.
  q4:
    ask: The writer interprets the end of the movement as a sign that
    options:
      - Europe had begun to buy up the remaining manuscripts
      - local scholarship had outgrown its sources
      - patrons had lost interest in science
      - readers had learnt enough Greek to manage alone
    answer: B
    evidence: s14
    why: En değerli kitaplar artık Arapça yazıldığı için çeviriye gerek azalmıştı. Azalan, bilime duyulan ilgi değil, çeviri talebidir.
  g1:
    gap: The lawyer produced hotel records to ____ the accusation, and her client was cleared at once.
    options: [procure, commission, render, refute]
    answer: D
    why: Müvekkil aklandığına göre kayıtlar suçlamayı çürütmüştür (“refute”). “procure” bir şeyi temin etmek demektir ve suçlamayla kullanılmaz.
  g2:
    gap: As their savings ____, the couple were forced to sell first the car and then the house.
    options: [dwindled, flourished, stretched, accumulated]
    answer: A
    why: Arabayı ve evi satmak zorunda kalanların birikimi giderek azalıyordur (“dwindled”). “accumulated” birikimin arttığını söylerdi.
  g3:
    gap: Since the two leaders refused to meet, a Swiss diplomat acted as their ____, carrying messages between them.
    options: [patron, intermediary, opponent, heir]
    answer: B
    why: İki taraf arasında haber taşıyan kişi aracıdır (“intermediary”). “patron” parasıyla ya da nüfuzuyla destek olan hamidir.
allowedSpellings: [Abbasiler, al, Mamun, vârisi, kâğıt, ibn]
