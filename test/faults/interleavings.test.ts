import { checkouts } from "@foyer/server/models/checkouts";
import { orders } from "@foyer/server/models/orders";
import { products } from "@foyer/server/models/products";
import { tickets } from "@foyer/server/models/tickets";
import { inArray } from "drizzle-orm";
import fc from "fast-check";
import { expect, it } from "vitest";
import { setUpTestServer } from "../support/apiTest.ts";
import { readRow } from "../support/checkoutFixtures.ts";
import { expectBalancedLedger, expectConsistentTables } from "../support/moneyInvariants.ts";
import { ACTIONS, createScenario } from "./commerceActions.ts";
import type { ActionName, Picker, Scenario } from "./commerceActions.ts";

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const RUN_TIMEOUT_MS = 10_000;

const ACTION_WEIGHTS: Record<ActionName, number> = {
  checkOutTickets: 24,
  checkOutOrder: 12,
  checkOutMembership: 5,
  submitPayment: 40,
  confirmCheckout: 10,
  cancelCheckout: 5,
  refundTicket: 6,
  scanTicket: 14,
  refundOrder: 4,
  collectOrder: 4,
  issueTicket: 2,
  updateEvent: 2,
  cancelEvent: 1,
  deleteAccount: 1,
  advanceClock: 3,
  setGatewayFault: 2,
};

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as ActionName),
    })),
  ),
  choices: fc.array(fc.nat(59), { minLength: 5, maxLength: 5 }),
});

/** A sequence of batches; the actions of a batch run concurrently. */
const batchesArbitrary = fc.noBias(
  fc.array(fc.array(actionArbitrary, { minLength: 1, maxLength: 8 }), {
    maxLength: 30,
    size: "max",
  }),
);

const server = setUpTestServer();

function createPicker(choices: number[]): Picker {
  const remainingChoices = [...choices];
  return (items) => items[(remainingChoices.shift() ?? 0) % items.length]!;
}

async function expectStockConserved({ buyers, products: initialProducts }: Scenario) {
  const orderRows = await server.database
    .select()
    .from(orders)
    .where(
      inArray(
        orders.userId,
        buyers.map((buyer) => buyer.id),
      ),
    );
  const soldLines = orderRows
    .filter((order) => ["paid", "ready", "collected"].includes(order.status))
    .flatMap((order) => order.lines);
  for (const { id, stock } of initialProducts) {
    const soldQuantity = soldLines
      .filter((line) => line.productId === id)
      .reduce((sum, line) => sum + line.qty, 0);
    expect((await readRow(server, products, id)).stock).toBe(stock - soldQuantity);
  }
}

async function expectResponsesHonoured({ purchases, checkedInTicketIds }: Scenario) {
  for (const { checkout } of purchases) {
    const { status, total, endReason } = await readRow(server, checkouts, checkout.id);
    expect(status).not.toBe("pending");
    expect(total).toBe(checkout.total);
    if (checkout.isReserved) expect(endReason).not.toBe("sold_out");
  }
  expect([...new Set(checkedInTicketIds)]).toEqual(checkedInTicketIds);
  for (const id of checkedInTicketIds) {
    expect((await readRow(server, tickets, id)).paidAt).not.toBeNull();
  }
}

async function listReachedStates() {
  const { rows } = await server.database.execute<{ state: string }>(`
    select 'ticket ' || status as state from tickets
    union select 'order ' || status from orders
    union select 'refund ' || reason from refunds
    union select 'membership' from memberships where checkout_id is not null`);
  return rows.map((row) => row.state);
}

it(
  "keeps the money invariants under random interleavings",
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  async () => {
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        const scenario = await createScenario(server);
        for (const batch of batches) {
          await Promise.all(
            batch.map(({ name, choices }) => ACTIONS[name](scenario, createPicker(choices))),
          );
          await expectConsistentTables(server);
        }
        server.paymentGateway.interceptors = {};
        await server.advanceClock(6 * 3600);
        await expectBalancedLedger(server);
        await expectStockConserved(scenario);
        await expectResponsesHonoured(scenario);
      }),
      // A violation stays in the shared database, so shrinking would only repeat it.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    const refundReasons = [
      "sold_out",
      "out_of_stock",
      "expired",
      "cancelled",
      "event_cancelled",
      "staff_refund",
    ];
    expect(await listReachedStates()).toEqual(
      expect.arrayContaining([
        "ticket used",
        "order collected",
        "membership",
        ...refundReasons.map((reason) => `refund ${reason}`),
      ]),
    );
  },
);
