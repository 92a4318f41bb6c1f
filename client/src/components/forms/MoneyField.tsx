import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseMoney } from "../../formatting/numberParsers";
import { useFormatters } from "../../formatting/useFormatters";
import { useLanguage } from "../../translations/i18n";
import { Text } from "../text/Text";
import { ParsedField } from "./ParsedField";
import type { ParseResult } from "./ParsedField";
import type { FieldProps } from "./useField";

/** Holds integer cents. */
export function MoneyField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const currencySymbol = useFormatters()
    .formatMoney(0)
    .replace(/[\d\s.,]/g, "");

  function parseText(text: string): ParseResult<number> {
    const result = parseMoney(text);
    return "error" in result
      ? { error: t(`common.form.${result.error}`, { text: text.trim() }) }
      : result;
  }

  function formatValue(cents: number): string {
    return (cents / 100).toLocaleString(language, { minimumFractionDigits: 2, useGrouping: false });
  }

  return (
    <ParsedField<Values, number>
      {...props}
      keyboardType="decimal-pad"
      parseText={parseText}
      formatValue={formatValue}
      trailing={
        <Text tone="muted" className="pr-3.5">
          {currencySymbol}
        </Text>
      }
    />
  );
}
