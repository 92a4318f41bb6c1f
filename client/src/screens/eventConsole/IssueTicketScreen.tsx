import type { StaffPaymentMethod } from "@foyer/contract/checkout";
import { hasRole } from "@foyer/contract/core/roles";
import type { UnionEvent } from "@foyer/contract/events";
import { getUnitPrice } from "@foyer/contract/pricing";
import type { User } from "@foyer/contract/profile";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { Badge } from "../../components/feedback/Badge";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Avatar } from "../../components/graphics/Avatar";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { EmailLine } from "../../components/text/EmailLine";
import { PagedList } from "../../components/lists/PagedList";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useIssueTicket } from "../../services/eventConsole";
import { useEvent } from "../../services/events";
import { useUsers } from "../../services/users";

export function IssueTicketScreen({ route, navigation }: ScreenProps<"IssueTicket">): ReactElement {
  const { t } = useTranslation();
  const { openActionMenu, showToast } = useOverlays();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState("");
  // The screen closes after a sale, so a second request for one student is always a retry.
  const [idempotencyKey] = useState(randomUUID);
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const usersQuery = useUsers({ query: searchText });
  const issueMutation = useIssueTicket();

  async function issueTicket(user: User, paymentMethod: StaffPaymentMethod): Promise<void> {
    await issueMutation.mutateAsync({
      params: { id: eventId },
      body: { userId: user.id, paymentMethod, idempotencyKey },
    });
    showToast(t("eventConsole.issue.done", { name: user.displayName || user.email }));
    if (navigation.isFocused()) navigation.goBack();
  }

  function choosePaymentMethod(event: UnionEvent, user: User): void {
    const amount = formatMoney(getUnitPrice(event, hasRole(user, "member")));
    openActionMenu({
      title: t("eventConsole.issue.ticketFor", { name: user.displayName || user.email }),
      actions: [
        {
          label: t("eventConsole.issue.cash", { amount }),
          icon: "payments",
          onPress: () => issueTicket(user, "cash"),
        },
        {
          label: t("eventConsole.issue.guest"),
          icon: "card-giftcard",
          onPress: () => issueTicket(user, "guest"),
        },
      ],
    });
  }

  return (
    <Screen title={t("eventConsole.issue.title")} isScrollable={false}>
      <ScreenState query={eventQuery}>
        {(event) => (
          <PagedList
            isGrouped
            query={usersQuery}
            header={
              <SearchField
                autoFocus
                label={t("eventConsole.searchByName")}
                onSearch={setSearchText}
              />
            }
            empty={{
              icon: "person-search",
              title: t("common.noResults"),
              message: t("eventConsole.issue.emptyHint"),
            }}
            renderItem={(user) => (
              <ListRow
                title={user.displayName || user.email}
                leading={<Avatar name={user.displayName || user.email} url={user.photoUrl} />}
                badge={
                  hasRole(user, "member") && <Badge label={t("common.member")} tone="success" />
                }
                hasChevron={false}
                isDisabled={issueMutation.isPending}
                onPress={() => choosePaymentMethod(event, user)}
              >
                <EmailLine email={user.email} />
              </ListRow>
            )}
          />
        )}
      </ScreenState>
    </Screen>
  );
}
