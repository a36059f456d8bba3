id: montessori-classroom
level: B1
position: 28
title: Maria Montessori and the teacher who steps back
summary: Roma’nın yoksul bir mahallesinde bir doktor, sınıfı çocuklara göre yeniden kurdu.
topic: education
exams: [YDT, YÖKDİL]
paragraphs:
  - s1:
      en: "{1 In 1907}, {2s the owners of some flats} {3 in a poor district of Rome} {4v had a problem}."
      tr: "{1 1907’de} {3 Roma’nın yoksul bir semtindeki} {2 bazı dairelerin sahiplerinin} {4 bir sorunu vardı}."
    s2:
      en: "{1 While the parents were at work}, {2s small children} {3v wandered around the buildings} and {4v damaged the walls}."
      tr: "{1 Anne babalar işteyken} {2 küçük çocuklar} {3 binalarda başıboş dolaşıyordu} ve {4 duvarlara zarar veriyordu}."
    s3:
      en: "{1s Maria Montessori}, {2 one of Italy’s first female doctors}, {3v was asked} {4 to supervise a classroom for them}."
      tr: "{2 İtalya’nın ilk kadın doktorlarından} {1 Maria Montessori’den}, {4 onlar için açılacak bir sınıfı yönetmesi} {3 istendi}."
      structure: passive
      note: "“was asked to …” soru sorulduğunu değil, bir iş istendiğini anlatır. İngilizcedeki özne Türkçede “-den” eki alır: “ondan istendi”."
  - s4:
      en: "{1 At that time}, {2s most children} {3v were brought up} {4 to sit still and obey adults}."
      tr: "{1 O dönemde} {2 çocukların çoğu}, {4 kıpırdamadan oturacak ve büyüklere itaat edecek biçimde} {3 yetiştirilirdi}."
    s5:
      en: "{1s Montessori}, {2 who had been trained as a scientist}, {3v preferred to observe} {4 what they did} {5 when they were free}."
      tr: "{2 Bilim insanı olarak eğitim görmüş olan} {1 Montessori} ise {4 çocukların} {5 serbest kaldıklarında} {4 ne yaptıklarını} {3 gözlemlemeyi tercih etti}."
    s6:
      en: "{1sv She replaced} {2 the usual heavy desks} {3 with light furniture} {4 that a three-year-old could carry}."
      tr: "{2 Alışılmış ağır sıraları}, {4 üç yaşında bir çocuğun taşıyabileceği} {3 hafif mobilyalarla} {1 değiştirdi}."
      structure: preposition
      note: "“replace A with B” kalıbında giden A, gelen B’dir. Yeni olanı bulmak için “with” sözcüğünün ardına bakın."
    s7:
      en: "{1s Pupils} {2v selected} {3 their own activities} {4 from low shelves}, and {5s the teacher} {6v tried not to interrupt them}."
      tr: "{1 Öğrenciler} {3 kendi etkinliklerini} {4 alçak raflardan} {2 seçiyordu}; {5 öğretmen} de {6 onların işini bölmemeye çalışıyordu}."
      senses: [interrupt.v]
    s8:
      en: "{1 To Montessori’s surprise}, {2s they} {3v often ignored} {4 the expensive toys} and {5v chose real tasks}, {6 such as sweeping or serving lunch}."
      tr: "{1 Montessori’yi şaşırtan şuydu}: {2 Çocuklar} {4 pahalı oyuncaklara} {3 çoğu kez yüz vermiyordu} ve {6 yer süpürmek ya da öğle yemeği dağıtmak gibi} {5 gerçek işleri seçiyordu}."
  - s9:
      en: "{1s Her materials} {2v were designed} {3 so that learners could discover} {4 their errors} {5 independently}."
      tr: "{1 Onun materyalleri}, {3 öğrenciler} {4 hatalarını} {5 kendi başlarına} {3 bulabilsin diye} {2 tasarlanmıştı}."
      structure: purpose
      note: "“so that … could” amaç bildirir: “-ebilsin diye”. Tek başına “so” olsaydı sonuç anlatırdı: “bu yüzden”."
    s10:
      en: "{1 In one exercise}, {2s ten wooden cylinders of different sizes} {3v fit} {4 into ten holes}."
      tr: "{1 Bir alıştırmada} {2 farklı boylardaki on tahta silindir} {4 on deliğe} {3 oturur}."
    s11:
      en: "{1 If a cylinder goes into the wrong hole}, {2s another} {3v will be left over} {4 at the end}."
      tr: "{1 Bir silindir yanlış deliğe girerse} {4 sonunda} {2 bir başkası} {3 açıkta kalır}."
    s12:
      en: "{1s One little girl} {2v concentrated} {3 so deeply} {4 on this puzzle} {5 that she repeated it over forty times}."
      tr: "{1 Küçük bir kız} {4 bu bulmacaya} {3 öyle yoğun biçimde} {2 odaklandı} {5 ki onu kırktan fazla kez tekrarladı}."
    s13:
      en: "{1 From such observations}, {2s Montessori} {3v concluded} {4 that} {5 prizes and punishments} {4 were unnecessary}."
      tr: "{2 Montessori}, {1 bu tür gözlemlerden yola çıkarak} {5 ödüllerin ve cezaların} {4 gereksiz olduğu} {3 sonucuna vardı}."
  - s14:
      en: "{1s Thousands of schools worldwide} {2v now follow} {3 her approach}, and {4s several studies} {5v report} {6 encouraging results}."
      tr: "{1 Dünya genelinde binlerce okul} {2 bugün} {3 onun yaklaşımını} {2 izliyor} ve {4 çeşitli araştırmalar} {6 umut verici sonuçlar} {5 bildiriyor}."
    s15:
      en: "{1s The method} {2v is difficult to evaluate}, {3 however}, {4 because any school may use her name}."
      tr: "{3 Ancak} {1 yöntemi} {2 değerlendirmek zor}, {4 çünkü her okul onun adını kullanabiliyor}."
    s16:
      en: "{1s Many of these schools} {2v are also private}, {3 so} {4s their success} {5v may partly reflect} {6 the wealth and ambitions of the parents}."
      tr: "{2 Üstelik} {1 bu okulların birçoğu} {2 özel}; {3 dolayısıyla} {4 başarıları} {6 anne babaların zenginliğini ve hırslarını} {5 kısmen yansıtıyor olabilir}."
      structure: hedging
      note: "“may” ve “partly” yargıyı iki kez yumuşatır: kesin değil, tek neden de değil. Çeviride ikisi de korunmalıdır."
    s17:
      en: "{1s The families of her first pupils} {2v could never have paid} {3 the fees}."
      tr: "{1 İlk öğrencilerinin aileleri} {3 bu ücretleri} {2 asla ödeyemezdi}."
keyWords:
  - { lemma: wander, in: s2 }
  - { lemma: bring up, in: s4 }
  - { lemma: obey, in: s4 }
  - { lemma: interrupt, in: s7 }
  - { lemma: so that, in: s9 }
  - { lemma: independently, in: s9 }
  - { lemma: punishment, in: s13 }
  - { lemma: approach, in: s14 }
  - { lemma: encouraging, in: s14 }
  - { lemma: evaluate, in: s15 }
questions:
  q1:
    ask: Why was the first classroom opened?
    options:
      - Parents had asked for a doctor in the district.
      - Children with nobody to watch them were causing trouble.
      - The local schools had become too crowded.
      - Montessori needed a place to test her new furniture.
    answer: B
    evidence: s2
    why: Anne babalar işteyken başıboş kalan çocuklar binalara zarar veriyordu. Hafif mobilyalar sınıfın açılma nedeni değil, sonradan yapılan bir yenilik.
  q2:
    ask: What is the cylinder exercise an example of?
    options:
      - A toy that pupils soon lost interest in
      - A test that decided which pupils would win prizes
      - A task that prepares children for housework
      - An activity that lets children correct themselves
    answer: D
    evidence: s11
    why: Yanlış yerleştirilen silindir yüzünden bir başkası açıkta kalıyor; çocuk hatasını kendisi görüyor. Çocukların yüz vermediği şey bu alıştırma değil, pahalı oyuncaklar.
  q3:
    ask: How does the writer feel about the research on Montessori schools?
    options: [Cautious, Fully convinced, Uninterested, Disappointed]
    answer: A
    evidence: s15
    why: Yazar sonuçları umut verici buluyor ama değerlendirmenin neden zor olduğunu da sıralıyor; yani temkinli. Bu çekinceler tam ikna olmadığını gösteriyor.
  g1:
    gap: After her husband died, she had to ____ three young children alone.
    options: [bring up, grow up, set off, take off]
    answer: A
    why: Çocuk büyütmek “bring up” ile anlatılır. “grow up” çocuğun kendisinin büyümesidir ve nesne almaz.
  g2:
    gap: It is rude to ____ people before they have finished speaking.
    options: [wander, concentrate, interrupt, discover]
    answer: C
    why: Konuşmasını bitirmemiş birinin sözünü kesmek kabalıktır (“interrupt”). “concentrate” odaklanmak demektir ve bu anlamda “on” ister.
allowedSpellings: [Montessori, alıştırmada]
