import * as z from "zod";

const DAY_FIRST_PATTERN = /^(\d\d?)[/.\- ](\d\d?)[/.\- ](\d{4})$/;
const TIME_PATTERN = /^([01]?\d|2[0-3]) ?[:h.]? ?([0-5]\d)?$/i;

/** Parses `22/01/2027` or `2027-01-22` to `YYYY-MM-DD`. Null if `text` is not a date. */
export function parseDateText(text: string): string | null {
  const [, day = "", month = "", year] = DAY_FIRST_PATTERN.exec(text.trim()) ?? [];
  const date = year ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : text.trim();
  return z.iso.date().safeParse(date).data ?? null;
}

/** Parses `21:00`, `9h30`, `0930` or `9` to `HH:mm`. Null if `text` is not a 24-hour time. */
export function parseTimeText(text: string): string | null {
  const [, hour, minute = "00"] = TIME_PATTERN.exec(text.trim()) ?? [];
  return hour ? `${hour.padStart(2, "0")}:${minute}` : null;
}

/** Day first, in both languages of the app. */
export function formatDateText(date: string): string {
  return date.split("-").reverse().join("/");
}
