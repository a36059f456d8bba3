import { addDays } from "@/lib/rules/days";
import { applyChanges, NO_RECORDS, SINGLE_ROW, type Change, type SavedWord } from "@/lib/rules/records";
import { newBadges } from "@/lib/rules/achievements";
import { totalsFromHistory } from "@/lib/rules/totals";
import { hasRead, onboarded, savedWords, studied } from "./learner";
import { ARTICLES, bodyOf } from "./library";

const DAYS = 1826;

/** Heavy use: 5,000 words, 20,000 attempts, a session every day, and most of the library read. */
export function fiveYears(now: number = Date.now()): Change[] {
  const opened = ARTICLES.map((article) => ({ article, body: bodyOf(article.id) }));
  const real = opened.flatMap(({ body }) => savedWords(body, Infinity));
  const uuid = (at: number): string => String(at).padStart(36, "0");

  const words = Array.from({ length: 5000 }, (_, at): Change[] => {
    const word = real[at % real.length]?.row as SavedWord;
    const lemma = `${word.lemma}${at}`;
    const box = (1 + (at % 5)) as SavedWord["box"];
    return [
      {
        table: "words",
        key: lemma,
        row: {
          ...word,
          id: uuid(at),
          lemma,
          box,
          savedAt: now - at * 3e7,
          dueAt: addDays(now, (at % 15) - 1),
        },
      },
      {
        table: "recall",
        key: lemma,
        row: { lemma, asked: 9, missed: at % 3, run: at % 4, lastMs: 4000, confusedWith: [] },
      },
    ];
  }).flat();
  const attempts = Array.from({ length: 20_000 }, (_, at): Change => {
    const row = {
      id: uuid(at),
      kind: at % 2 ? "challenge" : "flashcard",
      correct: 7,
      total: 10,
      at: now - Math.round((at / 20_000) * DAYS * 864e5),
    } as const;
    return { table: "attempts", key: row.id, row };
  });
  const sessions = Array.from({ length: DAYS }, (_, day) => studied(addDays(now, -day), 1800));
  const progress = opened
    .filter(({ article }) => article.position > 4)
    .flatMap((open) =>
      hasRead(open, {
        status: "completed",
        bestScore: 80,
        completedAt: now - 864e5,
        lookedUp: open.body.sentences.map(({ id }) => id),
      }),
    );

  const rows = [onboarded(), ...words, ...attempts, ...sessions, ...progress];
  rows.push({ table: "totals", key: SINGLE_ROW, row: totalsFromHistory(applyChanges(NO_RECORDS, rows)) });
  return [...rows, ...newBadges(applyChanges(NO_RECORDS, rows), now - 864e5)];
}
