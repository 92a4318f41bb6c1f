import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, vi } from "vitest";
import { DATA_DIRECTORY } from "../../dev/server/config.ts";
import { createDatabaseIfMissing, dropDatabase } from "../../dev/server/databases.ts";
import { findFreePort } from "../support/ports.ts";
import { startSmtpServer } from "../support/smtpServer.ts";
import { createTestDatabaseUrl } from "../support/testServer.ts";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../../server");

export const ADMIN_EMAIL = "president@campus.test";
export const runCommand = promisify(execFile);

export async function createEmptyDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** `request` is a method and a path, such as `POST /events`. Rejects with `status` and `code`. */
export async function callServer(url, request, { token, body, headers } = {}) {
  const [method, requestPath] = request.split(" ");
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + requestPath, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" }),
      ...headers,
    },
  });
  const result = await response.json();
  if (response.ok) return result;
  throw Object.assign(new Error(`${request} answered ${JSON.stringify(result)}`), {
    status: response.status,
    code: result.code,
  });
}

/** Builds the production server and gives it an empty database and an SMTP server, for one test. */
export async function createDeployment() {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(DATA_DIRECTORY, "deployment-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await runCommand("npm", ["run", "build", "--", path.join(directory, "dist")], {
    cwd: SERVER_DIRECTORY,
  });
  for (const name of ["migrations", "assets"])
    await symlink(path.join(SERVER_DIRECTORY, name), path.join(directory, name));

  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);
  const settings = {
    DATABASE_URL: await createEmptyDatabase(),
    DATABASE_POOL_SIZE: "5",
    HOST: "127.0.0.1",
    MEDIA_DIRECTORY: path.join(directory, "media"),
    APP_SECRET: "0123456789abcdef0123456789abcdef",
    SCHOOL_NAME: "Campus",
    SCHOOL_TIME_ZONE: "America/Montreal",
    ALLOWED_EMAIL_DOMAINS: "campus.test",
    ADMIN_EMAILS: ADMIN_EMAIL,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: "foyer@campus.test",
  };

  function spawnServer(environment) {
    const child = spawn(process.execPath, ["dist/main.js"], {
      cwd: directory,
      env: { ...settings, ...environment },
    });
    const server = { child, output: "", exitCode: once(child, "close").then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk) => (server.output += chunk));
    onTestFinished(async () => {
      child.kill("SIGKILL");
      await server.exitCode;
    });
    return server;
  }

  async function startServer(environment = {}) {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const server = spawnServer({ PORT: port, PUBLIC_URL: url, ...environment });
    await vi.waitFor(() => expect(server.output).toContain("listening"), { timeout: 30_000 });
    return Object.assign(server, { url });
  }

  async function signIn(url, email) {
    await callServer(url, "POST /auth/code", { body: { email } });
    const [code] = /\d{6}/.exec(
      smtpServer.messages.findLast((message) => message.to.text === email).text,
    );
    return { code, ...(await callServer(url, "POST /auth/verify", { body: { email, code } })) };
  }

  return { directory, settings, smtpServer, spawnServer, startServer, signIn };
}
