import type { ListedCoupon } from "@foyer/contract/coupons";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";

/** Returns what `coupon` gives, for example "10% off in the shop". */
export function useCouponSummary({ kind, value, scope }: ListedCoupon): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const discount = kind === "percent" ? t("shop.coupon.percent", { value }) : formatMoney(value);
  return t(`shop.coupon.summaries.${scope}`, { discount });
}
