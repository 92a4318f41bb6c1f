import { ApiError } from "@foyer/contract/errors/ApiError";
import type { AppContext } from "../context.ts";

export async function checkHealth({ database }: AppContext): Promise<{ status: "ok" }> {
  await database.execute("select 1").catch(() => {
    throw new ApiError("database_unavailable");
  });
  return { status: "ok" };
}
