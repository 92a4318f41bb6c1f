import { createContext, useContext } from "react";
import { PALETTES, TONE_COLOR_NAMES } from "./tokens";
import type { ColorScheme, Palette, Tone } from "./tokens";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

export function useToneColor(tone: Tone): string {
  return useTheme().colors[TONE_COLOR_NAMES[tone]];
}
