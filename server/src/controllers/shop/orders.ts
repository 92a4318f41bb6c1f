import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { isOrderPaid } from "@foyer/contract/orders";
import type { orderQueueQuerySchema, orderSchema, queuedOrderSchema } from "@foyer/contract/orders";
import { and, eq, getTableColumns } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import { orders } from "../../models/orders.ts";
import type { OrderRow } from "../../models/orders.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";

export type OrderResponse = z.input<typeof orderSchema>;

const SORT_COLUMNS = { createdAt: orders.createdAt, id: orders.id };

export function toOrderResponse(viewer: AuthenticatedUser, row: OrderRow): OrderResponse {
  const isTokenVisible = isOrderPaid(row) && row.userId === viewer.id;
  return { ...row, pickupToken: isTokenVisible ? row.pickupToken : null };
}

export async function listOwnOrders(
  { database }: AppContext,
  user: AuthenticatedUser,
  pageQuery: PageQuery,
): Promise<Page<OrderResponse>> {
  const page = await fetchPage(
    { direction: "desc", columns: SORT_COLUMNS },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select()
        .from(orders)
        .where(and(eq(orders.userId, user.id), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return mapPage(page, (row) => toOrderResponse(user, row));
}

export async function listOrderQueue(
  { database }: AppContext,
  staff: AuthenticatedUser,
  { status, ...pageQuery }: z.output<typeof orderQueueQuerySchema>,
): Promise<Page<z.input<typeof queuedOrderSchema>>> {
  const page = await fetchPage(
    { direction: "asc", columns: SORT_COLUMNS },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({ ...getTableColumns(orders), displayName: users.displayName })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.userId))
        .where(and(eq(orders.status, status), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return mapPage(page, (row) => ({ ...toOrderResponse(staff, row), displayName: row.displayName }));
}

export async function getOrder(
  { database }: AppContext,
  user: AuthenticatedUser,
  orderId: string,
): Promise<OrderResponse> {
  const row = requireRow(await database.select().from(orders).where(eq(orders.id, orderId)));
  if (row.userId !== user.id && !hasRole(user, "staff")) throw new ApiError("not_found");
  return toOrderResponse(user, row);
}
