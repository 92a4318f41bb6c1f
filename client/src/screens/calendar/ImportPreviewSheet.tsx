import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useFormatters } from "../../formatting/useFormatters";
import { useImportClasses } from "../../services/classImports";
import type { ImportPreview } from "../../services/classImports";
import { getErrorMessage } from "../../services/requestError";
import { ImportSummary } from "./ImportSummary";

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  onClose: () => void;
}

export function ImportPreviewSheet({ preview, onClose }: ImportPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { showToast } = useOverlays();
  const { mutate, error, isPending, variables } = useImportClasses();
  const { file, replacedImport } = preview;
  const count = file.sessionCount;

  function submitImport(isSeparate: boolean): void {
    mutate(
      { ...file, isSeparate },
      {
        onSuccess: ({ isUpdate }) => {
          onClose();
          showToast(t(isUpdate ? "calendar.imports.updated" : "calendar.imports.imported"));
        },
      },
    );
  }

  const footer = (
    <>
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      <Button
        label={t(replacedImport ? "calendar.preview.update" : "calendar.preview.import")}
        isDisabled={isPending}
        isLoading={isPending && !variables.isSeparate}
        onPress={() => submitImport(false)}
      />
      {replacedImport && (
        <Button
          variant="text"
          label={t("calendar.preview.keepBoth")}
          isDisabled={isPending}
          isLoading={isPending && variables.isSeparate}
          onPress={() => submitImport(true)}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={
        count > 0
          ? t("calendar.preview.found", { count, total: formatNumber(count) })
          : t("calendar.preview.noneFound")
      }
      footer={count > 0 && footer}
    >
      <ImportSummary {...preview} />
    </BottomSheet>
  );
}
