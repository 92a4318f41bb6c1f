import type { PostInput } from "./posts";
import { createUserStore } from "./userStore";

interface PostDraft {
  values: PostInput | null;
  /** Preview URL by uploaded file id. */
  imageUrls: Record<string, string>;
}

export const usePostDraft = createUserStore<PostDraft>("postDraft", () => ({
  values: null,
  imageUrls: {},
}));

export function clearPostDraft(): void {
  usePostDraft.setState(usePostDraft.getInitialState());
}

export function addDraftImage({ id, url }: { id: string; url: string }): void {
  usePostDraft.setState(({ imageUrls }) => ({ imageUrls: { ...imageUrls, [id]: url } }));
}
