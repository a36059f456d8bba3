import "react-native";

// Props and styles that react-native-web understands and phones ignore.
declare module "react-native" {
  interface TextProps {
    lang?: "en" | "tr";
    "aria-current"?: "true";
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface ScrollViewProps {
    onWheel?: () => void;
  }
  interface ViewStyle {
    visibility?: "hidden";
  }
  interface TextStyle {
    textDecorationThickness?: string;
    textUnderlineOffset?: string;
  }
}
