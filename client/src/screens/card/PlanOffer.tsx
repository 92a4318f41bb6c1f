import type { MembershipPlan } from "@foyer/contract/membershipPlans";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/graphics/Icon";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useDateRangeFormatter } from "../../formatting/useDateRangeFormatter";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { useAppNavigation } from "../../routes/navigation";

export function PlanOffer({
  plan,
  isRenewal,
}: {
  plan: MembershipPlan;
  isRenewal: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const { navigate } = useAppNavigation();
  const isOnline = useIsOnline();
  const actionLabel = t(isRenewal ? "shop.card.renew" : "shop.card.becomeMember");
  return (
    <Card className="gap-3.5">
      <View className="gap-0.5">
        <Text variant="heading">{plan.name}</Text>
        <Text variant="caption" tone="muted">
          {formatDateRange(plan.validFrom, plan.validTo)}
        </Text>
      </View>
      <Text variant="display">{formatPrice(plan.price)}</Text>
      {plan.benefits.map((benefit, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Icon name="check-circle" size={20} tone="success" />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
      <Button
        label={isOnline ? actionLabel : t("common.offline")}
        isDisabled={!isOnline}
        onPress={() => navigate("Checkout", { request: { kind: "membership", planId: plan.id } })}
      />
    </Card>
  );
}
