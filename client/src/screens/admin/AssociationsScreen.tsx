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
import { useDestructiveAction } from "../../components/overlays/useDestructiveAction";
import { useAssociations, useDeleteAssociation } from "../../services/associations";
import { AssociationSheet } from "./AssociationSheet";

export function AssociationsScreen(): ReactElement {
  const { t } = useTranslation();
  const runDestructiveAction = useDestructiveAction();
  const query = useAssociations();
  const deletion = useDeleteAssociation();
  const [sheet, setSheet] = useState<{ association?: Association }>();

  function deleteAssociation({ id, name }: Association): Promise<void> {
    return runDestructiveAction({
      title: t("admin.associations.deleteTitle", { name }),
      message: t("admin.associations.deleteMessage"),
      onConfirm: () => deletion.mutateAsync({ params: { id } }),
    });
  }

  return (
    <Screen
      title={t("admin.associations.title")}
      onRefresh={query.refetch}
      floatingButton={
        <FloatingButton label={t("admin.associations.newTitle")} onPress={() => setSheet({})} />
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
                onPress={() => setSheet({ association })}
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
      {sheet && (
        <AssociationSheet association={sheet.association} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
