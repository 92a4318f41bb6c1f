// The counterpart of dist/worker.js for a server that runs from its source: a worker
// does not inherit the TypeScript loader of the server that starts it.
import { register } from "tsx/esm/api";

register();

export const { runTask } = await import("./worker.ts");
