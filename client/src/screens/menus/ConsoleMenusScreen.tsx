import type { MenuPeriod } from "@foyer/contract/menuDays";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { SourceIcon } from "../../components/calendar/SourceIcon";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { PagedList } from "../../components/lists/PagedList";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useMenuDays } from "../../services/menuDays";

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
    <Screen
      title={t("calendar.menus.title")}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t("calendar.menus.newTitle")}
          onPress={() => navigation.navigate("NewMenu")}
        />
      }
    >
      <PagedList
        query={query}
        isGrouped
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
    </Screen>
  );
}
