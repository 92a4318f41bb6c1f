import type { CardMembership } from "@foyer/contract/card";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../components/graphics/Avatar";
import { Icon } from "../../components/graphics/Icon";
import { QrCode } from "../../components/graphics/QrCode";
import { Card } from "../../components/layout/Card";
import { Divider } from "../../components/layout/Divider";
import { ValueRow } from "../../components/layout/ValueRow";
import { Text } from "../../components/text/Text";
import { useDateRangeFormatter } from "../../formatting/useDateRangeFormatter";
import { useFormatters } from "../../formatting/useFormatters";
import { useCurrentUser } from "../../providers/session";
import { useSchool } from "../../services/school";
import { BrightScreen } from "../tickets/BrightScreen";
import { MembershipBadge } from "./MembershipBadge";

export function MembershipCard({ membership }: { membership: CardMembership }): ReactElement {
  const { status, cardToken, renewedTo } = membership;
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const school = useSchool();
  const user = useCurrentUser();
  const isActive = status === "active";
  const headerTone = isActive ? "onAccent" : "muted";

  return (
    <Card isPadded={false}>
      <View
        className={`flex-row items-center gap-3 p-3.5 ${isActive ? "bg-accent" : "bg-surface-muted"}`}
      >
        <View className="flex-1">
          <Text variant="overline" tone={headerTone}>
            {t("shop.card.heading")}
          </Text>
          <Text variant="heading" tone={headerTone}>
            {school.name}
          </Text>
        </View>
        <Icon name="badge" size={32} tone={headerTone} />
      </View>
      <View className="gap-3.5 p-3.5">
        <View className="flex-row items-center gap-3.5">
          <Avatar name={user.displayName} url={user.photoUrl} size={72} />
          <View className="flex-1 gap-1.5">
            <Text variant="headline">{user.displayName}</Text>
            <MembershipBadge status={status} />
          </View>
        </View>
        <View>
          <ValueRow label={t("shop.card.number")} value={membership.number} />
          <ValueRow
            label={t("shop.card.validity")}
            value={formatDateRange(membership.validFrom, membership.validTo)}
          />
          {renewedTo ? (
            <ValueRow
              label={t("shop.card.renewedTo")}
              value={formatFullDate(renewedTo)}
              tone="success"
            />
          ) : null}
        </View>
        <Divider />
        {isActive && cardToken ? (
          <>
            <BrightScreen />
            <QrCode value={cardToken} label={t("shop.card.code")} maxSize={260} />
          </>
        ) : null}
        <Text variant="caption" tone="muted" className="text-center">
          {t(`shop.card.hints.${status}`)}
        </Text>
      </View>
    </Card>
  );
}
