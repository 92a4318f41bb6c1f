import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";

export function AddClassButton({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openActionMenu } = useOverlays();

  function openMenu(): void {
    openActionMenu({
      title: t("calendar.addClasses"),
      actions: [
        {
          label: t("calendar.classForm.addByHand"),
          icon: "edit-calendar",
          onPress: () => navigation.navigate("NewClass", { date }),
        },
        {
          label: t("calendar.imports.open"),
          icon: "upload-file",
          onPress: () => navigation.navigate("ClassImports"),
        },
      ],
    });
  }

  return <FloatingButton label={t("calendar.addClasses")} onPress={openMenu} />;
}
