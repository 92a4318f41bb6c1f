import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import * as z from "zod";
import { IconButton } from "../../components/buttons/IconButton";
import { Touchable } from "../../components/buttons/Touchable";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { Text } from "../../components/text/Text";

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 3;

interface PageToolbarProps {
  pageIndex: number;
  pageCount: number;
  zoom: number;
  onShowPage: (pageIndex: number) => void;
  onZoomChange: (zoom: number) => void;
}

export function PageToolbar({
  pageIndex,
  pageCount,
  zoom,
  onShowPage,
  onZoomChange,
}: PageToolbarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useSchemaForm({
    schema: z.object({ pageNumber: z.int().min(1).max(pageCount) }),
    defaultValues: {},
    isGuarded: false,
    onSubmit: ({ pageNumber }) => onShowPage(pageNumber - 1),
    onSuccess: () => setIsSheetOpen(false),
  });
  const pageText = `${pageIndex + 1} / ${pageCount}`;

  return (
    <View
      className="flex-row items-center justify-between bg-surface px-2 pt-1"
      style={{ paddingBottom: insets.bottom + 4 }}
    >
      <IconButton
        icon="zoom-out"
        label={t("media.magazine.zoomOut")}
        isDisabled={zoom <= 1}
        onPress={() => onZoomChange(zoom - ZOOM_STEP)}
      />
      <View className="shrink flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t("media.magazine.previousPage")}
          isDisabled={pageIndex === 0}
          onPress={() => onShowPage(pageIndex - 1)}
        />
        <Touchable
          aria-label={`${t("media.magazine.goToPage")}, ${pageText}`}
          className="min-h-11 shrink justify-center rounded-full bg-surface-muted px-4"
          onPress={() => setIsSheetOpen(true)}
        >
          <Text variant="label">{pageText}</Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t("media.magazine.nextPage")}
          isDisabled={pageIndex >= pageCount - 1}
          onPress={() => onShowPage(pageIndex + 1)}
        />
      </View>
      <IconButton
        icon="zoom-in"
        label={t("media.magazine.zoomIn")}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(zoom + ZOOM_STEP)}
      />
      <FormSheet
        form={form}
        isOpen={isSheetOpen}
        title={t("media.magazine.goToPage")}
        submitLabel={t("media.magazine.go")}
        onClose={() => setIsSheetOpen(false)}
      >
        <IntegerField
          form={form}
          name="pageNumber"
          label={t("media.magazine.pageNumber", { total: pageCount })}
        />
      </FormSheet>
    </View>
  );
}
