import type { EndReason } from "@foyer/contract/checkout";
import type { Language, Localized } from "@foyer/contract/core/language";
import { formatAmount } from "@foyer/contract/core/money";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import type { TicketRow } from "../../models/tickets.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { joinLineTitles } from "./responses.ts";

interface RefundedAmounts {
  card: number;
  cash: number;
}

const EXPLANATIONS: Record<EndReason, Localized> = {
  expired: {
    en: "Your payment arrived after the time limit, so nothing was bought.",
    fr: "Votre paiement est arrivé après le délai : aucun achat n'a été effectué.",
  },
  cancelled: {
    en: "Your payment was for a purchase that had been cancelled or changed.",
    fr: "Votre paiement concernait un achat annulé ou modifié.",
  },
  sold_out: {
    en: "The last places went to someone else just before your payment.",
    fr: "Les dernières places sont parties juste avant votre paiement.",
  },
  out_of_stock: {
    en: "A product in your order ran out just before your payment.",
    fr: "Un produit de votre commande a été épuisé juste avant votre paiement.",
  },
  already_member: {
    en: "You already have a membership for this period.",
    fr: "Vous avez déjà une adhésion pour cette période.",
  },
  amount_mismatch: {
    en: "The amount paid was not the amount due, so nothing was bought.",
    fr: "Le montant payé n'était pas le montant dû : aucun achat n'a été effectué.",
  },
  event_cancelled: {
    en: "The event is cancelled and its tickets are no longer valid.",
    fr: "L'événement est annulé et ses billets ne sont plus valables.",
  },
  staff_refund: {
    en: "The board has cancelled this purchase, and its QR code no longer works.",
    fr: "Le bureau a annulé cet achat, et son QR code ne fonctionne plus.",
  },
  account_deleted: { en: "Your account was deleted.", fr: "Votre compte a été supprimé." },
};

const AMOUNT_SENTENCES: Record<keyof RefundedAmounts, Localized<(amount: string) => string>> = {
  card: {
    en: (amount) => `${amount} is being refunded to your card. This can take a few days.`,
    fr: (amount) => `Nous remboursons ${amount} sur votre carte. Cela peut prendre quelques jours.`,
  },
  cash: {
    en: (amount) => `The board refunds ${amount} in cash.`,
    fr: (amount) => `Le bureau vous rembourse ${amount} en espèces.`,
  },
};

function formatRefundBody(
  { config }: AppContext,
  reason: EndReason,
  amounts: RefundedAmounts,
  language: Language,
): string {
  const sentences = (["card", "cash"] as const)
    .filter((method) => amounts[method] > 0)
    .map((method) =>
      AMOUNT_SENTENCES[method][language](formatAmount(amounts[method], config.CURRENCY, language)),
    );
  return [EXPLANATIONS[reason][language], ...sentences].join(" ");
}

export function notifyRefund(
  context: AppContext,
  transaction: Database,
  checkout: CheckoutRow,
  { amount, reason }: { amount: number; reason: EndReason },
): Promise<void> {
  const isCard = checkout.paymentMethod === "card";
  const amounts = { card: isCard ? amount : 0, cash: isCard ? 0 : amount };
  const title = joinLineTitles(checkout.lines);
  return notifyUsers(transaction, {
    topic: checkout.kind === "ticket" ? "events" : "orders",
    recipients: [checkout.userId],
    isEssential: true,
    content: {
      en: {
        title: `${amount > 0 ? "Refund" : "Cancellation"}: ${title}`,
        body: formatRefundBody(context, reason, amounts, "en"),
      },
      fr: {
        title: `${amount > 0 ? "Remboursement" : "Annulation"} : ${title}`,
        body: formatRefundBody(context, reason, amounts, "fr"),
      },
    },
  });
}

/** Sends each holder one notice with the sum of their tickets. Equal notices are queued together. */
export async function notifyCancellation(
  context: AppContext,
  transaction: Database,
  eventTitle: string,
  refundedTickets: TicketRow[],
): Promise<void> {
  const amountsByUserId = new Map<string, RefundedAmounts>();
  for (const { userId, paymentMethod, paidAmount } of refundedTickets) {
    const amounts = amountsByUserId.get(userId) ?? { card: 0, cash: 0 };
    amounts[paymentMethod === "card" ? "card" : "cash"] += paidAmount;
    amountsByUserId.set(userId, amounts);
  }
  const groups = new Map<string, { amounts: RefundedAmounts; recipients: string[] }>();
  for (const [userId, amounts] of amountsByUserId) {
    const key = JSON.stringify(amounts);
    groups.set(key, { amounts, recipients: [...(groups.get(key)?.recipients ?? []), userId] });
  }

  for (const { amounts, recipients } of groups.values()) {
    await notifyUsers(transaction, {
      topic: "events",
      recipients,
      isEssential: true,
      content: {
        en: {
          title: `Cancelled: ${eventTitle}`,
          body: formatRefundBody(context, "event_cancelled", amounts, "en"),
        },
        fr: {
          title: `Annulé : ${eventTitle}`,
          body: formatRefundBody(context, "event_cancelled", amounts, "fr"),
        },
      },
    });
  }
}
