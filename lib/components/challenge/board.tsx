import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { lessonOf, type QuizQuestion } from "@/lib/rules/challenge/question";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { GAP_MARK } from "@/lib/rules/content";
import { RADIUS, readingStyle, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { announce } from "../base/announce";
import { Button } from "../base/button";
import { Column, flex } from "../base/layout";
import { Body, Footer } from "../base/screen";
import { AppText } from "../base/text";
import { useKeys } from "../base/use-keys";
import { LessonView } from "./lesson";
import { Marked } from "./marked";
import { OptionTile } from "./option-tile";

type Props = {
  question: QuizQuestion;
  answer?: Answer;
  onChoose: (choice: number) => void;
  onNext: () => void;
};

/** So that a keyboard player can go on with Enter. */
function takeFocus(button: View | null): void {
  if (Platform.OS === "web") button?.focus();
}

function Prompt({
  question,
  outcome,
  right,
}: {
  question: QuizQuestion;
  outcome?: string;
  right?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { task, pos, prompt, context, deck } = question;
  const isWord = deck === "words";
  return (
    <Column style={styles.prompt} aria-live="polite">
      <AppText variant="small" tone="muted" centred={isWord}>
        {t(`challenge.ask.${task}`)}
        {pos && ` · ${t(`partsOfSpeech.${pos}`)}`}
      </AppText>
      <Marked
        value={prompt}
        role="heading"
        centred={isWord}
        style={isWord ? styles.word : styles.sentence}
        testID="challenge-prompt"
      />
      {context && <Marked value={context} centred style={styles.context} testID="challenge-context" />}
      <AppText
        variant="small"
        bold
        centred={isWord}
        tone={right ? "right" : "wrong"}
        testID="challenge-outcome"
      >
        {outcome ?? " "}
      </AppText>
    </Column>
  );
}

export function Board({ question, answer, onChoose, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const { deck, prompt, context, options, optionLang } = question;
  const lesson = answer?.right === false ? lessonOf(question, answer) : undefined;
  const long = deck === "completion" || deck === "translation";

  const asked = [prompt.text, context?.text ?? ""]
    .join(" ")
    .replaceAll(GAP_MARK, t("challenge.blank"))
    .trim();
  const rightText = options.find(({ right }) => right)?.text;
  const verdict = answer?.right ? t("common.right") : t("challenge.answerIs", { answer: rightText });
  const spoken = answer ? verdict : asked;
  useEffect(() => announce(spoken), [spoken]);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [question]);
  useKeys((key) => {
    if (/^[1-4]$/.test(key)) onChoose(Number(key) - 1);
  });

  function markOf(index: number): "right" | "wrong" | undefined {
    if (answer && options[index]?.right) return "right";
    return index === answer?.choice ? "wrong" : undefined;
  }

  return (
    <>
      <ScrollView ref={scroller} style={flex.fill} contentContainerStyle={styles.board}>
        <Prompt
          question={question}
          outcome={answer && t(answer.right ? "common.right" : "common.wrong")}
          right={answer?.right}
        />
        <Column style={!lesson && styles.options}>
          {options.map(({ text }, index) => (
            <OptionTile
              key={index}
              index={index}
              text={text}
              lang={optionLang}
              long={long}
              mark={markOf(index)}
              onChoose={onChoose}
            />
          ))}
        </Column>
      </ScrollView>
      {lesson && (
        <View style={[styles.lesson, { backgroundColor: card, borderColor: line }]}>
          <Body contentContainerStyle={styles.lessonBody} testID="challenge-lesson">
            <LessonView lesson={lesson} right={false} />
          </Body>
          <Footer>
            <Button
              label={t("common.next")}
              onPress={onNext}
              sudden={answer?.choice === undefined}
              ref={takeFocus}
              testID="challenge-next"
            />
          </Footer>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.xs },
  prompt: { flexGrow: 1, justifyContent: "center" },
  word: { fontSize: 28, lineHeight: 36, fontWeight: "700" },
  sentence: { ...readingStyle(19), fontWeight: "400" },
  context: readingStyle(16),
  options: { flexGrow: 1 },
  // It has a scroll of its own, so that its start is in view however long the question is.
  lesson: {
    maxHeight: "68%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  lessonBody: { padding: SPACE.l },
});
