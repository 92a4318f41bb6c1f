import type { Localized } from "@foyer/contract/core/language";
import type { AppContext } from "../context.ts";

const LONG_DATE_TIME: Intl.DateTimeFormatOptions = {
  weekday: "long",
  day: "numeric",
  month: "long",
  hour: "2-digit",
  minute: "2-digit",
};

/** Formats `instant` in the school's time zone, by default as `Friday 22 January at 21:00`. */
export function formatInstant(
  { config }: Pick<AppContext, "config">,
  instant: Date,
  format = LONG_DATE_TIME,
): Localized {
  const options = { ...format, timeZone: config.SCHOOL_TIME_ZONE };
  return {
    en: instant.toLocaleString("en-GB", options),
    fr: instant.toLocaleString("fr", options),
  };
}
