import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useWording } from "@/lib/i18n";
import type { ArticleBody, Phrase, Sentence } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { meetWord } from "@/lib/rules/saved-words";
import { keyWordsIn } from "@/lib/rules/sentence-layout";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Card } from "../base/layout";
import { AppText } from "../base/text";
import { useAfterPaint } from "../base/use-after-paint";
import { SaveAction } from "../common/save-word";
import { WordEntry } from "../common/word-entry";
import { LinkedText, type PhraseLinks } from "./linked-text";
import { PhrasePairs } from "./phrase-pairs";

const SentenceExtras = memo(function SentenceExtras({
  sentence,
  body,
}: {
  sentence: Sentence;
  body: ArticleBody;
}): ReactElement {
  const { t } = useWording();
  return (
    <>
      {sentence.note && (
        <Card tone="well" gap="xs" style={styles.note} testID="sentence-note">
          <AppText variant="small" tone="accent" bold>
            {t(`structures.${sentence.note.structure}`)}
          </AppText>
          <AppText variant="small" lang="tr">
            {sentence.note.text}
          </AppText>
        </Card>
      )}
      {keyWordsIn(sentence, body.keyWords).map((word, at) => (
        <WordEntry key={at} word={word}>
          <SaveAction word={meetWord(word, body.sentences)} />
        </WordEntry>
      ))}
    </>
  );
});

type Props = {
  sentence: Sentence;
  body: ArticleBody;
  asPairs: boolean;
  active?: Phrase;
  onActive: (phrase?: Phrase) => void;
};

export function SentenceMeaning({ sentence, body, asPairs, active, onActive }: Props): ReactElement {
  const { t } = useWording();
  const size = useRecords((records) => profileOf(records).textSize);
  const tryFirst = useRecords((records) => profileOf(records).readingMode === "try");
  const [uncovered, setUncovered] = useState<{ sentence: Sentence; phrases: readonly Phrase[] }>();
  if (uncovered && uncovered.sentence !== sentence) setUncovered(undefined);
  const revealed = uncovered?.phrases ?? [];
  const anyCovered = tryFirst && sentence.phrases.some((phrase) => !revealed.includes(phrase));

  const settled = useAfterPaint(sentence);

  const links: PhraseLinks = {
    active,
    isCovered: (phrase) => anyCovered && !(phrase && revealed.includes(phrase)),
    onTouch(phrase) {
      onActive(phrase === active ? undefined : phrase);
      if (phrase && anyCovered) setUncovered({ sentence, phrases: [...revealed, phrase] });
    },
  };

  return (
    <>
      {asPairs ? (
        <PhrasePairs sentence={sentence} {...links} />
      ) : (
        <>
          <LinkedText sentence={sentence} side="tr" size={size - 1} testID="sentence-meaning" {...links} />
          <LinkedText sentence={sentence} side="en" size={size - 3} testID="sentence-english" {...links} />
          {!active && (
            <AppText variant="small" tone="muted">
              {t(anyCovered ? "sheet.tryHint" : "sheet.phraseHint")}
            </AppText>
          )}
        </>
      )}
      {anyCovered ? (
        <Button
          kind="secondary"
          icon="reveal"
          label={t("sheet.revealAll")}
          onPress={() => setUncovered({ sentence, phrases: sentence.phrases })}
          testID="reveal-all"
        />
      ) : (
        settled && <SentenceExtras sentence={settled} body={body} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.m },
});
