import type { Attendee } from "@foyer/contract/attendees";
import { isTicketSold } from "@foyer/contract/tickets";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Screen } from "../../components/layout/Screen";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { fetchAttendeeCsv, useRefundTicket } from "../../services/eventConsole";
import { AttendeeList } from "./AttendeeList";
import { AttendeeRow } from "./AttendeeRow";

export function AttendeesScreen({ route }: ScreenProps<"Attendees">): ReactElement {
  const { t } = useTranslation();
  const { shareFile } = useAdapters();
  const { requestConfirmation, showToast } = useOverlays();
  const { formatMoney } = useFormatters();
  const refundMutation = useRefundTicket();
  const { eventId } = route.params;

  async function exportAttendees(): Promise<void> {
    const content = await fetchAttendeeCsv(eventId);
    await shareFile({
      fileName: t("eventConsole.attendees.fileName"),
      contentType: "text/csv",
      content,
    });
  }

  async function refundTicket({ ticketId, displayName, paymentMethod }: Attendee): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("eventConsole.refund.title", { name: displayName || t("scanner.deletedAccount") }),
      message: t(`eventConsole.refund.messages.${paymentMethod}`),
      confirmLabel: t("eventConsole.refund.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { refundedAmount } = await refundMutation.mutateAsync({ params: { id: ticketId } });
    const isCashDue = paymentMethod === "cash" && refundedAmount > 0;
    showToast(
      isCashDue
        ? t("eventConsole.refund.cashDue", { amount: formatMoney(refundedAmount) })
        : t("eventConsole.refund.done"),
    );
  }

  return (
    <Screen
      title={t("eventConsole.attendees.title")}
      isScrollable={false}
      actions={
        <IconButton
          icon="file-download"
          label={t("eventConsole.attendees.export")}
          onPress={exportAttendees}
        />
      }
    >
      <AttendeeList
        eventId={eventId}
        renderAttendee={(attendee) => (
          <AttendeeRow
            attendee={attendee}
            trailing={
              isTicketSold(attendee) && (
                <Button
                  key={attendee.ticketId}
                  label={t("eventConsole.refund.action")}
                  variant="text"
                  size="small"
                  onPress={() => refundTicket(attendee)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
