import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import type { SupportRequest, SupportStatus } from "@foyer/contract/supportRequests";
import type { UseQueryResult } from "@tanstack/react-query";
import { setRouteData } from "./routeCache";
import { usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

function cacheSupportRequest(request: SupportRequest): void {
  setRouteData(supportRequestRoutes.get, { params: { id: request.id } }, request);
}

const MUTATION_OPTIONS = {
  invalidates: [supportRequestRoutes.list],
  onSuccess: cacheSupportRequest,
};

export function useOwnSupportRequests(): PagedQuery<SupportRequest> {
  return usePagedQuery(supportRequestRoutes.list, { query: { isOwn: true } });
}

export function useSupportQueue(status: SupportStatus): PagedQuery<SupportRequest> {
  return usePagedQuery(supportRequestRoutes.list, { query: { status } });
}

export function useSupportRequest(id: string): UseQueryResult<SupportRequest> {
  return useRouteQuery(supportRequestRoutes.get, { params: { id } });
}

export function useCreateSupportRequest(): RouteMutation<typeof supportRequestRoutes.create> {
  return useRouteMutation(supportRequestRoutes.create, MUTATION_OPTIONS);
}

export function useUpdateSupportRequest(): RouteMutation<typeof supportRequestRoutes.update> {
  return useRouteMutation(supportRequestRoutes.update, MUTATION_OPTIONS);
}
