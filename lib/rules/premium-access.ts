import type { Article } from "./content";
import type { Entitlement } from "./records";

export function hasPremium(entitlement: Entitlement | undefined, now: number): boolean {
  return entitlement?.premium === true && now < (entitlement.expiresAt ?? Infinity);
}

export function isLocked(article: Article, premium: boolean): boolean {
  return article.isPremium && !premium;
}
