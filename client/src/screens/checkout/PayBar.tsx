import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { OfflineNotice } from "../../components/feedback/OfflineNotice";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import type { CheckoutSession } from "../../services/checkout/useCheckout";

interface PayBarProps {
  session: CheckoutSession;
  total: number;
  hasChosenToWait: boolean;
  onWait: () => void;
  onPay: () => Promise<void>;
}

export function PayBar({
  session,
  total,
  hasChosenToWait,
  onWait,
  onPay,
}: PayBarProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const amount = useFormatters().formatMoney(total);
  const { phase, checkout } = session;

  function renderButtons(): ReactElement {
    if (total === 0) {
      const isQueued = phase === "waiting" && checkout?.total === 0;
      return (
        <Button
          label={t(isQueued ? "tickets.checkout.waiting" : "common.confirm")}
          isLoading={isQueued}
          isDisabled={!isOnline}
          onPress={onPay}
        />
      );
    }
    if (phase !== "waiting") {
      return (
        <Button
          label={t("tickets.checkout.pay", { amount })}
          icon="lock"
          isLoading={phase === "verifying"}
          isDisabled={!isOnline}
          onPress={onPay}
        />
      );
    }
    return (
      <>
        <Button
          label={t(hasChosenToWait ? "tickets.checkout.waiting" : "tickets.checkout.wait")}
          isLoading={hasChosenToWait}
          onPress={onWait}
        />
        <Button
          label={t("tickets.checkout.payAnyway", { amount })}
          variant="tonal"
          isDisabled={!isOnline}
          onPress={onPay}
        />
      </>
    );
  }

  return (
    <>
      <OfflineNotice />
      {renderButtons()}
    </>
  );
}
