id: phone-finds-position
level: B1
position: 4
title: How does your phone know where you are?
summary: Haritadaki mavi noktanın ardında uydular ve şaşmaz saatler var.
topic: technology
exams: [YDT, YÖKDİL]
topicTerms: [GPS]
paragraphs:
  - s1:
      en: "{1s The blue dot} {2 on your phone’s map} {3v depends on} {4 clocks that are flying through space}."
      tr: "{2 Telefonunuzun haritasındaki} {1 mavi nokta}, {4 uzayda uçan saatlere} {3 bağlıdır}."
    s2:
      en: "{1sv They are carried} {2 by about thirty GPS satellites}, {3 which orbit} {4 approximately 20,000 kilometres above the Earth}."
      tr: "{1 Bu saatler}, {4 Dünya’nın yaklaşık 20.000 kilometre üzerinde} {3 yörüngede dönen} {2 otuz kadar GPS uydusu tarafından} {1 taşınır}."
      structure: passive
      note: "Edilgen cümlede işi yapan “by” sözcüğünden sonra gelir: taşıyanlar uydulardır. “They” ise önceki cümledeki saatlerdir."
    s3:
      en: "{1s Each satellite} {2 constantly} {3v transmits} {4 a radio message} {5 giving its position and the exact time}."
      tr: "{1 Her uydu} {2 sürekli olarak}, {5 kendi konumunu ve tam saati bildiren} {4 bir radyo mesajı} {3 gönderir}."
    s4:
      en: "{1s Your phone} {2v merely listens}, {3 so} {4s the satellites} {5v have no idea} {6 who is using them}."
      tr: "{1 Telefonunuz} {2 yalnızca dinler}; {3 dolayısıyla} {4 uyduların}, {6 kendilerini kimin kullandığından} {5 haberi yoktur}."
  - s5:
      en: "{1 Although radio waves travel} {2 at the speed of light}, {3s the message} {4v arrives} {5 with a slight delay}."
      tr: "{1 Radyo dalgaları} {2 ışık hızında} {1 yol alsa da} {3 mesaj} {5 küçük bir gecikmeyle} {4 ulaşır}."
    s6:
      en: "{1 From this delay}, {2s a chip inside the device} {3v calculates} {4 how far away the satellite is}."
      tr: "{2 Cihazın içindeki bir çip}, {1 bu gecikmeden yola çıkarak} {4 uydunun ne kadar uzakta olduğunu} {3 hesaplar}."
      structure: noun-clause
      note: "“how far away …” burada soru sormaz, “calculates” fiilinin nesnesidir. Bu yüzden “is” sondadır; Türkçesi “ne kadar uzakta olduğunu” olur."
    s7:
      en: "{1s One measurement} {2v is not sufficient}, {3 because} {4 countless places} {5 are the same distance} {6 from that satellite}."
      tr: "{1 Tek bir ölçüm} {2 yeterli değildir}, {3 çünkü} {4 sayısız yer} {6 o uyduya} {5 aynı uzaklıktadır}."
    s8:
      en: "{1 With three measurements}, {2s the phone} {3v could determine} {4 your location} {5 if its own clock were perfect}."
      tr: "{2 Telefon}, {5 kendi saati kusursuz olsaydı} {1 üç ölçümle} {4 konumunuzu} {3 belirleyebilirdi}."
      structure: conditional
      note: "“if … were” gerçeğe aykırı bir durumu anlatır. Buradan telefonun saatinin aslında kusursuz olmadığını anlamalısınız."
    s9:
      en: "{1 However}, {2s the atomic clocks used in satellites} {3v are far too big and expensive} {4 for a phone}."
      tr: "{1 Ancak} {2 uydularda kullanılan atom saatleri}, {4 bir telefon için} {3 fazlasıyla büyük ve pahalıdır}."
    s10:
      en: "{1s An error} {2 of just one millionth of a second} {3v would change} {4 the measured distance} {5 by 300 metres}."
      tr: "{2 Saniyenin yalnızca milyonda biri kadar} {1 bir hata}, {4 ölçülen uzaklığı} {5 300 metre} {3 değiştirirdi}."
    s11:
      en: "{1 For this reason}, {2s the phone} {3v uses} {4 a fourth satellite} {5 to adjust its cheap clock}."
      tr: "{1 Bu nedenle} {2 telefon}, {5 ucuz saatini ayarlamak için} {4 dördüncü bir uydudan} {3 yararlanır}."
  - s12:
      en: "{1 Under an open sky}, {2s the result} {3v is} {4 typically} {3 accurate} {5 to about five metres}."
      tr: "{1 Açık alanda} {2 sonuç} {4 genellikle} {5 yaklaşık beş metrelik bir hata payıyla} {3 doğrudur}."
    s13:
      en: "{1 In city centres}, {2 though}, {3s signals} {4v bounce off skyscrapers} and {5v take a longer route} {6 to the receiver}."
      tr: "{1 Şehir merkezlerinde} {2 ise} {3 sinyaller} {4 gökdelenlerden yansır} ve {6 alıcıya} {5 daha uzun bir yoldan gelir}."
    s14:
      en: "{1sv That is why} {2 the dot} {3 occasionally} {4 jumps} {5 to the wrong side of the street}."
      tr: "{2 Noktanın} {3 ara sıra} {5 sokağın yanlış tarafına} {4 sıçraması} {1 bu yüzdendir}."
      structure: cause-result
      note: "“That is why” sonucu başlatır; neden bir önceki cümlededir. “That is because” olsaydı ardından neden gelirdi."
    s15:
      en: "{1 Indoors}, {2 where roofs and concrete walls block the signals}, {3s the phone} {4v looks for} {5 other clues}."
      tr: "{2 Çatıların ve beton duvarların sinyalleri engellediği} {1 kapalı alanlarda} {3 telefon} {5 başka ipuçları} {4 arar}."
    s16:
      en: "{1sv It detects} {2 nearby wireless networks} and {3v looks them up} {4 in a database of known locations}."
      tr: "{2 Yakındaki kablosuz ağları} {1 algılar} ve {4 bilinen konumların bulunduğu bir veri tabanında} {3 bunları arar}."
    s17:
      en: "{1 In a shopping centre}, {2s your dot} {3v may owe} {4 more} {5 to a restaurant’s internet} {4 than to anything in space}."
      tr: "{1 Bir alışveriş merkezinde} {2 noktanız}, yerini {4 uzaydaki herhangi bir şeyden çok} {5 bir restoranın internetine} {3 borçlu olabilir}."
keyWords:
  - { lemma: depend on, in: s1 }
  - { lemma: approximately, in: s2 }
  - { lemma: slight, in: s5 }
  - { lemma: device, in: s6 }
  - { lemma: calculate, in: s6 }
  - { lemma: sufficient, in: s7 }
  - { lemma: error, in: s10 }
  - { lemma: adjust, in: s11 }
  - { lemma: occasionally, in: s14 }
  - { lemma: clue, in: s15 }
questions:
  q1:
    ask: Why does a phone need a fourth satellite?
    options:
      - One of the other three may be hidden by a building.
      - It has to send its position back into space.
      - Its own timekeeping is not good enough.
      - The satellites’ clocks often disagree.
    answer: C
    evidence: s11
    why: Telefonun ucuz saati kusursuz değildir; dördüncü uydu bu saati düzeltmeye yarar. Binalar metinde geçiyor ama dördüncü uydunun gerekçesi olarak değil, ayrı bir sorun olarak.
  q2:
    ask: What can be understood about the position that is shown among tall buildings?
    options:
      - It may be wrong because the satellites seem further away than they are.
      - It may be late because too many phones are using the same satellites.
      - It is more exact because the walls make the signals stronger.
      - It cannot be shown until the phone has found a wireless network.
    answer: A
    evidence: s13
    why: Yansıyan sinyal daha geç gelir; telefon uzaklığı gecikmeden hesapladığı için uyduyu olduğundan uzakta sanır. Kullanıcı sayısı etkili olamaz, çünkü telefonlar yalnızca dinler.
  q3:
    ask: In the last paragraph, “other clues” refers to
    options:
      - the shape of the walls
      - local internet signals
      - messages from other phones
      - the user’s earlier routes
    answer: B
    evidence: s16
    why: Telefon kapalı alanda çevresindeki kablosuz ağlara bakıyor. Duvarlar ipucu değil, uydu sinyalini kesen engel olarak anılıyor.
  g1:
    gap: The chair is too low for me. How do I ____ its height?
    options: [detect, owe, transmit, adjust]
    answer: D
    why: Alçak gelen sandalyenin yüksekliği ayarlanır, yani “adjust” gerekir. “detect” bir şeyin varlığını saptamaktır ve sorunu çözmez.
  g2:
    gap: One bottle of water is not ____ for a whole day in the desert.
    options: [slight, sufficient, accurate, nearby]
    answer: B
    why: Bir şişe su çölde bir güne yetmez; “sufficient for” bunu anlatır. “accurate” ölçüm ve bilgilerin doğruluğu için kullanılır, miktarın yetmesi için değil.
allowedSpellings: [internetine]
drills:
  d1:
    kind: linker
    from: s5
    gap: Although
    wrong:
      - Because | Hız, gecikmenin nedeni değildir.
      - Unless | Cümlede bir koşul yok.
      - So that | Hız bir amaç değildir.
  d2:
    kind: preposition
    from: s1
    gap: depends <on>
    wrong:
      - of | “depend” fiili “of” almaz.
      - to | Türkçedeki “-e bağlı” yanıltır.
      - from | “from” kaynak bildirir.
  d3:
    kind: phrasal-verb
    en: A phone can <work out> its position in seconds.
    tr: Bir telefon, konumunu saniyeler içinde hesaplayabilir.
    wrong:
      - take after | “take after” birine benzemektir.
      - run out | “run out” nesne almaz.
      - put on | “put on” giymek demektir.
  d4:
    kind: verb-form
    from: s8
    gap: could determine
    wrong:
      - has determined | Gerçek dışı koşul “could” ya da “would” ister.
      - is determined | Cümle edilgen değil.
      - determines | “were” ile geniş zaman uyuşmaz.
  d5:
    kind: completion
    from: s7
    gap: because countless places are the same distance from that satellite
    wrong:
      - so that the signal can pass through thick cloud | Yetersizlik bir amaca hizmet etmez.
      - which the satellite had sent a moment earlier | Sıfat cümleciği “sufficient” sözcüğünü niteleyemez.
      - whereas one measurement cannot show where you are | İki yargı karşıt değil.
  d6:
    kind: to-turkish
    from: s3
    wrong:
      - Her uydu ara sıra, kendi konumunu ve tam saati bildiren bir radyo mesajı gönderir. | “constantly”, “sürekli” demektir.
      - Bazı uydular sürekli olarak, kendi konumunu ve tam saati bildiren bir radyo mesajı gönderir. | “each”, “her” demektir.
      - Bazı uydular ara sıra, kendi konumunu ve tam saati bildiren bir radyo mesajı gönderir. | Hem özne hem sıklık yanlış.
  d7:
    kind: to-english
    from: s9
    wrong:
      - Therefore, the atomic clocks used in satellites are far too big and expensive for a phone. | “ancak” sonuç bildirmez.
      - However, the atomic clocks used in satellites are far too big and heavy for a phone. | “pahalı”, “heavy” değildir.
      - Therefore, the atomic clocks used in satellites are far too big and heavy for a phone. | Hem bağlaç hem sıfat yanlış.
