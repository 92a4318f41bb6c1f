import type { AuditEntry } from "@foyer/contract/eventStatistics";
import { sql } from "drizzle-orm";
import { pgView, text, uuid } from "drizzle-orm/pg-core";
import { createInstantColumn } from "./columns.ts";
import { IS_CHECK_IN } from "./scans.ts";

/** What staff did to tickets, read from the rows that each action changed. */
export const auditEntries = pgView("audit_entries", {
  action: text().$type<AuditEntry["action"]>().notNull(),
  id: uuid().notNull(),
  eventId: uuid().notNull(),
  occurredAt: createInstantColumn().notNull(),
  staffId: uuid().notNull(),
  holderId: uuid().notNull(),
}).as(sql`
  select 'checked_in' as action, scans.id, scans.event_id, scans.scanned_at as occurred_at,
    scans.scanned_by as staff_id, tickets.user_id as holder_id
  from scans join tickets on tickets.id = scans.ticket_id where ${IS_CHECK_IN}
  union all
  select 'reverted', scans.id, scans.event_id, scans.reverted_at, scans.reverted_by, tickets.user_id
  from scans join tickets on tickets.id = scans.ticket_id where scans.reverted_by is not null
  union all
  select 'issued', id, event_id, paid_at, issued_by, user_id
  from tickets where issued_by is not null
  union all
  select 'refunded', id, event_id, ended_at, refunded_by, user_id
  from tickets where refunded_by is not null`);
