import { router, useIsFocused, useNavigation } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { IconAction } from "./button";
import { Column, flex, Row } from "./layout";
import { ScreenOnTopContext } from "./tap-guard";
import { AppText } from "./text";
import { useKeys } from "./use-keys";

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type ScreenProps = PropsWithChildren<{
  tone?: Tone;
  /** The tab bar already clears the home indicator. */
  inTabs?: boolean;
  /** Called for any touch or key, for the study clock. */
  onInteraction?: () => void;
}>;

export function Screen({ tone = "page", inTabs, onInteraction, children }: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const navigation = useNavigation();
  useKeys(onInteraction);
  function noteTouch(): boolean {
    onInteraction?.();
    return false;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[flex.fill, { backgroundColor: usePalette()[tone] }, !focused && flex.outOfSight]}
    >
      <View
        role="main"
        style={[flex.fill, flex.clipped, { marginTop: top, marginBottom: inTabs ? 0 : bottom }]}
        onStartShouldSetResponderCapture={noteTouch}
      >
        <ScreenOnTopContext value={() => navigation.isFocused()}>{children}</ScreenOnTopContext>
      </View>
    </KeyboardAvoidingView>
  );
}

type HeaderProps = PropsWithChildren<{ title?: string; middle?: ReactNode }>;

/** A pushed screen's bar: back on the left, a centred title, and actions as children on the right. */
export function Header({ title, middle, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconAction icon="back" label={t("common.back")} onPress={goBack} testID="back" />
      <View style={flex.fill}>
        {title ? (
          <AppText variant="heading" centred>
            {title}
          </AppText>
        ) : (
          middle
        )}
      </View>
      {children ?? <View style={styles.balance} />}
    </Row>
  );
}

export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="xs" style={[styles.header, styles.tabHeader]}>
      <AppText variant="title" style={flex.fill}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function Body(props: ScrollViewProps): ReactElement {
  // Focusable, so that a keyboard can scroll a page with no controls in it.
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.body}
      tabIndex={0}
      {...props}
    />
  );
}

/** Keeps a screen's main action in thumb reach, under its scrolling body. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <Column style={[styles.footer, { borderColor: usePalette().line }]}>{children}</Column>;
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.xs },
  tabHeader: { paddingLeft: SPACE.l },
  balance: { width: TOUCH_TARGET },
  body: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, borderTopWidth: StyleSheet.hairlineWidth },
});
