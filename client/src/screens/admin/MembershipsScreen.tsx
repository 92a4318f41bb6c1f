import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { SearchField } from "../../components/controls/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useMemberships } from "../../services/memberships";
import { MembershipBadge } from "../card/MembershipBadge";

export function MembershipsScreen({ navigation }: ScreenProps<"ConsoleMemberships">): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const query = useMemberships(searchText);
  return (
    <Screen
      title={t("admin.memberships.title")}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t("admin.memberships.grantTitle")}
          onPress={() => navigation.navigate("ConsoleUsers")}
        />
      }
    >
      <PagedList
        query={query}
        isGrouped
        header={<SearchField label={t("admin.users.search")} onSearch={setSearchText} />}
        empty={{
          icon: "badge",
          title: t(searchText ? "common.noResults" : "admin.memberships.empty"),
          message: t(searchText ? "common.noResultsHint" : "admin.memberships.emptyHint"),
        }}
        renderItem={({ userId, displayName, email, number, validTo, status }) => (
          <ListRow
            title={displayName || (email ?? t("admin.users.deleted"))}
            subtitle={t("admin.memberships.summary", { number, date: formatFullDate(validTo) })}
            badge={<MembershipBadge status={status} />}
            onPress={email ? () => navigation.navigate("EditUser", { userId }) : undefined}
          />
        )}
      />
    </Screen>
  );
}
