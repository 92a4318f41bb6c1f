import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { DEV_EMAIL_DOMAIN } from "../../dev/contract.ts";
import { exportHermesBundles, listFiles, MAX_BYTECODE_SIZE } from "./hermesBundles.ts";

const DEVELOPMENT_SOURCE_PATTERN = /^[./]*(dev|test)\/|\.test\.tsx?$/;
const DEVELOPMENT_STRINGS = [
  DEV_EMAIL_DOMAIN,
  "/dev/sign-in-code",
  "/dev/payments",
  "sample-content",
  "FakePaymentGateway",
  "FakePushSender",
  "FakeMailer",
];

/** Fails if the bundle was built from a file of dev/ or test/, or holds one of their strings. */
function checkBundle(bundlePath: string, sourcePaths: string[]) {
  const bytes = readFileSync(bundlePath);
  const matches = [
    ...sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    ...DEVELOPMENT_STRINGS.filter((text) => bytes.includes(text)),
  ];
  assert.deepEqual(matches, [], `${bundlePath} holds development code: ${matches.join(", ")}`);
  console.log(
    `${bundlePath}: ${bytes.length} bytes from ${sourcePaths.length} modules, none for development`,
  );
  return bytes.length;
}

for (const bundlePath of listFiles("server/dist", ".js")) {
  // esbuild starts each module with a comment that holds its path.
  checkBundle(bundlePath, readFileSync(bundlePath, "utf8").match(/(?<=^\/\/ )\S+\.ts$/gm) ?? []);
}

for (const { bundlePath } of exportHermesBundles()) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const size = checkBundle(bundlePath, sources);
  assert(
    size <= MAX_BYTECODE_SIZE,
    `${bundlePath} (${size} bytes) exceeds ${MAX_BYTECODE_SIZE} bytes`,
  );
}
