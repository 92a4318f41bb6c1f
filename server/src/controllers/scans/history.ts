import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { scanSummarySchema } from "@foyer/contract/scan";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { mapPage, preparePagedQuery } from "../../database/pagination.ts";
import { isCheckIn, scans } from "../../models/scans.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { requireEvent } from "../events/readEvents.ts";

const holders = alias(users, "holders");

const selectScanPage = preparePagedQuery(
  "select_event_scans",
  { direction: "desc", columns: { scannedAt: scans.scannedAt, id: scans.id } },
  (database, { afterCursor, orderBy, limit }) =>
    database
      .select({
        ...getTableColumns(scans),
        ticketStatus: tickets.status,
        scannedByName: users.displayName,
        holderName: holders.displayName,
      })
      .from(scans)
      .innerJoin(users, eq(users.id, scans.scannedBy))
      .leftJoin(tickets, eq(tickets.id, scans.ticketId))
      .leftJoin(holders, eq(holders.id, tickets.userId))
      .where(and(eq(scans.eventId, sql.placeholder("eventId")), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
);

export async function listScans(
  { database }: AppContext,
  eventId: string,
  pageQuery: PageQuery,
): Promise<Page<z.input<typeof scanSummarySchema>>> {
  await requireEvent(database, eventId);
  return mapPage(await selectScanPage(database, pageQuery, { eventId }), (scan) => ({
    ...scan,
    isRevertible: isCheckIn(scan) && !scan.revertedAt && scan.ticketStatus === "used",
  }));
}

/**
 * Makes the ticket that a scan checked in valid again. It names the scan and not the ticket, so a
 * repeated request cannot revert a later check-in.
 */
export async function revertCheckIn(
  { database, clock }: AppContext,
  staff: AuthenticatedUser,
  scanRowId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const scan = requireRow(
      await transaction.select().from(scans).where(eq(scans.id, scanRowId)).for("no key update"),
    );
    if (scan.revertedAt) return;
    if (!scan.ticketId || !isCheckIn(scan)) throw new ApiError("scan_not_revertible");

    const { rowCount } = await transaction
      .update(tickets)
      .set({ status: "paid", usedAt: null, scannedBy: null })
      .where(and(eq(tickets.id, scan.ticketId), eq(tickets.status, "used")));
    if (rowCount === 0) throw new ApiError("scan_not_revertible");
    await transaction
      .update(scans)
      .set({ revertedAt: clock.now(), revertedBy: staff.id })
      .where(eq(scans.id, scanRowId));
  });
}
