import { rm } from "node:fs/promises";
import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

const outputDirectory = process.argv[2] ?? "dist";

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: ["src/main.ts", "src/worker.ts"],
  outdir: outputDirectory,
  bundle: true,
  // Keeps each dynamic import in its own chunk, so that a worker loads only the libraries of its task.
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@foyer/contract"),
});
