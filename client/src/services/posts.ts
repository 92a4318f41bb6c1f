import type { RouteRequest } from "@foyer/contract/core/route";
import { postRoutes } from "@foyer/contract/posts";
import type { Post } from "@foyer/contract/posts";
import type { UseMutationResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { hasErrorCode } from "./requestError";
import { updatePagedItems } from "./routeCache";
import { useApiMutation, usePagedQuery, useRouteMutation } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

export type PostInput = RouteRequest<typeof postRoutes.create>["body"];

function replaceFeedPost(postId: string, replacement: Post | null): void {
  updatePagedItems(postRoutes.list, (post) => (post.id === postId ? replacement : post));
}

/** Updates one post in the feed, or removes it if it is gone. Without an answer it stays as it is. */
export async function refreshFeedPost(id: string): Promise<void> {
  try {
    replaceFeedPost(id, await callApi(postRoutes.get, { params: { id } }));
  } catch (error) {
    if (hasErrorCode(error, "not_found")) replaceFeedPost(id, null);
  }
}

export function useFeed(): PagedQuery<Post> {
  return usePagedQuery(postRoutes.list, { query: {} }, { persistence: "recent" });
}

export function useCreatePost(): UseMutationResult<Post, Error, PostInput> {
  return useApiMutation((body) => callApi(postRoutes.create, { body }), {
    invalidates: [postRoutes.list],
  });
}

export function useUpdatePost(): RouteMutation<typeof postRoutes.update> {
  return useRouteMutation(postRoutes.update, { invalidates: [postRoutes.list] });
}

export function useDeletePost(): RouteMutation<typeof postRoutes.delete> {
  return useRouteMutation(postRoutes.delete, {
    onSuccess: (_result, { params }) => replaceFeedPost(params.id, null),
  });
}

export function useVote(): RouteMutation<typeof postRoutes.vote> {
  return useRouteMutation(postRoutes.vote, {
    onSuccess: (post) => replaceFeedPost(post.id, post),
    onError: (_error, { params }) => void refreshFeedPost(params.id),
  });
}
