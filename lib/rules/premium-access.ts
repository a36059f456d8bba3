import type { Article } from "./content";
import type { Entitlement } from "./records";

export function hasPremium(entitlement: Entitlement | undefined, now: number): boolean {
  return entitlement?.premium === true && now < (entitlement.expiresAt ?? Infinity);
}

export function isLocked(article: Article, premium: boolean): boolean {
  return article.isPremium && !premium;
}

/** Says whether an id names a listed article that the learner may read. */
export function unlockedIn(articles: readonly Article[], premium: boolean): (articleId: string) => boolean {
  const ids = new Set(articles.filter((article) => !isLocked(article, premium)).map(({ id }) => id));
  return (articleId) => ids.has(articleId);
}
