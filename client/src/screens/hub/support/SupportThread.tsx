import type { SupportRequest } from "@foyer/contract/supportRequests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "../../../components/graphics/Avatar";
import { Card } from "../../../components/layout/Card";
import { LinkedText } from "../../../components/text/LinkedText";
import { Text } from "../../../components/text/Text";
import { useFormatters } from "../../../formatting/useFormatters";
import { SupportStatusBadge } from "./SupportStatusBadge";

export function SupportThread({ request }: { request: SupportRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar name={request.authorName} />
          <View className="flex-1">
            <Text variant="label">{request.authorName}</Text>
            <Text variant="caption" tone="muted">
              {formatDateTime(request.createdAt)}
            </Text>
          </View>
          <SupportStatusBadge status={request.status} />
        </View>
        <Text variant="heading" role="heading">
          {request.topic}
        </Text>
        <LinkedText text={request.message} />
      </Card>
      {request.answer !== null && request.answeredAt !== null && (
        <Card className="gap-2">
          <Text variant="overline" tone="accent" role="heading">
            {t("hub.support.boardAnswer")}
          </Text>
          <LinkedText text={request.answer} />
          <Text variant="caption" tone="muted">
            {formatDateTime(request.answeredAt)}
          </Text>
        </Card>
      )}
    </>
  );
}
