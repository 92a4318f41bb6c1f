import { eventRoutes } from "@foyer/contract/events";
import type { UnionEvent } from "@foyer/contract/events";
import type { UseQueryResult } from "@tanstack/react-query";
import { findPagedItem } from "./routeCache";
import { usePagedQuery, useRouteQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";

const LIST_REFRESH_INTERVAL_MS = 30_000;
const DETAIL_REFRESH_INTERVAL_MS = 5000;

export function useUpcomingEvents(): PagedQuery<UnionEvent> {
  return usePagedQuery(
    eventRoutes.list,
    {},
    { persistence: "recent", refetchInterval: LIST_REFRESH_INTERVAL_MS },
  );
}

export function useEvent(id: string): UseQueryResult<UnionEvent> {
  return useRouteQuery(eventRoutes.get, { params: { id } });
}

/** Polls the event. Until a response arrives, and offline, `data` is the copy in the list. */
export function useLiveEvent(id: string): Omit<UseQueryResult<UnionEvent>, "status"> {
  const query = useRouteQuery(
    eventRoutes.get,
    { params: { id } },
    { refetchInterval: DETAIL_REFRESH_INTERVAL_MS },
  );
  return {
    ...query,
    data: query.data ?? findPagedItem(eventRoutes.list, (event) => event.id === id),
  };
}
