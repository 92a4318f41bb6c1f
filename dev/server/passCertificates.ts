import type { PassCertificates } from "@foyer/server/adapters/passCertificates";

export async function loadDevPassCertificates(): Promise<PassCertificates | null> {
  return null;
}
