import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

export const MAX_BYTECODE_SIZE = 10_000_000;

export function listFiles(directory: string, extension: string) {
  const names = readdirSync(directory).filter((name) => name.endsWith(extension));
  assert(names.length > 0, `${directory} holds no ${extension} file`);
  return names.map((name) => path.join(directory, name));
}

/** Exports the phone app and returns its bytecode files, each with a source map beside it. */
export function exportHermesBundles() {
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
  return ["ios", "android"].flatMap((platform) =>
    listFiles(`client/dist/_expo/static/js/${platform}`, ".hbc").map((bundlePath) => ({
      platform,
      bundlePath,
    })),
  );
}
