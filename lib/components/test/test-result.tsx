import { router } from "expo-router";
import type { ReactElement } from "react";
import { useRecommendations } from "@/lib/hooks/use-readable-articles";
import { useWording } from "@/lib/i18n";
import type { Question } from "@/lib/rules/content";
import { suggestedLevel } from "@/lib/rules/recommendations";
import { profileOf } from "@/lib/rules/records";
import { percent } from "@/lib/rules/statistics";
import { countCorrect, type OpenArticle } from "@/lib/rules/study-changes";
import { updateProfile } from "@/lib/state/preferences";
import { useRecords } from "@/lib/state/records";
import { Button } from "../base/button";
import { Icon } from "../base/icon";
import { Card, flex, Row, Section } from "../base/layout";
import { Notice } from "../base/notice";
import { Body, Footer } from "../base/screen";
import { AppText } from "../base/text";
import { openSentence } from "../common/article-links";
import { ArticleRow } from "../common/article-row";
import { NewBadges } from "../common/new-badges";

function MarkedOption({ mark, text }: { mark: "right" | "wrong"; text?: string }): ReactElement {
  const { t } = useWording();
  return (
    <Row style={flex.top} accessible role="img" aria-label={`${t(`common.${mark}`)}: ${text}`}>
      <Icon name={mark} size={22} tone={mark} />
      <AppText tone={mark} lang="en" style={flex.fill}>
        {text}
      </AppText>
    </Row>
  );
}

function Explanation({
  question,
  number,
  answer,
}: {
  question: Question;
  number: number;
  answer?: number;
}): ReactElement {
  const { t } = useWording();
  const { articleId, prompt, options, correctIndex, explanation, evidenceSentenceId } = question;
  return (
    <Card gap="s">
      <AppText bold lang="en">{`${number}. ${prompt}`}</AppText>
      {answer !== undefined && answer !== correctIndex && (
        <MarkedOption mark="wrong" text={options[answer]} />
      )}
      <MarkedOption mark="right" text={options[correctIndex]} />
      <AppText variant="small" lang="tr">
        {explanation}
      </AppText>
      {evidenceSentenceId && (
        <Button
          kind="secondary"
          icon="library"
          label={t("test.evidence")}
          onPress={() => openSentence(articleId, evidenceSentenceId)}
          testID={`evidence-${number - 1}`}
        />
      )}
    </Card>
  );
}

function LevelOffer(): ReactElement | undefined {
  const { t } = useWording();
  const level = useRecords((records) => suggestedLevel(profileOf(records), records.progress));
  return (
    level && (
      <Notice icon="badge" text={t("test.levelOffer", { level })} testID="level-offer">
        <Row wrap>
          <Button
            kind="quiet"
            label={t("test.stay")}
            onPress={() => updateProfile({ declinedLevel: level })}
            style={flex.share}
          />
          <Button
            label={t("test.moveUp", { level })}
            onPress={() => updateProfile({ level })}
            style={flex.share}
          />
        </Row>
      </Notice>
    )
  );
}

type Props = OpenArticle & { answers: (number | undefined)[]; submittedAt: number; onScroll: () => void };

export function TestResult({ article, body, answers, submittedAt, onScroll }: Props): ReactElement {
  const { t } = useWording();
  const correct = countCorrect(body, answers);
  const total = body.questions.length;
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
          <NewBadges since={submittedAt} />
          <LevelOffer />
        </Card>
        <Section title={t("test.answers")}>
          {body.questions.map((question, at) => (
            <Explanation key={question.id} question={question} number={at + 1} answer={answers[at]} />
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
