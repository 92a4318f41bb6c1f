import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { updateRow } from "../../database/updateRow.ts";
import { orders } from "../../models/orders.ts";
import type { OrderRow } from "../../models/orders.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { toOrderResponse } from "./orders.ts";
import type { OrderResponse } from "./orders.ts";

/** Locks the order, and throws unless its status is `paid` or `ready`. */
async function lockUncollectedOrder(transaction: Database, orderId: string): Promise<OrderRow> {
  const order = requireRow(
    await transaction.select().from(orders).where(eq(orders.id, orderId)).for("no key update"),
  );
  switch (order.status) {
    case "pending":
    case "cancelled":
      throw new ApiError("order_not_paid");
    case "refunded":
      throw new ApiError("order_refunded");
    case "collected":
      throw new ApiError("order_already_collected", { collectedAt: order.collectedAt });
    default:
      return order;
  }
}

export function markOrderReady(
  context: AppContext,
  staff: AuthenticatedUser,
  orderId: string,
): Promise<OrderResponse> {
  return runTransaction(context.database, async (transaction) => {
    const order = await lockUncollectedOrder(transaction, orderId);
    if (order.status === "ready") return toOrderResponse(staff, order);

    await notifyUsers(transaction, {
      topic: "orders",
      recipients: [order.userId],
      content: {
        en: {
          title: `Order ${order.number} is ready`,
          body: "Show its pickup code at the counter. The code is in your Wallet.",
        },
        fr: {
          title: `La commande ${order.number} est prête`,
          body: "Présentez son code de retrait au comptoir. Il se trouve dans votre portefeuille.",
        },
      },
      isEssential: context.pushSender === null,
    });
    const readyAt = context.clock.now();
    return toOrderResponse(
      staff,
      await updateRow(transaction, orders, eq(orders.id, orderId), { status: "ready", readyAt }),
    );
  });
}

/** Deliberately not idempotent: of two counters that hand over one order, one must be refused. */
export function collectOrder(
  context: AppContext,
  staff: AuthenticatedUser,
  orderId: string,
): Promise<OrderResponse> {
  return runTransaction(context.database, async (transaction) => {
    const order = await lockUncollectedOrder(transaction, orderId);
    if (order.status !== "ready") throw new ApiError("order_not_ready");
    const collectedOrder = await updateRow(transaction, orders, eq(orders.id, orderId), {
      status: "collected",
      collectedAt: context.clock.now(),
      collectedBy: staff.id,
    });
    return toOrderResponse(staff, collectedOrder);
  });
}
