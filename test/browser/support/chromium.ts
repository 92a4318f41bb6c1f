import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
  return executablePath;
}

export function createLaunchOptions(args: string[] = []) {
  return { executablePath: process.env.CHROMIUM_PATH || findChromium(), args };
}
