import { accountRoutes } from "@foyer/contract/account";
import { authRoutes } from "@foyer/contract/auth";
import { carpoolRoutes } from "@foyer/contract/carpools";
import { classSessionRoutes } from "@foyer/contract/classSessions";
import { eventRoutes } from "@foyer/contract/events";
import { notificationRoutes } from "@foyer/contract/notifications";
import { postRoutes } from "@foyer/contract/posts";
import { profileRoutes } from "@foyer/contract/profile";
import { reportRoutes } from "@foyer/contract/reports";
import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import { eq, getTableName, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { expect, test } from "vitest";
import { devRoutes } from "../../../../dev/contract.ts";
import { createUserClient } from "../../../../dev/server/apiClient.ts";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { drawCoverImage } from "../../../../dev/server/sampleContent/images.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  insertEvent,
  insertProduct,
  readPayment,
  readRow,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { createCarpool } from "../../../../test/support/hubFixtures.ts";
import { listStoredFileIds } from "../../../../test/support/mediaFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import { memberships } from "../../models/memberships.ts";
import { orders } from "../../models/orders.ts";
import { tickets } from "../../models/tickets.ts";
import { DELETION_RULES } from "./deletionRules.ts";

const server = setUpAuditedServer();
const CONFIRMED_REQUEST = { body: { confirmation: "DELETE" } };

async function findTablesContaining(text: string) {
  const { rows: tables } = await server.database.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.raw(name)} as record where record::text ilike ${`%${text}%`}`,
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

test("every foreign key to users has a deletion rule", async () => {
  const { rows } = await server.database.execute(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid = 'users'::regclass`);
  const coveredNames = DELETION_RULES.flatMap((rule) => rule.columns).map(
    (column) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );
  expect(coveredNames.sort()).toEqual(rows.map((row) => row.name).sort());
});

test.each([{ confirmation: "delete" }, { confirmation: "" }, {}])(
  "keeps the account when the body is %j",
  async (body) => {
    const user = await server.createUser();
    await expectApiError(user.sendRequest(accountRoutes.delete, { body }), "validation_failed");
    expect(await user.callRoute(profileRoutes.get)).toMatchObject({ email: user.email });
  },
);

test("removes personal data from every table and the photo from disk", async () => {
  const email = "zelda.quimby@school.example";
  const user = await server.createUser("staff", {
    email,
    displayName: "Zelda Quimby",
    programme: "Quimby studies",
  });
  const otherDevice = await createUserClient(server.app, email);
  const peer = await server.createUser();
  const photoFileId = await user.uploadFile(await drawCoverImage(200, 64, 64));
  await user.callRoute(profileRoutes.update, { body: { photoFileId } });
  await user.callRoute(notificationRoutes.registerPushToken, { body: { token: "quimby-device" } });
  await server.anonymous.callRoute(authRoutes.requestCode, { body: { email } });
  await user.callRoute(supportRequestRoutes.create, {
    body: { topic: "Grant", message: "I am Zelda Quimby" },
  });
  await user.callRoute(classSessionRoutes.create, {
    body: {
      title: "Quimby seminar",
      weekday: 1,
      start: "08:00",
      end: "10:00",
      repeatUntil: `${server.clock.now().getFullYear() + 1}-06-30`,
    },
  });
  const poll = await user.callRoute(postRoutes.create, {
    body: { kind: "poll", text: "Theme?", pollOptions: [{ label: "Disco" }, { label: "Space" }] },
  });
  for (const voter of [user, peer]) {
    await voter.callRoute(postRoutes.vote, {
      params: poll,
      body: { optionId: poll.pollOptions![0].id },
    });
  }
  const peerCarpool = await createCarpool(peer, { seats: 1 });
  await user.callRoute(carpoolRoutes.join, { params: peerCarpool });
  await user.callRoute(reportRoutes.create, {
    body: { targetType: "carpool", targetId: peerCarpool.id, reason: "Spam" },
  });
  const ownCarpool = await createCarpool(user, { from: "Quimby house" });
  await peer.callRoute(carpoolRoutes.join, { params: ownCarpool });
  await peer.callRoute(reportRoutes.create, {
    body: { targetType: "carpool", targetId: ownCarpool.id, reason: "Spam" },
  });
  expect(await findTablesContaining("quimby")).toEqual(
    expect.arrayContaining(["public.users", "public.push_tokens"]),
  );

  await user.callRoute(accountRoutes.delete, CONFIRMED_REQUEST);
  await server.advanceClock(3600);

  await expectApiError(otherDevice.sendRequest(profileRoutes.get), "unauthenticated");
  expect(await findTablesContaining("quimby")).toEqual([]);
  expect(await findTablesContaining(user.id)).toEqual(["public.users"]);
  expect(await listStoredFileIds(server, "files")).not.toContain(photoFileId);
  expect(await peer.callRoute(postRoutes.get, { params: poll })).toMatchObject({
    text: "Theme?",
    authorId: null,
    pollOptions: [{ votes: 1 }, { votes: 0 }],
  });
  expect(await peer.callRoute(carpoolRoutes.get, { params: peerCarpool })).toMatchObject({
    status: "open",
  });
});

test("lists the losses, voids future tickets and keeps accounting records", async () => {
  const user = await server.createUser("member");
  const now = server.clock.now().getTime();
  const endingEvent = await insertEvent(server, {
    startsAt: new Date(now + 60_000),
    salesCloseAt: new Date(now + 60_000),
    endsAt: new Date(now + 120_000),
  });
  const pastTicket = await buyTicket(server, user, endingEvent.id);
  await server.advanceClock(600);
  const event = await insertEvent(server, { capacity: 1, title: "Winter Gala" });
  const ticket = await buyTicket(server, user, event.id);
  const product = await insertProduct(server);
  const { orderId, total } = await completePurchase(user, {
    kind: "order",
    lines: [{ productId: product.id, qty: 1 }],
  });

  expect(await user.callRoute(accountRoutes.getDeletionLosses)).toMatchObject({
    tickets: [{ id: ticket.id, eventTitle: "Winter Gala" }],
    orders: [{ id: orderId, total }],
    membershipValidTo: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  });
  await user.callRoute(accountRoutes.delete, CONFIRMED_REQUEST);

  const staff = await server.signInAs("staff");
  expect(await readRow(server, tickets, ticket.id)).toMatchObject({
    status: "void",
    paidAmount: 500,
  });
  expect(await staff.callRoute(eventRoutes.get, { params: event })).toMatchObject({
    remainingCapacity: 1,
  });
  expect(await readRow(server, tickets, pastTicket.id)).toMatchObject({ status: "paid" });
  expect(await readRow(server, orders, orderId!)).toMatchObject({ status: "paid", total });
  expect(
    await server.database.select().from(memberships).where(eq(memberships.userId, user.id)),
  ).toMatchObject([{ revokedAt: expect.any(Date) }]);
});

test.each(["before", "after"])(
  "refunds an unconfirmed payment captured %s the deletion",
  async (timing) => {
    const user = await server.createUser();
    const event = await insertEvent(server);
    const checkout = await startCheckout(user, { kind: "ticket", eventId: event.id });
    if (timing === "before")
      await payCheckout(server.anonymous, checkout, { deliverWebhook: false });
    await user.callRoute(accountRoutes.delete, CONFIRMED_REQUEST);
    if (timing === "after") await payCheckout(server.anonymous, checkout);
    await server.advanceClock(3600);
    expect(await readPayment(server, checkout)).toMatchObject({
      capturedAmount: 800,
      refundedAmount: 800,
    });
  },
);

test("creates a new account when the address signs in again", async () => {
  const user = await server.createUser("staff");
  const { email } = user;
  await user.callRoute(accountRoutes.delete, CONFIRMED_REQUEST);
  await server.anonymous.callRoute(authRoutes.requestCode, { body: { email } });
  const { code } = await server.anonymous.callRoute(devRoutes.getSignInCode, { query: { email } });
  const session = await server.anonymous.callRoute(authRoutes.verifyCode, {
    body: { email, code },
  });
  expect(session.user).toMatchObject({ displayName: "", roles: ["student"] });
  expect(session.user.id).not.toBe(user.id);
});

test("returns last_admin to one of two admins who delete their accounts concurrently", async () => {
  const admins = [await server.signInAs("admin"), await server.createUser("admin")];
  const responses = await Promise.all(
    admins.map((admin) => admin.sendRequest(accountRoutes.delete, CONFIRMED_REQUEST)),
  );
  const refusals = responses.filter((response) => response.statusCode !== 204);
  expect(refusals.map((response) => response.json().code)).toEqual(["last_admin"]);
});
