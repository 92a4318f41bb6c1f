import { millisecondsInWeek } from "date-fns/constants";

interface SessionIdentity {
  uid: string;
  title: string;
  startsAt: Date;
}

interface Timetable {
  calendarName: string;
  sessions: SessionIdentity[];
}

interface MatchingRule {
  /** Two sessions match when they have a key in common. */
  getKeys: (session: SessionIdentity) => string[];
  minSimilarity: number;
}

/** Some exporters number the entries of every file from 0, so such a UID identifies nothing alone. */
const SEQUENTIAL_UID_PATTERN = /^\d{1,5}(@|$)/;
const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** Keys that survive a rename or a move (by UID), or a move within the week (by title). */
function getTolerantKeys({ uid, title, startsAt }: SessionIdentity): string[] {
  const weekIndex = Math.floor((startsAt.getTime() - FIRST_MONDAY_MS) / millisecondsInWeek);
  const titleKey = `week ${weekIndex} ${title}`;
  if (uid === "") return [titleKey];
  return [titleKey, SEQUENTIAL_UID_PATTERN.test(uid) ? `uid ${uid} ${title}` : `uid ${uid}`];
}

function getExactKeys({ title, startsAt }: SessionIdentity): string[] {
  return [`${startsAt.getTime()} ${title}`];
}

/** The less the calendar names agree, the more the sessions have to. */
function selectMatchingRule(storedName: string, incomingName: string): MatchingRule {
  if (!storedName || !incomingName) return { getKeys: getTolerantKeys, minSimilarity: 0.6 };
  if (storedName === incomingName) return { getKeys: getTolerantKeys, minSimilarity: 0.5 };
  return { getKeys: getExactKeys, minSimilarity: 0.9 };
}

function countTitles(sessions: SessionIdentity[]): number {
  return new Set(sessions.map((session) => session.title)).size;
}

/**
 * Returns the matching share of the smaller timetable, or 0 when `incoming` is not a version of
 * `stored`. An .ics file has no identifier, and exporters may regenerate or omit UIDs, so the
 * content decides.
 */
export function computeSimilarity(stored: Timetable, incoming: Timetable): number {
  const { getKeys, minSimilarity } = selectMatchingRule(stored.calendarName, incoming.calendarName);
  const storedKeys = new Set(stored.sessions.flatMap(getKeys));
  const unmatched = incoming.sessions.filter(
    (session) => !getKeys(session).some((key) => storedKeys.has(key)),
  );
  const sessionShare =
    (incoming.sessions.length - unmatched.length) /
    Math.min(stored.sessions.length, incoming.sessions.length);
  // Counting titles too keeps one long series that was swapped from outweighing all the rest.
  const titleCount = countTitles(incoming.sessions);
  const titleShare =
    (titleCount - countTitles(unmatched)) / Math.min(countTitles(stored.sessions), titleCount);
  const similarity = Math.max(sessionShare, titleShare);
  return similarity >= minSimilarity ? similarity : 0;
}
