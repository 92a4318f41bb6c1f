import { eq, sql } from "drizzle-orm";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { events } from "../../models/events.ts";
import { hasActiveMembership, memberships } from "../../models/memberships.ts";
import { orders } from "../../models/orders.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import { HOLDER_TICKET_IDS } from "../tickets/position.ts";

export const selectTicketByToken = prepareQuery("select_ticket_by_token", (database) =>
  database
    .select({
      id: tickets.id,
      status: tickets.status,
      usedAt: tickets.usedAt,
      usedBy: tickets.scannedBy,
      eventId: tickets.eventId,
      eventTitle: events.title,
      eventStatus: events.status,
      holderName: users.displayName,
      holderTicketIds: HOLDER_TICKET_IDS,
      isMember: hasActiveMembership(users.id, sql.placeholder("today")),
    })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(eq(tickets.qrToken, sql.placeholder("token"))),
);

export const selectOrderByToken = prepareQuery("select_order_by_token", (database) =>
  database
    .select({
      id: orders.id,
      number: orders.number,
      lines: orders.lines,
      status: orders.status,
      usedAt: orders.collectedAt,
      usedBy: orders.collectedBy,
      holderName: users.displayName,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.userId))
    .where(eq(orders.pickupToken, sql.placeholder("token"))),
);

export const selectCardByToken = prepareQuery("select_card_by_token", (database) =>
  database
    .select({
      id: memberships.id,
      number: memberships.number,
      validFrom: memberships.validFrom,
      validTo: memberships.validTo,
      revokedAt: memberships.revokedAt,
      holderName: users.displayName,
      photoFileId: users.photoFileId,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.cardToken, sql.placeholder("token"))),
);
