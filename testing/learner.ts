import type { Deck } from "@/lib/rules/challenge/decks";
import type { QuizQuestion } from "@/lib/rules/challenge/question";
import { answerChanges, type RoundMode } from "@/lib/rules/challenge/round";
import type { ArticleBody } from "@/lib/rules/content";
import { dayOf } from "@/lib/rules/days";
import type { Gloss } from "@/lib/rules/dictionary";
import { encodeBuckets } from "@/lib/rules/record-layout";
import { FORMAT } from "@/lib/rules/record-upgrades";
import {
  applyChanges,
  NO_RECORDS,
  SINGLE_ROW,
  profileOf,
  type ArticleProgress,
  type Change,
  type Profile,
  type Records,
  type SavedSense,
  type SavedWord,
} from "@/lib/rules/records";
import { lemmaKey, meetWord, newCard } from "@/lib/rules/saved-words";
import { readingChanges, type OpenArticle } from "@/lib/rules/study-changes";

export function onboarded(profile: Partial<Profile> = {}): Change {
  return {
    table: "profile",
    key: SINGLE_ROW,
    row: { ...profileOf(NO_RECORDS), onboarded: true, ...profile },
  };
}

export function subscribed(): Change {
  const row = {
    premium: true,
    productId: "premium.monthly",
    expiresAt: Date.now() + 86_400_000,
    checkedAt: 0,
  };
  return { table: "entitlement", key: SINGLE_ROW, row };
}

export function savedWords(
  { keyWords, sentences }: ArticleBody,
  count: number,
  card: Partial<SavedWord> = {},
  sense: Partial<SavedSense> = {},
): Change[] {
  return keyWords.slice(0, count).map((word, at) => ({
    table: "words",
    key: lemmaKey(word.lemma),
    row: {
      ...newCard({ ...meetWord(word, sentences), ...sense }, word.id, Date.now() - 60_000 + at),
      ...card,
    },
  }));
}

/** Cards saved from the dictionary. */
export function cardsFor(senses: readonly Gloss[], more: Partial<SavedSense> = {}): Change[] {
  return senses.map(({ id, lemma, pos, tr }) => ({
    table: "words",
    key: lemmaKey(lemma),
    row: newCard({ senseId: id, lemma, pos, tr, ...more }, id, 0),
  }));
}

/** The records after a round of these questions. */
export function answerRound(
  before: Records,
  deck: Deck,
  questions: QuizQuestion[],
  knows: (question: QuizQuestion) => boolean,
  { mode = "timed", now = 0 }: { mode?: RoundMode; now?: number } = {},
): Records {
  const round = { id: `round-${before.attempts.size}`, deck, mode, questions, startedAt: now };
  const answers = questions.map((question) => {
    const right = knows(question);
    return { right, choice: question.options.findIndex((option) => option.right === right), ms: 1000 };
  });
  return answers.reduce(
    (records, _, at) => applyChanges(records, answerChanges(records, round, answers.slice(0, at + 1), now)),
    before,
  );
}

export function hasRead(open: OpenArticle, progress: Partial<ArticleProgress> = {}, index = 1): Change[] {
  return readingChanges(NO_RECORDS, open, index, [], Date.now()).map(
    (change) => ({ ...change, row: { ...change.row, ...progress } }) as Change,
  );
}

export function studied(startedAt: number, seconds: number): Change {
  const id = `session-${startedAt}`;
  return { table: "sessions", key: id, row: { id, date: dayOf(startedAt), seconds, startedAt } };
}

/** The keys and values that AsyncStorage would hold for these rows. */
export function asStored(changes: readonly Change[]): Record<string, string> {
  const stored = Object.fromEntries(
    encodeBuckets(changes).map(([bucket, text]) => [`reading:v${FORMAT}:${bucket}`, text]),
  );
  // The store must know of a subscription too, or the app's check at launch ends it.
  const subscription = changes.find(({ table }) => table === "entitlement");
  return subscription ? { ...stored, "sandbox-store:ledger": JSON.stringify(subscription.row) } : stored;
}
