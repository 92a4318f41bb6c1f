import { checkoutRoutes } from "@foyer/contract/checkout";
import { expect, it } from "vitest";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  cancelCheckout,
  createUsers,
  insertCoupon,
  readRow,
  setUpSale,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import { coupons } from "../../models/coupons.ts";

const server = setUpAuditedServer();

it("ignores the case and surrounding spaces of couponCode", async () => {
  const { body, buyer } = await setUpSale(server);
  await insertCoupon(server, { code: "RENTRÉE10" });
  const quote = await buyer.callRoute(checkoutRoutes.quote, {
    body: { ...body, couponCode: " rentre\u0301e10\n" },
  });
  expect(quote).toMatchObject({ couponCode: "RENTRÉE10", subtotal: 800, discount: 80, total: 720 });
});

it.each([
  ["coupon_expired", { expiresAt: new Date() }],
  ["coupon_used_up", { maxUses: 0 }],
  ["coupon_members_only", { membersOnly: true }],
  ["coupon_wrong_scope", { scope: "shop" }],
] as const)("refuses with %s beside the couponCode field", async (errorCode, overrides) => {
  const { body, buyer } = await setUpSale(server);
  const { code: couponCode } = await insertCoupon(server, overrides);
  for (const route of [checkoutRoutes.quote, checkoutRoutes.create]) {
    const error = await expectApiError(
      buyer.sendRequest(route, { body: { ...body, couponCode } }),
      errorCode,
    );
    expect(error.fields).toEqual({ couponCode: error.message });
  }
});

it("reserves a use at checkout and releases it on cancellation and on expiry", async () => {
  const sale = await setUpSale(server);
  const coupon = await insertCoupon(server, { maxUses: 1 });
  const body = { ...sale.body, couponCode: coupon.code };
  const otherBuyer = await server.createUser();
  const checkout = await startCheckout(sale.buyer, body);
  await expectApiError(otherBuyer.sendRequest(checkoutRoutes.create, { body }), "coupon_used_up");

  await cancelCheckout(sale.buyer, checkout);
  await startCheckout(otherBuyer, body);
  await server.advanceClock(600);
  expect(await readRow(server, coupons, coupon.id)).toMatchObject({ usedCount: 0 });
});

it("carries the last use over to a replacing checkout", async () => {
  const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 2 });
  const { code: couponCode } = await insertCoupon(server, { maxUses: 1 });
  await startCheckout(buyer, { ...body, couponCode });
  expect(await startCheckout(buyer, { ...body, couponCode, qty: 2 })).toMatchObject({
    discount: 160,
  });
});

it("never exceeds maxUses for concurrent buyers", async () => {
  const sale = await setUpSale(server);
  const body = { ...sale.body, couponCode: (await insertCoupon(server, { maxUses: 3 })).code };
  const buyers = await createUsers(server, 12);
  server.paymentGateway.synchronizeCalls("createPayment", buyers.length);
  const responses = await Promise.all(
    buyers.map((buyer) => buyer.sendRequest(checkoutRoutes.create, { body })),
  );
  const outcomes = responses.map((response) => response.json().code ?? response.json().status);
  expect(outcomes.sort()).toEqual([
    ...Array(9).fill("coupon_used_up"),
    ...Array(3).fill("pending"),
  ]);
});

it("does not deadlock when buyers swap two coupons at once", async () => {
  const { body } = await setUpSale(server);
  const codes = [(await insertCoupon(server)).code, (await insertCoupon(server)).code];
  const buyers = await createUsers(server, 8);
  for (const offset of [0, 1, 2]) {
    const couponCodes = buyers.map((_buyer, index) => codes[(index + offset) % 2]);
    server.paymentGateway.synchronizeCalls("createPayment", buyers.length);
    const results = await Promise.all(
      buyers.map((buyer, index) =>
        startCheckout(buyer, { ...body, couponCode: couponCodes[index] }),
      ),
    );
    expect(results.map((checkout) => checkout.couponCode)).toEqual(couponCodes);
  }
});
