id: replication-crisis
level: C1
position: 23
title: When psychology checked its own results
summary: Ünlü deneyler yeniden yapıldığında neden aynı sonuçlar çıkmadı?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [replication]
paragraphs:
  - s1:
      en: "{1 In 2011} {2s a leading psychology journal} {3v published} {4 nine experiments} {5 which appeared to show} {6 that people can sense events} {7 that have not yet happened}."
      tr: "{1 2011’de} {2 önde gelen bir psikoloji dergisi}, {6 insanların} {7 henüz gerçekleşmemiş} {6 olayları sezebildiğini} {5 gösterir gibi görünen} {4 dokuz deney} {3 yayımladı}."
    s2:
      en: "{1s What alarmed the author’s colleagues}, {2 hardly any of whom believed the conclusion}, {3v was that he had followed} {4 the conventional methods of the discipline}."
      tr: "{1 Yazarın}, {2 neredeyse hiçbiri bu sonuca inanmayan} {1 meslektaşlarını telaşlandıran şey}, {3 kendisinin} {4 alandaki alışılmış yöntemleri} {3 izlemiş olmasıydı}."
      structure: relative-clause
      note: "“hardly any of whom” meslektaşlara döner ve cümleciği olumsuz yapar: “neredeyse hiçbiri inanmıyordu”. İki virgül arasını atlayınca ana fiil “was” görünür."
    s3:
      en: "{1 If those methods could establish the impossible}, {2sv there was no telling} {3 how many respectable findings} {4 rested on equally shaky foundations}."
      tr: "{1 Bu yöntemler olanaksızı kanıtlayabiliyorsa}, {3 kaç saygın bulgunun} {4 aynı ölçüde çürük temellere dayandığını} {2 bilmenin yolu yoktu}."
      structure: idiom
      note: "“there is no telling” söylemekle ilgili değildir; “bilinemez, kestirilemez” anlamına gelen bir kalıptır."
  - s4:
      en: "{1 In the wake of this embarrassment}, {2s some 270 researchers} {3v set out to replicate} {4 a hundred published studies}, {5 consulting the original authors} {6 wherever possible}."
      tr: "{1 Bu utandırıcı olayın ardından} {2 yaklaşık 270 araştırmacı}, {4 yayımlanmış yüz çalışmayı}, {6 mümkün olan her durumda} {5 asıl yazarlarına danışarak} {3 yinelemeye girişti}."
    s5:
      en: "{1s The results}, {2 reported in 2015}, {3v were sobering}: {4 well under half of the attempts succeeded}, {5 and the effects} {6 were} {7 on average} {6 only half as large as before}."
      tr: "{2 2015’te açıklanan} {1 sonuçlar} {3 düşündürücüydü}: {4 Denemelerin yarısından epey azı başarılı olmuştu} {5 ve etkiler} {7 ortalama olarak} {6 öncekinin ancak yarısı büyüklüğündeydi}."
  - s6:
      en: "{1s Outright fraud}, {2 though it did occur}, {3v seems to have played} {4 a minor part} {5 compared with habits} {6 that honest scientists considered harmless}."
      tr: "{1 Düpedüz sahtecilik}, {2 gerçekten yaşanmış olsa da}, {6 dürüst bilim insanlarının zararsız saydığı} {5 alışkanlıklara kıyasla} {4 küçük bir rol} {3 oynamış görünmektedir}."
      structure: hedging
      note: "“seems to have played” geçmiş hakkında bugünden verilen temkinli bir yargıdır. “did occur” içindeki “did” ise vurgu katar: “gerçekten yaşandı”."
    s7:
      en: "{1s Anyone analysing an experiment} {2v faces} {3 numerous small decisions}, {6 such as} {4 which participants to exclude} {5 and when to stop collecting data}."
      tr: "{1 Bir deneyi çözümleyen herkes}, {4 hangi katılımcıların dışarıda bırakılacağı} {5 ve veri toplamanın ne zaman durdurulacağı} {6 gibi} {3 pek çok küçük kararla} {2 karşılaşır}."
    s8:
      en: "{1s A researcher} {2 who tweaks these choices} {3 until something interesting emerges} {4v can easily mistake} {5 a fluke} {4 for} {6 a discovery}, {7 especially when the sample is small}."
      tr: "{3 İlginç bir şey ortaya çıkana dek} {2 bu tercihlerde ufak ayarlar yapan} {1 bir araştırmacı}, {7 özellikle örneklem küçükse}, {5 bir rastlantıyı} {4 kolayca} {6 keşif} {4 sanabilir}."
    s9:
      en: "{1s Journals} {2v compounded} {3 the problem} {4 by favouring novel, positive results}, {5 so that experiments which found nothing} {6 were quietly shelved}."
      tr: "{1 Dergiler} {4 yeni ve olumlu sonuçları kayırarak} {3 sorunu} {2 ağırlaştırdı}; {5 öyle ki hiçbir bulguya ulaşılamayan deneyler} {6 sessizce rafa kaldırılıyordu}."
    s10:
      en: "{1s The published record} {2v was thus skewed} {3 in much the same way as a gambler’s memory}, {4 which preserves every lucky evening} {5 and none of the others}."
      tr: "{2 Böylece} {1 yayımlanmış literatür}, {4 her şanslı akşamı saklayıp} {5 ötekilerin hiçbirini saklamayan} {3 bir kumarbaz belleğine çok benzer biçimde} {2 çarpıtılmış oldu}."
  - s11:
      en: "{1s Defenders of the older work} {2v object} {3 that behaviour is sensitive to context}, {4 and} {5 that} {4 an effect observed among American students} {5 need not reappear} {6 in another country a decade later}."
      tr: "{1 Eski çalışmaları savunanlar}, {3 davranışın bağlama duyarlı olduğunu} {4 ve Amerikalı öğrencilerde gözlenen bir etkinin} {6 on yıl sonra başka bir ülkede} {5 yeniden görülmesinin şart olmadığını} {2 söyleyerek itiraz eder}."
      structure: modal
      note: "“need not” yasak değil, zorunluluk yokluğu bildirir: “görülmesi şart değil”. İki “that” cümleciği de “object” fiiline bağlıdır."
    s12:
      en: "{1 Reasonable as this sounds}, {2s projects} {3 that ran identical experiments in dozens of laboratories} {4v have generally found} {5 that robust effects appear almost everywhere} {6 and doubtful ones almost nowhere}."
      tr: "{1 Bu kulağa ne kadar makul gelse de} {3 aynı deneyleri onlarca laboratuvarda yürüten} {2 projeler} {4 genellikle}, {5 sağlam etkilerin hemen her yerde görüldüğünü}, {6 kuşkulu olanların ise hemen hiçbir yerde görülmediğini} {4 saptamıştır}."
      structure: concession
      note: "“Sıfat + as + özne + fiil” dizilişi “although” anlamı taşır. Sondaki “doubtful ones almost nowhere” bölümünde “appear” yinelenmeden düşürülmüştür."
  - s13:
      en: "{1s The most promising reform} {2v is an arrangement} {3 whereby researchers specify their analysis in advance} {4 and a journal accepts the paper} {5 before any data exist}."
      tr: "{1 En umut verici reform}, {3 araştırmacıların yapacakları çözümlemeyi önceden açıkça belirttiği} {4 ve derginin makaleyi} {5 ortada henüz hiçbir veri yokken} {4 kabul ettiği} {2 bir düzendir}."
      structure: relative-clause
      note: "“whereby”, “by which” demektir ve bir düzenin nasıl işlediğini açıklar. Türkçede çoğu zaman “-diği” ekiyle karşılanır."
    s14:
      en: "{1s Studies published in this way} {2v confirm} {3 their authors’ predictions} {4 far less often} {5 than conventional ones do}, {6 a record of disappointment} {7 that the reformers cite with some pride}."
      tr: "{1 Bu yolla yayımlanan çalışmalar}, {3 yazarlarının öngörülerini} {5 geleneksel çalışmalara göre} {4 çok daha seyrek} {2 doğrulamaktadır}; {6 bu}, {7 reformcuların biraz da gururla andığı} {6 bir hayal kırıklığı tablosudur}."
keyWords:
  - { lemma: conventional, in: s2 }
  - { lemma: in the wake of, in: s4 }
  - { lemma: replicate, in: s4 }
  - { lemma: sobering, in: s5 }
  - { lemma: outright, in: s6 }
  - { lemma: tweak, in: s8 }
  - { lemma: fluke, in: s8 }
  - { lemma: compound, in: s9 }
  - { lemma: shelve, in: s9 }
  - { lemma: skew, in: s10 }
  - { lemma: robust, in: s12 }
  - { lemma: whereby, in: s13 }
questions:
  q1:
    ask: Why did the 2011 paper worry psychologists?
    options:
      - Its author had invented part of his data
      - It persuaded many of them that the future can be sensed
      - The journal had printed it without having it reviewed
      - Accepted procedures had led to an absurd result
    answer: D
    evidence: s2
    why: Yazar alışılmış yöntemleri izleyerek inanılmaz bir sonuca varmıştı; bu da yöntemleri kuşkulu kıldı. Meslektaşları ikna olmamıştı; neredeyse hiçbiri sonuca inanmıyordu.
  q2:
    ask: The comparison with a gambler is used to suggest that
    options:
      - researchers enjoyed taking risks with their careers
      - failures had dropped out of sight
      - editors chose between papers at random
      - participants could not recall what they had done
    answer: B
    evidence: s10
    why: Kumarbaz yalnızca kazandığı akşamları hatırlar; literatürde de yalnızca başarılı deneyler kalmıştır. Editörler rastgele seçim yapmıyor, olumlu sonuçları kayırıyordu.
  q3:
    ask: What is the writer’s view of the argument about context?
    options:
      - It holds for students but not for other groups
      - It explains most of the failures reported in 2015
      - It seems sensible but has little support from the evidence
      - It cannot be judged until more countries are studied
    answer: C
    evidence: s12
    why: Yazar itirazı makul buluyor, ama çok laboratuvarlı projelerde yerin sonucu pek değiştirmediğini ekliyor. Demek ki sav sınanmıştır; karar için yeni ülkeleri beklemek gerektiği söylenmez.
  q4:
    ask: It can be inferred that the reformers are proud because
    options:
      - negative results are no longer being hidden
      - their predictions have become more accurate
      - their papers are cited more than conventional ones
      - journals now collect the data on their behalf
    answer: A
    evidence: s14
    why: Makale sonuçtan önce kabul edildiği için tutmayan öngörüler de yayımlanıyor; reformun amacı buydu. Öngörüler daha isabetli çıkmıyor, tersine daha seyrek doğrulanıyor.
  g1:
    gap: Photosynthesis is the process ____ plants turn light into chemical energy.
    options: [whereas, whereby, whichever, wherever]
    answer: B
    why: Bir sürecin nasıl işlediğini “whereby” açıklar. Ona benzeyen “whereas” iki durumu karşılaştırır ve bir ismi nitelemez.
  g2:
    gap: The drought was bad enough, but the government ____ the farmers’ difficulties by raising the price of water.
    options: [compounded, shelved, alleviated, resolved]
    answer: A
    why: Kuraklıkta suya zam yapmak sıkıntıyı ağırlaştırır (“compounded”). “alleviated” hafifletmek demektir ve cümleyle çelişir.
  g3:
    gap: His winning shot was a complete ____; he admitted that he could never do it again if he tried.
    options: [routine, reform, fluke, foundation]
    answer: C
    why: İstese de tekrarlayamayacağı bir vuruş şans eseridir (“fluke”). “routine” her zaman yapılabilen bir işi anlatır.
allowedSpellings: [örneklem]
