import "react-native";

// Props and styles that react-native-web understands and phones ignore.
declare module "react-native" {
  interface TextProps {
    lang?: "en" | "tr";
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
