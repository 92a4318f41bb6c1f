import type { BrowserContext } from "@playwright/test";

/** Console output that does not come from this project's code. */
const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs every 4xx response and every request made while offline.
  /^Failed to load resource/,
  // React Navigation's stack uses props that react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
];

/** Appends page errors, console errors and warnings, and requests outside `allowedOrigins`. */
export async function recordProblems(
  context: BrowserContext,
  allowedOrigins: string[],
  problems: string[],
) {
  context.on("weberror", (webError) =>
    problems.push(`Page error: ${webError.error().stack || webError.error().message}`),
  );
  context.on("console", (message) => {
    const text = message.text();
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text))) {
      problems.push(`Console ${message.type()}: ${text.slice(0, 1000)}`);
    }
  });
  // A route that a test adds to its page takes precedence over this one.
  await context.route(
    (url) => url.protocol.startsWith("http") && !allowedOrigins.includes(url.origin),
    (route) => {
      problems.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
}
