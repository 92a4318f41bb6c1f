import * as z from "zod";
import { idParamsSchema, idSchema, searchQuerySchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { assignedRoleSchema, roleSchema } from "./core/roles.ts";
import { defineRoute } from "./core/route.ts";
import { userSchema } from "./profile.ts";

export const userQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema,
  role: assignedRoleSchema.optional(),
});

export const userAccessSchema = z.object({
  /** `student` and `member` are ignored, since they are derived. */
  roles: z.array(roleSchema).max(roleSchema.options.length),
  associationIds: z.array(idSchema).max(100),
});
export type UserAccess = z.output<typeof userAccessSchema>;

export const userRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/users",
    summary: "Find users by name or e-mail address",
    role: "staff",
    query: userQuerySchema,
    response: createPageSchema(userSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/users/:id",
    summary: "Read a user",
    role: "staff",
    params: idParamsSchema,
    response: userSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/users/:id",
    summary: "Set a user's roles and associations",
    role: "admin",
    params: idParamsSchema,
    body: userAccessSchema.partial(),
    response: userSchema,
  }),
};
