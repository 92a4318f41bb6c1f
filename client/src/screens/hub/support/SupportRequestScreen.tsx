import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback/Banner";
import { ScreenState } from "../../../components/feedback/ScreenState";
import { Screen } from "../../../components/layout/Screen";
import type { ScreenProps } from "../../../routes/navigation";
import { useSupportRequest } from "../../../services/supportRequests";
import { SupportThread } from "./SupportThread";

export function SupportRequestScreen({ route }: ScreenProps<"SupportRequest">): ReactElement {
  const { t } = useTranslation();
  const query = useSupportRequest(route.params.requestId);
  return (
    <Screen title={t("hub.support.request")} onRefresh={query.refetch}>
      <ScreenState query={query}>
        {(request) => (
          <>
            <SupportThread request={request} />
            {request.status === "open" && (
              <Banner
                icon="schedule"
                title={t("hub.support.waiting")}
                message={t("hub.support.waitingHint")}
              />
            )}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
