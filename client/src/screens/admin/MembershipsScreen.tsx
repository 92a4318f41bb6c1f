import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { ListRow } from "../../components/lists/ListRow";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useMemberships } from "../../services/memberships";
import { MembershipBadge } from "../card/MembershipBadge";
import { ConsoleList } from "../console/ConsoleList";

export function MembershipsScreen({ navigation }: ScreenProps<"ConsoleMemberships">): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const query = useMemberships(searchText);
  return (
    <ConsoleList
      title={t("admin.memberships.title")}
      createLabel={t("admin.memberships.grantTitle")}
      onCreate={() => navigation.navigate("ConsoleUsers")}
      query={query}
      header={<SearchField label={t("admin.users.search")} onSearch={setSearchText} />}
      isSearching={searchText !== ""}
      empty={{
        icon: "badge",
        title: t("admin.memberships.empty"),
        message: t("admin.memberships.emptyHint"),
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
  );
}
