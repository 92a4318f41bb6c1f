import * as z from "zod";
import { staffPaymentMethodSchema } from "./checkout.ts";
import { dateSchema, idParamsSchema, idSchema, searchQuerySchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { PERIOD_ISSUE } from "./membershipPlans.ts";

export const membershipStatusSchema = z.enum(["upcoming", "active", "expired", "revoked"]);
export type MembershipStatus = z.output<typeof membershipStatusSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  number: z.string(),
  planId: z.string().nullable(),
  validFrom: z.string(),
  validTo: z.string(),
  status: membershipStatusSchema,
  paymentId: z.string().nullable(),
});
export type Membership = z.output<typeof membershipSchema>;

export const listedMembershipSchema = membershipSchema.extend({
  displayName: z.string(),
  email: z.string().nullable(),
});
export type ListedMembership = z.output<typeof listedMembershipSchema>;

/** `today` is a date in the school's time zone. Both ends of the period are inclusive. */
export function getMembershipStatus(
  period: Pick<Membership, "validFrom" | "validTo">,
  isRevoked: boolean,
  today: string,
): MembershipStatus {
  if (isRevoked) return "revoked";
  if (today > period.validTo) return "expired";
  return today < period.validFrom ? "upcoming" : "active";
}

export function hasMembershipEnded({ status }: Pick<Membership, "status">): boolean {
  return status === "expired" || status === "revoked";
}

export const planGrantSchema = z.object({
  userId: idSchema,
  planId: idSchema,
  paymentMethod: staffPaymentMethodSchema.default("guest"),
});

export const periodGrantSchema = z
  .object({ userId: idSchema, validFrom: dateSchema, validTo: dateSchema })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, PERIOD_ISSUE);

export const membershipGrantSchema = z.union([planGrantSchema, periodGrantSchema]);

export const membershipQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  query: searchQuerySchema,
});

export const membershipRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/memberships",
    summary: "List memberships, newest first",
    role: "admin",
    query: membershipQuerySchema,
    response: createPageSchema(listedMembershipSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/memberships/:id",
    summary: "Read a membership",
    role: "admin",
    params: idParamsSchema,
    response: membershipSchema,
  }),
  grant: defineRoute({
    method: "POST",
    path: "/memberships",
    summary: "Grant a membership, on a plan or between two dates",
    role: "admin",
    body: membershipGrantSchema,
    response: membershipSchema,
  }),
  revoke: defineRoute({
    method: "PATCH",
    path: "/memberships/:id",
    summary: "Revoke a membership, without a refund",
    role: "admin",
    params: idParamsSchema,
    body: z.object({ status: z.literal("revoked") }),
    response: membershipSchema,
  }),
};
