import type { ReactElement } from "react";
import { useWording } from "@/lib/i18n";
import type { KeyWord } from "@/lib/rules/content";
import { meetWord } from "@/lib/rules/saved-words";
import type { ReadingSession } from "@/lib/state/reading-session";
import { Button } from "../base/button";
import { Column, flex, Row } from "../base/layout";
import { Footer } from "../base/screen";
import { AppText } from "../base/text";
import { Listen } from "../common/listen";
import { SaveButton } from "../common/save-word";
import { WordEntry } from "../common/word-entry";

export function WordDetails({ word }: { word: KeyWord }): ReactElement {
  const { t } = useWording();
  return (
    <Column gap="m" testID="word-entry">
      <WordEntry word={word} pattern={word.pattern} example={word.example} large>
        <Listen text={word.lemma} />
      </WordEntry>
      {word.synonymsEn.length > 0 && (
        <AppText variant="small" tone="muted">
          {t("sheet.similar")}{" "}
          <AppText variant="small" lang="en">
            {word.synonymsEn.join(", ")}
          </AppText>
        </AppText>
      )}
    </Column>
  );
}

export function WordActions({ session, word }: { session: ReadingSession; word: KeyWord }): ReactElement {
  const { t } = useWording();
  return (
    <Footer>
      <Row wrap>
        <Button
          kind="secondary"
          label={t("sheet.toSentence")}
          onPress={session.showSentenceOfWord}
          style={flex.share}
          testID="word-sentence"
        />
        <SaveButton word={meetWord(word, session.body.sentences)} />
      </Row>
    </Footer>
  );
}
