import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useReportQueue } from "../../services/reports";
import type { QueueStatus } from "../../services/reports";
import { ReportCard } from "./ReportCard";

const STATUSES: QueueStatus[] = ["open", "actioned"];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>("open");
  const queue = useReportQueue(status);
  const options = STATUSES.map((value) => ({ value, label: t(`feed.queue.statuses.${value}`) }));
  return (
    <Screen title={t("feed.queue.title")} isScrollable={false}>
      <PagedList
        query={queue}
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        empty={{
          icon: "flag",
          title: t(`feed.queue.empty.${status}`),
          message: t(`feed.queue.emptyHint.${status}`),
        }}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}
