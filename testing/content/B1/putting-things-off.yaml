id: putting-things-off
level: B1
position: 2
title: Why we put things off
summary: Erteleme tembellikten mi kaynaklanır, yoksa kaçtığımız şey bir duygu mu?
topic: psychology
exams: [YDT, YÖKDİL]
paragraphs:
  - s1:
      en: "{1s Your report} {2v must be finished} {3 by Friday}, {4 and yet} {5 for the last hour} {6sv you have been cleaning} {7 the fridge}."
      tr: "{1 Raporunuzun} {3 cumaya kadar} {2 bitirilmesi gerekiyor}, {4 oysa} {5 bir saattir} {7 buzdolabını} {6 temizliyorsunuz}."
      structure: perfect
      note: "“have been + -ing” bir süre önce başlayıp hâlâ süren işi anlatır. Türkçede şimdiki zaman yeter: “bir saattir temizliyorsunuz”."
    s2:
      en: "{1s Almost everyone} {2v puts off} {3 important work} {4 sometimes}, {5 even when the cost is obvious}."
      tr: "{1 Hemen herkes}, {5 bedeli apaçık olduğunda bile} {3 önemli işleri} {4 zaman zaman} {2 erteler}."
    s3:
      en: "{1sv We} {2 usually} {1 call} {3 this behaviour} {4 laziness}, {5 but} {6s a lazy person} {7v would hardly choose} {8 to clean a fridge}."
      tr: "{3 Bu davranışa} {2 genellikle} {4 tembellik} {1 deriz}, {5 ama} {6 tembel biri} {8 buzdolabı temizlemeyi} {7 kolay kolay tercih etmezdi}."
  - s4:
      en: "{1s Many psychologists} {2v believe} {3 that the underlying problem} {4 lies in our emotions}."
      tr: "{1 Birçok psikolog}, {3 temeldeki sorunun} {4 duygularımızda yattığına} {2 inanıyor}."
    s5:
      en: "{1s A demanding task} {2v can make us feel} {3 overwhelmed, anxious or unsure of our ability}."
      tr: "{1 Zorlu bir iş}, {2 bizde} {3 bunalmışlık, kaygı ya da yeteneğimize güvensizlik} {2 duygusu uyandırabilir}."
    s6:
      en: "{1 When we find a distraction}, {2s the unpleasant feeling} {3v disappears} and {4sv we experience} {5 instant relief}."
      tr: "{1 Oyalanacak bir şey bulduğumuzda} {2 bu tatsız duygu} {3 kaybolur} ve {5 anında bir rahatlama} {4 yaşarız}."
    s7:
      en: "{1s The brain} {2v treats} {3 this relief} {4 as a reward}, {5 so} {6sv we tend} {7 to escape in the same way} {8 next time}."
      tr: "{1 Beyin} {3 bu rahatlamayı} {4 bir ödül olarak} {2 görür}; {5 bu yüzden} {8 bir dahaki sefere de} {7 aynı yolla kaçma} {6 eğiliminde oluruz}."
      senses: [tend.v]
    s8:
      en: "{1 Unfortunately}, {2s the benefit} {3v is temporary}, {4 because the task is still unfinished} {5 and the deadline is closer}."
      tr: "{1 Ne yazık ki} {2 bu yarar} {3 geçicidir}, {4 çünkü iş hâlâ bitmemiştir} {5 ve son teslim tarihi daha da yaklaşmıştır}."
  - s9:
      en: "{1s One well-known study} {2v tracked} {3 a group of American undergraduates} {4 for a whole semester}."
      tr: "{1 Tanınmış bir araştırma}, {3 bir grup Amerikalı lisans öğrencisini} {4 bütün bir dönem boyunca} {2 izledi}."
    s10:
      en: "{1 In the early weeks}, {2s those who delayed their work} {3v reported} {4 less stress} {5 than their classmates}."
      tr: "{2 İşlerini geciktirenler}, {1 ilk haftalarda} {5 sınıf arkadaşlarına göre} {4 daha az stres yaşadıklarını} {3 bildirdi}."
      structure: relative-clause
      note: "“those who” kalıbını “şunlar” diye değil, “-enler” diye okuyun: “işlerini geciktirenler”. Ana fiil “delayed” değil, “reported”."
    s11:
      en: "{1 By the end of the semester}, {2 however}, {3sv they were more stressed}, {4v were ill more often} and {5v had lower marks}."
      tr: "{1 Dönem sonuna gelindiğinde} {2 ise} {3 daha stresliydiler}, {4 daha sık hastalanıyorlardı} ve {5 notları daha düşüktü}."
  - s12:
      en: "{1 If the cause is a bad feeling}, {2s blaming yourself harshly} {3v will only add} {4 another one}."
      tr: "{1 Sebep kötü bir duyguysa}, {2 kendinizi acımasızca suçlamak} {3 buna yalnızca} {4 bir yenisini} {3 ekler}."
      structure: reference
      note: "“another one” içindeki “one”, “bad feeling” sözünü yinelememek için kullanılmış: “bir kötü duygu daha”."
    s13:
      en: "{1 In a Canadian study}, {2s students who forgave themselves} {3 for starting late} {4v wasted less time} {5 before the next exam}."
      tr: "{1 Kanada’da yapılan bir araştırmada}, {3 çalışmaya geç başladıkları için} {2 kendilerini affeden öğrenciler} {5 sonraki sınavdan önce} {4 daha az zaman kaybetti}."
    s14:
      en: "{1sv It also helps} {2 to make the first step} {3 so small that it does not frighten you}."
      tr: "{2 İlk adımı} {3 sizi korkutmayacak kadar küçük} {2 tutmak} {1 da işe yarar}."
      structure: dummy-it
      note: "Baştaki “It” Türkçeye çevrilmez. Neyin işe yaradığını “to make” ile başlayan bölüm söyler; çeviriye oradan başlayın."
    s15:
      en: "{1s A specific plan}, {2 such as writing three sentences at nine o’clock}, {3v is more effective} {4 than a vague intention}."
      tr: "{2 Saat dokuzda üç cümle yazmak gibi} {1 belirli bir plan}, {4 belirsiz bir niyetten} {3 daha etkilidir}."
    s16:
      en: "{1 Once they have begun}, {2s people} {3 frequently} {4v discover} {5 that the job is less painful} {6 than they expected}."
      tr: "{2 İnsanlar} {1 bir kez başlayınca} {3 sıklıkla} {5 işin} {6 beklediklerinden} {5 daha az zahmetli olduğunu} {4 fark eder}."
    s17:
      en: "{1s The fridge}, {2 which has no deadline}, {3v can wait} {4 until Saturday}."
      tr: "{2 Son teslim tarihi olmayan} {1 buzdolabı} ise {4 cumartesiye kadar} {3 bekleyebilir}."
keyWords:
  - { lemma: put off, in: s2 }
  - { lemma: obvious, in: s2 }
  - { lemma: anxious, in: s5 }
  - { lemma: relief, in: s6 }
  - { lemma: tend, in: s7 }
  - { lemma: temporary, in: s8 }
  - { lemma: deadline, in: s8 }
  - { lemma: blame, in: s12 }
  - { lemma: specific, in: s15 }
  - { lemma: frequently, in: s16 }
questions:
  q1:
    ask: According to the text, why does delaying work become a habit?
    options:
      - We forget how much it cost us the last time.
      - It quickly makes us feel better.
      - Other people seldom notice it.
      - We work faster when time is short.
    answer: B
    evidence: s7
    why: İşten kaçınca gelen rahatlamayı beyin ödül sayıyor, biz de aynı davranışı yineliyoruz. Bedeli unuttuğumuz söylenmiyor; tersine, bedel apaçıkken bile erteliyoruz.
  q2:
    ask: What was true of the American students who delayed their work?
    options:
      - They were more worried than others from the start.
      - They got the same marks with less effort.
      - They began to delay after they became ill.
      - They had an advantage that did not last.
    answer: D
    evidence: s11
    why: Başta daha az stresliydiler ama dönem sonunda durum tersine döndü. Hastalık ertelemenin öncesinde değil, sonrasında ortaya çıkıyor.
  q3:
    ask: Which advice would the writer most probably give?
    options:
      - Do the hardest part of the job first.
      - Finish your small jobs before the big one.
      - Forget the lost time and take one easy step.
      - Remind yourself of what failure would cost.
    answer: C
    evidence: s14
    why: Yazar kendini affetmeyi ve ilk adımı korkutmayacak kadar küçük tutmayı öneriyor. Önce başka küçük işleri bitirmek ise buzdolabı örneğindeki kaçışın ta kendisidir.
  g1:
    gap: We had to ____ the picnic until next week because of the rain.
    options: [put off, put on, take off, pick up]
    answer: A
    why: “until next week” pikniğin ileri bir tarihe bırakıldığını gösteriyor; bu “put off” ile anlatılır. “take off” da “off” içerir ama “çıkarmak” ya da “havalanmak” demektir.
  g2:
    gap: Don’t ____ the driver for the accident; the road was covered in ice.
    options: [forgive, reward, blame, thank]
    answer: C
    why: Yol buzlu olduğuna göre sürücüyü suçlamamak gerekir; kalıp “blame someone for” biçimindedir. “forgive” de “for” alır ama buzlu yol, sürücüyü affetmemek için gerekçe olamaz.
allowedSpellings: [dahaki, hastalanıyorlardı]
drills:
  d1:
    kind: linker
    from: s8
    gap: because
    wrong:
      - unless | Cümlede bir koşul yok.
      - so that | İşin bitmemesi bir amaç değildir.
      - in case | Bir önlemden söz edilmiyor.
  d2:
    kind: preposition
    from: s4
    gap: lies <in>
    wrong:
      - at | Sorunun kaynağı “lie in” ile söylenir.
      - of | “lie” fiili “of” almaz.
      - for | “for” amaç bildirir.
  d3:
    kind: phrasal-verb
    from: s2
    gap: puts off
    wrong:
      - takes after | “take after” birine benzemektir.
      - breaks into | “break into” zorla girmektir.
      - runs out | “run out” nesne almaz.
  d4:
    kind: verb-form
    from: s1
    gap: have been cleaning
    wrong:
      - are cleaned | Özne temizlenen değil, temizleyendir.
      - will clean | “for the last hour” geleceğe uymaz.
      - had been cleaned | Cümle edilgen değil.
  d5:
    kind: completion
    from: s6
    gap: the unpleasant feeling disappears and we experience instant relief
    wrong:
      - which makes the task seem less urgent than it did before | Ana cümle eksik kalır.
      - because the brain prefers an easy reward to a hard task | İki yan cümle bir cümle etmez.
      - the deadline had passed long before anyone noticed it | Zamanlar uyuşmuyor.
  d6:
    kind: to-turkish
    from: s9
    wrong:
      - Tanınmış bir araştırma, bir grup Amerikalı lisans öğrencisini bütün bir yıl boyunca izledi. | “semester”, “dönem” demektir.
      - Yeni bir araştırma, bir grup Amerikalı lisans öğrencisini bütün bir dönem boyunca izledi. | “well-known”, “yeni” değildir.
      - Yeni bir araştırma, bir grup Amerikalı lisans öğrencisini bütün bir yıl boyunca izledi. | Hem sıfat hem süre yanlış.
  d7:
    kind: to-english
    from: s5
    wrong:
      - A demanding task must make us feel overwhelmed, anxious or unsure of our ability. | Cümlede zorunluluk yok.
      - A demanding task can make us feel overwhelmed, anxious or proud of our ability. | “güvensizlik”, “proud” değildir.
      - A demanding task must make us feel overwhelmed, anxious or proud of our ability. | Hem kip hem duygu yanlış.
