import { getMembershipStatus } from "@foyer/contract/memberships";
import type { OrderStatus } from "@foyer/contract/orders";
import type { ScanReason, ScanRequest, scanSchema } from "@foyer/contract/scan";
import { isTicketSold } from "@foyer/contract/tickets";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { ScanRow } from "../../models/scans.ts";
import { signImageUrl } from "../files/urls.ts";
import { getToday } from "../school.ts";
import { getTicketPosition } from "../tickets/position.ts";
import { selectCardByToken, selectOrderByToken, selectTicketByToken } from "./tokenQueries.ts";

/** The form of `generateToken()`. Other text, NUL included, never reaches the database. */
const TOKEN_PATTERN = /^[\w-]{32}$/;

export type ScanOutcome = Pick<ScanRow, "result" | "reason" | "usedAt" | "usedBy">;

/** What a token stands for, and the answer that it would get now. */
export interface TokenEvaluation extends Pick<
  z.input<typeof scanSchema>,
  "holderName" | "ticket" | "order" | "card"
> {
  outcome: ScanOutcome;
  membershipId?: string;
}

type ScannedTicket = Awaited<ReturnType<typeof selectTicketByToken>>[number];

const ORDER_REFUSAL_REASONS: Record<OrderStatus, ScanReason | null> = {
  pending: "void",
  cancelled: "void",
  refunded: "refunded",
  paid: "not_ready",
  ready: null,
  collected: null,
};

function createOutcome(
  reason: ScanReason | null,
  { usedAt = null, usedBy = null }: Partial<ScanOutcome> = {},
): ScanOutcome {
  if (reason) return { result: "invalid", reason, usedAt: null, usedBy: null };
  return { result: usedAt ? "already_used" : "valid", reason, usedAt, usedBy };
}

function getTicketRefusalReason(
  ticket: ScannedTicket,
  eventId: ScanRequest["eventId"],
): ScanReason | null {
  if (eventId === null) return "event_required";
  if (eventId !== undefined && eventId !== ticket.eventId) return "wrong_event";
  if (ticket.status === "refunded") return "refunded";
  // A cancelled event's tickets stay paid until their refunds are recorded.
  if (ticket.eventStatus === "cancelled") return "event_cancelled";
  return isTicketSold(ticket) ? null : "void";
}

async function evaluateTicket(
  context: AppContext,
  { token, eventId }: ScanRequest,
): Promise<TokenEvaluation | undefined> {
  const [ticket] = await selectTicketByToken(context.database, { token, today: getToday(context) });
  if (!ticket) return undefined;
  return {
    outcome: createOutcome(getTicketRefusalReason(ticket, eventId), ticket),
    holderName: ticket.holderName,
    ticket: { ...ticket, ...getTicketPosition(ticket.id, ticket.holderTicketIds) },
  };
}

async function evaluateOrder(
  { database }: AppContext,
  { token }: ScanRequest,
): Promise<TokenEvaluation | undefined> {
  const [order] = await selectOrderByToken(database, { token });
  if (!order) return undefined;
  const outcome = createOutcome(ORDER_REFUSAL_REASONS[order.status], order);
  return { outcome, holderName: order.holderName, order };
}

async function evaluateCard(
  context: AppContext,
  { token }: ScanRequest,
): Promise<TokenEvaluation | undefined> {
  const [card] = await selectCardByToken(context.database, { token });
  if (!card) return undefined;
  const status = getMembershipStatus(card, card.revokedAt !== null, getToday(context));
  const photoUrl = card.photoFileId && signImageUrl(context, card.photoFileId, "thumbnail");
  return {
    outcome: createOutcome(status === "active" ? null : `membership_${status}`),
    holderName: card.holderName,
    membershipId: card.id,
    card: { ...card, photoUrl },
  };
}

export async function evaluateToken(
  context: AppContext,
  request: ScanRequest,
): Promise<TokenEvaluation> {
  if (TOKEN_PATTERN.test(request.token)) {
    for (const evaluateKind of [evaluateTicket, evaluateOrder, evaluateCard]) {
      const evaluation = await evaluateKind(context, request);
      if (evaluation) return evaluation;
    }
  }
  return { outcome: createOutcome("unknown_token") };
}
