import type { MediaItem } from "@foyer/contract/mediaItems";
import { createUserStore } from "./userStore";

export type DraftName = "post" | "mediaItem";

export type DocumentDetails = Partial<
  Pick<MediaItem, "coverUrl" | "durationSec" | "pageCount" | "fileSize"> & { fileName: string }
>;

/** `values` names uploads by id only, so what their fields display is stored beside it. */
interface FormDraft {
  values?: object;
  /** Preview URL by file id. */
  imageUrls?: Record<string, string>;
  document?: DocumentDetails;
}

const useFormDrafts = createUserStore<Partial<Record<DraftName, FormDraft>>>(
  "formDrafts",
  () => ({}),
);

export function useHasFormDraft(draftName: DraftName): boolean {
  return useFormDrafts((drafts) => drafts[draftName] !== undefined);
}

/** A form without a `draftName` has an empty draft. */
export function getFormDraft(draftName: DraftName | undefined): FormDraft {
  return (draftName && useFormDrafts.getState()[draftName]) ?? {};
}

/** Does nothing for a form without a `draftName`. */
export function saveFormDraft(draftName: DraftName | undefined, changes: FormDraft): void {
  if (draftName)
    useFormDrafts.setState({ [draftName]: { ...getFormDraft(draftName), ...changes } });
}

export function deleteFormDraft(draftName: DraftName): void {
  useFormDrafts.setState({ [draftName]: undefined });
}
