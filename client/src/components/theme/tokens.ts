export type ColorScheme = "light" | "dark";

const FIXED_COLORS = {
  white: "#FFFFFF",
  ink: "#171826",
  scanValid: "#12803F",
  scanUsed: "#F59A23",
  scanInvalid: "#C62030",
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: "#EEF0F9",
  surface: "#FFFFFF",
  surfaceMuted: "#DFE4F3",
  border: "#D3D9EA",
  text: "#171826",
  textMuted: "#555A70",
  accent: "#6428C8",
  onAccent: "#FFFFFF",
  success: "#12703C",
  warning: "#9A4A00",
  danger: "#BE1E2D",
  accentSoft: "#E6DDF8",
  successSoft: "#E1F0E7",
  warningSoft: "#F8ECDF",
  dangerSoft: "#F9E5E7",
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: "#17171D",
  surface: "#23242D",
  surfaceMuted: "#30323E",
  border: "#3A3C4A",
  text: "#F2F3F8",
  textMuted: "#A9AEC2",
  accent: "#B697FF",
  onAccent: "#1B0B3B",
  success: "#5FD38D",
  warning: "#FFB259",
  danger: "#FF8A8F",
  accentSoft: "#383250",
  successSoft: "#263D37",
  warningSoft: "#41362F",
  dangerSoft: "#432E37",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const TONE_COLOR_NAMES = {
  default: "text",
  muted: "textMuted",
  accent: "accent",
  onAccent: "onAccent",
  success: "success",
  warning: "warning",
  danger: "danger",
  light: "white",
  dark: "ink",
} as const satisfies Record<string, keyof Palette>;

/** The colour of text or of an icon. `light` and `dark` are the same in both themes. */
export type Tone = keyof typeof TONE_COLOR_NAMES;

export const STATUS_STYLES = {
  neutral: { className: "bg-surface-muted", tone: "muted" },
  accent: { className: "bg-accent-soft", tone: "accent" },
  success: { className: "bg-success-soft", tone: "success" },
  warning: { className: "bg-warning-soft", tone: "warning" },
  danger: { className: "bg-danger-soft", tone: "danger" },
} as const satisfies Record<string, { className: string; tone: Tone }>;

export type StatusTone = keyof typeof STATUS_STYLES;

/** Each weight is a family of its own: Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 13,
    lineHeight: 18,
    textTransform: "uppercase",
  },
  micro: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
export const PAGE_MARGIN = 16;
export const CONTENT_GAP = 12;
