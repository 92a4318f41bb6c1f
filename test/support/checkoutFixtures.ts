import { randomUUID } from "node:crypto";
import { checkoutRoutes } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import { addDaysToDate } from "@foyer/contract/core/time";
import { getToday } from "@foyer/server/controllers/school";
import { requireRow } from "@foyer/server/database/errors";
import { coupons } from "@foyer/server/models/coupons";
import { events } from "@foyer/server/models/events";
import { membershipPlans } from "@foyer/server/models/membershipPlans";
import { products } from "@foyer/server/models/products";
import { tickets } from "@foyer/server/models/tickets";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { eq } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { ApiClient, UserClient } from "../../dev/server/apiClient.ts";
import { completePurchase, payCheckout } from "../../dev/server/purchases.ts";
import type { TestServer } from "./testServer.ts";

/** Inserts a published event that is on sale and starts in a week. */
export async function insertEvent(
  { database, clock }: TestServer,
  overrides: Partial<typeof events.$inferInsert> = {},
) {
  const now = clock.now();
  const startsAt = overrides.startsAt ?? addDays(now, 7);
  const rows = await database
    .insert(events)
    .values({
      title: "Winter Gala",
      description: "Two rooms, three DJs and the big band.",
      place: "Main Hall",
      startsAt,
      endsAt: addHours(startsAt, 6),
      capacity: 100,
      priceMember: 500,
      priceRegular: 800,
      salesOpenAt: addDays(now, -1),
      salesCloseAt: startsAt,
      status: "published",
      createdAt: now,
      ...overrides,
    })
    .returning();
  return requireRow(rows);
}

export async function insertProduct(
  { database }: TestServer,
  overrides: Partial<typeof products.$inferInsert> = {},
) {
  const rows = await database
    .insert(products)
    .values({
      name: "Iced tea",
      category: "drink",
      priceMember: 100,
      priceRegular: 150,
      stock: 10,
      ...overrides,
    })
    .returning();
  return requireRow(rows);
}

/** Inserts a 10% coupon with a random code. */
export async function insertCoupon(
  { database, clock }: TestServer,
  overrides: Partial<typeof coupons.$inferInsert> = {},
) {
  const rows = await database
    .insert(coupons)
    .values({
      code: `CODE${randomUUID().slice(0, 8).toUpperCase()}`,
      kind: "percent",
      value: 10,
      scope: "all",
      maxUses: 100,
      expiresAt: addDays(clock.now(), 30),
      ...overrides,
    })
    .returning();
  return requireRow(rows);
}

export async function insertPlan(
  { database, context }: TestServer,
  overrides: Partial<typeof membershipPlans.$inferInsert> = {},
) {
  const today = getToday(context);
  const rows = await database
    .insert(membershipPlans)
    .values({
      name: "Annual membership",
      price: 2000,
      validFrom: addDaysToDate(today, -30),
      validTo: addDaysToDate(today, 300),
      ...overrides,
    })
    .returning();
  return requireRow(rows);
}

export async function readRow<Table extends PgTable & { id: PgColumn }>(
  { database }: TestServer,
  table: Table,
  id: string | null | undefined,
) {
  const rows = await database
    .select()
    .from(table as PgTable)
    .where(eq(table.id, id));
  return requireRow(rows) as Table["$inferSelect"];
}

/** Buys one ticket and returns its row. */
export async function buyTicket(server: TestServer, client: ApiClient, eventId: string) {
  const { ticketIds } = await completePurchase(client, { kind: "ticket", eventId });
  return readRow(server, tickets, ticketIds[0]);
}

/** Returns an event, the request for one of its tickets, and a new student. */
export async function setUpSale(
  server: TestServer,
  overrides?: Partial<typeof events.$inferInsert>,
) {
  const event = await insertEvent(server, overrides);
  const body = { kind: "ticket", eventId: event.id } as const;
  return { event, body, buyer: await server.createUser() };
}

/** Checks each buyer out in turn and captures the payments, then confirms them all at once. */
export async function raceConfirmations(
  server: TestServer,
  purchases: [ApiClient, CheckoutRequest][],
) {
  const confirmations = [];
  for (const [buyer, request] of purchases) {
    const checkout = await startCheckout(buyer, request);
    await payCheckout(buyer, checkout, { deliverWebhook: false });
    confirmations.push(() => confirmCheckout(buyer, checkout));
  }
  server.paymentGateway.synchronizeCalls("getCapturedAmount", purchases.length);
  return Promise.all(confirmations.map((sendConfirmation) => sendConfirmation()));
}

export function createUsers(server: TestServer, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

export function startCheckout(client: ApiClient, body: CheckoutRequest) {
  return client.callRoute(checkoutRoutes.create, { body });
}

export function confirmCheckout(client: ApiClient, { id }: { id: string }) {
  return client.callRoute(checkoutRoutes.confirm, { params: { id } });
}

export function cancelCheckout(client: ApiClient, { id }: { id: string }) {
  return client.callRoute(checkoutRoutes.cancel, { params: { id } });
}

/** Returns the gateway's record of the checkout's payment, once queued refunds have been sent. */
export async function readPayment(server: TestServer, { clientSecret }: Checkout) {
  await server.waitForQueuedJobs();
  const payment = await server.paymentGateway.findPaymentBySecret(clientSecret ?? "");
  if (!payment) throw new Error(`no payment has clientSecret=${clientSecret}`);
  return payment;
}

/** Returns the mail sent to `user`, once queued mail has been sent. */
export async function readMail(server: TestServer, user: UserClient) {
  await server.waitForQueuedJobs();
  return server.mailer.messages.filter((message) => message.to === user.email);
}
