import type { ReactElement } from "react";
import { View } from "react-native";
import type { TimelineBlock } from "../../services/calendarLayout";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";
import { SOURCE_STYLES } from "./sourceStyles";
import { useItemLabels } from "./useItemLabels";

/** The height of one line of text, on the timeline's scale. */
const MINUTES_PER_LINE = 20;
const MAX_COLUMNS_WITH_ICON = 2;

interface TimelineItemProps {
  block: TimelineBlock;
  date: string;
  onPress: () => void;
}

export function TimelineItem({ block, date, onPress }: TimelineItemProps): ReactElement {
  const { room, source } = block.item;
  const { title, period } = useItemLabels(block.item, date);
  const { icon, tone, surfaceClassName } = SOURCE_STYLES[source];
  const lineCount = Math.floor((block.endMinute - block.startMinute) / MINUTES_PER_LINE);
  const details = room ? [period, room] : [period];
  const detailLines = lineCount > details.length ? details : [details.join(" · ")];
  return (
    <Touchable
      aria-label={[title, ...details].join(", ")}
      className={`flex-1 overflow-hidden rounded-lg border-l-[3px] px-1.5 py-[3px] ${surfaceClassName}`}
      onPress={onPress}
    >
      <View className="flex-row gap-1">
        <Text
          variant="captionStrong"
          numberOfLines={lineCount - detailLines.length}
          className="flex-1"
        >
          {title}
        </Text>
        {block.columnCount <= MAX_COLUMNS_WITH_ICON && <Icon name={icon} size={16} tone={tone} />}
      </View>
      {detailLines.map((line) => (
        <Text key={line} variant="caption" tone="muted" numberOfLines={1}>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}
