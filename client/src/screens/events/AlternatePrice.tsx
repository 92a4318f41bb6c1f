import type { UnionEvent } from "@foyer/contract/events";
import { getUnitPrice } from "@foyer/contract/pricing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";

/** The price that does not apply to this user: regular for a member, and the reverse. */
export function AlternatePrice({ event }: { event: UnionEvent }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isMember = useHasRole("member");
  if (event.priceMember === event.priceRegular) return null;

  const price = formatPrice(getUnitPrice(event, !isMember));
  return (
    <Text variant="caption" tone="muted">
      {t(isMember ? "tickets.events.regularPrice" : "tickets.events.memberPrice", { price })}
    </Text>
  );
}
