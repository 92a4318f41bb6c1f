import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { getMaxFileSize, MAX_FILE_MEGABYTES } from "@foyer/contract/files";
import type { FileKind } from "@foyer/contract/files";
import { secondsInHour } from "date-fns/constants";
import type { AppContext } from "../../context.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { consumeRateLimit } from "../rateLimits.ts";
import type { RateLimit } from "../rateLimits.ts";

export const STUDENT_UPLOAD_LIMIT: RateLimit = {
  name: "student_upload",
  maxRequests: 60,
  windowSeconds: secondsInHour,
};

export function assertFileSize(kind: FileKind, size: number): void {
  if (size > getMaxFileSize(kind)) {
    throw new ApiError("file_too_large", { maxMegabytes: MAX_FILE_MEGABYTES[kind] });
  }
}

export function assertKindAllowed(user: AuthenticatedUser, kind: FileKind): void {
  if (kind !== "image" && !hasRole(user, "staff")) throw new ApiError("upload_images_only");
}

/** Applies the limits that need no byte of the file. */
export async function authorizeUpload(
  context: AppContext,
  user: AuthenticatedUser,
  minimumSize: number,
): Promise<void> {
  const isStaff = hasRole(user, "staff");
  assertFileSize(isStaff ? "audio" : "image", minimumSize);
  if (!isStaff) await consumeRateLimit(context, STUDENT_UPLOAD_LIMIT, user.id);
}
