import { parseArticle, type ArticleFile } from "@/publisher/read-article";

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
keyWords:
  - { lemma: well-being, pos: noun, in: s3, tr: esenlik, example: Sleep helps well-being., synonymsEn: [welfare], synonymsTr: [] }
  - { lemma: art, pos: noun, in: s4, tr: sanat, example: I like art., synonymsEn: [craft], synonymsTr: [] }
  - lemma: carry out
    pos: phrasal verb
    in: s5
    form: carried … out
    tr: uygulamak
    example: We carry out a plan.
    synonymsEn: [perform]
    synonymsTr: [yürütmek]
questions:
  q1:
    ask: When did prices rise?
    options: [1990, no, 2020, null]
    answer: C
    evidence: s2
    why: Fiyatlar o yıl arttı.
`;

export function compiled(text: string = SAMPLE): ArticleFile {
  const { article, problems } = parseArticle("sample.yaml", text);
  if (!article) throw new Error(JSON.stringify(problems));
  return article;
}
