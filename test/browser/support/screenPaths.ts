import { readdirSync, readFileSync } from "node:fs";
import { membershipRoutes } from "@foyer/contract/memberships";
import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import { sql } from "drizzle-orm";
import type { UserClient } from "../../../dev/server/apiClient.ts";
import { completePurchase } from "../../../dev/server/purchases.ts";
import type { TestServer } from "../../support/testServer.ts";

const ROUTES_DIRECTORY = new URL("../../../client/src/routes/", import.meta.url);
const NAVIGATOR_NAMES = ["Tabs", "More"];
/** Matches a screen definition, a tab and a `Stack.Screen` element. */
const SCREEN_NAME_PATTERN = /\b[A-Z]\w+(?=: \{\s*component:)|(?<=\bname(?:: |=)")\w+/g;

/** Reads the names from the source, since the route files import React Native. */
export function readRegisteredScreenNames() {
  return readdirSync(ROUTES_DIRECTORY)
    .map((fileName) => readFileSync(new URL(fileName, ROUTES_DIRECTORY), "utf8"))
    .flatMap((source) => source.match(SCREEN_NAME_PATTERN) ?? [])
    .filter((name) => !NAVIGATOR_NAMES.includes(name));
}

/** Gives `admin` one of each thing that a user owns, and returns a path for each signed-in screen. */
export async function createScreenPaths({ database }: TestServer, admin: UserClient) {
  async function findId(fromClause: string) {
    const { rows } = await database.execute(sql.raw(`select id from ${fromClause} limit 1`));
    if (!rows[0]) throw new Error(`The sample content has no row in ${fromClause}`);
    return String(rows[0].id);
  }
  const findMediaItemId = (type: string) => findId(`media_items where type = '${type}'`);

  const eventId = await findId("events where title = 'Quiz Night'");
  const galaId = await findId("events where title = 'Annual Gala'");
  const productId = await findId("products order by stock desc");
  const planId = await findId("membership_plans");
  const partnerId = await findId("hub_entries where id in (select partner_id from coupons)");
  await admin.callRoute(membershipRoutes.grant, {
    body: { userId: admin.id, planId, paymentMethod: "cash" },
  });
  const lines = [{ productId, qty: 2 }];
  const { orderId } = await completePurchase(admin, { kind: "order", lines });
  const { ticketIds } = await completePurchase(admin, { kind: "ticket", eventId: galaId });
  const supportRequest = await admin.callRoute(supportRequestRoutes.create, {
    body: { topic: "Lockers", message: "Can I keep a locker over the summer?" },
  });

  return {
    Feed: "/feed",
    Events: "/events",
    Shop: "/shop",
    Calendar: "/calendar",
    MoreMenu: "/more",
    Composer: "/compose",
    ReportForm: `/report/post/${await findId("posts")}`,
    EventDetail: `/events/${galaId}`,
    Checkout: `/checkout?request=${encodeURIComponent(JSON.stringify({ kind: "order", lines }))}`,
    Ticket: `/tickets/${ticketIds[0]}`,
    Cart: "/cart",
    Order: `/orders/${orderId}`,
    Card: "/card",
    Wallet: "/wallet",
    NewClass: "/calendar/classes/new",
    EditClass: `/calendar/classes/${await findId(`class_sessions where user_id = '${admin.id}'`)}`,
    ClassImports: "/calendar/timetables",
    Media: "/media?type=podcast",
    MediaSearch: "/media/search",
    Downloads: "/media/downloads",
    Article: `/media/articles/${await findMediaItemId("article")}`,
    Magazine: `/media/magazines/${await findMediaItemId("magazine")}`,
    Video: `/media/videos/${await findMediaItemId("video")}`,
    AudioPlayer: "/media/player",
    Hub: "/hub",
    HubEntry: `/hub/entries/${partnerId}`,
    CampusMap: "/hub/map",
    Housing: "/hub/housing",
    Partners: "/hub/partners",
    Carpools: "/hub/carpools",
    Carpool: `/hub/carpools/${await findId("carpools")}`,
    CarpoolForm: "/hub/carpools/new",
    Support: "/hub/support",
    SupportForm: "/hub/support/new",
    SupportRequest: `/hub/support/${supportRequest.id}`,
    Settings: "/settings",
    EditProfile: "/settings/profile",
    NotificationSettings: "/settings/notifications",
    Licences: "/settings/licences",
    DeleteAccount: "/settings/delete",
    Scanner: `/scanner?eventId=${eventId}`,
    AttendeeSearch: `/scanner/${eventId}/search`,
    LastScans: `/scanner/${eventId}/scans`,
    Console: "/console",
    Reports: "/console/reports",
    ConsoleEvents: "/console/events",
    EventForm: `/console/events/edit?eventId=${galaId}`,
    EventDashboard: `/console/events/${eventId}`,
    Attendees: `/console/events/${eventId}/attendees`,
    IssueTicket: `/console/events/${galaId}/issue`,
    EventAuditLog: `/console/events/${eventId}/activity`,
    FailingRefunds: "/console/refunds",
    PickupQueue: "/console/orders",
    ConsoleProducts: "/console/products",
    NewProduct: "/console/products/new",
    EditProduct: `/console/products/${productId}`,
    ConsoleCoupons: "/console/coupons",
    NewCoupon: "/console/coupons/new",
    EditCoupon: `/console/coupons/${await findId("coupons")}`,
    ConsoleMedia: "/console/media",
    MediaItemForm: `/console/media/edit?itemId=${await findMediaItemId("podcast")}`,
    ConsoleMenus: "/console/menus",
    NewMenu: "/console/menus/new",
    EditMenu: `/console/menus/${await findId("menu_days")}`,
    ConsoleHub: "/console/hub/partner",
    HubEntryForm: `/console/hub/partner/edit?entryId=${partnerId}`,
    ConsoleSupport: "/console/support",
    ConsoleSupportRequest: `/console/support/${supportRequest.id}`,
    ConsoleSales: "/console/sales",
    ConsoleUsers: "/console/users",
    EditUser: `/console/users/${admin.id}`,
    ConsoleMemberships: "/console/memberships",
    ConsolePlans: "/console/plans",
    NewPlan: "/console/plans/new",
    EditPlan: `/console/plans/${planId}`,
    ConsoleAssociations: "/console/associations",
  };
}
