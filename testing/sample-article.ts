import { parseDictionary } from "@/publisher/dictionary/files";
import { indexEntries, type Lexicon } from "@/publisher/dictionary/lexicon";
import { parseArticle, type ArticleFile, type WordSources } from "@/publisher/read-article";
import { NO_PINS } from "@/publisher/senses/pins";

export const SAMPLE_SENSES = `art | n | A1* | sanat | craft
+ art.n | güzel sanatlar | I like modern art. | Modern sanatı severim.
by | prep | A1* | tarafından, ile
carry | v | A1* | taşımak | bear
carry out | pv | B1 | uygulamak | perform
+ carry_out.pv | yürütmek | We carry out a plan. | Bir planı uyguluyoruz.
do | aux | A1* | (soru ve olumsuzluk kurar)
in | prep | A1* | içinde, -de
it | pron | A1* | o
last | adj | A1* | geçen, son | previous
last | v | B1* | sürmek | continue
May | n | A1* | mayıs | ~time
measure | v | B1* | ölçmek | gauge
measure | n | B1* | önlem | step
meet | v | A1* | tanışmak | encounter
of | prep | A1* | -in
out | adv | A1* | dışarı | outside
part | n | A1* | kısım, parça | piece
price | n | A1* | fiyat | cost
rise | v | B1* | artmak | increase
rose | n | A2* | gül | ~plant
she | pron | A1* | o (kadın)
start | v | A1* | başlamak | begin
take | v | A1* | almak | get
take part | v | A2 | katılmak | participate
test | n | A1* | test | exam
the | det | A1* | (belirli bir şeyi gösterir)
they | pron | A1* | onlar
we | pron | A1* | biz
well-being | n | B2 | esenlik | welfare
+ well-being.n | refah | Sleep helps well-being. | Uyku esenliğe iyi gelir.
with | prep | A1* | ile
`;

/** A small, well-formed article made of sentences that break naive splitting and matching. */
export const SAMPLE = `id: awkward-text
level: A1
position: 999
title: Awkward text
summary: Güç cümleler için küçük bir örnek.
topic: education
exams: []
paragraphs:
  - s1:
      en: "{1 Dr. Kaya} {2 met} {3 J. R. Lee} {4 in the U.S.} {5 last May}."
      tr: "{1 Dr. Kaya} {5 geçen mayıs} {4 ABD’de} {3 J. R. Lee ile} {2 tanıştı}."
    s2:
      en: "{1 Prices} {2 rose} {3 by 3.5%} {4 in 2020}."
      tr: "{1 Fiyatlar} {4 2020’de} {3 %3,5} {2 arttı}."
    s3:
      en: "{1 She} {2 doesn’t measure} {3 well-being}."
      tr: "{1 O}, {3 esenliği} {2 ölçmez}."
  - s4:
      en: "{1 Start} {2 with art}."
      tr: "{2 Sanatla} {1 başla}."
    s5:
      en: "{1sv They carried} {2 the test} {1 out}."
      tr: "{2 Testi} {1 uyguladılar}."
    s6:
      en: "{1 We} {2 take part} {3 of it}."
      tr: "{1 Biz} {3 onun} {2 bir kısmını alırız}."
      senses: [take_part.apart]
keyWords: [well-being, art, carry out]
questions:
  q1:
    ask: When did prices rise?
    options: [1990, no, 2020, null]
    answer: C
    evidence: s2
    why: Fiyatlar o yıl arttı.
`;

export function lexiconOf(text: string = SAMPLE_SENSES): Lexicon {
  const { entries, problems } = parseDictionary([{ file: "senses.txt", text }]);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  return indexEntries(entries);
}

export const SAMPLE_WORDS: WordSources = { lexicon: lexiconOf(), pinsOf: () => NO_PINS };

export function compiled(text: string = SAMPLE): ArticleFile {
  const { article, problems } = parseArticle("sample.yaml", text, SAMPLE_WORDS);
  if (!article) throw new Error(JSON.stringify(problems));
  return article;
}
