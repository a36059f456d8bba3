import * as fc from "fast-check";
import { answerRound, onboarded } from "@/testing/learner";
import { ARTICLES } from "@/testing/library";
import type { Article, Drill } from "../content";
import { groupedBy } from "../grouping";
import { unlockedIn } from "../premium-access";
import { seededRandom } from "../random";
import { applyChanges, NO_RECORDS, totalsOf, type Records } from "../records";
import { DRILL_KINDS, LEVELS, levelRank, type Level } from "../taxonomy";
import { DECK_SHARES, EXAM_DECKS, type ExamDeck } from "./decks";
import { buildExamRound, type ExamContext } from "./exam-round";
import type { QuizQuestion } from "./question";
import { standingsOf, weakestDeck } from "./standing";

const DAY_MS = 86_400_000;

// Eight articles a level, the first three free. Each has every kind once, and a second linker.
const LIBRARY = LEVELS.flatMap((level) =>
  Array.from({ length: 8 }, (_, position): Article => ({
    ...ARTICLES[0]!,
    id: `${level}-${position}`,
    level,
    isPremium: position >= 3,
    drillKinds: [...DRILL_KINDS, "linker"],
  })),
);

const drillsOf = ({ id, drillKinds }: Article): Drill[] =>
  drillKinds.map((kind, at) => ({
    id: `${id}.d${at}`,
    kind,
    prompt: "____",
    options: ["a", "b", "c", "d"],
    correctIndex: 0,
    optionNotes: ["", "b", "c", "d"],
    en: "a",
    tr: "bir",
  }));

const learnerAt = (level: Level) => applyChanges(NO_RECORDS, [onboarded({ level })]);
const idsOf = (questions: QuizQuestion[]) => questions.map(({ id }) => id);
const articleOf = ({ lockedWith }: QuizQuestion) => LIBRARY.find(({ id }) => id === lockedWith)!;

function build(deck: ExamDeck, records: Records, seed: number, context: Partial<ExamContext> = {}) {
  return buildExamRound(deck, {
    articles: LIBRARY,
    premium: true,
    records,
    now: 0,
    random: seededRandom(seed),
    isStored: ({ isPremium }) => !isPremium,
    canFetch: () => true,
    readDrills: (article) => Promise.resolve(drillsOf(article)),
    ...context,
  });
}

function forAnyLearner(
  check: (deck: ExamDeck, level: Level, premium: boolean, seed: number) => Promise<void>,
) {
  const learners = [
    fc.constantFrom(...EXAM_DECKS),
    fc.constantFrom(...LEVELS),
    fc.boolean(),
    fc.nat(),
  ] as const;
  return fc.assert(fc.asyncProperty(...learners, check), { seed: 1, numRuns: 40 });
}

test("a round is ten different drills in the deck's shares, with the learner's own level first", () =>
  forAnyLearner(async (deck, level, _, seed) => {
    const round = await build(deck, learnerAt(level), seed);
    const kinds = [...groupedBy(round, ({ task }) => task)].map(([kind, asked]) => [kind, asked.length]);
    expect(new Set(idsOf(round)).size).toBe(10);
    expect(Object.fromEntries(kinds)).toEqual(DECK_SHARES[deck]);
    expect(round.filter((question) => articleOf(question).level === level).length).toBeGreaterThanOrEqual(8);
  }));

test("no drill repeats until the unlocked ones at and next to the level have run out", () =>
  forAnyLearner(async (deck, level, premium, seed) => {
    const near = LIBRARY.filter((article) => Math.abs(levelRank(article.level) - levelRank(level)) <= 1)
      .filter(({ isPremium }) => premium || !isPremium)
      .flatMap(drillsOf)
      .filter(({ kind }) => kind in DECK_SHARES[deck]);
    let records = learnerAt(level);
    const asked: string[] = [];
    while (asked.length < near.length) {
      const round = await build(deck, records, seed + asked.length, { premium });
      expect(new Set(idsOf(round)).size).toBe(10);
      records = answerRound(records, deck, round, () => true, { now: asked.length });
      asked.push(...idsOf(round));
    }
    expect(asked.slice(0, near.length).sort()).toEqual(near.map(({ id }) => id).sort());
  }));

test("misses open the next round, and come back after three and seven more", () =>
  forAnyLearner(async (deck, level, _, seed) => {
    let records = learnerAt(level);
    let missed: string[] = [];
    const openedWithMisses = [];
    for (let at = 0; at <= 11; at += 1) {
      const round = await build(deck, records, seed + at);
      if (at === 0) missed = idsOf(round).slice(4, 7).sort();
      else if (
        records.drills.get(missed[0]!)!.run < 3 &&
        String(idsOf(round).slice(0, 3).sort()) === String(missed)
      )
        openedWithMisses.push(at);
      records = answerRound(records, deck, round, ({ id }) => at > 0 || !missed.includes(id), {
        now: 10 * at,
      });
    }
    expect(openedWithMisses).toEqual(expect.arrayContaining([1, 4, 11]));
    expect(missed.map((id) => records.drills.get(id)!.run)).toEqual([3, 3, 3]);
  }));

test("a miss in Mixed returns in its own deck, and a gap also passes by the day", async () => {
  const mixed = await build("mixed", learnerAt("B2"), 1);
  const { id } = mixed.find(({ deck }) => deck === "linker")!;
  const missed = answerRound(learnerAt("B2"), "mixed", mixed, (question) => question.id !== id);
  const next = await build("linker", missed, 2);
  expect(next[0]!.id).toBe(id);
  const known = answerRound(missed, "linker", next, () => true);
  expect(idsOf(await build("linker", known, 3, { now: 2 * DAY_MS }))).not.toContain(id);
  expect(idsOf(await build("linker", known, 3, { now: 3 * DAY_MS }))).toContain(id);
});

test("after a lapse no locked article is read or asked, or counted as waiting, even if it was missed", () =>
  forAnyLearner(async (deck, level, _, seed) => {
    const first = await build(deck, learnerAt(level), seed, { isStored: () => true });
    const records = answerRound(learnerAt(level), deck, first, () => false);
    const readDrills = jest.fn((article: Article) => Promise.resolve(drillsOf(article)));
    const round = await build(deck, records, seed, { premium: false, isStored: () => true, readDrills });
    expect(round).toHaveLength(10);
    expect(readDrills.mock.calls.filter(([article]) => article.isPremium)).toEqual([]);
    expect(readDrills.mock.calls.length).toBeLessThanOrEqual(10);
    expect(standingsOf(records, () => true, unlockedIn(LIBRARY, false))[deck].waiting).toBe(
      first.filter((question) => !articleOf(question).isPremium).length,
    );
  }));

test("an article that can't be read gives its places to others, and an empty library gives no round", async () => {
  const readDrills = (article: Article) => Promise.resolve(article.isPremium ? [] : drillsOf(article));
  expect(await build("completion", learnerAt("C2"), 1, { readDrills })).toHaveLength(10);
  expect(await build("mixed", learnerAt("C2"), 1, { readDrills: () => Promise.resolve([]) })).toEqual([]);
});

test("Mixed tells each deck's standing and the weakest, counts in the success rate, and sets no best score", async () => {
  let records = learnerAt("B2");
  const standings = () =>
    standingsOf(
      records,
      () => true,
      () => true,
    );
  expect(weakestDeck(standings())).toBeUndefined();
  const first = await build("mixed", records, 1);
  const second = await build(
    "mixed",
    answerRound(records, "mixed", first, () => true),
    2,
  );
  for (const round of [first, second])
    records = answerRound(records, "mixed", round, ({ deck }) => deck !== "completion");

  expect(standings()).toMatchObject({
    mixed: { accuracy: 70, waiting: 6 },
    completion: { accuracy: 0, waiting: 6 },
    linker: { accuracy: 100, waiting: 0 },
    words: { accuracy: undefined },
  });
  expect(weakestDeck(standings())).toBe("completion");
  expect(totalsOf(records)).toMatchObject({ correct: 14, answered: 20, rounds: 2, recentScores: [] });
  expect(totalsOf(records).best).toBeUndefined();
});
