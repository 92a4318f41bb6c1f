import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { MediaItem, MediaItemSummary, MediaType } from "@foyer/contract/mediaItems";
import type { UseQueryResult } from "@tanstack/react-query";
import { fetchRouteData, usePagedQuery, useRouteQuery } from "../routeHooks";
import type { PagedQuery } from "../routeHooks";
import { useDownloads } from "./downloadState";

export function useMediaItems(type: MediaType): PagedQuery<MediaItemSummary> {
  return usePagedQuery(mediaItemRoutes.list, { query: { type } }, { persistence: "recent" });
}

export function useMediaSearch(query: string): PagedQuery<MediaItemSummary> {
  return usePagedQuery(mediaItemRoutes.list, { query: { query } });
}

export function useFeaturedItem(type: MediaType): MediaItemSummary | undefined {
  const request = { query: { type, featured: true, limit: 1 } };
  return useRouteQuery(mediaItemRoutes.list, request, { persistence: "recent" }).data?.items[0];
}

/** An opened item is stored for offline reading, and a downloaded one starts from its stored copy. */
export function useMediaItem(id: string): UseQueryResult<MediaItem> {
  const download = useDownloads((downloads) => downloads[id]);
  return useRouteQuery(
    mediaItemRoutes.get,
    { params: { id } },
    { persistence: "recent", initialData: download?.item, initialDataUpdatedAt: download?.savedAt },
  );
}

/** Fetches the item again, for a file URL that has not expired. */
export function fetchMediaItem(id: string): Promise<MediaItem> {
  return fetchRouteData(mediaItemRoutes.get, { params: { id } }, { persistence: "recent" });
}
