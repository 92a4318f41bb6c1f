import { defineConfig } from "@playwright/test";
import { createLaunchOptions } from "./support/chromium.ts";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  globalSetup: "./support/serveApp.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
