import type { ClassImport } from "@foyer/contract/classImports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { SourceIcon } from "../../components/calendar/SourceIcon";
import { ListRow } from "../../components/lists/ListRow";
import { useDestructiveAction } from "../../components/overlays/useDestructiveAction";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { getTimetableName, useDeleteClassImport } from "../../services/classImports";

export function ClassImportRow({ classImport }: { classImport: ClassImport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const runDestructiveAction = useDestructiveAction();
  const deleteClassImport = useDeleteClassImport();
  const { id, sessionCount, firstStartsAt, lastStartsAt, importedAt } = classImport;
  const name = getTimetableName(classImport);
  const counts = { count: sessionCount, total: formatNumber(sessionCount) };

  function removeImport(): Promise<void> {
    return runDestructiveAction({
      title: t("calendar.imports.removeTitle"),
      message: t("calendar.imports.removeMessage", counts),
      confirmLabel: t("common.remove"),
      successMessage: t("calendar.imports.removed"),
      onConfirm: () => deleteClassImport.mutateAsync({ params: { id } }),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={`${t("calendar.imports.classCount", counts)} · ${formatShortDate(firstStartsAt)} – ${formatShortDate(lastStartsAt)}`}
      leading={<SourceIcon source="class" />}
      trailing={
        <IconButton
          icon="delete-outline"
          tone="danger"
          label={t("calendar.imports.remove", { name })}
          onPress={removeImport}
        />
      }
    >
      <Text variant="caption" tone="muted">
        {t("calendar.imports.importedOn", { date: formatShortDate(importedAt) })}
      </Text>
    </ListRow>
  );
}
