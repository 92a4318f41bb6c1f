import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SourceIcon } from "../../components/calendar/SourceIcon";
import { useItemLabels } from "../../components/calendar/useItemLabels";
import { Card } from "../../components/layout/Card";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useFormatters } from "../../formatting/useFormatters";
import { useCalendarPreferences } from "../../services/calendar";
import type { ScheduledItem } from "../../services/calendarLayout";
import { VenueMenu } from "./VenueMenu";

interface DayAgendaProps {
  date: string;
  dayItems: ScheduledItem[];
  onOpenItem: (item: ScheduledItem) => void;
}

interface AgendaRowProps {
  item: ScheduledItem;
  date: string;
  onPress: () => void;
}

function AgendaRow({ item, date, onPress }: AgendaRowProps): ReactElement {
  const { title, period } = useItemLabels(item, date);
  const subtitle = item.room ? `${period} · ${item.room}` : period;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<SourceIcon source={item.source} />}
      onPress={onPress}
    />
  );
}

export function DayAgenda({ date, dayItems, onOpenItem }: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const isFiltered = useCalendarPreferences(({ visibleSources }) =>
    Object.values(visibleSources).includes(false),
  );
  const timedItems = dayItems.filter((item) => item.source !== "menu");
  const menus = dayItems.filter((item) => item.source === "menu");
  return (
    <>
      <SectionTitle title={formatLongDate(date)} />
      {dayItems.length === 0 && (
        <ListGroup>
          <ListRow
            icon="event-available"
            title={t("calendar.emptyDay")}
            subtitle={t(isFiltered ? "calendar.emptyFilteredHint" : "calendar.emptyDayHint")}
          />
        </ListGroup>
      )}
      {timedItems.length > 0 && (
        <ListGroup>
          {timedItems.map((item) => (
            <AgendaRow key={item.key} item={item} date={date} onPress={() => onOpenItem(item)} />
          ))}
        </ListGroup>
      )}
      {menus.map((menu) => (
        <Card key={menu.key}>
          <VenueMenu menu={menu} />
        </Card>
      ))}
    </>
  );
}
