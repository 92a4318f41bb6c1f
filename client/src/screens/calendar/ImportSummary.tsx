import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { DetailRow } from "../../components/layout/DetailRow";
import { useFormatters } from "../../formatting/useFormatters";
import { getTimetableName } from "../../services/classImports";
import type { ImportPreview } from "../../services/classImports";
import { SKIP_REASONS } from "../../services/icsImport";

const MAX_LISTED_ZONES = 3;

export function ImportSummary({ file, replacedImport }: ImportPreview): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormatters();
  const { period, openEndedUntil, skippedCountsByReason, unknownTimeZones } = file;
  const skippedLines = SKIP_REASONS.filter((reason) => skippedCountsByReason[reason] > 0).map(
    (reason) => t(`calendar.preview.skipped.${reason}`, { count: skippedCountsByReason[reason] }),
  );
  return (
    <>
      <DetailRow
        icon="date-range"
        title={getTimetableName(file)}
        subtitle={
          period
            ? `${formatFullDate(period.firstStartsAt)} – ${formatFullDate(period.lastStartsAt)}`
            : t("calendar.preview.noneFoundHint")
        }
      />
      {skippedLines.length > 0 && (
        <DetailRow
          icon="event-busy"
          title={t("calendar.preview.leftOut")}
          subtitle={skippedLines.join("\n")}
        />
      )}
      {openEndedUntil !== null && (
        <DetailRow
          icon="event-repeat"
          title={t("calendar.preview.openEnded")}
          subtitle={t("calendar.preview.openEndedHint", { date: formatFullDate(openEndedUntil) })}
        />
      )}
      {replacedImport && (
        <Banner
          tone="accent"
          icon="sync"
          title={t("calendar.preview.replaces", { name: getTimetableName(replacedImport) })}
          message={t("calendar.preview.replacesHint", {
            count: replacedImport.sessionCount,
            total: formatNumber(replacedImport.sessionCount),
          })}
        />
      )}
      {unknownTimeZones.length > 0 && (
        <Banner
          tone="warning"
          title={t("calendar.preview.unknownZone", {
            zones: unknownTimeZones.slice(0, MAX_LISTED_ZONES).join(", "),
          })}
          message={t("calendar.preview.unknownZoneHint")}
        />
      )}
      {file.hasUndecodedText && (
        <Banner
          tone="warning"
          title={t("calendar.preview.undecodedText")}
          message={t("calendar.preview.undecodedTextHint")}
        />
      )}
    </>
  );
}
