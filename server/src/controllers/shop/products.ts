import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { MAX_STOCK } from "@foyer/contract/products";
import type {
  Product,
  ProductChanges,
  ProductInput,
  productQuerySchema,
} from "@foyer/contract/products";
import { and, eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { matchSearchQuery } from "../../database/search.ts";
import { updateRow } from "../../database/updateRow.ts";
import { products } from "../../models/products.ts";
import type { ProductRow } from "../../models/products.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { assertFileKind } from "../files/references.ts";
import { signImageUrl } from "../files/urls.ts";

const PRODUCT_KEYSET = {
  direction: "asc",
  columns: { searchText: products.searchText, id: products.id },
} satisfies Keyset;

function toProductResponse(context: AppContext, row: ProductRow): Product {
  return {
    ...row,
    imageUrl: row.imageFileId && signImageUrl(context, row.imageFileId, "thumbnail"),
  };
}

export async function listProducts(
  context: AppContext,
  user: AuthenticatedUser,
  { category, query, includeInactive, ...pageQuery }: z.output<typeof productQuerySchema>,
): Promise<Page<Product>> {
  if (includeInactive && !hasRole(user, "staff")) throw new ApiError("forbidden");
  const page = await fetchPage(PRODUCT_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    context.database
      .select()
      .from(products)
      .where(
        and(
          includeInactive ? undefined : eq(products.active, true),
          category && eq(products.category, category),
          matchSearchQuery(products.searchText, query),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
  return mapPage(page, (row) => toProductResponse(context, row));
}

export async function getProduct(
  context: AppContext,
  user: AuthenticatedUser,
  productId: string,
): Promise<Product> {
  const row = requireRow(
    await context.database.select().from(products).where(eq(products.id, productId)),
  );
  if (!row.active && !hasRole(user, "staff")) throw new ApiError("not_found");
  return toProductResponse(context, row);
}

export async function createProduct(context: AppContext, input: ProductInput): Promise<Product> {
  await assertFileKind(context.database, "image", "imageFileId", [input.imageFileId]);
  const rows = await context.database.insert(products).values(input).returning();
  return toProductResponse(context, requireRow(rows));
}

/** Applies the editor's change to the current stock, so that a sale made meanwhile is kept. */
function buildStockUpdate({
  stock,
  previousStock,
  editId,
}: ProductChanges): PgUpdateSetSource<typeof products> {
  if (stock === undefined) return {};
  if (previousStock === undefined) return { stock };
  const lastEditId = editId ?? null;
  const baseStock = sql`case when ${products.lastEditId} = ${lastEditId}
    then ${products.lastEditStock} else ${previousStock} end`;
  return {
    stock: sql`least(${MAX_STOCK}, greatest(0, ${products.stock} + ${stock} - ${baseStock}))`,
    lastEditId,
    lastEditStock: stock,
  };
}

export async function updateProduct(
  context: AppContext,
  productId: string,
  { stock, previousStock, editId, ...changes }: ProductChanges,
): Promise<Product> {
  await assertFileKind(context.database, "image", "imageFileId", [changes.imageFileId]);
  const row = await updateRow(context.database, products, eq(products.id, productId), {
    ...changes,
    ...buildStockUpdate({ stock, previousStock, editId }),
  });
  return toProductResponse(context, row);
}
