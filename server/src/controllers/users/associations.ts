import type { Association, AssociationInput } from "@foyer/contract/associations";
import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { arrayContains, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { isConstraintViolation, requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { updateRow } from "../../database/updateRow.ts";
import { associations } from "../../models/associations.ts";
import { users } from "../../models/users.ts";

const ASSOCIATION_KEYSET = {
  direction: "asc",
  columns: { name: associations.name },
} satisfies Keyset;

function rethrowAssociationError(error: unknown): never {
  if (isConstraintViolation(error, "associations_name_unique")) {
    throw new ApiError("association_name_taken", { field: "name" });
  }
  throw error;
}

export function listAssociations(
  { database }: AppContext,
  pageQuery: PageQuery,
): Promise<Page<Association>> {
  return fetchPage(ASSOCIATION_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    database
      .select()
      .from(associations)
      .where(afterCursor)
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export function createAssociation(
  { database }: AppContext,
  input: AssociationInput,
): Promise<Association> {
  return database
    .insert(associations)
    .values(input)
    .returning()
    .then(requireRow, rethrowAssociationError);
}

export function updateAssociation(
  { database }: AppContext,
  associationId: string,
  changes: Partial<AssociationInput>,
): Promise<Association> {
  return updateRow(database, associations, eq(associations.id, associationId), changes).catch(
    rethrowAssociationError,
  );
}

export function deleteAssociation({ database }: AppContext, associationId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    requireRow(
      await transaction.delete(associations).where(eq(associations.id, associationId)).returning(),
    );
    await transaction
      .update(users)
      .set({ associationIds: sql`array_remove(${users.associationIds}, ${associationId})` })
      .where(arrayContains(users.associationIds, [associationId]));
  });
}
