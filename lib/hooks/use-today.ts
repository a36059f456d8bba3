import { dayOf, type Day } from "@/lib/rules/days";
import { useClock } from "@/lib/state/clock";

export function useToday(): Day {
  return useClock(({ now }) => dayOf(now));
}
