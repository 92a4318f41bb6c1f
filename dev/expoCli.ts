import { spawn } from "node:child_process";
import type { ChildProcess } from "node:child_process";
import { createRequire } from "node:module";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs the Expo CLI on the browser project, without contacting Expo's servers. */
export function spawnExpo(
  cliArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      // No DevTools download and no Bonjour advertisement.
      EXPO_UNSTABLE_HEADLESS: "1",
      ...environment,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}
