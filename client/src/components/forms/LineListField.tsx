import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { TextBox } from "../controls/TextBox";
import { FieldFrame } from "./FieldFrame";
import { useDraft } from "./useDraft";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

const BULLET_PATTERN = /^\s*[-*•]\s+/;

/** An array of strings, typed one per line. Blank lines and pasted bullets are dropped. */
export function LineListField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, setValue, error, registerInput } = useField<Values, string[]>(form, name);
  const [draft, saveDraft] = useDraft<string>(value);

  function handleChangeText(text: string): void {
    const lines = text
      .split("\n")
      .map((line) => line.replace(BULLET_PATTERN, "").trim())
      .filter(Boolean);
    saveDraft(text, lines);
    setValue(lines);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        ref={registerInput}
        multiline
        label={label}
        value={draft ?? value?.join("\n") ?? ""}
        hasError={error !== undefined}
        onChangeText={handleChangeText}
      />
    </FieldFrame>
  );
}
