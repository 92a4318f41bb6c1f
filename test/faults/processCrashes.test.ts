import path from "node:path";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import type { Checkout } from "@foyer/contract/checkout";
import { lockRows } from "@foyer/server/controllers/checkout/locks";
import { runTransaction } from "@foyer/server/database/connection";
import { checkouts } from "@foyer/server/models/checkouts";
import { events } from "@foyer/server/models/events";
import { users } from "@foyer/server/models/users";
import { expect, it, onTestFinished } from "vitest";
import type { ApiClient } from "../../dev/server/apiClient.ts";
import { completePurchase, payCheckout } from "../../dev/server/purchases.ts";
import {
  confirmCheckout,
  createUsers,
  readMail,
  readPayment,
  readRow,
  setUpSale,
  startCheckout,
} from "../support/checkoutFixtures.ts";
import { startChildProcess } from "../support/childProcess.ts";
import { setUpAuditedServer } from "../support/moneyInvariants.ts";
import { findFreePort } from "../support/ports.ts";
import type { CrashingServerCommands } from "./crashingServer.ts";

const server = setUpAuditedServer();

async function startSecondProcess() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  const port = await findFreePort();
  const child = await startChildProcess<CrashingServerCommands>(
    path.join(import.meta.dirname, "crashingServer.ts"),
    {
      execArgv: ["--import", "tsx"],
      env: {
        DATABASE_URL,
        MEDIA_DIRECTORY,
        PORT: String(port),
        DATABASE_POOL_SIZE: "4",
        LOG_LEVEL: "silent",
      },
    },
  );
  onTestFinished(() => child.kill());
  await child.runCommand("setClock", server.clock.now().getTime());

  async function sendPost<Body>(client: ApiClient, requestPath: string, body: unknown = {}) {
    const response = await fetch(`http://127.0.0.1:${port}${requestPath}`, {
      method: "POST",
      headers: { authorization: `Bearer ${client.token}`, "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    expect(response.status).toBe(200);
    return (await response.json()) as Body;
  }
  return { ...child, sendPost };
}

/** The queue measures a dead worker's lock by the database's clock, which a test cannot advance. */
async function recoverAfterCrash() {
  await server.database.execute(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'",
  );
  await server.advanceClock(120);
}

it("issues the ticket when the process is killed between capture and confirmation", async () => {
  const child = await startSecondProcess();
  const { body, buyer } = await setUpSale(server);
  const checkout = await child.sendPost<Checkout>(buyer, "/checkout", body);
  await payCheckout(buyer, checkout, { deliverWebhook: false });
  await child.runCommand("scheduleCrash", "after", "getCapturedAmount");
  await expect(child.sendPost(buyer, `/checkout/${checkout.id}/confirm`)).rejects.toThrow(
    "fetch failed",
  );
  expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "pending" });

  await recoverAfterCrash();
  expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "paid" });
  expect(await readMail(server, buyer)).toHaveLength(1);
});

it.each([
  ["before", 0],
  ["after", 800],
] as const)(
  "refunds once when the process is killed %s sending a recorded refund",
  async (timing, amountAtCrash) => {
    const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 2 });
    // With two tickets, the gateway would accept a duplicate refund of one of them.
    const checkout = await completePurchase(buyer, { ...body, qty: 2 });
    const { paymentId } = await readPayment(server, checkout);
    const child = await startSecondProcess();
    // The child's clock is ahead, so that the refund is due for it alone.
    await child.runCommand("setClock", server.clock.now().getTime() + 60_000);
    await child.runCommand("scheduleCrash", timing, "refundPayment");
    const staff = await server.signInAs("staff");
    await child
      .sendPost(staff, `/tickets/${checkout.ticketIds[0]}/refund`)
      .then(() => child.sendPost(staff, "/dev/clock", { advanceSeconds: 0 }))
      .catch(() => {});
    expect(await child.exited).toEqual([null, "SIGKILL"]);
    expect(await server.paymentGateway.ledger.findPayment(paymentId)).toMatchObject({
      refundedAmount: amountAtCrash,
    });

    await recoverAfterCrash();
    expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
  },
);

it("finishes an event's refunds when the cancelling process is killed", async () => {
  const { event, body, buyer } = await setUpSale(server);
  const checkout = await completePurchase(buyer, body);
  const staff = await server.signInAs("staff");
  const child = await startSecondProcess();
  await runTransaction(server.database, async (transaction) => {
    await lockRows(transaction, users, [buyer.id]);
    const request = child.sendPost(staff, `/events/${event.id}/cancel`).catch(() => "failed");
    await expect
      .poll(() => readRow(server, events, event.id), { timeout: 30_000 })
      .toMatchObject({ status: "cancelled", soldCount: 1 });
    await child.kill();
    expect(await request).toBe("failed");
  });

  await recoverAfterCrash();
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
});

it("sells capacity once when every request reaches two processes at once", async () => {
  const child = await startSecondProcess();
  const { event, body } = await setUpSale(server, { capacity: 10 });
  const buyers = await createUsers(server, 30);
  const purchases = await Promise.all(
    buyers.map(async (buyer) => {
      const [checkout, duplicate] = await Promise.all([
        startCheckout(buyer, body),
        child.sendPost<Checkout>(buyer, "/checkout", body),
      ]);
      expect(duplicate.id).toBe(checkout.id);
      return { buyer, checkout };
    }),
  );
  await Promise.all(
    purchases.map(async ({ buyer, checkout }) => {
      await payCheckout(buyer, checkout, { deliverWebhook: false });
      await Promise.all([
        confirmCheckout(buyer, checkout),
        child.sendPost(buyer, `/checkout/${checkout.id}/confirm`),
      ]);
    }),
  );
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 10 });

  const staff = await server.signInAs("staff");
  await Promise.all([
    staff.callRoute(ticketSalesRoutes.cancelEvent, { params: { id: event.id } }),
    child.sendPost(staff, `/events/${event.id}/cancel`),
  ]);
  await server.waitForQueuedJobs();
  await server.advanceClock(1);
  const emails = buyers.map((buyer) => buyer.email);
  const subjects = [...server.mailer.messages, ...(await child.runCommand("listMail"))]
    .filter((message) => emails.includes(message.to))
    .map((message) => message.subject.split(":")[0]);
  expect(subjects.sort()).toEqual([
    ...Array(10).fill("Booking confirmed"),
    ...Array(10).fill("Cancelled"),
    ...Array(20).fill("Refund"),
  ]);
});
