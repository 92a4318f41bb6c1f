import { MAX_CLASS_TEXT_LENGTH } from "@foyer/contract/classSessions";
import ICAL from "ical.js";
import { IcsImportError } from "./IcsImportError";

/** A property in jCal form (RFC 7265). */
export type IcsProperty = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

export interface IcsComponent {
  name: string;
  properties: IcsProperty[];
  children: IcsComponent[];
  hasMalformedProperty: boolean;
}

const BOUNDARY_PATTERN = /^(BEGIN|END)\s*:\s*([A-Z-]+)$/i;
const TEXT_PROPERTY_PATTERN =
  /^(UID|SUMMARY|LOCATION|STATUS|SEQUENCE|TZID|NAME|X-WR-CALNAME|X-MICROSOFT-CDO-ALLDAYEVENT)[:;]/i;
const TIME_PROPERTY_PATTERN =
  /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZOFFSETFROM|TZOFFSETTO)[:;]/i;
/** Outlook writes `TZID=(UTC+01:00) Paris` without the quotes that its colon requires. */
const UNQUOTED_TZID_PATTERN = /;TZID=([^";]+)/i;
/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNPRINTABLE_PATTERN = /[^\t\n -\ud7ff\ue000-\u{10ffff}]/gu;
/** ical.js takes quadratic time in the number of parameters of a line. */
const MAX_PARAMETER_COUNT = 1000;

/** Time values are case-insensitive and hold no spaces, and ical.js reads only the strict form. */
function normalizeTimeLine(line: string): string | null {
  const colonIndex = line.lastIndexOf(":");
  const head = line.slice(0, colonIndex).replace(UNQUOTED_TZID_PATTERN, ';TZID="$1"');
  const value = line.slice(colonIndex + 1).replace(/\s|[,;]$/g, "");
  return value ? `${head}:${value.toUpperCase()}` : null;
}

function addProperty(component: IcsComponent, line: string | null): void {
  if (line === null) return;
  if (line.split(/;[^;=]*=/, MAX_PARAMETER_COUNT).length === MAX_PARAMETER_COUNT) {
    component.hasMalformedProperty = true;
    return;
  }
  try {
    component.properties.push(ICAL.parse.property(line) as IcsProperty);
  } catch {
    component.hasMalformedProperty = true;
  }
}

function unfoldLines(text: string): string[] {
  return text
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "")
    .split("\n")
    .map((line) => line.trim());
}

/**
 * Returns the VCALENDAR components of `text`, with the properties that the import uses. Each line
 * is parsed by itself, because `ICAL.parse` rejects a whole file for one malformed line.
 */
export function readCalendars(text: string): IcsComponent[] {
  const calendars: IcsComponent[] = [];
  const stack: IcsComponent[] = [];
  for (const line of unfoldLines(text)) {
    const current = stack.at(-1);
    const [, keyword, name] = BOUNDARY_PATTERN.exec(line)?.map((part) => part.toUpperCase()) ?? [];
    if (keyword === "BEGIN" && name && (current || name === "VCALENDAR")) {
      const component = { name, properties: [], children: [], hasMalformedProperty: false };
      (current?.children ?? calendars).push(component);
      stack.push(component);
    }
    if (!current) continue;
    if (keyword === "END" && name === current.name) stack.pop();
    else if (TEXT_PROPERTY_PATTERN.test(line)) addProperty(current, line);
    else if (TIME_PROPERTY_PATTERN.test(line)) addProperty(current, normalizeTimeLine(line));
  }
  if (calendars.length === 0) throw new IcsImportError("not_a_calendar");
  // Importing part of a timetable over its earlier version would delete the rest.
  if (stack.length > 0) throw new IcsImportError("truncated_calendar");
  return calendars;
}

export function listChildren(parents: IcsComponent[], name: string): IcsComponent[] {
  return parents.flatMap((parent) => parent.children.filter((child) => child.name === name));
}

export function listProperties(component: IcsComponent, name: string): IcsProperty[] {
  return component.properties.filter((property) => property[0] === name);
}

/** Returns the first value of the property `name` as text that the API accepts, or "". */
export function readText(component: IcsComponent, name: string): string {
  const value = listProperties(component, name)[0]?.[3] ?? "";
  const text = String(value).replace(UNPRINTABLE_PATTERN, "").normalize("NFC").trim();
  if (text.length <= MAX_CLASS_TEXT_LENGTH) return text;
  // A code point takes up to two UTF-16 units, and a cut must not separate them.
  return [...text.slice(0, 2 * MAX_CLASS_TEXT_LENGTH)].slice(0, MAX_CLASS_TEXT_LENGTH).join("");
}
