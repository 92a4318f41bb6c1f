import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { PKPass } from "passkit-generator";
import type { PassCertificates } from "../adapters/passCertificates.ts";
import { PASS_IMAGES_DIRECTORY } from "../paths.ts";

/** Returns the signed `.pkpass` archive of `passJson` and the app's icon. */
export async function signPass(input: {
  passJson: string;
  certificates: PassCertificates;
}): Promise<Uint8Array> {
  const files: Record<string, Buffer> = { "pass.json": Buffer.from(input.passJson) };
  for (const fileName of await readdir(PASS_IMAGES_DIRECTORY)) {
    files[fileName] = await readFile(path.join(PASS_IMAGES_DIRECTORY, fileName));
  }
  return new PKPass(files, input.certificates).getAsBuffer();
}
