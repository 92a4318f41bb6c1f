import { assignedRoleSchema } from "@foyer/contract/core/roles";
import type { AssignedRole } from "@foyer/contract/core/roles";
import type { User } from "@foyer/contract/profile";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Avatar } from "../../components/graphics/Avatar";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { EmailLine } from "../../components/text/EmailLine";
import { Text } from "../../components/text/Text";
import { useAppNavigation } from "../../routes/navigation";
import { useUsers } from "../../services/users";

function UserRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const roleLabels = user.roles
    .filter((role) => role !== "student")
    .map((role) => t(`admin.roles.${role}`));
  return (
    <ListRow
      leading={<Avatar name={user.displayName || user.email} url={user.photoUrl} />}
      title={user.displayName || t("admin.users.unnamed")}
      onPress={() => navigate("EditUser", { userId: user.id })}
    >
      <EmailLine email={user.email} />
      {roleLabels.length > 0 && (
        <Text variant="captionStrong" tone="accent">
          {roleLabels.join(" · ")}
        </Text>
      )}
    </ListRow>
  );
}

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [role, setRole] = useState<AssignedRole>();
  const query = useUsers({ query: searchText, role });
  const roleOptions = [
    { value: undefined, label: t("common.all") },
    ...assignedRoleSchema.options.map((value) => ({ value, label: t(`admin.roles.${value}`) })),
  ];
  return (
    <Screen title={t("admin.users.title")} isScrollable={false}>
      <PagedList
        query={query}
        isGrouped
        header={
          <>
            <SearchField label={t("admin.users.search")} onSearch={setSearchText} />
            <SegmentedControl options={roleOptions} value={role} onChange={setRole} />
          </>
        }
        empty={{
          icon: "person-search",
          title: t("common.noResults"),
          message: t("admin.users.emptyHint"),
        }}
        renderItem={(user) => <UserRow user={user} />}
      />
    </Screen>
  );
}
