import path from "node:path";

// This module is at the same depth in src/ as its bundle is in dist/, so the path holds in both.
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../migrations");
