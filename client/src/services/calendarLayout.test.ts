import { expect, it } from "vitest";
import { layOutDay, listVisibleHours, scheduleItems, selectDayItems } from "./calendarLayout";

/** Lays out `periods`, given as `DDTHH:mm` pairs of school time in January 2027. */
function layOutPeriods(date: string, ...periods: [string, string][]) {
  const items = periods.map(([start, end]) => ({
    source: "event" as const,
    sourceId: "id",
    title: "Party",
    startsAt: `2027-01-${start}:00+01:00`,
    endsAt: `2027-01-${end}:00+01:00`,
  }));
  return layOutDay(selectDayItems(scheduleItems(items, "Europe/Paris"), date), date);
}

it("shares the width within a chain of overlaps, and reuses a free column", () => {
  const blocks = layOutPeriods(
    "2027-01-11",
    ["11T08:00", "11T10:00"],
    ["11T09:00", "11T11:00"],
    ["11T10:00", "11T12:00"],
    ["11T12:00", "11T13:00"],
  );
  expect(blocks.map((block) => `${block.columnIndex}/${block.columnCount}`)).toEqual([
    "0/2",
    "1/2",
    "0/2",
    "0/1",
  ]);
});

it("separates short items whose minimum height would overlap", () => {
  const blocks = layOutPeriods("2027-01-11", ["11T08:00", "11T08:10"], ["11T08:15", "11T08:25"]);
  expect(blocks.map((block) => block.columnIndex)).toEqual([0, 1]);
});

it("splits an item that runs past midnight over both days", () => {
  const party: [string, string] = ["22T21:00", "23T03:00"];
  expect(layOutPeriods("2027-01-22", party)).toMatchObject([
    { startMinute: 1260, endMinute: 1440 },
  ]);
  expect(layOutPeriods("2027-01-23", party)).toMatchObject([{ startMinute: 0, endMinute: 180 }]);
});

it("leaves an item that ends at midnight out of the next day", () => {
  expect(layOutPeriods("2027-01-23", ["22T21:00", "23T00:00"])).toEqual([]);
});

it("extends the visible hours to the blocks and the current time", () => {
  const hours = listVisibleHours(
    layOutPeriods("2027-01-22", ["22T21:00", "23T03:00"]),
    6 * 60 + 30,
  );
  expect([hours[0], hours.at(-1)]).toEqual([6, 23]);
});
