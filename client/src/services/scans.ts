import { attendeeRoutes } from "@foyer/contract/attendees";
import { eventRoutes } from "@foyer/contract/events";
import type { UnionEvent } from "@foyer/contract/events";
import { eventStatisticsRoutes } from "@foyer/contract/eventStatistics";
import type { TicketCounts } from "@foyer/contract/eventStatistics";
import { scanRoutes } from "@foyer/contract/scan";
import type { ScanSummary } from "@foyer/contract/scan";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAllItemsQuery, usePagedQuery, useRouteQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";

const COUNT_REFRESH_INTERVAL_MS = 3000;

/** The routes whose data a check-in or its reversal changes. */
export const CHECK_IN_ROUTES = [
  scanRoutes.list,
  attendeeRoutes.list,
  ...Object.values(eventStatisticsRoutes),
];

export function useScannableEvents(): UseQueryResult<UnionEvent[]> {
  return useAllItemsQuery(
    eventRoutes.list,
    {},
    { select: (events) => events.filter((event) => event.status === "published") },
  );
}

export function useTicketCounts(eventId: string): UseQueryResult<TicketCounts> {
  return useRouteQuery(
    eventStatisticsRoutes.getCounts,
    { params: { id: eventId } },
    { refetchInterval: COUNT_REFRESH_INTERVAL_MS },
  );
}

/** Not polled, so that rows do not move under a finger that is about to press Undo. */
export function useLastScans(eventId: string): PagedQuery<ScanSummary> {
  return usePagedQuery(scanRoutes.list, { params: { id: eventId } });
}
