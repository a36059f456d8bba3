import { useEffect, useState } from "react";
import type { Article, ArticleBody } from "@/lib/rules/content";
import { instantBody, openBody } from "@/lib/state/article-texts";

export type BodyLoad = { body?: ArticleBody; failed: boolean; retry: () => void };

/** Loads once, so that a catalogue refresh never swaps the text under the learner. */
export function useArticleBody(article: Article): BodyLoad {
  const [body, setBody] = useState(() => instantBody(article));
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (body || failed) return;
    let wanted = true;
    void openBody(article).then((opened) => {
      if (!wanted) return;
      setBody(opened);
      setFailed(!opened);
    });
    return () => {
      wanted = false;
    };
  }, [article, body, failed]);

  return { body, failed, retry: () => setFailed(false) };
}
