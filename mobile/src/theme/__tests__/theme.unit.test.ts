import { describe, expect, test } from "vitest";
import { createTheme } from "../theme";

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ["light", "driver"],
  ["light", "staff"],
  ["dark", "driver"],
  ["dark", "staff"],
])("the %s %s theme", (colorScheme, audience) => {
  const { colors, tones, accentGradient } = createTheme(colorScheme, audience);
  const surfaces = [colors.background, colors.card];

  test("text has a contrast of 4.5 on each surface", () => {
    const pairs = Object.values(tones).flatMap(({ foreground, background }) =>
      [foreground, colors.text, colors.secondaryText].flatMap((text) =>
        [background, ...surfaces].map((surface) => [text, surface]),
      ),
    );
    pairs.push(...[...accentGradient, colors.danger].map((surface) => [colors.onAccent, surface]));
    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  });

  test("control borders have a contrast of 3", () => {
    expect(surfaces.filter((surface) => getContrast([colors.controlBorder, surface]) < 3)).toEqual([]);
  });
});
