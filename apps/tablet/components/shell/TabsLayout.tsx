import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { InsetsTaken } from "./InsetsTaken";
import { TABS, TabBar } from "./TabBar";

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <InsetsTaken edge="bottom">{children}</InsetsTaken>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
