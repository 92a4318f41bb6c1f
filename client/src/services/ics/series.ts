import type { IcsEvent } from "./events";
import { toEpochMs } from "./times";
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

function createSeries(events: IcsEvent[]): IcsSeries {
  const masters = events.filter((event) => !isOverride(event));
  const maxSequence = masters.reduce(
    (maximum, event) => Math.max(maximum, event.sequence),
    -Infinity,
  );
  return {
    masters: selectLatestRevisions(
      masters.filter((event) => event.sequence === maxSequence),
      (event) => `${toEpochMs(event.start)} ${event.title}`,
    ),
    overrides: selectLatestRevisions(events.filter(isOverride), (event) =>
      toEpochMs(event.recurrenceId),
    ),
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
