import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore, type StoreApi } from "zustand";
import { usePalette } from "@/lib/theme/palette";

/** How far the page has scrolled. It alone is drawn again on a scroll. */
export function ProgressLine({ progress }: { progress: StoreApi<number> }): ReactElement {
  const { well, accent } = usePalette();
  const scaleX = useStore(progress, (fraction) => Math.max(0, Math.min(1, fraction)));
  return (
    <View style={{ backgroundColor: well }}>
      <View
        style={[styles.line, { backgroundColor: accent, transform: [{ scaleX }] }]}
        testID="reading-progress"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 3, transformOrigin: "left" },
});
