import type { Post } from "@foyer/contract/posts";
import { useTranslation } from "react-i18next";
import { useDestructiveAction } from "../../components/overlays/useDestructiveAction";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useCurrentUser, useHasRole } from "../../providers/session";
import { useDeletePost, useUpdatePost } from "../../services/posts";
import { useReportContent } from "../reports/useReportContent";

/** Returns the function that opens a post's action menu. */
export function usePostMenu(): (post: Post) => void {
  const { t } = useTranslation();
  const { openActionMenu } = useOverlays();
  const runDestructiveAction = useDestructiveAction();
  const user = useCurrentUser();
  const isStaff = useHasRole("staff");
  const reportContent = useReportContent();
  const updatePost = useUpdatePost();
  const deletePost = useDeletePost();

  function confirmDeletion(id: string): Promise<void> {
    return runDestructiveAction({
      title: t("feed.deleteTitle"),
      message: t("feed.deleteMessage"),
      onConfirm: () => deletePost.mutateAsync({ params: { id } }),
    });
  }

  return ({ id, authorId, pinned }) => {
    const isAuthor = authorId === user.id;
    const actions: Parameters<typeof openActionMenu>[0]["actions"] = [];
    if (isStaff) {
      actions.push({
        label: t(pinned ? "feed.unpin" : "feed.pin"),
        icon: "push-pin",
        onPress: () => updatePost.mutateAsync({ params: { id }, body: { pinned: !pinned } }),
      });
    }
    if (!isAuthor) {
      actions.push({
        label: t("feed.report.action"),
        icon: "flag",
        onPress: () => reportContent({ targetType: "post", targetId: id }),
      });
    }
    if (isAuthor || isStaff) {
      actions.push({
        label: t("common.delete"),
        icon: "delete",
        isDestructive: true,
        onPress: () => confirmDeletion(id),
      });
    }
    openActionMenu({ actions });
  };
}
