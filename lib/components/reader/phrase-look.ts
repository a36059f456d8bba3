import type { TextStyle } from "react-native";
import type { Phrase } from "@/lib/rules/content";
import { levelRank, type Level } from "@/lib/rules/taxonomy";
import type { Palette } from "@/lib/theme/palette";

export const ROLE_TONES = { subject: "subject", verb: "verb", "subject-verb": "verb" } as const;

/** Below B1 a sentence is little more than its subject and verb, so colouring them would colour it all. */
export function showsRoles(level: Level): boolean {
  return levelRank(level) >= levelRank("B1");
}

/** A phrase looks the same in both languages. Only colours change, so that no line wraps anew. */
export function phraseLook(phrase: Phrase, lit: boolean, withRole: boolean, palette: Palette): TextStyle {
  return {
    ...(lit && { backgroundColor: palette.lit }),
    ...(withRole && phrase.role && { color: palette[ROLE_TONES[phrase.role]] }),
  };
}
