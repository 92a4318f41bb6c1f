import { MAX_FILE_MEGABYTES } from "@foyer/contract/files";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { useField } from "../../components/forms/useField";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import { Cover } from "../../components/graphics/Cover";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useFormatters } from "../../formatting/useFormatters";
import { getFormDraft, saveFormDraft } from "../../services/formDrafts";
import type { DocumentDetails } from "../../services/formDrafts";
import type { MediaItemInput } from "../../services/mediaConsole/items";
import { useDocumentUpload } from "../../services/mediaConsole/useDocumentUpload";
import type { DocumentKind } from "../../services/mediaConsole/useDocumentUpload";
import { UploadProgress } from "./UploadProgress";

interface MediaFileFieldProps {
  form: SchemaForm<MediaItemInput>;
  kind: DocumentKind;
  savedFile?: DocumentDetails;
}

export function MediaFileField({ form, kind, savedFile = {} }: MediaFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, formatFileSize } = useFormatters();
  const { value: fileId, setValue, error } = useField<MediaItemInput, string>(form, "fileId");
  const [details, setDetails] = useState(getFormDraft(form.draftName).document ?? savedFile);
  const upload = useDocumentUpload(kind, form.trackUpload, (file, fileName) => {
    const document = { ...file, fileName, fileSize: file.size, coverUrl: file.thumbnailUrl };
    setDetails(document);
    saveFormDraft(form.draftName, { document });
    setValue(file.id);
    if (form.getValues("title").trim()) return;
    const title = file.title ?? fileName.replace(/\.\w+$/, "").replaceAll("_", " ");
    form.setValue("title", title, { shouldDirty: true, shouldValidate: true });
  });

  function renderContent(): ReactElement {
    if (upload.isUploading) return <UploadProgress upload={upload} />;
    if (!fileId) {
      return (
        <Button
          variant="secondary"
          icon="upload-file"
          label={t("mediaConsole.file.choose")}
          onPress={upload.pickDocument}
        />
      );
    }
    const measures = [
      details.durationSec && formatCountdown(details.durationSec),
      details.pageCount && t("media.pages", { count: details.pageCount }),
      details.fileSize && formatFileSize(details.fileSize),
    ];
    return (
      <ListGroup>
        <ListRow
          title={details.fileName ?? t("mediaConsole.file.current")}
          subtitle={measures.filter(Boolean).join(" · ")}
          leading={
            <Cover
              url={details.coverUrl}
              seed={fileId}
              icon="graphic-eq"
              className={kind === "pdf" ? "h-20 w-14 rounded-md" : "h-14 w-14 rounded-xl"}
            />
          }
          trailing={
            <IconButton
              icon="upload-file"
              tone="accent"
              label={t("mediaConsole.file.replace")}
              onPress={upload.pickDocument}
            />
          }
        />
      </ListGroup>
    );
  }

  return (
    <View className="gap-2">
      <FieldFrame
        label={t(`mediaConsole.file.labels.${kind}`)}
        hint={t(`mediaConsole.file.hints.${kind}`, { maximum: MAX_FILE_MEGABYTES[kind] })}
        error={upload.isUploading ? undefined : (upload.failure?.message ?? error)}
      >
        {renderContent()}
      </FieldFrame>
      {upload.failure?.retryUpload && (
        <Button
          variant="tonal"
          size="small"
          icon="refresh"
          label={t("common.retry")}
          onPress={upload.failure.retryUpload}
        />
      )}
    </View>
  );
}
