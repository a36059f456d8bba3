id: iztuzu-sea-turtles
level: A2
position: 2
title: The beach that closes for turtles
summary: İztuzu gündüz insanların, gece kaplumbağaların. Oysa burada bir otel yükselecekti.
topic: environment
exams: [YDT]
topicTerms: [turtle, turtles]
paragraphs:
  - s1:
      en: "{1 During the day}, {2 İztuzu beach near Dalyan} {3 is full of} {4 tourists}."
      tr: "{2 Dalyan yakınlarındaki İztuzu plajı} {1 gündüzleri} {4 turistlerle} {3 doludur}."
    s2:
      en: "{1 But} {2 on summer evenings} {3 they all} {4 have to leave}, {5 because} {6 other visitors} {7 are coming}."
      tr: "{1 Ama} {2 yaz akşamları} {3 hepsi} {4 gitmek zorundadır}, {5 çünkü} {6 başka ziyaretçiler} {7 gelmektedir}."
  - s3:
      en: "{1 After dark}, {2 large sea turtles} {3 come} {4 slowly} {3 out of the water}."
      tr: "{1 Hava karardıktan sonra} {2 iri deniz kaplumbağaları} {4 yavaş yavaş} {3 sudan çıkar}."
    s4:
      en: "{1 Each mother} {2 digs a hole} {3 in the sand} {4 with her back legs}."
      tr: "{1 Her anne}, {4 arka ayaklarıyla} {3 kumda} {2 bir çukur kazar}."
    s5:
      en: "{1 She leaves} {2 dozens of eggs} {3 in this nest} {4 and} {5 returns to the sea}."
      tr: "{3 Bu yuvaya} {2 düzinelerce yumurta} {1 bırakır} {4 ve} {5 denize döner}."
    s6:
      en: "{1 About two months later}, {2 the babies} {3 climb out}, {4 usually at night}."
      tr: "{1 Yaklaşık iki ay sonra} {2 yavrular}, {4 genellikle geceleyin}, {3 dışarı çıkar}."
    s7:
      en: "{1 They move} {2 towards the light}, {3 because} {4 the sea} {5 is brighter} {6 than the land}."
      tr: "{2 Işığa doğru} {1 ilerlerler}, {3 çünkü} {4 deniz} {6 karadan} {5 daha parlaktır}."
      structure: comparison
      note: "“-er than” karşılaştırma kurar. “than” sözcüğünden sonraki ad Türkçede “-den” ekini alır ve öne geçer: “karadan daha parlak”."
    s8:
      en: "{1 Lamps behind a beach} {2 can send them} {3 in the wrong direction}."
      tr: "{1 Bir plajın gerisindeki lambalar} {2 onları} {3 yanlış yöne} {2 saptırabilir}."
  - s9:
      en: "{1 In 1987}, {2 a company} {3 started to build} {4 a big hotel} {5 at İztuzu}."
      tr: "{1 1987’de} {2 bir şirket} {5 İztuzu’nda} {4 büyük bir otel} {3 inşa etmeye başladı}."
    s10:
      en: "{1 June Haimoff}, {2 an English woman}, {3 loved this beach} {4 and} {5 knew its turtles well}."
      tr: "{2 İngiliz bir kadın olan} {1 June Haimoff} {3 bu plajı seviyor} {4 ve} {5 buranın kaplumbağalarını iyi tanıyordu}."
    s11:
      en: "{1 She and her friends} {2 were against the plan}, {3 so} {4 they asked} {5 nature groups} {6 for help}."
      tr: "{1 O ve arkadaşları} {2 plana karşıydı}; {3 bu yüzden} {5 doğa örgütlerinden} {6 yardım} {4 istediler}."
      structure: preposition
      note: "“ask someone for something” birinden bir şey istemektir. Buradaki “for”, “için” diye çevrilmez; istenen şeyi gösterir."
    s12:
      en: "{1 In 1988}, {2 the government} {3 decided to protect} {4 the area}."
      tr: "{1 1988’de} {2 hükûmet} {4 bölgeyi} {3 korumaya karar verdi}."
  - s13:
      en: "{1 Today} {2 there is no} {3 hotel} {4 on the sand}, {5 and} {6 the nights} {7 are still dark}."
      tr: "{1 Bugün} {4 kumsalda} {3 otel} {2 yok} {5 ve} {6 geceler} {7 hâlâ karanlık}."
    s14:
      en: "{1 Some of this summer’s babies} {2 will come back} {3 in twenty or thirty years} {4 to make their own nests}."
      tr: "{1 Bu yazın yavrularından bazıları} {3 yirmi otuz yıl sonra} {4 kendi yuvalarını yapmak için} {2 geri gelecek}."
      structure: future
      note: "“will” ile birlikte kullanılan “in + süre”, o kadar zaman sonrasını anlatır: “yirmi otuz yıl sonra”."
keyWords:
  - { lemma: during, in: s1 }
  - { lemma: dig, in: s4 }
  - { lemma: nest, in: s5 }
  - { lemma: towards, in: s7 }
  - { lemma: bright, in: s7 }
  - { lemma: direction, in: s8 }
  - { lemma: against, in: s11 }
  - { lemma: protect, in: s12 }
questions:
  q1:
    ask: How do the baby turtles find the sea?
    options:
      - They follow their mothers.
      - They go where there is more light.
      - They listen for the sound of the waves.
      - They smell the water.
    answer: B
    evidence: s7
    why: Deniz karadan daha parlak olduğu için yavrular ışığa doğru gidiyor. Annelerini izleyemezler; anne yaklaşık iki ay önce denize dönmüştür.
  q2:
    ask: What did June Haimoff do?
    options:
      - She tried to stop a building project.
      - She opened a small hotel for nature groups.
      - She moved the eggs to another beach.
      - She worked for the government.
    answer: A
    evidence: s11
    why: Haimoff otel planına karşıydı ve yardım aradı. Doğa örgütleri metinde geçiyor ama onlar için otel açmadı, onlardan yardım istedi.
  q3:
    ask: What do we learn about İztuzu today?
    options:
      - It is closed to tourists all summer.
      - It has new lamps to help the baby turtles.
      - People and turtles use it at different hours.
      - Fewer turtles visit it than in 1987.
    answer: C
    evidence: s2
    why: Plajda gündüz turistler, gece kaplumbağalar var. Plaj bütün yaz değil, yalnızca yaz geceleri turistlere kapanıyor.
  g1:
    gap: Please do not use your phone ____ the exam.
    options: [during, towards, among, between]
    answer: A
    why: “during the exam” sınav sırasında demektir. “between” iki ayrı şey ister; burada tek bir sınav var.
  g2:
    gap: Good sunglasses ____ your eyes from strong light.
    options: [dig, return, protect, build]
    answer: C
    why: “protect A from B” bir şeyi bir şeyden korumaktır. “return” de “from” ile kullanılır ama dönmek anlamı bu cümleye uymaz.
allowedSpellings: [İztuzu, hükûmet, Haimoff]
