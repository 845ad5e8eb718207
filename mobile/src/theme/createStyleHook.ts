import { StyleSheet } from "react-native";
import type { Theme } from "./theme";
import { useTheme } from "./useTheme";

/** Returns a hook whose style sheet is built once per theme and shared by all component instances. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
}
