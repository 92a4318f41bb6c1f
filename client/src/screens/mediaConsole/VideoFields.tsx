import { MAX_VIDEO_DURATION_SEC } from "@foyer/contract/mediaItems";
import { secondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ParsedField } from "../../components/forms/ParsedField";
import type { ParseResult } from "../../components/forms/ParsedField";
import { TextField } from "../../components/forms/TextField";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import type { MediaItemInput } from "../../services/mediaConsole/items";

const MAX_MINUTES = MAX_VIDEO_DURATION_SEC / secondsInMinute;

export function VideoFields({ form }: { form: SchemaForm<MediaItemInput> }): ReactElement {
  const { t } = useTranslation();

  function parseMinutes(text: string): ParseResult<number> {
    const minutes = Number(text);
    return Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_MINUTES
      ? { value: minutes * secondsInMinute }
      : { error: t("mediaConsole.fields.durationError", { maximum: MAX_MINUTES }) };
  }

  return (
    <>
      <TextField
        form={form}
        name="videoUrl"
        label={t("mediaConsole.fields.videoUrl")}
        hint={t("mediaConsole.fields.videoUrlHint")}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ParsedField
        form={form}
        name="durationSec"
        label={t("mediaConsole.fields.duration")}
        hint={t("common.optional")}
        keyboardType="number-pad"
        parseText={parseMinutes}
        formatValue={(durationSec) => String(Math.ceil(durationSec / secondsInMinute))}
      />
    </>
  );
}
