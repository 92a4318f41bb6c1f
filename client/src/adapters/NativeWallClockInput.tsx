import { toWallClock } from "@foyer/contract/core/time";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../components/buttons/Button";
import { PickerButton } from "../components/controls/PickerButton";
import { BottomSheet } from "../components/overlays/BottomSheet";
import { useTheme } from "../components/theme/useTheme";
import { useFormatters } from "../formatting/useFormatters";
import { useSchool } from "../services/school";
import { useLanguage } from "../translations/i18n";

export interface WallClockInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** Both have a 24-hour clock, like the rest of the app. */
const PICKER_LOCALES = { en: "en-GB", fr: "fr-FR" };

/**
 * The picker only carries digits, which are written and read in the device's zone. Noon exists on
 * every date, and every time exists on a mid-January date, so no value shifts.
 */
function toPickerDate(mode: WallClockInputProps["mode"], value: string): Date {
  return new Date(mode === "date" ? `${value}T12:00:00` : `2025-01-15T${value}:00`);
}

export function NativeWallClockInput({
  mode,
  label,
  value,
  onChange,
}: WallClockInputProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scheme, colors } = useTheme();
  const { timeZone } = useSchool();
  const { formatDate } = useFormatters();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const isDate = mode === "date";

  function commitDate(pickedDate: Date): void {
    setSheetDate(null);
    onChange(format(pickedDate, isDate ? "yyyy-MM-dd" : "HH:mm"));
  }

  function openPicker(): void {
    const initialDate = toPickerDate(mode, value ?? toWallClock(new Date(), timeZone)[mode]);
    if (Platform.OS !== "android") return setSheetDate(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, pickedDate) => commitDate(pickedDate),
    });
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && isDate ? formatDate(value) : (value ?? undefined)}
        placeholder={t(isDate ? "common.form.chooseDate" : "common.form.chooseTime")}
        icon={isDate ? "event" : "schedule"}
        onPress={openPicker}
      />
      {sheetDate && (
        <BottomSheet
          isOpen
          title={label}
          onClose={() => setSheetDate(null)}
          footer={<Button label={t("common.done")} onPress={() => commitDate(sheetDate)} />}
        >
          <DateTimePicker
            mode={mode}
            value={sheetDate}
            display={isDate ? "inline" : "spinner"}
            locale={PICKER_LOCALES[language]}
            themeVariant={scheme}
            accentColor={colors.accent}
            style={{ alignSelf: "center" }}
            onValueChange={(_event, pickedDate) => setSheetDate(pickedDate)}
          />
        </BottomSheet>
      )}
    </>
  );
}
