id: cancer-overdiagnosis
level: C2
position: 2
title: The cancers it is better not to find
summary: Taramalar daha çok kanser buluyor; peki her erken tanı bir hayat kurtarıyor mu?
topic: health
exams: [YDS, YÖKDİL, TOEFL]
topicTerms: [thyroid, overdiagnosis, tumour, tumours, screening]
paragraphs:
  - s1:
      en: "{1 Between 1993 and 2011}, {2s the rate} {3 at which South Koreans were diagnosed with thyroid cancer} {4v rose fifteenfold}, {5 an increase that would ordinarily suggest} {6 some environmental catastrophe}."
      tr: "{1 1993 ile 2011 arasında} {3 Güney Korelilere tiroit kanseri tanısı konma} {2 oranı} {4 on beş katına çıktı}; {5 bu, normalde} {6 bir çevre felaketini} {5 akla getirecek bir artıştı}."
      structure: apposition
      note: "Virgülden sonraki “an increase that …” yeni bir cümle değildir; önceki yargının tamamını adlandırıp yorumlar. Çevirirken “bu, … bir artıştı” denebilir."
    s2:
      en: "{1 Yet} {2s the death rate from the disease} {3v barely stirred}, {4 for what had spread across the country} {5 was the habit of} {6 adding a cheap ultrasound scan} {7 to routine check-ups}."
      tr: "{1 Oysa} {2 hastalığa bağlı ölüm oranı} {3 neredeyse hiç kıpırdamadı}; {4 çünkü ülkeye yayılan şey}, {7 rutin sağlık kontrollerine} {6 ucuz bir ultrason taraması ekleme} {5 alışkanlığıydı}."
    s3:
      en: "{8 At the peak}, {1s tens of thousands of people a year} {2v had the gland removed}, {3 most of them} {4 thereafter} {5 dependent on daily medication}, {6 in order to be rid of growths} {7 that would seldom have troubled them}."
      tr: "{8 En yoğun dönemde} {1 yılda on binlerce kişi}, {7 kendilerine nadiren sorun çıkaracak} {6 kitlelerden kurtulmak için} {2 bu bezi aldırdı}; {3 çoğu} {4 o günden sonra} {5 her gün ilaç almak zorunda kaldı}."
      structure: causative
      note: "“had the gland removed” past perfect değildir: “have + nesne + V3” işi başkasına yaptırmayı anlatır (“bezi aldırdı”)."
  - s4:
      en: "{1s Such overdiagnosis} {2v should not be confused} {3 with a false alarm}, {4 since the abnormal cells really are there} {5 and meet} {6 every criterion a pathologist could apply}."
      tr: "{1 Bu tür aşırı tanı} {3 yanlış alarmla} {2 karıştırılmamalıdır}; {4 çünkü anormal hücreler gerçekten oradadır} {5 ve} {6 bir patoloğun uygulayabileceği her ölçütü} {5 karşılar}."
    s5:
      en: "{1sv The trouble is that} {2 the word “cancer”} {3 covers} {4 both tumours that kill within months} {5 and others so indolent that} {6 their owners will die of something else} {7 long before noticing them}."
      tr: "{1 Sorun şu ki} {2 “kanser” sözcüğü} {4 hem birkaç ayda öldüren tümörleri} {5 hem de} {6 sahiplerinin} {7 onları fark etmeden çok önce} {6 başka bir nedenle öleceği} {5 kadar yavaş seyredenleri} {3 kapsar}."
      senses: [indolent.adj.slow]
    s6:
      en: "{1s Autopsies} {2 of elderly men who died of unrelated causes}, {3 for instance}, {4v reveal} {5 latent prostate cancer} {6 in a proportion} {7 that dwarfs the share of men it actually kills}."
      tr: "{3 Örneğin} {2 başka nedenlerle ölen yaşlı erkeklere yapılan} {1 otopsiler}, {7 hastalığın gerçekten öldürdüğü erkeklerin payını gölgede bırakan} {6 bir oranda} {5 gizli prostat kanseri} {4 ortaya çıkarır}."
    s7:
      en: "{1 Perversely}, {2 it is} {3 these sluggish cases} {2 that} {4s periodic testing} {9v is best at catching}, {5 because they linger for years}, {6 whereas the most aggressive} {7 may surface and spread} {8 between two appointments}."
      tr: "{1 İşin tersliğine bakın ki} {4 düzenli aralıklarla yapılan testlerin} {9 en iyi yakaladığı}, {2 tam da} {3 bu ağır ilerleyen vakalardır}; {5 çünkü bunlar yıllarca varlığını sürdürür}, {6 en saldırgan olanlar ise} {8 iki randevu arasında} {7 ortaya çıkıp yayılabilir}."
      structure: cleft
      note: "“it is … that” ile öne çekilen “these sluggish cases” aslında “catching” fiilinin nesnesidir. Vurguyu Türkçede “tam da” karşılar."
  - s8:
      en: "{1s The statistics most often cited} {2 in favour of screening} {3v are correspondingly treacherous}, and {4s survival rates} {5v can be inflated} {6 without a single death being postponed}."
      tr: "{2 Tarama lehine} {1 en sık anılan istatistikler de} {3 buna bağlı olarak yanıltıcıdır}; {6 tek bir ölüm bile ertelenmeden} {4 sağkalım oranları} {5 şişirilebilir}."
    s9:
      en: "{1s A woman destined to die at seventy} {2v counts as a five-year survivor} {3 if her tumour is detected at sixty-two}, {4 and as a failure} {5 if it is found at sixty-seven}."
      tr: "{1 Yetmişinde ölmesi kaçınılmaz olan bir kadın}, {3 tümörü altmış ikisinde saptanırsa} {2 beş yıl sağ kalmış bir hasta}, {5 altmış yedisinde bulunursa} {4 bir başarısızlık} {2 sayılır}."
      structure: ellipsis
      note: "“and as a failure” bölümünde fiil yinelenmemiştir; “and she counts as a failure” diye tamamlayarak okuyun."
    s10:
      en: "{1sv Add to the total} {2 all those who were never in danger}, and {3s a futile programme} {4v can pass for a triumph}."
      tr: "{2 Hiç tehlikede olmamış herkesi de} {1 toplama eklerseniz} {3 boşuna yürütülen bir program} {4 zafer sanılabilir}."
    s10b:
      en: "{1s Researchers} {2 therefore} {3v insist on} {4 comparing deaths} {5 in randomised trials}."
      tr: "{1 Araştırmacılar} {2 bu yüzden} {5 rastgele atamalı deneylerde} {4 ölümleri karşılaştırmakta} {3 ısrar eder}."
  - s11:
      en: "{1s What makes the problem so intractable} {2v is that} {3 it can be discerned} {4 in populations} {5 but hardly ever} {6 in the individual patient}, {7 whose untreated future} {8 nobody gets to observe}."
      tr: "{1 Sorunu böylesine çözümsüz kılan} {2 şudur}: {4 Toplum düzeyinde} {3 ayırt edilebilir} {5 ama} {7 tedavisiz geleceğini} {8 kimsenin gözlemleyemediği} {6 tek bir hastada} {5 neredeyse hiç ayırt edilemez}."
    s12:
      en: "{1s Doctors} {2v operate} {3 lest} {4 this particular tumour} {3 prove to be} {5 the lethal exception}, {6 mindful that they may be sued} {7 for a cancer they missed} {8 but scarcely for one they needlessly cured}."
      tr: "{1 Doktorlar}, {7 gözden kaçırdıkları bir kanser için} {6 dava edilebileceklerini}, {8 boş yere iyileştirdikleri bir kanser için ise kolay kolay edilmeyeceklerini} {6 bilerek}, {4 karşılarındaki tümör} {5 ölümcül istisna} {3 çıkar korkusuyla} {2 ameliyat eder}."
      structure: subjunctive
      note: "“lest” “… olur korkusuyla, … olmasın diye” demektir ve ardından yalın fiil gelir: “proves” değil “prove”. Olumsuzluk eki aramayın; anlam “lest” içindedir."
    s13:
      en: "{1s The patient}, {2 convinced that she has had a narrow escape}, {3v becomes a fervent advocate of the test}, {4 so that} {5 the more people a programme harms in this way}, {6 the more grateful supporters it acquires}."
      tr: "{2 Kıl payı kurtulduğuna inanan} {1 hasta} {3 testin ateşli bir savunucusu olur}; {4 böylece} {5 bir program bu yolla ne kadar çok kişiye zarar verirse} {6 o kadar çok minnettar destekçi kazanır}."
  - s14:
      en: "{1sv It would be rash to conclude} {2 that all screening is a delusion}, {3 for programmes aimed at cervical and bowel cancer} {4 have demonstrably averted} {5 a great many deaths}."
      tr: "{2 Bütün taramaların bir yanılgı olduğu} {1 sonucuna varmak acelecilik olur}; {3 çünkü rahim ağzı ve bağırsak kanserine yönelik programlar} {5 pek çok ölümü} {4 kanıtlanabilir biçimde önlemiştir}."
    s15:
      en: "{1s The balance of benefit and harm} {2v hinges on} {3 the organ, the test and the patient’s age}, {4 and so} {5v has to be established afresh} {6 for each combination}."
      tr: "{1 Yarar ile zarar dengesi} {3 organa, teste ve hastanın yaşına} {2 bağlıdır}; {4 bu yüzden} {6 her bileşim için} {5 yeni baştan belirlenmesi gerekir}."
    s16:
      en: "{1 Meanwhile}, {2s many men with low-risk prostate tumours} {3v now forgo} {4 immediate surgery} {5 in favour of regular monitoring}, {6 a course that demands} {7 steadier nerves than the operation does}."
      tr: "{1 Bu arada} {2 düşük riskli prostat tümörü olan birçok erkek} {3 artık} {5 düzenli izlemi seçerek} {4 hemen ameliyat olmaktan} {3 vazgeçiyor}; {6 bu}, {7 ameliyattan daha sağlam sinirler} {6 gerektiren bir yol}."
    s17:
      en: "{1 In 2016} {2s an international panel} {3v went further}, {4 proposing} {5 that} {6 one innocuous type of thyroid tumour} {5 be given a new name} {7 from which any mention of cancer} {8 had been struck out}."
      tr: "{1 2016’da} {2 uluslararası bir kurul} {3 daha da ileri gitti} {4 ve} {6 zararsız bir tiroit tümörü türüne}, {7 içinden kanser sözünün tümüyle} {8 çıkarıldığı} {5 yeni bir ad verilmesini} {4 önerdi}."
    s18:
      en: "{1 Under the microscope} {2s the cells} {3v look} {4 exactly as they did before}, {5 but} {6s those who carry them} {7v are less likely to be given radioactive treatment}."
      tr: "{2 Hücreler} {1 mikroskop altında} {4 tıpkı eskisi gibi} {3 görünüyor}; {5 ama} {6 onları taşıyanlara} {7 radyoaktif tedavi uygulanması olasılığı daha düşük}."
keyWords:
  - { lemma: indolent, in: s5 }
  - { lemma: latent, in: s6 }
  - { lemma: dwarf, in: s6 }
  - { lemma: perversely, in: s7 }
  - { lemma: futile, in: s10 }
  - { lemma: pass for, in: s10 }
  - { lemma: intractable, in: s11 }
  - { lemma: lest, in: s12 }
  - { lemma: advocate, in: s13 }
  - { lemma: delusion, in: s14 }
  - { lemma: hinge on, in: s15 }
  - { lemma: innocuous, in: s17 }
questions:
  q1:
    ask: How does overdiagnosis differ from a false alarm?
    options:
      - It results from a pathologist’s applying outdated criteria.
      - The cancer is real but would have done no harm.
      - It can be put right by repeating the test a few months later.
      - The disease is genuine but is discovered too late to be cured.
    answer: B
    evidence: s4
    why: Aşırı tanıda hücreler gerçekten kanser ölçütlerini karşılıyor, ama hastaya zarar vermeyecek kadar yavaş ilerliyor. Patoloğun ölçütlerinin eskidiği söylenmiyor; bulgu her ölçüte göre doğru.
  q2:
    ask: What does the example of the woman who dies at seventy illustrate?
    options:
      - Treatment is less effective once a patient has reached her late sixties.
      - Tumours found early tend to be of a milder kind.
      - Five years is too short a period for a cure to take effect.
      - A figure can improve merely because the counting starts sooner.
    answer: D
    evidence: s9
    why: Kadın her iki durumda da yetmişinde ölüyor; değişen tek şey tanının, yani sayımın başladığı tarih. Taramanın yavaş tümörleri daha kolay yakaladığı metinde var, ancak bu örnekte tümör aynı tümör.
  q3:
    ask: It can be inferred that the popularity of a screening programme
    options:
      - is a poor measure of its value, since its victims believe it saved them.
      - declines once patients have had to live with the effects of surgery.
      - depends chiefly on how well doctors are protected from lawsuits.
      - grows in step with the number of deaths it is shown to prevent.
    answer: A
    evidence: s13
    why: Gereksiz yere tedavi edilenler kurtulduklarını sanıp testi savunuyor; demek ki destekçi sayısı yararı göstermiyor. Dava korkusu doktorların ameliyat kararını açıklıyor, programın sevilmesini değil.
  q4:
    ask: What does the closing account of the 2016 proposal suggest?
    options:
      - Better microscopes have made harmless growths easier to identify.
      - Experts now think thyroid tumours should be left unmonitored.
      - The label attached to a condition shapes how it is treated.
      - Patients resent being denied radioactive treatment.
    answer: C
    evidence: s18
    why: Hücreler aynı kaldığı hâlde ad değişince ağır tedavi olasılığı azalıyor; demek ki kararı ad etkiliyor. Mikroskopların geliştiğine dair bilgi yok, görüntünün hiç değişmediği vurgulanıyor.
  g1:
    gap: The diplomat chose every word with care ____ her hosts take offence.
    options: [lest, whereas, albeit, whereby]
    answer: A
    why: Sözcükler, ev sahipleri alınmasın diye özenle seçiliyor; bu anlamı “lest” verir. “whereas” iki durumu karşılaştırır ve önlemin amacını anlatamaz.
  g2:
    gap: Whether the expedition sets out tomorrow ____ the weather, which is still impossible to predict.
    options: [passes for, amounts to, hinges on, dispenses with]
    answer: C
    why: Yola çıkma kararı havaya bağlıdır (“hinge on”). “amount to” “anlamına gelmek” demektir ve bağımlılık bildirmez.
  g3:
    gap: The liquid looks as ____ as water, yet a single spoonful can be fatal.
    options: [lethal, intractable, futile, innocuous]
    answer: D
    why: “yet” görünüş ile gerçek arasında karşıtlık kuruyor; sıvı su kadar zararsız (“innocuous”) görünüyor. “lethal” “ölümcül” demektir ve bu karşıtlığı ortadan kaldırır.
allowedSpellings: [fifteenfold, overdiagnosis, unmonitored, tersliğine, sağkalım, yinelenmemiştir, hâlde]
