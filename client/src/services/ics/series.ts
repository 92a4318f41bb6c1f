import { millisecondsInDay } from "date-fns/constants";
import type { IcsEvent } from "./events";
import { convertToZone, toEpochMs } from "./times";
import type { IcsTime } from "./times";

export type IcsOverride = IcsEvent & { recurrenceId: IcsTime };

/** The events that share a UID. */
export interface IcsSeries {
  /** Usually one, but some exporters give every session of a course the same UID. */
  masters: IcsEvent[];
  overrides: IcsOverride[];
}

function isOverride(event: IcsEvent): event is IcsOverride {
  return event.recurrenceId !== undefined;
}

/** Keeps, for each key, the last event with the highest SEQUENCE. */
function selectLatestRevisions<Event extends IcsEvent>(
  events: Event[],
  getKey: (event: Event) => string | number,
): Event[] {
  const revisions = [...events].sort((first, second) => first.sequence - second.sequence);
  return [...new Map(revisions.map((event) => [getKey(event), event])).values()];
}

/** Drops the superseded revisions, unless the UID names several sessions that are revised apart. */
function selectMasters(events: IcsEvent[]): IcsEvent[] {
  const masters = selectLatestRevisions(
    events,
    (event) => `${toEpochMs(event.start)} ${event.title}`,
  );
  const isUidShared = new Set(masters.map((event) => event.sequence)).size < masters.length;
  return isUidShared ? masters : selectLatestRevisions(masters, (event) => event.uid);
}

function isMidnight({ wallClockMs }: IcsTime): boolean {
  return wallClockMs % millisecondsInDay === 0;
}

/** Outlook may omit the unchanged text of an override, and name its occurrence by midnight. */
function completeOverride(override: IcsOverride, master?: IcsEvent): IcsOverride {
  if (!master) return override;
  const localId = convertToZone(override.recurrenceId, master.start.getOffset);
  const isDate = isMidnight(localId) && !isMidnight(master.start);
  return {
    ...override,
    ...(override.title === "" && { title: master.title, room: override.room || master.room }),
    ...(isDate && { recurrenceId: { ...localId, isDate } }),
  };
}

function createSeries(events: IcsEvent[]): IcsSeries {
  const masters = selectMasters(events.filter((event) => !isOverride(event)));
  const overrides = selectLatestRevisions(events.filter(isOverride), (event) =>
    toEpochMs(event.recurrenceId),
  );
  return {
    masters,
    overrides: overrides.map((override) => completeOverride(override, masters[0])),
  };
}

export function groupIntoSeries(events: IcsEvent[]): IcsSeries[] {
  const eventsByUid = new Map<string | number, IcsEvent[]>();
  events.forEach((event, index) => {
    const key = event.uid || index;
    const group = eventsByUid.get(key) ?? [];
    group.push(event);
    eventsByUid.set(key, group);
  });
  return [...eventsByUid.values()].map(createSeries);
}
