import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Theme } from "../theme/theme";
import { useTheme } from "../theme/useTheme";
import { createLazyScreen } from "./createLazyScreen";
import { createLinkingProps } from "./createLinkingProps";
import { isTabName, TABS_ROUTE_NAME } from "./tabs";
import { navigationRef } from "./useAppNavigation";
import type { NavigationScope } from "./useNavigationScope";

const Stack = createNativeStackNavigator();
const TabNavigator = createLazyScreen(async () => ({
  default: (await import("../accountModules")).TabNavigator,
}));

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { background, card, text } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      background,
      card,
      text,
      primary: colors.accent,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}

export default function AppNavigator({ scope }: { scope: NavigationScope }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linkingProps = useMemo(() => createLinkingProps(scope), [scope]);

  return (
    <NavigationContainer
      {...linkingProps}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{
        formatter: (options) => (options?.title ? t("pageTitle", { title: options.title }) : t("appName")),
      }}
    >
      <Stack.Navigator initialRouteName={scope.homeRouteName} screenOptions={{ headerShown: false }}>
        {scope.homeRouteName === TABS_ROUTE_NAME && (
          <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        )}
        {scope.routes
          .filter(({ name }) => !isTabName(name))
          // When the current route is removed, the router falls back to the first screen.
          .sort(
            (left, right) =>
              Number(right.name === scope.homeRouteName) - Number(left.name === scope.homeRouteName),
          )
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
