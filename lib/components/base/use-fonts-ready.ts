import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { useFonts } from "expo-font";
import { Platform } from "react-native";
import icons from "@/generated/icons.ttf";
import { ICON_FONT, READING_FONT } from "@/lib/theme/metrics";

/** A phone measures text once, so it waits for the fonts. A browser swaps them in when they arrive. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ [READING_FONT]: Literata_400Regular, [ICON_FONT]: icons });
  return Platform.OS === "web" || loaded || error !== null;
}
