import { useSegments } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/metrics";
import { usePalette } from "@/lib/theme/palette";
import { announce } from "./announce";
import { Touch } from "./button";
import { Row } from "./layout";
import { AppText } from "./text";

const SHOW_MS = { plain: 2500, withAction: 6000 };

export type Toast = { text: string; action?: { label: string; run: () => void } };

const useToast = create<{ toast?: Toast }>(() => ({}));

export function showToast(text: string, action?: Toast["action"]): Toast {
  const toast = { text, action };
  useToast.setState({ toast });
  announce(text);
  return toast;
}

export function isShowing(toast: Toast): boolean {
  return useToast.getState().toast === toast;
}

function hideToast(): void {
  useToast.setState({ toast: undefined });
}

/** At the top, since the foot of most screens holds a sheet or the dock: over a tab's title, or under Back. */
export function ToastHost(): ReactElement {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  const palette = usePalette();
  const inTabs = useSegments()[0] === "(tabs)";
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOW_MS.withAction : SHOW_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + (inTabs ? SPACE.xs : TOUCH_TARGET + SPACE.m) }]}>
      {toast && (
        <Row
          style={[styles.toast, !action && styles.seeThrough, { backgroundColor: palette.text }]}
          testID="toast"
        >
          <AppText variant="small" tone="card" style={styles.text}>
            {toast.text}
          </AppText>
          {action && (
            <Touch
              style={styles.action}
              onPress={() => {
                hideToast();
                action.run();
              }}
            >
              <AppText variant="small" tone="tint" bold centred>
                {action.label}
              </AppText>
            </Touch>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: SPACE.m, right: SPACE.m, pointerEvents: "box-none" },
  toast: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.card },
  seeThrough: { pointerEvents: "none" },
  text: { flex: 1, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  action: { minHeight: TOUCH_TARGET, maxWidth: "45%", justifyContent: "center", paddingHorizontal: SPACE.m },
});
