import type { WallClockInputProps } from "@foyer/client/src/adapters/NativeWallClockInput";
import { useDraft } from "@foyer/client/src/components/forms/useDraft";
import { Icon } from "@foyer/client/src/components/graphics/Icon";
import { FONT_FAMILIES } from "@foyer/client/src/components/theme/tokens";
import { useTheme } from "@foyer/client/src/components/theme/useTheme";
import { useLanguage } from "@foyer/client/src/translations/i18n";
import type { ReactElement } from "react";
import { TextInput } from "react-native";
import { formatDateText, parseDateText, parseTimeText } from "./wallClockText";

const DATE_PLACEHOLDERS = { en: "dd/mm/yyyy", fr: "jj/mm/aaaa" };

/** A text input: those of type date and time follow the browser's locale, whatever the page's. */
export function BrowserWallClockInput({
  mode,
  label,
  value,
  onChange,
}: WallClockInputProps): ReactElement {
  const language = useLanguage();
  const { scheme, colors } = useTheme();
  const [draft, saveDraft] = useDraft<string | undefined>(value);
  const isDate = mode === "date";

  function handleChangeText(text: string): void {
    const nextValue = isDate ? parseDateText(text) : parseTimeText(text);
    saveDraft(text, nextValue);
    onChange(nextValue);
  }

  function handlePickDate(date: string | null): void {
    saveDraft(undefined, date);
    onChange(date);
  }

  return (
    <div style={{ position: "relative", flex: 1, minWidth: 0 }}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        placeholder={isDate ? DATE_PLACEHOLDERS[language] : "hh:mm"}
        value={draft ?? (value && isDate ? formatDateText(value) : value) ?? ""}
        placeholderTextColor={colors.textMuted}
        onChangeText={handleChangeText}
        onBlur={() => value && saveDraft(undefined, value)}
        style={{
          width: "100%",
          height: 48,
          paddingLeft: 12,
          paddingRight: 36,
          borderRadius: 12,
          color: colors.text,
          outlineColor: colors.accent,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
        }}
      />
      <div
        aria-hidden
        style={{
          position: "absolute",
          inset: "0 0 0 auto",
          width: 44,
          display: "grid",
          placeItems: "center",
          pointerEvents: isDate ? "auto" : "none",
        }}
      >
        <Icon name={isDate ? "event" : "schedule"} size={20} tone="muted" />
        {isDate && (
          <input
            type="date"
            tabIndex={-1}
            value={value ?? ""}
            onClick={(event) => event.currentTarget.showPicker()}
            onChange={(event) => handlePickDate(event.target.value || null)}
            style={{
              position: "absolute",
              width: "100%",
              height: "100%",
              opacity: 0,
              cursor: "pointer",
              colorScheme: scheme,
            }}
          />
        )}
      </div>
    </div>
  );
}
