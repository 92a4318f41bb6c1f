import {
  createTextSchema,
  dateSchema,
  idSchema,
  requestInstantSchema,
} from "@foyer/contract/core/fields";
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "@foyer/contract/core/pagination";
import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { asc, desc, sql } from "drizzle-orm";
import type { Placeholder, SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import * as z from "zod";
import type { Database } from "./connection.ts";
import { prepareQuery } from "./prepareQuery.ts";
import type { PlaceholderValues, PreparableQuery, PreparedQuery } from "./prepareQuery.ts";

/** A sort order. The columns are not null, the last is unique, and each key names a selected field. */
export interface Keyset<Key extends string = string> {
  direction: "asc" | "desc";
  columns: Record<Key, PgColumn>;
}

export interface PageClauses {
  afterCursor: SQL | undefined;
  orderBy: SQL[];
  limit: number | Placeholder;
}

const CURSOR_SCHEMAS_BY_COLUMN_TYPE: Record<string, z.ZodType> = {
  PgUUID: idSchema,
  PgTimestamp: requestInstantSchema,
  PgDateString: dateSchema,
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgBoolean: z.boolean(),
  PgText: createTextSchema({ min: 0, max: 1000 }),
};

function decodeCursor(keyset: Keyset, cursor: string): unknown[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return Object.values(keyset.columns).map((column, index) =>
      (CURSOR_SCHEMAS_BY_COLUMN_TYPE[column.columnType] ?? z.never()).parse(values[index]),
    );
  } catch {
    throw new ApiError("invalid_cursor");
  }
}

function buildClauses(
  keyset: Keyset,
  cursorValues: unknown[],
  limit: number | Placeholder,
): PageClauses {
  const columns = Object.values(keyset.columns);
  const isAscending = keyset.direction === "asc";
  const operator = sql.raw(isAscending ? ">" : "<");
  return {
    afterCursor: cursorValues.length > 0 ? sql`${columns} ${operator} ${cursorValues}` : undefined,
    orderBy: columns.map((column) => (isAscending ? asc(column) : desc(column))),
    limit,
  };
}

/** `rows` holds more rows than `limit` when a next page exists. */
function toPage<Key extends string, Row extends Record<Key, unknown>>(
  keyset: Keyset<Key>,
  rows: Row[],
  limit: number,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (!lastRow || rows.length <= limit) return { items, nextCursor: null };
  const values = (Object.keys(keyset.columns) as Key[]).map((key) => lastRow[key]);
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString("base64url") };
}

export async function fetchPage<Key extends string, Row extends Record<Key, unknown>>(
  keyset: Keyset<Key>,
  { cursor, limit }: PageQuery,
  selectRows: (clauses: PageClauses) => PromiseLike<Row[]>,
): Promise<Page<Row>> {
  const cursorValues = cursor ? decodeCursor(keyset, cursor) : [];
  return toPage(keyset, await selectRows(buildClauses(keyset, cursorValues, limit + 1)), limit);
}

/** `fetchPage` on prepared statements, for lists on a hot path. */
export function preparePagedQuery<Key extends string, Row extends Record<Key, unknown>>(
  name: string,
  keyset: Keyset<Key>,
  buildQuery: (database: Database, clauses: PageClauses) => PreparableQuery<Row[]>,
): (database: Database, page: PageQuery, values?: PlaceholderValues) => Promise<Page<Row>> {
  // PostgreSQL plans a prepared statement again at every execution if its parameters' values lower
  // the estimated cost. So LIMIT is a literal, and a subquery hides each value of the cursor.
  const cursorPlaceholders = Object.values<PgColumn>(keyset.columns).map(
    (column, index) =>
      sql`(select ${sql.placeholder(`cursor${index}`)}::${sql.raw(column.getSQLType())})`,
  );
  function prepareStatements(pageSize: number): Record<"first" | "next", PreparedQuery<Row[]>> {
    const limit = sql.raw(String(pageSize + 1)) as unknown as Placeholder;
    return {
      first: prepareQuery(`${name}_first_${pageSize}`, (database) =>
        buildQuery(database, buildClauses(keyset, [], limit)),
      ),
      next: prepareQuery(`${name}_next_${pageSize}`, (database) =>
        buildQuery(database, buildClauses(keyset, cursorPlaceholders, limit)),
      ),
    };
  }
  const smallPage = prepareStatements(DEFAULT_PAGE_SIZE);
  const largePage = prepareStatements(MAX_PAGE_SIZE);

  return async (database, { cursor, limit }, values) => {
    const cursorValues = cursor ? decodeCursor(keyset, cursor) : [];
    const statements = limit <= DEFAULT_PAGE_SIZE ? smallPage : largePage;
    const rows = await statements[cursor ? "next" : "first"](database, {
      ...values,
      ...Object.fromEntries(cursorValues.map((value, index) => [`cursor${index}`, value])),
    });
    return toPage(keyset, rows, limit);
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => toItem(row)), nextCursor: page.nextCursor };
}
