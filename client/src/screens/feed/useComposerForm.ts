import { createPostSchema, MIN_POLL_OPTIONS } from "@foyer/contract/posts";
import { addDays } from "date-fns/addDays";
import { roundToNearestHours } from "date-fns/roundToNearestHours";
import * as z from "zod";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import { useCreatePost } from "../../services/posts";
import type { PostInput } from "../../services/posts";
import { getServerTime } from "../../services/serverClock";

const DEFAULT_POLL_DURATION_DAYS = 7;

/** The form keeps its poll fields while another kind is chosen, so that switching loses nothing. */
function omitUnusedFields(values: PostInput): PostInput {
  return values.kind === "poll" ? values : { ...values, pollOptions: null, pollClosesAt: null };
}

const composerSchema = z.preprocess(omitUnusedFields, createPostSchema);

function createEmptyPost(associationId: string | null): PostInput {
  return {
    kind: "post",
    text: "",
    associationId,
    imageFileIds: [],
    pinned: false,
    pollOptions: Array.from({ length: MIN_POLL_OPTIONS }, () => ({ label: "" })),
    pollClosesAt: roundToNearestHours(
      addDays(getServerTime(), DEFAULT_POLL_DURATION_DAYS),
    ).toISOString(),
  };
}

export function useComposerForm(
  defaultAssociationId: string | null,
  onPublished: () => void,
): SchemaForm<PostInput> {
  const createPost = useCreatePost();
  return useSchemaForm({
    schema: composerSchema,
    defaultValues: createEmptyPost(defaultAssociationId),
    draftName: "post",
    onSubmit: (values) => createPost.mutateAsync(omitUnusedFields(values)),
    onSuccess: onPublished,
  });
}
