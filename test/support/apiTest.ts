import { ERROR_TABLE } from "@foyer/contract/errors/table";
import type { ErrorCode } from "@foyer/contract/errors/table";
import type { LightMyRequestResponse } from "fastify";
import { afterAll, beforeAll, expect } from "vitest";
import { startTestServer } from "./testServer.ts";
import type { TestServer, TestServerOptions } from "./testServer.ts";

/** Runs one server for the enclosing file or `describe`. The result is filled before its first test. */
export function setUpTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}

/** Asserts the error's code and status, and returns its body. */
export async function expectApiError(request: Promise<LightMyRequestResponse>, code: ErrorCode) {
  const response = await request;
  expect(response.body).toContain(`"code":"${code}"`);
  expect(response.statusCode).toBe(ERROR_TABLE[code].status);
  return response.json();
}
