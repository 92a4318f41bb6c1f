import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ApiRequest } from "./api";
import { useRouteQuery } from "./routeHooks";

/** Cached only while its screen is mounted, so that a form never starts from outdated values. */
export function useEditableQuery<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
): UseQueryResult<RouteResponse<Route>> {
  return useRouteQuery(route, request, { gcTime: 0, subscribed: true });
}
