import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";

interface OfflineNoticeProps {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number;
  hasRefreshFailed?: boolean;
}

export function OfflineNotice({
  updatedAt,
  hasRefreshFailed,
}: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  if (isOnline && !(hasRefreshFailed && updatedAt)) return null;

  const parts = [
    !isOnline && t("common.offline"),
    updatedAt && t("common.lastUpdated", { time: formatTimestamp(updatedAt) }),
  ];
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4">
      <Icon name={isOnline ? "history" : "cloud-off"} size={18} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {parts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
