import type { Band } from "../level-standards";
import type { FieldPath, Finding } from "../problem";

/** A rule that is broken gives its cause; one that holds gives `false`. */
export type Verdict = string | false;

export function outside(name: string, value: number, [low, high]: Band): Verdict {
  return (value < low || value > high) && `${name} is ${Number(value.toFixed(2))}, outside ${low}–${high}`;
}

export function findingsAt(path: FieldPath, verdicts: readonly Verdict[]): Finding[] {
  return verdicts.flatMap((cause) => (cause ? [{ path, cause }] : []));
}
