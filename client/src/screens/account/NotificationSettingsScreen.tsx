import { notificationTopicSchema } from "@foyer/contract/notifications";
import type { NotificationTopic } from "@foyer/contract/notifications";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Switch } from "../../components/controls/Switch";
import { Banner } from "../../components/feedback/Banner";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useIsOnline } from "../../providers/connectivity";
import {
  useNotificationSettings,
  usePushPermission,
  useRequestPushPermission,
  useSetNotificationTopic,
} from "../../services/notifications";
import { useSchool } from "../../services/school";

function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { hasPush } = useSchool();
  const { openSystemSettings } = useAdapters();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (!hasPush) {
    return (
      <Banner
        icon="notifications-off"
        title={t("account.notifications.unavailable")}
        message={t("account.notifications.essentialMail")}
      />
    );
  }
  if (!permission || permission === "granted") return null;
  const action =
    permission === "denied"
      ? { label: t("account.notifications.openSettings"), onPress: openSystemSettings }
      : { label: t("account.notifications.allow"), onPress: requestPermission };
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t("account.notifications.off")}
      action={action}
    />
  );
}

function TopicRow({
  topic,
  isEnabled,
}: {
  topic: NotificationTopic;
  isEnabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { showError } = useOverlays();
  const isOnline = useIsOnline();
  const setTopic = useSetNotificationTopic();
  const title = t(`account.notifications.topics.${topic}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`account.notifications.topics.${topic}.description`)}
      trailing={
        <Switch
          label={title}
          value={setTopic.isPending ? setTopic.variables.body.isEnabled : isEnabled}
          isDisabled={!isOnline}
          onChange={(value) =>
            setTopic.mutate({ body: { topic, isEnabled: value } }, { onError: showError })
          }
        />
      }
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen title={t("account.notifications.title")}>
      <PermissionBanner />
      <ScreenState query={query}>
        {({ mutedTopics }) => (
          <ListGroup>
            {notificationTopicSchema.options.map((topic) => (
              <TopicRow key={topic} topic={topic} isEnabled={!mutedTopics.includes(topic)} />
            ))}
          </ListGroup>
        )}
      </ScreenState>
    </Screen>
  );
}
