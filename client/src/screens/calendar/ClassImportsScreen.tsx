import { MAX_ICS_FILE_MEGABYTES, MAX_IMPORTED_SESSIONS } from "@foyer/contract/classImports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { useClassImports, usePickTimetable } from "../../services/classImports";
import { IcsImportError } from "../../services/ics/IcsImportError";
import { getErrorMessage } from "../../services/requestError";
import { ClassImportRow } from "./ClassImportRow";
import { ImportPreviewSheet } from "./ImportPreviewSheet";

export function ClassImportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const query = useClassImports();
  const pickTimetable = usePickTimetable();
  const hasImports = Boolean(query.data?.pages[0]?.items.length);

  function describeError(error: Error): string {
    if (!(error instanceof IcsImportError)) return getErrorMessage(error);
    return t(`calendar.imports.errors.${error.code}`, {
      title: error.entryTitle || t("calendar.untitledClass"),
      maxMegabytes: MAX_ICS_FILE_MEGABYTES,
      maxSessions: formatNumber(MAX_IMPORTED_SESSIONS),
    });
  }

  const footer = (
    <>
      {pickTimetable.error && (
        <Banner
          tone="danger"
          title={t("calendar.imports.failed")}
          message={describeError(pickTimetable.error)}
        />
      )}
      <Button
        icon="upload-file"
        label={t("calendar.imports.chooseFile")}
        isLoading={pickTimetable.isPending}
        isDisabled={!isOnline}
        onPress={() => pickTimetable.mutate()}
      />
    </>
  );

  return (
    <Screen title={t("calendar.imports.title")} isScrollable={false} footer={footer}>
      <PagedList
        query={query}
        isGrouped
        header={hasImports && <Text tone="muted">{t("calendar.imports.updateHint")}</Text>}
        empty={{
          icon: "upload-file",
          title: t("calendar.imports.empty"),
          message: t("calendar.imports.emptyHint"),
        }}
        renderItem={(classImport) => <ClassImportRow classImport={classImport} />}
      />
      {pickTimetable.data && (
        <ImportPreviewSheet preview={pickTimetable.data} onClose={pickTimetable.reset} />
      )}
    </Screen>
  );
}
