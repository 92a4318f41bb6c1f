import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../buttons/Button";
import { Text } from "../text/Text";
import { Backdrop } from "./Backdrop";
import type { PendingConfirmation } from "./overlayStore";

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: PendingConfirmation): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center p-6">
      <Backdrop onPress={() => onAnswer(false)} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="max-h-[85%] w-full max-w-sm overflow-hidden rounded-3xl bg-surface"
      >
        <ScrollView contentContainerClassName="gap-2 px-5 pb-3 pt-6" alwaysBounceVertical={false}>
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {message ? (
            <Text tone="muted" className="text-center">
              {message}
            </Text>
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            className="mt-3"
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="text"
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </View>
    </View>
  );
}
