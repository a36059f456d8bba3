import { createHash } from "node:crypto";
import { zipSync } from "fflate";
import { BUNDLE_ENTRY, type Article, type ArticleBody } from "@/lib/rules/content";
import type { CompiledArticle } from "./compile-article";
import { LEVEL_STANDARDS } from "./level-standards";

const FREE_POSITIONS = 3;

// Zip times are local, so a local date gives the same bytes in every time zone.
const ZIP_DATE = "2020-01-01T12:00:00";

export type PackagedArticle = { entry: Article; json: string; bundle: Uint8Array };

export function sha256(data: string | Uint8Array): string {
  return createHash("sha256").update(data).digest("hex");
}

export function packageArticle(
  { source, sentences, keyWords, questions, wordCount }: CompiledArticle,
  version: number,
): PackagedArticle {
  const { id, level, position, title, topic } = source;
  const body: ArticleBody = { id, version, sentences, keyWords, questions, drills: [], senses: [] };
  const json = JSON.stringify(body);
  const bundle = zipSync({ [BUNDLE_ENTRY]: Buffer.from(json) }, { mtime: ZIP_DATE });
  const entry: Article = {
    id,
    level,
    position,
    title,
    topic,
    version,
    wordCount,
    summaryTr: source.summary,
    examTags: source.exams,
    examLength: source.length === "exam",
    estMinutes: Math.max(1, Math.round(wordCount / LEVEL_STANDARDS[level].wordsPerMinute)),
    isPremium: level !== "A1" && position > FREE_POSITIONS,
    structures: [...new Set(sentences.flatMap(({ note }) => note?.structure ?? []))],
    bundleSha256: sha256(bundle),
    bundleBytes: bundle.length,
    words: keyWords.map(({ lemma, pos, tr, synonymsEn, synonymsTr, otherSensesTr }) => ({
      lemma,
      pos,
      tr,
      synonymsEn,
      synonymsTr,
      otherSensesTr,
    })),
  };
  return { entry, json, bundle };
}
