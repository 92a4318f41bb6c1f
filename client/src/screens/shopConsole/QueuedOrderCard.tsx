import type { QueuedOrder } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/layout/Card";
import { ValueRow } from "../../components/layout/ValueRow";
import { useDestructiveAction } from "../../components/overlays/useDestructiveAction";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { formatOrderLine } from "../../formatting/formatOrderLine";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import { useMarkOrderReady, useRefundOrder } from "../../services/orders";

export function QueuedOrderCard({ order }: { order: QueuedOrder }): ReactElement {
  const { id, number } = order;
  const { t } = useTranslation();
  const { formatMoney, formatTimestamp } = useFormatters();
  const { showToast } = useOverlays();
  const runDestructiveAction = useDestructiveAction();
  const { navigate } = useAppNavigation();
  const readyMutation = useMarkOrderReady();
  const refundMutation = useRefundOrder();
  const name = order.displayName || t("admin.users.deleted");

  async function markReady(): Promise<void> {
    await readyMutation.mutateAsync({ params: { id } });
    showToast(t("shop.queue.markedReady", { number }));
  }

  function refundOrder(): Promise<void> {
    return runDestructiveAction({
      title: t("shop.queue.refundTitle", { number }),
      message: t("shop.queue.refundMessage", { name, amount: formatMoney(order.total) }),
      confirmLabel: t("shop.queue.refund"),
      successMessage: t("shop.queue.refunded", { number }),
      onConfirm: () => refundMutation.mutateAsync({ params: { id } }),
    });
  }

  return (
    <Card className="gap-3">
      <View>
        <ValueRow
          label={t("shop.order.numberedTitle", { number })}
          value={formatMoney(order.total)}
          isStrong
        />
        <Text
          variant="caption"
          tone="muted"
        >{`${name} · ${formatTimestamp(order.createdAt)}`}</Text>
      </View>
      <View className="gap-1">
        {order.lines.map((line) => (
          <Text key={line.productId}>{formatOrderLine(line)}</Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("shop.queue.refund")}
          variant="dangerTonal"
          size="small"
          className="grow"
          onPress={refundOrder}
        />
        {order.status === "paid" ? (
          <Button
            label={t("shop.queue.markReady")}
            icon="check"
            size="small"
            className="grow-[2]"
            onPress={markReady}
          />
        ) : (
          <Button
            label={t("shop.queue.scan")}
            icon="qr-code-scanner"
            variant="tonal"
            size="small"
            className="grow-[2]"
            onPress={() => navigate("Scanner")}
          />
        )}
      </View>
    </Card>
  );
}
