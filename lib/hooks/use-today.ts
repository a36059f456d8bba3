import { dayOf, type Day } from "@/lib/rules/days";
import { useDevice } from "@/lib/state/device";

export function useToday(): Day {
  return useDevice(({ now }) => dayOf(now));
}
