import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from "../../theme/maxFontScale";

/** A View that does not scroll. It limits the font scale, so that the scrolling content keeps most of the screen. */
export default function FixedBar(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
