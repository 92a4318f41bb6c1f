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

/** Returns null when no certificate is configured, which turns wallet passes off. */
export async function readPassCertificates(config: Config): Promise<PassCertificates | null> {
  if (FILE_SETTINGS.every((name) => !config[name])) return null;
  return {
    signerCert: await readPemFile(config, "PASS_CERTIFICATE_FILE"),
    signerKey: await readPemFile(config, "PASS_KEY_FILE"),
    signerKeyPassphrase: config.PASS_KEY_PASSPHRASE,
    wwdr: await readPemFile(config, "PASS_WWDR_FILE"),
  };
}
