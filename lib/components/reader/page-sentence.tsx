import { memo, type ReactElement } from "react";
import { Platform, type TextStyle } from "react-native";
import { useStore } from "zustand";
import type { KeyWord, Sentence } from "@/lib/rules/content";
import { keyWordsIn, segmentText } from "@/lib/rules/sentence-layout";
import type { ReadingSession } from "@/lib/state/reading-session";
import { usePalette } from "@/lib/theme/palette";
import { useIsSaved } from "../common/save-word";
import { InlineLink } from "./inline-link";

type PieceProps = { session: ReadingSession; word: KeyWord; text: string; first: boolean };

function KeyWordPiece({ session, word, text, first }: PieceProps): ReactElement {
  const palette = usePalette();
  const saved = useIsSaved(word.lemma);
  const colour = saved ? palette.muted : palette.accent;
  // Android draws an underline in the colour of its text.
  const ink = Platform.OS === "android" ? { color: colour } : { textDecorationColor: colour };
  return (
    <InlineLink
      onPress={() => session.showWord(word)}
      style={{ ...KEY_WORD, ...ink }}
      testID={first ? `key-word-${word.id}` : `key-piece-${word.id}`}
    >
      {text}
    </InlineLink>
  );
}

export const PageSentence = memo(function PageSentence({
  session,
  sentence,
}: {
  session: ReadingSession;
  sentence: Sentence;
}): ReactElement {
  const palette = usePalette();
  const { index, en } = sentence;
  const mark = useStore(session.view, ({ sheet, selected, spoken }) => {
    if (spoken === index) return "spoken";
    return sheet && selected === index ? "tint" : undefined;
  });

  return (
    <InlineLink
      onPress={() => session.showSentence(index)}
      current={mark !== undefined}
      style={{ ...SENTENCE, backgroundColor: mark && palette[mark] }}
      testID={`sentence-${index}`}
    >
      {segmentText(en, keyWordsIn(sentence, session.body.keyWords), (word) => word.spans).map(
        ({ text, start, owner }) =>
          owner ? (
            <KeyWordPiece
              key={start}
              session={session}
              word={owner}
              text={text}
              first={start === owner.spans[0]?.[0]}
            />
          ) : (
            text
          ),
      )}
    </InlineLink>
  );
});

// A span is shorter than its line on the web; the padding makes the gap between lines tappable.
const SENTENCE = Platform.select<TextStyle>({ web: { paddingTop: 1.5, paddingBottom: 1.5 } });

const KEY_WORD: TextStyle = {
  textDecorationLine: "underline",
  ...Platform.select({ web: { textDecorationThickness: "2px", textUnderlineOffset: "4px" } }),
};
