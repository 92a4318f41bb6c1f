import { setTimeout } from "node:timers/promises";
import { systemClock } from "@foyer/server/adapters/clock";
import { fastify } from "fastify";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { FakePaymentGateway } from "../fakes/FakePaymentGateway.ts";
import { buildEventInput } from "../support/eventFixtures.ts";
import { ADMIN_EMAIL, callServer, createDeployment } from "./deployment.ts";

const BUYER_COUNT = 160;
const CAPACITY = 120;
const CONCURRENCY = 16;
/** Longer than the time after which a dead process's jobs are unlocked. */
const RECOVERY_TIMEOUT_MS = 180_000;

async function startGateway() {
  const gateway = new FakePaymentGateway("http://127.0.0.1");
  const app = fastify().post("/:method", async ({ params, body }) => ({
    result: await gateway[params.method](body.parameter),
  }));
  onTestFinished(() => app.close());
  return { gateway, gatewayUrl: await app.listen({ host: "127.0.0.1", port: 0 }) };
}

async function forEachConcurrently(items, callback) {
  const iterator = items.entries();
  await Promise.all(
    Array.from({ length: CONCURRENCY }, async () => {
      for (const [index, item] of iterator) await callback(item, index);
    }),
  );
}

async function dropConnections(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  client.on("error", () => {});
  await client.connect();
  await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await client.end();
}

test(
  "a sale on two processes loses nothing to an SMTP outage, dropped connections and a killed process",
  { timeout: RECOVERY_TIMEOUT_MS + 120_000 },
  async () => {
    const { gateway, gatewayUrl } = await startGateway();
    const { settings, smtpServer, startServer, signIn } = await createDeployment();
    const environment = {
      GATEWAY_URL: gatewayUrl,
      PAYMENT_GATEWAY_MODULE: `${import.meta.dirname}/remoteGateway.mjs`,
    };
    const servers = await Promise.all([startServer(environment), startServer(environment)]);
    const [survivor, killedServer] = servers;

    let requestCount = 0;
    let retryCount = 0;
    /** Acts as a load balancer in front of a buyer who taps Retry. */
    async function callWithRetry(request, options) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await callServer(servers[requestCount++ % servers.length].url, request, options);
        } catch (error) {
          if (error.status < 500 || attemptCount === 50) throw error;
          retryCount++;
          await setTimeout(50);
        }
      }
    }

    const admin = await signIn(survivor.url, ADMIN_EMAIL);
    const event = await callWithRetry("POST /events", {
      token: admin.token,
      body: buildEventInput({ clock: systemClock }, { capacity: CAPACITY }),
    });
    const buyers = Array.from({ length: BUYER_COUNT }, (_value, index) => ({
      email: `buyer${index}@campus.test`,
    }));
    await forEachConcurrently(
      buyers,
      async (buyer) => (buyer.token = (await signIn(survivor.url, buyer.email)).token),
    );
    smtpServer.messages.length = 0;

    const faultsByBuyerIndex = {
      20: smtpServer.close,
      40: () => dropConnections(settings.DATABASE_URL),
      70: () => killedServer.child.kill("SIGKILL"),
      100: () => dropConnections(settings.DATABASE_URL),
    };
    await forEachConcurrently(buyers, async (buyer, index) => {
      await faultsByBuyerIndex[index]?.();
      const checkout = await callWithRetry("POST /checkout", {
        token: buyer.token,
        body: { kind: "ticket", eventId: event.id },
      }).catch((error) => void expect(error.code).toBe("sold_out"));
      if (!checkout) return;
      await gateway.capturePayment(
        (await gateway.findPaymentBySecret(checkout.clientSecret)).paymentId,
      );
      buyer.checkout = await callWithRetry(`POST /checkout/${checkout.id}/confirm`, buyer);
    });
    await smtpServer.startListening();

    const paidBuyers = buyers.filter((buyer) => buyer.checkout?.status === "paid");
    expect(retryCount).toBeGreaterThan(0);
    expect(paidBuyers).toHaveLength(CAPACITY);
    expect(await callServer(survivor.url, `GET /events/${event.id}`, admin)).toMatchObject({
      soldCount: CAPACITY,
    });
    for (const buyer of paidBuyers) {
      expect((await callServer(survivor.url, "GET /tickets", buyer)).items).toMatchObject([
        { status: "paid" },
      ]);
    }
    await vi.waitFor(
      async () => {
        const payments = await gateway.ledger.listPayments();
        expect(
          payments.reduce(
            (total, payment) => total + payment.capturedAmount - payment.refundedAmount,
            0,
          ),
        ).toBe(CAPACITY * event.priceRegular);
        const recipients = new Set(smtpServer.messages.map((message) => message.to.text));
        expect(
          paidBuyers.map((buyer) => buyer.email).filter((email) => !recipients.has(email)),
        ).toEqual([]);
      },
      { timeout: RECOVERY_TIMEOUT_MS, interval: 250 },
    );
    expect(survivor.child.exitCode).toBeNull();
  },
);
