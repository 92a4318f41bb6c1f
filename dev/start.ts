import { spawn } from "node:child_process";
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import getPort, { portNumbers } from "get-port";
import { spawnExpo } from "./expoCli.ts";

const POLL_INTERVAL_MS = 250;

const childProcesses: ChildProcess[] = [];

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  for (const childProcess of childProcesses) childProcess.kill();
}

/** Ties the processes together: when `childProcess` exits, the others are stopped. */
function superviseProcess(childProcess: ChildProcess): void {
  childProcesses.push(childProcess);
  void once(childProcess, "exit").then(() => stopProcesses(childProcess.exitCode ?? 1));
}

/** Resolves to the address that the API prints once it listens. */
function startApi(): Promise<string> {
  const entryPath = path.join(import.meta.dirname, "server/main.ts");
  const api = spawn(process.execPath, ["--import", "tsx", entryPath], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  superviseProcess(api);
  return new Promise((resolve) => {
    createInterface(api.stdout).on("line", (line) => {
      console.log(line);
      const apiUrl = /^API: (\S+)/.exec(line)?.[1];
      if (apiUrl) resolve(apiUrl);
    });
  });
}

async function startApp(apiUrl: string): Promise<void> {
  const port = await getPort({ port: portNumbers(8081, 8180) });
  const appUrl = `http://localhost:${port}`;
  superviseProcess(
    spawnExpo(["start", "--localhost", "--port", String(port)], { EXPO_PUBLIC_API_URL: apiUrl }),
  );
  while (process.exitCode === undefined) {
    if (await fetch(appUrl).catch(() => null)) {
      console.log(`\nApp: ${appUrl} (the first load compiles it, which takes about a minute)`);
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopProcesses(0));
void startApi().then(startApp);
