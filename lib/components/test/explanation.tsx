import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Question } from "@/lib/rules/content";
import { Button } from "../base/button";
import { Icon } from "../base/icon";
import { Card, Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { openSentence } from "../common/article-links";

const MARK_SIZE = 22;

function Turkish({ text }: { text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <AppText variant="small" tone="muted" lang="tr">
      {text}
    </AppText>
  );
}

function Option({ question, at, chosen }: { question: Question; at: number; chosen: boolean }): ReactElement {
  const { t } = useTranslation();
  const mark = at === question.correctIndex ? "right" : chosen ? "wrong" : undefined;
  const note = chosen && question.optionNotes?.[at];
  return (
    <Row style={flex.top} accessible>
      {mark ? (
        <View role="img" aria-label={t(`common.${mark}`)}>
          <Icon name={mark} size={MARK_SIZE} tone={mark} />
        </View>
      ) : (
        <Icon name="unchosen" size={MARK_SIZE} tone="line" />
      )}
      <View style={flex.fill}>
        <AppText tone={mark} lang="en">
          {question.options[at]}
        </AppText>
        <Turkish text={question.optionsTr?.[at]} />
        {note ? (
          <AppText variant="small" tone="wrong" lang="tr" style={styles.note} testID="option-note">
            {note}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

type Props = { question: Question; at: number; answer?: number };

/** A question with its key. It has no answer if the publisher has changed it since the test. */
export function Explanation({ question, at, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const { articleId, prompt, promptTr, options, explanation, evidenceSentenceId } = question;
  return (
    <Card testID={`explanation-${at}`}>
      <Column gap="xs">
        <AppText bold lang="en">{`${at + 1}. ${prompt}`}</AppText>
        <Turkish text={promptTr} />
        {answer === undefined && (
          <AppText variant="small" tone="accent">
            {t("test.changed")}
          </AppText>
        )}
      </Column>
      <Column>
        {options.map((_, option) => (
          <Option key={option} question={question} at={option} chosen={option === answer} />
        ))}
      </Column>
      <AppText variant="small" lang="tr">
        {explanation}
      </AppText>
      {evidenceSentenceId && (
        <Button
          kind="secondary"
          icon="library"
          label={t("test.evidence")}
          onPress={() => openSentence(articleId, evidenceSentenceId)}
          testID={`evidence-${at}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { fontStyle: "italic" },
});
