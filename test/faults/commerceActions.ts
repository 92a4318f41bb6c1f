import { randomUUID } from "node:crypto";
import { accountRoutes } from "@foyer/contract/account";
import { checkoutRoutes, ticketSalesRoutes } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import { orderRoutes } from "@foyer/contract/orders";
import { scanRoutes } from "@foyer/contract/scan";
import { tickets } from "@foyer/server/models/tickets";
import { expect } from "vitest";
import type { ApiClient, UserClient } from "../../dev/server/apiClient.ts";
import { devPaymentRoutes } from "../../dev/server/paymentRoutes.ts";
import { GATEWAY_FAULTS } from "../fakes/FakePaymentGateway.ts";
import {
  createUsers,
  insertCoupon,
  insertEvent,
  insertPlan,
  insertProduct,
  readRow,
} from "../support/checkoutFixtures.ts";
import type { TestServer } from "../support/testServer.ts";

const BUYER_COUNT = 5;

/** Everything is scarce, so that random actions collide. */
export async function createScenario(server: TestServer) {
  return {
    server,
    staff: await server.signInAs("staff"),
    buyers: await createUsers(server, BUYER_COUNT),
    events: [
      await insertEvent(server, { capacity: 2, priceMember: 0 }),
      await insertEvent(server, { capacity: 5, maxTicketsPerUser: 3, priceRegular: 799 }),
    ],
    products: [
      await insertProduct(server, { stock: 3 }),
      await insertProduct(server, { stock: 5 }),
    ],
    coupons: [
      await insertCoupon(server, { maxUses: 2, value: 33 }),
      await insertCoupon(server, { maxUses: 3, kind: "amount", value: 800 }),
    ],
    plans: [await insertPlan(server), await insertPlan(server, { price: 1250 })],
    purchases: [] as { buyer: UserClient; checkout: Checkout }[],
    checkedInTicketIds: [] as string[],
  };
}
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Picks an item with the next of an action's generated numbers. */
export type Picker = <Item>(items: readonly Item[]) => Item;
type Action = (scenario: Scenario, pickItem: Picker) => Promise<unknown>;

/** Sends a request that may be refused, but must not fail for any reason except an injected fault. */
async function sendAction(client: ApiClient, ...request: Parameters<ApiClient["sendRequest"]>) {
  const response = await client.sendRequest(...request);
  if (response.statusCode >= 500) expect(response.json().code).toBe("gateway_unavailable");
  expect(response.body).not.toContain("validation_failed");
  return response.statusCode === 200 ? response.json() : null;
}

function defineCheckoutAction(
  buildRequest: (scenario: Scenario, pickItem: Picker) => CheckoutRequest,
): Action {
  return async (scenario, pickItem) => {
    const buyer = pickItem(scenario.buyers);
    const couponCode = pickItem([null, null, ...scenario.coupons])?.code;
    const body = { ...buildRequest(scenario, pickItem), couponCode };
    const checkout = await sendAction(buyer, checkoutRoutes.create, { body });
    if (checkout) scenario.purchases.push({ buyer, checkout });
  };
}

function definePurchaseAction(
  isEligible: (checkout: Checkout) => boolean,
  runAction: (
    scenario: Scenario & Scenario["purchases"][number],
    pickItem: Picker,
  ) => Promise<unknown>,
): Action {
  return async (scenario, pickItem) => {
    const purchases = scenario.purchases.filter(({ checkout }) => isEligible(checkout));
    if (purchases.length > 0) await runAction({ ...scenario, ...pickItem(purchases) }, pickItem);
  };
}

const hasPayment = (checkout: Checkout) => checkout.clientSecret !== null;
const hasTickets = (checkout: Checkout) => checkout.kind === "ticket";
const hasOrder = (checkout: Checkout) => checkout.kind === "order";

export const ACTIONS = {
  checkOutTickets: defineCheckoutAction(({ events }, pickItem) => {
    const { id, maxTicketsPerUser } = pickItem(events);
    return { kind: "ticket", eventId: id, qty: Math.min(maxTicketsPerUser, pickItem([1, 2, 3])) };
  }),
  checkOutOrder: defineCheckoutAction(({ products }, pickItem) => ({
    kind: "order",
    lines: [1, pickItem([1, 2])].map((qty) => ({ productId: pickItem(products).id, qty })),
  })),
  checkOutMembership: defineCheckoutAction(({ plans }, pickItem) => ({
    kind: "membership",
    planId: pickItem(plans).id,
  })),
  submitPayment: definePurchaseAction(hasPayment, async ({ staff, checkout }, pickItem) => {
    const outcome = pickItem(["succeed", "succeed", "succeed", "decline"]);
    const body = {
      clientSecret: checkout.clientSecret,
      outcome,
      deliverWebhook: pickItem([true, true, false]),
    };
    expect((await sendAction(staff, devPaymentRoutes.pay, { body })).webhookStatus).not.toBe(500);
  }),
  confirmCheckout: definePurchaseAction(hasPayment, ({ buyer, checkout }) =>
    sendAction(buyer, checkoutRoutes.confirm, { params: checkout }),
  ),
  cancelCheckout: definePurchaseAction(hasPayment, ({ buyer, checkout }) =>
    sendAction(buyer, checkoutRoutes.cancel, { params: checkout }),
  ),
  refundTicket: definePurchaseAction(hasTickets, ({ staff, checkout }, pickItem) =>
    sendAction(staff, ticketSalesRoutes.refund, { params: { id: pickItem(checkout.ticketIds) } }),
  ),
  scanTicket: definePurchaseAction(hasTickets, async (scenario, pickItem) => {
    const { id, eventId, qrToken } = await readRow(
      scenario.server,
      tickets,
      pickItem(scenario.checkout.ticketIds),
    );
    const body = { token: qrToken, eventId, scanId: randomUUID() };
    const { result } = await sendAction(scenario.staff, scanRoutes.create, { body });
    if (result === "valid") scenario.checkedInTicketIds.push(id);
  }),
  refundOrder: definePurchaseAction(hasOrder, ({ staff, checkout }) =>
    sendAction(staff, orderRoutes.refund, { params: { id: checkout.orderId } }),
  ),
  collectOrder: definePurchaseAction(hasOrder, async ({ staff, checkout }) => {
    await sendAction(staff, orderRoutes.markReady, { params: { id: checkout.orderId } });
    await sendAction(staff, orderRoutes.collect, { params: { id: checkout.orderId } });
  }),
  issueTicket: ({ staff, events, buyers }, pickItem) =>
    sendAction(staff, ticketSalesRoutes.issue, {
      params: pickItem(events),
      body: { userId: pickItem(buyers).id, paymentMethod: pickItem(["cash", "guest"]) },
    }),
  updateEvent: ({ staff, events }, pickItem) =>
    sendAction(staff, eventRoutes.update, {
      params: pickItem(events),
      body: { capacity: pickItem([1, 2, 4]), priceRegular: pickItem([333, 1000]) },
    }),
  cancelEvent: ({ staff, events }, pickItem) =>
    sendAction(staff, ticketSalesRoutes.cancelEvent, { params: pickItem(events) }),
  deleteAccount: ({ buyers }, pickItem) =>
    sendAction(pickItem(buyers), accountRoutes.delete, { body: { confirmation: "DELETE" } }),
  advanceClock: ({ server }, pickItem) => server.advanceClock(pickItem([45, 300, 600])),
  setGatewayFault: async ({ server }, pickItem) => {
    const method = pickItem(["createPayment", "getCapturedAmount", "refundPayment"]);
    const fault = pickItem([undefined, GATEWAY_FAULTS.error, GATEWAY_FAULTS.lostResponse]);
    server.paymentGateway.interceptors = { [method]: fault };
  },
} satisfies Record<string, Action>;
export type ActionName = keyof typeof ACTIONS;
