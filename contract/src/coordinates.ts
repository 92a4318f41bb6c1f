import type { ErrorCode } from "./errors/table.ts";

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
const DECIMAL_DIGIT_COUNT = 7;

export interface Coordinates {
  lat: number;
  lng: number;
}

export type CoordinatesParseResult = { coordinates: Coordinates } | { errorCode: ErrorCode };

const NUMBER_SOURCE = String.raw`\d+(?:\.\d+)?`;
const SEXAGESIMAL_SOURCE = String.raw`[0-5]?\d(?:\.\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE_SOURCE = `([+-]?)(${NUMBER_SOURCE})(?: ?°(?: ?(${SEXAGESIMAL_SOURCE})'(?: ?(${SEXAGESIMAL_SOURCE})")?)?)?(?: ?([NSEWO]))?`;
const ANGLE_PATTERN = new RegExp(`^${ANGLE_SOURCE}[ ,;]*$`);
const ANGLE_PAIR_PATTERN = new RegExp(`^${ANGLE_SOURCE}(?: ?[,;/] ?| )${ANGLE_SOURCE}$`);
/** `45,78` is one number or two; `45,78,4` splits at either comma. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?\d+(?:,\d+){1,2}$/;

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, " ")
    .trim();
}

function replaceDecimalCommas(text: string): string {
  return text.replace(/\d+[.,]\d+(?![\d.])/g, (number) => number.replace(",", "."));
}

function toDegrees([
  sign,
  degrees,
  minutes = "0",
  seconds = "0",
  hemisphere = "",
]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  // `O` is the French abbreviation of west.
  const isNegative = sign === "-" || /[SWO]/.test(hemisphere);
  return Number((isNegative ? -magnitude : magnitude).toFixed(DECIMAL_DIGIT_COUNT));
}

/** Parses pasted text such as `45.78, 4.87`, `45,78 4,87` or `45°46'48"N 4°52'12"E`. */
export function parseCoordinates(input: string): CoordinatesParseResult {
  const text = normalizeSymbols(input);
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) return { errorCode: "coordinates_ambiguous" };

  const decimalText = replaceDecimalCommas(text);
  if (ANGLE_PATTERN.test(decimalText)) return { errorCode: "coordinates_incomplete" };
  const match = ANGLE_PAIR_PATTERN.exec(decimalText);
  if (!match) return { errorCode: "coordinates_malformed" };

  const hemispheres = `${match[5] ?? ""},${match[10] ?? ""}`;
  const isLatitudeFirst = /^[NS]?,[EWO]?$/.test(hemispheres);
  if (!isLatitudeFirst && !/^[EWO],[NS]$/.test(hemispheres)) {
    return { errorCode: "coordinates_malformed" };
  }
  const firstAngle = toDegrees(match.slice(1, 6));
  const secondAngle = toDegrees(match.slice(6));
  const [lat, lng] = isLatitudeFirst ? [firstAngle, secondAngle] : [secondAngle, firstAngle];
  if (Math.abs(lat) > MAX_LATITUDE) return { errorCode: "latitude_out_of_range" };
  if (Math.abs(lng) > MAX_LONGITUDE) return { errorCode: "longitude_out_of_range" };
  return { coordinates: { lat, lng } };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

export function hasCoordinates<Item extends { lat: number | null; lng: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lng !== null;
}
