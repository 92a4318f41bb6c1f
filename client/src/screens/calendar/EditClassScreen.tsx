import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "../../components/feedback/QueryFallback";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { useClassSession } from "../../services/classSessions";
import { ClassForm } from "./ClassForm";

export function EditClassScreen({ route }: ScreenProps<"EditClass">): ReactElement {
  const { t } = useTranslation();
  const query = useClassSession(route.params.classSessionId);
  if (query.data) return <ClassForm classSession={query.data} />;
  return (
    <Screen title={t("calendar.classForm.editTitle")}>
      <QueryFallback query={query} />
    </Screen>
  );
}
