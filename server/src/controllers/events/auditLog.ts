import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import type { auditEntrySchema } from "@foyer/contract/eventStatistics";
import { and, eq, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { fetchPage } from "../../database/pagination.ts";
import { auditEntries } from "../../models/auditEntries.ts";
import { users } from "../../models/users.ts";
import { requireEvent } from "./readEvents.ts";

/** A subquery runs only for the rows of the page; a join would run before the limit. */
function selectDisplayName(userId: SQLWrapper): SQL<string> {
  return sql`(select ${users.displayName} from ${users} where ${eq(users.id, userId)})`;
}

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
      .select({
        ...columns,
        staffName: selectDisplayName(auditEntries.staffId),
        holderName: selectDisplayName(auditEntries.holderId),
      })
      .from(auditEntries)
      .where(and(eq(auditEntries.eventId, eventId), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
