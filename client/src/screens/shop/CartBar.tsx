import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import { useCartRefresh } from "../../services/cart";
import { computeCartTotal } from "../../services/cartRules";
import type { CartLine } from "../../services/cartRules";

export function CartBar({ lines }: { lines: CartLine[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { navigate } = useAppNavigation();
  const total = computeCartTotal(lines, useHasRole("member"));
  const itemCount = lines.reduce((count, line) => count + line.qty, 0);
  useCartRefresh();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <View>
        <Text variant="headline">{formatMoney(total)}</Text>
        <Text variant="caption" tone="muted">
          {t("shop.cart.itemCount", { count: itemCount })}
        </Text>
      </View>
      <Button
        label={t("shop.cart.open")}
        icon="shopping-bag"
        className="max-w-full"
        onPress={() => navigate("Cart")}
      />
    </View>
  );
}
