import type { Carpool } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { getVisibleData } from "../../../components/feedback/queryState";
import { ScreenState } from "../../../components/feedback/ScreenState";
import { Card } from "../../../components/layout/Card";
import { DetailRow } from "../../../components/layout/DetailRow";
import { Divider } from "../../../components/layout/Divider";
import { Screen } from "../../../components/layout/Screen";
import { Text } from "../../../components/text/Text";
import { useFormatters } from "../../../formatting/useFormatters";
import { useCurrentUser } from "../../../providers/session";
import type { ScreenProps } from "../../../routes/navigation";
import { useCarpool } from "../../../services/carpools";
import { useReportContent } from "../../reports/useReportContent";
import { HiddenBanner } from "../HiddenBanner";
import { CarpoolActionButton } from "./CarpoolActionButton";
import { CarpoolStatusBadge } from "./CarpoolStatusBadge";
import { ParticipantList } from "./ParticipantList";

function CarpoolDetails({ carpool }: { carpool: Carpool }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatNumber, formatTime } = useFormatters();
  const { kind, seats, departAt } = carpool;
  const seatSummary =
    kind === "offer"
      ? t("hub.carpools.seatsTaken", { count: carpool.riderIds.length, total: seats })
      : formatNumber(seats);
  return (
    <>
      {carpool.isHidden && <HiddenBanner message={t("hub.carpools.hiddenMessage")} />}
      <Card className="gap-3">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="caption" tone="muted">
              {t("hub.carpools.from")}
            </Text>
            <CarpoolStatusBadge carpool={carpool} />
          </View>
          <Text variant="headline">{carpool.from}</Text>
        </View>
        <Divider />
        <View>
          <Text variant="caption" tone="muted">
            {t("hub.carpools.to")}
          </Text>
          <Text variant="headline">{carpool.to}</Text>
        </View>
      </Card>
      <DetailRow icon="event" title={formatLongDate(departAt)} subtitle={formatTime(departAt)} />
      <DetailRow
        icon="person"
        title={carpool.authorName}
        subtitle={t(`hub.carpools.author.${kind}`)}
      />
      <DetailRow icon="event-seat" title={seatSummary} subtitle={t(`hub.carpools.seats.${kind}`)} />
      {carpool.participants.length > 0 && <ParticipantList participants={carpool.participants} />}
      <Text variant="caption" tone="muted">
        {t("hub.carpools.privacyHint")}
      </Text>
    </>
  );
}

export function CarpoolScreen({ route }: ScreenProps<"Carpool">): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const reportContent = useReportContent();
  const query = useCarpool(route.params.carpoolId);
  const carpool = getVisibleData(query);
  const isActive = carpool !== undefined && carpool.status !== "cancelled";
  return (
    <Screen
      title={t(carpool ? `hub.carpools.kinds.${carpool.kind}` : "hub.carpools.title")}
      onRefresh={query.refetch}
      actions={
        isActive &&
        carpool.driverId !== user.id && (
          <IconButton
            icon="outlined-flag"
            label={t("hub.report")}
            onPress={() => reportContent({ targetType: "carpool", targetId: carpool.id })}
          />
        )
      }
      footer={isActive && <CarpoolActionButton carpool={carpool} />}
    >
      <ScreenState query={query}>
        {(loadedCarpool) => <CarpoolDetails carpool={loadedCarpool} />}
      </ScreenState>
    </Screen>
  );
}
