import type { ProductCategory } from "@foyer/contract/products";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn } from "./columns.ts";
import { files } from "./files.ts";

export const products = pgTable(
  "products",
  {
    id: createIdColumn(),
    name: text().notNull(),
    category: text().$type<ProductCategory>().notNull(),
    imageFileId: uuid().references(() => files.id),
    priceMember: integer().notNull(),
    priceRegular: integer().notNull(),
    stock: integer().notNull(),
    /** The `editId` and `stock` of the last edit, from which a retry of that edit counts. */
    lastEditId: uuid(),
    lastEditStock: integer(),
    active: boolean().notNull().default(true),
    /** Also the sort key, so that "Éclair" is listed under E. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`left(to_search_text(name), 200)`),
  },
  (table) => [
    index("products_name_index").on(table.searchText, table.id),
    index("products_category_index").on(table.category, table.searchText, table.id),
    index("products_search_index").using("gin", table.searchText.op("gin_trgm_ops")),
    index("products_image_file_index").on(table.imageFileId),
    check("products_stock_check", sql`stock >= 0`),
  ],
);
export type ProductRow = typeof products.$inferSelect;
