import { toCheckoutRequest } from "@foyer/contract/checkout";
import type { UnionEvent } from "@foyer/contract/events";
import { getUnitPrice } from "@foyer/contract/pricing";
import { useState } from "react";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { QuantityStepper } from "../../components/controls/QuantityStepper";
import { Badge } from "../../components/feedback/Badge";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import { useTicketOffer } from "../../services/ticketOffer";
import { AlternatePrice } from "./AlternatePrice";

export function BuyBar({ event }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const unitPrice = getUnitPrice(event, useHasRole("member"));
  const { restriction, maxQuantity, ownTicket, pendingCheckout } = useTicketOffer(event);
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const quantity = Math.min(chosenQuantity, maxQuantity);

  function openCheckout(): void {
    const request = pendingCheckout
      ? toCheckoutRequest(pendingCheckout)
      : { kind: "ticket" as const, eventId: event.id, qty: quantity };
    navigation.navigate("Checkout", { request });
  }

  function getBuyAction(): ComponentProps<typeof Button> {
    const action = { onPress: openCheckout };
    if (restriction && !pendingCheckout) {
      return {
        ...action,
        label: t(`tickets.events.restrictions.${restriction}`),
        isDisabled: true,
      };
    }
    if (!isOnline) return { ...action, label: t("common.offline"), isDisabled: true };
    if (pendingCheckout) return { ...action, label: t("tickets.events.resume") };
    return { ...action, label: t(ownTicket ? "tickets.events.buyMore" : "tickets.events.buy") };
  }

  const hasStepper = maxQuantity > 1 && !pendingCheckout;
  const canBuyMore = ownTicket !== undefined && (maxQuantity > 0 || pendingCheckout !== undefined);
  const mainAction = ownTicket
    ? {
        label: t("tickets.events.showTicket"),
        onPress: () => navigation.navigate("Ticket", { ticketId: ownTicket.id }),
      }
    : getBuyAction();

  return (
    <>
      {(hasStepper || canBuyMore) && (
        <View className="flex-row items-center gap-3">
          {canBuyMore ? (
            <Button {...getBuyAction()} variant="tonal" size="small" className="flex-1" />
          ) : (
            <Text variant="label" className="flex-1">
              {t("tickets.events.quantity")}
            </Text>
          )}
          {hasStepper && (
            <QuantityStepper
              label={t("tickets.events.quantity")}
              value={quantity}
              max={maxQuantity}
              onChange={setChosenQuantity}
            />
          )}
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="headline">{formatPrice(unitPrice)}</Text>
            {unitPrice !== event.priceRegular && (
              <Badge label={t("common.member")} tone="success" />
            )}
          </View>
          <AlternatePrice event={event} />
        </View>
        <Button {...mainAction} className="min-w-[42%] max-w-[55%]" />
      </View>
    </>
  );
}
