import type { CalendarItem } from "@foyer/contract/calendar";
import { MEALS } from "@foyer/contract/menuDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SourceIcon } from "../../components/calendar/SourceIcon";
import { Text } from "../../components/text/Text";

export function VenueMenu({ menu: { title, meals } }: { menu: CalendarItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <SourceIcon source="menu" />
      <View className="flex-1 gap-2">
        <Text role="heading" aria-level={3} variant="label">
          {title}
        </Text>
        {MEALS.filter((meal) => meals?.[meal].length).map((meal) => (
          <View key={meal} className="gap-0.5">
            <Text variant="captionStrong" tone="success">
              {t(`calendar.menus.${meal}`)}
            </Text>
            {meals?.[meal].map((dish, index) => (
              <Text key={index}>{dish}</Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
