import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/feedback/QueryFallback";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { useEditedMenuDay } from "../../services/menuDays";
import { MenuForm } from "./MenuForm";

export function EditMenuScreen({ route }: ScreenProps<"EditMenu">): ReactElement {
  const { t } = useTranslation();
  const query = useEditedMenuDay(route.params.menuDayId);
  if (query.data) return <MenuForm menuDay={query.data} />;
  return (
    <Screen title={t("calendar.menus.editTitle")}>
      <QueryFallback query={query} />
    </Screen>
  );
}
