import type { ArticleBody } from "@/lib/rules/content";
import { dayOf } from "@/lib/rules/days";
import { encodeBuckets } from "@/lib/rules/record-layout";
import { FORMAT } from "@/lib/rules/record-upgrades";
import {
  NO_RECORDS,
  SINGLE_ROW,
  profileOf,
  type ArticleProgress,
  type Change,
  type Profile,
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
