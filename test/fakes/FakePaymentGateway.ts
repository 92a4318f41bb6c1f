import type { Clock } from "@foyer/server/adapters/clock";

export class FakePaymentGateway {
  constructor(readonly options: { publicUrl: string; clock: Clock }) {}
}
