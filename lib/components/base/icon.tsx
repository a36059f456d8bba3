import { createIconSet } from "@react-native-vector-icons/common";
import fontSource from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { memo, type ReactElement } from "react";
import glyphs from "@/generated/glyphs.json";
import { usePalette, type Tone } from "@/lib/theme/palette";

const Glyph = createIconSet(glyphs, {
  postScriptName: "MaterialDesignIcons",
  fontFileName: "MaterialDesignIcons.ttf",
  fontSource,
});

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; tone?: Tone };

export const Icon = memo(function Icon({ name, size = 24, tone = "text" }: Props): ReactElement {
  // The box is fixed, so nothing moves when the icon font arrives.
  const box = { width: size, height: size, lineHeight: size };
  return <Glyph name={name} size={size} color={usePalette()[tone]} style={box} aria-hidden />;
});
