import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { IconButton } from "../buttons/IconButton";
import { InputFrame } from "../controls/InputFrame";
import { FieldFrame } from "./FieldFrame";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

export interface ClearableFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds a button that sets the value to `null`. */
  isClearable?: boolean;
}

export function WallClockField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isClearable,
  mode,
}: ClearableFieldProps<Values> & { mode: "date" | "time" }): ReactElement {
  const { t } = useTranslation();
  const { WallClockInput } = useAdapters();
  const { value = null, setValue, error } = useField<Values, string>(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputFrame hasError={error !== undefined}>
        <WallClockInput mode={mode} label={label} value={value || null} onChange={setValue} />
        {isClearable && value ? (
          <IconButton
            icon="cancel"
            tone="muted"
            label={t("common.clear")}
            onPress={() => setValue(null)}
          />
        ) : null}
      </InputFrame>
    </FieldFrame>
  );
}
