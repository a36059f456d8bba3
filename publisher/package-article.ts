import { zipSync } from "fflate";
import { BUNDLE_ENTRY, type Article, type ArticleBody } from "@/lib/rules/content";
import { FREE_ARTICLES_A_LEVEL } from "@/lib/rules/library-order";
import type { CompiledArticle } from "./compile-article";
import { sha256 } from "./hash";
import { LEVEL_STANDARDS } from "./level-standards";

// Zip times are local, so a local date gives the same bytes in every time zone.
const ZIP_DATE = "2020-01-01T12:00:00";

export type PackagedArticle = { entry: Article; json: string; bundle: Uint8Array };

/** All that a learner receives of an article, before it has a version and a zip. */
export type ServedArticle = {
  entry: Omit<Article, "version" | "bundleSha256" | "bundleBytes">;
  body: Omit<ArticleBody, "id" | "version">;
};

function serveArticle(article: CompiledArticle, library: readonly CompiledArticle[]): ServedArticle {
  const { source, sentences, keyWords, questions, drills, senses, wordCount, difficulty } = article;
  const { id, level, position, title, topic } = source;
  const ahead = library.filter((other) => other.source.level === level && other.source.position < position);
  return {
    body: { sentences, keyWords, questions, drills, senses },
    entry: {
      id,
      level,
      position,
      title,
      topic,
      wordCount,
      difficulty,
      summaryTr: source.summary,
      examTags: source.exams,
      examLength: source.length === "exam",
      estMinutes: Math.max(1, Math.round(wordCount / LEVEL_STANDARDS[level].wordsPerMinute)),
      isPremium: level !== "A1" && ahead.length >= FREE_ARTICLES_A_LEVEL,
      structures: [...new Set(sentences.flatMap(({ note }) => note?.structure ?? []))],
      drillKinds: drills.map(({ kind }) => kind),
      keySenseIds: keyWords.flatMap(({ senseId }) => senseId ?? []),
    },
  };
}

export function serveArticles(library: readonly CompiledArticle[]): ServedArticle[] {
  return library.map((article) => serveArticle(article, library));
}

export function packageArticle({ entry, body }: ServedArticle, version: number): PackagedArticle {
  const json = JSON.stringify({ id: entry.id, version, ...body } satisfies ArticleBody);
  const bundle = zipSync({ [BUNDLE_ENTRY]: Buffer.from(json) }, { mtime: ZIP_DATE });
  return {
    entry: { ...entry, version, bundleSha256: sha256(bundle), bundleBytes: bundle.length },
    json,
    bundle,
  };
}
