import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, type View } from "react-native";

import { useWording } from "@/lib/i18n";
import type { QuizQuestion } from "@/lib/rules/challenge/round";
import type { Answer } from "@/lib/rules/challenge/scoring";
import { optionText, promptText } from "@/lib/rules/challenge/wrong-options";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Column, flex } from "../base/layout";
import { Footer } from "../base/screen";
import { AppText } from "../base/text";
import { useAfterPaint } from "../base/use-after-paint";
import { useKeys } from "../base/use-keys";
import { Lesson } from "./lesson";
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

export function Board({ question, answer, onChoose, onNext }: Props): ReactElement {
  const { t } = useWording();
  const scroller = useRef<ScrollView>(null);
  const { word, direction, options, answerIndex } = question;
  const [promptLang, optionLang] = direction === "en-tr" ? (["en", "tr"] as const) : (["tr", "en"] as const);
  const prompt = promptText(word.sense, direction);
  const outcome =
    answer &&
    (answer.right
      ? t("common.right")
      : t("challenge.answerIs", { answer: optionText(word.sense, direction) }));

  const missed = useAfterPaint(answer?.right === false ? answer : undefined);
  const lesson = missed === answer ? missed : undefined;

  useEffect(() => AccessibilityInfo.announceForAccessibility(outcome ?? prompt), [outcome, prompt]);
  useKeys((key) => {
    if (/^[1-4]$/.test(key)) onChoose(Number(key) - 1);
  });

  function markOf(index: number): "right" | "wrong" | undefined {
    if (answer && index === answerIndex) return "right";
    return index === answer?.choice ? "wrong" : undefined;
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.board}
        onContentSizeChange={() =>
          lesson ? scroller.current?.scrollToEnd() : scroller.current?.scrollTo({ y: 0, animated: false })
        }
      >
        <Column gap="xs" style={[flex.centre, styles.prompt]} aria-live="polite">
          <AppText
            variant="small"
            tone="muted"
            centred
          >{`${t(`challenge.ask.${direction}`)} · ${t(`partsOfSpeech.${word.sense.pos}`)}`}</AppText>
          <AppText
            variant="title"
            lang={promptLang}
            centred
            style={styles.promptText}
            testID="challenge-prompt"
          >
            {prompt}
          </AppText>
          <AppText
            variant="small"
            bold
            centred
            tone={answer?.right ? "right" : "wrong"}
            testID="challenge-outcome"
          >
            {outcome ?? " "}
          </AppText>
        </Column>
        <Column style={!lesson && styles.options}>
          {options.map(({ sense }, index) => (
            <OptionTile
              key={index}
              index={index}
              text={optionText(sense, direction)}
              lang={optionLang}
              mark={markOf(index)}
              onChoose={onChoose}
            />
          ))}
        </Column>
        {lesson && <Lesson question={question} answer={lesson} />}
      </ScrollView>
      {lesson && (
        <Footer>
          <Button
            label={t("common.next")}
            onPress={onNext}
            sudden={lesson.choice === undefined}
            ref={takeFocus}
            testID="challenge-next"
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.s },
  prompt: { flexGrow: 1 },
  promptText: { maxWidth: "100%", fontSize: 28, lineHeight: 36 },
  options: { flexGrow: 1 },
});
