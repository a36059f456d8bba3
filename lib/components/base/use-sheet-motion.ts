import type BottomSheet from "@gorhom/bottom-sheet";
import { useLayoutEffect, useRef, useState, type RefObject } from "react";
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
  onLayout: () => void;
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
  const wish = useRef({ open, granted: false });
  const [risen, setRisen] = useState(false);

  useLayoutEffect(() => {
    wish.current = { open, granted: false };
    request(sheet.current, open);
  }, [open]);

  function onRest(up: boolean): void {
    setRisen(up);
    if (up === wish.current.open) wish.current.granted = true;
    // The library's own onClose misses a drag that ends off the screen, and reports our own closing late.
    else if (wish.current.granted && !up) onClose();
    else request(sheet.current, wish.current.open);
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
    onLayout: () => request(sheet.current, wish.current.open),
  };
}
