import { generateKeyPairSync, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import type { PassCertificates } from "@foyer/server/adapters/passCertificates";
import type { pki } from "node-forge";
import { DATA_DIRECTORY } from "./config.ts";

const CHAIN_FILE = path.join(DATA_DIRECTORY, "pass-certificates.json");
const VALIDITY_YEARS = 20;
const USER_ID_OID = "0.9.2342.19200300.100.1.1";

interface Identity {
  attributes: pki.CertificateField[];
  publicKey: string;
  privateKey: string;
}

function createIdentity(attributes: pki.CertificateField[]): Identity {
  const keyPair = generateKeyPairSync("rsa", {
    modulusLength: 2048,
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs1", format: "pem" },
  });
  return { attributes, ...keyPair };
}

async function issueCertificate(subject: Identity, issuer: Identity): Promise<string> {
  const { default: forge } = await import("node-forge");
  const certificate = forge.pki.createCertificate();
  const isAuthority = subject === issuer;
  certificate.serialNumber = isAuthority ? "01" : "02";
  certificate.publicKey = forge.pki.publicKeyFromPem(subject.publicKey);
  certificate.validity.notAfter.setFullYear(new Date().getFullYear() + VALIDITY_YEARS);
  certificate.setSubject(subject.attributes);
  certificate.setIssuer(issuer.attributes);
  certificate.setExtensions([{ name: "basicConstraints", cA: isAuthority }]);
  certificate.sign(forge.pki.privateKeyFromPem(issuer.privateKey), forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

/** Returns a chain shaped like Apple's. It signs real passes, which an iPhone does not trust. */
export async function generatePassCertificates(): Promise<PassCertificates> {
  const authority = createIdentity([{ shortName: "CN", value: "Foyer development authority" }]);
  const signer = createIdentity([
    { type: USER_ID_OID, value: "pass.example.school.foyer" },
    { shortName: "CN", value: "Pass Type ID: pass.example.school.foyer" },
    { shortName: "OU", value: "FOYERDEV01" },
  ]);
  return {
    signerCert: await issueCertificate(signer, authority),
    signerKey: signer.privateKey,
    wwdr: await issueCertificate(authority, authority),
  };
}

export async function loadDevPassCertificates(): Promise<PassCertificates> {
  if (!existsSync(CHAIN_FILE)) {
    // One file, renamed into position, so that processes starting at once each read a whole chain.
    const temporaryFile = `${CHAIN_FILE}.${randomUUID()}`;
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(temporaryFile, JSON.stringify(await generatePassCertificates()), {
      mode: 0o600,
    });
    await rename(temporaryFile, CHAIN_FILE);
  }
  return JSON.parse(await readFile(CHAIN_FILE, "utf8"));
}
