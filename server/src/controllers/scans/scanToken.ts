import type { ScanRequest, scanSchema } from "@foyer/contract/scan";
import { eq, sql } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { isCheckIn, scans } from "../../models/scans.ts";
import type { ScanRow } from "../../models/scans.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { deriveRowId } from "../secrets.ts";
import { evaluateToken } from "./evaluation.ts";
import type { TokenEvaluation } from "./evaluation.ts";
import { recordScan } from "./recordScan.ts";

type ScanResponse = z.input<typeof scanSchema>;

const selectScan = prepareQuery("select_scan", (database) =>
  database
    .select()
    .from(scans)
    .where(eq(scans.id, sql.placeholder("id"))),
);

const selectStaffName = prepareQuery("select_staff_name", (database) =>
  database
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

async function toScanResponse(
  database: Database,
  scan: ScanRow,
  evaluation: TokenEvaluation,
): Promise<ScanResponse> {
  const [staff] = scan.usedBy ? await selectStaffName(database, { userId: scan.usedBy }) : [];
  return {
    id: scan.id,
    result: scan.result,
    reason: scan.reason ?? undefined,
    usedAt: isCheckIn(scan) ? scan.scannedAt : (scan.usedAt ?? undefined),
    revertedAt: scan.revertedAt ?? undefined,
    usedByName: staff?.displayName,
    ...evaluation,
  };
}

/** Answers a scan and checks a valid ticket in. A retry gets the stored answer. */
export async function scanToken(
  context: AppContext,
  staff: Pick<AuthenticatedUser, "id">,
  request: ScanRequest,
): Promise<ScanResponse> {
  const { database, clock } = context;
  const evaluation = await evaluateToken(context, request);
  const { ticket, order, card } = evaluation;
  const scan: ScanRow = {
    id: deriveRowId(request.scanId, request.token),
    eventId: order || card ? null : (request.eventId ?? ticket?.eventId ?? null),
    ticketId: ticket?.id ?? null,
    orderId: order?.id ?? null,
    membershipId: evaluation.membershipId ?? null,
    scannedAt: clock.now(),
    scannedBy: staff.id,
    revertedAt: null,
    revertedBy: null,
    ...evaluation.outcome,
  };
  if (await recordScan(database, scan)) return toScanResponse(database, scan, evaluation);

  const [storedScan] = await selectScan(database, { id: scan.id });
  if (storedScan) return toScanResponse(database, storedScan, evaluation);
  // Another scanner or a refund changed the ticket after it was read.
  return scanToken(context, staff, request);
}

/** Checks a ticket in without its QR code, under the same rules as a scan. */
export async function checkInTicket(
  context: AppContext,
  staff: Pick<AuthenticatedUser, "id">,
  ticketId: string,
  scanId: string,
): Promise<ScanResponse> {
  const { token } = requireRow(
    await context.database
      .select({ token: tickets.qrToken })
      .from(tickets)
      .where(eq(tickets.id, ticketId)),
  );
  return scanToken(context, staff, { token, scanId });
}
