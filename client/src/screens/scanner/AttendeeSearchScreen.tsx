import type { Attendee } from "@foyer/contract/attendees";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { openScanSession, submitScan } from "../../services/scanSession";
import { AttendeeList } from "../eventConsole/AttendeeList";
import { AttendeeRow } from "../eventConsole/AttendeeRow";
import { UndoButton } from "./UndoButton";

export function AttendeeSearchScreen({
  route,
  navigation,
}: ScreenProps<"AttendeeSearch">): ReactElement {
  const { t } = useTranslation();
  const { eventId } = route.params;

  /** The Scanner shows the result, as it does for a QR code. */
  function checkInTicket(ticketId: string): void {
    // The second half of a double tap arrives while this screen is closing.
    if (!navigation.isFocused()) return;
    openScanSession(eventId);
    void submitScan({ ticketId });
    navigation.popTo("Scanner", { eventId });
  }

  function renderAction({ status, ticketId, checkInScanId }: Attendee): ReactElement | null {
    if (status === "paid") {
      return (
        <Button label={t("scanner.checkIn")} size="small" onPress={() => checkInTicket(ticketId)} />
      );
    }
    return status === "used" && checkInScanId ? (
      <UndoButton key={checkInScanId} id={checkInScanId} />
    ) : null;
  }

  return (
    <Screen isDark title={t("scanner.findByName")} isScrollable={false}>
      <AttendeeList
        eventId={eventId}
        autoFocus
        renderAttendee={(attendee) => (
          <AttendeeRow attendee={attendee} trailing={renderAction(attendee)} />
        )}
      />
    </Screen>
  );
}
