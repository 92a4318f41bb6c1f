import type { Role } from "@foyer/contract/core/roles";
import { addDaysToDate, toInstant } from "@foyer/contract/core/time";
import type { AppContext } from "@foyer/server/context";
import { getToday } from "@foyer/server/controllers/school";
import type { UserClient } from "../apiClient.ts";

/** A client for each test login and for each sample student. */
export interface SampleContext extends Record<Role, UserClient> {
  context: AppContext;
  /** Those at an even index are members. */
  students: UserClient[];
  /** Further students, who only fill the events. */
  ticketBuyers: UserClient[];
}

/** Returns the school's date `dayOffset` days from today. */
export function getRelativeDate(context: AppContext, dayOffset: number): string {
  return addDaysToDate(getToday(context), dayOffset);
}

/** Returns the ISO instant of `time` (`HH:mm`, school time) `dayOffset` days from today. */
export function getRelativeInstant(context: AppContext, dayOffset: number, time: string): string {
  return toInstant(
    getRelativeDate(context, dayOffset),
    time,
    context.config.SCHOOL_TIME_ZONE,
  ).toISOString();
}
