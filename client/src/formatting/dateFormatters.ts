import type { Language } from "@foyer/contract/core/language";
import { toWallClock } from "@foyer/contract/core/time";
import { millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { setISODay } from "date-fns/setISODay";
import type { TFunction } from "i18next";
import { getServerTime } from "../services/serverClock";

/** An ISO instant, a `YYYY-MM-DD` calendar date, epoch milliseconds or a `Date`. */
export type DateValue = string | number | Date;

export interface DateFormatters {
  /** `Fri 22 Jan`. Like the next two, it adds the year when that is not the current one. */
  formatDate: (value: DateValue) => string;
  /** `Friday 22 January` */
  formatLongDate: (value: DateValue) => string;
  /** `22 Jan` */
  formatShortDate: (value: DateValue) => string;
  /** `22 Jan 2027` */
  formatFullDate: (value: DateValue) => string;
  /** `January 2027` */
  formatMonth: (value: DateValue) => string;
  /** `weekday` runs from 1 (Monday) to 7. */
  formatWeekday: (weekday: number, width?: keyof typeof WEEKDAY_PATTERNS) => string;
  /** `21:00` */
  formatTime: (value: DateValue) => string;
  /** `Fri 22 Jan · 21:00` */
  formatDateTime: (value: DateValue) => string;
  /** The time alone for today, otherwise the date and time. */
  formatTimestamp: (value: DateValue) => string;
  /** `21:00 – 03:00` */
  formatTimeRange: (start: DateValue, end: DateValue) => string;
  /** `12 minutes ago` */
  formatRelativeTime: (value: DateValue) => string;
}

const LOCALES = { en: enGB, fr };
const WEEKDAY_PATTERNS = { long: "EEEE", short: "EEE", narrow: "EEEEE" };
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Names come from date-fns, because Hermes's `Intl` data differs between iOS and Android. */
export function createDateFormatters(
  language: Language,
  timeZone: string,
  t: TFunction,
): DateFormatters {
  const locale = LOCALES[language];

  function getCalendarDate(value: DateValue): string {
    if (typeof value === "string" && CALENDAR_DATE_PATTERN.test(value)) return value;
    return toWallClock(new Date(value), timeZone).date;
  }

  function formatPattern(value: DateValue, pattern: string): string {
    // Local noon exists on every day, whatever the device's zone.
    return format(new Date(`${getCalendarDate(value)}T12:00:00`), pattern, { locale });
  }

  function formatDay(value: DateValue, pattern: string): string {
    const isCurrentYear = getCalendarDate(value).startsWith(
      getCalendarDate(getServerTime()).slice(0, 4),
    );
    return formatPattern(value, isCurrentYear ? pattern : `${pattern} yyyy`);
  }

  function formatDate(value: DateValue): string {
    return formatDay(value, "EEE d MMM");
  }

  function formatTime(value: DateValue): string {
    return toWallClock(new Date(value), timeZone).time;
  }

  function formatDateTime(value: DateValue): string {
    return `${formatDate(value)} · ${formatTime(value)}`;
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatLongDate: (value) => capitalizeText(formatDay(value, "EEEE d MMMM")),
    formatShortDate: (value) => formatDay(value, "d MMM"),
    formatFullDate: (value) => formatPattern(value, "d MMM yyyy"),
    formatMonth: (value) => capitalizeText(formatPattern(value, "LLLL yyyy")),
    formatWeekday: (weekday, width = "long") =>
      capitalizeText(
        format(setISODay(getServerTime(), weekday), WEEKDAY_PATTERNS[width], { locale }),
      ),
    formatTimestamp: (value) =>
      getCalendarDate(value) === getCalendarDate(getServerTime())
        ? formatTime(value)
        : formatDateTime(value),
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatRelativeTime: (value) => {
      const date = new Date(value);
      if (Math.abs(date.getTime() - getServerTime()) < millisecondsInMinute)
        return t("common.units.justNow");
      return formatDistanceStrict(date, getServerTime(), {
        locale,
        addSuffix: true,
        roundingMethod: "floor",
      });
    },
  };
}
