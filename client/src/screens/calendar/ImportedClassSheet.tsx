import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useItemLabels } from "../../components/calendar/useItemLabels";
import { DetailRow } from "../../components/layout/DetailRow";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import type { ScheduledItem } from "../../services/calendarLayout";

interface ImportedClassSheetProps {
  item: ScheduledItem;
  onClose: () => void;
}

export function ImportedClassSheet({ item, onClose }: ImportedClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLongDate } = useFormatters();
  const { title, period } = useItemLabels(item, item.startDate);

  function openImports(): void {
    onClose();
    navigation.navigate("ClassImports");
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t("calendar.imports.importedClass")}
      footer={<Button variant="tonal" label={t("calendar.imports.manage")} onPress={openImports} />}
    >
      <DetailRow icon="school" title={title} />
      <DetailRow icon="event" title={formatLongDate(item.startDate)} subtitle={period} />
      {item.room ? <DetailRow icon="place" title={item.room} /> : null}
    </BottomSheet>
  );
}
