import { ApiError } from "@foyer/contract/errors/ApiError";
import pg from "pg";
import { unwrapQueryError } from "../config/logger.ts";

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName;
}

/** Returns the first of `rows`, or throws `not_found`. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError("not_found");
  return row;
}
