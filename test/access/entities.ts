import { randomUUID } from "node:crypto";
import { refunds } from "@foyer/server/models/refunds";
import { eq } from "drizzle-orm";
import { parseIcsFile } from "../../client/src/services/icsImport.ts";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import {
  buyTicket,
  insertCoupon,
  insertEvent,
  insertPlan,
  insertProduct,
} from "../support/checkoutFixtures.ts";
import { MENU, WEEKLY_CLASS } from "../support/calendarFixtures.ts";
import { buildEventInput, sendScan } from "../support/eventFixtures.ts";
import { HOUSING_LISTING } from "../support/hubFixtures.ts";
import { buildLargeTimetable } from "../support/icsFixtures.ts";
import { createUploadBody } from "../support/mediaFixtures.ts";
import { buyProduct, createReadyOrder } from "../support/shopFixtures.ts";

const DISTANT_INSTANT = "2099-06-12T15:30:00Z";

// Every factory takes a scope: `{ server, owner, admin }`, where `owner` owns what is created.

/** A valid body for each route that creates something, by path. */
export const CREATE_BODIES = {
  "/associations": () => ({ name: randomUUID() }),
  "/carpools": () => ({ from: "Campus", to: "Annecy", departAt: DISTANT_INSTANT, seats: 2 }),
  "/checkout": async ({ server }) => ({ kind: "ticket", eventId: (await insertEvent(server)).id }),
  "/class-sessions": () => WEEKLY_CLASS,
  "/class-sessions/import": () => parseIcsFile(buildLargeTimetable(2), "Europe/Paris"),
  "/coupons": () => ({
    code: randomUUID().slice(0, 8),
    kind: "percent",
    value: 10,
    scope: "all",
    maxUses: 5,
    expiresAt: DISTANT_INSTANT,
  }),
  "/events": ({ server }) => buildEventInput(server, { status: "draft" }),
  "/hub-entries": () => HOUSING_LISTING,
  "/media": async () => createUploadBody(await drawCoverImage(0, 16, 16)),
  "/media-items": () => ({ type: "article", title: "Title", body: "Text" }),
  "/membership-plans": () => ({
    name: "Year",
    price: 2000,
    validFrom: "2026-09-01",
    validTo: "2099-08-31",
  }),
  "/memberships": async ({ server }) => ({
    userId: (await server.createUser()).id,
    planId: (await insertPlan(server)).id,
  }),
  "/menu-days": () => ({ ...MENU, venue: randomUUID() }),
  "/posts": () => ({
    kind: "poll",
    text: "Theme?",
    pollOptions: [{ label: "Disco" }, { label: "Space" }],
  }),
  "/products": () => ({
    name: "Tea",
    category: "drink",
    priceMember: 100,
    priceRegular: 150,
    stock: 5,
  }),
  "/reports": async (scope) => ({
    targetType: "post",
    targetId: (await createThroughApi("/posts")(scope)).id,
    reason: "Spam",
  }),
  "/support-requests": () => ({ topic: "Rent", message: "Can you help?" }),
};

async function callPath(client, method, path, body) {
  const response = await client.sendRequest({ method, path }, { body });
  if (response.statusCode >= 400) throw new Error(`${method} ${path} answered ${response.body}`);
  return response.json();
}

export function createThroughApi(path, creator = "admin") {
  return async (scope) => callPath(scope[creator], "POST", path, await CREATE_BODIES[path](scope));
}

export const createEvent = ({ server }) => insertEvent(server);
export const createCoupon = ({ server }) => insertCoupon(server);
export const createPlan = ({ server }) => insertPlan(server);
export const createProduct = ({ server }) => insertProduct(server);
export const createUser = ({ server }) => server.createUser();
export const createTicket = async ({ server, owner }) =>
  buyTicket(server, owner, (await insertEvent(server)).id);
export const createOrder = async ({ server, owner }) =>
  buyProduct(owner, (await insertProduct(server)).id);
export const createCollectableOrder = ({ server, owner }) => createReadyOrder(server, owner);

export async function createJoinedCarpool(scope) {
  const { id } = await createThroughApi("/carpools")(scope);
  return callPath(scope.owner, "POST", `/carpools/${id}/riders`);
}

/** The owner need not be an editor: a former editor still owns their posts. */
export async function createOwnPost(scope) {
  const post = await createThroughApi("/posts")(scope);
  await scope.server.database.$client.query("update posts set author_id = $1 where id = $2", [
    scope.owner.id,
    post.id,
  ]);
  return post;
}

export async function createScan(scope) {
  const { qrToken, eventId } = await createTicket(scope);
  await sendScan(scope.admin, qrToken, { eventId });
  return (await callPath(scope.admin, "GET", `/events/${eventId}/scans`)).items[0];
}

export async function createRefund(scope) {
  const { id, checkoutId } = await createTicket(scope);
  await callPath(scope.admin, "POST", `/tickets/${id}/refund`);
  const [refund] = await scope.server.database
    .select()
    .from(refunds)
    .where(eq(refunds.checkoutId, checkoutId));
  return refund;
}

/** Returns the request parts of the signed URL that `method path` answers with. */
export async function fetchSignedRequest(client, method, path, body) {
  const { pathname, searchParams } = new URL((await callPath(client, method, path, body)).url);
  const [id, name] = pathname.split("/").slice(-2);
  return { params: { id, name, language: name }, query: Object.fromEntries(searchParams) };
}
