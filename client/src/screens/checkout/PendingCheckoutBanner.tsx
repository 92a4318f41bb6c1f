import { toCheckoutRequest } from "@foyer/contract/checkout";
import type { Checkout } from "@foyer/contract/checkout";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShortcutCard } from "../../components/buttons/ShortcutCard";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import { getRemainingSeconds, usePendingCheckouts } from "../../services/checkout/pendingCheckouts";
import { useServerTime } from "../../services/serverClock";

function ResumeCard({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCountdown } = useFormatters();
  const remainingSeconds = getRemainingSeconds(checkout, useServerTime());
  if (remainingSeconds <= 0) return null;

  return (
    <ShortcutCard
      variant="tonal"
      icon="timer"
      title={t("tickets.checkout.resume")}
      subtitle={t("tickets.checkout.resumeHint", {
        countdown: formatCountdown(remainingSeconds),
        titles: checkout.lines.map((line) => line.title).join(", "),
      })}
      onPress={() => navigation.navigate("Checkout", { request: toCheckoutRequest(checkout) })}
    />
  );
}

export function PendingCheckoutBanner(): ReactElement[] {
  return usePendingCheckouts().map((checkout) => (
    <ResumeCard key={checkout.id} checkout={checkout} />
  ));
}
