import type BottomSheet from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, type RefObject } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const UP = 0;
const DOWN = -1;
const NEAR = 0.01;
const FRAMES_TO_SETTLE = 3;

type SheetMotion = { sheet: RefObject<BottomSheet | null>; position: SharedValue<number> };

/** Keeps a sheet where `open` says, and calls `onClose` when the learner drags it away. */
export function useSheetMotion(open: boolean, onClose: () => void): SheetMotion {
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(DOWN);
  const restingOpen = useSharedValue(false);

  // The library drops a request that comes before layout or on the heels of another, so it is repeated.
  useLayoutEffect(() => {
    let frame = 0;
    function move(framesInPlace: number): void {
      if (framesInPlace === FRAMES_TO_SETTLE) return restingOpen.set(open);
      if (open) sheet.current?.snapToIndex(UP);
      else sheet.current?.close();
      const inPlace = Math.abs(position.get() - (open ? UP : DOWN)) < NEAR;
      frame = requestAnimationFrame(() => move(inPlace ? framesInPlace + 1 : 0));
    }
    restingOpen.set(false);
    move(0);
    return () => cancelAnimationFrame(frame);
  }, [open, position, restingOpen]);

  // The library's own onClose misses a drag that ends off the screen, and reports our own closing late.
  useAnimatedReaction(
    () => restingOpen.get() && position.get() < DOWN + NEAR,
    (draggedAway, before) => {
      if (draggedAway && !before) scheduleOnRN(onClose);
    },
  );

  return { sheet, position };
}
