import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Cover } from "../../components/graphics/Cover";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useAppNavigation } from "../../routes/navigation";
import { SECTION_ICONS } from "./sectionIcons";
import { useRentLabel } from "./useRentLabel";

interface HubEntryCardProps {
  entry: HubEntry;
  hasSectionLabel?: boolean;
}

export function HubEntryCard({ entry, hasSectionLabel }: HubEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rentLabel = useRentLabel(entry);
  const couponCount = entry.coupons.length;

  function openEntry(): void {
    navigation.navigate(entry.section === "place" ? "CampusMap" : "HubEntry", {
      entryId: entry.id,
    });
  }

  return (
    <Card isPadded={false} className="grow" onPress={openEntry}>
      <Cover
        url={entry.coverUrl}
        seed={entry.id}
        icon={SECTION_ICONS[entry.section]}
        className="h-28 w-full"
      />
      <View className="gap-1 p-3.5">
        {hasSectionLabel && (
          <Text variant="overline" tone="accent">
            {t(`hub.entryTypes.${entry.section}`)}
          </Text>
        )}
        <Text variant="heading" numberOfLines={2}>
          {entry.title}
        </Text>
        {entry.body !== "" && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {entry.body}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
          {rentLabel && <Text variant="label">{rentLabel}</Text>}
          {couponCount > 0 && (
            <Badge
              icon="sell"
              tone="success"
              label={t("hub.partners.coupon", { count: couponCount })}
            />
          )}
          {entry.isHidden && <Badge tone="warning" label={t("hub.hidden")} />}
        </View>
      </View>
    </Card>
  );
}
