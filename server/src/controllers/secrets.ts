import { createHmac, hash, randomBytes } from "node:crypto";
import type { AppContext } from "../context.ts";

/** Returns 32 random URL-safe characters (192 bits), for session and QR tokens. */
export function generateToken(): string {
  return randomBytes(24).toString("base64url");
}

/** Returns the HMAC of `value` under `APP_SECRET`. `purpose` keeps each use's hashes apart. */
export function computeHmac(
  { config }: Pick<AppContext, "config">,
  purpose: string,
  value: string,
): string {
  return createHmac("sha256", config.APP_SECRET).update(`${purpose}\n${value}`).digest("base64url");
}

/** Hashes both into a UUID, so that a key reused for another `subject` never finds the first row. */
export function deriveRowId(idempotencyKey: string, subject: string): string {
  return hash("sha256", idempotencyKey + subject).replace(
    /(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    "$1-$2-$3-$4-$5",
  );
}
