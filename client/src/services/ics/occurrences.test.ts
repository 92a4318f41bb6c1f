import { toWallClock } from "@foyer/contract/core/time";
import { describe, expect, it } from "vitest";
import { buildCalendar, buildClass, buildEvent } from "../../../../test/support/icsFixtures.ts";
import { parseIcsFile } from "../icsImport";

const TIME_ZONE = "Europe/Paris";
const MONDAY_START = "20270111T080000";

/** Returns `MM-DD HH:mm-HH:mm title` for each session, in school time and in order. */
function listSessions(...events: string[]) {
  return parseIcsFile(buildCalendar(...events), TIME_ZONE)
    .entries.flatMap(({ title, sessions }) =>
      sessions.map(({ startsAt, endsAt }) => {
        const { date, time } = toWallClock(new Date(startsAt), TIME_ZONE);
        return `${date.slice(5)} ${time}-${toWallClock(new Date(endsAt), TIME_ZONE).time} ${title}`;
      }),
    )
    .sort();
}

describe("recurrence", () => {
  it.each([
    ["RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH,MO;COUNT=4", "01-11 01-14 01-25 01-28"],
    ["RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;WKST=SU;COUNT=3", "01-11 01-24 01-25"],
    ["RRULE:FREQ=WEEKLY;UNTIL=20270125T070000Z", "01-11 01-18 01-25"],
    ["RRULE:FREQ=WEEKLY;UNTIL=20270125T065959Z", "01-11 01-18"],
    ["RRULE:FREQ=WEEKLY;UNTIL=20270125", "01-11 01-18 01-25"],
    ["RRULE:FREQ=WEEKLY;UNTIL=20270110", ""],
    ["RRULE:FREQ=WEEKLY;BYMONTH=1,3;COUNT=4", "01-11 01-18 01-25 03-01"],
    ["RRULE:FREQ=DAILY;BYDAY=MO,FR;COUNT=3", "01-11 01-15 01-18"],
    ["RRULE:FREQ=MONTHLY;BYDAY=2MO;COUNT=3", "01-11 02-08 03-08"],
    ["RRULE:FREQ=MONTHLY;BYDAY=MO;BYSETPOS=2;COUNT=3", "01-11 02-08 03-08"],
    ["RRULE:FREQ=WEEKLY;COUNT=4\nEXDATE:20270111T070000Z,20270125T070000Z", "01-18 02-01"],
    ["RRULE:FREQ=WEEKLY;COUNT=4\nEXDATE:20270118\nEXDATE;VALUE=DATE:20270125", "01-11 02-01"],
    ["RRULE:FREQ=WEEKLY;COUNT=2\nRDATE:20270118T080000,20270120T080000", "01-11 01-18 01-20"],
    ["RDATE;VALUE=DATE:20270113", "01-11 01-13"],
  ])("expands %j", (lines, expectedDates) => {
    const expected = expectedDates
      .split(" ")
      .filter(Boolean)
      .map((date) => `${date} 08:00-09:00 Maths`);
    expect(listSessions(buildClass("Maths", MONDAY_START, lines))).toEqual(expected);
  });

  it.each([
    ["20270111T110000", "DAILY;BYHOUR=14,8,11", ["01-11 11:00", "01-11 14:00", "01-12 08:00"]],
    ["20270131T080000", "YEARLY;BYMONTH=1,6,7,8", ["01-31 08:00", "07-31 08:00", "08-31 08:00"]],
  ])("counts only existing dates, in order, from %s with FREQ=%s", (start, rule, expected) => {
    const sessions = listSessions(buildClass("Maths", start, `RRULE:FREQ=${rule};COUNT=3`));
    expect(sessions.map((session) => session.slice(0, 11))).toEqual(expected);
  });

  it("gives an RDATE period its own duration", () => {
    const periods = "RDATE;VALUE=PERIOD:20270112T100000/20270112T130000,20270113T100000/PT30M";
    expect(listSessions(buildClass("Lab", MONDAY_START, periods)).slice(1)).toEqual([
      "01-12 10:00-13:00 Lab",
      "01-13 10:00-10:30 Lab",
    ]);
  });

  it.each(["FREQ=WEEKLY", "FREQ=WEEKLY;UNTIL=99991231T000000Z"])(
    "runs %s for 53 weeks from its first occurrence",
    (rule) => {
      const event = buildClass("Maths", MONDAY_START, `RRULE:${rule}`, `EXDATE:${MONDAY_START}`);
      expect(parseIcsFile(buildCalendar(event), TIME_ZONE)).toMatchObject({
        sessionCount: 54,
        period: { firstStartsAt: "2027-01-18T07:00:00.000Z" },
        openEndedUntil: "2028-01-24T07:00:00.000Z",
      });
    },
  );
});

describe("overrides", () => {
  const master = buildClass("Maths", MONDAY_START, "UID:maths", "RRULE:FREQ=WEEKLY;COUNT=3");
  const secondOccurrence = ["UID:maths", "RECURRENCE-ID:20270118T070000Z"];

  it("moves one occurrence, and ignores the override's own RRULE", () => {
    const override = buildClass(
      "Exam",
      "20270115T140000",
      ...secondOccurrence,
      "RRULE:FREQ=WEEKLY",
    );
    expect(listSessions(override, master)).toEqual([
      "01-11 08:00-09:00 Maths",
      "01-15 14:00-15:00 Exam",
      "01-25 08:00-09:00 Maths",
    ]);
  });

  it("removes a cancelled occurrence", () => {
    expect(listSessions(master, buildEvent(...secondOccurrence, "STATUS:CANCELLED"))).toEqual([
      "01-11 08:00-09:00 Maths",
      "01-25 08:00-09:00 Maths",
    ]);
  });

  it("applies RANGE=THISANDFUTURE to the later occurrences", () => {
    const override = buildClass(
      "Algebra",
      "20270119T100000",
      "UID:maths",
      "RECURRENCE-ID;RANGE=THISANDFUTURE:20270118T080000",
    );
    expect(listSessions(master, override)).toEqual([
      "01-11 08:00-09:00 Maths",
      "01-19 10:00-11:00 Algebra",
      "01-26 10:00-11:00 Algebra",
    ]);
  });

  it("keeps the highest SEQUENCE of an override, also when its series is absent", () => {
    expect(
      listSessions(
        buildClass("New", "20270120T080000", ...secondOccurrence, "SEQUENCE:2"),
        buildClass("Old", "20270119T080000", ...secondOccurrence, "SEQUENCE:1"),
      ),
    ).toEqual(["01-20 08:00-09:00 New"]);
  });

  it("keeps every session when an exporter repeats one UID", () => {
    const events = [MONDAY_START, "20270112T080000"].map((start) =>
      buildClass("Maths", start, "UID:maths"),
    );
    expect(listSessions(...events)).toHaveLength(2);
  });

  it("keeps the other sessions of a repeated UID when one has a higher SEQUENCE", () => {
    const events = [0, 0, 1].map((sequence, index) =>
      buildClass("Maths", `2027011${index}T080000`, "UID:maths", `SEQUENCE:${sequence}`),
    );
    expect(listSessions(...events)).toHaveLength(3);
  });

  it("keeps only the latest revision of a moved session", () => {
    expect(
      listSessions(
        buildClass("Maths", "20270112T080000", "UID:maths", "SEQUENCE:1"),
        buildClass("Maths", MONDAY_START, "UID:maths"),
      ),
    ).toEqual(["01-12 08:00-09:00 Maths"]);
  });

  it.each([
    ["no SUMMARY", ["RECURRENCE-ID:20270118T070000Z"]],
    [
      "RECURRENCE-ID at midnight",
      ["SUMMARY:Maths", "RECURRENCE-ID;TZID=Romance Standard Time:20270118T000000"],
    ],
  ])("moves an occurrence whose override has %s", (_trait, lines) => {
    const override = buildEvent("UID:maths", "DTSTART:20270119T140000", "DURATION:PT1H", ...lines);
    expect(listSessions(master, override)).toEqual([
      "01-11 08:00-09:00 Maths",
      "01-19 14:00-15:00 Maths",
      "01-25 08:00-09:00 Maths",
    ]);
  });
});

it.each([
  [["DTSTART:20270215T000000", "DTEND:20270222T000000", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"]],
  [["DTSTART;VALUE=DATE:20270215", "RRULE:FREQ=YEARLY;BYWEEKNO=7;BYDAY=MO"]],
])("skips %j as all-day and keeps the other entries", (lines) => {
  const text = buildCalendar(buildEvent(...lines), buildClass("Maths", MONDAY_START));
  expect(parseIcsFile(text, TIME_ZONE)).toMatchObject({
    sessionCount: 1,
    skippedCountsByReason: { allDay: 1 },
  });
});
