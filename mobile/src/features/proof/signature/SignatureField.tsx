import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import FieldFrame from "../../../components/ui/FieldFrame";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { Signature, SignatureCanvasProps } from "./signature";
import SignatureCanvas from "./SignatureCanvas";

const ASPECT_RATIO = 1.9;
const MAX_PAD_WIDTH = 400;
const BORDER_WIDTH = 1;

interface Props extends Pick<SignatureCanvasProps, "onScrollLockChange"> {
  value: Signature | null;
  onChange: (signature: Signature | null) => void;
  hint: string;
  error?: string;
}

export default function SignatureField({
  value,
  onChange,
  hint,
  error,
  onScrollLockChange,
}: Props): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const styles = useStyles();
  const [width, setWidth] = useState<number | null>(null);
  const [clearCount, setClearCount] = useState(0);

  function clearSignature(): void {
    onChange(null);
    setClearCount(clearCount + 1);
  }

  return (
    <FieldFrame label={t("signature.label")} isLabelHidden hint={hint} error={error}>
      <View style={styles.header}>
        <AppText variant="smallStrong">{t("signature.label")}</AppText>
        <Button
          variant="text"
          label={t("common:actions.clear")}
          accessibilityLabel={t("signature.clear")}
          isDisabled={value === null}
          onPress={clearSignature}
        />
      </View>
      <View
        role="img"
        aria-label={t(value ? "signature.signedPad" : "signature.emptyPad")}
        style={[styles.pad, error !== undefined && styles.invalid]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) setWidth(Math.round(layout.width) - 2 * BORDER_WIDTH);
        }}
      >
        {width !== null && (
          <SignatureCanvas
            key={`${clearCount}:${width}`}
            signature={value}
            width={width}
            height={Math.round(width / ASPECT_RATIO)}
            onChange={onChange}
            onScrollLockChange={onScrollLockChange}
          />
        )}
        <View style={styles.baseline}>
          <AppText variant="caption" style={styles.baselineText}>
            {t("signature.signHere")}
          </AppText>
        </View>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  header: {
    maxWidth: MAX_PAD_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
  pad: {
    width: "100%",
    maxWidth: MAX_PAD_WIDTH,
    aspectRatio: ASPECT_RATIO,
    overflow: "hidden",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: CAPTURE_COLORS.paper,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: CAPTURE_COLORS.paperGuide,
    pointerEvents: "none",
  },
  baselineText: { color: CAPTURE_COLORS.paperGuide, userSelect: "none" },
}));
