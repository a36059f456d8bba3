id: print-and-standard-language
level: C1
position: 15
title: Caxton’s eggs and the making of standard languages
summary: Daha çok kitap satmak isteyen matbaacılar, dillerin yazımını nasıl kalıba soktu?
topic: history
exams: [YDS, YÖKDİL, TOEFL]
length: exam
paragraphs:
  - s1:
      en: "{1 In 1490}, {2s the printer William Caxton} {3v recounted} {4 how an English merchant had asked for eggs} {5 and been misunderstood by an Englishwoman}, {6 who assumed he was speaking French}."
      tr: "{2 Matbaacı William Caxton} {1 1490’da}, {4 İngiliz bir tüccarın yumurta istediğini} {5 ve} {6 onun Fransızca konuştuğunu sanan} {5 bir İngiliz kadın tarafından yanlış anlaşıldığını} {3 anlattı}."
    s2:
      en: "{1s The anecdote} {2v captured} {3 his own predicament}: {4 dialects diverged so widely} {4 that} {5 no choice of words could satisfy} {6 every reader}."
      tr: "{1 Bu kısa öykü} {3 Caxton’ın kendi açmazını} {2 yansıtıyordu}: {4 Lehçeler birbirinden öylesine ayrışmıştı ki} {5 hiçbir sözcük seçimi} {6 her okuru} {5 memnun edemezdi}."
  - s3:
      en: "{1 Whereas a scribe could adapt} {2 each manuscript} {3 to local usage}, {4s a printer} {5v had to sell} {6 hundreds of identical copies} {7 to recoup his investment}."
      tr: "{1 Bir kâtip} {2 her el yazmasını} {3 yerel kullanıma} {1 uyarlayabilirken} {4 bir matbaacı}, {7 yatırımını geri kazanmak için} {6 birbirinin aynı yüzlerce nüsha} {5 satmak zorundaydı}."
    s4:
      en: "{1v It was} {5s this commercial pressure}, {2 more than any official decree}, {1 that} {3 favoured} {4 the varieties intelligible to the largest market}."
      tr: "{4 En geniş pazarın anlayabileceği dil biçimlerini} {3 öne çıkaran} {1 şey}, {2 herhangi bir resmî fermandan çok}, {5 bu ticari baskı} {1 oldu}."
      structure: cleft
      note: "Virgüller arasını atlayınca “It was … that” kalıbı görünür. “that” burada “decree” sözcüğünü nitelemez; öne çıkaran şey ticari baskıdır."
    s5:
      en: "{1s London English} {2v spread} {3 in this way}, {4 as did the German of Luther’s Bible}, {5 while many regional vernaculars} {6 were relegated to speech}."
      tr: "{1 Londra İngilizcesi} {3 bu yolla} {2 yayıldı}, {4 Luther’in Kutsal Kitap çevirisindeki Almanca da öyle}; {5 birçok bölgesel halk dili ise} {6 yalnızca konuşma dili konumuna itildi}."
      structure: inversion
      note: "“as did the German …” içindeki “did”, “spread” fiilinin yerini tutar ve özneden önce gelir: “Almanca da öyle yayıldı”."
  - s6:
      en: "{1s Uniformity} {2v came slowly}, {3 however}, {4 particularly with regard to spelling}, {5 which early printers altered at will} {6 to make a line fit the page}."
      tr: "{3 Ne var ki} {1 tek biçimlilik} {2 yavaş sağlandı}; {4 bu durum özellikle}, {5 ilk matbaacıların} {6 bir satırı sayfaya uydurmak için} {5 diledikleri gibi değiştirdiği} {4 yazım konusunda geçerliydi}."
      senses: [at_will.adv]
    s7:
      en: "{1 Not until the mid-seventeenth century} {2v were} {3s English printing conventions} {2v broadly settled}, and {4s private letters} {6v remained erratic} {5 for much longer}."
      tr: "{3 İngilizcenin basımdaki yazım kuralları} {1 ancak on yedinci yüzyılın ortasında} {2 büyük ölçüde oturdu}; {4 özel mektuplar} ise {5 çok daha uzun süre} {6 tutarsız kaldı}."
      structure: inversion
      note: "“Not until” olumsuz görünür ama en doğal çevirisi olumludur: “ancak … oturdu”. “were” özneden önce gelmiştir."
    s8:
      en: "{1 By then}, {2s pronunciation} {3v had shifted dramatically}, {4 leaving the written language} {5 full of letters} {6 that recorded obsolete sounds}."
      tr: "{1 O zamana gelindiğinde} {2 söyleyiş} {3 çarpıcı biçimde değişmiş}, {4 böylece yazı dili} {6 kullanımdan kalkmış sesleri gösteren} {5 harflerle dolu} {4 kalmıştı}."
    s9:
      en: "{1s Every learner} {2 who puzzles over the silent letters in “knight”} {3v is looking} {4 at a fairly faithful record} {5 of medieval speech}."
      tr: "{2 “knight” sözcüğündeki okunmayan harflere kafa yoran} {1 her öğrenci}, {5 Orta Çağ konuşmasının} {4 oldukça sadık bir kaydına} {3 bakmaktadır}."
keyWords:
  - { lemma: recount, in: s1 }
  - { lemma: anecdote, in: s2 }
  - { lemma: diverge, in: s2 }
  - { lemma: recoup, in: s3 }
  - { lemma: decree, in: s4 }
  - { lemma: intelligible, in: s4 }
  - { lemma: vernacular, in: s5 }
  - { lemma: uniformity, in: s6 }
  - { lemma: with regard to, in: s6 }
  - { lemma: at will, in: s6 }
  - { lemma: erratic, in: s7 }
  - { lemma: obsolete, in: s8 }
questions:
  q1:
    ask: Why does the writer include the story about the eggs?
    options:
      - To show how much English varied by region
      - To show that French was still the language of trade
      - To show how few women could read
      - To show that merchants spread London English
    answer: A
    evidence: s2
    why: Öykü, lehçelerin anlaşmayı güçleştirecek kadar ayrıştığını gösteriyor. Tüccar Fransızca konuşmuyordu; kadın yalnızca öyle sanmıştı.
  q2:
    ask: According to the passage, what chiefly led printers to prefer certain varieties of a language?
    options:
      - Orders issued by their rulers
      - Loyalty to their own regions
      - The habits of earlier scribes
      - The need for buyers
    answer: D
    evidence: s4
    why: Yüzlerce nüsha satma zorunluluğu, en geniş pazarın anladığı biçimi öne çıkardı. Yazar resmî fermanların payını açıkça bundan küçük görüyor.
  q3:
    ask: What does the passage indicate about spelling after printing began?
    options:
      - It was fixed within Caxton’s own lifetime.
      - It settled in printed books earlier than in private letters.
      - It was revised to keep up with pronunciation.
      - It was settled by scribes before printers adopted it.
    answer: B
    evidence: s7
    why: Basımda kurallar on yedinci yüzyılda oturdu, özel mektuplar ise daha uzun süre tutarsız kaldı. Yazım söyleyişe ayak uydurmadı; eski sesleri korudu.
  q4:
    ask: What can be inferred about the silent letters in “knight”?
    options:
      - They were added to make a line fit.
      - They came from German.
      - They used to be pronounced.
      - They began as a printer’s error.
    answer: C
    evidence: s9
    why: Yazım Orta Çağ konuşmasının sadık bir kaydıysa bu harfler bir zamanlar okunuyordu. Matbaacılar satırı uydurmak için yazımı değiştirirdi, ama bu sözcük buna örnek verilmiyor.
  g1:
    gap: The lecture was so full of technical terms that it was barely ____ to anyone outside the field.
    options: [intelligible, obsolete, erratic, faithful]
    answer: A
    why: Terimlerle dolu bir ders, alan dışındakiler için zor anlaşılır (“intelligible to”). “faithful” da “to” alır ama sadık demektir.
  g2:
    gap: The farmer hopes to ____ last year’s losses by selling this year’s crop at a higher price.
    options: [adapt, diverge, recount, recoup]
    answer: D
    why: Yüksek fiyatla satış, kaybı geri kazanmanın (“recoup”) yoludur. Yazılışı benzeyen “recount” anlatmak ya da yeniden saymak demektir.
  g3:
    gap: The two phones are identical in size, but they differ considerably ____ battery life.
    options: [on behalf of, with regard to, in exchange for, in charge of]
    answer: B
    why: Farkın hangi bakımdan olduğunu “with regard to” belirtir. “in exchange for” karşılığında demektir; cümlede bir takas yoktur.
allowedSpellings: [uyarlayabilirken, resmî, Londra, knight, kâtip]
