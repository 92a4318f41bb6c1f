import { supportStatusSchema } from "@foyer/contract/supportRequests";
import type { SupportStatus } from "@foyer/contract/supportRequests";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../components/controls/SegmentedControl";
import { Avatar } from "../../../components/graphics/Avatar";
import { Screen } from "../../../components/layout/Screen";
import { ListRow } from "../../../components/lists/ListRow";
import { PagedList } from "../../../components/lists/PagedList";
import { useFormatters } from "../../../formatting/useFormatters";
import type { ScreenProps } from "../../../routes/navigation";
import { useSupportQueue } from "../../../services/supportRequests";

export function ConsoleSupportScreen({ navigation }: ScreenProps<"ConsoleSupport">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const [status, setStatus] = useState<SupportStatus>("open");
  const query = useSupportQueue(status);
  const options = supportStatusSchema.options.map((value) => ({
    value,
    label: t(`hub.console.queueFilters.${value}`),
  }));
  return (
    <Screen title={t("hub.console.queue")} isScrollable={false}>
      <PagedList
        query={query}
        isGrouped
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        empty={{
          icon: "forum",
          title: t("hub.console.queueEmpty"),
          message: t("hub.console.queueEmptyHint"),
        }}
        renderItem={(request) => (
          <ListRow
            leading={<Avatar name={request.authorName} />}
            title={request.topic}
            subtitle={`${request.authorName} · ${formatRelativeTime(request.createdAt)}`}
            onPress={() => navigation.navigate("ConsoleSupportRequest", { requestId: request.id })}
          />
        )}
      />
    </Screen>
  );
}
