import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Sentence } from "@/lib/rules/content";
import { SPACE } from "@/lib/theme/metrics";
import { Button } from "../base/button";
import { Icon } from "../base/icon";
import { Card, flex, Row } from "../base/layout";
import { AppText } from "../base/text";
import { ROLE_TONES, showsRoles } from "./phrase-look";
import { PhrasePairs } from "./phrase-pairs";
import { TurkishText, useCover, type SelectionProps } from "./turkish-text";

const ROLES = ["subject", "verb", "subject-verb"] as const;

/** Which sentence this is, and what its colours mean. */
function Caption({
  session,
  selection: { sentence },
  asPairs,
}: SelectionProps & { asPairs: boolean }): ReactElement {
  const { t } = useTranslation();
  const trail = useStore(session.view, (view) => view.trail);
  const stop = trail?.indexOf(sentence.index) ?? -1;
  const roles = ROLES.filter((role) => sentence.phrases.some((phrase) => phrase.role === role));
  return (
    <Row wrap gap="m" style={styles.caption}>
      {!asPairs &&
        showsRoles(session.article.level) &&
        roles.map((role) => (
          <AppText key={role} tone={ROLE_TONES[role]} bold style={styles.fine} testID={`role-${role}`}>
            {t(`roles.${role}`)}
          </AppText>
        ))}
      <Row gap="xs" style={styles.position}>
        {trail && (
          <AppText tone="accent" bold style={styles.fine} testID="reviewing">
            {t("sheet.reviewing")}
          </AppText>
        )}
        {(!trail || stop >= 0) && (
          <AppText tone="muted" style={styles.fine} testID="sentence-position">
            {trail
              ? `${stop + 1} / ${trail.length}`
              : `${sentence.index + 1} / ${session.body.sentences.length}`}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

function Note({ structure, text }: NonNullable<Sentence["note"]>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={[flex.top, styles.note]} testID="sentence-note">
      <Icon name="note" size={18} tone="accent" />
      <AppText variant="small" lang="tr" style={flex.fill}>
        <AppText variant="small" tone="accent" bold>
          {`${t(`structures.${structure}`)}  `}
        </AppText>
        {text}
      </AppText>
    </Row>
  );
}

export function SentenceMeaning({ session, selection }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const asPairs = useStore(session.view, (view) => view.asPairs);
  const anyCovered = useCover(selection)();
  const { note } = selection.sentence;
  const Meaning = asPairs ? PhrasePairs : TurkishText;
  return (
    <>
      <Card gap="xs" style={styles.card}>
        <Meaning session={session} selection={selection} />
        <Caption session={session} selection={selection} asPairs={asPairs} />
      </Card>
      {anyCovered ? (
        <Button
          kind="secondary"
          icon="reveal"
          label={t("sheet.revealAll")}
          onPress={session.uncoverAll}
          testID="reveal-all"
        />
      ) : (
        note && <Note {...note} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  caption: { rowGap: 0 },
  position: { marginLeft: "auto" },
  fine: { fontSize: 12, lineHeight: 16 },
  note: { paddingHorizontal: SPACE.m },
});
