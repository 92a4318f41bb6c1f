import { createHmac, randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type {
  Payment,
  PaymentGateway,
  PaymentRequest,
  RefundRequest,
  Webhook,
} from "@foyer/server/adapters/paymentGateway";
import { MemoryPaymentLedger, requirePayment } from "./paymentLedgers.ts";
import type { FakePayment, PaymentLedger } from "./paymentLedgers.ts";

export const PAYMENT_PAGE_PATH = "/dev/payment-page";
const SIGNATURE_HEADER = "x-fake-signature";
const WEBHOOK_SECRET = "fake-webhook-secret";
const CLIENT_SECRET_SEPARATOR = "_secret_";

export type GatewayMethod = Exclude<keyof PaymentGateway, "verifyWebhook">;

/** Wraps one gateway call. `invoke` performs it. */
export type Interceptor = <Result>(invoke: () => Promise<Result>) => Promise<Result>;

export const GATEWAY_FAULTS = {
  error: () => Promise.reject(new Error("injected gateway error")),
  timeout: () => new Promise(() => {}),
  lostResponse: async (invoke) => {
    await invoke();
    throw new Error("injected loss of the gateway's response");
  },
} satisfies Record<string, Interceptor>;

function signBody(rawBody: Buffer): string {
  return createHmac("sha256", WEBHOOK_SECRET).update(rawBody).digest("hex");
}

/** A card processor, with controls for the cardholder, latency, races and faults. */
export class FakePaymentGateway implements PaymentGateway {
  latencyMs = 0;
  /** Each applies to every call of its method until it is removed. */
  interceptors: Partial<Record<GatewayMethod, Interceptor>> = {};

  constructor(
    private readonly publicUrl: string,
    readonly ledger: PaymentLedger = new MemoryPaymentLedger(),
  ) {}

  createPayment({ checkoutId, amount, description, returnUrl }: PaymentRequest): Promise<Payment> {
    return this.runCall("createPayment", async () => {
      const paymentId = `pay_${checkoutId}`;
      const clientSecret = paymentId + CLIENT_SECRET_SEPARATOR + randomUUID();
      await this.ledger.insertPayment({
        paymentId,
        clientSecret,
        amount,
        description,
        returnUrl,
        capturedAmount: 0,
        refundedAmount: 0,
        idempotencyKeys: [],
      });
      const paymentUrl = `${this.publicUrl}${PAYMENT_PAGE_PATH}?clientSecret=${clientSecret}`;
      return { paymentId, clientSecret, paymentUrl };
    });
  }

  getCapturedAmount(paymentId: string): Promise<number> {
    return this.runCall("getCapturedAmount", async () => {
      return requirePayment(await this.ledger.findPayment(paymentId), paymentId).capturedAmount;
    });
  }

  refundPayment({ paymentId, amount, idempotencyKey }: RefundRequest): Promise<void> {
    return this.runCall("refundPayment", () =>
      this.ledger.updatePayment(paymentId, (payment) => {
        if (payment.idempotencyKeys.includes(idempotencyKey)) return payment;
        const refundedAmount = payment.refundedAmount + amount;
        if (refundedAmount > payment.capturedAmount) {
          throw new Error(
            `refundedAmount (${refundedAmount}) exceeds capturedAmount (${payment.capturedAmount}) for paymentId=${paymentId}`,
          );
        }
        const idempotencyKeys = [...payment.idempotencyKeys, idempotencyKey];
        return { ...payment, refundedAmount, idempotencyKeys };
      }),
    );
  }

  async verifyWebhook({ rawBody, headers }: Webhook): Promise<string> {
    if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) {
      throw new Error(`${SIGNATURE_HEADER} does not match rawBody`);
    }
    return (JSON.parse(rawBody.toString()) as { paymentId: string }).paymentId;
  }

  async findPaymentBySecret(clientSecret: string): Promise<FakePayment | undefined> {
    const [paymentId = ""] = clientSecret.split(CLIENT_SECRET_SEPARATOR);
    const payment = await this.ledger.findPayment(paymentId);
    return payment?.clientSecret === clientSecret ? payment : undefined;
  }

  /** Acts as a cardholder who pays. A payment is captured once; `amount` overrides what is due. */
  capturePayment(paymentId: string, amount?: number): Promise<void> {
    return this.ledger.updatePayment(paymentId, (payment) => ({
      ...payment,
      capturedAmount: payment.capturedAmount || (amount ?? payment.amount),
    }));
  }

  createWebhook(paymentId: string): Webhook {
    // Indented, so that a server that signs re-serialized JSON instead of the raw body fails.
    const rawBody = Buffer.from(JSON.stringify({ paymentId }, null, 2));
    const headers = { "content-type": "application/json", [SIGNATURE_HEADER]: signBody(rawBody) };
    return { rawBody, headers };
  }

  /** Makes callers race: holds the responses of `method` until `callCount` calls have arrived. */
  synchronizeCalls(method: GatewayMethod, callCount: number): void {
    const resolvers: (() => void)[] = [];
    this.interceptors[method] = async (invoke) => {
      const result = await invoke();
      await new Promise<void>((resolve) => {
        if (resolvers.push(resolve) < callCount) return;
        delete this.interceptors[method];
        for (const resolveCall of resolvers) resolveCall();
      });
      return result;
    };
  }

  private async runCall<Result>(
    method: GatewayMethod,
    invoke: () => Promise<Result>,
  ): Promise<Result> {
    if (this.latencyMs > 0) await setTimeout(this.latencyMs);
    return this.interceptors[method]?.(invoke) ?? invoke();
  }
}
