import { useEffect, useState } from "react";
import { FREE_ARTICLES_A_LEVEL } from "@/lib/rules/library-order";
import { placementPool, type PlacementQuestion } from "@/lib/rules/placement";
import { LEVELS } from "@/lib/rules/taxonomy";
import { storedBody } from "@/lib/state/article-texts";
import { useCatalogue } from "@/lib/state/catalogue";

async function readPool(): Promise<PlacementQuestion[]> {
  const { articles } = useCatalogue.getState().catalogue;
  const free = LEVELS.flatMap((level) =>
    articles
      .filter((article) => article.level === level && !article.isPremium)
      .slice(0, FREE_ARTICLES_A_LEVEL),
  );
  const texts = await Promise.all(
    free.map(async ({ id, level }) => {
      const body = await storedBody(id);
      return body ? [{ level, body }] : [];
    }),
  );
  return placementPool(texts.flat(), Math.random);
}

/** Questions from the free articles on the device, so that finding a level works offline. */
export function usePlacementPool(): PlacementQuestion[] | undefined {
  const [pool, setPool] = useState<PlacementQuestion[]>();
  useEffect(() => void readPool().then(setPool), []);
  return pool;
}
