import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useArticleBody } from "@/lib/hooks/use-article-body";
import type { Article } from "@/lib/rules/content";
import { isLocked } from "@/lib/rules/premium-access";
import type { OpenArticle } from "@/lib/rules/study-changes";
import { useCatalogue } from "@/lib/state/catalogue";
import { useNetwork } from "@/lib/state/network";
import { useLapse, usePremium } from "@/lib/state/premium";
import { Button } from "../base/button";
import { EmptyState, Loading } from "../base/notice";
import { Header, Screen } from "../base/screen";

type Props = { screen: ComponentType<OpenArticle> };

function WithBody({ article, screen: Content }: Props & { article: Article }): ReactElement {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  const { body, failed, retry } = useArticleBody(article);
  if (body) return <Content article={article} body={body} />;
  return (
    <Screen>
      <Header />
      {failed ? (
        <EmptyState icon="offline" text={t(online ? "article.openFailed" : "article.needsConnection")}>
          <Button label={t("common.retry")} onPress={retry} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export function MissingPage({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header />
      <EmptyState icon="search" text={text}>
        <Button label={t("common.openLibrary")} onPress={() => router.dismissTo("/library")} />
      </EmptyState>
    </Screen>
  );
}

type GateProps = Props & {
  /** Once open, the screen outlasts a lapse of Premium and the article's withdrawal. */
  staysOpen?: boolean;
};

/** Every route under /article/{id} passes through here, so no link gets round the lock. */
export function ArticleGate({ screen, staysOpen }: GateProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = useCatalogue(({ catalogue }) => catalogue.articles.find((entry) => entry.id === id));
  const premium = usePremium();
  const lapseTold = useLapse() === "told";
  const allowed = listed && !isLocked(listed, premium) ? listed : undefined;
  const [opened, setOpened] = useState(allowed);
  if (allowed && opened?.id !== id) setOpened(allowed);
  const wasOpen = opened?.id === id;

  const article = allowed ?? (staysOpen && wasOpen ? opened : undefined);
  if (article) return <WithBody key={id} article={article} screen={screen} />;
  if (!listed) return <MissingPage text={t("article.missing")} />;
  // Several of an article's screens can be open at a lapse. Going back through them meets one Paywall.
  if (wasOpen && lapseTold) return <MissingPage text={t("article.lockedAgain")} />;
  return <Redirect href={{ pathname: "/paywall", params: { article: id } }} />;
}
