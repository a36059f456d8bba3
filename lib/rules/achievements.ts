import { dayOf, type Day } from "./days";
import { totalsOf, type Change, type Records } from "./records";
import { TOP_BOX } from "./saved-words";
import { completedArticles, daysInARow, studyPulse } from "./statistics";

const MEASURES = {
  articles: (records) => completedArticles(records.progress).length,
  bestTest: (records) =>
    completedArticles(records.progress).reduce((best, { bestScore }) => Math.max(best, bestScore), 0),
  words: (records) => records.words.size,
  mastered: (records) => [...records.words.values()].filter(({ box }) => box === TOP_BOX).length,
  cards: (records) => totalsOf(records).cards,
  rounds: (records) => totalsOf(records).rounds,
  bestRound: (records) => totalsOf(records).best?.correct ?? 0,
  hours: (records) => Math.floor(totalsOf(records).seconds / 3600),
  activeDays: (records, today) => studyPulse(records.sessions, today).activeDays,
  daysInARow: (records, today) => daysInARow(records.sessions, today),
} satisfies Record<string, (records: Records, today: Day) => number>;

/** In the order of the Journey. Ids are stored, so they never change. */
const MILESTONES = [
  { id: "firstArticle", rule: "articles", threshold: 1 },
  { id: "firstRound", rule: "rounds", threshold: 1 },
  { id: "tenWords", rule: "words", threshold: 10 },
  { id: "threeDays", rule: "activeDays", threshold: 3 },
  { id: "fullMarks", rule: "bestTest", threshold: 100 },
  { id: "tenArticles", rule: "articles", threshold: 10 },
  { id: "perfectRound", rule: "bestRound", threshold: 10 },
  { id: "hundredCards", rule: "cards", threshold: 100 },
  { id: "fullWeek", rule: "daysInARow", threshold: 7 },
  { id: "twentyRounds", rule: "rounds", threshold: 20 },
  { id: "tenHours", rule: "hours", threshold: 10 },
  { id: "mastered", rule: "mastered", threshold: 25 },
  { id: "fiftyArticles", rule: "articles", threshold: 50 },
] as const;

export type Achievement = (typeof MILESTONES)[number] & {
  progress: number;
  earnedAt?: number;
  earnedOn?: Day;
};

export function achievementsOf(records: Records, today: Day): Achievement[] {
  return MILESTONES.map((milestone) => {
    const { id, rule, threshold } = milestone;
    const earned = records.badges.get(id);
    return {
      ...milestone,
      ...earned,
      progress: earned ? threshold : Math.min(threshold, MEASURES[rule](records, today)),
    };
  });
}

export function newBadges(records: Records, now: number): Change[] {
  return achievementsOf(records, dayOf(now))
    .filter(({ earnedAt, progress, threshold }) => earnedAt === undefined && progress >= threshold)
    .map(({ id }) => ({ table: "badges", key: id, row: { earnedAt: now, earnedOn: dayOf(now) } }));
}
