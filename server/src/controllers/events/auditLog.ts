import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import type { auditEntrySchema } from "@foyer/contract/eventStatistics";
import { and, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { fetchPage } from "../../database/pagination.ts";
import { auditEntries } from "../../models/auditEntries.ts";
import { users } from "../../models/users.ts";
import { requireEvent } from "./readEvents.ts";

const holders = alias(users, "holders");

export async function listAuditEntries(
  { database }: AppContext,
  eventId: string,
  pageQuery: PageQuery,
): Promise<Page<z.input<typeof auditEntrySchema>>> {
  await requireEvent(database, eventId);
  const columns = {
    occurredAt: auditEntries.occurredAt,
    action: auditEntries.action,
    id: auditEntries.id,
  };
  return fetchPage({ direction: "desc", columns }, pageQuery, ({ afterCursor, orderBy, limit }) =>
    database
      .select({ ...columns, staffName: users.displayName, holderName: holders.displayName })
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.staffId))
      .innerJoin(holders, eq(holders.id, auditEntries.holderId))
      .where(and(eq(auditEntries.eventId, eventId), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
