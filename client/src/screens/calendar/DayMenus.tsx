import { Fragment, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllDayRow } from "../../components/calendar/AllDayRow";
import { Divider } from "../../components/layout/Divider";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScheduledItem } from "../../services/calendarLayout";
import { VenueMenu } from "./VenueMenu";

interface DayMenusProps {
  date: string;
  dayItems: ScheduledItem[];
}

/** Menus have no time, so the day view shows them as one row above the hours. */
export function DayMenus({ date, dayItems }: DayMenusProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const menus = dayItems.filter((item) => item.source === "menu");
  if (menus.length === 0) return null;

  const venues = menus.map((menu) => menu.title).join(", ");
  return (
    <>
      <AllDayRow
        source="menu"
        label={t("calendar.menus.summary", { count: menus.length, venues })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={formatLongDate(date)}>
        {menus.map((menu, index) => (
          <Fragment key={menu.key}>
            {index > 0 && <Divider />}
            <VenueMenu menu={menu} />
          </Fragment>
        ))}
      </BottomSheet>
    </>
  );
}
