import { throwUnreachableDatabase } from "@foyer/server/database/migrate";
import pg from "pg";

const UNDEFINED_DATABASE = "3D000";

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? "");
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, "select 1").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== UNDEFINED_DATABASE) throwUnreachableDatabase(error);
    return runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
