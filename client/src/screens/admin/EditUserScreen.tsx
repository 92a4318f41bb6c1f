import { assignedRoleSchema } from "@foyer/contract/core/roles";
import type { User } from "@foyer/contract/profile";
import { userAccessSchema } from "@foyer/contract/users";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { FormLoader } from "../../components/forms/FormLoader";
import { FormScreen } from "../../components/forms/FormScreen";
import { MultiChoiceField } from "../../components/forms/MultiChoiceField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { Avatar } from "../../components/graphics/Avatar";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useCurrentUser } from "../../providers/session";
import type { ScreenProps } from "../../routes/navigation";
import { useAssociations } from "../../services/associations";
import { useEditableUser, useUpdateUserAccess } from "../../services/users";
import { UserMemberships } from "./UserMemberships";

function UserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === user.id;
  const { data: associations = [] } = useAssociations();
  const updateAccess = useUpdateUserAccess(user);
  const form = useSchemaForm({
    schema: userAccessSchema,
    defaultValues: { roles: user.roles, associationIds: user.associationIds },
    onSubmit: (access) => updateAccess.mutateAsync(access),
    onSuccess: useCloseSavedForm(),
  });
  const roles = useWatch({ control: form.control, name: "roles" });
  const roleOptions = assignedRoleSchema.options.map((value) => ({
    value,
    label: t(`admin.roles.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t("admin.users.editTitle")}
      submitLabel={t("admin.users.saveAccess")}
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName || user.email} url={user.photoUrl} size={48} />}
          title={user.displayName || t("admin.users.unnamed")}
          subtitle={user.email}
        />
      </ListGroup>
      <MultiChoiceField
        form={form}
        name="roles"
        label={t("admin.users.roles")}
        hint={t("admin.users.rolesHint")}
        options={roleOptions}
      />
      {isCurrentUser && !roles.includes("admin") && (
        <Banner
          tone="warning"
          title={t("admin.users.selfDemotion")}
          message={t("admin.users.selfDemotionHint")}
        />
      )}
      <MultiChoiceField
        form={form}
        name="associationIds"
        label={t("admin.associations.title")}
        hint={t(
          associations.length > 0
            ? "admin.users.associationsHint"
            : "admin.users.noAssociationsHint",
        )}
        options={associations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <UserMemberships userId={user.id} />
    </FormScreen>
  );
}

export function EditUserScreen({ route }: ScreenProps<"EditUser">): ReactElement {
  const { t } = useTranslation();
  const query = useEditableUser(route.params.userId);
  return (
    <FormLoader query={query} title={t("admin.users.editTitle")}>
      {(user) => <UserForm user={user} />}
    </FormLoader>
  );
}
