import type { SignedQuery } from "@foyer/contract/files";
import type { AppContext } from "../../context.ts";
import { verifySignedUrl } from "../signedUrls.ts";
import { buildFilePath } from "./urls.ts";

/** The signature is the only check, so serving a range costs no query. */
export function authorizeDownload(
  context: AppContext,
  file: { id: string; name: string },
  query: SignedQuery,
): { directory: string; maxAgeSeconds: number } {
  const maxAgeSeconds = verifySignedUrl(context, buildFilePath(file.id, file.name), query);
  return { directory: context.fileStore.getDirectory(file.id), maxAgeSeconds };
}
