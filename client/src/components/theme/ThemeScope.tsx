import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { PALETTES } from "./tokens";
import type { ColorScheme, Palette } from "./tokens";
import { ColorSchemeContext } from "./useTheme";

/** Maps `surfaceMuted: "#DFE4F3"` to `--color-surface-muted: 223 228 243`. */
function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, hexColor]) => [
    `--color-${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`,
    [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(" "),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeScope({
  scheme,
  className = "flex-1",
  children,
}: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
