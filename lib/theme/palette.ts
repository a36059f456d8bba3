import { createContext, use } from "react";

const LIGHT = {
  page: "#eeeef2",
  card: "#ffffff",
  line: "#d8d8e0",
  text: "#1b1b20",
  muted: "#62626b",
  accent: "#8418d8",
  onAccent: "#ffffff",
  tint: "#ecdcfb",
  well: "#f3f3f6",
  spoken: "#fdeeb3",
  selected: "#f3eefa",
  lit: "#e2c9fb",
  subject: "#0a5a96",
  verb: "#943605",
  right: "#11632a",
  rightTint: "#d5f3d8",
  wrong: "#a30f3b",
  wrongTint: "#fbdde4",
  scrim: "#00000066",
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

const DARK: Palette = {
  page: "#09090b",
  card: "#1a1a1f",
  line: "#34343d",
  text: "#ededf2",
  muted: "#9c9ca6",
  accent: "#c583ff",
  onAccent: "#1c0533",
  tint: "#35204b",
  well: "#26262d",
  spoken: "#40350d",
  selected: "#2b2735",
  lit: "#4d2b75",
  subject: "#8ccbff",
  verb: "#ffb783",
  right: "#7fe39a",
  rightTint: "#12301b",
  wrong: "#ff9db3",
  wrongTint: "#3a1220",
  scrim: "#000000a6",
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}
