import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useUpcomingEvents } from "../../services/events";
import { PendingCheckoutBanner } from "../checkout/PendingCheckoutBanner";
import { TonightBanner } from "../tickets/TonightBanner";
import { EventCard } from "./EventCard";

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useUpcomingEvents();
  return (
    <Screen title={t("tickets.events.title")} header="large" isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <TonightBanner />
            <PendingCheckoutBanner />
          </>
        }
        empty={{
          icon: "confirmation-number",
          title: t("tickets.events.empty"),
          message: t("tickets.events.emptyHint"),
        }}
        renderItem={(event) => <EventCard event={event} />}
      />
    </Screen>
  );
}
