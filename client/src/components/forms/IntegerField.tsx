import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseInteger } from "../../formatting/numberParsers";
import { ParsedField } from "./ParsedField";
import type { ParseResult } from "./ParsedField";
import type { FieldProps } from "./useField";

export function IntegerField<Values extends FieldValues>(
  props: FieldProps<Values> & { placeholder?: string },
): ReactElement {
  const { t } = useTranslation();

  function parseText(text: string): ParseResult<number> {
    const result = parseInteger(text);
    return "error" in result ? { error: t("common.form.invalidInteger") } : result;
  }

  return (
    <ParsedField<Values, number>
      {...props}
      keyboardType="number-pad"
      parseText={parseText}
      formatValue={String}
    />
  );
}
