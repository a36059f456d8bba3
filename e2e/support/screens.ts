import { hasRead, onboarded, savedWords, studied } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import type { App } from "./app";

const open = articleAt("B1", 1);
const { body } = open;
const article = `/article/${open.article.id}`;
const noted = body.sentences[2]!;
/** A word of the relative clause that the sentence's note is about. */
const tapWord = (app: App) => app.tapWord(noted.index, noted.phrases[1]!.en[0]![1] - 1);

/** A learner a few days in. */
export const SOME_HISTORY = [
  onboarded({ tapHintSeen: true }),
  ...savedWords(body, 6),
  ...hasRead(articleAt("B1", 2), {}, 8),
  ...hasRead(articleAt("B1", 3), { status: "completed", bestScore: 80, completedAt: Date.now() }),
  ...[0, 1, 3, 4].map((days) => studied(Date.now() - days * 86_400_000, 700 + days * 260)),
];

type Visit = [url: string, shows: string, steps?: (app: App) => Promise<unknown>];

/** How to reach every screen and sheet after onboarding, and a testID that is there once it shows. */
export const SCREENS = {
  home: ["/", "pulse-strip"],
  library: ["/library", `article-row-${open.article.id}`],
  filters: ["/library", "show-results", (app) => app.tap("open-filters")],
  reader: [article, "play-article"],
  sentence: [article, "sentence-note", tapWord],
  pairs: [article, "pair-0", (app) => tapWord(app).then(() => app.tap("toggle-pairs"))],
  word: [article, "word-save", (app) => app.tap(`key-word-${body.keyWords[1]!.id}`)],
  readingOptions: [article, "mode-try", (app) => app.tap("reading-options")],
  keyWords: [`${article}/words`, "article-challenge"],
  test: [`${article}/test`, "test-submit"],
  testPassage: [`${article}/test`, "test-passage", (app) => app.tap("toggle-passage")],
  testResult: [`${article}/test`, "test-score", (app) => app.takeTest(body, 4)],
  words: ["/words", `word-row-${body.keyWords[5]!.lemma}`],
  lookUp: ["/words", "sense-row-work.v", (app) => app.id("search").fill("work")],
  flashcards: ["/flashcards", "card-knew", (app) => app.tap("card-flip")],
  challengeStart: ["/challenge", "challenge-start"],
  challengeLesson: [
    "/challenge",
    "challenge-lesson",
    async (app) => {
      await app.tap("challenge-start");
      await app.tap(`challenge-option-${((await app.quizQuestion(body)).right + 1) % 4}`);
    },
  ],
  drill: ["/challenge", "challenge-prompt", (app) => app.tap("challenge-deck-completion", "challenge-start")],
  drillLesson: [
    "/challenge",
    "challenge-lesson",
    async (app) => {
      await app.tap("challenge-deck-translation", "challenge-start");
      await app.tap(`challenge-option-${((await app.drillQuestion()).right + 1) % 4}`);
    },
  ],
  challengeResult: [
    "/challenge",
    "challenge-result",
    (app) => app.tap("challenge-start").then(() => app.playRound(body, "+---------")),
  ],
  profile: ["/profile", "pulse-chart"],
  plan: ["/plan", "plan-save"],
  achievements: ["/achievements", "journey"],
  paywall: ["/paywall", "paywall-buy"],
  settings: ["/settings", "open-reset"],
  reset: ["/settings", "reset-word", (app) => app.tap("open-reset")],
  findLevel: ["/find-level", "placement-prompt"],
  terms: ["/terms", "back"],
  licences: ["/licences", "back"],
} satisfies Record<string, Visit>;

export async function visit(app: App, [url, shows, steps]: Visit): Promise<void> {
  await app.open(url, ...SOME_HISTORY);
  await steps?.(app);
  await app.id(shows).waitFor();
}
