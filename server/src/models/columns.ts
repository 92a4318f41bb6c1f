import { sql } from "drizzle-orm";
import type { HasDefault, IsPrimaryKey, NotNull } from "drizzle-orm";
import { timestamp, uuid } from "drizzle-orm/pg-core";
import type { PgTimestampBuilderInitial, PgUUIDBuilderInitial } from "drizzle-orm/pg-core";

export const EMPTY_ARRAY = sql`'{}'`;

export function createIdColumn(): IsPrimaryKey<NotNull<HasDefault<PgUUIDBuilderInitial<"">>>> {
  return uuid().defaultRandom().primaryKey();
}

/** Millisecond precision, so that a value survives a round trip through a `Date` or a cursor. */
export function createInstantColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
