import * as z from "zod";
import { responseInstantSchema } from "./core/fields.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const DELETION_CONFIRMATION = "DELETE";

export const deleteAccountSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine(
      (text): boolean => text === DELETION_CONFIRMATION,
      createIssue("deletion_not_confirmed"),
    ),
});

export const deletionLossesSchema = z.object({
  tickets: z.array(
    z.object({ id: z.string(), eventTitle: z.string(), startsAt: responseInstantSchema }),
  ),
  orders: z.array(z.object({ id: z.string(), number: z.number(), total: z.number() })),
  /** The last day of the membership, if one is current or still to start. */
  membershipValidTo: z.string().nullable(),
});
export type DeletionLosses = z.output<typeof deletionLossesSchema>;

export const accountRoutes = {
  getDeletionLosses: defineRoute({
    method: "GET",
    path: "/me/deletion-losses",
    summary: "List the purchases that deleting the caller's account would forfeit",
    role: "student",
    response: deletionLossesSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/me",
    summary: "Delete the caller's account",
    role: "student",
    body: deleteAccountSchema,
  }),
};
