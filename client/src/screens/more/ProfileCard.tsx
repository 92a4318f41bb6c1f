import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Avatar } from "../../components/graphics/Avatar";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useCurrentUser, useHasRole } from "../../providers/session";

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { displayName, programme, year, photoUrl } = useCurrentUser();
  const isMember = useHasRole("member");
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} url={photoUrl} size={52} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text variant="label">{displayName}</Text>
            <Text variant="caption" tone="muted">
              {t("navigation.more.studies", { programme, year: String(year) })}
            </Text>
          </View>
          <View>{isMember && <Badge tone="success" label={t("common.member")} />}</View>
        </View>
      </View>
    </Card>
  );
}
