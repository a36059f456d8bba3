id: strength-of-weak-ties
level: C1
position: 7
title: The usefulness of people we barely know
summary: İş ararken uzak tanıdıklar neden yakın dostlardan daha çok işe yarayabiliyor?
topic: society
exams: [YDS, YÖKDİL, TOEFL]
paragraphs:
  - s1:
      en: "{1s Anyone in need of a job} {2v might reasonably turn} {3 first to relatives and intimate friends}, {4 who have the strongest motive to help}."
      tr: "{1 İşe ihtiyacı olan herkes}, {2 haklı olarak} {3 önce}, {4 yardım etmek için en güçlü nedene sahip olan} {3 akrabalarına ve yakın dostlarına} {2 başvurabilir}."
    s2:
      en: "{1 Yet} {2 when} {6 the sociologist Mark Granovetter} {2 interviewed professionals near Boston} {3 who had found work through personal contacts}, {4sv he uncovered} {5 a pattern that defied this logic}."
      tr: "{1 Oysa} {6 sosyolog Mark Granovetter}, {2 Boston yakınlarında} {3 kişisel bağlantıları sayesinde iş bulmuş} {2 meslek sahipleriyle görüştüğünde} {5 bu mantığa ters düşen bir örüntü} {4 ortaya çıkardı}."
    s3:
      en: "{1s Only about one in six} {2v had been seeing} {3 the helpful person} {4 frequently}; {5s the rest} {8v were indebted} {6 to former colleagues, old classmates and other acquaintances} {7 with whom contact was sporadic}."
      tr: "{1 Bunların yalnızca altıda bir kadarı} {3 kendisine yardım eden kişiyle} {4 sık sık} {2 görüşüyordu}; {5 geri kalanlar} ise {8 işlerini} {7 arada bir temas kurdukları} {6 eski iş arkadaşlarına, eski sınıf arkadaşlarına ve başka tanıdıklara} {8 borçluydu}."
  - s4:
      en: "{1s His explanation}, {2 published in 1973}, {3v had} {5 less} {3 to do} {5 with goodwill than} {4 with the structure of social networks}."
      tr: "{2 1973’te yayımlanan} {1 açıklaması}, {5 iyi niyetten çok} {4 toplumsal ağların yapısıyla} {3 ilgiliydi}."
      structure: comparison
      note: "“less to do with A than with B” kalıbında ağırlık B’dedir: “A’dan çok B ile ilgili”."
    s5:
      en: "{1 Because our close friends tend to know one another}, {2s their circles} {3v overlap} {4 with ours}, and {5s whatever news they bring} {6v is likely to be redundant}."
      tr: "{1 Yakın dostlarımız genellikle birbirini tanıdığından} {2 onların çevreleri} {4 bizimkiyle} {3 örtüşür} ve {5 getirdikleri her haber} {6 büyük olasılıkla gereksiz bir tekrardır}."
    s6:
      en: "{1s An acquaintance}, {2 by contrast}, {3v mingles} {4 with people we never meet} and {5v may therefore hear} {7 of a vacancy} {6 that would otherwise have escaped our notice}."
      tr: "{2 Buna karşılık} {1 bir tanıdık}, {4 bizim hiç karşılaşmadığımız insanlarla} {3 bir araya gelir} ve {5 bu nedenle}, {6 aksi hâlde gözümüzden kaçacak} {7 açık bir kadrodan} {5 haberdar olabilir}."
      structure: conditional
      note: "“otherwise” söylenmemiş bir koşulun yerini tutar: “o tanıdık olmasaydı”. “would have escaped” bu yüzden kullanılmıştır."
    s7:
      en: "{1 It is} {5 across such slender bridges} {1 that} {2s rumours, techniques and opportunities} {3v are disseminated} {4 from one cluster of people to another}."
      tr: "{2 Söylentiler, teknikler ve fırsatlar} {4 bir insan kümesinden ötekine} {1 işte} {5 böyle incecik köprüler üzerinden} {3 yayılır}."
      structure: cleft
      note: "“It is” ile “that” arasına bu kez bir edat öbeği alınmıştır. Türkçede aynı vurguyu “işte” sözcüğü ve yükleme yakınlık sağlar."
    s8:
      en: "{1sv It follows that} {2 a neighbourhood of close-knit but insular groups} {3 may be fragmented as a whole}, {4 however great the solidarity within each}."
      tr: "{1 Buradan şu sonuç çıkar}: {2 Kenetlenmiş ama dışa kapalı gruplardan oluşan bir mahalle}, {4 her grubun içindeki dayanışma ne kadar büyük olursa olsun}, {3 bütün olarak parçalanmış olabilir}."
      structure: concession
      note: "Ardından sıfat gelen “however” “ancak” değil, “ne kadar … olursa olsun” demektir. Burada “solidarity” öznesinin fiili (“may be”) de düşmüştür."
  - s9:
      en: "{1 For decades} {2s the theory} {3v was open to the objection} {5 that} {4 capable, outgoing people} {5 might simply collect} {6 both more acquaintances and more offers}."
      tr: "{2 Kuram} {1 onlarca yıl boyunca}, {4 yetenekli ve girişken insanların} {5 zaten} {6 hem daha çok tanıdık hem daha çok teklif} {5 topluyor olabileceği} {3 itirazına açık kaldı}."
    s10:
      en: "{1s Firmer evidence} {2v arrived} {3 in 2022}, {4 from experiments} {5 in which LinkedIn had varied at random} {6 the contacts it recommended} {7 to some twenty million users}."
      tr: "{1 Daha sağlam kanıtlar} {3 2022’de}, {5 LinkedIn’in} {7 yaklaşık yirmi milyon kullanıcıya} {6 önerdiği bağlantıları} {5 rastgele değiştirdiği} {4 deneylerden} {2 geldi}."
    s11:
      en: "{1s Weak ties} {2v did enhance} {3 job mobility}, {4 though only up to a point}: {5 moderately weak connections proved more fruitful} {6 than either close friends or virtual strangers}."
      tr: "{1 Zayıf bağlar} {3 iş hareketliliğini} {2 gerçekten de artırıyordu}, {4 ama yalnızca bir noktaya kadar}: {5 Orta derecede zayıf bağlantılar}, {6 hem yakın dostlardan hem de neredeyse yabancı sayılacak kişilerden} {5 daha verimli çıktı}."
  - s12:
      en: "{1s The advantage} {2v is not universal}, {3 for much depends on} {4 what the job seeker requires from a contact}."
      tr: "{1 Bu üstünlük} {2 her yerde geçerli değildir}; {3 çünkü pek çok şey}, {4 iş arayan kişinin bir bağlantıdan ne beklediğine} {3 bağlıdır}."
    s13:
      en: "{1s Research in China}, {2 covering a period} {3 when posts were allocated by officials}, {4v found} {5 that people relied predominantly on strong ties}."
      tr: "{1 Çin’de yapılan} ve {3 kadroların yetkililerce dağıtıldığı} {2 bir dönemi kapsayan} {1 araştırmalar}, {5 insanların ağırlıklı olarak güçlü bağlara başvurduğunu} {4 saptamıştır}."
    s14:
      en: "{1s Passing on a piece of news} {2v costs next to nothing}, {3 whereas bending the rules for someone} {4 entails a risk} {5 that few would run for an old classmate}."
      tr: "{1 Bir haberi iletmenin} {2 bedeli yok denecek kadar azdır}; {3 oysa biri için kuralları esnetmek}, {5 pek az kişinin eski bir sınıf arkadaşı uğruna göze alacağı} {4 bir riski beraberinde getirir}."
      structure: idiom
      note: "“next to nothing” “neredeyse hiç” demektir. “run” fiilinin nesnesi de önceki “risk” sözcüğüdür: “run a risk”, riski göze almak."
keyWords:
  - { lemma: defy, in: s2 }
  - { lemma: indebted, in: s3 }
  - { lemma: acquaintance, in: s3 }
  - { lemma: sporadic, in: s3 }
  - { lemma: overlap, in: s5 }
  - { lemma: redundant, in: s5 }
  - { lemma: mingle, in: s6 }
  - { lemma: vacancy, in: s6 }
  - { lemma: disseminate, in: s7 }
  - { lemma: insular, in: s8 }
  - { lemma: at random, in: s10 }
  - { lemma: predominantly, in: s13 }
questions:
  q1:
    ask: According to Granovetter, why are close friends often of limited help in finding work?
    options:
      - They may be competing for the same posts
      - They mostly know what we already know
      - They are too aware of our weaknesses
      - They have less goodwill than we assume
    answer: B
    evidence: s5
    why: Yakın dostların çevresi bizimkiyle örtüştüğü için getirdikleri haber yeni değildir. Açıklama iyi niyetin eksikliğine değil, ağın yapısına dayanır.
  q2:
    ask: The LinkedIn experiments were important because they
    options:
      - showed that the weakest ties are the most valuable
      - revealed that outgoing people receive more offers
      - confirmed that one user in six finds work through friends
      - separated the effect of contacts from that of personal qualities
    answer: D
    evidence: s10
    why: Öneriler rastgele değiştirildiği için sonuç yetenekle ya da girişkenlikle açıklanamaz. En verimli bağlar ise en zayıfları değil, orta derecede zayıf olanlardır.
  q3:
    ask: In the third paragraph, “virtual strangers” are people whom one
    options:
      - hardly knows
      - has met only online
      - has reason to distrust
      - used to work with
    answer: A
    evidence: s11
    why: “virtual” burada “neredeyse” anlamındadır; bağın en zayıf ucunu anlatır. LinkedIn’den söz edilmesi “sanal” anlamını çağrıştırır, ama karşılaştırılan şey yakınlık derecesidir.
  q4:
    ask: What does the research in China suggest?
    options:
      - Officials tend to have more acquaintances than other people
      - News of vacancies travels slowly in very large societies
      - Close bonds count for more when a real favour is needed
      - Old classmates are the contacts most willing to bend rules
    answer: C
    evidence: s14
    why: Gereken şey haber değil de riskli bir kayırma olunca insanlar güçlü bağlara başvurur. Metne göre eski bir sınıf arkadaşı için bu riski pek az kişi alır.
  g1:
    gap: Bus services to the village are ____, with two in one hour and then none for days.
    options: [sporadic, indebted, intimate, fruitful]
    answer: A
    why: Bazen gelip bazen günlerce gelmeyen otobüsler düzensizdir (“sporadic”). “fruitful” verimli demektir ve anlatılan aksaklıkla çelişir.
  g2:
    gap: The two courses ____ so much that students who take both hear the same material twice.
    options: [defy, disseminate, overlap, vary]
    answer: C
    why: Aynı konular iki kez işleniyorsa dersler örtüşüyordur (“overlap”). “vary” farklılaşmak demektir ve bunun tersini söyler.
  g3:
    gap: Her retirement created a ____ on the board, for which twelve people have applied.
    options: [cluster, motive, solidarity, vacancy]
    answer: D
    why: Emeklilikle boşalan ve başvuru alan yer bir açık kadrodur (“vacancy”). “motive” güdü demektir; güdüye başvuru yapılmaz.
allowedSpellings: [hâlde, örtüşüyordur]
