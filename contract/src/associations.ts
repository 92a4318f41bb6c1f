import * as z from "zod";
import { createTextSchema, idParamsSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

export const associationSchema = z.object({ id: z.string(), name: z.string() });
export type Association = z.output<typeof associationSchema>;

export const associationInputSchema = z.object({ name: createTextSchema({ max: 100 }) });
export type AssociationInput = z.output<typeof associationInputSchema>;

export const associationRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/associations",
    summary: "List associations by name",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(associationSchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/associations",
    summary: "Create an association",
    role: "admin",
    body: associationInputSchema,
    response: associationSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/associations/:id",
    summary: "Rename an association",
    role: "admin",
    params: idParamsSchema,
    body: associationInputSchema.partial(),
    response: associationSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/associations/:id",
    summary: "Delete an association; its posts stay, under their authors' names",
    role: "admin",
    params: idParamsSchema,
  }),
};
