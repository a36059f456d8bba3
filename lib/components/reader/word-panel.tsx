import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { KeyWord } from "@/lib/rules/content";
import { meetWord } from "@/lib/rules/saved-words";
import type { ReadingSession } from "@/lib/state/reading-session";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { flex, Line } from "../base/layout";
import { Footer } from "../base/screen";
import { SheetHeader } from "../base/sheet";
import { AppText } from "../base/text";
import { Listen } from "../common/listen";
import { SaveButton } from "../common/save-word";
import { WordEntry } from "../common/word-entry";

export function WordPanel({ session, word }: { session: ReadingSession; word: KeyWord }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader onClose={session.closeSheet}>
        <AppText tone="muted" bold style={flex.fill}>
          {t("sheet.keyWord")}
        </AppText>
      </SheetHeader>
      <BottomSheetScrollView contentContainerStyle={styles.content} tabIndex={0} testID="word-entry">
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
      </BottomSheetScrollView>
      <Footer>
        <Line wrap>
          <Button
            kind="secondary"
            label={t("sheet.toSentence")}
            onPress={session.showSentenceOfWord}
            style={flex.share}
            testID="word-sentence"
          />
          <SaveButton word={meetWord(word, session.body.sentences)} />
        </Line>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
