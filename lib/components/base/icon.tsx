import type { ReactElement } from "react";
import { Text } from "react-native";
import glyphs from "@/generated/glyphs.json";
import { ICON_FONT } from "@/lib/theme/metrics";
import { usePalette, type Tone } from "@/lib/theme/palette";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 24, tone = "text" }: Props): ReactElement {
  const color = usePalette()[tone];
  // The box is fixed, so nothing moves when the icon font arrives.
  const style = { width: size, height: size, lineHeight: size, fontSize: size, fontFamily: ICON_FONT, color };
  return (
    <Text style={style} allowFontScaling={false} selectable={false} aria-hidden>
      {glyphs[name]}
    </Text>
  );
}
