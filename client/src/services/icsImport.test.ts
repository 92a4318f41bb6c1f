import { classImportInputSchema } from "@foyer/contract/classImports";
import { describe, expect, it } from "vitest";
import {
  buildCalendar,
  buildClass,
  buildEvent,
  buildLargeTimetable,
} from "../../../test/support/icsFixtures.ts";
import { parseIcsFile } from "./icsImport";

const parseText = (text: string) => parseIcsFile(text, "Europe/Paris");

describe("text", () => {
  const reference = buildCalendar(
    buildEvent(
      "UID:maths",
      "SUMMARY:algèbre\\, groupe\r\n  2",
      "LOCATION;LANGUAGE=fr:b204\\nnord",
      "DTSTART;TZID=Europe/Paris:20270111T080000",
      "DTEND:20270111T090000Z",
      "RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=MO",
      "BEGIN:VALARM",
      "SUMMARY:reminder",
      "DURATION:PT5M",
      "END:VALARM",
    ),
  );

  it("unfolds and unescapes text, and ignores the properties of an alarm", () => {
    expect(parseText(reference).entries).toEqual([
      {
        uid: "maths",
        title: "algèbre, groupe 2",
        room: "b204\nnord",
        sessions: [
          { startsAt: "2027-01-11T07:00:00.000Z", endsAt: "2027-01-11T09:00:00.000Z" },
          { startsAt: "2027-01-18T07:00:00.000Z", endsAt: "2027-01-18T09:00:00.000Z" },
        ],
      },
    ]);
  });

  it.each([
    ["a BOM", `\ufeff${reference}`],
    ["LF line ends", reference.replaceAll("\r\n", "\n")],
    ["CR line ends", reference.replaceAll("\r\n", "\r")],
    ["blank lines", reference.replaceAll("\r\n", "\r\n\r\n")],
    ["lower case", reference.toLowerCase()],
    ["a trailing semicolon in RRULE", reference.replace("BYDAY=MO", "BYDAY=MO;")],
    ["an unfolded description", reference.replace("UID:", "DESCRIPTION:a\r\nsecond line\r\nUID:")],
    ["the same VCALENDAR twice", reference + reference],
  ])("gives the same result with %s", (_trait, text) => {
    expect(parseText(text)).toEqual(parseText(reference));
  });

  it("reads every VCALENDAR of a file", () => {
    const second = buildCalendar("X-WR-CALNAME:Sport", buildClass("Judo", "20270112T180000"));
    expect(parseText(reference + second)).toMatchObject({ sessionCount: 3, calendarName: "Sport" });
  });

  it("keeps 1,000 characters of a title, and returns only text that the API accepts", () => {
    const titles = ["é".repeat(1000), "🎓".repeat(1001), "a\0b\ud800", ""];
    const file = parseText(
      buildCalendar(...titles.map((title) => buildClass(title, "20270111T080000"))),
    );
    expect(classImportInputSchema.parse(file).entries.map((entry) => entry.title)).toEqual([
      "é".repeat(1000),
      "🎓".repeat(1000),
      "ab",
      "",
    ]);
  });
});

it("counts the entries that it leaves out, by reason", () => {
  const file = parseText(
    buildCalendar(
      buildClass("Tentative", "20270111T080000", "STATUS:TENTATIVE"),
      buildClass("Cancelled", "20270111T100000", "STATUS:CANCELLED"),
      buildEvent("DTSTART;VALUE=DATE:20270112", "RRULE:FREQ=WEEKLY;COUNT=2"),
      buildEvent("DTSTART:20270113", "DURATION:P2D"),
      buildEvent("DTSTART:20270114T120000"),
      buildClass("Invalid date", "20270230T080000"),
      buildClass("Invalid rule", "20270111T080000", "RRULE:FREQ=OFTEN"),
      buildClass("Out of range", "99990111T080000"),
      buildEvent("DTSTART:20270114T120000", "DURATION:P999999999999W"),
    ),
  );
  expect(file).toMatchObject({
    sessionCount: 1,
    skippedCount: 9,
    skippedCountsByReason: { allDay: 3, cancelled: 1, zeroLength: 1, unreadable: 4 },
  });
});

const buildRecurringClass = (rule: string) =>
  buildCalendar(buildClass("Maths", "20270111T080000", `RRULE:${rule}`));

it.each([
  ["an empty file", "not_a_calendar", ""],
  ["a web page", "not_a_calendar", "<!doctype html><title>Sign in</title>"],
  ["a contact card", "not_a_calendar", "BEGIN:VCARD\r\nFN:Ada\r\nEND:VCARD"],
  ["a partial download", "truncated_calendar", buildLargeTimetable(3).slice(0, 2500)],
  ["over 5 MB of UTF-8", "file_too_large", buildCalendar(`X-NOTE:${"é".repeat(2_700_000)}`)],
  ["5,001 sessions", "too_many_sessions", buildRecurringClass("FREQ=DAILY;COUNT=5001")],
  ["FREQ=SECONDLY", "too_many_sessions", buildRecurringClass("FREQ=SECONDLY")],
  [
    "FREQ=SECONDLY with no match",
    "too_many_sessions",
    buildRecurringClass("FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30"),
  ],
  [
    "a daily rule with no match",
    "unsupported_rule",
    buildRecurringClass("FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"),
  ],
  [
    "a monthly rule with no match",
    "unsupported_rule",
    buildRecurringClass("FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30"),
  ],
  [
    "a yearly rule with no match",
    "unsupported_rule",
    buildRecurringClass("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"),
  ],
  [
    "a weekday that INTERVAL never reaches",
    "unsupported_rule",
    buildRecurringClass("FREQ=DAILY;INTERVAL=7;BYDAY=TU"),
  ],
  ["a huge INTERVAL", "unsupported_rule", buildRecurringClass("FREQ=WEEKLY;INTERVAL=2000000000")],
])("refuses %s with %s", (_input, code, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});
