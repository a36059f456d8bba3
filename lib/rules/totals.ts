import { beats, ROUND_LENGTH } from "./challenge/scoring";
import { monthBucket, type Bucket } from "./record-layout";
import { NO_TOTALS, totalsOf, type Attempt, type Records, type Totals } from "./records";

const RECENT_SCORES = 5;

function counting(totals: Totals, bucket: Bucket, amount: number): Totals {
  return { ...totals, counted: { ...totals.counted, [bucket]: (totals.counted[bucket] ?? 0) + amount } };
}

/** A sitting stored by format 1 knows only its answers. */
export function cardsIn({ cards, total }: Attempt): number {
  return cards ?? total;
}

/** Adds an attempt to the running totals. One that grows answer by answer passes its earlier state. */
export function totalsWith(before: Totals, attempt: Attempt, earlier?: Attempt): Totals {
  const { kind, correct, total, points, deck, at } = attempt;
  const answered = total - (earlier?.total ?? 0);
  const totals = counting(before, monthBucket("attempts", at), answered);
  if (kind === "flashcard")
    return { ...totals, cards: totals.cards + cardsIn(attempt) - (earlier ? cardsIn(earlier) : 0) };

  const scored = {
    ...totals,
    answered: totals.answered + answered,
    correct: totals.correct + correct - (earlier?.correct ?? 0),
  };
  if (kind === "test" || total < ROUND_LENGTH || answered === 0) return scored;

  if (deck) return { ...scored, rounds: totals.rounds + 1 };

  const isBest = points !== undefined && beats({ correct, points }, totals.best);
  return {
    ...scored,
    rounds: totals.rounds + 1,
    recentScores: [...totals.recentScores, correct].slice(-RECENT_SCORES),
    ...(isBest && { best: { correct, points } }),
  };
}

export function totalsWithTime(totals: Totals, sessionStart: number, seconds: number): Totals {
  return {
    ...counting(totals, monthBucket("sessions", sessionStart), seconds),
    seconds: totals.seconds + seconds,
  };
}

export function totalsFromHistory({ attempts, sessions }: Records): Totals {
  const timed = [...sessions.values()].reduce(
    (totals, { startedAt, seconds }) => totalsWithTime(totals, startedAt, seconds),
    { ...NO_TOTALS, best: undefined } as Totals,
  );
  return [...attempts.values()]
    .sort((a, b) => a.at - b.at)
    .reduce((totals, attempt) => totalsWith(totals, attempt), timed);
}

/** Whether the totals know of every `stored` month and no other, and match the `loaded` ones row for row. */
export function totalsAgree(records: Records, stored: readonly Bucket[], loaded: readonly Bucket[]): boolean {
  const { counted } = totalsOf(records);
  const found = totalsFromHistory(records).counted;
  return (
    Object.keys(counted).every((bucket) => stored.includes(bucket)) &&
    stored.every((bucket) =>
      loaded.includes(bucket) ? counted[bucket] === found[bucket] : bucket in counted,
    )
  );
}
