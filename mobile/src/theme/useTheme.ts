import { createContext, useContext } from "react";
import { createTheme, type Theme } from "./theme";

export const ThemeContext = createContext(createTheme("light", "driver"));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
