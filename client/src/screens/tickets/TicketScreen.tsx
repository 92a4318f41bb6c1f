import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenState } from "../../components/feedback/ScreenState";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { fetchTicketPassUrl, useTicketGroup } from "../../services/tickets";
import { AddToWalletButton } from "./AddToWalletButton";
import { TicketCard } from "./TicketCard";
import { TicketPager } from "./TicketPager";

export function TicketScreen({ route, navigation }: ScreenProps<"Ticket">): ReactElement {
  const { t } = useTranslation();
  const query = useTicketGroup(route.params.ticketId);
  return (
    <Screen title={t("tickets.ticket.title")} onRefresh={query.refetch}>
      <ScreenState query={query} hasTimestamp>
        {({ ticket, soldTickets }) =>
          ticket ? (
            <>
              <TicketPager
                tickets={soldTickets}
                ticketId={ticket.id}
                onSelect={(ticketId) => navigation.setParams({ ticketId })}
              />
              <TicketCard ticket={ticket} />
              {ticket.status === "paid" && (
                <AddToWalletButton
                  getPassUrl={() => fetchTicketPassUrl(ticket.id)}
                  fileName="ticket.pkpass"
                />
              )}
            </>
          ) : (
            <StateMessage
              icon="search-off"
              title={t("tickets.ticket.missing")}
              action={{
                label: t("tickets.ticket.openWallet"),
                onPress: () => navigation.popTo("Wallet"),
              }}
            />
          )
        }
      </ScreenState>
    </Screen>
  );
}
