import * as z from "zod";
import {
  amountSchema,
  idParamsSchema,
  idSchema,
  requestInstantSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

const MAX_COUPON_USES = 1_000_000;
const MAX_PERCENT = 100;
const COUPON_CODE_PATTERN = /^[\p{L}\p{N}_.-]*$/u;

export const couponKindSchema = z.enum(["percent", "amount"]);
export const couponScopeSchema = z.enum(["shop", "events", "all"]);

/** What a student sees of a listed coupon, in the Wallet or with a partner. */
export const listedCouponSchema = z.object({
  id: z.string(),
  code: z.string(),
  kind: couponKindSchema,
  /** A percentage, or cents when `kind` is `amount`. */
  value: z.int(),
  scope: couponScopeSchema,
  membersOnly: z.boolean(),
  expiresAt: responseInstantSchema,
  partnerId: z.string().nullable(),
});
export type ListedCoupon = z.output<typeof listedCouponSchema>;

export const couponSchema = listedCouponSchema.extend({
  maxUses: z.int(),
  usedCount: z.int(),
  isListed: z.boolean(),
});
export type Coupon = z.output<typeof couponSchema>;

export const walletCouponSchema = listedCouponSchema.extend({ partnerName: z.string().nullable() });
export type WalletCoupon = z.output<typeof walletCouponSchema>;

const couponFieldsSchema = z.object({
  code: z
    .string()
    .trim()
    .normalize()
    .toUpperCase()
    .min(1)
    .max(50)
    .refine((code) => COUPON_CODE_PATTERN.test(code), createIssue("coupon_code_invalid")),
  kind: couponKindSchema,
  value: amountSchema.refine((value) => value > 0, createIssue("coupon_value_zero")),
  scope: couponScopeSchema,
  membersOnly: z.boolean().optional(),
  maxUses: z.int().min(1).max(MAX_COUPON_USES),
  expiresAt: requestInstantSchema,
  partnerId: idSchema.nullish(),
  isListed: z.boolean().optional(),
});

export function isCouponValueInRange({ kind, value }: Pick<Coupon, "kind" | "value">): boolean {
  return kind !== "percent" || value <= MAX_PERCENT;
}

export const couponInputSchema = couponFieldsSchema.refine(
  isCouponValueInRange,
  createIssue("coupon_percent_too_large", { field: "value" }),
);
export type CouponInput = z.input<typeof couponInputSchema>;

export const couponChangesSchema = couponFieldsSchema.partial();

export const couponRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/coupons",
    summary: "List every coupon, latest expiry first",
    role: "staff",
    query: pageQuerySchema,
    response: createPageSchema(couponSchema),
  }),
  listUsable: defineRoute({
    method: "GET",
    path: "/me/coupons",
    summary: "List the listed coupons that the caller can use, earliest expiry first",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(walletCouponSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/coupons/:id",
    summary: "Read a coupon",
    role: "staff",
    params: idParamsSchema,
    response: couponSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/coupons",
    summary: "Create a coupon",
    role: "staff",
    body: couponInputSchema,
    response: couponSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/coupons/:id",
    summary: "Change a coupon",
    role: "staff",
    params: idParamsSchema,
    body: couponChangesSchema,
    response: couponSchema,
  }),
};
