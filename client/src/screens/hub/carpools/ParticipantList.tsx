import type { Carpool } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../../adapters/useAdapters";
import { IconButton } from "../../../components/buttons/IconButton";
import { ListGroup } from "../../../components/lists/ListGroup";
import { ListRow } from "../../../components/lists/ListRow";
import { useCurrentUser } from "../../../providers/session";

export function ParticipantList({ participants }: Pick<Carpool, "participants">): ReactElement {
  const { t } = useTranslation();
  const { composeMail } = useAdapters();
  const user = useCurrentUser();
  return (
    <ListGroup title={t("hub.carpools.participants")}>
      {participants.map(({ id, displayName, email }) => (
        <ListRow
          key={id}
          title={id === user.id ? t("hub.carpools.you") : displayName}
          subtitle={email}
          trailing={
            id !== user.id &&
            email !== null && (
              <IconButton
                icon="mail"
                tone="accent"
                label={t("hub.carpools.writeTo", { name: displayName })}
                onPress={() => composeMail(email)}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
