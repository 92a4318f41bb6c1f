import type { Attendee } from "@foyer/contract/attendees";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { PagedList } from "../../components/lists/PagedList";
import { useAttendees } from "../../services/eventConsole";

interface AttendeeListProps {
  eventId: string;
  autoFocus?: boolean;
  renderAttendee: (attendee: Attendee) => ReactElement;
}

export function AttendeeList({
  eventId,
  autoFocus,
  renderAttendee,
}: AttendeeListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const query = useAttendees(eventId, searchText);
  return (
    <PagedList
      isGrouped
      query={query}
      getKey={(attendee) => attendee.ticketId}
      header={
        <SearchField
          label={t("eventConsole.searchByName")}
          autoFocus={autoFocus}
          onSearch={setSearchText}
        />
      }
      empty={
        searchText
          ? { icon: "search-off", title: t("common.noResults"), message: t("common.noResultsHint") }
          : {
              icon: "groups",
              title: t("eventConsole.attendees.empty"),
              message: t("eventConsole.attendees.emptyHint"),
            }
      }
      renderItem={renderAttendee}
    />
  );
}
