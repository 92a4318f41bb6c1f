import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, inArray } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import { orders } from "../../models/orders.ts";
import type { OrderRow } from "../../models/orders.ts";
import { lockCheckout } from "./locks.ts";
import { notifyRefund } from "./refundNotices.ts";
import { recordRefunds } from "./refunds.ts";
import { restoreStock } from "./stock.ts";

async function getOrderRow(database: Database, orderId: string): Promise<OrderRow> {
  return requireRow(await database.select().from(orders).where(eq(orders.id, orderId)));
}

/** Refunds an uncollected order and restores its stock. A refunded order is returned unchanged. */
export function refundOrder(
  context: AppContext,
  staff: { id: string },
  orderId: string,
): Promise<OrderRow> {
  return runTransaction(context.database, async (transaction) => {
    const { checkoutId, userId } = await getOrderRow(transaction, orderId);
    const checkout = await lockCheckout(transaction, { id: checkoutId, userId });
    // Conditional, because a handover does not lock the buyer.
    const [refundedOrder] = await transaction
      .update(orders)
      .set({ status: "refunded", refundedBy: staff.id })
      .where(and(eq(orders.id, orderId), inArray(orders.status, ["paid", "ready"])))
      .returning();
    if (!refundedOrder) {
      const order = await getOrderRow(transaction, orderId);
      if (order.status === "refunded") return order;
      throw new ApiError(
        order.status === "collected" ? "order_already_collected" : "order_not_paid",
      );
    }

    const { total: amount, paymentMethod, lines } = checkout;
    const reason = "staff_refund";
    await transaction
      .update(checkouts)
      .set({ status: "refunded", endReason: reason })
      .where(eq(checkouts.id, checkoutId));
    await recordRefunds(context, transaction, [{ checkoutId, amount, paymentMethod }], reason);
    await notifyRefund(context, transaction, checkout, { amount, reason });
    await restoreStock(transaction, lines);
    return refundedOrder;
  });
}
