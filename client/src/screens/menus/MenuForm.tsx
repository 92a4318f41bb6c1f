import { MEALS, menuDayInputSchema } from "@foyer/contract/menuDays";
import type { MenuDay } from "@foyer/contract/menuDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "../../components/forms/DateField";
import { FormDeleteButton } from "../../components/forms/FormDeleteButton";
import { FormScreen } from "../../components/forms/FormScreen";
import { LineListField } from "../../components/forms/LineListField";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";
import { useDeleteMenuDay, useSaveMenuDay } from "../../services/menuDays";

/** Edits `menuDay` if it has an id, and otherwise creates a menu from its values. */
export function MenuForm({ menuDay }: { menuDay: Partial<MenuDay> }): ReactElement {
  const { id, ...values } = menuDay;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const saveMenuDay = useSaveMenuDay(id);
  const deleteMenuDay = useDeleteMenuDay();
  const form = useSchemaForm({
    schema: menuDayInputSchema,
    defaultValues: { venue: "", lunch: [], dinner: [], ...values },
    onSubmit: (input) => saveMenuDay.mutateAsync(input),
    onSuccess: () => {
      showToast(t("common.saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(id ? "calendar.menus.editTitle" : "calendar.menus.newTitle")}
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
      {id !== undefined && (
        <FormDeleteButton
          form={form}
          label={t("calendar.menus.delete")}
          confirmTitle={t("calendar.menus.deleteTitle")}
          confirmMessage={t("calendar.menus.deleteMessage")}
          onDelete={() => deleteMenuDay.mutateAsync({ params: { id } })}
        />
      )}
    </FormScreen>
  );
}
