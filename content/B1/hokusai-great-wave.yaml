id: hokusai-great-wave
level: B1
position: 19
title: A great wave at a small price
summary: Hokusai’nin ünlü dalgası, bir öğün parasına satılan ucuz bir baskıydı.
topic: arts
exams: [YDT]
paragraphs:
  - s1:
      en: "{1s A giant wave} {2v curls} {3 over three narrow boats}, and {4s its white foam} {5v reaches out} {6 like claws}."
      tr: "{1 Dev bir dalga} {3 üç dar kayığın üzerine} {2 kıvrılıyor}, {4 beyaz köpükleri} {6 pençe gibi} {5 uzanıyor}."
    s2:
      en: "{1 In the distance} {2v stands} {3s Mount Fuji}, {4 which looks so small} {5 that some viewers mistake it} {6 for another wave}."
      tr: "{1 Uzakta} {3 Fuji Dağı} {2 yükseliyor}; {4 o kadar küçük görünüyor} {5 ki bakanların bazıları onu} {6 başka bir dalga} {5 sanıyor}."
      structure: inversion
      note: "Cümle bir yer ifadesiyle başlayınca fiil öznenin önüne geçebilir. “stands” fiilinin öznesini ardında arayın: “Mount Fuji”."
    s3:
      en: "{1s Katsushika Hokusai} {2v was about seventy} and {3v was struggling with debt} {4 when he designed this scene}, {5 around 1831}."
      tr: "{1 Katsushika Hokusai}, {5 1831 dolaylarında} {4 bu sahneyi tasarladığında} {2 yetmiş yaşlarındaydı} ve {3 borçlarla boğuşuyordu}."
  - s4:
      en: "{1s The Great Wave} {2v is a print}, {3 so} {4sv it exists} {5 in many copies} {6 rather than as one original}."
      tr: "{1 Büyük Dalga} {2 bir baskıdır}; {3 bu yüzden} {6 tek bir özgün eser olarak değil}, {5 birçok kopya olarak} {4 bulunur}."
    s5:
      en: "{1s A craftsman} {2v glued} {3 the artist’s drawing} {4 onto cherry wood} and {5v carved through it}, {6 destroying it in the process}."
      tr: "{1 Bir usta}, {3 sanatçının çizimini} {4 kiraz ağacından bir levhaya} {2 yapıştırdı}, {5 üzerinden oydu} ve {6 bu sırada çizimi yok etti}."
    s6:
      en: "{1s Separate blocks} {2v were prepared} {3 for the different colours}, and {4s thousands of copies} {5v were printed} {6 by hand}."
      tr: "{3 Farklı renkler için} {1 ayrı kalıplar} {2 hazırlandı} ve {6 elle} {4 binlerce kopya} {5 basıldı}."
    s7:
      en: "{1s Ordinary people} {2v could afford one}, {3 since} {4 it cost little more} {5 than a meal of noodles}."
      tr: "{1 Sıradan insanların} {2 bir tane almaya gücü yetiyordu}, {3 çünkü} {4 fiyatı} {5 bir öğünlük erişte parasından} {4 ancak biraz fazlaydı}."
      structure: quantifier
      note: "“little more than” farkın çok küçük olduğunu vurgular: “ancak biraz fazla”. Yazar fiyatın düşüklüğüne dikkat çekiyor."
    s8:
      en: "{1 As the blocks slowly wore out}, {2s the delicate lines} {3v began to break}, {4 which helps experts today} {5 to date each copy}."
      tr: "{1 Kalıplar yavaş yavaş aşındıkça} {2 ince çizgiler} {3 kopmaya başladı}; {4 bu da bugün uzmanların} {5 her kopyayı tarihlendirmesine} {4 yardım ediyor}."
      structure: relative-clause
      note: "Virgülden sonraki “which” tek bir sözcüğe değil, önceki olayın tamamına gönderme yapar. “bu da” diye çevirin."
  - s9:
      en: "{1 Although Japan was largely closed to foreigners} {2 at the time}, {3s the picture} {4v is not purely Japanese}."
      tr: "{2 O dönemde} {1 Japonya yabancılara büyük ölçüde kapalı olsa da} {3 resim} {4 bütünüyle Japon işi değildir}."
      structure: concession
      note: "“Although” bir beklenti kurar, ana cümle onu bozar: ülke kapalıdır ama resimde yine de yabancı izler vardır."
    s10:
      en: "{1s Hokusai} {2v had learned} {3 from Dutch pictures} {4 how to create depth} {5 with a low horizon}."
      tr: "{1 Hokusai}, {5 alçak bir ufuk çizgisiyle} {4 nasıl derinlik yaratılacağını} {3 Hollanda resimlerinden} {2 öğrenmişti}."
    s11:
      en: "{1s His intense blue}, {2 a colour invented in Berlin}, {3v was imported} {4 by Dutch and Chinese merchants}."
      tr: "{2 Berlin’de icat edilmiş bir renk olan} {1 yoğun mavisi}, {4 Hollandalı ve Çinli tüccarlarca} {3 ithal ediliyordu}."
    s12:
      en: "{1 After Japan opened its ports} {2 in the 1850s}, {3s the ideas} {4v flowed} {5 in the opposite direction}."
      tr: "{1 Japonya} {2 1850’lerde} {1 limanlarını açtıktan sonra} {3 fikirler} {5 ters yönde} {4 aktı}."
    s13:
      en: "{1s Van Gogh} {2v admired} {3 the print}, and {4s Debussy}, {5 who was inspired by Japanese art}, {6v put it} {7 on the cover of his composition La Mer}."
      tr: "{1 Van Gogh} {3 baskıya} {2 hayrandı}; {5 Japon sanatından esinlenen} {4 Debussy} ise {6 onu} {7 La Mer adlı bestesinin kapağına} {6 koydu}."
  - s14:
      en: "{1s Hokusai himself} {2v was never satisfied} {3 with his work}."
      tr: "{1 Hokusai’nin kendisi} {3 yapıtlarından} {2 hiçbir zaman hoşnut olmadı}."
    s15:
      en: "{1sv He wrote} {2 that nothing} {3 he had drawn} {4 before the age of seventy} {2 was worth noticing}."
      tr: "{4 Yetmiş yaşından önce} {3 çizdiği} {2 hiçbir şeyin dikkate değer olmadığını} {1 yazdı}."
    s16:
      en: "{1 At a hundred and ten}, {2 he believed}, {3s every dot and every stroke} {4v would be alive}."
      tr: "{2 İnancına göre} {1 yüz on yaşına geldiğinde} {3 her nokta ve her fırça darbesi} {4 canlı olacaktı}."
    s17:
      en: "{1sv He died} {2 at eighty-eight}, {3 reportedly} {4 begging heaven} {5 for just five more years}."
      tr: "{2 Seksen sekiz yaşında}, {3 anlatılanlara göre} {5 yalnızca beş yıl daha vermesi için} {4 göklere yalvararak} {1 öldü}."
keyWords:
  - { lemma: in the distance, in: s2 }
  - { lemma: debt, in: s3 }
  - { lemma: afford, in: s7 }
  - { lemma: wear out, in: s8 }
  - { lemma: delicate, in: s8 }
  - { lemma: depth, in: s10 }
  - { lemma: intense, in: s11 }
  - { lemma: import, in: s11 }
  - { lemma: inspire, in: s13 }
  - { lemma: satisfied, in: s14 }
questions:
  q1:
    ask: Why can nobody see Hokusai’s drawing for the picture today?
    options:
      - It was sold abroad to pay his debts.
      - He threw it away because he disliked it.
      - It was destroyed when the block was made.
      - Its colours have faded completely.
    answer: C
    evidence: s5
    why: Çizim ahşaba yapıştırılıp üzerinden oyulduğu için kalıp yapılırken yok oldu. Hokusai işlerinden hoşnut değildi ama çizimi attığı söylenmiyor.
  q2:
    ask: What can be inferred about a copy whose lines are all complete?
    options:
      - It was printed in Europe.
      - It was among the earlier ones.
      - It was coloured by Hokusai himself.
      - It was made for a wealthy buyer.
    answer: B
    evidence: s8
    why: Kalıplar aşındıkça çizgiler koptuğuna göre çizgileri eksiksiz olan kopya erken basılmıştır. Zenginler için özel baskıdan söz edilmiyor; baskılar herkesin alabileceği kadar ucuzdu.
  q3:
    ask: What is the main point of the third paragraph?
    options:
      - Hokusai improved his style by travelling abroad.
      - European artists valued the print more than Japanese ones.
      - Trade with China made Japanese prints expensive.
      - The print both took from Europe and gave something back.
    answer: D
    evidence: s12
    why: Hokusai derinlik tekniğini ve maviyi Avrupa’dan aldı; sonra yapıtı Avrupalı sanatçıları etkiledi. Yurt dışına gittiği söylenmiyor; tekniği Hollanda resimlerinden öğrendi.
  g1:
    gap: Rents in the centre are so high that few students can ____ to live there.
    options: [admire, import, inspire, afford]
    answer: D
    why: Yüksek kira, paranın yetip yetmemesiyle ilgilidir; kalıp “can afford to” biçimindedir. “admire” beğenmeyi anlatır ve ardından “to” ile fiil almaz.
  g2:
    gap: The chef was not ____ with the soup, so he threw it away and started again.
    options: [satisfied, delicate, intense, disappointed]
    answer: A
    why: Çorbayı döktüğüne göre aşçı ondan hoşnut değildi. “disappointed” da “with” alır ama “not” ile birlikte çorbayı beğendiği anlamına gelirdi.
allowedSpellings: [Katsushika, Hokusai, tarihlendirmesine]
