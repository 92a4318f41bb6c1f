import * as z from "zod";
import { defineRoute } from "./core/route.ts";
import { signedQuerySchema } from "./files.ts";
import { idSchema } from "./core/fields.ts";
import { languageSchema } from "./core/language.ts";

export const PASS_CONTENT_TYPE = "application/vnd.apple.pkpass";

/** A signed URL of a wallet pass, valid for a few minutes, for Safari to open without a token. */
export const passLinkSchema = z.object({ url: z.string() });

export const signedPassParamsSchema = z.object({ id: idSchema, language: languageSchema });

const signedPassRoute = {
  method: "GET",
  role: "public",
  params: signedPassParamsSchema,
  query: signedQuerySchema,
  responseContentType: PASS_CONTENT_TYPE,
} as const;

export const signedPassRoutes = {
  ticket: defineRoute({
    ...signedPassRoute,
    path: "/passes/ticket/:id/:language",
    summary: "Read a ticket's wallet pass through its signed URL",
  }),
  card: defineRoute({
    ...signedPassRoute,
    path: "/passes/card/:id/:language",
    summary: "Read a membership card's wallet pass through its signed URL",
  }),
};
export type PassKind = keyof typeof signedPassRoutes;
