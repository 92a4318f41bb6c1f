import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useFormatters } from "../../formatting/useFormatters";
import { getRemainingSeconds } from "../../services/checkout/pendingCheckouts";
import type { CheckoutSession } from "../../services/checkout/useCheckout";
import { getErrorMessage } from "../../services/requestError";

interface CheckoutNoticeProps {
  session: CheckoutSession;
  hasChosenToWait: boolean;
}

export function CheckoutNotice({
  session,
  hasChosenToWait,
}: CheckoutNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const { checkout, phase, paymentAttempt, error, nowMs } = session;

  function describeFailure(): string | null {
    if (error) return getErrorMessage(error);
    return paymentAttempt === "incomplete" ? t("tickets.checkout.incomplete") : null;
  }

  function describeDeadline(): string | null {
    if (!checkout) return null;
    const countdown = formatCountdown(getRemainingSeconds(checkout, nowMs));
    if (checkout.kind !== "ticket") return t("tickets.checkout.payableFor", { countdown });
    return t("tickets.checkout.reservedFor", { countdown, count: checkout.ticketIds.length });
  }

  const failure = describeFailure();
  if (phase === "verifying") {
    return (
      <Banner
        tone="accent"
        icon="sync"
        title={t("tickets.checkout.verifying")}
        message={error ? t("tickets.checkout.verifyingHint") : null}
      />
    );
  }
  if (phase === "waiting") {
    const isWaiting = hasChosenToWait || checkout?.total === 0;
    return (
      <>
        {failure && <Banner tone="danger" title={failure} />}
        <Banner
          tone="warning"
          icon="hourglass-top"
          title={t("tickets.checkout.contested")}
          message={t(isWaiting ? "tickets.checkout.waitingHint" : "tickets.checkout.contestedHint")}
        />
      </>
    );
  }

  const deadline = describeDeadline();
  if (failure) return <Banner tone="danger" title={failure} message={deadline} />;
  if (hasChosenToWait)
    return <Banner tone="success" title={t("tickets.checkout.released")} message={deadline} />;
  return deadline ? <Banner tone="accent" icon="timer" title={deadline} /> : null;
}
