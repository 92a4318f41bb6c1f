import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { isCheckIn, scans } from "../../models/scans.ts";
import type { ScanRow } from "../../models/scans.ts";
import { tickets } from "../../models/tickets.ts";

const insertScan = prepareQuery("insert_scan", (database) => {
  const values = Object.keys(getTableColumns(scans)).map((name) => sql.placeholder(name));
  // Concurrent scans queue on this lock, and PostgreSQL checks `status` again for each of them.
  const lockedTicket = database
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.id, sql.placeholder("ticketId")), eq(tickets.status, "paid")))
    .for("no key update");
  const inserted = database.$with("inserted").as(
    database
      .insert(scans)
      .select(
        sql`select ${sql.join(values, sql`, `)}
          where not ${sql.placeholder("isCheckIn")} or exists ${lockedTicket}`,
      )
      .onConflictDoNothing()
      .returning(),
  );
  const checkedIn = database.$with("checked_in").as(
    database
      .update(tickets)
      .set({ status: "used", usedAt: inserted.scannedAt, scannedBy: inserted.scannedBy })
      .from(inserted)
      .where(and(eq(tickets.id, inserted.ticketId), eq(inserted.result, "valid"))),
  );
  return database.with(inserted, checkedIn).select({ id: inserted.id }).from(inserted);
});

/**
 * Stores `scan` and, for a valid ticket, checks it in, in one statement. Returns false and changes
 * nothing if `scan.id` is already stored, or if the ticket to check in is no longer `paid`.
 */
export async function recordScan(database: Database, scan: ScanRow): Promise<boolean> {
  const rows = await insertScan(database, { isCheckIn: isCheckIn(scan), ...scan });
  return rows.length > 0;
}
