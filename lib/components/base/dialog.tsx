import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { Card, flex } from "./layout";
import { AppText } from "./text";

type Props = PropsWithChildren<{ title: string; text: string; onDismiss: () => void }>;

/** A question that must be answered. Its children are the answers. */
export function Prompt({ title, text, onDismiss, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[flex.fill, { backgroundColor: usePalette().scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <AppText variant="heading">{title}</AppText>
            <AppText>{text}</AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.l },
  card: { width: "100%", maxWidth: 400, borderRadius: RADIUS.sheet },
});
