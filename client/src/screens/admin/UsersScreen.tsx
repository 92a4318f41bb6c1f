import { assignedRoleSchema, roleSchema } from "@foyer/contract/core/roles";
import type { AssignedRole } from "@foyer/contract/core/roles";
import type { User } from "@foyer/contract/profile";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Badge } from "../../components/feedback/Badge";
import { Avatar } from "../../components/graphics/Avatar";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { useAppNavigation } from "../../routes/navigation";
import { useUsers } from "../../services/users";

function UserRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const highestRole = roleSchema.options.filter((role) => user.roles.includes(role)).at(-1);
  return (
    <ListRow
      leading={<Avatar name={user.displayName || user.email} url={user.photoUrl} />}
      title={user.displayName || t("admin.users.unnamed")}
      subtitle={user.email}
      badge={
        highestRole &&
        highestRole !== "student" && (
          <Badge
            label={t(`admin.roles.${highestRole}`)}
            tone={highestRole === "member" ? "success" : "accent"}
          />
        )
      }
      onPress={() => navigate("EditUser", { userId: user.id })}
    />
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
