id: blood-groups-transfusion
level: B1
position: 26
title: When the wrong blood could kill
summary: Kan gruplarının keşfi, kan naklini nasıl kumar olmaktan çıkardı?
topic: health
exams: [YDT, YÖKDİL]
topicTerms: [transfusion, antibodies]
paragraphs:
  - s1:
      en: "{1 In the nineteenth century}, {2s a blood transfusion} {3v was the last hope} {4 of a desperate doctor}."
      tr: "{1 On dokuzuncu yüzyılda} {2 kan nakli}, {4 çaresiz kalmış bir doktorun} {3 son umuduydu}."
    s2:
      en: "{1s Some patients} {2v recovered}, {3 but} {4s others} {5v began to shake} {6 as soon as the new blood entered their bodies}."
      tr: "{1 Bazı hastalar} {2 iyileşiyordu}, {3 ama} {4 bazıları} {6 yeni kan vücutlarına girer girmez} {5 titremeye başlıyordu}."
      structure: time-clause
      note: "“as soon as” karşılaştırma yapmaz; iki olay arasında hiç zaman geçmediğini söyler. Türkçesi “-er -mez” kalıbıdır: “girer girmez”."
      senses: [as_soon_as.link]
    s3:
      en: "{1s The reaction} {2v was often fatal}, and {3sv nobody could explain} {4 why it happened}."
      tr: "{1 Bu tepki} {2 çoğu kez ölümcüldü} ve {4 neden ortaya çıktığını} {3 kimse açıklayamıyordu}."
  - s4:
      en: "{1 In 1901}, {2s Karl Landsteiner}, {3 a young researcher in Vienna}, {4v published} {5 the results of a simple experiment}."
      tr: "{1 1901’de} {3 Viyana’da genç bir araştırmacı olan} {2 Karl Landsteiner}, {5 basit bir deneyin sonuçlarını} {4 yayımladı}."
    s5:
      en: "{1sv He had taken} {2 blood samples} {3 from himself and several colleagues}, {4 who were all healthy}."
      tr: "{3 Kendisinden ve birkaç meslektaşından} {2 kan örnekleri} {1 almıştı}; {4 hepsi de sağlıklıydı}."
    s6:
      en: "{1 Then} {2sv he had combined} {3 each person’s red cells} {4 with the liquid part} {5 of the others’ blood}."
      tr: "{1 Ardından} {3 her kişinin alyuvarlarını} {5 ötekilerin kanının} {4 sıvı kısmıyla} {2 birleştirmişti}."
    s7:
      en: "{1 In certain mixtures} {2s the cells} {3v stuck together}, {4 while in others nothing happened}."
      tr: "{1 Bazı karışımlarda} {2 hücreler} {3 birbirine yapıştı}, {4 ötekilerde ise hiçbir şey olmadı}."
      structure: contrast
      note: "“while” burada “-iken, sırasında” anlamında değildir; iki farklı sonucu karşılaştırır ve Türkçeye “ise” ile aktarılır."
    s8:
      en: "{1s The pattern} {2v showed} {3 that there were three blood groups}, {4 now known as A, B and O}."
      tr: "{1 Ortaya çıkan tablo}, {4 bugün A, B ve 0 diye bilinen} {3 üç kan grubu olduğunu} {2 gösteriyordu}."
    s8b:
      en: "{1s A fourth group}, {2 which we call AB}, {3v was found} {4 a year later}."
      tr: "{2 AB dediğimiz} {1 dördüncü bir grup} ise {4 bir yıl sonra} {3 bulundu}."
  - s9:
      en: "{1s The letters A and B} {2v refer to} {3 tiny markers on red cells}, {4 which we inherit from our parents}."
      tr: "{1 A ve B harfleri}, {3 alyuvarların üzerinde bulunan} ve {4 anne babamızdan kalıtım yoluyla aldığımız} {3 minik işaretleri} {2 ifade eder}."
    s10:
      en: "{1s The body} {2v makes} {3 antibodies} {4 against whichever marker} {5 its own cells do not have}."
      tr: "{1 Vücut}, {5 kendi hücrelerinde bulunmayan} {4 işaret hangisiyse ona karşı} {3 antikor} {2 üretir}."
    s11:
      en: "{1 If} {2 a patient in group A} {1 receives} {3 group B blood}, {4s these antibodies} {5v attack} {6 the foreign cells}."
      tr: "{2 A grubundaki bir hasta} {3 B grubu kan} {1 alırsa} {4 bu antikorlar} {6 yabancı hücrelere} {5 saldırır}."
    s12:
      en: "{1s Group O cells} {2v carry} {3 neither A nor B}, {4 so} {5s the antibodies} {6v ignore them}."
      tr: "{1 0 grubu hücreler} {3 ne A ne de B işaretini} {2 taşır}, {4 bu yüzden} {5 antikorlar} {6 onları görmezden gelir}."
      structure: correlative
      note: "“neither … nor …” iki seçeneği de dışlar. “carry” olumlu görünse de anlam olumsuzdur; Türkçedeki “ne … ne de …” gibi."
  - s13:
      en: "{1s Another marker}, {2 which was identified about forty years later}, {3v makes} {4 each group} {5 positive or negative}."
      tr: "{2 Yaklaşık kırk yıl sonra saptanan} {1 bir başka işaret}, {4 her grubu} {5 pozitif ya da negatif} {3 yapar}."
    s14:
      en: "{1s Hospitals} {2v normally test} {3 the blood of both donor and patient} {4 before a transfusion}, {5 in case} {6 their groups do not match}."
      tr: "{1 Hastaneler}, {6 kan gruplarının uyuşmaması} {5 ihtimaline karşı} {4 nakilden önce} {2 normalde} {3 hem bağışçının hem de hastanın kanını} {2 test eder}."
    s15:
      en: "{1 In an emergency}, {2 when there is no time for this}, {3sv they use} {4 O negative}, {5 which is suitable for almost everybody}."
      tr: "{2 Buna vakit olmayan} {1 acil bir durumda} ise {5 hemen herkese uygun olan} {4 0 negatif kanı} {3 kullanırlar}."
    s16:
      en: "{1s The people} {2 who supply this blood} {3v are less fortunate}, {4 because they can safely receive} {5 only their own type}."
      tr: "{2 Bu kanı sağlayan} {1 kişiler} {3 daha az şanslıdır}, {4 çünkü} {5 yalnızca kendi gruplarına ait kanı} {4 güvenle alabilirler}."
      structure: relative-clause
      note: "Özne “The people who supply this blood” bölümünün tamamıdır. “supply” yan cümleye aittir; ana fiil, ondan sonra gelen “are” sözcüğüdür."
keyWords:
  - { lemma: desperate, in: s1 }
  - { lemma: as soon as, in: s2 }
  - { lemma: fatal, in: s3 }
  - { lemma: sample, in: s5 }
  - { lemma: combine, in: s6 }
  - { lemma: refer to, in: s9 }
  - { lemma: inherit, in: s9 }
  - { lemma: in case, in: s14 }
  - { lemma: emergency, in: s15 }
  - { lemma: suitable, in: s15 }
questions:
  q1:
    ask: What did Landsteiner do in his experiment?
    options:
      - He gave his own blood to sick patients.
      - He compared the blood of children and their parents.
      - He examined people who had survived a transfusion.
      - He mixed parts of different people’s blood.
    answer: D
    evidence: s6
    why: Bir kişinin alyuvarlarını başkalarının kanının sıvı kısmıyla karıştırdı. Kendi kanını da kullandı ama onu hastalara vermedi, deneyde inceledi.
  q2:
    ask: What can be inferred about a person whose red cells carry both markers, A and B?
    options:
      - Their body attacks group O cells.
      - Their blood can be given to any patient.
      - They produce no antibodies against these markers.
      - They must have two parents in the same group.
    answer: C
    evidence: s10
    why: Vücut yalnızca kendinde olmayan işarete karşı antikor üretir; ikisini de taşıyan kişi hiçbirine karşı üretmez. Hemen herkese verilebilen kan ise 0 negatiftir.
  q3:
    ask: Why does the writer call O negative donors “less fortunate”?
    options:
      - They are called to hospital too often.
      - Few others can give them blood.
      - Their group takes longer to identify.
      - Their red cells are weaker than other people’s.
    answer: B
    evidence: s16
    why: Kanları hemen herkese uyduğu hâlde kendileri yalnızca kendi gruplarından kan alabiliyor. Hastaneye sık çağrıldıkları akla yatkın gelse de metinde geçmiyor.
  g1:
    gap: The baby was so tired that she fell asleep ____ her head touched the pillow.
    options: [as soon as, even though, so that, as far as]
    answer: A
    why: Yorgun bebek başı yastığa değer değmez uyur; bunu “as soon as” anlatır. “even though” karşıtlık ister, oysa yastık uyumaya engel değildir.
  g2:
    gap: Thin summer shoes are not ____ for walking in deep snow.
    options: [fatal, desperate, fortunate, suitable]
    answer: D
    why: “suitable for” bir işe uygun demektir; ince ayakkabı kara uygun değildir. “fortunate” şanslı demektir ve ayakkabıyı nitelemez.
allowedSpellings: [alyuvarlarını, hâlde]
