import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";
import type { Tone } from "../../theme/theme";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 5000;

interface ToastOptions {
  message: string;
  description?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function showToast({ message, description, tone = "success", onPress }: ToastOptions): void {
  showMessage({
    message,
    description,
    onPress,
    type: tone === "neutral" || tone === "accent" ? "info" : tone,
    duration: tone === "success" && !onPress ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
