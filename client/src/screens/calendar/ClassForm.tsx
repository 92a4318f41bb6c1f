import { classSessionInputSchema } from "@foyer/contract/classSessions";
import type { ClassSession } from "@foyer/contract/classSessions";
import { WEEKDAYS } from "@foyer/contract/core/weekdays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import { FormDeleteButton } from "../../components/forms/FormDeleteButton";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { TimeField } from "../../components/forms/TimeField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useFormatters } from "../../formatting/useFormatters";
import { useDeleteClassSession, useSaveClassSession } from "../../services/classSessions";

interface ClassFormProps {
  /** Without it, the form creates a class from `initialValues`. */
  classSession?: ClassSession;
  initialValues?: Partial<ClassSession>;
}

export function ClassForm({ classSession, initialValues }: ClassFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const saveClassSession = useSaveClassSession(classSession);
  const deleteClassSession = useDeleteClassSession();
  const form = useSchemaForm({
    schema: classSessionInputSchema,
    defaultValues: classSession ?? { title: "", room: "", ...initialValues },
    onSubmit: (input) => saveClassSession.mutateAsync(input),
    onSuccess: useCloseSavedForm(),
  });

  return (
    <FormScreen
      form={form}
      title={t(classSession ? "calendar.classForm.editTitle" : "calendar.classForm.newTitle")}
      submitLabel={t("common.save")}
    >
      <TextField form={form} name="title" label={t("calendar.classForm.title")} />
      <TextField
        form={form}
        name="room"
        label={t("calendar.classForm.room")}
        placeholder={t("common.optional")}
      />
      <ChoiceField
        form={form}
        name="weekday"
        label={t("calendar.classForm.weekday")}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField form={form} name="start" label={t("calendar.classForm.start")} />
        </View>
        <View className="flex-1">
          <TimeField form={form} name="end" label={t("calendar.classForm.end")} />
        </View>
      </View>
      <DateField form={form} name="repeatFrom" label={t("calendar.classForm.repeatFrom")} />
      <DateField
        form={form}
        name="repeatUntil"
        label={t("calendar.classForm.repeatUntil")}
        hint={t("calendar.classForm.repeatHint")}
      />
      {classSession && (
        <FormDeleteButton
          form={form}
          label={t("calendar.classForm.delete")}
          confirmTitle={t("calendar.classForm.deleteTitle")}
          confirmMessage={t("calendar.classForm.deleteMessage")}
          onDelete={() => deleteClassSession.mutateAsync({ params: { id: classSession.id } })}
        />
      )}
    </FormScreen>
  );
}
