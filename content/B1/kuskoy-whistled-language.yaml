id: kuskoy-whistled-language
level: B1
position: 7
title: The village that speaks in whistles
summary: Giresun’un Kuşköy’ünde Türkçe, vadileri ıslıkla aşıyor.
topic: society
exams: [YDT, YÖKDİL]
topicTerms: [whistle, whistles, whistled, whistling]
paragraphs:
  - s1:
      en: "{1 In the mountains of Giresun}, {2s an invitation to tea} {3v can sound} {4 exactly like birdsong}."
      tr: "{1 Giresun’un dağlarında} {2 bir çay daveti} {3 kulağa} {4 tıpkı kuş sesi gibi} {3 gelebilir}."
    s2:
      en: "{1s The houses of Kuşköy} {2v are scattered} {3 across steep slopes}, {4 among tea gardens and hazelnut orchards}."
      tr: "{1 Kuşköy’ün evleri}, {4 çay ve fındık bahçelerinin arasında} {3 dik yamaçlara} {2 dağılmıştır}."
    s3:
      en: "{1s A neighbour} {2 whose roof is clearly visible} {3v may be} {4 an exhausting hour’s walk away}."
      tr: "{2 Çatısı net biçimde görülebilen} {1 bir komşu}, {4 bir saatlik yorucu bir yürüyüş mesafesinde} {3 olabilir}."
      structure: relative-clause
      note: "“whose roof”, komşunun çatısı demektir. Türkçede “whose” için ayrı bir sözcük aramayın; iyelik eki yeter: “çatısı görülebilen komşu”."
    s4:
      en: "{1s Shouts} {2v fade} {3 quickly} {4 in such a landscape}, {5 but} {6s a powerful whistle} {7v can carry} {8 for over a kilometre}."
      tr: "{4 Böyle bir arazide} {1 bağırışlar} {3 çabucak} {2 zayıflar}, {5 ama} {6 güçlü bir ıslık} {8 bir kilometreden daha uzağa} {7 ulaşabilir}."
    s5:
      en: "{1 For generations}, {2s the villagers} {3v have used} {4 whistles} {5 to exchange news and to summon help}."
      tr: "{2 Köylüler} {1 kuşaklardır}, {5 haber alıp vermek ve yardım çağırmak için} {4 ıslığı} {3 kullanıyor}."
      structure: perfect
      note: "“For + süre” ile gelen “have used”, geçmişte başlayıp bugün de süren bir alışkanlıktır: “kuşaklardır kullanıyor”."
  - s6:
      en: "{1s Their “bird language”} {2v is} {3 actually} {2 ordinary Turkish} {4 in a different form}."
      tr: "{1 Onların “kuş dili”} {3 aslında} {4 farklı bir biçime girmiş} {2 sıradan Türkçedir}."
    s7:
      en: "{1 Using their fingers, tongue and lips}, {2s speakers} {3v imitate} {4 the rise and fall of each syllable}."
      tr: "{2 Konuşanlar}, {1 parmaklarını, dillerini ve dudaklarını kullanarak} {4 her hecenin iniş çıkışını} {3 taklit eder}."
      structure: reduced-clause
      note: "Cümle başındaki “Using …” işin nasıl yapıldığını söyler ve “-erek” ile çevrilir. Özneyi virgülden sonra arayın: “speakers”."
    s8:
      en: "{1sv They can} {2 therefore} {1 convey} {3 almost any message}, {4 even if it contains} {5 a brand-new word}."
      tr: "{2 Bu sayede}, {4 içinde} {5 yepyeni bir sözcük} {4 geçse bile} {3 hemen her mesajı} {1 aktarabilirler}."
    s9:
      en: "{1s Similar systems} {2v have developed} {3 independently} {4 in other remote regions}, {5 from Mexico to the Canary Islands}."
      tr: "{5 Meksika’dan Kanarya Adaları’na kadar} {4 başka ücra bölgelerde} de {1 benzer sistemler} {3 birbirinden bağımsız olarak} {2 gelişmiştir}."
  - s10:
      en: "{1 Today} {2s the tradition} {3v is endangered}, {4 mainly because of the mobile phone}."
      tr: "{1 Bugün} {2 bu gelenek}, {4 en çok cep telefonu yüzünden} {3 tehlike altında}."
    s11:
      en: "{1 Unlike a whistle}, {2 which the entire valley can overhear}, {3s a text message} {4v offers} {5 privacy}."
      tr: "{2 Bütün vadinin duyabildiği} {1 ıslığın aksine} {3 kısa mesaj} {5 gizlilik} {4 sağlıyor}."
    s12:
      en: "{1s Many young people} {2v have} {3 also} {2 migrated} {4 to cities}, {5 where the skill has no practical use}."
      tr: "{3 Ayrıca} {1 birçok genç}, {5 bu becerinin pratikte hiçbir işe yaramadığı} {4 kentlere} {2 göç etti}."
    s13:
      en: "{1s Some of those who stay} {2v can understand} {3 their grandparents’ whistles} {4 but} {5v are unable to reply}."
      tr: "{1 Kalanların bazıları}, {3 dedelerinin ve ninelerinin ıslıklarını} {2 anlayabiliyor} {4 ama} {5 yanıt veremiyor}."
  - s14:
      en: "{1 In 2017}, {2s UNESCO} {3v added} {4 the language} {5 to its list of heritage} {6 that needs urgent protection}."
      tr: "{2 UNESCO} {1 2017’de} {4 bu dili}, {6 acilen korunması gereken} {5 miras listesine} {3 ekledi}."
    s15:
      en: "{1 To preserve it}, {2s local people} {3v have organised} {4 lessons for children} and {5 an annual festival with competitions}."
      tr: "{2 Yöre halkı}, {1 onu korumak için} {4 çocuklara yönelik dersler} ve {5 yarışmaların yapıldığı yıllık bir festival} {3 düzenledi}."
    s16:
      en: "{1s Such events} {2v attract} {3 tourists and journalists}, {4 but} {5s a language} {6v needs} {7 daily use} {8 in order to stay alive}."
      tr: "{1 Bu tür etkinlikler} {3 turistleri ve gazetecileri} {2 çekiyor}, {4 ama} {5 bir dilin} {8 canlı kalması için} {7 her gün kullanılması} {6 gerekir}."
    s17:
      en: "{1s Its best chance} {2v may be} {3 the high fields} {4 where phones often get no signal}."
      tr: "{1 Bu dilin en büyük şansı}, {4 telefonların çoğu zaman çekmediği} {3 yükseklerdeki tarlalar} {2 olabilir}."
      structure: relative-clause
      note: "“where” burada “nerede” diye sormaz, önündeki yeri tanımlar. Çeviriye sondan başlayın: “telefonların çekmediği tarlalar”."
keyWords:
  - { lemma: steep, in: s2 }
  - { lemma: visible, in: s3 }
  - { lemma: fade, in: s4 }
  - { lemma: imitate, in: s7 }
  - { lemma: even if, in: s8 }
  - { lemma: remote, in: s9 }
  - { lemma: unlike, in: s11 }
  - { lemma: privacy, in: s11 }
  - { lemma: heritage, in: s14 }
  - { lemma: preserve, in: s15 }
questions:
  q1:
    ask: Why can the villagers whistle about almost any subject?
    options:
      - They have agreed on a long list of signals.
      - They copy the sounds of normal speech.
      - They learn new calls from the local birds.
      - They borrow signs from other regions.
    answer: B
    evidence: s7
    why: Islık Türkçenin hecelerini taklit ettiği için yeni bir sözcük bile aktarılabiliyor. Önceden kararlaştırılmış bir işaret listesi olsaydı yepyeni sözcükler anlatılamazdı.
  q2:
    ask: Which advantage of phones does the writer mention?
    options:
      - They work in the highest fields.
      - They are easier for children to use.
      - They can reach relatives in cities.
      - They keep other people from listening in.
    answer: D
    evidence: s11
    why: Islığı bütün vadi duyar, kısa mesaj ise gizli kalır. Gençlerin kente göçtüğü söyleniyor ama onlara ulaşmak telefonun bir üstünlüğü olarak anılmıyor.
  q3:
    ask: What does the writer think about the efforts to save the language?
    options:
      - They may bring too many tourists to the village.
      - They have already made its future safe.
      - They may not be enough on their own.
      - They should be left to international experts.
    answer: C
    evidence: s16
    why: Yazara göre etkinlikler ilgi çekiyor ama dilin yaşaması günlük kullanıma bağlı. Turistlerin geldiği söyleniyor, fakat sayılarından yakınılmıyor.
  g1:
    gap: ____ most cats, which hate getting wet, ours loves swimming.
    options: [Unlike, Among, Across, Because of]
    answer: A
    why: Bu kedi diğerlerinden ayrılıyor; karşıtlığı “unlike” kurar. “among” onu sudan nefret eden kedilerin arasına katar ve karşıtlığı vermez.
  g2:
    gap: The road up to the castle is too ____ for cycling, so most people push their bikes.
    options: [visible, annual, steep, urgent]
    answer: C
    why: Yukarı çıkan yolda bisiklet itiliyorsa yol diktir, yani “steep”. “visible” bir yolu niteleyebilir ama bisikletten inmeyi açıklamaz.
