import { useCallback, useEffect, useRef } from "react";
import { readClock, startClock, touchClock, type StudyClock } from "@/lib/rules/study-clock";
import { recordStudyTime } from "@/lib/state/study-actions";
import { useOnScreen } from "./use-on-screen";

/** The most study time that a crash can cost. */
const STORE_EVERY_MS = 15_000;

/** Counts study time while the screen shows. Call the result on every interaction. */
export function useStudyClock(): () => void {
  const onScreen = useOnScreen();
  const clock = useRef<StudyClock>(undefined);

  const advance = useCallback((rule: typeof readClock) => {
    if (!clock.current) return;
    const next = rule(clock.current, Date.now());
    clock.current = next.clock;
    if (next.studied) recordStudyTime(next.studied);
  }, []);

  useEffect(() => {
    if (!onScreen) return;
    clock.current = startClock(Date.now());
    const timer = setInterval(() => advance(readClock), STORE_EVERY_MS);
    return () => {
      clearInterval(timer);
      advance(readClock);
      clock.current = undefined;
    };
  }, [onScreen, advance]);

  return useCallback(() => advance(touchClock), [advance]);
}
