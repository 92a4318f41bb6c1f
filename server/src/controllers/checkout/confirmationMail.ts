import type { CheckoutKind } from "@foyer/contract/checkout";
import type { Localized } from "@foyer/contract/core/language";
import { formatAmount } from "@foyer/contract/core/money";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { checkouts } from "../../models/checkouts.ts";
import { events } from "../../models/events.ts";
import { users } from "../../models/users.ts";
import { formatInstant } from "../formatting.ts";
import { joinLineTitles } from "./responses.ts";

interface ConfirmationText {
  formatSubject: (title: string) => string;
  instructions: string;
}

const TEXTS: Record<CheckoutKind, Localized<ConfirmationText>> = {
  ticket: {
    en: {
      formatSubject: (title) => `Booking confirmed: ${title}`,
      instructions: "Show the QR code in Foyer at the entrance. It also works offline.",
    },
    fr: {
      formatSubject: (title) => `Réservation confirmée : ${title}`,
      instructions: "Présentez le QR code de Foyer à l'entrée. Il fonctionne aussi hors ligne.",
    },
  },
  order: {
    en: {
      formatSubject: () => "Your order is confirmed",
      instructions: "Once your order is ready, show its QR code in Foyer to collect it.",
    },
    fr: {
      formatSubject: () => "Votre commande est confirmée",
      instructions: "Dès qu'elle est prête, présentez son QR code dans Foyer pour la retirer.",
    },
  },
  membership: {
    en: {
      formatSubject: () => "Your membership is confirmed",
      instructions: "Your membership card is in Foyer, under More.",
    },
    fr: {
      formatSubject: () => "Votre adhésion est confirmée",
      instructions: "Votre carte d'adhérent se trouve dans Foyer, sous Plus.",
    },
  },
};

const AMOUNT_LABELS: Localized<{ discount: string; total: string }> = {
  en: { discount: "Discount:", total: "Total paid:" },
  fr: { discount: "Réduction :", total: "Total payé :" },
};

const selectReceipt = prepareQuery("select_receipt", (database) =>
  database
    .select({
      email: users.email,
      language: users.language,
      kind: checkouts.kind,
      lines: checkouts.lines,
      discount: checkouts.discount,
      total: checkouts.total,
      event: { startsAt: events.startsAt, place: events.place },
    })
    .from(checkouts)
    .innerJoin(users, eq(users.id, checkouts.userId))
    .leftJoin(events, eq(events.id, checkouts.eventId))
    .where(eq(checkouts.id, sql.placeholder("checkoutId"))),
);

/** Queued by the statement that marks the checkout paid. A deleted account gets nothing. */
export async function sendConfirmationMail(
  context: AppContext,
  { checkoutId }: { checkoutId: string },
): Promise<void> {
  const [receipt] = await selectReceipt(context.database, { checkoutId });
  if (!receipt?.email) return;
  const { email, language, kind, lines, discount, total, event } = receipt;
  const { formatSubject, instructions } = TEXTS[kind][language];
  const labels = AMOUNT_LABELS[language];
  const formatCents = (cents: number): string =>
    formatAmount(cents, context.config.CURRENCY, language);

  const paragraphs = [
    lines
      .map((line) => `${line.qty} × ${line.title} · ${formatCents(line.unitPrice * line.qty)}`)
      .join("\n"),
    event && `${formatInstant(context, event.startsAt)[language]}\n${event.place}`,
    discount > 0 && `${labels.discount} ${formatCents(-discount)}`,
    `${labels.total} ${formatCents(total)}`,
    instructions,
  ];
  await context.mailer.send({
    to: email,
    subject: formatSubject(joinLineTitles(lines)),
    text: paragraphs.filter(Boolean).join("\n\n"),
  });
}
