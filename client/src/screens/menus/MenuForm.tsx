import { MEALS, menuDayInputSchema } from "@foyer/contract/menuDays";
import type { MenuDay } from "@foyer/contract/menuDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "../../components/forms/DateField";
import { FormDeleteButton } from "../../components/forms/FormDeleteButton";
import { FormScreen } from "../../components/forms/FormScreen";
import { LineListField } from "../../components/forms/LineListField";
import { TextField } from "../../components/forms/TextField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useDeleteMenuDay, useSaveMenuDay } from "../../services/menuDays";
import { useToday } from "../../services/useToday";

export function MenuForm({ menuDay }: { menuDay?: MenuDay }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveMenuDay = useSaveMenuDay(menuDay);
  const deleteMenuDay = useDeleteMenuDay();
  const form = useSchemaForm({
    schema: menuDayInputSchema,
    defaultValues: menuDay ?? { date: today, venue: "", lunch: [], dinner: [] },
    onSubmit: (input) => saveMenuDay.mutateAsync(input),
    onSuccess: useCloseSavedForm(),
  });

  return (
    <FormScreen
      form={form}
      title={t(menuDay ? "calendar.menus.editTitle" : "calendar.menus.newTitle")}
      submitLabel={t("common.save")}
    >
      <DateField form={form} name="date" label={t("calendar.menus.date")} />
      <TextField form={form} name="venue" label={t("calendar.menus.venue")} />
      {MEALS.map((meal) => (
        <LineListField
          key={meal}
          form={form}
          name={meal}
          label={t(`calendar.menus.${meal}`)}
          hint={t("calendar.menus.dishesHint")}
        />
      ))}
      {menuDay && (
        <FormDeleteButton
          form={form}
          label={t("calendar.menus.delete")}
          confirmTitle={t("calendar.menus.deleteTitle")}
          confirmMessage={t("calendar.menus.deleteMessage")}
          onDelete={() => deleteMenuDay.mutateAsync({ params: { id: menuDay.id } })}
        />
      )}
    </FormScreen>
  );
}
