/** Colours over a camera preview, around a photo and on signature paper. They are equal in light and dark. */
export const CAPTURE_COLORS = {
  background: "#000000",
  bar: "rgba(0, 0, 0, 0.72)",
  control: "rgba(255, 255, 255, 0.18)",
  foreground: "#FFFFFF",
  highlight: "#3DD68C",
  onHighlight: "#121212",
  paper: "#FFFFFF",
  paperGuide: "#56606B",
  ink: "#0B1F3A",
} as const;
