import * as z from "zod";
import { defineRoute } from "./core/route.ts";
import { planSchema } from "./membershipPlans.ts";
import { membershipSchema } from "./memberships.ts";
import { PASS_CONTENT_TYPE, passLinkSchema } from "./passes.ts";

export const cardMembershipSchema = membershipSchema.extend({
  /** Null once the membership has expired or was revoked. */
  cardToken: z.string().nullable(),
  benefits: z.array(z.string()),
  /** The last day of a later membership that the caller already holds. */
  renewedTo: z.string().nullable(),
});
export type CardMembership = z.output<typeof cardMembershipSchema>;

export const cardSchema = z.object({
  /** The current membership, else the next one, else the last one. */
  membership: cardMembershipSchema.nullable(),
  /** The plans on sale for a period that the caller does not hold yet. */
  availablePlans: z.array(planSchema),
});
export type MemberCard = z.output<typeof cardSchema>;

export const cardRoutes = {
  get: defineRoute({
    method: "GET",
    path: "/card",
    summary: "Read the caller's membership card and the plans that the caller can buy",
    role: "student",
    response: cardSchema,
  }),
  getPass: defineRoute({
    method: "GET",
    path: "/card/pass",
    summary: "Download the caller's card as a signed wallet pass",
    role: "member",
    responseContentType: PASS_CONTENT_TYPE,
  }),
  getPassLink: defineRoute({
    method: "GET",
    path: "/card/pass-link",
    summary: "Create a short-lived signed URL of the caller's wallet pass",
    role: "member",
    response: passLinkSchema,
  }),
};
