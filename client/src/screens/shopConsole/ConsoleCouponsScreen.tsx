import type { Coupon } from "@foyer/contract/coupons";
import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import type { ScreenProps } from "../../routes/navigation";
import { useConsoleCoupons } from "../../services/coupons";
import { useServerTime } from "../../services/serverClock";
import { ConsoleList } from "../console/ConsoleList";
import { useCouponSummary } from "../wallet/useCouponSummary";

function ConsoleCouponRow({ coupon, nowMs }: { coupon: Coupon; nowMs: number }): ReactElement {
  const { usedCount, maxUses } = coupon;
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { navigate } = useAppNavigation();
  const summary = useCouponSummary(coupon);
  const isExpired = Date.parse(coupon.expiresAt) <= nowMs;
  return (
    <ListRow
      icon="local-offer"
      title={coupon.code}
      subtitle={summary}
      badge={
        (isExpired || usedCount >= maxUses) && (
          <Badge label={t(isExpired ? "shop.coupons.expired" : "shop.coupons.usedUp")} />
        )
      }
      onPress={() => navigate("EditCoupon", { couponId: coupon.id })}
    >
      <Text variant="caption" tone="muted">
        {t("shop.coupons.usage", { usedCount, maxUses, date: formatShortDate(coupon.expiresAt) })}
      </Text>
    </ListRow>
  );
}

export function ConsoleCouponsScreen({ navigation }: ScreenProps<"ConsoleCoupons">): ReactElement {
  const { t } = useTranslation();
  const query = useConsoleCoupons();
  const nowMs = useServerTime(millisecondsInMinute);
  return (
    <ConsoleList
      title={t("shop.coupons.title")}
      createLabel={t("shop.coupons.newTitle")}
      onCreate={() => navigation.navigate("NewCoupon")}
      query={query}
      empty={{
        icon: "local-offer",
        title: t("shop.coupons.empty"),
        message: t("shop.coupons.emptyHint"),
      }}
      renderItem={(coupon) => <ConsoleCouponRow coupon={coupon} nowMs={nowMs} />}
    />
  );
}
