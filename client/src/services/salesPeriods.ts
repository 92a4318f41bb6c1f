import { dateSchema } from "@foyer/contract/core/fields";
import { addDaysToDate } from "@foyer/contract/core/time";
import { createIssue } from "@foyer/contract/errors/validation";
import type { SalesQuery } from "@foyer/contract/sales";
import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod";

const MAX_DAILY_ROW_COUNT = 31;

/** Both dates are inclusive. */
export const salesPeriodSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(
    ({ firstDate, lastDate }) => firstDate <= lastDate,
    createIssue("end_not_after_start", { field: "lastDate" }),
  );
export type SalesPeriod = z.output<typeof salesPeriodSchema>;

export function getTrailingPeriod(lastDate: string, dayCount: number): SalesPeriod {
  return { firstDate: addDaysToDate(lastDate, 1 - dayCount), lastDate };
}

export function countPeriodDays({ firstDate, lastDate }: SalesPeriod): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay + 1;
}

export function toSalesQuery(period: SalesPeriod): SalesQuery {
  return {
    from: period.firstDate,
    to: addDaysToDate(period.lastDate, 1),
    interval: countPeriodDays(period) <= MAX_DAILY_ROW_COUNT ? "day" : "month",
  };
}
