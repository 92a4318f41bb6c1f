import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdapters } from "../../adapters/useAdapters";
import { IconButton } from "../../components/buttons/IconButton";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import type { Upload } from "../../services/uploads";

export function UploadProgress({
  upload,
}: {
  upload: Pick<Upload, "progress" | "cancelUpload">;
}): ReactElement {
  const { t } = useTranslation();
  const { useKeepAwake } = useAdapters();
  // A long upload would be interrupted when the phone locks itself.
  useKeepAwake();
  const percent = Math.floor(upload.progress * 100);
  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <Text variant="label">
          {percent < 100
            ? t("mediaConsole.file.progress", { percent })
            : t("mediaConsole.file.processing")}
        </Text>
        <ProgressBar progress={upload.progress} label={t("common.form.uploading")} />
      </View>
      <IconButton
        icon="close"
        label={t("mediaConsole.file.cancel")}
        onPress={upload.cancelUpload}
      />
    </Card>
  );
}
