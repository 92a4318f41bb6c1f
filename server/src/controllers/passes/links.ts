import type { Language } from "@foyer/contract/core/language";
import type { SignedQuery } from "@foyer/contract/files";
import type { PassKind } from "@foyer/contract/passes";
import { getUnixTime } from "date-fns/getUnixTime";
import type { AppContext } from "../../context.ts";
import { signUrl, verifySignedUrl } from "../signedUrls.ts";
import { requirePassCertificates } from "./buildPass.ts";

export const PASS_LINK_TTL_SECONDS = 300;

function buildPassPath(kind: PassKind, id: string, language: Language): string {
  return `/passes/${kind}/${id}/${language}`;
}

/** Returns a URL for Safari, which sends no token. The caller has checked who owns `id`. */
export function createPassLink(
  context: AppContext,
  kind: PassKind,
  id: string,
  language: Language,
): { url: string } {
  requirePassCertificates(context);
  const expiresAtSec = getUnixTime(context.clock.now()) + PASS_LINK_TTL_SECONDS;
  return { url: signUrl(context, buildPassPath(kind, id, language), expiresAtSec) };
}

export function verifyPassLink(
  context: AppContext,
  kind: PassKind,
  { id, language }: { id: string; language: Language },
  query: SignedQuery,
): void {
  verifySignedUrl(context, buildPassPath(kind, id, language), query);
}
