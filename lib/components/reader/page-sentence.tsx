import type { ReactElement } from "react";
import { Platform, type TextStyle } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import glyphs from "@/generated/glyphs.json";
import type { Sentence } from "@/lib/rules/content";
import { piecesOf, type PagePiece, type PageWord } from "@/lib/rules/page-words";
import { hasSense, lemmaKey } from "@/lib/rules/saved-words";
import type { ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { ICON_FONT } from "@/lib/theme/metrics";
import { usePalette, type Palette } from "@/lib/theme/palette";
import { acceptTap, type TapEvent } from "../base/tap-guard";
import { InlineText } from "./inline-text";
import { phraseLook, showsRoles } from "./phrase-look";

const NOTE_MARK_SCALE = 0.72;

function underline(saved: boolean, palette: Palette): TextStyle {
  const colour = saved ? palette.muted : palette.accent;
  return {
    textDecorationLine: "underline",
    ...Platform.select<TextStyle>({
      // Android draws an underline in the colour of its text.
      android: saved ? {} : { color: colour },
      ios: { textDecorationColor: colour },
      web: { textDecorationColor: colour, textDecorationThickness: "2px", textUnderlineOffset: "4px" },
    }),
  };
}

function testIdOf({ word, inWord, start }: PagePiece): string | undefined {
  if (!inWord || !word?.keyWord) return undefined;
  return `key-${start === word.spans[0]?.[0] ? "word" : "piece"}-${word.keyWord.id}`;
}

type Props = {
  session: ReadingSession;
  sentence: Sentence;
  size: number;
  /** One unbroken run, since a phone's screen reader makes an item of each piece of a link. */
  whole: boolean;
};

export function PageSentence({ session, sentence, size, whole }: Props): ReactElement {
  const palette = usePalette();
  const words = session.wordsIn(sentence);
  const selection = useStore(session.view, (view) =>
    view.selection?.sentence === sentence ? view.selection : undefined,
  );
  const spoken = useStore(session.view, (view) => view.spoken === sentence.index);
  const saved = useRecords(
    useShallow(({ words: cards }) =>
      words.filter(({ met }) => met && hasSense(cards.get(lemmaKey(met.lemma)), met)),
    ),
  );
  const withRoles = showsRoles(session.article.level);
  const isUnderlined = (word: PageWord): boolean => word.keyWord !== undefined || saved.includes(word);
  const phrases = selection
    ? sentence.phrases.filter((phrase) => phrase === selection.phrase || (withRoles && phrase.role))
    : [];

  function lookOf({ word, inWord, phrase }: PagePiece): TextStyle | undefined {
    const look = phrase && phraseLook(phrase, phrase === selection?.phrase, withRoles, palette);
    if (!word || !inWord) return look;
    if (word === selection?.word)
      return { ...TAPPED, backgroundColor: palette.accent, color: palette.onAccent };
    return isUnderlined(word) ? { ...look, ...underline(saved.includes(word), palette) } : look;
  }

  function open(event: TapEvent, word?: PageWord): void {
    if (acceptTap("page", event)) session.select(sentence, word);
  }

  const isMarked = (word: PageWord): boolean => word === selection?.word || isUnderlined(word);
  const shade = spoken ? palette.spoken : selection && palette.selected;
  return (
    <>
      <InlineText
        link
        onPress={open}
        current={shade !== undefined}
        style={{ ...SENTENCE, backgroundColor: shade }}
        testID={`sentence-${sentence.index}`}
      >
        {whole
          ? sentence.en
          : piecesOf(sentence.en, words, isMarked, phrases).map((piece) => (
              <InlineText
                key={piece.start}
                onPress={(event) => open(event, piece.word)}
                style={lookOf(piece)}
                testID={testIdOf(piece)}
              >
                {piece.text}
              </InlineText>
            ))}
      </InlineText>
      {sentence.note && !whole && (
        <InlineText
          silent
          onPress={open}
          style={{ ...NOTE_MARK, fontSize: size * NOTE_MARK_SCALE, color: palette.muted }}
          testID={`note-mark-${sentence.index}`}
        >
          {`\u00a0${glyphs.note}`}
        </InlineText>
      )}
    </>
  );
}

const SENTENCE = Platform.select<TextStyle>({ web: { cursor: "pointer" } });
const TAPPED = Platform.select<TextStyle>({ web: { borderRadius: 3 } });
const NOTE_MARK: TextStyle = { fontFamily: ICON_FONT, ...Platform.select({ web: { lineHeight: 0 } }) };
