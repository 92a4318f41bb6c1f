import type { ListedCoupon, WalletCoupon } from "@foyer/contract/coupons";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { ValueRow } from "../../components/layout/ValueRow";
import { ListRow } from "../../components/lists/ListRow";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import { useCouponSummary } from "./useCouponSummary";

export function CouponRow({
  coupon,
}: {
  coupon: ListedCoupon & Partial<WalletCoupon>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const summary = useCouponSummary(coupon);
  const [isOpen, setIsOpen] = useState(false);
  const isForEvents = coupon.scope === "events";

  function openCouponTab(): void {
    setIsOpen(false);
    navigation.popTo("Tabs", { screen: isForEvents ? "Events" : "Shop" });
  }

  return (
    <>
      <ListRow
        icon="local-offer"
        title={summary}
        subtitle={[coupon.code, coupon.partnerName].filter(Boolean).join(" · ")}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={summary}
        footer={
          <Button
            label={t(isForEvents ? "shop.wallet.browseEvents" : "shop.browse")}
            onPress={openCouponTab}
          />
        }
      >
        <View className="gap-1 rounded-card border border-dashed border-accent bg-accent-soft p-5">
          <Text variant="title" tone="accent" selectable className="text-center">
            {coupon.code}
          </Text>
          <Text variant="caption" className="text-center">
            {t("shop.coupon.hint")}
          </Text>
        </View>
        <View>
          <ValueRow label={t("shop.coupon.expiresAt")} value={formatDateTime(coupon.expiresAt)} />
          <ValueRow
            label={t("shop.coupon.audience")}
            value={t(coupon.membersOnly ? "shop.coupon.members" : "shop.coupon.everyone")}
          />
          {coupon.partnerName ? (
            <ValueRow label={t("shop.coupon.partner")} value={coupon.partnerName} />
          ) : null}
        </View>
      </BottomSheet>
    </>
  );
}
