import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Config } from "../config/environment.ts";
import { StartupError } from "../config/StartupError.ts";

const FILE_SETTINGS = ["PASS_CERTIFICATE_FILE", "PASS_KEY_FILE", "PASS_WWDR_FILE"] as const;

/** PEM text of the chain that signs wallet passes. */
export interface PassCertificates {
  signerCert: string;
  signerKey: string;
  signerKeyPassphrase?: string;
  wwdr: string;
}

async function readPemFile(config: Config, name: (typeof FILE_SETTINGS)[number]): Promise<string> {
  return readFile(config[name] ?? "", "utf8").catch(() => {
    throw new StartupError(`${name} cannot be read: set it to the path of a PEM file`);
  });
}

/** Apple writes the pass type in the subject's UID and the team in its OU. */
export function getPassIdentifiers({ signerCert }: PassCertificates): {
  passTypeIdentifier: string;
  teamIdentifier: string;
} {
  const { subject } = new X509Certificate(signerCert);
  const passTypeIdentifier = /^UID=(.+)$/m.exec(subject)?.[1];
  const teamIdentifier = /^OU=(.+)$/m.exec(subject)?.[1];
  if (!passTypeIdentifier || !teamIdentifier) throw new Error("its subject has no UID or no OU");
  return { passTypeIdentifier, teamIdentifier };
}

/** Wallet rejects a badly signed pass without a reason, so the chain is checked at start-up. */
function assertValidChain(certificates: PassCertificates): void {
  const { signerCert, signerKey, signerKeyPassphrase, wwdr } = certificates;
  try {
    getPassIdentifiers(certificates);
    const certificate = new X509Certificate(signerCert);
    const privateKey = createPrivateKey({ key: signerKey, passphrase: signerKeyPassphrase ?? "" });
    if (!certificate.checkPrivateKey(privateKey)) throw new Error("PASS_KEY_FILE is another key");
    if (!certificate.verify(new X509Certificate(wwdr).publicKey)) {
      throw new Error("PASS_WWDR_FILE is not its issuer");
    }
  } catch (error) {
    throw new StartupError(
      `PASS_CERTIFICATE_FILE cannot sign passes (${(error as Error).message}): set it to a Pass Type ID ` +
        "certificate in PEM, with its PASS_KEY_FILE, PASS_KEY_PASSPHRASE and PASS_WWDR_FILE",
    );
  }
}

/** Returns null when no certificate is configured, which turns wallet passes off. */
export async function readPassCertificates(config: Config): Promise<PassCertificates | null> {
  if (FILE_SETTINGS.every((name) => !config[name])) return null;
  const certificates = {
    signerCert: await readPemFile(config, "PASS_CERTIFICATE_FILE"),
    signerKey: await readPemFile(config, "PASS_KEY_FILE"),
    signerKeyPassphrase: config.PASS_KEY_PASSPHRASE,
    wwdr: await readPemFile(config, "PASS_WWDR_FILE"),
  };
  assertValidChain(certificates);
  return certificates;
}
