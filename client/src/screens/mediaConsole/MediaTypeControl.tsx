import { mediaTypeSchema } from "@foyer/contract/mediaItems";
import type { MediaType } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import { useOverlays } from "../../components/overlays/useOverlays";
import type { MediaItemInput } from "../../services/mediaConsole/items";

interface MediaTypeControlProps {
  form: SchemaForm<MediaItemInput>;
  type: MediaType;
}

export function MediaTypeControl({ form, type }: MediaTypeControlProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const options = mediaTypeSchema.options.map((value) => ({
    value,
    label: t(`media.typeNames.${value}`),
  }));

  async function confirmSourceRemoval(): Promise<boolean> {
    const { fileId, videoUrl } = form.getValues();
    if (!fileId && !videoUrl && !form.isUploading) return true;
    return requestConfirmation({
      title: t("mediaConsole.changeType.title"),
      message: t("mediaConsole.changeType.message"),
      confirmLabel: t("mediaConsole.changeType.confirm"),
    });
  }

  async function changeType(nextType: MediaType): Promise<void> {
    if (nextType === type || !(await confirmSourceRemoval())) return;
    form.reset({
      ...form.getValues(),
      type: nextType,
      fileId: null,
      videoUrl: "",
      durationSec: null,
    });
  }

  return (
    <SegmentedControl options={options} value={type} onChange={(value) => void changeType(value)} />
  );
}
