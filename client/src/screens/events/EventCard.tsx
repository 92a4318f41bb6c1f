import type { UnionEvent } from "@foyer/contract/events";
import { getUnitPrice } from "@foyer/contract/pricing";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Cover } from "../../components/graphics/Cover";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import { AlternatePrice } from "./AlternatePrice";
import { AvailabilityBadge } from "./AvailabilityBadge";

export function EventCard({ event }: { event: UnionEvent }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime, formatPrice } = useFormatters();
  const unitPrice = getUnitPrice(event, useHasRole("member"));
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
    >
      <Cover url={event.coverUrl} seed={event.id} className="h-28 w-full" />
      <View className="gap-0.5 px-3.5 py-3">
        <Text variant="overline" tone="accent">
          {formatDateTime(event.startsAt)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {event.title}
        </Text>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1.5">
          <View className="shrink">
            <Text
              variant="caption"
              tone="muted"
            >{`${event.place} · ${formatPrice(unitPrice)}`}</Text>
            <AlternatePrice event={event} />
          </View>
          <AvailabilityBadge event={event} />
        </View>
      </View>
    </Card>
  );
}
