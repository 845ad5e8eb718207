import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useProfile } from "../store/sessionStore";
import { useIsWideLayout } from "../theme/useIsWideLayout";
import { listRoutes } from "./routes";
import TabBar from "./TabBar";
import { TABS_BY_ROLE } from "./tabs";

const Tabs = createBottomTabNavigator();

export default function TabNavigator(): ReactElement {
  const { role } = useProfile();
  const isWide = useIsWideLayout();
  const routes = TABS_BY_ROLE[role].flatMap((tabName) =>
    listRoutes(role).filter(({ name }) => name === tabName),
  );
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
    >
      {routes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
