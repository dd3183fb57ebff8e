import { TabBar, type TabName } from "@berapa/ui/shell/tab-bar";
import { IsScreenFocusedContext } from "@berapa/ui/states/is-screen-focused-context";
import { useIsFocused } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactElement } from "react";

/** Scan is the index route; every other route has the name of its tab. */
const SCAN_ROUTE_NAME = "index";

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const routeName = state.routes[state.index]?.name;
  const activeTab = routeName === SCAN_ROUTE_NAME ? "scan" : (routeName as TabName);

  function handleSelectTab(tabName: TabName): void {
    navigation.navigate(tabName === "scan" ? SCAN_ROUTE_NAME : tabName);
  }

  return <TabBar activeTab={activeTab} onSelectTab={handleSelectTab} />;
}

function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    />
  );
}
