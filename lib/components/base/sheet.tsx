import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { useIsFocused } from "expo-router";
import {
  useEffect,
  useId,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION_MS, RADIUS, SPACE } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";
import { IconAction } from "./button";
import { flex, Row } from "./layout";
import { Footer } from "./screen";
import { acceptTap } from "./tap-guard";
import { AppText } from "./text";
import { useEscape } from "./use-keys";
import { useSheetMotion } from "./use-sheet-motion";

const ANIMATION = { duration: MOTION_MS.quick, easing: Easing.out(Easing.exp) };
/** Leaves sideways swipes to the content. */
const DRAG_FROM: [number, number] = [-10, 10];

type SheetProps = PropsWithChildren<{ open: boolean; height: number; tone?: Tone; onClose: () => void }>;

/** Stays mounted while closed, which makes it open in a third of the time that a modal sheet takes. */
export function Sheet({ open, height, tone = "card", onClose, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const [firstIndex] = useState(open ? 0 : -1);
  const { sheet, position, showing, contentProps } = useSheetMotion(open, onClose);

  // The library leaves a closed sheet where it was when the window grows, so that one is hidden.
  return (
    <View style={[styles.layer, !showing && styles.hidden]}>
      <BottomSheet
        ref={sheet}
        index={firstIndex}
        animatedIndex={position}
        // Leaves clipping to the screen: the library's own clip can be scrolled on the web.
        detached
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        activeOffsetY={DRAG_FROM}
        animationConfigs={ANIMATION}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
      >
        <View
          {...contentProps}
          style={[styles.surface, { backgroundColor: palette[tone], borderColor: palette.line }]}
        >
          <View style={[styles.grip, { backgroundColor: palette.line }]} />
          <View style={flex.fill}>{children}</View>
        </View>
      </BottomSheet>
    </View>
  );
}

export function SheetClose(
  props: Pick<ComponentProps<typeof IconAction>, "onPress" | "style" | "testID">,
): ReactElement {
  const { t } = useTranslation();
  return <IconAction icon="close" label={t("common.close")} testID="sheet-close" {...props} />;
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
            <Row gap="xs" style={styles.header}>
              <AppText variant="heading" style={flex.fill}>
                {title}
              </AppText>
              <SheetClose onPress={onClose} />
            </Row>
            <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>
            {footer && <Footer>{footer}</Footer>}
          </View>
        </Sheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  hidden: Platform.select({ web: { visibility: "hidden" }, default: { opacity: 0, pointerEvents: "none" } }),
  surface: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  grip: { alignSelf: "center", marginTop: SPACE.s - 2, width: 36, height: 4, borderRadius: RADIUS.pill },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
});
