import type { TextStyle } from "react-native";

export const BRAND_COLORS = {
  navy: "#0B1F3A",
  lightNavy: "#123A5C",
  white: "#FFFFFF",
  green: "#3DD68C",
} as const;

const LIGHT_COLORS = {
  background: "#F8FAFC",
  card: "#FFFFFF",
  text: "#1F2933",
  secondaryText: "#56606B",
  hairline: "#E2E8F0",
  controlBorder: "#7B8794",
  onAccent: "#FFFFFF",
  neutral: "#47525E",
  neutralTint: "#EDF1F5",
  info: "#1D4ED8",
  infoTint: "#E8F1FF",
  success: "#0A6E42",
  successTint: "#E4F4EC",
  warning: "#7A4B00",
  warningTint: "#FFF3D6",
  danger: "#B42318",
  dangerTint: "#FDECEA",
  backdrop: "rgba(0, 0, 0, 0.5)",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: "#121212",
  card: "#1E1E1E",
  text: "#E6E8EA",
  secondaryText: "#B0B0B0",
  hairline: "#333333",
  controlBorder: "#808890",
  onAccent: "#121212",
  neutral: "#C3C8CE",
  neutralTint: "#2C2F33",
  info: "#4DABF7",
  infoTint: "#1A2838",
  success: "#3DD68C",
  successTint: "#1A2E24",
  warning: "#FFC94D",
  warningTint: "#3A2E12",
  danger: "#FF8A80",
  dangerTint: "#3B1D1B",
  backdrop: "rgba(0, 0, 0, 0.7)",
};

const GRADIENT_END_COLORS = {
  light: { driver: "#0C8450", staff: "#2563EB" },
  dark: { driver: "#2FBF7A", staff: "#3B97E8" },
};

/** The light warning text colour looks brown as a solid area. */
const LIGHT_WARNING_FILL = "#C77700";

const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.5 },
  counter: { fontSize: 22, lineHeight: 28, fontWeight: "800", fontVariant: ["tabular-nums"] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "800" },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

const SCALES = {
  typography: TYPOGRAPHY,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { control: 10, card: 14, action: 16, sheet: 20, pill: 999 },
  sizes: { target: 48, mainAction: 56, icon: 22, thumbnail: 80, sidebar: 232, dialog: 440, content: 720 },
  opacity: { pressed: 0.65, disabled: 0.45 },
};

export type Tone = "neutral" | "accent" | "info" | "success" | "warning" | "danger";
export type ColorName = keyof typeof LIGHT_COLORS | "accent" | "accentTint";
export type TextVariant = keyof typeof TYPOGRAPHY;

export type Theme = typeof SCALES & {
  isDark: boolean;
  fontScale: number;
  colors: Record<ColorName, string>;
  /** `fill` is for status edges and bars, which need a contrast of 3:1. */
  tones: Record<Tone, { foreground: string; background: string; fill: string }>;
  accentGradient: readonly [string, string];
};

export function createTheme(
  colorScheme: "light" | "dark",
  audience: "driver" | "staff",
  fontScale = 1,
): Theme {
  const baseColors = colorScheme === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const accentTone = audience === "driver" ? "success" : "info";
  const colors = {
    ...baseColors,
    accent: baseColors[accentTone],
    accentTint: baseColors[`${accentTone}Tint`],
  };
  const getToneColors = (tone: Tone): Theme["tones"][Tone] => ({
    foreground: colors[tone],
    background: colors[`${tone}Tint`],
    fill: tone === "warning" && colorScheme === "light" ? LIGHT_WARNING_FILL : colors[tone],
  });
  return {
    ...SCALES,
    isDark: colorScheme === "dark",
    fontScale,
    colors,
    tones: {
      neutral: getToneColors("neutral"),
      accent: getToneColors("accent"),
      info: getToneColors("info"),
      success: getToneColors("success"),
      warning: getToneColors("warning"),
      danger: getToneColors("danger"),
    },
    accentGradient: [colors.accent, GRADIENT_END_COLORS[colorScheme][audience]],
  };
}
