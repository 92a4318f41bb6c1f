import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";
import { PAGE_MARGIN } from "../theme/tokens";
import { Backdrop } from "./Backdrop";
import { EnterTransition } from "./EnterTransition";

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 justify-end overflow-hidden"
      style={{ paddingTop: insets.top + PAGE_MARGIN }}
    >
      <Backdrop onPress={onClose} />
      <EnterTransition offsetY={160} style={{ flexShrink: 1 }}>
        <View
          className="w-full max-w-lg shrink self-center rounded-t-3xl bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Text role="heading" variant="heading" className="flex-1" numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            className="shrink grow-0"
            contentContainerClassName="gap-3 px-4 pb-4"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
        </View>
      </EnterTransition>
    </View>
  );
}
