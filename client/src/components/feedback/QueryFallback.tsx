import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../../providers/connectivity";
import { getErrorMessage } from "../../services/requestError";
import { isUnavailableError } from "./queryState";
import type { QueryState } from "./queryState";
import { Spinner } from "./Spinner";
import { StateMessage } from "./StateMessage";

/** The offline, error or loading state of a `query` that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = { label: t("common.retry"), onPress: () => void query.refetch() };

  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off"
        title={t("common.offline")}
        message={t("common.offlineHint")}
        action={action}
      />
    );
  }
  if (isUnavailableError(query.error)) {
    return <StateMessage icon="search-off" title={getErrorMessage(query.error)} action={action} />;
  }
  if (query.error && query.fetchStatus !== "fetching") {
    return (
      <StateMessage
        icon="error-outline"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return (
    <View className="grow items-center justify-center py-16">
      <Spinner size="large" />
    </View>
  );
}
