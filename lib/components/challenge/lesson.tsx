import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Lesson } from "@/lib/rules/challenge/kinds/shape";
import { readingStyle, SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Icon } from "../base/icon";
import { Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { openSentence } from "../common/article-links";
import { SaveAction } from "../common/save-word";
import { FoldingWordEntry, WordEntry } from "../common/word-entry";
import { Marked } from "./marked";

const SENTENCE = readingStyle(16);

function Labelled({ mark, label }: { mark: "right" | "wrong"; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={mark} size={18} tone={mark} />
      <AppText variant="small" bold tone={mark} style={flex.fill}>
        {label}
      </AppText>
    </Row>
  );
}

function Miss({ lesson: { chosen, note } }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" testID="wrong-choice">
      <Labelled mark="wrong" label={t(chosen ? "challenge.youChose" : "challenge.timeUp")} />
      {chosen && <Marked value={chosen} markAs="wrong" style={SENTENCE} />}
      {note ? (
        <AppText lang="tr" testID="challenge-note">
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}

type Props = {
  lesson: Lesson;
  right: boolean;
  /** In a list, a word's details wait for a tap. */
  folded?: boolean;
};

/** What was chosen and why it fails, if it was a miss; then the right answer in its whole sentence. */
export function LessonView({ lesson, right, folded }: Props): ReactElement {
  const { t } = useTranslation();
  const { word, place } = lesson;
  const Entry = folded ? FoldingWordEntry : WordEntry;
  const [sentence, translation] = lesson.sentences;
  return (
    <Column gap="m">
      {!right && <Miss lesson={lesson} />}
      <Column gap="xs">
        <Labelled mark="right" label={t(right ? "common.right" : "challenge.rightAnswer")} />
        {word && (
          <Entry word={word} open>
            <SaveAction word={word} />
          </Entry>
        )}
        {sentence && <Marked value={sentence} markAs="right" style={SENTENCE} />}
        {translation && <Marked value={translation} tone="muted" />}
        {place && (
          <Button
            kind="quiet"
            icon="library"
            label={t("challenge.inArticle")}
            onPress={() => openSentence(place.articleId, place.sentenceId)}
            style={styles.link}
            testID="review-sentence"
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0, marginBottom: -SPACE.m },
});
