import { checkoutRoutes } from "@foyer/contract/checkout";
import { orderRoutes } from "@foyer/contract/orders";
import { expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  createUsers,
  insertCoupon,
  insertProduct,
  raceConfirmations,
  readMail,
  readPayment,
  readRow,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import { coupons } from "../../models/coupons.ts";
import { orders } from "../../models/orders.ts";
import { products } from "../../models/products.ts";

const server = setUpAuditedServer();

function buildOrder(...lines: [{ id: string }, number][]) {
  return { kind: "order" as const, lines: lines.map(([{ id }, qty]) => ({ productId: id, qty })) };
}

async function readStock({ id }: { id: string }) {
  return (await readRow(server, products, id)).stock;
}

it("refuses with insufficient_stock, also for one product on two lines", async () => {
  const product = await insertProduct(server, { stock: 2 });
  const buyer = await server.createUser();
  for (const body of [buildOrder([product, 3]), buildOrder([product, 2], [product, 1])]) {
    expect(
      await expectApiError(
        buyer.sendRequest(checkoutRoutes.create, { body }),
        "insufficient_stock",
      ),
    ).toMatchObject({ message: "Only 2 left", availableQuantity: 2, productId: product.id });
  }
});

it.each([
  ["product_unavailable", { active: false }],
  ["total_too_large", { priceRegular: 1_000_000 }],
] as const)("refuses with %s", async (code, overrides) => {
  const body = buildOrder([await insertProduct(server, { stock: 1000, ...overrides }), 1000]);
  await expectApiError(
    (await server.createUser()).sendRequest(checkoutRoutes.create, { body }),
    code,
  );
});

it("takes stock when the order is paid, and treats reordered lines as a repeat", async () => {
  const [tea, cookie] = [await insertProduct(server), await insertProduct(server)];
  const buyer = await server.createUser("member");
  const checkout = await startCheckout(buyer, buildOrder([tea, 2], [cookie, 1]));
  expect(await startCheckout(buyer, buildOrder([cookie, 1], [tea, 1], [tea, 1]))).toEqual(checkout);
  expect(await readStock(tea)).toBe(10);

  await payCheckout(buyer, checkout);
  expect([await readStock(tea), await readStock(cookie)]).toEqual([8, 9]);
  expect(await readRow(server, orders, checkout.orderId)).toMatchObject({
    status: "paid",
    total: 300,
  });
});

it("refunds all but one of the orders that race for the last item, and frees their coupon uses", async () => {
  const [plentiful, scarce] = [
    await insertProduct(server),
    await insertProduct(server, { stock: 1 }),
  ];
  const coupon = await insertCoupon(server);
  const body = buildOrder([plentiful, 1], [scarce, 1]);
  const buyers = await createUsers(server, 6);
  const results = await raceConfirmations(
    server,
    buyers.map((buyer, index) => [buyer, { ...body, couponCode: index < 2 ? coupon.code : null }]),
  );

  const winners = results.filter((checkout) => checkout.status === "paid");
  expect(winners).toHaveLength(1);
  expect(results.filter((checkout) => checkout.endReason === "out_of_stock")).toHaveLength(5);
  expect([await readStock(plentiful), await readStock(scarce)]).toEqual([9, 0]);
  expect((await readRow(server, coupons, coupon.id)).usedCount).toBe(
    winners[0]?.couponCode ? 1 : 0,
  );
});

it("does not deadlock on orders whose lines are in opposite order", async () => {
  const [tea, cookie] = [await insertProduct(server), await insertProduct(server)];
  const buyers = await createUsers(server, 10);
  const results = await raceConfirmations(
    server,
    buyers.map((buyer, index) => [
      buyer,
      index % 2 ? buildOrder([tea, 1], [cookie, 1]) : buildOrder([cookie, 1], [tea, 1]),
    ]),
  );
  expect(results.map((checkout) => checkout.status)).toEqual(Array(10).fill("paid"));
  expect([await readStock(tea), await readStock(cookie)]).toEqual([0, 0]);
});

it("restores stock, refunds and notifies once when an order is refunded twice", async () => {
  const product = await insertProduct(server);
  const [buyer, staff] = [await server.createUser(), await server.signInAs("staff")];
  const checkout = await completePurchase(buyer, buildOrder([product, 3]));
  const params = { id: checkout.orderId ?? "" };
  await Promise.all(
    Array.from({ length: 2 }, () => staff.callRoute(orderRoutes.refund, { params })),
  );
  expect(await readStock(product)).toBe(10);
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 450 });
  expect(await readMail(server, buyer)).toHaveLength(2);
});
