import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createInstance } from "i18next";
import { common as englishCommon } from "../translations/en/common";
import { common as frenchCommon } from "../translations/fr/common";
import { createDateFormatters } from "./dateFormatters";
import { createNumberFormatters } from "./numberFormatters";

function createFormatters(language, timeZone = "Europe/Paris") {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: {
      en: { translation: { common: englishCommon } },
      fr: { translation: { common: frenchCommon } },
    },
  });
  return {
    ...createDateFormatters(language, timeZone, translator.t),
    ...createNumberFormatters(language, "EUR", translator.t),
  };
}

const english = createFormatters("en");
const french = createFormatters("fr");

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-22T17:42:00Z") }));
afterEach(() => vi.useRealTimers());

test("formats an instant in the school's time zone", () => {
  expect(english.formatDateTime("2027-01-22T20:00:00Z")).toBe("Fri 22 Jan · 21:00");
  expect(french.formatDateTime("2027-01-22T20:00:00Z")).toBe("ven. 22 janv. · 21:00");
  expect(english.formatDateTime("2027-07-02T22:30:00Z")).toBe("Sat 3 Jul · 00:30");
  expect(french.formatLongDate("2027-01-22T20:00:00Z")).toBe("Vendredi 22 janvier");
});

test("does not shift a calendar date in a zone west of UTC", () => {
  expect(createFormatters("en", "America/Montreal").formatFullDate("2027-08-31")).toBe(
    "31 Aug 2027",
  );
});

test("adds the year only when it is not the current year", () => {
  expect(english.formatShortDate("2027-12-31T22:00:00Z")).toBe("31 Dec");
  expect(english.formatShortDate("2027-12-31T23:30:00Z")).toBe("1 Jan 2028");
});

test("omits the date from a timestamp of today", () => {
  expect(english.formatTimestamp(Date.now())).toBe("18:42");
  expect(english.formatTimestamp("2027-01-21T17:42:00Z")).toBe("Thu 21 Jan · 18:42");
});

test("formats relative times", () => {
  expect(english.formatRelativeTime("2027-01-22T17:41:30Z")).toBe("just now");
  expect(english.formatRelativeTime("2027-01-22T17:30:00Z")).toBe("12 minutes ago");
  expect(french.formatRelativeTime("2027-01-22T15:30:00Z")).toBe("il y a 2 heures");
});

test("numbers weekdays from Monday", () => {
  expect([english.formatWeekday(1), french.formatWeekday(7)]).toEqual(["Monday", "Dimanche"]);
});

test("formats amounts", () => {
  expect(english.formatMoney(550)).toBe("€5.50");
  expect(french.formatMoney(550)).toBe("5,50\u00a0€");
  expect(french.formatPrice(0)).toBe("Gratuit");
});

test("carries rounding into the next unit", () => {
  expect([45, 2520, 3590, 3900].map(english.formatDuration)).toEqual([
    "45 s",
    "42 min",
    "1 h",
    "1 h 05",
  ]);
  expect([1, 999_999, 4_200_000, 999_990_000].map(english.formatFileSize)).toEqual([
    "1 KB",
    "1 MB",
    "4.2 MB",
    "1 GB",
  ]);
});

test("clamps a countdown at zero", () => {
  expect([521, 3723, -4, NaN].map(english.formatCountdown)).toEqual([
    "8:41",
    "1:02:03",
    "0:00",
    "0:00",
  ]);
});
