import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp } from "node:fs/promises";
import { createServer, request } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { systemClock } from "@foyer/server/adapters/clock";
import { expect, onTestFinished, test, vi } from "vitest";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import { buildEventInput } from "../support/eventFixtures.ts";
import { createUploadBody } from "../support/mediaFixtures.ts";
import { findFreePort } from "../support/ports.ts";
import {
  ADMIN_EMAIL,
  callServer,
  createDeployment,
  createEmptyDatabase,
  runCommand,
} from "./deployment.ts";

/** The first admin publishes a free event with a cover, and a student takes a ticket. */
async function issueFreeTicket(deployment, url) {
  const admin = await deployment.signIn(url, ADMIN_EMAIL);
  const cover = await callServer(url, "POST /media", {
    token: admin.token,
    body: createUploadBody(await drawCoverImage(10, 160, 90)),
  });
  const body = buildEventInput(
    { clock: systemClock },
    { priceMember: 0, priceRegular: 0, coverFileId: cover.id },
  );
  const event = await callServer(url, "POST /events", { token: admin.token, body });

  const student = await deployment.signIn(url, "ada@campus.test");
  const { ticketIds } = await callServer(url, "POST /checkout", {
    token: student.token,
    body: { kind: "ticket", eventId: event.id },
  });
  const ticket = await callServer(url, `GET /tickets/${ticketIds[0]}`, { token: student.token });
  const scanTicket = (serverUrl) =>
    callServer(serverUrl, "POST /scan", {
      token: admin.token,
      body: { token: ticket.qrToken, scanId: randomUUID(), eventId: event.id },
    });
  return { admin, student, event, ticket, scanTicket };
}

async function startReverseProxy(port, pathPrefix, targetUrl) {
  const proxy = createServer((incoming, outgoing) => {
    const headers = { ...incoming.headers, "x-forwarded-for": "203.0.113.7" };
    const forwarded = request(
      targetUrl + incoming.url.slice(pathPrefix.length),
      { method: incoming.method, headers },
      (response) => response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
    );
    incoming.pipe(forwarded);
  });
  await once(proxy.listen(port, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
}

test("an empty server behind a reverse proxy runs a free event to the scan, and logs no secret", async () => {
  const deployment = await createDeployment();
  const proxyPort = await findFreePort();
  const url = `http://127.0.0.1:${proxyPort}/api`;
  const server = await deployment.startServer({ PUBLIC_URL: url });
  await startReverseProxy(proxyPort, "/api", server.url);

  const { admin, student, event, ticket, scanTicket } = await issueFreeTicket(deployment, url);
  expect(await scanTicket(url)).toMatchObject({ result: "valid" });
  expect(event.coverUrl.startsWith(url)).toBe(true);
  expect((await fetch(event.coverUrl)).status).toBe(200);

  const { items: accounts } = await callServer(url, "GET /users", admin);
  expect(accounts.map((account) => account.email).sort()).toEqual(["ada@campus.test", ADMIN_EMAIL]);
  await expect(callServer(url, "GET /dev/payments")).rejects.toMatchObject({ status: 404 });
  const paidEvent = await callServer(url, "POST /events", {
    token: admin.token,
    body: buildEventInput({ clock: systemClock }),
  });
  await expect(
    callServer(url, "POST /checkout", {
      token: student.token,
      body: { kind: "ticket", eventId: paidEvent.id },
    }),
  ).rejects.toMatchObject({ code: "payments_unavailable" });

  server.child.kill("SIGTERM");
  await server.exitCode;
  const entries = server.output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: "/scan", status: 200, ip: "203.0.113.7" }),
  );
  const signature = new URL(event.coverUrl).searchParams.get("signature");
  for (const secret of [
    admin.token,
    student.token,
    ticket.qrToken,
    signature,
    `"${student.code}"`,
    "@campus.test",
  ]) {
    expect(server.output).not.toContain(secret);
  }
});

test("SIGTERM lets a request under way finish", async () => {
  const server = await (await createDeployment()).startServer();
  const pendingRequest = request(`${server.url}/auth/code`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(pendingRequest, "continue");
  server.child.kill("SIGTERM");
  await vi.waitFor(() => expect(server.output).toContain("shutting down"), { timeout: 10_000 });

  const [response] = await once(
    pendingRequest.end(JSON.stringify({ email: ADMIN_EMAIL })),
    "response",
  );
  expect(await json(response)).toEqual({ email: ADMIN_EMAIL });
  expect(await server.exitCode).toBe(0);
});

test("a bad setting stops the start with one line that names it", async () => {
  const deployment = await createDeployment();
  const badSettings = {
    APP_SECRET: "",
    DATABASE_URL: `postgres://foyer:hunter2@127.0.0.1:${await findFreePort()}/foyer`,
    MEDIA_DIRECTORY: path.join(deployment.directory, "dist/main.js"),
    PAYMENT_GATEWAY_MODULE: "missing.mjs",
    PASS_CERTIFICATE_FILE: "missing.pem",
  };
  for (const [name, value] of Object.entries(badSettings)) {
    const server = deployment.spawnServer({ PUBLIC_URL: "http://127.0.0.1", [name]: value });
    expect(await server.exitCode).toBe(1);
    expect(server.output.trim().split("\n")).toEqual([expect.stringContaining(name)]);
    expect(server.output).not.toContain("hunter2");
  }
});

test("a backup restored elsewhere serves its files and accepts an old ticket", async () => {
  const deployment = await createDeployment();
  const { directory, settings } = deployment;
  const original = await deployment.startServer();
  const { admin, event, scanTicket } = await issueFreeTicket(deployment, original.url);

  const dumpPath = path.join(directory, "foyer.dump");
  const copy = {
    DATABASE_URL: await createEmptyDatabase(),
    MEDIA_DIRECTORY: path.join(directory, "restored-media"),
  };
  await runCommand("pg_dump", ["--format=custom", `--file=${dumpPath}`, settings.DATABASE_URL]);
  await cp(settings.MEDIA_DIRECTORY, copy.MEDIA_DIRECTORY, { recursive: true });
  original.child.kill("SIGKILL");
  await runCommand("pg_restore", ["--no-owner", `--dbname=${copy.DATABASE_URL}`, dumpPath]);

  const { url } = await deployment.startServer(copy);
  expect(await scanTicket(url)).toMatchObject({ result: "valid" });
  expect(
    (await callServer(url, `GET /events/${event.id}/attendees?query=ADA`, admin)).items,
  ).toHaveLength(1);
  const { coverUrl } = await callServer(url, `GET /events/${event.id}`, admin);
  expect((await fetch(coverUrl)).status).toBe(200);
});
