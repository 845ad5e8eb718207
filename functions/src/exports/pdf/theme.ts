import type { Style } from "pdfmake/interfaces";

/** Lengths are in points. */
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = 515;
export const GAP = 10;
export const CELL_PADDING = 8;

/** The app's light palette for staff; see LOOK.md. */
export const COLORS = { text: "#1F2933", secondaryText: "#56606B", hairline: "#E2E8F0", navy: "#0B1F3A" };

export const TONES = {
  neutral: { color: COLORS.secondaryText, fillColor: "#F8FAFC" },
  accent: { color: "#1D4ED8", fillColor: "#E8F1FF" },
  success: { color: "#0A6E42", fillColor: "#E4F4EC" },
  warning: { color: "#7A4B00", fillColor: "#FFF3D6" },
  danger: { color: "#B42318", fillColor: "#FDECEA" },
};
export type Tone = keyof typeof TONES;

export const TEXT_STYLES = {
  title: { fontSize: 24, bold: true, color: COLORS.navy },
  heading: { fontSize: 14, bold: true, color: COLORS.navy },
  rowTitle: { fontSize: 11, bold: true },
  body: { fontSize: 9.5 },
  strong: { fontSize: 9.5, bold: true },
  caption: { fontSize: 8, color: COLORS.secondaryText },
} satisfies Record<string, Style>;

export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 192 192">
  <rect width="192" height="192" rx="44" fill="${COLORS.navy}"/>
  <g fill="none" stroke-linecap="round">
    <path d="M58 53v86M83 53v86M109 53v86M134 53v86" stroke="#FFFFFF" stroke-width="13"/>
    <path d="M41 124L151 68" stroke="#3DD68C" stroke-width="22"/>
    <path d="M41 124L151 68" stroke="${COLORS.navy}" stroke-width="3" stroke-dasharray="12 15.8"/>
  </g>
</svg>`;
