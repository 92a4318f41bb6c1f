import type { Attendee } from "@foyer/contract/attendees";
import type { TicketStatus } from "@foyer/contract/tickets";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/lists/ListRow";
import { EmailLine } from "../../components/text/EmailLine";
import { Text } from "../../components/text/Text";
import type { Tone } from "../../components/theme/tokens";
import { useFormatters } from "../../formatting/useFormatters";

const STATUS_TONES: Record<TicketStatus, Tone> = {
  pending: "muted",
  paid: "muted",
  used: "success",
  refunded: "danger",
  void: "danger",
};

interface AttendeeRowProps {
  attendee: Attendee;
  trailing?: ReactNode;
}

export function AttendeeRow({ attendee, trailing }: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { status, usedAt, paymentMethod, position, holderTicketCount } = attendee;
  const details = [
    t(`eventConsole.attendees.status.${status}`, { time: usedAt ? formatTimestamp(usedAt) : "" }),
    (paymentMethod === "cash" || paymentMethod === "guest") &&
      t(`eventConsole.paymentMethods.${paymentMethod}`),
    holderTicketCount > 1 && t("scanner.positionSuffix", { position, total: holderTicketCount }),
  ];
  return (
    <ListRow
      title={attendee.displayName || attendee.email || t("scanner.deletedAccount")}
      trailing={trailing}
    >
      {attendee.email && <EmailLine email={attendee.email} />}
      <Text variant="captionStrong" tone={STATUS_TONES[status]}>
        {details.filter(Boolean).join(" · ")}
      </Text>
    </ListRow>
  );
}
