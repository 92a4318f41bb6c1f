import { checkoutRoutes } from "@foyer/contract/checkout";
import { couponRoutes } from "@foyer/contract/coupons";
import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { completePurchase } from "../../../../dev/server/purchases.ts";
import {
  createUsers,
  insertCoupon,
  insertProduct,
} from "../../../../test/support/checkoutFixtures.ts";

const INPUT = {
  code: "SPRING",
  kind: "percent",
  value: 10,
  scope: "shop",
  maxUses: 5,
  expiresAt: "2099-01-01T00:00:00Z",
} as const;

const server = setUpTestServer();

async function createHubEntry(section, title) {
  const staff = await server.signInAs("staff");
  return staff.callRoute(hubEntryRoutes.create, { body: { section, title, body: "Details" } });
}

describe("POST /coupons", () => {
  it("normalises the code as checkout does, and refuses a duplicate", async () => {
    const staff = await server.signInAs("staff");
    const coupon = await staff.callRoute(couponRoutes.create, {
      body: { ...INPUT, code: " rentrée-27 " },
    });
    expect(coupon).toMatchObject({
      code: "RENTRÉE-27",
      usedCount: 0,
      isListed: false,
      membersOnly: false,
    });

    const lines = [{ productId: (await insertProduct(server)).id, qty: 1 }];
    const quote = await staff.callRoute(checkoutRoutes.quote, {
      body: { kind: "order", lines, couponCode: "Rentrée-27 " },
    });
    expect(quote.discount).toBe(15);
    await expectApiError(
      staff.sendRequest(couponRoutes.create, { body: { ...INPUT, code: "Rentrée-27" } }),
      "coupon_code_taken",
    );
  });

  it.each([
    [{ code: "TWO WORDS" }, "code"],
    [{ value: 101 }, "value"],
    [{ value: 0 }, "value"],
    [{ maxUses: 0 }, "maxUses"],
  ])("refuses %j with an error on %s", async (changes, field) => {
    const staff = await server.signInAs("staff");
    const error = await expectApiError(
      staff.sendRequest(couponRoutes.create, { body: { ...INPUT, ...changes } }),
      "validation_failed",
    );
    expect(Object.keys(error.fields)).toEqual([field]);
  });

  it("refuses a partnerId from another hub section", async () => {
    const { id } = await createHubEntry("support", "Health");
    const staff = await server.signInAs("staff");
    await expectApiError(
      staff.sendRequest(couponRoutes.create, { body: { ...INPUT, partnerId: id } }),
      "invalid_value",
    );
  });
});

describe("PATCH /coupons/:id", () => {
  it("validates the merged coupon and keeps usedCount", async () => {
    const params = await insertCoupon(server, { kind: "amount", value: 120, isListed: false });
    const lines = [{ productId: (await insertProduct(server)).id, qty: 1 }];
    for (const buyer of await createUsers(server, 2)) {
      await completePurchase(buyer, { kind: "order", lines, couponCode: params.code });
    }
    const staff = await server.signInAs("staff");
    await expectApiError(
      staff.sendRequest(couponRoutes.update, { params, body: { kind: "percent" } }),
      "coupon_percent_too_large",
    );
    await expectApiError(
      staff.sendRequest(couponRoutes.update, { params, body: { maxUses: 1 } }),
      "max_uses_below_used_count",
    );
    await staff.callRoute(couponRoutes.update, { params, body: { maxUses: 2 } });
    expect(await staff.callRoute(couponRoutes.get, { params })).toMatchObject({
      kind: "amount",
      maxUses: 2,
      usedCount: 2,
    });
  });
});

describe("GET /me/coupons", () => {
  it("returns only the listed coupons that the caller can use", async () => {
    const partner = await createHubEntry("partner", "Bakery");
    await insertCoupon(server, { code: "PUBLIC", isListed: true, partnerId: partner.id });
    await insertCoupon(server, {
      code: "MEMBERS",
      isListed: true,
      membersOnly: true,
      expiresAt: new Date(INPUT.expiresAt),
    });
    await insertCoupon(server, { code: "UNLISTED" });
    await insertCoupon(server, { code: "EXPIRED", isListed: true, expiresAt: server.clock.now() });
    await insertCoupon(server, { code: "EXHAUSTED", isListed: true, maxUses: 1, usedCount: 1 });

    const [student, member] = await Promise.all([
      server.signInAs("student"),
      server.signInAs("member"),
    ]);
    expect((await student.callRoute(couponRoutes.listUsable)).items).toMatchObject([
      { code: "PUBLIC", partnerName: "Bakery" },
    ]);
    expect((await member.callRoute(couponRoutes.listUsable)).items).toMatchObject([
      { code: "PUBLIC" },
      { code: "MEMBERS" },
    ]);
    await expectApiError(member.sendRequest(couponRoutes.list), "forbidden");
  });
});
