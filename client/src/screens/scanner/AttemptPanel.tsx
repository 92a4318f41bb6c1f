import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Spinner } from "../../components/feedback/Spinner";
import { ResultPanel } from "../../components/scanner/ResultPanel";
import { getErrorMessage } from "../../services/requestError";
import { isTransientError } from "../../services/retryRequest";
import { dismissAttempt, submitScan, useScanSession } from "../../services/scanSession";
import { AnswerPanel } from "./AnswerPanel";

/** The lower half of the Scanner. Only an answer from the server is shown in a result's colour. */
export function AttemptPanel({
  onSelectEvent,
}: {
  onSelectEvent: (eventId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { attempt, eventId } = useScanSession();
  const dismissLink = { label: t("scanner.scanNext"), onPress: dismissAttempt };

  switch (attempt?.status) {
    case undefined:
      return (
        <ResultPanel
          title={t("scanner.idle")}
          message={t(eventId ? "scanner.idleHint" : "scanner.idleHintWithoutEvent")}
        />
      );
    case "pending":
    case "retrying":
      return (
        <ResultPanel
          graphic={<Spinner size="large" />}
          title={t("scanner.pending")}
          message={attempt.status === "retrying" ? t("scanner.retrying") : undefined}
        />
      );
    case "failed":
      return (
        <ResultPanel
          icon="sync-problem"
          title={t("scanner.failed")}
          message={
            isTransientError(attempt.error)
              ? t("scanner.failedHint")
              : getErrorMessage(attempt.error)
          }
          button={{ label: t("common.retry"), onPress: () => void submitScan(attempt.target) }}
        />
      );
    case "reverted":
      return (
        <ResultPanel
          icon="undo"
          title={t("scanner.reverted")}
          holderName={attempt.scan.holderName}
          message={t("scanner.revertedHint")}
          link={dismissLink}
        />
      );
    case "collected":
      return (
        <ResultPanel
          variant="valid"
          title={t("scanner.collected")}
          holderName={attempt.scan.holderName}
          link={dismissLink}
        />
      );
    case "answered": {
      const { ticket, reason } = attempt.scan;
      if (!ticket || reason !== "event_required")
        return <AnswerPanel key={attempt.scanId} scan={attempt.scan} hasEvent={Boolean(eventId)} />;
      return (
        <ResultPanel
          icon="confirmation-number"
          title={t("scanner.ticketFor", { title: ticket.eventTitle })}
          message={t("scanner.reasons.event_required")}
          button={{
            label: t("scanner.selectThisEvent"),
            onPress: () => {
              onSelectEvent(ticket.eventId);
              void submitScan(attempt.target);
            },
          }}
        />
      );
    }
  }
}
