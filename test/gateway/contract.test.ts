/** Runs against the fake, or against the module at GATEWAY_UNDER_TEST. */
import { randomUUID } from "node:crypto";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { RESERVATION_TTL_SECONDS } from "@foyer/contract/checkout";
import { paymentRoutes } from "@foyer/contract/payments";
import { loadAdapterModule } from "@foyer/server/adapters/loadAdapterModule";
import { PAYMENT_GATEWAY_METHODS } from "@foyer/server/adapters/paymentGateway";
import type { PaymentGateway } from "@foyer/server/adapters/paymentGateway";
import { addSeconds } from "date-fns/addSeconds";
import { describe, expect, it } from "vitest";
import { createDevConfig } from "../../dev/server/config.ts";
import type { SandboxFactory } from "./sandbox.ts";

const AMOUNT = 1250;
const POLL_OPTIONS = { timeout: 30_000, interval: 500 };

// Not PAYMENT_GATEWAY_MODULE: `npm test` must never reach a real processor through a .env file.
const modulePath = path.resolve(
  process.env.GATEWAY_UNDER_TEST ?? path.join(import.meta.dirname, "fakeModule.ts"),
);
const config = createDevConfig({
  PAYMENT_GATEWAY_MODULE: modulePath,
  CURRENCY: process.env.CURRENCY,
});
const gateway = (await loadAdapterModule<PaymentGateway>(
  config,
  "PAYMENT_GATEWAY_MODULE",
  PAYMENT_GATEWAY_METHODS,
))!;
const { createSandbox }: { createSandbox?: SandboxFactory } = await import(
  pathToFileURL(modulePath).href
);
if (!createSandbox)
  throw new Error(`${modulePath} must export createSandbox; see docs/payment-module.md`);
const sandbox = await createSandbox(gateway);

function createPayment() {
  return gateway.createPayment({
    checkoutId: randomUUID(),
    amount: AMOUNT,
    description: "Soirée d'hiver & <Gala>",
    returnUrl: config.PUBLIC_URL + paymentRoutes.returnToApp.path,
    expiresAt: addSeconds(new Date(), RESERVATION_TTL_SECONDS),
  });
}

async function createCapturedPayment() {
  const payment = await createPayment();
  const webhook = await sandbox.submitCard(payment, "succeed");
  await expect.poll(() => gateway.getCapturedAmount(payment.paymentId), POLL_OPTIONS).toBe(AMOUNT);
  return { paymentId: payment.paymentId, webhook };
}

function refundPayment(paymentId: string, amount: number, idempotencyKey = randomUUID()) {
  return gateway.refundPayment({ paymentId, amount, idempotencyKey });
}

describe("createPayment", () => {
  it("returns a distinct paymentId, clientSecret and http(s) paymentUrl", async () => {
    const [first, second] = [await createPayment(), await createPayment()];
    for (const key of ["paymentId", "clientSecret", "paymentUrl"] as const) {
      expect(first[key]).toMatch(/\S/);
      expect(first[key]).not.toBe(second[key]);
    }
    expect(new URL(first.paymentUrl).protocol).toMatch(/^https?:$/);
  });
});

describe("getCapturedAmount", () => {
  it("returns 0 while unpaid or declined, and amount once a second card succeeds", async () => {
    const payment = await createPayment();
    expect(await gateway.getCapturedAmount(payment.paymentId)).toBe(0);
    await sandbox.submitCard(payment, "decline");
    expect(await gateway.getCapturedAmount(payment.paymentId)).toBe(0);
    await sandbox.submitCard(payment, "succeed");
    await expect
      .poll(() => gateway.getCapturedAmount(payment.paymentId), POLL_OPTIONS)
      .toBe(AMOUNT);
  });

  it("is not reduced by a refund", async () => {
    const { paymentId } = await createCapturedPayment();
    await refundPayment(paymentId, AMOUNT);
    expect(await gateway.getCapturedAmount(paymentId)).toBe(AMOUNT);
  });

  it("rejects, and does not return 0, when the processor answers with an error", async () => {
    await expect(gateway.getCapturedAmount("unknown")).rejects.toThrow();
  });
});

describe("refundPayment", () => {
  it("accepts partial refunds up to the captured amount and rejects one cent more", async () => {
    const { paymentId } = await createCapturedPayment();
    await refundPayment(paymentId, 625);
    await refundPayment(paymentId, 625);
    await expect(refundPayment(paymentId, 1)).rejects.toThrow();
  });

  it("moves money once per idempotencyKey, and resolves each repeat", async () => {
    const { paymentId } = await createCapturedPayment();
    for (const amount of [500, AMOUNT - 500]) {
      const idempotencyKey = randomUUID();
      await refundPayment(paymentId, amount, idempotencyKey);
      await refundPayment(paymentId, amount, idempotencyKey);
    }
    await expect(refundPayment(paymentId, 1)).rejects.toThrow();
  });
});

describe("verifyWebhook", () => {
  it("returns the paymentId of a signed webhook", async () => {
    const { paymentId, webhook } = await createCapturedPayment();
    expect(await gateway.verifyWebhook(webhook)).toBe(paymentId);
  });

  it("rejects a missing signature and another body's signature", async () => {
    const [first, second] = [await createCapturedPayment(), await createCapturedPayment()];
    for (const headers of [{}, second.webhook.headers]) {
      await expect(gateway.verifyWebhook({ ...first.webhook, headers })).rejects.toThrow();
    }
  });
});
