import { router } from "expo-router";
import type { Article } from "@/lib/rules/content";

export function openArticle({ id }: Article, locked: boolean): void {
  // Unlike `push`, a double tap does not open it twice.
  router.navigate(locked ? { pathname: "/paywall", params: { article: id } } : `/article/${id}`);
}

/** Opens the Reader with this sentence's meaning showing. */
export function openSentence(articleId: string, sentenceId: string): void {
  router.push({ pathname: "/article/[id]", params: { id: articleId, sentence: sentenceId } });
}
