import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useDictionaryIndex } from "@/lib/hooks/use-dictionary";
import type { Sentence } from "@/lib/rules/content";
import { mayBeInDictionary, type PageWord } from "@/lib/rules/page-words";
import { sourceOf } from "@/lib/rules/saved-words";
import { piecesText } from "@/lib/rules/sentence-layout";
import { meetSense } from "@/lib/rules/word-entries";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { Column } from "../base/layout";
import { AppText } from "../base/text";
import { SaveAction, SaveButton } from "../common/save-word";
import { FoldingWordEntry, Headword, WordEntry } from "../common/word-entry";
import { covered, useCover, type SelectionProps } from "./turkish-text";

/** A phrase and its Turkish. For a word with no sense, such as a name, that is the nearest thing to a meaning. */
function LitPair({ selection }: Pick<SelectionProps, "selection">): ReactElement {
  const { t } = useTranslation();
  const isCovered = useCover(selection);
  const { sentence, phrase, word } = selection;
  const spans = phrase?.en ?? word?.spans;
  if (!spans)
    return (
      <AppText variant="small" tone="muted">
        {t(isCovered() ? "sheet.tryHint" : "sheet.wordHint")}
      </AppText>
    );
  const turkish = phrase && piecesText(sentence.tr, phrase.tr);
  return (
    <View testID="phrase-pair">
      <Headword
        english={piecesText(sentence.en, spans)}
        kind={phrase?.role && t(`roles.${phrase.role}`)}
        turkish={turkish && isCovered(phrase) ? covered(turkish) : turkish}
      />
    </View>
  );
}

/** The head of the sheet: the tapped word's entry, or else the lit phrase. */
export function LitWord({ session, selection }: SelectionProps): ReactElement {
  const met = selection.word?.met;
  return (
    // A phone's screen reader is told by `useAnnouncements` instead.
    <View style={styles.head} aria-live={Platform.OS === "web" ? "polite" : undefined}>
      {met ? (
        <WordEntry word={met} open={selection.entryOpen} onToggle={session.toggleEntry} large>
          <SaveButton word={met} />
          <View style={styles.roomForClose} />
        </WordEntry>
      ) : (
        <View style={styles.pair}>
          <LitPair selection={selection} />
        </View>
      )}
    </View>
  );
}

/** For a word that the article gives no sense: all that the dictionary has, for the learner to choose from. */
export function PossibleSenses({
  word,
  sentence,
}: {
  word: PageWord;
  sentence: Sentence;
}): ReactElement | null {
  const { t } = useTranslation();
  const wanted = mayBeInDictionary(word, sentence);
  const index = useDictionaryIndex(wanted);
  const senses = (wanted && index?.sensesOfForm(piecesText(sentence.en, word.spans))) || [];
  if (senses.length === 0) return null;
  return (
    <Column gap="xs" style={styles.head} testID="possible-senses">
      <AppText variant="small" tone="muted" bold>
        {t("word.inDictionary")}
      </AppText>
      {senses.map((sense) => {
        const met = { ...meetSense(sense), source: sourceOf(sentence) };
        return (
          <FoldingWordEntry key={sense.id} word={met}>
            <SaveAction word={met} />
          </FoldingWordEntry>
        );
      })}
    </Column>
  );
}

/** A sentence that was stepped to has no word lit, so its key words are offered. */
export function SentenceKeyWords({ session, selection }: SelectionProps): ReactElement | null {
  const anyCovered = useCover(selection)();
  const keyWords = session.wordsIn(selection.sentence).flatMap(({ keyWord, met }) => (keyWord && met) ?? []);
  if (anyCovered || keyWords.length === 0) return null;
  return (
    <View style={styles.head}>
      {keyWords.map((met) => (
        <FoldingWordEntry key={met.keyWordId} word={met}>
          <SaveAction word={met} />
        </FoldingWordEntry>
      ))}
    </View>
  );
}

const CLOSE_WIDTH = TOUCH_TARGET - SPACE.s;

const styles = StyleSheet.create({
  head: { paddingLeft: SPACE.m },
  roomForClose: { width: CLOSE_WIDTH },
  pair: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingRight: CLOSE_WIDTH + SPACE.xs },
});
