import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Icon } from "../../components/graphics/Icon";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import { fetchCardPassUrl, useCard } from "../../services/card";
import { AddToWalletButton } from "../tickets/AddToWalletButton";
import { MembershipCard } from "./MembershipCard";
import { PlanOffer } from "./PlanOffer";

function MembershipPitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 rounded-card bg-accent p-5">
      <Icon name="badge" size={36} tone="onAccent" />
      <Text variant="headline" tone="onAccent">
        {t("shop.card.pitch")}
      </Text>
      <Text tone="onAccent">{t("shop.card.pitchHint")}</Text>
    </View>
  );
}

export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCard();
  return (
    <Screen title={t("shop.card.title")} onRefresh={query.refetch}>
      <ScreenState
        query={query}
        hasTimestamp={Boolean(query.data?.membership)}
        isEmpty={(card) => !card.membership && card.availablePlans.length === 0}
        empty={{
          icon: "badge",
          title: t("shop.card.becomeMember"),
          message: t("shop.card.noPlan"),
        }}
      >
        {({ membership, availablePlans }) => (
          <>
            {membership ? <MembershipCard membership={membership} /> : <MembershipPitch />}
            {membership?.status === "active" && (
              <AddToWalletButton getPassUrl={fetchCardPassUrl} fileName="membership-card.pkpass" />
            )}
            {membership?.status === "expired" && availablePlans.length === 0 && (
              <Banner title={t("shop.card.renew")} message={t("shop.card.noPlan")} />
            )}
            {availablePlans.map((plan) => (
              <PlanOffer key={plan.id} plan={plan} isRenewal={membership !== null} />
            ))}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
