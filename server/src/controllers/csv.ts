import type { Language, Localized } from "@foyer/contract/core/language";
import { stringify } from "csv-stringify/sync";

export interface CsvColumn<Row> {
  header: Localized;
  /** A number is written as one, so pass an amount as `cents / 100`. */
  getValue: (row: Row) => string | number | null;
}

/** Excel splits columns and reads decimals with the separators of its own locale. */
const SEPARATORS: Localized<{ column: string; decimal: string }> = {
  en: { column: ",", decimal: "." },
  fr: { column: ";", decimal: "," },
};

/** Returns CSV text for Excel: a byte order mark, CRLF, and no text that would run as a formula. */
export function formatCsv<Row>(
  rows: readonly Row[],
  columns: readonly CsvColumn<Row>[],
  language: Language,
): string {
  const separators = SEPARATORS[language];
  return stringify(
    [
      columns.map((column) => column.header[language]),
      ...rows.map((row) => columns.map((column) => column.getValue(row))),
    ],
    {
      bom: true,
      delimiter: separators.column,
      record_delimiter: "windows",
      escape_formulas: true,
      // Another locale's separator or a bare line feed must not start a cell either.
      quoted_match: /[,;\t\r\n]/,
      cast: { number: (value) => String(value).replace(".", separators.decimal) },
    },
  );
}
