import { execFileSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { setUpTestServer } from "../../../test/support/apiTest.ts";
import { readPass } from "../../../test/support/passFixtures.ts";
import { buildPass } from "../controllers/passes/buildPass.ts";

const server = setUpTestServer();

test("signs a pass while every upload worker is busy", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "foyer-pool-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  // Reading a FIFO blocks until it is written to.
  const filePaths = ["first", "second", "third"].map((name) => path.join(directory, name));
  execFileSync("mkfifo", filePaths);
  const inspections = Promise.allSettled(
    filePaths.map((filePath) =>
      server.context.workerPool.runTask("inspectPdf", { filePath, format: "pdf", size: 4 }),
    ),
  );

  const archive = await buildPass(
    server.context,
    {
      style: "generic",
      serialNumber: "serial",
      description: "Card",
      barcodeMessage: "token",
      expiresAt: new Date("2030-01-01"),
    },
    "en",
  );
  expect(readPass(archive).pass.serialNumber).toBe("serial");

  for (const filePath of filePaths) await writeFile(filePath, " obj");
  expect(await inspections).toMatchObject(
    filePaths.map(() => ({ reason: { code: "file_damaged" } })),
  );
});
