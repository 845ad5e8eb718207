import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";
import { PROOF_STEPS, type ProofStep } from "../proofDraft";

export default function StepIndicator({ currentStep }: { currentStep: ProofStep }): ReactElement {
  const { t } = useTranslation("proof");
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const currentIndex = PROOF_STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("progress", { number: currentIndex + 1, total: PROOF_STEPS.length })}
      aria-valuemin={0}
      aria-valuemax={PROOF_STEPS.length}
      aria-valuenow={currentIndex + 1}
      aria-valuetext={t(`steps.${currentStep}`)}
      style={styles.steps}
    >
      {PROOF_STEPS.map((step, index) => (
        <View key={step} style={[styles.step, isCompact && index === currentIndex && styles.wideStep]}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          {(!isCompact || index === currentIndex) && (
            <AppText
              variant={index === currentIndex ? "smallStrong" : "small"}
              color={index === currentIndex ? "accent" : "secondaryText"}
              numberOfLines={1}
            >
              {t(`steps.${step}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  steps: { flexDirection: "row", gap: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  wideStep: { flex: 3 },
  bar: { height: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.hairline },
  reachedBar: { backgroundColor: colors.accent },
}));
