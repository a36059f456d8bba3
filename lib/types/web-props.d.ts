import "react-native";

// Props and styles that react-native-web understands and phones ignore.
declare module "react-native" {
  interface ScrollViewProps {
    onWheel?: () => void;
  }
  interface ViewStyle {
    visibility?: "hidden";
    contain?: "strict" | "layout";
    overflowAnchor?: "none";
  }
  interface TextStyle {
    whiteSpace?: "pre-wrap";
    overflowWrap?: "break-word";
    textDecorationThickness?: string;
    textUnderlineOffset?: string;
  }
}
