import { dateSchema } from "@foyer/contract/core/fields";
import { toInstant, toWallClock } from "@foyer/contract/core/time";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdapters } from "../../adapters/useAdapters";
import { useSchool } from "../../services/school";
import { IconButton } from "../buttons/IconButton";
import { InputFrame } from "../controls/InputFrame";
import { FieldFrame } from "./FieldFrame";
import { useDraft } from "./useDraft";
import { useField } from "./useField";
import type { ClearableFieldProps } from "./WallClockField";

interface DateTimeParts {
  date: string | null;
  time: string | null;
}

type PartsError = "incompleteDateTime" | "skippedTime";

const EMPTY_PARTS: DateTimeParts = { date: null, time: null };

/** Parts that name no instant give `""`, which an optional field rejects too, unlike `null`. */
function parseParts(
  { date, time }: DateTimeParts,
  timeZone: string,
): { isoText: string | null; partsError?: PartsError } {
  if (!date && !time) return { isoText: null };
  if (!date || !time || !dateSchema.safeParse(date).success) {
    return { isoText: "", partsError: "incompleteDateTime" };
  }
  const instant = toInstant(date, time, timeZone);
  const isSkipped = toWallClock(instant, timeZone).time !== time;
  return isSkipped
    ? { isoText: "", partsError: "skippedTime" }
    : { isoText: instant.toISOString() };
}

/** Holds an ISO instant, shown and edited in the school's time zone. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isClearable,
}: ClearableFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSchool();
  const { WallClockInput } = useAdapters();
  const { value, setValue, error } = useField<Values, string>(form, name);
  const [draft, saveDraft] = useDraft<DateTimeParts & { partsError?: PartsError }>(value);
  const { date, time } = draft ?? (value ? toWallClock(new Date(value), timeZone) : EMPTY_PARTS);
  const hasError = error !== undefined;

  function changeParts(parts: DateTimeParts): void {
    const { isoText, partsError } = parseParts(parts, timeZone);
    saveDraft({ ...parts, partsError }, isoText);
    setValue(isoText);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={hasError && draft?.partsError ? t(`common.form.${draft.partsError}`) : error}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <InputFrame hasError={hasError} className="grow-[3] basis-[152px]">
          <WallClockInput
            mode="date"
            label={t("common.form.dateOf", { label })}
            value={date}
            onChange={(nextDate) => changeParts({ date: nextDate, time })}
          />
        </InputFrame>
        <InputFrame hasError={hasError} className="grow basis-32">
          <WallClockInput
            mode="time"
            label={t("common.form.timeOf", { label })}
            value={time}
            onChange={(nextTime) => changeParts({ date, time: nextTime })}
          />
        </InputFrame>
        {isClearable && (date || time) ? (
          <IconButton
            icon="cancel"
            tone="muted"
            label={t("common.clear")}
            onPress={() => changeParts(EMPTY_PARTS)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
