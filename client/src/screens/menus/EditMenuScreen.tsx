import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../components/forms/FormLoader";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableMenuDay } from "../../services/menuDays";
import { MenuForm } from "./MenuForm";

export function EditMenuScreen({ route }: ScreenProps<"EditMenu">): ReactElement {
  const { t } = useTranslation();
  const query = useEditableMenuDay(route.params.menuDayId);
  return (
    <FormLoader query={query} title={t("calendar.menus.editTitle")}>
      {(menuDay) => <MenuForm menuDay={menuDay} />}
    </FormLoader>
  );
}
