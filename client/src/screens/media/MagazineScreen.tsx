import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { useMediaItem } from "../../services/media/items";
import { DownloadButton } from "./DownloadButton";
import { MagazineReader } from "./MagazineReader";
import { useRotation } from "./useRotation";

export function MagazineScreen({ route }: ScreenProps<"Magazine">): ReactElement {
  const { t } = useTranslation();
  const query = useMediaItem(route.params.itemId);
  useRotation(true);
  return (
    <Screen
      title={query.data?.title ?? t("media.typeNames.magazine")}
      isScrollable={false}
      actions={query.data && <DownloadButton item={query.data} />}
    >
      <ScreenState query={query}>
        {(item) => <MagazineReader key={item.fileId} item={item} onRefresh={query.refetch} />}
      </ScreenState>
    </Screen>
  );
}
