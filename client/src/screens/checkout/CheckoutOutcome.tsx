import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Spinner } from "../../components/feedback/Spinner";
import { StateMessage } from "../../components/feedback/StateMessage";
import { useAppNavigation } from "../../routes/navigation";
import type { CheckoutSession } from "../../services/checkout/useCheckout";
import { getErrorMessage, RequestError } from "../../services/requestError";

function isRefusal(error: unknown): boolean {
  return error instanceof RequestError && error.status >= 400 && error.status < 500;
}

/** Replaces the checkout's lines while it loads, when it is refused, and after it has ended. */
export function CheckoutOutcome({ session }: { session: CheckoutSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { checkout, phase, error, startCheckout } = session;
  const closeAction = { label: t("common.close"), onPress: () => navigation.goBack() };
  const reason = t(`tickets.endReasons.${checkout?.endReason ?? "expired"}`);

  if (phase === "refunded") {
    return (
      <StateMessage
        icon="currency-exchange"
        title={t("tickets.checkout.refunded")}
        message={`${reason} ${t("tickets.checkout.refundedHint")}`}
        action={closeAction}
      />
    );
  }
  if (phase === "expired") {
    return (
      <StateMessage
        icon="timer-off"
        title={t("tickets.checkout.expired")}
        message={`${reason} ${t("tickets.checkout.expiredHint")}`}
        action={{ label: t("tickets.checkout.restart"), onPress: startCheckout }}
      />
    );
  }
  if (error && phase !== "paid") {
    const action = isRefusal(error)
      ? closeAction
      : { label: t("common.retry"), onPress: startCheckout };
    return <StateMessage icon="error-outline" title={getErrorMessage(error)} action={action} />;
  }
  if (phase === "cancelled") {
    return (
      <StateMessage
        icon="block"
        title={t("tickets.checkout.cancelled")}
        message={`${reason} ${t("tickets.checkout.cancelHint")}`}
        action={closeAction}
      />
    );
  }
  return (
    <View className="grow items-center justify-center">
      <Spinner size="large" />
    </View>
  );
}
