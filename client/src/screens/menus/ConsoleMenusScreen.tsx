import type { MenuPeriod } from "@foyer/contract/menuDays";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SourceIcon } from "../../components/calendar/SourceIcon";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useMenuDays } from "../../services/menuDays";
import { ConsoleList } from "../console/ConsoleList";

const PERIODS: MenuPeriod[] = ["upcoming", "past"];

export function ConsoleMenusScreen({ navigation }: ScreenProps<"ConsoleMenus">): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const [period, setPeriod] = useState<MenuPeriod>("upcoming");
  const query = useMenuDays(period);
  const periodOptions = PERIODS.map((value) => ({
    value,
    label: t(`calendar.menus.periods.${value}`),
  }));
  return (
    <ConsoleList
      title={t("calendar.menus.title")}
      createLabel={t("calendar.menus.newTitle")}
      onCreate={() => navigation.navigate("NewMenu")}
      query={query}
      header={<SegmentedControl options={periodOptions} value={period} onChange={setPeriod} />}
      empty={{
        icon: "restaurant",
        title: t(`calendar.menus.empty.${period}`),
        message: t("calendar.menus.emptyHint"),
      }}
      renderItem={({ id, date, venue, lunch, dinner }) => (
        <ListRow
          title={formatLongDate(date)}
          leading={<SourceIcon source="menu" />}
          subtitle={venue}
          onPress={() => navigation.navigate("EditMenu", { menuDayId: id })}
        >
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[...lunch, ...dinner].join(" · ")}
          </Text>
        </ListRow>
      )}
    />
  );
}
