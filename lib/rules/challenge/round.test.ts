import { hasRead, savedWords } from "@/testing/learner";
import { articleAt, ARTICLES, bodyOf } from "@/testing/library";
import type { Article, WordSense } from "../content";
import { seededRandom, shuffled } from "../random";
import { applyChanges, NO_RECORDS, type Change, type Records, type SavedWord } from "../records";
import { buildLexicon, LEAST_POOL, poolOf } from "./lexicon";
import { recallAfter } from "./recall";
import { buildRound, type QuizQuestion } from "./round";
import { tally } from "./scoring";
import { optionText } from "./wrong-options";

const everyWord = ARTICLES.flatMap(({ id }) => savedWords(bodyOf(id), Infinity));
const b1 = articleAt("B1", 1);

function play(records: Records, rounds: number, seed: number, articles: Article[] = ARTICLES) {
  const lexicon = buildLexicon(articles, records);
  const { words } = poolOf(lexicon);
  const random = seededRandom(seed);
  return Array.from({ length: rounds }, () => buildRound(words, { lexicon, records, random }));
}

const having = (...changes: Change[]) => applyChanges(NO_RECORDS, changes);
const textsOf = ({ options, direction }: QuizQuestion) =>
  options.map(({ sense }) => optionText(sense, direction));

/** How often guessing among the top scorers is right. */
function winRate(questions: QuizQuestion[], scores: (question: QuizQuestion) => number[]) {
  const wins = questions.map((question) => {
    const scored = scores(question);
    const top = Math.max(...scored);
    return scored[question.answerIndex] === top ? 1 / scored.filter((score) => score === top).length : 0;
  });
  return wins.reduce((sum, win) => sum + win) / wins.length;
}

const oddOneOut = (trait: (text: string) => unknown) => (question: QuizQuestion) => {
  const traits = textsOf(question).map(trait);
  return traits.map((own) => -traits.filter((other) => other === own).length);
};

function custom(...entries: [lemma: string, tr: string, more?: Partial<WordSense>][]) {
  const { row } = everyWord[0]!;
  return entries.map(([lemma, tr, more]) => {
    const pos = /m[ae]k$/.test(tr) ? "verb" : "adjective";
    return {
      table: "words",
      key: lemma,
      row: { ...row, lemma, senses: [{ tr, pos, ...more }] },
    } as Change;
  });
}

describe("10,000 questions from the fixed catalogue", () => {
  // 100 learners, each with 30 saved words: half from a run of neighbouring articles, half from anywhere.
  const random = seededRandom(1);
  const rounds = Array.from({ length: 100 }, (_, learner) => {
    const from = Math.floor(random() * (everyWord.length - 100));
    const words = shuffled(learner % 2 ? everyWord : everyWord.slice(from, from + 100), random);
    return play(
      having(...[...new Map(words.map((word) => [word.key, word])).values()].slice(0, 30)),
      10,
      learner,
    );
  }).flat();
  const questions = rounds.flat();

  test("each round has ten different words, five each way", () => {
    expect(questions).toHaveLength(10_000);
    expect(rounds.filter((round) => new Set(round.map(({ word }) => word.key)).size !== 10)).toEqual([]);
    expect(
      rounds.filter((round) => round.filter(({ direction }) => direction === "en-tr").length !== 5),
    ).toEqual([]);
  });

  test("no wrong option shares a lemma, meaning, synonym or other sense with the answer", () => {
    const listed = (sense: WordSense) => [
      sense.lemma,
      ...sense.synonymsEn,
      ...[...sense.tr.split(/, /), ...sense.synonymsTr, ...sense.otherSensesTr].map((tr) => `tr ${tr}`),
    ];
    const clashes = questions.filter(({ word, options }) =>
      options.some(
        (option) => option !== word && listed(option.sense).some((term) => listed(word.sense).includes(term)),
      ),
    );
    expect(clashes).toEqual([]);
    expect(questions.filter((question) => new Set(textsOf(question)).size !== 4)).toEqual([]);
  });

  test("all options are of the answer's part of speech", () => {
    expect(
      questions.filter(({ word, options }) => options.some(({ sense }) => sense.pos !== word.sense.pos)),
    ).toEqual([]);
  });

  test.each([0, 1, 2, 3])("position %d is right 23–27%% of the time", (position) => {
    expect(
      Math.abs(
        questions.filter(({ answerIndex }) => answerIndex === position).length / questions.length - 0.25,
      ),
    ).toBeLessThanOrEqual(0.02);
  });

  test.each<[string, (question: QuizQuestion) => number[]]>([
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
    const earlier = new Map(
      rounds.flatMap((round) =>
        round.map((question, at) => [question, round.slice(0, at).map(({ word }) => word.key)]),
      ),
    );
    expect(
      winRate(questions, (question) =>
        question.options.map(({ key }) => -Number(earlier.get(question)!.includes(key))),
      ),
    ).toBeLessThanOrEqual(0.3);
  });

  test("picking a word I saved wins at most 35%", () => {
    expect(
      winRate(questions, ({ options }) => options.map(({ familiarity }) => Number(familiarity === "saved"))),
    ).toBeLessThanOrEqual(0.35);
  });
});

test("words that could both be right never meet", () => {
  const records = having(
    ...custom(
      ["begin", "başlamak"],
      ["start", "başlamak"],
      ["significant", "önemli, kayda değer"],
      ["important", "önemli"],
      ["rise", "artmak", { synonymsEn: ["increase"] }],
      ["increase", "yükselmek"],
      ["light", "açık", { otherSensesTr: ["hafif"] }],
      ["slight", "hafif"],
      ["curb", "dizginlemek", { synonymsEn: ["suppress"] }],
      ["suppress", "bastırmak"],
      ["quell", "yatıştırmak, bastırmak"],
    ),
  );
  const together = play(records, 100, 2)
    .flat()
    .map(({ options }) => options.map(({ key }) => key));
  for (const pair of [
    ["begin", "start"],
    ["significant", "important"],
    ["rise", "increase"],
    ["light", "slight"],
    ["curb", "quell"],
  ]) {
    expect(together.filter((keys) => pair.every((key) => keys.includes(key)))).toEqual([]);
  }
});

describe.each([0, 2, 3, 4])("with %d saved words", (count) => {
  // From the dictionary, so that saving them adds no article's key words.
  const saved = savedWords(articleAt("A2", 1).body, count, {}, { source: undefined });

  test("and a read article there are ten questions", () => {
    const records = having(...saved, ...hasRead(b1));
    expect(poolOf(buildLexicon(ARTICLES, records)).source).toBe(count < 4 ? "read" : "saved");
    expect(play(records, 1, 3)[0]!.map((question) => new Set(textsOf(question)).size)).toEqual(
      Array(10).fill(4),
    );
  });

  test("and nothing read the pool holds only those", () => {
    expect(poolOf(buildLexicon(ARTICLES, having(...saved))).words).toHaveLength(count);
  });
});

test("saving a word brings in its article's key words", () => {
  expect(poolOf(buildLexicon(ARTICLES, having(...savedWords(b1.body, 2)))).words).toHaveLength(
    b1.body.keyWords.length,
  );
});

test("a small pool is gone through whole before a word repeats, and never twice in a row", () => {
  for (const round of play(having(...savedWords(b1.body, LEAST_POOL)), 200, 4)) {
    const keys = round.map(({ word }) => word.key);
    expect([new Set(keys.slice(0, 4)).size, new Set(keys.slice(4, 8)).size]).toEqual([4, 4]);
    expect(keys.filter((key, at) => key === keys[at - 1])).toEqual([]);
    expect(round.filter(({ direction }) => direction === "tr-en")).toHaveLength(5);
  }
});

test("with no catalogue and only clashing words there is no round", () => {
  expect(play(having(...custom(["a", "bir"], ["b", "bir"], ["c", "bir"], ["d", "bir"])), 1, 5, [])).toEqual([
    [],
  ]);
});

test("one verb among five nouns is not the only option ending in -mek or -mak", () => {
  const ofClass = (pos: string, count: number) =>
    everyWord.filter(({ row }) => (row as SavedWord).senses[0].pos === pos).slice(0, count);
  const asked = play(having(...ofClass("verb", 1), ...ofClass("noun", 5)), 20, 6)
    .flat()
    .filter(({ word, direction }) => word.sense.pos === "verb" && direction === "en-tr");
  expect(asked.length).toBeGreaterThan(0);
  expect(asked.flatMap(textsOf).filter((text) => !/m[ae]k$/.test(text))).toEqual([]);
});

describe("a learner's history", () => {
  const saved = [...new Map(everyWord.slice(100, 200).map((word) => [word.key, word])).values()].map(
    (word) => ({ ...word, row: { ...word.row, box: 5 } }) as Change,
  );
  const known = saved.map(({ key }): Change => ({
    table: "recall",
    key,
    row: { lemma: key, asked: 5, missed: 0, run: 5, lastMs: 1000, confusedWith: [] },
  }));
  const [word] = poolOf(buildLexicon(ARTICLES, having(...saved))).words;
  const { key } = word!;
  const timesAsked = (...changes: Change[]) =>
    play(having(...saved, ...known, ...changes), 150, 7)
      .flat()
      .filter((question) => question.word.key === key).length;

  test.each<[string, Change]>([
    [
      "missed lately",
      { table: "recall", key, row: recallAfter(undefined, word!, { right: false, ms: 1000 }) },
    ],
    [
      "answered slowly",
      { table: "recall", key, row: recallAfter(undefined, word!, { right: true, ms: 14_000 }) },
    ],
    ["never asked", { table: "recall", key }],
    ["in a low box", everyWord.slice(100).find((change) => change.key === key)!],
  ])("brings up a word that is %s more often", (_, change) => {
    expect(timesAsked(change)).toBeGreaterThan(1.5 * timesAsked());
  });
});

test("look-alikes and past confusions are offered first", () => {
  const verbs = custom(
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
  const asked = play(having(...verbs, confused), 100, 8, [])
    .map((round) => round[0]!)
    .filter(({ word, direction }) => word.key === "adapt" && direction === "tr-en");
  expect(asked.length).toBeGreaterThan(0);
  for (const question of asked) expect(textsOf(question)).toEqual(expect.arrayContaining(["adopt", "knit"]));
});

test("points reward speed and streaks, and an untimed round has no speed points", () => {
  const answers = [
    { right: true, ms: 0 },
    { right: true, ms: 7500 },
    { right: false, ms: 1500 },
    { right: true, ms: 15_000 },
  ];
  expect(tally(answers, true)).toEqual({
    correct: 3,
    points: 150 + 135 + 100,
    streak: 1,
    longestStreak: 2,
    averageMs: 6000,
  });
  expect(tally(answers, false).points).toBe(310);
});
