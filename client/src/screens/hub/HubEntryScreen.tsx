import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { getVisibleData } from "../../components/feedback/queryState";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Cover } from "../../components/graphics/Cover";
import { DetailRow } from "../../components/layout/DetailRow";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useHubEntry } from "../../services/hubEntries";
import { useReportContent } from "../reports/useReportContent";
import { CouponRow } from "../wallet/CouponRow";
import { HiddenBanner } from "./HiddenBanner";
import { HousingContactButton } from "./HousingContactButton";
import { HubEntryText } from "./HubEntryText";
import { SECTION_ICONS } from "./sectionIcons";
import { useRentLabel } from "./useRentLabel";

function HubEntryDetails({ entry }: { entry: HubEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const rentLabel = useRentLabel(entry);
  return (
    <>
      {entry.isHidden && <HiddenBanner message={t("hub.hiddenMessage")} />}
      <Cover
        url={entry.coverUrl}
        seed={entry.id}
        icon={SECTION_ICONS[entry.section]}
        className="aspect-video w-full rounded-card"
      />
      <Text variant="headline" role="heading">
        {entry.title}
      </Text>
      {rentLabel && (
        <DetailRow
          icon="payments"
          title={rentLabel}
          subtitle={t("hub.housing.publishedOn", { date: formatShortDate(entry.createdAt) })}
        />
      )}
      <HubEntryText entry={entry} />
      {entry.coupons.length > 0 && (
        <ListGroup title={t("hub.partners.coupon", { count: entry.coupons.length })}>
          {entry.coupons.map((coupon) => (
            <CouponRow key={coupon.id} coupon={coupon} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function HubEntryScreen({ route }: ScreenProps<"HubEntry">): ReactElement {
  const { t } = useTranslation();
  const reportContent = useReportContent();
  const query = useHubEntry(route.params.entryId);
  const entry = getVisibleData(query);
  return (
    <Screen
      title={entry && t(`hub.entryTypes.${entry.section}`)}
      onRefresh={query.refetch}
      actions={
        entry?.section === "housing" && (
          <IconButton
            icon="outlined-flag"
            label={t("hub.report")}
            onPress={() => reportContent({ targetType: "housing", targetId: entry.id })}
          />
        )
      }
      footer={entry?.hasContactForm && <HousingContactButton entryId={entry.id} />}
    >
      <ScreenState query={query}>
        {(loadedEntry) => <HubEntryDetails entry={loadedEntry} />}
      </ScreenState>
    </Screen>
  );
}
