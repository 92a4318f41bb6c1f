import { ApiError } from "@foyer/contract/errors/ApiError";
import type { FileKind } from "@foyer/contract/files";
import { inArray } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { files } from "../../models/files.ts";

/** Checks that each of `fileIds` (null and undefined are skipped) is an uploaded file of `kind`. */
export async function assertFileKind(
  database: Database,
  kind: FileKind | "any",
  field: string,
  fileIds: (string | null | undefined)[],
): Promise<void> {
  const ids = [...new Set(fileIds.filter((id) => typeof id === "string"))];
  if (ids.length === 0) return;
  const rows = await database
    .select({ kind: files.kind })
    .from(files)
    .where(inArray(files.id, ids));
  if (rows.length !== ids.length) throw new ApiError("upload_expired", { field });
  if (kind !== "any" && rows.some((row) => row.kind !== kind)) {
    throw new ApiError(`${kind}_required`, { field });
  }
}
