import { notificationRoutes } from "@foyer/contract/notifications";
import { orderRoutes } from "@foyer/contract/orders";
import { productRoutes } from "@foyer/contract/products";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { completePurchase } from "../../../../dev/server/purchases.ts";
import {
  cancelCheckout,
  createUsers,
  insertProduct,
  readMail,
  readPayment,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { buyProduct, createReadyOrder, readOrder } from "../../../../test/support/shopFixtures.ts";

const server = setUpTestServer();

async function startOrderCheckout(buyer) {
  const product = await insertProduct(server);
  return startCheckout(buyer, { kind: "order", lines: [{ productId: product.id, qty: 1 }] });
}

describe("GET /orders/queue", () => {
  it("lists the orders of one status, oldest first, with displayName and no pickupToken", async () => {
    const buyer = await server.createUser("student", { displayName: "Inès Ferreira" });
    const product = await insertProduct(server);
    const first = await buyProduct(buyer, product.id);
    const ready = await createReadyOrder(server, buyer);
    const last = await buyProduct(buyer, product.id);
    await startOrderCheckout(buyer);

    const staff = await server.signInAs("staff");
    expect((await staff.callRoute(orderRoutes.listQueue)).items).toMatchObject([
      { id: first.id, displayName: "Inès Ferreira", pickupToken: null },
      { id: last.id },
    ]);
    const readyPage = await staff.callRoute(orderRoutes.listQueue, { query: { status: "ready" } });
    expect(readyPage.items).toMatchObject([{ id: ready.id }]);
    await expectApiError(buyer.sendRequest(orderRoutes.listQueue), "forbidden");
  });
});

describe("GET /orders", () => {
  it("returns pickupToken to the owner only", async () => {
    const [buyer, otherUser] = await createUsers(server, 2);
    const order = await buyProduct(buyer, (await insertProduct(server)).id, 2);
    expect(order).toMatchObject({
      status: "paid",
      total: 300,
      lines: [{ name: "Iced tea", qty: 2, unitPrice: 150 }],
    });
    expect(order.pickupToken).toHaveLength(32);
    expect((await readOrder(await server.signInAs("staff"), order.id)).pickupToken).toBeNull();
    await expectApiError(otherUser.sendRequest(orderRoutes.get, { params: order }), "not_found");
    expect((await otherUser.callRoute(orderRoutes.list)).items).toEqual([]);
  });

  it("hides pickupToken while pending and once cancelled", async () => {
    const buyer = await server.createUser();
    const checkout = await startOrderCheckout(buyer);
    expect((await buyer.callRoute(orderRoutes.list)).items).toMatchObject([
      { status: "pending", pickupToken: null },
    ]);
    await cancelCheckout(buyer, checkout);
    expect((await buyer.callRoute(orderRoutes.list)).items).toMatchObject([
      { status: "cancelled", pickupToken: null },
    ]);
  });
});

describe("POST /orders/:id/ready", () => {
  it("sends one push when it is repeated", async () => {
    const [buyer, staff] = await Promise.all([server.createUser(), server.signInAs("staff")]);
    await buyer.callRoute(notificationRoutes.registerPushToken, {
      body: { token: "buyer-device" },
    });
    const order = await buyProduct(buyer, (await insertProduct(server)).id);
    const responses = await Promise.all(
      [1, 2, 3].map(() => staff.callRoute(orderRoutes.markReady, { params: order })),
    );
    expect(responses.map(({ status }) => status)).toEqual(["ready", "ready", "ready"]);
    await server.waitForQueuedJobs();
    expect(
      server.pushSender.messages.filter(({ title }) => title.endsWith("is ready")),
    ).toMatchObject([
      { tokens: ["buyer-device"], topic: "orders", title: `Order ${order.number} is ready` },
    ]);
  });

  it("returns order_not_paid for a pending order", async () => {
    const { orderId } = await startOrderCheckout(await server.createUser());
    const staff = await server.signInAs("staff");
    await expectApiError(
      staff.sendRequest(orderRoutes.markReady, { params: { id: orderId } }),
      "order_not_paid",
    );
  });
});

describe("POST /orders/:id/collect", () => {
  it("returns order_not_ready for a paid order", async () => {
    const order = await buyProduct(await server.createUser(), (await insertProduct(server)).id);
    const staff = await server.signInAs("staff");
    await expectApiError(
      staff.sendRequest(orderRoutes.collect, { params: order }),
      "order_not_ready",
    );
  });

  it("accepts one of 10 concurrent requests, and no transition afterwards", async () => {
    const buyer = await server.createUser();
    const order = await createReadyOrder(server, buyer);
    const staff = await server.signInAs("staff");
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => staff.sendRequest(orderRoutes.collect, { params: order })),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(1);
    for (const route of [orderRoutes.collect, orderRoutes.markReady, orderRoutes.refund]) {
      await expectApiError(staff.sendRequest(route, { params: order }), "order_already_collected");
    }
    expect(await readOrder(buyer, order.id)).toMatchObject({
      status: "collected",
      collectedAt: expect.any(String),
    });
  });
});

describe("POST /orders/:id/refund", () => {
  it("refunds and restores stock once, then refuses pickup", async () => {
    const [buyer, staff] = await Promise.all([server.createUser(), server.signInAs("staff")]);
    const product = await insertProduct(server, { stock: 10 });
    const checkout = await completePurchase(buyer, {
      kind: "order",
      lines: [{ productId: product.id, qty: 4 }],
    });
    const params = { id: checkout.orderId! };
    await Promise.all([1, 2].map(() => staff.callRoute(orderRoutes.refund, { params })));

    expect((await staff.callRoute(productRoutes.get, { params: product })).stock).toBe(10);
    expect(await readPayment(server, checkout)).toMatchObject({
      capturedAmount: 600,
      refundedAmount: 600,
    });
    expect(await readOrder(buyer, params.id)).toMatchObject({
      status: "refunded",
      pickupToken: null,
    });
    await expectApiError(staff.sendRequest(orderRoutes.markReady, { params }), "order_refunded");
    await expectApiError(staff.sendRequest(orderRoutes.collect, { params }), "order_refunded");
  });

  it("accepts either a refund or a concurrent handover, never both", async () => {
    const staff = await server.signInAs("staff");
    for (const buyer of await createUsers(server, 5)) {
      const params = await createReadyOrder(server, buyer);
      const responses = await Promise.all(
        [orderRoutes.refund, orderRoutes.collect].map((route) =>
          staff.sendRequest(route, { params }),
        ),
      );
      expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    }
  });
});

describe("without a pushSender", () => {
  const mailOnlyServer = setUpTestServer({ overrides: { pushSender: null } });

  it("sends the ready notification by e-mail", async () => {
    const buyer = await mailOnlyServer.createUser();
    const order = await createReadyOrder(mailOnlyServer, buyer);
    const subjects = (await readMail(mailOnlyServer, buyer)).map(({ subject }) => subject);
    expect(subjects).toContain(`Order ${order.number} is ready`);
  });
});
