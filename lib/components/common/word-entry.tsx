import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDictionary } from "@/lib/hooks/use-dictionary";
import type { MetWord } from "@/lib/rules/saved-words";
import { otherMeaningsOf, withTeaching } from "@/lib/rules/word-entries";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { Touch } from "../base/button";
import { Icon } from "../base/icon";
import { Column, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { Listen } from "./listen";

/** On a narrower screen a large entry's meaning runs under its buttons, not beside them. */
const WIDTH_FOR_ONE_ROW = 360;

function Meaning({ text, large }: { text: string; large?: boolean }): ReactElement {
  return (
    <AppText lang="tr" style={large && styles.largeMeaning} testID={large ? "word-meaning" : undefined}>
      {text}
    </AppText>
  );
}

type HeadwordProps = PropsWithChildren<{
  english: string;
  /** A part of speech, or a phrase's role. */
  kind?: string;
  turkish?: string;
  large?: boolean;
}>;

/** Bold English, an italic label and the Turkish. Children follow the label. */
export function Headword({ english, kind, turkish, large, children }: HeadwordProps): ReactElement {
  return (
    <>
      <Row wrap style={styles.headword}>
        <AppText bold lang="en" style={[flex.shrink, large && styles.largeLemma]}>
          {english}
        </AppText>
        {kind && (
          <Row gap="xs" style={flex.shrink}>
            <AppText variant="small" tone="muted" style={[flex.shrink, styles.italic]}>
              {kind}
            </AppText>
            {children}
          </Row>
        )}
      </Row>
      {turkish !== undefined && <Meaning text={turkish} large={large} />}
    </>
  );
}

function Labelled({ label, lang, text }: { label: string; lang: "en" | "tr"; text: string }): ReactElement {
  return (
    <AppText variant="small" tone="muted">
      {`${label} `}
      <AppText variant="small" lang={lang}>
        {text}
      </AppText>
    </AppText>
  );
}

/** What an open entry adds. It shows what the word carries at once, and the rest when the dictionary is in. */
function Details({ word, listenId }: { word: MetWord; listenId: string }): ReactElement {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const { lemma, pattern, example, exampleTr, synonymsEn = [] } = withTeaching(word, dictionary);
  return (
    <Row gap="xs" style={flex.top} testID="word-details">
      <Column gap="xs" style={styles.details}>
        {pattern && (
          <AppText variant="small" tone="accent" bold lang="en">
            {pattern}
          </AppText>
        )}
        {example && (
          <View>
            <AppText variant="small" lang="en" style={styles.italic}>
              {example}
            </AppText>
            {exampleTr && (
              <AppText variant="small" tone="muted" lang="tr">
                {exampleTr}
              </AppText>
            )}
          </View>
        )}
        {synonymsEn.length > 0 && (
          <Labelled label={t("word.similar")} lang="en" text={synonymsEn.join(", ")} />
        )}
        {otherMeaningsOf(word, dictionary).map(({ pos, meanings }) => (
          <Labelled
            key={pos}
            label={t("word.alsoMeans", { pos: t(`partsOfSpeech.${pos}`) })}
            lang="tr"
            text={meanings.join("; ")}
          />
        ))}
      </Column>
      <Listen text={lemma} testID={listenId} />
    </Row>
  );
}

type Props = PropsWithChildren<{
  word: MetWord;
  /** Adds the pattern, the example with its Turkish, near-synonyms, other senses and Listen. */
  open?: boolean;
  /** Makes the head a button that opens and closes the entry. */
  onToggle?: () => void;
  /** Shows the example while closed too. */
  withExample?: boolean;
  /** For the one word that a screen is about. */
  large?: boolean;
  /** Shown at the end of the open entry. */
  footer?: ReactNode;
}>;

/** A word in one sense, as every screen shows it. Children are its buttons. */
export function WordEntry({
  word,
  open,
  onToggle,
  withExample,
  large,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const meaningBelow = large && width < WIDTH_FOR_ONE_ROW * fontScale;
  const head = (
    <Headword
      english={word.lemma}
      kind={t(`partsOfSpeech.${word.pos}`)}
      turkish={meaningBelow ? undefined : word.tr}
      large={large}
    >
      {onToggle && <Icon name={open ? "fold" : "unfold"} size={18} tone="accent" />}
    </Headword>
  );
  return (
    <View testID={open ? "word-entry" : undefined}>
      <Row gap="xs" wrap style={flex.top}>
        {onToggle ? (
          <Touch onPress={onToggle} aria-expanded={open ?? false} style={styles.head} testID="word-more">
            {head}
          </Touch>
        ) : (
          <View style={styles.head}>{head}</View>
        )}
        {children}
      </Row>
      {meaningBelow && <Meaning text={word.tr} large />}
      {open && <Details word={word} listenId={large ? "word-listen" : "listen"} />}
      {open && footer}
      {!open && withExample && word.example && (
        <AppText variant="small" tone="muted" lang="en">
          {word.example}
        </AppText>
      )}
    </View>
  );
}

/** An entry in a list, which opens at a tap. A row that the list reuses for another word is closed again. */
export function FoldingWordEntry(props: Omit<Props, "open" | "onToggle">): ReactElement {
  const id = props.word.senseId ?? `${props.word.lemma} ${props.word.tr}`;
  const [opened, setOpened] = useState<string>();
  return (
    <WordEntry {...props} open={opened === id} onToggle={() => setOpened(opened === id ? undefined : id)} />
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 1, flexBasis: "50%", minHeight: TOUCH_TARGET, justifyContent: "center" },
  headword: { alignItems: "baseline", rowGap: 0 },
  details: { flex: 1, paddingTop: SPACE.s },
  italic: { fontStyle: "italic" },
  largeLemma: { fontSize: 20, lineHeight: 26 },
  largeMeaning: { fontSize: 17, lineHeight: 22 },
});
