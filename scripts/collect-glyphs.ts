// The icon font has 7,000 icons in 1.3 MB, so the app gets a copy with only its own.
import { readFileSync, writeFileSync } from "node:fs";
import allGlyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import subsetFont from "subset-font";
import { ICON_NAMES } from "@/lib/theme/icon-names";

const glyphs = Object.fromEntries(
  Object.entries(ICON_NAMES).map(([name, glyph]) => [name, String.fromCodePoint(allGlyphs[glyph])]),
);
writeFileSync("generated/glyphs.json", JSON.stringify(glyphs));

const wholeFont =
  require.resolve("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
void subsetFont(readFileSync(wholeFont), Object.values(glyphs).join("")).then((font) =>
  writeFileSync("generated/icons.ttf", font),
);
