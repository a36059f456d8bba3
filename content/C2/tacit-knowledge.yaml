id: tacit-knowledge
level: C2
position: 16
title: What the manual leaves out
summary: Ustanın söze dökemediği bilgi çırağa nasıl geçer ve bu aktarımın bedeli nedir?
topic: education
exams: [YDS, YÖKDİL]
length: exam
topicTerms: [laser, apprenticeship]
paragraphs:
  - s1:
      en: "{1s The chemist turned philosopher Michael Polanyi} {2v held} {3 that we know more than we can tell}, {4 and that} {5 expertise} {4 consequently has a tacit component} {6 which no manual}, {7 however exhaustive}, {6 can capture}."
      tr: "{1 Kimyacılıktan felsefeye geçen Michael Polanyi}, {3 anlatabildiğimizden fazlasını bildiğimizi} {4 ve dolayısıyla} {5 uzmanlığın}, {7 ne kadar kapsamlı olursa olsun} {6 hiçbir kılavuzun yakalayamayacağı} {4 örtük bir bileşeni bulunduğunu} {2 savunuyordu}."
      structure: apposition
      note: "“chemist turned philosopher” içindeki “turned” ana fiil değildir; “sonradan filozof olan kimyacı” demektir. Ana fiil “held” (savundu) sözcüğüdür."
    s2:
      en: "{1 Asked to articulate} {2 how she knows the clay is ready}, {3s an adept potter} {4v will fall back on} {5 maxims} {6 that are intelligible} {7 only to those who no longer need them}."
      tr: "{2 Kilin hazır olduğunu nasıl anladığını} {1 söze dökmesi istenen} {3 usta bir çömlekçi}, {7 yalnızca artık onlara ihtiyacı kalmayanların} {6 anlayabileceği} {5 özlü sözlere} {4 başvurur}."
      senses: [adept.adj, fall_back_on.pv]
    s3:
      en: "{1v Nor is} {2s science} {1 exempt}: {3 the sociologist Harry Collins found} {4 that none of the laboratories} {5 he studied} {4 had built} {6 a new type of laser} {7 from published accounts alone}, {8 without personal contact with successful builders}."
      tr: "{2 Bilim} {1 de bundan muaf değildir}: {3 Sosyolog Harry Collins}, {5 incelediği} {4 laboratuvarlardan hiçbirinin} {6 yeni tür bir lazeri}, {8 bunu başarmış kişilerle bizzat temas kurmadan}, {7 yalnızca yayımlanmış açıklamalarla} {4 yapmadığını} {3 saptamıştır}."
  - s4:
      en: "{1v Hence} {2s the durability of apprenticeship}, {3 in which the novice}, {4 ostensibly occupied with menial chores}, {5 gleans} {6 by watching and imitating} {7 what the master is unaware of teaching}."
      tr: "{2 Çıraklığın kalıcılığı} {1 da bundandır}: {3 Bu düzende}, {4 görünüşte ayak işleriyle uğraşan} {3 acemi}, {7 ustanın farkında olmadan öğrettiği şeyleri} {6 izleyerek ve taklit ederek} {5 azar azar toplar}."
      structure: ellipsis
      note: "“Hence + isim öbeği” fiilsiz bir ana cümledir; “Hence” tek başına “… bundan ileri gelir” yükleminin işini görür."
    s5:
      en: "{1s The arrangement} {2v exacts a price}, {3 since a learner} {4 who cannot yet distinguish the essential from the incidental} {5 must defer to authority}, {6 absorbing superstitions} {7 along with skills}."
      tr: "{1 Bu düzen} {2 bir bedel ödetir}; {3 çünkü} {4 asıl olanı ikincil olandan henüz ayıramayan} {3 öğrenci}, {5 otoriteye uymak zorundadır} {6 ve} {7 becerilerle birlikte} {6 boş inançları da özümser}."
      senses: [exact.v, defer_to.pv]
    s6:
      en: "{1s Guilds}, {2 moreover}, {3v have always found it convenient} {4 to declare inexpressible} {5 whatever they would rather not disclose}."
      tr: "{2 Üstelik} {5 açıklamak istemedikleri her şeyi} {4 anlatılamaz ilan etmek} {3 öteden beri} {1 loncaların} {3 işine gelmiştir}."
      structure: noun-clause
      note: "Olağan sıra “declare X inexpressible” biçimindedir. Nesne olan “whatever…” cümleciği uzun olduğu için sıfatın arkasına alınmıştır."
    s7:
      en: "{1 Yet} {2s institutions} {3 that codify whatever they can} {4 and discard the remainder} {5v run a graver risk}, {6 for a craft} {7 left unpractised for a single generation} {8 may be irretrievably lost}, {9 its documentation perfectly intact}."
      tr: "{1 Yine de} {3 mümkün olan her şeyi yazılı kurala bağlayıp} {4 gerisini bir kenara atan} {2 kurumlar} {5 daha ağır bir tehlikeyle karşı karşıyadır}; {6 çünkü} {7 tek bir kuşak boyunca icra edilmeyen} {6 bir zanaat}, {9 belgeleri eksiksiz dururken} {8 geri gelmemecesine yitebilir}."
      structure: reduced-clause
      note: "Son öbek, kendi öznesi olan fiilsiz bir yapıdır: “although its documentation is intact” diye açılır."
keyWords:
  - { lemma: tacit, in: s1 }
  - { lemma: exhaustive, in: s1 }
  - { lemma: adept, in: s2 }
  - { lemma: fall back on, in: s2 }
  - { lemma: maxim, in: s2 }
  - { lemma: novice, in: s4 }
  - { lemma: menial, in: s4 }
  - { lemma: glean, in: s4 }
  - { lemma: exact, in: s5 }
  - { lemma: defer to, in: s5 }
  - { lemma: codify, in: s7 }
  - { lemma: irretrievably, in: s7 }
questions:
  q1:
    ask: What does the writer imply about the potter’s maxims?
    options:
      - They are worded so as to mislead her competitors.
      - They were copied from a manual she once studied.
      - They are of little use to a beginner.
      - They grow less accurate as her skill increases.
    answer: C
    evidence: s2
    why: Bu sözleri ancak işi zaten bilenler anlıyor; demek ki acemiye pek yararları yok. Bilgiyi bilerek saklama çömlekçiye değil, loncalara yöneltilen bir eleştiridir.
  q2:
    ask: The case of the laser is cited to show that
    options:
      - even a field built on publication depends on personal transmission
      - rival laboratories deliberately publish incomplete results
      - new devices are usually the work of gifted amateurs
      - sociologists often misunderstand technical procedures
    answer: A
    evidence: s3
    why: Örnek, örtük bilginin bilimde de geçerli olduğunu gösteriyor; yayınlar yetmemiş, kişisel temas gerekmiştir. Yayınların kasten eksik bırakıldığı söylenmiyor.
  q3:
    ask: According to the passage, what is a drawback of apprenticeship?
    options:
      - Routine chores leave the learner no time for watching.
      - Groundless habits are passed on with the sound ones.
      - Masters tire of explaining the reasons for each step.
      - Learners challenge authority before they are ready.
    answer: B
    evidence: s5
    why: Çırak neyin gerekli olduğunu ayıramadığı için becerilerle birlikte boş inançları da alıyor. Ayak işleri gözleme engel değildir; çırak tam da o sırada öğrenir.
  q4:
    ask: Which danger does the writer consider the most serious?
    options:
      - Allowing guilds to keep their methods to themselves
      - Requiring the young to accept what they cannot yet judge
      - Letting the documentation of a craft fall into disorder
      - Assuming that a written record can keep a craft alive
    answer: D
    evidence: s7
    why: Yazar daha ağır tehlikeyi, yazıya dökülebilenle yetinmekte görüyor. Sorun belgelerin bozulması değildir; zanaat, belgeler eksiksizken de yitebiliyor.
  g1:
    gap: If her business fails, she will at least have her teaching qualification to ____.
    options: [boil down to, fall back on, defer to, usher in]
    answer: B
    why: İşler ters giderse başvurulacak yedek için “fall back on” denir. “defer to” birinin görüşüne uymaktır; diploma için kullanılmaz.
  g2:
    gap: Nothing was ever said or signed, but the two firms had a ____ agreement not to compete.
    options: [menial, verbal, formal, tacit]
    answer: D
    why: Ne söylenmiş ne imzalanmış bir anlaşma örtüktür, yani “tacit”. “verbal” sözlü demektir ve hiçbir şey söylenmemesiyle çelişir.
  g3:
    gap: From scraps of overheard conversation, the reporter managed to ____ a few facts about the secret deal.
    options: [glean, codify, impose, exert]
    answer: A
    why: Dağınık kırıntılardan bilgi toplamak “glean” ile anlatılır. “codify” kuralları yazıya bağlamaktır; kulak misafiri olunan konuşmadan bilgi çıkarmayı karşılamaz.
allowedSpellings: [Kimyacılıktan, anlatabildiğimizden, dökülebilenle, eksiksizken, söylenmemesiyle]
