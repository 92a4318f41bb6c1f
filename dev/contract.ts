import { accountEmailSchema } from "@foyer/contract/auth";
import { roleSchema } from "@foyer/contract/core/roles";
import type { Role } from "@foyer/contract/core/roles";
import { defineRoute } from "@foyer/contract/core/route";
import * as z from "zod";

export const DEV_EMAIL_DOMAIN = "school.example";
export const TEST_LOGIN_ROLES = roleSchema.options;

export function getTestLoginEmail(role: Role): string {
  return `${role}@${DEV_EMAIL_DOMAIN}`;
}

const MAX_CLOCK_ADVANCE_SECONDS = 10 * 366 * 86_400;

export const devRoutes = {
  getSignInCode: defineRoute({
    method: "GET",
    path: "/dev/sign-in-code",
    summary: "Read the last code issued to an address",
    role: "public",
    query: z.object({ email: accountEmailSchema }),
    response: z.object({ code: z.string() }),
  }),
  listMail: defineRoute({
    method: "GET",
    path: "/dev/mail",
    summary: "List the latest recorded mail, newest first",
    role: "public",
    response: z.object({
      items: z.array(
        z.object({
          to: z.string(),
          replyTo: z.string().optional(),
          subject: z.string(),
          text: z.string(),
        }),
      ),
    }),
  }),
  listPushes: defineRoute({
    method: "GET",
    path: "/dev/pushes",
    summary: "List the latest recorded pushes, newest first",
    role: "public",
    response: z.object({
      items: z.array(
        z.object({
          tokens: z.array(z.string()),
          topic: z.string(),
          title: z.string(),
          body: z.string(),
        }),
      ),
    }),
  }),
  advanceClock: defineRoute({
    method: "POST",
    path: "/dev/clock",
    summary: "Move the clock forward and run the jobs that are then due",
    role: "public",
    body: z.object({ advanceSeconds: z.number().min(0).max(MAX_CLOCK_ADVANCE_SECONDS) }),
    response: z.object({ now: z.string() }),
  }),
  loadSampleContent: defineRoute({
    method: "POST",
    path: "/dev/sample-content",
    summary: "Load the sample content, once",
    role: "public",
    response: z.object({ wasAlreadyLoaded: z.boolean() }),
  }),
};
