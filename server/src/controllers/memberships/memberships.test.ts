import { cardRoutes } from "@foyer/contract/card";
import { checkoutRoutes } from "@foyer/contract/checkout";
import { addDaysToDate, toInstant } from "@foyer/contract/core/time";
import { planRoutes } from "@foyer/contract/membershipPlans";
import { membershipRoutes } from "@foyer/contract/memberships";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { completePurchase } from "../../../../dev/server/purchases.ts";
import { getRelativeDate } from "../../../../dev/server/sampleContent/sampleContext.ts";
import { insertPlan, insertProduct } from "../../../../test/support/checkoutFixtures.ts";
import { readPass } from "../../../../test/support/passFixtures.ts";

const server = setUpTestServer();

function getPeriod(firstDayOffset, lastDayOffset) {
  return {
    validFrom: getRelativeDate(server.context, firstDayOffset),
    validTo: getRelativeDate(server.context, lastDayOffset),
  };
}

function getExpiryInstant({ validTo }) {
  return toInstant(addDaysToDate(validTo, 1), "00:00", "Europe/Paris");
}

async function createMember(firstDayOffset, lastDayOffset) {
  const [user, admin] = await Promise.all([
    server.createUser("student", { displayName: "Zoé Carpentier" }),
    server.signInAs("admin"),
  ]);
  const body = { userId: user.id, ...getPeriod(firstDayOffset, lastDayOffset) };
  return { user, admin, membership: await admin.callRoute(membershipRoutes.grant, { body }) };
}

async function quoteUnitPrice(user) {
  const product = await insertProduct(server, { priceMember: 100, priceRegular: 150 });
  const quote = await user.callRoute(checkoutRoutes.quote, {
    body: { kind: "order", lines: [{ productId: product.id, qty: 1 }] },
  });
  return quote.total;
}

describe("/membership-plans", () => {
  it("lists inactive and ended plans for admins only", async () => {
    const [admin, staff] = await Promise.all([server.signInAs("admin"), server.signInAs("staff")]);
    await insertPlan(server, getPeriod(-300, -1));
    const plan = await admin.callRoute(planRoutes.create, {
      body: { name: "Year", price: 2000, ...getPeriod(0, 100) },
    });
    expect((await staff.callRoute(planRoutes.list)).items).toEqual([
      { ...plan, active: true, benefits: [] },
    ]);

    await admin.callRoute(planRoutes.update, { params: plan, body: { active: false } });
    const query = { includeInactive: true };
    expect((await staff.callRoute(planRoutes.list)).items).toEqual([]);
    expect((await admin.callRoute(planRoutes.list, { query })).items).toHaveLength(2);
    await expectApiError(staff.sendRequest(planRoutes.list, { query }), "forbidden");
  });

  it("refuses a PATCH that puts validTo before validFrom", async () => {
    const params = await insertPlan(server, { active: false });
    const admin = await server.signInAs("admin");
    await expectApiError(
      admin.sendRequest(planRoutes.update, { params, body: { validTo: "2001-01-01" } }),
      "end_not_after_start",
    );
  });
});

describe("GET /card", () => {
  it("offers each period once and reports an early renewal", async () => {
    const plan = await insertPlan(server, { ...getPeriod(-30, 100), benefits: ["Free cloakroom"] });
    const nextPlan = await insertPlan(server, getPeriod(101, 400));
    const user = await server.createUser();
    expect(await user.callRoute(cardRoutes.get)).toEqual({
      membership: null,
      availablePlans: [plan, nextPlan],
    });

    await completePurchase(user, { kind: "membership", planId: plan.id });
    const card = await user.callRoute(cardRoutes.get);
    expect(card.membership).toMatchObject({
      status: "active",
      validTo: plan.validTo,
      benefits: plan.benefits,
      renewedTo: null,
    });
    expect(card.availablePlans).toEqual([nextPlan]);
    expect(await quoteUnitPrice(user)).toBe(100);

    await completePurchase(user, { kind: "membership", planId: nextPlan.id });
    expect(await user.callRoute(cardRoutes.get)).toEqual({
      membership: { ...card.membership, renewedTo: nextPlan.validTo },
      availablePlans: [],
    });
  });

  it("gives no member price before validFrom", async () => {
    const { user } = await createMember(5, 10);
    expect((await user.callRoute(cardRoutes.get)).membership?.status).toBe("upcoming");
    expect(await quoteUnitPrice(user)).toBe(150);
  });

  it("expires at midnight after validTo in the school's time zone, and offers renewal", async () => {
    const plan = await insertPlan(server);
    const { user, membership } = await createMember(-5, 1);
    await server.advanceClock(
      Math.floor((+getExpiryInstant(membership) - +server.clock.now()) / 1000) - 60,
    );
    expect(await quoteUnitPrice(user)).toBe(100);

    await server.advanceClock(61);
    const card = await user.callRoute(cardRoutes.get);
    expect(await quoteUnitPrice(user)).toBe(150);
    expect(card.membership).toMatchObject({ status: "expired", cardToken: null });
    expect(card.availablePlans).toContainEqual(plan);
    await completePurchase(user, { kind: "membership", planId: plan.id });
    expect((await user.callRoute(cardRoutes.get)).membership?.status).toBe("active");
  });
});

describe("/memberships", () => {
  it("refuses an overlapping grant, a reversed period and a grant by staff", async () => {
    const { user, admin } = await createMember(0, 10);
    const body = { userId: user.id, ...getPeriod(10, 20) };
    await expectApiError(admin.sendRequest(membershipRoutes.grant, { body }), "already_member");
    const error = await expectApiError(
      admin.sendRequest(membershipRoutes.grant, { body: { ...body, ...getPeriod(30, 20) } }),
      "validation_failed",
    );
    expect(error.fields).toHaveProperty("validTo");
    await expectApiError(
      (await server.signInAs("staff")).sendRequest(membershipRoutes.grant, { body }),
      "forbidden",
    );
  });

  it("ends member prices on revocation, and accepts a new grant", async () => {
    const { user, admin, membership } = await createMember(0, 900);
    await admin.callRoute(membershipRoutes.revoke, {
      params: membership,
      body: { status: "revoked" },
    });
    expect(await quoteUnitPrice(user)).toBe(150);
    expect((await user.callRoute(cardRoutes.get)).membership).toMatchObject({
      status: "revoked",
      cardToken: null,
    });

    const plan = await insertPlan(server);
    await admin.callRoute(membershipRoutes.grant, { body: { userId: user.id, planId: plan.id } });
    expect((await user.callRoute(cardRoutes.get)).membership).toMatchObject({
      status: "active",
      planId: plan.id,
    });
    const { items } = await admin.callRoute(membershipRoutes.list, {
      query: { userId: user.id, query: "zoe" },
    });
    expect(items).toMatchObject([
      { status: "active", displayName: "Zoé Carpentier" },
      { status: "revoked" },
    ]);
    expect(items[0]).not.toHaveProperty("cardToken");
  });
});

describe("GET /card/pass", () => {
  it("holds cardToken and expires with the membership", async () => {
    const { user, membership } = await createMember(0, 10);
    const response = await user.sendRequest(cardRoutes.getPass);
    const { pass } = readPass(response.rawPayload);
    expect(response.headers["content-type"]).toBe("application/vnd.apple.pkpass");
    expect(pass.barcodes[0].message).toBe(
      (await user.callRoute(cardRoutes.get)).membership?.cardToken,
    );
    expect(new Date(pass.expirationDate)).toEqual(getExpiryInstant(membership));
  });

  it("stops serving the pass and its signed URL on revocation", async () => {
    const { user, admin, membership } = await createMember(0, 10);
    const { url } = await user.callRoute(cardRoutes.getPassLink);
    expect((await server.app.inject(url)).statusCode).toBe(200);
    await admin.callRoute(membershipRoutes.revoke, {
      params: membership,
      body: { status: "revoked" },
    });
    await expectApiError(server.app.inject(url), "not_found");
    await expectApiError(user.sendRequest(cardRoutes.getPass), "forbidden");
  });
});
