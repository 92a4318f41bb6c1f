import type { CalendarSource } from "@foyer/contract/calendar";
import type { ReactElement } from "react";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";
import { SOURCE_STYLES } from "./sourceStyles";

interface AllDayRowProps {
  source: CalendarSource;
  label: string;
  onPress: () => void;
}

export function AllDayRow({ source, label, onPress }: AllDayRowProps): ReactElement {
  const { icon, tone, surfaceClassName } = SOURCE_STYLES[source];
  return (
    <Touchable
      aria-label={label}
      className={`min-h-11 flex-row items-center gap-2 rounded-control pl-3.5 pr-2 ${surfaceClassName}`}
      onPress={onPress}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="captionStrong" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" size={22} tone={tone} />
    </Touchable>
  );
}
