import * as z from "zod";
import { createTextSchema, idSchema, responseInstantSchema } from "./core/fields.ts";
import { languageSchema } from "./core/language.ts";
import { roleSchema } from "./core/roles.ts";
import { defineRoute } from "./core/route.ts";

export const MAX_STUDY_YEAR = 10;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until Profile setup is complete, as is `programme`. */
  displayName: z.string(),
  programme: z.string(),
  year: z.int().nullable(),
  photoFileId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  roles: z.array(roleSchema),
  associationIds: z.array(z.string()),
  language: languageSchema,
  createdAt: responseInstantSchema,
});
export type User = z.output<typeof userSchema>;

export const profileSchema = z.object({
  displayName: createTextSchema({ max: 100 }),
  programme: createTextSchema({ max: 100 }),
  year: z.int().min(1).max(MAX_STUDY_YEAR),
  photoFileId: idSchema.nullish(),
});

export const updateProfileSchema = profileSchema.extend({ language: languageSchema }).partial();

export function isProfileComplete(user: User): boolean {
  return user.displayName !== "" && user.programme !== "" && user.year !== null;
}

export const profileRoutes = {
  get: defineRoute({
    method: "GET",
    path: "/me",
    summary: "Read the caller's profile",
    role: "student",
    response: userSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's profile",
    role: "student",
    body: updateProfileSchema,
    response: userSchema,
  }),
};
