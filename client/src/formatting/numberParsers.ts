export type NumberParseError =
  "invalidInteger" | "invalidAmount" | "negativeAmount" | "tooManyDecimals" | "ambiguousAmount";

export type NumberParseResult = { value: number } | { error: NumberParseError };

const CURRENCY_PATTERN = /^(?:[€$£]|eur|usd|gbp|chf)\s*|\s*(?:[€$£]|eur(?:os?)?|usd|gbp|chf)$/gi;
/** Plain digits, or groups of three with one kind of separator. */
const GROUPED_DIGITS_PATTERN = /^(?:\d*|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*)$/;

/** NFKC turns full-width digits and no-break spaces into their ASCII forms. */
function normalizeText(text: string): string {
  return text.normalize("NFKC").trim();
}

/** Parses a whole number. Spaces may separate thousands. */
export function parseInteger(text: string): NumberParseResult {
  const digits = normalizeText(text);
  const value = Number(digits.replaceAll(" ", ""));
  const isValid = /^-?(?:\d+|\d{1,3}(?: \d{3})+)$/.test(digits) && Number.isSafeInteger(value);
  return isValid ? { value } : { error: "invalidInteger" };
}

/** Parses an amount such as `5,50`, `€5.50`, `5€50` or `1 200,50` into integer cents. */
export function parseMoney(text: string): NumberParseResult {
  const amountText = normalizeText(text)
    .replace(/^(\d+) ?€ ?(\d{2})$/, "$1.$2")
    .replace(CURRENCY_PATTERN, "");
  if (/^[-−]/.test(amountText)) return { error: "negativeAmount" };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amountText)) return { error: "ambiguousAmount" };
  if (/^[\d ]*[.,]\d{3,}$/.test(amountText)) return { error: "tooManyDecimals" };

  const [, wholePart = "", decimalSeparator, fraction = ""] =
    /^(.*?)(?:([.,])(\d{0,2}))?$/.exec(amountText) ?? [];
  const groupMatch = GROUPED_DIGITS_PATTERN.exec(wholePart);
  const reusesSeparator = decimalSeparator !== undefined && groupMatch?.[1] === decimalSeparator;
  const value = Number(wholePart.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  const isValid =
    groupMatch && !reusesSeparator && wholePart + fraction !== "" && Number.isSafeInteger(value);
  return isValid ? { value } : { error: "invalidAmount" };
}
