import type { RouteRequest } from "@foyer/contract/core/route";
import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { MediaItem, MediaItemSummary } from "@foyer/contract/mediaItems";
import { buildYouTubeUrl } from "@foyer/contract/youtube";
import { useQuery } from "@tanstack/react-query";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "../api";
import { useApiMutation, usePagedQuery, useRouteMutation } from "../routeHooks";
import type { PagedQuery, RouteMutation } from "../routeHooks";

export type MediaItemInput = RouteRequest<typeof mediaItemRoutes.create>["body"];

const MUTATION_OPTIONS = { invalidates: [mediaItemRoutes.list, mediaItemRoutes.get] };

export function toMediaItemInput(item?: MediaItem): MediaItemInput {
  return {
    type: item?.type ?? "article",
    title: item?.title ?? "",
    body: item?.body ?? "",
    fileId: item?.fileId ?? null,
    coverFileId: item?.coverFileId ?? null,
    videoUrl: item?.videoId ? buildYouTubeUrl(item.videoId) : "",
    durationSec: item?.videoId ? item.durationSec : null,
    featured: item?.featured ?? false,
    publishedAt: item?.publishedAt ?? null,
  };
}

export function useConsoleMediaItems(query: string): PagedQuery<MediaItemSummary> {
  return usePagedQuery(mediaItemRoutes.list, { query: { query, includeScheduled: true } });
}

/** Bypasses the reader's cached copy, which could overwrite a colleague's newer edit. */
export function useEditableMediaItem(id: string): UseQueryResult<MediaItem> {
  return useQuery({
    queryKey: ["editableMediaItem", id],
    queryFn: () => callApi(mediaItemRoutes.get, { params: { id } }),
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useSaveMediaItem(id?: string): UseMutationResult<MediaItem, Error, MediaItemInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(mediaItemRoutes.update, { params: { id }, body })
        : callApi(mediaItemRoutes.create, { body }),
    MUTATION_OPTIONS,
  );
}

export function useDeleteMediaItem(): RouteMutation<typeof mediaItemRoutes.delete> {
  return useRouteMutation(mediaItemRoutes.delete, MUTATION_OPTIONS);
}
