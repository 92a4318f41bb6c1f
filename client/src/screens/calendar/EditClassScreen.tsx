import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../components/forms/FormLoader";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableClassSession } from "../../services/classSessions";
import { ClassForm } from "./ClassForm";

export function EditClassScreen({ route }: ScreenProps<"EditClass">): ReactElement {
  const { t } = useTranslation();
  const query = useEditableClassSession(route.params.classSessionId);
  return (
    <FormLoader query={query} title={t("calendar.classForm.editTitle")}>
      {(classSession) => <ClassForm classSession={classSession} />}
    </FormLoader>
  );
}
