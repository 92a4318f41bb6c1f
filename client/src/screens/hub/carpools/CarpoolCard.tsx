import type { Carpool } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../../components/feedback/Badge";
import { Avatar } from "../../../components/graphics/Avatar";
import { Card } from "../../../components/layout/Card";
import { Text } from "../../../components/text/Text";
import { useFormatters } from "../../../formatting/useFormatters";
import { useCurrentUser } from "../../../providers/session";
import { useAppNavigation } from "../../../routes/navigation";
import { CarpoolStatusBadge } from "./CarpoolStatusBadge";

export function CarpoolCard({ carpool }: { carpool: Carpool }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const hasJoined = carpool.status !== "cancelled" && carpool.riderIds.includes(user.id);
  return (
    <Card
      className="gap-1"
      onPress={() => navigation.navigate("Carpool", { carpoolId: carpool.id })}
    >
      <Text variant="overline" tone="accent">
        {formatDateTime(carpool.departAt)}
      </Text>
      <Text variant="heading" numberOfLines={3}>{`${carpool.from} → ${carpool.to}`}</Text>
      <View className="flex-row flex-wrap items-center gap-2 pt-1.5">
        <View className="max-w-full grow flex-row items-center gap-2">
          <Avatar name={carpool.authorName} size={28} />
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {carpool.driverId === user.id ? t("hub.carpools.you") : carpool.authorName}
          </Text>
        </View>
        {carpool.isHidden && <Badge tone="warning" label={t("hub.hidden")} />}
        {hasJoined ? (
          <Badge tone="accent" icon="check" label={t("hub.carpools.joined")} />
        ) : (
          <CarpoolStatusBadge carpool={carpool} />
        )}
      </View>
    </Card>
  );
}
