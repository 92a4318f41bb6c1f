import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";
import { StartupError } from "../config/StartupError.ts";
import { createJobLogger } from "../jobs/logger.ts";
import { MIGRATIONS_DIRECTORY } from "../paths.ts";

export function throwUnreachableDatabase(error: NodeJS.ErrnoException): never {
  throw new StartupError(
    `Cannot connect to the database at DATABASE_URL (${error.message || error.code}): start PostgreSQL, or correct the address, user, password and database name in DATABASE_URL`,
  );
}

/** Applies pending migrations under an advisory lock, so that processes can start together. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch(throwUnreachableDatabase);
  try {
    await client.query("select pg_advisory_lock(hashtext('foyer_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
