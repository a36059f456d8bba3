import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { hasRead } from "@/testing/learner";
import { articleAt, ARTICLES } from "@/testing/library";
import type { Article } from "./content";
import { hasPremium } from "./premium-access";
import { recommend } from "./recommendations";
import { applyChanges, NO_RECORDS, type ArticleProgress } from "./records";
import { EXAMS, FIELD_OF_TOPIC, LEVELS, YOKDIL_FIELDS } from "./taxonomy";

const { body } = articleAt("B1", 1);
const progressOn = (articles: Article[], progress: Partial<ArticleProgress>) =>
  articles.flatMap((article) => hasRead({ article, body }, progress));

test("no article left out ranks above one recommended", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LEVELS),
      fc.constantFrom(...EXAMS),
      fc.constantFrom(undefined, ...YOKDIL_FIELDS),
      fc.boolean(),
      fc.subarray(ARTICLES),
      fc.subarray(ARTICLES, { maxLength: 20 }),
      (level, exam, field, premium, done, begun) => {
        const { progress } = applyChanges(NO_RECORDS, [
          ...progressOn(begun, {}),
          ...progressOn(done, { status: "completed" }),
        ]);
        const step = (article: Article) => LEVELS.indexOf(article.level) - LEVELS.indexOf(level);
        const rank = (article: Article) => {
          const score =
            (step(article) === 0 ? 2 : 0) +
            Math.min(3, done.filter(({ topic }) => topic === article.topic).length) +
            Number(
              (article.examTags as string[]).includes(exam) &&
                (exam !== "YÖKDİL" || [undefined, FIELD_OF_TOPIC[article.topic]].includes(field)),
            );
          return (article.isPremium && !premium ? 1e6 : 0) - score * 1e4 + article.wordCount;
        };
        const candidates = ARTICLES.filter(
          (article) => [0, 1].includes(step(article)) && !done.includes(article) && !begun.includes(article),
        );
        const recommended = recommend(ARTICLES, { level, exam, field }, progress, premium);
        expect(candidates).toEqual(expect.arrayContaining(recommended));
        expect(recommended.map(rank)).toEqual(
          candidates
            .map(rank)
            .sort((a, b) => a - b)
            .slice(0, 5),
        );
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test("all of A1 and the first three of each other level are free", () => {
  expect(
    LEVELS.map((level) =>
      ARTICLES.filter((article) => article.level === level && !article.isPremium).map(
        ({ position }) => position,
      ),
    ),
  ).toEqual([
    ARTICLES.filter(({ level }) => level === "A1").map(({ position }) => position),
    ...LEVELS.slice(1).map(() => [1, 2, 3]),
  ]);
});

test("Premium ends at its expiry", () => {
  const entitlement = { premium: true, expiresAt: 100, checkedAt: 0 };
  expect([hasPremium(entitlement, 99), hasPremium(entitlement, 100), hasPremium(undefined, 0)]).toEqual([
    true,
    false,
    false,
  ]);
});
