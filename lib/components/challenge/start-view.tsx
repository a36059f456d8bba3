import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useRecommendations } from "@/lib/hooks/use-readable-articles";
import { useStandings } from "@/lib/hooks/use-standings";
import { EXAM_DECKS, type Deck } from "@/lib/rules/challenge/decks";
import { weakestDeck } from "@/lib/rules/challenge/standing";
import { LEAST_POOL, poolSourceOf } from "@/lib/rules/challenge/word-pool";
import type { Article } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { useCatalogue } from "@/lib/state/catalogue";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { Button } from "../base/button";
import { ChoiceChips } from "../base/choice";
import { Column, flex, Row } from "../base/layout";
import { Body, Footer, Header } from "../base/screen";
import { AppText } from "../base/text";
import { ArticleRow } from "../common/article-row";
import { DeckRow } from "./deck-row";
import { StartButton, type Starter } from "./start-button";
import { HardestWords, WordScores } from "./word-history";

function FirstArticle(): ReactElement {
  const { t } = useTranslation();
  const [article] = useRecommendations();
  return article ? (
    <ArticleRow article={article} testPrefix="suggested" />
  ) : (
    <Button kind="secondary" label={t("common.openLibrary")} onPress={() => router.dismissTo("/library")} />
  );
}

function Pace({ deck }: { deck: Deck }): ReactElement {
  const { t } = useTranslation();
  const timed = useRecords((records) => !profileOf(records).untimed);
  const timedDetail = deck === "words" ? "challenge.timedWords" : "challenge.timedExam";
  return (
    <Column>
      <ChoiceChips
        label={t("challenge.pace")}
        values={[true, false]}
        chosen={timed}
        onChoose={(chosen) => updateProfile({ untimed: !chosen })}
        testIdOf={(value) => (value ? "pace-timed" : "pace-untimed")}
        nameOf={(value) => t(value ? "challenge.timed" : "challenge.untimed")}
      />
      <AppText variant="small" tone="muted">
        {t(timed ? timedDetail : "challenge.untimedDetail")}
      </AppText>
    </Column>
  );
}

type Props = Starter & {
  /** The round is on this article's key words, and the exam decks are left out. */
  article?: Article;
  deck?: Deck;
  onDeck: (deck: Deck) => void;
};

export function StartView({ article, deck, onDeck, ...starter }: Props): ReactElement {
  const { t } = useTranslation();
  const articles = useCatalogue(({ catalogue }) => catalogue.articles);
  const known = useRecords(useShallow(({ words, progress }) => ({ words, progress })));
  const level = useRecords((records) => profileOf(records).level);
  const standings = useStandings();
  const weakest = weakestDeck(standings);
  const source = poolSourceOf(articles, known, article);
  const hasWords = source.size >= LEAST_POOL;
  const chosen = deck ?? (hasWords || article ? "words" : "mixed");

  return (
    <>
      <Header title={t("challenge.title")} />
      <Body>
        <Column gap="l" role="radiogroup" aria-label={t("challenge.deck")}>
          <Column gap="xs" testID={hasWords ? undefined : "challenge-empty"}>
            <DeckRow deck="words" standing={standings.words} chosen={chosen === "words"} onChoose={onDeck}>
              <AppText variant="small" testID="challenge-source">
                {hasWords
                  ? t(`challenge.source.${source.name}`, { count: source.size, title: article?.title })
                  : t("challenge.empty")}
              </AppText>
            </DeckRow>
            {!hasWords && <FirstArticle />}
          </Column>
          {!article && (
            <Column gap="xs">
              <Row wrap style={flex.apart}>
                <AppText variant="heading">{t("challenge.examDecks")}</AppText>
                <AppText variant="small" tone="muted">
                  {t("challenge.nearLevel", { level })}
                </AppText>
              </Row>
              {EXAM_DECKS.map((exam) => (
                <DeckRow
                  key={exam}
                  deck={exam}
                  standing={standings[exam]}
                  about={t(`challenge.about.${exam}`)}
                  chosen={chosen === exam}
                  weakest={weakest === exam}
                  onChoose={onDeck}
                />
              ))}
            </Column>
          )}
        </Column>
        <Pace deck={chosen} />
        <WordScores />
        <HardestWords onStart={starter.onStart} />
      </Body>
      <Footer>
        <StartButton
          icon="play"
          label={t("challenge.start", { deck: t(`challenge.decks.${chosen}`) })}
          request={{ deck: chosen }}
          disabled={chosen === "words" && !hasWords}
          testID="challenge-start"
          {...starter}
        />
      </Footer>
    </>
  );
}
