import windowsZones from "cldr-core/supplemental/windowsZones.json";
import { afterEach, describe, expect, it, vi } from "vitest";
import { buildCalendar, buildEvent } from "../../../../test/support/icsFixtures.ts";
import { parseIcsFile } from "../icsImport";
import { findIanaZone } from "./namedZones";

const CUSTOM_ZONE = `BEGIN:VTIMEZONE
TZID:(UTC+02:00) Campus
BEGIN:STANDARD
DTSTART:16010101T040000
TZOFFSETFROM:+0300
TZOFFSETTO:+0200
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0300
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

function parseStarts(...lines: string[]) {
  const file = parseIcsFile(
    buildCalendar(buildEvent(...lines, "DURATION:PT1H"), CUSTOM_ZONE),
    "Europe/Paris",
  );
  const starts = file.entries.flatMap((entry) =>
    entry.sessions.map((session) => session.startsAt.slice(11, 16)),
  );
  return { starts, unknownTimeZones: file.unknownTimeZones };
}

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "America/Los_Angeles", "Pacific/Auckland"])(
  "on a device in %s",
  (deviceZone) => {
    it.each([
      ["", ["08:00", "07:00"]],
      [";TZID=Europe/London", ["09:00", "08:00"]],
      [";TZID=US/Eastern", ["14:00", "13:00"]],
      [";TZID=UTC", ["09:00", "09:00"]],
      [";TZID=/mozilla.org/20070129_1/Asia/Kolkata", ["03:30", "03:30"]],
      [';TZID="Pacific Standard Time"', ["17:00", "16:00"]],
      [";TZID=AUS Eastern Standard Time", ["22:00", "23:00"]],
      [';TZID="(UTC+02:00) Campus"', ["07:00", "06:00"]],
      [";TZID=(UTC+02:00) Campus", ["07:00", "06:00"]],
    ])("keeps DTSTART%s at 09:00 across a daylight-saving change", (parameters, starts) => {
      vi.stubEnv("TZ", deviceZone);
      expect(
        parseStarts(`DTSTART${parameters}:20270308T090000`, "RRULE:FREQ=MONTHLY;COUNT=2"),
      ).toEqual({ starts, unknownTimeZones: [] });
    });
  },
);

it("reads an unknown zone as school time, and reports it", () => {
  expect(parseStarts("DTSTART;TZID=Campus Time:20270308T090000")).toEqual({
    starts: ["08:00"],
    unknownTimeZones: ["Campus Time"],
  });
});

it.each([
  ["skipped", "20270328T023000", "01:30"],
  ["repeated", "20271031T023000", "00:30"],
])("gives a %s time the offset before the change", (_kind, start, expected) => {
  expect(parseStarts(`DTSTART:${start}`).starts).toEqual([expected]);
});

it("resolves every Windows zone name", () => {
  const names = new Set(
    windowsZones.supplemental.windowsZones.mapTimezones.map(({ mapZone }) => mapZone._other),
  );
  expect(names.size).toBeGreaterThan(130);
  expect([...names].filter((name) => !findIanaZone(name))).toEqual([]);
});
