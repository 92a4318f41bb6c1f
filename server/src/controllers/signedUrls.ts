import { timingSafeEqual } from "node:crypto";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { SignedQuery } from "@foyer/contract/files";
import { getUnixTime } from "date-fns/getUnixTime";
import type { AppContext } from "../context.ts";
import { computeHmac } from "./secrets.ts";

function computeSignature(context: AppContext, path: string, expires: string): string {
  return computeHmac(context, "signed_url", `${path}\n${expires}`);
}

/** Returns the absolute URL of `path`, readable without a token until `expiresAtSec` (epoch). */
export function signUrl(context: AppContext, path: string, expiresAtSec: number): string {
  const signature = computeSignature(context, path, String(expiresAtSec));
  return `${context.config.PUBLIC_URL}${path}?expires=${expiresAtSec}&signature=${signature}`;
}

/** Throws unless the query signs `path` and is unexpired. Returns the seconds that remain. */
export function verifySignedUrl(
  context: AppContext,
  path: string,
  { expires = "", signature = "" }: SignedQuery,
): number {
  const expected = Buffer.from(computeSignature(context, path, expires));
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError("signature_invalid");
  }
  const remainingSeconds = Number(expires) - getUnixTime(context.clock.now());
  if (remainingSeconds <= 0) throw new ApiError("signature_expired");
  return remainingSeconds;
}
