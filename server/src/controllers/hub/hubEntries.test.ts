import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  createHubEntry,
  createPartnerCoupon,
  HOUSING_LISTING,
} from "../../../../test/support/hubFixtures.ts";
import { hubEntries } from "../../models/hubEntries.ts";

const server = setUpTestServer();
let staff: UserClient;
let student: UserClient;

beforeEach(async () => {
  await server.database.delete(hubEntries);
  staff = await server.signInAs("staff");
  student = await server.createUser("student", { displayName: "Inès Ferreira" });
});

async function listTitles(query: object) {
  const page = await student.callRoute(hubEntryRoutes.list, { query });
  return page.items.map((entry) => entry.title);
}

test("pages a section by title, ignoring case and accents", async () => {
  for (const title of ["Library", "amphitheatre", "École doctorale"]) {
    await createHubEntry(staff, { section: "place", title });
  }
  await createHubEntry(staff, HOUSING_LISTING);
  const query = { section: "place", limit: 2 } as const;
  const { nextCursor } = await student.callRoute(hubEntryRoutes.list, { query });
  expect(await listTitles(query)).toEqual(["amphitheatre", "École doctorale"]);
  expect(await listTitles({ ...query, cursor: nextCursor })).toEqual(["Library"]);
});

test("lists featured entries of every section, newest first", async () => {
  await createHubEntry(staff, { section: "place", title: "Library", featured: true });
  await createHubEntry(staff, { section: "place", title: "Gym" });
  await createHubEntry(staff, { section: "partner", title: "Cinema", featured: true });
  expect(await listTitles({ featured: true })).toEqual(["Cinema", "Library"]);
});

test("keeps omitted fields on PATCH and rejects lat without lng", async () => {
  const params = await createHubEntry(staff, {
    section: "place",
    title: "Gym",
    lat: 0,
    lng: 4.87,
    featured: true,
  });
  await expectApiError(
    staff.sendRequest(hubEntryRoutes.update, { params, body: { lng: null } }),
    "coordinates_incomplete",
  );
  await staff.callRoute(hubEntryRoutes.update, { params, body: { title: "Pool" } });
  expect(await staff.callRoute(hubEntryRoutes.update, { params, body: {} })).toMatchObject({
    title: "Pool",
    lat: 0,
    lng: 4.87,
    featured: true,
  });
});

test("returns forbidden when a student writes an entry", async () => {
  const params = await createHubEntry(staff, HOUSING_LISTING);
  await expectApiError(
    student.sendRequest(hubEntryRoutes.create, { body: HOUSING_LISTING }),
    "forbidden",
  );
  await expectApiError(
    student.sendRequest(hubEntryRoutes.update, { params, body: {} }),
    "forbidden",
  );
  await expectApiError(student.sendRequest(hubEntryRoutes.delete, { params }), "forbidden");
});

test("returns a housing contact to staff only, and requires it to be one e-mail address", async () => {
  const params = await createHubEntry(staff, HOUSING_LISTING);
  expect(params.contact).toBe(HOUSING_LISTING.contact);
  expect(await student.callRoute(hubEntryRoutes.get, { params })).toMatchObject({
    contact: null,
    hasContactForm: true,
    rent: 48_000,
  });
  expect((await student.sendRequest(hubEntryRoutes.list)).body).not.toContain(
    HOUSING_LISTING.contact,
  );
  const body = { contact: "first@rentals.example, second@rentals.example" };
  await expectApiError(staff.sendRequest(hubEntryRoutes.update, { params, body }), "invalid_email");
});

test("omits a hidden listing for students and keeps it for staff", async () => {
  const params = await createHubEntry(staff, { ...HOUSING_LISTING, featured: true });
  await server.database
    .update(hubEntries)
    .set({ isHidden: true })
    .where(eq(hubEntries.id, params.id));
  expect(await listTitles({ featured: true })).toEqual([]);
  await expectApiError(student.sendRequest(hubEntryRoutes.get, { params }), "not_found");
  await expectApiError(
    student.sendRequest(hubEntryRoutes.sendMessage, { params, body: { message: "Hello" } }),
    "not_found",
  );
  expect((await staff.callRoute(hubEntryRoutes.get, { params })).isHidden).toBe(true);
});

test("returns a partner's listed coupons to the users entitled to them", async () => {
  const params = await createHubEntry(staff, { section: "partner", title: "Cinema" });
  await createPartnerCoupon(staff, { partnerId: params.id, code: "EVERYONE" });
  await createPartnerCoupon(staff, { partnerId: params.id, code: "MEMBERS", membersOnly: true });
  await createPartnerCoupon(staff, { partnerId: params.id, code: "UNLISTED", isListed: false });
  async function listCouponCodes(client: UserClient) {
    const { coupons } = await client.callRoute(hubEntryRoutes.get, { params });
    return coupons.map((coupon) => coupon.code).sort();
  }
  expect(await listCouponCodes(student)).toEqual(["EVERYONE"]);
  expect(await listCouponCodes(await server.signInAs("member"))).toEqual(["EVERYONE", "MEMBERS"]);

  await staff.callRoute(hubEntryRoutes.delete, { params });
  expect(await listTitles({})).toEqual([]);
});

test("mails the listing's contact with the student as replyTo and a one-line subject", async () => {
  const params = await createHubEntry(staff, {
    ...HOUSING_LISTING,
    title: "Studio\r\nby the park",
  });
  await student.callRoute(hubEntryRoutes.sendMessage, {
    params,
    body: { message: "Is it free in May?" },
  });
  await server.waitForQueuedJobs();
  const messages = server.mailer.messages.filter((message) => message.replyTo === student.email);
  expect(messages).toMatchObject([
    { to: HOUSING_LISTING.contact, subject: "About your listing: Studio by the park" },
  ]);
  expect(messages[0]?.text).toMatch(/^Inès Ferreira.*Is it free in May\?/s);
});

test("rate-limits the contact form per student", async () => {
  const request = {
    params: await createHubEntry(staff, HOUSING_LISTING),
    body: { message: "Hello" },
  };
  for (let index = 0; index < 5; index++)
    await student.callRoute(hubEntryRoutes.sendMessage, request);
  await expectApiError(student.sendRequest(hubEntryRoutes.sendMessage, request), "rate_limited");
  await staff.callRoute(hubEntryRoutes.sendMessage, request);
  await server.advanceClock(3600);
  expect((await student.sendRequest(hubEntryRoutes.sendMessage, request)).statusCode).toBe(204);
});

test("returns housing_contact_missing for an entry without a contact form", async () => {
  const params = await createHubEntry(staff, { ...HOUSING_LISTING, section: "partner" });
  await expectApiError(
    student.sendRequest(hubEntryRoutes.sendMessage, { params, body: { message: "Hello" } }),
    "housing_contact_missing",
  );
});
