import type { Scan } from "@foyer/contract/scan";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useOverlays } from "../../components/overlays/useOverlays";
import { revertCheckIn } from "../../services/scanSession";

export function UndoButton({ id }: Pick<Scan, "id">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();

  async function handlePress(): Promise<void> {
    await revertCheckIn(id);
    showToast(t("scanner.reverted"));
  }

  return <Button label={t("scanner.undo")} variant="tonal" size="small" onPress={handlePress} />;
}
