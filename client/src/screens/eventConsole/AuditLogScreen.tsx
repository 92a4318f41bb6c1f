import type { AuditEntry } from "@foyer/contract/eventStatistics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/graphics/Icon";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useAuditEntries } from "../../services/eventConsole";

const ACTION_ICONS: Record<AuditEntry["action"], IconName> = {
  checked_in: "how-to-reg",
  reverted: "undo",
  issued: "confirmation-number",
  refunded: "assignment-return",
};

export function AuditLogScreen({ route }: ScreenProps<"EventAuditLog">): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const query = useAuditEntries(route.params.eventId);
  return (
    <Screen title={t("eventConsole.auditLog.title")} isScrollable={false}>
      <PagedList
        isGrouped
        query={query}
        getKey={({ action, id }) => `${action}/${id}`}
        empty={{
          icon: "history",
          title: t("eventConsole.auditLog.empty"),
          message: t("eventConsole.auditLog.emptyHint"),
        }}
        renderItem={({ action, holderName, staffName, occurredAt }) => (
          <ListRow
            icon={ACTION_ICONS[action]}
            title={holderName || t("scanner.deletedAccount")}
            subtitle={t(`eventConsole.auditLog.actions.${action}`, {
              name: staffName || t("scanner.deletedAccount"),
            })}
            value={formatTimestamp(occurredAt)}
          />
        )}
      />
    </Screen>
  );
}
