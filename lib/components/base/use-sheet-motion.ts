import type BottomSheet from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import { useWindowDimensions, type ViewProps } from "react-native";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const UP = 0;
const DOWN = -1;
const NEAR = 0.001;

type SheetMotion = {
  sheet: RefObject<BottomSheet | null>;
  position: SharedValue<number>;
  /** Open, or still sliding away. */
  showing: boolean;
  /** For the sheet's content, which gets its height once the library is ready for requests. */
  contentProps: ViewProps;
};

function request(sheet: BottomSheet | null, open: boolean): void {
  if (open) sheet?.snapToIndex(UP);
  else sheet?.close();
}

/**
 * Keeps a sheet where `open` says, and calls `onClose` when the learner drags it away. The library drops a
 * request that comes before layout or on the heels of another, so it is made again after layout, and if
 * the sheet comes to rest at the wrong end.
 */
export function useSheetMotion(open: boolean, onClose: () => void): SheetMotion {
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(DOWN);
  const wish = useRef({ open, touched: false });
  const [risen, setRisen] = useState(false);

  // A window that shrinks leaves the sheet below its edge for a moment, which must not pass for a drag.
  const { height } = useWindowDimensions();
  useLayoutEffect(() => {
    wish.current = { open, touched: false };
    request(sheet.current, open);
  }, [open, height]);

  function onRest(up: boolean): void {
    setRisen(up && wish.current.open);
    if (up === wish.current.open) return;
    // The library's own onClose misses a drag that ends off the screen, and reports our own closing late.
    if (wish.current.touched && !up) onClose();
    else request(sheet.current, wish.current.open);
  }

  function noteTouch(): boolean {
    wish.current.touched = true;
    return false;
  }

  useAnimatedReaction(
    () => position.get(),
    (now, before) => {
      const atRest = now > UP - NEAR || now < DOWN + NEAR;
      if (atRest && before !== null && now !== before) scheduleOnRN(onRest, now > UP - NEAR);
    },
  );

  return {
    sheet,
    position,
    showing: open || risen,
    contentProps: {
      onLayout: () => request(sheet.current, wish.current.open),
      onStartShouldSetResponderCapture: noteTouch,
    },
  };
}
