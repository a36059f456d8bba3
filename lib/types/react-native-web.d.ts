// The library ships no types. This is the one export that the app takes from it by name.
declare module "react-native-web" {
  import type { ReactElement } from "react";

  export function unstable_createElement(tag: string, props: Record<string, unknown>): ReactElement;
}
