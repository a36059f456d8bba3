import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { playFrom } from "@/lib/hooks/narration";
import { useWording } from "@/lib/i18n";
import { neighbourOf, type ReadingSession } from "@/lib/state/reading-session";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Button, IconAction } from "../base/button";
import { copyText } from "../base/copy-text";
import { flex, Row } from "../base/layout";
import { listenTo, reportSpeechFailure, useHasVoice } from "../common/listen";

const COPY_CHOICES = ["english", "turkish", "both"] as const;

function StepButton({ session, by }: { session: ReadingSession; by: -1 | 1 }): ReactElement {
  const { t } = useWording();
  const name = by === 1 ? "next" : "previous";
  const atEnd = useStore(
    session.view,
    (view) => neighbourOf(view, by, session.body.sentences.length) === undefined,
  );
  return (
    <IconAction
      icon={name}
      tone="accent"
      label={t(`sheet.${name}`)}
      disabled={atEnd}
      onPress={() => session.step(by)}
      style={{ backgroundColor: usePalette().tint, borderRadius: RADIUS.card }}
      testID={`sentence-${name}`}
    />
  );
}

/** Reads the selection only when pressed, so that moving between sentences does not render the bar. */
export const SentenceActions = memo(function SentenceActions({
  session,
}: {
  session: ReadingSession;
}): ReactElement {
  const { t } = useWording();
  const hasVoice = useHasVoice();
  const [copying, setCopying] = useState(false);
  const selected = (): number => session.view.getState().selected;

  function textOf(choice: (typeof COPY_CHOICES)[number]): string {
    const { en = "", tr = "" } = session.body.sentences[selected()] ?? {};
    return { english: en, turkish: tr, both: `${en}\n${tr}` }[choice];
  }

  function playFromHere(): void {
    session.closeSheet();
    playFrom(session, selected(), reportSpeechFailure);
  }

  return (
    <View style={[styles.bar, { borderColor: usePalette().line }]}>
      {copying && (
        <Row wrap style={styles.copyChoices}>
          {COPY_CHOICES.map((choice) => (
            <Button
              key={choice}
              kind="secondary"
              label={t(`sheet.copy.${choice}`)}
              style={styles.copyChoice}
              testID={`copy-${choice}`}
              onPress={() => {
                copyText(textOf(choice));
                setCopying(false);
              }}
            />
          ))}
        </Row>
      )}
      <Row gap="xs">
        {hasVoice && (
          <IconAction
            icon="listen"
            tone="accent"
            label={t("speech.listen")}
            onPress={() => listenTo(textOf("english"))}
            testID="listen"
          />
        )}
        {hasVoice && (
          <IconAction
            icon="playFromHere"
            tone="accent"
            label={t("sheet.playFromHere")}
            onPress={playFromHere}
          />
        )}
        <IconAction
          icon="copy"
          tone="accent"
          label={t("sheet.copy.title")}
          aria-expanded={copying}
          onPress={() => setCopying(!copying)}
          testID="copy"
        />
        <View style={flex.fill} />
        <StepButton session={session} by={-1} />
        <StepButton session={session} by={1} />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
  copyChoices: { paddingVertical: SPACE.xs },
  copyChoice: { flexGrow: 1 },
});
