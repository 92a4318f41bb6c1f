import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { TextBox } from "../controls/TextBox";
import type { TextBoxProps } from "../controls/TextBox";
import { FieldFrame } from "./FieldFrame";
import { useDraft } from "./useDraft";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextBoxProps, "value" | "onChangeText" | "ref"> {
  isMultiline?: boolean;
  /** Holds `null` instead of blank text. */
  isNullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isMultiline,
  isNullable,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { value, setValue, error, registerInput } = useField<Values, string>(form, name);
  const [draft, saveDraft] = useDraft<string>(value);

  function handleChangeText(text: string): void {
    const nextValue = isNullable && text.trim() === "" ? null : text;
    saveDraft(text, nextValue);
    setValue(nextValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        ref={registerInput}
        label={label}
        value={draft ?? value ?? ""}
        onChangeText={handleChangeText}
        hasError={error !== undefined}
        multiline={isMultiline}
        {...inputProps}
      />
    </FieldFrame>
  );
}
