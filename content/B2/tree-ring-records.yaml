id: tree-ring-records
level: B2
position: 25
title: A calendar kept in wood
summary: Ağaç halkaları, Vikinglerin Amerika’da bulunduğu yılı tam olarak nasıl ele verdi?
topic: science
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [bark]
paragraphs:
  - s1:
      en: "{1 Wherever there are distinct seasons}, {2s a tree} {3v adds} {4 one layer of wood} {5 beneath its bark} {6 each year}."
      tr: "{1 Belirgin mevsimlerin yaşandığı her yerde} {2 bir ağaç}, {6 her yıl} {5 kabuğunun altına} {4 bir odun katmanı} {3 ekler}."
    s2:
      en: "{1s These annual rings} {2v are wide} {3 when conditions are favourable} {2v and narrow} {4 in years of drought or severe cold}."
      tr: "{1 Bu yıllık halkalar}, {3 koşullar elverişli olduğunda} {2 geniş}, {4 kuraklık ya da şiddetli soğuk yıllarında ise} {2 dardır}."
    s3:
      en: "{1 Because neighbouring trees experience the same weather}, {2s they all} {3v acquire} {4 a similar sequence of thick and thin lines}, {5 rather like a bar code}."
      tr: "{1 Komşu ağaçlar aynı hava koşullarını yaşadığı için} {2 hepsi}, {5 az çok barkodu andıran}, {4 kalın ve ince çizgilerden oluşan benzer bir dizi} {3 edinir}."
  - s4:
      en: "{1s The first person to exploit this systematically} {2v was Andrew Douglass}, {3 an American astronomer} {4 searching for a link between the Sun and climate}."
      tr: "{1 Bundan sistemli biçimde yararlanan ilk kişi}, {4 Güneş ile iklim arasında bir bağlantı arayan} {3 Amerikalı gök bilimci} {2 Andrew Douglass oldu}."
      structure: reduced-clause
      note: "“The first person to exploit”, “yararlanan ilk kişi” demektir; buradaki “to” amaç bildirmez. “searching” de “arayan” diye okunur."
    s5:
      en: "{1sv He realised} {2 that the inner rings of a living pine} {3 could be matched} {4 with the outer rings of an old roof beam}."
      tr: "{2 Yaşayan bir çamın iç halkalarının}, {4 eski bir çatı kirişinin dış halkalarıyla} {3 eşleştirilebileceğini} {1 fark etti}."
    s6:
      en: "{1 By overlapping older and older specimens}, {2sv he extended} {3 the record} {4 far beyond the life of any of those trees}."
      tr: "{1 Giderek daha eski örnekleri birbiriyle çakıştırarak} {3 kaydı}, {4 o ağaçlardan herhangi birinin ömrünün çok ötesine} {2 uzattı}."
    s7:
      en: "{1 In central Europe}, {2s a continuous sequence built in this way} {3v now dates back} {4 more than twelve thousand years}."
      tr: "{1 Orta Avrupa’da} {2 bu yolla kurulan kesintisiz bir dizi}, {3 bugün} {4 on iki bin yıldan daha öncesine} {3 uzanıyor}."
      senses: [date_back.pv]
  - s8:
      en: "{1 Precise as it is}, {2s the method} {3v reveals} {4 only when the wood grew}."
      tr: "{1 Kesin olmasına karşın} {2 bu yöntem}, {4 yalnızca odunun ne zaman oluştuğunu} {3 ortaya koyar}."
      structure: concession
      note: "“sıfat + as + özne + be” dizilişi karşıtlık bildirir. Öbeği “Although it is precise” diye düzleştirip okuyun."
    s9:
      en: "{1s A beam in a farmhouse} {2v may have been taken} {3 from a much earlier building}, {4 in which case its rings will mislead the historian}."
      tr: "{1 Bir çiftlik evindeki kiriş}, {3 çok daha eski bir yapıdan} {2 alınmış olabilir}; {4 bu durumda halkaları tarihçiyi yanıltır}."
    s10:
      en: "{1s The timber} {2v must also retain} {3 its outermost ring}; {4 otherwise}, {5s nobody} {6v can tell} {7 how many years the carpenter trimmed away}."
      tr: "{2 Ayrıca} {1 kerestenin} {3 en dış halkasını} {2 koruyor olması gerekir}; {4 aksi takdirde} {7 marangozun kaç yıllık kısmı yontup attığını} {5 kimse} {6 bilemez}."
      structure: conditional
      note: "“otherwise”, önceki yargının tersini koşul yapar: “en dış halka yerinde değilse”. Tek sözcük, bütün bir “if” cümlesinin işini görür."
  - s11:
      en: "{1s Rings} {2v can even record} {3 events in space}."
      tr: "{1 Halkalar} {3 uzaydaki olayları} {2 bile kaydedebilir}."
    s12:
      en: "{1 Around the year 993}, {2s a violent solar storm} {3v left} {4 a trace of extra radioactive carbon} {5 in trees all over the world}."
      tr: "{1 993 yılı dolaylarında} {2 şiddetli bir Güneş fırtınası}, {5 dünyanın dört bir yanındaki ağaçlarda} {4 fazladan radyoaktif karbon izi} {3 bıraktı}."
    s13:
      en: "{1s Researchers} {2v detected} {3 this signal} {4 in three pieces of wood} {5 from a Viking site in Canada}, and {6v counted} {7 outwards to the bark}."
      tr: "{1 Araştırmacılar} {3 bu işareti}, {5 Kanada’daki bir Viking yerleşiminden çıkan} {4 üç odun parçasında} {2 saptadı} ve {6 halkaları} {7 dışa, kabuğa doğru} {6 saydı}."
    s14:
      en: "{1s All three} {2v had been cut} {3 with metal blades}, {4 which the local people did not make}, and {5s all three} {6v gave} {7 the same answer}."
      tr: "{1 Üçü de}, {4 yerli halkın üretmediği} {3 metal ağızlı aletlerle} {2 kesilmişti} ve {5 üçü de} {7 aynı yanıtı} {6 verdi}."
      structure: relative-clause
      note: "İki virgül arasındaki “which” bölümü “metal blades” hakkında ek bilgi verir. Ara söz gibi görünse de çıkarımın asıl dayanağı odur."
    s15:
      en: "{1s Europeans} {2v were chopping} {3 wood} {4 in America} {5 in 1021}."
      tr: "{1 Avrupalılar} {5 1021’de} {4 Amerika’da} {3 odun} {2 kesiyordu}."
keyWords:
  - { lemma: distinct, in: s1 }
  - { lemma: annual, in: s2 }
  - { lemma: favourable, in: s2 }
  - { lemma: drought, in: s2 }
  - { lemma: specimen, in: s6 }
  - { lemma: extend, in: s6 }
  - { lemma: date back, in: s7 }
  - { lemma: precise, in: s8 }
  - { lemma: timber, in: s10 }
  - { lemma: otherwise, in: s10 }
questions:
  q1:
    ask: Douglass could connect two pieces of wood only if they
    options:
      - came from the same tree
      - had been used in the same building
      - had an equal number of rings
      - shared some years of growth
    answer: D
    evidence: s5
    why: Birinin iç halkaları ötekinin dış halkalarıyla eşleşiyorsa iki ağaç bir süre aynı yılları yaşamış demektir. Aynı ağaçtan gelselerdi kayıt tek bir ömrün ötesine uzatılamazdı.
  q2:
    ask: The farmhouse beam is mentioned to show that
    options:
      - wood lasts longest when it is kept indoors
      - a house can be younger than its wood suggests
      - carpenters usually removed the outer rings
      - farm buildings provide the best samples
    answer: B
    evidence: s9
    why: Kiriş eski bir yapıdan alınmışsa halkalar evin değil, kirişin yaşını verir. Dış halkaların yontulması, sonraki cümlede anlatılan ayrı bir sorundur.
  q3:
    ask: How did the solar storm help the researchers?
    options:
      - It caused a run of unusually wide rings.
      - It killed all three trees in the same year.
      - It made the wood resistant to decay.
      - It marked a ring of known date.
    answer: D
    evidence: s13
    why: Fırtınanın karbon izi, saymaya başlanacak, yılı belli bir halka sağladı. Ağaçlar fırtınada ölmedi; 1021’de kesilene kadar büyümeyi sürdürdü.
  q4:
    ask: What allowed the researchers to say who had cut the wood in Canada?
    options:
      - The type of tree
      - The amount of carbon in the bark
      - The kind of tool used
      - The width of the last ring
    answer: C
    evidence: s14
    why: Parçalar, yerli halkın üretmediği metal aletlerle kesilmişti. Karbon izi ağacı kimin kestiğini değil, ne zaman kesildiğini bulmaya yaradı.
  g1:
    gap: The medicine must be kept cold; ____, it will stop working within a few days.
    options: [consequently, moreover, otherwise, similarly]
    answer: C
    why: İlaç soğukta tutulmazsa bozulur; bu ters koşulu “otherwise” verir. “consequently” bozulmayı soğukta saklamanın sonucu gibi gösterirdi.
  g2:
    gap: The long ____ dried up the wells and forced many farmers to sell their animals.
    options: [timber, specimen, sequence, drought]
    answer: D
    why: Kuyuları kurutan şey kuraklıktır. “sequence” uzun olabilir ama yalnızca bir diziyi anlatır, susuzluğa yol açmaz.
  g3:
    gap: Some of the library’s maps ____ to the fifteenth century.
    options: [date back, fall behind, give in, keep up]
    answer: A
    why: “date back to” bir şeyin hangi dönemden kaldığını söyler. “fall behind” geriyi çağrıştırır ama bir işte ya da yarışta geri kalmak demektir.
allowedSpellings: [uzatılamazdı]
