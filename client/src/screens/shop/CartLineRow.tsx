import { getUnitPrice } from "@foyer/contract/pricing";
import type { Product } from "@foyer/contract/products";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";
import { setCartQuantity } from "../../services/cart";
import { getAvailableQuantity, isLineAvailable } from "../../services/cartRules";
import type { CartLine } from "../../services/cartRules";
import { CartStepper } from "./CartStepper";
import { ProductImage } from "./ProductImage";

function ShortageNotice({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const count = getAvailableQuantity(product);
  const unavailableTitle = t(product.active ? "shop.soldOut" : "shop.cart.withdrawn");
  return (
    <Banner
      tone="danger"
      title={count > 0 ? t("shop.onlyLeft", { count }) : unavailableTitle}
      action={{
        label: count > 0 ? t("shop.cart.reduceQuantity", { count }) : t("common.remove"),
        onPress: () => setCartQuantity(product, count),
      }}
    />
  );
}

export function CartLineRow({ line }: { line: CartLine }): ReactElement {
  const { product, qty } = line;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const unitPrice = getUnitPrice(product, useHasRole("member"));
  const isMemberPrice = unitPrice !== product.priceRegular;
  return (
    <View className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <ProductImage product={product} className="h-14 w-14 rounded-xl" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{product.name}</Text>
          <Text variant="caption" tone="muted">
            {t(isMemberPrice ? "shop.cart.memberUnitPrice" : "shop.cart.unitPrice", {
              price: formatMoney(unitPrice),
            })}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
            <CartStepper {...line} />
            <Text variant="heading">{formatMoney(unitPrice * qty)}</Text>
          </View>
        </View>
      </View>
      {!isLineAvailable(line) && <ShortageNotice product={product} />}
    </View>
  );
}
