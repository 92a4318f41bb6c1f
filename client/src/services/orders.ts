import { isAwaitingPickup, orderRoutes } from "@foyer/contract/orders";
import type { Order, QueuedOrder, OrderQueueStatus } from "@foyer/contract/orders";
import { productRoutes } from "@foyer/contract/products";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidateRoutes } from "./routeCache";
import { useAllItemsQuery, usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

const POLL_INTERVAL_MS = 5000;

/** Uncollected orders first. Every abandoned or replaced checkout leaves a cancelled one behind. */
function selectListedOrders(orders: Order[]): Order[] {
  return [
    ...orders.filter(isAwaitingPickup),
    ...orders.filter((order) => !isAwaitingPickup(order) && order.status !== "cancelled"),
  ];
}

export function useMyOrders(): UseQueryResult<Order[]> {
  return useAllItemsQuery(
    orderRoutes.list,
    {},
    { persistence: "permanent", select: selectListedOrders },
  );
}

/** Starts from the stored list, so that the pickup code shows offline. */
export function useOrder(id: string): UseQueryResult<Order> {
  const list = useMyOrders();
  const listedOrder = list.data?.find((order) => order.id === id);
  const query = useRouteQuery(
    orderRoutes.get,
    { params: { id } },
    {
      // A pending copy is out of date just after its payment.
      initialData: listedOrder?.status === "pending" ? undefined : listedOrder,
      initialDataUpdatedAt: list.dataUpdatedAt,
      refetchInterval: ({ state: { data } }) =>
        data && (isAwaitingPickup(data) || data.status === "pending") ? POLL_INTERVAL_MS : false,
    },
  );

  const isListOutdated = query.data !== undefined && query.data.status !== listedOrder?.status;
  useEffect(() => {
    if (isListOutdated) void invalidateRoutes(orderRoutes.list);
  }, [isListOutdated]);
  return query;
}

export function useOrderQueue(status: OrderQueueStatus): PagedQuery<QueuedOrder> {
  return usePagedQuery(
    orderRoutes.listQueue,
    { query: { status } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useMarkOrderReady(): RouteMutation<typeof orderRoutes.markReady> {
  return useRouteMutation(orderRoutes.markReady, { invalidates: [orderRoutes.listQueue] });
}

export function useRefundOrder(): RouteMutation<typeof orderRoutes.refund> {
  return useRouteMutation(orderRoutes.refund, {
    invalidates: [orderRoutes.listQueue, productRoutes.list],
  });
}
