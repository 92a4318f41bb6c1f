import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { DEV_EMAIL_DOMAIN } from "../../dev/contract.ts";

const MAX_BYTECODE_SIZE = 10_000_000;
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

function listFiles(directory: string, extension: string) {
  const names = readdirSync(directory).filter((name) => name.endsWith(extension));
  assert(names.length > 0, `${directory} holds no ${extension} file`);
  return names.map((name) => path.join(directory, name));
}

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

execFileSync("npx", ["expo", "export", "--platform=ios", "--platform=android", "--source-maps"], {
  cwd: "client",
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: "https://foyer.invalid",
  },
});

for (const platform of ["ios", "android"]) {
  for (const bundlePath of listFiles(`client/dist/_expo/static/js/${platform}`, ".hbc")) {
    const size = checkBundle(
      bundlePath,
      JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources,
    );
    assert(
      size <= MAX_BYTECODE_SIZE,
      `${bundlePath} (${size} bytes) exceeds ${MAX_BYTECODE_SIZE} bytes`,
    );
  }
}
