import * as z from "zod";
import {
  amountSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  queryFlagSchema,
  searchQuerySchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

export const MAX_STOCK = 1_000_000;

export const productCategorySchema = z.enum(["snack", "drink", "merch"]);
export type ProductCategory = z.output<typeof productCategorySchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: productCategorySchema,
  imageFileId: z.string().nullable(),
  imageUrl: z.string().nullable(),
  priceMember: z.int(),
  priceRegular: z.int(),
  stock: z.int(),
  active: z.boolean(),
});
export type Product = z.output<typeof productSchema>;

const stockSchema = z.int().min(0).max(MAX_STOCK);

export const productInputSchema = z.object({
  name: createTextSchema({ max: 100 }),
  category: productCategorySchema,
  imageFileId: idSchema.nullish(),
  priceMember: amountSchema,
  priceRegular: amountSchema,
  stock: stockSchema,
  active: z.boolean().optional(),
});
export type ProductInput = z.output<typeof productInputSchema>;

export const productChangesSchema = productInputSchema
  .extend({
    /** The stock that the editor read. With it, only the difference from `stock` is applied. */
    previousStock: stockSchema,
    /** Idempotency key: a retry after a lost response does not apply that difference again. */
    editId: idSchema,
  })
  .partial();
export type ProductChanges = z.output<typeof productChangesSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  category: productCategorySchema.optional(),
  query: searchQuerySchema,
  /** Staff only. */
  includeInactive: queryFlagSchema.optional(),
});

export const productRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/products",
    summary: "List products by name",
    role: "student",
    query: productQuerySchema,
    response: createPageSchema(productSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/products/:id",
    summary: "Read a product; an inactive one is for staff only",
    role: "student",
    params: idParamsSchema,
    response: productSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/products",
    summary: "Create a product",
    role: "staff",
    body: productInputSchema,
    response: productSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/products/:id",
    summary: "Change a product",
    role: "staff",
    params: idParamsSchema,
    body: productChangesSchema,
    response: productSchema,
  }),
};
