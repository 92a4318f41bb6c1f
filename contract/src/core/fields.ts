import * as z from "zod";
import { createIssue } from "../errors/validation.ts";

export const MAX_AMOUNT_CENTS = 1_000_000;
export const MIN_YEAR = 1970;
export const MAX_YEAR = 2199;

/** NUL and unpaired surrogates, which PostgreSQL's text and jsonb types reject. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A price in a request, in integer cents. */
export const amountSchema = z
  .int()
  .min(0)
  .refine(
    (amount) => amount <= MAX_AMOUNT_CENTS,
    createIssue("amount_too_large", { details: { maximum: MAX_AMOUNT_CENTS / 100 } }),
  );

/** User-entered text: trimmed, in NFC, with `\n` line ends. `min: 0` allows an empty string. */
export function createTextSchema({ min = 1, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, "\n").normalize("NFC").trim())
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), createIssue("invalid_character"));
}

export const searchQuerySchema = createTextSchema({ min: 0, max: 100 }).optional();

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_ISSUE = createIssue("year_out_of_range", {
  details: { minimum: MIN_YEAR, maximum: MAX_YEAR },
});

/** A calendar date in the school's time zone, `YYYY-MM-DD`, in requests and responses. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_ISSUE);

/** An instant in a request: the app sends ISO 8601 text and the handler receives a `Date`. */
export const requestInstantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_ISSUE)
  .transform((isoText) => new Date(isoText));

/** An instant in a response: the handler returns a `Date` and the app receives UTC ISO 8601 text. */
export const responseInstantSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: "date-time" }));

/** A flag in a query string: the app passes a boolean, which arrives as `true` or `false` text. */
export const queryFlagSchema = z.union([z.boolean(), z.stringbool()]);
