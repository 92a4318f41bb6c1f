import type { PaymentMethod } from "@foyer/contract/checkout";
import type { Language, Localized } from "@foyer/contract/core/language";
import { hasRole } from "@foyer/contract/core/roles";
import { toWallClock } from "@foyer/contract/core/time";
import type { TicketStatus } from "@foyer/contract/tickets";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { tickets } from "../../models/tickets.ts";
import type { TicketRow } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import type { UserRow } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { formatCsv } from "../csv.ts";
import type { CsvColumn } from "../csv.ts";
import { ATTENDEE_SORT_COLUMNS, matchAttendees } from "./attendees.ts";
import { requireEvent } from "./readEvents.ts";

type ExportRow = Pick<UserRow, "displayName" | "email"> &
  Pick<TicketRow, "status" | "paymentMethod" | "paidAmount" | "paidAt" | "usedAt">;

const STATUS_LABELS: Record<TicketStatus, Localized> = {
  pending: { en: "Pending", fr: "En attente" },
  paid: { en: "Paid", fr: "Payé" },
  used: { en: "Used", fr: "Utilisé" },
  refunded: { en: "Refunded", fr: "Remboursé" },
  void: { en: "Void", fr: "Annulé" },
};

const PAYMENT_METHOD_LABELS: Record<PaymentMethod, Localized> = {
  card: { en: "Card", fr: "Carte" },
  free: { en: "Free", fr: "Gratuit" },
  cash: { en: "Cash", fr: "Espèces" },
  guest: { en: "Guest", fr: "Invitation" },
};

const AMOUNT_COLUMN: CsvColumn<ExportRow> = {
  header: { en: "Amount", fr: "Montant" },
  getValue: (row) => row.paidAmount / 100,
};

function createColumns(language: Language, timeZone: string): CsvColumn<ExportRow>[] {
  /** Excel reads `2027-01-22 21:04` as a date in every locale. */
  function formatCellInstant(instant: Date | null): string | null {
    if (!instant) return null;
    const { date, time } = toWallClock(instant, timeZone);
    return `${date} ${time}`;
  }

  return [
    { header: { en: "Name", fr: "Nom" }, getValue: (row) => row.displayName },
    { header: { en: "E-mail", fr: "E-mail" }, getValue: (row) => row.email },
    {
      header: { en: "Status", fr: "Statut" },
      getValue: (row) => STATUS_LABELS[row.status][language],
    },
    {
      header: { en: "Payment", fr: "Paiement" },
      getValue: (row) => PAYMENT_METHOD_LABELS[row.paymentMethod][language],
    },
    { header: { en: "Bought", fr: "Achat" }, getValue: (row) => formatCellInstant(row.paidAt) },
    {
      header: { en: "Checked in", fr: "Entrée" },
      getValue: (row) => formatCellInstant(row.usedAt),
    },
  ];
}

export async function exportAttendees(
  { database, config }: AppContext,
  user: AuthenticatedUser,
  eventId: string,
  { query, language }: { query?: string; language: Language },
): Promise<string> {
  await requireEvent(database, eventId);
  const rows = await database
    .select({
      displayName: users.displayName,
      email: users.email,
      status: tickets.status,
      paymentMethod: tickets.paymentMethod,
      paidAmount: tickets.paidAmount,
      paidAt: tickets.paidAt,
      usedAt: tickets.usedAt,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(matchAttendees(eventId, query))
    .orderBy(...Object.values(ATTENDEE_SORT_COLUMNS));
  const columns = createColumns(language, config.SCHOOL_TIME_ZONE);
  return formatCsv(rows, hasRole(user, "admin") ? [...columns, AMOUNT_COLUMN] : columns, language);
}
