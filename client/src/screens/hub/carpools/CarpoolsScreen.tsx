import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../../components/buttons/FloatingButton";
import { SegmentedControl } from "../../../components/controls/SegmentedControl";
import { Screen } from "../../../components/layout/Screen";
import { PagedList } from "../../../components/lists/PagedList";
import type { ScreenProps } from "../../../routes/navigation";
import { useCarpools } from "../../../services/carpools";
import type { CarpoolFilter } from "../../../services/carpools";
import { CarpoolCard } from "./CarpoolCard";

const FILTERS: CarpoolFilter[] = ["offer", "request", "own"];

export function CarpoolsScreen({ navigation }: ScreenProps<"Carpools">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CarpoolFilter>("offer");
  const query = useCarpools(filter);
  const kind = filter === "own" ? "offer" : filter;
  return (
    <Screen
      title={t("hub.carpools.title")}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t("hub.carpools.create")}
          onPress={() => navigation.navigate("CarpoolForm", { kind })}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`hub.carpools.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={{
          icon: "directions-car",
          title: t(`hub.carpools.empty.${filter}`),
          message: t(`hub.carpools.emptyHint.${filter}`),
        }}
        renderItem={(carpool) => <CarpoolCard carpool={carpool} />}
      />
    </Screen>
  );
}
