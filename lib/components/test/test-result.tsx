import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRecommendations } from "@/lib/hooks/use-readable-articles";
import { suggestedLevel } from "@/lib/rules/level-offer";
import { profileOf, type TestOutcome } from "@/lib/rules/records";
import { percent } from "@/lib/rules/statistics";
import type { OpenArticle } from "@/lib/rules/study-changes";
import type { Answers } from "@/lib/rules/test-answers";
import { levelAbove } from "@/lib/rules/taxonomy";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { Button } from "../base/button";
import { Icon } from "../base/icon";
import { Card, flex, Row, Section } from "../base/layout";
import { Notice } from "../base/notice";
import { Body, Footer } from "../base/screen";
import { AppText } from "../base/text";
import { ArticleRow } from "../common/article-row";
import { NewBadges } from "../common/new-badges";
import { Explanation } from "./explanation";

function LevelOffer(): ReactElement | undefined {
  const { t } = useTranslation();
  const level = useRecords(suggestedLevel);
  const isHigher = useRecords((records) => level === levelAbove(profileOf(records).level));
  return (
    level && (
      <Notice
        icon={isHigher ? "badge" : "info"}
        text={t(isHigher ? "test.levelOffer" : "test.easierOffer", { level })}
        testID="level-offer"
      >
        <Row wrap>
          <Button
            kind="quiet"
            label={t("test.stay")}
            onPress={() => updateProfile({ declinedLevel: level })}
            style={flex.share}
          />
          <Button
            label={t(isHigher ? "test.moveUp" : "test.moveDown", { level })}
            onPress={() => updateProfile({ level })}
            style={flex.share}
          />
        </Row>
      </Notice>
    )
  );
}

type Props = OpenArticle & {
  result: TestOutcome;
  answers: Answers;
  onRetake: () => void;
  onScroll: () => void;
};

export function TestResult({ article, body, result, answers, onRetake, onScroll }: Props): ReactElement {
  const { t } = useTranslation();
  const { correct, total } = result;
  const best = useRecords(({ progress }) => progress.get(article.id)?.bestScore);
  const [next] = useRecommendations();

  return (
    <>
      <Body onScroll={onScroll}>
        <Card gap="s">
          <AppText variant="display" role="heading" centred testID="test-score">
            {t("common.percent", { value: percent(correct, total) })}
          </AppText>
          <AppText tone="muted" centred>
            {t("test.summary", { correct, total, best })}
          </AppText>
          <Row style={flex.centre}>
            <Icon name="right" tone="right" />
            <AppText bold tone="right">
              {t("statuses.completed")}
            </AppText>
          </Row>
          <NewBadges since={result.at} until={result.at} />
          <LevelOffer />
          <Row wrap>
            <Button
              kind="secondary"
              label={t("test.retake")}
              onPress={onRetake}
              style={flex.share}
              testID="test-retake"
            />
            <Button
              kind="secondary"
              label={t("challenge.title")}
              aria-label={t("keyWords.challenge")}
              onPress={() => router.push({ pathname: "/challenge", params: { article: article.id } })}
              style={flex.share}
              testID="test-challenge"
            />
          </Row>
        </Card>
        <Section title={t("test.answers")}>
          {body.questions.map((question, at) => (
            <Explanation key={question.id} question={question} at={at} answer={answers[at]} />
          ))}
        </Section>
        {next && (
          <Section title={t("test.readNext")}>
            <ArticleRow article={next} testPrefix="suggested" />
          </Section>
        )}
      </Body>
      <Footer>
        <Row wrap>
          <Button
            kind="secondary"
            label={t("test.backToArticle")}
            onPress={() => router.dismissTo(`/article/${article.id}`)}
            style={flex.share}
          />
          <Button
            label={t("common.done")}
            onPress={() => router.dismissTo("/")}
            style={flex.share}
            testID="test-done"
          />
        </Row>
      </Footer>
    </>
  );
}
