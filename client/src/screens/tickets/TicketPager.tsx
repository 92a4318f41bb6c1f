import type { Ticket } from "@foyer/contract/tickets";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";

interface TicketPagerProps {
  tickets: Ticket[];
  ticketId: string;
  onSelect: (ticketId: string) => void;
}

/** One code is on screen at a time, so that a scanner cannot read its neighbour by accident. */
export function TicketPager({
  tickets,
  ticketId,
  onSelect,
}: TicketPagerProps): ReactElement | null {
  const { t } = useTranslation();
  const index = tickets.findIndex(({ id }) => id === ticketId);
  if (index === -1 || tickets.length < 2) return null;

  const previousTicket = tickets[index - 1];
  const nextTicket = tickets[index + 1];
  return (
    <Card isPadded={false} className="flex-row items-center px-1">
      <IconButton
        icon="chevron-left"
        tone="accent"
        label={t("tickets.ticket.previous")}
        isDisabled={!previousTicket}
        onPress={() => previousTicket && onSelect(previousTicket.id)}
      />
      <Text variant="label" aria-live="polite" className="flex-1 text-center">
        {t("tickets.ticket.position", { position: index + 1, total: tickets.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        tone="accent"
        label={t("tickets.ticket.next")}
        isDisabled={!nextTicket}
        onPress={() => nextTicket && onSelect(nextTicket.id)}
      />
    </Card>
  );
}
