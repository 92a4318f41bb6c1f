import type { ScanSummary } from "@foyer/contract/scan";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/graphics/Icon";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useLastScans } from "../../services/scans";
import { UndoButton } from "./UndoButton";
import { getResultKey } from "./useScanText";

const RESULT_ICONS = {
  valid: { name: "check-circle", tone: "success" },
  already_used: { name: "warning", tone: "warning" },
  invalid: { name: "cancel", tone: "danger" },
  reverted: { name: "undo", tone: "muted" },
} as const;

function ScanRow({ scan }: { scan: ScanSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const details = [
    scan.revertedAt ? t("scanner.reverted") : t(`scanner.results.${getResultKey(scan)}`),
    formatTimestamp(scan.scannedAt),
    scan.scannedByName,
  ];
  return (
    <ListRow
      leading={<Icon {...RESULT_ICONS[scan.revertedAt ? "reverted" : scan.result]} />}
      title={(scan.holderName ?? t("scanner.unknownCode")) || t("scanner.deletedAccount")}
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={scan.isRevertible && <UndoButton key={scan.id} id={scan.id} />}
    />
  );
}

export function LastScansScreen({ route }: ScreenProps<"LastScans">): ReactElement {
  const { t } = useTranslation();
  const query = useLastScans(route.params.eventId);
  return (
    <Screen isDark title={t("scanner.lastScans")} isScrollable={false}>
      <PagedList
        isGrouped
        query={query}
        empty={{ icon: "history", title: t("scanner.noScans"), message: t("scanner.noScansHint") }}
        renderItem={(scan) => <ScanRow scan={scan} />}
      />
    </Screen>
  );
}
