import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/text/Text";

const LOW_STOCK_THRESHOLD = 5;

export function StockLabel({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation();
  if (stock > LOW_STOCK_THRESHOLD) {
    return (
      <Text variant="caption" tone="muted">
        {t("shop.inStock", { count: stock })}
      </Text>
    );
  }
  return (
    <Text variant="captionStrong" tone={stock === 0 ? "danger" : "warning"}>
      {stock === 0 ? t("shop.soldOut") : t("shop.onlyLeft", { count: stock })}
    </Text>
  );
}
