import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { Badge } from "../../components/feedback/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useConsoleProducts } from "../../services/products";
import { ConsoleList } from "../console/ConsoleList";
import { ProductImage } from "../shop/ProductImage";
import { StockLabel } from "../shop/StockLabel";

export function ConsoleProductsScreen({
  navigation,
}: ScreenProps<"ConsoleProducts">): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const query = useConsoleProducts(searchText);
  return (
    <ConsoleList
      title={t("shop.products.title")}
      createLabel={t("shop.products.newTitle")}
      onCreate={() => navigation.navigate("NewProduct")}
      query={query}
      header={<SearchField label={t("shop.products.search")} onSearch={setSearchText} />}
      isSearching={searchText !== ""}
      empty={{
        icon: "inventory-2",
        title: t("shop.products.empty"),
        message: t("shop.products.emptyHint"),
      }}
      renderItem={(product) => (
        <ListRow
          leading={<ProductImage product={product} className="h-14 w-14 rounded-xl" />}
          title={product.name}
          subtitle={`${formatPrice(product.priceRegular)} · ${t("shop.memberPrice", { price: formatPrice(product.priceMember) })}`}
          badge={!product.active && <Badge label={t("shop.products.inactive")} />}
          onPress={() => navigation.navigate("EditProduct", { productId: product.id })}
        >
          <StockLabel stock={product.stock} />
        </ListRow>
      )}
    />
  );
}
