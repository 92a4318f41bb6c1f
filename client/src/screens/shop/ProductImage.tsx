import type { Product, ProductCategory } from "@foyer/contract/products";
import type { ReactElement } from "react";
import { Cover } from "../../components/graphics/Cover";
import type { IconName } from "../../components/graphics/Icon";

const CATEGORY_ICONS: Record<ProductCategory, IconName> = {
  snack: "cookie",
  drink: "local-cafe",
  merch: "checkroom",
};

export function ProductImage({
  product,
  className,
}: {
  product: Product;
  className: string;
}): ReactElement {
  return (
    <Cover
      url={product.imageUrl}
      seed={product.id}
      icon={CATEGORY_ICONS[product.category]}
      className={className}
    />
  );
}
