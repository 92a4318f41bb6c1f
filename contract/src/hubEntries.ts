import * as z from "zod";
import { MAX_LATITUDE, MAX_LONGITUDE } from "./coordinates.ts";
import {
  amountSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  queryFlagSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { listedCouponSchema } from "./coupons.ts";

export const hubSectionSchema = z.enum(["place", "housing", "partner", "support"]);
export type HubSection = z.output<typeof hubSectionSchema>;

export const hubEntrySchema = z.object({
  id: z.string(),
  section: hubSectionSchema,
  title: z.string(),
  body: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** A housing listing's address is returned to staff only; students use the contact form. */
  contact: z.string().nullable(),
  hasContactForm: z.boolean(),
  /** Monthly rent in cents. */
  rent: z.int().nullable(),
  coverFileId: z.string().nullable(),
  coverUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  featured: z.boolean(),
  isHidden: z.boolean(),
  /** A partner's listed coupons that the caller can use. */
  coupons: z.array(listedCouponSchema),
  createdAt: responseInstantSchema,
});
export type HubEntry = z.output<typeof hubEntrySchema>;

export const hubEntryInputSchema = z.object({
  section: hubSectionSchema,
  title: createTextSchema({ max: 200 }),
  body: createTextSchema({ min: 0, max: 10_000 }).optional(),
  lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE).nullish(),
  lng: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE).nullish(),
  contact: createTextSchema({ min: 0, max: 254 })
    .transform((contact) => contact || null)
    .nullish(),
  rent: amountSchema.nullish(),
  coverFileId: idSchema.nullish(),
  featured: z.boolean().optional(),
});
export type HubEntryInput = z.input<typeof hubEntryInputSchema>;

/** The section is fixed: a listing moved out of `housing` would publish its contact address. */
export const hubEntryChangesSchema = hubEntryInputSchema.omit({ section: true }).partial();

export const housingMessageSchema = z.object({ message: createTextSchema({ max: 2000 }) });

export const hubEntryQuerySchema = pageQuerySchema.extend({
  section: hubSectionSchema.optional(),
  featured: queryFlagSchema.optional(),
});

export const hubEntryRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/hub-entries",
    summary: "List hub entries: housing and mixed lists newest first, other sections by title",
    role: "student",
    query: hubEntryQuerySchema,
    response: createPageSchema(hubEntrySchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/hub-entries/:id",
    summary: "Read a hub entry",
    role: "student",
    params: idParamsSchema,
    response: hubEntrySchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/hub-entries",
    summary: "Create a hub entry",
    role: "staff",
    body: hubEntryInputSchema,
    response: hubEntrySchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/hub-entries/:id",
    summary: "Change a hub entry",
    role: "staff",
    params: idParamsSchema,
    body: hubEntryChangesSchema,
    response: hubEntrySchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/hub-entries/:id",
    summary: "Delete a hub entry",
    role: "staff",
    params: idParamsSchema,
  }),
  sendMessage: defineRoute({
    method: "POST",
    path: "/hub-entries/:id/contact",
    summary: "E-mail a housing listing's contact, with the caller as Reply-To",
    role: "student",
    params: idParamsSchema,
    body: housingMessageSchema,
  }),
};
