import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { pauseNarration, playFrom } from "@/lib/hooks/narration";
import { profileOf, READING_MODES, SPEECH_RATES, TEXT_SIZES } from "@/lib/rules/records";
import { updateProfile } from "@/lib/state/preferences";
import type { ReadingSession } from "@/lib/state/reading-session";
import { useRecords } from "@/lib/state/records";
import { TOUCH_TARGET } from "@/lib/theme/metrics";
import { Button, IconAction } from "../base/button";
import { ChoiceChips, ChoiceList } from "../base/choice";
import { Header } from "../base/screen";
import { ModalSheet } from "../base/sheet";
import { reportSpeechFailure, useHasVoice } from "../common/listen";
import { NoVoiceNote } from "./reader-notes";

const OPTIONS_HEIGHT = 480;

/** A screen that locks itself would stop the reading. */
function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function PlayControls({ session }: { session: ReadingSession }): ReactElement {
  const { t } = useTranslation();
  const playing = useStore(session.view, (view) => view.playing);
  const rate = useRecords((records) => profileOf(records).speechRate);
  const rateName = t("speech.rate", { rate });
  const play = (): void => playFrom(session, session.placeToPlay(), reportSpeechFailure);

  function changeRate(): void {
    updateProfile({ speechRate: SPEECH_RATES[(SPEECH_RATES.indexOf(rate) + 1) % SPEECH_RATES.length] });
    if (playing) play();
  }

  return (
    <>
      {playing && <StayAwake />}
      <IconAction
        icon={playing ? "pause" : "play"}
        tone="accent"
        label={t(playing ? "speech.pause" : "speech.play")}
        onPress={playing ? pauseNarration : play}
        testID="play-article"
      />
      <Button
        kind="quiet"
        label={rateName}
        aria-label={`${t("settings.speechRate")}: ${rateName}`}
        onPress={changeRate}
        style={styles.rate}
        testID="speech-rate"
      />
    </>
  );
}

function ReadingOptions(): ReactElement {
  const { t } = useTranslation();
  const { readingMode, textSize } = useRecords(profileOf);
  return (
    <>
      <ChoiceList
        label={t("reader.mode")}
        values={READING_MODES}
        chosen={readingMode}
        testIdOf={(mode) => `mode-${mode}`}
        nameOf={(mode) => t(`reader.modes.${mode}.name`)}
        detailOf={(mode) => t(`reader.modes.${mode}.detail`)}
        onChoose={(mode) => updateProfile({ readingMode: mode })}
      />
      <ChoiceChips
        label={t("reader.textSize")}
        values={TEXT_SIZES}
        chosen={textSize}
        testIdOf={(size) => `text-size-${size}`}
        nameOf={(size) => t(`reader.sizes.${size}`)}
        onChoose={(size) => updateProfile({ textSize: size })}
      />
    </>
  );
}

export function ReaderHeader({ session }: { session: ReadingSession }): ReactElement {
  const { t } = useTranslation();
  const hasVoice = useHasVoice();
  const [choosing, setChoosing] = useState(false);

  function chooseOptions(): void {
    session.closeSheet();
    setChoosing(true);
  }

  return (
    <Header middle={<NoVoiceNote />}>
      {hasVoice && <PlayControls session={session} />}
      <IconAction
        icon="keyWords"
        label={t("keyWords.title")}
        onPress={() => router.push(`/article/${session.article.id}/words`)}
        testID="open-key-words"
      />
      <IconAction
        icon="textSettings"
        label={t("reader.options")}
        onPress={chooseOptions}
        testID="reading-options"
      />
      <ModalSheet
        open={choosing}
        title={t("reader.options")}
        height={OPTIONS_HEIGHT}
        onClose={() => setChoosing(false)}
      >
        <ReadingOptions />
      </ModalSheet>
    </Header>
  );
}

const styles = StyleSheet.create({
  rate: { flexShrink: 1, minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
});
