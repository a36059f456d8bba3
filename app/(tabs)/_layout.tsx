import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar } from "@/lib/components/shell/tab-bar";
import { usePalette } from "@/lib/theme/palette";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: usePalette().page } }}
    />
  );
}
