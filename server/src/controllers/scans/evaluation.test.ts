import { randomUUID } from "node:crypto";
import { orderRoutes } from "@foyer/contract/orders";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { completePurchase } from "../../../../dev/server/purchases.ts";
import { drawCoverImage } from "../../../../dev/server/sampleContent/images.ts";
import { setUpTestServer } from "../../../../test/support/apiTest.ts";
import { insertProduct, readRow } from "../../../../test/support/checkoutFixtures.ts";
import { sendScan } from "../../../../test/support/eventFixtures.ts";
import { memberships } from "../../models/memberships.ts";
import { orders } from "../../models/orders.ts";

const server = setUpTestServer();
let staff;

beforeAll(async () => {
  staff = await server.signInAs("staff");
});

describe("scanning a pickup code", () => {
  async function buyOrder() {
    const lines = [{ productId: (await insertProduct(server)).id, qty: 2 }];
    const { orderId } = await completePurchase(await server.createUser(), { kind: "order", lines });
    return readRow(server, orders, orderId);
  }

  it("returns not_ready, then valid until the order is collected, then already_used", async () => {
    const order = await buyOrder();
    expect(await sendScan(staff, order.pickupToken)).toMatchObject({
      result: "invalid",
      reason: "not_ready",
    });

    await staff.callRoute(orderRoutes.markReady, { params: order });
    for (const eventId of [undefined, null, randomUUID()]) {
      expect(await sendScan(staff, order.pickupToken, { eventId })).toMatchObject({
        result: "valid",
        holderName: "Sample Student",
        order: { id: order.id, lines: [{ name: "Iced tea", qty: 2 }] },
      });
    }

    const { collectedAt } = await staff.callRoute(orderRoutes.collect, { params: order });
    expect(await sendScan(staff, order.pickupToken)).toMatchObject({
      result: "already_used",
      usedAt: collectedAt,
      usedByName: "Sample Staff",
    });
  });

  it("refuses a refunded order", async () => {
    const order = await buyOrder();
    await staff.callRoute(orderRoutes.refund, { params: order });
    expect(await sendScan(staff, order.pickupToken)).toMatchObject({
      result: "invalid",
      reason: "refunded",
    });
  });
});

describe("scanning a membership card", () => {
  async function createCard(changes, userValues = {}) {
    const member = await server.createUser("member", userValues);
    const [card] = await server.database
      .update(memberships)
      .set(changes)
      .where(eq(memberships.userId, member.id))
      .returning();
    return card;
  }

  it("returns the name, photo and validity any number of times", async () => {
    const photoFileId = await staff.uploadFile(await drawCoverImage(20, 64, 64));
    const { cardToken, number } = await createCard({ validTo: "2100-08-31" }, { photoFileId });
    for (let scanIndex = 0; scanIndex < 2; scanIndex++) {
      expect(await sendScan(staff, cardToken)).toMatchObject({
        result: "valid",
        holderName: "Sample Member",
        card: { number, validTo: "2100-08-31", photoUrl: expect.stringContaining(photoFileId) },
      });
    }
  });

  it.each([
    ["membership_expired", { validFrom: "2019-09-01", validTo: "2020-08-31" }],
    ["membership_upcoming", { validFrom: "2100-09-01", validTo: "2101-08-31" }],
    ["membership_revoked", { revokedAt: new Date() }],
  ])("returns %s", async (reason, changes) => {
    const { cardToken } = await createCard(changes);
    expect(await sendScan(staff, cardToken)).toMatchObject({ result: "invalid", reason });
  });
});
