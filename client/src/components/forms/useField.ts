import { useEffect } from "react";
import { useController } from "react-hook-form";
import type { FieldPath, FieldValues, RefCallBack } from "react-hook-form";
import { flattenErrors } from "./formErrors";
import type { SchemaForm } from "./useSchemaForm";

export interface FieldProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: FieldPath<NoInfer<Values>>;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value | null | undefined;
  setValue: (value: Value | null) => void;
  error: string | undefined;
  /** Pass as the text input's `ref`, so that an invalid field is focused and scrolled to. */
  registerInput: RefCallBack;
}

export function useField<Values extends FieldValues, Value>(
  { control, fieldNames }: SchemaForm<Values>,
  name: FieldPath<Values>,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    fieldNames.add(name);
    return () => void fieldNames.delete(name);
  }, [fieldNames, name]);

  return {
    value: field.value,
    setValue: (value) => void field.onChange(value),
    error: Object.values(flattenErrors(fieldState.error ?? {}))[0],
    registerInput: field.ref,
  };
}
