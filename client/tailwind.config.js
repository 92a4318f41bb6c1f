const path = require("node:path");

/** The colours of `PALETTES` in src/components/theme/tokens.ts, which `ThemeScope` sets as variables. */
const THEME_COLOR_NAMES = [
  "background",
  "surface",
  "surface-muted",
  "border",
  "text",
  "text-muted",
  "accent",
  "on-accent",
  "success",
  "warning",
  "danger",
  "accent-soft",
  "success-soft",
  "warning-soft",
  "danger-soft",
  "scan-valid",
  "scan-used",
  "scan-invalid",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        THEME_COLOR_NAMES.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
      borderRadius: { card: "16px", control: "14px" },
    },
  },
};
