import type { Refund } from "@foyer/contract/payments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ValueRow } from "../../components/layout/ValueRow";
import { PagedList } from "../../components/lists/PagedList";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useFailingRefunds, useRetryRefund } from "../../services/eventConsole";

function RefundCard({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTimestamp } = useFormatters();
  const { showToast } = useOverlays();
  const retryMutation = useRetryRefund();

  async function retryRefund(): Promise<void> {
    const { completedAt } = await retryMutation.mutateAsync({ params: { id: refund.id } });
    showToast(
      t(
        completedAt
          ? "eventConsole.failingRefunds.sent"
          : "eventConsole.failingRefunds.failedAgain",
      ),
    );
  }

  return (
    <Card className="gap-2">
      <ValueRow
        isStrong
        label={refund.displayName || t("scanner.deletedAccount")}
        value={formatMoney(refund.amount)}
      />
      <Text tone="muted">{refund.title}</Text>
      <Banner
        tone="danger"
        title={t("eventConsole.failingRefunds.attempts", {
          count: refund.attemptCount,
          time: formatTimestamp(refund.createdAt),
        })}
        message={refund.lastError ?? undefined}
      />
      {refund.paymentId && (
        <Text selectable variant="caption" tone="muted">
          {t("eventConsole.failingRefunds.reference", { reference: refund.paymentId })}
        </Text>
      )}
      <Button
        key={refund.id}
        label={t("eventConsole.failingRefunds.retry")}
        variant="tonal"
        size="small"
        onPress={retryRefund}
      />
    </Card>
  );
}

export function FailingRefundsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFailingRefunds();
  return (
    <Screen title={t("eventConsole.failingRefunds.title")} isScrollable={false}>
      <PagedList
        query={query}
        empty={{
          icon: "task-alt",
          title: t("eventConsole.failingRefunds.empty"),
          message: t("eventConsole.failingRefunds.emptyHint"),
        }}
        renderItem={(refund) => <RefundCard refund={refund} />}
      />
    </Screen>
  );
}
