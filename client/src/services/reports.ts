import { postRoutes } from "@foyer/contract/posts";
import { reportRoutes } from "@foyer/contract/reports";
import type { QueuedReport } from "@foyer/contract/reports";
import type { UseQueryResult } from "@tanstack/react-query";
import { useHasRole } from "../providers/session";
import { usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

export type QueueStatus = "open" | "actioned";

const AFFECTED_ROUTES = [reportRoutes.listQueue, reportRoutes.countOpen, postRoutes.list];

export function useReportQueue(status: QueueStatus): PagedQuery<QueuedReport> {
  return usePagedQuery(reportRoutes.listQueue, { query: { status } });
}

export function useOpenReportCount(): UseQueryResult<{ count: number }> {
  return useRouteQuery(reportRoutes.countOpen, {}, { enabled: useHasRole("staff") });
}

export function useCreateReport(): RouteMutation<typeof reportRoutes.create> {
  return useRouteMutation(reportRoutes.create, { invalidates: AFFECTED_ROUTES });
}

export function useReviewReport(): RouteMutation<typeof reportRoutes.review> {
  return useRouteMutation(reportRoutes.review, { invalidates: AFFECTED_ROUTES });
}
