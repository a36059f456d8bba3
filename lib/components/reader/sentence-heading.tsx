import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useWording } from "@/lib/i18n";
import type { ReadingSession, ReadingView } from "@/lib/state/reading-session";
import { SPACE } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { flex } from "../base/layout";
import { AppText } from "../base/text";

function Position({ session }: { session: ReadingSession }): ReactElement {
  const describe = ({ selected, trail }: ReadingView): string =>
    trail
      ? `${trail.indexOf(selected) + 1} / ${trail.length}`
      : `${selected + 1} / ${session.body.sentences.length}`;
  return (
    <AppText tone="muted" bold style={flex.fill} testID="sentence-position">
      {useStore(session.view, describe)}
    </AppText>
  );
}

type Props = { session: ReadingSession; asPairs: boolean; onPairs: (asPairs: boolean) => void };

export function SentenceHeading({ session, asPairs, onPairs }: Props): ReactElement {
  const { t } = useWording();
  const word = useStore(session.view, (view) => (view.sheet === "sentence" ? view.word : undefined));
  return (
    <>
      {word && (
        <IconAction
          icon="back"
          label={t("sheet.backToWord", { lemma: word.lemma })}
          onPress={() => session.showWord(word)}
          style={styles.back}
          testID="back-to-word"
        />
      )}
      <Position session={session} />
      <Button
        kind="quiet"
        icon={asPairs ? "sentence" : "pairs"}
        label={t(asPairs ? "sheet.asSentence" : "sheet.asPairs")}
        onPress={() => onPairs(!asPairs)}
        style={flex.shrink}
        testID="toggle-pairs"
      />
    </>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -SPACE.m },
});
