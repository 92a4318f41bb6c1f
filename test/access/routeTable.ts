import { randomUUID } from "node:crypto";
import { authRoutes } from "@foyer/contract/auth";
import {
  CREATE_BODIES,
  createCollectableOrder,
  createCoupon,
  createEvent,
  createJoinedCarpool,
  createOrder,
  createOwnPost,
  createPlan,
  createProduct,
  createRefund,
  createScan,
  createThroughApi,
  createTicket,
  createUser,
  fetchSignedRequest,
} from "./entities.ts";

const ADMIN = ["admin"];
const STAFF = ["staff", ...ADMIN];
const EDITORS = ["editor", ...STAFF];
const SIGNED_IN = ["student", "member", ...EDITORS];
export const EVERYONE = ["anonymous", ...SIGNED_IN];

/** Builds a request on a new entity. `body` is a value, or a function of the entity and the scope. */
function withEntity(createEntity, body) {
  return async (scope) => {
    const entity = await createEntity(scope);
    return {
      params: { id: entity.id },
      body: typeof body === "function" ? await body(entity, scope) : body,
    };
  };
}

const withBody = (body) => () => ({ body });
const withCreateBody = (path) => async (scope) => ({ body: await CREATE_BODIES[path](scope) });
const withShared = (path, body) => withEntity(createThroughApi(path), body);
const withOwned = (path, body) => withEntity(createThroughApi(path, "owner"), body);

async function buildVerifyRequest({ server, owner: { email } }) {
  await server.anonymous.callRoute(authRoutes.requestCode, { body: { email } });
  return { body: { email, code: server.mailer.signInCodesByEmail.get(email) } };
}

/**
 * Every route, with: who may call it; how to build a request that succeeds; and, where the entity
 * has an owner, who else may send that request. It repeats the contract's roles on purpose.
 */
export const ROUTE_TABLE = {
  "GET /health": [EVERYONE],
  "GET /openapi.json": [EVERYONE],
  "GET /school": [EVERYONE],
  "POST /auth/code": [EVERYONE, ({ owner }) => ({ body: { email: owner.email } })],
  "POST /auth/verify": [EVERYONE, buildVerifyRequest],
  "POST /auth/sign-out": [SIGNED_IN],

  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, withBody({ year: 2 })],
  "DELETE /me": [SIGNED_IN, withBody({ confirmation: "DELETE" })],
  "GET /me/coupons": [SIGNED_IN],
  "GET /me/deletion-losses": [SIGNED_IN],
  "GET /me/notifications": [SIGNED_IN],
  "PATCH /me/notifications": [SIGNED_IN, withBody({ topic: "media", isEnabled: false })],
  "PUT /me/push-token": [SIGNED_IN, withBody({ token: "device" })],

  "GET /users": [STAFF],
  "GET /users/:id": [STAFF, withEntity(createUser)],
  "PATCH /users/:id": [ADMIN, withEntity(createUser, { roles: ["staff"] })],
  "GET /associations": [SIGNED_IN],
  "POST /associations": [ADMIN, withCreateBody("/associations")],
  "PATCH /associations/:id": [ADMIN, withShared("/associations", CREATE_BODIES["/associations"])],
  "DELETE /associations/:id": [ADMIN, withShared("/associations")],
  "GET /sales": [ADMIN],
  "GET /sales.csv": [ADMIN],

  "GET /events": [SIGNED_IN],
  "POST /events": [STAFF, withCreateBody("/events")],
  "GET /events/:id": [SIGNED_IN, withEntity(createEvent)],
  "PATCH /events/:id": [STAFF, withEntity(createEvent, { capacity: 50 })],
  "DELETE /events/:id": [STAFF, withShared("/events")],
  "POST /events/:id/cancel": [STAFF, withEntity(createEvent)],
  "POST /events/:id/tickets": [
    STAFF,
    withEntity(createEvent, (_event, { owner }) => ({ userId: owner.id, paymentMethod: "cash" })),
  ],
  "GET /events/:id/attendees": [STAFF, withEntity(createEvent)],
  "GET /events/:id/attendees.csv": [STAFF, withEntity(createEvent)],
  "GET /events/:id/audit-log": [STAFF, withEntity(createEvent)],
  "GET /events/:id/counts": [STAFF, withEntity(createEvent)],
  "GET /events/:id/scans": [STAFF, withEntity(createEvent)],
  "GET /events/:id/statistics": [STAFF, withEntity(createEvent)],

  "GET /tickets": [SIGNED_IN],
  "GET /tickets/:id": [SIGNED_IN, withEntity(createTicket), []],
  "GET /tickets/:id/pass": [SIGNED_IN, withEntity(createTicket), []],
  "GET /tickets/:id/pass-link": [SIGNED_IN, withEntity(createTicket), []],
  "POST /tickets/:id/refund": [STAFF, withEntity(createTicket)],
  "POST /tickets/:id/check-in": [STAFF, withEntity(createTicket, () => ({ scanId: randomUUID() }))],
  "POST /scan": [
    STAFF,
    withEntity(createTicket, ({ qrToken }) => ({ token: qrToken, scanId: randomUUID() })),
  ],
  "POST /scans/:id/revert": [STAFF, withEntity(createScan)],

  "GET /checkout": [SIGNED_IN],
  "POST /checkout": [SIGNED_IN, withCreateBody("/checkout")],
  "POST /checkout/quote": [SIGNED_IN, withCreateBody("/checkout")],
  "GET /checkout/:id": [SIGNED_IN, withOwned("/checkout"), []],
  "POST /checkout/:id/confirm": [SIGNED_IN, withOwned("/checkout"), []],
  "POST /checkout/:id/cancel": [SIGNED_IN, withOwned("/checkout"), []],
  "GET /payments/return": [EVERYONE],
  "POST /payments/webhook": [
    EVERYONE,
    ({ server }) => {
      const { rawBody, headers } = server.paymentGateway.createWebhook("unknown");
      return { body: rawBody, headers };
    },
  ],
  "GET /refunds/failing": [STAFF],
  "POST /refunds/:id/retry": [STAFF, withEntity(createRefund)],

  "GET /products": [SIGNED_IN],
  "POST /products": [STAFF, withCreateBody("/products")],
  "GET /products/:id": [SIGNED_IN, withEntity(createProduct)],
  "PATCH /products/:id": [STAFF, withEntity(createProduct, { name: "Coffee" })],
  "GET /orders": [SIGNED_IN],
  "GET /orders/queue": [STAFF],
  "GET /orders/:id": [SIGNED_IN, withEntity(createOrder), STAFF],
  "POST /orders/:id/ready": [STAFF, withEntity(createOrder)],
  "POST /orders/:id/collect": [STAFF, withEntity(createCollectableOrder)],
  "POST /orders/:id/refund": [STAFF, withEntity(createOrder)],
  "GET /coupons": [STAFF],
  "POST /coupons": [STAFF, withCreateBody("/coupons")],
  "GET /coupons/:id": [STAFF, withEntity(createCoupon)],
  "PATCH /coupons/:id": [STAFF, withEntity(createCoupon, { maxUses: 9 })],

  "GET /membership-plans": [SIGNED_IN],
  "POST /membership-plans": [ADMIN, withCreateBody("/membership-plans")],
  "GET /membership-plans/:id": [ADMIN, withEntity(createPlan)],
  "PATCH /membership-plans/:id": [ADMIN, withEntity(createPlan, { price: 1500 })],
  "GET /memberships": [ADMIN],
  "POST /memberships": [ADMIN, withCreateBody("/memberships")],
  "GET /memberships/:id": [ADMIN, withShared("/memberships")],
  "PATCH /memberships/:id": [ADMIN, withShared("/memberships", { status: "revoked" })],
  "GET /card": [SIGNED_IN],
  "GET /card/pass": [["member"]],
  "GET /card/pass-link": [["member"]],
  "GET /passes/card/:id/:language": [
    EVERYONE,
    async ({ server }) =>
      fetchSignedRequest(await server.createUser("member"), "GET", "/card/pass-link"),
  ],
  "GET /passes/ticket/:id/:language": [
    EVERYONE,
    async (scope) =>
      fetchSignedRequest(
        scope.owner,
        "GET",
        `/tickets/${(await createTicket(scope)).id}/pass-link`,
      ),
  ],

  "POST /media": [SIGNED_IN, withCreateBody("/media")],
  "GET /files/:id/:name": [
    EVERYONE,
    async ({ owner }) =>
      fetchSignedRequest(owner, "POST", "/media", await CREATE_BODIES["/media"]()),
  ],
  "GET /media-items": [SIGNED_IN],
  "POST /media-items": [STAFF, withCreateBody("/media-items")],
  "GET /media-items/:id": [SIGNED_IN, withShared("/media-items")],
  "PATCH /media-items/:id": [STAFF, withShared("/media-items", { featured: true })],
  "DELETE /media-items/:id": [STAFF, withShared("/media-items")],

  "GET /posts": [SIGNED_IN],
  "POST /posts": [EDITORS, withCreateBody("/posts")],
  "GET /posts/:id": [SIGNED_IN, withShared("/posts")],
  "PATCH /posts/:id": [EDITORS, withEntity(createOwnPost, { text: "Edited" }), []],
  "DELETE /posts/:id": [SIGNED_IN, withEntity(createOwnPost), STAFF],
  "POST /posts/:id/votes": [
    SIGNED_IN,
    withShared("/posts", (post) => ({ optionId: post.pollOptions[0].id })),
  ],
  "GET /reports": [STAFF],
  "POST /reports": [SIGNED_IN, withCreateBody("/reports")],
  "GET /reports/queue": [STAFF],
  "GET /reports/open-count": [STAFF],
  "GET /reports/:id": [STAFF, withShared("/reports")],
  "PATCH /reports/:id": [STAFF, withShared("/reports", { status: "dismissed" })],

  "GET /calendar": [SIGNED_IN, () => ({ query: { from: "2027-01-01", to: "2027-02-01" } })],
  "GET /class-sessions": [SIGNED_IN],
  "POST /class-sessions": [SIGNED_IN, withCreateBody("/class-sessions")],
  "GET /class-sessions/:id": [SIGNED_IN, withOwned("/class-sessions"), []],
  "PATCH /class-sessions/:id": [SIGNED_IN, withOwned("/class-sessions", { room: "A1" }), []],
  "DELETE /class-sessions/:id": [SIGNED_IN, withOwned("/class-sessions"), []],
  "POST /class-sessions/import": [SIGNED_IN, withCreateBody("/class-sessions/import")],
  "POST /class-sessions/import/preview": [SIGNED_IN, withCreateBody("/class-sessions/import")],
  "GET /class-sessions/imports": [SIGNED_IN],
  "DELETE /class-sessions/imports/:id": [SIGNED_IN, withOwned("/class-sessions/import"), []],
  "GET /menu-days": [SIGNED_IN],
  "POST /menu-days": [STAFF, withCreateBody("/menu-days")],
  "GET /menu-days/:id": [SIGNED_IN, withShared("/menu-days")],
  "PATCH /menu-days/:id": [STAFF, withShared("/menu-days", { dinner: ["Soup"] })],
  "DELETE /menu-days/:id": [STAFF, withShared("/menu-days")],

  "GET /hub-entries": [SIGNED_IN],
  "POST /hub-entries": [STAFF, withCreateBody("/hub-entries")],
  "GET /hub-entries/:id": [SIGNED_IN, withShared("/hub-entries")],
  "PATCH /hub-entries/:id": [STAFF, withShared("/hub-entries", { featured: true })],
  "DELETE /hub-entries/:id": [STAFF, withShared("/hub-entries")],
  "POST /hub-entries/:id/contact": [
    SIGNED_IN,
    withShared("/hub-entries", { message: "Is it still free?" }),
  ],
  "GET /carpools": [SIGNED_IN],
  "POST /carpools": [SIGNED_IN, withCreateBody("/carpools")],
  "GET /carpools/:id": [SIGNED_IN, withShared("/carpools")],
  "PATCH /carpools/:id": [SIGNED_IN, withOwned("/carpools", { seats: 3 }), []],
  "POST /carpools/:id/cancel": [SIGNED_IN, withOwned("/carpools"), []],
  "POST /carpools/:id/riders": [SIGNED_IN, withShared("/carpools")],
  "DELETE /carpools/:id/riders": [SIGNED_IN, withEntity(createJoinedCarpool)],
  "GET /support-requests": [SIGNED_IN],
  "POST /support-requests": [SIGNED_IN, withCreateBody("/support-requests")],
  "GET /support-requests/:id": [SIGNED_IN, withOwned("/support-requests"), STAFF],
  "PATCH /support-requests/:id": [STAFF, withShared("/support-requests", { answer: "Yes" })],
};

export function parseRouteKey(routeKey) {
  const [method, path] = routeKey.split(" ");
  return { method, path };
}

/** Returns the OpenAPI operation of each production route, by its key in `ROUTE_TABLE`. */
export function listOperations(server) {
  return new Map(
    Object.entries(server.app.swagger().paths)
      .filter(([path]) => !path.startsWith("/dev/"))
      .flatMap(([path, operations]) =>
        Object.entries(operations).map(([method, operation]) => [
          `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
          operation,
        ]),
      ),
  );
}
