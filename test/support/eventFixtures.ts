import { randomUUID } from "node:crypto";
import type { Role } from "@foyer/contract/core/roles";
import type { EventInput } from "@foyer/contract/events";
import { scanRoutes } from "@foyer/contract/scan";
import type { ScanRequest } from "@foyer/contract/scan";
import { addHours } from "date-fns/addHours";
import type { ApiClient } from "../../dev/server/apiClient.ts";
import type { UserValues } from "../../dev/server/testLogins.ts";
import { buyTicket } from "./checkoutFixtures.ts";
import type { TestServer } from "./testServer.ts";

/** Returns a body for `POST /events`: published, on sale, and starting in two days. */
export function buildEventInput(
  { clock }: TestServer,
  overrides: Partial<EventInput> = {},
): EventInput {
  const now = clock.now();
  return {
    title: "Winter Gala",
    place: "Main Hall",
    startsAt: addHours(now, 48).toISOString(),
    endsAt: addHours(now, 54).toISOString(),
    salesOpenAt: addHours(now, -1).toISOString(),
    salesCloseAt: addHours(now, 48).toISOString(),
    capacity: 100,
    priceMember: 500,
    priceRegular: 800,
    status: "published",
    ...overrides,
  };
}

/** Creates a user who holds a paid ticket, and returns its client with the ticket's row. */
export async function createTicketHolder(
  server: TestServer,
  eventId: string,
  values: UserValues = {},
  role: Role = "student",
) {
  const holder = await server.createUser(role, values);
  return Object.assign(holder, { ticket: await buyTicket(server, holder, eventId) });
}

export function sendScan(staff: ApiClient, token: string, options: Partial<ScanRequest> = {}) {
  return staff.callRoute(scanRoutes.create, { body: { token, scanId: randomUUID(), ...options } });
}
