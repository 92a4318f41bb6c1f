import type { Carpool } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useIsOnline } from "../../../providers/connectivity";
import { useCurrentUser } from "../../../providers/session";
import { useCancelCarpool, useJoinCarpool, useLeaveCarpool } from "../../../services/carpools";
import { useNotificationOffer } from "../../../services/notifications";
import { useServerTime } from "../../../services/serverClock";

const DEPARTURE_CHECK_INTERVAL_MS = 30_000;

export function CarpoolActionButton({ carpool }: { carpool: Carpool }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const serverTime = useServerTime(DEPARTURE_CHECK_INTERVAL_MS);
  const offerNotifications = useNotificationOffer();
  const joinCarpool = useJoinCarpool();
  const leaveCarpool = useLeaveCarpool();
  const cancelCarpool = useCancelCarpool();
  const { kind } = carpool;
  const request = { params: { id: carpool.id } };
  const isAuthor = carpool.driverId === user.id;
  const exitAction = isAuthor ? "cancel" : "leave";

  async function handleJoin(): Promise<void> {
    await joinCarpool.mutateAsync(request);
    void offerNotifications();
  }

  async function confirmExit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`hub.carpools.${exitAction}Title.${kind}`),
      message: t(isAuthor ? "hub.carpools.cancelMessage" : `hub.carpools.leaveMessage.${kind}`),
      confirmLabel: t(`hub.carpools.${exitAction}.${kind}`),
      cancelLabel: t("hub.carpools.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await (isAuthor ? cancelCarpool : leaveCarpool).mutateAsync(request);
  }

  if (Date.parse(carpool.departAt) <= serverTime) {
    return <Banner icon="schedule" title={t("hub.carpools.departed")} />;
  }
  if (isAuthor || carpool.riderIds.includes(user.id)) {
    return (
      <Button
        variant="dangerTonal"
        label={t(`hub.carpools.${exitAction}.${kind}`)}
        isDisabled={!isOnline}
        onPress={confirmExit}
      />
    );
  }
  const isFull = carpool.status === "full";
  return (
    <Button
      label={t(`hub.carpools.${isFull ? "full" : "join"}.${kind}`)}
      isDisabled={isFull || !isOnline}
      onPress={handleJoin}
    />
  );
}
