import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Platform, useColorScheme, useWindowDimensions } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import ConfirmationHost from "./components/ConfirmationHost";
import { createLazyComponent } from "./components/createLazyComponent";
import ToastHost from "./components/ToastHost";
import AppNavigator from "./navigation/AppNavigator";
import CrashFallback from "./navigation/CrashFallback";
import { useNavigationScope } from "./navigation/useNavigationScope";
import { usePreferencesStore } from "./store/preferencesStore";
import { useSessionStore } from "./store/sessionStore";
import { createTheme, type Theme } from "./theme/theme";
import { ThemeContext } from "./theme/useTheme";

const UserServicesHost = createLazyComponent(
  async () => ({ default: (await import("./accountModules")).UserServicesHost }),
  null,
);

function useSelectedTheme(): Theme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = usePreferencesStore(({ theme }) => (theme === "system" ? systemScheme : theme));
  const audience = useSessionStore(({ profile }) =>
    profile && profile.role !== "driver" ? "staff" : "driver",
  );
  const { fontScale } = useWindowDimensions();
  return useMemo(() => createTheme(colorScheme, audience, fontScale), [colorScheme, audience, fontScale]);
}

export default function App(): ReactElement | null {
  const { language } = useTranslation().i18n;
  const theme = useSelectedTheme();
  const scope = useNavigationScope();
  const isUserActive = useSessionStore(({ status }) => status === "active");
  const isReady = usePreferencesStore(({ isLoaded }) => isLoaded) && scope !== null;

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    void setBackgroundColorAsync(theme.colors.background);
    if (Platform.OS !== "web") return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme.isDark ? "dark" : "light";
  }, [isReady, theme, language]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={theme.isDark ? "light" : "dark"} />
        <ErrorBoundary key={scope.key} FallbackComponent={CrashFallback}>
          {isUserActive && <UserServicesHost />}
          {/* A nested provider reports a top inset of 0 while the sync banner covers the status bar. */}
          <SafeAreaProvider>
            <AppNavigator scope={scope} />
          </SafeAreaProvider>
        </ErrorBoundary>
        <ConfirmationHost />
        <ToastHost />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
