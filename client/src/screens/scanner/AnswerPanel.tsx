import type { Scan } from "@foyer/contract/scan";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Avatar } from "../../components/graphics/Avatar";
import { ResultPanel } from "../../components/scanner/ResultPanel";
import type { ResultPanelProps } from "../../components/scanner/ResultPanel";
import { collectScannedOrder, dismissAttempt, revertCheckIn } from "../../services/scanSession";
import { useScanText } from "./useScanText";

const PHOTO_SIZE = 112;
/** A green result left on screen could be taken for the next guest's. */
const CHECK_IN_DISPLAY_DURATION_MS = 30_000;

interface AnswerPanelProps {
  scan: Scan;
  hasEvent: boolean;
}

export function AnswerPanel({ scan, hasEvent }: AnswerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { vibrateForResult } = useAdapters();
  const text = useScanText(scan);
  const { id, result, holderName = "", ticket, order, card } = scan;
  const isCheckIn = result === "valid" && ticket !== undefined;
  // At an event, green and a single pulse mean admission, which a card or an order does not give.
  const isValidNonTicket = hasEvent && result === "valid" && !isCheckIn;

  useEffect(() => {
    vibrateForResult(isValidNonTicket ? "already_used" : result);
  }, [vibrateForResult, isValidNonTicket, result]);

  useEffect(() => {
    if (!isCheckIn) return;
    const timer = setTimeout(dismissAttempt, CHECK_IN_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCheckIn]);

  function getActions(): Pick<ResultPanelProps, "button" | "link"> {
    if (isCheckIn) {
      return { link: { label: t("scanner.undo"), onPress: () => revertCheckIn(id) } };
    }
    if (result === "valid" && order) {
      return {
        button: { label: t("scanner.collect"), onPress: () => collectScannedOrder(id, order.id) },
      };
    }
    return { link: { label: t("scanner.scanNext"), onPress: dismissAttempt } };
  }

  return (
    <ResultPanel
      {...text}
      {...getActions()}
      variant={isValidNonTicket ? "neutral" : result}
      warning={isValidNonTicket ? t("scanner.notATicket") : undefined}
      holderName={holderName}
      graphic={card && <Avatar name={holderName} url={card.photoUrl} size={PHOTO_SIZE} />}
      lines={order?.lines.map((line) => `${line.qty} × ${line.name}`)}
    />
  );
}
