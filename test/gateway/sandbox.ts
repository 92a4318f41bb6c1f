import type { Payment, PaymentGateway, Webhook } from "@foyer/server/adapters/paymentGateway";

/** The cardholder's side of a processor's test mode, which the contract tests drive. */
export interface GatewaySandbox {
  /** Pays with a test card, and returns the signed webhook that the processor sends for it. */
  submitCard(payment: Payment, outcome: "succeed" | "decline"): Promise<Webhook>;
}

/** The `createSandbox` export of a module under test. */
export type SandboxFactory = (gateway: PaymentGateway) => GatewaySandbox | Promise<GatewaySandbox>;
