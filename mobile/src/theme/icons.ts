import type Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  accent: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};
