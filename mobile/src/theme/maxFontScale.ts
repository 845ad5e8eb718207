import { createContext } from "react";

export const MAX_BAR_FONT_SCALE = 1.5;

/** The default `maxFontSizeMultiplier` of AppText. Undefined means no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
