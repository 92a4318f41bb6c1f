import type { CalendarItem } from "@foyer/contract/calendar";
import { addDaysToDate, toMinuteOfDay, toWallClock } from "@foyer/contract/core/time";
import { minutesInDay, minutesInHour } from "date-fns/constants";

/** A shorter item is drawn this long, so that it stays legible and can be tapped. */
const MIN_BLOCK_MINUTES = 45;
const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_LAST_HOUR = 19;

/** An item with its bounds on the school's clock. One that ends at midnight ends on minute 1440. */
export interface ScheduledItem extends CalendarItem {
  /** Unique within one response. */
  key: string;
  startDate: string;
  startMinute: number;
  endDate: string;
  endMinute: number;
}

export interface TimelineBlock {
  item: ScheduledItem;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

export function scheduleItems(items: CalendarItem[], timeZone: string): ScheduledItem[] {
  return items.map((item, index) => {
    const start = toWallClock(new Date(item.startsAt), timeZone);
    const end = toWallClock(new Date(item.endsAt), timeZone);
    const endsAtMidnight = end.time === "00:00" && end.date > start.date;
    return {
      ...item,
      key: `${item.sourceId} ${index}`,
      startDate: start.date,
      startMinute: toMinuteOfDay(start.time),
      endDate: endsAtMidnight ? addDaysToDate(end.date, -1) : end.date,
      endMinute: endsAtMidnight ? minutesInDay : toMinuteOfDay(end.time),
    };
  });
}

export function selectDayItems(items: ScheduledItem[], date: string): ScheduledItem[] {
  return items.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

function clipToDay(item: ScheduledItem, date: string): TimelineBlock {
  const startMinute = Math.min(
    item.startDate === date ? item.startMinute : 0,
    minutesInDay - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(
    item.endDate === date ? item.endMinute : minutesInDay,
    startMinute + MIN_BLOCK_MINUTES,
  );
  return { item, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Splits `blocks`, sorted by start, into groups that do not overlap one another. */
function groupOverlappingBlocks(blocks: TimelineBlock[]): TimelineBlock[][] {
  const groups: TimelineBlock[][] = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1)?.push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

function assignColumns(group: TimelineBlock[]): TimelineBlock[] {
  const columnEndMinutes: number[] = [];
  const blocks = group.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

/** Positions the events and classes of `date`, with overlapping ones side by side. */
export function layOutDay(dayItems: ScheduledItem[], date: string): TimelineBlock[] {
  const blocks = dayItems
    .filter((item) => item.source !== "menu")
    .map((item) => clipToDay(item, date))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}

/** Returns the daytime hours, extended to include every block and the current time. */
export function listVisibleHours(blocks: TimelineBlock[], currentMinute: number | null): number[] {
  const hours = blocks
    .flatMap((block) => [block.startMinute, block.endMinute - 1])
    .concat(currentMinute ?? [])
    .map((minute) => Math.floor(minute / minutesInHour));
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...hours);
  const lastHour = Math.max(DEFAULT_LAST_HOUR, ...hours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_value, index) => firstHour + index);
}
