import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { classImports } from "../../models/classImports.ts";
import { classSessions } from "../../models/classSessions.ts";
import { users } from "../../models/users.ts";

/** Serializes additions to one user's classes with each other and with the account's deletion. */
export async function lockUserClasses(transaction: Database, userId: string): Promise<void> {
  requireRow(
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for("no key update"),
  );
}

export async function deleteUserClasses(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(classSessions).where(eq(classSessions.userId, userId));
  await transaction.delete(classImports).where(eq(classImports.userId, userId));
}
