import type { WallClockInputProps } from "@foyer/client/src/adapters/NativeWallClockInput";
import { FONT_FAMILIES } from "@foyer/client/src/components/theme/tokens";
import { useTheme } from "@foyer/client/src/components/theme/useTheme";
import type { ReactElement } from "react";

export function BrowserWallClockInput({
  mode,
  label,
  value,
  onChange,
}: WallClockInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ""}
      // Without a maximum, Chromium accepts six digits for the year.
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        height: 48,
        padding: "0 12px",
        borderRadius: 12,
        background: "transparent",
        color: value ? colors.text : colors.textMuted,
        colorScheme: scheme,
        outlineColor: colors.accent,
        font: `15px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
