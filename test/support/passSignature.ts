import assert from "node:assert/strict";
import { hash, verify } from "node:crypto";
import forge from "node-forge";

/** Asserts that the manifest covers every file, and that the key of `signerCert` signed it. */
export function expectSignedPass(files: Record<string, Uint8Array>, signerCert: string | Buffer) {
  const { "manifest.json": manifest, signature, ...signedFiles } = files;
  assert.ok(manifest && signature, "the archive lacks manifest.json or signature");
  const digests = Object.entries(signedFiles).map(([name, bytes]) => [name, hash("sha1", bytes)]);
  assert.deepEqual(JSON.parse(Buffer.from(manifest).toString()), Object.fromEntries(digests));

  const { asn1, pkcs7, pki } = forge;
  const { rawCapture } = pkcs7.messageFromAsn1(
    asn1.fromDer(Buffer.from(signature).toString("binary")),
  );
  const algorithm = String(pki.oids[asn1.derToOid(rawCapture.digestAlgorithm)]);
  const attributeSet = asn1.create(
    asn1.Class.UNIVERSAL,
    asn1.Type.SET,
    true,
    rawCapture.authenticatedAttributes,
  );
  const attributes = Buffer.from(asn1.toDer(attributeSet).getBytes(), "binary");
  assert.ok(
    attributes.includes(hash(algorithm, manifest, "buffer")),
    "the signed digest is not the manifest's",
  );
  assert.ok(
    verify(algorithm, attributes, signerCert, Buffer.from(rawCapture.signature, "binary")),
    "the signature does not match signerCert",
  );
}
