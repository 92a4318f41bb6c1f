import * as z from "zod";
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  queryFlagSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  price: z.int(),
  validFrom: z.string(),
  validTo: z.string(),
  benefits: z.array(z.string()),
  active: z.boolean(),
});
export type MembershipPlan = z.output<typeof planSchema>;

export const PERIOD_ISSUE = createIssue("end_not_after_start", { field: "validTo" });

const planFieldsSchema = z.object({
  name: createTextSchema({ max: 100 }),
  price: amountSchema,
  validFrom: dateSchema,
  validTo: dateSchema,
  benefits: z
    .array(createTextSchema({ max: 300 }))
    .max(30)
    .optional(),
  active: z.boolean().optional(),
});

export const planInputSchema = planFieldsSchema.refine(
  ({ validFrom, validTo }) => validFrom <= validTo,
  PERIOD_ISSUE,
);
export type PlanInput = z.output<typeof planInputSchema>;

export const planQuerySchema = pageQuerySchema.extend({
  /** Admins only: also lists the plans that are withdrawn or have ended. */
  includeInactive: queryFlagSchema.optional(),
});

export const planRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/membership-plans",
    summary: "List the membership plans on sale, latest end first",
    role: "student",
    query: planQuerySchema,
    response: createPageSchema(planSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/membership-plans/:id",
    summary: "Read a membership plan",
    role: "admin",
    params: idParamsSchema,
    response: planSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/membership-plans",
    summary: "Create a membership plan",
    role: "admin",
    body: planInputSchema,
    response: planSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/membership-plans/:id",
    summary: "Change a membership plan; memberships already sold keep their dates",
    role: "admin",
    params: idParamsSchema,
    body: planFieldsSchema.partial(),
    response: planSchema,
  }),
};
