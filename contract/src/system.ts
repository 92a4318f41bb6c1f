import * as z from "zod";
import { defineRoute } from "./core/route.ts";

/** Response header with the server's clock in epoch milliseconds, for countdowns in the app. */
export const SERVER_TIME_HEADER = "x-server-time";

export const schoolSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  emailDomains: z.array(z.string()),
  contactEmail: z.string().nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  mapCenter: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** Mapbox public (`pk.`) token. */
  mapboxAccessToken: z.string().nullable(),
  hasPayments: z.boolean(),
  hasPush: z.boolean(),
  hasWalletPasses: z.boolean(),
});
export type School = z.output<typeof schoolSchema>;

export const systemRoutes = {
  getSchool: defineRoute({
    method: "GET",
    path: "/school",
    summary: "Read the school's public settings",
    role: "public",
    response: schoolSchema,
  }),
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Check that the database answers",
    role: "public",
    response: z.object({ status: z.literal("ok") }),
  }),
  getOpenApi: defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "Describe every route",
    role: "public",
    response: z.unknown(),
  }),
};
