import type { Scan, ScanReason } from "@foyer/contract/scan";
import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";
import { getServerTime } from "../../services/serverClock";

/** A more recent use is shown without its date, even at a party that runs past midnight. */
const RECENT_USE_MS = 12 * millisecondsInHour;

/** Returns the key under `scanner.results`. Two reasons are common enough to replace "Invalid". */
export function getResultKey({
  result,
  reason,
}: {
  result: Scan["result"];
  reason?: ScanReason | null;
}): Scan["result"] | "wrong_event" | "not_ready" {
  return reason === "wrong_event" || reason === "not_ready" ? reason : result;
}

export function useScanText(scan: Scan): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatDateTime, formatFullDate, formatRelativeTime, formatTime } = useFormatters();
  const { result, reason, usedAt, usedByName, ticket, order, card } = scan;
  const previousUseAt = result === "already_used" ? usedAt : undefined;

  function getTitle(): string {
    if (previousUseAt) {
      const key = order ? "alreadyCollected" : "alreadyUsed";
      return getServerTime() - Date.parse(previousUseAt) < RECENT_USE_MS
        ? t(`scanner.${key}.recent`, { time: formatTime(previousUseAt) })
        : t(`scanner.${key}.earlier`, { time: formatDateTime(previousUseAt) });
    }
    if (result === "valid" && order) return t("scanner.orderReady");
    return t(`scanner.results.${getResultKey(scan)}`);
  }

  function getDetails(): (string | false | undefined)[] {
    if (reason) return [t(`scanner.reasons.${reason}`, { title: ticket?.eventTitle ?? "" })];
    if (previousUseAt) {
      const values = {
        time: formatRelativeTime(previousUseAt),
        name: usedByName || t("scanner.deletedAccount"),
      };
      return [t(order ? "scanner.collectedBy" : "scanner.scannedBy", values)];
    }
    return [
      ticket?.isMember && t("common.member"),
      ticket &&
        t(ticket.isMember ? "scanner.positionSuffix" : "scanner.position", {
          position: ticket.position,
          total: ticket.holderTicketCount,
        }),
      card && t("scanner.validTo", { date: formatFullDate(card.validTo) }),
    ];
  }

  const details = [
    order && t("scanner.orderNumber", { number: order.number }),
    card && t("scanner.memberNumber", { number: card.number }),
    ...getDetails(),
  ];
  return { title: getTitle(), message: details.filter(Boolean).join(" · ") };
}
