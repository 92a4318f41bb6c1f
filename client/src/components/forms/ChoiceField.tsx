import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Chip } from "../controls/Chip";
import { ChipRow } from "../controls/ChipRow";
import { ChoiceSheet } from "./ChoiceSheet";
import type { ChoiceOption } from "./ChoiceSheet";
import { FieldFrame } from "./FieldFrame";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

const MAX_CHIP_COUNT = 8;

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: readonly ChoiceOption[] }): ReactElement {
  const { value = null, setValue, error } = useField<Values, ChoiceOption["value"]>(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {options.length > MAX_CHIP_COUNT ? (
        <ChoiceSheet
          label={label}
          options={options}
          value={value}
          hasError={error !== undefined}
          onChange={setValue}
        />
      ) : (
        <ChipRow role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => setValue(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}
