import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Cover } from "../../components/graphics/Cover";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { SECTION_ICONS } from "./sectionIcons";
import { useRentLabel } from "./useRentLabel";

interface HubEntryRowProps {
  entry: HubEntry;
  badge?: ReactNode;
  onPress: () => void;
}

export function HubEntryRow({ entry, badge, onPress }: HubEntryRowProps): ReactElement {
  const summary = useRentLabel(entry) ?? entry.body;
  return (
    <ListRow
      title={entry.title}
      leading={
        <Cover
          url={entry.thumbnailUrl}
          seed={entry.id}
          icon={SECTION_ICONS[entry.section]}
          className="h-12 w-12 rounded-xl"
        />
      }
      onPress={onPress}
    >
      {summary !== "" && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {summary}
        </Text>
      )}
      {badge ? <View className="flex-row pt-1">{badge}</View> : null}
    </ListRow>
  );
}
