import { and, eq, gte, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { carpoolRiders, carpools } from "../../models/carpools.ts";
import { checkouts } from "../../models/checkouts.ts";
import { classImports } from "../../models/classImports.ts";
import { classSessions } from "../../models/classSessions.ts";
import { files } from "../../models/files.ts";
import { memberships } from "../../models/memberships.ts";
import { orders } from "../../models/orders.ts";
import { posts, votes } from "../../models/posts.ts";
import { reports } from "../../models/reports.ts";
import { scans } from "../../models/scans.ts";
import { sessions } from "../../models/sessions.ts";
import { supportRequests } from "../../models/supportRequests.ts";
import { tickets } from "../../models/tickets.ts";
import { deleteUserClasses } from "../calendar/userClasses.ts";
import { endUserPurchases } from "../checkout/accountClosure.ts";
import { deleteUserVotes } from "../feed/votes.ts";
import { deleteUserUploads } from "../files/cleanUp.ts";
import { removeUserFromCarpools } from "../hub/carpoolRemoval.ts";
import { deleteUserSupportRequests } from "../hub/supportRequests.ts";
import { getToday } from "../school.ts";

interface DeletionRule {
  /** The foreign keys to `users` that the rule covers. */
  columns: PgColumn[];
  /** `keep` leaves the rows, which then refer to the emptied user. */
  action:
    "keep" | ((transaction: Database, userId: string, context: AppContext) => Promise<unknown>);
}

/** Matches the memberships of `userId` that are current or still to start. */
export function matchRemainingMemberships(context: AppContext, userId: string): SQL | undefined {
  return and(
    eq(memberships.userId, userId),
    isNull(memberships.revokedAt),
    gte(memberships.validTo, getToday(context)),
  );
}

/** Applied in order. A test fails when a foreign key to `users` is missing here. */
export const DELETION_RULES: DeletionRule[] = [
  {
    // Push tokens are deleted with their session.
    columns: [sessions.userId],
    action: (transaction, userId) =>
      transaction.delete(sessions).where(eq(sessions.userId, userId)),
  },
  { columns: [classSessions.userId, classImports.userId], action: deleteUserClasses },
  { columns: [supportRequests.userId], action: deleteUserSupportRequests },
  { columns: [files.uploadedBy], action: deleteUserUploads },
  {
    columns: [carpools.driverId, carpoolRiders.userId],
    action: (transaction, userId, context) => removeUserFromCarpools(context, transaction, userId),
  },
  {
    columns: [posts.authorId],
    action: (transaction, userId) =>
      transaction.update(posts).set({ authorId: null }).where(eq(posts.authorId, userId)),
  },
  { columns: [votes.userId], action: deleteUserVotes },
  {
    columns: [reports.reporterId],
    action: (transaction, userId) =>
      transaction.update(reports).set({ reporterId: null }).where(eq(reports.reporterId, userId)),
  },
  {
    columns: [memberships.userId],
    action: (transaction, userId, context) =>
      transaction
        .update(memberships)
        .set({ revokedAt: context.clock.now() })
        .where(matchRemainingMemberships(context, userId)),
  },
  {
    // The last write, because it locks events that other buyers are waiting for.
    columns: [checkouts.userId, tickets.userId],
    action: (transaction, userId, context) => endUserPurchases(context, transaction, userId),
  },
  // Accounting records.
  { columns: [orders.userId], action: "keep" },
  {
    // The audit trail of staff actions.
    columns: [
      tickets.issuedBy,
      tickets.scannedBy,
      tickets.refundedBy,
      orders.collectedBy,
      orders.refundedBy,
      scans.scannedBy,
      scans.usedBy,
      scans.revertedBy,
    ],
    action: "keep",
  },
];
