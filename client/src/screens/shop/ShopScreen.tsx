import { isAwaitingPickup } from "@foyer/contract/orders";
import { productCategorySchema } from "@foyer/contract/products";
import type { ProductCategory } from "@foyer/contract/products";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { PagedList } from "../../components/lists/PagedList";
import { useCartLines } from "../../services/cart";
import { useMyOrders } from "../../services/orders";
import { useProducts } from "../../services/products";
import { CartBar } from "./CartBar";
import { OrderRow } from "./OrderRow";
import { ProductCard } from "./ProductCard";

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<ProductCategory>();
  const query = useProducts(category);
  const lines = useCartLines();
  const uncollectedOrders = useMyOrders().data?.filter(isAwaitingPickup);
  const categoryOptions = [
    { value: undefined, label: t("common.all") },
    ...productCategorySchema.options.map((value) => ({
      value,
      label: t(`shop.categories.${value}`),
    })),
  ];

  return (
    <Screen
      title={t("shop.title")}
      header="large"
      isScrollable={false}
      footer={lines.length > 0 && <CartBar lines={lines} />}
    >
      <PagedList
        query={query}
        columnCount={2}
        header={
          <>
            <ListGroup>
              {uncollectedOrders?.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </ListGroup>
            <SegmentedControl options={categoryOptions} value={category} onChange={setCategory} />
          </>
        }
        empty={{
          icon: "storefront",
          title: t("shop.empty"),
          message: t(category ? "shop.emptyCategoryHint" : "shop.emptyHint"),
        }}
        renderItem={(product) => <ProductCard product={product} />}
      />
    </Screen>
  );
}
