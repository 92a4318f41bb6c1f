import { attendeeRoutes } from "@foyer/contract/attendees";
import type { Attendee } from "@foyer/contract/attendees";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import type { EventInput, EventPeriod, UnionEvent } from "@foyer/contract/events";
import { eventStatisticsRoutes } from "@foyer/contract/eventStatistics";
import type { AuditEntry, EventStatistics } from "@foyer/contract/eventStatistics";
import { refundRoutes } from "@foyer/contract/payments";
import type { Refund } from "@foyer/contract/payments";
import { keepPreviousData } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi, fetchApiFile } from "./api";
import { setRouteData } from "./routeCache";
import { useApiMutation, usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";
import { CHECK_IN_ROUTES } from "./scans";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

const STATISTICS_REFRESH_INTERVAL_MS = 10_000;
const ATTENDEE_PAGE_SIZE = 50;
const EVENT_ROUTES = [eventRoutes.list, eventRoutes.get];
const SALES_ROUTES = [...EVENT_ROUTES, ...CHECK_IN_ROUTES];

export function useManagedEvents(period: EventPeriod): PagedQuery<UnionEvent> {
  return usePagedQuery(eventRoutes.list, { query: { period, includeDrafts: true } });
}

export function useEditableEvent(id: string): UseQueryResult<UnionEvent> {
  return useEditableQuery(eventRoutes.get, { params: { id } });
}

export function useSaveEvent(
  original?: UnionEvent,
): UseMutationResult<UnionEvent, Error, EventInput> {
  return useSaveMutation(eventRoutes, original, {
    invalidates: [eventRoutes.list],
    onSuccess: (event) => setRouteData(eventRoutes.get, { params: { id: event.id } }, event),
  });
}

export function usePublishEvent(id: string): UseMutationResult<UnionEvent, Error, void> {
  return useApiMutation(
    () => callApi(eventRoutes.update, { params: { id }, body: { status: "published" } }),
    { invalidates: EVENT_ROUTES },
  );
}

export function useDeleteDraftEvent(): RouteMutation<typeof eventRoutes.delete> {
  return useRouteMutation(eventRoutes.delete, { invalidates: [eventRoutes.list] });
}

export function useCancelEvent(): RouteMutation<typeof ticketSalesRoutes.cancelEvent> {
  return useRouteMutation(ticketSalesRoutes.cancelEvent, { invalidates: SALES_ROUTES });
}

export function useIssueTicket(): RouteMutation<typeof ticketSalesRoutes.issue> {
  return useRouteMutation(ticketSalesRoutes.issue, { invalidates: SALES_ROUTES });
}

export function useRefundTicket(): RouteMutation<typeof ticketSalesRoutes.refund> {
  return useRouteMutation(ticketSalesRoutes.refund, { invalidates: SALES_ROUTES });
}

export function useEventStatistics(eventId: string): UseQueryResult<EventStatistics> {
  return useRouteQuery(
    eventStatisticsRoutes.get,
    { params: { id: eventId } },
    { refetchInterval: STATISTICS_REFRESH_INTERVAL_MS },
  );
}

export function useAuditEntries(eventId: string): PagedQuery<AuditEntry> {
  return usePagedQuery(eventStatisticsRoutes.listAuditEntries, { params: { id: eventId } });
}

export function useAttendees(eventId: string, query: string): PagedQuery<Attendee> {
  return usePagedQuery(
    attendeeRoutes.list,
    { params: { id: eventId }, query: { query, limit: ATTENDEE_PAGE_SIZE } },
    { placeholderData: keepPreviousData },
  );
}

export function fetchAttendeeCsv(eventId: string): Promise<Uint8Array<ArrayBuffer>> {
  return fetchApiFile(attendeeRoutes.export, { params: { id: eventId } });
}

export function useFailingRefunds(): PagedQuery<Refund> {
  return usePagedQuery(refundRoutes.listFailing, {});
}

export function useRetryRefund(): RouteMutation<typeof refundRoutes.retry> {
  return useRouteMutation(refundRoutes.retry, { invalidates: [refundRoutes.listFailing] });
}
