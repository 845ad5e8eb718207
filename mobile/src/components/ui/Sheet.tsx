import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import { useIsWideLayout } from "../../theme/useIsWideLayout";
import ConfirmationHost from "../ConfirmationHost";
import AppModal from "./AppModal";
import AppText from "./AppText";
import FixedBar from "./FixedBar";
import FormScrollView from "./FormScrollView";
import IconButton from "./IconButton";
import ModalFrame from "./ModalFrame";

const MAX_SHEET_WIDTH = 560;

type Props = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
};

/** A bottom sheet on phones and a centred dialog in wide windows. */
export default function Sheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  if (!isVisible) return null;
  return (
    <AppModal isTransparent label={title} onClose={onClose}>
      <ModalFrame position={isWide ? "center" : "bottom"} maxWidth={MAX_SHEET_WIDTH} onClose={onClose}>
        <FixedBar style={styles.header}>
          <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
        </FixedBar>
        {isScrollable ? (
          <FormScrollView bodyStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer ? <FixedBar style={styles.footer}>{footer}</FixedBar> : null}
      </ModalFrame>
      <ConfirmationHost isInModal />
    </AppModal>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: spacing.xl },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  fixedContent: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
