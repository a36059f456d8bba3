import { createContext, use, useEffect, useId, useRef } from "react";

/** From one lift of the finger to the next: a gap of up to 300 ms, and the second touch itself. */
export const DOUBLE_TAP_MS = 450;
/** Less than the distance between the middles of two neighbouring controls. */
export const DOUBLE_TAP_REACH = 40;

/** A press by key or screen reader has no place. Phones spell the time one way, and browsers the other. */
export type TapEvent = {
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; timeStamp?: number };
};

type Tap = { x: number; y: number; time: number };

let lastTap: (Tap & { control: string }) | undefined;

function tapOf(event?: TapEvent): Tap | undefined {
  const { pageX: x = 0, pageY: y = 0, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // The event's own time, since a slow render after the first tap delays the handling of the second.
  const time = timestamp ?? timeStamp;
  return (x || y) && time !== undefined ? { x, y, time } : undefined;
}

/**
 * False for the second half of a double tap that has landed on another control than the first did.
 * `Touch` asks this itself; pressable text asks it directly, with one name for a whole page.
 */
export function acceptTap(control: string, event?: TapEvent): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  if (lastTap && lastTap.control !== control) {
    const soon = Math.abs(tap.time - lastTap.time) < DOUBLE_TAP_MS;
    if (soon && Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_REACH) return false;
  }
  lastTap = { ...tap, control };
  return true;
}

/** Whether the screen around a control is the top one. On a phone it can be touched until it has slid away. */
export const ScreenOnTopContext = createContext<() => boolean>(() => true);

export type TapGuardProps = {
  /** What the control acts on, if that can change under the finger. It counts as another control once it has. */
  subject?: string | number;
  /** It appeared with no tap, as when time runs out, so it ignores a finger that was already on its way. */
  sudden?: boolean;
};

/** Says whether a press on this control was meant for it. */
export function useTapGuard({ subject, sudden }: TapGuardProps): (event?: TapEvent) => boolean {
  const id = useId();
  const isOnTop = use(ScreenOnTopContext);
  const appearedAt = useRef(-Infinity);
  useEffect(() => {
    if (sudden) appearedAt.current = performance.now();
  }, [sudden, subject]);

  return (event) => {
    const tooSoon = tapOf(event) && performance.now() - appearedAt.current < DOUBLE_TAP_MS;
    return !tooSoon && isOnTop() && acceptTap(`${id} ${subject}`, event);
  };
}
