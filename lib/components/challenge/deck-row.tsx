import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Deck } from "@/lib/rules/challenge/decks";
import type { Standing } from "@/lib/rules/challenge/standing";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Touch } from "../base/button";
import { Icon } from "../base/icon";
import { flex, Row } from "../base/layout";
import { AppText } from "../base/text";

/** Such as "80% right lately · 3 misses waiting". A deck that was never played has none. */
export function useStandingText({ accuracy, waiting }: Standing): string {
  const { t } = useTranslation();
  return [
    accuracy !== undefined && t("challenge.accuracy", { accuracy }),
    waiting > 0 && t(waiting === 1 ? "challenge.oneWaiting" : "challenge.waiting", { waiting }),
  ]
    .filter(Boolean)
    .join(" · ");
}

type Props = PropsWithChildren<{
  deck: Deck;
  standing: Standing;
  /** Shown until the deck has a standing. */
  about?: string;
  chosen: boolean;
  weakest?: boolean;
  onChoose: (deck: Deck) => void;
}>;

export function DeckRow({ deck, standing, about, chosen, weakest, onChoose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { accent, card, tint } = usePalette();
  const detail = useStandingText(standing) || about;
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(deck)}
      style={[styles.row, { backgroundColor: chosen ? tint : card, borderColor: chosen ? accent : card }]}
      testID={`challenge-deck-${deck}`}
    >
      <Icon name={deck === "words" ? "challenge" : deck} tone="accent" />
      <View style={flex.fill}>
        <Row wrap style={styles.name}>
          <AppText bold style={flex.shrink}>
            {t(`challenge.decks.${deck}`)}
          </AppText>
          {weakest && (
            <View style={[styles.tag, { backgroundColor: accent }]} testID="weakest-deck">
              <AppText variant="small" tone="onAccent">
                {t("challenge.suggested")}
              </AppText>
            </View>
          )}
        </Row>
        {children}
        {detail && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name={chosen ? "chosen" : "unchosen"} size={20} tone={chosen ? "accent" : "muted"} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  name: { rowGap: 0 },
  tag: { flexShrink: 1, paddingHorizontal: SPACE.s, borderRadius: RADIUS.sheet },
});
