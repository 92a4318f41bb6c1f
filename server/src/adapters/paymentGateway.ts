import type { IncomingHttpHeaders } from "node:http";

export interface PaymentRequest {
  /** Unique per payment. Use it as the processor's idempotency key and order reference. */
  checkoutId: string;
  /** Integer cents, above 0, in the currency that the module was built with. */
  amount: number;
  description: string;
  /** Where the payment page sends the buyer afterwards, whatever the outcome. */
  returnUrl: string;
  /** A capture after this instant is refunded, so the page may close then. */
  expiresAt: Date;
}

export interface Payment {
  paymentId: string;
  clientSecret: string;
  /** The processor's hosted page. It must allow another attempt after a declined card. */
  paymentUrl: string;
}

export interface RefundRequest {
  paymentId: string;
  amount: number;
  /** Requests with the same key must move money once. */
  idempotencyKey: string;
}

export interface Webhook {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

/** A card processor. docs/payment-module.md shows how to write one. */
export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<Payment>;
  /** Returns the cents captured, not reduced by refunds; 0 if unpaid, declined or expired. */
  getCapturedAmount(paymentId: string): Promise<number>;
  /** Resolves once the processor has accepted the refund. */
  refundPayment(request: RefundRequest): Promise<void>;
  /** Rejects a bad signature. Returns the `paymentId`, or null for an unrelated notification. */
  verifyWebhook(webhook: Webhook): Promise<string | null>;
}

export const PAYMENT_GATEWAY_METHODS: (keyof PaymentGateway)[] = [
  "createPayment",
  "getCapturedAmount",
  "refundPayment",
  "verifyWebhook",
];
