import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "../../components/buttons/ShortcutCard";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import { useSchool } from "../../services/school";
import { useServerTime } from "../../services/serverClock";
import { useMyTickets } from "../../services/tickets";
import { findTonightTicket } from "../../services/ticketSelectors";

export function TonightBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const { data: tickets = [] } = useMyTickets();
  const ticket = findTonightTicket(
    tickets,
    useServerTime(millisecondsInMinute),
    useSchool().timeZone,
  );
  if (!ticket) return null;

  return (
    <ShortcutCard
      variant="filled"
      icon="qr-code-2"
      title={t("tickets.ticket.tonight")}
      subtitle={`${ticket.event.title} · ${formatTime(ticket.event.startsAt)}`}
      onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
    />
  );
}
