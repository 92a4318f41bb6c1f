import path from "node:path";

// This module is at the same depth in src/ as its bundle is in dist/, so each path holds in both.
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../migrations");
export const PASS_IMAGES_DIRECTORY = path.join(import.meta.dirname, "../assets/pass");
export const WORKER_FILE = path.join(import.meta.dirname, "worker.js");
