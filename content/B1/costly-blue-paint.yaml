id: costly-blue-paint
level: B1
position: 21
title: The blue that cost as much as gold
summary: Ressamlar en güzel mavi için neden yüzyıllarca bir servet ödedi?
topic: arts
exams: [YDT, YÖKDİL]
topicTerms: [ultramarine, lapis, lazuli]
paragraphs:
  - s1:
      en: "{1s A painter in fifteenth-century Italy} {2v could buy} {3 brown or yellow} {4 for almost nothing}."
      tr: "{1 On beşinci yüzyıl İtalya’sında bir ressam}, {3 kahverengiyi ya da sarıyı} {4 neredeyse bedavaya} {2 satın alabiliyordu}."
    s2:
      en: "{1s The finest blue}, {2 which was called ultramarine}, {3v sometimes cost} {4 as much as gold}."
      tr: "{2 Ultramarin denen} {1 en kaliteli mavi} ise {3 bazen} {4 altın kadar} {3 pahalıya geliyordu}."
    s3:
      en: "{1sv It was made} {2 from lapis lazuli}, {3 a precious stone} {4 that had to be imported} {5 from the mountains of Afghanistan}."
      tr: "{1 Bu boya}, {5 Afganistan dağlarından} {4 ithal edilmesi gereken} {3 değerli bir taş olan} {2 lapis lazuliden} {1 yapılıyordu}."
      structure: apposition
      note: "Virgülden sonraki “a precious stone …” yeni bir nesne değil, hemen önceki taş adının açıklamasıdır. Türkçede öne alınır ve “olan” ile bağlanır."
    s4:
      en: "{1s Every merchant} {2 who handled it} {3 on the way to Venice} {4v raised} {5 the price}."
      tr: "{3 Venedik’e giden yolda} {2 taşı alıp satan} {1 her tüccar} {5 fiyatı} {4 artırıyordu}."
  - s5:
      en: "{1s Transport} {2v was only half of the problem}, {3 because the stone} {4 also contains} {5 grey and white minerals}."
      tr: "{1 Nakliye}, {2 sorunun yalnızca yarısıydı}, {3 çünkü taş} {5 gri ve beyaz mineraller} {4 de içerir}."
    s6:
      en: "{1 If you simply grind it}, {2sv you usually get} {3 a dull powder} {4 that looks like ash}."
      tr: "{1 Taşı yalnızca öğütürseniz} {2 genellikle} {4 küle benzeyen} {3 donuk bir toz} {2 elde edersiniz}."
    s7:
      en: "{1 To extract the pure blue}, {2s workers} {3v mixed} {4 this powder} {5 with wax} and {6v squeezed} {7 the mixture} {8 in a special liquid} {9 for hours}."
      tr: "{2 İşçiler}, {1 saf maviyi ayırıp çıkarmak için} {4 bu tozu} {5 balmumuyla} {3 karıştırıyordu} ve {7 karışımı} {8 özel bir sıvının içinde} {9 saatlerce} {6 sıkıyordu}."
    s8:
      en: "{1 After all this labour}, {2s a kilogram of stone} {3v produced} {4 only a tiny quantity of colour}."
      tr: "{1 Bunca emeğin ardından} {2 bir kilogram taş}, {4 ancak çok küçük bir miktar boya} {3 veriyordu}."
  - s9:
      en: "{1s Cheaper blues} {2v existed}, {3 but} {4s some of them} {5v turned green or grey} {6 as the years passed}."
      tr: "{1 Daha ucuz maviler} {2 vardı}, {3 ama} {4 bunların bazıları} {6 yıllar geçtikçe} {5 yeşile ya da griye dönüyordu}."
      structure: time-clause
      note: "Buradaki “as”, “çünkü” ya da “gibi” değildir; birlikte ilerleyen iki değişimi bağlar: “yıllar geçtikçe”."
    s10:
      en: "{1s Rich customers} {2v were afraid} {3 of being cheated}, {4 so} {5s their contracts with artists} {6v often specified} {7 which blue must be used}."
      tr: "{1 Zengin müşteriler} {3 aldatılmaktan} {2 korkuyordu}, {4 bu yüzden} {5 sanatçılarla yaptıkları sözleşmeler} {6 çoğu kez} {7 hangi mavinin kullanılması gerektiğini} {6 açıkça belirtiyordu}."
      structure: gerund-infinitive
      note: "“of” edatından sonra fiil -ing alır. “being cheated” edilgendir: müşteriler aldatmaktan değil, “aldatılmaktan” korkuyor."
    s11:
      en: "{1s Ultramarine} {2v was usually reserved} {3 for the most important figure} {4 in a religious picture}."
      tr: "{1 Ultramarin} {2 genellikle} {4 dinî bir resimdeki} {3 en önemli figüre} {2 ayrılırdı}."
    s12:
      en: "{1 Two centuries later}, {2s the Dutch painter Vermeer} {3v used it} {4 even for a servant’s clothes}."
      tr: "{1 İki yüzyıl sonra} {2 Hollandalı ressam Vermeer}, {3 bu boyayı} {4 bir hizmetçinin giysilerinde bile} {3 kullandı}."
    s13:
      en: "{1sv He continued to paint with it} {2 even though} {3 he was in debt} {4 at the end of his life}."
      tr: "{4 Ömrünün sonunda} {3 borç içinde olmasına} {2 rağmen} {1 onunla resim yapmayı sürdürdü}."
      structure: concession
      note: "“even though” gerçek bir durumu verir: Vermeer sahiden borçluydu. “even if” olsaydı yalnızca bir varsayım anlatılırdı: “borçlu olsa bile”."
  - s14:
      en: "{1 In 1824}, {2s a French society} {3v offered a prize} {4 to anyone who could invent} {5 an affordable substitute}."
      tr: "{1 1824’te} {2 bir Fransız derneği}, {5 uygun fiyatlı bir alternatif} {4 bulabilecek kişiye} {3 ödül vadetti}."
    s15:
      en: "{1s The winner}, {2 a chemist named Guimet}, {3v made} {4 the same blue} {5 by heating clay with other common materials}."
      tr: "{1 Ödülü kazanan} {2 Guimet adlı kimyager}, {5 kili başka sıradan maddelerle birlikte ısıtarak} {4 aynı maviyi} {3 elde etti}."
    s16:
      en: "{1 Before long}, {2s it} {3v was so cheap} {4 that people added it to their laundry} {5 to make shirts look whiter}."
      tr: "{1 Çok geçmeden} {2 bu boya} {3 o kadar ucuzladı} {4 ki insanlar}, {5 gömlekler daha beyaz görünsün diye} {4 onu çamaşırlarına katar oldu}."
keyWords:
  - { lemma: precious, in: s3 }
  - { lemma: import, in: s3 }
  - { lemma: grind, in: s6 }
  - { lemma: dull, in: s6 }
  - { lemma: extract, in: s7 }
  - { lemma: quantity, in: s8 }
  - { lemma: specify, in: s10 }
  - { lemma: even though, in: s13 }
  - { lemma: affordable, in: s14 }
  - { lemma: merchant, in: s4 }
questions:
  q1:
    ask: Why was grinding the stone not enough to make good paint?
    options:
      - The powder lost its colour in sunlight.
      - The stone was too hard for the workers’ tools.
      - Other substances in it spoiled the colour.
      - The powder did not mix well with wax.
    answer: C
    evidence: s5
    why: Taştaki gri ve beyaz mineraller tozu küle benzetiyor. Balmumu metinde sorun olarak değil, saf maviyi ayırmanın yolu olarak geçiyor.
  q2:
    ask: What do the contracts suggest about rich customers?
    options:
      - They did not fully trust painters.
      - They bought the stone from merchants themselves.
      - They preferred blues with a little green in them.
      - They wanted every figure to be dressed in blue.
    answer: A
    evidence: s10
    why: Müşteriler aldatılmaktan korktukları için hangi mavinin kullanılacağını yazdırıyordu; demek ki ressama tam güvenmiyorlardı. Pahalı mavi her figüre değil, genellikle en önemlisine ayrılıyordu.
  q3:
    ask: Why does the writer mention laundry?
    options:
      - To explain how Guimet first got his idea
      - To suggest that the new blue was too poor for artists
      - To describe how servants used to dress
      - To show how far the price had fallen
    answer: D
    evidence: s16
    why: Bir zamanlar altınla yarışan boyanın çamaşıra katılması ne kadar ucuzladığını gösteriyor. Yeni boyanın kalitesiz olduğu söylenmiyor; metin ona “aynı mavi” diyor.
  g1:
    gap: He failed the driving test ____ he had practised every day for months.
    options: [so that, even though, unless, in case]
    answer: B
    why: Aylarca çalışmak ile sınavdan kalmak arasında karşıtlık var; bunu “even though” kurar. “so that” amaç bildirir, oysa çalışmak sınavdan kalmanın amacı olamaz.
  g2:
    gap: Bananas do not grow in Norway, so the country has to ____ them from warmer places.
    options: [grind, specify, import, invent]
    answer: C
    why: Ülkede yetişmeyen ürün başka yerlerden ithal edilir (“import … from”). “grind” öğütmek demektir ve muzun nereden geldiğini anlatmaz.
allowedSpellings: [Ultramarin, ultramarin, lapis, lazuli, lazuliden, öğütürseniz, balmumuyla, edatından, dinî, bezirgân]
