import { checkoutRoutes } from "@foyer/contract/checkout";
import { addDaysToDate } from "@foyer/contract/core/time";
import { expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { insertTestMembership } from "../../../../dev/server/testMembership.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  confirmCheckout,
  insertPlan,
  readPayment,
  setUpSale,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";

const server = setUpAuditedServer();

function buildRequest({ id }: { id: string }) {
  return { kind: "membership", planId: id } as const;
}

it("applies priceMember as soon as the membership is paid", async () => {
  const { body, buyer } = await setUpSale(server);
  expect(await completePurchase(buyer, buildRequest(await insertPlan(server)))).toMatchObject({
    total: 2000,
  });
  expect(await buyer.callRoute(checkoutRoutes.quote, { body })).toMatchObject({ total: 500 });
});

it("refuses a period that overlaps by one day, and sells the next period", async () => {
  const buyer = await server.createUser();
  const plan = await insertPlan(server);
  await completePurchase(buyer, buildRequest(plan));
  const validTo = addDaysToDate(plan.validTo, 365);
  for (const refusedPlan of [
    plan,
    await insertPlan(server, { validFrom: plan.validTo, validTo }),
  ]) {
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body: buildRequest(refusedPlan) }),
      "already_member",
    );
  }
  const nextPlan = await insertPlan(server, { validFrom: addDaysToDate(plan.validTo, 1), validTo });
  await completePurchase(buyer, buildRequest(nextPlan));
});

it("refunds a payment when a membership was granted after the checkout", async () => {
  const buyer = await server.createUser();
  const checkout = await startCheckout(buyer, buildRequest(await insertPlan(server)));
  await insertTestMembership(server.context, buyer.id);
  await payCheckout(buyer, checkout);
  expect(await confirmCheckout(buyer, checkout)).toMatchObject({
    status: "refunded",
    endReason: "already_member",
  });
});

it("keeps one payment when a replaced checkout and its replacement are both paid", async () => {
  const buyer = await server.createUser();
  const replaced = await startCheckout(buyer, buildRequest(await insertPlan(server)));
  const replacement = await startCheckout(buyer, buildRequest(await insertPlan(server)));
  await Promise.all([payCheckout(buyer, replaced), payCheckout(buyer, replacement)]);
  expect(await readPayment(server, replaced)).toMatchObject({ refundedAmount: 2000 });
  expect(await readPayment(server, replacement)).toMatchObject({ refundedAmount: 0 });
});

it.each([{ active: false }, { validFrom: "2020-01-01", validTo: "2020-12-31" }])(
  "refuses with plan_unavailable for %o",
  async (overrides) => {
    const body = buildRequest(await insertPlan(server, overrides));
    await expectApiError(
      (await server.createUser()).sendRequest(checkoutRoutes.create, { body }),
      "plan_unavailable",
    );
  },
);
