import { createMediaItemSchema, FILE_KINDS_BY_MEDIA_TYPE } from "@foyer/contract/mediaItems";
import type { MediaItem } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { DiscardDraftButton } from "../../components/forms/DiscardDraftButton";
import { FormDeleteButton } from "../../components/forms/FormDeleteButton";
import { FormScreen } from "../../components/forms/FormScreen";
import { ImageField } from "../../components/forms/ImageField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";
import {
  toMediaItemInput,
  useDeleteMediaItem,
  useSaveMediaItem,
} from "../../services/mediaConsole/items";
import { useServerTime } from "../../services/serverClock";
import { MarkdownField } from "./MarkdownField";
import { MediaFileField } from "./MediaFileField";
import { MediaTypeControl } from "./MediaTypeControl";
import { VideoFields } from "./VideoFields";

const CLOCK_INTERVAL_MS = 30_000;

export function MediaItemForm({ item }: { item?: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const saveItem = useSaveMediaItem(item);
  const deleteItem = useDeleteMediaItem();
  const form = useSchemaForm({
    schema: createMediaItemSchema,
    defaultValues: toMediaItemInput(item),
    // A stored draft of an edit could later overwrite a colleague's newer version.
    draftName: item ? undefined : "mediaItem",
    onSubmit: (values) => saveItem.mutateAsync(values),
    onSuccess({ isScheduled }) {
      const creationKey = isScheduled ? "mediaConsole.scheduled" : "mediaConsole.published";
      showToast(t(item ? "common.saved" : creationKey));
      navigation.goBack();
    },
  });
  const [type, publishedAt] = useWatch({ control: form.control, name: ["type", "publishedAt"] });
  const isFuture = Date.parse(publishedAt ?? "") > useServerTime(CLOCK_INTERVAL_MS);
  const createLabel = t(isFuture ? "mediaConsole.schedule" : "mediaConsole.publish");
  const fileKind = FILE_KINDS_BY_MEDIA_TYPE[type];

  return (
    <FormScreen
      form={form}
      title={t(item ? "mediaConsole.edit" : "mediaConsole.create")}
      submitLabel={item ? t("common.save") : createLabel}
      actions={form.draftName && <DiscardDraftButton draftName={form.draftName} />}
    >
      {!item && <MediaTypeControl form={form} type={type} />}
      {fileKind && <MediaFileField key={fileKind} form={form} kind={fileKind} savedFile={item} />}
      <TextField form={form} name="title" label={t("mediaConsole.fields.title")} />
      {type === "video" && <VideoFields form={form} />}
      {type === "article" && <MarkdownField form={form} />}
      {(type === "podcast" || type === "video") && (
        <TextField
          form={form}
          name="body"
          label={t(`mediaConsole.bodyLabels.${type}`)}
          hint={t(`mediaConsole.bodyHints.${type}`)}
          isMultiline
        />
      )}
      <ImageField
        form={form}
        name="coverFileId"
        label={t("mediaConsole.fields.cover")}
        hint={t(`mediaConsole.coverHints.${type}`)}
        initialUrl={item?.coverUrl}
        shape={fileKind ? "square" : "wide"}
      />
      <SwitchField
        form={form}
        name="featured"
        label={t("mediaConsole.fields.featured")}
        hint={t("mediaConsole.fields.featuredHint")}
      />
      <DateTimeField
        form={form}
        name="publishedAt"
        label={t("mediaConsole.fields.publishedAt")}
        hint={item?.isScheduled === false ? undefined : t("mediaConsole.fields.publishedAtHint")}
        isClearable
      />
      {item && (
        <FormDeleteButton
          form={form}
          label={t("common.delete")}
          confirmTitle={t("mediaConsole.deleteTitle", { title: item.title })}
          confirmMessage={t("mediaConsole.deleteMessage")}
          onDelete={() => deleteItem.mutateAsync({ params: { id: item.id } })}
        />
      )}
    </FormScreen>
  );
}
