import * as fc from "fast-check";
import { answerRound, cardsFor, hasRead, savedWords } from "@/testing/learner";
import { articleAt, ARTICLES, SENSES } from "@/testing/library";
import { GAP_MARK } from "../content";
import { dictionaryOf, type Sense } from "../dictionary";
import { seededRandom, shuffled } from "../random";
import { applyChanges, NO_RECORDS, type Change, type Records } from "../records";
import { meaningsOf } from "../text";
import { hardestWords } from "./hardest-words";
import { wordQuestion, type WordQuestion } from "./kinds/word";
import { askAgain } from "./round";
import { LEAST_POOL, poolOf, poolSourceOf } from "./word-pool";
import { draftWordRound } from "./word-round";

const DICTIONARY = dictionaryOf(SENSES);
const ONE_A_LEMMA = SENSES.filter(({ rank }) => !rank);
const b1 = articleAt("B1", 1);

function play(
  records: Records,
  rounds: number,
  seed: number,
  dictionary = DICTIONARY,
  article?: typeof b1.article,
) {
  const pool = poolOf(ARTICLES, records, dictionary, article);
  const random = seededRandom(seed);
  return Array.from({ length: rounds }, () =>
    draftWordRound(pool, { dictionary, records, now: 0, random }).map((draft) => ({
      ...wordQuestion(draft, dictionary, random),
      draft,
    })),
  );
}

const having = (...changes: Change[]) => applyChanges(NO_RECORDS, changes);
const anyWords = (count: number, seed: number) =>
  cardsFor(shuffled(ONE_A_LEMMA, seededRandom(seed)).slice(0, count));
const textsOf = ({ options }: WordQuestion) => options.map(({ text }) => text);
const idsOf = (round: WordQuestion[]) => round.map(({ id }) => id);
const answerIndex = ({ options }: WordQuestion) => options.findIndex(({ right }) => right);

/** How often guessing among the top scorers is right. */
function winRate(questions: WordQuestion[], scores: (question: WordQuestion) => number[]) {
  const wins = questions.map((question) => {
    const scored = scores(question);
    const top = Math.max(...scored);
    return scored[answerIndex(question)] === top ? 1 / scored.filter((score) => score === top).length : 0;
  });
  return wins.reduce((sum, win) => sum + win) / wins.length;
}

const oddOneOut = (trait: (text: string) => unknown) => (question: WordQuestion) => {
  const traits = textsOf(question).map(trait);
  return traits.map((own) => -traits.filter((other) => other === own).length);
};

function senses(...entries: [lemma: string, tr: string, more?: Partial<Sense>][]): Sense[] {
  return entries.map(([lemma, tr, more]) => {
    const pos = /m[ae]k$/.test(tr) ? "verb" : "adjective";
    return { id: `${lemma}.${tr}`, lemma, tr, pos, level: "B1", ...more };
  });
}

describe("5,000 questions from anywhere in the dictionary", () => {
  const rounds = Array.from({ length: 100 }, (_, learner) =>
    play(having(...anyWords(learner % 2 ? 30 : 300, learner)), 5, learner),
  ).flat();
  const questions = rounds.flat();

  test("each round has ten different words, five each way", () => {
    expect(questions).toHaveLength(5000);
    expect(rounds.filter((round) => new Set(idsOf(round)).size !== 10)).toEqual([]);
    expect(rounds.filter((round) => round.filter(({ task }) => task === "en-tr").length !== 5)).toEqual([]);
  });

  test("no wrong option shares a meaning, synonym or group with the answer, in any sense of either", () => {
    const listed = (word: { lemma: string }) =>
      DICTIONARY.sensesOf(word.lemma).flatMap(({ lemma, tr, group, synonymsEn = [], synonymsTr = [] }) => [
        lemma,
        ...synonymsEn,
        ...[...meaningsOf(tr), ...synonymsTr].map((meaning) => `tr ${meaning}`),
        ...(group ? [`~${group}`] : []),
      ]);
    const clashes = questions.filter(({ draft: { word, wrong } }) =>
      wrong.flatMap(listed).some((term) => listed(word.sense).includes(term)),
    );
    expect(clashes).toEqual([]);
    expect(questions.filter((question) => new Set(textsOf(question)).size !== 4)).toEqual([]);
  });

  test("a noun, verb or adjective is never the only option of its class, and a class is named only if all have it", () => {
    const ofClass = ({ draft: { word, wrong } }: (typeof questions)[0]) =>
      wrong.filter(({ pos }) => pos === word.sense.pos).length;
    const open = questions.filter(({ word }) => ["noun", "verb", "adjective"].includes(word.pos));
    expect(open.filter((question) => ofClass(question) === 0)).toEqual([]);
    expect(questions.filter((question) => (ofClass(question) === 3) !== Boolean(question.pos))).toEqual([]);
  });

  test.each([0, 1, 2, 3])("position %d is right 23–27%% of the time", (position) => {
    const share =
      questions.filter((question) => answerIndex(question) === position).length / questions.length;
    expect(Math.abs(share - 0.25)).toBeLessThanOrEqual(0.02);
  });

  test.each<[string, (question: WordQuestion) => number[]]>([
    ["the longest", (question) => textsOf(question).map((text) => text.length)],
    ["the shortest", (question) => textsOf(question).map((text) => -text.length)],
    ["the only phrase or single word", oddOneOut((text) => text.includes(" "))],
    ["the odd word count", oddOneOut((text) => text.split(" ").length)],
    ["the only list", oddOneOut((text) => text.includes(","))],
    ["the odd ending", oddOneOut((text) => /m[ae]k$/.test(text))],
    ["the odd capital", oddOneOut((text) => /\p{Lu}/u.test(text))],
  ])("picking %s wins at most 30%%", (_, scores) => {
    expect(winRate(questions, scores)).toBeLessThanOrEqual(0.3);
  });

  test("ruling out the round's earlier answers wins at most 30%", () => {
    const earlier = new Map<WordQuestion, string[]>(
      rounds.flatMap((round) => round.map((question, at) => [question, idsOf(round.slice(0, at))])),
    );
    expect(
      winRate(questions, (question) =>
        question.options.map(({ lemma }) => -Number(earlier.get(question)!.includes(lemma!))),
      ),
    ).toBeLessThanOrEqual(0.3);
  });
});

test("with any four saved words, the answer is not the only saved word among the options", () => {
  const lonely = Array.from({ length: 200 }, (_, seed) => {
    const records = having(...anyWords(4, seed));
    return play(records, 1, seed)[0]!.filter(
      ({ options }) => options.filter(({ lemma }) => records.words.has(lemma!.toLowerCase())).length < 2,
    );
  });
  expect(lonely.flat()).toEqual([]);
});

test("words that could both be right never meet", () => {
  const saved = senses(
    ["begin", "başlamak"],
    ["start", "başlamak"],
    ["significant", "önemli, kayda değer"],
    ["important", "önemli"],
    ["rise", "artmak", { synonymsEn: ["increase"] }],
    ["increase", "yükselmek"],
    ["light", "açık"],
    ["slight", "hafif"],
    ["curb", "dizginlemek", { synonymsEn: ["suppress"] }],
    ["quell", "yatıştırmak, bastırmak"],
    ["must", "-meli", { pos: "auxiliary" }],
    ["have to", "zorunda kalmak", { pos: "auxiliary" }],
    ["crimson", "kızıl", { group: "colour" }],
    ["scarlet", "al", { group: "colour" }],
  );
  const dictionary = dictionaryOf([...saved, ...senses(["light", "hafif"], ["suppress", "bastırmak"])]);
  const together = play(having(...cardsFor(saved)), 100, 2, dictionary)
    .flat()
    .map(({ options }) => options.map(({ lemma }) => lemma));
  expect(together).toHaveLength(1000);
  for (let at = 0; at < saved.length; at += 2) {
    const pair = saved.slice(at, at + 2).map(({ lemma }) => lemma);
    expect(together.filter((lemmas) => pair.every((lemma) => lemmas.includes(lemma)))).toEqual([]);
  }
});

describe.each([0, 2, 3, 4])("with %d saved words", (count) => {
  // From the dictionary, so that saving them adds no article's key words.
  const saved = savedWords(articleAt("A2", 1).body, count, {}, { source: undefined });

  test("and a read article there are ten questions", () => {
    const records = having(...saved, ...hasRead(b1));
    expect(poolSourceOf(ARTICLES, records).name).toBe(count < 4 ? "read" : "saved");
    expect(play(records, 1, 3)[0]!.map((question) => new Set(textsOf(question)).size)).toEqual(
      Array(10).fill(4),
    );
  });

  test("and nothing read the pool holds only those", () => {
    expect(poolOf(ARTICLES, having(...saved), DICTIONARY).words).toHaveLength(count);
    expect(poolSourceOf(ARTICLES, having(...saved)).size).toBe(count);
  });
});

test("saving a word brings in its article's key words", () => {
  const records = having(...savedWords(b1.body, 2));
  expect(poolOf(ARTICLES, records, DICTIONARY).words).toHaveLength(b1.body.keyWords.length);
  expect(poolSourceOf(ARTICLES, records).size).toBe(b1.body.keyWords.length);
});

test("a small pool is gone through whole before a word repeats, and never twice in a row", () => {
  for (const round of play(having(...savedWords(b1.body, LEAST_POOL)), 100, 4)) {
    const keys = idsOf(round);
    expect([new Set(keys.slice(0, 4)).size, new Set(keys.slice(4, 8)).size]).toEqual([4, 4]);
    expect(keys.filter((key, at) => key === keys[at - 1])).toEqual([]);
    expect(round.filter(({ task }) => task === "tr-en")).toHaveLength(5);
  }
});

test("a word with no fair wrong options gives its place to another", () => {
  const fair = senses(["hot", "sıcak"], ["wet", "ıslak"], ["big", "büyük"], ["new", "yeni"]);
  const records = having(...cardsFor([...fair, ...senses(["any", "sıcak, ıslak, büyük"])]));
  for (const round of play(records, 20, 5, dictionaryOf([]))) {
    expect(round).toHaveLength(10);
    expect(idsOf(round)).not.toContain("any");
  }
});

test("with no dictionary and only clashing words there is no round", () => {
  const records = having(...cardsFor(senses(["a", "bir"], ["b", "bir"], ["c", "bir"], ["d", "bir"])));
  expect(play(records, 1, 5, dictionaryOf([]))).toEqual([[]]);
});

test("one verb among five nouns is not the only option ending in -mek or -mak", () => {
  const ofClass = (wanted: string, count: number) =>
    ONE_A_LEMMA.filter(({ pos }) => pos === wanted).slice(0, count);
  const asked = play(having(...cardsFor([...ofClass("verb", 1), ...ofClass("noun", 5)])), 20, 6)
    .flat()
    .filter(({ word, task }) => word.pos === "verb" && task === "en-tr");
  expect(asked.length).toBeGreaterThan(0);
  for (const question of asked)
    expect(textsOf(question).filter((text) => /m[ae]k$/.test(text)).length).toBeGreaterThan(1);
});

test("a word with several senses is asked in its sentence, which never shows an English answer", () => {
  const saved = senses(
    ["run", "işletmek", { forms: ["ran"] }],
    ["dig", "kazmak"],
    ["knit", "örmek"],
    ["melt", "erimek"],
  );
  const source = { articleId: "a", sentenceId: "s", en: "She ran a shop, and still runs it." };
  const dictionary = dictionaryOf([...saved, ...senses(["run", "koşmak"])]);
  const questions = play(having(...cardsFor(saved, { source })), 5, 1, dictionary).flat();
  const contextOf = (task: string) =>
    questions.find((asked) => asked.id === "run" && asked.task === task)!.context!;
  expect(contextOf("en-tr").text).toBe(source.en);
  expect(contextOf("en-tr").marks!.map((range) => source.en.slice(...range))).toEqual(["ran", "runs"]);
  expect(contextOf("tr-en").text).toBe(`She ${GAP_MARK} a shop, and still ${GAP_MARK} it.`);
  expect(questions.filter(({ id, context }) => id !== "run" && context)).toEqual([]);
});

describe("a missed word", () => {
  test("returns in the next round, then after three and seven more, whatever the list's size", () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 2000 }), fc.nat(), (size, seed) => {
        let records = having(...anyWords(size, seed));
        let missed: string[] = [];
        const returns = [];
        for (let round = 0; round <= 11; round += 1) {
          const questions = play(records, 1, seed + round)[0]!;
          if (round === 0) missed = idsOf(shuffled(questions, seededRandom(seed))).slice(0, 4);
          returns.push(missed.filter((id) => idsOf(questions).includes(id)).length);
          records = answerRound(records, "words", questions, ({ id }) => round > 0 || !missed.includes(id));
        }
        expect(returns).toEqual([4, 4, 0, 0, 4, 0, 0, 0, 0, 0, 0, 4]);
        expect(hardestWords(records, DICTIONARY, () => true)).toEqual([]);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test("still returns after it was answered rightly in Practise my mistakes", () => {
    const saved = having(...anyWords(300, 1));
    const first = play(saved, 1, 1)[0]!;
    const missed = answerRound(saved, "words", first, () => false);
    const practised = answerRound(missed, "words", askAgain(first, seededRandom(1)), () => true, {
      mode: "mistakes",
    });
    expect(idsOf(play(practised, 1, 2)[0]!).sort()).toEqual(idsOf(first).sort());
  });

  test("of an article's round is among the hardest, in its sense, though it has no card", () => {
    const saved = having(...savedWords(articleAt("A2", 1).body, 4));
    const [question] = play(saved, 1, 1, DICTIONARY, b1.article)[0]!;
    const source = { articleId: b1.article.id, sentenceId: "s", en: "Its sentence." };
    const records = answerRound(
      saved,
      "words",
      [{ ...question!, word: { ...question!.word, source } }],
      () => false,
    );
    expect(hardestWords(records, DICTIONARY, () => true)).toMatchObject([
      { sense: { id: question!.word.senseId }, source, missed: 1 },
    ]);
    expect(hardestWords(records, DICTIONARY, () => false)).toMatchObject([{ source: undefined }]);
  });
});

describe("a learner's history", () => {
  const saved = anyWords(100, 7).map((word) => ({ ...word, row: { ...word.row, box: 5 } }) as Change);
  const answered = (key: string, lastMs = 1000): Change => ({
    table: "recall",
    key,
    row: { lemma: key, asked: 5, missed: 0, run: 5, lastMs, confusedWith: [] },
  });
  const { key } = saved[0]!;
  const timesAsked = (...changes: Change[]) =>
    idsOf(
      play(having(...saved, ...saved.map((word) => answered(word.key)), ...changes), 150, 7).flat(),
    ).filter((id) => id === key).length;

  test.each<[string, Change]>([
    ["answered slowly", answered(key, 14_000)],
    ["never asked", { table: "recall", key }],
    ["in a low box", anyWords(1, 7)[0]!],
  ])("brings up a word that is %s more often", (_, change) => {
    expect(timesAsked(change)).toBeGreaterThan(1.5 * timesAsked());
  });
});

test("look-alikes and past confusions are offered first", () => {
  const verbs = senses(
    ["adapt", "uyum sağlamak"],
    ["adopt", "benimsemek"],
    ["boil", "kaynamak"],
    ["dig", "kazmak"],
    ["knit", "örmek"],
    ["swim", "yüzmek"],
    ["sing", "ötmek"],
    ["melt", "erimek"],
  );
  const confused: Change = {
    table: "recall",
    key: "adapt",
    row: { lemma: "adapt", asked: 1, missed: 1, run: 0, lastMs: 0, confusedWith: ["knit"] },
  };
  const asked = play(having(...cardsFor(verbs), confused), 40, 8, dictionaryOf(verbs))
    .map((round) => round[0]!)
    .filter(({ id, task }) => id === "adapt" && task === "tr-en");
  expect(asked.length).toBeGreaterThan(0);
  for (const question of asked) expect(textsOf(question)).toEqual(expect.arrayContaining(["adopt", "knit"]));
});
