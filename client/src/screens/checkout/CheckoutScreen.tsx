import { checkoutRequestSchema } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Screen } from "../../components/layout/Screen";
import { useAppNavigation } from "../../routes/navigation";
import type { ScreenProps } from "../../routes/navigation";
import type { CheckoutPhase } from "../../services/checkout/checkoutState";
import { useCheckout } from "../../services/checkout/useCheckout";
import { useNotificationOffer } from "../../services/notifications";
import { CheckoutOutcome } from "./CheckoutOutcome";
import { OpenCheckout } from "./OpenCheckout";

const OPEN_PHASES: CheckoutPhase[] = ["quoted", "reserved", "waiting", "verifying"];

function CheckoutContent({ request }: { request: CheckoutRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const offerNotifications = useNotificationOffer();
  const session = useCheckout(request);
  const { checkout, quote, phase } = session;

  const showPurchase = useEffectEvent(({ ticketIds: [ticketId], orderId }: Checkout) => {
    if (ticketId) navigation.replace("Ticket", { ticketId });
    else if (orderId) navigation.replace("Order", { orderId });
    else navigation.popTo("Card");
    offerNotifications();
  });
  useEffect(() => {
    if (isFocused && checkout?.status === "paid") showPurchase(checkout);
  }, [checkout, isFocused]);

  if (quote && OPEN_PHASES.includes(phase))
    return <OpenCheckout kind={request.kind} quote={quote} session={session} />;
  return (
    <Screen title={t("tickets.checkout.title")}>
      <CheckoutOutcome session={session} />
    </Screen>
  );
}

/** The one checkout for tickets, shop orders and membership. */
export function CheckoutScreen({ route }: ScreenProps<"Checkout">): ReactElement {
  const { t } = useTranslation();
  // A deep link can carry any value, or none.
  const { data: request } = checkoutRequestSchema.safeParse(route.params?.request);
  if (request) return <CheckoutContent key={JSON.stringify(request)} request={request} />;
  return (
    <Screen title={t("tickets.checkout.title")}>
      <StateMessage icon="link-off" title={t("tickets.checkout.invalidLink")} />
    </Screen>
  );
}
