import type { Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ThemeScope } from "../components/theme/ThemeScope";
import { FONT_FAMILIES, PALETTES } from "../components/theme/tokens";
import type { ColorScheme } from "../components/theme/tokens";
import { useTheme } from "../components/theme/useTheme";

export type ThemePreference = "system" | ColorScheme;

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}

const NAVIGATION_FONTS: Theme["fonts"] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === "dark",
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}
