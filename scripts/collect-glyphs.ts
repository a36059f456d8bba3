// The icon font's full table of 7,000 names would slow every launch, so the app gets only its own.
import { writeFileSync } from "node:fs";
import allGlyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { ICON_NAMES } from "@/lib/theme/icon-names";

const glyphs = Object.fromEntries(
  Object.entries(ICON_NAMES).map(([name, glyph]) => [name, allGlyphs[glyph]]),
);
writeFileSync("generated/glyphs.json", JSON.stringify(glyphs));
