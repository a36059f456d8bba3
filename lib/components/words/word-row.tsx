import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useDictionary } from "@/lib/hooks/use-dictionary";
import { useToday } from "@/lib/hooks/use-today";
import { formatTime } from "@/lib/i18n";
import type { SavedWord } from "@/lib/rules/records";
import { dueOn } from "@/lib/rules/saved-words";
import { currentSensesOf } from "@/lib/rules/word-entries";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { IconAction } from "../base/button";
import { Icon } from "../base/icon";
import { Card } from "../base/layout";
import { AppText } from "../base/text";
import { removeWithUndo } from "../common/save-word";
import { SourceSentence } from "../common/source-sentence";
import { FoldingWordEntry } from "../common/word-entry";

const DELETE_WIDTH = 120;

function DeleteBackdrop(): ReactElement {
  return (
    <View style={[styles.backdrop, { backgroundColor: usePalette().wrongTint }]}>
      <Icon name="delete" tone="wrong" />
    </View>
  );
}

const renderBackdrop = (): ReactElement => <DeleteBackdrop />;

export function WordRow({ word }: { word: SavedWord }): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const senses = currentSensesOf(word, useDictionary());
  const due = dueOn(useToday())(word);
  const when = due
    ? t("words.dueNow")
    : t("words.dueOn", { date: formatTime(word.dueAt, language, "short") });
  const swipeable = useRef<SwipeableMethods>(null);

  // The list reuses this row for another word, so it is closed again before the word goes.
  function onSwiped(): void {
    swipeable.current?.reset();
    removeWithUndo(word.lemma);
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBackdrop}
      rightThreshold={DELETE_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableWillOpen={onSwiped}
    >
      <Card gap="xs" style={styles.card} testID={`word-row-${word.lemma}`}>
        {senses.map((sense, at) => (
          <FoldingWordEntry
            key={at}
            word={sense}
            withExample
            footer={
              sense.source && (
                <View style={styles.source}>
                  <SourceSentence {...sense.source} />
                </View>
              )
            }
          >
            {at === 0 && (
              <IconAction
                icon="delete"
                tone="muted"
                label={t("words.delete", { lemma: word.lemma })}
                onPress={() => removeWithUndo(word.lemma)}
              />
            )}
          </FoldingWordEntry>
        ))}
        <AppText
          variant="small"
          tone={due ? "accent" : "muted"}
        >{`${t("words.box", { box: word.box })} · ${when}`}</AppText>
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.s, paddingBottom: SPACE.m, paddingRight: SPACE.xs },
  source: { marginVertical: SPACE.s, marginRight: SPACE.m },
  backdrop: {
    width: DELETE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
