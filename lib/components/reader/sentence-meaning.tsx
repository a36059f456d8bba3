import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useWording } from "@/lib/i18n";
import type { ArticleBody, Phrase, Sentence } from "@/lib/rules/content";
import { profileOf } from "@/lib/rules/records";
import { meetWord } from "@/lib/rules/saved-words";
import { keyWordsIn, piecesText } from "@/lib/rules/sentence-layout";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Card } from "../base/layout";
import { AppText } from "../base/text";
import { useAfterPaint } from "../base/use-after-paint";
import { SaveIcon } from "../common/save-word";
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
          <SaveIcon word={meetWord(word, body.sentences)} />
        </WordEntry>
      ))}
    </>
  );
});

type Touched = { sentence: Sentence; active?: Phrase; revealed: readonly Phrase[] };

export function SentenceMeaning({
  sentence,
  body,
  asPairs,
}: {
  sentence: Sentence;
  body: ArticleBody;
  asPairs: boolean;
}): ReactElement {
  const { t } = useWording();
  const size = useRecords((records) => profileOf(records).textSize);
  const tryFirst = useRecords((records) => profileOf(records).readingMode === "try");
  const [touched, setTouched] = useState<Touched>();
  if (touched && touched.sentence !== sentence) setTouched(undefined);
  const { active, revealed = [] } = touched ?? {};
  const anyCovered = tryFirst && sentence.phrases.some((phrase) => !revealed.includes(phrase));

  const settled = useAfterPaint(sentence);

  const links: PhraseLinks = {
    active,
    isCovered: (phrase) => anyCovered && !(phrase && revealed.includes(phrase)),
    onTouch: (phrase) =>
      setTouched({
        sentence,
        active: phrase === active ? undefined : phrase,
        revealed: phrase ? [...revealed, phrase] : revealed,
      }),
  };

  return (
    <>
      {asPairs ? (
        <PhrasePairs sentence={sentence} {...links} />
      ) : (
        <>
          <LinkedText sentence={sentence} side="tr" size={size - 1} testID="sentence-meaning" {...links} />
          <LinkedText sentence={sentence} side="en" size={size - 3} testID="sentence-english" {...links} />
          <AppText
            variant="small"
            tone={active ? "accent" : "muted"}
            bold={active !== undefined}
            aria-live="polite"
            testID="phrase-pair"
          >
            {active
              ? `${piecesText(sentence.en, active.en)} = ${piecesText(sentence.tr, active.tr)}`
              : t(anyCovered ? "sheet.tryHint" : "sheet.phraseHint")}
          </AppText>
        </>
      )}
      {anyCovered ? (
        <Button
          kind="secondary"
          icon="reveal"
          label={t("sheet.revealAll")}
          onPress={() => setTouched({ sentence, revealed: sentence.phrases })}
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
