import type { Localized } from "@foyer/contract/core/language";
import type { AppContext } from "../context.ts";

const LONG_DATE_TIME: Intl.DateTimeFormatOptions = {
  weekday: "long",
  day: "numeric",
  month: "long",
  hour: "2-digit",
  minute: "2-digit",
};

/** A formatter is slow to build and holds native memory that the garbage collector frees late. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

/** Formats `instant` in the school's time zone, by default as `Friday 22 January at 21:00`. */
export function formatInstant(
  { config }: Pick<AppContext, "config">,
  instant: Date,
  format = LONG_DATE_TIME,
): Localized {
  const options = { ...format, timeZone: config.SCHOOL_TIME_ZONE };
  return {
    en: getFormatter("en-GB", options).format(instant),
    fr: getFormatter("fr", options).format(instant),
  };
}
