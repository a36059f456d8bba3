import type { Article, ArticleBody } from "./content";
import { dayOf, splitAtMidnight, type Stretch } from "./days";
import {
  SINGLE_ROW,
  totalsOf,
  type ArticleProgress,
  type Attempt,
  type Change,
  type Records,
} from "./records";
import { percent } from "./statistics";
import { countCorrect, storedAnswers, type Answers } from "./test-answers";
import { totalsWith, totalsWithTime } from "./totals";

export type OpenArticle = { article: Article; body: ArticleBody };

function progressOf(records: Records, { article, body }: OpenArticle, now: number): ArticleProgress {
  return {
    status: "new",
    lastSentenceIndex: 0,
    lookedUp: [],
    bestScore: 0,
    ...records.progress.get(article.id),
    articleId: article.id,
    level: article.level,
    topic: article.topic,
    sentenceCount: body.sentences.length,
    readAt: now,
  };
}

export function readingChanges(
  records: Records,
  open: OpenArticle,
  index: number,
  lookedUp: readonly string[],
  now: number,
): Change[] {
  const progress = progressOf(records, open, now);
  const row: ArticleProgress = {
    ...progress,
    status: progress.status === "new" && index > 0 ? "in_progress" : progress.status,
    lastSentenceIndex: index,
    lastSentenceId: open.body.sentences[index]?.id,
    lookedUp: [...new Set([...progress.lookedUp, ...lookedUp])],
  };
  return [{ table: "progress", key: row.articleId, row }];
}

/** Finds the place by id, since an update may have moved the sentence. */
export function resumeIndex(progress: ArticleProgress | undefined, { sentences }: ArticleBody): number {
  const sentence = sentences.find(({ id }) => id === progress?.lastSentenceId);
  return sentence?.index ?? Math.min(progress?.lastSentenceIndex ?? 0, sentences.length - 1);
}

export function attemptChanges(records: Records, attempt: Attempt): Change[] {
  const earlier = records.attempts.get(attempt.id);
  return [
    { table: "attempts", key: attempt.id, row: { day: dayOf(attempt.at), ...earlier, ...attempt } },
    {
      table: "totals",
      key: SINGLE_ROW,
      row: totalsWith(totalsOf(records), attempt, earlier),
    },
  ];
}

export function testChanges(
  records: Records,
  open: OpenArticle,
  answers: Answers,
  id: string,
  now: number,
): Change[] {
  const progress = progressOf(records, open, now);
  const correct = countCorrect(open.body.questions, answers);
  const total = open.body.questions.length;
  const row: ArticleProgress = {
    ...progress,
    status: "completed",
    bestScore: Math.max(progress.bestScore, percent(correct, Math.max(1, total))),
    ...(progress.completedAt === undefined && { completedAt: now, completedOn: dayOf(now) }),
  };
  const result = { answers: storedAnswers(open.body.questions, answers), correct, total, at: now };
  return [
    { table: "progress", key: row.articleId, row },
    {
      table: "tests",
      key: row.articleId,
      row: { ...records.tests.get(row.articleId), draft: undefined, result },
    },
    ...attemptChanges(records, { id, kind: "test", articleId: row.articleId, correct, total, at: now }),
  ];
}

export function studyTimeChanges(records: Records, studied: Stretch, newId: () => string): Change[] {
  let totals = totalsOf(records);
  const sessions = splitAtMidnight(studied).map(({ start, end }): Change => {
    const date = dayOf(start);
    const seconds = Math.floor(end / 1000) - Math.floor(start / 1000);
    const session = [...records.sessions.values()].find((known) => known.date === date) ?? {
      id: newId(),
      date,
      seconds: 0,
      startedAt: start,
    };
    totals = totalsWithTime(totals, session.startedAt, seconds);
    return { table: "sessions", key: session.id, row: { ...session, seconds: session.seconds + seconds } };
  });
  return [...sessions, { table: "totals", key: SINGLE_ROW, row: totals }];
}
