import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnScreen } from "@/lib/hooks/use-on-screen";
import { useRound } from "@/lib/hooks/use-round";
import type { Round } from "@/lib/rules/challenge/round";
import { tally } from "@/lib/rules/challenge/scoring";
import { totalsOf } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { SPACE } from "@/lib/theme/metrics";
import { Icon } from "../base/icon";
import { Column, flex, Row } from "../base/layout";
import { EmptyState } from "../base/notice";
import { Header } from "../base/screen";
import { AppText } from "../base/text";
import { useLeaveGuard } from "../common/leave-guard";
import { Board } from "./board";
import { SecondsLeft, TimeBar } from "./countdown";
import { ResultView } from "./result-view";
import type { Starter } from "./start-button";

type Props = Starter & { round: Round; onDone: () => void };

export function RoundView({ round, ...afterwards }: Props): ReactElement {
  const { t } = useTranslation();
  const [bestBefore] = useState(() => totalsOf(useRecords.getState()).best);
  const [finished, setFinished] = useState(false);
  const quitPrompt = useLeaveGuard(!finished, "challenge");
  const paused = !useOnScreen() || quitPrompt !== undefined;
  const { position, answers, elapsed, choose, next } = useRound(round, paused);
  const question = round.questions[position];
  const { deck, mode } = round;
  const title = t(
    mode === "mistakes" || mode === "hardest" ? `challenge.${mode}` : `challenge.decks.${deck}`,
  );
  if (!question && !finished) setFinished(true);
  if (!question)
    return (
      <ResultView round={round} answers={answers} bestBefore={bestBefore} title={title} {...afterwards} />
    );

  const timed = mode === "timed";
  const answer = answers[position];
  const clock = { running: !answer && !paused, limitMs: question.limitMs, elapsed };
  const { points, streak } = tally(answers);

  return (
    <>
      <Header title={title} />
      <Column style={styles.status}>
        <Row>
          <View style={[flex.fill, flex.top]}>{timed && <SecondsLeft key={position} {...clock} />}</View>
          <AppText bold testID="challenge-progress">{`${position + 1}/${round.questions.length}`}</AppText>
          <Row
            gap="xs"
            wrap
            style={styles.score}
            accessible
            role="img"
            aria-label={t("challenge.standing", { points, streak })}
          >
            {streak > 1 && <Icon name="streak" size={20} tone="wrong" />}
            {streak > 1 && (
              <AppText bold tone="wrong" style={styles.streak}>
                {streak}
              </AppText>
            )}
            <AppText bold tone="accent" testID="challenge-points">
              {points}
            </AppText>
            <Icon name="points" size={20} tone="accent" />
          </Row>
        </Row>
        {timed && <TimeBar key={position} {...clock} />}
      </Column>
      {paused ? (
        <EmptyState icon="pause" text={t("challenge.paused")} />
      ) : (
        <Board question={question} answer={answer} onChoose={choose} onNext={next} />
      )}
      {quitPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  score: { flex: 1, justifyContent: "flex-end" },
  streak: { marginRight: SPACE.xs },
});
