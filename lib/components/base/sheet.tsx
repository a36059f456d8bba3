import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { useIsFocused } from "expo-router";
import {
  useEffect,
  useId,
  useState,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWording } from "@/lib/i18n";
import { MOTION_MS, RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { IconAction } from "./button";
import { flex, Row } from "./layout";
import { Footer } from "./screen";
import { acceptTap } from "./tap-guard";
import { AppText } from "./text";
import { useEscape } from "./use-keys";
import { useSheetMotion } from "./use-sheet-motion";

const HANDLE_HEIGHT = 12;
const ANIMATION = { duration: MOTION_MS.quick, easing: Easing.out(Easing.exp) };
/** Leaves sideways swipes to the content. */
const DRAG_FROM: [number, number] = [-10, 10];

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[style, styles.background, { backgroundColor: palette.card, borderColor: palette.line }]} />
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: usePalette().line }]} />
    </View>
  );
}

type SheetProps = PropsWithChildren<{ open: boolean; height: number; onClose: () => void }>;

/** Stays mounted while closed, which makes it open in a third of the time that a modal sheet takes. */
export function Sheet({ open, height, onClose, children }: SheetProps): ReactElement {
  const snapPoints = useMemo(() => [height], [height]);
  const [firstIndex] = useState(open ? 0 : -1);
  const { sheet, position } = useSheetMotion(open, onClose);

  return (
    <BottomSheet
      ref={sheet}
      index={firstIndex}
      animatedIndex={position}
      // Leaves clipping to the screen: the library's own clip can be scrolled on the web.
      detached
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableOverDrag={false}
      activeOffsetY={DRAG_FROM}
      animationConfigs={ANIMATION}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {children}
    </BottomSheet>
  );
}

export function SheetHeader({ open, onClose, children }: Omit<SheetProps, "height">): ReactElement {
  const { t } = useWording();
  return (
    <Row gap="xs" style={styles.header}>
      {children}
      <IconAction
        icon="close"
        label={t("common.close")}
        onPress={onClose}
        testID={open ? "sheet-close" : undefined}
      />
    </Row>
  );
}

type ModalProps = PropsWithChildren<{
  open: boolean;
  title: string;
  height: number;
  onClose: () => void;
  footer?: ReactNode;
}>;

/** A sheet of choices over a dimmed screen, tab bar included. */
export function ModalSheet({
  open,
  title,
  height,
  onClose,
  footer,
  children,
}: ModalProps): ReactElement | null {
  const name = useId();
  const { scrim } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const tallest = useWindowDimensions().height * 0.9 - top;
  useEscape(open, onClose);
  useEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);
  const leftBehind = !useIsFocused() && open;
  useEffect(() => {
    if (leftBehind) onClose();
  }, [leftBehind, onClose]);
  if (!open) return null;

  return (
    <Portal name={name}>
      <View
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          style={[flex.fill, { backgroundColor: scrim }]}
          onPress={(event) => acceptTap("scrim", event) && onClose()}
          aria-hidden
          tabIndex={-1}
        />
        <Sheet open height={Math.min(tallest, height + bottom)} onClose={onClose}>
          <View style={[flex.fill, { paddingBottom: bottom }]}>
            <SheetHeader open onClose={onClose}>
              <AppText variant="heading" style={flex.fill}>
                {title}
              </AppText>
            </SheetHeader>
            <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>
            {footer && <Footer>{footer}</Footer>}
          </View>
        </Sheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  grip: { width: 36, height: 4, borderRadius: RADIUS.pill },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
});
