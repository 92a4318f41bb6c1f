import * as z from "zod";
import { checkoutKindSchema, paymentMethodSchema } from "./checkout.ts";
import { dateSchema } from "./core/fields.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const salesQuerySchema = z
  .object({
    from: dateSchema.optional(),
    /** Exclusive. */
    to: dateSchema.optional(),
    interval: z.enum(["day", "month"]).default("month"),
  })
  .refine(
    ({ from, to }) => !from || !to || from < to,
    createIssue("end_not_after_start", { field: "to" }),
  );
export type SalesQuery = z.output<typeof salesQuerySchema>;

/** A payment counts on the day of its capture, and a refund on the day that it was paid out. */
const salesAmountsSchema = z.object({
  saleCount: z.int(),
  grossAmount: z.int(),
  refundedAmount: z.int(),
  netAmount: z.int(),
});
export type SalesAmounts = z.output<typeof salesAmountsSchema>;

export const salesRowSchema = salesAmountsSchema.extend({
  /** First date of the day or month, in the school's time zone. */
  period: z.string(),
  kind: checkoutKindSchema,
  paymentMethod: paymentMethodSchema,
});
export type SalesRow = z.output<typeof salesRowSchema>;

export function sumSales(rows: readonly SalesAmounts[]): SalesAmounts {
  const total = { saleCount: 0, grossAmount: 0, refundedAmount: 0, netAmount: 0 };
  for (const row of rows) {
    for (const key of salesAmountsSchema.keyof().options) total[key] += row[key];
  }
  return total;
}

export const salesRoutes = {
  getTotals: defineRoute({
    method: "GET",
    path: "/sales",
    summary: "Read sales totals by period, kind and payment method, net of refunds",
    role: "admin",
    query: salesQuerySchema,
    response: z.object({ items: z.array(salesRowSchema) }),
  }),
  exportTotals: defineRoute({
    method: "GET",
    path: "/sales.csv",
    summary: "Export the sales totals",
    role: "admin",
    query: salesQuerySchema,
    responseContentType: "text/csv; charset=utf-8",
  }),
};
