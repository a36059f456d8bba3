id: hedonic-treadmill
level: C2
position: 23
title: Happiness on an elastic ruler
summary: Başımıza gelenlere gerçekten alışıyor muyuz, yoksa yalnızca ölçümüz mü değişiyor?
topic: psychology
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [hedonic, adaptation, lottery]
paragraphs:
  - s1:
      en: "{1 In 1978} {2s three psychologists} {3v reported} {4 that} {5 a small group of lottery winners} {4 were scarcely happier than their neighbours} {6 and took less pleasure} {7 in ordinary things such as breakfast}."
      tr: "{1 1978’de} {2 üç psikolog}, {5 piyango kazanmış küçük bir grubun} {4 komşularından pek de daha mutlu olmadığını} {6 ve} {7 kahvaltı gibi sıradan şeylerden} {6 daha az zevk aldığını} {3 bildirdi}."
    s2:
      en: "{1s People paralysed in accidents}, {2 whom they also interviewed}, {3v were distinctly less happy}, {4 though not nearly as wretched} {5 as an onlooker might have imagined}."
      tr: "{2 Aynı psikologların görüştüğü}, {1 kazada felç olmuş kişiler} {3 belirgin biçimde daha mutsuzdu}; {4 ama hiç de} {5 dışarıdan bakan birinin sanabileceği kadar} {4 perişan değildi}."
      structure: comparison
      note: "“not nearly as … as” “neredeyse o kadar” demek değildir; aradaki farkın büyük olduğunu söyler: “hiç de o kadar … değil”."
    s3:
      en: "{1 Embellished in the retelling}, {2s the study} {3v became} {4 the standard illustration of hedonic adaptation}, {5 the doctrine} {6 that elation and misery alike are fleeting} {7 and that we soon revert} {8 to a level fixed by temperament}."
      tr: "{1 Anlatıldıkça süslenen} {2 araştırma}, {6 sevincin de kederin de gelip geçici olduğu} {7 ve çok geçmeden} {8 mizacın belirlediği bir düzeye} {7 geri döndüğümüz} {5 öğretisinin}, yani {4 hedonik uyumun klasik örneği} {3 oldu}."
  - s4:
      en: "{1s Such a mechanism} {2v would make evolutionary sense}, {3 for a creature} {4 that remained permanently content with yesterday’s success} {5 would have little reason} {6 to exert itself tomorrow}."
      tr: "{1 Böyle bir düzenek} {2 evrim açısından akla yatkın olurdu}; {3 çünkü} {4 dünkü başarısından sürekli hoşnut kalan} {3 bir canlının} {6 yarın çaba harcamak için} {5 pek nedeni olmazdı}."
    s5:
      en: "{1sv It would also explain} {2 why our forecasts go astray}: {3 contemplating a promotion or a divorce}, {4 we dwell on what will change} {5 and neglect the innumerable things that will not}."
      tr: "{2 Öngörülerimizin neden şaştığını} {1 da açıklardı}: {3 Bir terfiyi ya da boşanmayı düşünürken} {4 değişecek olanın üzerinde uzun uzun durur}, {5 değişmeyecek sayısız şeyi göz ardı ederiz}."
      structure: ellipsis
      note: "Sondaki “will not” ardında “change” fiili düşmüştür. Eksik fiili önceki “what will change” bölümünden alın."
    s6:
      en: "{1 Taken to its logical conclusion}, {2 however}, {3s the doctrine} {4v licenses} {5 a bleak sort of indifference}, {6 since there is little point in relieving hardships} {7 to which the sufferers will become reconciled anyway}."
      tr: "{2 Ancak} {1 mantıksal sonucuna vardırıldığında} {3 bu öğreti} {5 iç karartıcı bir kayıtsızlığa} {4 kapı açar}; {6 çünkü} {7 çekenlerin nasılsa kabulleneceği} {6 sıkıntıları hafifletmenin pek anlamı yoktur}."
  - s7:
      en: "{1 Only when researchers began following} {2 the same individuals} {3 over decades} {4v did it become clear} {5s how uneven the process is}."
      tr: "{5 Bu sürecin ne kadar değişken olduğu}, {1 ancak araştırmacılar} {2 aynı kişileri} {3 onlarca yıl boyunca} {1 izlemeye başlayınca} {4 anlaşıldı}."
      structure: inversion
      note: "“Only when …” ile açılan cümlede devriklik yan cümlede değil, ana cümlede olur. “did it become” gördüğünüz yerde ana cümle başlar."
    s8:
      en: "{1s Household surveys in Germany and Britain} {2v suggest} {3 that} {4 the glow of a wedding} {3 wears off within a few years}, and {5 that} {6 even bereavement} {5 gradually loosens its grip}."
      tr: "{1 Almanya ve Britanya’daki hane araştırmaları}, {4 düğünün verdiği sevincin} {3 birkaç yıl içinde etkisini yitirdiğini}, {6 bir yakının kaybının bile} {5 pençesini yavaş yavaş gevşettiğini} {2 düşündürüyor}."
    s9:
      en: "{1s Unemployment}, {2 by contrast}, {3v leaves} {4 a scar} {5 that remains detectable} {6 after work has been found}, {7 while severe disability} {8 often depresses satisfaction} {9 for as long as anyone has measured it}."
      tr: "{2 Buna karşılık} {1 işsizlik}, {6 iş bulunduktan sonra da} {5 saptanabilen} {4 bir iz} {3 bırakır}; {7 ağır engellilik ise} {8 çoğu kez yaşam doyumunu} {9 ölçüm yapılan süre boyunca} {8 düşük tutar}."
    s10:
      en: "{1s Even the lottery} {2v has been rehabilitated}: {3 a large Swedish study found} {4 that winners were still more satisfied with their lives} {5 over a decade later}, {6 although} {7 their everyday mood} {6 had barely budged}."
      tr: "{1 Piyangonun bile} {2 itibarı iade edilmiştir}: {3 İsveç’te yapılan geniş bir araştırma}, {7 gündelik ruh hâlleri} {6 yerinden pek kımıldamamış olsa da} {4 kazananların} {5 on yılı aşkın bir süre sonra} {4 hayatlarından hâlâ daha memnun olduğunu} {3 saptamıştır}."
  - s11:
      en: "{1 Beneath all these findings} {2v lurks} {3s an awkward problem}, {4 which is that happiness is measured} {5 by asking people to choose a number}, {6 and} {7sv nobody can verify} {8 that this year’s seven means what last year’s did}."
      tr: "{1 Bütün bu bulguların altında} {3 can sıkıcı bir sorun} {2 gizlenir}: {4 Mutluluk}, {5 insanlardan bir sayı seçmeleri istenerek} {4 ölçülür} {6 ve} {8 bu yılki yedinin geçen yılkiyle aynı anlama geldiğini} {7 kimse doğrulayamaz}."
      structure: inversion
      note: "Yer bildiren öbek başa gelmiş, özne fiilin arkasına geçmiştir. “lurks” fiilinin öznesi “findings” değil, “an awkward problem” öbeğidir."
    s12:
      en: "{1s A woman who escapes from poverty} {2v may feel far better} {3v and yet give the same answer}, {4 because her conception of the best possible life} {5 has expanded along with her income}."
      tr: "{1 Yoksulluktan kurtulan bir kadın} {2 kendini çok daha iyi hissedebilir}, {3 yine de aynı yanıtı verebilir}; {4 çünkü mümkün olan en iyi hayata ilişkin tasavvuru} {5 geliriyle birlikte genişlemiştir}."
    s13:
      en: "{1 In that case} {2v it is} {3s the yardstick} {2 that} {4 has adapted}, {5 and} {6s an authentic improvement} {7v will enter the statistics} {8 as further proof} {9 that nothing makes any difference}."
      tr: "{1 Bu durumda} {4 uyum sağlamış} {2 olan}, {3 ölçütün} {2 kendisidir} {5 ve} {6 gerçek bir iyileşme}, {9 hiçbir şeyin fark yaratmadığının} {8 yeni bir kanıtı olarak} {7 istatistiklere geçecektir}."
      structure: cleft
      note: "“it is X that …” kalıbı X’i öne çıkarıp öteki adayı dışlar: Uyum sağlayan duygu değil, ölçüttür."
    s14:
      en: "{1 Suggestively}, {2s patients who rate their lives} {3 almost as highly as the healthy do} {4v will often declare} {5 that they would surrender years of life} {6 to be rid of their condition}."
      tr: "{1 Düşündürücü olan şu ki} {2 hayatlarına} {3 neredeyse sağlıklı insanlar kadar yüksek} {2 puan veren hastalar}, {6 hastalıklarından kurtulmak için} {5 ömürlerinden yıllar vereceklerini} {4 sık sık dile getirir}."
  - s15:
      en: "{1s The economist Amartya Sen} {2v has pressed} {3 a related objection}, {4 observing} {5 that} {6 the destitute} {5 may learn to be grateful for small mercies} {7 because desiring more would be unbearable}."
      tr: "{1 İktisatçı Amartya Sen}, {6 yoksulluğun dibindekilerin}, {7 daha fazlasını istemek dayanılmaz olacağı için} {5 küçük lütuflara şükretmeyi öğrenebileceğini} {4 belirterek} {3 bununla bağlantılı bir itirazı} {2 ısrarla savunmuştur}."
    s16:
      en: "{1s A government} {2 that allocated its resources} {3 solely according to reported contentment} {4v would therefore risk} {5 penalising the stoical poor} {6 in order to console the fretful rich}."
      tr: "{4 Dolayısıyla} {2 kaynaklarını} {3 yalnızca beyan edilen hoşnutluğa göre} {2 dağıtan} {1 bir hükûmet}, {6 mızmız zenginleri avutmak uğruna} {5 metanetli yoksulları cezalandırma} {4 tehlikesine düşerdi}."
    s17:
      en: "{1sv None of this makes} {2 the surveys worthless}, {3 as the answers correspond tolerably well} {4 to the judgements of friends} {5 and help to predict who will quit a job}."
      tr: "{1 Bunların hiçbiri} {2 anketleri değersiz} {1 kılmaz}; {3 çünkü yanıtlar} {4 arkadaşların yargılarıyla} {3 makul ölçüde örtüşür} {5 ve kimin işinden ayrılacağını öngörmeye yardımcı olur}."
    s18:
      en: "{1s It} {2v does mean} {3 that a flat line on the graph} {4 admits of two interpretations}, {5 and that} {6 the person who ticked the boxes} {7 may be unable to tell us} {8 which is correct}."
      tr: "{2 Ama} {1 bütün bunlar} {2 şu anlama gelir}: {3 Grafikteki düz bir çizgi} {4 iki yoruma açıktır} {5 ve} {6 kutucukları işaretleyen kişi} {8 hangisinin doğru olduğunu} {7 bize söyleyemeyebilir}."
keyWords:
  - { lemma: wretched, in: s2 }
  - { lemma: elation, in: s3 }
  - { lemma: fleeting, in: s3 }
  - { lemma: revert, in: s3 }
  - { lemma: dwell on, in: s5 }
  - { lemma: wear off, in: s8 }
  - { lemma: bereavement, in: s8 }
  - { lemma: budge, in: s10 }
  - { lemma: lurk, in: s11 }
  - { lemma: yardstick, in: s13 }
  - { lemma: destitute, in: s15 }
  - { lemma: stoical, in: s16 }
questions:
  q1:
    ask: What troubling consequence does the writer draw from a strict belief in adaptation?
    options:
      - People would stop making plans for their own future.
      - Lottery winners would be blamed for their discontent.
      - Doctors would exaggerate the suffering that follows serious accidents.
      - Efforts to reduce suffering would look like a waste.
    answer: D
    evidence: s6
    why: İnsanlar her şeye alışacaksa sıkıntıları gidermek anlamsız görünür. Geleceğe ilişkin tahminlerimizin şaştığı söyleniyor, ama plan yapmayı bırakacağımız söylenmiyor.
  q2:
    ask: What did the Swedish research reveal about those who won?
    options:
      - They felt more cheerful from day to day but no more successful.
      - Their verdict on life improved more than their daily feelings.
      - Their gains in satisfaction had vanished within ten years.
      - They found small pleasures less enjoyable than before.
    answer: B
    evidence: s10
    why: Kazananların genel yaşam doyumu yüksek kalmış, gündelik ruh hâli ise pek değişmemiştir. Küçük zevklerin azalması İsveç araştırmasının değil, 1978’deki çalışmanın bulgusudur.
  q3:
    ask: The woman who escapes from poverty illustrates the point that
    options:
      - an unchanged score is no proof of an unchanged life.
      - a higher income brings new sources of anxiety.
      - temperament can count for more than circumstances do.
      - respondents hide their true feelings from interviewers.
    answer: A
    evidence: s12
    why: Kadın gerçekten daha iyi hissettiği hâlde ölçüsü büyüdüğü için aynı puanı veriyor. Duygularını saklamıyor; yanıtı dürüst, ama sayının anlamı değişmiş.
  q4:
    ask: How does the writer finally regard happiness surveys?
    options:
      - As the fairest basis for dividing up public money
      - As less trustworthy than the opinions of friends
      - As informative, but ambiguous when ratings stay the same
      - As discredited by the long-term household studies
    answer: C
    evidence: s18
    why: Anketler değersiz değildir, ancak değişmeyen bir puan iki türlü yorumlanabilir. Arkadaşların yargıları anketlerden üstün tutulmuyor; onlarla örtüştüğü için anılıyor.
  g1:
    gap: The tooth began to ache again as soon as the anaesthetic started to ____.
    options: [set in, take hold, wear off, build up]
    answer: C
    why: Ağrı geri geldiğine göre anestezi etkisini yitiriyor (“wear off”). “take hold” etkisini göstermeye başlamak demektir; o durumda ağrı kesilirdi.
  g2:
    gap: We caught only a ____ glimpse of the deer before it vanished among the trees.
    options: [stoical, fleeting, destitute, prolonged]
    answer: B
    why: Geyik hemen kaybolduğu için görüntü anlıktır (“fleeting”). “prolonged” uzun süren demektir; “only” ve “glimpse” ile bağdaşmaz.
  g3:
    gap: Examination results are not the only ____ by which a school should be judged.
    options: [bereavement, elation, drawback, yardstick]
    answer: D
    why: Bir şey ölçüte (“yardstick”) göre değerlendirilir. “drawback” sakınca demektir ve “by which … be judged” kalıbına uymaz.
allowedSpellings: [hedonic, hedonik, vardırıldığında, hâlleri, hükûmet, hâline, alışacaksa, hâli, hâlde]
