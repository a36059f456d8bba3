import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { playFrom, playSentence } from "@/lib/hooks/narration";
import type { Sentence } from "@/lib/rules/content";
import { neighbourOf, type ReadingSession } from "@/lib/state/reading-session";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Button, IconAction, Touch } from "../base/button";
import { copyText } from "../base/copy-text";
import { Icon } from "../base/icon";
import { flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { reportSpeechFailure, useHasVoice } from "../common/listen";

const COPY_CHOICES = ["english", "turkish", "both"] as const;
/** On a narrower screen the bar has room for icons alone. */
const WIDTH_FOR_LABEL = 375;

type Props = { session: ReadingSession };

/** Reads the selection only when pressed, so that moving between sentences does not render the bar. */
function withSentence(session: ReadingSession, act: (sentence: Sentence) => void): () => void {
  return () => {
    const { selection } = session.view.getState();
    if (selection) act(selection.sentence);
  };
}

function StepButton({ session, by }: Props & { by: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const name = by === 1 ? "next" : "previous";
  const atEnd = useStore(
    session.view,
    (view) => view.selection !== undefined && !neighbourOf(view, by, session.body.sentences),
  );
  return (
    <IconAction
      icon={name}
      tone="accent"
      label={t(`sheet.${name}`)}
      disabled={atEnd}
      onPress={() => session.step(by)}
      testID={`sentence-${name}`}
    />
  );
}

function PairsToggle({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { tint } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const asPairs = useStore(session.view, (view) => view.asPairs);
  return (
    <Touch
      role="switch"
      aria-checked={asPairs}
      aria-label={t("sheet.asPairs")}
      onPress={session.togglePairs}
      style={[styles.toggle, asPairs && { backgroundColor: tint }]}
      testID="toggle-pairs"
    >
      <Icon name="pairs" tone="accent" />
      {width >= WIDTH_FOR_LABEL * fontScale && (
        <AppText variant="small" tone="accent" bold style={flex.shrink}>
          {t("sheet.asPairs")}
        </AppText>
      )}
    </Touch>
  );
}

function CopyChoices({ session }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.copyChoices}>
      {COPY_CHOICES.map((choice) => (
        <Button
          key={choice}
          kind="secondary"
          label={t(`sheet.copy.${choice}`)}
          style={styles.copyChoice}
          testID={`copy-${choice}`}
          onPress={withSentence(session, ({ en, tr }) => {
            copyText({ english: en, turkish: tr, both: `${en}\n${tr}` }[choice]);
            session.toggleCopying();
          })}
        />
      ))}
    </Row>
  );
}

export function SentenceActions({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const hasVoice = useHasVoice();
  const copying = useStore(session.view, (view) => view.copying);

  return (
    <View style={[styles.bar, { borderColor: usePalette().line }]}>
      {copying && <CopyChoices session={session} />}
      <Row style={styles.buttons}>
        {hasVoice && (
          <IconAction
            icon="listen"
            tone="accent"
            label={t("speech.listen")}
            onPress={withSentence(session, (sentence) =>
              playSentence(session, sentence, reportSpeechFailure),
            )}
            testID="listen"
          />
        )}
        {hasVoice && (
          <IconAction
            icon="playFromHere"
            tone="accent"
            label={t("sheet.playFromHere")}
            onPress={withSentence(session, ({ index }) => {
              session.closeSheet();
              playFrom(session, index, reportSpeechFailure);
            })}
          />
        )}
        <IconAction
          icon="copy"
          tone="accent"
          label={t("sheet.copy.title")}
          aria-expanded={copying}
          onPress={session.toggleCopying}
          testID="copy"
        />
        <PairsToggle session={session} />
        <View style={flex.fill} />
        <StepButton session={session} by={-1} />
        <StepButton session={session} by={1} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.xs, paddingVertical: 2, borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { gap: 0 },
  toggle: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card,
  },
  copyChoices: { padding: SPACE.xs },
  copyChoice: { flexGrow: 1 },
});
