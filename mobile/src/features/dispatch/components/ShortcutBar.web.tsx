import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useHotkeys } from "react-hotkeys-hook";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { createStyleHook } from "../../../theme/createStyleHook";
import { BOARD_SHORTCUTS } from "../boardShortcuts";
import type { ShortcutBarProps } from "./ShortcutBar";

interface ShortcutProps {
  shortcut: (typeof BOARD_SHORTCUTS)[number];
  onTrigger: () => void;
}

/** Shift is allowed, because several layouts need it to type "/". */
function isReservedEvent(event: KeyboardEvent): boolean {
  return (
    event.ctrlKey || event.metaKey || event.altKey || document.querySelector('[aria-modal="true"]') !== null
  );
}

function Shortcut({ shortcut, onTrigger }: ShortcutProps): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const isFocused = useIsFocused();
  useHotkeys(
    shortcut.keys,
    (event) => {
      event.preventDefault();
      onTrigger();
    },
    { enabled: isFocused, useKey: true, ignoreModifiers: true, ignoreEventWhen: isReservedEvent },
  );
  return (
    <View style={styles.shortcut}>
      <AppText variant="caption" style={styles.key}>
        {shortcut.hint}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t(`shortcuts.${shortcut.command}`)}
      </AppText>
    </View>
  );
}

/** Binds the board's keyboard shortcuts and lists them. */
export default function ShortcutBar({ commands, isDispatcher }: ShortcutBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {BOARD_SHORTCUTS.filter((shortcut) => isDispatcher || !("isDispatcherOnly" in shortcut)).map(
        (shortcut) => (
          <Shortcut key={shortcut.command} shortcut={shortcut} onTrigger={commands[shortcut.command]} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  shortcut: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  key: {
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
    textAlign: "center",
    borderWidth: 1,
    borderRadius: spacing.xs,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
