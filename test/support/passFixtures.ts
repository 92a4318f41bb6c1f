import { strFromU8, unzipSync } from "fflate";

/** Unpacks a `.pkpass` archive into its parsed pass.json and its files by name. */
export function readPass(archive: Uint8Array) {
  const files = unzipSync(archive);
  return { pass: JSON.parse(strFromU8(files["pass.json"]!)), files };
}
