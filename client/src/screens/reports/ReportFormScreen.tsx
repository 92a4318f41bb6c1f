import { createReportSchema } from "@foyer/contract/reports";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import type { ScreenProps } from "../../routes/navigation";
import { useCreateReport } from "../../services/reports";

const SUGGESTED_REASONS = ["spam", "offensive", "misleading", "privacy"] as const;

export function ReportFormScreen({ route, navigation }: ScreenProps<"ReportForm">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const createReport = useCreateReport();
  const form = useSchemaForm({
    schema: createReportSchema,
    defaultValues: { ...route.params, reason: "" },
    onSubmit: (body) => createReport.mutateAsync({ body }),
    onSuccess() {
      showToast(t("feed.report.sent"));
      navigation.goBack();
    },
  });
  const lines = useWatch({ control: form.control, name: "reason" }).split("\n").filter(Boolean);

  function toggleLine(line: string): void {
    const nextLines = lines.includes(line)
      ? lines.filter((other) => other !== line)
      : [...lines, line];
    form.setValue("reason", nextLines.join("\n"), { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <FormScreen
      form={form}
      header="close"
      title={t("feed.report.action")}
      submitLabel={t("feed.report.send")}
    >
      <Text variant="headline">{t("feed.report.question")}</Text>
      <ChipRow>
        {SUGGESTED_REASONS.map((name) => t(`feed.report.reasons.${name}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={lines.includes(reason)}
            onPress={() => toggleLine(reason)}
          />
        ))}
      </ChipRow>
      <TextField
        form={form}
        name="reason"
        isMultiline
        label={t("feed.report.reason")}
        hint={t("feed.report.hint")}
      />
    </FormScreen>
  );
}
