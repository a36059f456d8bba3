id: bread-for-a-stranger
level: A2
position: 18
title: Pay for two, take one
summary: Askıda ekmekte veren de alan da birbirini görmez. Bu neden önemli?
topic: society
exams: [YDT]
topicTerms: [loaf, loaves]
paragraphs:
  - s1:
      en: "{1 A woman} {2 walks into a bakery} {3 and} {4 pays for two loaves}, {5 but} {6 she takes only one}."
      tr: "{1 Bir kadın} {2 fırına giriyor} {3 ve} {4 iki ekmek parası ödüyor} {5 ama} {6 yalnızca birini alıyor}."
    s2:
      en: "{1 The baker} {2 puts} {3 the other one} {4 in a bag} {5 and} {6 hangs it} {7 by the door}."
      tr: "{1 Fırıncı} {3 diğerini} {4 bir poşete} {2 koyuyor} {5 ve} {7 kapının yanına} {6 asıyor}."
      structure: reference
      note: "“one”, ismi tekrar etmemek için kullanılır. “the other one” iki ekmekten geride kalanıdır: “diğeri”."
    s3:
      en: "{1 That evening}, {2 a stranger} {3 takes it home} {4 for his children}."
      tr: "{1 O akşam} {2 bir yabancı} {3 onu} {4 çocukları için} {3 eve götürüyor}."
      senses: [stranger.n]
    s4:
      en: "{1 He is unemployed} {2 and} {3 cannot afford} {4 even bread} {5 this week}."
      tr: "{1 Adam işsiz} {2 ve} {5 bu hafta} {4 ekmeğe bile} {3 parası yetmiyor}."
  - s5:
      en: "{1 This Turkish tradition} {2 is called} {3 “askıda ekmek”}."
      tr: "{1 Bu Türk geleneğine} {3 “askıda ekmek”} {2 denir}."
    s6:
      en: "{1 Its most important rule} {2 is that the two people do not meet}."
      tr: "{1 En önemli kuralı}, {2 iki kişinin karşılaşmamasıdır}."
    s7:
      en: "{1 Asking for help} {2 is hard}, {3 and} {4 many people} {5 feel embarrassed} {6 in front of their neighbours}."
      tr: "{1 Yardım istemek} {2 zordur} {3 ve} {4 birçok insan} {6 komşularının önünde} {5 mahcup olur}."
    s8:
      en: "{1 Here}, {2 nobody has to} {3 explain their problems} {4 or} {5 show any papers}."
      tr: "{1 Burada} {2 kimse} {3 sorunlarını açıklamak} {4 ya da} {5 belge göstermek} {2 zorunda değildir}."
      structure: modal
      note: "“has to” hem “explain” hem “show” fiiline bağlanır. “nobody” ile birlikte yasak değil, zorunluluk olmadığını bildirir."
    s9:
      en: "{1 The giver} {2 gets nothing} {3 in return}, {4 not even a thank you}."
      tr: "{1 Veren kişi} {3 karşılığında} {2 hiçbir şey}, {4 bir teşekkür bile} {2 almaz}."
  - s10:
      en: "{1 The city of Naples in Italy} {2 has a similar custom} {3 with coffee}."
      tr: "{1 İtalya’nın Napoli kentinde} {3 kahveyle ilgili} {2 benzer bir âdet vardır}."
    s11:
      en: "{1 In Türkiye}, {2 the idea} {3 spread} {4 to soup, books and theatre tickets}."
      tr: "{1 Türkiye’de} {2 bu fikir} {4 çorbaya, kitaba ve tiyatro biletine} {3 yayıldı}."
    s12:
      en: "{1 In 2020}, {2 it even moved online}, {3 and} {4 people in Istanbul} {5 paid} {6 other families’ water bills}."
      tr: "{1 2020’de} {2 internete bile taşındı} {3 ve} {4 İstanbullular} {6 başka ailelerin su faturalarını} {5 ödedi}."
  - s13:
      en: "{1 Of course}, {2 a free loaf} {3 will not find} {4 the man} {5 a job}."
      tr: "{1 Elbette} {2 bedava bir ekmek}, {4 adamın} {5 iş} {3 bulmasını sağlamaz}."
    s14:
      en: "{1 But} {2 tonight} {3 there is bread} {4 on his table}."
      tr: "{1 Ama} {2 bu akşam} {4 sofrasında} {3 ekmek var}."
    s15:
      en: "{1 Next month}, {2 perhaps} {3 he will pay} {4 for two}."
      tr: "{1 Gelecek ay} {2 belki} {4 iki ekmeğin parasını} {3 o ödeyecek}."
keyWords:
  - { lemma: hang, in: s2 }
  - { lemma: stranger, in: s3 }
  - { lemma: unemployed, in: s4 }
  - { lemma: afford, in: s4 }
  - { lemma: tradition, in: s5 }
  - { lemma: embarrassed, in: s7 }
  - { lemma: in return, in: s9 }
  - { lemma: bill, in: s12 }
questions:
  q1:
    ask: Why is it important that the two people do not meet?
    options:
      - People can get help and not feel bad about it.
      - The bakery does not get too busy.
      - The baker can choose the poorest family.
      - The giver can pay for the bread another day.
    answer: A
    evidence: s7
    why: Yardım istemek insanı mahcup edebilir; karşılaşmamak bu sıkıntıyı ortadan kaldırır. Fırıncı aile seçmez, çünkü kimse durumunu açıklamak zorunda değildir.
  q2:
    ask: What was new in 2020?
    options:
      - Shops in Naples began to give away bread.
      - Bakers started to ask for papers.
      - People used the internet to help other families.
      - Water became free for everyone in Istanbul.
    answer: C
    evidence: s12
    why: Fikir internete taşındı ve insanlar başka ailelerin faturalarını ödedi. Su herkese bedava olmadı; faturaları başkaları üstlendi.
  q3:
    ask: What does the writer think about this tradition?
    options:
      - It stops people from looking for a job.
      - It is a small but real help.
      - It works better with coffee than with bread.
      - It is the best answer to money problems.
    answer: B
    evidence: s14
    why: Yazara göre ekmek iş bulmaz ama o akşam sofrayı boş bırakmaz; yardım küçük ama gerçektir. İnsanları iş aramaktan alıkoyduğunu söylemiyor.
  g1:
    gap: The flat is lovely, but it is too expensive. We cannot ____ it.
    options: [hang, spread, meet, afford]
    answer: D
    why: Daire çok pahalı olduğuna göre paraları yetmiyor; “cannot afford” bunu anlatır. “meet” bir ihtiyacı karşılamak için kullanılır ama daireyle kullanılmaz.
  g2:
    gap: Ali lost his job in May, and he is still ____. He looks for work every day.
    options: [retired, successful, unemployed, famous]
    answer: C
    why: İşini kaybetmiş ve hâlâ iş arıyor; “unemployed” işsiz demektir. “retired” emekli demektir; oysa Ali emekli olmadı, işini kaybetti.
allowedSpellings: [askıda, ekmek, âdet, internete]
