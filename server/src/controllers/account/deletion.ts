import type { deletionLossesSchema } from "@foyer/contract/account";
import { and, eq, gt, inArray, max, ne } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { events } from "../../models/events.ts";
import { memberships } from "../../models/memberships.ts";
import { orders } from "../../models/orders.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import { assertOtherAdminRemains } from "../users/lastAdmin.ts";
import { DELETION_RULES, matchRemainingMemberships } from "./deletionRules.ts";

/** The type makes a new column of `users` fail the type check until it is emptied here. */
const EMPTY_USER: Required<Omit<typeof users.$inferInsert, "id" | "createdAt" | "deletedAt">> = {
  email: null,
  displayName: "",
  programme: "",
  year: null,
  photoFileId: null,
  assignedRoles: [],
  associationIds: [],
  language: "en",
  mutedTopics: [],
};

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await assertOtherAdminRemains(transaction, userId);
    await transaction
      .update(users)
      .set({ ...EMPTY_USER, deletedAt: context.clock.now() })
      .where(eq(users.id, userId));
    for (const { action } of DELETION_RULES) {
      if (action !== "keep") await action(transaction, userId, context);
    }
  });
}

export async function getDeletionLosses(
  context: AppContext,
  userId: string,
): Promise<z.input<typeof deletionLossesSchema>> {
  const { database, clock } = context;
  const unusedTickets = await database
    .select({ id: tickets.id, eventTitle: events.title, startsAt: events.startsAt })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(
      and(
        eq(tickets.userId, userId),
        eq(tickets.status, "paid"),
        gt(events.endsAt, clock.now()),
        ne(events.status, "cancelled"),
      ),
    )
    .orderBy(events.startsAt);
  const uncollectedOrders = await database
    .select({ id: orders.id, number: orders.number, total: orders.total })
    .from(orders)
    .where(and(eq(orders.userId, userId), inArray(orders.status, ["paid", "ready"])))
    .orderBy(orders.createdAt);
  const [membership] = await database
    .select({ validTo: max(memberships.validTo) })
    .from(memberships)
    .where(matchRemainingMemberships(context, userId));
  return {
    tickets: unusedTickets,
    orders: uncollectedOrders,
    membershipValidTo: membership?.validTo ?? null,
  };
}
