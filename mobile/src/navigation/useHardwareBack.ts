import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` for Android's back button while the screen is focused. Without `onBack` the screen closes. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent((): boolean => {
    if (!onBack || !navigation?.isFocused()) return false;
    onBack();
    return true;
  });
  const isEnabled = onBack !== undefined;

  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
