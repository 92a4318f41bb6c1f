import type { UnionEvent } from "@foyer/contract/events";
import { createURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { IconButton } from "../../components/buttons/IconButton";
import { useFormatters } from "../../formatting/useFormatters";

export function ShareEventButton({ event }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const { formatDateTime } = useFormatters();
  const summary = [event.title, formatDateTime(event.startsAt), event.place].join(" · ");
  return (
    <IconButton
      icon="ios-share"
      label={t("common.share")}
      onPress={() => shareText(`${summary} ${createURL(`events/${event.id}`)}`)}
    />
  );
}
