import type { CheckoutKind, Quote } from "@foyer/contract/checkout";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/forms/FieldError";
import { Screen } from "../../components/layout/Screen";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";
import type { CheckoutSession } from "../../services/checkout/useCheckout";
import { CheckoutLines } from "./CheckoutLines";
import { CheckoutNotice } from "./CheckoutNotice";
import { CouponField } from "./CouponField";
import { PayBar } from "./PayBar";
import { TotalsCard } from "./TotalsCard";
import { useCouponForm } from "./useCouponForm";

interface OpenCheckoutProps {
  kind: CheckoutKind;
  quote: Quote;
  session: CheckoutSession;
}

/** A locked phone stops polling for a reservation. */
function KeepAwake(): null {
  const { useKeepAwake } = useAdapters();
  useKeepAwake();
  return null;
}

export function OpenCheckout({ kind, quote, session }: OpenCheckoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useOverlays();
  const couponForm = useCouponForm(session.changeCoupon);
  const [hasChosenToWait, setHasChosenToWait] = useState(false);

  /** A code typed but not applied is applied first, so that nobody pays the full price by mistake. */
  function handlePay(): Promise<void> {
    const hasUntriedCode =
      !quote.couponCode &&
      couponForm.getValues("couponCode").trim() !== "" &&
      !couponForm.getFieldState("couponCode").invalid;
    return hasUntriedCode ? couponForm.submitForm() : session.submitPayment();
  }

  async function handleCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("tickets.checkout.cancelTitle"),
      message: t(
        kind === "ticket" ? "tickets.checkout.cancelTicketHint" : "tickets.checkout.cancelHint",
      ),
      confirmLabel: t("tickets.checkout.cancel"),
      cancelLabel: t("tickets.checkout.keep"),
      isDestructive: true,
    });
    if (isConfirmed && (await session.cancelCheckout()) && navigation.isFocused())
      navigation.goBack();
  }

  return (
    <Screen
      title={t("tickets.checkout.title")}
      footer={
        <PayBar
          session={session}
          total={quote.total}
          hasChosenToWait={hasChosenToWait}
          onWait={() => setHasChosenToWait(true)}
          onPay={handlePay}
        />
      }
    >
      {session.phase === "waiting" && <KeepAwake />}
      <CheckoutNotice session={session} hasChosenToWait={hasChosenToWait} />
      <CheckoutLines kind={kind} lines={quote.lines} />
      {session.phase !== "verifying" && (
        <CouponField
          form={couponForm}
          appliedCode={quote.couponCode}
          onRemove={() => session.changeCoupon(null)}
        />
      )}
      {!quote.couponCode && <FieldError message={couponForm.submitError} />}
      <TotalsCard totals={quote} />
      {session.checkout && session.phase !== "verifying" && (
        <Button
          label={t("tickets.checkout.cancel")}
          variant="text"
          size="small"
          onPress={handleCancel}
        />
      )}
    </Screen>
  );
}
