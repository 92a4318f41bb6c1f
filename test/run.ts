import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { exitOnStartupError } from "@foyer/server/config/StartupError";
import { DATA_DIRECTORY } from "../dev/server/config.ts";
import { createDatabaseIfMissing, dropDatabase } from "../dev/server/databases.ts";
import { createTestDatabaseUrl } from "./support/testServer.ts";

const REPORT_PATH = path.join(DATA_DIRECTORY, "test-report.json");

function countJestResults(report) {
  return { passedCount: report.numPassedTests, failedCount: report.numFailedTests };
}

const RUNNERS = [
  {
    command: [
      "vitest",
      "run",
      "--reporter=default",
      "--reporter=json",
      `--outputFile=${REPORT_PATH}`,
    ],
    countResults: countJestResults,
  },
  {
    command: ["jest", "--json", `--outputFile=${REPORT_PATH}`],
    workingDirectory: "client",
    countResults: countJestResults,
  },
  {
    command: ["playwright", "test", "--config=test/browser", "--reporter=list,json"],
    countResults: ({ stats }) => ({
      passedCount: stats.expected + stats.flaky,
      failedCount: stats.unexpected,
    }),
  },
];

function runTests({ command, workingDirectory, countResults }) {
  rmSync(REPORT_PATH, { force: true });
  const { status } = spawnSync("npx", command, {
    stdio: "inherit",
    cwd: workingDirectory,
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  });
  const { passedCount, failedCount } = existsSync(REPORT_PATH)
    ? countResults(JSON.parse(readFileSync(REPORT_PATH, "utf8")))
    : { passedCount: 0, failedCount: 0 };
  // A runner can fail outside any test, for example while it loads a file.
  return { passedCount, failedCount: status === 0 ? failedCount : Math.max(failedCount, 1) };
}

// An unreachable PostgreSQL server gets one message here in place of a failure in every test.
const probeDatabaseUrl = createTestDatabaseUrl();
await createDatabaseIfMissing(probeDatabaseUrl).catch(exitOnStartupError);
await dropDatabase(probeDatabaseUrl);

mkdirSync(DATA_DIRECTORY, { recursive: true });
const results = RUNNERS.map(runTests);
const passedCount = results.reduce((total, result) => total + result.passedCount, 0);
const failedCount = results.reduce((total, result) => total + result.failedCount, 0);
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
