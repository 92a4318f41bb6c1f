import { getUnitPrice } from "@foyer/contract/pricing";
import type { Product } from "@foyer/contract/products";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../components/buttons/Touchable";
import { Icon } from "../../components/graphics/Icon";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";
import { setCartQuantity, useCartQuantity } from "../../services/cart";
import { CartStepper } from "./CartStepper";
import { ProductImage } from "./ProductImage";
import { StockLabel } from "./StockLabel";

function AddButton({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const isSoldOut = product.stock === 0;
  return (
    <Touchable
      aria-label={t("shop.addProduct", { name: product.name })}
      disabled={isSoldOut}
      className={`min-h-11 flex-row items-center justify-center gap-1 rounded-full bg-accent-soft px-2 ${isSoldOut ? "opacity-50" : ""}`}
      onPress={() => setCartQuantity(product, 1)}
    >
      <Icon name="add" size={20} tone="accent" />
      <Text variant="label" tone="accent" className="shrink">
        {t("common.add")}
      </Text>
    </Touchable>
  );
}

export function ProductCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isMember = useHasRole("member");
  const qty = useCartQuantity(product.id);
  return (
    <Card isPadded={false} className="grow">
      <ProductImage product={product} className="aspect-[4/3] w-full" />
      <View className="grow gap-2.5 p-3">
        <View className="grow gap-0.5">
          <Text variant="label" numberOfLines={3}>
            {product.name}
          </Text>
          <StockLabel stock={product.stock} />
        </View>
        <View>
          <Text variant="heading">{formatPrice(getUnitPrice(product, isMember))}</Text>
          {product.priceMember !== product.priceRegular && (
            <Text variant="caption" tone={isMember ? "muted" : "accent"}>
              {t(isMember ? "shop.regularPrice" : "shop.memberPrice", {
                price: formatPrice(getUnitPrice(product, !isMember)),
              })}
            </Text>
          )}
        </View>
        {qty > 0 ? <CartStepper product={product} qty={qty} /> : <AddButton product={product} />}
      </View>
    </Card>
  );
}
