import * as z from "zod";
import { emailSchema } from "./core/fields.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";
import { userSchema } from "./profile.ts";

export const SIGN_IN_CODE_LENGTH = 6;

/** An account's address. A `+tag` is dropped, so one mailbox has one account. */
export const accountEmailSchema = emailSchema
  .transform((email) => email.replace(/\+[^@]*/, ""))
  .pipe(z.email());

export const requestCodeSchema = z.object({ email: accountEmailSchema });

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .refine(
      (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
      createIssue("invalid_code"),
    ),
});

export const authRoutes = {
  requestCode: defineRoute({
    method: "POST",
    path: "/auth/code",
    summary: "Send a one-time sign-in code by e-mail",
    role: "public",
    body: requestCodeSchema,
    response: z.object({ email: z.string() }),
  }),
  verifyCode: defineRoute({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a sign-in code for a session token",
    role: "public",
    body: verifyCodeSchema,
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End the caller's session",
    role: "student",
  }),
};
