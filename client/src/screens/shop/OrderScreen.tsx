import { isAwaitingPickup } from "@foyer/contract/orders";
import type { Order } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { ScreenState } from "../../components/feedback/ScreenState";
import { QrCode } from "../../components/graphics/QrCode";
import { Card } from "../../components/layout/Card";
import { Divider } from "../../components/layout/Divider";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useOrder } from "../../services/orders";
import { BrightScreen } from "../tickets/BrightScreen";
import { OrderBadge } from "./OrderBadge";
import { OrderReceipt } from "./OrderReceipt";

function PickupCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const hint = t(`shop.order.hints.${order.status}`, {
    time: formatDateTime(order.collectedAt ?? order.createdAt),
  });
  return (
    <Card className="gap-3.5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="headline">{t("shop.order.numberedTitle", { number: order.number })}</Text>
          <OrderBadge status={order.status} />
        </View>
        <Text variant="caption" tone="muted">
          {formatDateTime(order.createdAt)}
        </Text>
      </View>
      <Divider />
      {order.pickupToken && isAwaitingPickup(order) ? (
        <>
          <BrightScreen />
          <QrCode value={order.pickupToken} label={t("shop.order.pickupCode")} maxSize={280} />
          <Text tone="muted" className="text-center">
            {hint}
          </Text>
        </>
      ) : (
        <Text>{hint}</Text>
      )}
    </Card>
  );
}

export function OrderScreen({ route, navigation }: ScreenProps<"Order">): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen title={t("shop.order.title")} onRefresh={query.refetch}>
      <ScreenState query={query} hasTimestamp>
        {(order) => (
          <>
            <PickupCard order={order} />
            <OrderReceipt order={order} />
            {order.status === "pending" && (
              <Button label={t("shop.cart.open")} onPress={() => navigation.replace("Cart")} />
            )}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
