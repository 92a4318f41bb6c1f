import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Chip } from "../controls/Chip";
import { ChipRow } from "../controls/ChipRow";
import type { ChoiceOption } from "./ChoiceSheet";
import { FieldFrame } from "./FieldFrame";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

export function MultiChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: readonly ChoiceOption[] }): ReactElement {
  const { value, setValue, error } = useField<Values, ChoiceOption["value"][]>(form, name);
  const selectedValues = value ?? [];

  function toggleOption(option: ChoiceOption): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== option.value);
    setValue(selectedValues.includes(option.value) ? otherValues : [...otherValues, option.value]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipRow role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
