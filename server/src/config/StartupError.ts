/** A start-up failure whose message names the setting and the fix. It is printed without a stack. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
