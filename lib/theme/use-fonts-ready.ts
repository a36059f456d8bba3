import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { useFonts } from "expo-font";
import { Platform } from "react-native";
import { READING_FONT } from "./metrics";

/** A phone measures text once, so it waits for the font. A browser swaps it in when it arrives. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({ [READING_FONT]: Literata_400Regular });
  return Platform.OS === "web" || loaded || error !== null;
}
