import { useState } from "react";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { TextBox } from "../controls/TextBox";
import type { TextBoxProps } from "../controls/TextBox";
import { FieldFrame } from "./FieldFrame";
import { useDraft } from "./useDraft";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

export type ParseResult<Value> = { value: Value } | { error: string };

interface ParsedFieldProps<Values extends FieldValues, Value>
  extends
    FieldProps<Values>,
    Pick<
      TextBoxProps,
      "keyboardType" | "placeholder" | "trailing" | "multiline" | "autoCapitalize"
    > {
  /** Not called for blank text, which is `null`. */
  parseText: (text: string) => ParseResult<Value>;
  formatValue: (value: Value) => string;
}

/** A field whose value is parsed from text. Unparsable text holds `NaN`, which no schema accepts. */
export function ParsedField<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
  parseText,
  formatValue,
  ...inputProps
}: ParsedFieldProps<Values, Value>): ReactElement {
  const { value, setValue, error, registerInput } = useField<Values, Value>(form, name);
  const [draft, saveDraft] = useDraft<{ text: string; parseError?: string }>(value);
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = isFocused && !error ? undefined : (draft?.parseError ?? error);

  function handleChangeText(text: string): void {
    const result = text.trim() === "" ? { value: null } : parseText(text);
    const nextValue = "value" in result ? result.value : (NaN as Value);
    saveDraft({ text, parseError: "error" in result ? result.error : undefined }, nextValue);
    setValue(nextValue);
  }

  function getText(): string {
    if (draft) return draft.text;
    return value === null || value === undefined || Number.isNaN(value) ? "" : formatValue(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={visibleError}>
      <TextBox
        ref={registerInput}
        label={label}
        value={getText()}
        hasError={visibleError !== undefined}
        autoCorrect={false}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
