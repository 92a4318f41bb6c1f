import type { Ticket } from "@foyer/contract/tickets";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Cover } from "../../components/graphics/Cover";
import { QrCode } from "../../components/graphics/QrCode";
import { Card } from "../../components/layout/Card";
import { Perforation } from "../../components/layout/Perforation";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { BrightScreen } from "./BrightScreen";
import { TicketStatusBadge } from "./TicketStatusBadge";

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTimestamp } = useFormatters();
  const { event, qrToken, status, endReason, usedAt } = ticket;
  return (
    <Card isPadded={false}>
      <Cover url={event.coverUrl} seed={event.id} className="h-14 w-full" />
      <View className="gap-0.5 p-4">
        <View className="flex-row items-start gap-2">
          <Text variant="headline" className="flex-1" numberOfLines={2}>
            {event.title}
          </Text>
          <TicketStatusBadge status={status} />
        </View>
        <Text
          variant="caption"
          tone="muted"
        >{`${formatDateTime(event.startsAt)} · ${event.place}`}</Text>
      </View>
      <Perforation />
      {qrToken ? (
        <View className="gap-3.5 p-4">
          {status === "paid" && <BrightScreen />}
          {usedAt && (
            <Banner
              tone="success"
              title={t("tickets.ticket.scannedAt", { time: formatTimestamp(usedAt) })}
            />
          )}
          <QrCode
            value={qrToken}
            label={t("tickets.ticket.qrCode")}
            maxSize={status === "paid" ? 310 : 200}
          />
          <View className="gap-0.5">
            <Text variant="label" className="text-center">
              {ticket.holderName}
            </Text>
            {status === "paid" && (
              <Text variant="caption" tone="muted" className="text-center">
                {t("tickets.ticket.instruction")}
              </Text>
            )}
          </View>
        </View>
      ) : (
        <StateMessage
          icon="block"
          title={t(status === "refunded" ? "tickets.ticket.refunded" : "tickets.ticket.void")}
          message={[
            endReason && t(`tickets.endReasons.${endReason}`),
            endReason === "sold_out" && t("tickets.ticket.refundedHint"),
          ]
            .filter(Boolean)
            .join(" ")}
        />
      )}
    </Card>
  );
}
