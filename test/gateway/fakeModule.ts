import { FakePaymentGateway } from "../fakes/FakePaymentGateway.ts";
import type { GatewaySandbox } from "./sandbox.ts";

export default function createGateway({ publicUrl }: { publicUrl: string }) {
  return new FakePaymentGateway(publicUrl);
}

export function createSandbox(gateway: FakePaymentGateway): GatewaySandbox {
  return {
    async submitCard({ paymentId }, outcome) {
      if (outcome === "succeed") await gateway.capturePayment(paymentId);
      return gateway.createWebhook(paymentId);
    },
  };
}
