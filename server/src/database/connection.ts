import { drizzle } from "drizzle-orm/node-postgres";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 15_000;
/**
 * Compiling a query or starting parallel workers takes longer than most of these queries run, and
 * the default page cost, made for spinning disks, scans a whole table to find a few hundred rows.
 */
const PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1";
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Runs queries on the pool or inside a transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: PLANNER_OPTIONS,
  });
  // A dropped connection emits `error` on its client and, if it was idle, on the pool too.
  // Either event crashes the process unless it has a listener.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "database connection lost"));
  });
  pool.on("error", () => {});
  return pool;
}

export function createDatabase(pool: pg.Pool): PooledDatabase {
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `callback` in a transaction. Unlike Drizzle's own method, it passes the same object for the
 * same connection, so `prepareQuery` builds each statement once per connection.
 */
export async function runTransaction<Result>(
  database: PooledDatabase,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, transaction);
    return await transaction.transaction(() => callback(transaction));
  } finally {
    client.release();
  }
}
