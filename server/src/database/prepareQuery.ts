import type { Database } from "./connection.ts";

export type PlaceholderValues = Record<string, unknown>;

interface Statement<Result> {
  execute(values?: PlaceholderValues): Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare(name: string): Statement<Result>;
}

export type PreparedQuery<Result> = (
  database: Database,
  values?: PlaceholderValues,
) => Promise<Result>;

/** Defines a named prepared statement. `name` must be unique in the server. */
export function prepareQuery<Result>(
  name: string,
  buildQuery: (database: Database) => PreparableQuery<Result>,
): PreparedQuery<Result> {
  const statements = new WeakMap<Database, Statement<Result>>();
  return (database, values) => {
    const statement = statements.get(database) ?? buildQuery(database).prepare(name);
    statements.set(database, statement);
    return statement.execute(values);
  };
}
