import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { files } from "../../models/files.ts";

/** Checks that each of `fileIds` (null and undefined are skipped) is an uploaded file of `kind`. */
export async function assertFileKind(
  database: Database,
  kind: typeof files.$inferSelect.kind,
  field: string,
  fileIds: (string | null | undefined)[],
): Promise<void> {
  const ids = [...new Set(fileIds.filter((id) => typeof id === "string"))];
  if (ids.length === 0) return;
  const fileCount = await database.$count(files, and(inArray(files.id, ids), eq(files.kind, kind)));
  if (fileCount !== ids.length) throw new ApiError("invalid_value", { field });
}
