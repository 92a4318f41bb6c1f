import { useTranslation } from "react-i18next";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";
import { useCancelEvent, useDeleteDraftEvent, usePublishEvent } from "../../services/eventConsole";

type ActionName = "publish" | "cancel" | "delete";

interface StatusAction {
  label: string;
  onPress: () => Promise<void>;
}

/** The actions that change an event's status. Each asks for confirmation first. */
export function useEventStatusActions(eventId: string): Record<ActionName, StatusAction> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestConfirmation, showToast } = useOverlays();
  const publishMutation = usePublishEvent(eventId);
  const cancelMutation = useCancelEvent();
  const deleteMutation = useDeleteDraftEvent();
  const request = { params: { id: eventId } };

  function createAction(name: ActionName, runMutation: () => Promise<unknown>): StatusAction {
    const label = t(`eventConsole.${name}.action`);
    async function handlePress(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t(`eventConsole.${name}.title`),
        message: t(`eventConsole.${name}.message`),
        confirmLabel: label,
        cancelLabel: t(`eventConsole.${name}.dismiss`),
        isDestructive: name !== "publish",
      });
      if (!isConfirmed) return;
      await runMutation();
      showToast(t(`eventConsole.${name}.done`));
    }
    return { label, onPress: handlePress };
  }

  return {
    publish: createAction("publish", () => publishMutation.mutateAsync()),
    cancel: createAction("cancel", () => cancelMutation.mutateAsync(request)),
    delete: createAction("delete", () =>
      deleteMutation.mutateAsync(request, { onSuccess: () => navigation.goBack() }),
    ),
  };
}
