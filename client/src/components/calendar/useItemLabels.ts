import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScheduledItem } from "../../services/calendarLayout";

/** Returns how `item` reads on `date`. A bound that could be mistaken for that day names its own. */
export function useItemLabels(
  item: ScheduledItem,
  date: string,
): { title: string; period: string } {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { startsAt, endsAt } = item;
  const isMultiDay = Date.parse(endsAt) - Date.parse(startsAt) >= millisecondsInDay;

  function formatBound(instant: string, hasDate: boolean): string {
    return hasDate ? `${formatDate(instant)}, ${formatTime(instant)}` : formatTime(instant);
  }

  return {
    title: item.title || t("calendar.untitledClass"),
    period: `${formatBound(startsAt, item.startDate !== date)} – ${formatBound(endsAt, isMultiDay && item.endDate !== date)}`,
  };
}
