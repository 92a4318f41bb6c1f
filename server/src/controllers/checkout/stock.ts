import { inArray } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import type { StoredLine } from "../../models/checkouts.ts";
import { products } from "../../models/products.ts";
import type { ProductRow } from "../../models/products.ts";
import { addToCounter } from "./counters.ts";
import { lockRows } from "./locks.ts";

export async function getProductsById(
  database: Database,
  productIds: string[],
): Promise<Map<string, ProductRow>> {
  const rows = await database.select().from(products).where(inArray(products.id, productIds));
  return new Map(rows.map((product) => [product.id, product]));
}

/** Takes the stock of every line, or of none. Returns whether it was taken. */
export async function takeStock(transaction: Database, lines: StoredLine[]): Promise<boolean> {
  const productIds = lines.map((line) => line.itemId);
  await lockRows(transaction, products, productIds);
  const productsById = await getProductsById(transaction, productIds);
  if (lines.some((line) => line.qty > (productsById.get(line.itemId)?.stock ?? 0))) return false;
  await addToCounter(
    transaction,
    products.stock,
    lines.map((line) => [line.itemId, -line.qty]),
  );
  return true;
}

export async function restoreStock(transaction: Database, lines: StoredLine[]): Promise<void> {
  await lockRows(
    transaction,
    products,
    lines.map((line) => line.itemId),
  );
  await addToCounter(
    transaction,
    products.stock,
    lines.map((line) => [line.itemId, line.qty]),
  );
}
