import { toWallClock } from "@foyer/contract/core/time";
import { millisecondsInMinute } from "date-fns/constants";
import { useSchool } from "./school";
import { useServerTime } from "./serverClock";

/** Returns today's date (`YYYY-MM-DD`) in the school's time zone. */
export function useToday(): string {
  return toWallClock(new Date(useServerTime(millisecondsInMinute)), useSchool().timeZone).date;
}
