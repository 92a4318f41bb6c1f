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

export function AnswerPanel({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const { vibrateForResult } = useAdapters();
  const text = useScanText(scan);
  const { id, result, holderName = "", ticket, order, card } = scan;

  useEffect(() => {
    vibrateForResult(result);
  }, [vibrateForResult, id, result]);

  function getActions(): Pick<ResultPanelProps, "button" | "link"> {
    if (result === "valid" && ticket) {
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
      variant={result}
      holderName={holderName}
      graphic={card && <Avatar name={holderName} url={card.photoUrl} size={PHOTO_SIZE} />}
      lines={order?.lines.map((line) => `${line.qty} × ${line.name}`)}
    />
  );
}
