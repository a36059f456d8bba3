import { router } from "expo-router";
import type { ReactElement } from "react";
import { useRecommendations } from "@/lib/hooks/use-readable-articles";
import { useWording } from "@/lib/i18n";
import { LEAST_POOL, type Pool } from "@/lib/rules/challenge/lexicon";
import { hardestWords } from "@/lib/rules/challenge/recall";
import { ROUND_LENGTH } from "@/lib/rules/challenge/scoring";
import { totalsOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { Button } from "../base/button";
import { ChoiceList } from "../base/choice";
import { Icon } from "../base/icon";
import { Card, Figure, flex, Row, Section } from "../base/layout";
import { EmptyState } from "../base/notice";
import { Body, Footer, Header } from "../base/screen";
import { AppText } from "../base/text";
import { ArticleRow } from "../common/article-row";

const HARDEST_SHOWN = 5;

function NoWordsYet(): ReactElement {
  const { t } = useWording();
  const [article] = useRecommendations();
  return (
    <EmptyState icon="challenge" text={t("challenge.empty")} testID="challenge-empty">
      {article ? (
        <ArticleRow article={article} testPrefix="suggested" />
      ) : (
        <Button label={t("common.openLibrary")} onPress={() => router.dismissTo("/library")} />
      )}
    </EmptyState>
  );
}

function History(): ReactElement {
  const { t } = useWording();
  const { recentScores } = useRecords(totalsOf);
  const hardest = hardestWords(
    useRecords((records) => records.recall),
    HARDEST_SHOWN,
  );
  return (
    <>
      {recentScores.length > 0 && (
        <Section title={t("challenge.recent")}>
          <Card testID="recent-scores">
            <Row wrap gap="l">
              {[...recentScores].reverse().map((score, at) => (
                <AppText
                  key={at}
                  bold={at === 0}
                  tone={at === 0 ? "text" : "muted"}
                >{`${score}/${ROUND_LENGTH}`}</AppText>
              ))}
            </Row>
          </Card>
        </Section>
      )}
      {hardest.length > 0 && (
        <Section title={t("challenge.hardest")}>
          <Card gap="s" testID="hardest-words">
            {hardest.map(({ lemma, missed }) => (
              <Row key={lemma} wrap style={flex.apart}>
                <AppText bold lang="en">
                  {lemma}
                </AppText>
                <AppText variant="small" tone="muted">
                  {t("challenge.missed", { count: missed })}
                </AppText>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

type Props = {
  pool: Pool;
  articleTitle?: string;
  timed: boolean;
  onTimed: (timed: boolean) => void;
  onStart: () => void;
};

export function StartView({ pool, articleTitle, timed, onTimed, onStart }: Props): ReactElement {
  const { t } = useWording();
  const { best } = useRecords(totalsOf);
  const header = <Header title={t("challenge.title")} />;
  if (pool.words.length < LEAST_POOL)
    return (
      <>
        {header}
        <Body>
          <NoWordsYet />
        </Body>
      </>
    );

  return (
    <>
      {header}
      <Body>
        <Card gap="l">
          <Row gap="m">
            <Icon name="challenge" size={32} tone="accent" />
            <AppText style={flex.fill} testID="challenge-source">
              {t(`challenge.source.${pool.source}`, { count: pool.words.length, title: articleTitle })}
            </AppText>
          </Row>
          <Row wrap>
            <Figure
              value={best ? `${best.correct}/${ROUND_LENGTH}` : "—"}
              label={t("challenge.best")}
              testID="challenge-best"
            />
            <Figure value={best ? String(best.points) : "—"} label={t("challenge.points")} />
          </Row>
        </Card>
        <ChoiceList
          label={t("challenge.pace")}
          values={[true, false]}
          chosen={timed}
          onChoose={onTimed}
          testIdOf={(value) => (value ? "pace-timed" : "pace-untimed")}
          nameOf={(value) => t(value ? "challenge.timed" : "challenge.untimed")}
          detailOf={(value) => t(value ? "challenge.timedDetail" : "challenge.untimedDetail")}
        />
        <History />
      </Body>
      <Footer>
        <Button icon="play" label={t("challenge.start")} onPress={() => onStart()} testID="challenge-start" />
      </Footer>
    </>
  );
}
