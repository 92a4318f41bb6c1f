import type { Language } from "@foyer/contract/core/language";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { AppContext } from "../../context.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { formatInstant } from "../formatting.ts";
import type { PassContent } from "../passes/content.ts";
import { createPassLink } from "../passes/links.ts";
import { getOwnTicket, getTicket } from "./readTickets.ts";
import type { TicketResponse } from "./readTickets.ts";

function requireQrToken({ qrToken }: TicketResponse): string {
  if (!qrToken) throw new ApiError("ticket_not_valid");
  return qrToken;
}

function toPassContent(context: AppContext, ticket: TicketResponse): PassContent {
  const { event } = ticket;
  return {
    style: "eventTicket",
    serialNumber: ticket.id,
    description: event.title,
    barcodeMessage: requireQrToken(ticket),
    expiresAt: event.endsAt,
    relevantAt: event.startsAt,
    primaryFields: [{ key: "event", label: { en: "Event", fr: "Événement" }, value: event.title }],
    secondaryFields: [
      {
        key: "date",
        label: { en: "Date", fr: "Date" },
        value: formatInstant(context, event.startsAt, { dateStyle: "medium", timeStyle: "short" }),
      },
      { key: "venue", label: { en: "Venue", fr: "Lieu" }, value: event.place },
    ],
    auxiliaryFields: [
      { key: "holder", label: { en: "Name", fr: "Nom" }, value: ticket.holderName },
      {
        key: "position",
        label: { en: "Ticket", fr: "Billet" },
        value: `${ticket.position} / ${ticket.holderTicketCount}`,
      },
    ],
  };
}

/** For a signed URL, whose signature stands for the owner. */
export async function getTicketPassContent(
  context: AppContext,
  ticketId: string,
): Promise<PassContent> {
  return toPassContent(context, await getTicket(context, ticketId));
}

export async function getOwnTicketPassContent(
  context: AppContext,
  user: AuthenticatedUser,
  ticketId: string,
): Promise<PassContent> {
  return toPassContent(context, await getOwnTicket(context, user, ticketId));
}

export async function createTicketPassLink(
  context: AppContext,
  user: AuthenticatedUser,
  ticketId: string,
  language: Language,
): Promise<{ url: string }> {
  requireQrToken(await getOwnTicket(context, user, ticketId));
  return createPassLink(context, "ticket", ticketId, language);
}
