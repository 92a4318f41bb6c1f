import { orderQueueStatusSchema } from "@foyer/contract/orders";
import { useState } from "react";
import type { OrderQueueStatus } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useOrderQueue } from "../../services/orders";
import { QueuedOrderCard } from "./QueuedOrderCard";

export function PickupQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OrderQueueStatus>("paid");
  const query = useOrderQueue(status);
  const options = orderQueueStatusSchema.options.map((value) => ({
    value,
    label: t(`shop.queue.${value}.title`),
  }));
  return (
    <Screen title={t("shop.queue.title")} isScrollable={false}>
      <PagedList
        query={query}
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        empty={{
          icon: "shopping-bag",
          title: t(`shop.queue.${status}.empty`),
          message: t(`shop.queue.${status}.emptyHint`),
        }}
        renderItem={(order) => <QueuedOrderCard order={order} />}
      />
    </Screen>
  );
}
