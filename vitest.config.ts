import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,server,client,dev,test}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker's servers open up to 30 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
  },
});
