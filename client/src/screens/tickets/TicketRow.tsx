import type { Ticket } from "@foyer/contract/tickets";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Cover } from "../../components/graphics/Cover";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import { TicketStatusBadge } from "./TicketStatusBadge";

export function TicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { event, position, holderTicketCount } = ticket;
  return (
    <ListRow
      title={event.title}
      subtitle={formatDateTime(event.startsAt)}
      leading={<Cover url={event.coverUrl} seed={event.id} className="h-12 w-12 rounded-xl" />}
      badge={<TicketStatusBadge status={ticket.status} />}
      hasChevron={false}
      onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
    >
      {holderTicketCount > 1 && (
        <Text variant="caption" tone="muted">
          {t("tickets.ticket.position", { position, total: holderTicketCount })}
        </Text>
      )}
    </ListRow>
  );
}
