import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, RefreshControl, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { createStyleHook } from "../theme/createStyleHook";
import { showToast } from "./feedback/toast";
import ScreenHeader from "./ScreenHeader";
import FixedBar from "./ui/FixedBar";
import FormScrollView from "./ui/FormScrollView";
import IconButton from "./ui/IconButton";

type Props = {
  /** Also the page title on the web. */
  title: string;
  subtitle?: string;
  variant?: "tab" | "pushed";
  headerRight?: ReactNode;
  /** Stays below the title while the body scrolls. */
  headerContent?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Pass false when `children` is a list or a map; the body then has no padding. */
  isScrollable?: boolean;
  isScrollEnabled?: boolean;
  isFullWidth?: boolean;
  /** Pull-to-refresh on phones and a header button on the web. */
  onRefresh?: () => Promise<unknown>;
  onBack?: () => void;
  children?: ReactNode;
};

export default function Screen({
  title,
  subtitle,
  variant = "pushed",
  headerRight,
  headerContent,
  footer,
  isScrollable = true,
  isScrollEnabled = true,
  isFullWidth = false,
  onRefresh,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { goBack } = useAppNavigation();
  const screenNavigation = useContext(NavigationContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useEffect(() => screenNavigation?.setOptions({ title }), [screenNavigation, title]);

  const isWeb = Platform.OS === "web";
  const columnStyle = !isFullWidth && styles.column;
  // The tab bar covers the bottom inset of a tab screen.
  const bottomInset = variant === "tab" ? 0 : insets.bottom;
  const bodyInsetStyle = { marginBottom: footer ? 0 : bottomInset };

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.()
      .catch(() => showToast({ tone: "warning", message: t("errors.unreachable") }))
      .finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader
        {...{ variant, title, subtitle, columnStyle }}
        onBack={onBack ?? goBack}
        actions={
          <>
            {onRefresh && isWeb && (
              <IconButton
                variant="outlined"
                icon="refresh"
                label={t("actions.refresh")}
                isDisabled={isRefreshing}
                onPress={handleRefresh}
              />
            )}
            {headerRight}
          </>
        }
      >
        {headerContent}
      </ScreenHeader>
      {isScrollable ? (
        <FormScrollView
          scrollEnabled={isScrollEnabled}
          bodyStyle={[styles.scrollBody, columnStyle, bodyInsetStyle]}
          refreshControl={
            onRefresh && !isWeb ? (
              <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
            ) : undefined
          }
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedBody, columnStyle, bodyInsetStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <FixedBar style={[styles.footerContent, columnStyle]}>{footer}</FixedBar>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: "100%", maxWidth: sizes.content, alignSelf: "center" },
  scrollBody: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  fixedBody: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
