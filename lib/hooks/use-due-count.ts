import { dueOn } from "@/lib/rules/saved-words";
import { useRecords } from "@/lib/state/records";
import { useWhileFocused } from "./use-on-screen";
import { useToday } from "./use-today";

export function useDueCount(): number {
  const words = useWhileFocused(useRecords((records) => records.words));
  const today = useToday();
  return [...words.values()].filter(dueOn(today)).length;
}
