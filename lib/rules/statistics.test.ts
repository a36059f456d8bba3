import { host } from "@/testing/host";
import { studied } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { achievementsOf, newBadges } from "./achievements";
import { applyChanges, NO_RECORDS, NO_TOTALS, totalsOf, type Attempt } from "./records";
import { dailyProgress, goalsOn, studyPulse, percentDone, successRate } from "./statistics";
import { readingChanges, resumeIndex, studyTimeChanges, testChanges } from "./study-changes";
import { totalsWith } from "./totals";

const open = articleAt("B1", 1);
const answers = (right: number) =>
  open.body.questions.map(({ correctIndex }, at) => (at < right ? correctIndex : (correctIndex + 1) % 4));
const attempt = (kind: Attempt["kind"], correct: number, total: number, points?: number) => ({
  id: "",
  kind,
  correct,
  total,
  points,
  at: 0,
});
const totalsFor = (...attempts: Attempt[]) =>
  attempts.reduce((totals, next) => totalsWith(totals, next), NO_TOTALS);

beforeEach(() => host.setTimeZone("Europe/Berlin"));

test("the success rate pools tests and challenges, and leaves flashcards out", () => {
  expect(successRate(totalsFor(attempt("flashcard", 3, 3)))).toBeUndefined();
  expect(
    successRate(totalsFor(attempt("test", 4, 5), attempt("challenge", 6, 10), attempt("flashcard", 0, 9))),
  ).toBe(67);
});

test("only a whole, timed round sets a best score", () => {
  expect(totalsFor(attempt("challenge", 9, 9, 999), attempt("challenge", 10, 10)).best).toBeUndefined();
  const totals = totalsFor(
    attempt("challenge", 7, 10, 800),
    attempt("challenge", 7, 10, 900),
    attempt("challenge", 6, 10, 950),
  );
  expect(totals).toMatchObject({ best: { correct: 7, points: 900 }, rounds: 3, recentScores: [7, 7, 6] });
});

test("study at 00:30 on three days around the Berlin clock change gives seven days and 43%", () => {
  const nights = ["24T00:30+02:00", "25T00:30+02:00", "26T00:30+01:00"].map((time) =>
    studied(Date.parse(`2026-10-${time}`), 60),
  );
  const pulse = studyPulse(
    applyChanges(NO_RECORDS, [...nights, studied(Date.parse("2026-10-22T12:00"), 59)]).sessions,
    "2026-10-27",
  );
  expect(pulse.days.map(({ day, minutes }) => `${day.slice(8)}:${minutes}`)).toEqual([
    "21:0",
    "22:0",
    "23:0",
    "24:1",
    "25:1",
    "26:1",
    "27:0",
  ]);
  expect(pulse).toMatchObject({ activeDays: 3, regularity: 43 });
});

test("study time splits at local midnight", () => {
  const start = Date.parse("2027-01-31T23:59:20.400+01:00");
  let ids = 0;
  const records = applyChanges(
    NO_RECORDS,
    studyTimeChanges(NO_RECORDS, { start, end: start + 100_000 }, () => String(ids++)),
  );
  expect([...records.sessions.values()].map(({ date, seconds }) => [date, seconds])).toEqual([
    ["2027-01-31", 40],
    ["2027-02-01", 60],
  ]);
  expect(totalsOf(records).seconds).toBe(100);
});

test("daily progress is the capped mean over goals above 0", () => {
  const now = Date.parse("2027-03-01T10:00");
  const records = applyChanges(NO_RECORDS, [
    studied(now, 3600),
    ...testChanges(NO_RECORDS, open, answers(1), "t", now),
  ]);
  const goals = goalsOn(
    records,
    { minutesGoal: 20, articlesGoal: 2, reviewGoal: 0, updatedAt: 0 },
    "2027-03-01",
  );
  expect(goals.map(({ name, done }) => [name, done])).toEqual([
    ["minutes", 60],
    ["articles", 1],
  ]);
  expect(dailyProgress(goals)).toBe(0.75);
});

test("an article is in progress past sentence 1, completed by its test, and keeps its best score", () => {
  let records = NO_RECORDS;
  const progressAfter = (changes: Parameters<typeof applyChanges>[1]) =>
    (records = applyChanges(records, changes)).progress.get(open.article.id);
  expect(progressAfter(readingChanges(records, open, 0, [], 1))?.status).toBe("new");
  expect(progressAfter(readingChanges(records, open, 1, [], 2))?.status).toBe("in_progress");
  expect(progressAfter(testChanges(records, open, answers(4), "a", 3))).toMatchObject({
    status: "completed",
    bestScore: 80,
  });
  expect(progressAfter(testChanges(records, open, answers(1), "b", 4))).toMatchObject({
    bestScore: 80,
    completedAt: 3,
  });
  expect(progressAfter(readingChanges(records, open, 5, [], 5))?.status).toBe("completed");
});

test("reading resumes at the same sentence after an edit moves it", () => {
  const progress = applyChanges(NO_RECORDS, readingChanges(NO_RECORDS, open, 5, [], 0)).progress.get(
    open.article.id,
  );
  const without = (start: number, end?: number) => ({
    ...open.body,
    sentences: open.body.sentences.slice(start, end).map((sentence, index) => ({ ...sentence, index })),
  });
  expect(resumeIndex(progress, without(2))).toBe(3);
  expect(resumeIndex(progress, without(0, 3))).toBe(2);
});

test("a badge is earned once and stays earned", () => {
  const now = Date.parse("2027-03-03T10:00");
  const records = applyChanges(
    NO_RECORDS,
    [0, 1, 2].map((days) => studied(now - days * 86_400_000, 60)),
  );
  const earned = applyChanges(records, newBadges(records, now));
  expect([...earned.badges]).toEqual([["threeDays", { earnedAt: now, earnedOn: "2027-03-03" }]]);
  expect(newBadges(earned, now + 1)).toEqual([]);
  expect(achievementsOf(earned, "2028-01-01").find(({ id }) => id === "threeDays")).toMatchObject({
    progress: 3,
    earnedAt: now,
  });
});

test.each([
  [[0, 2, 3, 4, 5, 6], 1],
  [[1, 2, 3], 3],
  [[2, 3], 0],
  [[0, 1, 2, 3, 4, 5, 6], 7],
])("study %j days ago is a run of %i", (daysAgo, run) => {
  const now = Date.parse("2027-03-10T10:00");
  const records = applyChanges(
    NO_RECORDS,
    daysAgo.map((days) => studied(now - days * 86_400_000, 60)),
  );
  expect(achievementsOf(records, "2027-03-10").find(({ id }) => id === "fullWeek")?.progress).toBe(run);
});

test("a plan is 100% done only when every goal is met", () => {
  const minutes = (done: number) => ({ name: "minutes" as const, done, goal: 120 });
  expect(percentDone([minutes(119), { name: "articles", done: 1, goal: 1 }])).toBe(99);
  expect([percentDone([minutes(60)]), percentDone([minutes(120)])]).toEqual([50, 100]);
});

test("a test finished at 01:10 in Istanbul stays on its day in London", () => {
  host.setTimeZone("Europe/Istanbul");
  const now = Date.parse("2027-03-02T01:10+03:00");
  const done = applyChanges(NO_RECORDS, [
    studied(now, 300),
    ...testChanges(NO_RECORDS, open, answers(1), "t", now),
  ]);
  const records = applyChanges(done, newBadges(done, now));
  host.setTimeZone("Europe/London");
  const goals = goalsOn(
    records,
    { minutesGoal: 5, articlesGoal: 1, reviewGoal: 0, updatedAt: 0 },
    "2027-03-02",
  );
  expect(goals.map((goal) => goal.done)).toEqual([5, 1]);
  expect(records.badges.get("firstArticle")?.earnedOn).toBe("2027-03-02");
});
