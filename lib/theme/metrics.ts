import type { TextStyle } from "react-native";

export const SPACE = { xs: 4, s: 8, m: 12, l: 16 } as const;
export const RADIUS = { card: 8, sheet: 16, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const HEADER_HEIGHT = TOUCH_TARGET + SPACE.s;
export const COLUMN_WIDTH = 680;
export const MOTION_MS = { quick: 100, calm: 200 } as const;

export const ICON_FONT = "Icons";
export const READING_FONT = "Literata";

export function readingStyle(fontSize: number): TextStyle {
  return { fontFamily: READING_FONT, fontSize, lineHeight: Math.round(fontSize * 1.58) };
}
