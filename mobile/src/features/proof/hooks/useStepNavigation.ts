import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useHardwareBack } from "../../../navigation/useHardwareBack";
import { PROOF_STEPS, type ProofStep } from "../proofDraft";

/**
 * Makes Android's back button return to the previous step, and disables the iOS back swipe after the
 * first step, where a signature stroke would trigger it. Returns the header's back action.
 */
export function useStepNavigation(
  step: ProofStep,
  onStepChange: (step: ProofStep) => void,
): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const previousStep = PROOF_STEPS[PROOF_STEPS.indexOf(step) - 1];
  const goToPreviousStep = previousStep && ((): void => onStepChange(previousStep));
  useHardwareBack(goToPreviousStep);
  useEffect(() => navigation?.setOptions({ gestureEnabled: !previousStep }), [navigation, previousStep]);
  return goToPreviousStep;
}
