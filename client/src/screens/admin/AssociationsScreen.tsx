import type { Association } from "@foyer/contract/associations";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { IconButton } from "../../components/buttons/IconButton";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Avatar } from "../../components/graphics/Avatar";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAssociations, useDeleteAssociation } from "../../services/associations";
import { AssociationSheet } from "./AssociationSheet";

export function AssociationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const query = useAssociations();
  const deletion = useDeleteAssociation();
  const [editedAssociation, setEditedAssociation] = useState<Partial<Association>>();

  async function deleteAssociation({ id, name }: Association): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("admin.associations.deleteTitle", { name }),
      message: t("admin.associations.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.mutateAsync({ params: { id } });
  }

  return (
    <Screen
      title={t("admin.associations.title")}
      onRefresh={query.refetch}
      floatingButton={
        <FloatingButton
          label={t("admin.associations.newTitle")}
          onPress={() => setEditedAssociation({})}
        />
      }
    >
      <ScreenState
        query={query}
        isEmpty={(associations) => associations.length === 0}
        empty={{
          icon: "groups",
          title: t("admin.associations.empty"),
          message: t("admin.associations.emptyHint"),
        }}
      >
        {(associations) => (
          <ListGroup>
            {associations.map((association) => (
              <ListRow
                key={association.id}
                leading={<Avatar name={association.name} />}
                title={association.name}
                onPress={() => setEditedAssociation(association)}
                trailing={
                  <IconButton
                    icon="delete-outline"
                    tone="muted"
                    label={t("admin.associations.delete", { name: association.name })}
                    onPress={() => deleteAssociation(association)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </ScreenState>
      {editedAssociation && (
        <AssociationSheet
          association={editedAssociation}
          onClose={() => setEditedAssociation(undefined)}
        />
      )}
    </Screen>
  );
}
