import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { CONTENT_GAP, PAGE_MARGIN } from "../../components/theme/tokens";
import { HubEntryCard } from "./HubEntryCard";

/** Narrow enough for the next card to show on a 320-point screen. */
const CARD_WIDTH = 264;

export function FeaturedCarousel({ entries }: { entries: HubEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [firstEntry] = entries;
  return (
    <View className="gap-2">
      <SectionTitle title={t("hub.featured")} />
      {firstEntry && entries.length === 1 ? (
        <HubEntryCard entry={firstEntry} hasSectionLabel />
      ) : (
        <ScrollView
          horizontal
          className="-mx-4"
          contentContainerStyle={{ gap: CONTENT_GAP, paddingHorizontal: PAGE_MARGIN }}
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + CONTENT_GAP}
          decelerationRate="fast"
        >
          {entries.map((entry) => (
            <View key={entry.id} style={{ width: CARD_WIDTH }}>
              <HubEntryCard entry={entry} hasSectionLabel />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
