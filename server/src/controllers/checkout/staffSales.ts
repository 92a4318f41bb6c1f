import type { ParsedCheckoutRequest, StaffPaymentMethod } from "@foyer/contract/checkout";
import { and, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { hasActiveMembership, memberships } from "../../models/memberships.ts";
import type { MembershipRow } from "../../models/memberships.ts";
import { users } from "../../models/users.ts";
import { getToday } from "../school.ts";
import { openCheckout } from "./openCheckout.ts";

interface Recipient {
  userId: string;
  paymentMethod: StaffPaymentMethod;
}

/** Runs the student's own checkout on their behalf, at their price for `cash` and free for `guest`. */
async function recordStaffSale(
  context: AppContext,
  staff: { id: string },
  { userId, paymentMethod }: Recipient,
  request: ParsedCheckoutRequest,
): Promise<CheckoutRow> {
  const buyer = requireRow(
    await context.database
      .select({ id: users.id, isMember: hasActiveMembership(userId, getToday(context)) })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt))),
  );
  return openCheckout(context, {
    buyer,
    request,
    staffSale: { issuedBy: staff.id, paymentMethod },
  });
}

export async function issueTicket(
  context: AppContext,
  staff: { id: string },
  {
    eventId,
    idempotencyKey,
    ...recipient
  }: Recipient & { eventId: string; idempotencyKey?: string },
): Promise<{ ticketId: string; paidAmount: number }> {
  const request = { kind: "ticket", eventId, qty: 1, idempotencyKey } as const;
  const checkout = await recordStaffSale(context, staff, recipient, request);
  return { ticketId: requireRow(checkout.ticketIds), paidAmount: checkout.total };
}

export async function issueMembership(
  context: AppContext,
  admin: { id: string },
  { planId, ...recipient }: Recipient & { planId: string },
): Promise<MembershipRow> {
  const { id } = await recordStaffSale(context, admin, recipient, { kind: "membership", planId });
  return requireRow(
    await context.database.select().from(memberships).where(eq(memberships.checkoutId, id)),
  );
}
