import type { SupportRequest, SupportStatus } from "@foyer/contract/supportRequests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { getVisibleData } from "../../../components/feedback/queryState";
import { ScreenState } from "../../../components/feedback/ScreenState";
import { Screen } from "../../../components/layout/Screen";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useAppNavigation } from "../../../routes/navigation";
import type { ScreenProps } from "../../../routes/navigation";
import { useSupportRequest, useUpdateSupportRequest } from "../../../services/supportRequests";
import { SupportThread } from "../support/SupportThread";
import { SupportAnswerButton } from "./SupportAnswerButton";

function SupportActions({ request }: { request: SupportRequest }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const navigation = useAppNavigation();
  const updateRequest = useUpdateSupportRequest();

  function updateStatus(status: SupportStatus): Promise<SupportRequest> {
    return updateRequest.mutateAsync({ params: { id: request.id }, body: { status } });
  }

  async function confirmClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("hub.console.closeTitle"),
      message: t("hub.console.closeMessage"),
      confirmLabel: t("hub.console.close"),
    });
    if (!isConfirmed) return;
    await updateStatus("closed");
    navigation.popTo("ConsoleSupport");
  }

  if (request.status === "closed") {
    return (
      <Button
        variant="tonal"
        label={t("hub.console.reopen")}
        onPress={() => updateStatus("open")}
      />
    );
  }
  return (
    <>
      <SupportAnswerButton request={request} />
      <Button variant="tonal" label={t("hub.console.close")} onPress={confirmClose} />
    </>
  );
}

export function ConsoleSupportRequestScreen({
  route,
}: ScreenProps<"ConsoleSupportRequest">): ReactElement {
  const { t } = useTranslation();
  const query = useSupportRequest(route.params.requestId);
  const request = getVisibleData(query);
  return (
    <Screen
      title={t("hub.support.request")}
      onRefresh={query.refetch}
      footer={request && <SupportActions request={request} />}
    >
      <ScreenState query={query}>
        {(loadedRequest) => <SupportThread request={loadedRequest} />}
      </ScreenState>
    </Screen>
  );
}
