import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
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

  const handleBackPress = useEffectEvent((): boolean => {
    if (!previousStep || !navigation?.isFocused()) return false;
    onStepChange(previousStep);
    return true;
  });

  useEffect(() => {
    navigation?.setOptions({ gestureEnabled: !previousStep });
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [navigation, previousStep]);

  return previousStep && (() => onStepChange(previousStep));
}
