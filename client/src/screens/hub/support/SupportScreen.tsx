import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { QueryFallback } from "../../../components/feedback/QueryFallback";
import { Screen } from "../../../components/layout/Screen";
import { SectionTitle } from "../../../components/layout/SectionTitle";
import { ListGroup } from "../../../components/lists/ListGroup";
import { PagedList } from "../../../components/lists/PagedList";
import type { ScreenProps } from "../../../routes/navigation";
import { useAllHubEntries } from "../../../services/hubEntries";
import { useOwnSupportRequests } from "../../../services/supportRequests";
import { HubEntryRow } from "../HubEntryRow";
import { SupportRequestRow } from "./SupportRequestRow";

export function SupportScreen({ navigation }: ScreenProps<"Support">): ReactElement {
  const { t } = useTranslation();
  const topicsQuery = useAllHubEntries("support");
  const requestsQuery = useOwnSupportRequests();
  const topics = topicsQuery.data ?? [];

  function refetchQueries(): Promise<unknown> {
    return Promise.all([topicsQuery.refetch(), requestsQuery.refetch()]);
  }

  return (
    <Screen
      title={t("hub.support.title")}
      isScrollable={false}
      footer={
        <Button
          icon="forum"
          label={t("hub.support.ask")}
          onPress={() => navigation.navigate("SupportForm")}
        />
      }
    >
      <PagedList
        query={{ ...requestsQuery, refetch: refetchQueries }}
        isGrouped
        header={
          <>
            {topics.length > 0 && (
              <ListGroup title={t("hub.support.topics")}>
                {topics.map((topic) => (
                  <HubEntryRow
                    key={topic.id}
                    entry={topic}
                    onPress={() => navigation.navigate("HubEntry", { entryId: topic.id })}
                  />
                ))}
              </ListGroup>
            )}
            {topicsQuery.isLoadingError && requestsQuery.data && (
              <QueryFallback query={topicsQuery} />
            )}
            <SectionTitle title={t("hub.support.ownRequests")} />
          </>
        }
        empty={{
          icon: "lock",
          title: t("hub.support.empty"),
          message: t("hub.support.privacyHint"),
        }}
        renderItem={(request) => (
          <SupportRequestRow
            request={request}
            onPress={() => navigation.navigate("SupportRequest", { requestId: request.id })}
          />
        )}
      />
    </Screen>
  );
}
